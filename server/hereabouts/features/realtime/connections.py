"""One worker's authenticated sockets and the chats that they have joined."""

import asyncio
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from hereabouts.core.limits import MAX_SOCKETS_PER_USER
from hereabouts.features.auth.schemas import Viewer
from hereabouts.features.realtime.schemas import CloseCode, OutboundEvent

# Above the largest replay, which is queued at once.
MAX_QUEUED_BYTES = 1024 * 1024


class Connection:
    """Sending and closing never block, so a slow client delays no other."""

    def __init__(self, viewer: Viewer) -> None:
        self.viewer = viewer
        self.chat_ids: set[UUID] = set()
        # As UTF-8: one emoji makes a `str` take four bytes for each of its characters.
        self._queued_frames: asyncio.Queue[bytes] = asyncio.Queue()
        self._queued_byte_count = 0
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def send_event(self, event: OutboundEvent) -> None:
        self.send_frame(event.model_dump_json())

    def send_frame(self, frame: str) -> None:
        if self.close_code.done():
            return
        content = frame.encode()
        self._queued_byte_count += len(content)
        if self._queued_byte_count > MAX_QUEUED_BYTES:
            self.close(CloseCode.TRY_AGAIN_LATER)
        else:
            self._queued_frames.put_nowait(content)

    async def take_frame(self) -> str:
        content = await self._queued_frames.get()
        self._queued_byte_count -= len(content)
        return content.decode()

    def close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)


@dataclass
class Subscription:
    """`sequence` is the last one that the connection was sent or may not see."""

    sequence: int


class ConnectionRegistry:
    def __init__(self) -> None:
        self._connections_by_user: dict[UUID, list[Connection]] = {}
        self._subscriptions_by_chat: dict[UUID, dict[Connection, Subscription]] = {}

    def add_connection(self, connection: Connection) -> None:
        connections = self._connections_by_user.setdefault(connection.viewer.id, [])
        connections.append(connection)
        # The oldest sockets are the most likely to be dead, so they are closed first.
        close_connections(connections[:-MAX_SOCKETS_PER_USER], CloseCode.REPLACED)

    def remove_connection(self, connection: Connection) -> None:
        for chat_id in list(connection.chat_ids):
            self.remove_subscription(connection, chat_id)
        connections = self._connections_by_user[connection.viewer.id]
        connections.remove(connection)
        if not connections:
            del self._connections_by_user[connection.viewer.id]

    def list_connections(self) -> list[Connection]:
        return [item for items in self._connections_by_user.values() for item in items]

    def list_user_connections(self, user_id: UUID) -> list[Connection]:
        return list(self._connections_by_user.get(user_id, ()))

    def add_subscription(self, connection: Connection, chat_id: UUID, *, since: int) -> None:
        self._subscriptions_by_chat.setdefault(chat_id, {})[connection] = Subscription(since)
        connection.chat_ids.add(chat_id)

    def remove_subscription(self, connection: Connection, chat_id: UUID) -> None:
        if chat_id not in connection.chat_ids:
            return
        connection.chat_ids.remove(chat_id)
        subscriptions = self._subscriptions_by_chat[chat_id]
        del subscriptions[connection]
        if not subscriptions:
            del self._subscriptions_by_chat[chat_id]

    def copy_subscriptions(self, chat_id: UUID) -> dict[Connection, Subscription]:
        return dict(self._subscriptions_by_chat.get(chat_id, {}))


def close_connections(connections: Iterable[Connection], code: CloseCode) -> None:
    for connection in connections:
        connection.close(code)


def broadcast_event(connections: Iterable[Connection], event: OutboundEvent) -> None:
    frame = event.model_dump_json()
    for connection in connections:
        connection.send_frame(frame)
