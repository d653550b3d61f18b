from datetime import date, datetime

from hereabouts.core.time_zones import load_zone
from hereabouts.models.places import Place


def get_local_date(place: Place, now: datetime) -> date:
    return now.astimezone(load_zone(place.time_zone)).date()
