from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.features.places.schemas import PlaceDetail
from hereabouts.queries.summaries import load_place_summaries
from hereabouts.queries.visibility import get_visible_place


async def get_place_detail(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, now: datetime
) -> PlaceDetail:
    place = await get_visible_place(session, viewer_id=viewer_id, place_id=place_id)
    summaries = await load_place_summaries(session, viewer_id=viewer_id, place_ids=[place_id])
    if place_id not in summaries:
        raise NotFoundError
    return PlaceDetail(
        **dict(summaries[place_id]),
        area_id=place.area_id,
        time_zone=place.time_zone,
        captured_at=place.captured_at,
        status=place.status,
        hidden_reason=place.hidden_reason,
    )
