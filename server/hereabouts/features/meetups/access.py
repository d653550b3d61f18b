from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from hereabouts.core.errors import ForbiddenError, NotFoundError
from hereabouts.models.chats import Chat, ChatMember
from hereabouts.models.meetups import Meetup, MeetupRemoval
from hereabouts.models.places import Place
from hereabouts.models.users import User
from hereabouts.queries.changes import publish_chat_changes, publish_meetup_changes
from hereabouts.queries.follows import select_friend_ids
from hereabouts.queries.locks import lock_row, lock_viewer
from hereabouts.queries.visibility import (
    is_host_allowed,
    is_not_blocked,
    is_place_listed_for,
    is_user_visible,
)

ViewerMember = aliased(ChatMember)

# The host first, then in the order of joining.
ATTENDEE_SORT_KEYS = (
    ChatMember.user_id.is_distinct_from(Meetup.host_id),
    ChatMember.joined_at,
    ChatMember.user_id,
)


def is_meetup_active(now: datetime) -> ColumnElement[bool]:
    return and_(Meetup.cancelled_at.is_(None), Meetup.ends_at > now)


def is_attending(viewer_id: UUID) -> ColumnElement[bool]:
    return (
        exists()
        .where(ViewerMember.chat_id == Meetup.chat_id, ViewerMember.user_id == viewer_id)
        .correlate(Meetup)
    )


def is_meetup_listed_for(viewer_id: UUID) -> ColumnElement[bool]:
    """The statement must join `Place`."""
    return and_(
        is_place_listed_for(viewer_id),
        Meetup.host_id.is_not(None),
        is_not_blocked(viewer_id, Meetup.host_id),
        Meetup.id.not_in(select(MeetupRemoval.meetup_id).filter_by(user_id=viewer_id)),
    )


def is_attendee_visible(viewer_id: UUID) -> ColumnElement[bool]:
    """Attendees see each other; everyone else sees only the host and their own friends."""
    # A scalar subquery is one index lookup per attendee; as a join it can scan `users`.
    is_visible = select(is_user_visible(viewer_id)).where(User.id == ChatMember.user_id)
    return and_(
        is_visible.correlate(ChatMember).scalar_subquery(),
        or_(
            is_attending(viewer_id),
            ChatMember.user_id == Meetup.host_id,
            ChatMember.user_id.in_(select_friend_ids(viewer_id)),
        ),
    )


def select_visible_meetups(viewer_id: UUID) -> Select[Meetup]:
    """Attendees still see a meetup whose place or host is gone."""
    is_kept = and_(is_attending(viewer_id), is_host_allowed(viewer_id))
    return (
        select(Meetup)
        .outerjoin(Place)
        .where(or_(is_meetup_listed_for(viewer_id), is_kept))
        .execution_options(populate_existing=True)
    )


async def get_visible_meetup(session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID) -> Meetup:
    meetup = await session.scalar(select_visible_meetups(viewer_id).where(Meetup.id == meetup_id))
    if meetup is None:
        raise NotFoundError
    return meetup


async def publish_meetup_change(session: AsyncSession, meetup: Meetup) -> None:
    """A meetup's chat shows its title and its number of attendees."""
    await publish_meetup_changes(session, Meetup.id == meetup.id)
    await publish_chat_changes(session, Chat.id == meetup.chat_id)


async def begin_meetup_edit(session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID) -> Meetup:
    """Locks a meetup that the viewer may see."""
    await lock_viewer(session, viewer_id)
    await lock_row(session, Meetup, Meetup.id == meetup_id)
    return await get_visible_meetup(session, viewer_id=viewer_id, meetup_id=meetup_id)


async def begin_own_meetup_edit(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID
) -> Meetup:
    meetup = await begin_meetup_edit(session, viewer_id=viewer_id, meetup_id=meetup_id)
    if meetup.host_id != viewer_id:
        raise ForbiddenError
    return meetup
