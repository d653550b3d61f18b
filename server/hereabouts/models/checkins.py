from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, Flag, Id, UserId


class CheckinSource(StrEnum):
    LIVE = "live"
    GALLERY = "gallery"


class Checkin(Base):
    """A visit. When its place is deleted or made private, it loses the place and its position."""

    __tablename__ = "checkins"
    __table_args__ = (
        Index(
            "uq_checkins_live_per_day",
            "user_id",
            "place_id",
            "local_date",
            unique=True,
            postgresql_where=text("source = 'live'"),
        ),
        Index(
            "uq_checkins_gallery_per_place",
            "user_id",
            "place_id",
            unique=True,
            postgresql_where=text("source = 'gallery'"),
        ),
        Index("ix_checkins_user_created", "user_id", "created_at", "id"),
        Index(
            "ix_checkins_photo_due_at",
            "photo_due_at",
            postgresql_where=text("photo_due_at IS NOT NULL"),
        ),
        Index("ix_checkins_place_source_created", "place_id", "source", "created_at"),
        Index(
            "ix_checkins_visitor_photos",
            "place_id",
            "local_date",
            "id",
            postgresql_where=text("source = 'live' AND photo_key IS NOT NULL"),
        ),
    )

    id: Mapped[Id]
    user_id: Mapped[UserId]
    place_id: Mapped[UUID | None] = mapped_column(ForeignKey("places.id", ondelete="CASCADE"))
    # Copied from the place when `place_id` becomes null.
    city_name: Mapped[str | None]
    source: Mapped[CheckinSource]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    distance_m: Mapped[int | None]
    photo_key: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.key", ondelete="SET NULL"), unique=True
    )
    # When everyone may see the photo. A job clears it then, and adds the photo to the rankings.
    photo_due_at: Mapped[datetime | None]
    # The place's owner removed the photo from the place. The visitor keeps it.
    is_photo_removed: Mapped[Flag]
    # The date in the place's time zone.
    local_date: Mapped[date]
    is_shared_with_friends: Mapped[Flag]
    # The user has a later live check-in, so this one is no longer active.
    is_superseded: Mapped[Flag]
    created_at: Mapped[datetime] = mapped_column(index=True)
