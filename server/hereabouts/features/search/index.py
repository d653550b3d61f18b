"""Writes the search index. `lexemes.py` defines its terms."""

import asyncio
from collections.abc import AsyncIterator, Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from typing import Any, Protocol
from uuid import UUID

from sqlalchemy import Text, any_, cast, column, delete, exists, func, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY, REGCLASS, insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core import quadkeys
from hereabouts.core.geo import Point
from hereabouts.core.limits import MAX_NOTE_LENGTH
from hereabouts.core.text import normalize_text
from hereabouts.features.search import lexemes
from hereabouts.features.search.analysis import calculate_concept_weights, remove_denials
from hereabouts.features.search.vocabulary import VOCABULARY_HASH
from hereabouts.models.notes import Note
from hereabouts.models.places import Category, Place, PlaceStatus, Visibility
from hereabouts.models.private_notes import PrivateNote
from hereabouts.models.search import PRIVATE_INDEX_NAME, PlaceSearchEntry
from hereabouts.queries.arrays import (
    IDS,
    encode_json_rows,
    is_any_of,
    select_json_rows,
    use_cached_plans,
)

# Raise the number when a change of code alters what an entry holds.
INDEX_VERSION = f"4.{VOCABULARY_HASH}"
# Cells of about 2.4 km, 20 km and 160 km at the equator.
CELL_LEVELS = (14, 11, 8)
REGION_LEVEL = CELL_LEVELS[-1]
REINDEX_BATCH_SIZE = 1_000
WRITE_BATCH_SIZE = 100

SELECT_INDEXED_NOTES = union_all(
    select(Note.place_id, Note.text).where(
        Note.place_id == any_(IDS), Note.is_initial, Note.hidden_reason.is_(None)
    ),
    # Private notes are indexed only for private places, whose entries only the owner reads.
    select(PrivateNote.place_id, func.left(PrivateNote.text, MAX_NOTE_LENGTH))
    .join(Place)
    .where(
        PrivateNote.place_id == any_(IDS),
        PrivateNote.user_id == Place.owner_id,
        Place.visibility == Visibility.PRIVATE,
    ),
)
COPIED_COLUMNS = [item for item in PlaceSearchEntry.__table__.c if item.name != "lexemes"]
ENTRY_ROWS = select_json_rows(
    [*(column(item.name, item.type) for item in COPIED_COLUMNS), column("lexeme_list", ARRAY(Text))]
).subquery()
INSERT_ENTRIES = insert(PlaceSearchEntry).from_select(
    [*(item.name for item in COPIED_COLUMNS), "lexemes"],
    select(
        *(ENTRY_ROWS.c[item.name] for item in COPIED_COLUMNS),
        func.array_to_tsvector(ENTRY_ROWS.c.lexeme_list),
    ),
)
UPSERT_ENTRIES = INSERT_ENTRIES.on_conflict_do_update(
    index_elements=[PlaceSearchEntry.place_id], set_=dict(INSERT_ENTRIES.excluded)
)
MERGE_PENDING_LIST = select(func.gin_clean_pending_list(cast(PRIVATE_INDEX_NAME, REGCLASS)))

# The parameters of `UPSERT_ENTRIES`.
EncodedBatches = list[asyncio.Future[dict[str, str]]]


class IndexedPlace(Point, Protocol):
    @property
    def id(self) -> UUID: ...
    @property
    def owner_id(self) -> UUID: ...
    @property
    def visibility(self) -> Visibility: ...
    @property
    def title(self) -> str: ...
    @property
    def category(self) -> Category: ...


def list_audience_lexemes(place: IndexedPlace, concept_lexemes: set[str]) -> set[str]:
    """A private place has no cell, so other users' searches never read its entry."""
    if place.visibility != Visibility.PUBLIC:
        return {lexemes.get_owner_lexeme(place.owner_id)}
    quadkey = quadkeys.get_quadkey(place)
    cells = {level: quadkey >> quadkeys.get_level_shift(level) for level in CELL_LEVELS}
    return {
        lexemes.PUBLIC_LEXEME,
        *(lexemes.get_cell_lexeme(level, cell) for level, cell in cells.items()),
        *(lexemes.get_regional_lexeme(lexeme, cells[REGION_LEVEL]) for lexeme in concept_lexemes),
    }


def build_entry(place: IndexedPlace, note: str | None) -> dict[str, Any]:
    weights = calculate_concept_weights(place.title, place.category, note)
    concept_lexemes = lexemes.list_concept_lexemes(weights)
    return {
        "place_id": place.id,
        "version": INDEX_VERSION,
        "lat": place.lat,
        "lng": place.lng,
        "normalized_title": normalize_text(place.title),
        "concept_weights": weights,
        "lexeme_list": list(
            list_audience_lexemes(place, concept_lexemes)
            | lexemes.list_title_lexemes(place.title)
            | lexemes.list_stem_lexemes(f"{place.title} {remove_denials(note or '')}")
            | concept_lexemes
        ),
    }


async def load_indexed_notes(session: AsyncSession, place_ids: Sequence[UUID]) -> dict[UUID, str]:
    """The text that counts for each place's ranking, beside its title."""
    notes: dict[UUID, str] = {}
    for place_id, text in await session.execute(SELECT_INDEXED_NOTES, {IDS.key: list(place_ids)}):
        notes[place_id] = f"{notes[place_id]}\n{text}" if place_id in notes else text
    return notes


def start_encoding(places: Sequence[IndexedPlace], notes: Mapping[UUID, str]) -> EncodedBatches:
    """A thread builds the batches in order, while PostgreSQL works on other statements."""

    def encode_batch(start: int) -> dict[str, str]:
        batch = places[start : start + WRITE_BATCH_SIZE]
        return encode_json_rows([build_entry(place, notes.get(place.id)) for place in batch])

    executor = ThreadPoolExecutor(max_workers=1)
    starts = range(0, len(places), WRITE_BATCH_SIZE)
    batches = [asyncio.wrap_future(executor.submit(encode_batch, start)) for start in starts]
    executor.shutdown(wait=False)
    return batches


async def write_entries(session: AsyncSession, batches: EncodedBatches) -> None:
    connection = await session.connection()
    for batch in batches:
        await connection.execute(UPSERT_ENTRIES, await batch)


@asynccontextmanager
async def index_new_private_places(
    session: AsyncSession, places: Sequence[IndexedPlace], private_notes: Mapping[UUID, str]
) -> AsyncIterator[None]:
    """Builds the entries while the block stores `places`, and then writes them."""
    notes = {place_id: text[:MAX_NOTE_LENGTH] for place_id, text in private_notes.items()}
    batches = start_encoding(places, notes)
    yield
    async with use_cached_plans(session):
        await write_entries(session, batches)


async def index_places(session: AsyncSession, places: Sequence[Place]) -> None:
    """Makes the entries of `places` match their content, status and initial note."""
    if inactive_ids := [place.id for place in places if place.status != PlaceStatus.ACTIVE]:
        await session.execute(
            delete(PlaceSearchEntry).where(is_any_of(PlaceSearchEntry.place_id, inactive_ids))
        )
    if active_places := [place for place in places if place.status == PlaceStatus.ACTIVE]:
        notes = await load_indexed_notes(session, [place.id for place in active_places])
        await write_entries(session, start_encoding(active_places, notes))


async def index_place(session: AsyncSession, place: Place) -> None:
    await index_places(session, [place])


async def merge_private_entries(session: AsyncSession) -> None:
    """Empties the private index's pending list, which every user's searches scan whole."""
    await session.execute(MERGE_PENDING_LIST)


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
