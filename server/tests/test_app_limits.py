"""The app repeats the server's limits in `src/config/limits.ts`, to check input before sending."""

import math
import re
from datetime import timedelta
from pathlib import Path
from typing import get_args

import pytest

from hereabouts.core import limits
from hereabouts.features.auth import codes
from hereabouts.features.checkins import service as checkins
from hereabouts.features.map import schemas as map_schemas
from hereabouts.features.meetups import nearby
from hereabouts.features.notifications import policy
from hereabouts.features.photos import proof
from hereabouts.features.places import service as places
from hereabouts.features.places.schemas import PlaceCreation
from hereabouts.features.plans import list_plans
from hereabouts.queries import disclosure

APP_LIMITS_PATH = Path(__file__).parents[2] / "src/config/limits.ts"
APP_EXPRESSIONS = dict(re.findall(r"export const (\w+) =\s*([^;]+);", APP_LIMITS_PATH.read_text()))
MILLISECOND = timedelta(milliseconds=1)

# By the app's name. A limit that is not listed here has the same name in `core/limits.py`.
SERVER_VALUES = {
    "MAX_SONGS_PER_PLACE": limits.MAX_SONGS_PER_USER_AND_PLACE,
    "MAX_NOTES_PER_PLACE": limits.MAX_NOTES_PER_USER_AND_PLACE,
    "MAX_SELECTED_CELL_COUNT": map_schemas.MAX_SELECTED_CELL_COUNT,
    "SIGN_IN_CODE_LENGTH": codes.CODE_LENGTH,
    "CODE_LIFETIME_MS": codes.CODE_LIFETIME / MILLISECOND,
    "CODE_RESEND_DELAY_MS": limits.CODE_RESENDS_PER_EMAIL_AND_NETWORK.window / MILLISECOND,
    "MAX_CAPTURE_ACCURACY_M": proof.MAX_ACCURACY_M,
    "MAX_CHECKIN_DISTANCE_M": checkins.MAX_CHECKIN_DISTANCE_M,
    "MAX_DUPLICATE_DISTANCE_M": places.DUPLICATE_RADIUS_M,
    "PUBLISH_DELAY_MIN": max(get_args(PlaceCreation.model_fields["publish_delay_min"].annotation)),
    "ACTIVE_CHECKIN_DURATION_MS": disclosure.ACTIVE_CHECKIN_DURATION / MILLISECOND,
    "MAX_SUBMIT_DELAY_MS": proof.MAX_SUBMIT_DELAY / MILLISECOND,
    "MAX_SEND_DELAY_MS": proof.MAX_SEND_DELAY / MILLISECOND,
    "MAX_CHECKIN_SEND_DELAY_MS": proof.MAX_CHECKIN_SEND_DELAY / MILLISECOND,
    "LIST_STOPS_PER_DAY": list_plans.LIST_STOPS_PER_DAY,
    "MEETUP_RADIUS_M": nearby.NEARBY_RADIUS_M,
    "QUIET_HOURS": {"start": policy.QUIET_HOURS_START.hour, "end": policy.QUIET_HOURS_END.hour},
}
APP_ONLY_NAMES = {"SUBMIT_MARGIN_MS", "MAX_CAPTURE_PROMPT_DISTANCE_M"}


def evaluate_expression(expression):
    """Evaluates a product of integers, or an object literal of integers."""
    if expression.startswith("{"):
        return {key: int(value) for key, value in re.findall(r"(\w+): (\d+)", expression)}
    return math.prod(int(factor) for factor in expression.split("*"))


@pytest.mark.parametrize(
    "name", sorted((APP_EXPRESSIONS.keys() - APP_ONLY_NAMES) | {*SERVER_VALUES})
)
def test_app_limit_equals_the_server_limit(name):
    server_values = vars(limits) | SERVER_VALUES

    assert name in server_values, f"add {name} to SERVER_VALUES or APP_ONLY_NAMES"
    assert evaluate_expression(APP_EXPRESSIONS[name]) == server_values[name]
