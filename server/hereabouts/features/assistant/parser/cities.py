"""Finds the city that a request names."""

from collections.abc import Iterator
from dataclasses import dataclass, replace

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import Point, calculate_distance_m
from hereabouts.core.text import normalize_text
from hereabouts.features.assistant.parser import spelling
from hereabouts.features.assistant.parser.city_plausibility import (
    MIN_LARGE_CITY_POPULATION,
    MIN_MAJOR_CITY_POPULATION,
    WEEKEND_TRIP_DISTANCE_M,
    continues_name,
    has_preposition,
    has_travel_context,
    is_compound_name,
    is_misspelling,
    is_plausible_city,
)
from hereabouts.features.assistant.parser.namesakes import (
    choose_city,
    is_best_known_meaning,
    is_possible_local_name,
)
from hereabouts.features.assistant.parser.word_sequence import CLAUSE_BREAK, WordSequence
from hereabouts.features.assistant.vocabulary import patterns, words
from hereabouts.features.cities.gazetteer import CityRecord, load_countries, normalize_city_name
from hereabouts.features.cities.names import NameMatch, find_similar_names, load_name_matches
from hereabouts.features.cities.service import find_city

MAX_NAME_WORD_COUNT = 5
MAX_MISSPELLED_NAME_WORD_COUNT = 3
MAX_REGION_WORD_COUNT = 3
# Both bound the queries that one request can cause.
MAX_MISSPELLED_SPAN_COUNT = 12
MAX_CHECKED_MENTION_COUNT = 4


@dataclass(frozen=True)
class CityMention:
    word_range: range
    city: CityRecord
    has_preposition: bool
    # Whether the name may instead mean a district near the map's center that the gazetteer lacks.
    is_ambiguous: bool = False


@dataclass(frozen=True)
class MentionCandidate:
    mention: CityMention
    # All cities of that name. Empty if an alias or a region identifies the city.
    namesakes: list[NameMatch]


def get_span_name(sequence: WordSequence, span: range) -> str:
    """The name under which the gazetteer lists the words at `span`."""
    text = sequence.join_words(span.start, span.stop)
    return normalize_city_name(
        words.CITIES_BY_ALIAS[text][0] if text in words.CITIES_BY_ALIAS else text
    )


def is_name_known_at(match: NameMatch, center: Point) -> bool:
    """A small town's alternate name, such as "Fuenterrabía", is known only regionally."""
    return (
        match.is_primary
        or match.is_short_form
        or match.city.is_internationally_known
        or is_compound_name(match.name)
        or calculate_distance_m(center, match.city) <= WEEKEND_TRIP_DISTANCE_M
    )


def filter_matches(text: str, matches: list[NameMatch], center: Point) -> list[NameMatch]:
    if text in words.CITIES_BY_ALIAS:
        _, country_code = words.CITIES_BY_ALIAS[text]
        return [m for m in matches if m.is_primary and m.city.country_code == country_code][:1]
    primary_matches = [match for match in matches if match.is_primary]
    # Alternate names include airport codes, former names and transliterations that spell words.
    if spelling.is_common_word(text) or (text.isascii() and len(text) <= 3):
        return primary_matches
    if any(match.city.population >= MIN_LARGE_CITY_POPULATION for match in primary_matches):
        return [match for match in matches if match.is_primary or match.is_short_form]
    return [match for match in matches if is_name_known_at(match, center)]


def is_region_of(city: CityRecord, region: str, *, is_code_allowed: bool) -> bool:
    names = {normalize_text(city.country_name), normalize_text(city.region_name or "")}
    codes = {city.country_code.lower(), city.region_code.lower() if city.region_name else ""}
    return (
        region in names
        or words.COUNTRY_CODES_BY_ALIAS.get(region) == city.country_code
        or (is_code_allowed and region in codes)
    )


def read_region(
    sequence: WordSequence, span: range, matches: list[NameMatch]
) -> tuple[int, list[NameMatch]] | None:
    """The end of a region that follows `span`, as in "Paris, Texas", and the matches in it."""
    start = span.stop + (sequence.join_words(span.stop, span.stop + 1) in (CLAUSE_BREAK, "in"))
    for end in range(min(start + MAX_REGION_WORD_COUNT, len(sequence.words)), start, -1):
        region = sequence.join_words(start, end)
        # Codes such as OR, IN and ME are also words.
        is_code_allowed = region not in words.FILLER_WORDS or (
            end == len(sequence.words) and has_preposition(sequence, span.start)
        )
        if regional_matches := [
            m for m in matches if is_region_of(m.city, region, is_code_allowed=is_code_allowed)
        ]:
            return end, regional_matches
    return None


def list_spans(sequence: WordSequence, max_word_count: int) -> Iterator[range]:
    word_count = len(sequence.words)
    for start in range(word_count):
        for end in range(start + 1, min(start + max_word_count, word_count) + 1):
            if not sequence.words[end - 1].isalpha():
                break
            if not words.FUNCTION_WORDS.issuperset(sequence.words[start:end]):
                yield range(start, end)


async def list_exact_candidates(
    session: AsyncSession, sequence: WordSequence, center: Point
) -> list[MentionCandidate]:
    names = {
        span: get_span_name(sequence, span) for span in list_spans(sequence, MAX_NAME_WORD_COUNT)
    }
    # "Lake Como" is a town in New Jersey, and far more often the lake at Como.
    variants = {name: {name, name.removeprefix("lake ")} for name in names.values()}
    matches_by_name = await load_name_matches(session, set().union(*variants.values()))
    candidates = []
    for span, name in names.items():
        text, is_after_preposition = (
            sequence.join_words(span.start, span.stop),
            has_preposition(sequence, span.start),
        )
        matches = [match for item in variants[name] for match in matches_by_name.get(item, [])]
        if not (matches := filter_matches(text, matches, center)):
            continue
        region = read_region(sequence, span, matches)
        match = choose_city(region[1] if region else matches, center)
        is_plausible = is_plausible_city(sequence, span, match, center)
        # "Tapas in the Philippines" does not name the town of Tapas.
        is_description = spelling.is_concept_phrase(text) or (
            spelling.is_common_word(text) and sequence.join_words(span.stop, span.stop + 1) == "in"
        )
        if region and (is_after_preposition or not is_description):
            mention = CityMention(range(span.start, region[0]), match.city, True)
            candidates.append(MentionCandidate(mention, []))
        elif is_plausible and not region:
            namesakes = [] if text in words.CITIES_BY_ALIAS else matches
            candidates.append(
                MentionCandidate(CityMention(span, match.city, is_after_preposition), namesakes)
            )
    return candidates


def list_misspelled_spans(sequence: WordSequence) -> Iterator[range]:
    for span in list_spans(sequence, MAX_MISSPELLED_NAME_WORD_COUNT):
        span_words = sequence.words[span.start : span.stop]
        text = " ".join(span_words)
        if (
            any(map(spelling.is_unknown_word, span_words))
            and words.FUNCTION_WORDS.isdisjoint((span_words[0], span_words[-1]))
            and spelling.get_max_edit_count(text)
            and (
                has_preposition(sequence, span.start)
                or (len(text) >= 6 and not is_misspelling(text))
            )
        ):
            yield span


async def list_misspelled_candidates(
    session: AsyncSession, sequence: WordSequence, center: Point, spans: list[range]
) -> list[MentionCandidate]:
    """A spelling is corrected only to a city on the continent of `center`."""
    texts = {span: get_span_name(sequence, span) for span in spans}
    max_edit_counts = {
        text: spelling.get_max_edit_count(text) if has_preposition(sequence, span.start) else 1
        for span, text in texts.items()
    }
    similar_names = await find_similar_names(session, max_edit_counts)
    if not (names := {name for names in similar_names.values() for name in names}):
        return []
    matches_by_name = await load_name_matches(session, names)
    local_city = await find_city(session, center)
    continent_code = load_countries()[local_city.country_code].continent_code
    candidates = []
    for span, text in texts.items():
        # Exact matches were evaluated before.
        if text in similar_names[text]:
            continue
        for name in similar_names[text]:
            namesakes = matches_by_name[name]
            matches = [
                m for m in namesakes if m.is_primary and m.city.continent_code == continent_code
            ]
            if not matches:
                continue
            region = read_region(sequence, span, matches)
            city = choose_city(region[1] if region else matches, center).city
            is_after_preposition = has_preposition(sequence, span.start)
            is_major = city.population >= MIN_MAJOR_CITY_POPULATION
            is_whole_name = region or not continues_name(sequence, span)
            if is_whole_name and (is_major or (is_after_preposition and not is_misspelling(text))):
                word_range = range(span.start, region[0]) if region else span
                mention = CityMention(word_range, city, is_after_preposition)
                candidates.append(MentionCandidate(mention, namesakes))
                break
    return candidates


def rank_candidate(candidate: MentionCandidate) -> tuple[bool, int]:
    return candidate.mention.has_preposition, len(candidate.mention.word_range)


async def find_city_mention(
    session: AsyncSession, sequence: WordSequence, center: Point
) -> CityMention | None:
    """Prefers a name after a preposition, then the longest, an exact spelling, and the first."""
    candidates = await list_exact_candidates(session, sequence, center)
    exact_ranges = [candidate.mention.word_range for candidate in candidates]
    misspelled_spans = [
        span
        for span in list_misspelled_spans(sequence)
        if not any(span.start in exact and span.stop - 1 in exact for exact in exact_ranges)
    ]
    if spans := misspelled_spans[:MAX_MISSPELLED_SPAN_COUNT]:
        candidates += await list_misspelled_candidates(session, sequence, center, spans)
    candidates.sort(key=rank_candidate, reverse=True)
    rejected_indexes: set[int] = set()
    for candidate in candidates[:MAX_CHECKED_MENTION_COUNT]:
        mention, namesakes = candidate.mention, candidate.namesakes
        # When "San Lorenzo" is a local name, "Lorenzo" is not a city either.
        if not rejected_indexes.isdisjoint(mention.word_range):
            continue
        if not namesakes:
            return mention
        is_trip = has_travel_context(sequence)
        if await is_best_known_meaning(session, mention.city, namesakes, center, is_trip=is_trip):
            is_ambiguous = not is_trip and is_possible_local_name(mention.city, namesakes, center)
            return replace(mention, is_ambiguous=is_ambiguous)
        rejected_indexes.update(mention.word_range)
    return None


def read_unknown_city(sequence: WordSequence) -> str | None:
    """Returns the name after a preposition, if it is capitalized or not an English word."""

    def is_capitalized(index: int) -> bool:
        return sequence.words[index].isalpha() and sequence.typed_words[index].istitle()

    is_title_case = not any(word.islower() for word in sequence.typed_words)

    def is_name(index: int) -> bool:
        word = sequence.words[index]
        if word in spelling.VOCABULARY_WORD_SET or word in words.GENERIC_LOCATION_WORDS:
            return False
        return spelling.is_unknown_word(word) or (is_capitalized(index) and not is_title_case)

    for start in range(len(sequence.words)):
        if is_name(start) and has_preposition(sequence, start):
            end = start + 1
            while end < len(sequence.words) and (is_name(end) or is_capitalized(end)):
                end += 1
            sequence.mask_words(range(start, end), patterns.CITY_MARK)
            return " ".join(sequence.typed_words[start:end])
    return None
