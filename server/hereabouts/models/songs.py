from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, Id, PlaceId, UserId


class Song(Base):
    __tablename__ = "songs"

    id: Mapped[Id]
    place_id: Mapped[PlaceId] = mapped_column(index=True)
    added_by_id: Mapped[UserId] = mapped_column(index=True)
    title: Mapped[str]
    artist: Mapped[str]
    preview_url: Mapped[str | None]
    hidden_reason: Mapped[str | None]
    created_at: Mapped[datetime]


class SongHeart(Base):
    __tablename__ = "song_hearts"

    song_id: Mapped[UUID] = mapped_column(
        ForeignKey("songs.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
