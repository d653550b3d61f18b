"""Chooses among cities of the same name, and determines whether the name refers to a city."""

import math

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import Point, calculate_distance_m
from hereabouts.features.assistant.parser.city_plausibility import (
    LOCAL_DISTANCE_M,
    MIN_KNOWN_NAME_COUNT,
    MIN_LARGE_CITY_POPULATION,
    MIN_MAJOR_CITY_POPULATION,
    MIN_WELL_KNOWN_NAME_COUNT,
    WEEKEND_TRIP_DISTANCE_M,
    is_compound_name,
    is_domestic_destination,
)
from hereabouts.features.cities.gazetteer import MIN_CITY_POPULATION, CityRecord
from hereabouts.features.cities.names import NameMatch
from hereabouts.features.cities.service import MAX_CITY_DISTANCE_M, find_city

ALTERNATE_NAME_WEIGHT = 0.05
# The city near the map center is preferred unless another is this many times as prominent.
LOCAL_WEIGHT = 500
DAY_TRIP_WEIGHT = 10
DAY_TRIP_DISTANCE_M = 120_000
WEEKEND_TRIP_WEIGHT = 4
OBSCURE_CITY_WEIGHT = 0.25
REGIONAL_DISTANCE_M = 2_500_000
# With at least this many cities, a name such as San Lorenzo is also a common district name.
MIN_COMMON_NAME_COUNT = 10
# The `alternate_name_count` that a city needs.
MIN_NAME_COUNT = 8
MIN_NAME_COUNT_FOR_COMMON_NAME = 25
MIN_PROMINENCE_FOR_COMMON_NAME_OVERSEAS = 500_000
# Either makes a city world-famous, so that no local district overrides its primary name.
MIN_WORLD_FAMOUS_NAME_COUNT = 40
MIN_WORLD_FAMOUS_POPULATION = 1_000_000


def choose_city(matches: list[NameMatch], center: Point) -> NameMatch:
    """Returns the city near the map center, or else the most prominent, discounted by distance.

    A domestic destination excludes overseas namesakes, except capitals: Lagos, for a map on Lisbon.
    """
    if any(match.is_primary and is_domestic_destination(match.city, center) for match in matches):
        matches = [
            match
            for match in matches
            if match.city.is_capital
            or calculate_distance_m(center, match.city) <= REGIONAL_DISTANCE_M
        ]

    def score_match(match: NameMatch) -> float:
        distance_m = calculate_distance_m(center, match.city)
        score = (match.city.prominence + 1) / math.sqrt(distance_m + 1_000_000)
        if not (match.is_primary or match.is_short_form):
            return score * ALTERNATE_NAME_WEIGHT
        is_small = match.city.population < MIN_CITY_POPULATION
        local_distance_m = LOCAL_DISTANCE_M if is_small else MAX_CITY_DISTANCE_M
        if match.is_primary and distance_m <= local_distance_m:
            return score * LOCAL_WEIGHT
        if match.is_primary and distance_m <= DAY_TRIP_DISTANCE_M:
            return score * DAY_TRIP_WEIGHT
        if distance_m <= WEEKEND_TRIP_DISTANCE_M:
            return score * WEEKEND_TRIP_WEIGHT
        is_well_known = match.city.alternate_name_count >= MIN_WELL_KNOWN_NAME_COUNT
        is_major = match.city.population >= MIN_MAJOR_CITY_POPULATION
        return score * (1 if is_well_known or is_major else OBSCURE_CITY_WEIGHT)

    return max(matches, key=score_match)


def is_possible_local_name(city: CityRecord, namesakes: list[NameMatch], center: Point) -> bool:
    """Whether a district near `center` that the gazetteer lacks may have the name of `city`."""
    distance_m = calculate_distance_m(center, city)
    if city.population < MIN_MAJOR_CITY_POPULATION:
        return distance_m > DAY_TRIP_DISTANCE_M
    is_primary = any(match.is_primary and match.city.id == city.id for match in namesakes)
    is_world_famous = is_primary and (
        city.alternate_name_count >= MIN_WORLD_FAMOUS_NAME_COUNT
        or city.population >= MIN_WORLD_FAMOUS_POPULATION
    )
    return distance_m > REGIONAL_DISTANCE_M and len(namesakes) > 1 and not is_world_famous


async def is_best_known_meaning(
    session: AsyncSession,
    city: CityRecord,
    namesakes: list[NameMatch],
    center: Point,
    *,
    is_trip: bool,
) -> bool:
    """False where the name more likely means a quarter or a region that the gazetteer lacks."""
    distance_m = calculate_distance_m(center, city)
    is_overseas = distance_m > REGIONAL_DISTANCE_M
    is_day_trip = distance_m <= DAY_TRIP_DISTANCE_M
    if distance_m <= LOCAL_DISTANCE_M or (is_day_trip and city.population >= MIN_CITY_POPULATION):
        return True
    primary_cities = [match.city for match in namesakes if match.is_primary]
    is_common_name = len(primary_cities) >= MIN_COMMON_NAME_COUNT
    if is_common_name and is_overseas and not is_trip:
        is_known = city.alternate_name_count >= MIN_NAME_COUNT
        return is_known and city.prominence >= MIN_PROMINENCE_FOR_COMMON_NAME_OVERSEAS
    if is_common_name and not is_trip:
        required_name_count = MIN_NAME_COUNT_FOR_COMMON_NAME
    else:
        is_doubtful = is_overseas or (is_common_name and distance_m > WEEKEND_TRIP_DISTANCE_M)
        required_name_count = MIN_WELL_KNOWN_NAME_COUNT if is_doubtful else MIN_NAME_COUNT
    is_large = city.population >= MIN_LARGE_CITY_POPULATION
    if (
        city.population >= MIN_MAJOR_CITY_POPULATION
        or city.alternate_name_count >= required_name_count
        or (is_domestic_destination(city, center) and (is_large or not is_common_name))
    ):
        return True
    # A little-known town must have no nearby city of its name, and must not be a district (Tuscany,
    # Calgary).
    rival_count = sum(
        item.id != city.id
        and (is_overseas or calculate_distance_m(center, item) <= REGIONAL_DISTANCE_M)
        for item in primary_cities
    )
    is_compound = all(is_compound_name(match.name) for match in namesakes)
    is_plausible = (
        city.alternate_name_count >= MIN_KNOWN_NAME_COUNT
        or distance_m <= MAX_CITY_DISTANCE_M
        or (is_trip and not is_overseas)
        or (is_compound and (is_trip or not is_overseas))
    )
    return rival_count == 0 and is_plausible and (await find_city(session, city)).id == city.id
