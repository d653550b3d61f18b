"""Imported places without a position."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import IdConflictError, NotFoundError
from hereabouts.core.events import ResourceType
from hereabouts.core.pagination import PageRequest, fetch_page
from hereabouts.features.imports.schemas import (
    ImportCandidate,
    PlaceLocation,
    UnlocatedPlacePage,
    UnlocatedPlaceSummary,
)
from hereabouts.features.imports.service import (
    count_unlocated_places,
    insert_located_places,
    select_import_ids,
)
from hereabouts.features.places.private_notes import set_private_note
from hereabouts.features.places.schemas import PlaceUpdate
from hereabouts.features.places.service import update_place
from hereabouts.models.imports import ImportedPlace, UnlocatedPlace
from hereabouts.models.places import Place
from hereabouts.queries.changes import publish_change
from hereabouts.queries.locks import lock_user


async def list_unlocated_places(
    session: AsyncSession, *, viewer_id: UUID, page: PageRequest
) -> UnlocatedPlacePage:
    rows, next_cursor = await fetch_page(
        session,
        select(UnlocatedPlace).where(UnlocatedPlace.import_id.in_(select_import_ids(viewer_id))),
        sort_keys=[UnlocatedPlace.title, UnlocatedPlace.id],
        page=page,
        is_descending=False,
    )
    return UnlocatedPlacePage(
        items=[UnlocatedPlaceSummary.model_validate(row[0]) for row in rows],
        next_cursor=next_cursor,
        total_count=await count_unlocated_places(session, viewer_id),
    )


async def remove_unlocated_place(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID
) -> UnlocatedPlace:
    await lock_user(session, viewer_id)
    place = await session.scalar(
        delete(UnlocatedPlace)
        .where(
            UnlocatedPlace.id == place_id,
            UnlocatedPlace.import_id.in_(select_import_ids(viewer_id)),
        )
        .returning(UnlocatedPlace)
    )
    if place is None:
        raise NotFoundError
    await publish_change(session, ResourceType.IMPORTS, user_ids=[viewer_id])
    return place


async def locate_place(
    session: AsyncSession,
    *,
    viewer_id: UUID,
    place_id: UUID,
    location: PlaceLocation,
    now: datetime,
) -> None:
    """Idempotent: a repeat finds the place that the first request created, and edits it."""
    await lock_user(session, viewer_id)
    if await session.scalar(
        select(ImportedPlace.place_id).where(
            ImportedPlace.place_id == place_id,
            ImportedPlace.import_id.in_(select_import_ids(viewer_id)),
        )
    ):
        update = PlaceUpdate.model_validate(location)
        await update_place(session, viewer_id=viewer_id, place_id=place_id, update=update, now=now)
        await set_private_note(
            session, viewer_id=viewer_id, place_id=place_id, text=location.private_note, now=now
        )
        return
    place = await remove_unlocated_place(session, viewer_id=viewer_id, place_id=place_id)
    if await session.get(Place, place_id):
        raise IdConflictError
    candidate = ImportCandidate(
        **dict(location),
        fingerprint=place.fingerprint,
        is_approximate=False,
        created_at=place.created_at,
    )
    await insert_located_places(
        session, {place_id: candidate}, viewer_id=viewer_id, import_id=place.import_id, now=now
    )
