from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, PlaceId

# "@" is `features.search.lexemes.PUBLIC_LEXEME`.
IS_PUBLIC_ENTRY = text("lexemes @@ '@'::tsquery")
IS_PRIVATE_ENTRY = text(f"NOT {IS_PUBLIC_ENTRY}")
PRIVATE_INDEX_NAME = "ix_place_search_entries_private_lexemes"


class PlaceSearchEntry(Base):
    """One row per active place, written by `features.search.index`."""

    __tablename__ = "place_search_entries"
    __table_args__ = (
        Index(
            "ix_place_search_entries_public_lexemes",
            "lexemes",
            postgresql_using="gin",
            postgresql_where=IS_PUBLIC_ENTRY,
            # Without the pending list, a search never scans unmerged entries.
            postgresql_with={"fastupdate": "off"},
        ),
        # An import only appends to its pending list, which `merge_private_entries` merges.
        Index(
            PRIVATE_INDEX_NAME, "lexemes", postgresql_using="gin", postgresql_where=IS_PRIVATE_ENTRY
        ),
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
