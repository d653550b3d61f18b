"""Groups candidate places into days and orders each day's stops."""

import math
from collections.abc import Sequence
from itertools import pairwise, permutations

from hereabouts.core.geo import calculate_distance_m
from hereabouts.models.places import Category
from hereabouts.queries.nearby_places import Candidate

DEFAULT_STOPS_PER_DAY = 4
# Every order of a day's stops is measured, so this bounds a factorial.
MAX_STOPS_PER_DAY = 6
MAX_DAY_RADIUS_M = 50_000
MAX_SKIPPED_STOP_COUNT = 10

# Costs are in meters: the detour that is worth making for the preference.
REPEATED_CATEGORY_COST_M = 2_000
# Higher, so that later days keep a viewpoint to end at.
REPEATED_VIEWPOINT_COST_M = 8_000
LOVE_BONUS_M = 300
MEAL_BONUS_M = 800
# Without it, a day in a dense city never leaves one street.
CROWDING_COST_M = 800
MIN_STOP_SPACING_M = 300
CENTER_DISTANCE_WEIGHT = 0.2


def get_love_bonus_m(candidate: Candidate) -> float:
    return LOVE_BONUS_M * math.log1p(candidate.love_count)


def choose_first_stop(candidates: Sequence[Candidate]) -> Candidate:
    """A loved place near the center; a viewpoint, unless all of them are remote."""

    def calculate_cost_m(candidate: Candidate) -> float:
        bonus_m = REPEATED_VIEWPOINT_COST_M if candidate.category == Category.VIEWPOINT else 0
        return candidate.distance_m * CENTER_DISTANCE_WEIGHT - get_love_bonus_m(candidate) - bonus_m

    return min(candidates, key=calculate_cost_m)


def get_stop_bonus_m(candidate: Candidate) -> float:
    meal_bonus_m = MEAL_BONUS_M if candidate.category == Category.FOOD else 0
    return get_love_bonus_m(candidate) + meal_bonus_m


def calculate_similarity_cost_m(stop: Candidate, candidate: Candidate) -> float:
    cost_m = CROWDING_COST_M if calculate_distance_m(stop, candidate) < MIN_STOP_SPACING_M else 0
    if candidate.category != stop.category:
        return cost_m
    is_viewpoint = stop.category == Category.VIEWPOINT
    return cost_m + (REPEATED_VIEWPOINT_COST_M if is_viewpoint else REPEATED_CATEGORY_COST_M)


def choose_stops(candidates: Sequence[Candidate], stop_count: int) -> list[Candidate]:
    stops = [choose_first_stop(candidates)]
    costs_m = {
        candidate: distance_m - get_stop_bonus_m(candidate)
        for candidate in candidates
        if candidate is not stops[0]
        and (distance_m := calculate_distance_m(stops[0], candidate)) <= MAX_DAY_RADIUS_M
    }
    while costs_m and len(stops) < stop_count:
        for candidate in costs_m:
            costs_m[candidate] += calculate_similarity_cost_m(stops[-1], candidate)
        stops.append(min(costs_m, key=costs_m.__getitem__))
        del costs_m[stops[-1]]
    return stops


def choose_day(candidates: Sequence[Candidate], stop_count: int) -> list[Candidate]:
    """Passes over an isolated place, such as a lone save in another city, for a fuller day."""
    first_choice = choose_stops(candidates, stop_count)
    stops, others = first_choice, candidates
    for _ in range(MAX_SKIPPED_STOP_COUNT):
        if len(stops) >= min(2, stop_count) or len(others) == 1:
            break
        others = [candidate for candidate in others if candidate is not stops[0]]
        stops = choose_stops(others, stop_count)
    return max(first_choice, stops, key=len)


def order_stops(stops: Sequence[Candidate]) -> list[Candidate]:
    """The shortest order that ends at a viewpoint, if the day has one."""
    distances_m = [[calculate_distance_m(start, end) for end in stops] for start in stops]
    indexes = range(len(stops))
    last_indexes = [i for i in indexes if stops[i].category == Category.VIEWPOINT] or indexes
    shortest_order = min(
        (order for order in permutations(indexes) if order[-1] in last_indexes),
        key=lambda order: sum(distances_m[start][end] for start, end in pairwise(order)),
    )
    return [stops[index] for index in shortest_order]


def plan_days(
    candidates: Sequence[Candidate], *, day_count: int, stops_per_day: int = DEFAULT_STOPS_PER_DAY
) -> list[list[Candidate]]:
    """Spreads scarce places evenly. With fewer places than days, the plan is shorter."""
    unused = list({candidate.id: candidate for candidate in candidates}.values())
    days: list[list[Candidate]] = []
    while unused and len(days) < day_count:
        later_day_count = day_count - len(days) - 1
        stops = choose_day(
            unused, min(stops_per_day, math.ceil(len(unused) / (later_day_count + 1)))
        )
        days.append(order_stops(stops))
        used_ids = {stop.id for stop in stops}
        unused = [candidate for candidate in unused if candidate.id not in used_ids]
    return days
