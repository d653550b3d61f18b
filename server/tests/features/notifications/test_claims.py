"""Delivery through a gateway that leaves the claim and the confirmation to the app."""

import asyncio
import json
from dataclasses import replace

import asyncpg
import pytest

from dev.fakes import FakePushGateway
from hereabouts.core.events import EVENT_CHANNEL
from hereabouts.gateways.push import SocketPushGateway
from tests.features.notifications.support import (
    claim_push,
    confirm_push,
    notify_areas_taken,
    notify_user,
    parse_local_time,
    report_device,
    run_two_workers,
)
from tests.support import list_inbox_entries, read_error

pytestmark = pytest.mark.usefixtures("registered_device")


@pytest.fixture
def gateway():
    return FakePushGateway(is_delivered=False)


async def announce_push(context):
    await run_two_workers(context)
    return str(context.gateways.push.sent_pushes[-1][1].notification_id)


async def test_socket_gateway_publishes_the_notification_id(context, alice):
    await notify_user(context, alice, "profile_view")
    payloads = asyncio.Queue()
    listener = await asyncpg.connect(context.settings.database_url)
    await listener.add_listener(EVENT_CHANNEL, lambda *arguments: payloads.put_nowait(arguments[3]))
    gateways = replace(context.gateways, push=SocketPushGateway())

    await run_two_workers(replace(context, gateways=gateways))

    event = json.loads(await asyncio.wait_for(payloads.get(), timeout=10))
    await listener.close()
    assert event == {
        "type": "push_requested",
        "user_id": alice.id,
        "notification_id": (await list_inbox_entries(alice))[0]["id"],
    }


async def test_claim_returns_the_merged_push(context, alice, bob):
    place = await alice.create_place()
    for _ in range(2):
        await notify_user(context, alice, "saved_your_place", actor=bob, place=place)

    push = await claim_push(alice, await announce_push(context))

    assert push["eventCount"] == 2
    assert (push["entry"]["place"]["id"], push["entry"]["actor"]) == (place["id"], None)


async def test_confirmed_push_is_neither_announced_nor_claimed_again(
    context, gateway, clock, alice
):
    await notify_user(context, alice, "profile_view")
    notification_id = await announce_push(context)
    await claim_push(alice, notification_id)

    await confirm_push(alice, notification_id)
    clock.advance(hours=1)
    await run_two_workers(context)

    assert len(gateway.sent_pushes) == 1
    assert await claim_push(alice, notification_id) is None


async def test_unconfirmed_push_is_announced_again_under_its_id(context, gateway, clock, alice):
    for _ in range(2):
        await notify_user(context, alice, "profile_view")
    notification_id = await announce_push(context)
    await claim_push(alice, notification_id)

    clock.advance(minutes=1)

    assert await announce_push(context) == notification_id
    assert len(gateway.sent_pushes) == 2
    assert (await claim_push(alice, notification_id))["eventCount"] == 2


async def test_device_report_ends_the_backoff(context, gateway, alice):
    await notify_user(context, alice, "profile_view")
    await announce_push(context)

    await report_device(alice)
    await run_two_workers(context)

    assert len(gateway.sent_pushes) == 2


async def test_unclaimed_pushes_do_not_count(context, clock, alice):
    for _ in range(4):
        clock.advance(minutes=1)
        await notify_areas_taken(context, alice, 1)
        notification_id = await announce_push(context)

    assert await claim_push(alice, notification_id) is not None


async def test_unconfirmed_claims_cannot_exceed_the_cap(context, clock, alice):
    claimed_ids = set()

    for _ in range(5):
        clock.advance(minutes=1)
        await notify_areas_taken(context, alice, 1)
        entries = await list_inbox_entries(alice)
        pushes = await asyncio.gather(*(claim_push(alice, entry["id"]) for entry in entries))
        claimed_ids |= {push["entry"]["id"] for push in pushes if push}

    assert len(claimed_ids) == 3


async def test_push_announced_by_day_cannot_be_claimed_at_night(context, clock, alice):
    clock.time = parse_local_time("2027-01-13 21:59")
    await notify_user(context, alice, "profile_view")
    notification_id = await announce_push(context)

    clock.advance(minutes=1)

    assert await claim_push(alice, notification_id) is None


async def test_claim_uses_the_zone_that_the_phone_is_in(context, alice):
    await notify_user(context, alice, "profile_view")

    assert await claim_push(alice, await announce_push(context), "Pacific/Auckland") is None


async def test_display_timeout_ends_with_the_day(context, clock, alice):
    clock.time = parse_local_time("2027-01-13 21:59:58")
    await notify_user(context, alice, "profile_view")

    push = await claim_push(alice, await announce_push(context))

    assert push["displayTimeoutMs"] == 2000


async def test_another_user_can_neither_claim_nor_confirm(context, alice, bob):
    await report_device(bob)
    await notify_user(context, alice, "profile_view")
    notification_id = await announce_push(context)
    await claim_push(alice, notification_id)

    assert await claim_push(bob, notification_id) is None
    assert read_error(await confirm_push(bob, notification_id)) == (404, "not_found")


async def test_unclaimed_push_cannot_be_confirmed(context, alice):
    await notify_user(context, alice, "profile_view")

    response = await confirm_push(alice, await announce_push(context))

    assert read_error(response) == (404, "not_found")
