from uuid import UUID

from sqlalchemy import ColumnElement, String, func, null, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.features.social.list_items import fetch_user_page
from hereabouts.features.social.schemas import BlockedUser, UserListItem
from hereabouts.models.social import Block, Follow
from hereabouts.models.users import User
from hereabouts.queries.follows import select_followee_ids, select_friend_ids
from hereabouts.queries.visibility import get_visible_user


async def list_friends(
    session: AsyncSession, *, viewer_id: UUID, page: PageRequest
) -> Page[UserListItem]:
    return await fetch_user_page(
        session,
        select(User.id).where(User.id.in_(select_friend_ids(viewer_id))),
        viewer_id=viewer_id,
        sort_keys=[func.lower(User.display_name, type_=String), User.id],
        page=page,
        is_descending=False,
    )


async def fetch_follower_page(
    session: AsyncSession, *conditions: ColumnElement[bool], viewer_id: UUID, page: PageRequest
) -> Page[UserListItem]:
    return await fetch_user_page(
        session,
        select(User.id).join(Follow, Follow.follower_id == User.id).where(*conditions),
        viewer_id=viewer_id,
        sort_keys=[Follow.created_at, Follow.follower_id],
        page=page,
    )


async def list_followers(
    session: AsyncSession, *, viewer_id: UUID, user_id: UUID, page: PageRequest
) -> Page[UserListItem]:
    await get_visible_user(session, viewer_id=viewer_id, user_id=user_id)
    return await fetch_follower_page(
        session, Follow.followee_id == user_id, viewer_id=viewer_id, page=page
    )


async def list_one_way_followers(
    session: AsyncSession, *, viewer_id: UUID, page: PageRequest
) -> Page[UserListItem]:
    return await fetch_follower_page(
        session,
        Follow.followee_id == viewer_id,
        User.id.not_in(select_followee_ids(viewer_id).correlate(None)),
        viewer_id=viewer_id,
        page=page,
    )


async def list_followees(
    session: AsyncSession, *, viewer_id: UUID, user_id: UUID, page: PageRequest
) -> Page[UserListItem]:
    await get_visible_user(session, viewer_id=viewer_id, user_id=user_id)
    return await fetch_user_page(
        session,
        select(User.id)
        .join(Follow, Follow.followee_id == User.id)
        .where(Follow.follower_id == user_id),
        viewer_id=viewer_id,
        sort_keys=[Follow.created_at, Follow.followee_id],
        page=page,
    )


async def list_blocked_users(
    session: AsyncSession, *, viewer_id: UUID, page: PageRequest
) -> Page[BlockedUser]:
    statement = (
        select(
            User.id,
            Block.username,
            Block.display_name,
            null().label("photo_key"),
            User.color,
            Block.created_at.label("blocked_at"),
        )
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == viewer_id)
    )
    rows, next_cursor = await fetch_page(
        session, statement, sort_keys=[Block.created_at, Block.blocked_id], page=page
    )
    return Page(items=[BlockedUser.model_validate(row) for row in rows], next_cursor=next_cursor)
