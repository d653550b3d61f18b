from uuid import uuid4

import pytest

from tests.support import read_error, read_json


async def test_list_can_start_with_a_place(alice):
    place = await alice.create_place()

    created = read_json(await alice.post("/lists", json={"name": "Views", "placeId": place["id"]}))

    assert (created["placeCount"], created["coverPhotoKeys"]) == (1, [place["photoKey"]])
    assert [member["id"] for member in created["members"]] == [alice.id]


async def test_retried_creation_makes_one_list(alice):
    body = {"id": str(uuid4()), "name": "Views"}

    read_json(await alice.post("/lists", json=body))
    read_json(await alice.post("/lists", json=body))

    assert len(read_json(await alice.get("/lists"))["items"]) == 1


async def test_another_users_list_id_conflicts(alice, bob):
    body = {"id": str(uuid4()), "name": "Views"}
    await alice.post("/lists", json=body)

    assert read_error(await bob.post("/lists", json=body)) == (409, "id_conflict")


@pytest.mark.parametrize("name", ["", " \u200b", "x" * 81])
async def test_invalid_name_is_refused(alice, name):
    assert read_error(await alice.post("/lists", json={"name": name})) == (422, "invalid_input")


async def test_lists_say_whether_they_hold_a_place(alice, list_path):
    place = await alice.create_place()
    await alice.post("/lists", json={"name": "Views", "placeId": place["id"]})

    page = read_json(await alice.get("/lists", params={"placeId": place["id"]}))

    assert [(item["name"], item["hasPlace"], item["memberCount"]) for item in page["items"]] == [
        ("Views", True, 1),
        ("Saturday dinner", False, 2),
    ]


async def test_only_the_owner_renames(alice, bob, list_path):
    await alice.patch(list_path, json={"name": "Sunday lunch"})

    assert read_error(await bob.patch(list_path, json={"name": "Mine"})) == (403, "forbidden")
    assert read_json(await bob.get(list_path))["name"] == "Sunday lunch"


async def test_only_the_owner_deletes(alice, bob, list_path):
    assert read_error(await bob.delete(list_path)) == (403, "forbidden")

    await alice.delete(list_path)

    assert read_json(await bob.get("/lists"))["items"] == []


async def test_every_route_is_missing_for_a_non_member(alice, carol, list_path):
    entry_path = f"{list_path}/places/{(await alice.create_place())['id']}"
    await alice.put(entry_path)
    paths_by_method = {
        "GET": [list_path, f"{list_path}/places", f"{list_path}/candidates"],
        "PUT": [entry_path, f"{entry_path}/vote", f"{list_path}/members/{carol.id}"],
        "PATCH": [list_path],
        "DELETE": [list_path, entry_path, f"{entry_path}/vote", f"{list_path}/members/{alice.id}"],
    }

    statuses = {
        (await carol.request(method, path, json={"name": "Mine"})).status_code
        for method, paths in paths_by_method.items()
        for path in paths
    }

    assert statuses == {404}
