"""Parses coordinate text in the formats that import files use. Ambiguous text gives None."""

import re

from hereabouts.features.imports.parsers.records import (
    Coordinates,
    ParseResult,
    SourceRecord,
    WarningCode,
)

MAX_COORDINATE_LENGTH = 100
MARK_TRANSLATION = str.maketrans("．，−–′’‘″”“º˚", ".,--'''\"\"\"°°")
NUMBER = r"(?:\d+(?:[.,]\d*)?|\.\d+)"
# The common case, which `ANGLE_PATTERN` also matches, ten times more slowly.
DECIMAL_PATTERN = re.compile(r"-?[0-9]+\.[0-9]+")
ANGLE_PATTERN = re.compile(
    rf"""(?P<prefix>[NSEW])?\ ?(?P<sign>[+-])?(?P<degrees>{NUMBER}(?:E[+-]?\d{{1,2}})?)
    (?:(?:\ ?°\ ?|[ :])(?P<minutes>{NUMBER})
       (?:(?:\ ?'\ ?|[ :])(?P<seconds>{NUMBER})\ ?(?:"|'')?|\ ?')?
     |\ ?°)?
    \ ?(?P<suffix>[NSEW])?""",
    re.VERBOSE,
)
WKT_POINT_PATTERN = re.compile(r"POINT ?Z? ?\( ?(\S+) ([^ )]+)[^)]*\)")
WKT_SHAPE_PATTERN = re.compile(r"(MULTI)?(LINESTRING|POLYGON)|GEOMETRYCOLLECTION", re.IGNORECASE)
# In order of precedence, since a comma or a space can also be part of one coordinate.
PAIR_SEPARATOR_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        r" ?[;/|] ?",
        r"(?<=[^A-Z][NSEW])[, ]*(?=[-+\d].*[NSEW]$)",
        r"[, ]+(?=[NSEW] ?\d)",
        r" ?, ",
        r" ",
        # A lone "48,85" is one number with a decimal comma.
        r",(?=.*[.°])",
    )
]


def normalize_marks(text: str) -> str:
    return " ".join(text.translate(MARK_TRANSLATION).upper().split())


def parse_angle(text: str, hemispheres: str) -> float | None:
    """`hemispheres` is "NS" for a latitude and "EW" for a longitude."""
    if len(text) > MAX_COORDINATE_LENGTH:
        return None
    if DECIMAL_PATTERN.fullmatch(text):
        return float(text)
    match = ANGLE_PATTERN.fullmatch(normalize_marks(text).removeprefix("'"))
    if match is None:
        return None
    degrees, minutes, seconds = (
        float((match[name] or "0").replace(",", ".")) for name in ("degrees", "minutes", "seconds")
    )
    hemisphere = (match["prefix"] or "") + (match["suffix"] or "")
    if hemisphere not in ("", *hemispheres) or max(minutes, seconds) >= 60:
        return None
    if (match["minutes"] and degrees % 1) or (match["sign"] == "-" and hemisphere in ("N", "E")):
        return None
    angle = degrees + minutes / 60 + seconds / 3600
    return -angle if match["sign"] == "-" or hemisphere in ("S", "W") else angle


def parse_coordinates(lat_text: str, lng_text: str) -> Coordinates | None:
    lat, lng = parse_angle(lat_text, "NS"), parse_angle(lng_text, "EW")
    if lat is None or lng is None or abs(lat) > 90 or abs(lng) > 180:
        return None
    return Coordinates(lat, lng)


def split_coordinate_pair(text: str) -> tuple[str, str]:
    """Returns the latitude's and the longitude's text, or `text` and "" if it is not a pair."""
    if len(text) > MAX_COORDINATE_LENGTH:
        return text, ""
    pair = normalize_marks(text)
    if match := WKT_POINT_PATTERN.fullmatch(pair):
        return match[2], match[1]
    for pattern in PAIR_SEPARATOR_PATTERNS:
        parts = pattern.split(pair.strip("()[] "))
        if len(parts) == 2:
            first, second = parts
            return (second, first) if "N" in second or "S" in second else (first, second)
    return text, ""


def assign_position(
    record: SourceRecord, lat_text: str, lng_text: str, result: ParseResult
) -> None:
    """Exports write 0,0 for "unknown". Unreadable text is reported, and kept in the note."""
    if not (lat_text or lng_text):
        return
    position = parse_coordinates(lat_text, lng_text)
    if position is None:
        result.warnings[WarningCode.POSITION_UNREADABLE] += 1
        text = ", ".join(filter(None, (lat_text, lng_text)))
        record.notes.append(text)
        record.title = record.title or text
    elif position != (0, 0):
        record.position, record.is_approximate = position, False
