"""Delivers pushes. Every step holds the user's row lock and applies the policy again.

A gateway that cannot report delivery itself leaves two steps to the app: it claims the push, which
reserves one use of the cap, and confirms it once displayed. An unclaimed push costs nothing.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core import metrics
from hereabouts.core.errors import NotFoundError
from hereabouts.core.time_zones import load_zone
from hereabouts.features.notifications import outbox, policy
from hereabouts.features.notifications.devices import apply_time_zone
from hereabouts.features.notifications.inbox import get_entry
from hereabouts.features.notifications.outbox import (
    PendingPush,
    is_pending_for,
    set_push_due_time,
)
from hereabouts.features.notifications.schemas import Push
from hereabouts.models.notifications import Notification, PushDelivery
from hereabouts.queries.arrays import is_any_of
from hereabouts.queries.locks import lock_user

MAX_DISPLAY_TIMEOUT = timedelta(seconds=30)


async def reserve_cap(
    session: AsyncSession, *, user_id: UUID, push: PendingPush, notification_id: UUID, now: datetime
) -> None:
    """Merges `push` into `notification_id`, which stays pending until it is confirmed."""
    await session.execute(
        insert(PushDelivery)
        .values(
            notification_id=notification_id,
            user_id=user_id,
            type=push.type,
            event_count=push.event_count,
            counted_at=now,
        )
        .on_conflict_do_update(index_elements=["notification_id"], set_={"counted_at": now})
    )
    merged_ids = set(push.notification_ids) - {notification_id}
    await set_push_due_time(session, is_any_of(Notification.id, merged_ids), due_at=None)


async def list_due_push_ids(session: AsyncSession, *, viewer_id: UUID, now: datetime) -> list[UUID]:
    """Each push is permitted if it is claimed first. Claiming one can postpone the others."""
    user = await lock_user(session, viewer_id)
    pushes = (await outbox.list_pending_pushes(session, users=[user], now=now)).get(user.id, [])
    due_ids = [push.notification_ids[0] for push in pushes if push.earliest_delivery_at <= now]
    return due_ids[: policy.MAX_PUSH_COUNT]


async def claim_push(
    session: AsyncSession,
    *,
    viewer_id: UUID,
    notification_id: UUID,
    time_zone: str | None,
    now: datetime,
) -> Push | None:
    user = await lock_user(session, viewer_id)
    await apply_time_zone(session, user=user, time_zone=time_zone, now=now)
    push = (await outbox.find_next_pushes(session, users=[user], now=now)).get(user.id)
    if user.time_zone is None or push is None:
        return None
    if push.earliest_delivery_at > now or notification_id not in push.notification_ids:
        return None
    await reserve_cap(session, user_id=user.id, push=push, notification_id=notification_id, now=now)
    quiet_at = policy.get_next_local_time(now, policy.QUIET_HOURS_START, load_zone(user.time_zone))
    return Push(
        entry=await get_entry(session, viewer_id=viewer_id, notification_id=notification_id),
        event_count=push.event_count,
        display_timeout_ms=min(MAX_DISPLAY_TIMEOUT, quiet_at - now) // timedelta(milliseconds=1),
    )


async def confirm_push(
    session: AsyncSession, *, viewer_id: UUID, notification_id: UUID, now: datetime
) -> None:
    await lock_user(session, viewer_id)
    delivery = await session.get(PushDelivery, notification_id, populate_existing=True)
    if delivery is None or delivery.user_id != viewer_id:
        raise NotFoundError
    if delivery.is_confirmed:
        return
    metrics.PUSHES.labels(delivery.type, "delivered").inc()
    delivery.is_confirmed = True
    delivery.counted_at = now
    await set_push_due_time(session, Notification.id == notification_id, due_at=None)
    await set_push_due_time(session, is_pending_for(viewer_id), due_at=now)
