"""Makes a list's plan from its most voted places."""

import math
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import calculate_distance_m
from hereabouts.core.pagination import PageRequest
from hereabouts.features.cities.service import find_city
from hereabouts.features.lists.access import begin_list_edit
from hereabouts.features.lists.entries import list_entries
from hereabouts.features.plans.day_order import find_shortest_order
from hereabouts.features.plans.errors import ListEmptyError
from hereabouts.features.plans.service import insert_stops, is_sunset_after_dinner
from hereabouts.features.plans.stop_kinds import StopOption, get_stop_kind
from hereabouts.features.search.retrieval import SearchArea, load_places
from hereabouts.models.plans import Plan
from hereabouts.queries.changes import publish_plan_changes
from hereabouts.queries.locks import lock_places, lock_user
from hereabouts.queries.visibility import is_place_listed_for

LIST_STOPS_PER_DAY = 5


def group_into_days(options: Sequence[StopOption], day_count: int) -> list[list[StopOption]]:
    """Each day takes the first remaining item of `options`, and those nearest to it."""
    remaining = list(options)
    days: list[list[StopOption]] = []
    while remaining:
        stop_count = math.ceil(len(remaining) / (day_count - len(days)))
        distances_m = {o: calculate_distance_m(remaining[0].place, o.place) for o in remaining}
        days.append(sorted(remaining, key=distances_m.__getitem__)[:stop_count])
        remaining = [option for option in remaining if option not in days[-1]]
    return days


async def get_or_create_list_plan(
    session: AsyncSession, *, viewer_id: UUID, list_id: UUID, day_count: int, now: datetime
) -> UUID:
    await lock_user(session, viewer_id)
    page = PageRequest(limit=day_count * LIST_STOPS_PER_DAY)
    entries = await list_entries(session, viewer_id=viewer_id, list_id=list_id, page=page)
    voted_ids = [entry.place.id for entry in entries.items]
    places = await lock_places(session, voted_ids, is_place_listed_for(viewer_id))
    await begin_list_edit(session, viewer_id=viewer_id, list_id=list_id)
    if plan_id := await session.scalar(select(Plan.id).where(Plan.list_id == list_id)):
        return plan_id
    if not places:
        raise ListEmptyError

    area = SearchArea(viewer_id, places[0], 0)
    indexed_places = await load_places(session, area, place_ids=[place.id for place in places])
    indexed_places.sort(key=lambda place: voted_ids.index(place.id))
    options = [StopOption(place, get_stop_kind(place)) for place in indexed_places]
    city = await find_city(session, places[0])
    is_sunset_late = is_sunset_after_dinner(places[0], city.time_zone, now)
    days = [find_shortest_order(day, is_sunset_late) for day in group_into_days(options, day_count)]
    plan = Plan(
        list_id=list_id, request="", city_name=city.name, excluded_categories=[], created_at=now
    )
    session.add(plan)
    await session.flush()
    await insert_stops(session, plan.id, days)
    await publish_plan_changes(session, Plan.id == plan.id)
    return plan.id
