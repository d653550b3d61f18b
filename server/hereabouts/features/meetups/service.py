from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import ForbiddenError, IdConflictError
from hereabouts.core.events import ResourceType
from hereabouts.core.limits import MAX_ACTIVE_MEETUPS_PER_HOST
from hereabouts.core.time_zones import load_zone
from hereabouts.features.chats.membership import add_chat_member, create_meetup_chat
from hereabouts.features.chats.schemas import MeetupTime
from hereabouts.features.chats.service import append_message
from hereabouts.features.lists.access import get_visible_list
from hereabouts.features.meetups.access import (
    begin_meetup_edit,
    begin_own_meetup_edit,
    check_owner_excluded,
    publish_meetup_change,
)
from hereabouts.features.meetups.errors import (
    MeetupClosedError,
    MeetupEndPastError,
    MeetupLimitError,
)
from hereabouts.features.meetups.invitations import (
    add_invitations,
    delete_invitations,
    list_default_invitee_ids,
)
from hereabouts.features.meetups.notices import notify_guests, notify_place_owner
from hereabouts.features.meetups.schedule import (
    get_status,
    is_active,
    require_open_meetup,
    resolve_start,
)
from hereabouts.features.meetups.schemas import (
    MeetupCreation,
    MeetupStatus,
    MeetupUpdate,
    PlaceTime,
)
from hereabouts.models.chats import Chat, Message, MessageKind
from hereabouts.models.lists import SharedList
from hereabouts.models.meetups import Meetup, MeetupInvitation
from hereabouts.models.notifications import NotificationType
from hereabouts.models.places import Place
from hereabouts.queries.arrays import is_any_of
from hereabouts.queries.changes import publish_change
from hereabouts.queries.locks import lock_listed_place, lock_row, lock_rows, lock_user
from hereabouts.queries.meetups import is_meetup_active
from hereabouts.queries.visibility import get_listed_place


async def get_place_time(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, now: datetime
) -> PlaceTime:
    place = await get_listed_place(session, viewer_id=viewer_id, place_id=place_id)
    return PlaceTime(time=now.astimezone(load_zone(place.time_zone)), time_zone=place.time_zone)


async def create_meetup(
    session: AsyncSession, *, host_id: UUID, creation: MeetupCreation, now: datetime
) -> None:
    """A repeated `id` stores the repeated values, since the form may have been edited."""
    await lock_user(session, host_id)
    meetup = await session.get(Meetup, creation.id)
    if meetup and meetup.host_id != host_id:
        raise IdConflictError
    if meetup and not is_active(meetup, now):
        return
    place = await lock_listed_place(session, viewer_id=host_id, place_id=creation.place_id)
    if creation.list_id:
        await lock_row(session, SharedList, SharedList.id == creation.list_id, is_shared=True)
        await get_visible_list(session, viewer_id=host_id, list_id=creation.list_id)
    if meetup is None:
        meetup = await insert_meetup(session, place, host_id=host_id, creation=creation, now=now)
    else:
        set_meetup_place(await lock_row(session, Meetup, Meetup.id == meetup.id), place)
        changes = MeetupUpdate.model_validate(creation)
        changes.audience = creation.get_audience()
        await update_meetup(
            session, viewer_id=host_id, meetup_id=meetup.id, changes=changes, now=now
        )
    await set_initial_invitees(session, meetup, host_id=host_id, creation=creation, now=now)


def set_meetup_place(meetup: Meetup, place: Place) -> None:
    meetup.place_id, meetup.time_zone = place.id, place.time_zone
    meetup.lat, meetup.lng = place.lat, place.lng


async def insert_meetup(
    session: AsyncSession, place: Place, *, host_id: UUID, creation: MeetupCreation, now: datetime
) -> Meetup:
    starts_at = resolve_start(creation, time_zone=place.time_zone, now=now)
    hosted_count = await session.execute(
        select(func.count()).where(Meetup.host_id == host_id, is_meetup_active(now))
    )
    if hosted_count.scalar_one() >= MAX_ACTIVE_MEETUPS_PER_HOST:
        raise MeetupLimitError
    chat_id = await create_meetup_chat(session, title=creation.title, now=now)
    await add_chat_member(session, chat_id=chat_id, user_id=host_id, now=now)
    meetup = Meetup(
        id=creation.id,
        host_id=host_id,
        chat_id=chat_id,
        list_id=creation.list_id,
        title=creation.title,
        audience=creation.get_audience(),
        starts_at=starts_at,
        ends_at=starts_at + timedelta(minutes=creation.duration_min),
        created_at=now,
    )
    set_meetup_place(meetup, place)
    session.add(meetup)
    await publish_meetup_change(session, meetup)
    await notify_place_owner(session, meetup, now=now)
    return meetup


async def set_initial_invitees(
    session: AsyncSession, meetup: Meetup, *, host_id: UUID, creation: MeetupCreation, now: datetime
) -> None:
    """A repeated creation withdraws the invitations that it no longer names."""
    user_ids = set(creation.invitee_ids or ())
    if creation.invitee_ids is None and meetup.list_id:
        user_ids = await list_default_invitee_ids(session, host_id, meetup.list_id)
    stored_ids = await session.scalars(
        select(MeetupInvitation.user_id).filter_by(meetup_id=meetup.id)
    )
    if withdrawn_ids := set(stored_ids) - user_ids:
        await delete_invitations(session, meetup, withdrawn_ids)
    await add_invitations(session, meetup, host_id=host_id, user_ids=user_ids, now=now)


async def update_meetup(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID, changes: MeetupUpdate, now: datetime
) -> None:
    meetup = await begin_own_meetup_edit(session, viewer_id=viewer_id, meetup_id=meetup_id)
    require_open_meetup(meetup, now)
    chat = await lock_row(session, Chat, Chat.id == meetup.chat_id)
    starts_at, duration = meetup.starts_at, meetup.ends_at - meetup.starts_at
    if changes.duration_min:
        duration = timedelta(minutes=changes.duration_min)
    if changes.starts_at or changes.local_starts_at:
        starts_at = resolve_start(
            changes, time_zone=meetup.time_zone, now=now, stored_start=starts_at
        )
    if starts_at + duration <= now and not changes.is_end_confirmed:
        raise MeetupEndPastError
    is_moved = (starts_at, starts_at + duration) != (meetup.starts_at, meetup.ends_at)
    is_renamed = changes.title not in (None, meetup.title)
    if changes.audience and changes.audience != meetup.audience:
        meetup.audience, meetup.audience_sequence = changes.audience, chat.last_sequence
    if is_moved:
        meetup.starts_at, meetup.ends_at = starts_at, starts_at + duration
        await append_message(session, chat, build_moved_line(meetup), now=now)
    meetup.title = chat.title = changes.title or meetup.title
    if is_moved or is_renamed:
        await notify_guests(
            session, meetup, NotificationType.MEETUP_CHANGED, actor_id=viewer_id, now=now
        )
    await notify_place_owner(session, meetup, now=now)
    await publish_meetup_change(session, meetup)


def build_moved_line(meetup: Meetup) -> Message:
    zone = load_zone(meetup.time_zone)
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
    """The place's owner may cancel a public meetup whose host has blocked or removed them."""
    meetup = await begin_meetup_edit(session, viewer_id=viewer_id, meetup_id=meetup_id)
    is_host = meetup.host_id == viewer_id
    if not is_host and (
        not is_active(meetup, now)
        or not await check_owner_excluded(session, viewer_id=viewer_id, meetup_id=meetup_id)
    ):
        raise ForbiddenError
    if get_status(meetup, now) == MeetupStatus.ENDED:
        raise MeetupClosedError
    await cancel_active_meetups(
        session, Meetup.id == meetup_id, sender_id=viewer_id if is_host else None, now=now
    )
    await publish_change(
        session, ResourceType.MEETUP, meetup_id, user_ids=[] if is_host else [viewer_id]
    )


async def cancel_active_meetups(
    session: AsyncSession,
    condition: ColumnElement[bool],
    *,
    sender_id: UUID | None = None,
    now: datetime,
) -> None:
    """Guests get an inbox entry and a chat line, from `sender_id` if that user cancelled it."""
    meetups = await lock_rows(session, Meetup, condition, is_meetup_active(now))
    if not meetups:
        return
    chats = await lock_rows(session, Chat, is_any_of(Chat.id, [item.chat_id for item in meetups]))
    for meetup in meetups:
        meetup.cancelled_at = now
        await notify_guests(
            session, meetup, NotificationType.MEETUP_CANCELLED, actor_id=sender_id, now=now
        )
        await publish_meetup_change(session, meetup)
    for chat in chats:
        line = Message(
            sender_id=sender_id, client_message_id=uuid4(), kind=MessageKind.MEETUP_CANCELLED
        )
        await append_message(session, chat, line, now=now)
