from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.areas.scoring import lock_areas
from hereabouts.features.places.aggregates import update_love_aggregates
from hereabouts.features.places.errors import OwnPlaceLoveError
from hereabouts.models.places import Love, Place
from hereabouts.queries.locks import lock_viewer
from hereabouts.queries.visibility import get_visible_place


async def lock_place(session: AsyncSession, *, viewer_id: UUID, place_id: UUID) -> Place:
    # Deleting an account holds this lock, so no love arrives after its loves were subtracted.
    await lock_viewer(session, viewer_id)
    place = await get_visible_place(session, viewer_id=viewer_id, place_id=place_id)
    await lock_areas(session, [place.area_id])
    # The place may have changed while this transaction waited for the lock.
    return await get_visible_place(session, viewer_id=viewer_id, place_id=place_id)


async def add_love(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, now: datetime
) -> None:
    place = await lock_place(session, viewer_id=viewer_id, place_id=place_id)
    if place.owner_id == viewer_id:
        raise OwnPlaceLoveError
    is_added = await session.scalar(
        insert(Love)
        .values(user_id=viewer_id, place_id=place_id, created_at=now)
        .on_conflict_do_nothing()
        .returning(Love.place_id)
    )
    if is_added:
        place.love_count += 1
        await update_love_aggregates(session, place=place, now=now)


async def remove_love(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, now: datetime
) -> None:
    place = await lock_place(session, viewer_id=viewer_id, place_id=place_id)
    is_removed = await session.scalar(
        delete(Love)
        .where(Love.user_id == viewer_id, Love.place_id == place_id)
        .returning(Love.place_id)
    )
    if is_removed:
        place.love_count -= 1
        await update_love_aggregates(session, place=place, now=now)
