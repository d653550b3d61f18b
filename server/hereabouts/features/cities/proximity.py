"""Finds the cities whose extent reaches into a circle."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Double,
    Select,
    any_,
    bindparam,
    func,
    literal_column,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, array
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import DistanceM, Point
from hereabouts.core.quadkeys import get_circle_bounds
from hereabouts.features.cities.gazetteer import CityRecord, select_cities
from hereabouts.models.cities import EXTENT_BOX_SQL, cities

CIRCLE_FIELDS = ("lat", "lng", "radius_m", "west", "south", "east", "north")
# Either box may extend past the antimeridian.
LONGITUDE_OFFSETS = (0, -360, 360)

Circle = tuple[Point, float]


def select_cities_in_circles() -> Select[*tuple[Any, ...]]:
    """Selects a circle's 1-based ordinal and a city. Each of `CIRCLE_FIELDS` is an array."""
    circles = (
        func.unnest(*(bindparam(name, type_=ARRAY(Double())) for name in CIRCLE_FIELDS))
        .table_valued(*CIRCLE_FIELDS, with_ordinality="ordinal")
        .render_derived()
    )
    circle, city = circles.c, cities.c

    def build_box(offset: int) -> ColumnElement[Any]:
        return func.box(
            func.point(circle.west + offset, circle.south),
            func.point(circle.east + offset, circle.north),
        )

    boxes = array(list(map(build_box, LONGITUDE_OFFSETS)))
    gap_m = DistanceM(circle.lat, circle.lng, city.lat, city.lng) - city.extent_m
    matches = (
        select_cities()
        .where(literal_column(EXTENT_BOX_SQL).bool_op("&&")(any_(boxes)), gap_m <= circle.radius_m)
        .order_by(gap_m)
        .limit(bindparam("max_count"))
        .lateral()
    )
    return select(circle.ordinal, matches).join_from(circles, matches, true())


SELECT_CITIES_IN_CIRCLES = select_cities_in_circles()


def list_circle_values(center: Point, radius_m: float) -> tuple[float, ...]:
    """In the order of `CIRCLE_FIELDS`."""
    bounds = get_circle_bounds(center, radius_m)
    east = bounds.east + 360 if bounds.west > bounds.east else bounds.east
    return center.lat, center.lng, radius_m, bounds.west, bounds.south, east, bounds.north


async def list_cities_in_circles(
    session: AsyncSession, circles: Sequence[Circle], *, max_count: int | None
) -> list[list[CityRecord]]:
    """For each of `circles`, the cities whose extent overlaps it, closest first."""
    columns = zip(*(list_circle_values(*circle) for circle in circles), strict=True)
    parameters = {**dict(zip(CIRCLE_FIELDS, columns, strict=True)), "max_count": max_count}
    records: list[list[CityRecord]] = [[] for _ in circles]
    for ordinal, *fields in (await session.execute(SELECT_CITIES_IN_CIRCLES, parameters)).all():
        records[ordinal - 1].append(CityRecord(*fields))
    return records


async def list_cities_in_margin(
    session: AsyncSession, point: Point, margin_m: int, *, max_count: int | None = None
) -> list[CityRecord]:
    """The cities whose extent reaches to within `margin_m` of `point`."""
    (records,) = await list_cities_in_circles(session, [(point, margin_m)], max_count=max_count)
    return records
