from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Select,
    SQLColumnExpression,
    TableValuedAlias,
    and_,
    func,
    literal,
    or_,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY

from hereabouts.core import quadkeys
from hereabouts.core.geo import DISTANCE_TOLERANCE_M, Point, build_distance_m
from hereabouts.models.places import Place

MAX_COVERING_CELL_COUNT = 16


def build_place_distance_m(origin: Point) -> ColumnElement[float]:
    return build_distance_m(origin, Place.lat, Place.lng)


def unnest_ranges(starts: ColumnElement[Any], ends: ColumnElement[Any]) -> TableValuedAlias:
    return func.unnest(starts, ends).table_valued("start_key", "end_key").render_derived()


def build_range_table(quadkey_ranges: Sequence[tuple[int, int]]) -> TableValuedAlias:
    starts, ends = zip(*quadkey_ranges, strict=True)
    return unnest_ranges(literal(starts, ARRAY(BigInteger)), literal(ends, ARRAY(BigInteger)))


def is_in_range(quadkey: SQLColumnExpression[int], ranges: TableValuedAlias) -> ColumnElement[bool]:
    return and_(quadkey >= ranges.c.start_key, quadkey < ranges.c.end_key)


def is_place_in_ranges(quadkey_ranges: Sequence[tuple[int, int]]) -> ColumnElement[bool]:
    return or_(*(Place.quadkey.between(start, end - 1) for start, end in quadkey_ranges))


def list_circle_ranges(center: Point, radius_m: float) -> list[tuple[int, int]]:
    bounds = quadkeys.get_circle_bounds(center, radius_m + DISTANCE_TOLERANCE_M)
    level = quadkeys.fit_level(
        bounds, max_level=quadkeys.QUADKEY_LEVEL, max_cell_count=MAX_COVERING_CELL_COUNT
    )
    return quadkeys.list_quadkey_ranges(quadkeys.list_cells(bounds, level), level)


def is_in_radius(center: Point, radius_m: float) -> ColumnElement[bool]:
    return build_place_distance_m(center) <= radius_m + DISTANCE_TOLERANCE_M


def is_place_within(center: Point, radius_m: float) -> ColumnElement[bool]:
    """Quadkey ranges select candidates by index; the exact distance then filters them."""
    return is_place_in_ranges(list_circle_ranges(center, radius_m)) & is_in_radius(center, radius_m)


def sample_places_within(
    statement: Select[*tuple[Any, ...]], center: Point, radius_m: float, *, max_count: int
) -> Select[*tuple[Any, ...]]:
    """Up to `max_count` of the places that `statement` selects, in no order.

    With `is_place_within` and a LIMIT, the planner expects an early match and scans a whole index.
    """
    ranges = build_range_table(list_circle_ranges(center, radius_m))
    places = (
        statement.where(is_in_range(Place.quadkey, ranges), is_in_radius(center, radius_m))
        # Keeps the subquery from being flattened into a join, so each range is one index scan.
        .offset(0)
        .lateral()
    )
    return select(places).join_from(ranges, places, true()).limit(max_count)
