import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import UTC, datetime, timedelta

from hereabouts.features.imports.parsers.records import (
    DateOrder,
    ParseResult,
    SourceRecord,
    WarningCode,
)

MAX_DATE_LENGTH = 64
SPREADSHEET_EPOCH = datetime(1899, 12, 30, 12, tzinfo=UTC)
MONTH_NAMES = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")
YEAR = r"(?P<year>\d{4}|\d\d)"
TIME = (
    r"(?:[T, ]+(?:at )?(?P<hour>\d\d?):(?P<minute>\d\d)(?::(?P<second>\d\d)(?:[.,]\d+)?)?"
    r"\s?(?P<meridiem>[ap]m)?\s?(?P<offset>Z|UTC|GMT|[+-]\d\d:?\d\d)?)?"
)
WEEKDAY = r"(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?"
MONTH_NAME = r"(?P<month>[a-z]{3})[a-z]*\.?"
DAY = r"(?P<day>\d\d?)(?:st|nd|rd|th|\.)?"
UNORDERED_DATE_PATTERN = re.compile(
    rf"(?P<day>\d\d?)(?P<separator>[-/.]) ?(?P<month>\d\d?)[-/.] ?{YEAR}{TIME}", re.IGNORECASE
)
ORDERED_DATE_PATTERNS = [
    re.compile(pattern + TIME, re.IGNORECASE)
    for pattern in (
        r"(?P<year>\d{4})[-/.年] ?(?P<month>\d\d?)[-/.月] ?(?P<day>\d\d?)[.日]?",
        r"(?P<year>\d{4})(?P<month>\d\d)(?P<day>\d\d)",
        rf"{WEEKDAY}{DAY}[- ]{MONTH_NAME}[-, ]+{YEAR}",
        rf"{WEEKDAY}{MONTH_NAME} {DAY},? {YEAR}",
    )
]


def list_implied_orders(text: str) -> list[DateOrder]:
    match = UNORDERED_DATE_PATTERN.fullmatch(text)
    if match and int(match["month"]) > 12:
        return [DateOrder.MONTH_FIRST]
    if match and (int(match["day"]) > 12 or match["separator"] == "."):
        return [DateOrder.DAY_FIRST]
    return []


def infer_date_order(texts: Iterable[str], default: DateOrder | None) -> DateOrder | None:
    """The order that a column's values prove, `default` if they prove none, None if both."""
    orders = {order for text in texts for order in list_implied_orders(text)}
    return default if not orders else orders.pop() if len(orders) == 1 else None


def build_timestamp(fields: dict[str, str]) -> datetime:
    """A date without a time becomes noon UTC, which is the same day in most time zones."""
    year = int(fields["year"])
    if len(fields["year"]) == 2:
        year += 2000 if year < 70 else 1900
    month_text = fields["month"].lower()
    month = int(month_text) if month_text.isdigit() else MONTH_NAMES.index(month_text) + 1
    hour = int(fields["hour"] or 12)
    if fields["meridiem"]:
        hour = hour % 12 + (12 if fields["meridiem"].lower() == "pm" else 0)
    offset = fields["offset"] if fields["offset"].startswith(("+", "-")) else "Z"
    return datetime.fromisoformat(
        f"{year:04}-{month:02}-{int(fields['day']):02}"
        f"T{hour:02}:{fields['minute'] or '00'}:{fields['second'] or '00'}{offset}"
    )


def parse_timestamp(text: str, order: DateOrder | None) -> datetime | None:
    """Returns None if day and month cannot be told apart. Raises `ValueError` for other text."""
    if len(text) > MAX_DATE_LENGTH:
        raise ValueError(f"date is longer than {MAX_DATE_LENGTH} characters")
    if re.fullmatch(r"\d{9,10}(\.\d+)?|\d{12,13}", text):
        number = float(text)
        return datetime.fromtimestamp(number / 1000 if number > 1e10 else number, UTC)
    if re.fullmatch(r"[3-5]\d{4}([.,]\d+)?", text):
        return SPREADSHEET_EPOCH + timedelta(days=int(text[:5]))
    if match := UNORDERED_DATE_PATTERN.fullmatch(text):
        fields = match.groupdict("")
        order = order or infer_date_order([text], None)
        if order is None and int(fields["day"]) != int(fields["month"]):
            return None
        if order == DateOrder.MONTH_FIRST:
            fields["day"], fields["month"] = fields["month"], fields["day"]
        return build_timestamp(fields)
    for pattern in ORDERED_DATE_PATTERNS:
        if match := pattern.fullmatch(text):
            return build_timestamp(match.groupdict(""))
    raise ValueError("text matches no date pattern")


def assign_date(
    record: SourceRecord, text: str, result: ParseResult, order: DateOrder | None = None
) -> None:
    """An unreadable or ambiguous date is reported, and kept in the note."""
    if not text:
        return
    warning = WarningCode.DATE_UNREADABLE
    with suppress(ValueError):
        timestamp = parse_timestamp(text, order)
        if timestamp is None:
            warning = WarningCode.DATE_AMBIGUOUS
        elif 1970 <= timestamp.year <= 2200 and timestamp.timestamp() >= 0:
            record.created_at = timestamp.astimezone(UTC)
            return
    result.warnings[warning] += 1
    record.notes.append(text)
