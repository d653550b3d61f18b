"""Follows and blocks. Every operation is idempotent."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, literal, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.core.events import ResourceType
from hereabouts.features.meetups.service import cancel_active_meetups
from hereabouts.features.notifications.service import create_inbox_entries
from hereabouts.features.social.errors import SelfTargetError
from hereabouts.models.meetups import Meetup
from hereabouts.models.notifications import NotificationType
from hereabouts.models.places import Place
from hereabouts.models.social import Block, Follow
from hereabouts.models.users import User
from hereabouts.queries.changes import publish_block_changes, publish_change
from hereabouts.queries.locks import lock_rows
from hereabouts.queries.visibility import get_visible_user, is_not_blocked


async def lock_user_pair(session: AsyncSession, viewer_id: UUID, user_id: UUID) -> None:
    """Serializes a follow with a concurrent block, so that no follow outlives a block."""
    if viewer_id == user_id:
        raise SelfTargetError
    if len(await lock_rows(session, User, User.id.in_([viewer_id, user_id]))) < 2:
        raise NotFoundError


async def follow_user(
    session: AsyncSession, *, viewer_id: UUID, user_id: UUID, now: datetime
) -> None:
    await lock_user_pair(session, viewer_id, user_id)
    await get_visible_user(session, viewer_id=viewer_id, user_id=user_id)
    await session.execute(
        insert(Follow)
        .values(follower_id=viewer_id, followee_id=user_id, created_at=now)
        .on_conflict_do_nothing()
    )
    await create_inbox_entries(
        session,
        NotificationType.NEW_FOLLOWER,
        user_ids=[user_id],
        subject_id=viewer_id,
        actor_id=viewer_id,
        now=now,
    )
    await publish_change(session, ResourceType.FOLLOWS, user_ids=[viewer_id, user_id])


async def unfollow_user(session: AsyncSession, *, viewer_id: UUID, user_id: UUID) -> None:
    is_removed = await session.scalar(
        delete(Follow)
        .where(Follow.follower_id == viewer_id, Follow.followee_id == user_id)
        .returning(Follow.followee_id)
    )
    if is_removed:
        await publish_change(session, ResourceType.FOLLOWS, user_ids=[viewer_id, user_id])


async def block_user(
    session: AsyncSession, *, viewer_id: UUID, user_id: UUID, now: datetime
) -> None:
    """Also succeeds when the other user blocked first: each side lifts only its own block."""
    await lock_user_pair(session, viewer_id, user_id)
    was_blocked = await has_block_between(session, viewer_id, user_id)
    user = await session.get_one(User, user_id)
    names = {} if was_blocked else {"username": user.username, "display_name": user.display_name}
    await session.execute(
        insert(Block)
        .values(blocker_id=viewer_id, blocked_id=user_id, created_at=now, **names)
        .on_conflict_do_nothing()
    )
    both_directions = [(viewer_id, user_id), (user_id, viewer_id)]
    await session.execute(
        delete(Follow).where(tuple_(Follow.follower_id, Follow.followee_id).in_(both_directions))
    )
    own_place_ids = select(Place.id).where(Place.owner_id == viewer_id)
    await cancel_active_meetups(
        session, (Meetup.host_id == user_id) & Meetup.place_id.in_(own_place_ids), now=now
    )
    await publish_block_change(session, viewer_id, user_id, has_changed_access=not was_blocked)


async def unblock_user(session: AsyncSession, *, viewer_id: UUID, user_id: UUID) -> None:
    is_removed = await session.scalar(
        delete(Block)
        .where(Block.blocker_id == viewer_id, Block.blocked_id == user_id)
        .returning(Block.blocked_id)
    )
    if is_removed:
        is_blocked = await has_block_between(session, viewer_id, user_id)
        await publish_block_change(session, viewer_id, user_id, has_changed_access=not is_blocked)


async def has_block_between(session: AsyncSession, viewer_id: UUID, user_id: UUID) -> bool:
    return not await session.scalar(select(is_not_blocked(viewer_id, literal(user_id))))


async def publish_block_change(
    session: AsyncSession, viewer_id: UUID, user_id: UUID, *, has_changed_access: bool
) -> None:
    """A user who has blocked the viewer gets no event from what the viewer does."""
    if has_changed_access:
        await publish_block_changes(session, viewer_id, user_id)
    else:
        await publish_change(session, ResourceType.BLOCKS, user_ids=[viewer_id])
