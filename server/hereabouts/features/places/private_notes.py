from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.events import ResourceType
from hereabouts.features.search.index import index_place
from hereabouts.models.places import Place, Visibility
from hereabouts.models.private_notes import PrivateNote
from hereabouts.queries.changes import publish_change, publish_own_place_changes
from hereabouts.queries.locks import lock_viewer_and_place
from hereabouts.queries.summaries import PlaceCollection
from hereabouts.queries.visibility import is_place_listed_for


async def set_private_note(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, text: str, now: datetime
) -> None:
    """An empty `text` deletes the note. Only the viewer gets a change event."""
    place = await lock_viewer_and_place(
        session, viewer_id=viewer_id, place_id=place_id, is_shared=True
    )
    if text:
        await session.merge(
            PrivateNote(user_id=viewer_id, place_id=place_id, text=text, updated_at=now)
        )
    else:
        await session.execute(delete(PrivateNote).filter_by(user_id=viewer_id, place_id=place_id))
    if place.visibility == Visibility.PRIVATE:
        await index_place(session, place)
    await publish_change(session, ResourceType.PLACE, place_id, user_ids=[viewer_id])
    await publish_change(session, ResourceType.SAVES, user_ids=[viewer_id])
    if place.owner_id == viewer_id:
        await publish_own_place_changes(session, [place_id], owner_ids=[viewer_id])


def select_noted_places(viewer_id: UUID) -> PlaceCollection:
    statement = (
        select(PrivateNote.place_id)
        .join(Place)
        .where(PrivateNote.user_id == viewer_id, is_place_listed_for(viewer_id))
    )
    return PlaceCollection(statement, [PrivateNote.updated_at, PrivateNote.place_id])
