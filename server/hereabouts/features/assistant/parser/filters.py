"""Reads scope, radius, recency and result count."""

from hereabouts.features.assistant.parser.interpretation import SearchScope
from hereabouts.features.assistant.parser.word_sequence import WordSequence, read_number
from hereabouts.features.assistant.vocabulary import patterns, words

MIN_RADIUS_M = 50
MAX_RADIUS_M = 500_000
WALKING_RADIUS_M = 1_500
NEW_PLACE_AGE_HOURS = 24
MAX_AGE_HOURS = 365 * 24

SCOPE_PATTERNS = {
    SearchScope.FOLLOWING: patterns.FOLLOWING,
    SearchScope.FRIENDS: patterns.FRIEND_SCOPE,
    SearchScope.OWN: patterns.OWN,
    SearchScope.BEEN: patterns.BEEN,
    SearchScope.SAVED: patterns.SAVED,
}


def read_scope(sequence: WordSequence) -> SearchScope:
    sequence.consume_matches(patterns.COMPANY)
    sequence.consume_matches(patterns.NEGATED_SCOPE)
    scopes = [
        scope for scope, pattern in SCOPE_PATTERNS.items() if sequence.consume_matches(pattern)
    ]
    return scopes[0] if scopes else SearchScope.ALL


def read_radius_m(sequence: WordSequence) -> int | None:
    is_walkable = bool(sequence.consume_matches(patterns.WALKING_DISTANCE))
    for match in sequence.consume_matches(patterns.RADIUS):
        radius_m = read_number(match["number"]) * words.METERS_BY_UNIT[match["unit"]]
        radius_m *= 0.5 if match["half"] else 1
        return round(min(MAX_RADIUS_M, max(MIN_RADIUS_M, radius_m)))
    return WALKING_RADIUS_M if is_walkable else None


def read_max_age_hours(sequence: WordSequence) -> int | None:
    sequence.consume_matches(patterns.PAST_TIME)
    periods = sequence.consume_matches(patterns.RECENT_PERIOD)
    is_recent = bool(sequence.consume_matches(patterns.RECENT))
    for match in periods:
        day_count = read_number(match["number"] or "1") * words.DAYS_BY_UNIT[match["unit"]]
        return round(min(MAX_AGE_HOURS, max(1, day_count * 24)))
    return NEW_PLACE_AGE_HOURS if is_recent else None


def read_result_count(sequence: WordSequence) -> int | None:
    matches = sequence.consume_matches(patterns.RESULT_COUNT)
    return max(1, int(read_number(matches[0]["number"]))) if matches else None
