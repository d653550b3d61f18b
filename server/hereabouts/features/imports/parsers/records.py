"""The output types of the parsers."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import NamedTuple

from hereabouts.core.limits import MAX_IMPORT_RECORD_COUNT
from hereabouts.features.imports.errors import ImportTooManyPlacesError

FINGERPRINT_PATTERN = "^[0-9a-f]{32}$"


class ColumnRole(StrEnum):
    TITLE = "title"
    LATITUDE = "latitude"
    LONGITUDE = "longitude"
    POSITION = "position"
    LINK = "link"
    ADDRESS = "address"
    NOTE = "note"
    TAGS = "tags"
    DATE = "date"
    # Appended to the note as "header: value".
    EXTRA = "extra"
    IGNORED = "ignored"


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class WarningCode(StrEnum):
    SHAPE_SKIPPED = "shape_skipped"
    # It has neither a title nor a position, links to something other than a map, or is a total.
    RECORD_IGNORED = "record_ignored"
    RECORD_MERGED = "record_merged"
    POSITION_UNREADABLE = "position_unreadable"
    DATE_UNREADABLE = "date_unreadable"
    DATE_AMBIGUOUS = "date_ambiguous"
    NOTE_TRUNCATED = "note_truncated"
    ENCODING_ASSUMED = "encoding_assumed"
    NETWORK_LINK_SKIPPED = "network_link_skipped"
    MEMBER_UNRECOGNIZED = "member_unrecognized"
    MEMBER_UNREADABLE = "member_unreadable"


class Coordinates(NamedTuple):
    lat: float
    lng: float


class Column(NamedTuple):
    name: str
    role: ColumnRole
    sample: str


@dataclass(frozen=True)
class SpreadsheetOptions:
    """The user's corrections. `column_roles` replaces the detected roles, in column order."""

    column_roles: tuple[ColumnRole, ...] = ()
    date_order: DateOrder | None = None


@dataclass
class SourceRecord:
    title: str = ""
    position: Coordinates | None = None
    is_approximate: bool = False
    address: str = ""
    notes: list[str] = field(default_factory=list)
    tags: list[str] = field(default_factory=list)
    created_at: datetime | None = None
    # The source's category or icon name.
    category_hint: str = ""
    # Identifies the place within its source app, whatever its position.
    source_id: str = ""
    # Set only for records of a Hereabouts export.
    fingerprint: str = ""


def identify_mapstr_record(record: SourceRecord) -> None:
    """Mapstr's CSV and GeoJSON share only the name and the address, which is a full one."""
    record.source_id = record.address and f"mapstr:{record.address}"


@dataclass
class ParseResult:
    records: list[SourceRecord] = field(default_factory=list)
    warnings: Counter[WarningCode] = field(default_factory=Counter)
    columns: list[Column] = field(default_factory=list)

    def add_record(self, record: SourceRecord) -> None:
        if not (record.title or record.address or record.position):
            self.warnings[WarningCode.RECORD_IGNORED] += 1
            return
        if len(self.records) == MAX_IMPORT_RECORD_COUNT:
            raise ImportTooManyPlacesError(f"record count exceeds {MAX_IMPORT_RECORD_COUNT}")
        self.records.append(record)

    def add_result(self, other: "ParseResult") -> None:
        for record in other.records:
            self.add_record(record)
        self.warnings.update(other.warnings)
