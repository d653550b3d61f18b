from datetime import UTC, datetime, timedelta

from hereabouts.core.errors import InvalidInputError
from hereabouts.core.time_zones import load_zone
from hereabouts.features.meetups.errors import (
    MeetupClosedError,
    MeetupStartPastError,
    MeetupStartTooFarError,
)
from hereabouts.features.meetups.schemas import MeetupStart, MeetupStatus
from hereabouts.models.meetups import Meetup

MAX_LEAD_TIME = timedelta(days=365)


def resolve_start(
    start: MeetupStart, *, time_zone: str, now: datetime, stored_start: datetime | None = None
) -> datetime:
    """Returns UTC. A repeated local time is its first occurrence; a skipped one moves forward."""
    if start.local_starts_at:
        starts_at = start.local_starts_at.replace(tzinfo=load_zone(time_zone))
    elif start.starts_at:
        starts_at = start.starts_at
    else:
        raise InvalidInputError("startsAt or localStartsAt is required")
    if starts_at == stored_start:
        return starts_at.astimezone(UTC)
    # Clients pick whole minutes, so the current minute is not the past.
    if starts_at < now.replace(second=0, microsecond=0):
        raise MeetupStartPastError
    if starts_at > now + MAX_LEAD_TIME:
        raise MeetupStartTooFarError
    return starts_at.astimezone(UTC)


def get_status(meetup: Meetup, now: datetime) -> MeetupStatus:
    if meetup.cancelled_at:
        return MeetupStatus.CANCELLED
    if meetup.ends_at <= now:
        return MeetupStatus.ENDED
    return MeetupStatus.ONGOING if meetup.starts_at <= now else MeetupStatus.UPCOMING


def is_active(meetup: Meetup, now: datetime) -> bool:
    return get_status(meetup, now) in (MeetupStatus.UPCOMING, MeetupStatus.ONGOING)


def require_open_meetup(meetup: Meetup, now: datetime) -> None:
    if meetup.hidden_reason or not is_active(meetup, now):
        raise MeetupClosedError
