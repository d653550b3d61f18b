from datetime import datetime
from functools import cache, partial
from uuid import UUID

from sqlalchemy import bindparam, case, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import ForbiddenError
from hereabouts.core.limits import MAX_MEETUP_ATTENDEE_COUNT
from hereabouts.core.pagination import Page, PagedSelect, PageRequest
from hereabouts.features.chats.membership import add_chat_member, remove_chat_member
from hereabouts.features.meetups.access import (
    ATTENDEE_SORT_KEYS,
    begin_meetup_edit,
    begin_own_meetup_edit,
    check_meetup_listed,
    get_visible_meetup,
    is_attendee_visible,
    publish_meetup_change,
)
from hereabouts.features.meetups.errors import (
    MeetupFullError,
    MeetupHostLeaveError,
)
from hereabouts.features.meetups.invitations import delete_invitations
from hereabouts.features.meetups.schedule import is_active, require_open_meetup
from hereabouts.features.meetups.schemas import Attendee
from hereabouts.models.chats import Chat, ChatMember
from hereabouts.models.meetups import Meetup, MeetupAudience, MeetupInvitation, MeetupRemoval
from hereabouts.models.social import Block
from hereabouts.models.users import User
from hereabouts.queries.locks import lock_row, lock_user, run_with_lock_backoff
from hereabouts.queries.visibility import VIEWER_ID


@cache
def build_attendee_list() -> PagedSelect:
    is_blocked = Block.blocked_id.is_not(None)
    statement = (
        select(
            User.id,
            func.coalesce(Block.username, User.username).label("username"),
            func.coalesce(Block.display_name, User.display_name).label("display_name"),
            case((~is_blocked, User.photo_key)).label("photo_key"),
            User.color,
            is_blocked.label("is_blocked"),
        )
        .join_from(User, ChatMember)
        .outerjoin(Block, (Block.blocker_id == VIEWER_ID) & (Block.blocked_id == User.id))
        .join(Meetup, Meetup.chat_id == ChatMember.chat_id)
        .where(Meetup.id == bindparam("meetup_id"), is_attendee_visible(VIEWER_ID))
    )
    return PagedSelect(statement, sort_keys=ATTENDEE_SORT_KEYS, is_descending=False)


async def list_attendees(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID, page: PageRequest
) -> Page[Attendee]:
    await get_visible_meetup(session, viewer_id=viewer_id, meetup_id=meetup_id)
    rows, next_cursor = await build_attendee_list().fetch_page(
        session, page, viewer_id=viewer_id, meetup_id=meetup_id
    )
    return Page(items=[Attendee.model_validate(row) for row in rows], next_cursor=next_cursor)


async def set_invitation_answer(
    session: AsyncSession, *, meetup_id: UUID, user_id: UUID, is_declined: bool
) -> bool:
    """Returns whether the user has an invitation with a different answer."""
    changed_id = await session.scalar(
        update(MeetupInvitation)
        .filter_by(meetup_id=meetup_id, user_id=user_id, is_declined=not is_declined)
        .values(is_declined=is_declined)
        .returning(MeetupInvitation.user_id)
    )
    return changed_id is not None


async def join_meetup(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID, now: datetime
) -> None:
    meetup = await begin_meetup_edit(session, viewer_id=viewer_id, meetup_id=meetup_id)
    if await session.get(ChatMember, (meetup.chat_id, viewer_id)):
        return
    require_open_meetup(meetup, now)
    if not await check_meetup_listed(session, viewer_id=viewer_id, meetup_id=meetup_id):
        raise ForbiddenError
    attendee_count = await session.execute(
        select(func.count()).where(ChatMember.chat_id == meetup.chat_id)
    )
    if attendee_count.scalar_one() >= MAX_MEETUP_ATTENDEE_COUNT:
        raise MeetupFullError
    chat = await lock_row(session, Chat, Chat.id == meetup.chat_id)
    is_public = meetup.audience == MeetupAudience.PUBLIC
    await add_chat_member(
        session,
        chat_id=chat.id,
        user_id=viewer_id,
        history_start_sequence=chat.last_sequence if is_public else meetup.audience_sequence,
        now=now,
    )
    await set_invitation_answer(session, meetup_id=meetup_id, user_id=viewer_id, is_declined=False)
    await publish_meetup_change(session, meetup)


async def join_meetup_as_invitee(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID, now: datetime
) -> None:
    """For a caller that has verified an invitation of its own, such as a link's token.

    It replaces only the audience: blocks, removals and the attendee limit still apply.
    """
    await lock_user(session, viewer_id)
    meetup = await lock_row(session, Meetup, Meetup.id == meetup_id)
    if meetup.host_id != viewer_id:
        await session.execute(
            insert(MeetupInvitation)
            .values(meetup_id=meetup_id, user_id=viewer_id, created_at=now)
            .on_conflict_do_nothing()
        )
    await join_meetup(session, viewer_id=viewer_id, meetup_id=meetup_id, now=now)


async def leave_meetup(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID, now: datetime
) -> None:
    """Also declines an invitation. An attendee can leave a meetup that is hidden from them."""

    async def lock_viewer_and_meetup() -> None:
        await lock_user(session, viewer_id)
        meetup = await lock_row(session, Meetup, Meetup.id == meetup_id)
        await lock_row(session, Chat, Chat.id == meetup.chat_id)

    await run_with_lock_backoff(
        session,
        take_ordered_locks=lock_viewer_and_meetup,
        write_rows=partial(
            delete_attendance, session, viewer_id=viewer_id, meetup_id=meetup_id, now=now
        ),
    )


async def delete_attendance(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID, now: datetime
) -> None:
    meetup = await session.get_one(Meetup, meetup_id)
    is_attendee = await session.get(ChatMember, (meetup.chat_id, viewer_id)) is not None
    if not is_attendee:
        await get_visible_meetup(session, viewer_id=viewer_id, meetup_id=meetup_id)
    if meetup.host_id == viewer_id and is_active(meetup, now):
        raise MeetupHostLeaveError
    has_declined = await set_invitation_answer(
        session, meetup_id=meetup_id, user_id=viewer_id, is_declined=True
    )
    if is_attendee or has_declined:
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
        await delete_invitations(session, meetup, [user_id])
        await remove_chat_member(session, chat_id=meetup.chat_id, user_id=user_id)
