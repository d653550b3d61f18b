from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, NaiveDatetime, model_validator

from hereabouts.core.limits import MAX_MEETUP_INVITEE_COUNT, MAX_MEETUP_TITLE_LENGTH
from hereabouts.core.pagination import PageRequest
from hereabouts.core.schemas import ApiModel, Bounds, Position, RequiredText, Timestamp
from hereabouts.features.map.schemas import MarkerFilter
from hereabouts.models.meetups import MeetupAudience
from hereabouts.queries.summaries import PlaceSummary, UserSummary

DEFAULT_DURATION_MIN = 120

MeetupTitle = Annotated[RequiredText, Field(max_length=MAX_MEETUP_TITLE_LENGTH)]
DurationMin = Annotated[int, Field(ge=15, le=24 * 60)]
InviteeIds = Annotated[list[UUID], Field(max_length=MAX_MEETUP_INVITEE_COUNT)]


class MeetupStart(ApiModel):
    starts_at: Timestamp | None = None
    local_starts_at: NaiveDatetime | None = Field(
        default=None,
        description="The start in the place's time zone, with no offset. Replaces `startsAt`.",
        json_schema_extra={"examples": ["2027-01-13T18:30:00"]},
    )

    @model_validator(mode="after")
    def validate_single_start(self) -> Self:
        if self.starts_at and self.local_starts_at:
            raise ValueError("startsAt and localStartsAt exclude each other")
        return self


class MeetupCreation(MeetupStart):
    id: UUID = Field(default_factory=uuid4, description="Makes a retry return the same meetup.")
    place_id: UUID
    title: MeetupTitle
    duration_min: DurationMin = DEFAULT_DURATION_MIN
    audience: MeetupAudience | None = Field(
        default=None, description="By default `public`, or `invited` with `listId`."
    )
    list_id: UUID | None = Field(default=None, description="The list that shows the meetup.")
    invitee_ids: InviteeIds | None = Field(
        default=None, description="Friends or members of the list. By default all its members."
    )

    def get_audience(self) -> MeetupAudience:
        return self.audience or (MeetupAudience.INVITED if self.list_id else MeetupAudience.PUBLIC)


class MeetupUpdate(MeetupStart):
    title: MeetupTitle | None = None
    duration_min: DurationMin | None = None
    audience: MeetupAudience | None = None
    is_end_confirmed: bool = Field(default=False, description="Permits an end in the past.")


class InvitationCreation(ApiModel):
    user_ids: InviteeIds


class InvitationStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Attendee(UserSummary):
    is_blocked: bool = Field(
        description="Only the host gets attendees whom they blocked, named as in `/me/blocks`."
    )


class Invitee(UserSummary):
    is_declined: bool


class MeetupLocation(ApiModel):
    title: str
    lat: float
    lng: float


class NearbyMeetupsRequest(Position, PageRequest):
    pass


class MeetupViewport(Bounds, MarkerFilter):
    """`category` filters by the meetup's place, and `scope` by its host."""


class MeetupStatus(StrEnum):
    UPCOMING = "upcoming"
    ONGOING = "ongoing"
    ENDED = "ended"
    CANCELLED = "cancelled"


class MeetupDetail(ApiModel):
    id: UUID
    title: str
    status: MeetupStatus
    starts_at: datetime = Field(description="With the offset of `timeZone`.")
    ends_at: datetime = Field(description="With the offset of `timeZone`.")
    time_zone: str
    audience: MeetupAudience
    place: PlaceSummary | None
    location: MeetupLocation | None = Field(
        description="Also set when a block with the place's owner makes `place` null."
    )
    list_id: UUID | None = Field(description="Null unless the viewer is a member of the list.")
    invitation_status: InvitationStatus | None = Field(description="Null unless invited.")
    is_joinable: bool
    hidden_reason: str | None = Field(description="Only the host sees a hidden meetup.")
    host: UserSummary | None
    chat_id: UUID | None = Field(description="Null unless the viewer attends.")
    attendee_count: int
    attendee_preview: list[UserSummary]


class MeetupMarker(ApiModel):
    """One cell's meetups, represented by the earliest."""

    meetup_id: UUID
    title: str
    lat: float
    lng: float
    place_id: UUID
    starts_at: datetime = Field(description="With the offset of the place's time zone.")
    meetup_count: int


class PlaceTime(ApiModel):
    time: datetime = Field(description="The current time, with the offset of `timeZone`.")
    time_zone: str
