from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, PlaceId


class PlaceSearchEntry(Base):
    """One row per active place, written by `features.search.index`."""

    __tablename__ = "place_search_entries"
    __table_args__ = (
        # Without the pending list, a search never scans unmerged entries.
        Index(None, "lexemes", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    place_id: Mapped[PlaceId] = mapped_column(primary_key=True)
    # Identifies the vocabulary and the rules that wrote the row.
    version: Mapped[str]
    # Copies, so that a search filters by distance before it reads `places`.
    lat: Mapped[float]
    lng: Mapped[float]
    normalized_title: Mapped[str]
    # By concept id, in percent. Negative where the text denies the concept.
    concept_weights: Mapped[dict[str, int]] = mapped_column(JSONB)
    lexemes: Mapped[str] = mapped_column(TSVECTOR)
