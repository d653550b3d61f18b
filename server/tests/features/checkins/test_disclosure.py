"""Which check-in data other users receive, and when."""

import pytest

from hereabouts.scheduler import run_all_jobs
from tests.features.checkins.support import (
    create_photo_checkin,
    get_detail,
    get_photo_checkin_count,
    list_visitor_photos,
    post_checkin,
)
from tests.support import create_friendship, offset_position, read_json

NOTHING = {"photo_count": 0, "photo_status": 404, "checkin_count": 0, "last_date": None}
EVERYTHING = {"photo_count": 1, "photo_status": 200, "checkin_count": 1, "last_date": "2027-01-13"}


@pytest.fixture
async def place(carol):
    return await carol.create_place()


async def observe_checkin(viewer, place, checkin):
    detail = await get_detail(viewer, place)
    return {
        "photo_count": len(await list_visitor_photos(viewer, place)),
        "photo_status": (await viewer.get(f"/photos/{checkin['photoKey']}")).status_code,
        "checkin_count": detail["checkinCount"],
        "last_date": detail["lastCheckinDate"],
    }


async def list_present_usernames(viewer, place):
    checkins = read_json(await viewer.get(f"/places/{place['id']}/checkins/active"))
    return [checkin["user"]["username"] for checkin in checkins]


async def get_own_active_checkin(user):
    return read_json(await user.get("/me/active-checkin"))["checkin"]


async def test_unshared_checkin_shows_to_others_after_two_hours(alice, bob, carol, place, clock):
    await create_friendship(alice, bob)
    checkin = await create_photo_checkin(alice, place)

    clock.advance(hours=2, seconds=-1)
    assert await observe_checkin(alice, place, checkin) == EVERYTHING
    assert await observe_checkin(bob, place, checkin) == NOTHING
    assert await observe_checkin(carol, place, checkin) == NOTHING
    clock.advance(seconds=1)
    assert await observe_checkin(carol, place, checkin) == EVERYTHING


async def test_shared_checkin_shows_at_once_to_friends_only(alice, bob, carol, place):
    await create_friendship(alice, bob)
    await carol.put(f"/users/{alice.id}/follow")

    checkin = await create_photo_checkin(alice, place, isSharedWithFriends=True)

    assert await observe_checkin(bob, place, checkin) == EVERYTHING
    assert await observe_checkin(carol, place, checkin) == NOTHING


async def test_only_the_author_gets_the_publication_time(alice, bob, place, clock):
    await create_friendship(alice, bob)
    await create_photo_checkin(alice, place, isSharedWithFriends=True)

    assert (await list_visitor_photos(alice, place))[0]["publishAt"] == "2027-01-13T14:00:00Z"
    assert (await list_visitor_photos(bob, place))[0]["publishAt"] is None
    clock.advance(hours=2)
    assert (await list_visitor_photos(alice, place))[0]["publishAt"] is None


async def test_photo_added_later_waits_two_hours_from_its_capture(alice, bob, place, clock):
    checkin = read_json(await post_checkin(alice, place))
    clock.advance(hours=3)
    body = {"photoKey": await alice.upload_photo()}

    read_json(await alice.put(f"/checkins/{checkin['id']}/photo", json=body))

    assert await list_visitor_photos(bob, place) == []
    clock.advance(hours=2)
    assert len(await list_visitor_photos(bob, place)) == 1


async def test_badge_rises_for_others_when_the_photo_appears(alice, bob, place, clock, context):
    await create_photo_checkin(alice, place)

    await run_all_jobs(context)
    assert [await get_photo_checkin_count(user, alice) for user in (alice, bob)] == [1, 0]
    clock.advance(hours=2)
    await run_all_jobs(context)
    assert [await get_photo_checkin_count(user, alice) for user in (alice, bob)] == [1, 1]


@pytest.mark.parametrize("is_later_shared", [True, False])
async def test_later_checkin_ends_the_earlier_one(alice, bob, carol, place, is_later_shared):
    await create_friendship(alice, bob)
    later_place = await carol.create_place(position=offset_position(north_m=900))
    await post_checkin(alice, place, isSharedWithFriends=True)

    await post_checkin(alice, later_place, isSharedWithFriends=is_later_shared)

    assert await list_present_usernames(bob, place) == []
    assert await list_present_usernames(bob, later_place) == ["alice"] * is_later_shared


async def test_queued_checkin_does_not_end_a_later_one(alice, bob, carol, place, clock):
    await create_friendship(alice, bob)
    later_place = await carol.create_place(position=offset_position(north_m=900))
    captured_at = clock.get_time().isoformat()
    clock.advance(minutes=30)
    await post_checkin(alice, later_place, isSharedWithFriends=True)

    read_json(await post_checkin(alice, place, isSharedWithFriends=True, capturedAt=captured_at))

    assert await list_present_usernames(bob, place) == []
    assert await list_present_usernames(bob, later_place) == ["alice"]


async def test_user_sees_the_active_checkin_until_it_expires(alice, place, clock):
    await post_checkin(alice, place, isSharedWithFriends=True)

    checkin = await get_own_active_checkin(alice)
    assert (checkin["place"]["id"], checkin["endsAt"]) == (place["id"], "2027-01-13T14:00:00Z")
    clock.advance(hours=2)
    assert await get_own_active_checkin(alice) is None


async def test_stop_hides_the_whole_checkin_from_friends(alice, bob, place):
    await create_friendship(alice, bob)
    checkin = await create_photo_checkin(alice, place, isSharedWithFriends=True)

    responses = [await alice.delete("/me/active-checkin") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await get_own_active_checkin(alice) is None
    assert await list_present_usernames(bob, place) == []
    assert await observe_checkin(bob, place, checkin) == NOTHING


async def test_removed_follower_no_longer_sees_the_checkin(alice, bob, place):
    await create_friendship(alice, bob)
    await post_checkin(alice, place, isSharedWithFriends=True)

    assert (await alice.delete(f"/me/followers/{bob.id}")).status_code == 204

    profile = read_json(await alice.get(f"/users/{alice.id}"))
    assert (profile["followerCount"], profile["followeeCount"]) == (0, 1)
    assert await list_present_usernames(bob, place) == []
