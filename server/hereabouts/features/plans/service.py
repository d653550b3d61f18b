import hashlib
from collections.abc import Sequence
from datetime import datetime, time
from itertools import groupby
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, distinct, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.core.events import ResourceType
from hereabouts.core.geo import Point, calculate_distance_m
from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.core.sunset import calculate_sunset
from hereabouts.features.cities.service import find_city
from hereabouts.features.plans.planner import MAX_DAY_RADIUS_M, plan_days
from hereabouts.features.plans.schemas import PlanDay, PlanDetail, PlanStopDetail, PlanSummary
from hereabouts.features.plans.stop_kinds import StopOption
from hereabouts.features.plans.travel import STAY_MIN_BY_CATEGORY, estimate_travel
from hereabouts.features.search.terms import Term, format_exclusion_query
from hereabouts.models.places import Category, Place
from hereabouts.models.plans import Plan, PlanStop
from hereabouts.queries.changes import publish_change, publish_plan_changes
from hereabouts.queries.locks import lock_viewer
from hereabouts.queries.summaries import PlaceSummary, load_place_summaries
from hereabouts.queries.visibility import is_place_listed_for, is_place_plannable

STOP_ORDER = (PlanStop.day_position, PlanStop.position)
SUMMARY_TITLE_COUNT = 3
DINNER_END_TIME = time(20, 30)


def is_sunset_after_dinner(point: Point, time_zone: str, now: datetime) -> bool:
    today = now.astimezone(ZoneInfo(time_zone)).date()
    sunset_at = calculate_sunset(point, today, time_zone)
    dinner_end_at = datetime.combine(today, DINNER_END_TIME, ZoneInfo(time_zone))
    return sunset_at is not None and sunset_at > dinner_end_at


async def create_plan(
    session: AsyncSession,
    *,
    viewer_id: UUID,
    request: str,
    options: Sequence[StopOption],
    day_count: int,
    excluded_categories: Sequence[Category],
    excluded_terms: Sequence[Term],
    now: datetime,
) -> UUID:
    """An unedited plan with the same stops is reused, so a repeated request adds no duplicate."""
    nearest = min((option.place for option in options), key=lambda place: place.distance_m)
    city = await find_city(session, nearest)
    is_sunset_late = is_sunset_after_dinner(nearest, city.time_zone, now)
    days = plan_days(options, day_count=day_count, is_sunset_after_dinner=is_sunset_late)
    await lock_viewer(session, viewer_id)
    stop_ids = repr([[str(stop.option.place.id) for stop in day] for day in days])
    fingerprint = hashlib.sha256(stop_ids.encode()).hexdigest()
    plan = await session.scalar(
        select(Plan).where(Plan.user_id == viewer_id, Plan.fingerprint == fingerprint)
    )
    is_new = plan is None
    if plan is None:
        first_place = days[0][0].option.place
        if calculate_distance_m(nearest, first_place) > MAX_DAY_RADIUS_M:
            city = await find_city(session, first_place)
        plan = Plan(user_id=viewer_id, fingerprint=fingerprint, city_name=city.name)
    plan.request, plan.created_at = request, now
    plan.excluded_categories = list(excluded_categories)
    plan.exclusion_query = format_exclusion_query(excluded_terms)
    session.add(plan)
    await session.flush()
    if is_new:
        stops = [
            {
                "plan_id": plan.id,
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
    await publish_plan_changes(session, Plan.id == plan.id)
    return plan.id


async def load_plan(
    session: AsyncSession, *, viewer_id: UUID, plan_id: UUID
) -> tuple[Plan, Sequence[PlanStop]]:
    plan = await session.scalar(select(Plan).where(Plan.id == plan_id, Plan.user_id == viewer_id))
    if plan is None:
        raise NotFoundError
    stops = await session.scalars(
        select(PlanStop).where(PlanStop.plan_id == plan_id).order_by(*STOP_ORDER)
    )
    return plan, stops.all()


def build_day(index: int, stops: list[PlanStop], places: dict[UUID, PlaceSummary]) -> PlanDay:
    """An unavailable stop keeps its row, and adds no time."""
    details = []
    previous_place = None
    for stop in stops:
        place = places.get(stop.place_id) if stop.place_id else None
        details.append(
            PlanStopDetail(
                id=stop.id,
                place_id=place.id if place else None,
                place=place,
                stay_min=stop.stay_min if place else 0,
                occasion=stop.occasion,
                travel=estimate_travel(previous_place, place) if previous_place and place else None,
            )
        )
        previous_place = place or previous_place
    travels = [detail.travel for detail in details if detail.travel]
    stay_min = sum(detail.stay_min for detail in details)
    travel_min = sum(travel.duration_min for travel in travels)
    return PlanDay(
        index=index,
        stops=details,
        stay_min=stay_min,
        travel_min=travel_min,
        total_min=stay_min + travel_min,
        distance_m=sum(travel.distance_m for travel in travels),
    )


async def get_plan(session: AsyncSession, *, viewer_id: UUID, plan_id: UUID) -> PlanDetail:
    plan, stops = await load_plan(session, viewer_id=viewer_id, plan_id=plan_id)
    # A summary alone would still show the viewer's own hidden place.
    available_ids = await session.scalars(
        select(Place.id).where(
            Place.id.in_([stop.place_id for stop in stops]), is_place_plannable(viewer_id)
        )
    )
    places = await load_place_summaries(session, viewer_id=viewer_id, place_ids=available_ids.all())
    stops_by_day = groupby(stops, key=lambda stop: stop.day_position)
    return PlanDetail(
        id=plan.id,
        request=plan.request,
        city_name=plan.city_name,
        days=[build_day(index, list(day), places) for index, (_, day) in enumerate(stops_by_day)],
        created_at=plan.created_at,
    )


async def list_plans(
    session: AsyncSession, *, viewer_id: UUID, page: PageRequest
) -> Page[PlanSummary]:
    is_own_stop = PlanStop.plan_id == Plan.id
    day_count = select(func.count(distinct(PlanStop.day_position))).where(is_own_stop)
    stop_count = select(func.count(PlanStop.id)).where(is_own_stop)
    available_stops = (
        select(Place.photo_key)
        .join(PlanStop, PlanStop.place_id == Place.id)
        .where(is_own_stop, is_place_listed_for(viewer_id))
        .order_by(*STOP_ORDER)
    )
    titles = available_stops.with_only_columns(Place.title).limit(SUMMARY_TITLE_COUNT)
    statement = select(
        Plan.id,
        Plan.request,
        Plan.city_name,
        Plan.created_at,
        day_count.scalar_subquery().label("day_count"),
        stop_count.scalar_subquery().label("stop_count"),
        available_stops.limit(1).scalar_subquery().label("photo_key"),
        func.array(titles.scalar_subquery()).label("stop_titles"),
        Plan.fingerprint.is_(None).label("is_edited"),
    ).where(Plan.user_id == viewer_id)
    rows, next_cursor = await fetch_page(
        session, statement, sort_keys=[Plan.created_at, Plan.id], page=page
    )
    items = [PlanSummary.model_validate(row._asdict()) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def delete_plan(session: AsyncSession, *, viewer_id: UUID, plan_id: UUID) -> None:
    await lock_viewer(session, viewer_id)
    deleted_id = await session.scalar(
        delete(Plan).where(Plan.id == plan_id, Plan.user_id == viewer_id).returning(Plan.id)
    )
    if deleted_id is None:
        raise NotFoundError
    await publish_change(session, ResourceType.PLAN, plan_id, user_ids=[viewer_id])
