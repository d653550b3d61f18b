import re
from collections.abc import Sequence

from gpxpy.gpx import GPX, GPXWaypoint
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import RowMapping

# XML 1.0 cannot represent these, even escaped.
XML_FORBIDDEN_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def convert_row(row: RowMapping) -> dict[str, object]:
    return {to_camel(name): value for name, value in row.items()}


def format_json(rows: Sequence[RowMapping]) -> bytes:
    return to_json([convert_row(row) for row in rows], indent=2)


def format_geojson(rows: Sequence[RowMapping]) -> bytes:
    features = [
        {
            "type": "Feature",
            "geometry": {"type": "Point", "coordinates": [row["lng"], row["lat"]]},
            "properties": convert_row(row),
        }
        for row in rows
    ]
    return to_json({"type": "FeatureCollection", "features": features}, indent=2)


def format_gpx(rows: Sequence[RowMapping]) -> bytes:
    document = GPX()
    document.creator = "Hereabouts"
    document.waypoints = [
        GPXWaypoint(
            latitude=row["lat"],
            longitude=row["lng"],
            time=row["created_at"],
            name=XML_FORBIDDEN_PATTERN.sub("\ufffd", row["title"]),
            type=row["category"].value,
        )
        for row in rows
    ]
    return document.to_xml(version="1.1").encode()
