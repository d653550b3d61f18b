"""Copies a photo directory into a bucket, one shard at a time. A repeated run resumes."""

import asyncio
import re
from collections import Counter
from collections.abc import Callable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import InvalidInputError
from hereabouts.features.photos.store import has_stored_photos
from hereabouts.gateways.photo_storage import PhotoSize, PhotoStorage, get_relative_path
from hereabouts.gateways.photo_storage_s3 import S3PhotoStorage
from hereabouts.models.photos import Photo

MAX_CONCURRENT_COPIES = 16
PHOTO_PATH_PATTERN = re.compile(r"[0-9a-f]{2}/(?P<key>[0-9a-f-]{36})-[a-z]+\.(jpg|webp)")


async def copy_photos(
    session: AsyncSession,
    *,
    source: PhotoStorage,
    target: S3PhotoStorage,
    is_final: bool,
    report_missing_file: Callable[[str], None],
) -> Counter[str]:
    """Returns the number of files that were `copied`, already `present` and `missing`.

    Only files that have a `photos` row are copied. Servers refuse `target` until a final run.
    """
    if not await source.is_initialized() and await has_stored_photos(session):
        raise InvalidInputError("The directory holds no photos. Is its volume mounted?")
    is_in_use = await target.is_initialized()
    file_counts: Counter[str] = Counter()
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_COPIES)

    async def copy_file(key: UUID, size: PhotoSize, present_paths: set[str]) -> str:
        if get_relative_path(key, size) in present_paths:
            return "present"
        async with semaphore:
            content = (await source.read_photos([key], size)).get(key)
            if content is None and size == PhotoSize.THUMBNAIL:
                # Version 0.1.0 stored none.
                return "skipped"
            if content is None:
                report_missing_file(get_relative_path(key, size))
                return "missing"
            await target.write_photo(key, {size: content})
            return "copied"

    for shard in (f"{index:02x}" for index in range(256)):
        is_in_shard = Photo.key.between(UUID(shard.ljust(32, "0")), UUID(shard.ljust(32, "f")))
        keys = set(await session.scalars(select(Photo.key).where(is_in_shard)))
        await session.commit()
        paths = await target.list_paths(shard)
        copies = (copy_file(key, size, paths) for key in keys for size in PhotoSize)
        file_counts.update(await asyncio.gather(*copies))
        # Photos deleted since an earlier run. In a bucket that is in use, these may be uploads.
        if not is_in_use:
            for key in parse_photo_keys(paths) - keys:
                await target.delete_photo(key)
    if is_final:
        await target.initialize()
    return file_counts


def parse_photo_keys(paths: set[str]) -> set[UUID]:
    return {UUID(match["key"]) for path in paths if (match := PHOTO_PATH_PATTERN.fullmatch(path))}
