from collections.abc import Sequence
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, any_, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.core.time_zones import load_zone
from hereabouts.features.meetups.access import (
    ATTENDEE_SORT_KEYS,
    is_attendee_visible,
)
from hereabouts.features.meetups.schedule import get_status, is_active
from hereabouts.features.meetups.schemas import InvitationStatus, MeetupDetail, MeetupLocation
from hereabouts.models.chats import ChatMember
from hereabouts.models.lists import ListMember
from hereabouts.models.meetups import Meetup, MeetupInvitation
from hereabouts.models.places import Place
from hereabouts.queries.arrays import IDS
from hereabouts.queries.meetups import is_attending, is_meetup_listed_for, select_visible_meetups
from hereabouts.queries.summaries import load_place_summaries, load_user_summaries
from hereabouts.queries.visibility import VIEWER_ID

ATTENDEE_PREVIEW_COUNT = 3


def get_invitation_status(is_declined: bool | None, is_attendee: bool) -> InvitationStatus | None:
    """`is_declined` is None without an invitation."""
    if is_declined is None:
        return None
    if is_attendee:
        return InvitationStatus.ACCEPTED
    return InvitationStatus.DECLINED if is_declined else InvitationStatus.PENDING


@cache
def build_detail_statement() -> Select[*tuple[Any, ...]]:
    attendee_count = select(func.count()).where(ChatMember.chat_id == Meetup.chat_id)
    preview_ids = (
        select(ChatMember.user_id)
        .where(ChatMember.chat_id == Meetup.chat_id, is_attendee_visible(VIEWER_ID))
        .order_by(*ATTENDEE_SORT_KEYS)
        .limit(ATTENDEE_PREVIEW_COUNT)
    )
    is_declined = select(MeetupInvitation.is_declined).where(
        MeetupInvitation.meetup_id == Meetup.id, MeetupInvitation.user_id == VIEWER_ID
    )
    list_id = select(ListMember.list_id).where(
        ListMember.list_id == Meetup.list_id, ListMember.user_id == VIEWER_ID
    )
    return (
        select_visible_meetups(VIEWER_ID)
        .add_columns(
            is_attending(VIEWER_ID).label("is_attending"),
            attendee_count.scalar_subquery().label("attendee_count"),
            func.array(preview_ids.scalar_subquery()).label("preview_ids"),
            is_declined.scalar_subquery().label("is_declined"),
            list_id.scalar_subquery().label("list_id"),
            is_meetup_listed_for(VIEWER_ID).is_(True).label("is_listed"),
            case((Place.is_listed, Place.title)).label("place_title"),
        )
        .where(Meetup.id == any_(IDS))
        .order_by(Meetup.starts_at, Meetup.id)
    )


async def load_meetup_details(
    session: AsyncSession, *, viewer_id: UUID, meetup_ids: Sequence[UUID], now: datetime
) -> list[MeetupDetail]:
    """Earliest first. Meetups that the viewer may not see are absent."""
    if not meetup_ids:
        return []
    parameters = {VIEWER_ID.key: viewer_id, IDS.key: list(meetup_ids)}
    result = await session.execute(build_detail_statement(), parameters)
    rows = result.all()
    places = await load_place_summaries(
        session, viewer_id=viewer_id, place_ids={row.Meetup.place_id for row in rows} - {None}
    )
    user_ids = {user_id for row in rows for user_id in [row.Meetup.host_id, *row.preview_ids]}
    users = await load_user_summaries(session, viewer_id=viewer_id, user_ids=user_ids - {None})
    details = []
    for row in rows:
        meetup, zone = row.Meetup, load_zone(row.Meetup.time_zone)
        details.append(
            MeetupDetail(
                id=meetup.id,
                title=meetup.title,
                status=get_status(meetup, now),
                starts_at=meetup.starts_at.astimezone(zone),
                ends_at=meetup.ends_at.astimezone(zone),
                time_zone=meetup.time_zone,
                audience=meetup.audience,
                place=places.get(meetup.place_id),
                location=row.place_title
                and MeetupLocation(title=row.place_title, lat=meetup.lat, lng=meetup.lng),
                list_id=row.list_id,
                invitation_status=get_invitation_status(row.is_declined, row.is_attending),
                is_joinable=row.is_listed and is_active(meetup, now) and not row.is_attending,
                hidden_reason=meetup.hidden_reason,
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
