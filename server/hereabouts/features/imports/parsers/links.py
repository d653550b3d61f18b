"""Reads the Google Maps URLs that stand for a position in Takeout files. Nothing is fetched."""

import math
import re
from urllib.parse import unquote, unquote_plus

from hereabouts.core.limits import MAX_URL_LENGTH
from hereabouts.features.imports.parsers.coordinates import parse_coordinates
from hereabouts.features.imports.parsers.records import Coordinates, SourceRecord

MAP_URL_PATTERN = re.compile(
    r"https?://(?:(?:www\.)?google\.[a-z.]+/maps|maps\.|goo\.gl/maps|(?:www\.)?openstreetmap\.)",
    re.IGNORECASE,
)
DEGREES = r"(-?\d{1,3}(?:\.\d+)?)"
PAIR = rf"{DEGREES},[+ ]*{DEGREES}(?![\w.])"
# Best first. The last match of a pattern wins: earlier ones belong to previous searches.
EXACT_POSITION_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"!3d{DEGREES}!4d{DEGREES}",
        rf"(?:[?&](?:q|query|destination|coordinate)=(?:loc:)?|/search/|/place/){PAIR}",
        rf"[?&]mlat={DEGREES}&mlon={DEGREES}",
        rf"[?&]ll={PAIR}",
    )
]
VIEWPORT_PATTERN = re.compile(rf"/@{PAIR}")
FEATURE_ID_PATTERN = re.compile(r"(?:!1s|ftid=)0x([0-9a-f]{1,16}):0x([0-9a-f]{1,16})")
CUSTOMER_ID_PATTERN = re.compile(r"[?&]cid=(\d{1,20})")
NAME_PATTERN = re.compile(r"(?:/place/|[?&](?:q|query)=)(?!data=|@|place_id:)([^/&?]+)")

# The Hilbert curve of https://s2geometry.io/devguide/s2cell_hierarchy: per orientation, the
# (i, j) bits of each child, and per child, the change of orientation.
CHILD_OFFSETS = ((0, 1, 3, 2), (0, 2, 3, 1), (3, 2, 0, 1), (3, 1, 0, 2))
CHILD_ORIENTATIONS = (1, 0, 0, 3)
S2_LEVEL_COUNT = 30


def decode_cell_id(hex_digits: str) -> Coordinates | None:
    """The center of a level-30 S2 cell, or None for a truncated or invalid id."""
    cell_id = int(hex_digits, 16)
    face = cell_id >> 61
    if len(hex_digits) < 15 or face > 5 or cell_id % 2 == 0:
        return None
    i = j = 0
    orientation = face & 1
    for level in reversed(range(S2_LEVEL_COUNT)):
        child = cell_id >> (2 * level + 1) & 3
        offset = CHILD_OFFSETS[orientation][child]
        i, j = i << 1 | offset >> 1, j << 1 | offset & 1
        orientation ^= CHILD_ORIENTATIONS[child]
    u, v = (
        (4 * s * s - 1) / 3 if s >= 0.5 else (1 - 4 * (1 - s) ** 2) / 3
        for s in ((index + 0.5) / 2**S2_LEVEL_COUNT for index in (i, j))
    )
    x, y, z = ((1, u, v), (-u, 1, v), (-u, -v, 1), (-1, -v, -u), (v, -1, -u), (v, u, -1))[face]
    return Coordinates(
        math.degrees(math.atan2(z, math.hypot(x, y))), math.degrees(math.atan2(y, x))
    )


def find_position(pattern: re.Pattern[str], url: str) -> Coordinates | None:
    matches = pattern.findall(url)
    position = parse_coordinates(*matches[-1]) if matches else None
    return None if position == (0, 0) else position


def apply_link(record: SourceRecord, link: str) -> None:
    """Fills the missing fields of `record`.

    A link without an exact position is kept in the note.
    """
    if len(link) > MAX_URL_LENGTH or not MAP_URL_PATTERN.match(link):
        record.notes.append(link)
        return
    url = unquote(link)
    feature_id = FEATURE_ID_PATTERN.search(url)
    # A feature id's second half is the `cid` that Takeout's JSON files give for the same place.
    if feature_id and int(feature_id[2], 16):
        record.source_id = f"google:{int(feature_id[2], 16)}"
    elif customer_id := CUSTOMER_ID_PATTERN.search(url):
        record.source_id = f"google:{customer_id[1]}"
    if not record.title and (name_match := NAME_PATTERN.search(link)):
        name = unquote_plus(name_match[1])
        record.title = "" if re.fullmatch(f"(?:loc:)?{PAIR}", name) else name

    for pattern in EXACT_POSITION_PATTERNS:
        record.position = record.position or find_position(pattern, url)
    if record.position is None:
        record.position = find_position(VIEWPORT_PATTERN, url) or (
            decode_cell_id(feature_id[1]) if feature_id else None
        )
        record.is_approximate = record.position is not None
        record.source_id = record.source_id or link
        record.notes.append(link)
