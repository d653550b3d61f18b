import pytest

from hereabouts.core.limits import MAX_IMPORT_FILE_BYTES, MAX_PRIVATE_PLACE_COUNT
from hereabouts.features.imports import preview
from tests.import_support import list_private_places, post_preview, preview_file
from tests.support import FLORENCE, offset_position, read_error, read_json


async def test_preview_describes_the_file_and_stores_nothing(alice):
    result = await preview_file(alice, "name,lat,lng\nCafé Blu,43.77,11.25\nGilli,,")

    fields = ("title", "lat", "lng", "isApproximate", "cityName", "isDuplicate")
    assert [tuple(place[name] for name in fields) for place in result["places"]] == [
        ("Café Blu", 43.77, 11.25, False, "Florence", False),
        ("Gilli", None, None, False, None, False),
    ]
    assert result["columns"][1] == {"name": "lat", "role": "latitude", "sample": "43.77"}
    assert result["remainingCount"] == MAX_PRIVATE_PLACE_COUNT
    assert await list_private_places(alice) == []


async def test_options_reach_the_parser(alice):
    options = {"columnRoles": ["title", "date"], "dateOrder": "month_first"}

    result = await preview_file(alice, "name,when\nBlu,01/02/2024", **options)

    assert result["places"][0]["createdAt"] == "2024-01-02T12:00:00Z"


async def test_file_name_field_names_the_list(alice):
    result = await preview_file(alice, "Title,Note,URL\nBlu,,", "photo.jpg", fileName="Été.csv")

    assert result["places"][0]["privateNote"] == "#été"


async def test_refusal_names_its_cause(alice):
    response = await post_preview(alice, "name,lat,lng\nBlu,43,77,11,25")

    assert read_error(response) == (422, "import_row_misaligned")
    assert response.json()["detail"] == "line 2: 5 cells under 3 headers"


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
async def test_oversized_file_is_refused(alice, excess_bytes):
    response = await post_preview(alice, bytes(MAX_IMPORT_FILE_BYTES + excess_bytes))

    assert read_error(response) == (413, "body_too_large")


async def test_parser_that_exceeds_a_cap_refuses_the_file(alice, monkeypatch):
    monkeypatch.setattr(preview.parser_sandbox, "run_process", lambda *files: None)

    assert read_error(await post_preview(alice, "name\nBlu")) == (422, "import_too_complex")


async def test_only_own_and_saved_places_nearby_are_duplicates(alice, bob):
    await alice.create_place(title="Own")
    await alice.create_place(title="Far", position=offset_position(north_m=60))
    saved_place = await bob.create_place(title="Saved", position=offset_position(north_m=40))
    read_json(await alice.put(f"/places/{saved_place['id']}/save"))
    await bob.create_place(title="Unsaved")
    await bob.create_place(title="Private", visibility="private")
    titles = ("Own", "Far", "Saved", "Unsaved", "Private")
    rows = "\n".join(f"{title},{FLORENCE.lat},{FLORENCE.lng}" for title in titles)

    result = await preview_file(alice, f"name,lat,lng\n{rows}")

    assert [p["title"] for p in result["places"] if p["isDuplicate"]] == ["Own", "Saved"]
