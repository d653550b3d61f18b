"""The export's file formats. Each is written row by row, so no file is held in memory."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC
from decimal import Decimal
from functools import cache
from xml.sax.saxutils import escape

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import RowMapping

# XML 1.0 cannot represent these, even escaped.
XML_FORBIDDEN_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

get_field_name = cache(to_camel)


@dataclass(frozen=True)
class FileFormat:
    header: bytes
    format_row: Callable[[RowMapping], bytes]
    separator: bytes
    footer: bytes


def convert_row(row: RowMapping) -> dict[str, object]:
    return {get_field_name(name): value for name, value in row.items()}


def format_object(row: RowMapping) -> bytes:
    return to_json(convert_row(row), indent=2)


def format_feature(row: RowMapping) -> bytes:
    geometry = {"type": "Point", "coordinates": [row["lng"], row["lat"]]} if "lat" in row else None
    feature = {"type": "Feature", "geometry": geometry, "properties": convert_row(row)}
    return to_json(feature, indent=2)


def format_decimal(value: float) -> str:
    """`xsd:decimal` has no exponent, which `repr` uses below 0.0001."""
    return format(Decimal(repr(value)), "f")


def escape_text(text: str) -> str:
    return escape(XML_FORBIDDEN_PATTERN.sub("\ufffd", text))


def format_waypoint(row: RowMapping) -> bytes:
    # GPX's longitude excludes 180. -180 is the same meridian.
    lng = -180.0 if row["lng"] == 180 else row["lng"]
    name = escape_text(row["title"])
    description = f"<desc>{escape_text(note)}</desc>" if (note := row.get("private_note")) else ""
    return (
        f'  <wpt lat="{format_decimal(row["lat"])}" lon="{format_decimal(lng)}">'
        f"<time>{row['created_at'].astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}</time>"
        f"<name>{name}</name>{description}<type>{row['category'].value}</type></wpt>"
    ).encode()


JSON = FileFormat(b"[\n", format_object, b",\n", b"\n]\n")
GEOJSON = FileFormat(
    b'{"type": "FeatureCollection", "features": [\n', format_feature, b",\n", b"\n]}\n"
)
GPX = FileFormat(
    b'<?xml version="1.0" encoding="UTF-8"?>\n'
    b'<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1" creator="Hereabouts">\n',
    format_waypoint,
    b"\n",
    b"\n</gpx>\n",
)
