import asyncio

import pytest

from tests.features.social.support import list_marker_place_ids, list_usernames
from tests.support import read_error, read_json, send_request


@pytest.fixture(params=["blocker", "blocked"])
def viewer_and_other(request, alice, bob):
    """Alice blocks Bob. The viewer is either of them."""
    return (alice, bob) if request.param == "blocker" else (bob, alice)


async def test_block_hides_the_profile_and_its_subroutes(alice, bob, viewer_and_other):
    viewer, other = viewer_and_other

    await alice.put(f"/users/{bob.id}/block")

    for suffix in ("", "/places", "/followers", "/followees"):
        assert read_error(await viewer.get(f"/users/{other.id}{suffix}")) == (404, "not_found")
    assert read_error(await viewer.put(f"/users/{other.id}/follow")) == (404, "not_found")
    assert read_error(await viewer.post(f"/users/{other.id}/views")) == (404, "not_found")


async def test_block_hides_places_and_photos(alice, bob, viewer_and_other):
    viewer, other = viewer_and_other
    place = await other.create_place()

    await alice.put(f"/users/{bob.id}/block")

    assert await list_marker_place_ids(viewer) == set()
    assert (await viewer.get(f"/places/{place['id']}")).status_code == 404
    assert (await viewer.get(f"/photos/{place['photoKey']}")).status_code == 404


async def test_block_hides_the_user_from_every_list(alice, bob, carol, viewer_and_other):
    viewer, other = viewer_and_other
    place = await carol.create_place()
    await other.create_place()
    for user in (viewer, other):
        await user.put(f"/places/{place['id']}/love")
    await other.put(f"/users/{carol.id}/follow")
    await carol.put(f"/users/{other.id}/follow")

    await alice.put(f"/users/{bob.id}/block")

    assert await list_usernames(viewer, "/users", username=other.username) == []
    assert await list_usernames(viewer, f"/users/{carol.id}/followers") == []
    assert await list_usernames(viewer, f"/users/{carol.id}/followees") == []
    assert await list_usernames(viewer, "/me/similar-users") == ["carol"]
    assert await list_usernames(viewer, "/me/suggested-users") == ["carol"]
    assert read_json(await viewer.get(f"/users/{carol.id}"))["followerCount"] == 0


async def test_unblocking_does_not_bring_follows_back(alice, bob):
    await alice.put(f"/users/{bob.id}/follow")
    await bob.put(f"/users/{alice.id}/follow")

    await alice.put(f"/users/{bob.id}/block")
    await alice.delete(f"/users/{bob.id}/block")

    profile = read_json(await alice.get(f"/users/{bob.id}"))
    assert (profile["isFollowee"], profile["isFollower"]) == (False, False)


async def test_block_list_shows_only_the_viewers_own_blocks(alice, bob):
    await alice.put(f"/users/{bob.id}/block")

    assert await list_usernames(alice, "/me/blocks") == ["bob"]
    assert await list_usernames(bob, "/me/blocks") == []


async def test_block_list_keeps_the_names_from_the_time_of_the_block(alice, bob):
    await alice.put(f"/users/{bob.id}/block")

    await send_request(bob, "PUT", "/me/username", username="robert")
    await send_request(bob, "PATCH", "/me", displayName="Robert")
    await bob.put(f"/users/{alice.id}/block")

    [user] = read_json(await alice.get("/me/blocks"))["items"]
    assert (user["username"], user["displayName"]) == ("bob", "bob")


async def test_blocking_back_discloses_no_name(alice, bob):
    await alice.put(f"/users/{bob.id}/block")

    await bob.put(f"/users/{alice.id}/block")

    [user] = read_json(await bob.get("/me/blocks"))["items"]
    assert (user["id"], user["username"], user["displayName"]) == (alice.id, "", "")


async def test_blocked_user_cannot_lift_the_block(alice, bob):
    await alice.put(f"/users/{bob.id}/block")

    await bob.put(f"/users/{alice.id}/block")
    await bob.delete(f"/users/{alice.id}/block")

    assert (await bob.get(f"/users/{alice.id}")).status_code == 404


async def test_no_follow_outlives_a_concurrent_block(alice, bob):
    for _ in range(10):
        await asyncio.gather(
            bob.put(f"/users/{alice.id}/follow"), alice.put(f"/users/{bob.id}/block")
        )
        await alice.delete(f"/users/{bob.id}/block")

        assert await list_usernames(alice, f"/users/{alice.id}/followers") == []
