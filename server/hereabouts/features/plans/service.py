import hashlib
from collections.abc import Sequence
from datetime import datetime, time
from uuid import UUID

from sqlalchemy import Uuid, bindparam, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.core.events import ResourceType
from hereabouts.core.geo import Point, calculate_distance_m
from hereabouts.core.sunset import calculate_sunset
from hereabouts.core.time_zones import load_zone
from hereabouts.features.cities.gazetteer import CityRecord
from hereabouts.features.cities.service import find_city
from hereabouts.features.plans.day_order import Stop
from hereabouts.features.plans.planner import MAX_DAY_RADIUS_M, plan_days
from hereabouts.features.plans.stop_kinds import StopOption
from hereabouts.features.plans.travel import STAY_MIN_BY_CATEGORY
from hereabouts.features.search.terms import Term, format_exclusion_query
from hereabouts.models.lists import SharedList
from hereabouts.models.places import Category
from hereabouts.models.plans import Plan, PlanStop
from hereabouts.queries.changes import publish_change, publish_list_changes, publish_plan_changes
from hereabouts.queries.lists import is_plan_visible
from hereabouts.queries.locks import lock_row, lock_user
from hereabouts.queries.visibility import VIEWER_ID

STOP_ORDER = (PlanStop.day_position, PlanStop.position)
DINNER_END_TIME = time(20, 30)

PLAN_ID = bindparam("plan_id", type_=Uuid())
SELECT_PLAN = select(Plan).where(Plan.id == PLAN_ID, is_plan_visible(VIEWER_ID))
SELECT_STOPS = select(PlanStop).where(PlanStop.plan_id == PLAN_ID).order_by(*STOP_ORDER)


def is_sunset_after_dinner(point: Point, time_zone: str, now: datetime) -> bool:
    today = now.astimezone(load_zone(time_zone)).date()
    sunset_at = calculate_sunset(point, today, time_zone)
    dinner_end_at = datetime.combine(today, DINNER_END_TIME, load_zone(time_zone))
    return sunset_at is not None and sunset_at > dinner_end_at


async def insert_stops(session: AsyncSession, plan_id: UUID, days: list[list[Stop]]) -> None:
    stops = [
        {
            "plan_id": plan_id,
            "day_position": day_position,
            "position": position,
            "place_id": stop.option.place.id,
            "stay_min": STAY_MIN_BY_CATEGORY[stop.option.place.category],
            "occasion": stop.occasion,
        }
        for day_position, day in enumerate(days)
        for position, stop in enumerate(day)
    ]
    await session.execute(insert(PlanStop).execution_options(render_nulls=True), stops)


async def create_plan(
    session: AsyncSession,
    *,
    viewer_id: UUID,
    request: str,
    options: Sequence[StopOption],
    day_count: int,
    excluded_categories: Sequence[Category],
    excluded_terms: Sequence[Term],
    requested_city: CityRecord | None,
    now: datetime,
) -> UUID:
    """An unedited plan with the same stops is reused, so a repeated request adds no duplicate."""
    nearest = min((option.place for option in options), key=lambda place: place.distance_m)
    city = await find_city(session, nearest)
    is_sunset_late = is_sunset_after_dinner(nearest, city.time_zone, now)
    days = plan_days(options, day_count=day_count, is_sunset_after_dinner=is_sunset_late)
    await lock_user(session, viewer_id)
    stop_ids = repr([[str(stop.option.place.id) for stop in day] for day in days])
    fingerprint = hashlib.sha256(stop_ids.encode()).hexdigest()
    plan = await session.scalar(
        select(Plan).where(Plan.user_id == viewer_id, Plan.fingerprint == fingerprint)
    )
    is_new = plan is None
    if plan is None:
        first_place = days[0][0].option.place
        if not requested_city and calculate_distance_m(nearest, first_place) > MAX_DAY_RADIUS_M:
            city = await find_city(session, first_place)
        plan = Plan(user_id=viewer_id, fingerprint=fingerprint, city_name=city.name)
    if requested_city:
        # The stops' own city may be a larger neighbor: Boston for Cambridge.
        plan.city_name = requested_city.name
    plan.request, plan.created_at = request, now
    plan.excluded_categories = list(excluded_categories)
    plan.exclusion_query = format_exclusion_query(excluded_terms)
    session.add(plan)
    await session.flush()
    if is_new:
        await insert_stops(session, plan.id, days)
    await publish_change(session, ResourceType.PLAN, plan.id, user_ids=[viewer_id])
    return plan.id


async def load_plan(
    session: AsyncSession, *, viewer_id: UUID, plan_id: UUID
) -> tuple[Plan, Sequence[PlanStop]]:
    plan = await session.scalar(SELECT_PLAN, {PLAN_ID.key: plan_id, VIEWER_ID.key: viewer_id})
    if plan is None:
        raise NotFoundError
    stops = await session.scalars(SELECT_STOPS, {PLAN_ID.key: plan_id})
    return plan, stops.all()


async def begin_plan_edit(
    session: AsyncSession, *, viewer_id: UUID, plan_id: UUID
) -> tuple[Plan, Sequence[PlanStop]]:
    """Locks a plan that the viewer may see, and announces the change."""
    await lock_user(session, viewer_id)
    await lock_row(session, Plan, Plan.id == plan_id)
    plan, stops = await load_plan(session, viewer_id=viewer_id, plan_id=plan_id)
    plan.fingerprint = None
    await publish_plan_changes(session, Plan.id == plan_id)
    return plan, stops


async def rename_plan(session: AsyncSession, *, viewer_id: UUID, plan_id: UUID, name: str) -> None:
    plan, _ = await begin_plan_edit(session, viewer_id=viewer_id, plan_id=plan_id)
    plan.name, plan.named_by_id = name, viewer_id


async def delete_plan(session: AsyncSession, *, viewer_id: UUID, plan_id: UUID) -> None:
    plan, _ = await begin_plan_edit(session, viewer_id=viewer_id, plan_id=plan_id)
    if plan.list_id:
        await publish_list_changes(session, SharedList.id == plan.list_id)
    await session.delete(plan)
