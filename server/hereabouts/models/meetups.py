from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, Count, Flag, Id, UserId


class MeetupAudience(StrEnum):
    PUBLIC = "public"
    FRIENDS = "friends"
    INVITED = "invited"


class Meetup(Base):
    """The attendees are the members of the meetup's chat, so the two cannot diverge."""

    __tablename__ = "meetups"
    __table_args__ = (
        CheckConstraint("starts_at < ends_at", name="duration"),
        Index(
            "ix_meetups_active",
            "ends_at",
            "lat",
            "lng",
            postgresql_where=text("cancelled_at IS NULL"),
        ),
    )

    id: Mapped[Id]
    # Null once the host's account is deleted.
    host_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # Null once the account of the place's owner is deleted.
    place_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("places.id", ondelete="SET NULL"), index=True
    )
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id", ondelete="CASCADE"), unique=True)
    # The list that the meetup was made from.
    list_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("lists.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    audience: Mapped[MeetupAudience] = mapped_column(server_default=MeetupAudience.PUBLIC.value)
    # The chat's last sequence when `audience` last changed. No later attendee reads up to it.
    audience_sequence: Mapped[Count]
    hidden_reason: Mapped[str | None]
    # Copies of the place's immutable columns, so that a radius query does not scan places.
    lat: Mapped[float]
    lng: Mapped[float]
    time_zone: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    cancelled_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class MeetupInvitation(Base):
    """Adds a user to the meetup's audience. An invitee accepts by attending."""

    __tablename__ = "meetup_invitations"

    meetup_id: Mapped[UUID] = mapped_column(
        ForeignKey("meetups.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    is_declined: Mapped[Flag]
    created_at: Mapped[datetime]


class MeetupRemoval(Base):
    """A user whom the host removed, and who cannot join again."""

    __tablename__ = "meetup_removals"

    meetup_id: Mapped[UUID] = mapped_column(
        ForeignKey("meetups.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
