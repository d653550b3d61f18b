"""Writes the search index. `lexemes.py` defines its terms."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Text, bindparam, delete, exists, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core import quadkeys
from hereabouts.core.text import normalize_text
from hereabouts.features.search import lexemes
from hereabouts.features.search.analysis import calculate_concept_weights
from hereabouts.features.search.vocabulary import VOCABULARY_HASH
from hereabouts.models.notes import Note
from hereabouts.models.places import Place, PlaceStatus, Visibility
from hereabouts.models.search import PlaceSearchEntry
from hereabouts.queries.arrays import is_any_of

# Raise the number when a change of code alters what an entry holds.
INDEX_VERSION = f"2.{VOCABULARY_HASH}"
# Cells of about 2.4 km, 20 km and 160 km at the equator.
CELL_LEVELS = (14, 11, 8)
REINDEX_BATCH_SIZE = 1_000

# The notes that count for a place's ranking.
IS_INDEXED_NOTE = Note.is_initial & Note.hidden_reason.is_(None)
INSERT_ENTRY = insert(PlaceSearchEntry).values(
    lexemes=func.array_to_tsvector(bindparam("lexeme_list", type_=ARRAY(Text)))
)
UPSERT_ENTRY = INSERT_ENTRY.on_conflict_do_update(
    index_elements=[PlaceSearchEntry.place_id], set_=dict(INSERT_ENTRY.excluded)
)


def list_audience_lexemes(place: Place) -> set[str]:
    """A private place has no cell, so other users' searches never read its entry."""
    if place.visibility != Visibility.PUBLIC:
        return {lexemes.get_owner_lexeme(place.owner_id)}
    quadkey = quadkeys.get_quadkey(place)
    return {lexemes.PUBLIC_LEXEME} | {
        lexemes.get_cell_lexeme(level, quadkey >> quadkeys.get_level_shift(level))
        for level in CELL_LEVELS
    }


def build_entry(place: Place, note: str | None) -> dict[str, Any]:
    weights = calculate_concept_weights(place.title, place.category, note)
    return {
        "place_id": place.id,
        "version": INDEX_VERSION,
        "lat": place.lat,
        "lng": place.lng,
        "normalized_title": normalize_text(place.title),
        "concept_weights": weights,
        "lexeme_list": sorted(
            list_audience_lexemes(place)
            | lexemes.list_title_lexemes(place.title)
            | lexemes.list_stem_lexemes(f"{place.title} {note or ''}")
            | lexemes.list_concept_lexemes(weights)
        ),
    }


async def load_indexed_notes(session: AsyncSession, place_ids: Sequence[UUID]) -> dict[UUID, str]:
    rows = await session.execute(
        select(Note.place_id, Note.text).where(is_any_of(Note.place_id, place_ids), IS_INDEXED_NOTE)
    )
    return {row.place_id: row.text for row in rows}


async def index_places(session: AsyncSession, places: Sequence[Place]) -> None:
    """Makes the entries of `places` match their content, status and initial note."""
    if inactive_ids := [place.id for place in places if place.status != PlaceStatus.ACTIVE]:
        await session.execute(
            delete(PlaceSearchEntry).where(is_any_of(PlaceSearchEntry.place_id, inactive_ids))
        )
    if active_places := [place for place in places if place.status == PlaceStatus.ACTIVE]:
        notes = await load_indexed_notes(session, [place.id for place in active_places])
        connection = await session.connection()
        await connection.execute(
            UPSERT_ENTRY, [build_entry(place, notes.get(place.id)) for place in active_places]
        )


async def index_place(session: AsyncSession, place: Place) -> None:
    await index_places(session, [place])


async def update_outdated_entries(session: AsyncSession) -> None:
    """Indexes the active places that have no entry of `INDEX_VERSION`."""
    is_current = exists().where(
        PlaceSearchEntry.place_id == Place.id, PlaceSearchEntry.version == INDEX_VERSION
    )
    outdated_ids = await session.scalars(
        select(Place.id).where(Place.status == PlaceStatus.ACTIVE, ~is_current)
    )
    for place_ids in outdated_ids.partitions(REINDEX_BATCH_SIZE):
        # The lock keeps a concurrent edit from being overwritten with the earlier content.
        places = await session.scalars(
            select(Place).where(is_any_of(Place.id, place_ids)).with_for_update(read=True)
        )
        await index_places(session, places.all())
