from datetime import date, datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from hereabouts.core.limits import MAX_NOTE_LENGTH, MAX_PLACE_TITLE_LENGTH, MAX_PRIVATE_NOTE_LENGTH
from hereabouts.core.schemas import ApiModel, Latitude, Longitude, Position, RequiredText, Text
from hereabouts.features.checkins.schemas import CheckinSummary
from hereabouts.models.places import Category, PlaceStatus, Visibility
from hereabouts.queries.summaries import PlaceSummary

PlaceTitle = Annotated[RequiredText, Field(max_length=MAX_PLACE_TITLE_LENGTH)]
PrivateNoteText = Annotated[Text, Field(max_length=MAX_PRIVATE_NOTE_LENGTH)]


class PlaceCreation(Position):
    id: UUID
    title: PlaceTitle
    category: Category
    visibility: Visibility
    publish_delay_min: Literal[0, 120] = Field(
        default=0, description="Ignored for a private place."
    )
    photo_key: UUID | None = None
    note: Annotated[Text, Field(max_length=MAX_NOTE_LENGTH)] | None = None
    private_note: PrivateNoteText | None = None

    @model_validator(mode="after")
    def validate_photo(self) -> Self:
        if self.visibility == Visibility.PUBLIC and self.photo_key is None:
            raise ValueError("photoKey is required when visibility is public")
        return self


class PlaceUpdate(ApiModel):
    title: PlaceTitle | None = None
    category: Category | None = None
    visibility: Visibility | None = Field(
        default=None, description="`private` deletes the place for everyone else, and is final."
    )
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class PrivateNoteUpdate(ApiModel):
    text: PrivateNoteText


class PlaceDetail(PlaceSummary):
    area_id: str
    time_zone: str
    # The local midnight of its date, unless the place is the viewer's own.
    captured_at: datetime | None
    status: PlaceStatus
    # Only the owner can see a hidden place.
    hidden_reason: str | None
    # The date of the latest live check-in by anyone, in `time_zone`.
    last_checkin_date: date | None
    # Today's, for a viewpoint. None during polar day and polar night.
    sunset_at: datetime | None
    # None when the viewer has not checked in today.
    next_checkin_at: datetime | None
    today_checkin: CheckinSummary | None
    # The photo of the viewer's gallery check-in.
    gallery_photo_key: UUID | None
    own_note_count: int
    own_song_count: int
