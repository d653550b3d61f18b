from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from hereabouts.core.schemas import Position
from hereabouts.core.sunset import calculate_current_sunset, calculate_sunset

REYKJAVIK = (Position(lat=64.1466, lng=-21.9426), "Atlantic/Reykjavik")
FAIRBANKS = (Position(lat=64.8378, lng=-147.7164), "America/Anchorage")
KIRITIMATI = (Position(lat=1.87, lng=-157.43), "Pacific/Kiritimati")
KASHGAR = (Position(lat=39.47, lng=75.99), "Asia/Shanghai")
TROMSO = (Position(lat=69.65, lng=18.96), "Europe/Oslo")


@pytest.mark.parametrize(("position", "time_zone"), [REYKJAVIK, FAIRBANKS, KIRITIMATI, KASHGAR])
def test_every_date_has_a_sunset_after_its_noon(position, time_zone):
    for day_index in range(365):
        noon = datetime(2027, 1, 1, 12, tzinfo=ZoneInfo(time_zone)) + timedelta(days=day_index)

        sunset_at = calculate_sunset(position, noon.date(), time_zone)

        assert noon < sunset_at < noon + timedelta(hours=14)


@pytest.mark.parametrize(
    ("now", "expected_start"),
    [("2027-06-21T00:01Z", "2027-06-21T00:0"), ("2027-06-21T20:00Z", "2027-06-22T00:0")],
)
def test_sunset_after_midnight_is_the_next_one(now, expected_start):
    position, time_zone = REYKJAVIK

    sunset_at = calculate_current_sunset(position, datetime.fromisoformat(now), time_zone)

    assert sunset_at.isoformat().startswith(expected_start)


@pytest.mark.parametrize("local_date", [date(2027, 6, 21), date(2027, 12, 21)])
def test_polar_day_and_night_have_no_sunset(local_date):
    position, time_zone = TROMSO

    assert calculate_sunset(position, local_date, time_zone) is None
