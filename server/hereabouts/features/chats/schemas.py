from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from hereabouts.core.limits import MAX_MESSAGE_LENGTH
from hereabouts.core.pagination import PageRequest
from hereabouts.core.schemas import ApiModel, RequiredText
from hereabouts.models.chats import ChatKind, MessageKind
from hereabouts.models.places import Category
from hereabouts.queries.summaries import UserSummary

SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]


class ChatScope(StrEnum):
    INBOX = "inbox"
    REQUESTS = "requests"


class ChatPageRequest(PageRequest):
    scope: ChatScope = ChatScope.INBOX


class DirectChatCreation(ApiModel):
    user_id: UUID


class ReadPosition(ApiModel):
    sequence: SequenceNumber


class MessageCreation(ApiModel):
    """Holds exactly one of `text`, `placeId`, `listId`, `planId` and `meetupId`."""

    client_message_id: UUID
    text: Annotated[RequiredText, Field(max_length=MAX_MESSAGE_LENGTH)] | None = None
    place_id: UUID | None = None
    list_id: UUID | None = None
    plan_id: UUID | None = None
    meetup_id: UUID | None = None
    link_token: Annotated[str, Field(pattern=r"^[A-Za-z0-9]{1,64}$")] | None = Field(
        default=None, description="The sender's share link to `planId`, which every reader gets."
    )

    @model_validator(mode="after")
    def check_content(self) -> Self:
        contents = (self.text, self.place_id, self.list_id, self.plan_id, self.meetup_id)
        if sum(content is not None for content in contents) != 1:
            raise ValueError(
                "exactly one of text, placeId, listId, planId and meetupId is required"
            )
        if self.link_token and not self.plan_id:
            raise ValueError("linkToken requires planId")
        return self


class MessageReceipt(ApiModel):
    id: UUID
    chat_id: UUID
    client_message_id: UUID
    sequence: int


class MessagePlace(ApiModel):
    """Has no viewer-specific field, so one serialized message serves a whole chat."""

    id: UUID
    title: str
    category: Category
    lat: float
    lng: float
    photo_key: UUID
    city_name: str


class MeetupTime(ApiModel):
    starts_at: datetime = Field(description="With the offset of the meetup's time zone.")
    ends_at: datetime = Field(description="With the offset of the meetup's time zone.")


class ChatMessage(MessageReceipt):
    """A `place` message has a null `place` when the viewer may not see the place.

    A `list`, `plan` or `meetup` message has only that id, which is null after a deletion. Its own
    route decides what the viewer sees of it.
    """

    sender: UserSummary | None = Field(
        description="Null only for a `meetup_cancelled` line that the host did not cause."
    )
    kind: MessageKind
    text: str | None
    place: MessagePlace | None
    list_id: UUID | None = None
    plan_id: UUID | None = None
    meetup_id: UUID | None = None
    link_token: str | None = None
    meetup_time: MeetupTime | None = Field(description="The new time of a `meetup_moved` line.")
    hidden_reason: str | None = Field(description="Only its sender gets a hidden message.")
    sent_at: datetime


class SendRestriction(StrEnum):
    AWAITING_REPLY = "awaiting_reply"
    FOLLOWED_ONLY = "followed_only"


class ClosedChat(ApiModel):
    """A direct chat whose peer wrote and then blocked the viewer. It holds no profile data."""

    id: UUID
    peer_id: UUID
    message_id: UUID = Field(description="The peer's last message.")
    text: str | None
    sent_at: datetime


class ChatSummary(ApiModel):
    """A `direct` chat has a `peer`; a `meetup` or `list` chat has a `title`."""

    id: UUID
    kind: ChatKind
    title: str | None
    meetup_id: UUID | None
    list_id: UUID | None = None
    peer: UserSummary | None
    member_count: int
    is_request: bool
    send_restriction: SendRestriction | None = Field(description="Why the viewer cannot send.")
    unread_count: int
    last_message: ChatMessage | None
    updated_at: datetime


class ChatCounts(ApiModel):
    """`unreadChatCount` excludes requests."""

    unread_chat_count: int
    request_count: int
    new_request_count: int = Field(description="The requests that have unread messages.")
