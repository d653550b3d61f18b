import json
from datetime import UTC, datetime

import pytest

from hereabouts.core.limits import MAX_PRIVATE_NOTE_LENGTH, MAX_PRIVATE_PLACE_COUNT
from hereabouts.features.imports import errors
from tests.import_support import (
    build_feature,
    build_geojson,
    build_kml,
    build_placemark,
    get_warnings,
    parse_content,
    parse_place,
)

SAVE_TIME = "2024-03-25T12:00:00Z"


@pytest.mark.parametrize(
    "properties",
    [
        {"date": SAVE_TIME, "location": {"name": "Blu", "address": "Via Roma 1"}},
        {"Published": SAVE_TIME, "Location": {"Business Name": "Blu", "Address": "Via Roma 1"}},
    ],
)
def test_takeout_json_is_read_with_old_and_new_keys(properties):
    place = parse_place(build_geojson(build_feature(11.25, 43.77, **properties)), "Starred.json")

    assert (place.title, place.lat, place.lng) == ("Blu", 43.77, 11.25)
    assert place.created_at == datetime(2024, 3, 25, 12, tzinfo=UTC)
    assert place.private_note == "Via Roma 1\n#starred"


def test_takeout_entry_at_the_origin_takes_its_position_from_the_link():
    properties = {"google_maps_url": "http://maps.google.com/?q=43.77,11.25", "Comment": "No data"}

    place = parse_place(build_geojson(build_feature(0, 0, **properties)), "")

    assert (place.title, place.lat, place.lng, place.private_note) == (None, 43.77, 11.25, "")


def test_geojson_counts_shapes_and_keeps_features_without_geometry():
    line = {"geometry": {"type": "LineString", "coordinates": [[1, 2], [3, 4]]}}
    points = {"geometry": {"type": "MultiPoint", "coordinates": [[1, 2], [3, 4]]}}
    unlocated = {"geometry": None, "properties": {"NAME": "Blu"}}

    parsed_file = parse_content(build_geojson(line, points, unlocated, None))

    assert [(p.title, p.lat) for p in parsed_file.places] == [(None, 2), (None, 4), ("Blu", None)]
    assert get_warnings(parsed_file) == {"shape_skipped": 1, "record_ignored": 1}


def test_projected_geojson_is_refused():
    crs = {"properties": {"name": "urn:ogc:def:crs:EPSG::3857"}}

    with pytest.raises(errors.ImportProjectionUnsupportedError):
        parse_content(build_geojson(build_feature(12, 34), crs=crs))


def test_swarm_visits_to_one_venue_become_one_place():
    venue = {"id": "v1", "name": "Blu"}
    items = [
        {"venue": venue, "lat": 43.77, "lng": 11.25, "createdAt": 1711368000, "shout": "Again"},
        {"venue": venue, "lat": 43.78, "lng": 11.26, "createdAt": "2023-01-02 10:00:00.000000"},
    ]

    place = parse_place(json.dumps({"items": items}))

    assert (place.title, place.lat, place.private_note) == ("Blu", 43.77, "Again")
    assert place.created_at == datetime(2023, 1, 2, 10, tzinfo=UTC)


def test_adventurelog_location_is_tagged_with_its_collection():
    location = {"name": "Hut", "latitude": "45.8", "longitude": "6.8", "collection_export_ids": [3]}
    document = {"locations": [location], "collections": [{"export_id": 3, "name": "Alps"}]}

    place = parse_place(json.dumps(document))

    assert (place.lat, place.lng, place.private_note) == (45.8, 6.8, "#alps")


def test_kml_description_becomes_text_and_the_folder_a_tag():
    description = "<description><![CDATA[<b>Tea</b> &amp; cake<br>3 < 4]]></description>"
    folder = f"<Folder><name>Rainy days</name>{build_placemark('Blu', body=description)}</Folder>"

    place = parse_place(build_kml(f"<name>Trip</name>{folder}"))

    assert (place.lat, place.lng) == (43.77, 11.25)
    assert place.private_note == "Tea & cake\n3 < 4\n#rainy_days"


def test_kml_counts_shapes_and_network_links():
    parsed_file = parse_content(build_kml("<NetworkLink/><Placemark><Polygon/></Placemark>"))

    assert get_warnings(parsed_file) == {"shape_skipped": 1, "network_link_skipped": 1}


def test_kml_coordinates_with_decimal_commas_are_not_misread():
    assert parse_place(build_kml(build_placemark("Blu", "11,25,43,77"))).lat is None


def test_invalid_gpx_waypoint_does_not_affect_the_others():
    parsed_file = parse_content(
        '<gpx><wpt lat="north" lon="1"><name>A</name></wpt>'
        '<wpt lat="43.77" lon="11.25"><name>B</name><type>Food</type></wpt><trk/><rte/></gpx>'
    )

    assert [(p.title, p.lat, p.category) for p in parsed_file.places] == [
        ("A", None, "other"),
        ("B", 43.77, "food"),
    ]
    assert get_warnings(parsed_file) == {"shape_skipped": 2, "position_unreadable": 1}


def test_long_title_keeps_its_full_text_in_the_note():
    title = "🍕" * 61

    place = parse_place(build_geojson(build_feature(1, 2, name=title)))

    assert (place.title, place.private_note) == ("🍕" * 59 + "…", title)


def test_long_note_is_reported_and_keeps_its_tags():
    feature = build_feature(1, 2, name="Blu", note="word " * 2000, tags=["कॉफ़ी ☕️"])

    parsed_file = parse_content(build_geojson(feature))

    note = parsed_file.places[0].private_note
    assert len(note) <= MAX_PRIVATE_NOTE_LENGTH
    assert note.endswith("…\n#कॉफ़ी")
    assert get_warnings(parsed_file) == {"note_truncated": 1}


def test_unstorable_characters_are_removed():
    assert parse_place(build_geojson(build_feature(1, 2, name="B\x00l\ud800u"))).title == "Blu"


@pytest.mark.parametrize(
    ("content", "error"),
    [
        (b"", errors.ImportFormatUnsupportedError),
        (b"\xff\xd8\xff\xe0\x00\x10JFIF\x00", errors.ImportFormatUnsupportedError),
        ("<html><body/></html>", errors.ImportFormatUnsupportedError),
        ('{"settings": []}', errors.ImportFormatUnsupportedError),
        ('{"features": [', errors.ImportFileMalformedError),
        ("<kml><Document>", errors.ImportFileMalformedError),
        ('<!DOCTYPE kml [<!ENTITY a "aa">]><kml>&a;</kml>', errors.ImportFileMalformedError),
        ("<kml>" + "<a/>" * 3_000_000, errors.ImportTooComplexError),
        ("[" * 100_000, errors.ImportTooComplexError),
        ("<kml>" + "<Folder>" * 100, errors.ImportTooComplexError),
    ],
    ids=lambda value: str(value)[:30],
)
def test_unusable_file_is_refused(content, error):
    with pytest.raises(error):
        parse_content(content)


def test_more_places_than_an_account_holds_are_refused():
    rows = "\n".join(map(str, range(MAX_PRIVATE_PLACE_COUNT + 1)))

    with pytest.raises(errors.ImportTooManyPlacesError):
        parse_content(f"name\n{rows}")
