from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.events import PushRequested, publish_event


@dataclass(frozen=True)
class PushPayload:
    notification_id: UUID
    type: str
    event_count: int


class PushGateway(Protocol):
    async def register(self, token: str) -> None: ...

    async def send(self, user_id: UUID, payload: PushPayload, *, session: AsyncSession) -> bool:
        """Returns whether the push was delivered. If not, it stays pending and is sent again.

        `session` is the dispatcher's transaction.
        """


class SocketPushGateway:
    """Announces a push on the user's open sockets. The app then claims and confirms it."""

    async def register(self, token: str) -> None:
        """Sockets are addressed by user id, so there is no service to pass `token` to."""

    async def send(self, user_id: UUID, payload: PushPayload, *, session: AsyncSession) -> bool:
        event = PushRequested(user_id=user_id, notification_id=payload.notification_id)
        await publish_event(session, event)
        return False
