from collections.abc import Collection
from datetime import datetime, time, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, any_, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from hereabouts.core.errors import NotFoundError
from hereabouts.core.sunset import calculate_current_sunset
from hereabouts.core.time_zones import load_zone
from hereabouts.features.checkins.days import get_local_date
from hereabouts.features.checkins.schemas import CheckinSummary
from hereabouts.features.places.schemas import PlaceDetail
from hereabouts.models.checkins import Checkin, CheckinSource
from hereabouts.models.notes import Note
from hereabouts.models.places import Category, Place
from hereabouts.models.songs import Song
from hereabouts.queries.arrays import IDS
from hereabouts.queries.disclosure import (
    ACTIVE_CHECKIN_DURATION,
    ACTIVE_SINCE,
    IS_LIVE,
    disclose_time,
    is_checkin_withheld,
)
from hereabouts.queries.summaries import PlaceSummary, load_place_summaries
from hereabouts.queries.visibility import VIEWER_ID

OWN_CHECKIN = (Checkin.user_id == VIEWER_ID) & (Checkin.place_id == Place.id)
LatestCheckin = aliased(
    Checkin,
    select(Checkin)
    .where(OWN_CHECKIN, IS_LIVE)
    .order_by(Checkin.local_date.desc())
    .limit(1)
    .lateral(),
)
SELECT_DETAILS = (
    select(
        Place,
        LatestCheckin,
        select(Checkin.local_date)
        .where(Checkin.place_id == Place.id, IS_LIVE, ~is_checkin_withheld(VIEWER_ID, ACTIVE_SINCE))
        .order_by(Checkin.created_at.desc())
        .limit(1)
        .label("last_checkin_date"),
        select(Checkin.photo_key)
        .where(OWN_CHECKIN, Checkin.source == CheckinSource.GALLERY)
        .label("gallery_photo_key"),
        select(func.count())
        .where(Song.added_by_id == VIEWER_ID, Song.place_id == Place.id)
        .label("own_song_count"),
        select(func.count())
        .where(Note.user_id == VIEWER_ID, Note.place_id == Place.id)
        .label("own_note_count"),
    )
    .outerjoin(LatestCheckin, true())
    .where(Place.id == any_(IDS))
    .execution_options(populate_existing=True)
)


async def get_place_detail(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, now: datetime
) -> PlaceDetail:
    details = await load_place_details(session, viewer_id=viewer_id, place_ids=[place_id], now=now)
    if place_id not in details:
        raise NotFoundError
    return details[place_id]


async def load_place_details(
    session: AsyncSession, *, viewer_id: UUID, place_ids: Collection[UUID], now: datetime
) -> dict[UUID, PlaceDetail]:
    """Places that the viewer may not see are absent."""
    summaries = await load_place_summaries(session, viewer_id=viewer_id, place_ids=place_ids)
    parameters = {
        VIEWER_ID.key: viewer_id,
        IDS.key: list(summaries),
        ACTIVE_SINCE.key: now - ACTIVE_CHECKIN_DURATION,
    }
    rows = await session.execute(SELECT_DETAILS, parameters)
    return {
        row.Place.id: build_detail(summaries[row.Place.id], row, viewer_id, now) for row in rows
    }


def build_detail(
    summary: PlaceSummary, row: Row[*tuple[Any, ...]], viewer_id: UUID, now: datetime
) -> PlaceDetail:
    place, latest_checkin = row[:2]
    today = get_local_date(place, now)
    is_checked_in_today = latest_checkin is not None and latest_checkin.local_date == today
    next_midnight = datetime.combine(today + timedelta(days=1), time(), load_zone(place.time_zone))
    return PlaceDetail(
        **dict(summary),
        area_id=place.area_id,
        time_zone=place.time_zone,
        captured_at=place.captured_at
        and disclose_time(place.captured_at, place.time_zone, is_own=place.owner_id == viewer_id),
        status=place.status,
        hidden_reason=place.hidden_reason,
        last_checkin_date=row.last_checkin_date,
        sunset_at=calculate_current_sunset(place, now, place.time_zone)
        if place.category == Category.VIEWPOINT
        else None,
        next_checkin_at=next_midnight if is_checked_in_today else None,
        today_checkin=CheckinSummary.model_validate(latest_checkin)
        if is_checked_in_today
        else None,
        gallery_photo_key=row.gallery_photo_key,
        own_note_count=row.own_note_count,
        own_song_count=row.own_song_count,
    )
