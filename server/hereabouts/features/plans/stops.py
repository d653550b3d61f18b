"""Removes, replaces and reorders the stops of a stored plan."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.features.plans import errors
from hereabouts.features.plans.day_order import KINDS_BY_OCCASION
from hereabouts.features.plans.planner import (
    MAX_DAY_RADIUS_M,
    REPEATED_CATEGORY_COST_M,
    get_love_bonus_m,
)
from hereabouts.features.plans.service import load_plan
from hereabouts.features.plans.stop_kinds import get_stop_kind
from hereabouts.features.plans.travel import STAY_MIN_BY_CATEGORY
from hereabouts.features.search.retrieval import SearchArea, has_lexemes, load_places
from hereabouts.models.places import Place
from hereabouts.models.plans import Plan, PlanStop
from hereabouts.queries.changes import publish_plan_changes
from hereabouts.queries.locks import lock_viewer
from hereabouts.queries.nearby_places import Candidate, list_nearest_candidates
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


async def begin_edit(session: AsyncSession, viewer_id: UUID, plan_id: UUID) -> Sequence[PlanStop]:
    await lock_viewer(session, viewer_id)
    plan, stops = await load_plan(session, viewer_id=viewer_id, plan_id=plan_id)
    plan.fingerprint = None
    await publish_plan_changes(session, Plan.id == plan_id)
    return stops


async def remove_stop(
    session: AsyncSession, *, viewer_id: UUID, plan_id: UUID, stop_id: UUID
) -> None:
    stops = await begin_edit(session, viewer_id, plan_id)
    stop = get_stop(stops, stop_id)
    if len(stops) == 1:
        raise errors.LastPlanStopError
    await session.delete(stop)


async def replace_stop(
    session: AsyncSession, *, viewer_id: UUID, plan_id: UUID, stop_id: UUID, place_id: UUID
) -> None:
    stops = await begin_edit(session, viewer_id, plan_id)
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
    stops = await begin_edit(session, viewer_id, plan_id)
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
    # An unavailable place must not reveal its position, so the closest stop in the plan stands in.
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
        conditions=[
            is_place_listed_for(viewer_id),
            is_unplanned,
            is_allowed,
            Place.category.not_in(plan.excluded_categories),
        ],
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
