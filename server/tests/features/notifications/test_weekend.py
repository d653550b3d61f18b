from datetime import timedelta

import pytest

from hereabouts.core.schemas import Position
from tests.features.notifications.support import (
    insert_block,
    list_sent_types,
    parse_local_time,
    report_device,
    run_two_workers,
)
from tests.support import list_inbox_entries

pytestmark = pytest.mark.usefixtures("registered_device")

FRIDAY_EVENING = parse_local_time("2027-01-15 17:00")


async def list_titles_at(context, user, time):
    context.gateways.clock.time = time
    await run_two_workers(context)
    return [entry["place"]["title"] for entry in await list_inbox_entries(user, "weekend")]


async def test_suggestion_arrives_once_on_friday_at_five(context, gateway, alice, bob):
    await bob.create_place(title="Garden")
    assert await list_titles_at(context, alice, FRIDAY_EVENING - timedelta(seconds=1)) == []

    assert await list_titles_at(context, alice, FRIDAY_EVENING) == ["Garden"]
    await bob.create_place(title="Tower")
    await report_device(alice, position=Position(lat=43.8, lng=11.3))

    assert await list_titles_at(context, alice, FRIDAY_EVENING + timedelta(hours=1)) == ["Garden"]
    assert list_sent_types(gateway) == ["weekend"]


async def test_friday_is_that_of_the_users_zone(context, alice, bob):
    await bob.create_place(title="Garden")
    await report_device(alice, time_zone="America/New_York")

    assert await list_titles_at(context, alice, FRIDAY_EVENING) == []
    assert await list_titles_at(context, alice, FRIDAY_EVENING + timedelta(hours=6)) == ["Garden"]


@pytest.mark.parametrize(("delay_hours", "expected"), [(23, ["Garden"]), (24, [])])
async def test_missed_run_is_made_up_for_a_day(context, alice, bob, delay_hours, expected):
    await bob.create_place(title="Garden")

    time = FRIDAY_EVENING + timedelta(hours=delay_hours)

    assert await list_titles_at(context, alice, time) == expected


async def test_most_loved_place_comes_first_and_is_not_repeated(context, alice, bob, carol):
    await bob.create_place(title="Quiet")
    popular_place = await bob.create_place(title="Popular")
    await carol.put(f"/places/{popular_place['id']}/love")

    await list_titles_at(context, alice, FRIDAY_EVENING)

    next_friday = FRIDAY_EVENING + timedelta(days=7)
    assert await list_titles_at(context, alice, next_friday) == ["Quiet", "Popular"]


@pytest.mark.parametrize("is_recipient_blocker", [True, False])
async def test_block_with_the_owner_selects_the_next_place(
    context, alice, bob, carol, is_recipient_blocker
):
    await bob.create_place(title="Garden")
    await bob.put(f"/places/{(await carol.create_place(title='Tower'))['id']}/love")

    await insert_block(context, *((alice, carol) if is_recipient_blocker else (carol, alice)))

    assert await list_titles_at(context, alice, FRIDAY_EVENING) == ["Garden"]


async def test_own_saved_private_blocked_and_distant_places_are_not_suggested(
    context, gateway, alice, bob, carol
):
    await alice.create_place()
    await alice.put(f"/places/{(await bob.create_place())['id']}/save")
    await bob.create_place(visibility="private")
    await bob.create_place(position=Position(lat=41.9, lng=12.5))
    await carol.create_place()
    await insert_block(context, carol, alice)

    assert await list_titles_at(context, alice, FRIDAY_EVENING) == []
    assert gateway.sent_pushes == []
