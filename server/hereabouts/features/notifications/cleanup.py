from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.notifications.policy import CAP_WINDOW
from hereabouts.models.notifications import (
    Notification,
    NotificationType,
    PushDelivery,
    TrendingPlace,
    WeekendBatch,
)

SUGGESTION_TYPES = (NotificationType.TRENDING, NotificationType.WEEKEND)
SUGGESTION_RETENTION = timedelta(days=60)
TRENDING_COOLDOWN = timedelta(days=7)
# Longer than a Friday's 24-hour window lasts across all time zones.
WEEKEND_BATCH_RETENTION = timedelta(days=3)


async def delete_expired_notification_rows(session: AsyncSession, *, now: datetime) -> None:
    for statement in (
        delete(Notification).where(
            Notification.type.in_(SUGGESTION_TYPES),
            Notification.created_at <= now - SUGGESTION_RETENTION,
        ),
        delete(PushDelivery).where(PushDelivery.counted_at <= now - CAP_WINDOW),
        delete(TrendingPlace).where(TrendingPlace.detected_at <= now - TRENDING_COOLDOWN),
        delete(WeekendBatch).where(WeekendBatch.friday <= (now - WEEKEND_BATCH_RETENTION).date()),
    ):
        await session.execute(statement)
