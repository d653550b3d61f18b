"""Each test stores what version 0.1.0 would have, and then runs the step of `migrate`."""

from datetime import UTC, date, datetime

import pytest
from sqlalchemy import delete, select, update

from hereabouts.core.errors import ServiceUnavailableError
from hereabouts.core.schemas import Position
from hereabouts.features.places.relocation import (
    RELOCATION_STEP,
    require_current_locations,
    update_stored_locations,
)
from hereabouts.models.areas import Area, RankingKind, RankingScore, WeeklyStat
from hereabouts.models.cities import versions
from hereabouts.models.meetups import Meetup
from hereabouts.models.places import Place
from hereabouts.models.plans import Plan
from tests.aggregates import create_places, list_ranks
from tests.support import read_json

VALENCA = Position(lat=42.0308, lng=-8.6441)
TUI_ID = 3107364


@pytest.fixture
def execute(context):
    async def execute_statements(*statements):
        async with context.session_factory.begin() as session:
            for statement in statements:
                await session.execute(statement)

    return execute_statements


@pytest.fixture
def relocate_from_tui(context, execute):
    async def relocate():
        await execute(
            update(Place).values(city_id=TUI_ID, city_name="Tui", time_zone="Europe/Madrid"),
            update(Area).values(city_id=TUI_ID),
            update(RankingScore).filter_by(kind=RankingKind.CITY).values(city_id=TUI_ID),
            update(Plan).values(city_name="Tui"),
            update(Meetup).values(time_zone="Europe/Madrid"),
            delete(versions).filter_by(step=RELOCATION_STEP),
        )
        async with context.session_factory.begin() as session:
            await update_stored_locations(session)

    return relocate


@pytest.mark.parametrize("visibility", ["public", "private"])
async def test_place_gets_its_town_and_time_zone(alice, relocate_from_tui, visibility):
    place = await alice.create_place(position=VALENCA, visibility=visibility)

    await relocate_from_tui()

    place = read_json(await alice.get(f"/places/{place['id']}"))
    assert (place["cityName"], place["timeZone"]) == ("Valença", "Europe/Lisbon")


async def test_city_ranking_moves_with_its_order_of_ties(context, alice, bob, relocate_from_tui):
    for user in sorted([alice, bob], key=lambda user: user.id, reverse=True):
        await create_places(user, 2, position=VALENCA)
    async with context.session_factory() as session:
        path = f"/rankings/cities/{await session.scalar(select(Area.city_id))}"
    expected_ranks = await list_ranks(alice, path)

    await relocate_from_tui()

    assert [score for _, _, score in expected_ranks] == [20, 20]
    assert await list_ranks(alice, path) == expected_ranks
    assert await list_ranks(bob, f"/rankings/cities/{TUI_ID}") == [(None, "bob", 0)]


async def test_place_moves_to_the_week_of_its_time_zone(context, alice, execute, relocate_from_tui):
    await alice.create_place(position=VALENCA)
    # Sunday in Portugal, and Monday in Spain.
    created_at, spanish_week = datetime(2027, 1, 10, 23, 30, tzinfo=UTC), date(2027, 1, 11)
    await execute(
        update(Place).values(created_at=created_at, week_start=spanish_week),
        update(WeeklyStat).values(week_start=spanish_week),
    )

    await relocate_from_tui()

    async with context.session_factory() as session:
        stats = await session.execute(select(WeeklyStat.week_start, WeeklyStat.places_shared))
        assert stats.all() == [(date(2027, 1, 4), 1)]


async def test_plan_gets_the_town_of_its_first_stop(alice, bob, relocate_from_tui):
    await create_places(bob, 3, position=VALENCA)
    read_json(
        await alice.post("/assistant/search", json={"text": "plan a day", **VALENCA.model_dump()})
    )

    await relocate_from_tui()

    assert read_json(await alice.get("/plans"))["items"][0]["cityName"] == "Valença"


async def test_meetup_keeps_its_clock_time_and_duration(context, alice, relocate_from_tui):
    place = await alice.create_place(position=VALENCA)
    # 19:00 in Spain.
    fields = {"title": "Walk", "startsAt": "2027-07-01T17:00:00Z", "durationMin": 120}
    read_json(await alice.post("/meetups", json={"placeId": place["id"], **fields}))

    await relocate_from_tui()

    async with context.session_factory() as session:
        meetup = await session.scalar(select(Meetup))
    assert (meetup.time_zone, meetup.starts_at, meetup.ends_at) == (
        "Europe/Lisbon",
        datetime(2027, 7, 1, 18, tzinfo=UTC),
        datetime(2027, 7, 1, 20, tzinfo=UTC),
    )


async def test_interrupted_migration_is_detected(context):
    async with context.session_factory() as session:
        await require_current_locations(session)
        await session.execute(delete(versions).filter_by(step=RELOCATION_STEP))

        with pytest.raises(ServiceUnavailableError, match="hereabouts migrate"):
            await require_current_locations(session)
