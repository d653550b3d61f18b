"""Owned areas for the map: by viewport and by owner."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core import quadkeys
from hereabouts.core.area_grid import pad_bounds, parse_area_id
from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.core.schemas import Bounds
from hereabouts.features.areas.schemas import AreaSummary, MapAreas
from hereabouts.features.areas.standings import list_scored_areas
from hereabouts.models.areas import Area
from hereabouts.queries.disclosure import disclose_area_time
from hereabouts.queries.proximity import build_range_table, is_in_range
from hereabouts.queries.summaries import load_user_summaries
from hereabouts.queries.visibility import get_visible_user

# Also the maximum number of map cells per viewport, so one area per cell cannot exceed it.
MAX_MAP_AREA_COUNT = 400
# Cells of about 600 m; finer ones would not exclude more areas.
MAX_CELL_LEVEL = 16
AREA_COLUMNS = (Area.id, Area.owner_id, Area.owned_since)


def select_owned_areas(
    quadkey_ranges: Sequence[tuple[int, int]], *, max_count_per_range: int
) -> Select[*tuple[Any, ...]]:
    ranges = build_range_table(quadkey_ranges)
    areas = (
        select(*AREA_COLUMNS)
        .where(Area.owner_id.is_not(None))
        .where(is_in_range(Area.quadkey, ranges))
        .order_by(Area.quadkey)
        .limit(max_count_per_range)
        .lateral()
    )
    return select(*areas.c).select_from(ranges).join(areas, true())


async def load_area_summaries(
    session: AsyncSession, *, viewer_id: UUID, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[AreaSummary]:
    owners = await load_user_summaries(
        session, viewer_id=viewer_id, user_ids={row.owner_id for row in rows}
    )
    scored_areas = await list_scored_areas(
        session, viewer_id=viewer_id, area_ids=[row.id for row in rows]
    )
    contests = {area.id: area.contest for area in scored_areas}
    return [
        AreaSummary(
            id=row.id,
            bounds=parse_area_id(row.id).bounds,
            owner=owners.get(row.owner_id),
            owned_since=disclose_area_time(
                row.owned_since, row.id, is_own=row.owner_id == viewer_id
            ),
            contest=contests.get(row.id),
        )
        for row in rows
    ]


async def list_map_areas(session: AsyncSession, *, viewer_id: UUID, viewport: Bounds) -> MapAreas:
    bounds = pad_bounds(viewport)
    level = quadkeys.fit_level(bounds, max_level=MAX_CELL_LEVEL, max_cell_count=MAX_MAP_AREA_COUNT)
    cells = quadkeys.list_cells(bounds, level)
    row_limit = MAX_MAP_AREA_COUNT + 1
    statement = select_owned_areas(
        quadkeys.list_quadkey_ranges(cells, level), max_count_per_range=row_limit
    )
    rows = (await session.execute(statement.limit(row_limit))).all()
    is_sampled = len(rows) == row_limit
    if is_sampled:
        # One area per cell, so that a dense city does not empty the rest of the viewport.
        cell_ranges = [quadkeys.list_quadkey_ranges([cell], level)[0] for cell in cells]
        rows = (await session.execute(select_owned_areas(cell_ranges, max_count_per_range=1))).all()
    areas = await load_area_summaries(session, viewer_id=viewer_id, rows=rows)
    return MapAreas(areas=areas, is_sampled=is_sampled)


async def list_user_areas(
    session: AsyncSession, *, viewer_id: UUID, user_id: UUID, page: PageRequest
) -> Page[AreaSummary]:
    await get_visible_user(session, viewer_id=viewer_id, user_id=user_id)
    rows, next_cursor = await fetch_page(
        session,
        select(*AREA_COLUMNS).where(Area.owner_id == user_id),
        sort_keys=[Area.owned_since, Area.id],
        page=page,
    )
    areas = await load_area_summaries(session, viewer_id=viewer_id, rows=rows)
    return Page(items=areas, next_cursor=next_cursor)
