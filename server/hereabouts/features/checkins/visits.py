"""A user's own check-ins, which outlast their places."""

from collections import Counter
from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.core.events import ResourceType
from hereabouts.features.photos.cleanup import delete_photos
from hereabouts.features.rankings.counters import recalculate_photo_checkin_counts
from hereabouts.models.checkins import Checkin
from hereabouts.models.photos import Photo
from hereabouts.models.places import Place
from hereabouts.queries.arrays import is_any_of
from hereabouts.queries.changes import publish_change
from hereabouts.queries.locks import lock_rows, lock_user


async def lock_own_checkin(session: AsyncSession, *, user_id: UUID, checkin_id: UUID) -> Checkin:
    """Locks the user, and the check-in's place if it has one, visible or not."""
    await lock_user(session, user_id)
    own_checkin = select(Checkin).filter_by(id=checkin_id, user_id=user_id)
    await lock_rows(session, Place, Place.id.in_(own_checkin.with_only_columns(Checkin.place_id)))
    checkin = await session.scalar(own_checkin.execution_options(populate_existing=True))
    if checkin is None:
        raise NotFoundError
    return checkin


async def delete_checkin_photo(
    session: AsyncSession, *, viewer_id: UUID, checkin_id: UUID, now: datetime
) -> None:
    """The check-in stays."""
    checkin = await lock_own_checkin(session, user_id=viewer_id, checkin_id=checkin_id)
    await delete_photos(session, Photo.key == checkin.photo_key)
    await recalculate_photo_checkin_counts(session, user_ids=[viewer_id], now=now)
    await publish_change(session, ResourceType.SAVES, user_ids=[viewer_id])
    if checkin.place_id:
        await publish_change(session, ResourceType.PLACE, checkin.place_id, user_ids=[viewer_id])


async def detach_visits(
    session: AsyncSession, *, place_ids: Collection[UUID], owner_id: UUID
) -> set[UUID]:
    """Erases the places and positions from other users' check-ins, and returns those users.

    The places are locked.
    """
    is_visit = is_any_of(Checkin.place_id, place_ids) & (Checkin.user_id != owner_id)
    await session.execute(
        update(Photo)
        .where(Photo.key.in_(select(Checkin.photo_key).where(is_visit)))
        .values(lat=None, lng=None)
    )
    city_name = select(Place.city_name).where(Place.id == Checkin.place_id).scalar_subquery()
    user_ids = await session.scalars(
        update(Checkin)
        .where(is_visit)
        .values(place_id=None, lat=None, lng=None, distance_m=None, city_name=city_name)
        .returning(Checkin.user_id)
    )
    return set(user_ids)


async def delete_user_checkins(session: AsyncSession, user_id: UUID) -> None:
    place_ids = await session.scalars(
        delete(Checkin).where(Checkin.user_id == user_id).returning(Checkin.place_id)
    )
    checkin_counts = Counter(filter(None, place_ids))
    for place in await lock_rows(session, Place, is_any_of(Place.id, checkin_counts)):
        place.checkin_count -= checkin_counts[place.id]
