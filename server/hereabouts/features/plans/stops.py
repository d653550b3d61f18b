"""Edits the stops and days of a stored plan."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.core.limits import MAX_PLAN_DAY_STOP_COUNT
from hereabouts.features.plans import errors
from hereabouts.features.plans.day_order import KINDS_BY_OCCASION
from hereabouts.features.plans.planner import (
    MAX_DAY_RADIUS_M,
    REPEATED_CATEGORY_COST_M,
    get_love_bonus_m,
)
from hereabouts.features.plans.schemas import DayStart, StopAddition, StopUpdate
from hereabouts.features.plans.service import begin_plan_edit, load_plan
from hereabouts.features.plans.stop_kinds import get_stop_kind
from hereabouts.features.plans.travel import STAY_MIN_BY_CATEGORY
from hereabouts.features.search.retrieval import SearchArea, has_lexemes, load_places
from hereabouts.models.places import Place
from hereabouts.models.plans import Plan, PlanStop
from hereabouts.queries.locks import lock_places, lock_user
from hereabouts.queries.nearby_places import Candidate, PlaceFilter, list_nearest_candidates
from hereabouts.queries.proximity import build_place_distance_m, is_place_within
from hereabouts.queries.summaries import PlaceSummary, load_place_summaries
from hereabouts.queries.visibility import (
    get_place_where,
    is_own_private_place,
    is_place_listed_for,
    is_place_plannable,
)

ALTERNATIVE_COUNT = 8
CANDIDATE_COUNT = 60


def get_stop(stops: Sequence[PlanStop], stop_id: UUID) -> PlanStop:
    stop = next((stop for stop in stops if stop.id == stop_id), None)
    if stop is None:
        raise NotFoundError
    return stop


def list_day_positions(stops: Sequence[PlanStop]) -> list[int]:
    """By day index."""
    return sorted({stop.day_position for stop in stops})


def set_start_min(plan: Plan, day_position: int, start_min: int | None) -> None:
    start_mins = plan.start_mins | {str(day_position): start_min}
    plan.start_mins = {key: value for key, value in start_mins.items() if value is not None}


def append_to_day(
    plan: Plan, stops: Sequence[PlanStop], new_stops: Sequence[PlanStop], day_index: int
) -> None:
    """`stops` are the plan's present stops. The index after the last day's starts a new day."""
    day_positions = list_day_positions(stops)
    if day_index > len(day_positions):
        raise errors.PlanDayConflictError
    if day_index == len(day_positions):
        day_positions.append(day_positions[-1] + 1)
        # A removed day may have had this position.
        set_start_min(plan, day_positions[-1], None)
    day_position = day_positions[day_index]
    day_stops = [s for s in stops if s.day_position == day_position and s not in new_stops]
    if len(day_stops) + len(new_stops) > MAX_PLAN_DAY_STOP_COUNT:
        raise errors.PlanDayStopLimitError
    for position, stop in enumerate([*day_stops, *new_stops]):
        stop.day_position, stop.position = day_position, position


async def add_stops(
    session: AsyncSession, *, viewer_id: UUID, plan_id: UUID, addition: StopAddition
) -> None:
    """Skips the places that the plan already has, so a retry changes nothing."""
    await lock_user(session, viewer_id)
    places = await lock_places(session, addition.place_ids, is_place_plannable(viewer_id))
    if len(places) < len(set(addition.place_ids)):
        raise NotFoundError
    plan, stops = await begin_plan_edit(session, viewer_id=viewer_id, plan_id=plan_id)
    planned_ids = {stop.place_id for stop in stops}
    new_stops = [
        PlanStop(plan_id=plan_id, place_id=place.id, stay_min=STAY_MIN_BY_CATEGORY[place.category])
        for place in places
        if place.id not in planned_ids
    ]
    append_to_day(plan, stops, new_stops, addition.day_index)
    session.add_all(new_stops)


async def update_stop(
    session: AsyncSession, *, viewer_id: UUID, plan_id: UUID, stop_id: UUID, update: StopUpdate
) -> None:
    plan, stops = await begin_plan_edit(session, viewer_id=viewer_id, plan_id=plan_id)
    stop = get_stop(stops, stop_id)
    stop.stay_min = update.stay_min or stop.stay_min
    day_index = list_day_positions(stops).index(stop.day_position)
    if update.day_index is not None and update.day_index != day_index:
        append_to_day(plan, stops, [stop], update.day_index)
        stop.occasion = None


async def set_day_start(
    session: AsyncSession, *, viewer_id: UUID, plan_id: UUID, start: DayStart
) -> None:
    plan, stops = await begin_plan_edit(session, viewer_id=viewer_id, plan_id=plan_id)
    day_positions = list_day_positions(stops)
    if start.day_index >= len(day_positions):
        raise errors.PlanDayConflictError
    set_start_min(plan, day_positions[start.day_index], start.start_min)


async def remove_stop(
    session: AsyncSession, *, viewer_id: UUID, plan_id: UUID, stop_id: UUID
) -> None:
    _, stops = await begin_plan_edit(session, viewer_id=viewer_id, plan_id=plan_id)
    stop = get_stop(stops, stop_id)
    if len(stops) == 1:
        raise errors.LastPlanStopError
    await session.delete(stop)


async def replace_stop(
    session: AsyncSession, *, viewer_id: UUID, plan_id: UUID, stop_id: UUID, place_id: UUID
) -> None:
    _, stops = await begin_plan_edit(session, viewer_id=viewer_id, plan_id=plan_id)
    stop = get_stop(stops, stop_id)
    place = await get_place_where(session, Place.id == place_id, is_place_plannable(viewer_id))
    if any(other.place_id == place_id for other in stops if other is not stop):
        raise errors.PlaceAlreadyPlannedError
    stop.place_id, stop.stay_min = place_id, STAY_MIN_BY_CATEGORY[place.category]
    indexed = await load_places(session, SearchArea(viewer_id, place, 0), place_ids=[place_id])
    if stop.occasion and KINDS_BY_OCCASION[stop.occasion] not in map(get_stop_kind, indexed):
        stop.occasion = None


async def reorder_stops(
    session: AsyncSession, *, viewer_id: UUID, plan_id: UUID, stop_ids: list[UUID]
) -> None:
    _, stops = await begin_plan_edit(session, viewer_id=viewer_id, plan_id=plan_id)
    day_positions = {stop.day_position for stop in stops if stop.id == stop_ids[0]}
    day_stops = [stop for stop in stops if stop.day_position in day_positions]
    if sorted(stop.id for stop in day_stops) != sorted(stop_ids):
        raise errors.StopOrderConflictError
    for stop in day_stops:
        stop.position = stop_ids.index(stop.id)


async def list_alternatives(
    session: AsyncSession, *, viewer_id: UUID, plan_id: UUID, stop_id: UUID
) -> list[PlaceSummary]:
    plan, stops = await load_plan(session, viewer_id=viewer_id, plan_id=plan_id)
    stop = get_stop(stops, stop_id)
    # An unavailable place must not reveal its position, so the closest stop's position is used.
    origin = await session.scalar(
        select(Place)
        .join(PlanStop, PlanStop.place_id == Place.id)
        .where(PlanStop.plan_id == plan_id, is_place_plannable(viewer_id))
        .order_by(PlanStop.id != stop_id, PlanStop.day_position != stop.day_position)
        .order_by(PlanStop.day_position, PlanStop.position)
        .limit(1)
    )
    if origin is None:
        return []
    is_unplanned = Place.id.not_in([other.place_id for other in stops if other.place_id])
    is_allowed = ~has_lexemes(plan.exclusion_query) if plan.exclusion_query else true()
    private_ids = await session.scalars(
        select(Place.id)
        .where(
            is_own_private_place(viewer_id), is_place_within(origin, MAX_DAY_RADIUS_M), is_unplanned
        )
        .order_by(build_place_distance_m(origin))
        .limit(ALTERNATIVE_COUNT)
    )
    candidates = await list_nearest_candidates(
        session,
        center=origin,
        radius_m=MAX_DAY_RADIUS_M,
        place_filter=PlaceFilter(
            and_(
                is_place_listed_for(viewer_id),
                is_unplanned,
                is_allowed,
                Place.category.not_in(plan.excluded_categories),
            )
        ),
        count=CANDIDATE_COUNT,
    )

    def calculate_cost_m(candidate: Candidate) -> float:
        is_same_kind = origin.id == stop.place_id and candidate.category == origin.category
        bonus_m = get_love_bonus_m(candidate) + (REPEATED_CATEGORY_COST_M if is_same_kind else 0)
        return candidate.distance_m - bonus_m

    place_ids = [item.id for item in sorted(candidates, key=calculate_cost_m)[:ALTERNATIVE_COUNT]]
    places = await load_place_summaries(
        session, viewer_id=viewer_id, place_ids=[*place_ids, *private_ids]
    )
    return list(places.values())
