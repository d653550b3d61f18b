"""What the decoder process sends to the worker. JSON, not pickle: the sender ran on user input."""

from datetime import datetime
from enum import StrEnum

from pydantic import BaseModel, TypeAdapter

from hereabouts.core.schemas import Position
from hereabouts.gateways.photo_storage import PhotoSize


class PhotoMetadata(BaseModel):
    position: Position | None
    # Read as UTC when the photo has no offset tag.
    captured_at: datetime | None
    has_utc_offset: bool


class ProcessedPhoto(BaseModel, ser_json_bytes="base64", val_json_bytes="base64"):
    metadata: PhotoMetadata
    files: dict[PhotoSize, bytes]


class DecodeRefusal(StrEnum):
    UNREADABLE = "unreadable"
    TOO_LARGE = "too_large"


RESULT_ADAPTER: TypeAdapter[ProcessedPhoto | DecodeRefusal] = TypeAdapter(
    ProcessedPhoto | DecodeRefusal
)
