"""Check-ins that the phone sends late, and photos that follow their check-in."""

from datetime import timedelta
from uuid import uuid4

import pytest

from dev.jpeg import create_jpeg
from tests.support import FLORENCE, read_error, read_json


@pytest.fixture
async def path(alice, clock):
    place = await alice.create_place()
    clock.advance(days=2)
    return f"/places/{place['id']}"


def post_checkin(user, path, *, age=timedelta(), clock_error=timedelta(), **fields):
    sent_at = user.clock.get_time() + clock_error
    times = {"capturedAt": (sent_at - age).isoformat(), "sentAt": sent_at.isoformat()}
    body = {"source": "live", "accuracyM": 8, **FLORENCE.model_dump(), **times, **fields}
    return user.post(f"{path}/checkins", json=body)


def post_late_photo(user, *, age, purpose="checkin"):
    now = user.clock.get_time()
    file = create_jpeg(position=FLORENCE, captured_at=now - age)
    times = {"capturedAt": now - age, "submittedAt": now - age, "sentAt": now}
    return user.post_photo(file, purpose=purpose, **times)


@pytest.mark.parametrize("clock_error", [timedelta(), timedelta(hours=15)])
async def test_checkin_has_the_date_of_its_capture(bob, path, clock_error):
    response = await post_checkin(bob, path, age=timedelta(hours=20), clock_error=clock_error)

    assert read_json(response)["localDate"] == "2027-01-14"


@pytest.mark.parametrize("age", [timedelta(hours=24, seconds=1), timedelta(minutes=-1)])
async def test_capture_outside_the_last_24_hours_is_refused(bob, path, age):
    assert read_error(await post_checkin(bob, path, age=age)) == (422, "checkin_expired")


async def test_retry_on_the_next_day_returns_the_same_checkin(bob, path, clock):
    checkin_id = str(uuid4())
    first = read_json(await post_checkin(bob, path, id=checkin_id))
    clock.advance(days=1)

    assert read_json(await post_checkin(bob, path, id=checkin_id)) == first
    assert read_json(await bob.get(path))["checkinCount"] == 1


async def test_photo_can_be_added_later_on_the_same_day(bob, path, clock):
    checkin = read_json(await post_checkin(bob, path))
    clock.advance(hours=3)
    body = {"photoKey": await bob.upload_photo(purpose="checkin")}

    for _ in range(2):
        read_json(await bob.put(f"/checkins/{checkin['id']}/photo", json=body))

    assert read_json(await bob.get(path))["todayCheckin"]["photoKey"] == body["photoKey"]
    assert read_json(await bob.get(f"/users/{bob.id}/badges"))["photoCheckinCount"] == 1


async def test_photo_can_be_sent_as_late_as_its_checkin(bob, path):
    age = timedelta(hours=20)
    checkin = read_json(await post_checkin(bob, path, age=age))
    body = read_json(await post_late_photo(bob, age=age))

    assert (await bob.put(f"/checkins/{checkin['id']}/photo", json=body)).status_code == 200


async def test_photo_of_another_day_is_refused(bob, path, clock):
    checkin = read_json(await post_checkin(bob, path))
    clock.advance(days=1)
    body = {"photoKey": await bob.upload_photo(purpose="checkin")}

    response = await bob.put(f"/checkins/{checkin['id']}/photo", json=body)

    assert read_error(response) == (422, "checkin_photo_date_mismatch")


async def test_late_checkin_photo_proves_no_place(bob):
    upload = read_json(await post_late_photo(bob, age=timedelta(hours=2)))

    response = await bob.post("/places", json=await bob.build_place_body(**upload))

    assert read_error(response) == (422, "photo_unavailable")


async def test_another_users_checkin_takes_no_photo(bob, carol, path):
    checkin = read_json(await post_checkin(bob, path))
    body = {"photoKey": await carol.upload_photo(purpose="checkin")}

    assert (await carol.put(f"/checkins/{checkin['id']}/photo", json=body)).status_code == 404
