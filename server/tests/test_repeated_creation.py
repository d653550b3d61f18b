"""A form that is edited and submitted again, after its first response was lost."""

from uuid import uuid4

import pytest

from tests.support import read_json


@pytest.mark.parametrize(
    ("path", "fields", "name"),
    [
        ("/lists", {}, "name"),
        ("/meetups", {"startsAt": "2027-02-01T12:00:00Z"}, "title"),
        ("/places/{place_id}/notes", {}, "text"),
        ("/places/{place_id}/songs", {"artist": "Ana"}, "title"),
    ],
)
async def test_repeated_id_stores_the_edited_value(alice, path, fields, name):
    place_id = (await alice.create_place())["id"]
    path = path.format(place_id=place_id)
    body = {"id": str(uuid4()), "placeId": place_id, **fields}
    read_json(await alice.post(path, json=body | {name: "First"}))

    record = read_json(await alice.post(path, json=body | {name: "Edited"}))

    assert (record["id"], record[name]) == (body["id"], "Edited")


async def test_meetup_can_be_repeated_after_its_start(alice, clock):
    body = {"id": str(uuid4()), "placeId": (await alice.create_place())["id"], "title": "Walk"}
    body["startsAt"] = clock.get_time().isoformat()
    read_json(await alice.post("/meetups", json=body))
    clock.advance(minutes=5)

    assert (await alice.post("/meetups", json=body)).status_code == 201
