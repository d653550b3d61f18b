from uuid import UUID

import pytest

from hereabouts.core.schemas import Position
from hereabouts.models.users import User
from tests.features.notifications.support import (
    notify_user,
    parse_local_time,
    report_device,
    run_two_workers,
)
from tests.support import read_error


async def load_user(context, user):
    async with context.session_factory() as session:
        return await session.get_one(User, UUID(user.id))


@pytest.mark.parametrize("time_zone", ["Asia/Saigon", "Asia/Ho_Chi_Minh"])
async def test_zone_alias_has_the_quiet_hours_of_its_zone(
    context, gateway, clock, alice, time_zone
):
    await report_device(alice, time_zone=time_zone)
    # 16:30 in Florence, whose zone an unknown name would fall back to.
    clock.time = parse_local_time("2027-01-13 22:30", "Asia/Ho_Chi_Minh")
    await notify_user(context, alice, "profile_view")
    await run_two_workers(context)
    assert gateway.sent_pushes == []

    clock.time = parse_local_time("2027-01-14 08:00", "Asia/Ho_Chi_Minh")
    await run_two_workers(context)

    assert len(gateway.sent_pushes) == 1


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "", "Europe", "../UTC", "localtime", None])
async def test_unknown_zone_keeps_the_previous_one(context, alice, time_zone):
    await report_device(alice, time_zone="Asia/Tokyo")

    await report_device(alice, time_zone=time_zone)

    assert (await load_user(context, alice)).time_zone == "Asia/Tokyo"


async def test_unknown_first_zone_takes_that_of_the_nearest_city(context, alice):
    await report_device(alice, time_zone="Etc/Unknown")

    assert (await load_user(context, alice)).time_zone == "Europe/Rome"


@pytest.mark.parametrize("report", [{"time_zone": None, "position": None}, {"has_token": False}])
async def test_push_waits_for_a_zone_and_a_token(context, gateway, alice, report):
    await report_device(alice, **report)
    await notify_user(context, alice, "profile_view")
    await run_two_workers(context)
    assert gateway.sent_pushes == []

    await report_device(alice)
    await run_two_workers(context)

    assert len(gateway.sent_pushes) == 1


async def test_position_is_stored_rounded_and_kept_when_absent(context, alice):
    await report_device(alice, position=Position(lat=-18.50449, lng=-70.33833))
    await report_device(alice, position=None)

    user = await load_user(context, alice)
    assert (user.coarse_lat, user.coarse_lng) == (-18.5, -70.34)


async def test_token_moves_to_the_account_that_reported_it_last(context, gateway, alice, bob):
    for user in [alice, bob]:
        await user.patch("/me/device", json={"pushToken": "shared"})

    assert (await load_user(context, alice)).push_token is None
    assert (await load_user(context, bob)).push_token == "shared"
    assert gateway.tokens == ["shared", "shared"]


@pytest.mark.parametrize(
    "body", [{"position": {"lat": 91, "lng": 0}}, {"timeZone": "x" * 65}, {"pushToken": " "}]
)
async def test_invalid_report_is_refused(alice, body):
    assert read_error(await alice.patch("/me/device", json=body)) == (422, "invalid_input")
