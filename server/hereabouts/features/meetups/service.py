from datetime import datetime, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import IdConflictError
from hereabouts.features.chats.membership import add_chat_member, create_meetup_chat
from hereabouts.features.chats.schemas import MeetupTime
from hereabouts.features.chats.service import append_message
from hereabouts.features.meetups.access import (
    begin_own_meetup_edit,
    is_meetup_active,
    publish_meetup_change,
)
from hereabouts.features.meetups.errors import MeetupClosedError
from hereabouts.features.meetups.schedule import get_status, is_active, resolve_start
from hereabouts.features.meetups.schemas import (
    MeetupCreation,
    MeetupStatus,
    MeetupUpdate,
    PlaceTime,
)
from hereabouts.models.chats import Chat, Message, MessageKind
from hereabouts.models.meetups import Meetup
from hereabouts.models.places import Place
from hereabouts.queries.arrays import is_any_of
from hereabouts.queries.locks import lock_listed_place, lock_row, lock_rows, lock_viewer
from hereabouts.queries.visibility import get_listed_place


async def get_place_time(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, now: datetime
) -> PlaceTime:
    place = await get_listed_place(session, viewer_id=viewer_id, place_id=place_id)
    return PlaceTime(time=now.astimezone(ZoneInfo(place.time_zone)), time_zone=place.time_zone)


async def create_meetup(
    session: AsyncSession, *, host_id: UUID, creation: MeetupCreation, now: datetime
) -> None:
    """A repeated `id` stores the repeated values, since the form may have been edited."""
    await lock_viewer(session, host_id)
    meetup = await session.get(Meetup, creation.id)
    if meetup is None:
        await insert_meetup(session, host_id=host_id, creation=creation, now=now)
    elif meetup.host_id != host_id:
        raise IdConflictError
    elif is_active(meetup, now):
        place = await lock_listed_place(session, viewer_id=host_id, place_id=creation.place_id)
        set_meetup_place(await lock_row(session, Meetup, Meetup.id == meetup.id), place)
        changes = MeetupUpdate.model_validate(creation)
        await update_meetup(
            session, viewer_id=host_id, meetup_id=meetup.id, changes=changes, now=now
        )


def set_meetup_place(meetup: Meetup, place: Place) -> None:
    meetup.place_id, meetup.time_zone = place.id, place.time_zone
    meetup.lat, meetup.lng = place.lat, place.lng


async def insert_meetup(
    session: AsyncSession, *, host_id: UUID, creation: MeetupCreation, now: datetime
) -> None:
    place = await lock_listed_place(session, viewer_id=host_id, place_id=creation.place_id)
    starts_at = resolve_start(creation, time_zone=place.time_zone, now=now)
    chat_id = await create_meetup_chat(session, title=creation.title, now=now)
    await add_chat_member(session, chat_id=chat_id, user_id=host_id, now=now)
    meetup = Meetup(
        id=creation.id,
        host_id=host_id,
        chat_id=chat_id,
        title=creation.title,
        starts_at=starts_at,
        ends_at=starts_at + timedelta(minutes=creation.duration_min),
        created_at=now,
    )
    set_meetup_place(meetup, place)
    session.add(meetup)
    await publish_meetup_change(session, meetup)


async def update_meetup(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID, changes: MeetupUpdate, now: datetime
) -> None:
    meetup = await begin_own_meetup_edit(session, viewer_id=viewer_id, meetup_id=meetup_id)
    if not is_active(meetup, now):
        raise MeetupClosedError
    chat = await lock_row(session, Chat, Chat.id == meetup.chat_id)
    starts_at, duration = meetup.starts_at, meetup.ends_at - meetup.starts_at
    if changes.duration_min:
        duration = timedelta(minutes=changes.duration_min)
    if changes.starts_at or changes.local_starts_at:
        starts_at = resolve_start(
            changes, time_zone=meetup.time_zone, now=now, stored_start=starts_at
        )
    if (starts_at, starts_at + duration) != (meetup.starts_at, meetup.ends_at):
        meetup.starts_at, meetup.ends_at = starts_at, starts_at + duration
        await append_message(session, chat, build_moved_line(meetup), now=now)
    meetup.title = chat.title = changes.title or meetup.title
    await publish_meetup_change(session, meetup)


def build_moved_line(meetup: Meetup) -> Message:
    zone = ZoneInfo(meetup.time_zone)
    time = MeetupTime(
        starts_at=meetup.starts_at.astimezone(zone), ends_at=meetup.ends_at.astimezone(zone)
    )
    return Message(
        sender_id=meetup.host_id,
        client_message_id=uuid4(),
        kind=MessageKind.MEETUP_MOVED,
        meetup_time=time.model_dump(mode="json"),
    )


async def cancel_meetup(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID, now: datetime
) -> None:
    meetup = await begin_own_meetup_edit(session, viewer_id=viewer_id, meetup_id=meetup_id)
    if get_status(meetup, now) == MeetupStatus.ENDED:
        raise MeetupClosedError
    await cancel_active_meetups(session, Meetup.id == meetup_id, sender_id=viewer_id, now=now)


async def cancel_active_meetups(
    session: AsyncSession,
    condition: ColumnElement[bool],
    *,
    sender_id: UUID | None = None,
    now: datetime,
) -> None:
    """Each meetup's chat gets a line, from `sender_id` if that user cancelled it."""
    meetups = await lock_rows(session, Meetup, condition, is_meetup_active(now))
    if not meetups:
        return
    chats = await lock_rows(session, Chat, is_any_of(Chat.id, [item.chat_id for item in meetups]))
    for meetup in meetups:
        meetup.cancelled_at = now
        await publish_meetup_change(session, meetup)
    for chat in chats:
        line = Message(
            sender_id=sender_id, client_message_id=uuid4(), kind=MessageKind.MEETUP_CANCELLED
        )
        await append_message(session, chat, line, now=now)
