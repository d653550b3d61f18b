"""Converts a request into a query, and into the interpretation that the response reports."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.limits import MAX_PLAN_DAY_COUNT
from hereabouts.features.assistant.named_lists import read_named_list
from hereabouts.features.assistant.named_places import Reading, find_places_by_title, read_request
from hereabouts.features.assistant.parser.interpretation import SearchScope
from hereabouts.features.assistant.parser.word_sequence import split_word_sequence
from hereabouts.features.assistant.query import NEARBY_RADIUS_M, PlaceQuery, apply_removals
from hereabouts.features.assistant.schemas import (
    AssistantAnswer,
    AssistantRequest,
    Interpretation,
    SearchFilter,
    SearchNotice,
    TermSummary,
)
from hereabouts.features.cities.schemas import City
from hereabouts.features.search.retrieval import IndexedPlace
from hereabouts.features.search.terms import Term
from hereabouts.queries.nearby_places import UNLIMITED_RADIUS_M


async def read_text(session: AsyncSession, viewer_id: UUID, request: AssistantRequest) -> Reading:
    sequence = split_word_sequence(request.text)
    named_list = await read_named_list(session, viewer_id=viewer_id, sequence=sequence)
    places = []
    if SearchFilter.TITLE not in request.removed_filters:
        places = await find_places_by_title(
            session, viewer_id=viewer_id, text=request.text, center=request
        )
    reading = await read_request(session, viewer_id, sequence, request, places)
    parsed = reading.parsed
    if named_list:
        parsed = replace(parsed, scope=SearchScope.LIST, named_list=named_list)
    return replace(reading, parsed=apply_removals(parsed, request))


def describe_terms(terms: Sequence[Term]) -> list[TermSummary]:
    return [TermSummary(id=term.id, label=term.label) for term in terms]


def describe_query(query: PlaceQuery, reading: Reading, *, is_near_user: bool) -> Interpretation:
    parsed = query.parsed
    return Interpretation(
        kind="plan" if parsed.day_count else "places",
        day_count=parsed.day_count and min(parsed.day_count, MAX_PLAN_DAY_COUNT),
        categories=parsed.categories,
        excluded_categories=list(parsed.excluded_categories),
        terms=describe_terms([term for term in parsed.terms if not term.is_keyword]),
        excluded_terms=describe_terms(parsed.excluded_terms),
        city=City.model_validate(parsed.city) if parsed.city else None,
        unknown_city_name=parsed.unknown_city_name,
        scope=parsed.scope,
        list_name=parsed.named_list.name if parsed.named_list else None,
        is_unvisited=parsed.is_unvisited,
        radius_m=parsed.radius_m,
        max_age_hours=parsed.max_age_hours,
        keywords=parsed.keywords,
        title=reading.named_place.title if reading.named_place else None,
        is_nearby=query.has_default_area
        and query.radius_m < UNLIMITED_RADIUS_M
        and not (reading.named_place or parsed.unknown_city_name),
        is_near_user=is_near_user,
    )


async def interpret_request(
    session: AsyncSession, viewer_id: UUID, request: AssistantRequest, now: datetime
) -> tuple[PlaceQuery, AssistantAnswer, IndexedPlace | None]:
    """Returns the query, an answer without places, and the place named by its title."""
    reading = await read_text(session, viewer_id, request)
    parsed = reading.parsed
    has_other_center = parsed.city or parsed.unknown_city_name or reading.named_place
    is_about_user = bool(parsed.is_near_user or parsed.radius_m) and not has_other_center
    user_position = request.user_position if is_about_user else None
    is_anywhere = SearchFilter.NEARBY in request.removed_filters
    query = PlaceQuery(
        viewer_id,
        parsed,
        reading.named_place or user_position or request,
        now,
        UNLIMITED_RADIUS_M if is_anywhere else NEARBY_RADIUS_M,
    )
    # An omitted `userPosition`, unlike null, means that the client does not support the field.
    is_position_unknown = "user_position" in request.model_fields_set and not user_position
    answer = AssistantAnswer(
        interpretation=describe_query(query, reading, is_near_user=user_position is not None),
        relaxed_filters=[],
        notices=[SearchNotice.POSITION_UNKNOWN] if is_about_user and is_position_unknown else [],
        unmatched_words=[],
        places=[],
        plan=None,
    )
    return query, answer, None if reading.is_center else reading.named_place
