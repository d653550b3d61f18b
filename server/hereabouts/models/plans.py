from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, Id


class Occasion(StrEnum):
    """A stop's time of day, in order."""

    COFFEE = "coffee"
    LUNCH = "lunch"
    SUNSET = "sunset"
    DINNER = "dinner"
    EVENING = "evening"


class Plan(Base):
    """Belongs to one user, or to a list and thus to its members."""

    __tablename__ = "plans"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        UniqueConstraint("user_id", "fingerprint"),
        CheckConstraint("num_nonnulls(user_id, list_id) = 1", name="owner"),
    )

    id: Mapped[Id]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    list_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("lists.id", ondelete="CASCADE"), unique=True
    )
    name: Mapped[str | None]
    named_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # Minutes after local midnight, by `PlanStop.day_position`.
    start_mins: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict, server_default="{}")
    # Empty for a list's plan.
    request: Mapped[str]
    city_name: Mapped[str]
    # Replacement stops keep to the request's exclusions.
    excluded_categories: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # A `tsquery` on `place_search_entries` that the places of the excluded terms match.
    exclusion_query: Mapped[str | None]
    # A hash of the generated stops, so that a repeated request reuses its plan. Null once edited.
    fingerprint: Mapped[str | None]
    created_at: Mapped[datetime]


class PlanStop(Base):
    __tablename__ = "plan_stops"
    __table_args__ = (
        UniqueConstraint("plan_id", "place_id"),
        CheckConstraint("stay_min > 0", name="stay_min"),
    )

    id: Mapped[Id]
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id", ondelete="CASCADE"))
    # Both are sort keys, and have gaps after a removal.
    day_position: Mapped[int]
    position: Mapped[int]
    # Null once the account of the place's owner is deleted.
    place_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("places.id", ondelete="SET NULL"), index=True
    )
    stay_min: Mapped[int]
    occasion: Mapped[Occasion | None]
