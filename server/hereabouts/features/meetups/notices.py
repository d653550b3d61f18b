"""Inbox entries about a meetup."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.notifications.service import create_inbox_entries
from hereabouts.models.chats import ChatMember
from hereabouts.models.meetups import Meetup, MeetupAudience, MeetupInvitation
from hereabouts.models.notifications import NotificationType
from hereabouts.models.places import Place


async def notify_guests(
    session: AsyncSession,
    meetup: Meetup,
    entry_type: NotificationType,
    *,
    actor_id: UUID | None,
    excluded_id: UUID | None = None,
    now: datetime,
) -> None:
    """Recipients are the attendees, and the invitees who have not declined."""
    attendee_ids = select(ChatMember.user_id).filter_by(chat_id=meetup.chat_id)
    invitee_ids = select(MeetupInvitation.user_id).filter_by(meetup_id=meetup.id, is_declined=False)
    user_ids = await session.scalars(attendee_ids.union(invitee_ids))
    await create_inbox_entries(
        session,
        entry_type,
        user_ids=[user_id for user_id in user_ids if user_id != excluded_id],
        subject_id=meetup.id,
        actor_id=actor_id,
        meetup_id=meetup.id,
        now=now,
    )


async def notify_place_owner(session: AsyncSession, meetup: Meetup, *, now: datetime) -> None:
    """Does nothing unless the meetup is public."""
    if meetup.audience != MeetupAudience.PUBLIC:
        return
    owner_ids = await session.scalars(select(Place.owner_id).where(Place.id == meetup.place_id))
    await create_inbox_entries(
        session,
        NotificationType.MEETUP_AT_YOUR_PLACE,
        user_ids=owner_ids.all(),
        subject_id=meetup.id,
        actor_id=meetup.host_id,
        place_id=meetup.place_id,
        meetup_id=meetup.id,
        now=now,
    )
