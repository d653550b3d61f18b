"""Users' pending pushes. The caller holds those users' row locks."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time_zones import load_zone
from hereabouts.features.notifications import policy
from hereabouts.features.notifications.inbox import is_actor_visible, is_in_inbox
from hereabouts.models.areas import Area
from hereabouts.models.notifications import Notification, NotificationType, PushDelivery
from hereabouts.models.users import User
from hereabouts.queries.arrays import is_any_of

IS_PENDING = Notification.push_due_at.is_not(None)
TYPES_MERGED_PER_PLACE = (NotificationType.SAVED_YOUR_PLACE, NotificationType.NOTE_REACTION)


@dataclass(frozen=True)
class PendingPush:
    """Repeats of one event. The first of `notification_ids` is the one that is displayed."""

    type: NotificationType
    notification_ids: list[UUID]
    event_count: int
    created_at: datetime
    earliest_delivery_at: datetime


def is_pending_for(*user_ids: UUID) -> ColumnElement[bool]:
    return and_(is_any_of(Notification.user_id, user_ids), IS_PENDING)


async def set_push_due_time(
    session: AsyncSession, *conditions: ColumnElement[bool], due_at: datetime | None
) -> None:
    await session.execute(
        update(Notification)
        .where(*conditions)
        .values(push_due_at=due_at)
        .execution_options(synchronize_session=False)
    )


async def drop_obsolete_pushes(
    session: AsyncSession, *, user_ids: Sequence[UUID], now: datetime
) -> None:
    recipient_id = Notification.user_id
    is_type_disabled = exists().where(
        User.id == recipient_id,
        User.notification_preferences.contains(func.jsonb_build_object(Notification.type, False)),
    )
    is_area_regained = exists().where(
        Area.id == Notification.area_id, Area.owner_id == recipient_id
    )
    is_deliverable = and_(
        Notification.created_at > now - policy.PUSH_LIFETIME,
        ~is_type_disabled,
        is_in_inbox(recipient_id),
        is_actor_visible(recipient_id),
        ~is_area_regained,
    )
    await set_push_due_time(session, is_pending_for(*user_ids), ~is_deliverable, due_at=None)


def get_merge_key(notification: Notification) -> tuple[object, ...]:
    if notification.type in TYPES_MERGED_PER_PLACE:
        return notification.type, notification.place_id
    return notification.type, notification.area_id


def build_sorted_pushes(
    notifications: Sequence[Notification],
    deliveries: dict[UUID, PushDelivery],
    *,
    zone: ZoneInfo,
    now: datetime,
) -> list[PendingPush]:
    """By the earliest permitted time, then by priority, then by the order of `notifications`."""
    groups: dict[object, list[Notification]] = defaultdict(list)
    for notification in notifications:
        # A claimed push may already be displayed, so it keeps its id and no repeats are merged into
        # it.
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


async def list_pending_pushes(
    session: AsyncSession, *, users: Sequence[User], now: datetime
) -> dict[UUID, list[PendingPush]]:
    """By user id, without the users who have no pending push or cannot receive one."""
    await drop_obsolete_pushes(session, user_ids=[user.id for user in users], now=now)
    zones = {
        user.id: load_zone(user.time_zone)
        for user in users
        if user.time_zone and user.push_token and user.suspended_at is None
    }
    notifications: defaultdict[UUID, list[Notification]] = defaultdict(list)
    for notification in await session.scalars(
        select(Notification)
        .where(is_pending_for(*zones))
        .order_by(Notification.created_at.desc(), Notification.id)
    ):
        notifications[notification.user_id].append(notification)
    deliveries: defaultdict[UUID, dict[UUID, PushDelivery]] = defaultdict(dict)
    for delivery in await session.scalars(
        select(PushDelivery).where(is_any_of(PushDelivery.user_id, notifications))
    ):
        deliveries[delivery.user_id][delivery.notification_id] = delivery
    return {
        user_id: build_sorted_pushes(rows, deliveries[user_id], zone=zones[user_id], now=now)
        for user_id, rows in notifications.items()
    }


async def find_next_pushes(
    session: AsyncSession, *, users: Sequence[User], now: datetime
) -> dict[UUID, PendingPush]:
    pushes_by_user_id = await list_pending_pushes(session, users=users, now=now)
    return {user_id: pushes[0] for user_id, pushes in pushes_by_user_id.items()}
