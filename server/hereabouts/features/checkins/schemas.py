from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from hereabouts.core.schemas import AccuracyM, ApiModel, Position, Timestamp
from hereabouts.models.checkins import CheckinSource
from hereabouts.queries.summaries import PlaceSummary, UserSummary


class LiveCheckinCreation(Position):
    """`capturedAt` and `sentAt` are the phone's times of the position and of this request."""

    id: UUID = Field(default_factory=uuid4, description="Makes a retry return the same check-in.")
    source: Literal["live"]
    captured_at: Timestamp | None = None
    sent_at: Timestamp | None = None
    accuracy_m: AccuracyM
    is_mocked: bool = False
    is_shared_with_friends: bool = False
    photo_key: UUID | None = None


class GalleryCheckinCreation(ApiModel):
    source: Literal["gallery"]
    photo_key: UUID


CheckinCreation = Annotated[
    LiveCheckinCreation | GalleryCheckinCreation, Field(discriminator="source")
]


class CheckinPhotoUpdate(ApiModel):
    photo_key: UUID


class CheckinSummary(ApiModel):
    id: UUID
    source: CheckinSource
    photo_key: UUID | None
    local_date: date


class Visit(ApiModel):
    # The id of the check-in, or of the place if `source` is `place`.
    id: UUID
    source: Literal["live", "gallery", "place"] = Field(
        description="`place` is the creation of an own place with a photo."
    )
    photo_key: UUID | None
    local_date: date = Field(description="For `gallery` and `place`, the date of the photo.")
    city_name: str
    # Null if the place was deleted, or the viewer may no longer see it.
    place: PlaceSummary | None


class VisitorPhoto(ApiModel):
    photo_key: UUID
    author: UserSummary
    local_date: date
    # Only the author can see a hidden photo.
    hidden_reason: str | None
    # For the author alone, until everyone can see the photo.
    publish_at: datetime | None


class ActiveCheckin(ApiModel):
    user: UserSummary


class OwnActiveCheckin(ApiModel):
    place: PlaceSummary
    ends_at: datetime


class ActiveCheckinStatus(ApiModel):
    # Null unless friends can see that the viewer is at a place.
    checkin: OwnActiveCheckin | None
