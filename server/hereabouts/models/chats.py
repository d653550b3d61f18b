from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, Count, Flag, Id, UserId


class ChatKind(StrEnum):
    DIRECT = "direct"
    MEETUP = "meetup"
    LIST = "list"


class MessageKind(StrEnum):
    TEXT = "text"
    PLACE = "place"
    LIST = "list"
    PLAN = "plan"
    MEETUP = "meetup"
    MEETUP_MOVED = "meetup_moved"
    MEETUP_CANCELLED = "meetup_cancelled"


class Chat(Base):
    __tablename__ = "chats"
    __table_args__ = (
        UniqueConstraint("first_user_id", "second_user_id"),
        CheckConstraint("first_user_id < second_user_id", name="user_order"),
    )

    id: Mapped[Id]
    kind: Mapped[ChatKind]
    # A meetup chat's title.
    title: Mapped[str | None]
    # A list chat has the name and the members of its list.
    list_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("lists.id", ondelete="CASCADE"), unique=True
    )
    # A direct chat's users, in ascending order.
    first_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    second_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    last_sequence: Mapped[Count]
    updated_at: Mapped[datetime]


class ChatMember(Base):
    __tablename__ = "chat_members"

    chat_id: Mapped[UUID] = mapped_column(
        ForeignKey("chats.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    last_read_sequence: Mapped[Count]
    # The member reads only the messages after this sequence.
    history_start_sequence: Mapped[Count]
    # Keeps a request or a closed chat out of the member's lists.
    is_dismissed: Mapped[Flag]
    # A chat that the member has written in is never a request.
    has_sent_message: Mapped[Flag]
    joined_at: Mapped[datetime]


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("chat_id", "sequence"),
        UniqueConstraint("sender_id", "client_message_id"),
        *(
            Index(f"ix_messages_{name}", name, postgresql_where=text(f"{name} IS NOT NULL"))
            for name in ("list_id", "plan_id", "meetup_id")
        ),
    )

    id: Mapped[Id]
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id", ondelete="CASCADE"))
    sequence: Mapped[int]
    # Null for a line about a meetup that its host did not cause.
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    client_message_id: Mapped[UUID]
    kind: Mapped[MessageKind]
    text: Mapped[str | None]
    place_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("places.id", ondelete="SET NULL"), index=True
    )
    list_id: Mapped[UUID | None] = mapped_column(ForeignKey("lists.id", ondelete="SET NULL"))
    plan_id: Mapped[UUID | None] = mapped_column(ForeignKey("plans.id", ondelete="SET NULL"))
    meetup_id: Mapped[UUID | None] = mapped_column(ForeignKey("meetups.id", ondelete="SET NULL"))
    # The sender's share link to `plan_id`. It may have been revoked since.
    link_token: Mapped[str | None]
    # For `meetup_moved`: the new `startsAt` and `endsAt`, with the offset of the meetup's zone.
    meetup_time: Mapped[dict[str, str] | None] = mapped_column(JSONB(none_as_null=True))
    hidden_reason: Mapped[str | None]
    sent_at: Mapped[datetime]
