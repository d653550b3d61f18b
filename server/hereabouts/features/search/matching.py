"""Finds the vocabulary's phrases in a list of normalized words."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from hereabouts.features.search.vocabulary import Lexicon, Sense, Usage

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


def list_phrases_at(words: Sequence[str], start: int, lexicon: Lexicon) -> Iterator[Mention]:
    """Two words may also spell one phrase: "book shops"."""
    phrase = words[start]
    for end in range(start + 1, len(words) + 1):
        if phrase in lexicon.senses_by_phrase:
            yield Mention(start, end, lexicon.senses_by_phrase[phrase])
        if end == len(words) or phrase not in lexicon.phrase_starts:
            break
        phrase = f"{phrase} {words[end]}"
    pair = words[start : start + 2]
    is_joinable = len(pair) == 2 and min(map(len, pair)) >= MIN_JOINED_WORD_LENGTH
    if is_joinable and (senses := lexicon.senses_by_phrase.get("".join(pair))):
        yield Mention(start, start + 2, senses)


def find_phrase_mentions(words: Sequence[str], lexicon: Lexicon) -> list[Mention]:
    """Matches left to right and prefers the longest phrase: "play area" before "play"."""
    matches = [m for start in range(len(words)) for m in list_phrases_at(words, start, lexicon)]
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
    mentions = []
    for pattern, concept in lexicon.patterns:
        for match in pattern.finditer(text):
            start = text.count(" ", 0, match.start())
            mentions.append(
                Mention(start, start + match[0].count(" ") + 1, ((concept, Usage.NAME),))
            )
    return mentions
