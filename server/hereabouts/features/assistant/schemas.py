from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from hereabouts.core.limits import MAX_SEARCH_LENGTH
from hereabouts.core.schemas import ApiModel, Position, Text
from hereabouts.features.assistant.parser.interpretation import SearchScope
from hereabouts.features.cities.schemas import City
from hereabouts.features.plans.schemas import PlanDetail
from hereabouts.features.search.reasons import MatchReason
from hereabouts.models.places import Category
from hereabouts.queries.summaries import PlaceSummary


class SearchFilter(StrEnum):
    """A part of an interpretation that the user can remove and the assistant can relax."""

    DURATION = "duration"
    CATEGORIES = "categories"
    CITY = "city"
    SCOPE = "scope"
    RADIUS = "radius"
    NEARBY = "nearby"
    RECENCY = "recency"
    KEYWORDS = "keywords"
    TITLE = "title"
    UNVISITED = "unvisited"


class SearchNotice(StrEnum):
    UNKNOWN_CITY = "unknown_city"
    NO_MATCH = "no_match"
    DAY_COUNT_CLAMPED = "day_count_clamped"
    PLAN_SHORTENED = "plan_shortened"
    # No place of the answer has `unmatchedWords`.
    WORDS_UNMATCHED = "words_unmatched"
    # Each term is found, but no place has them all.
    PARTIAL_MATCH = "partial_match"
    # "Near me" without `userPosition`: the map's center was used.
    POSITION_UNKNOWN = "position_unknown"


class SearchText(Position):
    """The position is the map's center."""

    text: Annotated[Text, Field(max_length=MAX_SEARCH_LENGTH)]


TermId = Annotated[Text, Field(max_length=MAX_SEARCH_LENGTH)]


class AssistantRequest(SearchText):
    # The phone's position, for "near me" and "within 500 m".
    user_position: Position | None = None
    removed_filters: Annotated[list[SearchFilter], Field(max_length=len(SearchFilter))] = []
    # Requested or excluded categories to ignore.
    removed_categories: Annotated[list[Category], Field(max_length=len(Category))] = []
    # The ids of requested or excluded terms to ignore.
    removed_terms: Annotated[list[TermId], Field(max_length=MAX_SEARCH_LENGTH)] = []


class TermSummary(ApiModel):
    id: str
    label: str


class Interpretation(ApiModel):
    """What the request asks for, before any relaxation."""

    kind: Literal["places", "plan"]
    day_count: int | None
    categories: list[Category]
    excluded_categories: list[Category]
    # The concepts, examples and titles that the request asks for. `keywords` are the other words.
    terms: list[TermSummary]
    excluded_terms: list[TermSummary]
    city: City | None
    unknown_city_name: str | None
    scope: SearchScope
    list_name: str | None
    is_unvisited: bool
    radius_m: int | None
    max_age_hours: int | None
    keywords: list[str]
    # The title of an existing place that the request names: the subject, or else the center.
    title: str | None
    # Whether the search keeps to the surroundings of its center by default.
    is_nearby: bool
    # Whether the search is centered on `userPosition`.
    is_near_user: bool


class MatchedPlace(PlaceSummary):
    reason: MatchReason


class AssistantAnswer(ApiModel):
    interpretation: Interpretation
    # The filters that were dropped because nothing matched them.
    relaxed_filters: list[SearchFilter]
    notices: list[SearchNotice]
    # The words of the request that no place of the answer has.
    unmatched_words: list[str]
    places: list[MatchedPlace]
    plan: PlanDetail | None


class SearchMatches(ApiModel):
    places: list[PlaceSummary]
    cities: list[City]


class Suggestion(ApiModel):
    # A request in the parser's language.
    text: str
    topic: Category | Literal["plan", "new", "friends", "saved"]
