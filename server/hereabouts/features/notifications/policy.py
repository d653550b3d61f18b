"""When a push may be delivered, as pure functions."""

from collections.abc import Sequence
from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from hereabouts.models.notifications import NotificationType, PushDelivery

QUIET_HOURS_START = time(22)
QUIET_HOURS_END = time(8)
PUSH_LIFETIME = timedelta(days=3)
CAP_WINDOW = timedelta(days=7)
MAX_PUSH_COUNT = 3
MAX_LOW_PRIORITY_PUSH_COUNT = 2

TYPES_BY_PRIORITY = (
    NotificationType.AREA_TAKEN,
    NotificationType.NOTE_REACTION,
    NotificationType.SAVED_YOUR_PLACE,
    NotificationType.WEEKEND,
    NotificationType.TRENDING,
    NotificationType.PROFILE_VIEW,
)
LOW_PRIORITY_TYPES = frozenset(
    {NotificationType.WEEKEND, NotificationType.TRENDING, NotificationType.PROFILE_VIEW}
)


def get_next_local_time(instant: datetime, local_time: time, zone: ZoneInfo) -> datetime:
    """The first occurrence of `local_time` after `instant`, in UTC."""
    local = instant.astimezone(zone)
    day = local.date() + timedelta(days=0 if local.time() < local_time else 1)
    return datetime.combine(day, local_time, zone).astimezone(UTC)


def defer_past_quiet_hours(instant: datetime, zone: ZoneInfo) -> datetime:
    if QUIET_HOURS_END <= instant.astimezone(zone).time() < QUIET_HOURS_START:
        return instant
    return get_next_local_time(instant, QUIET_HOURS_END, zone)


def defer_past_cap(
    instant: datetime, deliveries: Sequence[PushDelivery], max_count: int
) -> datetime:
    counted_times = sorted(delivery.counted_at for delivery in deliveries)
    if len(counted_times) < max_count:
        return instant
    return max(instant, counted_times[-max_count] + CAP_WINDOW)


def get_earliest_delivery_time(
    notification_type: NotificationType,
    *,
    deliveries: Sequence[PushDelivery],
    zone: ZoneInfo,
    now: datetime,
) -> datetime:
    """Equals `now` if a push of `notification_type` may follow `deliveries` now."""
    earliest_time = defer_past_cap(now, deliveries, MAX_PUSH_COUNT)
    if notification_type in LOW_PRIORITY_TYPES:
        low_priority = [delivery for delivery in deliveries if delivery.type in LOW_PRIORITY_TYPES]
        earliest_time = defer_past_cap(earliest_time, low_priority, MAX_LOW_PRIORITY_PUSH_COUNT)
    return defer_past_quiet_hours(earliest_time, zone)
