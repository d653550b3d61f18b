"""The counters behind the City, Areas and Places rankings. Each function locks its rows."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, false, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.models.areas import GLOBAL_CITY_ID, Area, AreaScore, RankingKind, RankingScore
from hereabouts.models.checkins import Checkin
from hereabouts.models.photos import Photo
from hereabouts.models.places import Place
from hereabouts.queries.arrays import is_any_of, is_any_tuple_of, select_tuples

KEY_COLUMNS = (RankingScore.city_id, RankingScore.user_id)


async def recalculate_city_scores(
    session: AsyncSession, *, score_keys: Collection[tuple[str, UUID]], now: datetime
) -> None:
    """`score_keys` are the area id and user id of each area score that changed."""
    area_ids = {area_id for area_id, _ in score_keys}
    rows = await session.execute(select(Area.id, Area.city_id).where(is_any_of(Area.id, area_ids)))
    city_ids = {row.id: row.city_id for row in rows}
    score = (
        select(func.coalesce(func.sum(AreaScore.score), 0))
        .join(Area, Area.id == AreaScore.area_id)
        .where(AreaScore.user_id == RankingScore.user_id, Area.city_id == RankingScore.city_id)
    )
    keys = {(city_ids[area_id], user_id) for area_id, user_id in score_keys}
    await recalculate_counters(session, RankingKind.CITY, keys=keys, score=score, now=now)


async def recalculate_owned_area_counts(
    session: AsyncSession, *, user_ids: Collection[UUID], now: datetime
) -> None:
    score = select(func.count()).select_from(Area).where(Area.owner_id == RankingScore.user_id)
    keys = {(GLOBAL_CITY_ID, user_id) for user_id in user_ids}
    await recalculate_counters(session, RankingKind.AREAS, keys=keys, score=score, now=now)


def select_photo_checkin_count(user_id: UUID | SQLColumnExpression[UUID]) -> Select[int]:
    """A visit keeps counting when its place is deleted or made private by another user."""
    return (
        select(func.count())
        .select_from(Checkin)
        .outerjoin(Place, Place.id == Checkin.place_id)
        .join(Photo, Photo.key == Checkin.photo_key)
        .where(Checkin.user_id == user_id)
        .where(Place.is_listed | Checkin.place_id.is_(None), Photo.hidden_reason.is_(None))
    )


async def recalculate_photo_checkin_counts(
    session: AsyncSession, *, user_ids: Collection[UUID], now: datetime
) -> None:
    """The counter is public, so a photo counts only after its disclosure delay."""
    score = select_photo_checkin_count(RankingScore.user_id).where(Checkin.photo_due_at.is_(None))
    keys = {(GLOBAL_CITY_ID, user_id) for user_id in user_ids}
    await recalculate_counters(session, RankingKind.PLACES, keys=keys, score=score, now=now)


async def recalculate_counters(
    session: AsyncSession,
    kind: RankingKind,
    *,
    keys: Collection[tuple[int, UUID]],
    score: Select[int],
    now: datetime,
) -> None:
    if not keys:
        return
    new_rows = select_tuples(KEY_COLUMNS, sorted(keys)).add_columns(
        literal(kind, RankingScore.kind.type),
        literal(0),
        literal(now, RankingScore.reached_at.type),
    )
    # Creates or locks each row. Counting in a later statement sees what the last holder committed.
    await session.execute(
        insert(RankingScore)
        .from_select(["city_id", "user_id", "kind", "score", "reached_at"], new_rows)
        .on_conflict_do_update(constraint="pk_ranking_scores", set_={"score": 0}, where=false())
    )
    new_score = score.scalar_subquery()
    await session.execute(
        update(RankingScore)
        .where(RankingScore.kind == kind, is_any_tuple_of(KEY_COLUMNS, keys))
        .where(RankingScore.score != new_score)
        .values(score=new_score, reached_at=now)
        .execution_options(synchronize_session=False)
    )
