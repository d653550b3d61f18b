from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, PlaceId, UserId


class SaveKind(StrEnum):
    SAVED = "saved"
    BEEN = "been"


class Save(Base):
    __tablename__ = "saves"
    __table_args__ = (
        Index("ix_saves_user_kind_created", "user_id", "kind", "created_at", "place_id"),
        # Without `kind` here, the planner finds one save by scanning its user's part of the above.
        Index(None, "place_id", "user_id", postgresql_include=["kind"]),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    place_id: Mapped[PlaceId] = mapped_column(primary_key=True)
    kind: Mapped[SaveKind]
    created_at: Mapped[datetime] = mapped_column(index=True)
