"""Who may see what. Every query on places or people filters with these predicates."""

from collections.abc import Callable
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    or_,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.models.places import Place, PlaceStatus, Visibility
from hereabouts.models.social import Block
from hereabouts.models.users import OnboardingStep, User

# A statement that is built once takes the viewer as a parameter.
VIEWER_ID = bindparam("viewer_id", type_=Uuid())
PLACE_ID = bindparam("place_id", type_=Uuid())
# A column as the viewer evaluates a predicate for each row's user.
ViewerId = UUID | SQLColumnExpression[UUID]

# Blocks apply in both directions. Each pair is (the user's column, the peer's column).
BLOCK_DIRECTIONS = ((Block.blocker_id, Block.blocked_id), (Block.blocked_id, Block.blocker_id))


def list_block_conditions(
    user_id: SQLColumnExpression[Any], peer_id: SQLColumnExpression[Any]
) -> list[ColumnElement[bool]]:
    """One condition per direction, true for a `Block` row between `user_id` and `peer_id`."""
    return [
        and_(user_column == user_id, peer_column == peer_id)
        for user_column, peer_column in BLOCK_DIRECTIONS
    ]


def list_block_peer_selects(
    matches_user: Callable[[SQLColumnExpression[UUID]], ColumnElement[bool]],
) -> list[Select[UUID]]:
    """One select of the peer's id per direction."""
    return [
        select(peer_id).where(matches_user(user_id)).correlate_except(Block)
        for user_id, peer_id in BLOCK_DIRECTIONS
    ]


# Caches the statement, not its rows: one request can use it a dozen times.
@lru_cache(maxsize=64)
def select_blocked_user_ids(viewer_id: ViewerId) -> CompoundSelect[UUID]:
    """A suspended account counts as blocked by everyone."""
    return union_all(
        *list_block_peer_selects(lambda user_id: user_id == viewer_id),
        select(User.id).where(User.suspended_at.is_not(None)).correlate(None),
    )


def is_not_blocked(viewer_id: ViewerId, user_id: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    return user_id.not_in(select_blocked_user_ids(viewer_id))


def is_user_visible(viewer_id: ViewerId) -> ColumnElement[bool]:
    return is_not_blocked(viewer_id, User.id)


def is_user_listed_for(viewer_id: UUID) -> ColumnElement[bool]:
    """Visible and past the `username` step: the users that lists and search may show."""
    return and_(User.onboarding_step != OnboardingStep.USERNAME, is_user_visible(viewer_id))


def is_place_listed_for(viewer_id: ViewerId) -> ColumnElement[bool]:
    """Public, active and not blocked: the places that maps, feeds, chats and plans may show."""
    return and_(Place.is_listed, is_not_blocked(viewer_id, Place.owner_id))


def is_place_visible(viewer_id: ViewerId) -> ColumnElement[bool]:
    """The listed places, plus the viewer's own private and hidden ones."""
    is_own_place = and_(Place.owner_id == viewer_id, Place.status != PlaceStatus.DELETED)
    return or_(is_own_place, is_place_listed_for(viewer_id))


def is_content_visible(
    viewer_id: ViewerId,
    *,
    author_id: SQLColumnExpression[Any],
    hidden_reason: SQLColumnExpression[Any],
) -> ColumnElement[bool]:
    """For notes, songs and check-in photos. Hidden content stays visible to its author."""
    return and_(
        or_(hidden_reason.is_(None), author_id == viewer_id),
        is_not_blocked(viewer_id, author_id),
    )


def is_own_private_place(viewer_id: ViewerId) -> ColumnElement[bool]:
    return and_(
        Place.owner_id == viewer_id,
        Place.visibility == Visibility.PRIVATE,
        Place.status == PlaceStatus.ACTIVE,
    )


def is_place_plannable(viewer_id: ViewerId) -> ColumnElement[bool]:
    """What the viewer sees as a plan's stop: a private place is unavailable to anyone else."""
    return or_(is_own_private_place(viewer_id), is_place_listed_for(viewer_id))


async def get_visible_place(session: AsyncSession, *, viewer_id: UUID, place_id: UUID) -> Place:
    return await get_place_where(session, Place.id == place_id, is_place_visible(viewer_id))


SELECT_VISIBLE_PLACE_ID = select(Place.id).where(Place.id == PLACE_ID, is_place_visible(VIEWER_ID))


async def require_visible_place(session: AsyncSession, *, viewer_id: UUID, place_id: UUID) -> None:
    parameters = {VIEWER_ID.key: viewer_id, PLACE_ID.key: place_id}
    if await session.scalar(SELECT_VISIBLE_PLACE_ID, parameters) is None:
        raise NotFoundError


async def get_listed_place(session: AsyncSession, *, viewer_id: UUID, place_id: UUID) -> Place:
    return await get_place_where(session, Place.id == place_id, is_place_listed_for(viewer_id))


async def get_place_where(session: AsyncSession, *conditions: ColumnElement[bool]) -> Place:
    statement = select(Place).where(*conditions).execution_options(populate_existing=True)
    place = await session.scalar(statement)
    if place is None:
        raise NotFoundError
    return place


async def get_visible_user(session: AsyncSession, *, viewer_id: UUID, user_id: UUID) -> User:
    user = await session.scalar(select(User).where(User.id == user_id, is_user_visible(viewer_id)))
    if user is None:
        raise NotFoundError
    return user
