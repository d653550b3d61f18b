"""Deletes photos: the row first, in the caller's transaction, and the files in a later job."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, insert, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.error_handlers import log_exception
from hereabouts.core.errors import ServiceUnavailableError
from hereabouts.features.photos.service import ATTACH_WINDOW
from hereabouts.features.photos.store import require_initialized_store
from hereabouts.gateways.photo_storage import PhotoStorage
from hereabouts.models.photos import FileDeletion, Photo

FILE_DELETION_BATCH_SIZE = 500
FILE_DELETION_RETRY_DELAY = timedelta(minutes=1)


async def delete_photos(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    deleted_photos = delete(Photo).where(*conditions).returning(Photo.key).cte()
    await session.execute(
        insert(FileDeletion).from_select([FileDeletion.photo_key], select(deleted_photos.c.key))
    )


async def delete_unattached_photos(session: AsyncSession, *, now: datetime) -> None:
    await delete_photos(
        session, Photo.attached_at.is_(None), Photo.created_at < now - ATTACH_WINDOW
    )


async def delete_queued_files(
    session: AsyncSession, *, storage: PhotoStorage, now: datetime
) -> None:
    """While the store is unavailable, every deletion stays queued."""
    due_deletions = await session.scalars(
        select(FileDeletion)
        .where(or_(FileDeletion.due_at.is_(None), FileDeletion.due_at <= now))
        .limit(FILE_DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    deletions = due_deletions.all()
    if not deletions or not await storage.is_initialized():
        return
    for deletion in deletions:
        try:
            await storage.delete_photo(deletion.photo_key)
        except (OSError, ServiceUnavailableError) as error:
            # Ends the batch, since a store that times out would do so for each remaining key.
            log_exception(error)
            deletion.due_at = now + FILE_DELETION_RETRY_DELAY
            break
        await session.delete(deletion)
    # An unmount during the batch rolls it back.
    await require_initialized_store(storage)
