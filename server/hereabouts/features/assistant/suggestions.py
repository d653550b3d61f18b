"""Suggested requests that have results near the map center, ordered by the local time of day."""

from datetime import datetime
from functools import cache
from itertools import compress
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.schemas import Position
from hereabouts.core.time_zones import load_zone
from hereabouts.features.assistant.candidates import build_joint_probe
from hereabouts.features.assistant.conditions import build_place_filter
from hereabouts.features.assistant.parser.cities import find_city_mention
from hereabouts.features.assistant.parser.interpretation import ParsedRequest
from hereabouts.features.assistant.parser.request import parse_request
from hereabouts.features.assistant.parser.word_sequence import split_word_sequence
from hereabouts.features.assistant.query import NEARBY_RADIUS_M, PlaceQuery
from hereabouts.features.assistant.schemas import Suggestion
from hereabouts.features.cities.service import find_city
from hereabouts.features.search.ranking import Criteria
from hereabouts.features.search.retrieval import SearchArea, find_places
from hereabouts.models.places import Category, Place
from hereabouts.queries.nearby_places import UNLIMITED_RADIUS_M
from hereabouts.queries.proximity import sample_places_within

SUGGESTION_COUNT = 6

# Each with the local hours in which it is offered.
TIMED_SUGGESTIONS = (
    (range(4, 8), Suggestion(text="Where to watch the sunrise", topic=Category.VIEWPOINT)),
    (range(6, 11), Suggestion(text="Coffee to start the day", topic=Category.CAFE)),
    (range(11, 15), Suggestion(text="Somewhere good for lunch", topic=Category.FOOD)),
    (range(15, 21), Suggestion(text="Where to watch the sunset", topic=Category.VIEWPOINT)),
    (range(17, 23), Suggestion(text="Somewhere good for dinner", topic=Category.FOOD)),
    (range(13, 18), Suggestion(text="Time for a coffee", topic=Category.CAFE)),
    (range(8, 20), Suggestion(text="A quiet place to study", topic=Category.STUDY)),
    (range(7, 18), Suggestion(text="Somewhere green", topic=Category.NATURE)),
)
UNTIMED_SUGGESTIONS = (
    Suggestion(text="Places my friends like", topic="friends"),
    Suggestion(text="What’s new around here", topic="new"),
    Suggestion(text="Hidden gems", topic=Category.HIDDEN),
    Suggestion(text="Plan a day from my saved places", topic="saved"),
    Suggestion(text="Best photo spots", topic=Category.PHOTO),
    Suggestion(text="The best views", topic=Category.VIEWPOINT),
)


async def list_possible_suggestions(
    session: AsyncSession, center: Position, now: datetime
) -> list[Suggestion]:
    city = await find_city(session, center)
    plan_text = f"2 days in {city.name}"
    mention = await find_city_mention(session, split_word_sequence(plan_text), center)
    if mention is None or mention.city.id != city.id or city.name.startswith("Near "):
        plan_text = "2 days around here"
    hour = now.astimezone(load_zone(city.time_zone)).hour
    timed = [suggestion for hours, suggestion in TIMED_SUGGESTIONS if hour in hours]
    return [Suggestion(text=plan_text, topic="plan"), *timed[:2], *UNTIMED_SUGGESTIONS, *timed[2:]]


async def has_scoped_match(session: AsyncSession, query: PlaceQuery) -> bool:
    place_filter = build_place_filter(query)
    places = select(Place.id).where(Place.is_listed, place_filter.condition)
    if query.radius_m < UNLIMITED_RADIUS_M:
        places = sample_places_within(places, query.center, query.radius_m, max_count=1)
    return await session.scalar(places.limit(1), place_filter.parameters) is not None


@cache
def parse_suggestion(text: str) -> ParsedRequest:
    return parse_request(split_word_sequence(text))


async def list_suggestions(
    session: AsyncSession, *, viewer_id: UUID, center: Position, now: datetime
) -> list[Suggestion]:
    """Each text is parsed and checked like a real request."""
    possible = await list_possible_suggestions(session, center, now)
    probes = {
        item.text: build_joint_probe(
            Criteria(parse_suggestion(item.text).terms).required_terms, is_strong=False
        )
        for item in possible
        if isinstance(item.topic, Category)
    }
    places = await find_places(
        session,
        SearchArea(viewer_id, center, NEARBY_RADIUS_M),
        probes=list(probes.values()),
        count_per_probe=1,
        checks=list(probes.values()),
    )
    answered_texts = {text for place in places for text in compress(probes, place.check_results)}
    suggestions: dict[str, Suggestion] = {}
    for suggestion in possible:
        if len(suggestions) == SUGGESTION_COUNT or suggestion.topic in suggestions:
            continue
        if suggestion.text in probes:
            is_answered = suggestion.text in answered_texts
        else:
            sequence = split_word_sequence(suggestion.text)
            is_plan = suggestion.topic == "plan"
            mention = await find_city_mention(session, sequence, center) if is_plan else None
            query = PlaceQuery(viewer_id, parse_request(sequence, mention), center, now)
            is_answered = await has_scoped_match(session, query)
        if is_answered:
            suggestions[suggestion.topic] = suggestion
    return list(suggestions.values())
