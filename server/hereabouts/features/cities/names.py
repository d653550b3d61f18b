"""Finds cities by name."""

from bisect import bisect_left
from collections import Counter, defaultdict
from collections.abc import Collection
from dataclasses import dataclass

from rapidfuzz import process
from rapidfuzz.distance import OSA
from sqlalchemy import (
    ColumnElement,
    Text,
    any_,
    bindparam,
    case,
    func,
    literal,
    or_,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import Point, build_distance_m
from hereabouts.core.text import normalize_text
from hereabouts.features.cities.gazetteer import (
    ABBREVIATIONS,
    PROMINENCE_PER_SQUARED_NAME_COUNT,
    CityRecord,
    load_countries,
    load_us_state_names,
    normalize_city_name,
    select_cities,
)
from hereabouts.features.cities.proximity import list_cities_in_margin
from hereabouts.features.cities.schemas import City
from hereabouts.models.cities import cities, city_names

SEARCH_RESULT_COUNT = 10
# Bounds the join for a short prefix: only its most populous matches are ranked.
MAX_PREFIX_MATCH_COUNT = 300
MIN_MISSPELLED_NAME_LENGTH = 4
# A shorter prefix finds only well-known cities.
MIN_PREFIX_LENGTH = 3
NEARBY_CITY_MARGIN_M = 25_000
MAX_NEIGHBOR_COUNT = 100
MAX_CODE_POINT = "\U0010ffff"
# "par" finds Paris before a village named Par, and "bled" finds Bled before Bledsoe.
WHOLE_NAME_WEIGHT = 30
ALTERNATE_NAME_WEIGHT = 5
# Added to each distance, so that distance matters little among the cities nearby.
DISTANCE_OFFSET_M = 30_000


@dataclass(frozen=True, slots=True)
class NameMatch:
    city: CityRecord
    # The matched name, in `normalize_city_name` form.
    name: str
    is_primary: bool
    # The start of the primary name: "Newcastle" of "Newcastle upon Tyne".
    is_short_form: bool


def has_prefix(prefix: str) -> ColumnElement[bool]:
    return (city_names.c.name >= prefix) & (city_names.c.name < prefix + MAX_CODE_POINT)


def has_any_name(names: Collection[str]) -> ColumnElement[bool]:
    return city_names.c.name == any_(literal(list(names), ARRAY(Text)))


SELECT_NAME_MATCHES = (
    select_cities()
    .add_columns(city_names.c.name.label("matched_name"), city_names.c.is_primary)
    .join_from(city_names, cities, cities.c.id == city_names.c.city_id)
    .where(city_names.c.name == any_(bindparam("names", type_=ARRAY(Text))))
    .order_by(cities.c.population.desc(), cities.c.id)
)
# The names of well-known cities, about 2 MB. They change only while the server is stopped.
typo_matched_names: list[str] = []


async def load_name_matches(
    session: AsyncSession, names: Collection[str]
) -> dict[str, list[NameMatch]]:
    """The cities that have each of `names`, which are in `normalize_city_name` form."""
    rows = await session.execute(SELECT_NAME_MATCHES, {"names": list(names)})
    matches = defaultdict(list)
    for *values, name, is_primary in rows:
        city = CityRecord(*values)
        is_short_form = not is_primary and normalize_city_name(city.name).startswith(f"{name} ")
        matches[name].append(NameMatch(city, name, is_primary, is_short_form))
    return dict(matches)


async def find_similar_names(
    session: AsyncSession, max_edit_counts: dict[str, int]
) -> dict[str, list[str]]:
    """For each text in `max_edit_counts`, the names of well-known cities, closest first.

    Typos rarely change the first letter, except by swapping it with the second.
    """
    if not typo_matched_names:
        rows = await session.scalars(select(city_names.c.name).where(city_names.c.is_typo_matched))
        typo_matched_names[:] = sorted(set(rows))

    def list_names(prefix: str) -> list[str]:
        start = bisect_left(typo_matched_names, prefix)
        return typo_matched_names[start : bisect_left(typo_matched_names, prefix + MAX_CODE_POINT)]

    return {
        text: [
            name
            for name, _, _ in process.extract(
                text,
                list_names(text[0]) + (list_names(text[1::-1]) if text[0] != text[1:2] else []),
                scorer=OSA.distance,
                score_cutoff=edit_count,
                limit=None,
            )
        ]
        for text, edit_count in max_edit_counts.items()
    }


def is_completion_of(text: str) -> ColumnElement[bool]:
    """The last word may be unfinished: "moun" starts "mountain", and also the stored "mt"."""
    finished_words, _, last_word = normalize_text(text).rpartition(" ")
    start = f"{normalize_city_name(finished_words)} ".lstrip()
    if len(start + last_word) < MIN_PREFIX_LENGTH and text.isascii():
        return has_prefix(last_word) & city_names.c.is_typo_matched
    endings = {
        f"{abbreviation} "
        for word, abbreviation in ABBREVIATIONS.items()
        if last_word in (word, word[:-1])
    }
    return or_(*(has_prefix(start + ending) for ending in [last_word, *sorted(endings)]))


async def describe_results(session: AsyncSession, records: list[CityRecord]) -> list[City]:
    label_counts = Counter((item.name, item.region_name, item.country_code) for item in records)
    results = []
    for record in records:
        city = City.model_validate(record)
        if label_counts[record.name, record.region_name, record.country_code] > 1:
            neighbors = await list_cities_in_margin(
                session, record, NEARBY_CITY_MARGIN_M, max_count=MAX_NEIGHBOR_COUNT
            )
            largest = max(neighbors, key=lambda item: item.population)
            city.nearby_city_name = None if largest.name == record.name else largest.name
        results.append(city)
    return results


def is_in_region(region: str) -> ColumnElement[bool]:
    """`region` is the normalized code, or start of the name, of a country or a US state."""
    country_codes = [
        code
        for code, country in load_countries().items()
        if region == code.lower() or normalize_text(country.name).startswith(region)
    ]
    states = [
        ("US", code)
        for code, name in load_us_state_names().items()
        if region == code.lower() or normalize_text(name).startswith(region)
    ]
    return or_(
        cities.c.country_code.in_(country_codes),
        tuple_(cities.c.country_code, cities.c.region_code).in_(states),
    )


async def list_best_matches(
    session: AsyncSession,
    *,
    name: str,
    condition: ColumnElement[bool],
    region: str,
    center: Point | None,
) -> list[City]:
    is_whole_name = city_names.c.name == name
    weight = case(
        (is_whole_name & city_names.c.is_primary, WHOLE_NAME_WEIGHT),
        (is_whole_name, ALTERNATE_NAME_WEIGHT),
        else_=1,
    )
    matches = (
        select(city_names.c.city_id, weight.label("weight"))
        .where(condition, city_names.c.is_primary | is_whole_name)
        .order_by(is_whole_name.desc(), city_names.c.population.desc())
        .limit(None if region else MAX_PREFIX_MATCH_COUNT)
        .subquery()
    )
    prominence = cities.c.population + PROMINENCE_PER_SQUARED_NAME_COUNT * func.power(
        cities.c.alternate_name_count, 2
    )
    score: ColumnElement[float] = func.max(matches.c.weight) * prominence
    if center:
        score /= func.sqrt(build_distance_m(center, cities.c.lat, cities.c.lng) + DISTANCE_OFFSET_M)
    statement = select_cities().join_from(matches, cities, cities.c.id == matches.c.city_id)
    if region:
        statement = statement.where(is_in_region(region))
    rows = await session.execute(
        statement.group_by(cities.c.id)
        .order_by(score.desc(), cities.c.id)
        .limit(SEARCH_RESULT_COUNT)
    )
    return await describe_results(session, [CityRecord(*row) for row in rows])


async def search_cities(
    session: AsyncSession, text: str, center: Point | None = None
) -> list[City]:
    """By prefix, or else with one typo. Text after a comma names a country or a US state."""
    name_text, _, region_text = text.partition(",")
    if not (name := normalize_city_name(name_text)):
        return []

    async def list_matches(condition: ColumnElement[bool]) -> list[City]:
        return await list_best_matches(
            session,
            name=name,
            condition=condition,
            region=normalize_text(region_text),
            center=center,
        )

    matches = await list_matches((city_names.c.name == name) | is_completion_of(name_text))
    if matches or len(name) < MIN_MISSPELLED_NAME_LENGTH:
        return matches
    similar_names = (await find_similar_names(session, {name: 1}))[name]
    return await list_matches(has_any_name(similar_names)) if similar_names else []
