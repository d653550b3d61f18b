from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.limits import MAX_MEETUP_ATTENDEE_COUNT
from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.features.chats.membership import add_chat_member, remove_chat_member
from hereabouts.features.meetups.access import (
    ATTENDEE_SORT_KEYS,
    begin_meetup_edit,
    begin_own_meetup_edit,
    get_visible_meetup,
    is_attendee_visible,
    publish_meetup_change,
)
from hereabouts.features.meetups.errors import (
    MeetupClosedError,
    MeetupFullError,
    MeetupHostLeaveError,
)
from hereabouts.features.meetups.schedule import is_active
from hereabouts.models.chats import ChatMember
from hereabouts.models.meetups import Meetup, MeetupRemoval
from hereabouts.queries.locks import lock_row, lock_viewer
from hereabouts.queries.summaries import USER_COLUMNS, UserSummary


async def list_attendees(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID, page: PageRequest
) -> Page[UserSummary]:
    await get_visible_meetup(session, viewer_id=viewer_id, meetup_id=meetup_id)
    statement = (
        select(*USER_COLUMNS)
        .join(ChatMember)
        .join(Meetup, Meetup.chat_id == ChatMember.chat_id)
        .where(Meetup.id == meetup_id, is_attendee_visible(viewer_id))
    )
    rows, next_cursor = await fetch_page(
        session, statement, sort_keys=ATTENDEE_SORT_KEYS, page=page, is_descending=False
    )
    return Page(items=[UserSummary.model_validate(row) for row in rows], next_cursor=next_cursor)


async def join_meetup(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID, now: datetime
) -> None:
    meetup = await begin_meetup_edit(session, viewer_id=viewer_id, meetup_id=meetup_id)
    if await session.get(ChatMember, (meetup.chat_id, viewer_id)):
        return
    if not is_active(meetup, now):
        raise MeetupClosedError
    attendee_count = await session.execute(
        select(func.count()).where(ChatMember.chat_id == meetup.chat_id)
    )
    if attendee_count.scalar_one() >= MAX_MEETUP_ATTENDEE_COUNT:
        raise MeetupFullError
    await add_chat_member(session, chat_id=meetup.chat_id, user_id=viewer_id, now=now)
    await publish_meetup_change(session, meetup)


async def leave_meetup(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID, now: datetime
) -> None:
    """An attendee can leave even a meetup that a block hides from them."""
    await lock_viewer(session, viewer_id)
    meetup = await lock_row(session, Meetup, Meetup.id == meetup_id)
    if await session.get(ChatMember, (meetup.chat_id, viewer_id)) is None:
        await get_visible_meetup(session, viewer_id=viewer_id, meetup_id=meetup_id)
        return
    if meetup.host_id == viewer_id and is_active(meetup, now):
        raise MeetupHostLeaveError
    await publish_meetup_change(session, meetup)
    await remove_chat_member(session, chat_id=meetup.chat_id, user_id=viewer_id)


async def remove_attendee(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID, user_id: UUID
) -> None:
    meetup = await begin_own_meetup_edit(session, viewer_id=viewer_id, meetup_id=meetup_id)
    if user_id == viewer_id:
        raise MeetupHostLeaveError
    if await session.get(ChatMember, (meetup.chat_id, user_id)):
        session.add(MeetupRemoval(meetup_id=meetup_id, user_id=user_id))
        await publish_meetup_change(session, meetup)
        await remove_chat_member(session, chat_id=meetup.chat_id, user_id=user_id)
