"""Deletes photos: the row first, in the caller's transaction, and the files in a later job."""

from datetime import datetime

import anyio
from sqlalchemy import ColumnElement, delete, insert, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.photos.service import ATTACH_WINDOW
from hereabouts.gateways.photo_storage import PhotoStorage
from hereabouts.models.photos import FileDeletion, Photo

FILE_DELETION_BATCH_SIZE = 500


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
    deletions = await session.scalars(
        select(FileDeletion)
        .where(or_(FileDeletion.due_at.is_(None), FileDeletion.due_at <= now))
        .limit(FILE_DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for deletion in deletions.all():
        await anyio.to_thread.run_sync(storage.delete_photo, deletion.photo_key)
        await session.delete(deletion)
