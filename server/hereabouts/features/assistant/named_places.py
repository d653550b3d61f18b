"""Finds a whole existing title inside a request."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import Point, calculate_distance_m
from hereabouts.core.text import normalize_text
from hereabouts.features.assistant.parser.cities import find_city_mention
from hereabouts.features.assistant.parser.interpretation import ParsedRequest, SearchScope
from hereabouts.features.assistant.parser.request import parse_request
from hereabouts.features.assistant.parser.sentence import Sentence, split_sentence
from hereabouts.features.assistant.vocabulary import patterns, words
from hereabouts.features.cities.service import MAX_CITY_DISTANCE_M
from hereabouts.features.search.index import list_index_matches
from hereabouts.features.search.lexemes import get_title_lexeme
from hereabouts.models.places import Place
from hereabouts.queries.nearby_places import UNLIMITED_RADIUS_M
from hereabouts.queries.visibility import is_place_listed_for

MAX_TITLE_WORD_COUNT = 12
# Titles inside a longer request are looked for among its first words only.
MAX_SCANNED_WORD_COUNT = 24
MAX_TRIED_TITLE_COUNT = 4


@dataclass(frozen=True)
class NamedPlace:
    place: Place
    # The rest of the request.
    parsed: ParsedRequest
    # True for "coffee near X" and "a day at X", where the place is not itself the answer.
    is_center: bool


def list_phrases(text: str) -> set[str]:
    """The runs of words that could be a title. A lone word counts only among filler words."""
    all_words = normalize_text(text).split()
    content_words = [word for word in all_words if word not in words.FILLER_WORDS]
    scanned_words = all_words[:MAX_SCANNED_WORD_COUNT]
    runs = (
        scanned_words[start:end]
        for start in range(len(scanned_words))
        for end in range(start + 1, min(start + MAX_TITLE_WORD_COUNT, len(scanned_words)) + 1)
    )
    phrases = {
        " ".join(run)
        for run in runs
        if not words.FILLER_WORDS.issuperset(run) and (len(run) > 1 or run == content_words)
    }
    return (phrases | {" ".join(all_words)}) - {""}


def is_generic_title(parsed_title: ParsedRequest) -> bool:
    """A title such as "Street food" or "2 days", which says one thing that the parser reads."""
    filter_count = len(parsed_title.categories) + sum(
        value is not None
        for value in (parsed_title.day_count, parsed_title.city, parsed_title.max_age_hours)
    )
    return not parsed_title.keywords and filter_count <= 1


def mask_title(text: str, title: str) -> tuple[Sentence, str]:
    """The request without the title, and the text before the title."""
    sentence = split_sentence(text)
    title_words = [word for word in split_sentence(title).words if word.isalnum()]
    indexes = [index for index, word in enumerate(sentence.words) if word.isalnum()]
    for start in range(len(indexes)):
        span = indexes[start : start + len(title_words)]
        if span and [sentence.words[index] for index in span] == title_words:
            sentence.mask(range(span[0], span[-1] + 1))
            return sentence, sentence.join(0, span[0])
    return split_sentence(""), ""


async def interpret_title(
    session: AsyncSession, text: str, place: Place, center: Point
) -> NamedPlace | None:
    """None when the title's words are more likely a description that happens to match."""
    sentence, previous_text = mask_title(text, place.title)
    rest = parse_request(sentence, await find_city_mention(session, sentence, center))
    is_local = calculate_distance_m(rest.city or center, place) <= MAX_CITY_DISTANCE_M
    is_whole_request = normalize_text(text) == normalize_text(place.title)
    is_lookup = rest == ParsedRequest()
    title = split_sentence(place.title)
    if is_generic_title(parse_request(title, await find_city_mention(session, title, center))):
        return NamedPlace(place, rest, False) if is_whole_request and is_local else None
    if not (is_local or is_lookup) or rest.scope != SearchScope.ALL or rest.excluded_categories:
        return None
    if rest.day_count or patterns.PROXIMITY_CUE.search(previous_text):
        return NamedPlace(place, rest, True)
    return NamedPlace(place, ParsedRequest(city=rest.city), False)


async def find_named_place(
    session: AsyncSession, *, viewer_id: UUID, text: str, center: Point
) -> NamedPlace | None:
    """The longest title wins, and of its namesakes the one nearest to `center`."""
    if not (phrases := list_phrases(text)):
        return None
    matches: dict[str, tuple[float, UUID]] = {}
    for radius_m in (MAX_CITY_DISTANCE_M, UNLIMITED_RADIUS_M):
        for row in await list_index_matches(
            session,
            lexeme_groups=[{get_title_lexeme(phrase) for phrase in phrases}],
            center=center,
            radius_m=radius_m,
            conditions=[is_place_listed_for(viewer_id)],
        ):
            if row.normalized_title in phrases:
                match = (row.distance_m, row.id)
                matches[row.normalized_title] = min(match, matches.get(row.normalized_title, match))
    for title in sorted(matches, key=len, reverse=True)[:MAX_TRIED_TITLE_COUNT]:
        place = await session.get(Place, matches[title][1])
        if place and (named_place := await interpret_title(session, text, place, center)):
            return named_place
    return None
