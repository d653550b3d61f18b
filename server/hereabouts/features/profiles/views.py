from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time_zones import load_zone
from hereabouts.features.notifications.service import create_notification
from hereabouts.models.notifications import NotificationType
from hereabouts.models.social import ProfileView
from hereabouts.queries.visibility import get_visible_user, is_not_blocked

RECENT_VIEW_WINDOW = timedelta(days=7)


async def log_profile_view(
    session: AsyncSession, *, viewer_id: UUID, user_id: UUID, now: datetime
) -> None:
    """Logs and notifies once per viewer and day, in the viewed user's time zone."""
    if viewer_id == user_id:
        return
    user = await get_visible_user(session, viewer_id=viewer_id, user_id=user_id)
    local_date = now.astimezone(load_zone(user.time_zone) if user.time_zone else UTC).date()
    is_logged = await session.scalar(
        insert(ProfileView)
        .values(viewed_id=user_id, local_date=local_date, viewer_id=viewer_id, created_at=now)
        .on_conflict_do_nothing()
        .returning(ProfileView.viewer_id)
    )
    if is_logged:
        await create_notification(
            session,
            user_id=user_id,
            notification_type=NotificationType.PROFILE_VIEW,
            deduplication_key=f"{viewer_id}:{local_date}",
            actor_id=viewer_id,
            now=now,
        )


async def count_recent_viewers(session: AsyncSession, *, user_id: UUID, now: datetime) -> int:
    start_time = now - RECENT_VIEW_WINDOW
    viewer_counts = await session.scalars(
        select(func.count(ProfileView.viewer_id.distinct())).where(
            ProfileView.viewed_id == user_id,
            # Bounds the index scan; a local date is at most one day before the UTC date.
            ProfileView.local_date >= start_time.date() - timedelta(days=1),
            ProfileView.created_at > start_time,
            is_not_blocked(user_id, ProfileView.viewer_id),
        )
    )
    return viewer_counts.one()
