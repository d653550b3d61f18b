"""The visibility and write rules that a place's notes and songs share."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.models.notes import Note
from hereabouts.models.songs import Song
from hereabouts.queries.disclosure import has_no_block_with_owner
from hereabouts.queries.locks import lock_viewer_and_place
from hereabouts.queries.visibility import ViewerId, is_content_visible

PlaceContent = TypeVar("PlaceContent", Note, Song)

AUTHOR_COLUMNS = {Note: Note.user_id, Song: Song.added_by_id}


def is_place_content_visible(viewer_id: ViewerId, model: type[Note | Song]) -> ColumnElement[bool]:
    author_id = AUTHOR_COLUMNS[model]
    return is_content_visible(
        viewer_id, author_id=author_id, hidden_reason=model.hidden_reason
    ) & has_no_block_with_owner(author_id, model.place_id)


async def lock_place_content(
    session: AsyncSession,
    model: type[PlaceContent],
    content_id: UUID,
    *,
    viewer_id: UUID,
    is_shared: bool = True,
) -> PlaceContent:
    """Locks the viewer and the row's place. Raises `NotFoundError` unless the row is visible."""
    place_id = select(model.place_id).where(model.id == content_id).scalar_subquery()
    await lock_viewer_and_place(
        session, viewer_id=viewer_id, place_id=place_id, is_shared=is_shared
    )
    content = await session.scalar(
        select(model).where(model.id == content_id, is_place_content_visible(viewer_id, model))
    )
    if content is None:
        raise NotFoundError
    return content
