"""Events that cross workers by LISTEN/NOTIFY. They carry ids only and are sent on commit."""

from collections.abc import Sequence
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "hereabouts_events"


class ResourceType(StrEnum):
    """The resources from `account` on are the recipient's own, and have the recipient's id."""

    LIST = "list"
    MEETUP = "meetup"
    CHAT = "chat"
    # A chat's earlier messages. It has the chat's id.
    MESSAGES = "messages"
    PLAN = "plan"
    PLACE = "place"
    ACCOUNT = "account"
    INBOX = "inbox"
    SAVES = "saves"
    # Has the id of the place instead, when only one has changed.
    OWN_PLACES = "own_places"
    IMPORTS = "imports"
    FOLLOWS = "follows"
    BLOCKS = "blocks"
    SHARE_LINKS = "share_links"


class ResourceChanged(BaseModel):
    """A `resource_id` of None means each recipient's own id."""

    type: Literal["resource_changed"] = "resource_changed"
    resource_type: ResourceType
    resource_id: UUID | None
    user_ids: list[UUID]


class MessageCreated(BaseModel):
    type: Literal["message_created"] = "message_created"
    chat_id: UUID
    sequence: int


class AreaTaken(BaseModel):
    type: Literal["area_taken"] = "area_taken"
    area_id: str
    owner_id: UUID | None
    previous_owner_id: UUID | None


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
    ResourceChanged | MessageCreated | AreaTaken | PushRequested | SessionsRevoked,
    Field(discriminator="type"),
]


NOTIFY_ALL = select(
    func.pg_notify(EVENT_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


async def publish_events(session: AsyncSession, events: Sequence[WorkerEvent]) -> None:
    if events:
        payloads = [event.model_dump_json() for event in events]
        await session.execute(NOTIFY_ALL, {"payloads": payloads})


async def publish_event(session: AsyncSession, event: WorkerEvent) -> None:
    await publish_events(session, [event])
