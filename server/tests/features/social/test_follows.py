from uuid import uuid4

import pytest

from tests.features.social.support import list_usernames
from tests.support import read_error, read_json


async def test_mutual_follows_are_friends(alice, bob, carol):
    await alice.put(f"/users/{bob.id}/follow")
    await alice.put(f"/users/{carol.id}/follow")
    await bob.put(f"/users/{alice.id}/follow")

    assert await list_usernames(alice, "/me/friends") == ["bob"]
    assert await list_usernames(bob, "/me/friends") == ["alice"]
    assert await list_usernames(carol, "/me/friends") == []


async def test_unfollowing_ends_the_friendship(alice, bob):
    await alice.put(f"/users/{bob.id}/follow")
    await bob.put(f"/users/{alice.id}/follow")

    await alice.delete(f"/users/{bob.id}/follow")

    assert await list_usernames(bob, "/me/friends") == []


async def test_repeated_follow_counts_once(alice, bob):
    responses = [await alice.put(f"/users/{bob.id}/follow") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await list_usernames(bob, f"/users/{bob.id}/followers") == ["alice"]
    assert await list_usernames(bob, f"/users/{alice.id}/followees") == ["bob"]


async def test_one_way_followers_exclude_friends(alice, bob, carol):
    await bob.put(f"/users/{alice.id}/follow")
    await carol.put(f"/users/{alice.id}/follow")
    await alice.put(f"/users/{carol.id}/follow")

    [item] = read_json(await alice.get("/me/one-way-followers"))["items"]

    assert (item["username"], item["isFollower"], item["isFollowee"]) == ("bob", True, False)


@pytest.mark.parametrize("relationship", ["follow", "block"])
async def test_user_cannot_target_themselves(alice, relationship):
    assert read_error(await alice.put(f"/users/{alice.id}/{relationship}")) == (422, "self_target")


@pytest.mark.parametrize("relationship", ["follow", "block"])
async def test_unknown_user_is_not_found(alice, relationship):
    assert read_error(await alice.put(f"/users/{uuid4()}/{relationship}")) == (404, "not_found")


async def test_friends_are_paged_by_display_name(alice, bob, carol, create_user):
    for friend in (await create_user("dave"), bob, carol):
        await alice.put(f"/users/{friend.id}/follow")
        await friend.put(f"/users/{alice.id}/follow")

    first_page = read_json(await alice.get("/me/friends", params={"limit": 2}))

    assert [item["username"] for item in first_page["items"]] == ["bob", "carol"]
    assert await list_usernames(alice, "/me/friends", cursor=first_page["nextCursor"]) == ["dave"]
