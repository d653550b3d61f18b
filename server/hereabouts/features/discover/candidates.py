"""Selects the places that the feed ranks. Each source reads a bounded number of index entries."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    select,
    true,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from hereabouts.core import quadkeys
from hereabouts.core.schemas import Position
from hereabouts.features.cities.service import find_city
from hereabouts.models.places import Place
from hereabouts.models.saves import Save
from hereabouts.queries.proximity import build_range_table, is_in_range
from hereabouts.queries.visibility import is_place_listed_for

TOP_PLACE_COUNT = 200
SAMPLE_RADII_M = (300, 1_500, 8_000, 40_000, 300_000)
MAX_CELLS_PER_RADIUS = 16
MAX_PLACES_PER_CELL = 15


def select_eligible_places(viewer_id: UUID) -> Select[UUID]:
    saved_place_ids = select(Save.place_id).where(Save.user_id == viewer_id)
    return select(Place.id).where(
        is_place_listed_for(viewer_id),
        Place.owner_id != viewer_id,
        Place.id.not_in(saved_place_ids),
    )


def select_top_places(
    viewer_id: UUID, sort_key: InstrumentedAttribute[Any], *conditions: ColumnElement[bool]
) -> Select[UUID]:
    return (
        select_eligible_places(viewer_id)
        .where(*conditions)
        .order_by(sort_key.desc(), Place.id.desc())
        .limit(TOP_PLACE_COUNT)
    )


def list_sample_ranges(position: Position) -> list[tuple[int, int]]:
    """One quadkey range per cell. Cells grow with the radius, so near places are sampled most."""
    ranges = []
    for radius_m in SAMPLE_RADII_M:
        bounds = quadkeys.get_circle_bounds(position, radius_m)
        level = quadkeys.fit_level(
            bounds, max_level=quadkeys.QUADKEY_LEVEL, max_cell_count=MAX_CELLS_PER_RADIUS
        )
        for cell in quadkeys.list_cells(bounds, level):
            ranges += quadkeys.list_quadkey_ranges([cell], level)
    return ranges


def select_nearby_places(viewer_id: UUID, position: Position) -> Select[UUID]:
    ranges = build_range_table(list_sample_ranges(position))
    sample = (
        select_eligible_places(viewer_id)
        .where(is_in_range(Place.quadkey, ranges))
        .order_by(Place.quadkey)
        .limit(MAX_PLACES_PER_CELL)
        .correlate(ranges)
        .lateral()
    )
    return select(sample.c.id).select_from(ranges).join(sample, true())


async def select_candidate_ids(
    session: AsyncSession, viewer_id: UUID, position: Position | None
) -> CompoundSelect[UUID]:
    sources = [select_top_places(viewer_id, Place.created_at)]
    if position:
        is_in_city = Place.city_id == (await find_city(session, position)).id
        sources += [
            select_top_places(viewer_id, Place.created_at, is_in_city),
            select_top_places(viewer_id, Place.love_count, is_in_city),
            select_nearby_places(viewer_id, position),
        ]
    return union_all(*(source.correlate(None) for source in sources))
