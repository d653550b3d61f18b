"""Ranks the matches of the title index."""

from collections.abc import Collection, Sequence
from functools import partial
from typing import Any
from uuid import UUID

from rapidfuzz.distance import OSA
from sqlalchemy import ColumnElement, Row
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import Point
from hereabouts.core.text import normalize_text
from hereabouts.features.assistant.schemas import SearchMatches, SearchText
from hereabouts.features.cities.names import search_cities
from hereabouts.features.cities.service import MAX_CITY_DISTANCE_M
from hereabouts.features.search import lexemes
from hereabouts.features.search.index import MAX_MATCH_COUNT, list_index_matches
from hereabouts.queries.nearby_places import UNLIMITED_RADIUS_M
from hereabouts.queries.summaries import load_place_summaries
from hereabouts.queries.visibility import is_place_listed_for

SEARCH_RADII_M = (1_000, 15_000, 150_000)
# More words than a title can usefully be told apart by.
MAX_QUERY_WORD_COUNT = 12
PLACE_MATCH_COUNT = 12
CITY_MATCH_COUNT = 3

Rank = tuple[bool, int, bool, float]


def list_search_radii(max_radius_m: float) -> list[float]:
    return [*(radius_m for radius_m in SEARCH_RADII_M if radius_m < max_radius_m), max_radius_m]


def count_typos(word: str, title_words: Collection[str]) -> int:
    if any(word in title_word for title_word in title_words):
        return 0
    return min(
        OSA.distance(word, title_word[:length])
        for title_word in title_words
        for length in (len(word) - 1, len(word), len(word) + 1)
    )


def rank_matches(
    rows: Sequence[Row[*tuple[Any, ...]]], words: Sequence[str], normalized_text: str
) -> dict[UUID, Rank]:
    ranks = {}
    for row in rows:
        title_words = lexemes.split_words(row.normalized_title)
        typo_counts = [count_typos(word, title_words) for word in words]
        # Words that share a deletion variant can still be two edits apart.
        if max(typo_counts) <= 1:
            is_remote = row.distance_m > MAX_CITY_DISTANCE_M
            is_partial = row.normalized_title != normalized_text
            ranks[row.id] = (is_remote, sum(typo_counts), is_partial, row.distance_m)
    return ranks


async def search_titles(
    session: AsyncSession,
    *,
    normalized_text: str,
    center: Point,
    radius_m: float,
    conditions: Sequence[ColumnElement[bool]],
    count: int,
    is_typo_allowed: bool = True,
) -> list[UUID]:
    """Places whose title has a word that starts with each word of the text, best first.

    Typos are tried only when nothing nearby matches as typed.
    """
    words = list(dict.fromkeys(lexemes.split_words(normalized_text)))[:MAX_QUERY_WORD_COUNT]
    if not words:
        return []
    exact_groups = [{word} for word in words]
    typo_groups = [lexemes.list_misspelling_lexemes(word) for word in words]
    passes = [exact_groups]
    if is_typo_allowed and typo_groups != exact_groups:
        passes.append(typo_groups)

    ranks: dict[UUID, Rank] = {}
    for lexeme_groups in passes:
        list_matches = partial(
            list_index_matches,
            session,
            lexeme_groups=lexeme_groups,
            center=center,
            conditions=conditions,
        )
        # Several words rarely reach the match limit, and then one query finds every match.
        if len(words) > 1 and len(rows := await list_matches(radius_m=radius_m)) < MAX_MATCH_COUNT:
            ranks |= rank_matches(rows, words, normalized_text)
        else:
            for current_radius_m in list_search_radii(radius_m):
                rows = await list_matches(radius_m=current_radius_m)
                ranks |= rank_matches(rows, words, normalized_text)
                if len(ranks) >= count:
                    break
        if any(not is_remote for is_remote, *_ in ranks.values()):
            break
    return sorted(ranks, key=ranks.__getitem__)[:count]


async def list_search_matches(
    session: AsyncSession, *, viewer_id: UUID, search: SearchText
) -> SearchMatches:
    place_ids = await search_titles(
        session,
        normalized_text=normalize_text(search.text),
        center=search,
        radius_m=UNLIMITED_RADIUS_M,
        conditions=[is_place_listed_for(viewer_id)],
        count=PLACE_MATCH_COUNT,
    )
    places = await load_place_summaries(session, viewer_id=viewer_id, place_ids=place_ids)
    cities = await search_cities(session, search.text, search)
    return SearchMatches(places=list(places.values()), cities=cities[:CITY_MATCH_COUNT])
