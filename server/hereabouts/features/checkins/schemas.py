from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from hereabouts.core.schemas import AccuracyM, ApiModel, Position
from hereabouts.models.checkins import CheckinSource
from hereabouts.queries.summaries import UserSummary


class LiveCheckinCreation(Position):
    source: Literal["live"]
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


class CheckinSummary(ApiModel):
    id: UUID
    source: CheckinSource
    photo_key: UUID | None
    local_date: date


class VisitorPhoto(ApiModel):
    photo_key: UUID
    author: UserSummary
    local_date: date
    # Only the author can see a hidden photo.
    hidden_reason: str | None


class ActiveCheckin(ApiModel):
    user: UserSummary
