"""A user's pending pushes. The caller holds the user's row lock."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.notifications import policy
from hereabouts.features.notifications.inbox import is_actor_visible, is_in_inbox
from hereabouts.models.areas import Area
from hereabouts.models.notifications import Notification, NotificationType, PushDelivery
from hereabouts.models.users import User

TYPES_MERGED_PER_PLACE = (NotificationType.SAVED_YOUR_PLACE, NotificationType.NOTE_REACTION)


@dataclass(frozen=True)
class PendingPush:
    """Repeats of one event. The first of `notification_ids` is the one that is displayed."""

    type: NotificationType
    notification_ids: list[UUID]
    event_count: int
    created_at: datetime
    earliest_delivery_at: datetime


def is_pending_for(user_id: UUID) -> ColumnElement[bool]:
    return and_(Notification.user_id == user_id, Notification.push_due_at.is_not(None))


async def set_push_due_time(
    session: AsyncSession, *conditions: ColumnElement[bool], due_at: datetime | None
) -> None:
    await session.execute(
        update(Notification)
        .where(*conditions)
        .values(push_due_at=due_at)
        .execution_options(synchronize_session=False)
    )


async def drop_obsolete_pushes(session: AsyncSession, *, user: User, now: datetime) -> None:
    disabled_types = [name for name, value in user.notification_preferences.items() if not value]
    is_area_regained = exists().where(Area.id == Notification.area_id, Area.owner_id == user.id)
    is_deliverable = and_(
        Notification.created_at > now - policy.PUSH_LIFETIME,
        Notification.type.not_in(disabled_types),
        is_in_inbox(user.id),
        is_actor_visible(user.id),
        ~is_area_regained,
    )
    await set_push_due_time(session, is_pending_for(user.id), ~is_deliverable, due_at=None)


def get_merge_key(notification: Notification) -> tuple[object, ...]:
    if notification.type in TYPES_MERGED_PER_PLACE:
        return notification.type, notification.place_id
    return notification.type, notification.area_id


async def list_pending_pushes(
    session: AsyncSession, *, user: User, zone: ZoneInfo, now: datetime
) -> list[PendingPush]:
    """In delivery order: by the earliest permitted time, then by priority, then newest first."""
    notifications = await session.scalars(
        select(Notification)
        .where(is_pending_for(user.id))
        .order_by(Notification.created_at.desc(), Notification.id)
    )
    deliveries = {
        delivery.notification_id: delivery
        for delivery in await session.scalars(
            select(PushDelivery).where(PushDelivery.user_id == user.id)
        )
    }
    groups: dict[object, list[Notification]] = defaultdict(list)
    for notification in notifications:
        # A claimed push may already be displayed, so it keeps its id and takes no more repeats.
        is_claimed = notification.id in deliveries
        groups[notification.id if is_claimed else get_merge_key(notification)].append(notification)

    def build_push(group: list[Notification]) -> PendingPush:
        newest = group[0]
        claim = deliveries.get(newest.id)
        other_deliveries = [delivery for delivery in deliveries.values() if delivery is not claim]
        return PendingPush(
            type=newest.type,
            notification_ids=[notification.id for notification in group],
            event_count=claim.event_count if claim else len(group),
            created_at=newest.created_at,
            earliest_delivery_at=policy.get_earliest_delivery_time(
                newest.type, deliveries=other_deliveries, zone=zone, now=now
            ),
        )

    return sorted(
        map(build_push, groups.values()),
        key=lambda push: (push.earliest_delivery_at, policy.TYPES_BY_PRIORITY.index(push.type)),
    )
