from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.areas.scoring import recalculate_area
from hereabouts.features.rankings.weekly_stats import recalculate_weekly_stat
from hereabouts.models.places import Place, Visibility
from hereabouts.queries.place_search import index_place


async def update_love_aggregates(session: AsyncSession, *, place: Place, now: datetime) -> None:
    """Call after `place.love_count` changes, holding the lock on its area."""
    await recalculate_area(
        session, area_id=place.area_id, contributor_id=place.owner_id, place_id=place.id, now=now
    )


async def update_listing_aggregates(session: AsyncSession, *, place: Place, now: datetime) -> None:
    """Call after a place is created or changes status, holding the locks on its owner and area."""
    if place.visibility == Visibility.PRIVATE:
        return
    await update_love_aggregates(session, place=place, now=now)
    await recalculate_weekly_stat(session, user_id=place.owner_id, week_start=place.week_start)
    await index_place(session, place)
