from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.features.social.schemas import UserListItem
from hereabouts.models.areas import Area
from hereabouts.models.places import Place
from hereabouts.models.social import Follow
from hereabouts.models.users import User
from hereabouts.queries.summaries import USER_COLUMNS
from hereabouts.queries.visibility import is_user_listed_for, is_user_visible


def select_user_list_items(viewer_id: UUID) -> Select[*tuple[Any, ...]]:
    is_followee = exists().where(Follow.follower_id == viewer_id, Follow.followee_id == User.id)
    is_follower = exists().where(Follow.follower_id == User.id, Follow.followee_id == viewer_id)
    place_count = select(func.count()).where(Place.owner_id == User.id, Place.is_listed)
    area_count = select(func.count()).where(Area.owner_id == User.id)
    return select(
        *USER_COLUMNS,
        is_followee.label("is_followee"),
        is_follower.label("is_follower"),
        place_count.scalar_subquery().label("place_count"),
        area_count.scalar_subquery().label("area_count"),
    ).where(is_user_visible(viewer_id))


async def load_user_list_items(
    session: AsyncSession, *, viewer_id: UUID, user_ids: Collection[UUID]
) -> dict[UUID, UserListItem]:
    """In the order of `user_ids`. Users that the viewer may not see are absent."""
    rows = await session.execute(select_user_list_items(viewer_id).where(User.id.in_(user_ids)))
    items = {row.id: UserListItem.model_validate(row._asdict()) for row in rows}
    return {user_id: items[user_id] for user_id in user_ids if user_id in items}


async def fetch_user_page(
    session: AsyncSession,
    statement: Select[UUID],
    *,
    viewer_id: UUID,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    page: PageRequest,
    is_descending: bool = True,
) -> Page[UserListItem]:
    """`statement` selects `User.id`; this function adds the visibility filter."""
    rows, next_cursor = await fetch_page(
        session,
        statement.where(is_user_listed_for(viewer_id)),
        sort_keys=sort_keys,
        page=page,
        is_descending=is_descending,
    )
    items = await load_user_list_items(
        session, viewer_id=viewer_id, user_ids=[row[0] for row in rows]
    )
    return Page(items=list(items.values()), next_cursor=next_cursor)
