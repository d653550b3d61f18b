"""Drops filters: those that the user removed, and those that nothing matches."""

from collections.abc import Iterable, Iterator
from dataclasses import replace
from typing import Any

from hereabouts.features.assistant.candidates import PlaceQuery
from hereabouts.features.assistant.parser.interpretation import SearchScope
from hereabouts.features.assistant.schemas import SearchFilter
from hereabouts.models.places import Category
from hereabouts.queries.nearby_places import UNLIMITED_RADIUS_M

RELAXED_RADIUS_M = 100_000

CLEARED_FIELDS: dict[SearchFilter, dict[str, Any]] = {
    SearchFilter.DURATION: {"day_count": None},
    SearchFilter.CATEGORIES: {"categories": (), "category_words": ()},
    SearchFilter.CITY: {"city": None, "unknown_city_name": None, "uncued_city_words": ()},
    SearchFilter.SCOPE: {"scope": SearchScope.ALL},
    SearchFilter.RADIUS: {"radius_m": None},
    SearchFilter.RECENCY: {"max_age_hours": None},
    SearchFilter.KEYWORDS: {"keywords": ()},
}

Attempt = tuple[PlaceQuery, list[SearchFilter]]


def remove_filters(query: PlaceQuery, filters: Iterable[SearchFilter]) -> PlaceQuery:
    for search_filter in filters:
        if search_filter == SearchFilter.NEARBY:
            query = replace(query, default_radius_m=UNLIMITED_RADIUS_M)
        query = replace(
            query, parsed=replace(query.parsed, **CLEARED_FIELDS.get(search_filter, {}))
        )
    return query


def remove_categories(query: PlaceQuery, categories: list[Category]) -> PlaceQuery:
    parsed = query.parsed
    kept = tuple(item for item in parsed.categories if item not in categories)
    parsed = replace(
        parsed,
        categories=kept,
        category_words=parsed.category_words if kept == parsed.categories else (),
        excluded_categories=tuple(c for c in parsed.excluded_categories if c not in categories),
    )
    return replace(query, parsed=parsed)


def list_title_attempts(query: PlaceQuery) -> Iterator[Attempt]:
    """Reads category and city words as part of a title: "garden gate", "san lorenzo market"."""
    parsed = query.parsed
    if parsed.keywords and parsed.categories:
        keywords = parsed.keywords + parsed.category_words
        titled = replace(query, parsed=replace(parsed, keywords=keywords))
        yield remove_filters(titled, [SearchFilter.CATEGORIES]), [SearchFilter.CATEGORIES]
    if parsed.uncued_city_words and not parsed.day_count:
        keywords = parsed.keywords + parsed.uncued_city_words
        titled = replace(query, parsed=replace(parsed, keywords=keywords))
        yield remove_filters(titled, [SearchFilter.CITY]), [SearchFilter.CITY]


def list_attempts(query: PlaceQuery) -> Iterator[Attempt]:
    """The query, then ever looser ones. A city, a scope and exclusions are never given up."""
    yield query, []
    yield from list_title_attempts(query)
    parsed = query.parsed
    is_title_search = bool(parsed.keywords) and not (
        parsed.categories or parsed.city or parsed.scope != SearchScope.ALL or parsed.max_age_hours
    )
    if is_title_search and query.has_default_area and query.radius_m < UNLIMITED_RADIUS_M:
        yield remove_filters(query, [SearchFilter.NEARBY]), [SearchFilter.NEARBY]

    relaxed: list[SearchFilter] = []
    # Words that are all of a request are kept: any nearby place would not answer it.
    droppable_keywords = () if is_title_search else parsed.keywords
    for search_filter, value in (
        (SearchFilter.KEYWORDS, droppable_keywords),
        (SearchFilter.RECENCY, parsed.max_age_hours),
        (SearchFilter.RADIUS, parsed.radius_m),
    ):
        if value:
            query, relaxed = remove_filters(query, [search_filter]), [*relaxed, search_filter]
            yield query, relaxed
    if not is_title_search and query.has_default_area and query.radius_m < RELAXED_RADIUS_M:
        yield replace(query, default_radius_m=RELAXED_RADIUS_M), [*relaxed, SearchFilter.NEARBY]
    if parsed.day_count and parsed.categories:
        yield remove_filters(query, [SearchFilter.CATEGORIES]), [*relaxed, SearchFilter.CATEGORIES]
