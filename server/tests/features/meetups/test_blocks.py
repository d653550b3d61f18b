import pytest

from tests.chat_support import block_user
from tests.support import FLORENCE, list_inbox_entries, read_error, read_json


@pytest.fixture
async def meetup(bob, carol, post_meetup):
    """Alice hosts at bob's place, and carol attends."""
    meetup = read_json(await post_meetup(placeId=(await bob.create_place())["id"]))
    await carol.put(f"/meetups/{meetup['id']}/attendance")
    return meetup


async def test_owners_block_cancels_the_hosts_meetups_at_her_places_only(
    alice, bob, carol, meetup_path, post_meetup
):
    other_meetup = read_json(await post_meetup())

    await block_user(bob, alice)

    assert read_json(await carol.get(meetup_path))["status"] == "cancelled"
    assert read_json(await carol.get(f"/meetups/{other_meetup['id']}"))["status"] == "upcoming"
    for user in (alice, carol):
        [entry] = await list_inbox_entries(user, "meetup_cancelled")
        assert entry["actor"] is None


async def test_owners_block_keeps_the_meetups_of_other_hosts(bob, carol, create_user, meetup_path):
    await block_user(bob, await create_user("dave"))

    assert read_json(await carol.get(meetup_path))["status"] == "upcoming"


@pytest.mark.parametrize("username", ["alice", "carol"])
async def test_blocker_of_the_owner_still_sees_the_location(alice, bob, carol, meetup, username):
    user = {"alice": alice, "carol": carol}[username]

    await block_user(user, bob)

    [shown] = read_json(await user.get("/meetups", params=FLORENCE.model_dump()))["items"]
    assert shown["place"] is None
    assert shown["location"] == {"title": "River bridge", **FLORENCE.model_dump()}


async def test_host_cannot_hide_a_public_meetup_from_the_owner(alice, bob, meetup, meetup_path):
    await block_user(alice, bob)

    [shown] = read_json(await bob.get(f"/places/{meetup['place']['id']}/meetups"))["items"]
    assert (shown["host"], shown["isJoinable"]) == (None, False)
    assert len(await list_inbox_entries(bob, "meetup_at_your_place")) == 1
    assert read_error(await bob.put(f"{meetup_path}/attendance")) == (403, "forbidden")


async def test_owner_cancels_only_when_the_host_excludes_her(alice, bob, meetup_path):
    assert read_error(await bob.delete(meetup_path)) == (403, "forbidden")

    await block_user(alice, bob)

    assert (await bob.delete(meetup_path)).status_code == 204


async def test_host_does_not_see_a_blocked_attendees_new_name(alice, carol, meetup_path):
    await block_user(alice, carol)

    read_json(await carol.put("/me/username", json={"username": "caroline"}))

    attendees = read_json(await alice.get(f"{meetup_path}/attendees"))["items"]
    assert [user["username"] for user in attendees if user["isBlocked"]] == ["carol"]


async def test_host_sees_and_removes_a_blocked_attendee(alice, carol, meetup_path):
    await block_user(alice, carol)

    assert carol.id in (await alice.get(f"{meetup_path}/attendees")).text
    await alice.delete(f"{meetup_path}/attendees/{carol.id}")

    assert read_json(await alice.get(meetup_path))["attendeeCount"] == 1
