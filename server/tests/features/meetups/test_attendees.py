import asyncio

from tests.support import read_error, read_json


async def list_usernames(user, meetup_path, **params):
    page = read_json(await user.get(f"{meetup_path}/attendees", params=params))
    return [attendee["username"] for attendee in page["items"]]


async def test_joining_reveals_the_chat(bob, meetup, meetup_path):
    assert read_json(await bob.get(meetup_path))["chatId"] is None

    await bob.put(f"{meetup_path}/attendance")
    joined = read_json(await bob.put(f"{meetup_path}/attendance"))

    assert (joined["chatId"], joined["attendeeCount"]) == (meetup["chatId"], 2)


async def test_non_attendee_sees_only_the_host_and_friends(bob, carol, create_user, meetup_path):
    dave = await create_user("dave")
    await bob.put(f"{meetup_path}/attendance")
    await dave.put(f"{meetup_path}/attendance")
    await carol.put(f"/users/{dave.id}/follow")
    await dave.put(f"/users/{carol.id}/follow")

    meetup = read_json(await carol.get(meetup_path))

    assert meetup["attendeeCount"] == 3
    assert [user["username"] for user in meetup["attendeePreview"]] == ["alice", "dave"]
    assert await list_usernames(carol, meetup_path) == ["alice", "dave"]


async def test_attendee_sees_everyone_across_pages(bob, carol, meetup_path, clock):
    await bob.put(f"{meetup_path}/attendance")
    clock.advance(minutes=1)
    await carol.put(f"{meetup_path}/attendance")

    first_page = read_json(await bob.get(f"{meetup_path}/attendees", params={"limit": 1}))

    usernames = await list_usernames(bob, meetup_path, cursor=first_page["nextCursor"])
    assert usernames == ["bob", "carol"]


async def test_attendee_who_left_can_join_again(alice, bob, meetup_path):
    await bob.put(f"{meetup_path}/attendance")

    await bob.delete(f"{meetup_path}/attendance")

    assert await list_usernames(alice, meetup_path) == ["alice"]
    assert (await bob.put(f"{meetup_path}/attendance")).is_success


async def test_removed_attendee_cannot_join_again(alice, bob, meetup_path):
    await bob.put(f"{meetup_path}/attendance")

    await alice.delete(f"{meetup_path}/attendees/{bob.id}")

    assert (await bob.put(f"{meetup_path}/attendance")).status_code == 404
    assert await list_usernames(alice, meetup_path) == ["alice"]


async def test_only_the_host_removes(alice, bob, meetup_path):
    await bob.put(f"{meetup_path}/attendance")

    assert read_error(await bob.delete(f"{meetup_path}/attendees/{alice.id}")) == (403, "forbidden")


async def test_host_leaves_only_after_cancelling(alice, meetup_path):
    assert read_error(await alice.delete(f"{meetup_path}/attendance")) == (409, "meetup_host_leave")

    await alice.delete(meetup_path)

    assert (await alice.delete(f"{meetup_path}/attendance")).status_code == 204


async def test_attendee_can_leave_after_blocking_the_host(alice, bob, meetup_path):
    await bob.put(f"{meetup_path}/attendance")
    await bob.put(f"/users/{alice.id}/block")

    await bob.delete(f"{meetup_path}/attendance")

    assert read_json(await alice.get(meetup_path))["attendeeCount"] == 1


async def test_ended_meetup_cannot_be_joined(bob, meetup_path, clock):
    clock.advance(hours=7)

    assert read_error(await bob.put(f"{meetup_path}/attendance")) == (409, "meetup_closed")


async def test_concurrent_joins_stop_at_the_limit(bob, carol, meetup_path, monkeypatch):
    monkeypatch.setattr("hereabouts.features.meetups.attendees.MAX_MEETUP_ATTENDEE_COUNT", 2)

    responses = await asyncio.gather(
        *(user.put(f"{meetup_path}/attendance") for user in [bob, carol])
    )

    errors = [read_error(response) for response in responses if response.is_error]
    assert errors == [(409, "meetup_full")]
