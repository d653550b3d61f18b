"""The city and time zone of a position."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import Select, bindparam, or_
from sqlalchemy.ext.asyncio import AsyncSession
from tzfpy import get_tzs

from hereabouts.core.geo import DistanceM, Point, calculate_distance_m
from hereabouts.core.quadkeys import get_circle_bounds
from hereabouts.features.cities.gazetteer import (
    MAX_EXTENT_M,
    MIN_CITY_POPULATION,
    CityRecord,
    select_cities,
)
from hereabouts.features.cities.schemas import City
from hereabouts.models.cities import cities

# Beyond this distance a position is "Near" its city.
MAX_CITY_DISTANCE_M = 50_000
# The maximum distances from a city's extent, tried in order. The last one covers every position.
MARGINS_M = (4_000, 25_000, 100_000, 300_000, 800_000, 1_600_000, 2_800_000, 5_000_000)
# A wide margin can match many cities, of which only the closest are read.
MAX_REMOTE_CITY_COUNT = 50
# Multiplies the distance to a city in another time zone, which is often across a border.
FOREIGN_ZONE_DISTANCE_FACTOR = 4
# A record without translations just outside a much larger city is one of its suburbs.
MAX_SUBURB_NAME_COUNT = 2
MIN_SUBURB_POPULATION_RATIO = 15
SUBURB_EXTENT_FACTOR = 1.5


def select_cities_in_margin() -> Select[*tuple[Any, ...]]:
    lat, lng = cities.c.lat, cities.c.lng
    distance_m = DistanceM(
        bindparam("lat", type_=lat.type), bindparam("lng", type_=lng.type), lat, lng
    )
    statement = select_cities().where(
        lat.between(bindparam("south"), bindparam("north")),
        # The second range is the part of the bounds beyond the antimeridian.
        or_(
            lng.between(bindparam("west"), bindparam("east")),
            lng.between(-180, bindparam("wrapped_east")),
        ),
        distance_m <= cities.c.extent_m + bindparam("margin_m"),
    )
    return statement.order_by(distance_m - cities.c.extent_m).limit(bindparam("max_count"))


SELECT_CITIES_IN_MARGIN = select_cities_in_margin()


async def list_cities_in_margin(
    session: AsyncSession, point: Point, margin_m: int, *, max_count: int | None = None
) -> list[CityRecord]:
    """The cities whose extent reaches to within `margin_m` of `point`."""
    bounds = get_circle_bounds(point, MAX_EXTENT_M + margin_m)
    is_wrapped = bounds.west > bounds.east
    parameters = bounds.model_dump() | {
        "east": 180 if is_wrapped else bounds.east,
        "wrapped_east": bounds.east if is_wrapped else -181,
        "lat": point.lat,
        "lng": point.lng,
        "margin_m": margin_m,
        "max_count": max_count,
    }
    return [CityRecord(*row) for row in await session.execute(SELECT_CITIES_IN_MARGIN, parameters)]


def is_district_of(record: CityRecord, city: CityRecord) -> bool:
    is_suburb = (
        record.alternate_name_count <= MAX_SUBURB_NAME_COUNT
        and record.population * MIN_SUBURB_POPULATION_RATIO <= city.population
    )
    max_distance_m = city.extent_m * (SUBURB_EXTENT_FACTOR if is_suburb else 1)
    return calculate_distance_m(record, city) <= max_distance_m


def choose_city(point: Point, candidates: Iterable[CityRecord], margin_m: int) -> City | None:
    """The most populous city that covers `point` or the nearest record, in that record's region.

    The nearest record alone is often a district: the Eiffel Tower's is not Paris.
    Candidates whose extent is more than `margin_m` from `point` are ignored.
    """
    distances_m = {
        city: distance_m
        for city in candidates
        if (distance_m := calculate_distance_m(point, city)) <= city.extent_m + margin_m
    }
    if not distances_m:
        return None
    # Boundaries overlap in Xinjiang and in disputed areas.
    time_zones = get_tzs(point.lng, point.lat)

    def weigh_distance(city: CityRecord) -> float:
        factor = 1 if city.time_zone in time_zones else FOREIGN_ZONE_DISTANCE_FACTOR
        return distances_m[city] * factor

    nearest = min(distances_m, key=lambda city: (weigh_distance(city), city.id))
    covering_cities = [
        city
        for city, distance_m in distances_m.items()
        if city.population >= MIN_CITY_POPULATION
        and city.country_code == nearest.country_code
        and (city.region_code == nearest.region_code or city.is_city_state)
        and (distance_m <= city.extent_m or is_district_of(nearest, city))
    ]
    record = max(covering_cities, key=lambda city: (city.population, city.id), default=nearest)
    city = City.model_validate(record)
    if distances_m[nearest] > MAX_CITY_DISTANCE_M:
        city.name = f"Near {city.name}"
    if time_zones and city.time_zone not in time_zones:
        city.time_zone = time_zones[0]
    return city


async def find_city(session: AsyncSession, point: Point) -> City:
    """The city of `point`. Its `time_zone` is that of `point`, and not of the city's center."""
    for margin_m in MARGINS_M:
        max_count = None if margin_m == MARGINS_M[0] else MAX_REMOTE_CITY_COUNT
        candidates = await list_cities_in_margin(session, point, margin_m, max_count=max_count)
        if city := choose_city(point, candidates, margin_m):
            return city
    raise RuntimeError("the gazetteer is empty: run `hereabouts migrate`")
