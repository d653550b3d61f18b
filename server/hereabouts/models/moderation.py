from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, Id, UserId

IS_OPEN = text("resolved_at IS NULL")


class ReportTargetType(StrEnum):
    USER = "user"
    PLACE = "place"
    PHOTO = "photo"
    NOTE = "note"
    SONG = "song"
    MESSAGE = "message"


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    EXPLICIT = "explicit"
    DANGEROUS = "dangerous"
    PRIVACY = "privacy"
    MISLEADING = "misleading"
    OTHER = "other"


class Report(Base):
    """Outlives its target, so that deleting or editing content does not erase the evidence."""

    __tablename__ = "reports"
    __table_args__ = (
        Index(
            "uq_reports_open_target",
            "target_id",
            "target_type",
            "reporter_id",
            unique=True,
            postgresql_where=IS_OPEN,
        ),
        Index("ix_reports_open_created", "created_at", postgresql_where=IS_OPEN),
    )

    id: Mapped[Id]
    reporter_id: Mapped[UserId] = mapped_column(index=True)
    # The reported user, or whoever created the reported content.
    author_id: Mapped[UserId] = mapped_column(index=True)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    # The target's text when it was reported.
    excerpt: Mapped[str]
    reason: Mapped[ReportReason]
    comment: Mapped[str | None]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
