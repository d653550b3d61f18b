"""The marker statements. Each is built once, because building costs more than running it.

One statement reads one snapshot, so its result is exact while cells are changed or refreshed.
"""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CTE,
    BigInteger,
    ColumnElement,
    Integer,
    Select,
    SelectBase,
    Text,
    all_,
    any_,
    bindparam,
    case,
    exists,
    func,
    literal_column,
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
from hereabouts.models.places import Place
from hereabouts.models.saves import Save
from hereabouts.models.social import Follow
from hereabouts.models.users import User
from hereabouts.queries.arrays import is_in_subquery
from hereabouts.queries.follows import OwnerScope, is_user_in_scope, select_scope_user_ids
from hereabouts.queries.proximity import is_in_range, unnest_ranges
from hereabouts.queries.visibility import (
    VIEWER_ID,
    ViewerId,
    is_place_listed_for,
    select_blocked_user_ids,
)

Totals = Select[*tuple[Any, ...]]

# Negated, because PostgreSQL would descend an index once per included category.
EXCLUDED_CATEGORIES = bindparam("excluded_categories", type_=ARRAY(Text))
LEVEL = bindparam("level", type_=Integer)
SHIFT = bindparam("shift", type_=Integer)
RANGE_STARTS = bindparam("range_starts", type_=ARRAY(BigInteger))
RANGE_ENDS = bindparam("range_ends", type_=ARRAY(BigInteger))
FIRST_QUADKEY = bindparam("first_quadkey", type_=BigInteger)
END_QUADKEY = bindparam("end_quadkey", type_=BigInteger)

PLACE_CELL = totals.get_ancestor_cell(Place.quadkey, SHIFT).label("cell")
HAS_CATEGORY = Place.category != all_(EXCLUDED_CATEGORIES)
MARKER_PLACE_COLUMNS = (
    *(Place.id, Place.lat, Place.lng, Place.title, Place.photo_key, Place.category),
    *(Place.created_at, Place.owner_id, Place.time_zone),
)
# A literal, since a generic plan assumes that a bound limit keeps a tenth of the rows.
ONE_ROW = literal_column("1", Integer)


def build_parameters(
    viewer_id: UUID, filters: MarkerFilter, *, sorted_cells: list[int], level: int
) -> dict[str, object]:
    starts, ends = zip(*quadkeys.list_quadkey_ranges(sorted_cells, level), strict=True)
    return {
        VIEWER_ID.key: viewer_id,
        EXCLUDED_CATEGORIES.key: filters.list_excluded_categories(),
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


def select_range_totals(scope: OwnerScope) -> Totals:
    """Reads every place in view, by the quadkey index."""
    is_shown = is_place_listed_for(VIEWER_ID)
    if scope != OwnerScope.ALL:
        # `IS TRUE` makes this one hashed set, instead of a join that is repeated per range.
        is_shown &= Place.owner_id.in_(select_scope_user_ids(VIEWER_ID, scope)).is_(true())
    ranges = unnest_ranges(RANGE_STARTS, RANGE_ENDS)
    range_totals = select_place_totals(is_shown, is_in_range(Place.quadkey, ranges)).lateral()
    return select(range_totals).join_from(ranges, range_totals, true())


def select_owner_totals(has_owner: ColumnElement[bool]) -> Totals:
    """Reads the places of a few owners, by the owner index."""
    owner_totals = select_place_totals(
        has_owner, Place.quadkey >= FIRST_QUADKEY, Place.quadkey < END_QUADKEY
    )
    # The offset keeps the comparison with `CELLS` from being pushed down to every place.
    rows = owner_totals.offset(literal_column("0")).subquery()
    return select(rows).where(rows.c.cell == any_(CELLS))


def select_stored_totals(cell: totals.Column, *conditions: ColumnElement[bool]) -> Totals:
    return select(
        cell.label("cell"),
        MapCell.place_count,
        MapCell.lat_sum,
        MapCell.lng_sum,
        MapCell.top_love_count,
        MapCell.top_place_id,
    ).where(MapCell.category != all_(EXCLUDED_CATEGORIES), *conditions)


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
    return (
        select(terms.c.cell, *totals.list_total_aggregates(terms.c))
        .group_by(terms.c.cell)
        .having(func.sum(terms.c.place_count) > 0)
    )


def select_top_place(clusters: CTE, *, is_precomputed: bool) -> SelectBase:
    places = select(*MARKER_PLACE_COLUMNS).correlate(clusters)
    top_place = places.where(Place.id == clusters.c.top_place_id)
    if not is_precomputed:
        # The limit keeps this a primary key lookup: the planner cannot estimate the cluster count.
        return top_place.limit(ONE_ROW)
    # A stored representative may be blocked, or changed since. Only then is the cell read whole.
    is_shown = is_place_listed_for(VIEWER_ID) & HAS_CATEGORY
    replacement_id = (
        select(totals.get_top_place_id(Place.love_count, Place.id))
        .where(is_shown, totals.is_place_in_cell(clusters.c.cell, SHIFT))
        .correlate(clusters)
    )
    return union_all(
        top_place.where(is_shown, Place.love_count == clusters.c.top_love_count),
        places.where(Place.id == replacement_id.scalar_subquery()),
    ).limit(ONE_ROW)


def select_markers(cluster_totals: Totals, *, is_precomputed: bool) -> Select[*tuple[Any, ...]]:
    clusters = cluster_totals.cte().prefix_with("MATERIALIZED")
    top_places = select_top_place(clusters, is_precomputed=is_precomputed).lateral()
    cluster, place = clusters.c, top_places.c
    # A sum from which others were subtracted has a rounding error.
    is_single = cluster.place_count == 1
    is_followed = exists().where(
        Follow.follower_id == VIEWER_ID, Follow.followee_id == place.owner_id
    )
    owner_color = select(User.color).where(User.id == place.owner_id).scalar_subquery()
    return (
        select(
            cluster.cell,
            case((is_single, place.lat), else_=cluster.lat_sum / cluster.place_count).label("lat"),
            case((is_single, place.lng), else_=cluster.lng_sum / cluster.place_count).label("lng"),
            cluster.place_count,
            place.id.label("place_id"),
            *place["title", "photo_key", "category", "created_at", "owner_id", "time_zone"],
            case((is_followed, owner_color)).label("ring_color"),
            Save.kind.label("save_kind"),
        )
        .join_from(clusters, top_places, true())
        .outerjoin(Save, (Save.user_id == VIEWER_ID) & (Save.place_id == place.id))
        .order_by(cluster.cell)
    )


@cache
def build_marker_statement(scope: OwnerScope, *, is_below_leaves: bool) -> Select[*tuple[Any, ...]]:
    if is_below_leaves:
        return select_markers(select_range_totals(scope), is_precomputed=False)
    if scope == OwnerScope.ALL:
        return select_markers(select_precomputed_totals(), is_precomputed=True)
    owner_totals = select_owner_totals(is_place_in_scope(VIEWER_ID, scope))
    return select_markers(owner_totals, is_precomputed=False)
