from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.models.notifications import Notification, NotificationType
from hereabouts.models.users import User


async def create_notification(
    session: AsyncSession,
    *,
    user_id: UUID,
    notification_type: NotificationType,
    deduplication_key: str,
    now: datetime,
    actor_id: UUID | None = None,
    place_id: UUID | None = None,
    area_id: str | None = None,
) -> None:
    """Does nothing for the user's own action, a disabled type or a repeated key."""
    preferences = await session.scalar(
        select(User.notification_preferences).where(User.id == user_id)
    )
    if actor_id == user_id or preferences is None or not preferences.get(notification_type, True):
        return
    await session.execute(
        insert(Notification)
        .values(
            user_id=user_id,
            type=notification_type,
            deduplication_key=deduplication_key,
            actor_id=actor_id,
            place_id=place_id,
            area_id=area_id,
            created_at=now,
        )
        .on_conflict_do_nothing()
    )
