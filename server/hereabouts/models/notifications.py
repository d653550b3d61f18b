from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, Flag, Id, UserId


class NotificationType(StrEnum):
    TRENDING = "trending"
    WEEKEND = "weekend"
    SAVED_YOUR_PLACE = "saved_your_place"
    NOTE_REACTION = "note_reaction"
    AREA_TAKEN = "area_taken"
    PROFILE_VIEW = "profile_view"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "type", "deduplication_key"),
        Index("ix_notifications_user_created", "user_id", "created_at", "id"),
    )

    id: Mapped[Id]
    user_id: Mapped[UserId]
    type: Mapped[NotificationType]
    deduplication_key: Mapped[str]
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    place_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("places.id", ondelete="CASCADE"), index=True
    )
    area_id: Mapped[str | None]
    is_read: Mapped[Flag]
    created_at: Mapped[datetime]
