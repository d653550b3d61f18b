import math
from bisect import bisect_left
from heapq import nlargest

from rapidfuzz import process
from rapidfuzz.distance import OSA
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import Point, calculate_distance_m
from hereabouts.core.quadkeys import get_circle_bounds
from hereabouts.core.text import normalize_text
from hereabouts.features.cities.gazetteer import CityRecord, load_gazetteer
from hereabouts.features.cities.schemas import City

# Beyond this distance a position is "Near" its city.
MAX_CITY_DISTANCE_M = 50_000
SEARCH_RESULT_COUNT = 10
MIN_MISSPELLED_NAME_LENGTH = 4


def measure_cities_within(point: Point, radius_m: float) -> list[tuple[float, CityRecord]]:
    bounds = get_circle_bounds(point, radius_m)
    east = bounds.east if bounds.east >= bounds.west else bounds.east + 360
    cities_by_degree = load_gazetteer().cities_by_degree
    return [
        (distance_m, city)
        for lat in range(math.floor(bounds.south), math.floor(bounds.north) + 1)
        for lng in range(math.floor(bounds.west), math.floor(east) + 1)
        for city in cities_by_degree.get((lat, lng % 360), ())
        if (distance_m := calculate_distance_m(point, city)) <= radius_m
    ]


async def find_city(session: AsyncSession, point: Point) -> City:
    """The most populous city that covers `point` in the nearest record's region.

    The nearest record alone is often a district: the Eiffel Tower's is not Paris.
    """
    radius_m = MAX_CITY_DISTANCE_M
    while not (measured_cities := measure_cities_within(point, radius_m)):
        radius_m *= 2
    nearest_distance_m, nearest = min(measured_cities, key=lambda pair: pair[0])
    covering_cities = [
        city
        for distance_m, city in measured_cities
        if distance_m <= city.radius_m
        and (city.country_code, city.region_code) == (nearest.country_code, nearest.region_code)
    ]
    result = City.model_validate(max(covering_cities, key=get_population, default=nearest))
    if nearest_distance_m > MAX_CITY_DISTANCE_M:
        result.name = f"Near {result.name}"
    return result


def get_population(city: CityRecord) -> int:
    return city.population


def find_similar_city_names(normalized_text: str, *, max_edit_count: int) -> list[str]:
    """Names of larger cities, by edit distance and then by population."""
    names = load_gazetteer().typo_matched_names
    matches = process.extract(
        normalized_text, names, scorer=OSA.distance, score_cutoff=max_edit_count
    )
    return [name for name, _, _ in matches]


async def search_cities(
    session: AsyncSession, text: str, center: Point | None = None
) -> list[City]:
    """Whole names first, then prefixes, each by population. Text after a comma names a region."""
    name, _, region = (normalize_text(part) for part in text.partition(","))
    if not name:
        return []
    gazetteer = load_gazetteer()
    names = gazetteer.sorted_names
    prefixed_names = names[bisect_left(names, name) : bisect_left(names, f"{name}\uffff")]
    is_known_name = prefixed_names or name in gazetteer.cities_by_alternate_name
    if not is_known_name and len(name) >= MIN_MISSPELLED_NAME_LENGTH:
        prefixed_names = find_similar_city_names(name, max_edit_count=1)
    whole_matches = {
        *gazetteer.cities_by_name.get(name, ()),
        *gazetteer.cities_by_alternate_name.get(name, ()),
    }
    prefix_matches = {city for match in prefixed_names for city in gazetteer.cities_by_name[match]}
    matches = [city for city in whole_matches | prefix_matches if is_in_region(city, region)]
    # A whole name counts tenfold, so that "par" still finds Paris before a small town named Par.
    best_matches = nlargest(
        SEARCH_RESULT_COUNT,
        matches,
        key=lambda city: city.population * (10 if city in whole_matches else 1),
    )
    return [City.model_validate(city) for city in best_matches]


def is_in_region(city: CityRecord, normalized_region: str) -> bool:
    labels = (city.country_name, city.country_code, city.region_name or "", city.region_code)
    return not normalized_region or any(
        normalize_text(label).startswith(normalized_region) for label in labels
    )
