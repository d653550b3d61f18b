"""Any input gives valid places or an `ImportFileError`."""

import json
import os
from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hereabouts.features.imports.errors import ImportFileError
from hereabouts.features.imports.schemas import ParsedFile
from tests.import_support import (
    build_feature,
    build_geojson,
    build_kml,
    build_placemark,
    build_zip,
    parse_content,
    parse_place,
)

FUZZ_SETTINGS = settings(max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "60")))
SEEDS = {
    "csv": b'name;lat;lng;date;gps;tags\n"Blu";43,7;11\xc2\xb015\'E;1/2/24 9:00 pm;1.5, 2.5;a|b',
    "takeout": b"Title,Note,URL\nBlu,,https://www.google.com/maps/place/B/!1s0x6b12ae665e892fdd:0x2",
    "geojson": build_geojson(build_feature(1.5, 2, name="Blu", date="2024-01-02T10:00Z")).encode(),
    "kml": build_kml(build_placemark("Blu", body="<description>a<i>b</i></description>")).encode(),
    "gpx": b'<?xml version="1.0" encoding="UTF-8"?><gpx><wpt lat="1" lon="2"/></gpx>',
    "zip": build_zip({"a.kml": build_kml(build_placemark("Blu"))}),
}
JSON_KEYS = st.sampled_from(
    [
        "type",
        "features",
        "geometry",
        "geometries",
        "coordinates",
        "properties",
        "name",
        "location",
        "tags",
        "date",
        "url",
        "items",
        "venue",
        "id",
        "lat",
        "lng",
        "createdAt",
        "locations",
        "latitude",
        "visits",
        "collections",
    ]
)
JSON_VALUES = st.recursive(
    st.none() | st.floats() | st.text(max_size=8) | st.sampled_from(["Feature", "MultiPoint"]),
    lambda values: st.lists(values, max_size=3) | st.dictionaries(JSON_KEYS, values, max_size=4),
    max_leaves=12,
)


def assert_valid_or_refused(content):
    with suppress(ImportFileError):
        parsed_file = parse_content(content)
        assert ParsedFile.model_validate_json(parsed_file.model_dump_json()) == parsed_file


@pytest.mark.parametrize("seed_name", SEEDS)
@FUZZ_SETTINGS
@given(st.lists(st.tuples(st.integers(0, 400), st.integers(0, 3), st.binary(max_size=3))))
def test_mutated_file(seed_name, edits):
    content = bytearray(SEEDS[seed_name])
    for offset, length, replacement in edits[:4]:
        start = offset % len(content)
        content[start : start + length] = replacement

    assert_valid_or_refused(bytes(content))


@FUZZ_SETTINGS
@given(st.sampled_from(["features", "items", "locations"]), st.lists(JSON_VALUES, max_size=3))
def test_json_of_any_shape(key, items):
    assert_valid_or_refused(json.dumps({key: [{"latitude": 1, "venue": {"id": 1}}, *items]}))


@FUZZ_SETTINGS
@given(st.floats(-90, 90), st.floats(0.001, 180), st.sampled_from(".,"))
def test_any_position_survives_a_spreadsheet(lat, lng, decimal_mark):
    cells = f"{lat:.7f};{-lng:.7f}".replace(".", decimal_mark)

    place = parse_place(f"name;lat;lng\nBlu;{cells}")

    assert (place.lat, place.lng) == pytest.approx((lat, -lng), abs=1e-7)
