"""Jobs that handle several users at once."""

import pytest

from hereabouts.features.notifications import dispatch
from hereabouts.queries import batches
from hereabouts.scheduler import run_all_jobs
from tests.features.notifications.support import (
    insert_block,
    list_sent_types,
    notify_user,
    parse_local_time,
    refuse_notifications,
    report_device,
    set_preference,
)
from tests.support import list_inbox_entries, offset_position


@pytest.fixture(autouse=True)
async def register_users(context, alice, bob, carol):
    for user in (alice, bob, carol):
        await report_device(user)


def list_recipient_ids(gateway):
    return sorted(str(user_id) for user_id, _ in gateway.sent_pushes)


async def test_area_taken_precedes_older_pushes(context, gateway, clock, alice, bob, carol):
    for user in (alice, bob):
        await notify_user(context, user, "trending")
    clock.advance(minutes=1)
    await notify_user(context, carol, "area_taken")

    await run_all_jobs(context)

    assert list_sent_types(gateway) == ["area_taken", "trending", "trending"]


@pytest.mark.parametrize("constant", [("BATCH_SIZE", 2), ("MAX_BATCH_DURATION_S", 0)])
async def test_users_beyond_a_batch_get_their_push(
    context, gateway, alice, bob, carol, monkeypatch, constant
):
    monkeypatch.setattr(dispatch, *constant)
    for user in (alice, bob, carol):
        await notify_user(context, user, "trending")

    await run_all_jobs(context)

    assert list_recipient_ids(gateway) == sorted([alice.id, bob.id, carol.id])


async def test_each_user_of_a_batch_keeps_their_own_rules(
    context, gateway, create_user, alice, bob, carol
):
    owner, sleeper = await create_user("owner"), await create_user("sleeper")
    place = await owner.create_place()
    for user in (alice, bob, carol, sleeper):
        await notify_user(context, user, "trending", place=place)
    await insert_block(context, owner, alice)
    await set_preference(bob, "trending", is_enabled=False)
    await report_device(sleeper, time_zone="Pacific/Auckland")

    await run_all_jobs(context)

    assert list_recipient_ids(gateway) == [carol.id]


async def test_gateway_failure_delays_only_that_user(context, gateway, clock, alice, bob):
    send = gateway.send

    async def fail_for_alice(user_id, payload, *, session):
        if str(user_id) == alice.id:
            raise ConnectionError
        return await send(user_id, payload, session=session)

    for user in (alice, bob):
        await notify_user(context, user, "trending")
    gateway.send = fail_for_alice

    await run_all_jobs(context)

    assert list_recipient_ids(gateway) == [bob.id]
    gateway.send = send
    clock.advance(seconds=30)
    await run_all_jobs(context)
    assert list_recipient_ids(gateway) == sorted([alice.id, bob.id])


async def test_failing_weekend_batch_blocks_no_other(context, clock, alice, bob, carol):
    await carol.create_place()
    await report_device(bob, position=offset_position(north_m=5_000))
    clock.time = parse_local_time("2027-01-15 17:00")

    async with refuse_notifications(context, f"user_id = '{alice.id}'"):
        await run_all_jobs(context)

    assert [len(await list_inbox_entries(user, "weekend")) for user in (alice, bob)] == [0, 1]


async def test_expired_rows_are_deleted_in_batches(context, clock, alice, monkeypatch):
    monkeypatch.setattr(batches, "DELETION_BATCH_SIZE", 2)
    for _ in range(5):
        await notify_user(context, alice, "trending")
    clock.advance(days=60)
    await notify_user(context, alice, "weekend")

    await run_all_jobs(context)

    assert [entry["type"] for entry in await list_inbox_entries(alice)] == ["weekend"]
