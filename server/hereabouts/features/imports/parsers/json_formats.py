"""GeoJSON (Takeout, Mapstr, our own export), Swarm and AdventureLog."""

import json
import re
from collections import defaultdict
from collections.abc import Iterator
from typing import Any

from hereabouts.features.imports import errors
from hereabouts.features.imports.parsers.coordinates import assign_position, parse_coordinates
from hereabouts.features.imports.parsers.dates import assign_date
from hereabouts.features.imports.parsers.headers import get_header_rank, get_header_role
from hereabouts.features.imports.parsers.links import apply_link
from hereabouts.features.imports.parsers.records import (
    FINGERPRINT_PATTERN,
    ColumnRole,
    ParseResult,
    SourceRecord,
    WarningCode,
    identify_mapstr_record,
)

WGS84_NAME_PATTERN = re.compile(r"CRS:?84|:4326$|:4979$|:4258$|:4269$")
TAKEOUT_URL_KEYS = ("google_maps_url", "Google Maps URL")


def get_value(value: Any, *path: str | int) -> Any:
    """The value at `path`, or None where the document has another shape."""
    try:
        for key in path:
            value = None if isinstance(value, str) else value[key]
    except (LookupError, TypeError):
        return None
    return value


def get_text(value: Any, *path: str | int) -> str:
    text = get_value(value, *path)
    return text.strip() if isinstance(text, str) else ""


def get_list(value: Any, *path: str | int) -> list[Any]:
    items = get_value(value, *path)
    return items if isinstance(items, list) else []


def get_object(value: Any, *path: str | int) -> dict[str, Any]:
    members = get_value(value, *path)
    return members if isinstance(members, dict) else {}


def group_properties(properties: dict[str, Any]) -> defaultdict[ColumnRole, list[str]]:
    """The text values by role, the preferred name first."""
    texts = defaultdict(list)
    for name in sorted(properties, key=get_header_rank):
        for value in get_list(properties, name) or [properties[name]]:
            if text := get_text(value) or get_text(value, "name"):
                texts[get_header_role(name)].append(text)
    return texts


def iterate_points(geometry: Any, result: ParseResult) -> Iterator[Any]:
    """Yields each point's `coordinates`, None for a missing geometry, and nothing for a shape."""
    match get_text(geometry, "type").lower():
        case "point" | "":
            yield get_value(geometry, "coordinates")
        case "multipoint":
            yield from get_list(geometry, "coordinates") or [None]
        case "geometrycollection":
            for member in get_list(geometry, "geometries") or [None]:
                yield from iterate_points(member, result)
        case _:
            result.warnings[WarningCode.SHAPE_SKIPPED] += 1


def restore_unlocated_place(record: SourceRecord, properties: dict[str, Any]) -> None:
    """Reads what our own export adds to a place that needs a position."""
    if re.fullmatch(FINGERPRINT_PATTERN, get_text(properties, "fingerprint")):
        record.fingerprint = get_text(properties, "fingerprint")
        record.position = parse_coordinates(
            get_text(properties, "approximateLat"), get_text(properties, "approximateLng")
        )
        record.is_approximate = record.position is not None


def add_feature(feature: Any, result: ParseResult, *, list_name: str, file_stem: str) -> None:
    properties = get_object(feature, "properties")
    location = get_object(properties, "location") or get_object(properties, "Location")
    is_takeout = bool(location) or any(key in properties for key in TAKEOUT_URL_KEYS)
    # Takeout's `Comment` is boilerplate about a missing position.
    omitted_keys = {"category", *(("Comment", "location", "Location") if is_takeout else ())}
    texts = group_properties(
        {key: value for key, value in (location | properties).items() if key not in omitted_keys}
    )
    for point in iterate_points(get_value(feature, "geometry"), result):
        record = SourceRecord(
            title="".join(texts[ColumnRole.TITLE][:1]),
            address="".join(texts[ColumnRole.ADDRESS][:1]),
            notes=list(texts[ColumnRole.NOTE]),
            tags=[file_stem if is_takeout else list_name, *texts[ColumnRole.TAGS]],
            category_hint=get_text(properties, "category") or get_text(properties, "icon"),
        )
        if "approximateLat" in properties:
            restore_unlocated_place(record, properties)
        if {"icon", "tags"} <= properties.keys():
            identify_mapstr_record(record)
        assign_position(record, get_text(point, 1), get_text(point, 0), result)
        for link in texts[ColumnRole.LINK]:
            apply_link(record, link)
        assign_date(record, "".join(texts[ColumnRole.DATE][:1]), result)
        result.add_record(record)


def parse_geojson(document: Any, features: list[Any], file_stem: str) -> ParseResult:
    crs_name = get_text(document, "crs", "properties", "name")
    if crs_name and not WGS84_NAME_PATTERN.search(crs_name):
        raise errors.ImportProjectionUnsupportedError(f"crs is {crs_name[:80]!a}")
    result = ParseResult()
    for feature in features:
        add_feature(feature, result, list_name=get_text(document, "name"), file_stem=file_stem)
    return result


def parse_swarm(checkins: list[Any]) -> ParseResult:
    result = ParseResult()
    for checkin in checkins:
        venue = get_object(checkin, "venue")
        location = get_object(venue, "location") or checkin
        record = SourceRecord(
            title=get_text(venue, "name"),
            address=get_text(location, "address"),
            notes=[get_text(checkin, "shout")],
            category_hint=get_text(venue, "categories", 0, "name"),
            source_id=get_text(venue, "id") and f"swarm:{get_text(venue, 'id')}",
        )
        assign_position(record, get_text(location, "lat"), get_text(location, "lng"), result)
        assign_date(record, get_text(checkin, "createdAt"), result)
        result.add_record(record)
    return result


def parse_adventurelog(document: Any) -> ParseResult:
    result = ParseResult()
    list_names = {
        get_text(collection, "export_id"): get_text(collection, "name")
        for collection in get_list(document, "collections")
    }
    for location in get_list(document, "locations"):
        list_ids = map(get_text, get_list(location, "collection_export_ids"))
        visits = get_list(location, "visits")
        record = SourceRecord(
            title=get_text(location, "name"),
            address=get_text(location, "location"),
            notes=[get_text(location, "description"), *(get_text(v, "notes") for v in visits)],
            tags=[list_names.get(list_id, "") for list_id in list_ids],
            category_hint=get_text(location, "category_name"),
        )
        record.tags += map(get_text, get_list(location, "tags"))
        lat_text, lng_text = get_text(location, "latitude"), get_text(location, "longitude")
        assign_position(record, lat_text, lng_text, result)
        apply_link(record, get_text(location, "link"))
        start_dates = filter(None, (get_text(visit, "start_date") for visit in visits))
        assign_date(record, min(start_dates, default=""), result)
        result.add_record(record)
    return result


def parse_json(text: str, *, file_stem: str) -> ParseResult:
    try:
        # Numbers stay text, so that one reader handles 48.85 and "48.85".
        document = json.loads(text, parse_float=str, parse_int=str, strict=False)
    except ValueError as error:
        raise errors.ImportFileMalformedError(f"invalid JSON: {error}") from error
    if isinstance(get_value(document, "features"), list):
        return parse_geojson(document, document["features"], file_stem)
    if get_text(document, "type") == "Feature":
        return parse_geojson(document, [document], file_stem)
    if get_text(document, 0, "type") == "Feature":
        return parse_geojson(None, document, file_stem)
    if get_value(document, "coordinates") and get_text(document, "type"):
        return parse_geojson(document, [{"geometry": document}], file_stem)
    for path in (("items",), ("checkins", "items"), ("response", "checkins", "items"), ()):
        if any(get_object(item, "venue") for item in get_list(document, *path)):
            return parse_swarm(get_list(document, *path))
    if "latitude" in get_object(document, "locations", 0):
        return parse_adventurelog(document)
    raise errors.ImportFormatUnsupportedError("JSON is not GeoJSON, Swarm or AdventureLog")
