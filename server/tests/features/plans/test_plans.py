import pytest

from hereabouts.core.schemas import Position
from tests.assistant_support import ask_assistant, create_places, list_titles
from tests.support import read_error, read_json

ROME = Position(lat=41.8933, lng=12.4829)


@pytest.fixture
async def plan(alice, bob):
    """One day of Bob's four places, from south to north."""
    await create_places(bob, "cafe", "photo", "food", "viewpoint")
    return (await ask_assistant(alice, "plan my day"))["plan"]


def list_stop_ids(plan):
    return [stop["id"] for day in plan["days"] for stop in day["stops"]]


def get_stop_path(plan, index):
    return f"/plans/{plan['id']}/stops/{list_stop_ids(plan)[index]}"


async def test_total_is_stays_plus_travel(plan):
    [day] = plan["days"]

    assert [stop["stayMin"] for stop in day["stops"]] == [45, 30, 90, 45]
    assert (day["travelMin"], day["totalMin"], day["distanceM"]) == (12, 222, 600)


async def test_plan_is_stored_once_and_can_be_deleted(alice, plan):
    await ask_assistant(alice, "plan my day")
    [summary] = read_json(await alice.get("/plans"))["items"]
    assert (summary["id"], summary["dayCount"], summary["stopCount"]) == (plan["id"], 1, 4)
    assert read_json(await alice.get(f"/plans/{plan['id']}")) == plan

    await alice.delete(f"/plans/{plan['id']}")

    assert read_json(await alice.get("/plans"))["items"] == []


async def test_repeated_request_keeps_an_edited_plan(alice, plan):
    await alice.delete(get_stop_path(plan, 0))

    await ask_assistant(alice, "plan my day")

    summaries = read_json(await alice.get("/plans"))["items"]
    assert sorted(summary["stopCount"] for summary in summaries) == [3, 4]


async def test_other_users_cannot_reach_a_plan(bob, plan):
    path, stop_path = f"/plans/{plan['id']}", get_stop_path(plan, 0)

    responses = [
        await bob.get(path),
        await bob.delete(path),
        await bob.delete(stop_path),
        await bob.get(f"{stop_path}/alternatives"),
        await bob.put(f"{path}/stop-order", json={"stopIds": list_stop_ids(plan)}),
    ]

    assert {response.status_code for response in responses} == {404}


async def test_long_request_is_clamped_and_shortened_with_notices(alice):
    await create_places(alice, "cafe", "food")

    answer = await ask_assistant(alice, "plan a month")

    assert (answer["interpretation"]["dayCount"], len(answer["plan"]["days"])) == (14, 2)
    assert answer["notices"] == ["day_count_clamped", "plan_shortened"]


async def test_plan_holds_no_private_or_blocked_place(alice, bob):
    await alice.create_place(title="Public")
    await alice.create_place(title="Private", visibility="private")
    await bob.create_place(title="Blocked")
    await alice.put(f"/users/{bob.id}/block")

    assert list_titles(await ask_assistant(alice, "plan my day")) == ["Public"]


async def test_saved_places_are_planned_wherever_they_are(alice, bob):
    await bob.create_place(title="Unsaved")
    for place in await create_places(bob, "cafe", "food", "viewpoint", position=ROME):
        await alice.put(f"/places/{place['id']}/save")

    answer = await ask_assistant(alice, "Plan a day from my saved places")

    assert (answer["plan"]["cityName"], len(answer["plan"]["days"])) == ("Rome", 1)
    assert list_titles(answer) == ["Spot A", "Spot B", "Spot C"]


async def test_deleted_place_stays_as_an_unavailable_stop(alice, bob, plan):
    await bob.delete(f"/places/{plan['days'][0]['stops'][1]['placeId']}")

    [day] = read_json(await alice.get(f"/plans/{plan['id']}"))["days"]

    assert (day["stops"][1]["place"], day["stops"][1]["placeId"]) == (None, None)
    assert (day["stayMin"], day["stops"][2]["travel"]["distanceM"]) == (180, 400)


async def test_block_hides_the_stops_and_cover_of_a_stored_plan(alice, bob, plan):
    await bob.put(f"/users/{alice.id}/block")

    [day] = read_json(await alice.get(f"/plans/{plan['id']}"))["days"]

    assert [stop["place"] for stop in day["stops"]] == [None] * 4
    assert read_json(await alice.get("/plans"))["items"][0]["photoKey"] is None


async def test_stops_are_reordered(alice, plan):
    stop_ids = list_stop_ids(plan)[::-1]

    response = await alice.put(f"/plans/{plan['id']}/stop-order", json={"stopIds": stop_ids})

    assert list_stop_ids(read_json(response)) == stop_ids


async def test_partial_order_is_refused(alice, plan):
    body = {"stopIds": list_stop_ids(plan)[1:]}

    response = await alice.put(f"/plans/{plan['id']}/stop-order", json=body)

    assert read_error(response) == (409, "stop_order_conflict")


async def test_stop_is_replaced_by_an_alternative_of_its_category(alice, bob, plan):
    _, cafe = await create_places(bob, "nature", "cafe")
    alternatives = read_json(await alice.get(f"{get_stop_path(plan, 0)}/alternatives"))

    response = await alice.put(get_stop_path(plan, 0), json={"placeId": alternatives[0]["id"]})

    assert len(alternatives) == 2
    assert read_json(response)["days"][0]["stops"][0]["placeId"] == cafe["id"]


async def test_replacement_cannot_repeat_a_place(alice, plan):
    body = {"placeId": plan["days"][0]["stops"][1]["placeId"]}

    response = await alice.put(get_stop_path(plan, 0), json=body)

    assert read_error(response) == (409, "place_already_planned")


async def test_replacement_cannot_be_another_users_private_place(alice, carol, plan):
    place = await carol.create_place(visibility="private")

    response = await alice.put(get_stop_path(plan, 0), json={"placeId": place["id"]})

    assert response.status_code == 404


async def test_emptied_day_is_removed_but_the_last_stop_stays(alice):
    await create_places(alice, "cafe", "food")
    plan = (await ask_assistant(alice, "2 days"))["plan"]

    shortened_plan = read_json(await alice.delete(get_stop_path(plan, 0)))

    assert [day["index"] for day in shortened_plan["days"]] == [0]
    assert read_error(await alice.delete(get_stop_path(plan, 1))) == (409, "last_plan_stop")
