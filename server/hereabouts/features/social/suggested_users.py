"""People to follow: nearby contributors, then global ones."""

from uuid import UUID

from sqlalchemy import Subquery, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.schemas import Position
from hereabouts.features.social.previews import load_user_previews, select_top_candidates
from hereabouts.features.social.schemas import OptionalPosition, SuggestedUser
from hereabouts.models.areas import WeeklyStat
from hereabouts.models.places import Place
from hereabouts.queries.proximity import sample_places_within

SUGGESTED_USER_COUNT = 20
SEARCH_RADII_M = (5_000, 50_000)
SAMPLED_ROW_COUNT = 1_000


def select_nearby_contributors(position: Position, radius_m: float) -> Subquery:
    places = sample_places_within(
        select(Place.owner_id).where(Place.is_listed),
        position,
        radius_m,
        max_count=SAMPLED_ROW_COUNT,
    ).subquery()
    return (
        select(places.c.owner_id.label("user_id"), func.count().label("weight"))
        .group_by(places.c.owner_id)
        .subquery()
    )


def select_global_contributors() -> Subquery:
    """Returns the latest week's top users, then those of earlier weeks.

    Both read in index order.
    """
    latest_week = select(func.max(WeeklyStat.week_start)).scalar_subquery().correlate(None)
    columns = select(WeeklyStat.user_id, WeeklyStat.places_shared).limit(SAMPLED_ROW_COUNT // 2)
    stats = union_all(
        columns.where(WeeklyStat.week_start == latest_week).order_by(
            WeeklyStat.places_shared.desc()
        ),
        columns.where(WeeklyStat.week_start < latest_week).order_by(WeeklyStat.week_start.desc()),
    ).subquery()
    return (
        select(stats.c.user_id, func.sum(stats.c.places_shared).label("weight"))
        .group_by(stats.c.user_id)
        .subquery()
    )


async def list_suggested_users(
    session: AsyncSession, *, viewer_id: UUID, position: OptionalPosition
) -> list[SuggestedUser]:
    sources = []
    if position.lat is not None and position.lng is not None:
        center = Position(lat=position.lat, lng=position.lng)
        sources = [(select_nearby_contributors(center, radius), True) for radius in SEARCH_RADII_M]
    sources.append((select_global_contributors(), False))

    is_nearby_by_id: dict[UUID, bool] = {}
    for candidates, is_nearby in sources:
        if len(is_nearby_by_id) >= SUGGESTED_USER_COUNT:
            break
        for user_id in await session.scalars(
            select_top_candidates(viewer_id, candidates, limit=SUGGESTED_USER_COUNT)
        ):
            is_nearby_by_id.setdefault(user_id, is_nearby)

    previews = await load_user_previews(
        session, viewer_id=viewer_id, user_ids=list(is_nearby_by_id)[:SUGGESTED_USER_COUNT]
    )
    return [
        SuggestedUser(**dict(preview), is_nearby=is_nearby_by_id[preview.id])
        for preview in previews
    ]
