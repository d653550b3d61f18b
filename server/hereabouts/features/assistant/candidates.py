"""Turns a parsed request into places."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import Point
from hereabouts.features.assistant.parser.interpretation import ParsedRequest, SearchScope
from hereabouts.features.assistant.parser.spelling import is_unknown_word
from hereabouts.features.assistant.title_search import search_titles
from hereabouts.features.cities.service import find_city
from hereabouts.features.plans import planner
from hereabouts.models.places import Category, Place
from hereabouts.models.saves import Save, SaveKind
from hereabouts.queries import nearby_places
from hereabouts.queries.follows import select_followee_ids, select_friend_ids
from hereabouts.queries.nearby_places import UNLIMITED_RADIUS_M, Candidate
from hereabouts.queries.visibility import is_place_listed_for

NEARBY_RADIUS_M = 25_000
MIN_CITY_RADIUS_M = 10_000
MAX_RESULT_COUNT = 24
MAX_SAVED_CANDIDATE_COUNT = 1_000
PLAN_CANDIDATES_PER_DAY = 8
MIN_PLAN_CANDIDATE_COUNT = 40


@dataclass(frozen=True)
class PlaceQuery:
    viewer_id: UUID
    parsed: ParsedRequest
    map_center: Point
    now: datetime
    # The radius when the request gives neither a city nor a radius.
    default_radius_m: float = NEARBY_RADIUS_M

    @property
    def center(self) -> Point:
        return self.parsed.city or self.map_center

    @property
    def has_default_area(self) -> bool:
        parsed = self.parsed
        return not (parsed.city or parsed.radius_m or parsed.scope == SearchScope.SAVED)

    @property
    def radius_m(self) -> float:
        if self.parsed.radius_m:
            return self.parsed.radius_m
        if self.parsed.city:
            return max(MIN_CITY_RADIUS_M, self.parsed.city.radius_m)
        return self.default_radius_m if self.has_default_area else UNLIMITED_RADIUS_M

    @property
    def categories(self) -> list[Category]:
        requested = self.parsed.categories or Category
        return [item for item in requested if item not in self.parsed.excluded_categories]

    def build_conditions(self) -> list[ColumnElement[bool]]:
        conditions = [is_place_listed_for(self.viewer_id)]
        if len(self.categories) < len(Category):
            conditions.append(Place.category.in_(self.categories))
        if self.parsed.max_age_hours:
            max_age = timedelta(hours=self.parsed.max_age_hours)
            conditions.append(Place.created_at > self.now - max_age)
        match self.parsed.scope:
            case SearchScope.FOLLOWING:
                conditions.append(Place.owner_id.in_(select_followee_ids(self.viewer_id)))
            case SearchScope.FRIENDS:
                conditions.append(Place.owner_id.in_(select_friend_ids(self.viewer_id)))
            case SearchScope.SAVED:
                is_saved = (Save.user_id == self.viewer_id) & (Save.kind == SaveKind.SAVED)
                conditions.append(Place.id.in_(select(Save.place_id).where(is_saved)))
        return conditions


async def list_candidates(session: AsyncSession, query: PlaceQuery, count: int) -> list[Candidate]:
    """The nearest places, and for a city or a plan also the city's most loved ones."""
    parsed, conditions = query.parsed, query.build_conditions()
    if parsed.scope == SearchScope.SAVED:
        statement = nearby_places.select_candidates(query.center).where(*conditions)
        rows = await session.execute(
            statement.order_by("distance_m", Place.id).limit(MAX_SAVED_CANDIDATE_COUNT)
        )
        return [Candidate(*row) for row in rows if row.distance_m <= query.radius_m]
    candidates = await nearby_places.list_nearest_candidates(
        session,
        center=query.center,
        radius_m=query.radius_m,
        conditions=conditions,
        count=count,
        is_sparse=parsed.scope != SearchScope.ALL,
    )
    is_city_wide = parsed.city or parsed.day_count or parsed.result_count
    # A scope or an age would make the walk down the love index unbounded.
    is_selective = parsed.scope != SearchScope.ALL or parsed.max_age_hours
    if len(candidates) == count and is_city_wide and not is_selective:
        most_loved = await nearby_places.list_most_loved_candidates(
            session,
            center=query.center,
            city_id=(await find_city(session, query.center)).id,
            categories=query.categories,
            conditions=conditions,
            count_per_category=math.ceil(2 * count / len(query.categories)),
        )
        candidates += [item for item in most_loved if item.distance_m <= query.radius_m]
    return candidates


async def find_place_ids(session: AsyncSession, query: PlaceQuery) -> list[UUID]:
    parsed = query.parsed
    count = min(parsed.result_count or MAX_RESULT_COUNT, MAX_RESULT_COUNT)

    async def search_words(words: tuple[str, ...], *, is_typo_allowed: bool) -> list[UUID]:
        return await search_titles(
            session,
            normalized_text=" ".join(words),
            center=query.center,
            radius_m=query.radius_m,
            conditions=query.build_conditions(),
            count=count,
            is_typo_allowed=is_typo_allowed,
        )

    titled_ids = []
    if parsed.keywords:
        # "Mood" is not a typo for "wood" when the request has more to go by.
        is_typo_allowed = not parsed.categories or any(map(is_unknown_word, parsed.keywords))
        titled_ids = await search_words(parsed.keywords, is_typo_allowed=is_typo_allowed)
        if not (titled_ids and parsed.categories):
            return titled_ids
    candidates = await list_candidates(session, query, 2 * MAX_RESULT_COUNT)
    if parsed.city or parsed.result_count:
        candidates.sort(key=lambda item: (-item.love_count, item.distance_m))
    else:
        candidates.sort(key=lambda item: item.distance_m - planner.get_love_bonus_m(item))
    if candidates and not (titled_ids or parsed.result_count):
        titled_ids = await search_words(parsed.category_words, is_typo_allowed=False)
    place_ids = [*titled_ids[: count // 2], *(item.id for item in candidates)]
    return list(dict.fromkeys(place_ids))[:count]


async def find_plan_days(
    session: AsyncSession, query: PlaceQuery, day_count: int
) -> list[list[Candidate]]:
    count = max(MIN_PLAN_CANDIDATE_COUNT, PLAN_CANDIDATES_PER_DAY * day_count)
    is_saved = query.parsed.scope == SearchScope.SAVED
    return planner.plan_days(
        await list_candidates(session, query, count),
        day_count=day_count,
        stops_per_day=planner.MAX_STOPS_PER_DAY if is_saved else planner.DEFAULT_STOPS_PER_DAY,
    )
