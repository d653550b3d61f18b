from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.limits import MAX_PLAN_DAY_COUNT
from hereabouts.core.text import normalize_text
from hereabouts.features.assistant import candidates, relaxation
from hereabouts.features.assistant.candidates import PlaceQuery
from hereabouts.features.assistant.named_places import NamedPlace, find_named_place
from hereabouts.features.assistant.parser.cities import find_city_mention
from hereabouts.features.assistant.parser.request import parse_request
from hereabouts.features.assistant.parser.sentence import split_sentence
from hereabouts.features.assistant.schemas import (
    AssistantAnswer,
    AssistantRequest,
    Interpretation,
    SearchFilter,
    SearchNotice,
)
from hereabouts.features.assistant.title_search import search_titles
from hereabouts.features.cities.schemas import City
from hereabouts.features.plans.service import create_plan, get_plan
from hereabouts.queries.nearby_places import UNLIMITED_RADIUS_M
from hereabouts.queries.summaries import load_place_summaries


async def build_query(
    session: AsyncSession,
    viewer_id: UUID,
    request: AssistantRequest,
    named_place: NamedPlace | None,
    now: datetime,
) -> PlaceQuery:
    if named_place:
        query = PlaceQuery(viewer_id, named_place.parsed, named_place.place, now)
    else:
        sentence = split_sentence(request.text)
        parsed = parse_request(sentence, await find_city_mention(session, sentence, request))
        query = PlaceQuery(viewer_id, parsed, request, now)
    query = relaxation.remove_filters(query, request.removed_filters)
    query = relaxation.remove_categories(query, request.removed_categories)
    # A plan mixes many places, so stray words do not filter it.
    is_plan = query.parsed.day_count is not None
    return relaxation.remove_filters(query, [SearchFilter.KEYWORDS]) if is_plan else query


def describe_query(query: PlaceQuery, named_place: NamedPlace | None) -> Interpretation:
    parsed = query.parsed
    return Interpretation(
        kind="plan" if parsed.day_count else "places",
        day_count=parsed.day_count and min(parsed.day_count, MAX_PLAN_DAY_COUNT),
        categories=list(parsed.categories),
        excluded_categories=list(parsed.excluded_categories),
        city=City.model_validate(parsed.city) if parsed.city else None,
        unknown_city_name=parsed.unknown_city_name,
        scope=parsed.scope,
        radius_m=parsed.radius_m,
        max_age_hours=parsed.max_age_hours,
        keywords=list(parsed.keywords),
        title=named_place.place.title if named_place else None,
        is_nearby=query.has_default_area
        and query.radius_m < UNLIMITED_RADIUS_M
        and not (named_place or parsed.unknown_city_name),
    )


async def add_places(
    session: AsyncSession, answer: AssistantAnswer, query: PlaceQuery, place_ids: list[UUID]
) -> None:
    places = await load_place_summaries(session, viewer_id=query.viewer_id, place_ids=place_ids)
    answer.places = list(places.values())


async def answer_with_title(
    session: AsyncSession, answer: AssistantAnswer, query: PlaceQuery, named_place: NamedPlace
) -> None:
    similar_ids = await search_titles(
        session,
        normalized_text=normalize_text(named_place.place.title),
        center=query.center,
        radius_m=query.radius_m,
        conditions=query.build_conditions(),
        count=candidates.MAX_RESULT_COUNT,
    )
    await add_places(session, answer, query, [named_place.place.id, *similar_ids])


async def answer_with_places(
    session: AsyncSession, answer: AssistantAnswer, query: PlaceQuery
) -> None:
    for attempt, relaxed_filters in relaxation.list_attempts(query):
        if place_ids := await candidates.find_place_ids(session, attempt):
            answer.relaxed_filters = relaxed_filters
            await add_places(session, answer, query, place_ids)
            return


async def answer_with_plan(
    session: AsyncSession, answer: AssistantAnswer, query: PlaceQuery, *, text: str, day_count: int
) -> None:
    if day_count != query.parsed.day_count:
        answer.notices.append(SearchNotice.DAY_COUNT_CLAMPED)
    for attempt, relaxed_filters in relaxation.list_attempts(query):
        if days := await candidates.find_plan_days(session, attempt, day_count):
            answer.relaxed_filters = relaxed_filters
            break
    else:
        return
    if len(days) < day_count:
        answer.notices.append(SearchNotice.PLAN_SHORTENED)
    plan_id = await create_plan(
        session,
        viewer_id=query.viewer_id,
        request=text,
        days=days,
        excluded_categories=query.parsed.excluded_categories,
        now=query.now,
    )
    answer.plan = await get_plan(session, viewer_id=query.viewer_id, plan_id=plan_id)
    answer.places = [stop.place for day in answer.plan.days for stop in day.stops if stop.place]


async def answer_request(
    session: AsyncSession, *, viewer_id: UUID, request: AssistantRequest, now: datetime
) -> AssistantAnswer:
    named_place = None
    if SearchFilter.TITLE not in request.removed_filters:
        named_place = await find_named_place(
            session, viewer_id=viewer_id, text=request.text, center=request
        )
    query = await build_query(session, viewer_id, request, named_place, now)
    interpretation = describe_query(query, named_place)
    answer = AssistantAnswer(
        interpretation=interpretation, relaxed_filters=[], notices=[], places=[], plan=None
    )
    if interpretation.unknown_city_name:
        answer.notices.append(SearchNotice.UNKNOWN_CITY)
        return answer
    if named_place and not named_place.is_center:
        await answer_with_title(session, answer, query, named_place)
    elif day_count := interpretation.day_count:
        await answer_with_plan(session, answer, query, text=request.text, day_count=day_count)
    else:
        await answer_with_places(session, answer, query)
    if not answer.places:
        answer.notices.append(SearchNotice.NO_MATCH)
    return answer
