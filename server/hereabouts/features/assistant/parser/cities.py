"""Finds the city that a request names."""

import math
from collections.abc import Iterator
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import Point, calculate_distance_m
from hereabouts.core.text import normalize_text
from hereabouts.features.assistant.parser import spelling
from hereabouts.features.assistant.parser.sentence import CLAUSE_BREAK, Sentence
from hereabouts.features.assistant.vocabulary import patterns, words
from hereabouts.features.assistant.vocabulary.categories import CATEGORIES_BY_PHRASE
from hereabouts.features.cities.gazetteer import CityRecord, load_gazetteer
from hereabouts.features.cities.service import MAX_CITY_DISTANCE_M, find_similar_city_names

MAX_NAME_WORD_COUNT = 5
MAX_REGION_WORD_COUNT = 3
# Bounds the fuzzy matching that one request can cause.
MAX_MISSPELLED_SPAN_COUNT = 12
MIN_LARGE_CITY_POPULATION = 100_000
MIN_MAJOR_CITY_POPULATION = 300_000
ALTERNATE_NAME_WEIGHT = 0.2


@dataclass(frozen=True)
class CityMention:
    word_range: range
    city: CityRecord
    has_cue: bool


def list_cities_named(name: str) -> list[CityRecord]:
    gazetteer = load_gazetteer()
    if name in words.CITIES_BY_ALIAS:
        alias_name, country_code = words.CITIES_BY_ALIAS[name]
        cities = gazetteer.cities_by_name.get(alias_name, [])
        return [city for city in cities if city.country_code == country_code][:1]
    cities = gazetteer.cities_by_name.get(name, [])
    # Alternate names include airport codes and transliterations that spell English words.
    if spelling.is_common_word(name) or (name.isascii() and len(name) <= 3):
        return cities
    return cities + gazetteer.cities_by_alternate_name.get(name, [])


def choose_city(name: str, cities: list[CityRecord], center: Point) -> CityRecord:
    """Among namesakes, the one on the map; otherwise population, discounted by distance."""

    def rank_city(city: CityRecord) -> tuple[bool, float]:
        distance_m = calculate_distance_m(center, city)
        is_primary_name = normalize_text(city.name) == name
        weight = 1 if is_primary_name else ALTERNATE_NAME_WEIGHT
        is_local = is_primary_name and distance_m <= MAX_CITY_DISTANCE_M
        return is_local, city.population * weight / math.sqrt(distance_m + 1_000_000)

    return max(cities, key=rank_city)


def is_region_of(city: CityRecord, region: str, *, is_code_allowed: bool) -> bool:
    names = {normalize_text(city.country_name), normalize_text(city.region_name or "")}
    codes = {city.country_code.lower(), city.region_code.lower() if city.region_name else ""}
    return (
        region in names
        or words.COUNTRY_CODES_BY_ALIAS.get(region) == city.country_code
        or (is_code_allowed and region in codes)
    )


def read_region(
    sentence: Sentence, start: int, cities: list[CityRecord]
) -> tuple[int, list[CityRecord]] | None:
    """The end of a region that follows a name, as in "Paris, Texas", and the cities in it."""
    if sentence.join(start, start + 1) in (CLAUSE_BREAK, "in"):
        start += 1
    for end in range(min(start + MAX_REGION_WORD_COUNT, len(sentence.words)), start, -1):
        region = sentence.join(start, end)
        # Codes such as OR, IN and ME are also words.
        is_code_allowed = region not in words.FILLER_WORDS or end == len(sentence.words)
        matches = [c for c in cities if is_region_of(c, region, is_code_allowed=is_code_allowed)]
        if matches:
            return end, matches
    return None


def has_cue(sentence: Sentence, start: int) -> bool:
    return bool(patterns.CITY_CUE.search(sentence.join(max(0, start - 5), start)))


def is_plausible_city(sentence: Sentence, span: range, city: CityRecord) -> bool:
    """Whether the words at `span` mean the city, and not a common word or a person."""
    name = sentence.join(span.start, span.stop)
    previous_text, next_text = sentence.join(0, span.start), sentence.join(span.stop)
    is_cued = has_cue(sentence, span.start)
    is_large = city.population >= MIN_LARGE_CITY_POPULATION
    is_major = city.population >= MIN_MAJOR_CITY_POPULATION
    is_primary_name = normalize_text(city.name) == name
    if name in words.GENERIC_LOCATION_WORDS or name in words.FUNCTION_WORDS:
        return False
    if name in words.CITIES_BY_ALIAS:
        is_name_prefix = any(map(spelling.is_unknown_word, next_text.split()[:1]))
        return is_cued or not is_name_prefix
    if not all(map(spelling.is_common_word, name.split())):
        is_weakly_cued = bool(patterns.WEAK_CITY_CUE.search(previous_text))
        if is_cued or (is_large and is_weakly_cued):
            return True
        if patterns.NAMED_FEATURE.search(next_text) and not (is_major and is_primary_name):
            return False
        if patterns.CATEGORY.search(name):
            return is_primary_name and is_large
        if not is_primary_name:
            return (is_major or len(span) > 1) and not is_misspelling(name)
        return is_major or (len(name) > 3 and (is_large or not is_misspelling(name)))
    if len(span) > 1:
        return is_primary_name and (is_cued or is_large)
    if name in CATEGORIES_BY_PHRASE:
        return is_cued and is_large and not patterns.MODIFIED_NOUNS.search(next_text)
    is_near = bool(patterns.PROXIMITY_CUE.search(previous_text))
    if is_near and is_large and all(word in words.FUNCTION_WORDS for word in next_text.split()[:1]):
        return True
    is_well_known = is_major and len(name) > 5
    return (is_cued or is_well_known) and not patterns.MODIFIED_NOUNS.search(next_text)


def is_misspelling(name: str) -> bool:
    return " " not in name and spelling.find_correction(name) is not None


def list_spans(sentence: Sentence, max_word_count: int) -> Iterator[range]:
    word_count = len(sentence.words)
    for start in range(word_count):
        for end in range(start + 1, min(start + max_word_count, word_count) + 1):
            if not sentence.words[end - 1].isalpha():
                break
            yield range(start, end)


def list_exact_mentions(sentence: Sentence, center: Point) -> Iterator[CityMention]:
    for span in list_spans(sentence, MAX_NAME_WORD_COUNT):
        name = sentence.join(span.start, span.stop)
        if not (cities := list_cities_named(name)):
            continue
        region = None if name in words.FUNCTION_WORDS else read_region(sentence, span.stop, cities)
        if region and (name not in CATEGORIES_BY_PHRASE or has_cue(sentence, span.start)):
            end, cities = region
            yield CityMention(range(span.start, end), choose_city(name, cities, center), True)
        elif is_plausible_city(sentence, span, city := choose_city(name, cities, center)):
            yield CityMention(span, city, has_cue(sentence, span.start))


def list_misspelled_mentions(sentence: Sentence, center: Point) -> Iterator[CityMention]:
    spans = [
        span
        for span in list_spans(sentence, 3)
        if any(map(spelling.is_unknown_word, span_words := sentence.words[span.start : span.stop]))
        and words.FUNCTION_WORDS.isdisjoint((span_words[0], span_words[-1]))
    ]
    for span in spans[:MAX_MISSPELLED_SPAN_COUNT]:
        text, is_cued = sentence.join(span.start, span.stop), has_cue(sentence, span.start)
        if not is_cued and (len(text) < 6 or is_misspelling(text)):
            continue
        edit_count = spelling.get_max_edit_count(text) if is_cued else 1
        names = find_similar_city_names(text, max_edit_count=edit_count)
        for name in [name for name in names if spelling.has_same_start(name, text)][:1]:
            city = choose_city(name, load_gazetteer().cities_by_name[name], center)
            is_major = city.population >= MIN_MAJOR_CITY_POPULATION
            if is_major or (is_cued and not is_misspelling(text)):
                region = read_region(sentence, span.stop, [city])
                yield CityMention(range(span.start, region[0]) if region else span, city, is_cued)


async def find_city_mention(
    session: AsyncSession, sentence: Sentence, center: Point
) -> CityMention | None:
    """A cued name wins, then the longest, then an exact spelling, then the first."""
    mentions = [*list_exact_mentions(sentence, center), *list_misspelled_mentions(sentence, center)]
    return max(mentions, key=lambda item: (item.has_cue, len(item.word_range)), default=None)


def read_unknown_city(sentence: Sentence) -> str | None:
    """The name after a cue, when it is capitalized or is no English word."""

    def is_capitalized(index: int) -> bool:
        return sentence.words[index].isalpha() and sentence.typed_words[index].istitle()

    is_title_case = not any(word.islower() for word in sentence.typed_words)

    def is_name(index: int) -> bool:
        word = sentence.words[index]
        if word in spelling.VOCABULARY_WORD_SET or word in words.GENERIC_LOCATION_WORDS:
            return False
        return spelling.is_unknown_word(word) or (is_capitalized(index) and not is_title_case)

    for start in range(len(sentence.words)):
        if is_name(start) and has_cue(sentence, start):
            end = start + 1
            while end < len(sentence.words) and (is_name(end) or is_capitalized(end)):
                end += 1
            sentence.mask(range(start, end), patterns.CITY_MARK)
            return " ".join(sentence.typed_words[start:end])
    return None
