from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.areas.scoring import lock_areas
from hereabouts.features.places.aggregates import update_bulk_aggregates
from hereabouts.models.places import Place, PlaceStatus

# Marks the places that a suspension hid, so that reinstating restores no other.
SUSPENSION_REASON = "The account is suspended."


async def set_places_hidden_reason(
    session: AsyncSession,
    *conditions: ColumnElement[bool],
    owner_id: UUID,
    reason: str | None,
    now: datetime,
) -> int:
    """A `reason` of None restores. Returns the number of places that matched `conditions`.

    The caller holds the lock on the owner, which every status change takes first.
    """
    statement = select(Place).where(
        Place.owner_id == owner_id, Place.status != PlaceStatus.DELETED, *conditions
    )
    area_ids = await session.scalars(statement.with_only_columns(Place.area_id).distinct())
    await lock_areas(session, area_ids.all())
    places = (await session.scalars(statement.execution_options(populate_existing=True))).all()
    status = PlaceStatus.HIDDEN if reason else PlaceStatus.ACTIVE
    changed_places = [place for place in places if place.status != status]
    for place in places:
        place.status, place.hidden_reason = status, reason
    await update_bulk_aggregates(session, changed_places=changed_places, now=now)
    return len(places)
