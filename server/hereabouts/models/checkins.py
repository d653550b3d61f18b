from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, Flag, Id, PlaceId, UserId


class CheckinSource(StrEnum):
    LIVE = "live"
    GALLERY = "gallery"


class Checkin(Base):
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
    user_id: Mapped[UserId] = mapped_column(index=True)
    place_id: Mapped[PlaceId]
    source: Mapped[CheckinSource]
    lat: Mapped[float]
    lng: Mapped[float]
    distance_m: Mapped[int]
    photo_key: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.key", ondelete="SET NULL"), unique=True
    )
    # The date in the place's time zone.
    local_date: Mapped[date]
    is_shared_with_friends: Mapped[Flag]
    created_at: Mapped[datetime] = mapped_column(index=True)
