from datetime import UTC, datetime

from hereabouts.core.schemas import Position
from hereabouts.features.rankings import service
from tests.aggregates import create_places, list_ranks
from tests.support import FLORENCE, offset_position, read_json

TOKYO = Position(lat=35.68, lng=139.69)


async def test_weekly_tie_goes_to_whoever_reached_the_count_first(alice, bob, carol):
    await create_places(alice, 1)
    await create_places(bob, 2)
    await create_places(alice, 1)

    ranks = await list_ranks(carol, "/rankings/week")

    assert ranks == [(1, "bob", 2), (2, "alice", 2), (None, "carol", 0)]


async def test_weekly_ranking_has_10_rows_and_then_the_viewer(create_user):
    users = [await create_user(f"user_{index}") for index in range(12)]
    for user in users:
        await create_places(user, 1)

    ranks = await list_ranks(users[11], "/rankings/week")

    assert [rank for rank, _, _ in ranks] == [*range(1, 11), 12]


async def test_place_counts_for_the_week_of_its_own_time_zone(clock, alice, bob):
    # Sunday 17:00 in Florence, Monday 01:00 in Tokyo.
    clock.time = datetime(2027, 1, 17, 16, tzinfo=UTC)
    await alice.create_place()
    await bob.create_place(position=TOKYO)

    rome_ranks = await list_ranks(alice, "/rankings/week", timeZone="Europe/Rome")
    tokyo_ranks = await list_ranks(bob, "/rankings/week", timeZone="Asia/Tokyo")

    assert (rome_ranks, tokyo_ranks) == ([(1, "alice", 1)], [(1, "bob", 1)])


async def test_unknown_time_zone_means_utc(alice):
    await alice.create_place()

    assert await list_ranks(alice, "/rankings/week", timeZone="../Mars") == [(1, "alice", 1)]


async def test_deleted_place_leaves_the_week(alice):
    place = await alice.create_place()

    await alice.delete(f"/places/{place['id']}")

    assert await list_ranks(alice, "/rankings/week") == [(None, "alice", 0)]


async def test_city_ranking_sums_the_area_scores_in_that_city(alice, bob):
    place = await alice.create_place()
    await alice.create_place(position=offset_position(north_m=1200))
    await bob.create_place()
    await create_places(bob, 2, position=TOKYO)
    await bob.put(f"/places/{place['id']}/love")
    city = read_json(await bob.get("/cities/nearest", params=FLORENCE.model_dump()))

    ranks = await list_ranks(bob, f"/rankings/cities/{city['id']}")

    assert ranks == [(1, "alice", 21), (2, "bob", 10)]


async def test_areas_ranking_follows_a_change_of_owner(alice, bob):
    await create_places(alice, 1)
    await create_places(bob, 2)

    assert await list_ranks(alice, "/rankings/areas") == [(1, "bob", 1), (None, "alice", 0)]


async def test_own_rank_counts_higher_scores_and_earlier_ties(monkeypatch, create_user):
    monkeypatch.setattr(service, "ALL_TIME_ROW_COUNT", 1)
    users = [await create_user(f"user_{index}") for index in range(4)]
    for index, user in enumerate([*users, users[0]]):
        await create_places(user, 1, position=offset_position(north_m=2000 * index))

    assert await list_ranks(users[2], "/rankings/areas") == [(1, "user_0", 2), (3, "user_2", 1)]


async def test_blocked_user_keeps_an_anonymous_row(alice, bob):
    await alice.create_place()

    await bob.put(f"/users/{alice.id}/block")

    assert await list_ranks(bob, "/rankings/week") == [(1, None, 1), (None, "bob", 0)]


async def test_weekly_ranking_of_a_city_counts_its_public_places_of_the_week(clock, alice, bob):
    await create_places(bob, 2)
    clock.advance(days=7)
    await create_places(alice, 1)
    await create_places(bob, 2, position=TOKYO)
    await bob.create_place(visibility="private")
    city = read_json(await alice.get("/cities/nearest", params=FLORENCE.model_dump()))

    ranks = await list_ranks(bob, "/rankings/week", cityId=city["id"])

    assert ranks == [(1, "alice", 1), (None, "bob", 0)]


async def test_weekly_ranking_of_a_city_ranks_a_viewer_below_its_rows(monkeypatch, alice, bob):
    monkeypatch.setattr(service, "WEEKLY_ROW_COUNT", 1)
    await create_places(alice, 1)
    await create_places(bob, 1)
    city = read_json(await alice.get("/cities/nearest", params=FLORENCE.model_dump()))

    ranks = await list_ranks(bob, "/rankings/week", cityId=city["id"])

    assert ranks == [(1, "alice", 1), (2, "bob", 1)]
