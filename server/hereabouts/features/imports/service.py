"""Confirms, lists and undoes imports. The app sends an import's places in batches."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Select, delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import IdConflictError, NotFoundError
from hereabouts.core.events import ResourceType
from hereabouts.core.limits import IMPORTED_PLACES_PER_USER, MAX_PRIVATE_PLACE_COUNT
from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.features.imports.candidates import merge_candidates
from hereabouts.features.imports.duplicates import find_duplicate_fingerprints
from hereabouts.features.imports.schemas import ImportCandidate, ImportSummary
from hereabouts.features.places.errors import PrivatePlaceLimitReachedError
from hereabouts.features.places.writes import (
    NewPrivatePlace,
    count_private_places,
    insert_private_places,
    purge_private_places,
)
from hereabouts.models.checkins import Checkin
from hereabouts.models.imports import Import, ImportedPlace, UnlocatedPlace
from hereabouts.models.places import Place
from hereabouts.queries.arrays import insert_rows, is_any_of
from hereabouts.queries.changes import publish_change
from hereabouts.queries.locks import lock_user
from hereabouts.queries.rate_limits import consume_rate_limit

PLACE_COUNT = select(func.count()).where(ImportedPlace.import_id == Import.id).scalar_subquery()
UNLOCATED_COUNT = (
    select(func.count()).where(UnlocatedPlace.import_id == Import.id).scalar_subquery()
)


def select_import_ids(viewer_id: UUID) -> Select[UUID]:
    return select(Import.id).where(Import.user_id == viewer_id)


def select_summaries(viewer_id: UUID) -> Select[*tuple[Any, ...]]:
    return select_import_ids(viewer_id).add_columns(
        Import.file_names,
        Import.created_at,
        PLACE_COUNT.label("place_count"),
        UNLOCATED_COUNT.label("unlocated_count"),
    )


async def get_import(session: AsyncSession, *, viewer_id: UUID, import_id: UUID) -> ImportSummary:
    row = (await session.execute(select_summaries(viewer_id).where(Import.id == import_id))).first()
    if row is None:
        raise NotFoundError
    return ImportSummary.model_validate(row)


async def list_imports(
    session: AsyncSession, *, viewer_id: UUID, page: PageRequest
) -> Page[ImportSummary]:
    rows, next_cursor = await fetch_page(
        session,
        select_summaries(viewer_id).where(PLACE_COUNT + UNLOCATED_COUNT > 0),
        sort_keys=[Import.created_at, Import.id],
        page=page,
    )
    return Page(items=list(map(ImportSummary.model_validate, rows)), next_cursor=next_cursor)


async def count_unlocated_places(session: AsyncSession, viewer_id: UUID) -> int:
    result = await session.execute(
        select(func.count()).where(UnlocatedPlace.import_id.in_(select_import_ids(viewer_id)))
    )
    return result.scalar_one()


async def count_remaining_places(session: AsyncSession, viewer_id: UUID) -> int:
    """Unlocated places count too, since each becomes a private place."""
    used_count = await count_private_places(session, viewer_id)
    used_count += await count_unlocated_places(session, viewer_id)
    return max(0, MAX_PRIVATE_PLACE_COUNT - used_count)


async def create_import(
    session: AsyncSession, *, viewer_id: UUID, import_id: UUID, file_names: list[str], now: datetime
) -> None:
    await lock_user(session, viewer_id)
    stored_import = await session.get(Import, import_id)
    if stored_import is None:
        session.add(Import(id=import_id, user_id=viewer_id, file_names=file_names, created_at=now))
    elif stored_import.user_id == viewer_id:
        stored_import.file_names = file_names
    else:
        raise IdConflictError


async def insert_located_places(
    session: AsyncSession,
    candidates_by_id: dict[UUID, ImportCandidate],
    *,
    viewer_id: UUID,
    import_id: UUID,
    now: datetime,
) -> None:
    places = [
        NewPrivatePlace(
            id=place_id,
            owner_id=viewer_id,
            title=item.title or format_position(item),
            category=item.category,
            lat=position.lat,
            lng=position.lng,
            created_at=min(item.created_at or now, now),
            private_note=item.private_note,
        )
        for place_id, item in candidates_by_id.items()
        if (position := item.exact_position)
    ]
    await insert_private_places(session, places, owner_id=viewer_id, now=now)
    origins = [
        {"place_id": place_id, "import_id": import_id, "fingerprint": item.fingerprint}
        for place_id, item in candidates_by_id.items()
    ]
    await insert_rows(session, ImportedPlace, origins)


def format_position(candidate: ImportCandidate) -> str:
    """The title of a place whose source gives none."""
    return f"{candidate.lat:.5f}, {candidate.lng:.5f}"


async def remove_unlocated_places(
    session: AsyncSession, viewer_id: UUID, candidates: Sequence[ImportCandidate]
) -> list[ImportCandidate]:
    """Deletes and returns the unlocated places whose position `candidates` supply."""
    fingerprints = [candidate.fingerprint for candidate in candidates if candidate.is_located]
    places = await session.scalars(
        delete(UnlocatedPlace)
        .where(
            UnlocatedPlace.import_id.in_(select_import_ids(viewer_id)),
            is_any_of(UnlocatedPlace.fingerprint, fingerprints),
        )
        .returning(UnlocatedPlace)
    )
    return [ImportCandidate(**vars(place), is_approximate=True) for place in places]


async def add_import_places(
    session: AsyncSession,
    *,
    viewer_id: UUID,
    import_id: UUID,
    candidates: Sequence[ImportCandidate],
    now: datetime,
) -> None:
    """Idempotent, since duplicates are skipped. A batch is stored whole or not at all."""
    await lock_user(session, viewer_id)
    await get_import(session, viewer_id=viewer_id, import_id=import_id)
    candidates = merge_candidates(candidates)
    duplicate_fingerprints = await find_duplicate_fingerprints(
        session, viewer_id=viewer_id, candidates=candidates, import_id=import_id
    )
    candidates = [item for item in candidates if item.fingerprint not in duplicate_fingerprints]
    replaced_places = await remove_unlocated_places(session, viewer_id, candidates)
    candidates = merge_candidates([*candidates, *replaced_places])
    if len(candidates) > await count_remaining_places(session, viewer_id):
        raise PrivatePlaceLimitReachedError
    await consume_rate_limit(
        session, IMPORTED_PLACES_PER_USER, subject=viewer_id, now=now, amount=len(candidates)
    )

    if located := {uuid4(): candidate for candidate in candidates if candidate.is_located}:
        await insert_located_places(
            session, located, viewer_id=viewer_id, import_id=import_id, now=now
        )
    unlocated_rows = [
        candidate.model_dump(by_alias=False, exclude={"is_approximate"})
        | {"id": uuid4(), "import_id": import_id, "created_at": candidate.created_at or now}
        | {"title": candidate.title or format_position(candidate)}
        for candidate in candidates
        if not candidate.is_located
    ]
    await insert_rows(session, UnlocatedPlace, unlocated_rows)
    await publish_change(session, ResourceType.IMPORTS, user_ids=[viewer_id])


async def undo_import(session: AsyncSession, *, viewer_id: UUID, import_id: UUID) -> None:
    """A place with a check-in stays, because deleting it would delete the visit and its photo."""
    await lock_user(session, viewer_id)
    await get_import(session, viewer_id=viewer_id, import_id=import_id)
    place_ids = select(ImportedPlace.place_id).where(ImportedPlace.import_id == import_id)
    await purge_private_places(
        session,
        Place.id.in_(place_ids),
        ~exists().where(Checkin.place_id == Place.id),
        owner_id=viewer_id,
    )
    await session.execute(delete(Import).where(Import.id == import_id))
    await publish_change(session, ResourceType.IMPORTS, user_ids=[viewer_id])
