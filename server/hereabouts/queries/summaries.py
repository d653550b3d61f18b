"""The forms in which a user or a place appears inside other responses.

A list route selects a page of ids, then loads their summaries in one statement.
"""

from collections.abc import Collection, Sequence
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    Label,
    Select,
    SQLColumnExpression,
    any_,
    exists,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.database import list_row_dicts
from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.core.request_scope import get_request_scope
from hereabouts.core.schemas import ApiModel
from hereabouts.models.checkins import Checkin
from hereabouts.models.places import Category, Love, Place, Visibility
from hereabouts.models.private_notes import PrivateNote
from hereabouts.models.saves import Save, SaveKind
from hereabouts.models.users import User
from hereabouts.queries.arrays import IDS
from hereabouts.queries.disclosure import (
    ACTIVE_CHECKIN_DURATION,
    ACTIVE_SINCE,
    disclose_place_time,
    is_checkin_withheld,
)
from hereabouts.queries.visibility import VIEWER_ID, ViewerId, is_place_visible, is_user_visible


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
    # None for a private place without a photo.
    photo_key: UUID | None
    visibility: Visibility
    city_name: str
    love_count: int
    checkin_count: int
    # The local midnight of its date, unless the place is new or the viewer's own.
    created_at: datetime
    # When a delayed place, which only its owner can see, becomes public.
    publish_at: datetime | None
    owner: UserSummary
    is_loved: bool
    save_kind: SaveKind | None
    # The viewer's own. Its `#words` are its tags.
    private_note: str | None


class PlaceCollection(NamedTuple):
    """The `statement` and `sort_keys` of `fetch_place_page`."""

    statement: Select[UUID]
    sort_keys: Sequence[SQLColumnExpression[Any]]


USER_COLUMNS = (User.id, User.username, User.display_name, User.photo_key, User.color)
USER_FIELD_NAMES = tuple(column.key for column in USER_COLUMNS)
WITHHELD_CHECKIN_COUNT = select(func.count()).where(
    Checkin.place_id == Place.id, is_checkin_withheld(VIEWER_ID, ACTIVE_SINCE)
)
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
    (Place.checkin_count - WITHHELD_CHECKIN_COUNT.scalar_subquery()).label("checkin_count"),
    Place.created_at,
    Place.publish_at,
    Place.time_zone,
)


def select_private_note(viewer_id: ViewerId) -> Label[str]:
    return (
        select(PrivateNote.text)
        .where(PrivateNote.user_id == viewer_id, PrivateNote.place_id == Place.id)
        .label("private_note")
    )


# Nearly every route runs these, so they are built once.
SELECT_USER_SUMMARIES = select(*USER_COLUMNS).where(
    User.id == any_(IDS), is_user_visible(VIEWER_ID)
)
SELECT_VISIBLE_PLACE_SUMMARIES = (
    select(
        *PLACE_COLUMNS,
        exists().where(Love.user_id == VIEWER_ID, Love.place_id == Place.id).label("is_loved"),
        select(Save.kind)
        .where(Save.user_id == VIEWER_ID, Save.place_id == Place.id)
        .label("save_kind"),
        select_private_note(VIEWER_ID),
        *(column.label(f"owner_{column.key}") for column in USER_COLUMNS),
    )
    .join(User, User.id == Place.owner_id)
    .where(is_place_visible(VIEWER_ID))
)
SELECT_PLACE_SUMMARIES = SELECT_VISIBLE_PLACE_SUMMARIES.where(Place.id == any_(IDS))


async def load_user_summaries(
    session: AsyncSession, *, viewer_id: UUID, user_ids: Collection[UUID]
) -> dict[UUID, UserSummary]:
    """Users that the viewer may not see are absent from the result."""
    parameters = {VIEWER_ID.key: viewer_id, IDS.key: list(user_ids)}
    rows = list_row_dicts(await session.execute(SELECT_USER_SUMMARIES, parameters))
    return {row["id"]: UserSummary.model_validate(row) for row in rows}


async def load_place_summaries(
    session: AsyncSession, *, viewer_id: UUID, place_ids: Collection[UUID]
) -> dict[UUID, PlaceSummary]:
    """In the order of `place_ids`. Places that the viewer may not see are absent."""
    now = get_request_scope(session).now
    parameters = {
        VIEWER_ID.key: viewer_id,
        IDS.key: list(place_ids),
        ACTIVE_SINCE.key: now - ACTIVE_CHECKIN_DURATION,
    }
    summaries = {}
    for row in list_row_dicts(await session.execute(SELECT_PLACE_SUMMARIES, parameters)):
        row["owner"] = {name: row[f"owner_{name}"] for name in USER_FIELD_NAMES}
        row["created_at"] = disclose_place_time(
            row["created_at"], row["time_zone"], is_own=row["owner_id"] == viewer_id, now=now
        )
        summaries[row["id"]] = PlaceSummary.model_validate(row)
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
