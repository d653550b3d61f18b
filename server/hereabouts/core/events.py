"""Events that cross workers by LISTEN/NOTIFY. They carry ids only and are sent on commit."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "hereabouts_events"


class MessageCreated(BaseModel):
    type: Literal["message_created"] = "message_created"
    chat_id: UUID
    sequence: int


class AreaTaken(BaseModel):
    type: Literal["area_taken"] = "area_taken"
    area_id: str
    owner_id: UUID | None = None


class PushRequested(BaseModel):
    type: Literal["push_requested"] = "push_requested"
    user_id: UUID
    notification_id: UUID


class SessionsRevoked(BaseModel):
    """A `session_id` of None means every session of the user."""

    type: Literal["sessions_revoked"] = "sessions_revoked"
    user_id: UUID
    session_id: UUID | None = None


WorkerEvent = Annotated[
    MessageCreated | AreaTaken | PushRequested | SessionsRevoked, Field(discriminator="type")
]


async def publish_event(session: AsyncSession, event: WorkerEvent) -> None:
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json())))
