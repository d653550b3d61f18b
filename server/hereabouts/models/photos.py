from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, Flag, UserId


class PhotoPurpose(StrEnum):
    PUBLIC = "public"
    PRIVATE = "private"
    AVATAR = "avatar"
    # Validated like `public`, but with its check-in's send delay. Cannot be attached to a place.
    CHECKIN = "checkin"


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (
        Index("ix_photos_unattached", "created_at", postgresql_where=text("attached_at IS NULL")),
        Index(
            "uq_photos_published_pixel_hash",
            "pixel_hash",
            unique=True,
            postgresql_where=text("is_published"),
        ),
    )

    key: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Client-generated; makes a retried upload return the same key.
    upload_id: Mapped[UUID] = mapped_column(unique=True)
    uploader_id: Mapped[UserId] = mapped_column(index=True)
    purpose: Mapped[PhotoPurpose]
    # From EXIF. Never stored for an avatar.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # The server's time for a public photo; otherwise EXIF time, read as UTC without an offset.
    captured_at: Mapped[datetime | None]
    # SHA-256 of the largest stored JPEG, which has no metadata. Null for photos stored by 0.1.0.
    pixel_hash: Mapped[bytes | None]
    # Attached to a public place or a live check-in.
    is_published: Mapped[Flag]
    attached_at: Mapped[datetime | None]
    hidden_reason: Mapped[str | None]
    created_at: Mapped[datetime]


class FileDeletion(Base):
    """Files that have no `photos` row: it was deleted, or its upload has not committed."""

    __tablename__ = "file_deletions"

    photo_key: Mapped[UUID] = mapped_column(primary_key=True)
    # Null means at once.
    due_at: Mapped[datetime | None]
