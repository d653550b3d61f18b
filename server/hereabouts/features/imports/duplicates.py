"""Finds the candidates that duplicate the viewer's own or saved places."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import METERS_PER_DEGREE, is_within_distance
from hereabouts.core.schemas import Position
from hereabouts.features.imports.schemas import ImportCandidate
from hereabouts.features.places.service import DUPLICATE_RADIUS_M
from hereabouts.models.imports import Import, ImportedPlace, UnlocatedPlace
from hereabouts.models.places import Place
from hereabouts.models.saves import Save
from hereabouts.queries.arrays import is_any_of
from hereabouts.queries.visibility import is_place_visible


async def load_fingerprints(
    session: AsyncSession,
    model: type[ImportedPlace] | type[UnlocatedPlace],
    viewer_id: UUID,
    candidates: Collection[ImportCandidate],
) -> set[str]:
    fingerprints = [candidate.fingerprint for candidate in candidates]
    return set(
        await session.scalars(
            select(model.fingerprint)
            .join(Import)
            .where(Import.user_id == viewer_id, is_any_of(model.fingerprint, fingerprints))
        )
    )


def get_latitude_band(lat: float) -> int:
    """Bounds the comparisons among thousands of places that are all titled "Dropped pin"."""
    return round(lat * METERS_PER_DEGREE / DUPLICATE_RADIUS_M)


async def find_nearby_fingerprints(
    session: AsyncSession,
    viewer_id: UUID,
    candidates: Collection[ImportCandidate],
    import_id: UUID | None,
) -> set[str]:
    """Of the candidates that have the title and position of an own or saved place."""
    titles = {candidate.title for candidate in candidates if candidate.title}
    places = select(Place.title, Place.lat, Place.lng).where(
        is_any_of(Place.title, titles), is_place_visible(viewer_id)
    )
    # Rows of the same file are never duplicates of each other.
    earlier_batch_ids = select(ImportedPlace.place_id).where(ImportedPlace.import_id == import_id)
    rows = await session.execute(
        union_all(
            places.where(Place.owner_id == viewer_id, Place.id.not_in(earlier_batch_ids)),
            places.join(Save).where(Save.user_id == viewer_id, Place.owner_id != viewer_id),
        )
    )
    positions: defaultdict[tuple[str | None, int], list[Position]] = defaultdict(list)
    for title, lat, lng in rows:
        positions[title, get_latitude_band(lat)].append(Position(lat=lat, lng=lng))
    return {
        candidate.fingerprint
        for candidate in candidates
        if (position := candidate.exact_position)
        and any(
            is_within_distance(position, other, DUPLICATE_RADIUS_M)
            for offset in (0, -1, 1)
            for other in positions[candidate.title, get_latitude_band(position.lat) + offset]
        )
    }


async def find_duplicate_fingerprints(
    session: AsyncSession,
    *,
    viewer_id: UUID,
    candidates: Collection[ImportCandidate],
    import_id: UUID | None = None,
) -> set[str]:
    """A candidate that supplies the position of an unlocated place is not a duplicate."""
    unlocated_candidates = [candidate for candidate in candidates if not candidate.is_located]
    return (
        await load_fingerprints(session, ImportedPlace, viewer_id, candidates)
        | await load_fingerprints(session, UnlocatedPlace, viewer_id, unlocated_candidates)
        | await find_nearby_fingerprints(session, viewer_id, candidates, import_id)
    )
