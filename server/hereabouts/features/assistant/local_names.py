"""Tells a local district from a distant town of the same name: Pilsen in Chicago or in Czechia."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import Point
from hereabouts.features.assistant.parser.cities import CityMention, find_city_mention
from hereabouts.features.assistant.parser.city_plausibility import MIN_MAJOR_CITY_POPULATION
from hereabouts.features.assistant.parser.word_sequence import WordSequence
from hereabouts.features.assistant.query import MIN_CITY_RADIUS_M, NEARBY_RADIUS_M
from hereabouts.features.search.lexemes import PUBLIC_LEXEME
from hereabouts.features.search.retrieval import SearchArea, find_places
from hereabouts.features.search.terms import Term

# With this many nearby places that mention it, a name is local whatever the town holds.
DECISIVE_MENTION_COUNT = 3
# Higher, because places also mention a major city as an origin: "Nashville hot chicken".
MAJOR_CITY_DECISIVE_MENTION_COUNT = 10


async def find_intended_city(
    session: AsyncSession, *, viewer_id: UUID, sequence: WordSequence, center: Point
) -> CityMention | None:
    """None if nearby places mention an ambiguous name, and outnumber or equal the town's."""
    mention = await find_city_mention(session, sequence, center)
    if mention is None or not mention.is_ambiguous:
        return mention
    name = sequence.join_words(mention.word_range.start, mention.word_range.stop)
    is_major = mention.city.population >= MIN_MAJOR_CITY_POPULATION
    decisive_count = MAJOR_CITY_DECISIVE_MENTION_COUNT if is_major else DECISIVE_MENTION_COUNT
    local_places = await find_places(
        session,
        SearchArea(viewer_id, center, NEARBY_RADIUS_M),
        probes=[Term(name, is_literal=True).list_lexeme_groups()],
        count_per_probe=decisive_count,
    )
    if not local_places:
        return mention
    town_places = await find_places(
        session,
        SearchArea(viewer_id, mention.city, MIN_CITY_RADIUS_M),
        probes=[[[PUBLIC_LEXEME]]],
        count_per_probe=decisive_count,
    )
    return mention if len(town_places) > len(local_places) else None
