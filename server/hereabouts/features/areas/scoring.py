"""Area scores and owners, recomputed from the rows in the transaction that changes them."""

from collections.abc import Collection, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.area_grid import AreaCell
from hereabouts.core.events import AreaTaken, publish_event
from hereabouts.core.quadkeys import get_quadkey
from hereabouts.core.time_zones import load_zone
from hereabouts.features.cities.service import find_city
from hereabouts.features.notifications.service import create_notification
from hereabouts.features.rankings import counters
from hereabouts.models.areas import Area, AreaScore
from hereabouts.models.notifications import NotificationType
from hereabouts.models.places import Place
from hereabouts.queries.arrays import is_any_of, is_any_tuple_of
from hereabouts.queries.disclosure import get_area_time_zone

POINTS_PER_PLACE = 10


class ScoreKey(NamedTuple):
    area_id: str
    user_id: UUID


async def create_area_if_missing(session: AsyncSession, cell: AreaCell) -> None:
    city = await find_city(session, cell.center)
    await session.execute(
        insert(Area)
        .values(id=cell.id, quadkey=get_quadkey(cell.center), city_id=city.id)
        .on_conflict_do_nothing()
    )


def build_tie_breakers(
    owner_id: SQLColumnExpression[UUID | None] | UUID | None,
) -> tuple[ColumnElement[bool], SQLColumnExpression[datetime]]:
    """An ascending sort key. Ties go to the current owner, then to the earliest listed place."""
    return AreaScore.user_id.is_distinct_from(owner_id), AreaScore.first_place_at


async def recalculate_scores(session: AsyncSession, keys: Collection[ScoreKey]) -> set[ScoreKey]:
    """Returns the keys whose score rose."""
    love_count = func.sum(Place.love_count)
    totals = (
        select(
            Place.area_id,
            Place.owner_id,
            func.count(),
            love_count,
            func.count() * POINTS_PER_PLACE + love_count,
            func.min(Place.created_at),
        )
        .where(Place.is_listed, is_any_tuple_of([Place.area_id, Place.owner_id], keys))
        .group_by(Place.area_id, Place.owner_id)
    )
    columns = (AreaScore.area_id, AreaScore.user_id, AreaScore.score)
    old_rows = await session.execute(
        delete(AreaScore).where(is_any_tuple_of(columns[:2], keys)).returning(*columns)
    )
    old_scores = {(area_id, user_id): score for area_id, user_id, score in old_rows}
    new_rows = await session.execute(
        insert(AreaScore)
        .from_select(
            ["area_id", "user_id", "place_count", "love_count", "score", "first_place_at"], totals
        )
        .returning(*columns)
    )
    return {
        ScoreKey(area_id, user_id)
        for area_id, user_id, score in new_rows
        if score > old_scores.get((area_id, user_id), 0)
    }


async def recalculate_areas(
    session: AsyncSession, *, places: Sequence[Place], now: datetime
) -> None:
    """Recomputes the scores, owners and ranking counters that `places` contribute to."""
    keys = {ScoreKey(place.area_id, place.owner_id) for place in places}
    risen_keys = await recalculate_scores(session, keys)
    sole_place = places[0] if len(places) == 1 else None
    owner_ids = await recalculate_owners(
        session, keys=keys, risen_keys=risen_keys, place=sole_place, now=now
    )
    await counters.recalculate_city_scores(session, score_keys=keys, now=now)
    await counters.recalculate_owned_area_counts(session, user_ids=owner_ids, now=now)


async def recalculate_owners(
    session: AsyncSession,
    *,
    keys: Collection[ScoreKey],
    risen_keys: Collection[ScoreKey],
    place: Place | None,
    now: datetime,
) -> set[UUID]:
    """Returns the users who gained or lost an area. `place` is the only place that changed."""
    leader_ids = (
        select(AreaScore.user_id)
        .where(AreaScore.area_id == Area.id)
        .order_by(AreaScore.score.desc(), *build_tie_breakers(Area.owner_id), AreaScore.user_id)
        .limit(1)
    )
    rows = await session.execute(
        select(Area, leader_ids.scalar_subquery())
        .where(is_any_of(Area.id, {key.area_id for key in keys}))
        .execution_options(populate_existing=True)
    )
    user_ids: set[UUID] = set()
    for area, leader_id in rows.all():
        if leader_id != area.owner_id:
            user_ids.update(user_id for user_id in (area.owner_id, leader_id) if user_id)
            # False if the owner changed only because the previous owner's score fell.
            is_taken = (area.id, leader_id) in risen_keys
            await set_area_owner(
                session, area=area, owner_id=leader_id, is_taken=is_taken, place=place, now=now
            )
    return user_ids


async def set_area_owner(
    session: AsyncSession,
    *,
    area: Area,
    owner_id: UUID | None,
    is_taken: bool,
    place: Place | None,
    now: datetime,
) -> None:
    previous_owner_id = area.owner_id
    area.owner_id = owner_id
    area.owned_since = now if owner_id else None
    await publish_event(
        session, AreaTaken(area_id=area.id, owner_id=owner_id, previous_owner_id=previous_owner_id)
    )
    if previous_owner_id and owner_id:
        local_date = now.astimezone(load_zone(get_area_time_zone(area.id))).date()
        await create_notification(
            session,
            user_id=previous_owner_id,
            notification_type=NotificationType.AREA_TAKEN,
            deduplication_key=f"{area.id}:{local_date}",
            actor_id=owner_id if is_taken else None,
            place_id=place.id if place and is_taken else None,
            area_id=area.id,
            now=now,
        )
