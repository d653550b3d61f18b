from collections.abc import Sequence
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.features.meetups.access import (
    ATTENDEE_SORT_KEYS,
    is_attendee_visible,
    is_attending,
    select_visible_meetups,
)
from hereabouts.features.meetups.schedule import get_status
from hereabouts.features.meetups.schemas import MeetupDetail
from hereabouts.models.chats import ChatMember
from hereabouts.models.meetups import Meetup
from hereabouts.queries.summaries import load_place_summaries, load_user_summaries

ATTENDEE_PREVIEW_COUNT = 3


async def load_meetup_details(
    session: AsyncSession, *, viewer_id: UUID, meetup_ids: Sequence[UUID], now: datetime
) -> list[MeetupDetail]:
    """Earliest first. Meetups that the viewer may not see are absent."""
    attendee_count = select(func.count()).where(ChatMember.chat_id == Meetup.chat_id)
    preview_ids = (
        select(ChatMember.user_id)
        .where(ChatMember.chat_id == Meetup.chat_id, is_attendee_visible(viewer_id))
        .order_by(*ATTENDEE_SORT_KEYS)
        .limit(ATTENDEE_PREVIEW_COUNT)
    )
    result = await session.execute(
        select_visible_meetups(viewer_id)
        .add_columns(
            is_attending(viewer_id).label("is_attending"),
            attendee_count.scalar_subquery().label("attendee_count"),
            func.array(preview_ids.scalar_subquery()).label("preview_ids"),
        )
        .where(Meetup.id.in_(meetup_ids))
        .order_by(Meetup.starts_at, Meetup.id)
    )
    rows = result.all()
    places = await load_place_summaries(
        session, viewer_id=viewer_id, place_ids={row.Meetup.place_id for row in rows} - {None}
    )
    user_ids = {user_id for row in rows for user_id in [row.Meetup.host_id, *row.preview_ids]}
    users = await load_user_summaries(session, viewer_id=viewer_id, user_ids=user_ids - {None})
    details = []
    for row in rows:
        meetup, zone = row.Meetup, ZoneInfo(row.Meetup.time_zone)
        details.append(
            MeetupDetail(
                id=meetup.id,
                title=meetup.title,
                status=get_status(meetup, now),
                starts_at=meetup.starts_at.astimezone(zone),
                ends_at=meetup.ends_at.astimezone(zone),
                time_zone=meetup.time_zone,
                place=places.get(meetup.place_id),
                host=users.get(meetup.host_id),
                chat_id=meetup.chat_id if row.is_attending else None,
                attendee_count=row.attendee_count,
                attendee_preview=[
                    users[user_id] for user_id in row.preview_ids if user_id in users
                ],
            )
        )
    return details


async def get_meetup_detail(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID, now: datetime
) -> MeetupDetail:
    details = await load_meetup_details(
        session, viewer_id=viewer_id, meetup_ids=[meetup_id], now=now
    )
    if not details:
        raise NotFoundError
    return details[0]
