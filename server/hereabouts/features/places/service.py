from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import ForbiddenError, IdConflictError
from hereabouts.core.events import ResourceType
from hereabouts.core.limits import PUBLIC_PLACES_PER_USER
from hereabouts.core.pagination import PageRequest
from hereabouts.core.schemas import Position
from hereabouts.features.cities.service import find_city
from hereabouts.features.photos.proof import MAX_PHOTO_DISTANCE_M, verify_photo_distance
from hereabouts.features.photos.service import (
    attach_photo,
    get_photo_position,
    mark_photo_published,
)
from hereabouts.features.places.allowance import require_place_allowance
from hereabouts.features.places.deletion import delete_places, make_place_private
from hereabouts.features.places.errors import PlaceNotMovableError, PlaceNotPublishableError
from hereabouts.features.places.schemas import PlaceCreation, PlaceUpdate
from hereabouts.features.places.writes import (
    build_location_values,
    insert_place,
    update_place_content,
)
from hereabouts.models.notes import Note
from hereabouts.models.photos import PhotoPurpose
from hereabouts.models.places import Place, PlaceStatus, Visibility
from hereabouts.models.private_notes import PrivateNote
from hereabouts.queries.arrays import is_in_subquery
from hereabouts.queries.changes import publish_change
from hereabouts.queries.locks import lock_user
from hereabouts.queries.proximity import build_place_distance_m, is_place_within
from hereabouts.queries.rate_limits import consume_rate_limit
from hereabouts.queries.summaries import PlaceSummary, fetch_place_page
from hereabouts.queries.visibility import get_visible_place, is_place_visible

DUPLICATE_RADIUS_M = 50
PHOTO_PURPOSES = {
    Visibility.PUBLIC: [PhotoPurpose.PUBLIC],
    Visibility.PRIVATE: [PhotoPurpose.PRIVATE, PhotoPurpose.PUBLIC],
}


async def create_place(
    session: AsyncSession, *, owner_id: UUID, creation: PlaceCreation, now: datetime
) -> None:
    """Idempotent: a retry with the same id changes nothing, however late it arrives."""
    await lock_user(session, owner_id)
    if existing_place := await session.get(Place, creation.id):
        if existing_place.owner_id != owner_id:
            raise IdConflictError
        return

    photo = creation.photo_key and await attach_photo(
        session,
        key=creation.photo_key,
        uploader_id=owner_id,
        purposes=PHOTO_PURPOSES[creation.visibility],
        now=now,
    )
    if photo and creation.visibility == Visibility.PUBLIC:
        verify_photo_distance(get_photo_position(photo), creation, MAX_PHOTO_DISTANCE_M)
        await mark_photo_published(session, photo)
        await require_place_allowance(session, owner_id=owner_id, position=creation)
        await consume_rate_limit(session, PUBLIC_PLACES_PER_USER, subject=owner_id, now=now)

    place = Place(
        **creation.model_dump(
            by_alias=False, exclude={"publish_delay_min", "lat", "lng", "note", "private_note"}
        ),
        **build_location_values(creation, await find_city(session, creation), now),
        owner_id=owner_id,
        captured_at=photo.captured_at if photo else None,
        created_at=now,
    )
    if creation.visibility == Visibility.PUBLIC and creation.publish_delay_min:
        place.status = PlaceStatus.SCHEDULED
        place.publish_at = now + timedelta(minutes=creation.publish_delay_min)
    keys = {"place_id": place.id, "user_id": owner_id}
    notes: list[Note | PrivateNote] = []
    if creation.note:
        notes.append(Note(**keys, text=creation.note, is_initial=True, created_at=now))
    if creation.private_note:
        notes.append(PrivateNote(**keys, text=creation.private_note, updated_at=now))
    await insert_place(session, place, dependent_rows=notes, now=now)


async def require_own_place(session: AsyncSession, *, viewer_id: UUID, place_id: UUID) -> Place:
    place = await get_visible_place(session, viewer_id=viewer_id, place_id=place_id)
    if place.owner_id != viewer_id:
        raise ForbiddenError
    return place


async def update_place(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, update: PlaceUpdate, now: datetime
) -> None:
    await lock_user(session, viewer_id)
    place = await require_own_place(session, viewer_id=viewer_id, place_id=place_id)
    if update.visibility == Visibility.PUBLIC and place.visibility == Visibility.PRIVATE:
        raise PlaceNotPublishableError
    if update.visibility == Visibility.PRIVATE and place.visibility == Visibility.PUBLIC:
        await make_place_private(session, owner_id=viewer_id, place_id=place_id, now=now)
    values = update.model_dump(by_alias=False, exclude={"visibility"}, exclude_none=True)
    if update.lat is not None and update.lng is not None:
        if place.visibility != Visibility.PRIVATE:
            raise PlaceNotMovableError
        position = Position(lat=update.lat, lng=update.lng)
        city = await find_city(session, position)
        values |= build_location_values(position, city, place.created_at)
    await update_place_content(session, place_id, **values)


async def delete_place(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, now: datetime
) -> None:
    await lock_user(session, viewer_id)
    await require_own_place(session, viewer_id=viewer_id, place_id=place_id)
    await delete_places(session, Place.id == place_id, owner_id=viewer_id, now=now)
    await publish_change(session, ResourceType.PLACE, place_id, user_ids=[viewer_id])


async def list_duplicate_candidates(
    session: AsyncSession, *, viewer_id: UUID, position: Position
) -> list[PlaceSummary]:
    # Only listed places are in the quadkey index, so the viewer's own are read separately.
    nearby_ids = select(Place.id).where(is_place_within(position, DUPLICATE_RADIUS_M))
    candidate_ids = union_all(
        nearby_ids.where(Place.is_listed).correlate(None),
        nearby_ids.where(Place.owner_id == viewer_id).correlate(None),
    )
    statement = select(Place.id).where(
        is_in_subquery(Place.id, candidate_ids), is_place_visible(viewer_id)
    )
    page = await fetch_place_page(
        session,
        statement,
        viewer_id=viewer_id,
        sort_keys=[build_place_distance_m(position), Place.id],
        page=PageRequest(limit=5),
        is_descending=False,
    )
    return page.items
