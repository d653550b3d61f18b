"""Parses a request that may contain the whole titles of existing places."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import Point, calculate_distance_m
from hereabouts.core.text import normalize_text
from hereabouts.features.assistant.local_names import find_intended_city
from hereabouts.features.assistant.parser.cities import find_city_mention
from hereabouts.features.assistant.parser.interpretation import ParsedRequest, SearchScope
from hereabouts.features.assistant.parser.request import parse_request
from hereabouts.features.assistant.parser.terms import TermMention
from hereabouts.features.assistant.parser.word_sequence import (
    WordSequence,
    find_phrase,
    split_word_sequence,
)
from hereabouts.features.assistant.vocabulary import patterns, words
from hereabouts.features.cities.service import MAX_CITY_DISTANCE_M
from hereabouts.features.search.lexemes import get_title_lexeme
from hereabouts.features.search.retrieval import IndexedPlace, SearchArea, find_places
from hereabouts.features.search.terms import Term
from hereabouts.queries.nearby_places import UNLIMITED_RADIUS_M

MAX_TITLE_WORD_COUNT = 12
# Titles inside a longer request are looked for among its first words only.
MAX_SCANNED_WORD_COUNT = 32
MAX_TRIED_TITLE_COUNT = 5
SAMPLE_COUNT = 100


@dataclass(frozen=True)
class Reading:
    parsed: ParsedRequest
    named_place: IndexedPlace | None = None
    # True for "coffee near X", where the place is not itself the answer.
    is_center: bool = False


def list_phrases(text: str) -> set[str]:
    """Returns the word ranges that could be a title."""
    all_words = normalize_text(text).split()
    scanned_words = all_words[:MAX_SCANNED_WORD_COUNT]
    runs = (
        scanned_words[start:end]
        for start in range(len(scanned_words))
        for end in range(start + 1, min(start + MAX_TITLE_WORD_COUNT, len(scanned_words)) + 1)
    )
    phrases = {" ".join(run) for run in runs if not words.FILLER_WORDS.issuperset(run)}
    return (phrases | {" ".join(all_words)}) - {""}


async def find_places_by_title(
    session: AsyncSession, *, viewer_id: UUID, text: str, center: Point
) -> list[IndexedPlace]:
    """Longest title first. Among equal titles, returns the place nearest to `center`."""
    if not (phrases := list_phrases(text)):
        return []
    places = await find_places(
        session,
        SearchArea(viewer_id, center, UNLIMITED_RADIUS_M),
        probes=[[{get_title_lexeme(phrase) for phrase in phrases}]],
        count_per_probe=SAMPLE_COUNT,
        is_sparse=True,
    )
    places.sort(key=lambda place: place.distance_m, reverse=True)
    nearest = {p.normalized_title: p for p in places if p.normalized_title in phrases}
    return [nearest[title] for title in sorted(nearest, key=len, reverse=True)][
        :MAX_TRIED_TITLE_COUNT
    ]


async def parse_word_sequence(
    session: AsyncSession, sequence: WordSequence, center: Point, *titles: TermMention
) -> ParsedRequest:
    masked = WordSequence(list(sequence.words), sequence.typed_words)
    for title in titles:
        masked.mask_words(title.span)
    return parse_request(masked, await find_city_mention(session, masked, center), titles)


def is_description(place: IndexedPlace, title: ParsedRequest, *, max_kind_count: int) -> bool:
    """Whether a title, such as "Street food" or "2 days", consists only of request vocabulary."""
    parts = (title.terms, title.day_count, title.city, title.max_age_hours)
    kind_count = sum(term.is_kind for term in title.terms)
    # The parser corrects "Solco" to "solo", and skips "Monday" in "Slow Monday".
    read_words = {word for term in title.terms if term.concept for word in term.text.split()}
    other_words = set(place.normalized_title.split()) - read_words - words.FILLER_WORDS
    has_name = title.terms and any(map(str.isalpha, other_words))
    return not has_name and sum(map(bool, parts)) <= 1 and kind_count <= max_kind_count


def is_local(place: IndexedPlace, parsed: ParsedRequest, center: Point) -> bool:
    return calculate_distance_m(parsed.city or center, place) <= MAX_CITY_DISTANCE_M


async def read_lookup(
    session: AsyncSession,
    sequence: WordSequence,
    center: Point,
    place: IndexedPlace,
    title: ParsedRequest,
    span: range,
) -> Reading | None:
    """Returns the place as the result or as the search center, or None for a coincidental match."""
    masked = WordSequence(list(sequence.words), sequence.typed_words)
    masked.mask_words(span)
    rest = await parse_word_sequence(session, masked, center)
    is_alone = rest == ParsedRequest()
    if patterns.PROXIMITY_PREPOSITION.search(sequence.join_words(0, span.start)) and not title.city:
        return Reading(rest, place, True) if is_local(place, rest, center) else None
    if is_description(place, title, max_kind_count=len(title.terms)):
        is_whole_request = not any(map(str.isalnum, masked.words))
        is_answer = is_whole_request and not title.terms and is_local(place, rest, center)
        return Reading(rest, place) if is_answer else None
    # A one-word title inside a longer request is more likely an ordinary word.
    is_name = is_alone or (len(span) > 1 and is_local(place, rest, center))
    is_filtered = rest.scope != SearchScope.ALL or rest.excluded_categories or rest.day_count
    return Reading(ParsedRequest(city=rest.city), place) if is_name and not is_filtered else None


async def read_request(
    session: AsyncSession,
    viewer_id: UUID,
    sequence: WordSequence,
    center: Point,
    places: list[IndexedPlace],
) -> Reading:
    """`places` are from `find_places_by_title`. A plan includes or skips them, like other terms."""
    found: list[tuple[IndexedPlace, ParsedRequest, range]] = []
    for place in places:
        span = find_phrase(sequence, place.title)
        if span and all({*span}.isdisjoint(other) for *_, other in found):
            title = await parse_word_sequence(session, split_word_sequence(place.title), center)
            found.append((place, title, span))
    names = {
        place: TermMention(span, Term(place.normalized_title, is_literal=True, title=place.title))
        for place, title, span in found
        if not is_description(place, title, max_kind_count=1)
    }
    if names:
        parsed = await parse_word_sequence(session, sequence, center, *names.values())
        is_list_of_names = parsed.day_count or any(name.is_negated for name in names.values())
        is_center = any(
            patterns.PROXIMITY_PREPOSITION.search(sequence.join_words(0, span.start))
            for *_, span in found
        )
        is_plausible = all(is_local(place, parsed, center) for place in names)
        if is_list_of_names and is_plausible and not is_center:
            return Reading(parsed)
    for place, title, span in found:
        if reading := await read_lookup(session, sequence, center, place, title, span):
            return reading
    mention = await find_intended_city(
        session, viewer_id=viewer_id, sequence=sequence, center=center
    )
    return Reading(parse_request(sequence, mention))
