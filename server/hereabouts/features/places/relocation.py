"""Brings stored cities and time zones, and what derives from them, up to the current gazetteer."""

from collections.abc import AsyncIterator, Sequence
from datetime import UTC
from importlib.metadata import version
from typing import Any

from sqlalchemy import Row, Select, delete, func, literal, select, text, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.area_grid import parse_area_id
from hereabouts.core.errors import ServiceUnavailableError
from hereabouts.core.time_zones import load_zone
from hereabouts.features.cities.loader import LOAD_STEP, get_gazetteer_version, get_step_version
from hereabouts.features.cities.service import find_cities, find_city
from hereabouts.features.rankings.weekly_stats import get_week_start, recalculate_weekly_stats
from hereabouts.models.areas import Area, AreaScore, RankingKind, RankingScore
from hereabouts.models.cities import versions
from hereabouts.models.meetups import Meetup
from hereabouts.models.places import Place, PlaceStatus
from hereabouts.models.plans import Plan, PlanStop

RELOCATION_STEP = "relocation"
BATCH_SIZE = 10_000

AnyRow = Row[*tuple[Any, ...]]


async def read_batches(
    session: AsyncSession, statement: Select[*tuple[Any, ...]]
) -> AsyncIterator[Sequence[AnyRow]]:
    """Yields batches of `statement`'s rows, by `quadkey` so that neighbors share a batch."""
    result = await session.stream(statement.order_by("quadkey"))
    async for rows in result.partitions(BATCH_SIZE):
        yield rows


async def update_places(session: AsyncSession) -> None:
    columns = (Place.city_id, Place.city_name, Place.time_zone, Place.week_start)
    places = select(
        Place.id, Place.owner_id, Place.lat, Place.lng, Place.quadkey, Place.created_at, *columns
    ).where(Place.status != PlaceStatus.DELETED)
    week_keys = set()
    async for rows in read_batches(session, places):
        changes = []
        for row, city in zip(rows, await find_cities(session, rows), strict=True):
            week_start = get_week_start(row.created_at, city.time_zone)
            values = (city.id, city.name, city.time_zone, week_start)
            if values != tuple(row[-len(columns) :]):
                changes.append(
                    {"id": row.id} | {c.key: v for c, v in zip(columns, values, strict=True)}
                )
            if week_start != row.week_start:
                week_keys |= {(row.owner_id, row.week_start), (row.owner_id, week_start)}
        await session.execute(update(Place), changes)
    await recalculate_weekly_stats(session, week_keys)


async def update_areas(session: AsyncSession) -> None:
    async for rows in read_batches(session, select(Area.id, Area.quadkey, Area.city_id)):
        changes = []
        centers = [parse_area_id(row.id).center for row in rows]
        for row, city in zip(rows, await find_cities(session, centers), strict=True):
            if city.id != row.city_id:
                changes.append({"id": row.id, "city_id": city.id})
        await session.execute(update(Area), changes)


async def update_city_rankings(session: AsyncSession) -> None:
    """A new row takes `reached_at` from the user's other cities, which keeps the order of ties."""
    is_city_score = RankingScore.kind == RankingKind.CITY
    keys = select(AreaScore.user_id, Area.city_id).join(Area, Area.id == AreaScore.area_id)
    reached_at = select(func.max(RankingScore.reached_at)).where(
        is_city_score, RankingScore.user_id == AreaScore.user_id
    )
    totals = keys.add_columns(
        literal(RankingKind.CITY, RankingScore.kind.type),
        func.sum(AreaScore.score),
        func.coalesce(reached_at.scalar_subquery(), func.max(AreaScore.first_place_at)),
    ).group_by(AreaScore.user_id, Area.city_id)
    upsert = insert(RankingScore).from_select(
        ["user_id", "city_id", "kind", "score", "reached_at"], totals
    )
    await session.execute(
        upsert.on_conflict_do_update(
            constraint="pk_ranking_scores",
            set_={"score": upsert.excluded.score},
            where=RankingScore.score != upsert.excluded.score,
        )
    )
    has_areas = keys.where(
        AreaScore.user_id == RankingScore.user_id, Area.city_id == RankingScore.city_id
    ).exists()
    await session.execute(
        delete(RankingScore)
        .where(is_city_score, RankingScore.score > 0, ~has_areas)
        .execution_options(synchronize_session=False)
    )


async def update_plans(session: AsyncSession) -> None:
    """A plan is named after the city of its first stop that still exists."""
    city_name = (
        select(Place.city_name)
        .join(PlanStop, PlanStop.place_id == Place.id)
        .where(PlanStop.plan_id == Plan.id, Place.status != PlaceStatus.DELETED)
        # A list's members must not learn the town of a private stop.
        .where(Plan.list_id.is_(None) | Place.is_listed)
        .order_by(PlanStop.day_position, PlanStop.position)
        .limit(1)
        .scalar_subquery()
    )
    await session.execute(
        update(Plan)
        .where(Plan.city_name != city_name)
        .values(city_name=city_name)
        .execution_options(synchronize_session=False)
    )


async def update_meetups(session: AsyncSession) -> None:
    """A meetup keeps the clock time that its host chose, and its duration."""
    rows = await session.execute(
        select(
            Meetup.id, Meetup.lat, Meetup.lng, Meetup.time_zone, Meetup.starts_at, Meetup.ends_at
        )
    )
    changes = []
    for row in rows.all():
        time_zone = (await find_city(session, row)).time_zone
        if time_zone != row.time_zone:
            clock_time = row.starts_at.astimezone(load_zone(row.time_zone))
            starts_at = clock_time.replace(tzinfo=load_zone(time_zone)).astimezone(UTC)
            ends_at = starts_at + (row.ends_at - row.starts_at)
            changes.append(
                {"id": row.id, "time_zone": time_zone, "starts_at": starts_at, "ends_at": ends_at}
            )
    await session.execute(update(Meetup), changes)


async def require_current_locations(session: AsyncSession) -> None:
    """Fails after a `migrate` that was interrupted once it had upgraded the schema."""
    expected_versions = {LOAD_STEP: get_gazetteer_version(), RELOCATION_STEP: version("tzfpy")}
    for step, expected_version in expected_versions.items():
        if await get_step_version(session, step) != expected_version:
            raise ServiceUnavailableError(
                f"The gazetteer's {step} step is not current: run `hereabouts migrate`."
            )


async def update_stored_locations(session: AsyncSession) -> None:
    """Runs once for each version of the gazetteer and of the time zone boundaries."""
    # `load_gazetteer` deletes this step's row with the schema.
    boundary_version = version("tzfpy")
    if await get_step_version(session, RELOCATION_STEP) == boundary_version:
        return
    # Writes wait meanwhile, since the aggregates below are computed without row locks.
    await session.execute(text("LOCK TABLE areas, places, meetups IN EXCLUSIVE MODE"))
    await update_places(session)
    await update_areas(session)
    await update_city_rankings(session)
    await update_plans(session)
    await update_meetups(session)
    await session.execute(delete(versions).where(versions.c.step == RELOCATION_STEP))
    await session.execute(insert(versions).values(step=RELOCATION_STEP, version=boundary_version))
