"""Suggests one place to each user on Friday at 17:00 local time."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import RowMapping, and_, exists, literal, select, true, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time_zones import load_zone
from hereabouts.features.notifications.service import create_notifications
from hereabouts.models.notifications import Notification, NotificationType, WeekendBatch
from hereabouts.models.places import Place
from hereabouts.models.saves import Save
from hereabouts.models.users import User
from hereabouts.queries.batches import commit_each_item
from hereabouts.queries.proximity import is_place_within
from hereabouts.queries.visibility import list_block_conditions

FRIDAY = 4
START_HOUR = 17
RADIUS_M = 25_000
CANDIDATE_COUNT = 100


def find_due_friday(now: datetime, zone: ZoneInfo) -> date | None:
    """The local date during the 24 hours from Friday 17:00, so that downtime skips no week."""
    shifted_date = (now.astimezone(zone) - timedelta(hours=START_HOUR)).date()
    return shifted_date if shifted_date.weekday() == FRIDAY else None


async def enqueue_weekend_batches(session: AsyncSession, *, now: datetime) -> None:
    """Commits per time zone."""

    async def enqueue_zone(time_zone: str) -> None:
        friday = find_due_friday(now, load_zone(time_zone))
        if friday is None:
            return
        batches = (
            select(literal(friday), User.time_zone, User.coarse_lat, User.coarse_lng)
            .where(User.time_zone == time_zone, User.coarse_lat.is_not(None))
            .distinct()
            # Workers insert in one order, so they cannot deadlock.
            .order_by(User.coarse_lat, User.coarse_lng)
        )
        await session.execute(
            insert(WeekendBatch)
            .from_select(["friday", "time_zone", "lat", "lng"], batches)
            .on_conflict_do_nothing()
        )

    time_zones = await session.scalars(select(User.time_zone).distinct())
    await commit_each_item(session, filter(None, time_zones.all()), enqueue_zone)


async def process_weekend_batches(session: AsyncSession, *, now: datetime) -> None:
    """Commits per batch."""

    async def process_batch(key: RowMapping) -> None:
        batch = await session.scalar(
            select(WeekendBatch)
            .filter_by(**key, is_processed=False)
            .with_for_update(skip_locked=True)
        )
        if batch is None:
            return
        batch.is_processed = True
        if find_due_friday(now, load_zone(batch.time_zone)) == batch.friday:
            await suggest_places(session, batch=batch, now=now)

    keys = await session.execute(
        select(*WeekendBatch.__table__.primary_key).where(~WeekendBatch.is_processed)
    )
    await commit_each_item(session, keys.mappings().all(), process_batch)


async def suggest_places(session: AsyncSession, *, batch: WeekendBatch, now: datetime) -> None:
    """Each user gets the most loved candidate that they have not created, saved or been sent."""
    candidates = (
        select(Place.id, Place.owner_id, Place.love_count)
        .where(Place.is_listed, is_place_within(batch, RADIUS_M))
        .order_by(Place.love_count.desc(), Place.id)
        .limit(CANDIDATE_COUNT)
        .cte()
        .prefix_with("MATERIALIZED")
    )
    place_id, owner_id = candidates.c.id, candidates.c.owner_id
    exclusions = (
        and_(Save.user_id == User.id, Save.place_id == place_id),
        *list_block_conditions(User.id, owner_id),
    )
    is_in_batch = and_(
        User.coarse_lat == batch.lat,
        User.coarse_lng == batch.lng,
        User.time_zone == batch.time_zone,
    )
    # Read once and hashed. A lookup per user can get a plan that scans every weekend entry.
    past_suggestions = (
        select(Notification.user_id, Notification.place_id)
        .join(User, User.id == Notification.user_id)
        .where(
            is_in_batch,
            Notification.type == NotificationType.WEEKEND,
            Notification.place_id.is_not(None),
        )
        .correlate(None)
    )
    suggestion = (
        select(place_id)
        .where(
            owner_id != User.id,
            tuple_(User.id, place_id).not_in(past_suggestions),
            *(~exists().where(condition).correlate(User, candidates) for condition in exclusions),
        )
        .order_by(candidates.c.love_count.desc(), place_id)
        .limit(1)
        .correlate(User)
        .lateral()
    )
    recipients = (
        select(User.id, suggestion.c.id).join_from(User, suggestion, true()).where(is_in_batch)
    )
    await create_notifications(
        session,
        recipients,
        notification_type=NotificationType.WEEKEND,
        deduplication_key=batch.friday.isoformat(),
        now=now,
    )
