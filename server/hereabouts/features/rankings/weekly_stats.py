from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.models.areas import WeeklyStat
from hereabouts.models.places import Place


def get_week_start(time: datetime, time_zone: str) -> date:
    local_date = time.astimezone(ZoneInfo(time_zone)).date()
    return local_date - timedelta(days=local_date.weekday())


async def recalculate_weekly_stat(
    session: AsyncSession, *, user_id: UUID, week_start: date
) -> None:
    """The caller holds the lock on the user."""
    totals = (
        select(Place.owner_id, Place.week_start, func.count(), func.max(Place.created_at))
        .where(Place.is_listed, Place.owner_id == user_id, Place.week_start == week_start)
        .group_by(Place.owner_id, Place.week_start)
    )
    await session.execute(
        delete(WeeklyStat).where(WeeklyStat.user_id == user_id, WeeklyStat.week_start == week_start)
    )
    await session.execute(
        insert(WeeklyStat).from_select(
            ["user_id", "week_start", "places_shared", "reached_at"], totals
        )
    )
