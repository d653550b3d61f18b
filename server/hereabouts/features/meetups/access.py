from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import ForbiddenError, NotFoundError
from hereabouts.models.chats import Chat, ChatMember
from hereabouts.models.meetups import Meetup, MeetupAudience
from hereabouts.models.places import Place
from hereabouts.models.social import Block
from hereabouts.models.users import User
from hereabouts.queries.changes import publish_chat_changes, publish_meetup_changes
from hereabouts.queries.follows import select_friend_ids
from hereabouts.queries.locks import lock_row, lock_user
from hereabouts.queries.meetups import (
    is_attending,
    is_meetup_listed_for,
    is_public_at_own_place,
    select_visible_meetups,
)
from hereabouts.queries.visibility import VIEWER_ID, ViewerId, is_user_visible

# The host first, then in the order of joining.
ATTENDEE_SORT_KEYS = (
    ChatMember.user_id.is_distinct_from(Meetup.host_id),
    ChatMember.joined_at,
    ChatMember.user_id,
)


def is_attendee_visible(viewer_id: ViewerId) -> ColumnElement[bool]:
    """Attendees and private invitees see all attendees; others see the host and their friends.

    The host also sees those whom they blocked, in order to remove them.
    """
    # A scalar subquery is one index lookup per attendee; as a join it can scan `users`.
    is_visible = select(is_user_visible(viewer_id)).where(User.id == ChatMember.user_id)
    is_disclosed = or_(
        is_attending(viewer_id),
        Meetup.audience == MeetupAudience.INVITED,
        ChatMember.user_id == Meetup.host_id,
        ChatMember.user_id.in_(select_friend_ids(viewer_id)),
    )
    blocked_ids = select(Block.blocked_id).where(Block.blocker_id == viewer_id)
    return or_(
        and_(is_visible.correlate(ChatMember).scalar_subquery(), is_disclosed),
        and_(Meetup.host_id == viewer_id, ChatMember.user_id.in_(blocked_ids)),
    )


SELECT_VISIBLE_MEETUP = select_visible_meetups(VIEWER_ID).where(Meetup.id == bindparam("meetup_id"))


async def get_visible_meetup(session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID) -> Meetup:
    parameters = {VIEWER_ID.key: viewer_id, "meetup_id": meetup_id}
    meetup = await session.scalar(SELECT_VISIBLE_MEETUP, parameters)
    if meetup is None:
        raise NotFoundError
    return meetup


async def check_meetup_listed(session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID) -> bool:
    listed_ids = select(Meetup.id).join(Place).where(is_meetup_listed_for(viewer_id))
    return await session.scalar(listed_ids.where(Meetup.id == meetup_id)) is not None


async def check_owner_excluded(session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID) -> bool:
    """Whether the viewer sees the meetup only as the owner of its place."""
    statement = (
        select(Meetup.id)
        .join(Place)
        .where(
            Meetup.id == meetup_id,
            is_public_at_own_place(viewer_id),
            ~is_meetup_listed_for(viewer_id),
        )
    )
    return await session.scalar(statement) is not None


async def publish_meetup_change(session: AsyncSession, meetup: Meetup) -> None:
    """A meetup's chat shows its title and its number of attendees."""
    await publish_meetup_changes(session, Meetup.id == meetup.id)
    await publish_chat_changes(session, Chat.id == meetup.chat_id)


async def begin_meetup_edit(session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID) -> Meetup:
    """Locks a meetup that the viewer may see."""
    await lock_user(session, viewer_id)
    await lock_row(session, Meetup, Meetup.id == meetup_id)
    return await get_visible_meetup(session, viewer_id=viewer_id, meetup_id=meetup_id)


async def begin_own_meetup_edit(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID
) -> Meetup:
    meetup = await begin_meetup_edit(session, viewer_id=viewer_id, meetup_id=meetup_id)
    if meetup.host_id != viewer_id:
        raise ForbiddenError
    return meetup
