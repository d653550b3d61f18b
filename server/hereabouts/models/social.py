from datetime import date, datetime

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, UserId


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (
        CheckConstraint("follower_id <> followee_id", name="distinct_users"),
        Index("ix_follows_followee_created", "followee_id", "created_at", "follower_id"),
    )

    follower_id: Mapped[UserId] = mapped_column(primary_key=True)
    followee_id: Mapped[UserId] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]
    # The blocked user's names at `created_at`. Empty if the blocker could not see that user then.
    username: Mapped[str] = mapped_column(server_default="")
    display_name: Mapped[str] = mapped_column(server_default="")


class ProfileView(Base):
    """A viewer's first view of a profile on one day."""

    __tablename__ = "profile_views"

    viewed_id: Mapped[UserId] = mapped_column(primary_key=True)
    # The date in the viewed user's time zone.
    local_date: Mapped[date] = mapped_column(primary_key=True)
    viewer_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]
