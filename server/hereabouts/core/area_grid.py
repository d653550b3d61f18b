"""The fixed grid of areas, about 1 km² each. Edges are half-open and longitude wraps."""

import math
import re
from dataclasses import dataclass

from hereabouts.core.errors import NotFoundError
from hereabouts.core.geo import Point, wrap_longitude
from hereabouts.core.schemas import Bounds, Position

ROWS_PER_DEGREE = 111
ROW_COUNT = 180 * ROWS_PER_DEGREE
AREA_ID_PATTERN = re.compile(r"(0|[1-9][0-9]{0,4})_(0|[1-9][0-9]{0,4})")


@dataclass(frozen=True)
class AreaCell:
    row: int
    column: int

    @property
    def id(self) -> str:
        return f"{self.row}_{self.column}"

    @property
    def bounds(self) -> Bounds:
        column_count = get_column_count(self.row)
        return Bounds(
            west=get_edge(self.column, column_count, 360),
            south=get_edge(self.row, ROW_COUNT, 180),
            east=get_edge(self.column + 1, column_count, 360),
            north=get_edge(self.row + 1, ROW_COUNT, 180),
        )

    @property
    def center(self) -> Position:
        bounds = self.bounds
        return Position(lat=(bounds.south + bounds.north) / 2, lng=(bounds.west + bounds.east) / 2)


def get_column_count(row: int) -> int:
    """Constant within a whole degree of latitude, so that neighboring rows line up."""
    middle_lat = row // ROWS_PER_DEGREE - 90 + 0.5
    return round(360 * ROWS_PER_DEGREE * math.cos(math.radians(middle_lat)))


def get_edge(index: int, cell_count: int, extent_degrees: int) -> float:
    return index * extent_degrees / cell_count - extent_degrees / 2


def get_cell_index(degrees: float, cell_count: int, extent_degrees: int) -> int:
    # Comparing with the nearest edge keeps the result consistent with `bounds` under rounding.
    nearest_index = round((degrees + extent_degrees / 2) * cell_count / extent_degrees)
    is_before_edge = degrees < get_edge(nearest_index, cell_count, extent_degrees)
    return nearest_index - 1 if is_before_edge else nearest_index


def get_area_cell(point: Point) -> AreaCell:
    row = min(get_cell_index(point.lat, ROW_COUNT, 180), ROW_COUNT - 1)
    column_count = get_column_count(row)
    return AreaCell(row, get_cell_index(point.lng, column_count, 360) % column_count)


def parse_area_id(area_id: str) -> AreaCell:
    if match := AREA_ID_PATTERN.fullmatch(area_id):
        row, column = int(match[1]), int(match[2])
        if row < ROW_COUNT and column < get_column_count(row):
            return AreaCell(row, column)
    raise NotFoundError


def pad_bounds(bounds: Bounds) -> Bounds:
    """Grows `bounds` by one cell, so that it holds the center of every cell that it touches."""
    south = max(bounds.south - 1 / ROWS_PER_DEGREE, -90)
    north = min(bounds.north + 1 / ROWS_PER_DEGREE, 90)
    polar_row = get_area_cell(Position(lat=max(-south, north), lng=0)).row
    lng_padding = 360 / get_column_count(polar_row)
    lng_span = bounds.east - bounds.west + (360 if bounds.west > bounds.east else 0)
    if lng_span + 2 * lng_padding >= 360:
        return Bounds(west=-180, south=south, east=180, north=north)
    west, east = bounds.west - lng_padding, bounds.east + lng_padding
    return Bounds(west=wrap_longitude(west), south=south, east=wrap_longitude(east), north=north)
