from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from hereabouts.core.limits import MAX_PAGE_SIZE
from hereabouts.core.schemas import AccuracyM, ApiModel, Latitude, Longitude, Timestamp
from hereabouts.models.photos import PhotoPurpose


class CaptureClaim(ApiModel):
    """What the phone reports about a capture. The three times come from the phone's clock."""

    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_m: AccuracyM | None = None
    is_mocked: bool = False
    captured_at: Timestamp | None = None
    submitted_at: Timestamp | None = None
    sent_at: Timestamp | None = None


class PhotoUpload(CaptureClaim):
    """A `public` photo requires `lat`, `lng`, `accuracyM` and `capturedAt`."""

    id: UUID
    file: UploadFile
    purpose: PhotoPurpose


class UploadedPhoto(ApiModel):
    photo_key: UUID


class JpegSize(StrEnum):
    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"


class ThumbnailSelection(ApiModel):
    key: Annotated[list[UUID], Field(min_length=1, max_length=MAX_PAGE_SIZE)]


class Thumbnail(ApiModel):
    key: UUID
    format: Literal["webp", "jpeg"]
    content: Annotated[str, Field(description="Base64.")]
