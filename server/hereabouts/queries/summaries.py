"""The forms in which a user or a place appears inside other responses.

A list route selects a page of ids, then loads their summaries in one statement.
"""

from collections.abc import Collection, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.core.schemas import ApiModel
from hereabouts.models.places import Category, Love, Place, Visibility
from hereabouts.models.saves import Save, SaveKind
from hereabouts.models.users import User
from hereabouts.queries.visibility import is_place_visible, is_user_visible


class UserSummary(ApiModel):
    id: UUID
    username: str
    display_name: str
    photo_key: UUID | None
    color: str


class PlaceSummary(ApiModel):
    id: UUID
    title: str
    category: Category
    lat: float
    lng: float
    photo_key: UUID
    visibility: Visibility
    city_name: str
    love_count: int
    checkin_count: int
    created_at: datetime
    owner: UserSummary
    is_loved: bool
    save_kind: SaveKind | None


USER_COLUMNS = (User.id, User.username, User.display_name, User.photo_key, User.color)
PLACE_COLUMNS = (
    Place.id,
    Place.title,
    Place.category,
    Place.lat,
    Place.lng,
    Place.photo_key,
    Place.visibility,
    Place.city_name,
    Place.love_count,
    Place.checkin_count,
    Place.created_at,
)


async def load_user_summaries(
    session: AsyncSession, *, viewer_id: UUID, user_ids: Collection[UUID]
) -> dict[UUID, UserSummary]:
    """Users that the viewer may not see are absent from the result."""
    rows = await session.execute(
        select(*USER_COLUMNS).where(User.id.in_(user_ids), is_user_visible(viewer_id))
    )
    return {row.id: UserSummary.model_validate(row._asdict()) for row in rows}


async def load_place_summaries(
    session: AsyncSession, *, viewer_id: UUID, place_ids: Collection[UUID]
) -> dict[UUID, PlaceSummary]:
    """In the order of `place_ids`. Places that the viewer may not see are absent."""
    is_loved = exists().where(Love.user_id == viewer_id, Love.place_id == Place.id)
    save_kind = select(Save.kind).where(Save.user_id == viewer_id, Save.place_id == Place.id)
    rows = await session.execute(
        select(
            *PLACE_COLUMNS,
            is_loved.label("is_loved"),
            save_kind.scalar_subquery().label("save_kind"),
            *(column.label(f"owner_{column.key}") for column in USER_COLUMNS),
        )
        .join(User, User.id == Place.owner_id)
        .where(Place.id.in_(place_ids), is_place_visible(viewer_id))
    )
    summaries = {}
    for row in rows.mappings():
        owner = {column.key: row[f"owner_{column.key}"] for column in USER_COLUMNS}
        summaries[row["id"]] = PlaceSummary.model_validate({**row, "owner": owner})
    return {place_id: summaries[place_id] for place_id in place_ids if place_id in summaries}


async def fetch_place_page(
    session: AsyncSession,
    statement: Select[UUID],
    *,
    viewer_id: UUID,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    page: PageRequest,
    is_descending: bool = True,
) -> Page[PlaceSummary]:
    """`statement` selects place ids and already filters by visibility."""
    rows, next_cursor = await fetch_page(
        session, statement, sort_keys=sort_keys, page=page, is_descending=is_descending
    )
    summaries = await load_place_summaries(
        session, viewer_id=viewer_id, place_ids=[row[0] for row in rows]
    )
    return Page(items=list(summaries.values()), next_cursor=next_cursor)
