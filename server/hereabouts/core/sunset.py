from datetime import date, datetime, time, timedelta, timezone

from astral import Observer, sun

from hereabouts.core.geo import Point
from hereabouts.core.time_zones import load_zone


def calculate_sunset(point: Point, local_date: date, time_zone: str) -> datetime | None:
    """The sunset that ends `local_date`'s daylight, which in high summer can be after midnight."""
    zone = load_zone(time_zone)
    # astral selects by calendar date. In this zone a date starts at 06:00 solar time, so that
    # every evening lies within one date.
    solar_zone = timezone(timedelta(hours=point.lng / 15 - 6))
    solar_date = datetime.combine(local_date, time(15), zone).astimezone(solar_zone).date()
    try:
        sunset_at = sun.sunset(Observer(point.lat, point.lng), solar_date, solar_zone)
    except ValueError:
        # The sun does not cross the horizon on this date.
        return None
    return sunset_at.astimezone(zone).replace(microsecond=0)


def calculate_current_sunset(point: Point, now: datetime, time_zone: str) -> datetime | None:
    """Returns today's sunset, or yesterday's if that is still in the future."""
    today = now.astimezone(load_zone(time_zone)).date()
    previous_sunset_at = calculate_sunset(point, today - timedelta(days=1), time_zone)
    if previous_sunset_at and previous_sunset_at > now:
        return previous_sunset_at
    return calculate_sunset(point, today, time_zone)
