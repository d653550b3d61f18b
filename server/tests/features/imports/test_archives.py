import zipfile
from datetime import date

import pytest

from hereabouts.core import limits
from hereabouts.features.imports import errors
from tests.import_support import (
    build_feature,
    build_geojson,
    build_kml,
    build_placemark,
    build_zip,
    get_warnings,
    parse_content,
    parse_place,
)

KML = build_kml(build_placemark("Blu"))


def test_takeout_joins_a_list_row_with_the_starred_place_of_the_same_id():
    starred = build_feature(
        11.25, 43.77, google_maps_url="http://maps.google.com/?cid=42", location={"name": "Blu"}
    )
    link = "https://www.google.com/maps/place/Blu/data=!1s0x132a5403bfe22ff5:0x2a"
    archive = build_zip(
        {
            "Takeout/Gespeichert/Sommer.csv": f"Titel,Notiz,URL\nBlu,Terrasse,{link}",
            "Takeout/Maps/Markiert.json": build_geojson(starred),
        }
    )

    place = parse_place(archive)

    assert (place.lat, place.lng, place.is_approximate) == (43.77, 11.25, False)
    assert place.private_note == f"Terrasse\n{link}\n#sommer #markiert"


def test_unrelated_and_damaged_members_are_counted():
    archive = build_zip(
        {
            "Contacts/all.csv": "Name,Address\nAnna,Via Roma 1",
            "Timeline/Records.json": '{"locations": [{"latitudeE7": 437700000}]}',
            "Play/Reviews.json": "[]",
            "broken.kml": "<kml>",
            "__MACOSX/._map.kml": "\x00\x05",
            "photo.jpg": "",
            "map.kml": KML,
        }
    )

    parsed_file = parse_content(archive)

    assert [place.title for place in parsed_file.places] == ["Blu"]
    assert get_warnings(parsed_file) == {"member_unrecognized": 3, "member_unreadable": 1}


def test_every_kmz_inside_a_zip_is_read():
    maps = {f"{n}.kmz": build_zip({"doc.kml": build_kml(build_placemark(n))}) for n in "AB"}

    assert [place.title for place in parse_content(build_zip(maps)).places] == ["A", "B"]


def test_mapstr_rows_are_joined_only_where_the_names_agree():
    features = [build_feature(1, 2, name="Blu"), build_feature(3, 4, name="Gilli")]
    table = "date,name,icon,userComment\n3/5/22 19:07,Blu,,\n3/6/22 10:00,Rivoire,,"

    places = parse_content(
        build_zip({"m.geojson": build_geojson(*features), "m.csv": table})
    ).places

    assert [(p.title, p.lat, p.created_at and p.created_at.date()) for p in places] == [
        ("Blu", 2, date(2022, 3, 5)),
        ("Gilli", 4, None),
        ("Rivoire", None, date(2022, 3, 6)),
    ]


@pytest.mark.parametrize(
    ("build_content", "error"),
    [
        (lambda: build_zip({"xl/workbook.xml": "<a/>"}), errors.ImportFormatUnsupportedError),
        (lambda: build_zip({"a.kml": "<kml>"}), errors.ImportFileMalformedError),
        (lambda: build_zip({"a.kml": KML})[:-30], errors.ImportFileMalformedError),
        (lambda: build_zip({"a.kml": KML}, zipfile.ZIP_BZIP2), errors.ImportFileMalformedError),
        (
            lambda: build_zip({"a.zip": build_zip({"b.zip": build_zip({"c.kml": KML})})}),
            errors.ImportTooComplexError,
        ),
        (
            lambda: build_zip({"a.csv": bytes(limits.MAX_IMPORT_FILE_BYTES + 1)}),
            errors.ImportTooComplexError,
        ),
        (
            lambda: build_zip({f"{n}.csv": bytes(limits.MAX_IMPORT_FILE_BYTES) for n in range(5)}),
            errors.ImportTooComplexError,
        ),
        (
            lambda: build_zip(
                dict.fromkeys(map(str, range(limits.MAX_IMPORT_MEMBER_COUNT + 1)), ""),
                zipfile.ZIP_STORED,
            ),
            errors.ImportTooComplexError,
        ),
    ],
    ids=["xlsx", "damaged", "truncated", "bzip2", "nested", "member", "expanded", "count"],
)
def test_unusable_archive_is_refused(build_content, error):
    with pytest.raises(error):
        parse_content(build_content())
