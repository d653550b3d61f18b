from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from dev.jpeg import create_jpeg
from tests.support import FLORENCE, START_TIME, offset_position, read_error


def post_delayed_photo(user, *, submit_min, send_min, clock_error=timedelta()):
    sent_at = START_TIME + clock_error
    submitted_at = sent_at - timedelta(minutes=send_min)
    captured_at = submitted_at - timedelta(minutes=submit_min)
    return user.post_photo(
        create_jpeg(position=FLORENCE, captured_at=captured_at),
        capturedAt=captured_at,
        submittedAt=submitted_at,
        sentAt=sent_at,
    )


async def test_photo_at_both_time_limits_is_accepted(alice):
    assert (await post_delayed_photo(alice, submit_min=5, send_min=30)).status_code == 201


@pytest.mark.parametrize(("submit_min", "send_min"), [(6, 0), (0, 31), (-1, 0), (1, -1)])
async def test_stale_or_future_photo_is_refused(alice, submit_min, send_min):
    response = await post_delayed_photo(alice, submit_min=submit_min, send_min=send_min)

    assert read_error(response) == (422, "photo_capture_expired")


async def test_missing_submit_time_means_the_time_of_receipt(alice):
    response = await alice.post_photo(
        create_jpeg(position=FLORENCE), capturedAt=START_TIME - timedelta(minutes=6)
    )

    assert read_error(response) == (422, "photo_capture_expired")


async def test_wrong_phone_clock_cancels_out(alice):
    response = await post_delayed_photo(
        alice, submit_min=1, send_min=1, clock_error=timedelta(hours=3)
    )

    assert response.status_code == 201


async def test_wrong_phone_date_is_refused(alice):
    response = await post_delayed_photo(
        alice, submit_min=1, send_min=1, clock_error=timedelta(hours=-25)
    )

    assert read_error(response) == (422, "device_clock_invalid")


async def test_exif_time_without_offset_is_not_read_as_utc(alice):
    singapore_time = datetime.fromisoformat("2027-01-13T20:00")

    response = await alice.post_photo(create_jpeg(position=FLORENCE, captured_at=singapore_time))

    assert response.status_code == 201


async def test_exif_time_must_agree_with_the_capture_time(alice):
    jpeg = create_jpeg(position=FLORENCE, captured_at=START_TIME - timedelta(minutes=6))

    assert read_error(await alice.post_photo(jpeg)) == (422, "photo_capture_expired")


@pytest.mark.parametrize("fields", [{"accuracyM": 50.1}, {"isMocked": True}])
async def test_poor_fix_is_refused(alice, fields):
    assert read_error(await alice.post_photo(**fields)) == (422, "location_inaccurate")


@pytest.mark.parametrize("fields", [{"lat": "NaN"}, {"accuracyM": -1}, {"capturedAt": None}])
async def test_invalid_claim_is_refused(alice, fields):
    assert read_error(await alice.post_photo(**fields)) == (422, "invalid_input")


async def test_photo_without_gps_is_refused(alice):
    assert read_error(await alice.post_photo(create_jpeg())) == (422, "photo_location_missing")


async def test_distant_photo_is_refused(alice):
    jpeg = create_jpeg(position=offset_position(north_m=51))

    assert read_error(await alice.post_photo(jpeg)) == (422, "photo_distance_exceeded")


async def test_private_photo_needs_no_proof(alice):
    assert (await alice.post_photo(create_jpeg(), purpose="private")).status_code == 201


async def test_late_retry_returns_the_same_key(alice, clock):
    upload_id = uuid4()
    key = await alice.upload_photo(id=upload_id)
    clock.advance(minutes=20)

    assert await alice.upload_photo(id=upload_id, capturedAt=START_TIME) == key


async def test_another_users_upload_id_is_refused(alice, bob):
    upload_id = uuid4()
    await alice.upload_photo(id=upload_id)

    assert read_error(await bob.post_photo(id=upload_id)) == (409, "id_conflict")
