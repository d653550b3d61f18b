from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, validates

from hereabouts.core.text import list_prefixes, split_words
from hereabouts.models.base import Base, Flag, Id

USER_COLORS = (
    "#C2418A",
    "#0B7A7C",
    "#6A48EE",
    "#BF4F10",
    "#3B7D2B",
    "#8F6A08",
    "#1F6FB5",
    "#B3261E",
)


class OnboardingStep(StrEnum):
    USERNAME = "username"
    LOCATION = "location"
    PEOPLE = "people"
    TOUR = "tour"
    DONE = "done"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("username ~ '^[a-z0-9_]{3,20}$'", name="username"),
        CheckConstraint("email = lower(email)", name="email"),
        Index("ix_users_coarse_position", "coarse_lat", "coarse_lng"),
        Index(
            "ix_users_findable_email_hash",
            "email_hash",
            postgresql_include=["id"],
            postgresql_where=text("is_findable_by_contacts"),
        ),
        Index(None, "name_prefixes", postgresql_using="gin"),
        Index("ix_users_time_zone", "time_zone"),
        Index("ix_users_suspended", "id", postgresql_where=text("suspended_at IS NOT NULL")),
    )

    id: Mapped[Id]
    email: Mapped[str] = mapped_column(unique=True)
    # Hex SHA-256 of `email`, for contact matching.
    email_hash: Mapped[str] = mapped_column(Text(collation="C"))
    # Random until the user passes the `username` onboarding step. The byte-order collation lets
    # the unique index serve prefix search.
    username: Mapped[str] = mapped_column(Text(collation="C"), unique=True)
    display_name: Mapped[str]
    # The starts of the words of `display_name`. Null until it differs from `username`.
    name_prefixes: Mapped[list[str] | None] = mapped_column(ARRAY(Text), deferred=True)
    # No foreign key: `photos` references this table.
    photo_key: Mapped[UUID | None]
    color: Mapped[str]
    onboarding_step: Mapped[OnboardingStep] = mapped_column(default=OnboardingStep.USERNAME)
    is_premium: Mapped[Flag]
    has_saved_place: Mapped[Flag]
    is_findable_by_contacts: Mapped[Flag]
    has_followed_only_messages: Mapped[Flag]
    push_token: Mapped[str | None] = mapped_column(unique=True)
    # By notification type. A missing key means enabled.
    notification_preferences: Mapped[dict[str, bool]] = mapped_column(JSONB, server_default="{}")
    # Only notifications read the zone and the position, which is rounded to about 1 km.
    time_zone: Mapped[str | None]
    coarse_lat: Mapped[float | None]
    coarse_lng: Mapped[float | None]
    suspended_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    @validates("display_name")
    def index_display_name(self, _key: str, display_name: str) -> str:
        self.name_prefixes = sorted(list_prefixes(split_words(display_name)))
        return display_name
