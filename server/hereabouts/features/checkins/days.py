from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import literal

from hereabouts.models.checkins import Checkin, CheckinSource
from hereabouts.models.places import Place

# Rendered as a literal, because the generic plan of a bound value cannot use a partial index.
IS_LIVE = Checkin.source == literal(CheckinSource.LIVE.value, literal_execute=True)


def get_local_date(place: Place, now: datetime) -> date:
    return now.astimezone(ZoneInfo(place.time_zone)).date()
