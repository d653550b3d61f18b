"""Publishes delayed places."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.events import ResourceType
from hereabouts.features.places.writes import lock_own_places, set_place_status
from hereabouts.features.rankings.weekly_stats import get_week_start
from hereabouts.models.places import Place, PlaceStatus
from hereabouts.models.users import User
from hereabouts.queries.batches import commit_each_item
from hereabouts.queries.changes import publish_change

PUBLICATION_BATCH_SIZE = 500
# Rendered as a literal, because the generic plan of a bound value cannot use a partial index.
IS_SCHEDULED = Place.status == literal(PlaceStatus.SCHEDULED.value, literal_execute=True)


async def publish_due_places(session: AsyncSession, *, now: datetime) -> None:
    """A suspended owner's places wait for the reinstatement."""
    suspended_ids = select(User.id).where(User.suspended_at.is_not(None))
    is_due = IS_SCHEDULED & (Place.publish_at <= now) & Place.owner_id.not_in(suspended_ids)

    async def publish_place(ids: tuple[UUID, UUID]) -> None:
        place_id, owner_id = ids
        is_place = Place.id == place_id
        for place in await lock_own_places(session, is_place, is_due, owner_id=owner_id):
            place.created_at = place.publish_at or now
            place.week_start = get_week_start(place.created_at, place.time_zone)
            await set_place_status(
                session, is_place, owner_id=owner_id, status=PlaceStatus.ACTIVE, now=now
            )
            await publish_change(session, ResourceType.PLACE, place_id, user_ids=[owner_id])

    rows = await session.execute(
        select(Place.id, Place.owner_id)
        .where(is_due)
        .order_by(Place.publish_at)
        .limit(PUBLICATION_BATCH_SIZE)
    )
    await commit_each_item(session, [(row.id, row.owner_id) for row in rows], publish_place)
