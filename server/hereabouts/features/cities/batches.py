"""The cities of many positions, in one query."""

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
from hereabouts.features.cities.service import MARGINS_M, choose_city, find_city
from hereabouts.models.cities import cities

# Positions in one cell of this level, 10 km wide at the equator, share their candidates.
CELL_SHIFT = get_level_shift(12)
# The number of positions processed between yields to the event loop: about 10 ms of work.
YIELD_INTERVAL = 50
CIRCLE_FIELDS = ("lat", "lng", "margin_m", "west", "south", "east", "north")


def select_candidates() -> Select[*tuple[Any, ...]]:
    """Selects a circle's 1-based ordinal and a city in its margin. Each field is an array."""
    circles = (
        func.unnest(*(bindparam(name, type_=ARRAY(Double())) for name in CIRCLE_FIELDS))
        .table_valued(*CIRCLE_FIELDS, with_ordinality="ordinal")
        .render_derived()
    )
    circle, city = circles.c, cities.c
    candidates = (
        select_cities()
        .where(
            city.lat.between(circle.south, circle.north),
            city.lng.between(circle.west, circle.east),
            DistanceM(circle.lat, circle.lng, city.lat, city.lng)
            <= city.extent_m + circle.margin_m,
        )
        # Keeps this an index scan per circle.
        .offset(0)
        .lateral()
    )
    return select(circle.ordinal, candidates).join_from(circles, candidates, true())


SELECT_CANDIDATES = select_candidates()


def build_circle(points: Sequence[Point]) -> dict[str, float]:
    """Bounds that cross the antimeridian match no city, which leaves `points` to `find_city`."""
    center = points[0]
    margin_m = MARGINS_M[0] + max(calculate_distance_m(center, point) for point in points) + 1
    bounds = get_circle_bounds(center, MAX_EXTENT_M + margin_m)
    return {"lat": center.lat, "lng": center.lng, "margin_m": margin_m, **bounds.model_dump()}


async def find_cities(session: AsyncSession, points: Sequence[Point]) -> list[City]:
    """Returns `find_city` of each of `points`. Only points far from any town need extra queries."""
    point_cells = [get_quadkey(point) >> CELL_SHIFT for point in points]
    points_by_cell = defaultdict(list)
    for point, cell in zip(points, point_cells, strict=True):
        points_by_cell[cell].append(point)
    cells = list(points_by_cell)
    circles = list(map(build_circle, points_by_cell.values()))
    parameters = {name: [circle[name] for circle in circles] for name in CIRCLE_FIELDS}

    candidates = defaultdict(list)
    for ordinal, *fields in await session.execute(SELECT_CANDIDATES, parameters):
        candidates[cells[ordinal - 1]].append(CityRecord(*fields))
    results = []
    for point, cell in zip(points, point_cells, strict=True):
        city = choose_city(point, candidates[cell], MARGINS_M[0])
        results.append(city or await find_city(session, point))
        if len(results) % YIELD_INTERVAL == 0:
            await asyncio.sleep(0)
    return results
