import io
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core import limits
from hereabouts.core.errors import BodyTooLargeError
from hereabouts.core.sandbox import Sandbox
from hereabouts.features.cities.service import find_cities
from hereabouts.features.imports.duplicates import find_duplicate_fingerprints
from hereabouts.features.imports.errors import FILE_ERRORS, ImportTooComplexError
from hereabouts.features.imports.schemas import (
    RESULT_ADAPTER,
    ImportPreview,
    ImportUpload,
    ParsedFile,
    ParseRefusal,
)
from hereabouts.features.imports.service import count_remaining_places
from hereabouts.queries.rate_limits import consume_rate_limit

PARSE_TIMEOUT_S = 20.0
ERRORS_BY_CODE = {error_type.code: error_type for error_type in FILE_ERRORS}

parser_sandbox = Sandbox(
    "hereabouts.features.imports.fork_server", RESULT_ADAPTER, timeout_s=PARSE_TIMEOUT_S
)


async def parse_upload(upload: ImportUpload, uploader_id: UUID) -> ParsedFile:
    if (upload.file.size or 0) > limits.MAX_IMPORT_FILE_BYTES:
        raise BodyTooLargeError
    upload.file_name = (
        upload.file_name or (upload.file.filename or "")[-limits.MAX_FILE_NAME_LENGTH :]
    )
    options_line = io.BytesIO(f"{upload.model_dump_json(exclude={'file'})}\n".encode())
    result = await parser_sandbox.process_files(
        options_line, upload.file.file, uploader_id=uploader_id
    )
    if result is None:
        raise ImportTooComplexError("parsing exceeded its memory or time limit")
    if isinstance(result, ParseRefusal):
        raise ERRORS_BY_CODE[result.code](result.detail)
    return result


async def create_preview(
    session: AsyncSession, *, viewer_id: UUID, upload: ImportUpload, now: datetime
) -> ImportPreview:
    await consume_rate_limit(session, limits.IMPORT_PREVIEWS_PER_USER, subject=viewer_id, now=now)
    # Counts a refused file too, and frees the connection during the parse.
    await session.commit()
    parsed_file = await parse_upload(upload, viewer_id)

    duplicate_fingerprints = await find_duplicate_fingerprints(
        session, viewer_id=viewer_id, candidates=parsed_file.places
    )
    for place in parsed_file.places:
        place.is_duplicate = place.fingerprint in duplicate_fingerprints
    located = [(place, point) for place in parsed_file.places if (point := place.exact_position)]
    cities = await find_cities(session, [point for _, point in located])
    for (place, _), city in zip(located, cities, strict=True):
        place.city_name = city.name
    return ImportPreview(
        **dict(parsed_file), remaining_count=await count_remaining_places(session, viewer_id)
    )
