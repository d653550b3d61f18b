"""Bounded candidate sets of places around a point."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Double,
    Integer,
    Select,
    Text,
    bindparam,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import DISTANCE_TOLERANCE_M, DistanceM, Point
from hereabouts.models.places import Category, Place
from hereabouts.queries.proximity import is_in_range, list_circle_ranges, unnest_ranges

# Exceeds any distance on Earth.
UNLIMITED_RADIUS_M = 20_100_000
FIRST_RADIUS_M = 500
RADIUS_GROWTH_FACTOR = 4
# A circle with more matches than this is sampled, not sorted whole.
MAX_SCANNED_PLACE_COUNT = 3_000
STATEMENT_CACHE_SIZE = 64


@dataclass(frozen=True, slots=True)
class Candidate:
    id: UUID
    category: Category
    lat: float
    lng: float
    love_count: int
    distance_m: float


@dataclass(frozen=True)
class PlaceFilter:
    """Statements are cached per `condition` object, so a frequent caller reuses that object."""

    condition: ColumnElement[bool]
    # The values of the bind parameters in `condition`.
    parameters: Mapping[str, Any] = field(default_factory=dict)


CENTER_LAT = bindparam("center_lat", type_=Double)
CENTER_LNG = bindparam("center_lng", type_=Double)
RADIUS_M = bindparam("radius_m", type_=Double)
MAX_COUNT = bindparam("max_count", type_=Integer)
DISTANCE_M = DistanceM(CENTER_LAT, CENTER_LNG, Place.lat, Place.lng).label("distance_m")
SELECT_PLACES = select(Place.id, Place.category, Place.lat, Place.lng, Place.love_count, DISTANCE_M)
SELECT_CANDIDATES = SELECT_PLACES.where(DISTANCE_M <= RADIUS_M)


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def select_nearest_in_ranges(condition: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    ranges = unnest_ranges(
        bindparam("range_starts", type_=ARRAY(BigInteger)),
        bindparam("range_ends", type_=ARRAY(BigInteger)),
    )
    # The offset keeps the subquery from being flattened, so each range is one index scan.
    places = (
        SELECT_CANDIDATES.where(condition, is_in_range(Place.quadkey, ranges)).offset(0).lateral()
    )
    sample = (
        select(places).join_from(ranges, places, true()).limit(MAX_SCANNED_PLACE_COUNT).subquery()
    )
    return select(sample).order_by(sample.c.distance_m, sample.c.id).limit(MAX_COUNT)


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def select_nearest(condition: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    return SELECT_CANDIDATES.where(condition).order_by(DISTANCE_M, Place.id).limit(MAX_COUNT)


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def select_most_loved(condition: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    categories = (
        func.unnest(bindparam("categories", type_=ARRAY(Text)))
        .table_valued("name")
        .render_derived()
    )
    places = (
        SELECT_PLACES.where(
            condition, Place.city_id == bindparam("city_id"), Place.category == categories.c.name
        )
        .order_by(Place.love_count.desc(), Place.id.desc())
        .limit(MAX_COUNT)
        .lateral()
    )
    return (
        select(places).join_from(categories, places, true()).where(places.c.distance_m <= RADIUS_M)
    )


async def fetch_candidates(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    parameters: Mapping[str, Any],
    *,
    center: Point,
    radius_m: float,
    count: int,
) -> list[Candidate]:
    circle_parameters = {
        CENTER_LAT.key: center.lat,
        CENTER_LNG.key: center.lng,
        RADIUS_M.key: radius_m + DISTANCE_TOLERANCE_M,
        MAX_COUNT.key: count,
    }
    rows = await session.execute(statement, {**parameters, **circle_parameters})
    return [Candidate(*row) for row in rows]


def list_growing_radii(max_radius_m: float, first_radius_m: float = FIRST_RADIUS_M) -> list[float]:
    radii = [min(first_radius_m, max_radius_m)]
    while radii[-1] < max_radius_m:
        radii.append(min(radii[-1] * RADIUS_GROWTH_FACTOR, max_radius_m))
    return radii


async def list_nearest_candidates(
    session: AsyncSession,
    *,
    center: Point,
    radius_m: float,
    place_filter: PlaceFilter,
    count: int,
    is_sparse: bool = False,
) -> list[Candidate]:
    """Widens the circle until it holds `count` places, so a dense city is never read whole.

    With `is_sparse`, few places are expected to match, so the whole circle is tried first.
    """
    statement = select_nearest_in_ranges(place_filter.condition)

    async def fetch_nearest(circle_radius_m: float) -> list[Candidate]:
        starts, ends = zip(*list_circle_ranges(center, circle_radius_m), strict=True)
        parameters = {**place_filter.parameters, "range_starts": starts, "range_ends": ends}
        return await fetch_candidates(
            session, statement, parameters, center=center, radius_m=circle_radius_m, count=count
        )

    if is_sparse and len(all_matches := await fetch_nearest(radius_m)) < count:
        return all_matches
    candidates: dict[UUID, Candidate] = {}
    for current_radius_m in list_growing_radii(radius_m):
        candidates |= {item.id: item for item in await fetch_nearest(current_radius_m)}
        if len(candidates) >= count:
            break
    return sorted(candidates.values(), key=lambda item: (item.distance_m, item.id))[:count]


async def list_personal_candidates(
    session: AsyncSession, *, center: Point, radius_m: float, place_filter: PlaceFilter, count: int
) -> list[Candidate]:
    """The nearest places of a filter that has its own index, such as one user's saves."""
    statement = select_nearest(place_filter.condition)
    return await fetch_candidates(
        session, statement, place_filter.parameters, center=center, radius_m=radius_m, count=count
    )


async def list_most_loved_candidates(
    session: AsyncSession,
    *,
    center: Point,
    radius_m: float,
    city_id: int,
    categories: Sequence[Category],
    place_filter: PlaceFilter,
    count_per_category: int,
) -> list[Candidate]:
    return await fetch_candidates(
        session,
        select_most_loved(place_filter.condition),
        {**place_filter.parameters, "city_id": city_id, "categories": list(categories)},
        center=center,
        radius_m=radius_m,
        count=count_per_category,
    )
