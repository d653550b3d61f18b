import pytest

from tests.chat_support import list_messages, open_accepted_chat, post_message
from tests.support import read_json
from tests.trip_support import create_list_plan, create_trip

KINDS = ["list", "plan", "meetup"]


@pytest.fixture
async def ids(alice, bob):
    """Of a list, its plan and a meetup, which carol may not see."""
    shared_list, [place] = await create_trip(alice, bob, 1)
    body = {"placeId": place["id"], "title": "Dinner", "startsAt": "2027-02-01T12:00:00Z"}
    meetup = read_json(await alice.post("/meetups", json=body | {"audience": "invited"}))
    plan = await create_list_plan(alice, shared_list)
    return {"list": shared_list["id"], "plan": plan["id"], "meetup": meetup["id"]}


async def create_plan_link(user, plan_id):
    target = {"targetType": "plan", "targetId": plan_id}
    return read_json(await user.post("/share-links", json=target))["token"]


@pytest.mark.parametrize("kind", KINDS)
async def test_card_gives_an_outsider_only_the_id(alice, carol, ids, kind):
    chat_id = await open_accepted_chat(alice, carol)

    read_json(await post_message(alice, chat_id, **{f"{kind}Id": ids[kind]}))

    [message] = await list_messages(carol, chat_id)
    assert (message["kind"], message[f"{kind}Id"]) == (kind, ids[kind])
    assert [text for text in ("Florence", "Dinner") if text in str(message)] == []
    assert (await carol.get(f"/{kind}s/{ids[kind]}")).status_code == 404


@pytest.mark.parametrize("kind", KINDS)
async def test_sender_must_see_the_subject(alice, carol, ids, kind):
    chat_id = await open_accepted_chat(carol, alice)

    assert (await post_message(carol, chat_id, **{f"{kind}Id": ids[kind]})).status_code == 404


async def test_message_outlives_its_subject(alice, bob, ids):
    chat_id = await open_accepted_chat(alice, bob)
    await post_message(alice, chat_id, listId=ids["list"])

    await alice.delete(f"/lists/{ids['list']}")

    [message] = await list_messages(bob, chat_id)
    assert (message["kind"], message["listId"]) == ("list", None)


async def test_plan_card_carries_the_senders_link(bob, carol, ids):
    chat_id = await open_accepted_chat(bob, carol)
    token = await create_plan_link(bob, ids["plan"])

    await post_message(bob, chat_id, planId=ids["plan"], linkToken=token)

    [message] = await list_messages(carol, chat_id)
    assert read_json(await carol.get(f"/share-links/{message['linkToken']}"))["placeCount"] == 1


async def test_another_users_link_is_refused(alice, bob, carol, ids):
    chat_id = await open_accepted_chat(bob, carol)
    token = await create_plan_link(alice, ids["plan"])

    response = await post_message(bob, chat_id, planId=ids["plan"], linkToken=token)

    assert response.status_code == 404


async def test_message_has_one_subject(alice, bob, ids):
    chat_id = await open_accepted_chat(alice, bob)

    response = await post_message(alice, chat_id, listId=ids["list"], planId=ids["plan"])

    assert response.status_code == 422
