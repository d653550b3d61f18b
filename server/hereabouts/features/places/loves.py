from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.core.events import ResourceType
from hereabouts.features.places.errors import OwnPlaceLoveError
from hereabouts.features.places.writes import change_love_count
from hereabouts.models.places import Place
from hereabouts.queries.changes import publish_change
from hereabouts.queries.visibility import is_place_visible


async def set_love(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, is_loved: bool, now: datetime
) -> None:
    places = await change_love_count(
        session,
        Place.id == place_id,
        is_place_visible(viewer_id),
        user_id=viewer_id,
        delta=1 if is_loved else -1,
        now=now,
    )
    if not places:
        raise NotFoundError
    if is_loved and places[0].owner_id == viewer_id:
        raise OwnPlaceLoveError
    await publish_change(session, ResourceType.PLACE, place_id, user_ids=[viewer_id])
