"""Everything derived from places and loves: scores, rankings, map cells, the search index."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.areas.scoring import ScoreKey, lock_areas, recalculate_areas
from hereabouts.features.map.cells import mark_cells_dirty
from hereabouts.features.rankings import counters
from hereabouts.features.rankings.weekly_stats import recalculate_weekly_stats
from hereabouts.features.search.index import index_place
from hereabouts.models.checkins import Checkin
from hereabouts.models.places import Love, Place, PlaceStatus, Visibility
from hereabouts.queries.arrays import is_any_of


async def update_love_aggregates(session: AsyncSession, *, place: Place, now: datetime) -> None:
    """Call after `place.love_count` changes, holding the lock on its area."""
    await update_score_aggregates(session, places=[place], now=now)


async def update_listing_aggregates(session: AsyncSession, *, place: Place, now: datetime) -> None:
    """Call after a place is created or changes status, holding the locks on its owner and area.

    Its check-ins must still exist: they name the visitors whose badges change.
    """
    await update_bulk_aggregates(session, changed_places=[place], now=now)


async def update_bulk_aggregates(
    session: AsyncSession,
    *,
    changed_places: Collection[Place],
    loved_places: Collection[Place] = (),
    now: datetime,
) -> None:
    """`changed_places` changed status; `loved_places` changed only their `love_count`.

    One call for all of them keeps the counters' lock order, which a loop over places would break.
    """
    public_places = [place for place in changed_places if place.visibility == Visibility.PUBLIC]
    if not public_places and not loved_places:
        return
    await recalculate_weekly_stats(
        session, {(place.owner_id, place.week_start) for place in public_places}
    )
    for place in public_places:
        await index_place(session, place)
    await update_score_aggregates(session, places=[*public_places, *loved_places], now=now)
    visitor_ids = await session.scalars(
        select(Checkin.user_id)
        .where(is_any_of(Checkin.place_id, [place.id for place in public_places]))
        .where(Checkin.photo_key.is_not(None))
    )
    await counters.recalculate_photo_checkin_counts(session, user_ids=set(visitor_ids), now=now)


async def update_score_aggregates(
    session: AsyncSession, *, places: list[Place], now: datetime
) -> None:
    await mark_cells_dirty(session, places)
    keys = {ScoreKey(place.area_id, place.owner_id) for place in places}
    sole_place = places[0] if len(places) == 1 else None
    owner_ids = await recalculate_areas(session, keys=keys, place=sole_place, now=now)
    await counters.recalculate_city_scores(session, score_keys=keys, now=now)
    await counters.recalculate_owned_area_counts(session, user_ids=owner_ids, now=now)


async def lock_user_areas(session: AsyncSession, user_id: UUID) -> None:
    """Locks every area in which the user has a place, a love or a check-in."""
    area_ids = await session.scalars(
        union(
            select(Place.area_id).where(Place.owner_id == user_id),
            select(Place.area_id).join(Love).where(Love.user_id == user_id),
            select(Place.area_id).join(Checkin).where(Checkin.user_id == user_id),
        )
    )
    await lock_areas(session, area_ids.all())


async def subtract_user_checkins(session: AsyncSession, user_id: UUID) -> None:
    counts = (
        select(Checkin.place_id, func.count().label("checkin_count"))
        .where(Checkin.user_id == user_id)
        .group_by(Checkin.place_id)
        .subquery()
    )
    await session.execute(
        update(Place)
        .where(Place.id == counts.c.place_id)
        .values(checkin_count=Place.checkin_count - counts.c.checkin_count)
    )


async def remove_user_contributions(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    """Takes the user's places, loves and check-ins out of every count, score and ranking.

    Call before deleting the user's row, holding the lock on the user.
    """
    await lock_user_areas(session, user_id)
    await subtract_user_checkins(session, user_id)
    own_places = await session.scalars(
        update(Place)
        .where(Place.owner_id == user_id, Place.is_listed)
        .values(status=PlaceStatus.DELETED)
        .returning(Place)
    )
    loved_ids = await session.scalars(
        delete(Love).where(Love.user_id == user_id).returning(Love.place_id)
    )
    loved_places = await session.scalars(
        update(Place)
        .where(is_any_of(Place.id, loved_ids.all()))
        .values(love_count=Place.love_count - 1)
        .returning(Place)
    )
    await update_bulk_aggregates(
        session, changed_places=own_places.all(), loved_places=loved_places.all(), now=now
    )
