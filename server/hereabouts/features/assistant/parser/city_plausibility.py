"""Determines from the surrounding words whether a name refers to a city."""

from functools import cache

from tzfpy import get_tzs

from hereabouts.core.geo import Point, calculate_distance_m
from hereabouts.core.text import normalize_text
from hereabouts.features.assistant.parser import spelling
from hereabouts.features.assistant.parser.word_sequence import WordSequence
from hereabouts.features.assistant.vocabulary import patterns, words
from hereabouts.features.assistant.vocabulary.phrases import split_phrases
from hereabouts.features.cities.gazetteer import (
    MIN_CITY_POPULATION,
    CityRecord,
    load_countries,
    load_us_state_names,
)
from hereabouts.features.cities.names import NameMatch

MIN_LARGE_CITY_POPULATION = 100_000
MIN_MAJOR_CITY_POPULATION = 300_000
# The `alternate_name_count` of a town as well known as Positano.
MIN_WELL_KNOWN_NAME_COUNT = 18
# Below this, GeoNames has no translation of the name.
MIN_KNOWN_NAME_COUNT = 3
LOCAL_DISTANCE_M = 25_000
WEEKEND_TRIP_DISTANCE_M = 500_000
MIN_COMPOUND_NAME_WORD_COUNT = 3
MAX_INITIALS_LENGTH = 2
TRAVEL_WORDS = split_phrases("""
    day, days, night, nights, week, weeks, weekend, trip, daytrip, getaway, holiday, vacation,
    itinerary, plan, visit, visiting, travel, traveling, travelling
""")


@cache
def load_region_names() -> frozenset[str]:
    names = [country.name for country in load_countries().values()]
    names += [*load_us_state_names().values(), *words.COUNTRY_CODES_BY_ALIAS]
    return frozenset(map(normalize_text, names))


def is_domestic_destination(city: CityRecord, center: Point) -> bool:
    """Whether `city` is known in the country of `center`, and within a weekend trip of it."""
    return (
        city.is_nationally_known
        and calculate_distance_m(center, city) <= WEEKEND_TRIP_DISTANCE_M
        # Zones end at national borders, so this compares the countries without a query.
        and city.time_zone in get_tzs(center.lng, center.lat)
    )


def has_preposition(sequence: WordSequence, start: int) -> bool:
    return bool(patterns.CITY_PREPOSITION.search(sequence.join_words(max(0, start - 5), start)))


def has_travel_context(sequence: WordSequence) -> bool:
    return not TRAVEL_WORDS.isdisjoint(sequence.words)


def is_compound_name(name: str) -> bool:
    """A name as long as "hay on wye" rarely matches a town by coincidence."""
    return len(name.split()) >= MIN_COMPOUND_NAME_WORD_COUNT


def is_misspelling(name: str) -> bool:
    return " " not in name and spelling.find_correction(name) is not None


def is_typed_as_name(sequence: WordSequence, index: int) -> bool:
    """Capitalized, and neither as the first word nor as part of a request in title case."""
    is_title_case = not any(word.islower() for word in sequence.typed_words)
    return index > 0 and sequence.typed_words[index].istitle() and not is_title_case


def continues_name(sequence: WordSequence, span: range) -> bool:
    """Whether `span` is only a part of a name, as "Santa" and "Croce" are of "Santa Croce"."""
    return any(
        word.isalpha()
        and word not in words.FUNCTION_WORDS
        and not spelling.is_concept_phrase(word)
        and (
            not is_misspelling(word)
            if spelling.is_unknown_word(word)
            else is_typed_as_name(sequence, index)
        )
        for index, word in enumerate(sequence.words)
        if index in (span.start - 1, span.stop)
    )


def is_plausible_town(sequence: WordSequence, span: range, match: NameMatch, center: Point) -> bool:
    """Most words are also the name of a small town, so small towns require more context."""
    name = sequence.join_words(span.start, span.stop)
    next_text = sequence.join_words(span.stop)
    is_local = calculate_distance_m(center, match.city) <= LOCAL_DISTANCE_M
    is_well_known = match.city.alternate_name_count >= MIN_WELL_KNOWN_NAME_COUNT
    if spelling.is_concept_phrase(name) or patterns.MODIFIED_NOUNS.search(next_text):
        return False
    if all(map(spelling.is_common_word, name.split())):
        is_name = is_typed_as_name(sequence, span.start) or (
            is_well_known and name not in spelling.VOCABULARY_WORD_SET and not next_text
        )
        return has_preposition(sequence, span.start) and is_name
    if has_preposition(sequence, span.start):
        return is_local or is_well_known or not is_misspelling(name)
    is_recognized = is_compound_name(name) or ((is_local or is_well_known) and match.is_primary)
    return is_recognized and not (is_misspelling(name) or patterns.NAMED_FEATURE.search(next_text))


def is_plausible_city(sequence: WordSequence, span: range, match: NameMatch, center: Point) -> bool:
    """Whether the words at `span` mean the city, and not a common word, a region or a person."""
    name = sequence.join_words(span.start, span.stop)
    previous_text, next_text = sequence.join_words(0, span.start), sequence.join_words(span.stop)
    is_after_preposition = has_preposition(sequence, span.start)
    is_large = match.city.population >= MIN_LARGE_CITY_POPULATION
    is_major = match.city.population >= MIN_MAJOR_CITY_POPULATION
    if name in words.GENERIC_LOCATION_WORDS:
        return False
    if name in words.CITIES_BY_ALIAS:
        # Unless typed in upper case, initials may be an article: "La Boca".
        if len(name) <= MAX_INITIALS_LENGTH and not sequence.typed_words[span.start].isupper():
            return not continues_name(sequence, span)
        is_name_prefix = any(map(spelling.is_unknown_word, next_text.split()[:1]))
        return is_after_preposition or not is_name_prefix
    if not is_major:
        is_local = calculate_distance_m(center, match.city) <= LOCAL_DISTANCE_M
        if name in load_region_names() and not (match.city.is_city_state or is_local):
            return False
    if previous_text.split()[-1:] == ["with"]:
        return False
    is_obscure = not is_large and match.city.alternate_name_count < MIN_WELL_KNOWN_NAME_COUNT
    if (is_obscure or (is_after_preposition and not is_major)) and continues_name(sequence, span):
        return False
    if match.city.population < MIN_CITY_POPULATION:
        return is_plausible_town(sequence, span, match, center)
    if not all(map(spelling.is_common_word, name.split())):
        is_after_weak_preposition = bool(patterns.WEAK_CITY_PREPOSITION.search(previous_text))
        if is_after_preposition or (is_large and is_after_weak_preposition):
            return True
        if patterns.NAMED_FEATURE.search(next_text) and not (is_major and match.is_primary):
            return False
        if any(map(spelling.is_concept_phrase, name.split())):
            return match.is_primary and is_large
        if not match.is_primary:
            return (is_major or len(span) > 1) and not is_misspelling(name)
        is_known = match.city.alternate_name_count >= MIN_KNOWN_NAME_COUNT or is_compound_name(name)
        return is_major or (len(name) > 3 and (is_large or (is_known and not is_misspelling(name))))
    if len(span) > 1:
        return match.is_primary and (is_after_preposition or is_large)
    if spelling.is_concept_phrase(name):
        is_known = is_large or is_domestic_destination(match.city, center)
        return is_after_preposition and is_known and not patterns.MODIFIED_NOUNS.search(next_text)
    is_near = bool(patterns.PROXIMITY_PREPOSITION.search(previous_text))
    if is_near and is_large and all(word in words.FUNCTION_WORDS for word in next_text.split()[:1]):
        return True
    is_well_known = is_major and len(name) > 5
    return (is_after_preposition or is_well_known) and not patterns.MODIFIED_NOUNS.search(next_text)
