from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hereabouts.core.schemas import ApiModel, Position, RequiredText, Text, Timestamp
from hereabouts.models.moderation import ContentType
from hereabouts.models.notifications import NotificationType, PushType
from hereabouts.queries.summaries import PlaceSummary, UserSummary

MAX_TIME_ZONE_LENGTH = 64
MAX_PUSH_TOKEN_LENGTH = 512


class InboxList(ApiModel):
    id: UUID
    name: str


class InboxMeetup(ApiModel):
    id: UUID
    title: str
    starts_at: datetime = Field(description="With the offset of the meetup's time zone.")
    is_open: bool = Field(description="False once it has ended or is cancelled.")
    is_attending: bool
    is_declined: bool


class HiddenContent(ApiModel):
    content_type: ContentType
    excerpt: str
    reason: str


class InboxEntry(ApiModel):
    id: UUID
    type: NotificationType
    actor: UserSummary | None
    place: PlaceSummary | None
    area_id: str | None
    area_city_name: str | None
    is_actor_followed: bool = Field(description="Set for `new_follower` only.")
    shared_list: InboxList | None
    meetup: InboxMeetup | None = Field(description="Null if the viewer may no longer see it.")
    hidden_content: HiddenContent | None
    is_read: bool
    created_at: datetime


class InboxStatus(ApiModel):
    has_unread: bool


class InboxReadUpdate(ApiModel):
    until: Timestamp = Field(description="`createdAt` of the newest entry that was displayed.")


class NotificationPreference(ApiModel):
    type: PushType
    is_enabled: bool


class NotificationPreferenceUpdate(ApiModel):
    is_enabled: bool


class TimeZoneReport(ApiModel):
    time_zone: Annotated[Text, Field(max_length=MAX_TIME_ZONE_LENGTH)] | None = None


class DeviceReport(TimeZoneReport):
    """An absent field keeps its previous value."""

    position: Position | None = None
    push_token: Annotated[RequiredText, Field(max_length=MAX_PUSH_TOKEN_LENGTH)] | None = None


class DuePushes(ApiModel):
    notification_ids: list[UUID] = Field(description="In the order in which to claim them.")


class Push(ApiModel):
    entry: InboxEntry
    event_count: int
    display_timeout_ms: int = Field(
        description="The app must not display the push later than this after sending its claim."
    )


class PushClaim(ApiModel):
    push: Push | None = Field(description="Null if the push must not be displayed now.")
