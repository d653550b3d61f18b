"""KML and GPX. One malformed waypoint affects only itself, and track points are not kept."""

import html
import io
import re
from xml.etree.ElementTree import Element, ParseError, tostring

from defusedxml import DefusedXmlException
from defusedxml.ElementTree import iterparse

from hereabouts.core.limits import MAX_IMPORT_NESTING_DEPTH
from hereabouts.features.imports import errors
from hereabouts.features.imports.parsers.coordinates import assign_position
from hereabouts.features.imports.parsers.dates import assign_date
from hereabouts.features.imports.parsers.records import ParseResult, SourceRecord, WarningCode

KML_SHAPE_TAGS = {"LineString", "LinearRing", "Polygon", "Model", "Track", "MultiTrack"}
DEFAULT_LIST_NAME_PATTERN = re.compile(r"untitled (layer|map)|.*\.(csv|xlsx|kml|kmz)", re.I)
LINE_BREAK_PATTERN = re.compile(r"<(?:br|/p|/div|/li|/tr|/h\d)\b[^<>]*>", re.IGNORECASE)
HTML_TAG_PATTERN = re.compile(r"</?[a-z!][^<>]*>", re.IGNORECASE)


def read_tree(source: bytes) -> Element:
    """Tags lose their namespace, since KML has several, and extensions nest in their own tag."""
    ancestors: list[Element] = []
    try:
        for event, element in iterparse(io.BytesIO(source), events=("start", "end")):
            if event == "start":
                element.tag = element.tag.rpartition("}")[2]
                ancestors.append(element)
                if len(ancestors) > MAX_IMPORT_NESTING_DEPTH:
                    raise errors.ImportTooComplexError(f"depth exceeds {MAX_IMPORT_NESTING_DEPTH}")
            else:
                root = ancestors.pop()
                if element.tag in ("trkpt", "rtept", *KML_SHAPE_TAGS):
                    element.clear()
    except (ParseError, DefusedXmlException, LookupError, ValueError) as error:
        raise errors.ImportFileMalformedError(f"invalid XML: {type(error).__name__}") from error
    return root


def get_text(element: Element, path: str) -> str:
    return element.findtext(path, "").strip()


def get_description(element: Element, path: str) -> str:
    """Plain text, from HTML that is escaped, in CDATA, or written as child elements."""
    description = element.find(path)
    if description is None:
        return ""
    children = "".join(tostring(child, encoding="unicode") for child in description)
    markup = LINE_BREAK_PATTERN.sub("\n", (description.text or "") + children)
    return html.unescape(HTML_TAG_PATTERN.sub("", markup.replace("</td>", " ")))


def add_placemark(placemark: Element, list_name: str, result: ParseResult) -> None:
    points = placemark.findall(".//Point/coordinates")
    if not points and any(element.tag in KML_SHAPE_TAGS for element in placemark.iter()):
        result.warnings[WarningCode.SHAPE_SKIPPED] += 1
        return
    description = get_description(placemark, "description")
    fields = [(data, get_text(data, "value")) for data in placemark.iterfind("ExtendedData/Data")]
    fields += [(data, get_text(data, ".")) for data in placemark.iterfind(".//SimpleData")]
    # My Maps repeats a layer's columns in the description.
    extra_lines = [
        f"{data.get('name', '')}: {value}"
        for data, value in fields
        if value not in description and data.get("name") != "gx_media_links"
    ]
    for point_text in [get_text(point, ".") for point in points] or [""]:
        record = SourceRecord(
            title=get_text(placemark, "name"),
            address=get_text(placemark, "address"),
            notes=[description, *extra_lines],
            tags=[list_name],
        )
        lng_text, lat_text, *other_texts = [*point_text.split(","), ""]
        # More than an altitude follows when the numbers have decimal commas.
        if len(other_texts) > 2:
            lat_text, lng_text = point_text, ""
        assign_position(record, lat_text.strip(), lng_text.strip(), result)
        date_text = get_text(placemark, "TimeStamp/when") or get_text(placemark, "TimeSpan/begin")
        assign_date(record, date_text, result)
        result.add_record(record)


def add_kml_container(container: Element, list_name: str, result: ParseResult) -> None:
    name = get_text(container, "name")
    if name and not DEFAULT_LIST_NAME_PATTERN.fullmatch(name):
        list_name = name
    for child in container:
        if child.tag == "Placemark":
            add_placemark(child, list_name, result)
        elif child.tag in ("Document", "Folder"):
            add_kml_container(child, list_name, result)
        elif child.tag == "NetworkLink":
            result.warnings[WarningCode.NETWORK_LINK_SKIPPED] += 1


def add_gpx_waypoints(root: Element, result: ParseResult) -> None:
    list_name = get_text(root, "metadata/name") or get_text(root, "name")
    # Our own export writes the category as `type`, and OsmAnd the list.
    is_own_export = root.get("creator") == "Hereabouts"
    for waypoint in root.iterfind("wpt"):
        waypoint_type = get_text(waypoint, "type")
        description = get_text(waypoint, "desc") if is_own_export else ""
        record = SourceRecord(
            title=get_text(waypoint, "name"),
            address=get_text(waypoint, "extensions/address"),
            notes=[description or get_description(waypoint, "desc"), get_text(waypoint, "cmt")],
            tags=[] if is_own_export else [waypoint_type or list_name],
            category_hint=waypoint_type if is_own_export else get_text(waypoint, "extensions/icon"),
        )
        assign_position(record, waypoint.get("lat", ""), waypoint.get("lon", ""), result)
        assign_date(record, get_text(waypoint, "time"), result)
        result.add_record(record)
    result.warnings[WarningCode.SHAPE_SKIPPED] += len(root.findall("trk") + root.findall("rte"))


def parse_xml(source: bytes) -> ParseResult:
    root = read_tree(source.lstrip())
    result = ParseResult()
    if root.tag in ("kml", "Document"):
        add_kml_container(root, "", result)
    elif root.tag == "gpx":
        add_gpx_waypoints(root, result)
    else:
        raise errors.ImportFormatUnsupportedError("XML root is neither kml nor gpx")
    return result
