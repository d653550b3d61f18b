from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import anyio
from sqlalchemy import and_, exists, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import BodyTooLargeError, IdConflictError, NotFoundError
from hereabouts.core.limits import MAX_PHOTO_BYTES, UPLOADS_PER_USER
from hereabouts.core.schemas import Position
from hereabouts.features.photos.errors import PhotoLocationMissingError, PhotoUnavailableError
from hereabouts.features.photos.processing import process_photo
from hereabouts.features.photos.proof import verify_capture
from hereabouts.features.photos.schemas import PhotoUpload
from hereabouts.gateways.photo_storage import PhotoStorage
from hereabouts.models.checkins import Checkin
from hereabouts.models.photos import FileDeletion, Photo, PhotoPurpose
from hereabouts.models.places import Place
from hereabouts.models.users import User
from hereabouts.queries.rate_limits import consume_rate_limit
from hereabouts.queries.visibility import is_not_blocked, is_place_visible

ATTACH_WINDOW = timedelta(minutes=30)

# A decoded photo can take hundreds of megabytes.
decode_limiter = anyio.CapacityLimiter(2)


async def create_photo(
    session: AsyncSession,
    *,
    storage: PhotoStorage,
    uploader_id: UUID,
    upload: PhotoUpload,
    now: datetime,
) -> UUID:
    # A retry is answered before any freshness rule: its first attempt already passed them.
    if existing_key := await find_upload(session, uploader_id=uploader_id, upload_id=upload.id):
        return existing_key
    if (upload.file.size or 0) > MAX_PHOTO_BYTES:
        raise BodyTooLargeError
    await consume_rate_limit(session, UPLOADS_PER_USER, subject=uploader_id, now=now)
    # Committed ahead of the files, so that a job removes them if this worker dies before the end.
    key = uuid4()
    file_deletion = FileDeletion(photo_key=key, due_at=now + ATTACH_WINDOW)
    session.add(file_deletion)
    # Also releases the database connection for the duration of the decode.
    await session.commit()

    photo = await anyio.to_thread.run_sync(process_photo, upload.file.file, limiter=decode_limiter)
    position, captured_at = photo.metadata.position, photo.metadata.captured_at
    if upload.purpose == PhotoPurpose.PUBLIC:
        captured_at = verify_capture(upload, photo.metadata, now=now)
    elif upload.purpose == PhotoPurpose.AVATAR:
        position, captured_at = None, None

    is_inserted = await session.scalar(
        insert(Photo)
        .values(
            key=key,
            upload_id=upload.id,
            uploader_id=uploader_id,
            purpose=upload.purpose,
            lat=position.lat if position else None,
            lng=position.lng if position else None,
            captured_at=captured_at,
            created_at=now,
        )
        .on_conflict_do_nothing(index_elements=[Photo.upload_id])
        .returning(Photo.key)
    )
    if not is_inserted:
        # A concurrent request with the same id committed first.
        return await create_photo(
            session, storage=storage, uploader_id=uploader_id, upload=upload, now=now
        )
    await anyio.to_thread.run_sync(storage.write_photo, key, photo.jpegs)
    await session.delete(file_deletion)
    return key


async def find_upload(session: AsyncSession, *, uploader_id: UUID, upload_id: UUID) -> UUID | None:
    photo = await session.scalar(select(Photo).where(Photo.upload_id == upload_id))
    if photo and photo.uploader_id != uploader_id:
        raise IdConflictError
    return photo.key if photo else None


async def attach_photo(
    session: AsyncSession,
    *,
    key: UUID,
    uploader_id: UUID,
    purposes: Collection[PhotoPurpose],
    now: datetime,
) -> Photo:
    """Claims a photo for one place, check-in or avatar."""
    photo = await session.scalar(
        update(Photo)
        .where(
            Photo.key == key,
            Photo.uploader_id == uploader_id,
            Photo.purpose.in_(purposes),
            Photo.attached_at.is_(None),
            Photo.created_at >= now - ATTACH_WINDOW,
        )
        .values(attached_at=now)
        .returning(Photo)
    )
    if photo is None:
        raise PhotoUnavailableError
    return photo


def get_photo_position(photo: Photo) -> Position:
    if photo.lat is None or photo.lng is None:
        raise PhotoLocationMissingError
    return Position(lat=photo.lat, lng=photo.lng)


async def require_photo_access(session: AsyncSession, *, viewer_id: UUID, key: UUID) -> None:
    """A photo is readable by its uploader, and by whoever may see what it is attached to."""
    is_on_visible_record = or_(
        exists().where(Place.photo_key == key, is_place_visible(viewer_id)),
        exists().where(
            Checkin.photo_key == key, Place.id == Checkin.place_id, is_place_visible(viewer_id)
        ),
        exists().where(User.id == Photo.uploader_id, User.photo_key == key),
    )
    is_shared = and_(
        Photo.purpose != PhotoPurpose.PRIVATE,
        Photo.hidden_reason.is_(None),
        is_not_blocked(viewer_id, Photo.uploader_id),
        is_on_visible_record,
    )
    statement = select(Photo.key).where(
        Photo.key == key, or_(Photo.uploader_id == viewer_id, is_shared)
    )
    if await session.scalar(statement) is None:
        raise NotFoundError
