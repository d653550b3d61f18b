"""When, and with what precision, a user's presence at a place is disclosed to other users."""

from collections.abc import Collection
from datetime import datetime, time, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    DateTime,
    SQLColumnExpression,
    and_,
    any_,
    bindparam,
    exists,
    literal,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased
from tzfpy import get_tz

from hereabouts.core.area_grid import parse_area_id
from hereabouts.core.geo import Point
from hereabouts.core.time_zones import load_zone
from hereabouts.models.checkins import Checkin, CheckinSource
from hereabouts.models.places import Place
from hereabouts.models.social import Block
from hereabouts.queries.arrays import IDS
from hereabouts.queries.follows import select_friend_ids
from hereabouts.queries.visibility import ViewerId, list_block_conditions

ACTIVE_CHECKIN_DURATION = timedelta(hours=2)
NEW_PLACE_DURATION = timedelta(hours=24)

# Rendered as a literal, because the generic plan of a bound value cannot use a partial index.
IS_LIVE = Checkin.source == literal(CheckinSource.LIVE.value, literal_execute=True)
NOW = bindparam("now", type_=DateTime(timezone=True))
# A time, or its parameter in a statement that is built once.
TimeValue = datetime | BindParameter[datetime]
# `now - ACTIVE_CHECKIN_DURATION`, for a statement that is built once.
ACTIVE_SINCE = bindparam("active_since", type_=DateTime(timezone=True))
SELECT_TIME_ZONES = select(Place.id, Place.time_zone).where(Place.id == any_(IDS))


def truncate_to_day(timestamp: datetime, time_zone: str) -> datetime:
    """The midnight that starts the timestamp's date in `time_zone`, with that zone's offset."""
    zone = load_zone(time_zone)
    return datetime.combine(timestamp.astimezone(zone).date(), time(), zone)


def disclose_time(timestamp: datetime, time_zone: str, *, is_own: bool) -> datetime:
    return timestamp if is_own else truncate_to_day(timestamp, time_zone)


def is_new(timestamp: datetime, now: datetime) -> bool:
    # A row that committed during the request can be later than `now`.
    return abs(now - timestamp) < NEW_PLACE_DURATION


def disclose_place_time(
    created_at: datetime, time_zone: str, *, is_own: bool, now: datetime
) -> datetime:
    """Exact while the place is new, because the app computes `isNew` from it."""
    if is_new(created_at, now):
        return created_at
    return disclose_time(created_at, time_zone, is_own=is_own)


async def load_time_zones(session: AsyncSession, place_ids: Collection[UUID]) -> dict[UUID, str]:
    """A place that a concurrent account deletion has removed gets UTC."""
    rows = await session.execute(SELECT_TIME_ZONES, {IDS.key: list(place_ids)})
    return dict.fromkeys(place_ids, "UTC") | {row.id: row.time_zone for row in rows}


def get_time_zone(point: Point) -> str:
    return get_tz(point.lng, point.lat) or "UTC"


def get_area_time_zone(area_id: str) -> str:
    return get_time_zone(parse_area_id(area_id).center)


def round_cutoff(cutoff: datetime, center: Point, *, now: datetime) -> datetime:
    """For a filter on `created_at` near `center`, which could otherwise bisect a place's time."""
    if now - cutoff <= NEW_PLACE_DURATION:
        return cutoff
    return truncate_to_day(cutoff, get_time_zone(center))


def disclose_area_time(timestamp: datetime, area_id: str, *, is_own: bool) -> datetime:
    """An area usually changes owner at the time of a place's creation."""
    return disclose_time(timestamp, get_area_time_zone(area_id), is_own=is_own)


def is_checkin_shared_with(viewer_id: ViewerId) -> ColumnElement[bool]:
    return or_(
        Checkin.user_id == viewer_id,
        and_(Checkin.is_shared_with_friends, Checkin.user_id.in_(select_friend_ids(viewer_id))),
    )


def is_checkin_withheld(viewer_id: ViewerId, active_since: TimeValue) -> ColumnElement[bool]:
    """A withheld check-in is excluded from every count and date that the viewer receives."""
    return and_(IS_LIVE, Checkin.created_at > active_since, ~is_checkin_shared_with(viewer_id))


# Aliasing a model costs more than running the statement.
@cache
def has_no_block_with_owner(
    author_id: SQLColumnExpression[Any], place_id: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    """A place's owner cannot see, and so cannot remove, the content of a user in a block."""
    place = aliased(Place)
    is_between = or_(*list_block_conditions(author_id, place.owner_id))
    return ~exists(select(1).where(place.id == place_id, is_between).correlate_except(place, Block))


def is_visitor_photo_shown(viewer_id: ViewerId, now: TimeValue) -> ColumnElement[bool]:
    """Whether a check-in's photo is on its place for the viewer."""
    return and_(
        ~Checkin.is_photo_removed,
        or_(
            Checkin.photo_due_at.is_(None),
            Checkin.photo_due_at <= now,
            is_checkin_shared_with(viewer_id),
        ),
        has_no_block_with_owner(Checkin.user_id, Checkin.place_id),
    )
