"""Decides whether a request asks for a plan, and of how many days."""

import math
import re
from collections.abc import Sequence

from hereabouts.features.assistant.parser.word_sequence import (
    WordSequence,
    get_word_range,
    read_number,
)
from hereabouts.features.assistant.vocabulary import patterns, words
from hereabouts.features.search.matching import Mention

DAYS_BY_PERIOD = words.DAYS_BY_UNIT | {"weekend": 2, "long weekend": 3, "weeklong": 7}


def count_days(match: re.Match[str]) -> float:
    count = read_number(match["number"]) * (0.5 if match["half"] else 1)
    return (count + (0.5 if match["extra_half"] else 0)) * words.DAYS_BY_UNIT[match["unit"]]


def is_trip_length(sequence: WordSequence, match: re.Match[str], *, has_plan_word: bool) -> bool:
    previous_text = match.string[: match.start()].rstrip()
    has_city = patterns.CITY_MARK in sequence.words
    if match["unit"].startswith("h"):
        return has_plan_word or (count_days(match) >= 1 and has_city)
    if match["unit"] == "night" and match["number"] == "a":
        return has_plan_word or match.string[match.end() :].startswith(f" in {patterns.CITY_MARK}")
    if match["preposition"] in (None, "for"):
        return True
    is_arrival = bool(patterns.TRAVEL_TO_CITY.search(previous_text))
    # "Exam in 2 days" names a date; "Rome in 2 days" and "what to see in 2 days" name a length.
    return (
        has_plan_word
        or (previous_text.endswith(patterns.CITY_MARK) and not is_arrival)
        or bool(patterns.SIGHTSEEING_VERB.search(previous_text))
    )


def read_numbered_duration(sequence: WordSequence, *, has_plan_word: bool) -> int | None:
    all_matches = sequence.find_matches(patterns.DURATION)
    matches = [m for m in all_matches if is_trip_length(sequence, m, has_plan_word=has_plan_word)]
    for match in all_matches:
        sequence.mask_words(get_word_range(match))
    if not matches:
        return None
    first, *others = sorted(
        matches,
        key=lambda m: (m["preposition"] == "in", m["unit"].startswith(("night", "h"))),
    )
    day_count = count_days(first)
    if others and first["unit"].startswith("week") and others[0]["unit"].startswith("day"):
        day_count += count_days(others[0])
    return max(1, math.ceil(round(day_count, 6)))


def read_bare_period(sequence: WordSequence, *, has_plan_word: bool) -> int | None:
    """Reads "a weekend in Rome" as a length, but "trails to try this weekend" as a date."""
    for match in sequence.consume_matches(patterns.BARE_PERIOD):
        previous_text = match.string[: match.start()].rstrip()
        next_text = match.string[match.end() :].lstrip()
        is_date = bool(patterns.POINT_IN_TIME.search(previous_text))
        is_trip = (
            patterns.TRIP_BEFORE_PERIOD.search(previous_text)
            or patterns.TRIP_AFTER_PERIOD.search(next_text)
            or match["unit"] in ("long weekend", "weeklong", "fortnight")
        )
        if has_plan_word or (is_trip and not is_date):
            return int(DAYS_BY_PERIOD[match["unit"]])
    return None


def read_named_days(sequence: WordSequence, *, has_plan_word: bool) -> int | None:
    has_city = patterns.CITY_MARK in sequence.words
    day_names = {match[0] for match in sequence.find_matches(patterns.NAMED_DAY)}
    ranges = sequence.consume_matches(patterns.WEEKDAY_RANGE)
    sequence.consume_matches(patterns.NAMED_DAY)
    if ranges and len(day_names) == 2 and (has_plan_word or has_city):
        first, last = (words.WEEKDAYS_BY_WORD[ranges[0][name]] for name in ("first", "last"))
        return (last - first) % 7 + 1
    is_list = len(day_names) > 1 and "or" not in sequence.words
    return len(day_names) if is_list and (has_plan_word or has_city) else None


def is_outing(all_words: Sequence[str], mentions: Sequence[Mention]) -> bool:
    """Whether the request spends a day at one kind of place: "a day at the beach"."""
    match = patterns.DAY_AT_PLACE.search(" ".join(all_words))
    if match is None:
        return False
    index = get_word_range(match).stop
    return any(mention.senses and mention.start <= index < mention.end for mention in mentions)


def read_day_count(sequence: WordSequence, *, is_outing: bool) -> int | None:
    is_day_trip = bool(sequence.find_matches(patterns.DAY_TRIP))
    has_plan_word = bool(sequence.consume_matches(patterns.PLAN_WORD))
    day_count = (
        read_numbered_duration(sequence, has_plan_word=has_plan_word)
        or (1 if is_day_trip else None)
        or read_named_days(sequence, has_plan_word=has_plan_word)
        or read_bare_period(sequence, has_plan_word=has_plan_word)
    )
    sequence.consume_matches(patterns.DAY_TRIP)
    if is_outing and day_count == 1 and not has_plan_word:
        return None
    return day_count or (1 if has_plan_word else None)
