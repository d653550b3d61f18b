import math

from hypothesis import given
from hypothesis import strategies as st

from hereabouts.core.area_grid import AreaCell, get_area_cell
from hereabouts.core.geo import METERS_PER_DEGREE
from hereabouts.core.schemas import Position

positions = st.builds(Position, lat=st.floats(-80, 80), lng=st.floats(-180, 180, exclude_max=True))


def contains_position(cell, position):
    bounds = cell.bounds
    return bounds.south <= position.lat < bounds.north and bounds.west <= position.lng < bounds.east


@given(positions)
def test_position_is_in_exactly_one_cell(position):
    cell = get_area_cell(position)
    neighbors = [
        get_area_cell(
            Position(lat=position.lat + lat_step, lng=(position.lng + lng_step + 180) % 360 - 180)
        )
        for lat_step in (-0.009, 0, 0.009)
        for lng_step in (-0.05, -0.009, 0, 0.009, 0.05)
    ]

    assert {other for other in [cell, *neighbors] if contains_position(other, position)} == {cell}


@given(positions)
def test_cell_covers_about_one_square_kilometer(position):
    cell = get_area_cell(position)
    height_km = (cell.bounds.north - cell.bounds.south) * METERS_PER_DEGREE / 1000
    width_km = (cell.bounds.east - cell.bounds.west) * METERS_PER_DEGREE / 1000

    assert 0.8 <= height_km * width_km * math.cos(math.radians(cell.center.lat)) <= 1.25


@given(st.builds(AreaCell, row=st.integers(1110, 18870), column=st.integers(0, 6000)))
def test_south_west_corner_belongs_to_its_cell(cell):
    assert get_area_cell(Position(lat=cell.bounds.south, lng=cell.bounds.west)) == cell


def test_longitude_wraps_at_the_antimeridian():
    assert get_area_cell(Position(lat=0, lng=180)) == get_area_cell(Position(lat=0, lng=-180))
