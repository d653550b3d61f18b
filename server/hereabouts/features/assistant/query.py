"""A parsed request with its viewer, area and time."""

from collections.abc import Collection
from dataclasses import dataclass, replace
from datetime import datetime
from functools import cached_property
from typing import Any
from uuid import UUID

from hereabouts.core.geo import Point
from hereabouts.features.assistant.parser.interpretation import ParsedRequest, SearchScope
from hereabouts.features.assistant.schemas import AssistantRequest, SearchFilter
from hereabouts.features.search.ranking import Criteria
from hereabouts.features.search.retrieval import SearchArea
from hereabouts.features.search.terms import Term
from hereabouts.queries.nearby_places import UNLIMITED_RADIUS_M

NEARBY_RADIUS_M = 25_000
MIN_CITY_RADIUS_M = 10_000
# Bounds the index probes of one request. Further terms are reported as unmatched.
MAX_TERM_COUNT = 10
PERSONAL_SCOPES = (SearchScope.SAVED, SearchScope.BEEN, SearchScope.OWN, SearchScope.LIST)

CLEARED_FIELDS: dict[SearchFilter, dict[str, Any]] = {
    SearchFilter.DURATION: {"day_count": None},
    SearchFilter.CITY: {"city": None, "unknown_city_name": None, "bare_city_words": ()},
    SearchFilter.SCOPE: {"scope": SearchScope.ALL, "named_list": None},
    SearchFilter.UNVISITED: {"is_unvisited": False},
    SearchFilter.RADIUS: {"radius_m": None},
    SearchFilter.RECENCY: {"max_age_hours": None},
    SearchFilter.NEARBY: {"is_near_user": False},
}


@dataclass(frozen=True)
class PlaceQuery:
    viewer_id: UUID
    parsed: ParsedRequest
    # The map, the phone or a named place. A named city replaces it.
    origin: Point
    now: datetime
    # The radius when the request gives neither a city nor a radius.
    default_radius_m: float = NEARBY_RADIUS_M

    @property
    def center(self) -> Point:
        return self.parsed.city or self.origin

    @property
    def is_personal(self) -> bool:
        return self.parsed.scope in PERSONAL_SCOPES

    @property
    def has_default_area(self) -> bool:
        parsed = self.parsed
        is_anywhere = self.is_personal and not parsed.is_near_user
        return not (parsed.city or parsed.radius_m or is_anywhere)

    @property
    def radius_m(self) -> float:
        if self.parsed.radius_m:
            return self.parsed.radius_m
        if self.parsed.city:
            return max(MIN_CITY_RADIUS_M, self.parsed.city.radius_m)
        return self.default_radius_m if self.has_default_area else UNLIMITED_RADIUS_M

    @property
    def area(self) -> SearchArea:
        parsed = self.parsed
        return SearchArea(
            self.viewer_id,
            self.center,
            self.radius_m,
            parsed.excluded_categories,
            parsed.is_unvisited,
        )

    @cached_property
    def criteria(self) -> Criteria:
        """Concepts take precedence over keywords."""
        terms = sorted(self.parsed.terms, key=lambda term: term.is_keyword)[:MAX_TERM_COUNT]
        if self.parsed.area_term:
            terms.append(self.parsed.area_term)
        return Criteria(tuple(terms), self.parsed.excluded_terms[:MAX_TERM_COUNT])


def remove_filters(parsed: ParsedRequest, filters: Collection[SearchFilter]) -> ParsedRequest:
    for search_filter in filters:
        parsed = replace(parsed, **CLEARED_FIELDS.get(search_filter, {}))
    return parsed


def apply_removals(parsed: ParsedRequest, request: AssistantRequest) -> ParsedRequest:
    """Drops what the user removed from the interpretation."""
    filters, categories = request.removed_filters, request.removed_categories

    def is_kept(term: Term) -> bool:
        return not (
            term.id in request.removed_terms
            or (term.is_keyword and SearchFilter.KEYWORDS in filters)
            or (term.category and SearchFilter.CATEGORIES in filters)
            or term.category in categories
        )

    return replace(
        remove_filters(parsed, filters),
        terms=tuple(filter(is_kept, parsed.terms)),
        excluded_terms=tuple(t for t in parsed.excluded_terms if t.id not in request.removed_terms),
        excluded_categories=tuple(c for c in parsed.excluded_categories if c not in categories),
    )
