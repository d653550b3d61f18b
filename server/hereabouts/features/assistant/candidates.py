"""Retrieves a bounded set of places that may answer a query."""

import math
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.assistant.conditions import build_place_filter
from hereabouts.features.assistant.parser.interpretation import SearchScope
from hereabouts.features.assistant.query import PlaceQuery
from hereabouts.features.cities.service import find_city
from hereabouts.features.search.lexemes import (
    LexemeGroups,
    get_concept_lexeme,
    get_faint_concept_lexeme,
)
from hereabouts.features.search.retrieval import IndexedPlace, find_places, load_places
from hereabouts.features.search.terms import Term
from hereabouts.models.places import Category
from hereabouts.queries import nearby_places

MAX_RESULT_COUNT = 24
CANDIDATE_COUNT = 2 * MAX_RESULT_COUNT
# With fewer exact matches, the closest other places follow them.
MIN_EXACT_COUNT = 3
BEST_MATCH_COUNT = 48
PARTIAL_MATCH_COUNT = 24
MAX_PERSONAL_CANDIDATE_COUNT = 300
PLAN_CANDIDATES_PER_DAY = 12
PLAN_MATCH_COUNT = 18
PLAN_MATCHES_PER_DAY = 6


def is_selective(query: PlaceQuery) -> bool:
    """Whether the filters match so few places that retrieval uses them instead of the terms."""
    return query.parsed.scope != SearchScope.ALL or query.parsed.max_age_hours is not None


def is_city_wide(query: PlaceQuery) -> bool:
    return bool(query.parsed.city or query.parsed.day_count or query.parsed.result_count)


async def list_most_loved_ids(
    session: AsyncSession, query: PlaceQuery, categories: Sequence[Category], count: int
) -> list[UUID]:
    # Not `parsed.city`: the places of Cambridge are stored under Boston.
    city = await find_city(session, query.center)
    candidates = await nearby_places.list_most_loved_candidates(
        session,
        center=query.center,
        radius_m=query.radius_m,
        city_id=city.id,
        categories=categories,
        place_filter=build_place_filter(query),
        count_per_category=math.ceil(count / len(categories)),
    )
    return [item.id for item in candidates]


async def list_filtered_places(
    session: AsyncSession, query: PlaceQuery, count: int, probe: LexemeGroups | None = None
) -> list[IndexedPlace]:
    """The nearest places, and for a city or a plan also the city's most loved ones."""
    place_filter = build_place_filter(query, probe)
    if query.is_personal:
        candidates = await nearby_places.list_personal_candidates(
            session,
            center=query.center,
            radius_m=query.radius_m,
            place_filter=place_filter,
            count=MAX_PERSONAL_CANDIDATE_COUNT,
        )
    else:
        candidates = await nearby_places.list_nearest_candidates(
            session,
            center=query.center,
            radius_m=query.radius_m,
            place_filter=place_filter,
            count=count,
            is_sparse=query.parsed.scope != SearchScope.ALL,
        )
    place_ids = [candidate.id for candidate in candidates]
    # With a scope or age filter, the scan of the love count index would be unbounded.
    if len(place_ids) == count and is_city_wide(query) and not is_selective(query):
        categories = [c for c in Category if c not in query.parsed.excluded_categories]
        place_ids += await list_most_loved_ids(session, query, categories, count)
    return await load_places(session, query.area, place_ids=place_ids, checks=query.criteria.checks)


def list_parent_lexemes(terms: Sequence[Term], *, min_closeness: float = 0) -> set[str]:
    return {
        get_concept_lexeme(parent.id)
        for term in terms
        for parent, closeness in term.parents.items()
        if closeness >= min_closeness
    }


def build_joint_probe(terms: Sequence[Term], *, is_strong: bool) -> LexemeGroups:
    """Requires one term of each group. A multi-word alternative is probed by its first word."""
    groups: dict[int, set[str]] = {}
    for term in terms:
        groups.setdefault(term.group, set()).update(term.list_lexeme_groups(is_strong=is_strong)[0])
    return list(groups.values())


def list_term_probes(terms: Sequence[Term], *, is_strong: bool) -> list[LexemeGroups]:
    return [term.list_lexeme_groups(is_strong=is_strong) for term in terms]


def remove_duplicates(probes: Sequence[LexemeGroups]) -> list[LexemeGroups]:
    return list({tuple(map(frozenset, probe)): probe for probe in probes if all(probe)}.values())


async def probe_index(
    session: AsyncSession,
    query: PlaceQuery,
    probes: Sequence[LexemeGroups],
    count_per_probe: int,
    max_total_count: int | None = None,
) -> list[IndexedPlace]:
    return await find_places(
        session,
        query.area,
        probes=remove_duplicates(probes),
        count_per_probe=count_per_probe,
        max_total_count=max_total_count,
        checks=query.criteria.checks,
    )


async def list_partial_matches(session: AsyncSession, query: PlaceQuery) -> list[IndexedPlace]:
    """Places with some of the terms, or else a trace or a parent of one. Kinds take precedence."""
    terms = query.criteria.required_terms
    main_terms = [term for term in terms if term.is_kind and not term.is_setting] or terms
    places = []
    if len(terms) > 1:
        probes = list_term_probes(main_terms, is_strong=True)
        places = await probe_index(session, query, probes, PARTIAL_MATCH_COUNT)
    if len(places) < PARTIAL_MATCH_COUNT:
        probes = [
            *list_term_probes([*main_terms, *terms] if len(terms) > 1 else [], is_strong=False),
            [{get_faint_concept_lexeme(t.id) for t in terms if t.is_kind and not t.is_literal}],
            [list_parent_lexemes(terms, min_closeness=1)],
            [list_parent_lexemes(terms)],
        ]
        places += await probe_index(session, query, probes, PARTIAL_MATCH_COUNT, BEST_MATCH_COUNT)
    return places


async def list_indexed_places(session: AsyncSession, query: PlaceQuery) -> list[IndexedPlace]:
    """Returns strong matches of all terms, and adds weak and partial matches if there are few."""
    criteria = query.criteria
    required_terms = criteria.required_terms
    strong_probe = build_joint_probe(required_terms, is_strong=True)
    weak_probe = build_joint_probe(required_terms, is_strong=False)
    # A probe with few matches reads every ring. Few places have several terms, so their weak
    # matches, which include the strong ones, are read first.
    is_weak_first = len(weak_probe) > 1
    first_probe = weak_probe if is_weak_first else strong_probe
    places = await probe_index(session, query, [first_probe], BEST_MATCH_COUNT)
    is_sample = len(places) >= BEST_MATCH_COUNT
    probes = []
    if is_sample:
        # The sample could omit the place that matches a rare word or alternative.
        optional_terms = [term for term in criteria.terms if term not in required_terms]
        alternatives = required_terms if len(weak_probe) < len(required_terms) else []
        probes = [first_probe + t.list_lexeme_groups() for t in (*optional_terms, *alternatives)]
        if is_weak_first and sum(map(criteria.is_strong_match, places)) < MIN_EXACT_COUNT:
            probes.append(strong_probe)
    elif first_probe != weak_probe:
        probes = [weak_probe]
    places += await probe_index(
        session, query, probes, MAX_RESULT_COUNT if is_sample else BEST_MATCH_COUNT
    )
    if is_sample and is_city_wide(query) and query.parsed.categories:
        place_ids = await list_most_loved_ids(
            session, query, query.parsed.categories, MAX_RESULT_COUNT
        )
        places += await load_places(
            session, query.area, place_ids=place_ids, checks=criteria.checks
        )
    if sum(map(criteria.is_exact_match, set(places))) < MIN_EXACT_COUNT:
        places += await list_partial_matches(session, query)
    return list(dict.fromkeys(places))


async def list_scoped_places(session: AsyncSession, query: PlaceQuery) -> list[IndexedPlace]:
    """For a selective scope. Tries matches of all terms, then of any term, then related places."""
    terms = query.criteria.required_terms
    joint_probe = build_joint_probe(terms, is_strong=False)
    any_lexemes = {lexeme for group in joint_probe for lexeme in group}
    for probe in remove_duplicates([joint_probe, [any_lexemes], [list_parent_lexemes(terms)]]):
        if places := await list_filtered_places(session, query, CANDIDATE_COUNT, probe):
            return places
    return []


async def list_place_candidates(session: AsyncSession, query: PlaceQuery) -> list[IndexedPlace]:
    if not query.criteria.terms:
        return await list_filtered_places(session, query, CANDIDATE_COUNT)
    if is_selective(query):
        return await list_scoped_places(session, query)
    return await list_indexed_places(session, query)


async def list_plan_candidates(
    session: AsyncSession, query: PlaceQuery, day_count: int
) -> list[IndexedPlace]:
    """Returns places of every category, plus the matches of each term."""
    count = max(CANDIDATE_COUNT, PLAN_CANDIDATES_PER_DAY * day_count)
    places = await list_filtered_places(session, query, count)
    if (terms := query.criteria.terms) and not is_selective(query):
        count = max(PLAN_MATCH_COUNT, PLAN_MATCHES_PER_DAY * day_count)
        matches = await probe_index(session, query, list_term_probes(terms, is_strong=True), count)
        rare_terms = [
            term
            for term in terms
            if not term.is_literal
            and sum(query.criteria.has_term(place, term) for place in matches) < count
        ]
        probes = list_term_probes(rare_terms, is_strong=False)
        places += matches + await probe_index(session, query, probes, count)
    titles = {term.text for term in terms if term.title}
    # A private place may be the viewer's home, so it is a stop only when the request asks for it.
    return [
        place
        for place in dict.fromkeys(places)
        if place.is_listed or query.is_personal or place.normalized_title in titles
    ]
