import math
from typing import Any, Protocol

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, func

EARTH_RADIUS_M = 6_371_008.8
METERS_PER_DEGREE = EARTH_RADIUS_M * math.pi / 180
# Absorbs floating-point error, so that a distance of exactly the limit passes.
DISTANCE_TOLERANCE_M = 0.001


class Point(Protocol):
    @property
    def lat(self) -> float: ...
    @property
    def lng(self) -> float: ...


def calculate_distance_m(origin: Point, destination: Point) -> float:
    haversine = (
        math.sin(math.radians(destination.lat - origin.lat) / 2) ** 2
        + math.cos(math.radians(origin.lat))
        * math.cos(math.radians(destination.lat))
        * math.sin(math.radians(destination.lng - origin.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(min(1.0, math.sqrt(haversine)))


def is_within_distance(origin: Point, destination: Point, limit_m: float) -> bool:
    return calculate_distance_m(origin, destination) <= limit_m + DISTANCE_TOLERANCE_M


def build_distance_m(
    origin: Point, lat: SQLColumnExpression[Any], lng: SQLColumnExpression[Any]
) -> ColumnElement[float]:
    """The SQL form of `calculate_distance_m`."""
    lat_term = func.pow(func.sind((lat - origin.lat) * 0.5), 2)
    lng_term = func.pow(func.sind((lng - origin.lng) * 0.5), 2)
    haversine = lat_term + func.cosd(lat) * math.cos(math.radians(origin.lat)) * lng_term
    return func.asin(func.least(1.0, func.sqrt(haversine)), type_=Double) * (2 * EARTH_RADIUS_M)


def wrap_longitude(lng: float) -> float:
    return (lng + 180) % 360 - 180
