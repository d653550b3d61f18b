import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from hereabouts.models.places import Place
from tests.support import FLORENCE, offset_position, read_error, read_json


async def test_another_user_reads_a_public_place(alice, bob):
    place = await alice.create_place(title="  Ben’s <bench> 🌅 ")

    detail = read_json(await bob.get(f"/places/{place['id']}"))

    assert (detail["title"], detail["owner"]["username"]) == ("Ben’s <bench> 🌅", "alice")


async def test_place_gets_its_city_and_time_zone(alice):
    place = await alice.create_place()

    assert (place["cityName"], place["timeZone"]) == ("Florence", "Europe/Rome")


async def test_title_length_counts_code_points(alice):
    assert (await alice.create_place(title="🌅" * 60))["title"] == "🌅" * 60


@pytest.mark.parametrize("title", ["", "  ", "\u200b", "a" * 61])
async def test_invalid_title_is_refused(alice, title):
    response = await alice.post("/places", json=await alice.build_place_body(title=title))

    assert read_error(response) == (422, "invalid_input")


async def test_public_place_must_be_near_its_photo(alice):
    body = await alice.build_place_body(lat=offset_position(north_m=51).lat)

    assert read_error(await alice.post("/places", json=body)) == (422, "photo_distance_exceeded")


async def test_private_photo_cannot_become_public(alice):
    body = await alice.build_place_body(visibility="private") | {"visibility": "public"}

    assert read_error(await alice.post("/places", json=body)) == (422, "photo_unavailable")


async def test_another_users_photo_cannot_be_attached(alice, bob):
    body = await alice.build_place_body()

    assert read_error(await bob.post("/places", json=body)) == (422, "photo_unavailable")


async def test_photo_is_attached_once(alice):
    body = await alice.build_place_body()
    await alice.post("/places", json=body)

    response = await alice.post("/places", json=body | {"id": str(uuid4())})

    assert read_error(response) == (422, "photo_unavailable")


async def test_concurrent_retries_all_return_the_place(alice):
    body = await alice.build_place_body()

    responses = await asyncio.gather(*(alice.post("/places", json=body) for _ in range(20)))

    assert {read_json(response)["id"] for response in responses} == {body["id"]}


async def test_late_retry_returns_the_place(alice, clock):
    body = await alice.build_place_body()
    place = read_json(await alice.post("/places", json=body))
    clock.advance(minutes=40)

    assert read_json(await alice.post("/places", json=body))["createdAt"] == place["createdAt"]


async def test_another_users_place_id_is_refused(alice, bob):
    place = await alice.create_place()

    response = await bob.post("/places", json=await bob.build_place_body(id=place["id"]))

    assert read_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/places/{id}"),
        ("DELETE", "/places/{id}"),
        ("PUT", "/places/{id}/love"),
        ("GET", "/photos/{photoKey}"),
    ],
)
async def test_private_place_answers_as_a_missing_one(alice, bob, method, path):
    place = await alice.create_place(visibility="private")

    response = await bob.request(method, path.format(**place))
    missing_response = await bob.request(method, path.format(id=uuid4(), photoKey=uuid4()))

    assert (response.status_code, response.json()) == (404, missing_response.json())


async def test_owner_edits_title_and_category(alice):
    place = await alice.create_place()

    response = await alice.patch(
        f"/places/{place['id']}", json={"title": "Bar", "category": "cafe"}
    )

    assert (response.json()["title"], response.json()["category"]) == ("Bar", "cafe")


async def test_only_the_owner_deletes(alice, bob):
    place = await alice.create_place()

    assert read_error(await bob.delete(f"/places/{place['id']}")) == (403, "forbidden")


async def test_deleted_place_keeps_no_position(alice, context):
    place = await alice.create_place(visibility="private")

    await alice.delete(f"/places/{place['id']}")

    async with context.session_factory() as session:
        row = (await session.execute(select(Place.lat, Place.lng, Place.area_id))).one()
    assert row == (0, 0, "")


async def test_retry_does_not_restore_a_deleted_place(alice):
    body = await alice.build_place_body()
    await alice.post("/places", json=body)
    await alice.delete(f"/places/{body['id']}")

    await alice.post("/places", json=body)

    assert (await alice.get(f"/places/{body['id']}")).status_code == 404


async def test_duplicate_candidates_are_visible_places_within_fifty_meters(alice, bob):
    await alice.create_place(title="Near", position=offset_position(north_m=49))
    await alice.create_place(title="Far", position=offset_position(north_m=51))
    await alice.create_place(title="Private", visibility="private")
    await bob.create_place(title="Own private", visibility="private")

    response = await bob.get("/places/duplicates", params=FLORENCE.model_dump())

    assert [place["title"] for place in response.json()] == ["Own private", "Near"]
