import asyncio
import io
import zipfile

import pytest

from tests.chat_support import block_user
from tests.features.checkins.support import post_checkin
from tests.support import create_friendship, offset_position, read_error, read_json
from tests.trip_support import create_list_plan, create_trip, get_plan, list_day_titles


@pytest.fixture
async def shared_list(alice, bob):
    return (await create_trip(alice, bob, 3))[0]


@pytest.fixture
async def plan(bob, shared_list):
    return await create_list_plan(bob, shared_list)


async def test_plan_takes_the_most_voted_places(alice, bob):
    shared_list, places = await create_trip(alice, bob, 7)
    await bob.put(f"/lists/{shared_list['id']}/places/{places[6]['id']}/vote")

    [titles] = list_day_titles(await create_list_plan(alice, shared_list))

    assert sorted(titles) == ["Place 0", "Place 1", "Place 2", "Place 3", "Place 6"]


async def test_each_day_holds_places_that_are_close(alice, bob):
    shared_list, places = await create_trip(alice, bob, 4)
    for place in (places[0], places[3]):
        await bob.put(f"/lists/{shared_list['id']}/places/{place['id']}/vote")

    days = list_day_titles(await create_list_plan(alice, shared_list, day_count=2))

    assert [sorted(day) for day in days] == [["Place 0", "Place 1"], ["Place 2", "Place 3"]]


async def test_list_of_restaurants_keeps_every_place(alice, bob):
    shared_list, _ = await create_trip(alice, bob)
    for index in range(4):
        position = offset_position(east_m=100 * index)
        place = await alice.create_place(title="Trattoria", category="food", position=position)
        await alice.put(f"/lists/{shared_list['id']}/places/{place['id']}")

    assert list_day_titles(await create_list_plan(bob, shared_list)) == [["Trattoria"] * 4]


async def test_plan_is_shorter_than_its_request_when_places_run_out(bob, shared_list):
    assert len((await create_list_plan(bob, shared_list, day_count=14))["days"]) == 3


async def test_empty_list_has_no_plan(alice, bob):
    shared_list, _ = await create_trip(alice, bob)

    response = await alice.post(f"/lists/{shared_list['id']}/plan", json={})

    assert read_error(response) == (409, "list_empty")


async def test_concurrent_requests_make_one_plan(alice, bob, shared_list):
    plans = await asyncio.gather(*(create_list_plan(user, shared_list) for user in (alice, bob)))

    plan_id = read_json(await bob.get(f"/lists/{shared_list['id']}"))["planId"]
    assert [plan["id"] for plan in plans] == [plan_id, plan_id]


async def test_member_has_the_plan_in_the_summaries_and_offline(alice, bob, plan):
    [summary] = read_json(await alice.get("/plans"))["items"]
    [offline_plan] = read_json(await alice.get("/me/offline/plans"))

    assert (summary["id"], summary["name"]) == (plan["id"], "Florence")
    assert [member["id"] for member in offline_plan["members"]] == [alice.id, bob.id]


async def test_edit_reaches_the_members_alone(alice, bob, carol, plan, open_socket):
    sockets = [await open_socket(user) for user in (bob, carol)]

    await alice.patch(f"/plans/{plan['id']}", json={"name": "Saturday"})

    assert [await socket.list_changes() for socket in sockets] == [[("plan", plan["id"])], []]
    assert (await get_plan(bob, plan))["name"] == "Saturday"


@pytest.mark.parametrize("cause", ["removal", "block", "deletion"])
async def test_plan_is_lost_with_the_list(alice, bob, shared_list, plan, open_socket, cause):
    api_socket = await open_socket(bob)
    path = f"/lists/{shared_list['id']}"

    if cause == "block":
        await block_user(alice, bob)
    else:
        await alice.delete(f"{path}/members/{bob.id}" if cause == "removal" else path)

    assert ("plan", plan["id"]) in await api_socket.list_changes()
    assert (await bob.get(f"/plans/{plan['id']}")).status_code == 404
    assert (await bob.patch(f"/plans/{plan['id']}", json={"name": "Mine"})).status_code == 404
    assert read_json(await bob.get("/plans"))["items"] == []


async def test_plan_outlives_the_account_that_made_it(alice, bob, plan):
    await bob.delete("/me")

    assert list_day_titles(await get_plan(alice, plan)) == list_day_titles(plan)


async def test_deleted_plan_can_be_made_again(alice, shared_list, plan):
    await alice.delete(f"/plans/{plan['id']}")

    assert (await create_list_plan(alice, shared_list))["id"] != plan["id"]


async def test_name_from_a_blocked_member_is_not_shown(alice, bob, carol, shared_list, plan):
    await create_friendship(alice, carol)
    await alice.put(f"/lists/{shared_list['id']}/members/{carol.id}")
    await carol.patch(f"/plans/{plan['id']}", json={"name": "By Carol"})

    await block_user(bob, carol)

    names = [(await get_plan(user, plan))["name"] for user in (alice, bob)]
    assert names == ["By Carol", "Florence"]


async def test_private_stop_is_unavailable_to_other_members(alice, bob, plan):
    pin = await bob.create_place(title="Hotel", visibility="private")
    await bob.post(f"/plans/{plan['id']}/stops", json={"placeIds": [pin["id"]], "dayIndex": 0})

    [day] = (await get_plan(alice, plan))["days"]
    with zipfile.ZipFile(io.BytesIO((await alice.get("/me/export")).content)) as archive:
        export = b"".join(map(archive.read, archive.namelist())).decode("latin-1")

    assert list_day_titles(await get_plan(bob, plan))[0][-1] == "Hotel"
    assert (day["stops"][-1]["placeId"], day["totalMin"]) == (None, plan["days"][0]["totalMin"])
    assert plan["id"] in export
    assert pin["id"] not in export


async def test_checkin_ticks_the_stop_for_the_visitor_alone(alice, bob, plan, open_socket):
    sockets = [await open_socket(user) for user in (alice, bob)]
    plan_before = await get_plan(alice, plan)

    read_json(await post_checkin(bob, plan["days"][0]["stops"][0]["place"]))

    stops = (await get_plan(bob, plan))["days"][0]["stops"]
    assert [stop["isVisited"] for stop in stops] == [True, False, False]
    assert await get_plan(alice, plan) == plan_before
    changes = [await socket.list_changes() for socket in sockets]
    assert [("plan", plan["id"]) in items for items in changes] == [False, True]


@pytest.mark.parametrize(("hours", "is_visited"), [(1, True), (24, False)])
async def test_earlier_checkin_counts_on_the_same_day_only(alice, bob, clock, hours, is_visited):
    shared_list, [place] = await create_trip(alice, bob, 1)
    read_json(await post_checkin(bob, place))
    clock.advance(hours=hours)

    plan = await create_list_plan(bob, shared_list)

    assert plan["days"][0]["stops"][0]["isVisited"] is is_visited
