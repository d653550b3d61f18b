"""Delivery at a background wake-up: no socket, so the app lists what to claim."""

import pytest

from tests.features.notifications.support import (
    claim_push,
    confirm_push,
    notify_areas_taken,
    notify_user,
    parse_local_time,
    report_device,
    set_preference,
)
from tests.support import read_json

pytestmark = pytest.mark.usefixtures("registered_device")


async def list_due_ids(user):
    return read_json(await user.get("/notifications/due"))["notificationIds"]


async def deliver_due_pushes(user):
    """Returns the types that a wake-up displays."""
    displayed_types = []
    for notification_id in await list_due_ids(user):
        if push := await claim_push(user, notification_id):
            displayed_types.append(push["entry"]["type"])
            await confirm_push(user, notification_id)
    return displayed_types


async def test_wake_up_delivers_each_due_push_once_by_priority(context, alice):
    await notify_user(context, alice, "profile_view")
    await notify_areas_taken(context, alice, 1)

    assert await deliver_due_pushes(alice) == ["area_taken", "profile_view"]
    assert await list_due_ids(alice) == []


async def test_wake_ups_cannot_exceed_the_cap(context, alice):
    await notify_areas_taken(context, alice, 2)
    await deliver_due_pushes(alice)
    await notify_areas_taken(context, alice, 3)

    assert await deliver_due_pushes(alice) == ["area_taken"]
    assert await list_due_ids(alice) == []


async def test_push_is_not_due_until_the_quiet_hours_end(context, clock, alice):
    today = clock.get_time().date()
    clock.advance(seconds=(parse_local_time(f"{today} 23:30") - clock.get_time()).total_seconds())
    await notify_user(context, alice, "profile_view")
    assert await list_due_ids(alice) == []

    clock.advance(hours=9)

    assert await deliver_due_pushes(alice) == ["profile_view"]


async def test_push_of_a_type_disabled_since_is_not_due(context, alice):
    await notify_user(context, alice, "profile_view")

    await set_preference(alice, "profile_view", is_enabled=False)

    assert await list_due_ids(alice) == []


async def test_push_is_due_only_for_its_user(context, alice, bob):
    await report_device(bob)
    await notify_user(context, alice, "profile_view")

    assert await list_due_ids(bob) == []
