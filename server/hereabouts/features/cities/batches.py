"""The cities of many positions, in few queries."""

import asyncio
from collections import defaultdict
from collections.abc import Sequence
from typing import Any

from sqlalchemy import Double, Select, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import DistanceM, Point, calculate_distance_m
from hereabouts.core.quadkeys import get_circle_bounds, get_level_shift, get_quadkey
from hereabouts.features.cities.gazetteer import MAX_EXTENT_M, CityRecord, select_cities
from hereabouts.features.cities.schemas import City
from hereabouts.features.cities.service import (
    MARGINS_M,
    MAX_REMOTE_CITY_COUNT,
    choose_city,
    find_city,
)
from hereabouts.models.cities import cities

# Positions in one cell of this level, 10 km wide at the equator, share their candidates.
CELL_SHIFT = get_level_shift(12)
# The number of positions processed between yields to the event loop: about 10 ms of work.
YIELD_INTERVAL = 50
# Bounds a statement's duration: a wide margin takes milliseconds for each circle.
CIRCLE_BATCH_SIZE = 250
CIRCLE_FIELDS = ("lat", "lng", "margin_m", "west", "south", "east", "north")


def select_candidates() -> Select[*tuple[Any, ...]]:
    """Selects a circle's 1-based ordinal and a city in its margin. Each field is an array."""
    circles = (
        func.unnest(*(bindparam(name, type_=ARRAY(Double())) for name in CIRCLE_FIELDS))
        .table_valued(*CIRCLE_FIELDS, with_ordinality="ordinal")
        .render_derived()
    )
    circle, city = circles.c, cities.c
    gap_m = DistanceM(circle.lat, circle.lng, city.lat, city.lng) - city.extent_m
    candidates = (
        select_cities()
        .where(
            city.lat.between(circle.south, circle.north),
            city.lng.between(circle.west, circle.east),
            gap_m <= circle.margin_m,
        )
        .order_by(gap_m)
        .limit(bindparam("max_count"))
        .lateral()
    )
    return select(circle.ordinal, candidates).join_from(circles, candidates, true())


SELECT_CANDIDATES = select_candidates()


def build_circle(points: Sequence[Point], margin_m: int) -> dict[str, float]:
    """Bounds that cross the antimeridian match no city, which leaves `points` to `find_city`."""
    center = points[0]
    radius_m = margin_m + max(calculate_distance_m(center, point) for point in points) + 1
    bounds = get_circle_bounds(center, MAX_EXTENT_M + radius_m)
    return {"lat": center.lat, "lng": center.lng, "margin_m": radius_m, **bounds.model_dump()}


async def load_candidates(
    session: AsyncSession, cell_points: Sequence[Sequence[Point]], margin_m: int
) -> list[list[CityRecord]]:
    """For each item of `cell_points`, the cities within `margin_m` of one of its points."""
    max_count = None if margin_m == MARGINS_M[0] else MAX_REMOTE_CITY_COUNT
    candidates: list[list[CityRecord]] = [[] for _ in cell_points]
    for start in range(0, len(cell_points), CIRCLE_BATCH_SIZE):
        batch = cell_points[start : start + CIRCLE_BATCH_SIZE]
        circles = [build_circle(points, margin_m) for points in batch]
        parameters = {name: [circle[name] for circle in circles] for name in CIRCLE_FIELDS}
        rows = await session.execute(SELECT_CANDIDATES, parameters | {"max_count": max_count})
        for ordinal, *fields in rows:
            candidates[start + ordinal - 1].append(CityRecord(*fields))
    return candidates


async def find_cities(session: AsyncSession, points: Sequence[Point]) -> list[City]:
    """Returns `find_city` of each of `points`. A remote cell shares its closest cities."""
    cells = defaultdict(list)
    for index, point in enumerate(points):
        cells[get_quadkey(point) >> CELL_SHIFT].append(index)
    results: dict[int, City] = {}
    for margin_m in MARGINS_M:
        open_cells = [cell for cell in cells.values() if not all(i in results for i in cell)]
        cell_points = [[points[index] for index in cell] for cell in open_cells]
        candidates = await load_candidates(session, cell_points, margin_m)
        for cell, records in zip(open_cells, candidates, strict=True):
            for index in cell:
                if index not in results and (city := choose_city(points[index], records, margin_m)):
                    results[index] = city
                if index % YIELD_INTERVAL == 0:
                    await asyncio.sleep(0)
    return [results.get(i) or await find_city(session, point) for i, point in enumerate(points)]
