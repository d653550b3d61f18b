"""CSV as spreadsheets, Takeout's lists and Mapstr write it."""

import csv
import io
import re
from collections import defaultdict
from contextlib import suppress
from itertools import islice, zip_longest

from hereabouts.core.limits import MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_RECORD_COUNT
from hereabouts.features.imports import errors
from hereabouts.features.imports.parsers import coordinates, headers
from hereabouts.features.imports.parsers.dates import assign_date, infer_date_order
from hereabouts.features.imports.parsers.links import MAP_URL_PATTERN, apply_link
from hereabouts.features.imports.parsers.records import (
    Column,
    ColumnRole,
    DateOrder,
    ParseResult,
    SourceRecord,
    SpreadsheetOptions,
    WarningCode,
    identify_mapstr_record,
)
from hereabouts.features.imports.parsers.summary_rows import PositionTotals, has_summary_label

DELIMITERS = ",;\t|"
HEADER_SEARCH_LENGTH = 64 * 1024
HEADER_SEARCH_ROW_COUNT = 30
SAMPLE_ROW_COUNT = 20
SAMPLE_LENGTH = 60
MISSING_VALUES = {"n/a", "#n/a", "na", "null", "none", "nan", "-", "?"}
TAG_SEPARATOR_PATTERN = re.compile(r"[#|,;\n]")
POSITION_ROLES = {ColumnRole.LATITUDE, ColumnRole.LONGITUDE, ColumnRole.POSITION, ColumnRole.LINK}
SINGLE_COLUMN_ROLES = (ColumnRole.TITLE, ColumnRole.POSITION, ColumnRole.LINK, ColumnRole.DATE)
TAKEOUT_COLUMN_ROLES = (
    [ColumnRole.TITLE],
    [ColumnRole.NOTE],
    [ColumnRole.LINK],
    [ColumnRole.TAGS, ColumnRole.NOTE],
    [ColumnRole.NOTE],
)

Row = list[str]


def is_takeout_header(header: Row) -> bool:
    """Takeout translates every header but the third."""
    names = [name.upper() for name in header if name]
    return (
        names[2:3] == ["URL"]
        and len(names) <= len(TAKEOUT_COLUMN_ROLES)
        and all(
            headers.get_header_role(name) in (ColumnRole.EXTRA, *roles)
            for name, roles in zip(names, TAKEOUT_COLUMN_ROLES, strict=False)
        )
    )


def is_mapstr_header(header: Row) -> bool:
    return {"icon", "usercomment"} <= {headers.normalize_header(name) for name in header}


def score_header(row: Row) -> int:
    roles = {headers.get_header_role(name) for name in row[:MAX_IMPORT_COLUMN_COUNT]}
    is_usable = roles & {ColumnRole.TITLE, ColumnRole.ADDRESS, *POSITION_ROLES}
    return len(roles - {ColumnRole.EXTRA}) if is_usable else 0


def find_header(text: str) -> tuple[str, int]:
    """The delimiter and the row index that give the most recognized headers, then most cells."""
    candidates = []
    for delimiter in DELIMITERS:
        lines = io.StringIO(text[:HEADER_SEARCH_LENGTH], newline="")
        reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
        with suppress(csv.Error):
            for index, row in enumerate(islice(reader, HEADER_SEARCH_ROW_COUNT)):
                cell_count = sum(map(bool, row))
                candidates.append(((score_header(row), cell_count, -index), delimiter, index))
    rank, delimiter, index = max(candidates, key=lambda item: item[0], default=((0, 0, 0), "", 0))
    if rank[0] == 0:
        raise errors.ImportColumnsMissingError
    return delimiter, index


def read_table(text: str) -> tuple[Row, list[Row]]:
    """The header, and the rows below it that have content, padded to the header's length."""
    delimiter, header_index = find_header(text)
    lines = io.StringIO(text, newline="")
    header_reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
    header = [name.strip() for name in next(islice(header_reader, header_index, None))]
    if len(header) > MAX_IMPORT_COLUMN_COUNT:
        raise errors.ImportTooComplexError(f"column count exceeds {MAX_IMPORT_COLUMN_COUNT}")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    rows: list[Row] = []
    try:
        for cells in filter(any, reader):
            row = [cell.strip() for cell in cells]
            if any(row[len(header) :]):
                raise csv.Error(f"{len(row)} cells under {len(header)} headers")
            if any(row) and row != header:
                rows.append((row + [""] * len(header))[: len(header)])
            if len(rows) > MAX_IMPORT_RECORD_COUNT:
                raise errors.ImportTooManyPlacesError
    except csv.Error as error:
        line_number = header_reader.line_num + reader.line_num
        raise errors.ImportRowMisalignedError(f"line {line_number}: {error}") from error
    return header, rows


def is_position_text(text: str) -> bool:
    pair = coordinates.split_coordinate_pair(text)
    return bool(re.search(r"[.,]\d{3}|°", text) and coordinates.parse_coordinates(*pair))


def detect_role(name: str, samples: Row) -> ColumnRole:
    role = headers.get_header_role(name)
    if samples and role in (ColumnRole.EXTRA, ColumnRole.ADDRESS):
        if sum(map(is_position_text, samples)) > len(samples) / 2:
            return ColumnRole.POSITION
        if all(map(MAP_URL_PATTERN.match, samples)):
            return ColumnRole.LINK
    return role


def detect_roles(header: Row, samples: list[Row]) -> list[ColumnRole]:
    roles = [detect_role(name, cells) for name, cells in zip(header, samples, strict=True)]
    if is_takeout_header(header) and header[0]:
        roles[:2] = ColumnRole.TITLE, ColumnRole.NOTE
    for role in SINGLE_COLUMN_ROLES:
        indexes = [index for index in range(len(roles)) if roles[index] == role]
        for index in sorted(indexes, key=lambda index: headers.get_header_rank(header[index]))[1:]:
            roles[index] = ColumnRole.EXTRA
    text_indexes = [
        index
        for index, cells in enumerate(samples)
        if roles[index] == ColumnRole.EXTRA and cells and all(cell[0].isalpha() for cell in cells)
    ]
    if ColumnRole.TITLE not in roles and text_indexes:
        roles[text_indexes[0]] = ColumnRole.TITLE
    return roles


def detect_columns(header: Row, rows: list[Row], options: SpreadsheetOptions) -> list[Column]:
    samples = [
        list(islice(filter(None, (row[index] for row in rows)), SAMPLE_ROW_COUNT))
        for index in range(len(header))
    ]
    roles = list(options.column_roles[: len(header)]) or detect_roles(header, samples)
    counts = roles.count(ColumnRole.LATITUDE), roles.count(ColumnRole.LONGITUDE)
    if counts not in ((0, 0), (1, 1)):
        raise errors.ImportColumnsAmbiguousError(f"latitude and longitude column counts: {counts}")
    return [
        Column(name[:SAMPLE_LENGTH], role or ColumnRole.EXTRA, "".join(cells[:1])[:SAMPLE_LENGTH])
        for (name, cells), role in zip_longest(zip(header, samples, strict=True), roles)
    ]


def group_cells(row: Row, columns: list[Column]) -> defaultdict[ColumnRole, Row]:
    cells: defaultdict[ColumnRole, Row] = defaultdict(list)
    for cell, (name, role, _) in zip(row, columns, strict=True):
        if not cell or (role != ColumnRole.TITLE and cell.lower() in MISSING_VALUES):
            continue
        if role == ColumnRole.POSITION and not coordinates.WKT_SHAPE_PATTERN.match(cell):
            is_reversed = headers.normalize_header(name).startswith(("lng", "lon"))
            cells[role] = list(coordinates.split_coordinate_pair(cell))[:: -1 if is_reversed else 1]
        else:
            cells[role].append(f"{name}: {cell}" if role == ColumnRole.EXTRA and name else cell)
    return cells


def build_record(
    cells: defaultdict[ColumnRole, Row], date_order: DateOrder | None, result: ParseResult
) -> SourceRecord:
    record = SourceRecord(
        title=" ".join(cells[ColumnRole.TITLE]),
        address=", ".join(cells[ColumnRole.ADDRESS]),
        notes=cells[ColumnRole.NOTE] + cells[ColumnRole.EXTRA],
        tags=TAG_SEPARATOR_PATTERN.split(",".join(cells[ColumnRole.TAGS])),
    )
    lat_text, lng_text = "".join(cells[ColumnRole.LATITUDE]), "".join(cells[ColumnRole.LONGITUDE])
    if cells[ColumnRole.POSITION] and not (lat_text or lng_text):
        lat_text, lng_text = cells[ColumnRole.POSITION]
    coordinates.assign_position(record, lat_text, lng_text, result)
    for link in cells[ColumnRole.LINK]:
        apply_link(record, link)
    assign_date(record, " ".join(cells[ColumnRole.DATE]), result, date_order)
    return record


def get_default_date_order(header: Row) -> DateOrder | None:
    if is_mapstr_header(header):
        return DateOrder.MONTH_FIRST
    return DateOrder.DAY_FIRST if any(map(headers.is_european_header, header)) else None


def parse_spreadsheet(text: str, *, list_name: str, options: SpreadsheetOptions) -> ParseResult:
    header, rows = read_table(text)
    result = ParseResult(columns=detect_columns(header, rows, options))
    grouped_rows = [group_cells(row, result.columns) for row in rows]
    date_order = options.date_order or infer_date_order(
        (cell for cells in grouped_rows for cell in cells[ColumnRole.DATE]),
        get_default_date_order(header),
    )
    is_takeout_list, is_mapstr_list = is_takeout_header(header), is_mapstr_header(header)
    totals = PositionTotals()
    for row, cells in zip(rows, grouped_rows, strict=True):
        links = cells[ColumnRole.LINK]
        is_web_page = is_takeout_list and not all(map(MAP_URL_PATTERN.match, links))
        is_summary = (
            not (is_mapstr_list or links)
            and has_summary_label(row)
            and totals.is_summary(build_record(cells, date_order, ParseResult()))
        )
        # `group_cells` splits every position but a WKT shape into two.
        if len(cells[ColumnRole.POSITION]) == 1:
            result.warnings[WarningCode.SHAPE_SKIPPED] += 1
        elif is_web_page or is_summary:
            result.warnings[WarningCode.RECORD_IGNORED] += 1
        else:
            record = build_record(cells, date_order, result)
            totals.add_position(record.position)
            record.tags.insert(0, list_name if is_takeout_list else "")
            if is_mapstr_list:
                identify_mapstr_record(record)
            result.add_record(record)
    return result
