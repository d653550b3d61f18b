from datetime import datetime, timedelta

from hereabouts.core.schemas import Position
from tests.features.checkins.support import get_detail, post_checkin


async def test_last_checkin_date_is_the_latest_local_date(alice, bob, clock):
    place = await alice.create_place()
    await post_checkin(bob, place)
    clock.time = datetime.fromisoformat("2027-01-15T23:30Z")
    await post_checkin(bob, place)
    clock.advance(hours=2)

    assert (await get_detail(alice, place))["lastCheckinDate"] == "2027-01-16"


async def test_next_checkin_is_at_local_midnight_for_the_visitor_only(alice, bob):
    place = await alice.create_place()
    await post_checkin(bob, place)

    assert (await get_detail(bob, place))["nextCheckinAt"] == "2027-01-14T00:00:00+01:00"
    assert (await get_detail(alice, place))["nextCheckinAt"] is None


async def test_viewpoint_has_the_sunset_of_today(alice):
    place = await alice.create_place(category="viewpoint")

    expected_time = datetime.fromisoformat("2027-01-13T17:00+01:00")
    assert abs(datetime.fromisoformat(place["sunsetAt"]) - expected_time) < timedelta(minutes=3)


async def test_sunset_is_on_the_local_date(alice):
    auckland = await alice.create_place(position=Position(lat=-36.85, lng=174.76))

    assert auckland["sunsetAt"].startswith("2027-01-14T20:4")


async def test_polar_night_has_no_sunset(alice):
    svalbard = await alice.create_place(position=Position(lat=78.22, lng=15.63))

    assert svalbard["sunsetAt"] is None


async def test_other_categories_have_no_sunset(alice):
    assert (await alice.create_place(category="cafe"))["sunsetAt"] is None
