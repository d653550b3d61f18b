from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, Flag, Id, PlaceId, UserId


class Note(Base):
    __tablename__ = "notes"
    __table_args__ = (
        CheckConstraint("char_length(text) BETWEEN 1 AND 280", name="text"),
        Index("ix_notes_place_order", "place_id", "is_initial", "created_at", "id"),
    )

    id: Mapped[Id]
    place_id: Mapped[PlaceId]
    user_id: Mapped[UserId] = mapped_column(index=True)
    text: Mapped[str]
    # True for the note that was submitted with the place.
    is_initial: Mapped[Flag]
    hidden_reason: Mapped[str | None]
    created_at: Mapped[datetime]


class Reaction(Base):
    __tablename__ = "reactions"

    note_id: Mapped[UUID] = mapped_column(
        ForeignKey("notes.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    emoji: Mapped[str]
