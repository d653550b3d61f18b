"""Bounded candidate sets of places around a point."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import Point
from hereabouts.models.places import Category, Place
from hereabouts.queries.proximity import build_place_distance_m, sample_places_within

# Exceeds any distance on Earth.
UNLIMITED_RADIUS_M = 20_100_000
FIRST_RADIUS_M = 500
RADIUS_GROWTH_FACTOR = 4
# A circle with more matches than this is sampled, not sorted whole.
MAX_SCANNED_PLACE_COUNT = 3_000


@dataclass(frozen=True, slots=True)
class Candidate:
    id: UUID
    category: Category
    lat: float
    lng: float
    love_count: int
    distance_m: float


def select_candidates(center: Point) -> Select[UUID, Category, float, float, int, float]:
    distance_m = build_place_distance_m(center).label("distance_m")
    return select(Place.id, Place.category, Place.lat, Place.lng, Place.love_count, distance_m)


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
    conditions: Sequence[ColumnElement[bool]],
    count: int,
    is_sparse: bool = False,
) -> list[Candidate]:
    """Widens the circle until it holds `count` places, so a dense city is never read whole.

    With `is_sparse`, few places are expected to match, so the whole circle is tried first.
    """
    statement = select_candidates(center).where(*conditions)

    async def fetch_nearest(circle_radius_m: float) -> list[Candidate]:
        matches = sample_places_within(
            statement, center, circle_radius_m, max_count=MAX_SCANNED_PLACE_COUNT
        ).subquery()
        nearest = select(matches).order_by(matches.c.distance_m, matches.c.id).limit(count)
        return [Candidate(*row) for row in await session.execute(nearest)]

    if is_sparse and len(all_matches := await fetch_nearest(radius_m)) < count:
        return all_matches
    candidates: dict[UUID, Candidate] = {}
    for current_radius_m in list_growing_radii(radius_m):
        candidates |= {item.id: item for item in await fetch_nearest(current_radius_m)}
        if len(candidates) >= count:
            break
    return sorted(candidates.values(), key=lambda item: (item.distance_m, item.id))[:count]


async def list_most_loved_candidates(
    session: AsyncSession,
    *,
    center: Point,
    city_id: int,
    categories: Sequence[Category],
    conditions: Sequence[ColumnElement[bool]],
    count_per_category: int,
) -> list[Candidate]:
    selections = [
        select_candidates(center)
        .where(Place.city_id == city_id, Place.category == category, *conditions)
        .order_by(Place.love_count.desc(), Place.id.desc())
        .limit(count_per_category)
        for category in categories
    ]
    return [Candidate(*row) for row in await session.execute(union_all(*selections))]
