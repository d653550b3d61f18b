"""Area scores and owners, recomputed from the rows in the transaction that changes them."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.area_grid import AreaCell
from hereabouts.core.events import AreaTaken, publish_event
from hereabouts.features.cities.service import find_city
from hereabouts.features.notifications.service import create_notification
from hereabouts.models.areas import Area, AreaScore
from hereabouts.models.notifications import NotificationType
from hereabouts.models.places import Place

POINTS_PER_PLACE = 10


async def create_area_if_missing(session: AsyncSession, cell: AreaCell) -> None:
    await session.execute(
        insert(Area)
        .values(
            id=cell.id,
            grid_row=cell.row,
            grid_column=cell.column,
            city_id=find_city(cell.center).id,
        )
        .on_conflict_do_nothing()
    )


async def lock_areas(session: AsyncSession, area_ids: Collection[str]) -> None:
    """Call before changing a place or a love in these areas."""
    await session.execute(
        select(Area.id)
        .where(Area.id.in_(area_ids))
        .order_by(Area.id)
        .with_for_update(key_share=True)
    )


async def recalculate_area(
    session: AsyncSession,
    *,
    area_id: str,
    contributor_id: UUID,
    place_id: UUID | None,
    now: datetime,
) -> None:
    """Recomputes one contributor's score, then the owner. `place_id` is the place that changed."""
    await recalculate_score(session, area_id=area_id, user_id=contributor_id)
    area = await session.get_one(Area, area_id, populate_existing=True)
    leader_id = await session.scalar(
        select(AreaScore.user_id)
        .where(AreaScore.area_id == area_id)
        .order_by(
            AreaScore.score.desc(),
            (AreaScore.user_id == area.owner_id).desc(),
            AreaScore.first_place_at,
            AreaScore.user_id,
        )
        .limit(1)
    )
    previous_owner_id = area.owner_id
    if leader_id == previous_owner_id:
        return
    area.owner_id = leader_id
    area.owned_since = now if leader_id else None
    await publish_event(session, AreaTaken(area_id=area_id))
    if previous_owner_id and leader_id:
        await create_notification(
            session,
            user_id=previous_owner_id,
            notification_type=NotificationType.AREA_TAKEN,
            deduplication_key=f"{area_id}:{now.isoformat()}",
            actor_id=leader_id,
            place_id=place_id if contributor_id == leader_id else None,
            area_id=area_id,
            now=now,
        )


async def recalculate_score(session: AsyncSession, *, area_id: str, user_id: UUID) -> None:
    love_count = func.sum(Place.love_count)
    totals = (
        select(
            Place.area_id,
            Place.owner_id,
            func.count(),
            love_count,
            func.count() * POINTS_PER_PLACE + love_count,
            func.min(Place.created_at),
        )
        .where(Place.is_listed, Place.area_id == area_id, Place.owner_id == user_id)
        .group_by(Place.area_id, Place.owner_id)
    )
    await session.execute(
        delete(AreaScore).where(AreaScore.area_id == area_id, AreaScore.user_id == user_id)
    )
    await session.execute(
        insert(AreaScore).from_select(
            ["area_id", "user_id", "place_count", "love_count", "score", "first_place_at"], totals
        )
    )
