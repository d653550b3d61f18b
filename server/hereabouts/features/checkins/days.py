from datetime import date, datetime
from zoneinfo import ZoneInfo

from hereabouts.models.places import Place


def get_local_date(place: Place, now: datetime) -> date:
    return now.astimezone(ZoneInfo(place.time_zone)).date()
