"""Selects the places that the feed ranks. Each source reads a bounded number of index entries."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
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
from hereabouts.features.map.markers import is_place_in_scope
from hereabouts.features.map.schemas import MarkerFilter
from hereabouts.models.places import Place
from hereabouts.models.saves import Save
from hereabouts.queries.follows import OwnerScope
from hereabouts.queries.proximity import build_range_table, is_in_range

TOP_PLACE_COUNT = 200
SAMPLE_RADII_M = (300, 1_500, 8_000, 40_000, 300_000)
MAX_CELLS_PER_RADIUS = 16
MAX_PLACES_PER_CELL = 15


def select_eligible_places(viewer_id: UUID, filters: MarkerFilter) -> Select[UUID]:
    saved_place_ids = select(Save.place_id).where(Save.user_id == viewer_id)
    return select(Place.id).where(
        is_place_in_scope(viewer_id, filters.scope),
        filters.build_category_condition(),
        Place.owner_id != viewer_id,
        Place.id.not_in(saved_place_ids),
    )


def select_top_places(places: Select[UUID], sort_key: InstrumentedAttribute[Any]) -> Select[UUID]:
    return places.order_by(sort_key.desc(), Place.id.desc()).limit(TOP_PLACE_COUNT)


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


def select_nearby_places(places: Select[UUID], position: Position) -> Select[UUID]:
    ranges = build_range_table(list_sample_ranges(position))
    sample = (
        places.where(is_in_range(Place.quadkey, ranges))
        .order_by(Place.quadkey)
        .limit(MAX_PLACES_PER_CELL)
        .correlate(ranges)
        .lateral()
    )
    return select(sample.c.id).select_from(ranges).join(sample, true())


async def select_candidate_ids(
    session: AsyncSession, viewer_id: UUID, position: Position | None, filters: MarkerFilter
) -> CompoundSelect[UUID]:
    places = select_eligible_places(viewer_id, filters)
    if filters.scope != OwnerScope.ALL:
        # The owner index bounds this source; a sample by time or cell would scan for rare matches.
        return union_all(places.correlate(None))
    sources = [select_top_places(places, Place.created_at)]
    if position:
        city_places = places.where(Place.city_id == (await find_city(session, position)).id)
        sources += [
            select_top_places(city_places, Place.created_at),
            select_top_places(city_places, Place.love_count),
            select_nearby_places(places, position),
        ]
    return union_all(*(source.correlate(None) for source in sources))
