"""Access to what users add to a place: notes, songs and check-ins."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.models.places import Place
from hereabouts.queries.locks import lock_viewer
from hereabouts.queries.visibility import is_not_blocked, is_place_visible


def is_content_visible(
    viewer_id: UUID, *, author_id: SQLColumnExpression[Any], hidden_reason: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    """Hidden content stays visible to its author. The caller checks the place."""
    return and_(
        or_(hidden_reason.is_(None), author_id == viewer_id),
        is_not_blocked(viewer_id, author_id),
    )


async def lock_viewer_and_place(session: AsyncSession, *, viewer_id: UUID, place_id: UUID) -> Place:
    """Keeps per-user limits exact, and keeps new content off a place that is being deleted."""
    await lock_viewer(session, viewer_id)
    place = await session.scalar(
        select(Place)
        .where(Place.id == place_id, is_place_visible(viewer_id))
        .with_for_update(key_share=True, of=Place)
        .execution_options(populate_existing=True)
    )
    if place is None:
        raise NotFoundError
    return place
