import asyncio
import json
from uuid import UUID, uuid4

from websockets.asyncio.client import ClientConnection

from hereabouts.core.events import ResourceType
from hereabouts.features.chats.membership import (
    add_chat_member,
    create_meetup_chat,
    remove_chat_member,
)
from hereabouts.queries.changes import publish_change
from tests.support import read_json

RECEIVE_TIMEOUT_S = 30


async def open_chat(user, peer):
    return read_json(await user.post("/chats", json={"userId": peer.id}))["id"]


async def open_accepted_chat(user, peer):
    """`peer` follows `user`, so the limits of a request do not apply to `user`."""
    assert (await peer.put(f"/users/{user.id}/follow")).status_code == 204
    return await open_chat(user, peer)


async def create_group_chat(context, *users):
    now = context.gateways.clock.get_time()
    async with context.session_factory.begin() as session:
        chat_id = await create_meetup_chat(session, title="Sunset walk", now=now)
        for user in users:
            await add_chat_member(session, chat_id=chat_id, user_id=UUID(user.id), now=now)
    return str(chat_id)


async def remove_member(context, chat_id, user):
    async with context.session_factory.begin() as session:
        await remove_chat_member(session, chat_id=UUID(chat_id), user_id=UUID(user.id))


async def post_message(user, chat_id, **content):
    body = {"clientMessageId": str(uuid4()), **content}
    return await user.post(f"/chats/{chat_id}/messages", json=body)


async def send_texts(user, chat_id, *texts):
    for text in texts:
        read_json(await post_message(user, chat_id, text=text))


async def list_messages(user, chat_id):
    return read_json(await user.get(f"/chats/{chat_id}/messages"))["items"]


async def list_texts(user, chat_id):
    return [message["text"] for message in await list_messages(user, chat_id)]


async def block_user(user, target):
    assert (await user.put(f"/users/{target.id}/block")).status_code == 204


class ApiSocket(ClientConnection):
    async def send_event(self, event_type, **fields):
        await self.send(json.dumps({"type": event_type, **fields}))

    async def receive_any_event(self):
        return json.loads(await asyncio.wait_for(self.recv(), RECEIVE_TIMEOUT_S))

    async def receive_event(self):
        """Skips `resource:changed`, which `list_changes` reads."""
        while (event := await self.receive_any_event())["type"] == "resource:changed":
            pass
        return event

    async def flush_events(self):
        """Returns the events of every earlier commit, which precede a change published now."""
        marker_id = uuid4()
        async with self.user.session_factory.begin() as session:
            await publish_change(
                session, ResourceType.PLAN, marker_id, user_ids=[UUID(self.user.id)]
            )
        events = []
        while (event := await self.receive_any_event()).get("resourceId") != str(marker_id):
            events.append(event)
        return events

    async def list_events(self, event_type):
        return [event for event in await self.flush_events() if event["type"] == event_type]

    async def list_changes(self):
        events = await self.list_events("resource:changed")
        return [(event["resourceType"], event["resourceId"]) for event in events]

    async def request_event(self, event_type, **fields):
        await self.send_event(event_type, **fields)
        return await self.receive_event()

    async def authenticate(self, user):
        assert await self.request_event("auth", token=user.token) == {"type": "auth:ok"}
        self.user = user
        return self

    async def request_answer(self, event_type, **fields):
        """Skips `chat:updated`, which can precede the answer while the chat is not joined."""
        event = await self.request_event(event_type, **fields)
        while event["type"] == "chat:updated":
            event = await self.receive_event()
        return event

    async def join_chat(self, chat_id, **fields):
        return await self.request_answer("chat:join", chatId=chat_id, **fields)

    async def send_message(self, chat_id, **content):
        fields = {"chatId": chat_id, "clientMessageId": str(uuid4()), **content}
        return await self.request_answer("message:send", **fields)

    async def receive_texts(self, count):
        return [(await self.receive_event())["message"]["text"] for _ in range(count)]

    async def has_no_queued_event(self):
        return await self.request_event("ping") == {"type": "pong"}

    async def wait_for_close_code(self):
        await asyncio.wait_for(self.wait_closed(), RECEIVE_TIMEOUT_S)
        return self.close_code
