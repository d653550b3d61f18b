import asyncio

from sqlalchemy import select

from hereabouts.models.lists import ListPlace
from tests.support import read_error, read_json


async def add_place(user, list_path, **options):
    path = f"{list_path}/places/{(await user.create_place(**options))['id']}"
    (await user.put(path)).raise_for_status()
    user.clock.advance(minutes=1)
    return path


async def list_votes(user, list_path):
    entries = read_json(await user.get(f"{list_path}/places"))["items"]
    return [(entry["place"]["title"], entry["voteCount"], entry["hasVoted"]) for entry in entries]


async def test_entries_sort_by_votes_then_age(alice, bob, list_path):
    await add_place(alice, list_path, title="First")
    await add_place(bob, list_path, title="Second")
    third_path = await add_place(alice, list_path, title="Third")

    await bob.put(f"{third_path}/vote")

    expected = [("Third", 1, False), ("First", 0, False), ("Second", 0, False)]
    assert await list_votes(alice, list_path) == expected


async def test_cursor_continues_the_order(alice, list_path):
    await add_place(alice, list_path, title="First")
    await alice.put(f"{await add_place(alice, list_path, title='Second')}/vote")

    first_page = read_json(await alice.get(f"{list_path}/places", params={"limit": 1}))
    cursor = first_page["nextCursor"]
    second_page = read_json(await alice.get(f"{list_path}/places", params={"cursor": cursor}))

    assert [entry["place"]["title"] for entry in second_page["items"]] == ["First"]


async def test_concurrent_votes_count_once_per_member(alice, bob, list_path):
    path = await add_place(alice, list_path, title="Pizza")

    await asyncio.gather(*(user.put(f"{path}/vote") for user in [alice, bob] * 5))

    assert await list_votes(alice, list_path) == [("Pizza", 2, True)]


async def test_vote_can_be_withdrawn(alice, list_path):
    path = await add_place(alice, list_path, title="Pizza")
    await alice.put(f"{path}/vote")

    await alice.delete(f"{path}/vote")

    assert await list_votes(alice, list_path) == [("Pizza", 0, False)]


async def test_leaving_removes_votes_and_keeps_places(alice, bob, list_path):
    await bob.put(f"{await add_place(bob, list_path, title='Pizza')}/vote")

    await bob.delete(f"{list_path}/members/{bob.id}")

    assert await list_votes(alice, list_path) == [("Pizza", 0, False)]


async def test_vote_needs_an_entry(alice, list_path):
    place = await alice.create_place()

    assert (await alice.put(f"{list_path}/places/{place['id']}/vote")).status_code == 404


async def test_member_removes_another_members_place(alice, bob, list_path):
    await bob.delete(await add_place(alice, list_path))

    assert await list_votes(alice, list_path) == []


async def test_private_place_cannot_be_added(alice, list_path):
    place = await alice.create_place(visibility="private")

    assert (await alice.put(f"{list_path}/places/{place['id']}")).status_code == 404


async def test_blocked_users_place_is_hidden_everywhere(alice, bob, carol, list_path):
    await bob.put(f"{list_path}/places/{(await carol.create_place())['id']}")

    await alice.put(f"/users/{carol.id}/block")

    detail = read_json(await alice.get(list_path))
    assert (detail["placeCount"], detail["coverPhotoKeys"]) == (0, [])
    assert await list_votes(alice, list_path) == []


async def test_concurrent_additions_stop_at_the_limit(alice, list_path, monkeypatch):
    monkeypatch.setattr("hereabouts.features.lists.entries.MAX_LIST_PLACE_COUNT", 1)
    places = [await alice.create_place() for _ in range(3)]

    responses = await asyncio.gather(
        *(alice.put(f"{list_path}/places/{place['id']}") for place in places)
    )

    errors = [read_error(response) for response in responses if response.is_error]
    assert errors == [(409, "list_place_limit_reached")] * 2


async def test_deleting_a_place_removes_its_entries(context, alice, carol, list_path):
    place = await carol.create_place()
    await alice.put(f"{list_path}/places/{place['id']}")
    await alice.put(f"{list_path}/places/{place['id']}/vote")

    (await carol.delete(f"/places/{place['id']}")).raise_for_status()

    async with context.session_factory() as session:
        assert await session.scalar(select(ListPlace)) is None


async def test_batch_adds_the_missing_places_in_its_order(alice, bob, list_path):
    ids = [(await alice.create_place())["id"] for _ in range(3)]
    await alice.put(f"{list_path}/places/{ids[1]}")
    alice.clock.advance(seconds=1)

    await bob.post(f"{list_path}/places", json={"placeIds": [ids[2], ids[1], ids[0], ids[2]]})

    entries = read_json(await bob.get(f"{list_path}/places"))["items"]
    assert [(entry["place"]["id"], entry["addedBy"]["id"]) for entry in entries] == [
        (ids[1], alice.id),
        (ids[2], bob.id),
        (ids[0], bob.id),
    ]


async def test_batch_with_a_private_place_adds_nothing(alice, list_path):
    places = [await alice.create_place(visibility=value) for value in ("public", "private")]

    body = {"placeIds": [place["id"] for place in places]}
    response = await alice.post(f"{list_path}/places", json=body)

    assert response.status_code == 404
    assert read_json(await alice.get(list_path))["placeCount"] == 0
