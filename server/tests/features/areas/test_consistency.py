"""After random concurrent writes, every stored aggregate equals a recomputation from the rows."""

import asyncio
import random
from collections import Counter

import pytest
from sqlalchemy import select

from hereabouts.core.schemas import Position
from hereabouts.models.areas import GLOBAL_CITY_ID, Area, AreaScore, RankingScore, WeeklyStat
from hereabouts.models.checkins import Checkin
from hereabouts.models.places import Love, Place
from tests.aggregates import set_place_status
from tests.support import FLORENCE, offset_position

POSITIONS = [FLORENCE, offset_position(north_m=1500), Position(lat=41.9, lng=12.5)]
ROUND_COUNT = 10
OPERATIONS_PER_ROUND = 8
OPERATION_WEIGHTS = {"drop": 4, "love": 5, "unlove": 2, "seal": 2, "status": 3, "delete": 1}


class RandomWriter:
    def __init__(self, context, users, seed):
        self.context, self.random = context, random.Random(seed)
        self.users = {user.id: user for user in users}
        self.places = []

    def create_operation(self):
        """Draws every random value before any operation runs, so that the seed fixes them."""
        user = self.random.choice(list(self.users.values()))
        [name] = self.random.choices(list(OPERATION_WEIGHTS), OPERATION_WEIGHTS.values())
        if name == "drop" or not self.places:
            return user.create_place(position=self.random.choice(POSITIONS))
        place = self.random.choice(self.places)
        path = f"/places/{place['id']}"
        if name == "status":
            return set_place_status(self.context, place, self.random.choice(["hidden", "active"]))
        if name == "delete":
            return self.send_request(self.users[place["owner"]["id"]], "DELETE", path)
        if name == "seal":
            return self.create_gallery_checkin(user, place)
        return self.send_request(user, "PUT" if name == "love" else "DELETE", f"{path}/love")

    async def send_request(self, user, method, path, **options):
        response = await user.request(method, path, **options)
        assert response.status_code < 500, response.text

    async def create_gallery_checkin(self, user, place):
        position = Position(lat=place["lat"], lng=place["lng"])
        photo_key = await user.upload_photo(position=position, purpose="private")
        body = {"source": "gallery", "photoKey": photo_key}
        await self.send_request(user, "POST", f"/places/{place['id']}/checkins", json=body)

    async def run_round(self):
        operations = [self.create_operation() for _ in range(OPERATIONS_PER_ROUND)]
        self.places += filter(None, await asyncio.gather(*operations))


async def assert_aggregates_match_rows(session):
    async def list_rows(model, *conditions):
        return (await session.scalars(select(model).where(*conditions))).all()

    places = await list_rows(Place, Place.visibility == "public", Place.status == "active")
    areas = {area.id: area for area in await list_rows(Area)}
    love_counts = Counter(love.place_id for love in await list_rows(Love))
    area_scores, weekly_counts, counters = Counter(), Counter(), Counter()
    for place in places:
        assert place.love_count == love_counts[place.id]
        points = 10 + love_counts[place.id]
        area_scores[place.area_id, place.owner_id] += points
        counters["city", areas[place.area_id].city_id, place.owner_id] += points
        weekly_counts[place.owner_id, place.week_start] += 1
    for area in areas.values():
        scores = {key[1]: score for key, score in area_scores.items() if key[0] == area.id}
        assert scores.get(area.owner_id) == max(scores.values(), default=None)
        assert (area.owner_id is not None) == bool(scores)
        counters["areas", GLOBAL_CITY_ID, area.owner_id] += bool(scores)
    for checkin in await list_rows(Checkin, Checkin.place_id.in_([place.id for place in places])):
        counters["places", GLOBAL_CITY_ID, checkin.user_id] += 1

    assert area_scores == {(r.area_id, r.user_id): r.score for r in await list_rows(AreaScore)}
    assert weekly_counts == {
        (row.user_id, row.week_start): row.places_shared for row in await list_rows(WeeklyStat)
    }
    assert counters == Counter(
        {(row.kind, row.city_id, row.user_id): row.score for row in await list_rows(RankingScore)}
    )


@pytest.mark.parametrize("seed", [1, 2, 3])
async def test_aggregates_match_the_rows_after_concurrent_writes(context, clock, create_user, seed):
    users = [await create_user(f"user_{index}") for index in range(4)]
    writer = RandomWriter(context, users, seed)

    for _ in range(ROUND_COUNT):
        await writer.run_round()
        clock.advance(days=1)

        async with context.session_factory() as session:
            await assert_aggregates_match_rows(session)
