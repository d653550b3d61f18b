"""Orders a day's stops: coffee, sights around lunch, then sunset, dinner and the evening."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise, permutations

from hereabouts.core.geo import calculate_distance_m
from hereabouts.features.plans.stop_kinds import STATED_WEIGHT, StopKind, StopOption, get_max_weight
from hereabouts.models.places import Category
from hereabouts.models.plans import Occasion

# Every order of the daytime stops is measured, so this bounds a factorial.
MAX_PERMUTED_STOP_COUNT = 4
MAX_MORNING_STOP_COUNT = 2
# Costs in meters, like the distance to which they are added.
ADJACENT_FOOD_COST_M = 1e9
ADJACENT_COFFEE_COST_M = 1e6
UNBALANCED_MORNING_COST_M = 1_500
MISSED_SUNSET_COST_M = 1e5

KINDS_BY_OCCASION = {
    Occasion.COFFEE: StopKind.COFFEE,
    Occasion.LUNCH: StopKind.MEAL,
    Occasion.SUNSET: StopKind.VIEWPOINT,
    Occasion.DINNER: StopKind.MEAL,
    Occasion.EVENING: StopKind.BAR,
}


@dataclass(frozen=True, eq=False)
class Stop:
    option: StopOption
    occasion: Occasion | None = None


def get_dinner_weight(option: StopOption) -> int:
    """Negative for a place that suits lunch better."""
    return get_max_weight(option.place, "dinner", "late", "romantic", "upscale") - get_max_weight(
        option.place, "lunch", "quick", "brunch", "breakfast"
    )


def assign_occasions(options: Sequence[StopOption]) -> list[Stop]:
    def list_kind(kind: StopKind) -> list[StopOption]:
        return [option for option in options if option.kind == kind]

    occasions = dict.fromkeys(list_kind(StopKind.BAR), Occasion.EVENING)
    if cafes := list_kind(StopKind.COFFEE):
        first_cafe = max(cafes, key=lambda cafe: get_max_weight(cafe.place, "coffee", "bakery"))
        occasions[first_cafe] = Occasion.COFFEE
    if viewpoints := list_kind(StopKind.VIEWPOINT):
        best = max(viewpoints, key=lambda viewpoint: get_max_weight(viewpoint.place, "sunset"))
        occasions[best] = Occasion.SUNSET
    meals = sorted(list_kind(StopKind.MEAL), key=get_dinner_weight)
    if len(meals) == 1 and get_dinner_weight(meals[0]) >= STATED_WEIGHT:
        occasions[meals[0]] = Occasion.DINNER
    else:
        occasions |= dict(zip(meals, (Occasion.LUNCH, Occasion.DINNER), strict=False))
    return [Stop(option, occasions.get(option)) for option in options]


def is_food(stop: Stop) -> bool:
    return stop.option.kind == StopKind.MEAL or stop.option.place.category == Category.FOOD


def list_orders(
    stops: Sequence[Stop], is_sunset_after_dinner: bool
) -> Iterator[tuple[float, list[Stop]]]:
    """Each order that keeps the occasions, with the cost of its timing."""
    coffee, lunch, sunset, dinner, evening, daytime = (
        [stop for stop in stops if stop.occasion == occasion] for occasion in (*Occasion, None)
    )
    endings = [(MISSED_SUNSET_COST_M * is_sunset_after_dinner, sunset + dinner)]
    if is_sunset_after_dinner:
        endings.append((0, dinner + sunset))
    balanced_count = min(MAX_MORNING_STOP_COUNT, (len(daytime) + 1) // 2)
    for head in permutations(daytime[:MAX_PERMUTED_STOP_COUNT]):
        order = [*head, *daytime[MAX_PERMUTED_STOP_COUNT:]]
        for count in range(len(order) + 1) if lunch else [balanced_count]:
            start = [*coffee, *order[:count], *lunch, *order[count:]]
            cost_m = UNBALANCED_MORNING_COST_M * abs(count - balanced_count)
            for ending_cost_m, ending in endings:
                yield cost_m + ending_cost_m, start + ending + evening


def find_shortest_order(options: Sequence[StopOption], is_sunset_after_dinner: bool) -> list[Stop]:
    stops = assign_occasions(options)
    leg_costs_m = {
        (start, end): calculate_distance_m(start.option.place, end.option.place)
        + ADJACENT_FOOD_COST_M * (is_food(start) and is_food(end))
        + ADJACENT_COFFEE_COST_M * (start.option.kind == end.option.kind == StopKind.COFFEE)
        for start, end in permutations(stops, 2)
    }
    _, order = min(
        list_orders(stops, is_sunset_after_dinner),
        key=lambda item: item[0] + sum(map(leg_costs_m.__getitem__, pairwise(item[1]))),
    )
    return order


def order_stops(options: Sequence[StopOption], is_sunset_after_dinner: bool) -> list[Stop]:
    """Returns the shortest order. Omits a food stop that would directly follow another."""
    order = find_shortest_order(options, is_sunset_after_dinner)
    for pair in pairwise(order):
        if all(map(is_food, pair)):
            dropped = min(
                reversed(pair), key=lambda s: (s.option.is_required, s.option.kind == StopKind.MEAL)
            )
            kept = [option for option in options if option is not dropped.option]
            return order_stops(kept, is_sunset_after_dinner)
    return order
