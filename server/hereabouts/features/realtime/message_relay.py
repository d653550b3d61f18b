"""Delivers stored messages to one worker's sockets.

One task per chat reads whatever follows its subscriptions' sequences. Replay and live delivery
are therefore the same operation, and a burst of messages costs one read.
"""

import asyncio
from uuid import UUID

from hereabouts.core.error_handlers import log_exception
from hereabouts.features.dependencies import AppContext
from hereabouts.features.realtime.connections import (
    Connection,
    ConnectionRegistry,
    Subscription,
    close_connections,
)
from hereabouts.features.realtime.recipients import (
    MessageFrames,
    list_recipients,
    load_message_frames,
)
from hereabouts.features.realtime.schemas import ChatUpdatedEvent, CloseCode


class MessageRelay:
    def __init__(self, context: AppContext, registry: ConnectionRegistry) -> None:
        self._context = context
        self._registry = registry
        self._pending_sequences: dict[UUID, set[int]] = {}
        self._tasks: dict[UUID, asyncio.Task[None]] = {}

    def schedule_delivery(self, chat_id: UUID, *, new_sequence: int | None = None) -> None:
        """Without `new_sequence`, only subscriptions that are behind receive anything."""
        sequences = self._pending_sequences.setdefault(chat_id, set())
        if new_sequence is not None:
            sequences.add(new_sequence)
        if chat_id not in self._tasks:
            self._tasks[chat_id] = asyncio.create_task(self._run_deliveries(chat_id))

    async def finish_deliveries(self) -> None:
        await asyncio.gather(*self._tasks.values())

    async def _run_deliveries(self, chat_id: UUID) -> None:
        while chat_id in self._pending_sequences:
            try:
                await self._deliver_messages(chat_id, self._pending_sequences.pop(chat_id))
            except Exception as exception:
                log_exception(exception)
                # The clients reconnect and join again with `since`.
                subscribers = self._registry.copy_subscriptions(chat_id)
                close_connections(subscribers, CloseCode.SERVICE_RESTART)
        del self._tasks[chat_id]

    async def _deliver_messages(self, chat_id: UUID, new_sequences: set[int]) -> None:
        subscriptions = self._registry.copy_subscriptions(chat_id)
        lower_bounds = [subscription.sequence for subscription in subscriptions.values()]
        lower_bounds += [sequence - 1 for sequence in new_sequences]
        if not lower_bounds:
            return
        since = min(lower_bounds)
        now = self._context.gateways.clock.get_time()
        # Both queries must see the same members, blocks and messages.
        async with self._context.snapshot_session_factory() as session:
            recipients = {
                connection: recipient
                for recipient in await list_recipients(
                    session, chat_id=chat_id, since=since, now=now
                )
                for connection in self._registry.list_user_connections(recipient.user_id)
                if connection.viewer.session_id == recipient.session_id
            }
            frames_by_user = await load_message_frames(
                session, chat_id=chat_id, since=since, recipients=list(recipients.values())
            )
        updated_frame = ChatUpdatedEvent(chat_id=chat_id).model_dump_json()
        current_subscriptions = self._registry.copy_subscriptions(chat_id)
        for connection, recipient in recipients.items():
            frames = frames_by_user[recipient.user_id]
            subscription = current_subscriptions.get(connection)
            if subscription is None:
                if not new_sequences.isdisjoint(frames):
                    connection.send_frame(updated_frame)
            # A subscription made during the queries is served by the delivery that it scheduled.
            elif subscription is subscriptions.get(connection):
                send_new_frames(connection, subscription, frames, recipient.last_sequence)
        for connection, subscription in subscriptions.items():
            has_lost_access = connection not in recipients
            if has_lost_access and subscription is current_subscriptions.get(connection):
                self._registry.remove_subscription(connection, chat_id)


def send_new_frames(
    connection: Connection, subscription: Subscription, frames: MessageFrames, last_sequence: int
) -> None:
    for sequence, frame in frames.items():
        if sequence > subscription.sequence:
            connection.send_frame(frame)
    subscription.sequence = last_sequence
