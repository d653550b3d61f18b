import pytest

from hereabouts.core.schemas import Position
from hereabouts.features.notifications import trending
from tests.features.notifications.support import (
    insert_block,
    list_sent_types,
    parse_local_time,
    refuse_notifications,
    report_device,
    run_two_workers,
    set_preference,
)
from tests.support import FLORENCE, list_inbox_entries, offset_position

# Already rounded, so that distances from it are exact.
HOME = Position(lat=43.77, lng=11.26)


@pytest.fixture
async def visitors(create_user):
    return [await create_user(f"visitor{index}") for index in range(3)]


@pytest.fixture(autouse=True)
async def register_alice(context, alice):
    await report_device(alice, position=HOME)


async def love_place(users, place):
    for user in users:
        assert (await user.put(f"/places/{place['id']}/love")).is_success


async def list_trending_ids(context, user):
    await run_two_workers(context)
    return [entry["place"]["id"] for entry in await list_inbox_entries(user, "trending")]


async def test_trending_event_at_night_is_delivered_after_eight(
    context, gateway, clock, alice, bob, visitors
):
    place = await bob.create_place()
    clock.time = parse_local_time("2027-01-13 23:30")

    await love_place(visitors, place)

    assert await list_trending_ids(context, alice) == [place["id"]]
    assert gateway.sent_pushes == []
    clock.time = parse_local_time("2027-01-14 08:00")
    assert await list_trending_ids(context, alice) == [place["id"]]
    assert list_sent_types(gateway) == ["trending"]


async def test_love_save_and_disclosed_checkin_count_once_per_person(context, alice, bob, visitors):
    place = await bob.create_place()
    path = f"/places/{place['id']}"
    await love_place(visitors[:1], place)
    for visitor in visitors[:2]:
        await visitor.put(f"{path}/save")
    assert await list_trending_ids(context, alice) == []

    checkin = {"source": "live", "accuracyM": 8, **FLORENCE.model_dump()}
    await visitors[2].post(f"{path}/checkins", json=checkin)
    assert await list_trending_ids(context, alice) == []
    context.gateways.clock.advance(hours=2)

    assert await list_trending_ids(context, alice) == [place["id"]]


async def test_activity_older_than_a_day_does_not_count(context, clock, alice, bob, visitors):
    place = await bob.create_place()
    await love_place(visitors[:1], place)
    clock.advance(hours=24)

    await love_place(visitors[1:], place)

    assert await list_trending_ids(context, alice) == []


@pytest.mark.parametrize(("distance_m", "expected_count"), [(10_000, 1), (10_010, 0)])
async def test_radius_is_ten_kilometers(context, alice, bob, visitors, distance_m, expected_count):
    place = await bob.create_place(position=offset_position(HOME, north_m=distance_m))

    await love_place(visitors, place)

    assert len(await list_trending_ids(context, alice)) == expected_count


async def test_radius_crosses_the_antimeridian(context, alice, bob, visitors):
    await report_device(alice, position=Position(lat=-16.8, lng=-179.98))
    place = await bob.create_place(position=Position(lat=-16.8, lng=179.98))

    await love_place(visitors, place)

    assert await list_trending_ids(context, alice) == [place["id"]]


async def test_participants_blocked_users_and_opted_out_users_are_skipped(
    context, alice, bob, carol, visitors
):
    for user in [carol, visitors[0]]:
        await report_device(user)
    await insert_block(context, alice, bob)
    await set_preference(carol, "trending", is_enabled=False)

    await love_place(visitors, await bob.create_place())

    for user in [alice, carol, visitors[0]]:
        assert await list_trending_ids(context, user) == []


async def test_no_entry_is_stored_during_a_block(context, alice, bob, visitors):
    await insert_block(context, alice, bob)
    await love_place(visitors, await bob.create_place())
    await run_two_workers(context)

    await alice.delete(f"/users/{bob.id}/block")

    assert await list_inbox_entries(alice, "trending") == []


async def test_user_gets_at_most_three_a_day(context, alice, bob, visitors):
    for _ in range(4):
        await love_place(visitors, await bob.create_place())

    assert len(await list_trending_ids(context, alice)) == 3


async def test_owner_is_not_notified_of_their_own_place(context, alice, visitors):
    await love_place(visitors, await alice.create_place())

    assert await list_trending_ids(context, alice) == []


async def test_every_batch_of_users_is_notified(context, alice, bob, carol, visitors, monkeypatch):
    monkeypatch.setattr(trending, "USERS_PER_STATEMENT", 1)
    await report_device(carol)
    place = await bob.create_place()

    await love_place(visitors, place)

    for user in [alice, carol]:
        assert await list_trending_ids(context, user) == [place["id"]]


async def test_failing_place_blocks_no_other_and_is_retried(context, alice, bob, carol, visitors):
    failing_place, other_place = await bob.create_place(), await bob.create_place()
    await love_place([*visitors, carol], failing_place)
    await love_place(visitors, other_place)

    async with refuse_notifications(context, f"place_id = '{failing_place['id']}'"):
        assert await list_trending_ids(context, alice) == [other_place["id"]]

    assert len(await list_trending_ids(context, alice)) == 2
