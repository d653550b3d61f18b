"""Finds the vocabulary's phrases in a list of normalized words."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from hereabouts.features.search.vocabulary import (
    BASE_FORMS,
    Lexicon,
    Sense,
    Usage,
    get_first_base_form,
)

CLAUSE_BREAK = ","
WORDS_BY_SYMBOL = {"€": "euro", "$": "dollar", "£": "pound", "¥": "yen", "&": "and"}
# Shorter words can form a phrase by coincidence: "me at", "so up".
MIN_JOINED_WORD_LENGTH = 3


@dataclass(frozen=True, slots=True)
class Mention:
    start: int
    end: int
    # Empty for an idiom.
    senses: tuple[Sense, ...]


def list_phrase_matches(words: Sequence[str], lexicon: Lexicon) -> Iterator[Mention]:
    """Every occurrence of a phrase. Two words may also spell one phrase: "book shops"."""
    senses_by_phrase, word_count = lexicon.senses_by_phrase, len(words)
    for start, word in enumerate(words):
        if word in senses_by_phrase:
            yield Mention(start, start + 1, senses_by_phrase[word])
        key, end = get_first_base_form(word), start + 1
        while key in lexicon.phrase_starts and end < word_count:
            key, end = f"{key} {BASE_FORMS.get(words[end], words[end])}", end + 1
            if key in senses_by_phrase:
                yield Mention(start, end, senses_by_phrase[key])
        if (
            start + 1 < word_count
            and (senses := senses_by_phrase.get(word + words[start + 1]))
            and min(len(word), len(words[start + 1])) >= MIN_JOINED_WORD_LENGTH
        ):
            yield Mention(start, start + 2, senses)


def find_phrase_mentions(words: Sequence[str], lexicon: Lexicon) -> list[Mention]:
    """Matches left to right and prefers the longest phrase: "play area" before "play"."""
    matches = list(list_phrase_matches(words, lexicon))
    if len(matches) < 2:
        return matches
    matches.sort(key=lambda m: (m.start - m.end, -sum(map(len, words[m.start : m.end]))))
    mentions: list[Mention] = []
    used_indexes: set[int] = set()
    for match in matches:
        if used_indexes.isdisjoint(span := range(match.start, match.end)):
            used_indexes.update(span)
            mentions.append(match)
    return sorted(mentions, key=lambda mention: mention.start)


def find_pattern_mentions(words: Sequence[str], lexicon: Lexicon) -> list[Mention]:
    """Prices, hours, ages and years. They may overlap phrases and each other."""
    text = " ".join(words)
    if not lexicon.any_pattern.search(text):
        return []
    mentions = []
    for pattern, concept in lexicon.patterns:
        for match in pattern.finditer(text):
            start = text.count(" ", 0, match.start())
            mentions.append(
                Mention(start, start + match[0].count(" ") + 1, ((concept, Usage.NAME),))
            )
    return mentions
