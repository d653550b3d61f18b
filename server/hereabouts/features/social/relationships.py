"""Follows and blocks. Every operation is idempotent."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.features.social.errors import SelfTargetError
from hereabouts.models.social import Block, Follow
from hereabouts.models.users import User
from hereabouts.queries.visibility import get_visible_user


async def lock_user_pair(session: AsyncSession, viewer_id: UUID, user_id: UUID) -> None:
    """Serializes a follow with a concurrent block, so that no follow outlives a block."""
    if viewer_id == user_id:
        raise SelfTargetError
    locked_ids = await session.scalars(
        select(User.id)
        .where(User.id.in_([viewer_id, user_id]))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    if len(locked_ids.all()) < 2:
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


async def unfollow_user(session: AsyncSession, *, viewer_id: UUID, user_id: UUID) -> None:
    await session.execute(
        delete(Follow).where(Follow.follower_id == viewer_id, Follow.followee_id == user_id)
    )


async def block_user(
    session: AsyncSession, *, viewer_id: UUID, user_id: UUID, now: datetime
) -> None:
    """Also succeeds when the other user blocked first: each side lifts only its own block."""
    await lock_user_pair(session, viewer_id, user_id)
    await session.execute(
        insert(Block)
        .values(blocker_id=viewer_id, blocked_id=user_id, created_at=now)
        .on_conflict_do_nothing()
    )
    both_directions = [(viewer_id, user_id), (user_id, viewer_id)]
    await session.execute(
        delete(Follow).where(tuple_(Follow.follower_id, Follow.followee_id).in_(both_directions))
    )


async def unblock_user(session: AsyncSession, *, viewer_id: UUID, user_id: UUID) -> None:
    await session.execute(
        delete(Block).where(Block.blocker_id == viewer_id, Block.blocked_id == user_id)
    )
