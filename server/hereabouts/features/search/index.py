"""Writes and reads the title index. `lexemes.py` defines its terms."""

from collections.abc import Collection, Iterable, Sequence
from typing import Any

from sqlalchemy import ColumnElement, Row, Text, cast, delete, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core import quadkeys
from hereabouts.core.geo import Point
from hereabouts.core.text import normalize_text
from hereabouts.features.search import lexemes
from hereabouts.models.places import Place, PlaceStatus, Visibility
from hereabouts.models.search import PlaceSearchEntry
from hereabouts.queries.proximity import build_place_distance_m

# Cells of about 2.4 km, 20 km and 160 km at the equator.
CELL_LEVELS = (14, 11, 8)
MAX_CELL_COUNT = 25
MAX_MATCH_COUNT = 200


def list_place_lexemes(normalized_title: str, quadkey: int) -> list[str]:
    cell_lexemes = {
        lexemes.get_cell_lexeme(level, quadkey >> quadkeys.get_level_shift(level))
        for level in CELL_LEVELS
    }
    return sorted(lexemes.list_title_lexemes(normalized_title) | cell_lexemes)


async def index_place(session: AsyncSession, place: Place) -> None:
    if place.visibility != Visibility.PUBLIC or place.status != PlaceStatus.ACTIVE:
        await session.execute(delete(PlaceSearchEntry).where(PlaceSearchEntry.place_id == place.id))
        return
    normalized_title = normalize_text(place.title)
    place_lexemes = literal(list_place_lexemes(normalized_title, place.quadkey), ARRAY(Text))
    values = {
        "normalized_title": normalized_title,
        "lexemes": func.array_to_tsvector(place_lexemes),
    }
    await session.execute(
        insert(PlaceSearchEntry)
        .values(place_id=place.id, **values)
        .on_conflict_do_update(index_elements=[PlaceSearchEntry.place_id], set_=values)
    )


def list_circle_lexemes(center: Point, radius_m: float) -> list[str]:
    """The cells that cover a circle. Empty when it is too large for the coarsest level."""
    bounds = quadkeys.get_circle_bounds(center, radius_m)
    finest_level = quadkeys.fit_level(
        bounds, max_level=CELL_LEVELS[0], max_cell_count=MAX_CELL_COUNT
    )
    level = next((level for level in CELL_LEVELS if level <= finest_level), None)
    if level is None:
        return []
    return [lexemes.get_cell_lexeme(level, cell) for cell in quadkeys.list_cells(bounds, level)]


def has_lexemes(lexeme_groups: Iterable[Collection[str]]) -> ColumnElement[bool]:
    """At least one lexeme of every group. Lexemes hold no quote or backslash."""
    query = " & ".join(
        "(" + " | ".join(f"'{lexeme}'" for lexeme in sorted(group)) + ")"
        for group in lexeme_groups
        if group
    )
    return PlaceSearchEntry.lexemes.bool_op("@@")(cast(literal(query, Text), TSQUERY))


async def list_index_matches(
    session: AsyncSession,
    *,
    lexeme_groups: Sequence[Collection[str]],
    center: Point,
    radius_m: float,
    conditions: Sequence[ColumnElement[bool]],
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Up to `MAX_MATCH_COUNT` places in no order, as `id`, `normalized_title` and `distance_m`."""
    # Materialized, so that the limit cannot make the planner prefer a sequential scan.
    entries = (
        select(PlaceSearchEntry.place_id, PlaceSearchEntry.normalized_title)
        .where(has_lexemes([*lexeme_groups, list_circle_lexemes(center, radius_m)]))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    distance_m = build_place_distance_m(center)
    # The inner limit keeps this a primary key lookup per entry, whatever `conditions` hold.
    place = (
        select(Place.id, distance_m.label("distance_m"))
        .where(Place.id == entries.c.place_id, distance_m <= radius_m, *conditions)
        .limit(1)
        .lateral()
    )
    result = await session.execute(
        select(place, entries.c.normalized_title)
        .join_from(entries, place, true())
        .limit(MAX_MATCH_COUNT)
    )
    return result.all()
