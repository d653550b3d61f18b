from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, UserId


class Area(Base):
    __tablename__ = "areas"
    __table_args__ = (Index("ix_areas_position", "grid_row", "grid_column"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    grid_row: Mapped[int]
    grid_column: Mapped[int]
    city_id: Mapped[int] = mapped_column(index=True)
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    owned_since: Mapped[datetime | None]


class AreaScore(Base):
    __tablename__ = "area_scores"

    area_id: Mapped[str] = mapped_column(ForeignKey("areas.id"), primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    place_count: Mapped[int]
    love_count: Mapped[int]
    score: Mapped[int]
    first_place_at: Mapped[datetime]


class WeeklyStat(Base):
    __tablename__ = "weekly_stats"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    week_start: Mapped[date] = mapped_column(primary_key=True, index=True)
    places_shared: Mapped[int]
    # When `places_shared` was reached; the earlier time wins a tie.
    reached_at: Mapped[datetime]
