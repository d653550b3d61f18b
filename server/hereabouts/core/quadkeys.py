"""Web Mercator cells. Interleaving x and y bits makes each cell one range of quadkeys."""

import math
from collections.abc import Sequence

from hereabouts.core.geo import EARTH_RADIUS_M, Point, wrap_longitude
from hereabouts.core.schemas import Bounds

QUADKEY_LEVEL = 26
MAX_MERCATOR_LAT = 85.05112878


def get_cell_x(lng: float, level: int) -> int:
    cell_count = 1 << level
    return min(int((lng + 180) / 360 * cell_count), cell_count - 1)


def get_cell_y(lat: float, level: int) -> int:
    cell_count = 1 << level
    clamped_lat = max(-MAX_MERCATOR_LAT, min(MAX_MERCATOR_LAT, lat))
    fraction = (1 - math.asinh(math.tan(math.radians(clamped_lat))) / math.pi) / 2
    return max(0, min(int(fraction * cell_count), cell_count - 1))


def spread_bits(value: int) -> int:
    """Moves bit n to bit 2n, by reading the binary digits as base 4."""
    return int(f"{value:b}", 4)


def get_quadkey(point: Point) -> int:
    x, y = get_cell_x(point.lng, QUADKEY_LEVEL), get_cell_y(point.lat, QUADKEY_LEVEL)
    return spread_bits(x) | spread_bits(y) << 1


def get_level_shift(level: int) -> int:
    """`quadkey >> get_level_shift(level)` is the cell at `level`."""
    return 2 * (QUADKEY_LEVEL - level)


def get_cell_spans(bounds: Bounds, level: int) -> tuple[range, range]:
    """The x and y indexes that cover `bounds`. An x past the antimeridian is not wrapped."""
    cell_count = 1 << level
    first_x, last_x = get_cell_x(bounds.west, level), get_cell_x(bounds.east, level)
    if bounds.west > bounds.east:
        last_x = min(last_x + cell_count, first_x + cell_count - 1)
    return (
        range(first_x, last_x + 1),
        range(get_cell_y(bounds.north, level), get_cell_y(bounds.south, level) + 1),
    )


def fit_level(bounds: Bounds, *, max_level: int, max_cell_count: int) -> int:
    """The finest level up to `max_level` at which `max_cell_count` cells cover `bounds`."""
    for level in range(max_level, 0, -1):
        x_span, y_span = get_cell_spans(bounds, level)
        if len(x_span) * len(y_span) <= max_cell_count:
            return level
    return 0


def list_cells(bounds: Bounds, level: int) -> list[int]:
    x_span, y_span = get_cell_spans(bounds, level)
    x_bits = [spread_bits(x % (1 << level)) for x in x_span]
    y_bits = [spread_bits(y) << 1 for y in y_span]
    return sorted([x | y for y in y_bits for x in x_bits])


def list_quadkey_ranges(sorted_cells: Sequence[int], level: int) -> list[tuple[int, int]]:
    """Half-open quadkey ranges, with consecutive cells merged. Cells must be distinct."""
    shift = get_level_shift(level)
    cells = set(sorted_cells)
    starts = [cell << shift for cell in sorted_cells if cell - 1 not in cells]
    ends = [(cell + 1) << shift for cell in sorted_cells if cell + 1 not in cells]
    return list(zip(starts, ends, strict=True))


def get_circle_bounds(center: Point, radius_m: float) -> Bounds:
    radius_rad = radius_m / EARTH_RADIUS_M
    south, north = center.lat - math.degrees(radius_rad), center.lat + math.degrees(radius_rad)
    if south <= -90 or north >= 90:
        return Bounds(west=-180, south=max(south, -90), east=180, north=min(north, 90))
    lng_radius = math.degrees(math.asin(math.sin(radius_rad) / math.cos(math.radians(center.lat))))
    west, east = wrap_longitude(center.lng - lng_radius), wrap_longitude(center.lng + lng_radius)
    return Bounds(west=west, south=south, east=east, north=north)
