from collections.abc import Callable, Iterator, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import RowMapping, select
from sqlalchemy.ext.asyncio import AsyncSession
from zipstream import ZIP_DEFLATED, ZIP_STORED, ZipStream

from hereabouts.core.limits import EXPORTS_PER_USER
from hereabouts.features.accounts.export import formats, records
from hereabouts.gateways.photo_storage import PhotoSize, PhotoStorage
from hereabouts.models.photos import Photo
from hereabouts.queries.rate_limits import consume_rate_limit


def format_lazily(
    format_rows: Callable[[Sequence[RowMapping]], bytes], rows: Sequence[RowMapping]
) -> Iterator[bytes]:
    """Defers the work to the thread that streams the archive."""
    yield format_rows(rows)


async def create_export_archive(
    session: AsyncSession, *, storage: PhotoStorage, user_id: UUID, now: datetime
) -> Iterator[bytes]:
    """Reads the rows now. The iterator blocks, and reads each photo only when it reaches it."""
    await consume_rate_limit(session, EXPORTS_PER_USER, subject=user_id, now=now)
    archive = ZipStream(compress_type=ZIP_DEFLATED)

    for name, statement in records.select_geographic_records(user_id).items():
        rows = (await session.execute(statement)).mappings().all()
        archive.add(format_lazily(formats.format_geojson, rows), f"{name}.geojson")
        archive.add(format_lazily(formats.format_gpx, rows), f"{name}.gpx")

    statements = records.select_account_records(user_id) | records.select_content_records(user_id)
    for name, statement in statements.items():
        rows = (await session.execute(statement)).mappings().all()
        archive.add(format_lazily(formats.format_json, rows), f"records/{name}.json")

    photo_keys = await session.scalars(
        select(Photo.key).where(Photo.uploader_id == user_id, Photo.attached_at.is_not(None))
    )
    for key in photo_keys:
        path = storage.get_path(key, PhotoSize.LARGE)
        archive.add_path(path, f"photos/{key}.jpg", compress_type=ZIP_STORED)
    chunks: Iterator[bytes] = iter(archive)
    return chunks
