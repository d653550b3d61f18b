"""The active check-in: a user's latest live check-in, which friends see if it is shared."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.limits import MAX_PAGE_SIZE
from hereabouts.features.checkins.schemas import ActiveCheckin, OwnActiveCheckin
from hereabouts.features.saves.service import publish_save_change
from hereabouts.models.checkins import Checkin
from hereabouts.models.places import Place
from hereabouts.queries.disclosure import ACTIVE_CHECKIN_DURATION, IS_LIVE, NOW, TimeValue
from hereabouts.queries.follows import select_friend_ids
from hereabouts.queries.locks import lock_user
from hereabouts.queries.summaries import load_place_summaries, load_user_summaries
from hereabouts.queries.visibility import (
    PLACE_ID,
    VIEWER_ID,
    is_place_listed_for,
    require_visible_place,
)


def is_recent(now: TimeValue) -> ColumnElement[bool]:
    return and_(IS_LIVE, Checkin.created_at > now - ACTIVE_CHECKIN_DURATION)


def is_active(now: TimeValue) -> ColumnElement[bool]:
    return and_(is_recent(now), Checkin.is_shared_with_friends, ~Checkin.is_superseded)


SELECT_ACTIVE_FRIEND_IDS = (
    select(Checkin.user_id)
    .where(
        Checkin.place_id == PLACE_ID,
        is_active(NOW),
        Checkin.user_id.in_(select_friend_ids(VIEWER_ID)),
    )
    .order_by(Checkin.created_at.desc())
    .limit(MAX_PAGE_SIZE)
)


async def list_active_checkins(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, now: datetime
) -> list[ActiveCheckin]:
    await require_visible_place(session, viewer_id=viewer_id, place_id=place_id)
    parameters = {VIEWER_ID.key: viewer_id, PLACE_ID.key: place_id, NOW.key: now}
    user_ids = (await session.scalars(SELECT_ACTIVE_FRIEND_IDS, parameters)).all()
    if not user_ids:
        return []
    users = await load_user_summaries(session, viewer_id=viewer_id, user_ids=user_ids)
    return [ActiveCheckin(user=users[user_id]) for user_id in user_ids if user_id in users]


async def find_own_active_checkin(
    session: AsyncSession, *, viewer_id: UUID, now: datetime
) -> OwnActiveCheckin | None:
    result = await session.execute(
        select(Place.id, Checkin.created_at)
        .join_from(Checkin, Place)
        .where(Checkin.user_id == viewer_id, is_active(now), is_place_listed_for(viewer_id))
    )
    start_times = dict(result.all())
    places = await load_place_summaries(session, viewer_id=viewer_id, place_ids=start_times)
    for place in places.values():
        return OwnActiveCheckin(
            place=place, ends_at=start_times[place.id] + ACTIVE_CHECKIN_DURATION
        )
    return None


async def supersede_earlier_checkins(
    session: AsyncSession, checkin: Checkin, *, now: datetime
) -> None:
    """Ordered by the time of the visit, since a queued check-in can arrive after a later one."""
    is_other = and_(Checkin.user_id == checkin.user_id, Checkin.id != checkin.id, is_recent(now))
    is_later = Checkin.created_at > checkin.created_at
    await update_checkins(session, is_other, ~is_later, is_superseded=True)
    checkin.is_superseded = bool(await session.scalar(select(exists().where(is_other, is_later))))


async def end_active_checkin(session: AsyncSession, *, viewer_id: UUID, now: datetime) -> None:
    """Afterwards, the viewer's recent check-ins are withheld from friends as from other users."""
    await lock_user(session, viewer_id)
    place_ids = await update_checkins(
        session,
        Checkin.user_id == viewer_id,
        Checkin.is_shared_with_friends.expression,
        or_(is_recent(now), Checkin.photo_due_at > now),
        is_shared_with_friends=False,
    )
    for place_id in place_ids:
        await publish_save_change(session, user_id=viewer_id, place_id=place_id)


async def update_checkins(
    session: AsyncSession, *conditions: ColumnElement[bool], **values: bool
) -> set[UUID]:
    """Returns the place ids of the affected check-ins."""
    place_ids = await session.scalars(
        update(Checkin).where(*conditions).values(**values).returning(Checkin.place_id)
    )
    return {place_id for place_id in place_ids if place_id}
