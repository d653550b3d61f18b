from uuid import UUID

from fastapi import UploadFile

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
