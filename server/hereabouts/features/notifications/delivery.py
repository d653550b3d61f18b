"""Delivers pushes. Every step holds the user's row lock and applies the policy again.

A gateway that cannot report delivery itself leaves two steps to the app: it claims the push, which
reserves one use of the cap, and confirms it once displayed. An unclaimed push costs nothing.
"""

from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.features.notifications import outbox, policy
from hereabouts.features.notifications.devices import apply_time_zone
from hereabouts.features.notifications.inbox import get_entry
from hereabouts.features.notifications.outbox import (
    PendingPush,
    is_pending_for,
    set_push_due_time,
)
from hereabouts.features.notifications.schemas import Push
from hereabouts.gateways.push import PushGateway, PushPayload
from hereabouts.models.notifications import Notification, PushDelivery
from hereabouts.models.users import User
from hereabouts.queries.arrays import is_any_of
from hereabouts.queries.locks import lock_viewer

MIN_RESEND_DELAY = timedelta(seconds=30)
MAX_DISPLAY_TIMEOUT = timedelta(seconds=30)


async def find_next_push(session: AsyncSession, *, user: User, now: datetime) -> PendingPush | None:
    await outbox.drop_obsolete_pushes(session, user=user, now=now)
    if user.time_zone is None or user.push_token is None or user.suspended_at is not None:
        return None
    zone = ZoneInfo(user.time_zone)
    pushes = await outbox.list_pending_pushes(session, user=user, zone=zone, now=now)
    return pushes[0] if pushes else None


async def dispatch_due_push(session: AsyncSession, *, gateway: PushGateway, now: datetime) -> bool:
    """Evaluates one user's pushes and sends at most one. Returns False if no user is due."""
    is_due = Notification.push_due_at <= now
    user = await session.scalar(
        select(User)
        .join(Notification, Notification.user_id == User.id)
        .where(is_due)
        .order_by(Notification.push_due_at)
        .limit(1)
        .with_for_update(of=User, key_share=True, skip_locked=True)
    )
    if user is None:
        return False
    # Read again under the lock: another worker may have committed since that statement's snapshot.
    # Only these rows are rescheduled, so a notification that commits meanwhile stays due.
    result = await session.execute(select(Notification.id, is_due).where(is_pending_for(user.id)))
    is_due_by_id = dict(result.all())
    if any(is_due_by_id.values()):
        due_at = await send_next_push(session, gateway=gateway, user=user, now=now)
        is_evaluated = is_any_of(Notification.id, is_due_by_id)
        await set_push_due_time(session, is_pending_for(user.id), is_evaluated, due_at=due_at)
    return True


async def send_next_push(
    session: AsyncSession, *, gateway: PushGateway, user: User, now: datetime
) -> datetime:
    """Returns when to evaluate the user's remaining pushes. A device report brings that forward."""
    push = await find_next_push(session, user=user, now=now)
    if push is None:
        return now + policy.PUSH_LIFETIME
    if push.earliest_delivery_at > now:
        return push.earliest_delivery_at
    notification_id = push.notification_ids[0]
    payload = PushPayload(notification_id, push.type, push.event_count)
    if not await gateway.send(user.id, payload, session=session):
        # Waiting for the push's own age is an exponential backoff while the app is closed.
        return now + max(MIN_RESEND_DELAY, now - push.created_at)
    await reserve_cap(session, user_id=user.id, push=push, notification_id=notification_id, now=now)
    await confirm_push(session, viewer_id=user.id, notification_id=notification_id, now=now)
    return now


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


async def claim_push(
    session: AsyncSession,
    *,
    viewer_id: UUID,
    notification_id: UUID,
    time_zone: str | None,
    now: datetime,
) -> Push | None:
    user = await lock_viewer(session, viewer_id)
    await apply_time_zone(session, user=user, time_zone=time_zone, now=now)
    push = await find_next_push(session, user=user, now=now)
    if user.time_zone is None or push is None:
        return None
    if push.earliest_delivery_at > now or notification_id not in push.notification_ids:
        return None
    await reserve_cap(session, user_id=user.id, push=push, notification_id=notification_id, now=now)
    quiet_at = policy.get_next_local_time(now, policy.QUIET_HOURS_START, ZoneInfo(user.time_zone))
    return Push(
        entry=await get_entry(session, viewer_id=viewer_id, notification_id=notification_id),
        event_count=push.event_count,
        display_timeout_ms=min(MAX_DISPLAY_TIMEOUT, quiet_at - now) // timedelta(milliseconds=1),
    )


async def confirm_push(
    session: AsyncSession, *, viewer_id: UUID, notification_id: UUID, now: datetime
) -> None:
    await lock_viewer(session, viewer_id)
    delivery = await session.get(PushDelivery, notification_id, populate_existing=True)
    if delivery is None or delivery.user_id != viewer_id:
        raise NotFoundError
    if delivery.is_confirmed:
        return
    delivery.is_confirmed = True
    delivery.counted_at = now
    await set_push_due_time(session, Notification.id == notification_id, due_at=None)
    await set_push_due_time(session, is_pending_for(viewer_id), due_at=now)
