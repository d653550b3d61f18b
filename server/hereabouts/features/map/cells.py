"""Maintains the precomputed cell table: writers mark leaves dirty, and a job refreshes them."""

from collections.abc import Collection
from functools import cache
from typing import Any

from sqlalchemy import (
    BigInteger,
    Insert,
    Select,
    any_,
    bindparam,
    delete,
    func,
    insert,
    literal,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.quadkeys import get_level_shift
from hereabouts.features.map import totals
from hereabouts.models.map import LEAF_LEVEL, DirtyMapCell, MapCell
from hereabouts.models.places import Place

LEAF_SHIFT = get_level_shift(LEAF_LEVEL)
REFRESH_BATCH_SIZE = 2_000
# An arbitrary advisory lock key.
REFRESH_LOCK_KEY = 1

CELLS = bindparam("cells", type_=ARRAY(BigInteger))


async def mark_cells_dirty(session: AsyncSession, places: Collection[Place]) -> None:
    if cells := {place.quadkey >> LEAF_SHIFT for place in places}:
        await session.execute(insert(DirtyMapCell), [{"cell": cell} for cell in cells])


def select_cell_totals(level: int, cell: totals.Column) -> Select[*tuple[Any, ...]]:
    """One row per category: a leaf's from its places, any other cell's from its children."""
    if level == LEAF_LEVEL:
        return (
            select(Place.category, *totals.list_place_aggregates())
            .where(Place.is_listed, totals.is_place_in_cell(cell, LEAF_SHIFT))
            .group_by(Place.category)
        )
    return (
        select(MapCell.category, *totals.list_total_aggregates(MapCell.__table__.c))
        .where(MapCell.level == level + 1, totals.is_descendant(MapCell.cell, cell, 2))
        .group_by(MapCell.category)
    )


@cache
def build_cell_insert(level: int) -> Insert:
    cells = func.unnest(CELLS).table_valued("cell").render_derived()
    cell_totals = select_cell_totals(level, cells.c.cell).lateral()
    rows = select(literal(level), cells.c.cell, cell_totals).join_from(cells, cell_totals, true())
    return insert(MapCell).from_select(list(MapCell.__table__.c), rows)


async def recalculate_cells(session: AsyncSession, leaf_cells: Collection[int]) -> None:
    """Recomputes the leaves, then their ancestors. Two calls must not run concurrently."""
    connection = await session.connection()
    cells = set(leaf_cells)
    for level in range(LEAF_LEVEL, -1, -1):
        parameters = {"cells": sorted(cells)}
        await connection.execute(
            delete(MapCell).where(MapCell.level == level, MapCell.cell == any_(CELLS)), parameters
        )
        await connection.execute(build_cell_insert(level), parameters)
        cells = {cell >> 2 for cell in cells}


async def refresh_dirty_cells(session: AsyncSession) -> bool:
    """Returns True if more may remain. Does nothing while another worker refreshes."""
    if not await session.scalar(select(func.pg_try_advisory_xact_lock(REFRESH_LOCK_KEY))):
        return False
    batch_ids = select(DirtyMapCell.id).limit(REFRESH_BATCH_SIZE)
    result = await session.scalars(
        delete(DirtyMapCell).where(DirtyMapCell.id.in_(batch_ids)).returning(DirtyMapCell.cell)
    )
    if leaf_cells := result.all():
        await recalculate_cells(session, leaf_cells)
    return len(leaf_cells) == REFRESH_BATCH_SIZE
