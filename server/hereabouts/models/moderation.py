from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, Id, PlaceId, UserId

IS_OPEN = text("resolved_at IS NULL")


class ReportTargetType(StrEnum):
    USER = "user"
    PLACE = "place"
    PHOTO = "photo"
    NOTE = "note"
    SONG = "song"
    MESSAGE = "message"
    MEETUP = "meetup"


class ContentType(StrEnum):
    """What an operator can hide."""

    PLACE = "place"
    PHOTO = "photo"
    NOTE = "note"
    SONG = "song"
    MESSAGE = "message"
    MEETUP = "meetup"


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
    # The reported user, or whoever created the reported content. Null once they are deleted.
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # Links the reports of one mailbox across aliases and deleted accounts.
    author_address_hash: Mapped[str | None] = mapped_column(index=True)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    # The target's text when it was reported.
    excerpt: Mapped[str]
    reason: Mapped[ReportReason]
    comment: Mapped[str | None]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
    # When the operator was last mailed about it.
    announced_at: Mapped[datetime | None]
    # Set when the author's account is deleted.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)


class WithheldLove(Base):
    """A suspended account's love, kept out of `loves` so that nothing counts it."""

    __tablename__ = "withheld_loves"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    place_id: Mapped[PlaceId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]
