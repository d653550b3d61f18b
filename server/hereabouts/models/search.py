from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, PlaceId


class PlaceSearchEntry(Base):
    """One row per listed place, written by `features.search.index.index_place`."""

    __tablename__ = "place_search_entries"
    __table_args__ = (
        # Without the pending list, a search never scans unmerged entries.
        Index(None, "lexemes", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    place_id: Mapped[PlaceId] = mapped_column(primary_key=True)
    normalized_title: Mapped[str]
    lexemes: Mapped[str] = mapped_column(TSVECTOR)
