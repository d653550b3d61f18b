from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, Count, Id, PlaceId, UserId


class Category(StrEnum):
    VIEWPOINT = "viewpoint"
    CAFE = "cafe"
    STUDY = "study"
    HIDDEN = "hidden"
    PHOTO = "photo"
    FOOD = "food"
    NATURE = "nature"
    OTHER = "other"


class Visibility(StrEnum):
    PUBLIC = "public"
    PRIVATE = "private"


class PlaceStatus(StrEnum):
    ACTIVE = "active"
    # A public place that waits for `publish_at`.
    SCHEDULED = "scheduled"
    HIDDEN = "hidden"
    DELETED = "deleted"


IS_LISTED = text("is_listed")


class Place(Base):
    """A deleted place stays as a blanked row, so that a late retry cannot create it again."""

    __tablename__ = "places"
    __table_args__ = (
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="position"),
        CheckConstraint("char_length(title) <= 60", name="title"),
        CheckConstraint(
            "status = 'deleted' OR visibility = 'private' OR photo_key IS NOT NULL", name="photo"
        ),
        Index(
            "ix_places_listed_quadkey",
            "quadkey",
            postgresql_include=["category", "owner_id", "love_count", "id", "lat", "lng"],
            postgresql_where=IS_LISTED,
        ),
        Index(
            "ix_places_listed_owner_quadkey",
            "owner_id",
            "quadkey",
            postgresql_include=["category", "love_count", "id", "lat", "lng"],
            postgresql_where=IS_LISTED,
        ),
        Index(
            "ix_places_listed_love",
            "love_count",
            "id",
            postgresql_include=["quadkey", "category", "owner_id"],
            postgresql_where=IS_LISTED,
        ),
        Index("ix_places_listed_area", "area_id", "created_at", "id", postgresql_where=IS_LISTED),
        Index("ix_places_listed_created", "created_at", "id", postgresql_where=IS_LISTED),
        Index(
            "ix_places_listed_city_created",
            "city_id",
            "created_at",
            "id",
            postgresql_where=IS_LISTED,
        ),
        Index(
            "ix_places_listed_city_love", "city_id", "love_count", "id", postgresql_where=IS_LISTED
        ),
        Index(
            "ix_places_listed_city_category_love",
            "city_id",
            "category",
            "love_count",
            "id",
            postgresql_where=IS_LISTED,
        ),
        Index("ix_places_publish_at", "publish_at", postgresql_where=text("status = 'scheduled'")),
        Index("ix_places_owner_created", "owner_id", "created_at", "id"),
    )

    id: Mapped[Id]
    owner_id: Mapped[UserId]
    title: Mapped[str]
    category: Mapped[Category]
    lat: Mapped[float]
    lng: Mapped[float]
    quadkey: Mapped[int] = mapped_column(BigInteger)
    area_id: Mapped[str]
    # A GeoNames id.
    city_id: Mapped[int]
    city_name: Mapped[str]
    time_zone: Mapped[str]
    # The Monday of the week of creation, in `time_zone`.
    week_start: Mapped[date]
    photo_key: Mapped[UUID | None] = mapped_column(ForeignKey("photos.key"), unique=True)
    captured_at: Mapped[datetime | None]
    visibility: Mapped[Visibility]
    status: Mapped[PlaceStatus] = mapped_column(default=PlaceStatus.ACTIVE)
    hidden_reason: Mapped[str | None]
    # Only listed places count in scores, clusters, rankings and search.
    is_listed: Mapped[bool] = mapped_column(
        Computed("visibility = 'public' AND status = 'active'", persisted=True)
    )
    love_count: Mapped[Count]
    checkin_count: Mapped[Count]
    # Null unless `status` is `scheduled`.
    publish_at: Mapped[datetime | None]
    # Publication sets it again, so that a delayed place is new for as long as any other.
    created_at: Mapped[datetime]


class Love(Base):
    __tablename__ = "loves"
    __table_args__ = (Index(None, "place_id", postgresql_include=["user_id", "created_at"]),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    place_id: Mapped[PlaceId] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(index=True)
