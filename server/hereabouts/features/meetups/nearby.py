"""The meetups that have not ended, for the panel, the map, a place and a list."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, any_, bindparam, func, literal, or_, select
from sqlalchemy.dialects.postgresql import array, distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core import quadkeys
from hereabouts.core.geo import DISTANCE_TOLERANCE_M, build_distance_m
from hereabouts.core.pagination import Page, PagedSelect, PageRequest
from hereabouts.core.schemas import Bounds
from hereabouts.core.time_zones import load_zone
from hereabouts.features.lists.access import get_visible_list
from hereabouts.features.meetups.details import load_meetup_details
from hereabouts.features.meetups.schemas import (
    MeetupDetail,
    MeetupMarker,
    MeetupViewport,
    NearbyMeetupsRequest,
)
from hereabouts.models.meetups import Meetup
from hereabouts.models.places import Place
from hereabouts.queries.disclosure import NOW
from hereabouts.queries.follows import is_user_in_scope
from hereabouts.queries.meetups import (
    is_meetup_active,
    is_meetup_listed_for,
    select_visible_meetups,
)
from hereabouts.queries.visibility import PLACE_ID, VIEWER_ID, require_visible_place

NEARBY_RADIUS_M = 100_000
MAX_MARKER_COUNT = 100


def is_meetup_in_bounds(bounds: Bounds) -> ColumnElement[bool]:
    combine_edges = or_ if bounds.west > bounds.east else and_
    return and_(
        Meetup.lat.between(bounds.south, bounds.north),
        combine_edges(Meetup.lng >= bounds.west, Meetup.lng <= bounds.east),
    )


def select_listed_meetup_ids(viewer_id: UUID, bounds: Bounds, now: datetime) -> Select[UUID]:
    return (
        select(Meetup.id.label("meetup_id"))
        # The array rules out a hash join, which would read every place for a few hundred meetups.
        .join_from(Meetup, Place, Place.id == any_(array([Meetup.place_id])))
        .where(is_meetup_active(now), is_meetup_in_bounds(bounds), is_meetup_listed_for(viewer_id))
    )


def order_by_start(meetup_ids: Select[UUID]) -> PagedSelect:
    return PagedSelect(meetup_ids, sort_keys=[Meetup.starts_at, Meetup.id], is_descending=False)


SELECT_ACTIVE_IDS = (
    select_visible_meetups(VIEWER_ID)
    .where(is_meetup_active(NOW))
    .with_only_columns(Meetup.id.label("meetup_id"))
)
PLACE_MEETUPS = order_by_start(SELECT_ACTIVE_IDS.where(Meetup.place_id == PLACE_ID))
LIST_MEETUPS = order_by_start(SELECT_ACTIVE_IDS.where(Meetup.list_id == bindparam("list_id")))


async def list_nearby_meetups(
    session: AsyncSession, *, viewer_id: UUID, request: NearbyMeetupsRequest, now: datetime
) -> Page[MeetupDetail]:
    limit_m = NEARBY_RADIUS_M + DISTANCE_TOLERANCE_M
    statement = select_listed_meetup_ids(
        viewer_id, quadkeys.get_circle_bounds(request, limit_m), now
    ).where(build_distance_m(request, Meetup.lat, Meetup.lng) <= limit_m)
    meetups = order_by_start(statement)
    return await fetch_meetup_page(session, meetups, request, viewer_id=viewer_id, now=now)


async def list_place_meetups(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, page: PageRequest, now: datetime
) -> Page[MeetupDetail]:
    await require_visible_place(session, viewer_id=viewer_id, place_id=place_id)
    return await fetch_meetup_page(
        session, PLACE_MEETUPS, page, viewer_id=viewer_id, now=now, place_id=place_id
    )


async def list_shared_list_meetups(
    session: AsyncSession, *, viewer_id: UUID, list_id: UUID, page: PageRequest, now: datetime
) -> Page[MeetupDetail]:
    await get_visible_list(session, viewer_id=viewer_id, list_id=list_id)
    return await fetch_meetup_page(
        session, LIST_MEETUPS, page, viewer_id=viewer_id, now=now, list_id=list_id
    )


async def fetch_meetup_page(
    session: AsyncSession,
    meetups: PagedSelect,
    page: PageRequest,
    *,
    viewer_id: UUID,
    now: datetime,
    **parameters: object,
) -> Page[MeetupDetail]:
    rows, next_cursor = await meetups.fetch_page(
        session, page, viewer_id=viewer_id, now=now, **parameters
    )
    details = await load_meetup_details(
        session, viewer_id=viewer_id, meetup_ids=[row.meetup_id for row in rows], now=now
    )
    return Page(items=details, next_cursor=next_cursor)


async def list_meetup_markers(
    session: AsyncSession, *, viewer_id: UUID, viewport: MeetupViewport, now: datetime
) -> list[MeetupMarker]:
    """A larger viewport gets coarser cells, so no region loses its marker."""
    level = quadkeys.fit_level(
        viewport, max_level=quadkeys.QUADKEY_LEVEL, max_cell_count=MAX_MARKER_COUNT
    )
    cell = Place.quadkey.op(">>")(literal(quadkeys.get_level_shift(level)))
    rows = await session.execute(
        select_listed_meetup_ids(viewer_id, viewport, now)
        .where(
            viewport.build_category_condition(),
            is_user_in_scope(viewer_id, viewport.scope, Meetup.host_id),
        )
        .add_columns(
            Meetup.title,
            Meetup.lat,
            Meetup.lng,
            Meetup.place_id,
            Meetup.starts_at,
            Meetup.time_zone,
            func.count().over(partition_by=cell).label("meetup_count"),
        )
        .ext(distinct_on(cell))
        .order_by(cell, Meetup.starts_at, Meetup.id)
    )
    return [
        MeetupMarker.model_validate(
            row._asdict() | {"starts_at": row.starts_at.astimezone(load_zone(row.time_zone))}
        )
        for row in rows
    ]
