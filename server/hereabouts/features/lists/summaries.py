"""Lists as one viewer sees them: counts and covers omit what that viewer may not see."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from hereabouts.core.errors import NotFoundError
from hereabouts.core.pagination import Page, fetch_page
from hereabouts.features.lists.schemas import ListDetail, ListPageRequest, ListSummary
from hereabouts.models.chats import Chat
from hereabouts.models.lists import ListMember, ListPlace, SharedList
from hereabouts.models.places import Place
from hereabouts.models.plans import Plan
from hereabouts.models.users import User
from hereabouts.queries.lists import select_visible_lists
from hereabouts.queries.summaries import USER_COLUMNS, UserSummary
from hereabouts.queries.visibility import is_place_listed_for, is_user_visible

COVER_PHOTO_COUNT = 3

CountedMember = aliased(ListMember)


def select_overviews(viewer_id: UUID) -> Select[*tuple[Any, ...]]:
    member_count = (
        select(func.count())
        .join_from(CountedMember, User)
        .where(CountedMember.list_id == SharedList.id, is_user_visible(viewer_id))
    )
    photo_keys = (
        select(Place.photo_key)
        .join(ListPlace)
        .where(ListPlace.list_id == SharedList.id, is_place_listed_for(viewer_id))
    )
    place_count = photo_keys.with_only_columns(func.count(), maintain_column_froms=True)
    cover_keys = photo_keys.order_by(ListPlace.created_at, Place.id).limit(COVER_PHOTO_COUNT)
    return select_visible_lists(viewer_id).with_only_columns(
        SharedList.id,
        SharedList.name,
        SharedList.owner_id,
        member_count.scalar_subquery().label("member_count"),
        place_count.scalar_subquery().label("place_count"),
        func.array(cover_keys.scalar_subquery()).label("cover_photo_keys"),
    )


async def list_summaries(
    session: AsyncSession, *, viewer_id: UUID, page: ListPageRequest
) -> Page[ListSummary]:
    has_place = exists().where(
        ListPlace.list_id == SharedList.id,
        ListPlace.place_id == page.place_id,
        Place.id == ListPlace.place_id,
        is_place_listed_for(viewer_id),
    )
    rows, next_cursor = await fetch_page(
        session,
        select_overviews(viewer_id).add_columns(has_place.label("has_place")),
        sort_keys=[SharedList.updated_at, SharedList.id],
        page=page,
    )
    return Page(items=[ListSummary.model_validate(row) for row in rows], next_cursor=next_cursor)


async def list_members(
    session: AsyncSession, *, viewer_id: UUID, list_id: UUID
) -> list[UserSummary]:
    """The owner first. The caller has checked that the viewer may see the list."""
    rows = await session.execute(
        select(*USER_COLUMNS)
        .join(ListMember)
        .join(SharedList, SharedList.id == ListMember.list_id)
        .where(ListMember.list_id == list_id, is_user_visible(viewer_id))
        .order_by(User.id != SharedList.owner_id, ListMember.joined_at, User.id)
    )
    return [UserSummary.model_validate(row) for row in rows]


async def get_list_detail(session: AsyncSession, *, viewer_id: UUID, list_id: UUID) -> ListDetail:
    statement = select_overviews(viewer_id).add_columns(
        select(Chat.id).where(Chat.list_id == list_id).label("chat_id"),
        select(Plan.id).where(Plan.list_id == list_id).label("plan_id"),
    )
    overview = (await session.execute(statement.where(SharedList.id == list_id))).first()
    if overview is None:
        raise NotFoundError
    members = await list_members(session, viewer_id=viewer_id, list_id=list_id)
    return ListDetail(**overview._asdict(), members=members)
