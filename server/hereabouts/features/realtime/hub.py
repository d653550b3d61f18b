"""One worker's LISTEN connection, and the routing of its events to sockets."""

import asyncio
import contextlib
from collections.abc import AsyncIterator

from pydantic import TypeAdapter

from hereabouts.core import events
from hereabouts.core.area_grid import parse_area_id
from hereabouts.core.database_url import connect_database
from hereabouts.core.error_handlers import log_exception
from hereabouts.features.dependencies import AppContext
from hereabouts.features.realtime.connections import (
    ConnectionRegistry,
    broadcast_event,
    close_connections,
)
from hereabouts.features.realtime.message_relay import MessageRelay
from hereabouts.features.realtime.schemas import (
    AreaTakenEvent,
    CloseCode,
    NotificationNewEvent,
    ResourceChangedEvent,
)

LISTENER_NAME = "hereabouts_listener"
LISTENER_PROBE_INTERVAL_S = 15
LISTENER_TIMEOUT_S = 5
LISTENER_RETRY_DELAY_S = 1

WORKER_EVENT_ADAPTER: TypeAdapter[events.WorkerEvent] = TypeAdapter(events.WorkerEvent)


class SocketHub:
    def __init__(self, context: AppContext) -> None:
        self.context = context
        self.registry = ConnectionRegistry()
        self.relay = MessageRelay(context, self.registry)
        self.is_listening = asyncio.Event()

    @contextlib.asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_retries())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])
            await self.relay.finish_deliveries()

    async def _listen_with_retries(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as exception:
                log_exception(exception)
            # Events are lost while nothing listens, so every client must resynchronize.
            self.is_listening.clear()
            close_connections(self.registry.list_connections(), CloseCode.SERVICE_RESTART)
            await asyncio.sleep(LISTENER_RETRY_DELAY_S)

    async def _listen_until_disconnected(self) -> None:
        listener = await connect_database(
            self.context.settings.database_url,
            settings={"application_name": LISTENER_NAME},
            command_timeout_s=LISTENER_TIMEOUT_S,
        )
        try:
            is_terminated = asyncio.Event()
            listener.add_termination_listener(lambda _: is_terminated.set())
            await listener.add_listener(events.EVENT_CHANNEL, self._handle_notification)
            self.is_listening.set()
            while not is_terminated.is_set():
                try:
                    await asyncio.wait_for(is_terminated.wait(), LISTENER_PROBE_INTERVAL_S)
                except TimeoutError:
                    # A silently dropped TCP connection fails only when it is written to.
                    await listener.execute("SELECT 1")
        finally:
            listener.terminate()

    def _handle_notification(self, _: object, _pid: int, _channel: str, payload: object) -> None:
        match WORKER_EVENT_ADAPTER.validate_json(str(payload)):
            case events.MessageCreated(chat_id=chat_id, sequence=sequence):
                self.relay.schedule_delivery(chat_id, new_sequence=sequence)
            case events.AreaTaken() as event:
                self._send_area_taken(event)
            case events.ResourceChanged() as event:
                self._send_resource_changed(event)
            case events.PushRequested(user_id=user_id, notification_id=notification_id):
                broadcast_event(
                    self.registry.list_user_connections(user_id),
                    NotificationNewEvent(notification_id=notification_id),
                )
            case events.SessionsRevoked(user_id=user_id, session_id=session_id):
                for connection in self.registry.list_user_connections(user_id):
                    if session_id in (None, connection.viewer.session_id):
                        connection.close(CloseCode.UNAUTHORIZED)

    def _send_area_taken(self, event: events.AreaTaken) -> None:
        bounds = parse_area_id(event.area_id).bounds
        for user_id in filter(None, (event.previous_owner_id, event.owner_id)):
            broadcast_event(
                self.registry.list_user_connections(user_id),
                AreaTakenEvent(
                    area_id=event.area_id, bounds=bounds, is_viewer_owner=user_id == event.owner_id
                ),
            )

    def _send_resource_changed(self, event: events.ResourceChanged) -> None:
        for user_id in event.user_ids:
            if connections := self.registry.list_user_connections(user_id):
                broadcast_event(
                    connections,
                    ResourceChangedEvent(
                        resource_type=event.resource_type, resource_id=event.resource_id or user_id
                    ),
                )
