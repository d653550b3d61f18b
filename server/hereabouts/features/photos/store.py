"""Distinguishes a missing file from a missing store: an unmounted volume is an empty directory."""

import logging
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import ServiceUnavailableError
from hereabouts.gateways.photo_storage import PhotoSize, PhotoStorage
from hereabouts.models.photos import FileDeletion, Photo

logger = logging.getLogger(__name__)


async def require_initialized_store(storage: PhotoStorage) -> None:
    if not await storage.is_initialized():
        message = "The photo store is empty although photos were stored: unmounted or not copied."
        logger.error(message)
        raise ServiceUnavailableError(message)


async def has_stored_photos(session: AsyncSession) -> bool:
    """Includes deleted photos whose files are still queued."""
    is_queued = exists().where(FileDeletion.due_at.is_(None))
    return bool(await session.scalar(select(select(Photo.key).exists() | is_queued)))


async def require_usable_store(session: AsyncSession, storage: PhotoStorage) -> None:
    """The readiness check. An empty store is usable only while the database names no photo."""
    if not await storage.is_initialized() and await has_stored_photos(session):
        await require_initialized_store(storage)


async def prepare_store_for_write(session: AsyncSession, storage: PhotoStorage) -> None:
    """Initializes the store at an installation's first upload."""
    if not await storage.is_initialized():
        await require_usable_store(session, storage)
        await session.commit()
        await storage.initialize()


async def read_photo_files(
    storage: PhotoStorage, keys: Sequence[UUID], size: PhotoSize
) -> dict[UUID, bytes]:
    """A key is absent if the store is available and lacks its file."""
    files = await storage.read_photos(keys, size)
    if len(files) < len(keys):
        await require_initialized_store(storage)
        logger.warning("The photo store lacks %d files of size %s.", len(keys) - len(files), size)
    return files


async def read_photo_file(storage: PhotoStorage, key: UUID, size: PhotoSize) -> bytes | None:
    return (await read_photo_files(storage, [key], size)).get(key)
