import asyncio
import io
import random
import zipfile
from uuid import uuid4

import pytest
from sqlalchemy import delete, select

from hereabouts.core.schemas import Position
from hereabouts.features.cities.service import MARGINS_M, find_cities, find_city
from hereabouts.features.imports import service
from hereabouts.features.search.index import update_outdated_entries
from hereabouts.models.search import PlaceSearchEntry
from tests.import_support import (
    build_feature,
    build_geojson,
    import_file,
    list_private_places,
    list_unlocated_places,
    post_places,
    preview_file,
)
from tests.support import read_error, read_json
from tests.test_statement_counts import record_statements

PLACES_CSV = (
    "name,lat,lng,date,note,list\n"
    "Café Blu,43.77,11.25,2024-03-25,Upstairs,Date night\n"
    "Gilli,,,2023-05-01,Cake,Date night\n"
)
LOCATION = {
    "lat": 45.44,
    "lng": 12.33,
    "title": "Gilli bar",
    "category": "cafe",
    "privateNote": "A",
}
TAKEOUT_LIST = "Title,Note,URL\nBlu,Terrace,https://maps.google.com/?ftid=0x132a5403bfe22ff5:0x2a"
TAKEOUT_JSON = build_geojson(
    build_feature(11.25, 43.77, google_maps_url="http://maps.google.com/?cid=42", name="Blu")
)


def get_counts(summary):
    return summary["placeCount"], summary["unlocatedCount"]


async def locate_place(user, place_id, **changes):
    return await user.put(f"/unlocated-places/{place_id}/location", json=LOCATION | changes)


async def test_import_creates_private_places_with_note_date_and_tag(alice):
    summary = await import_file(alice, PLACES_CSV)

    (place,) = await list_private_places(alice)
    assert get_counts(summary) == (1, 1)
    assert (place["title"], place["category"], place["cityName"]) == (
        "Café Blu",
        "cafe",
        "Florence",
    )
    assert (place["visibility"], place["photoKey"]) == ("private", None)
    assert place["privateNote"] == "Upstairs\n#date_night"
    assert place["createdAt"] == "2024-03-25T12:00:00Z"


async def test_import_writes_the_search_entries_that_reindexing_gives(alice, context):
    rows = [f"Café {index},43.77,11.25,{'quiet ' * index}terrace" for index in range(250)]
    await import_file(alice, "\n".join(["name,lat,lng,note", *rows]))
    select_entries = select(PlaceSearchEntry.__table__).order_by(PlaceSearchEntry.place_id)

    async with context.session_factory() as session:
        imported_entries = (await session.execute(select_entries)).all()
        await session.execute(delete(PlaceSearchEntry))
        await update_outdated_entries(session)

        assert len(imported_entries) == 250
        assert imported_entries == (await session.execute(select_entries)).all()


async def test_untitled_place_is_named_by_its_position_and_never_dated_ahead(alice):
    await import_file(alice, "lat,lng,date\n43.77,11.25,2099-01-01")

    (place,) = await list_private_places(alice)
    assert (place["title"], place["createdAt"]) == ("43.77000, 11.25000", "2027-01-13T12:00:00Z")


async def test_same_file_adds_nothing_even_after_edits(alice):
    await import_file(alice, PLACES_CSV)
    (place,) = await list_private_places(alice)
    read_json(await alice.patch(f"/places/{place['id']}", json={"title": "B", "lat": 1, "lng": 2}))
    read_json(await locate_place(alice, (await list_unlocated_places(alice))[0]["id"]))

    preview = await preview_file(alice, PLACES_CSV)

    assert [place["isDuplicate"] for place in preview["places"]] == [True, True]
    assert get_counts(read_json(await post_places(alice, preview["places"]))) == (0, 0)
    assert len(read_json(await alice.get("/imports"))["items"]) == 1


async def test_concurrent_repeats_of_a_batch_store_it_once(alice):
    places, import_id = (await preview_file(alice, PLACES_CSV))["places"], str(uuid4())

    responses = await asyncio.gather(*(post_places(alice, places, import_id) for _ in range(3)))

    assert [get_counts(read_json(response)) for response in responses] == [(1, 1)] * 3


async def test_close_rows_of_one_file_stay_distinct_across_batches(alice):
    preview = await preview_file(alice, "name,lat,lng\nBench,43.77,11.25\nBench,43.7701,11.25")
    import_id = str(uuid4())

    for place in preview["places"]:
        summary = read_json(await post_places(alice, [place], import_id))

    assert get_counts(summary) == (2, 0)


async def test_another_users_import_is_no_duplicate(alice, bob):
    await import_file(alice, PLACES_CSV)

    assert get_counts(await import_file(bob, PLACES_CSV)) == (1, 1)


async def test_place_in_two_files_of_one_import_gets_both_tags(alice):
    listed = await preview_file(alice, TAKEOUT_LIST, "Summer.csv")
    starred = await preview_file(alice, TAKEOUT_JSON, "Starred.json")

    summary = read_json(await post_places(alice, listed["places"] + starred["places"]))

    assert get_counts(summary) == (1, 0)
    assert (await list_private_places(alice))[0]["privateNote"].endswith("#summer #starred")


async def test_later_file_supplies_the_position_of_an_unlocated_place(alice):
    await import_file(alice, TAKEOUT_LIST)

    await import_file(alice, TAKEOUT_JSON)

    (place,) = await list_private_places(alice)
    assert (place["lat"], place["privateNote"].splitlines()[0]) == (43.77, "Terrace")
    assert await list_unlocated_places(alice) == []


async def test_approximate_place_waits_with_its_starting_point(alice):
    await import_file(alice, TAKEOUT_LIST)

    page = read_json(await alice.get("/unlocated-places"))

    assert (page["totalCount"], page["items"][0]["lat"]) == (1, pytest.approx(43.77, abs=0.05))
    assert await list_private_places(alice) == []


async def test_located_place_keeps_its_date_and_a_repeat_edits_it(alice):
    await import_file(alice, PLACES_CSV)
    (unlocated,) = await list_unlocated_places(alice)

    read_json(await locate_place(alice, unlocated["id"]))
    place = read_json(await locate_place(alice, unlocated["id"], title="Gilli", privateNote="B"))

    assert (place["id"], place["createdAt"]) == (unlocated["id"], "2023-05-01T12:00:00Z")
    assert (place["title"], place["cityName"], place["privateNote"]) == ("Gilli", "Venice", "B")
    assert await list_unlocated_places(alice) == []


async def test_unlocated_place_can_be_deleted(alice):
    await import_file(alice, PLACES_CSV)
    (unlocated,) = await list_unlocated_places(alice)

    assert (await alice.delete(f"/unlocated-places/{unlocated['id']}")).status_code == 204
    assert await list_unlocated_places(alice) == []


async def test_undo_removes_only_its_own_places_and_allows_a_new_import(alice):
    await import_file(alice, "name,lat,lng\nEarlier,1,2")
    summary = await import_file(alice, PLACES_CSV)

    assert (await alice.delete(f"/imports/{summary['id']}")).status_code == 204

    assert [place["title"] for place in await list_private_places(alice)] == ["Earlier"]
    assert await list_unlocated_places(alice) == []
    assert get_counts(await import_file(alice, PLACES_CSV)) == (1, 1)


async def test_undo_keeps_a_place_with_a_checkin(alice):
    summary = await import_file(alice, PLACES_CSV)
    (place,) = await list_private_places(alice)
    fix = {"lat": 43.77, "lng": 11.25, "source": "live", "accuracyM": 8}
    read_json(await alice.post(f"/places/{place['id']}/checkins", json=fix))

    await alice.delete(f"/imports/{summary['id']}")

    assert len(await list_private_places(alice)) == 1


async def test_late_batch_of_an_undone_import_is_refused(alice):
    places = (await preview_file(alice, PLACES_CSV))["places"]
    summary = read_json(await post_places(alice, places))
    await alice.delete(f"/imports/{summary['id']}")

    response = await alice.post(f"/imports/{summary['id']}/places", json={"places": places})

    assert read_error(response) == (404, "not_found")


async def test_batch_over_the_limit_is_refused_whole(alice, monkeypatch):
    monkeypatch.setattr(service, "MAX_PRIVATE_PLACE_COUNT", 3)
    await import_file(alice, PLACES_CSV)
    preview = await preview_file(alice, "name,lat,lng\nA,1,2\nB,3,4")

    response = await post_places(alice, preview["places"])

    assert preview["remainingCount"] == 1
    assert read_error(response) == (422, "private_place_limit_reached")
    assert len(await list_private_places(alice)) == 1


async def test_own_export_imports_whole_into_another_account(alice, bob):
    await import_file(alice, PLACES_CSV)
    await alice.create_place(title="Bridge", category="hidden")
    archive = (await alice.get("/me/export")).content

    await import_file(bob, archive, "export.zip")

    fields = ("title", "category", "lat", "lng", "privateNote")
    for list_places in (list_private_places, list_unlocated_places):
        original, copy = (await list_places(alice))[-1], (await list_places(bob))[-1]
        assert [copy[name] for name in fields] == [original[name] for name in fields]
    assert [place["category"] for place in await list_private_places(bob)] == ["hidden", "cafe"]


async def test_own_export_adds_nothing_to_the_same_account(alice):
    await import_file(alice, PLACES_CSV + "\nBlu,,,,,")
    await import_file(alice, TAKEOUT_LIST)
    archive = (await alice.get("/me/export")).content

    assert get_counts(await import_file(alice, archive, "export.zip")) == (0, 0)


async def test_exported_gpx_keeps_the_private_note(alice, bob):
    await import_file(alice, PLACES_CSV.replace("Upstairs", "<b>Up</b> & left"))
    archive = zipfile.ZipFile(io.BytesIO((await alice.get("/me/export")).content))

    (place,) = (await preview_file(bob, archive.read("places.gpx")))["places"]

    assert place["privateNote"] == "<b>Up</b> & left\n#date_night"


async def test_cities_of_a_batch_are_those_of_single_lookups(context):
    rng = random.Random(1)
    # Florence, Paris, the antimeridian in Fiji, and the Sahara.
    centers = [(43.77, 11.25), (48.86, 2.35), (-16.8, 179.9), (23, 12)]
    points = [
        Position(lat=lat + rng.uniform(-0.1, 0.1), lng=lng + rng.uniform(-0.1, 0.1))
        for lat, lng in centers * 10
    ]

    async with context.session_factory() as session:
        assert await find_cities(session, points) == [await find_city(session, p) for p in points]


async def test_cities_of_remote_positions_take_one_statement_per_margin(context):
    points = [Position(lat=23 + index / 100, lng=12) for index in range(100)]

    async with context.session_factory() as session:
        with record_statements() as statements:
            await find_cities(session, points)

    assert len(statements) <= len(MARGINS_M)


async def test_account_deletion_updates_no_imported_place(alice):
    await import_file(alice, PLACES_CSV)

    with record_statements() as statements:
        assert (await alice.delete("/me")).status_code == 204

    assert [item for item in statements if item.startswith("UPDATE places")] == []
