from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, Flag, Id, PlaceId, UserId


class NotificationType(StrEnum):
    TRENDING = "trending"
    WEEKEND = "weekend"
    SAVED_YOUR_PLACE = "saved_your_place"
    NOTE_REACTION = "note_reaction"
    AREA_TAKEN = "area_taken"
    PROFILE_VIEW = "profile_view"
    NEW_FOLLOWER = "new_follower"
    ADDED_TO_LIST = "added_to_list"
    MEETUP_INVITATION = "meetup_invitation"
    MEETUP_CHANGED = "meetup_changed"
    MEETUP_CANCELLED = "meetup_cancelled"
    MEETUP_AT_YOUR_PLACE = "meetup_at_your_place"
    CONTENT_HIDDEN = "content_hidden"


class PushType(StrEnum):
    """The notification types that are pushed, and that a user can turn off."""

    TRENDING = "trending"
    WEEKEND = "weekend"
    SAVED_YOUR_PLACE = "saved_your_place"
    NOTE_REACTION = "note_reaction"
    AREA_TAKEN = "area_taken"
    PROFILE_VIEW = "profile_view"


IS_PUSH_PENDING = text("push_due_at IS NOT NULL")


class Notification(Base):
    """An inbox entry, and the outbox row of its push."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "type", "deduplication_key"),
        Index("ix_notifications_user_created", "user_id", "created_at", "id"),
        Index("ix_notifications_user_type_created", "user_id", "type", "created_at"),
        Index("ix_notifications_type_created", "type", "created_at"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
        Index(
            "ix_notifications_push_type_due",
            "type",
            "push_due_at",
            postgresql_where=IS_PUSH_PENDING,
        ),
        Index(None, "list_id", postgresql_where=text("list_id IS NOT NULL")),
        Index(None, "meetup_id", postgresql_where=text("meetup_id IS NOT NULL")),
        Index("ix_notifications_push_user", "user_id", postgresql_where=IS_PUSH_PENDING),
    )

    id: Mapped[Id]
    user_id: Mapped[UserId]
    type: Mapped[NotificationType]
    deduplication_key: Mapped[str]
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    place_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("places.id", ondelete="CASCADE"), index=True
    )
    area_id: Mapped[str | None]
    list_id: Mapped[UUID | None] = mapped_column(ForeignKey("lists.id", ondelete="CASCADE"))
    meetup_id: Mapped[UUID | None] = mapped_column(ForeignKey("meetups.id", ondelete="CASCADE"))
    # For `content_hidden`: a serialized `HiddenContent`.
    hidden_content: Mapped[dict[str, str] | None] = mapped_column(JSONB(none_as_null=True))
    is_read: Mapped[Flag]
    created_at: Mapped[datetime]
    # When the dispatcher next evaluates the push. Null once it is delivered, merged or dropped.
    push_due_at: Mapped[datetime | None]


class PushDelivery(Base):
    """One use of the weekly push cap."""

    __tablename__ = "push_deliveries"

    # No foreign key: deleting a notification with its actor must not raise the cap.
    notification_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    type: Mapped[NotificationType]
    # The number of notifications that were merged into this push.
    event_count: Mapped[int]
    # False between the app's claim and its confirmation, when the push may or may not be displayed.
    is_confirmed: Mapped[Flag]
    # The time of the confirmation, or of the latest claim until then.
    counted_at: Mapped[datetime] = mapped_column(index=True)


class TrendingPlace(Base):
    """While this row exists, its place is not reported as trending again."""

    __tablename__ = "trending_places"

    place_id: Mapped[PlaceId] = mapped_column(primary_key=True)
    detected_at: Mapped[datetime] = mapped_column(index=True)


class WeekendBatch(Base):
    """The users of one time zone and coarse position, who share a list of candidate places."""

    __tablename__ = "weekend_batches"
    __table_args__ = (
        Index("ix_weekend_batches_pending", "friday", postgresql_where=text("NOT is_processed")),
    )

    friday: Mapped[date] = mapped_column(primary_key=True)
    time_zone: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float] = mapped_column(primary_key=True)
    lng: Mapped[float] = mapped_column(primary_key=True)
    is_processed: Mapped[Flag]
