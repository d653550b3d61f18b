from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.models.places import Place
from hereabouts.queries.visibility import is_place_listed_for


async def share_lock_listed_place(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID
) -> Place:
    """Delays the place's deletion until this transaction ends, so deletion sees its rows.

    Take it before a list's or a meetup's lock.
    """
    place = await session.scalar(
        select(Place)
        .where(Place.id == place_id, is_place_listed_for(viewer_id))
        .with_for_update(read=True, of=Place)
    )
    if place is None:
        raise NotFoundError
    return place
