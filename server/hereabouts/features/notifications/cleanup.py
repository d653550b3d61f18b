from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.notifications.policy import CAP_WINDOW
from hereabouts.models.notifications import (
    Notification,
    NotificationType,
    PushDelivery,
    TrendingPlace,
    WeekendBatch,
)
from hereabouts.queries.batches import delete_batch

SUGGESTION_TYPES = (NotificationType.TRENDING, NotificationType.WEEKEND)
SUGGESTION_RETENTION = timedelta(days=60)
TRENDING_COOLDOWN = timedelta(days=7)
# Longer than a Friday's 24-hour window lasts across all time zones.
WEEKEND_BATCH_RETENTION = timedelta(days=3)


async def delete_expired_suggestions(session: AsyncSession, *, now: datetime) -> bool:
    is_expired = Notification.created_at <= now - SUGGESTION_RETENTION
    return await delete_batch(
        session, Notification, Notification.type.in_(SUGGESTION_TYPES), is_expired
    )


async def delete_expired_push_deliveries(session: AsyncSession, *, now: datetime) -> bool:
    return await delete_batch(session, PushDelivery, PushDelivery.counted_at <= now - CAP_WINDOW)


async def delete_expired_trending_places(session: AsyncSession, *, now: datetime) -> bool:
    is_expired = TrendingPlace.detected_at <= now - TRENDING_COOLDOWN
    return await delete_batch(session, TrendingPlace, is_expired)


async def delete_expired_weekend_batches(session: AsyncSession, *, now: datetime) -> bool:
    is_expired = WeekendBatch.friday <= (now - WEEKEND_BATCH_RETENTION).date()
    return await delete_batch(session, WeekendBatch, is_expired)
