"""ZIP and KMZ. Members are read into memory, never extracted."""

import io
import re
import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import PurePosixPath
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from hereabouts.core import limits
from hereabouts.features.imports import errors
from hereabouts.features.imports.parsers.documents import SIGNATURE_LENGTH, parse_document
from hereabouts.features.imports.parsers.records import (
    ColumnRole,
    ParseResult,
    SpreadsheetOptions,
    WarningCode,
)
from hereabouts.features.imports.parsers.spreadsheet import is_mapstr_header, is_takeout_header

ZIP_SIGNATURE = b"PK\x03\x04"
MEMBER_SUFFIXES = {".csv", ".tsv", ".json", ".geojson", ".gpx", ".kml", ".kmz", ".zip"}
LOCATION_HISTORY_PATTERN = re.compile(rb'"(latitudeE7|timelineObjects|semanticSegments)"')
# `RuntimeError` is an encrypted member, and `OverflowError` an offset past any file's end.
ZIP_ERRORS = (BadZipFile, zlib.error, EOFError, RuntimeError, ValueError, OverflowError)
UNRECOGNIZED_ERRORS = (errors.ImportFormatUnsupportedError, errors.ImportColumnsMissingError)


@dataclass
class ArchiveBudget:
    """Shared by an archive and the archives inside it."""

    member_count: int = limits.MAX_IMPORT_MEMBER_COUNT
    expanded_bytes: int = limits.MAX_IMPORT_EXPANDED_BYTES

    def consume_allowance(self, *, member_count: int = 0, expanded_bytes: int = 0) -> None:
        self.member_count -= member_count
        self.expanded_bytes -= expanded_bytes
        if self.member_count < 0:
            raise errors.ImportTooComplexError(
                f"member count exceeds {limits.MAX_IMPORT_MEMBER_COUNT}"
            )
        if self.expanded_bytes < 0:
            raise errors.ImportTooComplexError(
                f"expanded size exceeds {limits.MAX_IMPORT_EXPANDED_BYTES} bytes"
            )


def is_candidate_member(member: ZipInfo) -> bool:
    path = PurePosixPath(member.filename)
    return path.suffix.lower() in MEMBER_SUFFIXES and not path.name.startswith("._")


def read_member(archive: ZipFile, member: ZipInfo, budget: ArchiveBudget) -> bytes | None:
    """Returns None for location history, which is large and holds no saved place."""
    # `zipfile` bounds the output of a read for these methods only.
    if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        raise BadZipFile(f"compression method {member.compress_type} is unsupported")
    with archive.open(member) as stream:
        signature = stream.read(SIGNATURE_LENGTH)
        if LOCATION_HISTORY_PATTERN.search(signature):
            return None
        if member.file_size > limits.MAX_IMPORT_FILE_BYTES:
            raise errors.ImportTooComplexError(
                f"member size exceeds {limits.MAX_IMPORT_FILE_BYTES} bytes"
            )
        budget.consume_allowance(expanded_bytes=member.file_size)
        return signature + stream.read(member.file_size)


def iterate_members(
    content: bytes, budget: ArchiveBudget, depth: int = 1
) -> Iterator[tuple[str, bytes | None]]:
    """Yields each member's path and content. Takeout holds My Maps as KMZ inside its ZIP."""
    if depth > limits.MAX_IMPORT_ARCHIVE_DEPTH:
        raise errors.ImportTooComplexError(f"depth exceeds {limits.MAX_IMPORT_ARCHIVE_DEPTH}")
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            budget.consume_allowance(member_count=len(archive.infolist()))
            for member in filter(is_candidate_member, archive.infolist()):
                member_content = read_member(archive, member, budget)
                if member_content and member_content.startswith(ZIP_SIGNATURE):
                    yield from iterate_members(member_content, budget, depth + 1)
                else:
                    yield member.filename, member_content
    except ZIP_ERRORS as error:
        raise errors.ImportFileMalformedError(f"invalid ZIP: {type(error).__name__}") from error


def is_unrelated_spreadsheet(result: ParseResult) -> bool:
    """Takeout also exports contacts and playlists, whose names are not places."""
    header = [column.name for column in result.columns]
    roles = {column.role for column in result.columns}
    has_positions = roles & {ColumnRole.LATITUDE, ColumnRole.POSITION}
    return bool(header) and not (
        has_positions or is_takeout_header(header) or is_mapstr_header(header)
    )


def join_mapstr_files(results: dict[PurePosixPath, ParseResult]) -> None:
    """Mapstr's CSV has the dates and its GeoJSON the positions, in the same row order."""
    for path, table in results.items():
        features = results.get(path.with_suffix(".geojson"))
        if features is None or not is_mapstr_header([column.name for column in table.columns]):
            continue
        unmatched_rows = table.records[len(features.records) :]
        for row, feature in zip(table.records, features.records, strict=False):
            if row.title == feature.title:
                feature.created_at = row.created_at
                feature.notes += row.notes
            else:
                unmatched_rows.append(row)
        table.records = unmatched_rows


def parse_archive(content: bytes, options: SpreadsheetOptions) -> ParseResult:
    combined = ParseResult()
    results: dict[PurePosixPath, ParseResult] = {}
    first_error: errors.ImportFileError | None = None
    record_count = 0
    for name, member_content in iterate_members(content, ArchiveBudget()):
        try:
            result = parse_document(member_content or b"", file_name=name, options=options)
        except errors.ImportLimitError:
            raise
        except UNRECOGNIZED_ERRORS:
            combined.warnings[WarningCode.MEMBER_UNRECOGNIZED] += 1
            continue
        except errors.ImportFileError as error:
            combined.warnings[WarningCode.MEMBER_UNREADABLE] += 1
            first_error = first_error or error
            continue
        if is_unrelated_spreadsheet(result):
            combined.warnings[WarningCode.MEMBER_UNRECOGNIZED] += 1
            continue
        record_count += len(result.records)
        if record_count > limits.MAX_IMPORT_RECORD_COUNT:
            raise errors.ImportTooManyPlacesError
        # Nested KMZ files all name their member `doc.kml`.
        path = PurePosixPath(name)
        results[PurePosixPath(str(len(results)), path) if path in results else path] = result
    if not results:
        raise first_error or errors.ImportFormatUnsupportedError("archive has no supported member")

    join_mapstr_files(results)
    for result in results.values():
        combined.add_result(result)
    # An index's links point to the other members.
    if combined.records:
        del combined.warnings[WarningCode.NETWORK_LINK_SKIPPED]
    return combined


def parse_file(content: bytes, *, file_name: str, options: SpreadsheetOptions) -> ParseResult:
    if content.startswith(ZIP_SIGNATURE):
        return parse_archive(content, SpreadsheetOptions(date_order=options.date_order))
    return parse_document(content, file_name=file_name, options=options)
