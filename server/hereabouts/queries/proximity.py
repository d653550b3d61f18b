from sqlalchemy import ColumnElement, and_, or_

from hereabouts.core import quadkeys
from hereabouts.core.geo import DISTANCE_TOLERANCE_M, Point, build_distance_m
from hereabouts.models.places import Place

MAX_COVERING_CELL_COUNT = 16


def build_place_distance_m(origin: Point) -> ColumnElement[float]:
    return build_distance_m(origin, Place.lat, Place.lng)


def is_place_in_cells(sorted_cells: list[int], level: int) -> ColumnElement[bool]:
    ranges = quadkeys.list_quadkey_ranges(sorted_cells, level)
    return or_(*(Place.quadkey.between(start, end - 1) for start, end in ranges))


def is_place_within(center: Point, radius_m: float) -> ColumnElement[bool]:
    """Quadkey ranges select candidates by index; the exact distance then filters them."""
    limit_m = radius_m + DISTANCE_TOLERANCE_M
    bounds = quadkeys.get_circle_bounds(center, limit_m)
    level = quadkeys.fit_level(
        bounds, max_level=quadkeys.QUADKEY_LEVEL, max_cell_count=MAX_COVERING_CELL_COUNT
    )
    return and_(
        is_place_in_cells(quadkeys.list_cells(bounds, level), level),
        build_place_distance_m(center) <= limit_m,
    )
