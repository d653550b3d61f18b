import asyncio
from uuid import uuid4

import pytest

from hereabouts.core.schemas import Position
from tests.support import read_error, read_json

TOKYO = Position(lat=35.68, lng=139.76)


async def test_meetup_lasts_two_hours_in_the_places_zone(meetup):
    assert (meetup["startsAt"], meetup["endsAt"], meetup["timeZone"]) == (
        "2027-01-13T18:00:00+01:00",
        "2027-01-13T20:00:00+01:00",
        "Europe/Rome",
    )


@pytest.mark.parametrize(
    ("local_start", "expected_start", "expected_end"),
    [
        ("2027-07-01T18:00:00", "2027-07-01T18:00:00+02:00", "2027-07-01T20:00:00+02:00"),
        ("2027-03-28T02:30:00", "2027-03-28T03:30:00+02:00", "2027-03-28T05:30:00+02:00"),
        ("2027-10-31T02:30:00", "2027-10-31T02:30:00+02:00", "2027-10-31T03:30:00+01:00"),
    ],
    ids=["summer", "skipped hour", "repeated hour"],
)
async def test_local_start_follows_daylight_saving(
    post_meetup, local_start, expected_start, expected_end
):
    meetup = read_json(await post_meetup(startsAt=None, localStartsAt=local_start))

    assert (meetup["startsAt"], meetup["endsAt"]) == (expected_start, expected_end)


async def test_place_time_has_the_places_offset(alice):
    place = await alice.create_place(position=TOKYO)

    assert read_json(await alice.get(f"/places/{place['id']}/time")) == {
        "time": "2027-01-13T21:00:00+09:00",
        "timeZone": "Asia/Tokyo",
    }


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"startsAt": "2027-01-13T11:59:00Z"}, "meetup_start_past"),
        ({"startsAt": None, "localStartsAt": "2027-01-13T12:30:00"}, "meetup_start_past"),
        ({"startsAt": None, "localStartsAt": "0001-01-01T00:00:00"}, "meetup_start_past"),
        ({"startsAt": None, "localStartsAt": "9999-12-31T23:59:00"}, "meetup_start_too_far"),
        ({"startsAt": "2027-01-13T17:00:00"}, "invalid_input"),
        ({"startsAt": None}, "invalid_input"),
        ({"localStartsAt": "2027-01-14T12:30:00"}, "invalid_input"),
        ({"title": " "}, "invalid_input"),
        ({"title": "x" * 81}, "invalid_input"),
        ({"durationMin": 0}, "invalid_input"),
    ],
)
async def test_invalid_meetup_is_refused(post_meetup, fields, expected_code):
    assert read_error(await post_meetup(**fields)) == (422, expected_code)


async def test_private_place_cannot_hold_a_meetup(alice, post_meetup):
    place = await alice.create_place(visibility="private")

    assert (await post_meetup(placeId=place["id"])).status_code == 404


async def test_retried_creation_returns_the_same_meetup(alice, post_meetup):
    fields = {"id": str(uuid4()), "placeId": (await alice.create_place())["id"]}

    assert read_json(await post_meetup(**fields)) == read_json(await post_meetup(**fields))


async def test_repeated_creation_stores_the_edited_place(alice, post_meetup):
    meetup_id = read_json(await post_meetup())["id"]
    place_id = (await alice.create_place())["id"]

    meetup = read_json(await post_meetup(id=meetup_id, placeId=place_id))

    assert (meetup["id"], meetup["place"]["id"]) == (meetup_id, place_id)


async def test_moving_the_start_keeps_the_duration(alice, meetup_path):
    await alice.patch(meetup_path, json={"durationMin": 30})

    response = await alice.patch(meetup_path, json={"localStartsAt": "2027-01-14T09:00:00"})

    assert read_json(response)["endsAt"] == "2027-01-14T09:30:00+01:00"


async def test_ongoing_meetup_can_be_extended(alice, meetup_path, clock):
    clock.advance(hours=6)

    meetup = read_json(await alice.patch(meetup_path, json={"durationMin": 240}))

    assert (meetup["status"], meetup["endsAt"]) == ("ongoing", "2027-01-13T22:00:00+01:00")


async def test_ended_meetup_cannot_change(alice, meetup_path, clock):
    clock.advance(hours=7)

    assert read_error(await alice.patch(meetup_path, json={})) == (409, "meetup_closed")
    assert read_error(await alice.delete(meetup_path)) == (409, "meetup_closed")


async def test_only_the_host_edits_or_cancels(bob, meetup_path):
    assert read_error(await bob.patch(meetup_path, json={"title": "Mine"})) == (403, "forbidden")
    assert read_error(await bob.delete(meetup_path)) == (403, "forbidden")


async def test_end_in_the_past_needs_a_confirmation(alice, meetup_path, clock):
    clock.advance(hours=6)

    refusal = await alice.patch(meetup_path, json={"durationMin": 30})
    response = await alice.patch(meetup_path, json={"durationMin": 30, "isEndConfirmed": True})

    assert read_error(refusal) == (422, "meetup_end_past")
    assert read_json(response)["status"] == "ended"


async def test_host_has_at_most_10_meetups_that_have_not_ended(alice, meetup, meetup_path):
    body = {"placeId": meetup["place"]["id"], "title": "Walk", "startsAt": meetup["startsAt"]}

    responses = await asyncio.gather(*(alice.post("/meetups", json=body) for _ in range(10)))
    await alice.delete(meetup_path)

    errors = [read_error(response) for response in responses if response.is_error]
    assert errors == [(409, "meetup_limit_reached")]
    assert (await alice.post("/meetups", json=body)).is_success
