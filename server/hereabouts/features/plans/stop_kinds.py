"""Classifies a place by its role in a plan's day."""

from dataclasses import dataclass
from enum import StrEnum
from itertools import repeat

from hereabouts.features.search.retrieval import IndexedPlace
from hereabouts.models.places import Category

BAR_IDS = (
    *("bar", "pub", "wine_bar", "cocktails", "craft_beer", "speakeasy", "nightclub", "karaoke"),
    *("live_music", "comedy", "night_market"),
)
# Concept weights, in percent.
TITLE_WEIGHT = 95
STATED_WEIGHT = 75
DEFAULT_WEIGHT = 50


class StopKind(StrEnum):
    COFFEE = "coffee"
    MEAL = "meal"
    VIEWPOINT = "viewpoint"
    # Any evening place.
    BAR = "bar"
    SIGHT = "sight"


@dataclass(frozen=True, eq=False)
class StopOption:
    place: IndexedPlace
    kind: StopKind
    # The maximum detour that the request's preferences justify.
    bonus_m: float = 0
    # Whether the request asks for places like it, and whether the plan must have this one.
    is_requested: bool = False
    is_required: bool = False


def get_max_weight(place: IndexedPlace, *concept_ids: str) -> int:
    return max(map(place.concept_weights.get, concept_ids, repeat(0)))


def is_bar(place: IndexedPlace) -> bool:
    """A restaurant or cafe keeps its kind even if its note mentions drinks."""
    weight = get_max_weight(place, *BAR_IDS)
    if place.category in (Category.FOOD, Category.CAFE):
        has_other_offer = get_max_weight(place, "meal", "coffee", "tea") >= STATED_WEIGHT
        return weight >= (TITLE_WEIGHT if has_other_offer else STATED_WEIGHT + 10)
    is_daytime = get_max_weight(place, "winery", "museum", "market", "nature") >= TITLE_WEIGHT
    is_daytime = is_daytime and get_max_weight(place, "night_market") < STATED_WEIGHT
    return weight >= STATED_WEIGHT and not is_daytime


def get_stop_kind(place: IndexedPlace) -> StopKind:
    if is_bar(place):
        return StopKind.BAR
    meal_weight = get_max_weight(place, "meal")
    match place.category:
        case Category.CAFE:
            return StopKind.COFFEE
        case Category.FOOD if meal_weight >= DEFAULT_WEIGHT:
            return StopKind.MEAL
        case Category.FOOD if get_max_weight(place, "bakery") >= STATED_WEIGHT:
            return StopKind.COFFEE
        case Category.HIDDEN | Category.OTHER if meal_weight > STATED_WEIGHT:
            return StopKind.MEAL
        case Category.VIEWPOINT if get_max_weight(place, "sunset") >= get_max_weight(
            place, "sunrise"
        ):
            return StopKind.VIEWPOINT
    return StopKind.SIGHT
