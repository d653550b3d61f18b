import pytest

from tests.chat_support import block_user, list_texts, post_message, send_texts
from tests.support import create_friendship, read_json
from tests.trip_support import create_trip


@pytest.fixture
async def shared_list(alice, bob):
    return (await create_trip(alice, bob))[0]


async def add_member(owner, shared_list, user):
    await create_friendship(owner, user)
    (await owner.put(f"/lists/{shared_list['id']}/members/{user.id}")).raise_for_status()


async def test_chat_is_listed_under_the_lists_name_from_its_first_message(alice, bob, shared_list):
    assert read_json(await bob.get("/chats"))["items"] == []
    await send_texts(alice, shared_list["chatId"], "Hello")

    await alice.patch(f"/lists/{shared_list['id']}", json={"name": "Rome"})

    [chat] = read_json(await bob.get("/chats"))["items"]
    assert (chat["kind"], chat["title"], chat["listId"]) == ("list", "Rome", shared_list["id"])
    assert (chat["memberCount"], chat["unreadCount"]) == (2, 1)


async def test_new_member_reads_the_history(alice, carol, shared_list):
    await send_texts(alice, shared_list["chatId"], "Hello")
    assert (await carol.get(f"/chats/{shared_list['chatId']}")).status_code == 404

    await add_member(alice, shared_list, carol)

    assert await list_texts(carol, shared_list["chatId"]) == ["Hello"]


@pytest.mark.parametrize("cause", ["removal", "block", "deletion"])
async def test_chat_is_lost_with_the_list(alice, bob, shared_list, open_socket, cause):
    chat_id, path = shared_list["chatId"], f"/lists/{shared_list['id']}"
    api_socket = await open_socket(bob)

    if cause == "block":
        await block_user(bob, alice)
    else:
        await alice.delete(f"{path}/members/{bob.id}" if cause == "removal" else path)

    assert ("chat", chat_id) in await api_socket.list_changes()
    assert (await bob.get(f"/chats/{chat_id}/messages")).status_code == 404
    assert (await post_message(bob, chat_id, text="Hello")).status_code == 404


async def test_member_in_a_block_with_the_owner_receives_no_message(
    alice, bob, carol, shared_list, open_socket
):
    await add_member(alice, shared_list, carol)
    sockets = [await open_socket(user) for user in (alice, bob)]
    for api_socket in sockets:
        await api_socket.join_chat(shared_list["chatId"])
    await block_user(alice, bob)

    await send_texts(carol, shared_list["chatId"], "Hello")

    assert await sockets[0].receive_texts(1) == ["Hello"]
    assert await sockets[1].list_events("message:new") == []


async def test_blocked_member_is_left_out_of_the_thread_and_count(alice, bob, carol, shared_list):
    await add_member(alice, shared_list, carol)
    await send_texts(carol, shared_list["chatId"], "Hello")

    await block_user(bob, carol)

    assert await list_texts(bob, shared_list["chatId"]) == []
    assert read_json(await bob.get(f"/chats/{shared_list['chatId']}"))["memberCount"] == 2


async def test_chat_remains_when_the_list_is_transferred(alice, bob, shared_list):
    await send_texts(alice, shared_list["chatId"], "From Alice")
    await send_texts(bob, shared_list["chatId"], "From Bob")

    await alice.delete("/me")

    assert await list_texts(bob, shared_list["chatId"]) == ["From Bob"]


async def test_accepted_link_joins_the_chat(alice, carol, shared_list):
    target = {"targetType": "list", "targetId": shared_list["id"]}
    token = read_json(await alice.post("/share-links", json=target))["token"]

    await carol.put(f"/share-links/{token}/acceptance")

    assert (await post_message(carol, shared_list["chatId"], text="Hello")).status_code == 201
