"""Sends due pushes through the gateway, in batches of users, by type priority."""

import time
from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core import metrics
from hereabouts.core.error_handlers import log_exception
from hereabouts.features.notifications import delivery, outbox, policy
from hereabouts.features.notifications.outbox import PendingPush
from hereabouts.gateways.push import PushGateway, PushPayload
from hereabouts.models.notifications import Notification
from hereabouts.models.users import User
from hereabouts.queries.arrays import is_any_of

BATCH_SIZE = 200
# A batch holds its users' row locks, so it ends after this duration if the gateway is slow.
MAX_BATCH_DURATION_S = 1
MIN_RESEND_DELAY = timedelta(seconds=30)


async def lock_due_users(session: AsyncSession, now: datetime) -> list[User]:
    """Skips locked users, so it takes no part in the lock order."""
    for notification_type in policy.TYPES_BY_PRIORITY:
        result = await session.scalars(
            select(User)
            .join(Notification, Notification.user_id == User.id)
            .where(Notification.type == notification_type, Notification.push_due_at <= now)
            .order_by(Notification.push_due_at)
            .limit(BATCH_SIZE)
            .with_for_update(of=User, key_share=True, skip_locked=True)
        )
        if users := list(result.unique()):
            return users
    return []


async def dispatch_due_pushes(
    session: AsyncSession, *, gateway: PushGateway, now: datetime
) -> bool:
    """Sends at most one push to each user of one batch. Returns False if no user is due."""
    users = await lock_due_users(session, now)
    if not users:
        return False
    # Read again under the locks: another worker may have committed since that statement's snapshot.
    # Only these rows are rescheduled, so a notification that commits meanwhile stays due.
    rows = await session.execute(
        select(Notification.user_id, Notification.id, Notification.push_due_at <= now).where(
            outbox.is_pending_for(*(user.id for user in users))
        )
    )
    pending_ids: defaultdict[UUID, list[UUID]] = defaultdict(list)
    due_user_ids = set()
    for user_id, notification_id, is_due in rows:
        pending_ids[user_id].append(notification_id)
        if is_due:
            due_user_ids.add(user_id)
    due_users = [user for user in users if user.id in due_user_ids]
    pushes = await outbox.find_next_pushes(session, users=due_users, now=now)

    ids_by_due_time: defaultdict[datetime, list[UUID]] = defaultdict(list)
    deadline = time.monotonic() + MAX_BATCH_DURATION_S
    for user in due_users:
        due_at = await send_push(
            session, gateway=gateway, user_id=user.id, push=pushes.get(user.id), now=now
        )
        ids_by_due_time[due_at] += pending_ids[user.id]
        if time.monotonic() > deadline:
            break
    for due_at, notification_ids in ids_by_due_time.items():
        is_evaluated = is_any_of(Notification.id, notification_ids)
        await outbox.set_push_due_time(session, outbox.IS_PENDING, is_evaluated, due_at=due_at)
    return True


async def send_push(
    session: AsyncSession,
    *,
    gateway: PushGateway,
    user_id: UUID,
    push: PendingPush | None,
    now: datetime,
) -> datetime:
    """Returns the next evaluation time of the user's pushes. A device report resets that time."""
    if push is None:
        return now + policy.PUSH_LIFETIME
    if push.earliest_delivery_at > now:
        return push.earliest_delivery_at
    notification_id = push.notification_ids[0]
    payload = PushPayload(notification_id, push.type, push.event_count)
    try:
        is_delivered = await gateway.send(user_id, payload, session=session)
    except Exception as exception:
        # One user's failure must not roll back, or keep blocking, the others' pushes.
        log_exception(exception)
        metrics.PUSHES.labels(push.type, "failed").inc()
        is_delivered = False
    else:
        metrics.PUSHES.labels(push.type, "sent").inc()
    if not is_delivered:
        # A delay equal to the push's age gives an exponential backoff while the app is closed.
        return now + max(MIN_RESEND_DELAY, now - push.created_at)
    await delivery.reserve_cap(
        session, user_id=user_id, push=push, notification_id=notification_id, now=now
    )
    await delivery.confirm_push(
        session, viewer_id=user_id, notification_id=notification_id, now=now
    )
    return now
