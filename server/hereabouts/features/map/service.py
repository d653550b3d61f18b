from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from asyncpg import Record
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core import quadkeys
from hereabouts.core.direct_reads import DirectReader
from hereabouts.core.pagination import Page
from hereabouts.features.map.markers import (
    build_marker_statement,
    build_parameters,
    is_place_in_scope,
)
from hereabouts.features.map.schemas import MAX_LEVEL, CellSelection, MapMarkers, Viewport
from hereabouts.models.map import LEAF_LEVEL
from hereabouts.models.places import Place
from hereabouts.queries.disclosure import disclose_place_time
from hereabouts.queries.proximity import is_place_in_ranges
from hereabouts.queries.summaries import PlaceSummary, fetch_place_page

# With 256 px tiles, a cell at `zoom + 2` is 64 px wide: one marker.
LEVELS_BELOW_ZOOM = 2
# A larger viewport gets coarser cells, never fewer places.
MAX_CELL_COUNT = 1024


def get_marker_level(viewport: Viewport) -> int:
    max_level = min(int(viewport.zoom) + LEVELS_BELOW_ZOOM, MAX_LEVEL)
    return quadkeys.fit_level(viewport, max_level=max_level, max_cell_count=MAX_CELL_COUNT)


async def list_map_markers(
    reader: DirectReader, *, viewer_id: UUID, viewport: Viewport, now: datetime
) -> MapMarkers:
    level = get_marker_level(viewport)
    cells = quadkeys.list_cells(viewport, level)
    records = await reader.fetch_records(
        build_marker_statement(viewport.scope, is_below_leaves=level > LEAF_LEVEL),
        build_parameters(viewer_id, viewport, sorted_cells=cells, level=level),
    )
    return build_map_markers(records, level=level, viewer_id=viewer_id, now=now)


def build_map_markers(
    records: Sequence[Record], *, level: int, viewer_id: UUID, now: datetime
) -> MapMarkers:
    markers = [dict(record.items()) for record in records]
    for row in markers:
        row["created_at"] = disclose_place_time(
            row["created_at"], row["time_zone"], is_own=row["owner_id"] == viewer_id, now=now
        )
    return MapMarkers.model_validate({"level": level, "markers": markers})


async def list_cell_places(
    session: AsyncSession, *, viewer_id: UUID, selection: CellSelection
) -> Page[PlaceSummary]:
    ranges = quadkeys.list_quadkey_ranges(sorted(set(selection.cell)), selection.level)
    statement = select(Place.id).where(
        is_place_in_ranges(ranges),
        is_place_in_scope(viewer_id, selection.scope),
        selection.build_category_condition(),
    )
    return await fetch_place_page(
        session,
        statement,
        viewer_id=viewer_id,
        sort_keys=[Place.love_count, Place.id],
        page=selection,
    )
