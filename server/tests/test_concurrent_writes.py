"""Concurrent writes end with no deadlock, and each derived value equals its recomputation."""

import asyncio
import random
from collections import Counter
from contextlib import suppress
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import event, select

from hereabouts.core.error_handlers import get_sqlstate
from hereabouts.core.errors import NotFoundError
from hereabouts.core.schemas import Position
from hereabouts.features.moderation.suspensions import set_suspension
from hereabouts.models.areas import GLOBAL_CITY_ID, Area, AreaScore, RankingScore, WeeklyStat
from hereabouts.models.checkins import Checkin
from hereabouts.models.lists import ListPlace
from hereabouts.models.map import MapCell
from hereabouts.models.meetups import Meetup
from hereabouts.models.notes import Note
from hereabouts.models.places import Love, Place
from hereabouts.models.saves import Save
from hereabouts.models.search import PlaceSearchEntry
from hereabouts.scheduler import run_all_jobs
from tests.aggregates import set_hidden_state
from tests.support import FLORENCE, has_lock_waiter, offset_position, wait_until

POSITIONS = [FLORENCE, offset_position(north_m=1500), Position(lat=41.9, lng=12.5)]
PURPOSES = {"live": "public", "gallery": "private"}
USER_COUNT = 5
ROUND_COUNT = 14
OPERATIONS_PER_ROUND = 9
DEADLOCK_DETECTED = "40P01"


class RandomWriter:
    """Each operation draws its random values when it is created, so that the seed fixes them."""

    def __init__(self, context, create_user, seed):
        self.context, self.create_user, self.random = context, create_user, random.Random(seed)
        self.users, self.places = [], []

    async def send_request(self, user, method, path, body=None):
        response = await user.request(method, path, json=body)
        assert response.status_code < 500, f"{method} {path}: {response.text}"
        return response.json() if response.is_success and response.content else None

    async def create_place(self, user, position):
        """The place gets a note, a list and a meetup, which the other operations use."""
        place = await user.create_place(position=position, note="Go early")
        await user.create_place(position=position, publishDelayMin=120)
        place_id = place["id"]
        notes = await self.send_request(user, "GET", f"/places/{place_id}/notes")
        body = {"name": "Trip", "placeId": place_id}
        shared_list = await self.send_request(user, "POST", "/lists", body)
        body = {"placeId": place_id, "title": "Walk", "startsAt": "2027-06-01T12:00:00Z"}
        meetup = await self.send_request(user, "POST", "/meetups", body)
        for friend in self.users:
            await self.send_request(user, "PUT", f"/lists/{shared_list['id']}/members/{friend.id}")
        ids = {"note_id": notes["items"][0]["id"], "list_id": shared_list["id"]}
        plan = await self.send_request(user, "POST", f"/lists/{shared_list['id']}/plan", {})
        ids |= {"plan_id": plan["id"], "list_chat_id": shared_list["chatId"]}
        self.places.append(place | ids | {"meetup": meetup, "user": user})

    async def create_photo_checkin(self, user, place, source):
        position = Position(lat=place["lat"], lng=place["lng"])
        upload = await user.post_photo(position=position, purpose=PURPOSES[source])
        if upload.is_success:
            body = {"source": source, "accuracyM": 8, **position.model_dump(), **upload.json()}
            await self.send_request(user, "POST", f"/places/{place['id']}/checkins", body)

    async def suspend_and_reinstate(self, user):
        for is_suspended in (True, False):
            async with self.context.session_factory.begin() as session:
                with suppress(NotFoundError):
                    await set_suspension(
                        session,
                        username=user.username,
                        is_suspended=is_suspended,
                        now=user.clock.get_time(),
                    )

    def create_operation(self, place):
        user, owner = self.random.choice(self.users), place["user"]
        path, meetup = f"/places/{place['id']}", place["meetup"]
        list_path, meetup_path = f"/lists/{place['list_id']}", f"/meetups/{meetup['id']}"
        fix = {"source": "live", "accuracyM": 8, "lat": place["lat"], "lng": place["lng"]}
        fix["isSharedWithFriends"] = True
        card = {"clientMessageId": str(uuid4()), "placeId": place["id"]}
        plan_path = f"/plans/{place['plan_id']}"
        plan_card = {"clientMessageId": str(uuid4()), "planId": place["plan_id"]}
        list_meetup = {"placeId": place["id"], "listId": place["list_id"], "title": "Dinner"}
        list_meetup["startsAt"] = "2027-06-02T12:00:00Z"
        requests = [
            *[(user, "PUT", f"{path}/love")] * 4,
            *[(user, "PUT", f"{path}/save")] * 2,
            *[(user, "PUT", f"/notes/{place['note_id']}/reaction", {"emoji": "👍"})] * 2,
            *[(user, "PUT", f"{meetup_path}/attendance")] * 2,
            (user, "DELETE", f"{path}/love"),
            (user, "POST", f"{path}/checkins", fix),
            (user, "POST", f"{path}/notes", {"text": "Quiet"}),
            (user, "PUT", f"{list_path}{path}/vote"),
            (user, "DELETE", f"{meetup_path}/attendance"),
            (user, "POST", f"/chats/{meetup['chatId']}/messages", card),
            (user, "POST", f"/users/{owner.id}/views"),
            (user, "PUT", "/notifications/read", {"until": "2030-01-01T00:00:00Z"}),
            (owner, "PATCH", path, {"title": "Renamed"}),
            (owner, "PATCH", meetup_path, {"durationMin": self.random.randint(15, 99)}),
            (owner, "PATCH", meetup_path, {"audience": self.random.choice(["public", "invited"])}),
            (owner, "POST", f"{meetup_path}/invitations", {"userIds": [user.id]}),
            (owner, "DELETE", f"{meetup_path}/invitations/{user.id}"),
            (user, "POST", "/meetups", list_meetup),
            (owner, "PUT", f"/users/{user.id}/block"),
            (
                user,
                "POST",
                "/reports",
                {"targetType": "user", "targetId": owner.id, "reason": "spam"},
            ),
            (user, "POST", f"/chats/{place['list_chat_id']}/messages", plan_card),
            (user, "POST", f"{plan_path}/stops", {"placeIds": [place["id"]], "dayIndex": 0}),
            (user, "POST", f"{list_path}/plan", {}),
            (user, "DELETE", plan_path),
            (user, "DELETE", f"{list_path}/members/{user.id}"),
            (owner, "DELETE", list_path),
            (owner, "DELETE", path),
            (owner, "PATCH", path, {"visibility": "private"}),
            (owner, "DELETE", f"/notes/{place['note_id']}"),
            (user, "DELETE", "/me/active-checkin"),
            (owner, "DELETE", f"/me/followers/{user.id}"),
            (user, "DELETE", "/me"),
        ]
        index = self.random.randrange(len(requests) + 8)
        if index < len(requests):
            return self.send_request(*requests[index])
        if index < len(requests) + 4:
            return self.create_photo_checkin(user, place, self.random.choice(list(PURPOSES)))
        if index == len(requests) + 4:
            return run_all_jobs(self.context)
        if index == len(requests) + 5:
            return self.suspend_and_reinstate(user)
        return set_hidden_state(self.context, place, is_hidden=self.random.random() < 0.4)

    async def replace_deleted_users(self):
        self.users = [user for user in self.users if (await user.get("/me")).is_success]
        while len(self.users) < USER_COUNT:
            new_user = await self.create_user(f"user_{self.random.getrandbits(32)}")
            for user in self.users:
                await self.send_request(user, "PUT", f"/users/{new_user.id}/follow")
                await self.send_request(new_user, "PUT", f"/users/{user.id}/follow")
            self.users.append(new_user)

    async def run_round(self):
        await self.replace_deleted_users()
        await self.create_place(self.random.choice(self.users), self.random.choice(POSITIONS))
        places = self.random.choices(self.places[-3:], k=OPERATIONS_PER_ROUND)
        # The delayed place becomes due while the other writes run.
        self.context.gateways.clock.advance(hours=2)
        await asyncio.gather(run_all_jobs(self.context), *map(self.create_operation, places))


async def list_rows(session, model, *conditions):
    return (await session.scalars(select(model).where(*conditions))).all()


async def assert_places_match_rows(session):
    places = await list_rows(session, Place)
    love_counts = Counter(row.place_id for row in await list_rows(session, Love))
    checkin_counts = Counter(row.place_id for row in await list_rows(session, Checkin))
    for place in places:
        assert place.love_count == love_counts[place.id]
        assert place.checkin_count == checkin_counts[place.id]
    deleted_ids = [place.id for place in places if place.status == "deleted"]
    for model in (Save, Note, ListPlace):
        assert await list_rows(session, model, model.place_id.in_(deleted_ids)) == []
    active_meetups = await list_rows(session, Meetup, Meetup.cancelled_at.is_(None))
    listed_ids = {place.id for place in places if place.is_listed}
    assert {meetup.place_id for meetup in active_meetups} <= listed_ids
    active_ids = {place.id for place in places if place.status == "active"}
    assert {row.place_id for row in await list_rows(session, PlaceSearchEntry)} == active_ids
    root_cells = await list_rows(session, MapCell, MapCell.level == 0)
    assert sum(cell.place_count for cell in root_cells) == len(listed_ids)


async def assert_scores_match_rows(session):
    places = await list_rows(session, Place, Place.is_listed)
    areas = {area.id: area for area in await list_rows(session, Area)}
    area_scores, weekly_counts, counters = Counter(), Counter(), Counter()
    for place in places:
        points = 10 + place.love_count
        area_scores[place.area_id, place.owner_id] += points
        counters["city", areas[place.area_id].city_id, place.owner_id] += points
        weekly_counts[place.owner_id, place.week_start] += 1
    for area in areas.values():
        scores = {key[1]: score for key, score in area_scores.items() if key[0] == area.id}
        assert scores.get(area.owner_id) == max(scores.values(), default=None)
        assert (area.owner_id is not None) == bool(scores)
        counters["areas", GLOBAL_CITY_ID, area.owner_id] += bool(scores)
    is_counted = Checkin.place_id.in_([place.id for place in places]) | Checkin.place_id.is_(None)
    for checkin in await list_rows(session, Checkin, is_counted, Checkin.photo_key.is_not(None)):
        counters["places", GLOBAL_CITY_ID, checkin.user_id] += 1

    stored_scores = await list_rows(session, AreaScore)
    assert area_scores == {(row.area_id, row.user_id): row.score for row in stored_scores}
    stats = await list_rows(session, WeeklyStat)
    assert weekly_counts == {(row.user_id, row.week_start): row.places_shared for row in stats}
    rankings = await list_rows(session, RankingScore)
    assert counters == Counter({(r.kind, r.city_id, r.user_id): r.score for r in rankings})


@pytest.fixture
def sqlstates(context):
    """Of every database error, also one that a request recovers from."""
    recorded = []

    def record_error(error_context):
        recorded.append(get_sqlstate(error_context.original_exception))

    event.listen(context.engine.sync_engine, "handle_error", record_error)
    yield recorded
    event.remove(context.engine.sync_engine, "handle_error", record_error)


@pytest.mark.parametrize("seed", [1, 2, 3])
async def test_mixed_writes_stay_consistent(context, clock, create_user, sqlstates, seed):
    writer = RandomWriter(context, create_user, seed)

    for _ in range(ROUND_COUNT):
        await writer.run_round()
        clock.advance(days=1)
        await run_all_jobs(context)

        async with context.session_factory() as session:
            await assert_places_match_rows(session)
            await assert_scores_match_rows(session)
    assert DEADLOCK_DETECTED not in sqlstates


async def test_writers_of_one_area_wait_without_a_connection(context, alice, create_user):
    place = await alice.create_place()
    users = [await create_user(f"user_{index}") for index in range(2 * context.engine.pool.size())]

    async with context.session_factory.begin() as session:
        await session.execute(select(Area).with_for_update())
        loves = asyncio.gather(*(user.put(f"/places/{place['id']}/love") for user in users))
        await wait_until(partial(has_lock_waiter, session))
        for _ in range(5):
            assert (await alice.get("/me")).status_code == 200

    assert {response.status_code for response in await loves} == {204}
