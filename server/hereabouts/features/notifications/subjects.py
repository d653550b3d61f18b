"""The follows, lists and meetups that inbox entries are about, in their current state."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, case, exists, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time_zones import load_zone
from hereabouts.features.notifications.schemas import InboxList, InboxMeetup
from hereabouts.models.lists import ListMember, SharedList
from hereabouts.models.meetups import Meetup, MeetupInvitation
from hereabouts.models.notifications import Notification, NotificationType
from hereabouts.models.social import Follow
from hereabouts.queries.follows import select_followee_ids
from hereabouts.queries.meetups import (
    is_attending,
    is_invited,
    is_meetup_active,
    is_public_at_own_place,
    select_visible_meetups,
)
from hereabouts.queries.visibility import ViewerId, is_not_blocked


def has_current_subject(viewer_id: ViewerId) -> ColumnElement[bool]:
    """False once the entry's follow, membership, invitation or meetup is gone."""

    def has_visible_meetup(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
        is_subject = Meetup.id == Notification.meetup_id
        meetups = select_visible_meetups(viewer_id).where(is_subject, *conditions)
        return meetups.correlate(Notification).exists()

    is_scheduled = Meetup.cancelled_at.is_(None)
    conditions = {
        NotificationType.NEW_FOLLOWER: exists().where(
            Follow.follower_id == Notification.actor_id, Follow.followee_id == viewer_id
        ),
        NotificationType.ADDED_TO_LIST: exists().where(
            ListMember.list_id == Notification.list_id,
            ListMember.user_id == viewer_id,
            SharedList.id == ListMember.list_id,
            is_not_blocked(viewer_id, SharedList.owner_id),
        ),
        NotificationType.MEETUP_INVITATION: has_visible_meetup(is_scheduled, is_invited(viewer_id)),
        NotificationType.MEETUP_CHANGED: has_visible_meetup(is_scheduled),
        NotificationType.MEETUP_AT_YOUR_PLACE: has_visible_meetup(
            is_public_at_own_place(viewer_id)
        ),
        # Also shown if the meetup is no longer visible, so that attendees see the cancellation.
        NotificationType.MEETUP_CANCELLED: exists().where(
            Meetup.id == Notification.meetup_id,
            or_(~is_scheduled, Meetup.hidden_reason.is_not(None)),
        ),
    }
    return case(
        *((Notification.type == name, condition) for name, condition in conditions.items()),
        else_=true(),
    )


async def load_followee_ids(
    session: AsyncSession, *, viewer_id: UUID, user_ids: Collection[UUID]
) -> set[UUID]:
    statement = select_followee_ids(viewer_id).where(Follow.followee_id.in_(user_ids))
    return set(await session.scalars(statement)) if user_ids else set()


async def load_lists(session: AsyncSession, list_ids: Collection[UUID]) -> dict[UUID, InboxList]:
    if not list_ids:
        return {}
    rows = await session.scalars(select(SharedList).where(SharedList.id.in_(list_ids)))
    return {row.id: InboxList.model_validate(row) for row in rows}


async def load_meetups(
    session: AsyncSession, *, viewer_id: UUID, meetup_ids: Collection[UUID], now: datetime
) -> dict[UUID, InboxMeetup]:
    if not meetup_ids:
        return {}
    is_declined = exists().where(
        MeetupInvitation.meetup_id == Meetup.id,
        MeetupInvitation.user_id == viewer_id,
        MeetupInvitation.is_declined,
    )
    rows = await session.execute(
        select_visible_meetups(viewer_id)
        .add_columns(is_meetup_active(now), is_attending(viewer_id), is_declined)
        .where(Meetup.id.in_(meetup_ids))
    )
    return {
        meetup.id: InboxMeetup(
            id=meetup.id,
            title=meetup.title,
            starts_at=meetup.starts_at.astimezone(load_zone(meetup.time_zone)),
            is_open=is_open,
            is_attending=is_attendee,
            is_declined=has_declined,
        )
        for meetup, is_open, is_attendee, has_declined in rows
    }
