"""The marker statements. Each is built once, because building costs more than running it.

One statement reads one snapshot, so its result is exact while cells are changed or refreshed.
"""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Integer,
    Select,
    Text,
    any_,
    bindparam,
    case,
    func,
    null,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from hereabouts.core import quadkeys
from hereabouts.features.map import totals
from hereabouts.features.map.cells import CELLS, LEAF_SHIFT
from hereabouts.features.map.schemas import MarkerFilter
from hereabouts.models.map import LEAF_LEVEL, DirtyMapCell, MapCell
from hereabouts.models.places import Category, Place
from hereabouts.models.saves import Save
from hereabouts.models.social import Follow
from hereabouts.models.users import User
from hereabouts.queries.arrays import is_in_subquery
from hereabouts.queries.follows import OwnerScope, is_user_in_scope
from hereabouts.queries.proximity import is_in_range, unnest_ranges
from hereabouts.queries.visibility import (
    VIEWER_ID,
    ViewerId,
    is_place_listed_for,
    select_blocked_user_ids,
)

Totals = Select[*tuple[Any, ...]]

CATEGORIES = bindparam("categories", type_=ARRAY(Text))
LEVEL = bindparam("level", type_=Integer)
SHIFT = bindparam("shift", type_=Integer)
RANGE_STARTS = bindparam("range_starts", type_=ARRAY(BigInteger))
RANGE_ENDS = bindparam("range_ends", type_=ARRAY(BigInteger))
FIRST_QUADKEY = bindparam("first_quadkey", type_=BigInteger)
END_QUADKEY = bindparam("end_quadkey", type_=BigInteger)

PLACE_CELL = totals.get_ancestor_cell(Place.quadkey, SHIFT).label("cell")
HAS_CATEGORY = Place.category == any_(CATEGORIES)


def build_parameters(
    viewer_id: UUID, filters: MarkerFilter, *, sorted_cells: list[int], level: int
) -> dict[str, object]:
    starts, ends = zip(*quadkeys.list_quadkey_ranges(sorted_cells, level), strict=True)
    return {
        VIEWER_ID.key: viewer_id,
        CATEGORIES.key: filters.category or list(Category),
        LEVEL.key: level,
        SHIFT.key: quadkeys.get_level_shift(level),
        CELLS.key: sorted_cells,
        RANGE_STARTS.key: starts,
        RANGE_ENDS.key: ends,
        FIRST_QUADKEY.key: starts[0],
        END_QUADKEY.key: ends[-1],
    }


def is_place_in_scope(viewer_id: ViewerId, scope: OwnerScope) -> ColumnElement[bool]:
    return is_place_listed_for(viewer_id) & is_user_in_scope(viewer_id, scope, Place.owner_id)


def select_place_totals(*conditions: ColumnElement[bool]) -> Totals:
    return (
        select(PLACE_CELL, *totals.list_place_aggregates())
        .where(HAS_CATEGORY, *conditions)
        .group_by(PLACE_CELL)
    )


def select_range_totals() -> Totals:
    """Reads every place in view, by the quadkey index."""
    ranges = unnest_ranges(RANGE_STARTS, RANGE_ENDS)
    range_totals = select_place_totals(
        is_place_listed_for(VIEWER_ID), is_in_range(Place.quadkey, ranges)
    ).lateral()
    return select(range_totals).join_from(ranges, range_totals, true())


def select_owner_totals(has_owner: ColumnElement[bool]) -> Totals:
    """Reads the places of a few owners, by the owner index."""
    return select_place_totals(
        has_owner,
        Place.quadkey >= FIRST_QUADKEY,
        Place.quadkey < END_QUADKEY,
        PLACE_CELL.element == any_(CELLS),
    )


def select_stored_totals(cell: totals.Column, *conditions: ColumnElement[bool]) -> Totals:
    return select(
        cell.label("cell"),
        MapCell.place_count,
        MapCell.lat_sum,
        MapCell.lng_sum,
        MapCell.top_love_count,
        MapCell.top_place_id,
    ).where(MapCell.category == any_(CATEGORIES), *conditions)


def negate_totals(statement: Totals) -> Totals:
    rows = statement.subquery().c
    return select(rows.cell, -rows.place_count, -rows.lat_sum, -rows.lng_sum, null(), null())


def select_precomputed_totals() -> Totals:
    """Per cell: the stored totals + current leaves - stale leaves - blocked places."""
    leaf_to_level_shift = SHIFT - LEAF_SHIFT
    dirty_leaves = (
        select(DirtyMapCell.cell)
        .where(totals.get_ancestor_cell(DirtyMapCell.cell, leaf_to_level_shift) == any_(CELLS))
        .distinct()
        .cte()
    )
    stored_cell_totals = select_stored_totals(
        MapCell.cell, MapCell.level == LEVEL, MapCell.cell == any_(CELLS)
    )
    leaf_totals = select_place_totals(
        Place.is_listed.expression, totals.is_place_in_cell(dirty_leaves.c.cell, LEAF_SHIFT)
    ).lateral()
    current_leaf_totals = select(leaf_totals).join_from(dirty_leaves, leaf_totals, true())
    stale_leaf_totals = select_stored_totals(
        totals.get_ancestor_cell(MapCell.cell, leaf_to_level_shift),
        MapCell.level == LEAF_LEVEL,
        is_in_subquery(MapCell.cell, select(dirty_leaves.c.cell)),
    )
    blocked_place_totals = select_owner_totals(
        Place.is_listed & is_in_subquery(Place.owner_id, select_blocked_user_ids(VIEWER_ID))
    )
    terms = union_all(
        stored_cell_totals,
        current_leaf_totals,
        negate_totals(stale_leaf_totals),
        negate_totals(blocked_place_totals),
    ).subquery()
    clusters = (
        select(terms.c.cell, *totals.list_total_aggregates(terms.c))
        .group_by(terms.c.cell)
        .having(func.sum(terms.c.place_count) > 0)
        .subquery()
    )
    # A stored representative may be blocked, or changed since. Only then is the cell read whole.
    is_shown = is_place_listed_for(VIEWER_ID) & HAS_CATEGORY
    verified_id = select(Place.id).where(
        is_shown, Place.id == clusters.c.top_place_id, Place.love_count == clusters.c.top_love_count
    )
    replacement_id = select(totals.get_top_place_id(Place.love_count, Place.id)).where(
        is_shown, totals.is_place_in_cell(clusters.c.cell, SHIFT)
    )
    top_place_id = func.coalesce(verified_id.scalar_subquery(), replacement_id.scalar_subquery())
    return select(
        *clusters.c["cell", "place_count", "lat_sum", "lng_sum"], top_place_id.label("top_place_id")
    )


def select_markers(cluster_totals: Totals) -> Select[*tuple[Any, ...]]:
    clusters = cluster_totals.cte().prefix_with("MATERIALIZED")
    ring_color = (
        select(User.color)
        .join(Follow, Follow.followee_id == User.id)
        .where(
            Follow.follower_id == VIEWER_ID,
            Follow.followee_id == Place.owner_id,
        )
    )
    save_kind = select(Save.kind).where(Save.user_id == VIEWER_ID, Save.place_id == Place.id)
    # The limit keeps this a primary key lookup: the planner cannot estimate the cluster count.
    top_places = (
        select(Place.id, Place.lat, Place.lng, Place.title, Place.photo_key, Place.created_at)
        .add_columns(Place.category, Place.owner_id, Place.time_zone)
        .add_columns(ring_color.scalar_subquery().label("ring_color"), save_kind.label("save_kind"))
        .where(Place.id == clusters.c.top_place_id)
        .limit(1)
        .lateral()
    )
    place = top_places.c
    # A sum from which others were subtracted has a rounding error.
    is_single = clusters.c.place_count == 1
    return (
        select(
            clusters.c.cell,
            case((is_single, place.lat), else_=clusters.c.lat_sum / clusters.c.place_count).label(
                "lat"
            ),
            case((is_single, place.lng), else_=clusters.c.lng_sum / clusters.c.place_count).label(
                "lng"
            ),
            clusters.c.place_count,
            place.id.label("place_id"),
            place.title,
            place.photo_key,
            place.category,
            place.created_at,
            place.owner_id,
            place.time_zone,
            place.ring_color,
            place.save_kind,
        )
        .join_from(clusters, top_places, true())
        .order_by(clusters.c.cell)
    )


@cache
def build_marker_statement(scope: OwnerScope, *, is_precomputed: bool) -> Select[*tuple[Any, ...]]:
    if scope != OwnerScope.ALL:
        return select_markers(select_owner_totals(is_place_in_scope(VIEWER_ID, scope)))
    return select_markers(select_precomputed_totals() if is_precomputed else select_range_totals())
