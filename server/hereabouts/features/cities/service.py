"""The city and time zone of a position."""

import asyncio
from collections import defaultdict
from collections.abc import Iterable, Sequence

from sqlalchemy.ext.asyncio import AsyncSession
from tzfpy import get_tzs

from hereabouts.core.geo import Point, calculate_distance_m
from hereabouts.core.quadkeys import get_level_shift, get_quadkey
from hereabouts.features.cities.gazetteer import MIN_CITY_POPULATION, CityRecord
from hereabouts.features.cities.proximity import Circle, list_cities_in_circles
from hereabouts.features.cities.schemas import City

# Beyond this distance a position is "Near" its city.
MAX_CITY_DISTANCE_M = 50_000
# The maximum distances from a city's extent, tried in order. The last one covers every position.
MARGINS_M = (4_000, 25_000, 100_000, 300_000, 500_000, 800_000, 1_600_000, 2_800_000, 5_000_000)
# A wide margin can match many cities, of which only the closest are read.
MAX_REMOTE_CITY_COUNT = 20
# Multiplies the distance to a city in another time zone, which is often across a border.
FOREIGN_ZONE_DISTANCE_FACTOR = 4
# A record without translations just outside a much larger city is one of its suburbs.
MAX_SUBURB_NAME_COUNT = 2
MIN_SUBURB_POPULATION_RATIO = 15
SUBURB_EXTENT_FACTOR = 1.5
# Positions in one cell of this level, 10 km wide at the equator, share their candidates.
CELL_SHIFT = get_level_shift(12)
# Bounds a statement's duration: a wide margin takes milliseconds for each circle.
CIRCLE_BATCH_SIZE = 250
# The number of positions processed between yields to the event loop: about 10 ms of work.
YIELD_INTERVAL = 50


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


def get_enclosing_circle(points: Sequence[Point], margin_m: int) -> Circle:
    center = points[0]
    return center, margin_m + max(calculate_distance_m(center, point) for point in points) + 1


async def choose_cities(
    session: AsyncSession, points: dict[int, Point], margin_m: int
) -> dict[int, City]:
    """By the keys of `points`. Omits a position that has no city within `margin_m`."""
    keys_by_cell = defaultdict(list)
    for key, point in points.items():
        keys_by_cell[get_quadkey(point) >> CELL_SHIFT].append(key)
    cells = list(keys_by_cell.values())
    max_count = None if margin_m == MARGINS_M[0] else MAX_REMOTE_CITY_COUNT
    results = {}
    for start in range(0, len(cells), CIRCLE_BATCH_SIZE):
        batch = cells[start : start + CIRCLE_BATCH_SIZE]
        circles = [get_enclosing_circle([points[key] for key in keys], margin_m) for keys in batch]
        candidates = await list_cities_in_circles(session, circles, max_count=max_count)
        for keys, records in zip(batch, candidates, strict=True):
            for key in keys:
                if city := choose_city(points[key], records, margin_m):
                    results[key] = city
                    if len(results) % YIELD_INTERVAL == 0:
                        await asyncio.sleep(0)
    return results


async def find_cities(session: AsyncSession, points: Sequence[Point]) -> list[City]:
    """The city of each of `points`. Its `time_zone` is the point's, and not the city center's."""
    results: dict[int, City] = {}
    for margin_m in MARGINS_M:
        remaining = {index: point for index, point in enumerate(points) if index not in results}
        results |= await choose_cities(session, remaining, margin_m)
        if len(results) == len(points):
            return [results[index] for index in range(len(points))]
    raise RuntimeError("the gazetteer is empty: run `hereabouts migrate`")


async def find_city(session: AsyncSession, point: Point) -> City:
    (city,) = await find_cities(session, [point])
    return city
