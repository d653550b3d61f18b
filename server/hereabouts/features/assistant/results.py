"""Chooses and orders the places of an answer."""

import math
from collections import Counter
from dataclasses import dataclass, replace

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.assistant import candidates
from hereabouts.features.assistant.query import PlaceQuery, remove_filters
from hereabouts.features.assistant.schemas import SearchFilter
from hereabouts.features.search.ranking import ScoredPlace, score_places
from hereabouts.features.search.terms import Term

WIDENED_RADIUS_M = 100_000
SIMILAR_RESULT_COUNT = 6
# A place whose score is below this share of the best one's is not shown.
MIN_SCORE_SHARE = 0.03
# The share of its value that a place loses when its note advises against it.
COMPLAINT_FACTOR = 0.6


@dataclass(frozen=True)
class OrderWeights:
    # A score is halved at three times this distance.
    distance_scale_m: float
    love_factor: float


NEAR_USER_WEIGHTS = OrderWeights(2_000, 0.02)
MAP_WEIGHTS = OrderWeights(10_000, 0.02)
CITY_WEIGHTS = OrderWeights(100_000, 0.15)


def order_places(query: PlaceQuery, places: list[ScoredPlace]) -> list[ScoredPlace]:
    """Exact matches come first, interleaved by alternative: a cafe, a park, a cafe."""
    if candidates.is_city_wide(query):
        weights = CITY_WEIGHTS
    else:
        weights = NEAR_USER_WEIGHTS if query.parsed.is_near_user else MAP_WEIGHTS

    def calculate_value(item: ScoredPlace) -> float:
        popularity = 1 + weights.love_factor * math.log1p(item.place.love_count)
        remoteness = math.sqrt(1 + item.place.distance_m / weights.distance_scale_m)
        complaint_weight = max(0, item.place.concept_weights.get("disappointing", 0)) / 100
        return item.score * popularity * (1 - COMPLAINT_FACTOR * complaint_weight) / remoteness

    required_terms = query.criteria.required_terms
    turns: Counter[frozenset[Term]] = Counter()

    def get_interleaving_key(item: ScoredPlace) -> tuple[int, int]:
        terms = frozenset(item.matched_terms).intersection(required_terms)
        turns[terms] += 1
        return -len(terms), turns[terms]

    ordered = sorted(places, key=lambda item: (-calculate_value(item), item.place.id))
    exact = sorted((item for item in ordered if item.is_exact), key=get_interleaving_key)
    return exact + [item for item in ordered if not item.is_exact]


async def rank_places(session: AsyncSession, query: PlaceQuery, text: str) -> list[ScoredPlace]:
    places = await candidates.list_place_candidates(session, query)
    scored = score_places(places, query.criteria, normalized_text=text)
    min_score = MIN_SCORE_SHARE * max((item.score for item in scored), default=0)
    ordered = order_places(query, [item for item in scored if item.score > max(0, min_score)])
    exact_count = sum(item.is_exact for item in ordered)
    if exact_count and not any(term.is_kind for term in query.criteria.terms):
        # Every restaurant is related to "halal", but is not a valid substitute.
        ordered = [item for item in ordered if item.is_exact or item.matched_terms]
    count = exact_count if exact_count >= candidates.MIN_EXACT_COUNT else SIMILAR_RESULT_COUNT
    return ordered[: min(count, query.parsed.result_count or count, candidates.MAX_RESULT_COUNT)]


def widen_query(query: PlaceQuery) -> PlaceQuery:
    """Removes the radius and age filters, and treats a city without a preposition as keywords."""
    parsed = remove_filters(query.parsed, [SearchFilter.RADIUS, SearchFilter.RECENCY])
    if parsed.bare_city_words and not parsed.day_count:
        name = Term(" ".join(parsed.bare_city_words), is_literal=True, group=len(parsed.terms))
        parsed = replace(remove_filters(parsed, [SearchFilter.CITY]), terms=(*parsed.terms, name))
    return replace(query, parsed=parsed, default_radius_m=max(WIDENED_RADIUS_M, query.radius_m))


def list_relaxed_filters(query: PlaceQuery, max_distance_m: float) -> list[SearchFilter]:
    """Returns the filters that `widen_query` removed to find a place at `max_distance_m`."""
    parsed = query.parsed
    is_farther = max_distance_m > query.radius_m
    flags = {
        SearchFilter.CITY: parsed.bare_city_words and not parsed.day_count,
        SearchFilter.RECENCY: parsed.max_age_hours,
        SearchFilter.RADIUS: is_farther and parsed.radius_m,
        SearchFilter.NEARBY: is_farther and query.has_default_area,
    }
    return [search_filter for search_filter, is_relaxed in flags.items() if is_relaxed]


async def find_results(
    session: AsyncSession, query: PlaceQuery, normalized_text: str
) -> tuple[list[ScoredPlace], list[SearchFilter]]:
    """Returns the places, and the filters that were removed because nothing matched them."""
    parsed = query.parsed
    results = await rank_places(session, query, normalized_text)
    has_limit = parsed.radius_m or parsed.max_age_hours or parsed.bare_city_words
    is_widened = (has_limit and not any(item.is_exact for item in results)) or (
        not results and query.has_default_area and query.radius_m < WIDENED_RADIUS_M
    )
    if not is_widened:
        return results, []
    widened_query = widen_query(query)
    widened = await rank_places(session, widened_query, normalized_text)
    if name_terms := set(widened_query.parsed.terms) - set(parsed.terms):
        widened = [item for item in widened if name_terms.issubset(item.matched_terms)]
    if not widened or (results and not widened[0].is_exact):
        return results, []
    return widened, list_relaxed_filters(query, max(item.place.distance_m for item in widened))
