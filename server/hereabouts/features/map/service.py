from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Select,
    column,
    func,
    literal,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core import quadkeys
from hereabouts.core.pagination import Page
from hereabouts.features.map.schemas import (
    MAX_LEVEL,
    CellSelection,
    MapMarker,
    MapMarkers,
    MarkerFilter,
    Viewport,
)
from hereabouts.models.places import Place
from hereabouts.models.users import User
from hereabouts.queries.follows import OwnerScope, select_followee_ids, select_friend_ids
from hereabouts.queries.proximity import is_place_in_cells
from hereabouts.queries.summaries import PlaceSummary, fetch_place_page
from hereabouts.queries.visibility import is_place_listed_for

# With 256 px tiles, a cell at `zoom + 2` is 64 px wide: one marker.
LEVELS_BELOW_ZOOM = 2
# A larger viewport gets coarser cells, never fewer places.
MAX_CELL_COUNT = 1024


def build_filter_conditions(viewer_id: UUID, filters: MarkerFilter) -> list[ColumnElement[bool]]:
    conditions = [is_place_listed_for(viewer_id)]
    if filters.category:
        conditions.append(Place.category.in_(filters.category))
    if filters.scope == OwnerScope.FOLLOWING:
        conditions.append(Place.owner_id.in_(select_followee_ids(viewer_id)))
    if filters.scope == OwnerScope.FRIENDS:
        conditions.append(Place.owner_id.in_(select_friend_ids(viewer_id)))
    return conditions


def select_clusters(
    viewer_id: UUID, viewport: Viewport, level: int
) -> Select[int, float, float, int, UUID]:
    quadkey_ranges = quadkeys.list_quadkey_ranges(quadkeys.list_cells(viewport, level), level)
    starts, ends = zip(*quadkey_ranges, strict=True)
    ranges = (
        func.unnest(literal(starts, ARRAY(BigInteger)), literal(ends, ARRAY(BigInteger)))
        .table_valued(column("start_key"), column("end_key"))
        .render_derived()
    )
    ids_by_love = func.array_agg(
        aggregate_order_by(Place.id, Place.love_count.desc(), Place.id.desc())
    )
    clusters = (
        select(
            Place.quadkey.op(">>")(literal(quadkeys.get_level_shift(level))).label("cell"),
            func.avg(Place.lat).label("lat"),
            func.avg(Place.lng).label("lng"),
            func.count().label("place_count"),
            ids_by_love[1].label("place_id"),
        )
        .where(Place.quadkey >= ranges.c.start_key, Place.quadkey < ranges.c.end_key)
        .where(*build_filter_conditions(viewer_id, viewport))
        .group_by("cell")
        .lateral()
    )
    return select(*clusters.c).select_from(ranges).join(clusters, true())


async def list_map_markers(
    session: AsyncSession, *, viewer_id: UUID, viewport: Viewport
) -> MapMarkers:
    level = quadkeys.fit_level(
        viewport,
        max_level=min(int(viewport.zoom) + LEVELS_BELOW_ZOOM, MAX_LEVEL),
        max_cell_count=MAX_CELL_COUNT,
    )
    clusters = select_clusters(viewer_id, viewport, level).subquery()
    ring_color = select(User.color).where(
        User.id == Place.owner_id, User.id.in_(select_followee_ids(viewer_id))
    )
    rows = await session.execute(
        select(
            clusters,
            Place.title,
            Place.photo_key,
            Place.created_at,
            ring_color.scalar_subquery().label("ring_color"),
        )
        .join(Place, Place.id == clusters.c.place_id)
        .order_by(clusters.c.cell)
    )
    return MapMarkers(
        level=level, markers=[MapMarker.model_validate(row._asdict()) for row in rows]
    )


async def list_cell_places(
    session: AsyncSession, *, viewer_id: UUID, selection: CellSelection
) -> Page[PlaceSummary]:
    statement = select(Place.id).where(
        is_place_in_cells(sorted(set(selection.cell)), selection.level),
        *build_filter_conditions(viewer_id, selection),
    )
    return await fetch_place_page(
        session,
        statement,
        viewer_id=viewer_id,
        sort_keys=[Place.love_count, Place.id],
        page=selection,
    )
