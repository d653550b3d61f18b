from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.core.sunset import calculate_current_sunset
from hereabouts.features.places.schemas import PlaceDetail
from hereabouts.features.songs.service import select_own_song_count
from hereabouts.models.checkins import Checkin, CheckinSource
from hereabouts.models.places import Category
from hereabouts.queries.checkins import IS_LIVE, get_local_date
from hereabouts.queries.summaries import load_place_summaries
from hereabouts.queries.visibility import get_visible_place


async def get_place_detail(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, now: datetime
) -> PlaceDetail:
    place = await get_visible_place(session, viewer_id=viewer_id, place_id=place_id)
    summaries = await load_place_summaries(session, viewer_id=viewer_id, place_ids=[place_id])
    if place_id not in summaries:
        raise NotFoundError

    today = get_local_date(place, now)
    is_own_checkin = (Checkin.user_id == viewer_id) & (Checkin.place_id == place_id)
    result = await session.execute(
        select(
            select(Checkin.local_date)
            .where(Checkin.place_id == place_id, IS_LIVE)
            .order_by(Checkin.created_at.desc())
            .limit(1)
            .scalar_subquery(),
            exists().where(is_own_checkin, IS_LIVE, Checkin.local_date == today),
            select(Checkin.photo_key)
            .where(is_own_checkin, Checkin.source == CheckinSource.GALLERY)
            .scalar_subquery(),
            select_own_song_count(viewer_id, place_id).scalar_subquery(),
        )
    )
    last_checkin_date, is_checked_in_today, gallery_photo_key, own_song_count = result.one()
    next_midnight = datetime.combine(today + timedelta(days=1), time(), ZoneInfo(place.time_zone))
    return PlaceDetail(
        **dict(summaries[place_id]),
        area_id=place.area_id,
        time_zone=place.time_zone,
        captured_at=place.captured_at,
        status=place.status,
        hidden_reason=place.hidden_reason,
        last_checkin_date=last_checkin_date,
        sunset_at=calculate_current_sunset(place, now, place.time_zone)
        if place.category == Category.VIEWPOINT
        else None,
        next_checkin_at=next_midnight if is_checked_in_today else None,
        gallery_photo_key=gallery_photo_key,
        own_song_count=own_song_count,
    )
