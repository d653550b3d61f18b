"""Chooses the stops of each day."""

import math
from collections import Counter
from collections.abc import Iterable, Mapping, Sequence

from hereabouts.core.geo import calculate_distance_m
from hereabouts.features.plans.day_order import Stop, order_stops
from hereabouts.features.plans.stop_kinds import STATED_WEIGHT, StopKind, StopOption, get_max_weight
from hereabouts.models.places import Category
from hereabouts.queries.nearby_places import Candidate

# In order of priority, so that a short day is still a mixed one.
DAY_SLOTS = (
    *(StopKind.SIGHT, StopKind.MEAL, StopKind.COFFEE, StopKind.VIEWPOINT),
    *(StopKind.SIGHT, StopKind.MEAL),
)
# A preference adds one stop to `DAY_SLOTS`.
MAX_STOPS_PER_DAY = len(DAY_SLOTS) + 1
# The fallback kinds for a slot that has no candidates left.
MAX_COUNTS_BY_KIND = {
    StopKind.SIGHT: 4,
    StopKind.MEAL: 2,
    StopKind.COFFEE: 2,
    StopKind.VIEWPOINT: 3,
    StopKind.BAR: 1,
}
# A day's stops lie within the first radius of its first stop, unless there are too few.
DAY_RADII_M = (8_000, 50_000)
MAX_DAY_RADIUS_M = DAY_RADII_M[-1]
MIN_STOPS_PER_DAY = 3
MAX_SKIPPED_STOP_COUNT = 10
# A title reaches this weight, and a note that mentions the parking does not.
MIN_SERVICE_WEIGHT = 80

# Costs are in meters: the maximum detour that a preference justifies.
REPEATED_CATEGORY_COST_M = 2_000
LOVE_BONUS_M = 300
SIGHTSEEING_BONUS_M = 800
# For a library, a gym or a snack that the request does not ask for.
MINOR_STOP_COST_M = 2_000
# Without this cost, all stops of a day in a dense city would be in one street.
CROWDING_COST_M = 800
MIN_STOP_SPACING_M = 300
CENTER_DISTANCE_WEIGHT = 0.2


def get_love_bonus_m(candidate: Candidate) -> float:
    return LOVE_BONUS_M * math.log1p(candidate.love_count)


def calculate_bonus_m(option: StopOption) -> float:
    place = option.place
    bonus_m = option.bonus_m + get_love_bonus_m(place)
    if option.kind == StopKind.VIEWPOINT:
        return bonus_m + SIGHTSEEING_BONUS_M * get_max_weight(place, "sunset") / 100
    if option.kind != StopKind.SIGHT:
        return bonus_m
    is_minor = get_max_weight(place, "study", "food", "sport", "gym") >= STATED_WEIGHT
    bonus_m -= MINOR_STOP_COST_M if is_minor and not option.is_requested else 0
    return bonus_m + SIGHTSEEING_BONUS_M * get_max_weight(place, "sightseeing", "culture") / 100


def is_worth_a_stop(option: StopOption) -> bool:
    """Excludes places such as pharmacies and hotels, unless the request asks for them."""
    is_service = get_max_weight(option.place, "service") >= MIN_SERVICE_WEIGHT
    if "closed" in option.place.concept_weights and len(option.place.concept_weights) == 1:
        return False
    return option.is_requested or not (is_service and option.place.category == Category.OTHER)


def list_slots(options: Iterable[StopOption]) -> list[StopKind]:
    """`DAY_SLOTS`, and one more stop of a kind that the request asks for."""
    requested_kinds = {option.kind for option in options if option.is_requested}
    extra_kinds = (StopKind.BAR, StopKind.COFFEE, StopKind.SIGHT, StopKind.VIEWPOINT)
    extra_slots = [kind for kind in extra_kinds if kind in requested_kinds][:1]
    return [*DAY_SLOTS[:4], *extra_slots, *DAY_SLOTS[4:]]


def choose_stops(
    first: StopOption, options: Mapping[StopOption, float], days_left: int
) -> list[StopOption]:
    """Distributes scarce places and kinds over the remaining days. `options` holds the bonuses."""
    slots = list_slots(options)
    stop_count = min(len(slots), math.ceil(len(options) / days_left))
    max_counts = {
        kind: min(MAX_COUNTS_BY_KIND[kind], math.ceil(count / days_left))
        for kind, count in Counter(option.kind for option in options).items()
    }
    distances_m = {option: calculate_distance_m(first.place, option.place) for option in options}
    costs_m = {
        option: distance_m - options[option]
        for option, distance_m in distances_m.items()
        if distance_m <= MAX_DAY_RADIUS_M
    }
    stops: list[StopOption] = []

    def count_stops(kind: StopKind) -> int:
        return sum(stop.kind == kind for stop in stops)

    def add_stop(stop: StopOption) -> None:
        stops.append(stop)
        del costs_m[stop]
        if stop.kind in slots:
            slots.remove(stop.kind)
        for option in costs_m:
            if option.place.category == stop.place.category and option.kind == StopKind.SIGHT:
                costs_m[option] += REPEATED_CATEGORY_COST_M
            # By the triangle inequality, the first test rules out most options.
            if (
                abs(distances_m[option] - distances_m[stop]) < MIN_STOP_SPACING_M
                and calculate_distance_m(stop.place, option.place) < MIN_STOP_SPACING_M
            ):
                costs_m[option] += CROWDING_COST_M

    def add_best_stop(kinds: Sequence[StopKind], radius_m: float) -> bool:
        open_kinds = {kind for kind in kinds if count_stops(kind) < max_counts.get(kind, 0)}
        nearby = [o for o in costs_m if o.kind in open_kinds and distances_m[o] <= radius_m]
        if is_added := bool(nearby) and len(stops) < stop_count:
            add_stop(min(nearby, key=costs_m.__getitem__))
        return is_added

    add_stop(first)
    required = sorted((o for o in costs_m if o.is_required), key=distances_m.__getitem__)
    for option in required[: math.ceil((len(required) + 1) / days_left) - 1]:
        has_room = option.kind != StopKind.MEAL or count_stops(option.kind) < 2
        if has_room and len(stops) < MAX_STOPS_PER_DAY:
            add_stop(option)
    for option in required:
        costs_m.pop(option, None)
    for kind in list(slots):
        add_best_stop([kind], DAY_RADII_M[0])
    for radius_m in DAY_RADII_M:
        is_short = radius_m == DAY_RADII_M[0] or len(stops) < MIN_STOPS_PER_DAY
        while is_short and add_best_stop(list(StopKind), radius_m):
            pass
    return stops


def choose_day(options: Mapping[StopOption, float], days_left: int) -> list[StopOption]:
    """Starts from a required stop, or a good sight near the center.

    Skips an isolated place, such as a single save in another city, for a day with more stops.
    """

    def rank_first_stop(option: StopOption) -> tuple[bool, float]:
        cost_m = option.place.distance_m * CENTER_DISTANCE_WEIGHT - options[option]
        is_sight = option.kind in (StopKind.SIGHT, StopKind.VIEWPOINT)
        return not option.is_required, cost_m + (0 if is_sight else MINOR_STOP_COST_M)

    days = []
    for first in sorted(options, key=rank_first_stop)[:MAX_SKIPPED_STOP_COUNT]:
        days.append(choose_stops(first, options, days_left))
        if first.is_required or len(days[-1]) > 1 or len(options) <= days_left:
            break
    return max(days, key=len)


def plan_days(
    options: Sequence[StopOption], *, day_count: int, is_sunset_after_dinner: bool = False
) -> list[list[Stop]]:
    """With fewer places than days, the plan is shorter."""
    eligible = [option for option in options if is_worth_a_stop(option)] or options
    unused = {option: calculate_bonus_m(option) for option in eligible}
    days: list[list[Stop]] = []
    while unused and len(days) < day_count:
        day = order_stops(choose_day(unused, day_count - len(days)), is_sunset_after_dinner)
        days.append(day)
        for stop in day:
            del unused[stop.option]
    return days
