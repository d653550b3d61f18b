from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import Point, calculate_distance_m, is_within_distance
from hereabouts.features.checkins.errors import (
    CheckinDistanceExceededError,
    CheckinLimitReachedError,
    PhotoAgeExceededError,
    PhotoDateMissingError,
)
from hereabouts.features.checkins.schemas import LiveCheckinCreation
from hereabouts.features.photos.errors import LocationInaccurateError, PhotoDistanceExceededError
from hereabouts.features.photos.service import attach_photo, get_photo_position
from hereabouts.features.rankings.counters import recalculate_photo_checkin_counts
from hereabouts.models.checkins import Checkin, CheckinSource
from hereabouts.models.photos import Photo, PhotoPurpose
from hereabouts.models.places import Place
from hereabouts.models.saves import Save, SaveKind
from hereabouts.queries.checkins import get_local_date
from hereabouts.queries.place_content import lock_viewer_and_place

MAX_CHECKIN_DISTANCE_M = 200
MAX_CHECKIN_ACCURACY_M = 200
# Measured back from the creation of the place.
MAX_GALLERY_PHOTO_AGE = timedelta(days=365)


async def create_live_checkin(
    session: AsyncSession,
    *,
    viewer_id: UUID,
    place_id: UUID,
    creation: LiveCheckinCreation,
    now: datetime,
) -> Checkin:
    place = await lock_viewer_and_place(session, viewer_id=viewer_id, place_id=place_id)
    if creation.is_mocked or creation.accuracy_m > MAX_CHECKIN_ACCURACY_M:
        raise LocationInaccurateError
    if not is_within_distance(creation, place, MAX_CHECKIN_DISTANCE_M):
        raise CheckinDistanceExceededError

    # Inserted before the photo is attached, so that a retry fails on the daily limit.
    checkin = await insert_checkin(
        session,
        viewer_id=viewer_id,
        place=place,
        source=CheckinSource.LIVE,
        position=creation,
        now=now,
    )
    checkin.is_shared_with_friends = creation.is_shared_with_friends
    if creation.photo_key:
        photo = await attach_photo(
            session,
            key=creation.photo_key,
            uploader_id=viewer_id,
            purposes=[PhotoPurpose.PUBLIC],
            now=now,
        )
        verify_photo_position(photo, place)
        await set_checkin_photo(session, checkin, photo)
    return checkin


async def create_gallery_checkin(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, photo_key: UUID, now: datetime
) -> Checkin:
    place = await lock_viewer_and_place(session, viewer_id=viewer_id, place_id=place_id)
    photo = await attach_photo(
        session, key=photo_key, uploader_id=viewer_id, purposes=[PhotoPurpose.PRIVATE], now=now
    )
    verify_photo_position(photo, place)
    if photo.captured_at is None:
        raise PhotoDateMissingError
    if photo.captured_at < place.created_at - MAX_GALLERY_PHOTO_AGE:
        raise PhotoAgeExceededError

    checkin = await insert_checkin(
        session,
        viewer_id=viewer_id,
        place=place,
        source=CheckinSource.GALLERY,
        position=get_photo_position(photo),
        now=now,
    )
    await set_checkin_photo(session, checkin, photo)
    return checkin


def verify_photo_position(photo: Photo, place: Place) -> None:
    if not is_within_distance(get_photo_position(photo), place, MAX_CHECKIN_DISTANCE_M):
        raise PhotoDistanceExceededError


async def set_checkin_photo(session: AsyncSession, checkin: Checkin, photo: Photo) -> None:
    checkin.photo_key = photo.key
    await recalculate_photo_checkin_counts(
        session, user_ids=[checkin.user_id], now=checkin.created_at
    )


async def insert_checkin(
    session: AsyncSession,
    *,
    viewer_id: UUID,
    place: Place,
    source: CheckinSource,
    position: Point,
    now: datetime,
) -> Checkin:
    """The unique indexes on `checkins` enforce the limit of each source."""
    checkin = await session.scalar(
        insert(Checkin)
        .values(
            user_id=viewer_id,
            place_id=place.id,
            source=source,
            lat=position.lat,
            lng=position.lng,
            distance_m=round(calculate_distance_m(position, place)),
            local_date=get_local_date(place, now),
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(Checkin)
    )
    if checkin is None:
        raise CheckinLimitReachedError
    place.checkin_count += 1
    await session.execute(
        insert(Save)
        .values(user_id=viewer_id, place_id=place.id, kind=SaveKind.BEEN, created_at=now)
        .on_conflict_do_update(
            index_elements=[Save.user_id, Save.place_id], set_={"kind": SaveKind.BEEN}
        )
    )
    return checkin
