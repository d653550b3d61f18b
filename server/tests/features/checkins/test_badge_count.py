from dev.jpeg import create_jpeg
from tests.features.checkins.support import (
    create_photo_checkin,
    disclose_checkins,
    get_photo_checkin_count,
    post_gallery_checkin,
)
from tests.support import FLORENCE, START_TIME


async def test_photos_of_both_sources_count_toward_the_places_badge(alice, bob, context):
    place = await alice.create_place()

    await create_photo_checkin(bob, place)
    await post_gallery_checkin(bob, place, create_jpeg(position=FLORENCE, captured_at=START_TIME))
    await disclose_checkins(context)

    assert await get_photo_checkin_count(alice, bob) == 2


async def test_deleted_photo_stops_counting(alice, bob, context):
    place = await alice.create_place()
    checkin = await create_photo_checkin(bob, place)
    await disclose_checkins(context)

    await bob.delete(f"/places/{place['id']}/visitor-photos/{checkin['photoKey']}")

    assert await get_photo_checkin_count(alice, bob) == 0
