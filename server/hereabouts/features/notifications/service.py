"""Creates notifications. Each is in the inbox at once, and its push is due at once."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.events import ResourceType
from hereabouts.models.notifications import Notification, NotificationType
from hereabouts.models.users import User
from hereabouts.queries.changes import publish_change


def is_type_enabled(notification_type: NotificationType) -> ColumnElement[bool]:
    return ~User.notification_preferences.contains({notification_type: False})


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
    if actor_id == user_id:
        return
    await create_notifications(
        session,
        select(User.id, literal(place_id, Notification.place_id.type)).where(User.id == user_id),
        notification_type=notification_type,
        deduplication_key=deduplication_key,
        now=now,
        actor_id=actor_id,
        area_id=area_id,
    )


async def create_notifications(
    session: AsyncSession,
    recipients: Select[UUID, UUID | None] | Select[UUID, UUID],
    *,
    notification_type: NotificationType,
    deduplication_key: str,
    now: datetime,
    actor_id: UUID | None = None,
    area_id: str | None = None,
) -> None:
    """`recipients` selects `User.id` and a place id from `users`."""
    constants = {
        "type": notification_type,
        "deduplication_key": deduplication_key,
        "actor_id": actor_id,
        "area_id": area_id,
        "created_at": now,
        "push_due_at": now,
    }
    columns = Notification.__table__.columns
    rows = recipients.where(is_type_enabled(notification_type)).add_columns(
        func.gen_random_uuid(),
        *(literal(value, columns[name].type) for name, value in constants.items()),
    )
    user_ids = await session.scalars(
        insert(Notification)
        .from_select(["user_id", "place_id", "id", *constants], rows)
        .on_conflict_do_nothing()
        .returning(Notification.user_id)
    )
    await publish_change(session, ResourceType.INBOX, user_ids=user_ids)
