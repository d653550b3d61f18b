from uuid import UUID, uuid4

from sqlalchemy import text

from hereabouts.core.events import PushRequested, publish_event
from hereabouts.features.realtime import handlers
from hereabouts.features.realtime.hub import LISTENER_NAME
from tests.chat_support import list_texts, send_texts
from tests.support import FLORENCE


async def test_sent_message_is_acknowledged_and_delivered(open_socket, alice, bob, chat_id):
    sender, receiver = await open_socket(alice), await open_socket(bob)
    await receiver.join_chat(chat_id)
    acknowledgement = await sender.send_message(chat_id, text="Hello")
    event = await receiver.receive_event()
    assert (acknowledgement["type"], event["type"]) == ("message:sent", "message:new")
    assert event["message"]["id"] == acknowledgement["receipt"]["id"]
    assert (event["message"]["text"], event["message"]["sender"]["username"]) == ("Hello", "alice")


async def test_join_replays_messages_after_since_then_continues(open_socket, alice, bob, chat_id):
    await send_texts(alice, chat_id, "one", "two", "three")
    socket = await open_socket(bob)
    await socket.join_chat(chat_id, since=1)
    await send_texts(alice, chat_id, "four")
    assert await socket.receive_texts(3) == ["two", "three", "four"]


async def test_join_reports_a_gap_beyond_the_replay_limit(
    open_socket, alice, bob, chat_id, monkeypatch
):
    monkeypatch.setattr(handlers, "MAX_REPLAYED_MESSAGE_COUNT", 1)
    await send_texts(alice, chat_id, "one", "two", "three")
    socket = await open_socket(bob)
    assert (await socket.join_chat(chat_id, since=0))["since"] == 2
    assert await socket.receive_texts(1) == ["three"]


async def test_since_beyond_the_last_message_skips_nothing(open_socket, alice, bob, chat_id):
    socket = await open_socket(bob)
    await socket.join_chat(chat_id, since=99)
    await send_texts(alice, chat_id, "one")
    assert await socket.receive_texts(1) == ["one"]


async def test_member_who_left_the_thread_gets_only_an_update(open_socket, alice, bob, chat_id):
    socket = await open_socket(bob)
    await socket.join_chat(chat_id)
    await socket.send_event("chat:leave", chatId=chat_id)
    assert await socket.has_no_queued_event()
    await send_texts(alice, chat_id, "Hello")
    assert await socket.receive_event() == {"type": "chat:updated", "chatId": chat_id}


async def test_resend_on_a_new_socket_stores_one_message(open_socket, alice, chat_id):
    content = {"text": "Hello", "clientMessageId": str(uuid4())}
    for _ in range(2):
        await (await open_socket(alice)).send_message(chat_id, **content)
    assert await list_texts(alice, chat_id) == ["Hello"]


async def test_area_taken_names_the_area(open_socket, alice):
    socket = await open_socket(alice)
    place = await alice.create_place()
    [event] = await socket.list_events("area:taken")
    assert event["areaId"] == place["areaId"]
    assert event["bounds"]["south"] <= FLORENCE.lat < event["bounds"]["north"]


async def test_push_reaches_only_its_user(context, open_socket, alice, bob):
    alice_socket, bob_socket = await open_socket(alice), await open_socket(bob)
    event = PushRequested(user_id=UUID(alice.id), notification_id=uuid4())
    async with context.session_factory.begin() as session:
        await publish_event(session, event)
    expected = {"type": "notification:new", "notificationId": str(event.notification_id)}
    assert await alice_socket.receive_event() == expected
    assert await bob_socket.has_no_queued_event()


async def test_lost_listener_closes_sockets_and_recovers(context, open_socket, alice, bob, chat_id):
    socket = await open_socket(bob)
    statement = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )
    async with context.session_factory() as session:
        await session.execute(statement, {"name": LISTENER_NAME})
    assert await socket.wait_for_close_code() == 1012
    await send_texts(alice, chat_id, "missed")
    socket = await open_socket(bob)
    await socket.join_chat(chat_id, since=0)
    await send_texts(alice, chat_id, "live")
    assert await socket.receive_texts(2) == ["missed", "live"]
