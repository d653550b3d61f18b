from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import and_, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.rankings.counters import select_photo_checkin_count
from hereabouts.features.rankings.ranks import RankingSource, get_rank_and_score, load_ranking_rows
from hereabouts.features.rankings.schemas import Badges, Ranking
from hereabouts.features.rankings.weekly_stats import get_week_start
from hereabouts.models.areas import GLOBAL_CITY_ID, RankingKind, RankingScore, WeeklyStat
from hereabouts.models.places import Place
from hereabouts.queries.visibility import get_visible_user

WEEKLY_ROW_COUNT = 10
ALL_TIME_ROW_COUNT = 100
PHOTOS_PER_LEVEL = 5


def build_counter_source(kind: RankingKind, city_id: int = GLOBAL_CITY_ID) -> RankingSource:
    return RankingSource(
        and_(RankingScore.kind == kind, RankingScore.city_id == city_id),
        RankingScore.user_id,
        RankingScore.score,
        [RankingScore.reached_at],
    )


def build_weekly_source(week_start: date, city_id: int | None) -> RankingSource:
    if city_id is None:
        return RankingSource(
            WeeklyStat.week_start == week_start,
            WeeklyStat.user_id,
            WeeklyStat.places_shared,
            [WeeklyStat.reached_at],
        )
    totals = (
        select(
            Place.owner_id,
            func.count().label("place_count"),
            func.max(Place.created_at).label("reached_at"),
        )
        .where(
            Place.is_listed,
            Place.city_id == city_id,
            Place.week_start == week_start,
            # Implied by `week_start` in every time zone; it bounds the index range.
            Place.created_at >= datetime.combine(week_start - timedelta(days=1), time(), UTC),
        )
        .group_by(Place.owner_id)
        .cte()
    ).c
    return RankingSource(true(), totals.owner_id, totals.place_count, [totals.reached_at])


async def get_weekly_ranking(
    session: AsyncSession, *, viewer_id: UUID, time_zone: str, city_id: int | None, now: datetime
) -> Ranking:
    source = build_weekly_source(get_week_start(now, time_zone), city_id)
    rows = await load_ranking_rows(session, source, viewer_id=viewer_id, row_count=WEEKLY_ROW_COUNT)
    return Ranking(rows=list(rows.values()))


async def get_all_time_ranking(
    session: AsyncSession, *, viewer_id: UUID, kind: RankingKind, city_id: int = GLOBAL_CITY_ID
) -> Ranking:
    source = build_counter_source(kind, city_id)
    rows = await load_ranking_rows(
        session, source, viewer_id=viewer_id, row_count=ALL_TIME_ROW_COUNT
    )
    return Ranking(rows=list(rows.values()))


async def get_badges(session: AsyncSession, *, viewer_id: UUID, user_id: UUID) -> Badges:
    await get_visible_user(session, viewer_id=viewer_id, user_id=user_id)
    areas_source = build_counter_source(RankingKind.AREAS)
    areas_rank, owned_area_count = await get_rank_and_score(session, areas_source, user_id)
    photo_counts = build_counter_source(RankingKind.PLACES).select_columns(RankingScore.score)
    photo_count = (
        await session.scalar(
            # The counter lacks the user's latest photos, which only the user may know of.
            select_photo_checkin_count(user_id)
            if viewer_id == user_id
            else photo_counts.where(RankingScore.user_id == user_id)
        )
        or 0
    )
    return Badges(
        photo_checkin_count=photo_count,
        places_level=photo_count // PHOTOS_PER_LEVEL,
        photos_per_level=PHOTOS_PER_LEVEL,
        required_photo_count=PHOTOS_PER_LEVEL - photo_count % PHOTOS_PER_LEVEL,
        owned_area_count=owned_area_count,
        areas_rank=areas_rank,
    )
