"""Finds places by the words of their title, as they are typed."""

from collections.abc import Collection
from uuid import UUID

from rapidfuzz.distance import OSA
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import Point
from hereabouts.core.text import normalize_text, split_words
from hereabouts.features.cities.service import MAX_CITY_DISTANCE_M
from hereabouts.features.search import lexemes
from hereabouts.features.search.retrieval import IndexedPlace, SearchArea, find_places
from hereabouts.features.search.vocabulary import PLACE_LEXICON
from hereabouts.queries.nearby_places import UNLIMITED_RADIUS_M

TITLE_MATCH_COUNT = 12
SAMPLE_COUNT = 2 * TITLE_MATCH_COUNT
# Shorter prefixes, even together, match too many titles to read worldwide.
MIN_SELECTIVE_WORD_LENGTH = 4


def count_typos(word: str, title_words: Collection[str]) -> int:
    if any(word in title_word for title_word in title_words):
        return 0
    return min(
        OSA.distance(word, title_word[:length])
        for title_word in title_words
        for length in (len(word) - 1, len(word), len(word) + 1)
    )


def is_remote(place: IndexedPlace) -> bool:
    return place.distance_m > MAX_CITY_DISTANCE_M


async def find_misspelled_titles(
    session: AsyncSession, area: SearchArea, words: list[str]
) -> dict[IndexedPlace, int]:
    """Maps each place to its number of typos."""
    groups: lexemes.LexemeGroups = [
        # A word of the vocabulary is spelled correctly, and its variants match many titles.
        {word} if word in PLACE_LEXICON.senses_by_phrase else lexemes.list_misspelling_lexemes(word)
        for word in words
    ]
    if all(len(group) == 1 for group in groups):
        return {}
    matches = {}
    places = await find_places(
        session, area, probes=[groups], count_per_probe=SAMPLE_COUNT, is_sparse=True
    )
    for place in places:
        title_words = split_words(place.normalized_title) or [""]
        typo_counts = [count_typos(word, title_words) for word in words]
        # Words that share a deletion variant can still be two edits apart.
        if max(typo_counts) <= 1:
            matches[place] = sum(typo_counts)
    return matches


async def search_titles(
    session: AsyncSession, *, viewer_id: UUID, text: str, center: Point
) -> dict[IndexedPlace, int]:
    """Places whose title has a word that starts with each word of `text`, best first.

    The values are their numbers of typos, which are tried only when nothing nearby matches.
    """
    if not (words := lexemes.list_query_words(text)):
        return {}
    area = SearchArea(viewer_id, center, UNLIMITED_RADIUS_M)
    normalized_text = normalize_text(text)
    groups = lexemes.list_query_groups(words)
    is_sparse = len(words) > 1 and max(map(len, words)) >= MIN_SELECTIVE_WORD_LENGTH
    places = await find_places(
        session, area, probes=[groups], count_per_probe=SAMPLE_COUNT, is_sparse=is_sparse
    )
    if len(places) >= SAMPLE_COUNT and normalized_text:
        # The sample of a common word could miss the title that is exactly the text.
        probe = [[lexemes.get_title_lexeme(normalized_text)], *groups]
        places += await find_places(session, area, probes=[probe], count_per_probe=SAMPLE_COUNT)
    typo_counts = dict.fromkeys(places, 0)
    if all(map(is_remote, places)):
        typo_counts = await find_misspelled_titles(session, area, words) | typo_counts

    def rank_place(place: IndexedPlace) -> tuple[bool, int, bool, float]:
        is_partial = place.normalized_title != normalized_text
        return is_remote(place), typo_counts[place], is_partial, place.distance_m

    return {
        place: typo_counts[place]
        for place in sorted(typo_counts, key=rank_place)[:TITLE_MATCH_COUNT]
    }
