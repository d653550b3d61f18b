"""Builds an export in two phases, so that no connection waits for the client.

The records are compressed into a temporary file first. The photos are then read one at a time,
as the client consumes the archive.
"""

import asyncio
from collections.abc import AsyncGenerator, Sequence
from datetime import datetime
from typing import IO
from uuid import UUID

from anyio import to_thread
from pydantic_core import to_json
from sqlalchemy import RowMapping, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.limits import EXPORTS_PER_USER
from hereabouts.features.accounts.export import formats, records
from hereabouts.features.accounts.export.archive import StreamingArchive
from hereabouts.features.photos.store import read_photo_file, require_initialized_store
from hereabouts.gateways.photo_storage import PhotoSize, PhotoStorage
from hereabouts.models.photos import Photo
from hereabouts.queries.rate_limits import consume_rate_limit

ROW_BATCH_SIZE = 500

# Further exports wait in the worker, without a connection.
record_semaphore = asyncio.Semaphore(2)


async def create_export(
    session: AsyncSession, *, storage: PhotoStorage, user_id: UUID, now: datetime
) -> AsyncGenerator[bytes]:
    """Reads every row before it returns. The generator uses only `storage`."""
    is_attached = (Photo.uploader_id == user_id) & Photo.attached_at.is_not(None)
    statement = select(Photo.key).where(is_attached).order_by(Photo.key)
    photo_keys = (await session.scalars(statement)).all()
    await session.commit()
    if photo_keys:
        await require_initialized_store(storage)
    await consume_rate_limit(session, EXPORTS_PER_USER, subject=user_id, now=now)
    await session.commit()

    archive = StreamingArchive(modified_at=now)
    try:
        async with record_semaphore:
            await write_records(session, archive, user_id=user_id)
            await session.commit()
    except BaseException:
        archive.close()
        raise
    return stream_archive(archive, storage, photo_keys)


async def write_records(session: AsyncSession, archive: StreamingArchive, *, user_id: UUID) -> None:
    for name, statement in records.select_geographic_records(user_id).items():
        await write_file(session, archive, f"{name}.geojson", statement, formats.GEOJSON)
        await write_file(session, archive, f"{name}.gpx", statement, formats.GPX)
    unlocated_places = records.select_unlocated_places(user_id)
    await write_file(
        session, archive, "unlocated-places.geojson", unlocated_places, formats.GEOJSON
    )
    statements = records.select_account_records(user_id) | records.select_content_records(user_id)
    for name, statement in statements.items():
        await write_file(session, archive, f"records/{name}.json", statement, formats.JSON)


async def write_file(
    session: AsyncSession,
    archive: StreamingArchive,
    name: str,
    statement: records.AnySelect,
    file_format: formats.FileFormat,
) -> None:
    def write_rows(entry: IO[bytes], prefix: bytes, rows: Sequence[RowMapping]) -> None:
        entry.write(prefix + file_format.separator.join(map(file_format.format_row, rows)))

    # Breaks every tie, so that two exports of the same data are equal.
    statement = statement.order_by(*statement.selected_columns)
    result = await session.stream(statement.execution_options(yield_per=ROW_BATCH_SIZE))
    with archive.open_entry(name) as entry:
        entry.write(file_format.header)
        prefix = b""
        async for rows in result.mappings().partitions():
            await to_thread.run_sync(write_rows, entry, prefix, rows)
            prefix = file_format.separator
        entry.write(file_format.footer)


async def stream_archive(
    archive: StreamingArchive, storage: PhotoStorage, photo_keys: Sequence[UUID]
) -> AsyncGenerator[bytes]:
    try:
        missing_photos = []
        for key in photo_keys:
            async for chunk in archive.drain_output():
                yield chunk
            content = await read_photo_file(storage, key, PhotoSize.LARGE)
            if content is None:
                missing_photos.append({"photoKey": key})
            else:
                await archive.add_compressed_file(f"photos/{key}.jpg", content)
        with archive.open_entry("records/missing-photos.json") as entry:
            entry.write(to_json(missing_photos, indent=2))
        await to_thread.run_sync(archive.finish)
        async for chunk in archive.drain_output():
            yield chunk
    finally:
        archive.close()
