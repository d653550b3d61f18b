"""Plans as one viewer sees them."""

from collections.abc import Collection, Sequence
from itertools import groupby
from uuid import UUID

from sqlalchemy import ColumnElement, any_, case, distinct, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.core.time_zones import load_zone
from hereabouts.features.lists.summaries import list_members
from hereabouts.features.plans.schemas import PlanDay, PlanDetail, PlanStopDetail, PlanSummary
from hereabouts.features.plans.service import PLAN_ID, STOP_ORDER, load_plan
from hereabouts.features.plans.travel import estimate_travel
from hereabouts.models.checkins import Checkin
from hereabouts.models.lists import SharedList
from hereabouts.models.places import Place
from hereabouts.models.plans import Plan, PlanStop
from hereabouts.queries.arrays import IDS
from hereabouts.queries.disclosure import IS_LIVE
from hereabouts.queries.lists import is_plan_visible
from hereabouts.queries.summaries import PlaceSummary, load_place_summaries
from hereabouts.queries.visibility import VIEWER_ID, ViewerId, is_not_blocked, is_place_plannable

SUMMARY_TITLE_COUNT = 3


def build_plan_name(viewer_id: ViewerId) -> ColumnElement[str | None]:
    """The list's name replaces a missing name, and one that a blocked member wrote."""
    is_shown = or_(Plan.named_by_id.is_(None), is_not_blocked(viewer_id, Plan.named_by_id))
    list_name = select(SharedList.name).where(SharedList.id == Plan.list_id).correlate(Plan)
    return func.coalesce(case((is_shown, Plan.name)), list_name.scalar_subquery())


SELECT_PLAN_NAME = select(build_plan_name(VIEWER_ID)).where(Plan.id == PLAN_ID)
SELECT_LAST_VISIT_DATE = select(func.max(Checkin.local_date)).where(
    Checkin.user_id == VIEWER_ID, Checkin.place_id == Place.id, IS_LIVE
)
SELECT_STOP_PLACES = select(
    Place.id, Place.time_zone, SELECT_LAST_VISIT_DATE.label("visit_date")
).where(
    Place.id == any_(IDS),
    # A summary alone would still show the viewer's own hidden place.
    is_place_plannable(VIEWER_ID),
)


def build_day(
    index: int,
    stops: Sequence[PlanStop],
    *,
    start_min: int | None,
    places: dict[UUID, PlaceSummary],
    visited_ids: Collection[UUID],
) -> PlanDay:
    """An unavailable stop keeps its row, and adds no time."""
    details = []
    previous_place: PlaceSummary | None = None
    elapsed_min = 0
    for stop in stops:
        place = places.get(stop.place_id) if stop.place_id else None
        if place is None:
            details.append(
                PlanStopDetail(id=stop.id, place_id=None, place=None, stay_min=0, travel=None)
            )
            continue
        travel = estimate_travel(previous_place, place) if previous_place else None
        elapsed_min += travel.duration_min if travel else 0
        details.append(
            PlanStopDetail(
                id=stop.id,
                place_id=place.id,
                place=place,
                stay_min=stop.stay_min,
                occasion=stop.occasion,
                travel=travel,
                arrival_min=None if start_min is None else start_min + elapsed_min,
                is_visited=place.id in visited_ids,
            )
        )
        elapsed_min += stop.stay_min
        previous_place = place
    travels = [detail.travel for detail in details if detail.travel]
    return PlanDay(
        index=index,
        stops=details,
        start_min=start_min,
        stay_min=sum(detail.stay_min for detail in details),
        travel_min=sum(travel.duration_min for travel in travels),
        total_min=elapsed_min,
        distance_m=sum(travel.distance_m for travel in travels),
    )


async def get_plan(session: AsyncSession, *, viewer_id: UUID, plan_id: UUID) -> PlanDetail:
    plan, stops = await load_plan(session, viewer_id=viewer_id, plan_id=plan_id)
    parameters = {PLAN_ID.key: plan_id, VIEWER_ID.key: viewer_id}
    place_ids = [stop.place_id for stop in stops if stop.place_id]
    rows = (await session.execute(SELECT_STOP_PLACES, {**parameters, IDS.key: place_ids})).all()
    places = await load_place_summaries(
        session, viewer_id=viewer_id, place_ids=[row.id for row in rows]
    )
    # A place takes one live check-in a day, so one from earlier on the day of `created_at` counts.
    visited_ids = {
        place_id
        for place_id, time_zone, visit_date in rows
        if visit_date and visit_date >= plan.created_at.astimezone(load_zone(time_zone)).date()
    }
    days = [
        build_day(
            index,
            list(day_stops),
            start_min=plan.start_mins.get(str(day_position)),
            places=places,
            visited_ids=visited_ids,
        )
        for index, (day_position, day_stops) in enumerate(groupby(stops, lambda s: s.day_position))
    ]
    return PlanDetail(
        id=plan.id,
        name=await session.scalar(SELECT_PLAN_NAME, parameters)
        if plan.name or plan.list_id
        else None,
        request=plan.request,
        city_name=plan.city_name,
        list_id=plan.list_id,
        members=await list_members(session, viewer_id=viewer_id, list_id=plan.list_id)
        if plan.list_id
        else [],
        days=days,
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
        .where(is_own_stop, is_place_plannable(viewer_id))
        .order_by(*STOP_ORDER)
    )
    photo_keys = available_stops.where(Place.photo_key.is_not(None))
    titles = available_stops.with_only_columns(Place.title).limit(SUMMARY_TITLE_COUNT)
    statement = select(
        Plan.id,
        build_plan_name(viewer_id).label("name"),
        Plan.list_id,
        Plan.request,
        Plan.city_name,
        Plan.created_at,
        day_count.scalar_subquery().label("day_count"),
        stop_count.scalar_subquery().label("stop_count"),
        photo_keys.limit(1).scalar_subquery().label("photo_key"),
        func.array(titles.scalar_subquery()).label("stop_titles"),
        (Plan.fingerprint.is_(None) & Plan.list_id.is_(None)).label("is_edited"),
    ).where(is_plan_visible(viewer_id))
    rows, next_cursor = await fetch_page(
        session, statement, sort_keys=[Plan.created_at, Plan.id], page=page
    )
    items = [PlanSummary.model_validate(row._asdict()) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
