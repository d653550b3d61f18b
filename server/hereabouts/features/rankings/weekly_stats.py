from collections.abc import Collection
from datetime import date, datetime, timedelta
from functools import cache
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.models.areas import WeeklyStat
from hereabouts.models.places import Place
from hereabouts.queries.arrays import is_any_tuple_of

# `ZoneInfo` keeps only 8 unused zones, and reads the others from disk again.
get_zone = cache(ZoneInfo)


def get_week_start(time: datetime, time_zone: str) -> date:
    local_date = time.astimezone(get_zone(time_zone)).date()
    return local_date - timedelta(days=local_date.weekday())


async def recalculate_weekly_stats(
    session: AsyncSession, keys: Collection[tuple[UUID, date]]
) -> None:
    """`keys` are user ids and week starts. A user's lock covers the user's rows."""
    totals = (
        select(Place.owner_id, Place.week_start, func.count(), func.max(Place.created_at))
        .where(Place.is_listed, is_any_tuple_of([Place.owner_id, Place.week_start], keys))
        .group_by(Place.owner_id, Place.week_start)
    )
    await session.execute(
        delete(WeeklyStat).where(is_any_tuple_of([WeeklyStat.user_id, WeeklyStat.week_start], keys))
    )
    await session.execute(
        insert(WeeklyStat).from_select(
            ["user_id", "week_start", "places_shared", "reached_at"], totals
        )
    )
