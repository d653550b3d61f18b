from tests.chat_support import list_texts, send_texts
from tests.support import read_json
from tests.trip_support import create_list_plan, get_plan
from tests.upgrade.release import IDS

LIST_PATH = f"/lists/{IDS['alice_list']}"


async def test_stored_list_has_a_chat_for_its_members(alice, bob, get_user):
    chat_id = read_json(await alice.get(LIST_PATH))["chatId"]

    await send_texts(alice, chat_id, "Hello")

    assert await list_texts(bob, chat_id) == ["Hello"]
    assert (await get_user("dave").get(f"/chats/{chat_id}")).status_code == 404


async def test_stored_list_can_be_planned(alice, bob):
    plan = await create_list_plan(alice, {"id": IDS["alice_list"]})

    assert (await get_plan(bob, plan))["listId"] == IDS["alice_list"]


async def test_stored_plan_takes_a_start_time(bob):
    body = {"dayIndex": 0, "startMin": 540}

    plan = read_json(await bob.put(f"/plans/{IDS['plan']}/day-start", json=body))

    assert plan["days"][0]["startMin"] == 540
