import pytest

from tests.features.checkins.support import get_detail, post_checkin
from tests.support import read_json


@pytest.fixture
async def place(carol):
    return await carol.create_place()


@pytest.fixture
async def friendship(alice, bob):
    assert (await alice.put(f"/users/{bob.id}/follow")).is_success
    assert (await bob.put(f"/users/{alice.id}/follow")).is_success


async def list_active_usernames(user, place):
    checkins = read_json(await user.get(f"/places/{place['id']}/checkins/active"))
    return [checkin["user"]["username"] for checkin in checkins]


async def add_visitor_photo(user, place):
    return read_json(await post_checkin(user, place, photoKey=await user.upload_photo()))[
        "photoKey"
    ]


async def get_photo_page(user, place, **params):
    return read_json(await user.get(f"/places/{place['id']}/visitor-photos", params=params))


@pytest.mark.usefixtures("friendship")
async def test_shared_checkin_is_active_for_2_hours(alice, bob, place, clock):
    await post_checkin(bob, place, isSharedWithFriends=True)

    clock.advance(minutes=119)
    assert await list_active_usernames(alice, place) == ["bob"]
    clock.advance(minutes=1)
    assert await list_active_usernames(alice, place) == []


@pytest.mark.usefixtures("friendship")
async def test_checkin_is_not_shared_by_default(alice, bob, place):
    await post_checkin(bob, place)

    assert await list_active_usernames(alice, place) == []


@pytest.mark.usefixtures("friendship")
async def test_friend_is_listed_once_across_midnight(alice, bob, place, clock):
    clock.advance(hours=10, minutes=50)
    read_json(await post_checkin(bob, place, isSharedWithFriends=True))
    clock.advance(minutes=20)
    read_json(await post_checkin(bob, place, isSharedWithFriends=True))

    assert await list_active_usernames(alice, place) == ["bob"]


async def test_one_way_follow_discloses_no_checkin(alice, bob, place):
    assert (await alice.put(f"/users/{bob.id}/follow")).is_success
    await post_checkin(alice, place, isSharedWithFriends=True)
    await post_checkin(bob, place, isSharedWithFriends=True)

    assert await list_active_usernames(alice, place) == []
    assert await list_active_usernames(bob, place) == []


async def test_visitor_photos_are_paged_by_date(alice, bob, place, clock):
    for _ in range(3):
        await add_visitor_photo(bob, place)
        clock.advance(days=1)

    first_page = await get_photo_page(alice, place, limit=2)
    last_page = await get_photo_page(alice, place, cursor=first_page["nextCursor"])

    dates = [photo["localDate"] for photo in first_page["items"] + last_page["items"]]
    assert dates == ["2027-01-15", "2027-01-14", "2027-01-13"]


async def test_visitor_photo_discloses_no_time(alice, bob, place, clock):
    await add_visitor_photo(bob, place)
    clock.advance(hours=2)

    [photo] = (await get_photo_page(alice, place))["items"]

    assert {name for name, value in photo.items() if value} == {"photoKey", "author", "localDate"}


async def test_deleting_a_visitor_photo_keeps_the_checkin(alice, bob, place, clock):
    photo_key = await add_visitor_photo(bob, place)
    clock.advance(hours=2)

    await bob.delete(f"/places/{place['id']}/visitor-photos/{photo_key}")

    assert (await bob.get(f"/photos/{photo_key}")).status_code == 404
    assert (await get_photo_page(alice, place))["items"] == []
    assert (await get_detail(alice, place))["checkinCount"] == 1
