from dataclasses import dataclass
from enum import StrEnum

from hereabouts.features.cities.gazetteer import CityRecord
from hereabouts.models.places import Category


class SearchScope(StrEnum):
    ALL = "all"
    FOLLOWING = "following"
    FRIENDS = "friends"
    SAVED = "saved"


@dataclass(frozen=True)
class ParsedRequest:
    # As requested, so it may exceed the limit. None unless the request asks for a plan.
    day_count: int | None = None
    categories: tuple[Category, ...] = ()
    excluded_categories: tuple[Category, ...] = ()
    city: CityRecord | None = None
    # The words that named `city` without a cue such as "in"; they may be part of a title instead.
    uncued_city_words: tuple[str, ...] = ()
    unknown_city_name: str | None = None
    scope: SearchScope = SearchScope.ALL
    radius_m: int | None = None
    max_age_hours: int | None = None
    result_count: int | None = None
    # Words that no step read. They are matched against titles.
    keywords: tuple[str, ...] = ()
    # The words that named `categories`, so that "pizza" ranks pizzerias above other food.
    category_words: tuple[str, ...] = ()
