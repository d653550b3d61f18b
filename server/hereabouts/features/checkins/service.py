from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import IdConflictError
from hereabouts.core.events import ResourceType
from hereabouts.core.geo import (
    Point,
    calculate_distance_m,
    is_within_distance,
)
from hereabouts.core.time_zones import load_zone
from hereabouts.features.checkins.active import supersede_earlier_checkins
from hereabouts.features.checkins.days import get_local_date
from hereabouts.features.checkins.errors import (
    CheckinDistanceExceededError,
    CheckinExpiredError,
    CheckinLimitReachedError,
    CheckinPhotoDateError,
    CheckinPhotoExistsError,
    PhotoAgeExceededError,
    PhotoDateInFutureError,
    PhotoDateMissingError,
)
from hereabouts.features.checkins.schemas import LiveCheckinCreation
from hereabouts.features.photos.proof import (
    MAX_CHECKIN_SEND_DELAY,
    MAX_EXIF_TIME_ERROR,
    MAX_SEND_DELAY,
    RECEIPT_TIME_TOLERANCE,
    convert_device_time,
    verify_fix,
    verify_photo_distance,
)
from hereabouts.features.photos.service import (
    attach_photo,
    get_photo_position,
    mark_photo_published,
)
from hereabouts.features.rankings.counters import recalculate_photo_checkin_counts
from hereabouts.features.saves.service import mark_place_visited
from hereabouts.models.checkins import Checkin, CheckinSource
from hereabouts.models.photos import Photo, PhotoPurpose
from hereabouts.models.places import Place
from hereabouts.queries.changes import publish_change, publish_visit_changes
from hereabouts.queries.disclosure import ACTIVE_CHECKIN_DURATION, IS_LIVE
from hereabouts.queries.locks import lock_viewer_and_place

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
    """Idempotent: a retry with the same id changes nothing, however late it arrives."""
    place = await lock_viewer_and_place(
        session, viewer_id=viewer_id, place_id=place_id, is_shared=False
    )
    if existing_checkin := await session.get(Checkin, creation.id):
        if (existing_checkin.user_id, existing_checkin.place_id) != (viewer_id, place_id):
            raise IdConflictError
        return existing_checkin
    verify_fix(
        is_mocked=creation.is_mocked,
        accuracy_m=creation.accuracy_m,
        max_accuracy_m=MAX_CHECKIN_ACCURACY_M,
    )
    if not is_within_distance(creation, place, MAX_CHECKIN_DISTANCE_M):
        raise CheckinDistanceExceededError(
            f"lat and lng are {calculate_distance_m(creation, place):.1f} m from the place;"
            f" the limit is {MAX_CHECKIN_DISTANCE_M} m."
        )
    checkin = await insert_checkin(
        session,
        viewer_id=viewer_id,
        place=place,
        position=creation,
        visited_at=get_visit_time(creation, now),
        id=creation.id,
        source=CheckinSource.LIVE,
        is_shared_with_friends=creation.is_shared_with_friends,
    )
    await supersede_earlier_checkins(session, checkin, now=now)
    await publish_visit_changes(session, user_id=viewer_id, place_id=place_id)
    if creation.photo_key:
        await attach_live_photo(session, checkin, place, photo_key=creation.photo_key, now=now)
    return checkin


def get_visit_time(creation: LiveCheckinCreation, now: datetime) -> datetime:
    if creation.captured_at is None:
        return now
    visited_at = convert_device_time(creation.captured_at, sent_at=creation.sent_at or now, now=now)
    if not -RECEIPT_TIME_TOLERANCE <= now - visited_at <= MAX_CHECKIN_SEND_DELAY:
        raise CheckinExpiredError
    return min(visited_at, now)


async def add_checkin_photo(
    session: AsyncSession, *, viewer_id: UUID, checkin_id: UUID, photo_key: UUID, now: datetime
) -> Checkin:
    is_own_checkin = (Checkin.id == checkin_id) & (Checkin.user_id == viewer_id) & IS_LIVE
    place_id = select(Checkin.place_id).where(is_own_checkin).scalar_subquery()
    place = await lock_viewer_and_place(
        session, viewer_id=viewer_id, place_id=place_id, is_shared=True
    )
    checkin = await session.get_one(Checkin, checkin_id)
    if checkin.photo_key is None:
        await attach_live_photo(session, checkin, place, photo_key=photo_key, now=now)
    elif checkin.photo_key != photo_key:
        raise CheckinPhotoExistsError
    return checkin


async def attach_live_photo(
    session: AsyncSession, checkin: Checkin, place: Place, *, photo_key: UUID, now: datetime
) -> None:
    photo = await attach_photo(
        session,
        key=photo_key,
        uploader_id=checkin.user_id,
        purposes=[PhotoPurpose.PUBLIC, PhotoPurpose.CHECKIN],
        now=now,
    )
    verify_photo_position(photo, place)
    captured_at = photo.captured_at or now
    # A photo taken just before midnight still belongs to a check-in just after it.
    is_from_visit = abs(captured_at - checkin.created_at) <= MAX_SEND_DELAY
    if not is_from_visit and get_local_date(place, captured_at) != checkin.local_date:
        raise CheckinPhotoDateError
    await mark_photo_published(session, photo)
    # A photo that is added later shows that the user was at the place again.
    due_at = max(captured_at, checkin.created_at) + ACTIVE_CHECKIN_DURATION
    checkin.photo_due_at = due_at if due_at > now else None
    await set_checkin_photo(session, checkin, photo, now=now)


async def create_gallery_checkin(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, photo_key: UUID, now: datetime
) -> Checkin:
    place = await lock_viewer_and_place(
        session, viewer_id=viewer_id, place_id=place_id, is_shared=False
    )
    photo = await attach_photo(
        session, key=photo_key, uploader_id=viewer_id, purposes=[PhotoPurpose.PRIVATE], now=now
    )
    verify_photo_position(photo, place)
    if photo.captured_at is None:
        raise PhotoDateMissingError
    if photo.captured_at < place.created_at - MAX_GALLERY_PHOTO_AGE:
        raise PhotoAgeExceededError
    # An EXIF time without an offset is the local time, stored as if it were UTC.
    utc_offset = now.astimezone(load_zone(place.time_zone)).utcoffset() or timedelta()
    if photo.captured_at > now + max(utc_offset, timedelta()) + MAX_EXIF_TIME_ERROR:
        raise PhotoDateInFutureError

    # A gallery check-in whose photo was deleted takes a new one.
    checkin = await session.scalar(
        select(Checkin).filter_by(
            user_id=viewer_id, place_id=place_id, source=CheckinSource.GALLERY, photo_key=None
        )
    ) or await insert_checkin(
        session,
        viewer_id=viewer_id,
        place=place,
        position=get_photo_position(photo),
        visited_at=now,
        source=CheckinSource.GALLERY,
    )
    await set_checkin_photo(session, checkin, photo, now=now)
    return checkin


def verify_photo_position(photo: Photo, place: Place) -> None:
    verify_photo_distance(get_photo_position(photo), place, MAX_CHECKIN_DISTANCE_M)


async def set_checkin_photo(
    session: AsyncSession, checkin: Checkin, photo: Photo, *, now: datetime
) -> None:
    checkin.photo_key = photo.key
    await recalculate_photo_checkin_counts(session, user_ids=[checkin.user_id], now=now)
    await publish_change(session, ResourceType.PLACE, checkin.place_id, user_ids=[checkin.user_id])


async def insert_checkin(
    session: AsyncSession,
    *,
    viewer_id: UUID,
    place: Place,
    position: Point,
    visited_at: datetime,
    **values: object,
) -> Checkin:
    """The unique indexes on `checkins` enforce the limit of each source."""
    checkin = await session.scalar(
        insert(Checkin)
        .values(
            user_id=viewer_id,
            place_id=place.id,
            lat=position.lat,
            lng=position.lng,
            distance_m=round(calculate_distance_m(position, place)),
            local_date=get_local_date(place, visited_at),
            created_at=visited_at,
            **values,
        )
        .on_conflict_do_nothing()
        .returning(Checkin)
    )
    if checkin is None:
        raise CheckinLimitReachedError
    place.checkin_count += 1
    await mark_place_visited(session, user_id=viewer_id, place_id=place.id, visited_at=visited_at)
    return checkin
