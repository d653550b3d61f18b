from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, UserId

GLOBAL_CITY_ID = 0


class Area(Base):
    """A row exists from the first public place in the cell."""

    __tablename__ = "areas"
    __table_args__ = (
        Index("ix_areas_owned_quadkey", "quadkey", postgresql_where=text("owner_id IS NOT NULL")),
        Index("ix_areas_owner", "owner_id", "owned_since", "id"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    # Both describe the cell's center.
    quadkey: Mapped[int] = mapped_column(BigInteger)
    city_id: Mapped[int]
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    owned_since: Mapped[datetime | None]


class AreaScore(Base):
    __tablename__ = "area_scores"
    __table_args__ = (Index(None, "area_id", "score", postgresql_include=["user_id"]),)

    area_id: Mapped[str] = mapped_column(ForeignKey("areas.id"), primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    place_count: Mapped[int]
    love_count: Mapped[int]
    score: Mapped[int]
    first_place_at: Mapped[datetime]


class WeeklyStat(Base):
    __tablename__ = "weekly_stats"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    week_start: Mapped[date] = mapped_column(primary_key=True)
    places_shared: Mapped[int]
    # When `places_shared` was reached; the earlier time wins a tie.
    reached_at: Mapped[datetime]


class RankingKind(StrEnum):
    CITY = "city"
    AREAS = "areas"
    PLACES = "places"


class RankingScore(Base):
    """A counter per user and ranking: summed area scores, owned areas, or photo check-ins."""

    __tablename__ = "ranking_scores"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    kind: Mapped[RankingKind] = mapped_column(primary_key=True)
    # `GLOBAL_CITY_ID` unless `kind` is `city`.
    city_id: Mapped[int] = mapped_column(primary_key=True)
    score: Mapped[int]
    # When `score` last changed; the earlier time wins a tie.
    reached_at: Mapped[datetime]


# In ranking order, so that both the top rows and a rank come from the index alone.
Index(
    "ix_weekly_stats_rank",
    WeeklyStat.week_start,
    WeeklyStat.places_shared.desc(),
    WeeklyStat.reached_at,
    WeeklyStat.user_id,
)
Index(
    "ix_ranking_scores_rank",
    RankingScore.city_id,
    RankingScore.kind,
    RankingScore.score.desc(),
    RankingScore.reached_at,
    RankingScore.user_id,
)
