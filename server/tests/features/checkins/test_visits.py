"""A visitor's records remain after the place's owner deletes or changes the place."""

from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.jpeg import create_jpeg
from hereabouts.models.checkins import Checkin
from hereabouts.models.photos import Photo
from hereabouts.scheduler import run_all_jobs
from tests.features.checkins.support import (
    create_photo_checkin,
    disclose_checkins,
    get_detail,
    get_photo_checkin_count,
    list_visitor_photos,
    post_gallery_checkin,
)
from tests.support import FLORENCE, START_TIME, read_error, read_json

REMOVALS = {
    "deletion": lambda owner, path: owner.delete(path),
    "made_private": lambda owner, path: owner.patch(path, json={"visibility": "private"}),
    "account_deletion": lambda owner, _: owner.delete("/me"),
}


@pytest.fixture
async def place(alice):
    return await alice.create_place()


@pytest.fixture
async def checkin(bob, place, context):
    """With a photo that everyone can see."""
    checkin = await create_photo_checkin(bob, place)
    await disclose_checkins(context)
    return checkin


async def list_visits(user):
    return read_json(await user.get("/me/visits"))["items"]


def create_gallery_file(captured_at=START_TIME):
    return create_jpeg(position=FLORENCE, captured_at=captured_at)


@pytest.mark.parametrize("removal", REMOVALS)
async def test_visitor_keeps_the_visit_photo_and_badge(
    alice, bob, carol, place, checkin, context, removal
):
    assert (await REMOVALS[removal](alice, f"/places/{place['id']}")).is_success
    await run_all_jobs(context)

    assert await list_visits(bob) == [checkin | {"cityName": "Florence", "place": None}]
    assert [await get_photo_checkin_count(user, bob) for user in (bob, carol)] == [1, 1]
    responses = [await user.get(f"/photos/{checkin['photoKey']}") for user in (bob, carol)]
    assert [response.status_code for response in responses] == [200, 404]


@pytest.mark.parametrize("removal", REMOVALS)
async def test_kept_visit_stores_no_position(alice, place, checkin, context, removal):
    await REMOVALS[removal](alice, f"/places/{place['id']}")

    async with context.session_factory() as session:
        columns = select(Checkin.lat, Checkin.lng, Checkin.distance_m, Photo.lat, Photo.lng)
        assert (await session.execute(columns.join_from(Checkin, Photo))).all() == [(None,) * 5]


async def test_visit_to_a_blocked_owners_place_is_listed_without_it(alice, bob, place, checkin):
    assert (await list_visits(bob))[0]["place"]["id"] == place["id"]

    await alice.put(f"/users/{bob.id}/block")

    assert await list_visits(bob) == [checkin | {"cityName": "Florence", "place": None}]


async def test_owner_earns_no_badge_from_a_deleted_place(alice, place):
    await create_photo_checkin(alice, place)

    await alice.delete(f"/places/{place['id']}")

    assert (await list_visits(alice), await get_photo_checkin_count(alice, alice)) == ([], 0)


async def test_photo_of_a_kept_visit_is_deleted_by_its_author_only(alice, bob, place, checkin):
    await alice.delete(f"/places/{place['id']}")
    path = f"/checkins/{checkin['id']}/photo"

    assert [(await user.delete(path)).status_code for user in (alice, bob)] == [404, 204]
    assert [visit["photoKey"] for visit in await list_visits(bob)] == [None]
    assert await get_photo_checkin_count(alice, bob) == 0


async def test_owner_removes_a_photo_that_its_author_keeps(alice, bob, carol, place, checkin):
    path = f"/places/{place['id']}/visitor-photos/{checkin['photoKey']}"

    assert [(await user.delete(path)).status_code for user in (carol, alice)] == [403, 204]

    assert await list_visitor_photos(carol, place) == []
    responses = [await user.get(f"/photos/{checkin['photoKey']}") for user in (bob, carol)]
    assert [response.status_code for response in responses] == [200, 404]
    assert await get_photo_checkin_count(carol, bob) == 1


async def test_gallery_photo_can_be_removed_and_replaced(alice, bob, place):
    checkin = read_json(await post_gallery_checkin(bob, place, create_gallery_file()))
    path = f"/places/{place['id']}/visitor-photos/{checkin['photoKey']}"

    assert [(await user.delete(path)).status_code for user in (alice, bob)] == [404, 204]
    assert (await get_detail(bob, place))["galleryPhotoKey"] is None
    replacement = read_json(await post_gallery_checkin(bob, place, create_gallery_file()))

    assert replacement["id"] == checkin["id"]
    assert (await get_detail(bob, place))["checkinCount"] == 1


async def test_gallery_photo_from_the_future_is_refused(bob, place):
    file = create_gallery_file(START_TIME + timedelta(hours=2))

    assert read_error(await post_gallery_checkin(bob, place, file)) == (422, "photo_date_in_future")


async def test_gallery_photo_with_the_current_local_time_and_no_offset_passes(bob, place):
    file = create_gallery_file(START_TIME.replace(hour=13, tzinfo=None))

    assert (await post_gallery_checkin(bob, place, file)).status_code == 201


async def test_gallery_photo_is_shown_to_its_author_only(alice, bob, place, context):
    checkin = read_json(await post_gallery_checkin(bob, place, create_gallery_file()))
    await disclose_checkins(context)

    responses = [await user.get(f"/photos/{checkin['photoKey']}") for user in (alice, bob)]

    assert [response.status_code for response in responses] == [404, 200]
    assert await list_visitor_photos(alice, place) == []
