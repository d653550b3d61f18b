from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core import quadkeys
from hereabouts.core.database import list_row_dicts
from hereabouts.core.pagination import Page
from hereabouts.core.request_scope import get_request_scope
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
    session: AsyncSession, *, viewer_id: UUID, viewport: Viewport
) -> MapMarkers:
    level = get_marker_level(viewport)
    cells = quadkeys.list_cells(viewport, level)
    # The connection skips the ORM's processing of each row.
    connection = await session.connection()
    result = await connection.execute(
        build_marker_statement(viewport.scope, is_precomputed=level <= LEAF_LEVEL),
        build_parameters(viewer_id, viewport, sorted_cells=cells, level=level),
    )
    markers, now = list_row_dicts(result), get_request_scope(session).now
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
