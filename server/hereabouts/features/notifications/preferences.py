from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.events import ResourceType
from hereabouts.features.notifications.schemas import NotificationPreference
from hereabouts.models.notifications import PushType
from hereabouts.models.users import User
from hereabouts.queries.changes import publish_change
from hereabouts.queries.locks import lock_user


async def list_preferences(
    session: AsyncSession, *, viewer_id: UUID
) -> list[NotificationPreference]:
    stored = await session.scalar(select(User.notification_preferences).where(User.id == viewer_id))
    return [
        NotificationPreference(type=name, is_enabled=(stored or {}).get(name, True))
        for name in PushType
    ]


async def set_preference(
    session: AsyncSession, *, viewer_id: UUID, notification_type: PushType, is_enabled: bool
) -> None:
    user = await lock_user(session, viewer_id)
    user.notification_preferences = {**user.notification_preferences, notification_type: is_enabled}
    await publish_change(session, ResourceType.ACCOUNT, user_ids=[viewer_id])
