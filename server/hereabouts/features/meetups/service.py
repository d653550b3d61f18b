from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import IdConflictError
from hereabouts.features.chats.membership import add_chat_member, create_meetup_chat
from hereabouts.features.meetups.access import is_meetup_active, lock_own_meetup
from hereabouts.features.meetups.errors import MeetupClosedError
from hereabouts.features.meetups.schedule import is_active, resolve_start
from hereabouts.features.meetups.schemas import MeetupCreation, MeetupUpdate, PlaceTime
from hereabouts.models.chats import Chat
from hereabouts.models.meetups import Meetup
from hereabouts.models.places import Place
from hereabouts.queries.locks import lock_viewer
from hereabouts.queries.place_locks import share_lock_listed_place
from hereabouts.queries.visibility import get_listed_place


async def get_place_time(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, now: datetime
) -> PlaceTime:
    place = await get_listed_place(session, viewer_id=viewer_id, place_id=place_id)
    return PlaceTime(time=now.astimezone(ZoneInfo(place.time_zone)), time_zone=place.time_zone)


async def create_meetup(
    session: AsyncSession, *, host_id: UUID, creation: MeetupCreation, now: datetime
) -> None:
    """Idempotent: a retry with the same id changes nothing."""
    await lock_viewer(session, host_id)
    if existing_meetup := await session.get(Meetup, creation.id):
        if existing_meetup.host_id != host_id:
            raise IdConflictError
        return
    place = await share_lock_listed_place(session, viewer_id=host_id, place_id=creation.place_id)
    starts_at = resolve_start(creation, time_zone=place.time_zone, now=now)
    chat_id = await create_meetup_chat(session, title=creation.title, now=now)
    await add_chat_member(session, chat_id=chat_id, user_id=host_id, now=now)
    session.add(
        Meetup(
            id=creation.id,
            host_id=host_id,
            place_id=place.id,
            chat_id=chat_id,
            title=creation.title,
            lat=place.lat,
            lng=place.lng,
            time_zone=place.time_zone,
            starts_at=starts_at,
            ends_at=starts_at + timedelta(minutes=creation.duration_min),
            created_at=now,
        )
    )


async def update_meetup(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID, changes: MeetupUpdate, now: datetime
) -> None:
    meetup = await lock_own_meetup(session, viewer_id=viewer_id, meetup_id=meetup_id)
    if not is_active(meetup, now):
        raise MeetupClosedError
    duration = meetup.ends_at - meetup.starts_at
    if changes.duration_min:
        duration = timedelta(minutes=changes.duration_min)
    if changes.starts_at or changes.local_starts_at:
        meetup.starts_at = resolve_start(changes, time_zone=meetup.time_zone, now=now)
    meetup.ends_at = meetup.starts_at + duration
    if changes.title:
        meetup.title = changes.title
        await session.execute(update(Chat).filter_by(id=meetup.chat_id).values(title=changes.title))


async def cancel_meetup(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID, now: datetime
) -> None:
    meetup = await lock_own_meetup(session, viewer_id=viewer_id, meetup_id=meetup_id)
    if meetup.cancelled_at:
        return
    if not is_active(meetup, now):
        raise MeetupClosedError
    meetup.cancelled_at = now


async def cancel_active_meetups(
    session: AsyncSession, condition: ColumnElement[bool], *, now: datetime
) -> None:
    await session.execute(
        update(Meetup).where(condition, is_meetup_active(now)).values(cancelled_at=now)
    )


async def cancel_place_meetups(session: AsyncSession, *, place_id: UUID, now: datetime) -> None:
    await cancel_active_meetups(session, Meetup.place_id == place_id, now=now)


async def cancel_user_meetups(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    """Cancels the meetups that the user hosts, and those at the user's places."""
    is_at_own_place = Meetup.place_id.in_(select(Place.id).where(Place.owner_id == user_id))
    await cancel_active_meetups(session, or_(Meetup.host_id == user_id, is_at_own_place), now=now)
