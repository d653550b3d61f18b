"""The socket's events. `ClientEvent` and `ServerEvent` are published in the OpenAPI document."""

from enum import IntEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, RootModel

from hereabouts.core.errors import Problem
from hereabouts.core.events import ResourceType
from hereabouts.core.schemas import ApiModel, Bounds
from hereabouts.features.chats.schemas import (
    ChatMessage,
    MessageCreation,
    MessageReceipt,
    SequenceNumber,
)


class CloseCode(IntEnum):
    NORMAL = 1000
    UNSUPPORTED_DATA = 1003
    POLICY_VIOLATION = 1008
    SERVICE_RESTART = 1012
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401
    AUTH_TIMEOUT = 4408
    REPLACED = 4409


class AuthEvent(ApiModel):
    type: Literal["auth"]
    token: Annotated[str, Field(max_length=2048)]


class PingEvent(ApiModel):
    type: Literal["ping"]


class ChatJoinEvent(ApiModel):
    """`since` is the last sequence that the client holds. Without it, nothing is replayed."""

    type: Literal["chat:join"]
    chat_id: UUID
    since: SequenceNumber | None = None


class ChatLeaveEvent(ApiModel):
    type: Literal["chat:leave"]
    chat_id: UUID


class MessageSendEvent(MessageCreation):
    type: Literal["message:send"]
    chat_id: UUID


class ClientEvent(RootModel[object]):
    root: Annotated[
        AuthEvent | PingEvent | ChatJoinEvent | ChatLeaveEvent | MessageSendEvent,
        Field(discriminator="type"),
    ]


class EventReference(ApiModel):
    """The ids of a client event that an `error` event repeats."""

    chat_id: UUID | None = None
    client_message_id: UUID | None = None


class OutboundEvent(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class AuthOkEvent(OutboundEvent):
    type: Literal["auth:ok"] = "auth:ok"


class PongEvent(OutboundEvent):
    type: Literal["pong"] = "pong"


class ChatJoinedEvent(OutboundEvent):
    """Every message after `since` follows. A `since` above the requested one means a gap."""

    type: Literal["chat:joined"] = "chat:joined"
    chat_id: UUID
    since: int


class ChatUpdatedEvent(OutboundEvent):
    """A chat that this socket has not joined has a new message."""

    type: Literal["chat:updated"] = "chat:updated"
    chat_id: UUID


class MessageNewEvent(OutboundEvent):
    type: Literal["message:new"] = "message:new"
    message: ChatMessage


class MessageSentEvent(OutboundEvent):
    type: Literal["message:sent"] = "message:sent"
    receipt: MessageReceipt


class ResourceChangedEvent(OutboundEvent):
    """The client's copy of the resource is outdated, or the user has lost access to it."""

    type: Literal["resource:changed"] = "resource:changed"
    resource_type: ResourceType
    resource_id: UUID


class AreaTakenEvent(OutboundEvent):
    """Sent to the area's previous owner and to its new one."""

    type: Literal["area:taken"] = "area:taken"
    area_id: str
    bounds: Bounds
    is_viewer_owner: bool


class NotificationNewEvent(OutboundEvent):
    type: Literal["notification:new"] = "notification:new"
    notification_id: UUID


class SocketErrorEvent(OutboundEvent, EventReference):
    type: Literal["error"] = "error"
    problem: Problem


class ServerEvent(RootModel[object]):
    root: Annotated[
        AuthOkEvent
        | PongEvent
        | ChatJoinedEvent
        | ChatUpdatedEvent
        | MessageNewEvent
        | MessageSentEvent
        | ResourceChangedEvent
        | AreaTakenEvent
        | NotificationNewEvent
        | SocketErrorEvent,
        Field(discriminator="type"),
    ]
