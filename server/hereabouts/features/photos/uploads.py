"""Creates a photo. No database connection is held during the decode or the write of the files."""

import hashlib
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, insert, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import BodyTooLargeError, IdConflictError, UnauthorizedError
from hereabouts.core.limits import MAX_PHOTO_BYTES, UPLOADS_PER_USER
from hereabouts.features.photos.decoder import photo_decoder
from hereabouts.features.photos.proof import MAX_SEND_DELAYS, verify_capture
from hereabouts.features.photos.results import PhotoMetadata
from hereabouts.features.photos.schemas import PhotoUpload
from hereabouts.features.photos.service import ATTACH_WINDOW
from hereabouts.features.photos.store import prepare_store_for_write
from hereabouts.gateways.photo_storage import PhotoSize, PhotoStorage
from hereabouts.models.photos import FileDeletion, Photo, PhotoPurpose
from hereabouts.queries.locks import lock_user
from hereabouts.queries.rate_limits import consume_rate_limit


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
    await session.commit()

    photo = await photo_decoder.decode_photo(upload.file.file, uploader_id=uploader_id)
    columns = build_metadata_columns(upload, photo.metadata, now=now)
    columns["pixel_hash"] = hashlib.sha256(photo.files[PhotoSize.LARGE]).digest()

    await prepare_store_for_write(session, storage)
    # Committed ahead of the files, so that a job removes them if this worker dies before the end.
    key = uuid4()
    session.add(FileDeletion(photo_key=key, due_at=now + ATTACH_WINDOW))
    await session.commit()
    await storage.write_photo(key, photo.files)

    is_own_deletion = FileDeletion.photo_key == key
    try:
        # Account deletion takes this lock before it lists the photos whose files it must queue.
        await lock_user(session, uploader_id)
        await session.execute(
            insert(Photo).values(key=key, upload_id=upload.id, uploader_id=uploader_id, **columns)
        )
    except (UnauthorizedError, IntegrityError):
        # The account was deleted, or a concurrent request with the same id committed first.
        await session.rollback()
        await session.execute(update(FileDeletion).where(is_own_deletion).values(due_at=now))
        await session.commit()
        if existing_key := await find_upload(session, uploader_id=uploader_id, upload_id=upload.id):
            return existing_key
        raise
    await session.execute(delete(FileDeletion).where(is_own_deletion))
    return key


def build_metadata_columns(
    upload: PhotoUpload, metadata: PhotoMetadata, *, now: datetime
) -> dict[str, object]:
    position, captured_at = metadata.position, metadata.captured_at
    if upload.purpose in MAX_SEND_DELAYS:
        captured_at = verify_capture(upload, metadata, now=now)
    elif upload.purpose == PhotoPurpose.AVATAR:
        position, captured_at = None, None
    return {
        "purpose": upload.purpose,
        "lat": position.lat if position else None,
        "lng": position.lng if position else None,
        "captured_at": captured_at,
        "created_at": now,
    }


async def find_upload(session: AsyncSession, *, uploader_id: UUID, upload_id: UUID) -> UUID | None:
    photo = await session.scalar(select(Photo).where(Photo.upload_id == upload_id))
    if photo and photo.uploader_id != uploader_id:
        raise IdConflictError
    return photo.key if photo else None
