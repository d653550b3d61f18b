from datetime import UTC, datetime

import pytest

from hereabouts.features.imports import errors
from hereabouts.features.imports.parsers.records import ColumnRole, DateOrder
from tests.import_support import get_warnings, parse_content, parse_place

SYDNEY_LINK = "https://www.google.com/maps/place/Opera/data=!4m2!3m1!1s0x6b12ae665e892fdd:0x2a"


@pytest.mark.parametrize(
    "content",
    [
        "name,lat,lng\nCafé Blu,43.775,-11.25",
        "NAME;LATITUDE;LONGITUDE\r\nCafé Blu;43,775;-11,25\r\n",
        "Longitude (°)\tPlace_Name\tLatitude (°)\r−11.25\tCafé Blu\t43.775",
        "name|y|x\nCafé Blu|43.775|-11.25",
        "name,lat,lng\nCafé Blu,４３．７７５,-11.25",
        'name, lat, lng\n "Café Blu", "43,775", "-11,25"',
        "sep=;\nName;Breitengrad;Längengrad\nCafé Blu;43,775;-11,25",
        "Places\n\n,,\nname,lat,lng\n,,\n\nCafé Blu,43.775,-11.25\nname,lat,lng\n , ,\n",
        ",name,lat,lng,,\n,Café Blu,43.775,-11.25,,",
        "name,lat,lng\nCafé Blu,43° 46′ 30″ N,W 11°15'",
        'name,where\nCafé Blu,"43.775, -11.25"',
        "name;coordinates\nCafé Blu;43,775 -11,25",
        "name;coordinates\nCafé Blu;11.25W 43.775N",
        "name;coordinates\nCafé Blu;N43°46'30\" W11°15'0\"",
        'name;"lng,lat"\nCafé Blu;-11.25,43.775',
        "WKT,name\nPOINT (-11.25 43.775),Café Blu",
        'Restaurant,Map\nCafé Blu,"https://maps.google.com/?q=43.775,-11.25"',
        "name,lat,lng\nCafe\u0301\u00a0Blu,43.775,-11.25",
    ],
)
def test_spellings_give_the_same_place(content):
    place = parse_place(content)

    assert (place.title, place.lat, place.lng) == ("Café Blu", pytest.approx(43.775), -11.25)
    assert (place.private_note, place.is_approximate) == ("", False)


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "cp1252"])
def test_spreadsheet_encodings_are_read(encoding):
    parsed_file = parse_content("name\tlat\tlng\nCafé “Blu”\t1\t2".encode(encoding))

    assert parsed_file.places[0].title == "Café “Blu”"
    assert ("encoding_assumed" in get_warnings(parsed_file)) == (encoding == "cp1252")


@pytest.mark.parametrize(
    ("lat", "lng"),
    [
        ("95.1", "11.2"),
        ("43.775.100", "11.2"),
        ("43.7 E", "11.2 N"),
        ("43.7", "11.2 O"),
        ("-43.7 N", "11.2"),
        ("43°61'", "11.2"),
        ("43.7", ""),
        ("inf", "1e99"),
    ],
)
def test_unreadable_position_is_reported_and_kept_in_the_note(lat, lng):
    parsed_file = parse_content(f"name;lat;lng\nBlu;{lat};{lng}")

    assert parsed_file.places[0].lat is None
    assert parsed_file.places[0].private_note.startswith(lat)
    assert get_warnings(parsed_file) == {"position_unreadable": 1}


@pytest.mark.parametrize("cells", ["0,0", ",", "N/A,N/A"])
def test_missing_position_is_no_warning(cells):
    parsed_file = parse_content(f"name,lat,lng\nBlu,{cells}")

    assert (parsed_file.places[0].lat, parsed_file.warnings) == (None, [])


@pytest.mark.parametrize(
    "text",
    [
        "2024-03-25",
        "2024/3/25",
        "20240325",
        "25/03/2024",
        "3/25/24",
        "25.3.2024",
        "25-Mar-24",
        "Monday, March 25th, 2024",
        "25 March 2024 12:00",
        "3/25/2024 12:00 PM",
        "2024-03-25T13:00:00.000+01:00",
        "2024年3月25日",
        "45376",
        "1711368000",
        "1711368000000",
    ],
)
def test_date_spellings_give_the_same_time(text):
    place = parse_place(f"name;date\nBlu;{text}")

    assert place.created_at == datetime(2024, 3, 25, 12, tzinfo=UTC)


@pytest.mark.parametrize(
    ("content", "options", "month"),
    [
        ("name,date\nA,01/02/2024\nB,13/02/2024", {}, 2),
        ("name,date\nA,01/02/2024\nB,02/13/2024", {}, 1),
        ("nom,date\nA,01/02/2024", {}, 2),
        ("date,name,icon,userComment\n1/2/24,A,,", {}, 1),
        ("name,date\nA,01/02/2024", {"date_order": DateOrder.MONTH_FIRST}, 1),
    ],
)
def test_date_order_comes_from_the_column_the_language_or_the_user(content, options, month):
    assert parse_content(content, **options).places[0].created_at.month == month


@pytest.mark.parametrize(
    ("text", "warning"),
    [
        ("01/02/2024", "date_ambiguous"),
        ("last summer", "date_unreadable"),
        ("2024-02-30", "date_unreadable"),
        ("0001-01-01T00:00+05:00", "date_unreadable"),
    ],
)
def test_unclear_date_is_not_guessed(text, warning):
    parsed_file = parse_content(f"name,date\nBlu,{text}")

    assert (parsed_file.places[0].created_at, parsed_file.places[0].private_note) == (None, text)
    assert get_warnings(parsed_file) == {warning: 1}


def test_note_holds_every_other_column():
    place = parse_place(
        'name,address,notes,price,tags\nBlu,Via Roma 1,"Cash only\nUpstairs",€€,Date night|Rainy'
    )

    assert place.private_note == "Cash only\nUpstairs\nprice: €€\nVia Roma 1\n#date_night #rainy"


def test_user_can_correct_the_columns():
    roles = (ColumnRole.IGNORED, ColumnRole.TITLE, ColumnRole.LONGITUDE, ColumnRole.LATITUDE)

    place = parse_place("name,shop,x,y\nAnna,Blu,11.25,43.77", column_roles=roles)

    assert (place.title, place.lat, place.lng, place.private_note) == ("Blu", 43.77, 11.25, "")


@pytest.mark.parametrize(
    ("content", "error"),
    [
        ("Blu,43.77,11.25\nGilli,43.78,11.26", errors.ImportColumnsMissingError),
        ("name,lat\nBlu,43.77", errors.ImportColumnsAmbiguousError),
        ("name,lat,lng,latitude,longitude\nBlu,1,2,3,4", errors.ImportColumnsAmbiguousError),
        ("name,lat,lng\nBlu,43,77,11,25", errors.ImportRowMisalignedError),
        ('name,lat,lng\n"Blu,1,2\nGilli,3,4', errors.ImportRowMisalignedError),
        ("name" + ",a" * 200, errors.ImportTooComplexError),
    ],
    ids=lambda value: str(value)[:40],
)
def test_ambiguous_spreadsheet_is_refused(content, error):
    with pytest.raises(error):
        parse_content(content)


def test_misaligned_row_is_named_by_its_line():
    with pytest.raises(errors.ImportRowMisalignedError, match="line 4: 5 cells under 3 headers"):
        parse_content("My places\nname,lat,lng\nBlu,1,2\nGilli,43,77,11,25")


def test_wkt_shape_is_skipped():
    parsed_file = parse_content('WKT,name\n"LINESTRING (1 2, 3 4)",Walk')

    assert (parsed_file.places, get_warnings(parsed_file)) == ([], {"shape_skipped": 1})


def test_takeout_list_in_an_unknown_language_gives_an_approximate_tagged_place():
    place = parse_place(f"Otsikko,Huomautus,URL\nOpera,Ilta,{SYDNEY_LINK}", "Want to go(1).csv")

    assert (place.title, place.is_approximate) == ("Opera", True)
    assert (place.lat, place.lng) == pytest.approx((-33.857, 151.215), abs=0.002)
    assert place.private_note == f"Ilta\n{SYDNEY_LINK}\n#want_to_go"


def test_truncated_feature_id_gives_no_position():
    place = parse_place(f"Title,Note,URL\nOpera,,{SYDNEY_LINK.replace('892fdd', '1')}")

    assert (place.lat, place.is_approximate) == (None, False)


def test_takeout_list_ignores_a_web_page():
    parsed_file = parse_content("Title,Note,URL\nGuide,,https://example.com/guide")

    assert (parsed_file.places, get_warnings(parsed_file)) == ([], {"record_ignored": 1})


def test_own_spreadsheet_keeps_a_place_with_a_website():
    place = parse_place("Title,Note,URL,Lat,Lng\nBlu,,https://example.com/blu,43.77,11.25")

    assert (place.lat, place.private_note) == (43.77, "https://example.com/blu")


@pytest.mark.parametrize(
    "row",
    [
        "Total,,,35",
        "TOTAL:,87.55,22.51,35",
        "Grand total (2),2,2,35",
        "Average,43.775,11.255,17.5",
        "Summe,187.55,22.51,35",
        "合計,,,35",
    ],
)
def test_summary_row_is_counted_and_not_imported(row):
    parsed_file = parse_content(
        f"name,lat,lng,price\nBlu,43.77,11.25,20\nGilli,43.78,11.26,15\n{row}"
    )

    assert [place.title for place in parsed_file.places] == ["Blu", "Gilli"]
    assert get_warnings(parsed_file) == {"record_ignored": 1}


@pytest.mark.parametrize("row", ["Total,43.776,11.256,", "Total,,,Via Roma 1", "Total Wine,,,"])
def test_place_with_the_name_of_a_summary_is_imported(row):
    parsed_file = parse_content(
        f"name,lat,lng,address\nBlu,43.77,11.25,\nGilli,43.78,11.26,\n{row}"
    )

    assert len(parsed_file.places) == 3
