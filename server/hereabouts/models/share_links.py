from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, UserId

TARGET_COLUMN_NAMES = "place_id, list_id, meetup_id, plan_id, user_id"


class LinkTargetType(StrEnum):
    PLACE = "place"
    LIST = "list"
    MEETUP = "meetup"
    PLAN = "plan"
    USER = "user"


def define_target_column(table_name: str) -> Mapped[UUID | None]:
    return mapped_column(ForeignKey(f"{table_name}.id", ondelete="CASCADE"), index=True)


class ShareLink(Base):
    """Each type of target has its own foreign key, so that a link is deleted with its target."""

    __tablename__ = "share_links"
    __table_args__ = (
        CheckConstraint(f"num_nonnulls({TARGET_COLUMN_NAMES}) = 1", name="target"),
        UniqueConstraint("creator_id", "target_type", "target_id"),
    )

    token: Mapped[str] = mapped_column(primary_key=True)
    creator_id: Mapped[UserId]
    target_type: Mapped[LinkTargetType]
    target_id: Mapped[UUID] = mapped_column(
        Computed(f"coalesce({TARGET_COLUMN_NAMES})", persisted=True)
    )
    place_id: Mapped[UUID | None] = define_target_column("places")
    list_id: Mapped[UUID | None] = define_target_column("lists")
    meetup_id: Mapped[UUID | None] = define_target_column("meetups")
    plan_id: Mapped[UUID | None] = define_target_column("plans")
    user_id: Mapped[UUID | None] = define_target_column("users")
    created_at: Mapped[datetime]


class LinkFriendship(Base):
    """A link makes its creator follow a user once, so that reuse cannot undo an unfollow."""

    __tablename__ = "link_friendships"

    token: Mapped[str] = mapped_column(
        ForeignKey("share_links.token", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]
