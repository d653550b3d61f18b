from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, PlaceId, UserId


class PrivateNote(Base):
    """Only its author can read it, whoever owns the place."""

    __tablename__ = "private_notes"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    place_id: Mapped[PlaceId] = mapped_column(primary_key=True, index=True)
    text: Mapped[str]
    updated_at: Mapped[datetime]
