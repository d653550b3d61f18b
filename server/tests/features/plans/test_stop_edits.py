import pytest

from tests.assistant_support import ask_assistant, create_places
from tests.support import read_error, read_json
from tests.trip_support import get_plan, list_day_titles


@pytest.fixture
async def plan(alice, bob):
    await create_places(bob, "cafe", "photo", "food")
    return (await ask_assistant(alice, "plan my day"))["plan"]


async def add_stops(user, plan, places, day_index=0):
    body = {"placeIds": [place["id"] for place in places], "dayIndex": day_index}
    return await user.post(f"/plans/{plan['id']}/stops", json=body)


async def update_stop(user, plan, index, **body):
    stop_id = plan["days"][0]["stops"][index]["id"]
    return await user.patch(f"/plans/{plan['id']}/stops/{stop_id}", json=body)


async def set_start(user, plan, day_index, start_min):
    body = {"dayIndex": day_index, "startMin": start_min}
    return await user.put(f"/plans/{plan['id']}/day-start", json=body)


async def test_added_stops_end_the_day_once(alice, plan):
    pins = [await alice.create_place(title=title, visibility="private") for title in "BA"]

    await add_stops(alice, plan, pins)
    repeated = read_json(await add_stops(alice, plan, pins))

    assert list_day_titles(repeated) == [[*list_day_titles(plan)[0], "B", "A"]]


async def test_other_users_private_place_cannot_be_added(alice, bob, plan):
    pin = await bob.create_place(visibility="private")

    assert (await add_stops(alice, plan, [pin])).status_code == 404


async def test_full_day_refuses_another_stop(alice, plan, monkeypatch):
    monkeypatch.setattr("hereabouts.features.plans.stops.MAX_PLAN_DAY_STOP_COUNT", 3)

    response = await add_stops(alice, plan, [await alice.create_place(visibility="private")])

    assert read_error(response) == (409, "plan_day_stop_limit_reached")


async def test_stop_moves_to_a_new_day_and_back(alice, plan):
    [[first, second, third]] = list_day_titles(plan)

    moved = read_json(await update_stop(alice, plan, 0, dayIndex=1))
    returned = read_json(await update_stop(alice, plan, 0, dayIndex=0))

    assert list_day_titles(moved) == [[second, third], [first]]
    assert list_day_titles(returned) == [[second, third, first]]


async def test_missing_day_is_a_conflict(alice, plan):
    responses = [await update_stop(alice, plan, 0, dayIndex=2), await set_start(alice, plan, 1, 0)]

    assert {read_error(response) for response in responses} == {(409, "plan_day_conflict")}


async def test_clock_times_follow_the_start_and_the_stays(alice, plan):
    await set_start(alice, plan, 0, 14 * 60)

    [day] = read_json(await update_stop(alice, plan, 0, stayMin=60))["days"]

    assert [stop["travel"]["durationMin"] for stop in day["stops"][1:]] == [4, 4]
    assert [stop["arrivalMin"] for stop in day["stops"]] == [840, 904, 938]


async def test_null_start_removes_the_clock_times(alice, plan):
    await set_start(alice, plan, 0, 0)
    assert (await get_plan(alice, plan))["days"][0]["stops"][0]["arrivalMin"] == 0

    assert read_json(await set_start(alice, plan, 0, None)) == plan


async def test_new_day_does_not_inherit_a_removed_days_start(alice, plan):
    await update_stop(alice, plan, 0, dayIndex=1)
    await set_start(alice, plan, 1, 600)
    await update_stop(alice, plan, 0, dayIndex=0)

    days = read_json(await update_stop(alice, plan, 1, dayIndex=1))["days"]

    assert [day["startMin"] for day in days] == [None, None]


@pytest.mark.parametrize("stay_min", [4, 721])
async def test_stay_outside_the_limits_is_refused(alice, plan, stay_min):
    assert (await update_stop(alice, plan, 0, stayMin=stay_min)).status_code == 422


async def test_repeated_request_keeps_a_renamed_plan(alice, plan):
    await alice.patch(f"/plans/{plan['id']}", json={"name": "Birthday"})

    await ask_assistant(alice, "plan my day")

    assert {item["name"] for item in read_json(await alice.get("/plans"))["items"]} == {
        "Birthday",
        None,
    }
