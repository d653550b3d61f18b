"""Reports a place to nearby users when several people love, save or check in at it."""

from datetime import datetime, timedelta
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
from hereabouts.queries.visibility import is_user_visible

MIN_PARTICIPANT_COUNT = 3
ACTIVITY_WINDOW = timedelta(hours=24)
RADIUS_M = 10_000
# Per user and ACTIVITY_WINDOW. A large city has hundreds of trending places a day.
MAX_NOTIFICATION_COUNT = 3
PLACES_PER_TRANSACTION = 20


def select_recent_activity(now: datetime) -> Subquery:
    """Distinct (place_id, user_id) pairs. A gallery check-in is an old visit, so it is left out."""
    since = now - ACTIVITY_WINDOW
    return union(
        select(Love.place_id, Love.user_id).where(Love.created_at > since),
        select(Save.place_id, Save.user_id).where(
            Save.created_at > since, Save.kind == SaveKind.SAVED
        ),
        select(Checkin.place_id, Checkin.user_id).where(
            Checkin.created_at > since, Checkin.source == CheckinSource.LIVE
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


async def notify_nearby_users(session: AsyncSession, *, place: Place, now: datetime) -> None:
    activity = select_recent_activity(now)
    recent_notification_count = select(func.count()).where(
        Notification.user_id == User.id,
        Notification.type == NotificationType.TRENDING,
        Notification.created_at > now - ACTIVITY_WINDOW,
    )
    place_id: ColumnElement[UUID] = literal(place.id)
    recipients = select(User.id, place_id).where(
        is_user_within(place, RADIUS_M),
        # Blocks apply in both directions, so the owner's view gives the users who see the place.
        is_user_visible(place.owner_id),
        User.id.not_in(select(activity.c.user_id).where(activity.c.place_id == place.id)),
        recent_notification_count.scalar_subquery() < MAX_NOTIFICATION_COUNT,
    )
    await create_notifications(
        session,
        recipients,
        notification_type=NotificationType.TRENDING,
        deduplication_key=str(place.id),
        now=now,
    )


async def create_trending_notifications(session: AsyncSession, *, now: datetime) -> bool:
    """Handles the busiest places that are newly trending. Returns whether more may remain."""
    # The lock only keeps workers from overlapping; `trending_places` is what deduplicates.
    lock_key = func.hashtextextended(TrendingPlace.__tablename__, 0)
    if not await session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        return False
    activity = select_recent_activity(now)
    counts = (
        select(activity.c.place_id, func.count().label("participant_count"))
        .group_by(activity.c.place_id)
        .having(func.count() >= MIN_PARTICIPANT_COUNT)
        .subquery()
    )
    result = await session.scalars(
        select(Place)
        .join(counts, counts.c.place_id == Place.id)
        .where(Place.is_listed, ~exists().where(TrendingPlace.place_id == Place.id))
        .order_by(counts.c.participant_count.desc(), Place.id)
        .limit(PLACES_PER_TRANSACTION)
    )
    places = result.all()
    for place in places:
        session.add(TrendingPlace(place_id=place.id, detected_at=now))
        await notify_nearby_users(session, place=place, now=now)
    return len(places) == PLACES_PER_TRANSACTION
