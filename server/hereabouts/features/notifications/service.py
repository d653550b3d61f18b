"""Creates notifications, whose push is due at once, and inbox entries that are never pushed."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.events import ResourceType
from hereabouts.features.notifications.schemas import HiddenContent
from hereabouts.models.notifications import Notification, NotificationType, PushType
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
        # The dispatcher has no priority for any other type.
        "type": NotificationType(PushType(notification_type)),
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


# Only these types create a new entry when repeated. Otherwise an actor could flood an inbox.
RENEWED_TYPES = frozenset(
    {
        NotificationType.MEETUP_CHANGED,
        NotificationType.MEETUP_CANCELLED,
        NotificationType.CONTENT_HIDDEN,
    }
)


async def create_inbox_entries(
    session: AsyncSession,
    entry_type: NotificationType,
    *,
    user_ids: Collection[UUID],
    subject_id: UUID,
    now: datetime,
    actor_id: UUID | None = None,
    place_id: UUID | None = None,
    list_id: UUID | None = None,
    meetup_id: UUID | None = None,
    hidden_content: HiddenContent | None = None,
) -> None:
    """A user has one entry per type and `subject_id`. The actor gets none."""
    recipient_ids = sorted(user_id for user_id in set(user_ids) if user_id != actor_id)
    if not recipient_ids:
        return
    values = {
        "actor_id": actor_id,
        "place_id": place_id,
        "list_id": list_id,
        "meetup_id": meetup_id,
        "hidden_content": hidden_content and hidden_content.model_dump(mode="json"),
        "is_read": False,
        "created_at": now,
    }
    key = {"type": entry_type, "deduplication_key": str(subject_id)}
    statement = insert(Notification).values(
        [{"user_id": user_id, **key, **values} for user_id in recipient_ids]
    )
    if entry_type in RENEWED_TYPES:
        statement = statement.on_conflict_do_update(index_elements=["user_id", *key], set_=values)
    else:
        statement = statement.on_conflict_do_nothing()
    await session.execute(statement)
    await publish_change(session, ResourceType.INBOX, user_ids=recipient_ids)


async def delete_inbox_entry(
    session: AsyncSession, entry_type: NotificationType, *, user_id: UUID, subject_id: UUID
) -> None:
    await session.execute(
        delete(Notification).filter_by(
            user_id=user_id, type=entry_type, deduplication_key=str(subject_id)
        )
    )
    await publish_change(session, ResourceType.INBOX, user_ids=[user_id])
