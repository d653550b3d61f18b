"""Reports a place to nearby users when several people love, save or check in at it."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import takewhile
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, and_, exists, func, literal, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import DISTANCE_TOLERANCE_M, Point, build_distance_m
from hereabouts.core.quadkeys import get_circle_bounds
from hereabouts.features.notifications.service import create_notifications
from hereabouts.models.checkins import Checkin, CheckinSource
from hereabouts.models.notifications import Notification, NotificationType, TrendingPlace
from hereabouts.models.places import Love, Place
from hereabouts.models.saves import Save, SaveKind
from hereabouts.models.users import User
from hereabouts.queries.arrays import is_any_of
from hereabouts.queries.batches import commit_each_item
from hereabouts.queries.disclosure import ACTIVE_CHECKIN_DURATION
from hereabouts.queries.visibility import is_user_visible

MIN_PARTICIPANT_COUNT = 3
ACTIVITY_WINDOW = timedelta(hours=24)
RADIUS_M = 10_000
# Per user and ACTIVITY_WINDOW. A large city has hundreds of trending places a day.
MAX_NOTIFICATION_COUNT = 3
USERS_PER_STATEMENT = 2_000

IS_UNREPORTED = and_(Place.is_listed, ~exists().where(TrendingPlace.place_id == Place.id))
TRY_JOB_LOCK = select(
    func.pg_try_advisory_xact_lock(func.hashtextextended(TrendingPlace.__tablename__, 0))
)


def select_recent_activity(now: datetime, *checkin_conditions: ColumnElement[bool]) -> Subquery:
    """Distinct (place_id, user_id) pairs. A gallery check-in is an old visit, so it is left out."""
    since = now - ACTIVITY_WINDOW
    return union(
        select(Love.place_id, Love.user_id).where(Love.created_at > since),
        select(Save.place_id, Save.user_id).where(
            Save.created_at > since, Save.kind == SaveKind.SAVED
        ),
        select(Checkin.place_id, Checkin.user_id).where(
            Checkin.created_at > since, Checkin.source == CheckinSource.LIVE, *checkin_conditions
        ),
    ).subquery()


def is_user_within(center: Point, radius_m: float) -> ColumnElement[bool]:
    limit_m = radius_m + DISTANCE_TOLERANCE_M
    bounds = get_circle_bounds(center, limit_m)
    combine_edges = and_ if bounds.west <= bounds.east else or_
    return and_(
        User.coarse_lat.between(bounds.south, bounds.north),
        combine_edges(User.coarse_lng >= bounds.west, User.coarse_lng <= bounds.east),
        build_distance_m(center, User.coarse_lat, User.coarse_lng) <= limit_m,
    )


async def notify_users(
    session: AsyncSession, *, place: Place, user_ids: Sequence[UUID], now: datetime
) -> None:
    # As a subquery of the insert, the count would rescan the rows that the insert has just added.
    capped_ids = await session.scalars(
        select(Notification.user_id)
        .where(
            is_any_of(Notification.user_id, user_ids),
            Notification.type == NotificationType.TRENDING,
            Notification.created_at > now - ACTIVITY_WINDOW,
        )
        .group_by(Notification.user_id)
        .having(func.count() >= MAX_NOTIFICATION_COUNT)
    )
    place_id: ColumnElement[UUID] = literal(place.id)
    await create_notifications(
        session,
        select(User.id, place_id).where(is_any_of(User.id, set(user_ids) - set(capped_ids))),
        notification_type=NotificationType.TRENDING,
        deduplication_key=str(place.id),
        now=now,
    )


async def notify_nearby_users(session: AsyncSession, *, place: Place, now: datetime) -> None:
    activity = select_recent_activity(now)
    result = await session.scalars(
        select(User.id).where(
            is_user_within(place, RADIUS_M),
            User.id != place.owner_id,
            # Blocks apply in both directions, so the owner sees the users who see the place.
            is_user_visible(place.owner_id),
            User.id.not_in(select(activity.c.user_id).where(activity.c.place_id == place.id)),
        )
    )
    user_ids = result.all()
    for start in range(0, len(user_ids), USERS_PER_STATEMENT):
        batch_ids = user_ids[start : start + USERS_PER_STATEMENT]
        await notify_users(session, place=place, user_ids=batch_ids, now=now)


async def list_trending_place_ids(session: AsyncSession, now: datetime) -> Sequence[UUID]:
    """Ordered by descending activity. A check-in counts only after its disclosure delay."""
    activity = select_recent_activity(now, Checkin.created_at <= now - ACTIVE_CHECKIN_DURATION)
    counts = (
        select(activity.c.place_id, func.count().label("participant_count"))
        .group_by(activity.c.place_id)
        .having(func.count() >= MIN_PARTICIPANT_COUNT)
        .subquery()
    )
    place_ids = await session.scalars(
        select(Place.id)
        .join(counts, counts.c.place_id == Place.id)
        .where(IS_UNREPORTED)
        .order_by(counts.c.participant_count.desc(), Place.id)
    )
    return place_ids.all()


async def report_trending_places(session: AsyncSession, *, now: datetime) -> None:
    """Commits per place. One worker reports at a time, or two could exceed a user's daily limit."""
    has_lock = bool(await session.scalar(TRY_JOB_LOCK))

    async def report_place(place_id: UUID) -> None:
        nonlocal has_lock
        # Each commit releases the lock. The worker that takes it next reports the rest.
        has_lock = bool(await session.scalar(TRY_JOB_LOCK))
        unreported_place = select(Place).where(Place.id == place_id, IS_UNREPORTED)
        if has_lock and (place := await session.scalar(unreported_place)):
            session.add(TrendingPlace(place_id=place_id, detected_at=now))
            await notify_nearby_users(session, place=place, now=now)

    if has_lock:
        place_ids = await list_trending_place_ids(session, now)
        await commit_each_item(session, takewhile(lambda _: has_lock, place_ids), report_place)
