import math
from typing import Any, Protocol

from sqlalchemy import ColumnElement, Double, FunctionElement, SQLColumnExpression
from sqlalchemy.ext.compiler import compiles
from sqlalchemy.sql.compiler import SQLCompiler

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


class DistanceM(FunctionElement[float]):
    """A single expression node, because building the formula from operators is slower than most
    queries.
    """

    type = Double()
    inherit_cache = True


@compiles(DistanceM)
def compile_distance_m(element: DistanceM, compiler: SQLCompiler, **options: Any) -> str:
    origin_lat, origin_lng, lat, lng = (
        f"({compiler.process(argument, **options)})" for argument in element.clauses
    )
    haversine = (
        f"sind(({lat} - {origin_lat}) / 2) ^ 2"
        f" + cosd({origin_lat}) * cosd({lat}) * sind(({lng} - {origin_lng}) / 2) ^ 2"
    )
    return f"({2 * EARTH_RADIUS_M} * asin(least(1, sqrt({haversine}))))"


def build_distance_m(
    origin: Point, lat: SQLColumnExpression[Any], lng: SQLColumnExpression[Any]
) -> ColumnElement[float]:
    """The SQL form of `calculate_distance_m`."""
    return DistanceM(float(origin.lat), float(origin.lng), lat, lng)


def wrap_longitude(lng: float) -> float:
    return (lng + 180) % 360 - 180
