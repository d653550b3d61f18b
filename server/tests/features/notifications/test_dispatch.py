"""Delivery as shipped: the gateway only announces a push, and the app claims and confirms it."""

import random
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import delete

from hereabouts.gateways.push import SocketPushGateway
from hereabouts.models.notifications import PushType
from hereabouts.models.users import User
from tests.features.notifications.support import (
    claim_push,
    confirm_push,
    insert_block,
    notify_areas_taken,
    notify_user,
    parse_local_time,
    report_device,
    run_two_workers,
    set_preference,
)
from tests.support import list_inbox_entries, offset_position

pytestmark = pytest.mark.usefixtures("registered_device")


class FakeApps(SocketPushGateway):
    """The shipped gateway, and the users' open apps, which claim and confirm each push."""

    def __init__(self, users):
        self.users = list(users)
        self.announced_pushes = []
        self.displayed_pushes = []

    async def send(self, user_id, payload, *, session):
        self.announced_pushes.append((str(user_id), payload.notification_id))
        return await super().send(user_id, payload, session=session)

    async def deliver_pushes(self, context):
        """Runs two workers until they announce no further push."""
        await run_two_workers(context)
        while self.announced_pushes:
            announcements, self.announced_pushes = self.announced_pushes, []
            for user_id, notification_id in announcements:
                [user] = [user for user in self.users if user.id == user_id]
                push = await claim_push(user, notification_id, time_zone=None)
                assert push, f"notification {notification_id} was announced but cannot be claimed"
                self.displayed_pushes.append(push)
                assert (await confirm_push(user, notification_id)).status_code == 204
            await run_two_workers(context)

    def list_displayed_ids(self):
        return [push["entry"]["id"] for push in self.displayed_pushes]

    def list_displayed_types(self):
        return [push["entry"]["type"] for push in self.displayed_pushes]


@pytest.fixture
def gateway(alice):
    return FakeApps([alice])


async def count_pushes_at(context, time):
    context.gateways.clock.time = time
    await context.gateways.push.deliver_pushes(context)
    return len(context.gateways.push.displayed_pushes)


async def test_two_workers_deliver_each_push_once(context, gateway, create_user):
    users = [await create_user(f"user{index}") for index in range(8)]
    gateway.users += users
    for user in users:
        await report_device(user)
        await notify_areas_taken(context, user, 2)

    await gateway.deliver_pushes(context)

    notification_ids = gateway.list_displayed_ids()
    assert len(notification_ids) == len(set(notification_ids)) == 16


@pytest.mark.parametrize(
    ("time_zone", "event_time", "morning_date"),
    [
        ("Europe/Rome", "2027-01-13 22:00", "2027-01-14"),
        ("Europe/Rome", "2027-01-14 03:00", "2027-01-14"),
        # Daylight saving starts, then ends, during these nights.
        ("Europe/Rome", "2027-03-27 23:30", "2027-03-28"),
        ("Europe/Rome", "2027-10-30 23:30", "2027-10-31"),
        ("Asia/Kathmandu", "2027-01-13 23:30", "2027-01-14"),
    ],
)
async def test_push_at_night_is_held_until_eight(
    context, clock, alice, time_zone, event_time, morning_date
):
    await report_device(alice, time_zone=time_zone)
    clock.time = parse_local_time(event_time, time_zone)
    morning = parse_local_time(f"{morning_date} 08:00", time_zone)

    await notify_user(context, alice, "profile_view")

    assert await count_pushes_at(context, clock.time) == 0
    assert await count_pushes_at(context, morning - timedelta(seconds=1)) == 0
    assert await count_pushes_at(context, morning) == 1


async def test_held_push_follows_a_change_to_a_western_zone(context, gateway, clock, alice):
    clock.time = parse_local_time("2027-01-14 05:00")
    await notify_user(context, alice, "profile_view")
    await gateway.deliver_pushes(context)

    await report_device(alice, time_zone="America/New_York")

    assert await count_pushes_at(context, parse_local_time("2027-01-14 08:00")) == 0
    new_york_morning = parse_local_time("2027-01-14 08:00", "America/New_York")
    assert await count_pushes_at(context, new_york_morning) == 1


async def test_held_push_is_released_by_a_change_to_a_daytime_zone(context, gateway, clock, alice):
    clock.time = parse_local_time("2027-01-14 03:00")
    await notify_user(context, alice, "profile_view")
    await gateway.deliver_pushes(context)

    await report_device(alice, time_zone="Asia/Tokyo")

    assert await count_pushes_at(context, clock.time) == 1


async def test_fourth_push_waits_until_the_first_is_seven_days_old(context, gateway, clock, alice):
    start = clock.time
    await notify_areas_taken(context, alice, 3)
    await gateway.deliver_pushes(context)
    clock.advance(days=6)

    await notify_areas_taken(context, alice, 1)

    assert await count_pushes_at(context, start + timedelta(days=7, seconds=-1)) == 3
    assert await count_pushes_at(context, start + timedelta(days=7)) == 4


async def test_push_older_than_three_days_is_left_to_the_inbox(context, clock, alice):
    await notify_areas_taken(context, alice, 10)

    assert await count_pushes_at(context, clock.time) == 3
    assert await count_pushes_at(context, clock.time + timedelta(days=7)) == 3
    assert len(await list_inbox_entries(alice)) == 10


async def test_deleting_the_actor_does_not_raise_the_cap(context, gateway, clock, alice, bob):
    for area_id in "abc":
        await notify_user(context, alice, "area_taken", actor=bob, area_id=area_id)
    await gateway.deliver_pushes(context)
    async with context.session_factory.begin() as session:
        await session.execute(delete(User).where(User.id == UUID(bob.id)))

    await notify_areas_taken(context, alice, 1)

    assert await count_pushes_at(context, clock.time) == 3


async def test_area_taken_goes_first(context, gateway, alice):
    for type_name in [
        "profile_view",
        "trending",
        "saved_your_place",
        "area_taken",
        "note_reaction",
    ]:
        await notify_user(context, alice, type_name)

    await gateway.deliver_pushes(context)

    assert gateway.list_displayed_types() == ["area_taken", "note_reaction", "saved_your_place"]


async def test_low_priority_types_leave_one_push_for_the_others(context, gateway, alice):
    for type_name in ["profile_view", "trending", "weekend"]:
        await notify_user(context, alice, type_name)
    await gateway.deliver_pushes(context)

    await notify_areas_taken(context, alice, 1)
    await gateway.deliver_pushes(context)

    assert gateway.list_displayed_types() == ["weekend", "trending", "area_taken"]


async def test_repeats_merge_per_place(context, gateway, alice):
    first_place, second_place = await alice.create_place(), await alice.create_place()
    for place in [first_place, first_place, first_place, second_place]:
        await notify_user(context, alice, "saved_your_place", place=place)

    await gateway.deliver_pushes(context)

    assert sorted(push["eventCount"] for push in gateway.displayed_pushes) == [1, 3]


async def test_type_disabled_after_the_event_is_not_pushed(context, clock, alice):
    await notify_user(context, alice, "profile_view")

    await set_preference(alice, "profile_view", is_enabled=False)

    assert await count_pushes_at(context, clock.time) == 0


async def test_actor_blocked_after_the_event_is_not_pushed(context, clock, alice, bob):
    await notify_user(context, alice, "profile_view", actor=bob)

    await insert_block(context, bob, alice)

    assert await count_pushes_at(context, clock.time) == 0


async def test_place_deleted_after_the_event_is_not_pushed(context, clock, alice, bob):
    place = await bob.create_place()
    await notify_user(context, alice, "trending", place=place)

    await bob.delete(f"/places/{place['id']}")

    assert await count_pushes_at(context, clock.time) == 0


async def test_regained_area_is_not_pushed(context, clock, alice, bob):
    for user in [alice, bob, bob, alice, alice]:
        await user.create_place(position=offset_position(north_m=1))

    assert len(await list_inbox_entries(alice, "area_taken")) == 1
    assert await count_pushes_at(context, clock.time) == 0


async def test_entry_read_in_the_inbox_is_not_pushed(context, clock, alice):
    await notify_user(context, alice, "profile_view")

    await alice.put("/notifications/read", json={"until": clock.time.isoformat()})

    assert await count_pushes_at(context, clock.time) == 0


async def test_signed_out_user_gets_no_push(context, clock, alice):
    await notify_user(context, alice, "profile_view")

    await alice.post("/auth/sign-out")

    assert await count_pushes_at(context, clock.time) == 0


@pytest.mark.parametrize("seed", [1, 2])
async def test_random_events_and_zones_respect_quiet_hours_and_cap(
    context, gateway, clock, alice, seed
):
    generator = random.Random(seed)
    clock.time = parse_local_time("2027-03-10 12:00")
    time_zone, delivery_times = "Europe/Rome", []

    for _ in range(60):
        clock.advance(minutes=generator.randint(1, 24 * 60))
        if generator.random() < 0.2:
            time_zone = generator.choice(["Europe/Rome", "America/New_York", "Pacific/Chatham"])
            await report_device(alice, time_zone=time_zone)
        await notify_user(context, alice, generator.choice(list(PushType)))
        new_count = await count_pushes_at(context, clock.time) - len(delivery_times)
        assert new_count == 0 or 8 <= clock.time.astimezone(ZoneInfo(time_zone)).hour < 22
        delivery_times += [clock.time] * new_count

    assert len(set(gateway.list_displayed_ids())) == len(delivery_times)
    assert len(delivery_times) > 6
    for first, fourth in zip(delivery_times, delivery_times[3:], strict=False):
        assert fourth - first >= timedelta(days=7)
