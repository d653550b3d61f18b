from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, Id, PlaceId, UserId
from hereabouts.models.places import Category

ImportId = Annotated[UUID, mapped_column(ForeignKey("imports.id", ondelete="CASCADE"))]


class Import(Base):
    __tablename__ = "imports"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[Id]
    user_id: Mapped[UserId]
    file_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    created_at: Mapped[datetime]


class ImportedPlace(Base):
    """The origin of a private place, for deduplication and undo."""

    __tablename__ = "imported_places"

    place_id: Mapped[PlaceId] = mapped_column(primary_key=True)
    import_id: Mapped[ImportId] = mapped_column(index=True)
    fingerprint: Mapped[str]


class UnlocatedPlace(Base):
    """An imported record that becomes a place, with the same id, once it is given a position."""

    __tablename__ = "unlocated_places"

    id: Mapped[Id]
    import_id: Mapped[ImportId] = mapped_column(index=True)
    fingerprint: Mapped[str]
    title: Mapped[str]
    # An approximate position to start from.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    category: Mapped[Category]
    private_note: Mapped[str]
    created_at: Mapped[datetime]
