import random
from uuid import UUID, uuid4

import pytest
from sqlalchemy import func, insert, select

from hereabouts.core import quadkeys
from hereabouts.core.schemas import Position
from hereabouts.features.map import cells, markers
from hereabouts.features.map.schemas import Viewport
from hereabouts.features.map.service import get_marker_level
from hereabouts.models.map import DirtyMapCell, MapCell
from hereabouts.models.photos import Photo
from hereabouts.models.places import Place
from hereabouts.queries.follows import OwnerScope
from hereabouts.scheduler import run_all_jobs
from tests.aggregates import set_hidden_state
from tests.support import offset_position, read_json

WORLD = {"west": -180, "south": -85, "east": 180, "north": 85, "zoom": 2}
CITY = {"west": 11.2, "south": 43.73, "east": 11.31, "north": 43.81}


async def list_markers(user, params=WORLD):
    result = read_json(await user.get("/places", params=params))
    return [(marker["placeId"], marker["placeCount"]) for marker in result["markers"]]


async def assert_equals_direct_query(context, user, params):
    viewport = Viewport.model_validate(params)
    level = get_marker_level(viewport)
    parameters = markers.build_parameters(
        UUID(user.id), viewport, sorted_cells=quadkeys.list_cells(viewport, level), level=level
    )
    statement = markers.build_marker_statement(OwnerScope.ALL, is_below_leaves=True)
    async with context.session_factory() as session:
        rows = (await session.execute(statement, parameters)).all()

    actual = read_json(await user.get("/places", params=params))["markers"]

    assert [(item["placeId"], item["placeCount"], item["lat"], item["lng"]) for item in actual] == [
        (str(row.place_id), row.place_count, pytest.approx(row.lat), pytest.approx(row.lng))
        for row in rows
    ]


async def count_rows(context, model):
    async with context.session_factory() as session:
        return await session.scalar(select(func.count()).select_from(model))


@pytest.fixture
async def stored_places(context, alice, bob, carol):
    """Alice's loved place and Bob's, in one refreshed cell."""
    places = [await alice.create_place(), await bob.create_place()]
    await carol.put(f"/places/{places[0]['id']}/love")
    await run_all_jobs(context)
    return places


async def test_new_place_shows_before_the_refresh(alice):
    place = await alice.create_place()

    assert await list_markers(alice) == [(place["id"], 1)]


async def test_refresh_empties_the_queue_and_keeps_the_markers(context, carol, stored_places):
    assert await count_rows(context, DirtyMapCell) == 0
    assert await list_markers(carol) == [(stored_places[0]["id"], 2)]


async def test_deleted_representative_is_replaced_before_the_refresh(alice, stored_places):
    await alice.delete(f"/places/{stored_places[0]['id']}")

    assert await list_markers(alice) == [(stored_places[1]["id"], 1)]


async def test_hidden_representative_is_replaced_before_the_refresh(context, carol, stored_places):
    await set_hidden_state(context, stored_places[0], is_hidden=True)

    assert await list_markers(carol) == [(stored_places[1]["id"], 1)]


async def test_blocked_owner_is_neither_shown_nor_counted(alice, carol, stored_places):
    await alice.put(f"/users/{carol.id}/block")

    assert await list_markers(carol) == [(stored_places[1]["id"], 1)]


async def test_cell_of_only_blocked_owners_has_no_marker(alice, bob, carol, stored_places):
    for user in (alice, bob):
        await carol.put(f"/users/{user.id}/block")

    assert await list_markers(carol) == []


@pytest.mark.usefixtures("stored_places")
async def test_deleted_accounts_leave_no_cell(context, alice, bob, carol):
    for user in (alice, bob):
        await user.delete("/me")

    assert await list_markers(carol) == []
    await run_all_jobs(context)
    assert await count_rows(context, MapCell) == 0


async def test_refresh_continues_past_one_batch(context, alice, monkeypatch):
    monkeypatch.setattr(cells, "REFRESH_BATCH_SIZE", 2)
    for index in range(5):
        await alice.create_place(position=offset_position(north_m=index * 1_000))

    await run_all_jobs(context)

    assert await count_rows(context, DirtyMapCell) == 0


async def test_second_worker_skips_a_running_refresh(context, alice):
    async with context.session_factory.begin() as first_session:
        await cells.refresh_dirty_cells(first_session)
        await alice.create_place()
        async with context.session_factory.begin() as second_session:
            await cells.refresh_dirty_cells(second_session)

    assert await count_rows(context, DirtyMapCell) == 1


async def test_markers_equal_the_direct_query_after_each_random_change(context, alice, bob, carol):
    rng = random.Random(7)
    users, categories = [alice, bob, carol], ["cafe", "food"]
    places = []
    for step in range(60):
        user = rng.choice(users)
        if step < 6 or step % 5 == 0:
            position = offset_position(north_m=rng.gauss(0, 700), east_m=rng.gauss(0, 700))
            place = await user.create_place(position=position, category=rng.choice(categories))
            places.append((user, place))
        else:
            owner, place = rng.choice(places)
            path = f"/places/{place['id']}"
            match rng.randrange(8):
                case 0 | 1 | 2:
                    await user.put(f"{path}/love")
                case 3:
                    await user.delete(f"{path}/love")
                case 4:
                    await owner.patch(path, json={"category": rng.choice(categories)})
                case 5:
                    await set_hidden_state(context, place, is_hidden=rng.choice([True, False]))
                case 6:
                    await owner.delete(path)
                case 7:
                    await carol.request(rng.choice(["PUT", "DELETE"]), f"/users/{bob.id}/block")
        if rng.random() < 0.3:
            async with context.session_factory.begin() as session:
                await cells.refresh_dirty_cells(session)
        params = CITY | {"zoom": rng.choice([0, 6, 12, 14])}
        await assert_equals_direct_query(context, carol, params)
        await assert_equals_direct_query(context, alice, params | {"category": ["cafe"]})


@pytest.mark.parametrize("is_refreshed", [False, True])
async def test_dense_city_does_not_displace_other_markers(context, alice, is_refreshed):
    dense_place = await alice.create_place()
    await copy_place(context, dense_place, copy_count=999)
    lone_place = await alice.create_place(position=Position(lat=41.9, lng=12.5))
    if is_refreshed:
        await run_all_jobs(context)

    italy = {"west": 8, "south": 38, "east": 16, "north": 47, "zoom": 6}
    counts = dict(await list_markers(alice, italy))

    assert counts.pop(lone_place["id"]) == 1
    assert sum(counts.values()) == 1_000


async def copy_place(context, place, *, copy_count):
    async with context.session_factory.begin() as session:
        original = await session.get_one(Place, UUID(place["id"]))
        photo = await session.get_one(Photo, original.photo_key)
        keys = [uuid4() for _ in range(copy_count)]
        await session.execute(
            insert(Photo),
            [
                read_values(photo) | {"key": key, "pixel_hash": None, "upload_id": key}
                for key in keys
            ],
        )
        await session.execute(
            insert(Place), [read_values(original) | {"id": key, "photo_key": key} for key in keys]
        )


def read_values(record):
    columns = (column for column in record.__table__.c if column.computed is None)
    return {column.key: getattr(record, column.key) for column in columns}
