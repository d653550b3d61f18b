import re
import unicodedata
from dataclasses import dataclass

from hereabouts.core.text import (
    APOSTROPHES,
    INDIC_CHARACTERS,
    MARK_PATTERN,
    UNSPACED_CHARACTERS,
    normalize_text,
)
from hereabouts.features.assistant.vocabulary.words import (
    NUMBERS_BY_PHRASE,
    WORDS_BY_ABBREVIATION,
    WORDS_BY_EMOJI,
)
from hereabouts.features.search import matching

CLAUSE_BREAK = matching.CLAUSE_BREAK
CONSUMED = "_"

LETTER = rf"(?:[^\W\d_]|[{UNSPACED_CHARACTERS}{INDIC_CHARACTERS}])"
TOKEN_PATTERN = re.compile(
    r"(?P<number>[0-9]+(?:,[0-9]{3})*(?:[.,][0-9]{1,2})?(?![0-9]))"
    rf"|(?P<word>{LETTER}+(?:[{APOSTROPHES}]{LETTER}+)*)"
    r"|(?P<clause_break>[,;:!?()\n]|(?<!\b[sS]t)\.(?!\w)|\s[-–—]+\s)"
    r"|(?P<symbol>\S)"
)
ABBREVIATION_PATTERN = re.compile(r"\bw/o\b", re.IGNORECASE)
WORDS_BY_SYMBOL = WORDS_BY_EMOJI | matching.WORDS_BY_SYMBOL | {"+": "and"}


@dataclass
class WordSequence:
    """The words of a request. Each parsing step consumes the words that it has read."""

    words: list[str]
    # The words before normalization, at the same indexes.
    typed_words: list[str]

    def join_words(self, start: int = 0, end: int | None = None) -> str:
        return " ".join(self.words[start:end])

    def find_matches(self, pattern: re.Pattern[str]) -> list[re.Match[str]]:
        return list(pattern.finditer(self.join_words()))

    def consume_matches(self, pattern: re.Pattern[str]) -> list[re.Match[str]]:
        matches = self.find_matches(pattern)
        for match in matches:
            self.mask_words(get_word_range(match))
        return matches

    def mask_words(self, word_range: range, mark: str = CONSUMED) -> None:
        self.words[word_range.start : word_range.stop] = [mark] * len(word_range)


def get_word_range(match: re.Match[str]) -> range:
    start = match.string.count(" ", 0, match.start())
    return range(start, start + match[0].count(" ") + 1)


def read_number(phrase: str) -> float:
    return NUMBERS_BY_PHRASE[phrase] if phrase in NUMBERS_BY_PHRASE else min(float(phrase), 1e9)


def normalize_token(token: re.Match[str]) -> list[str]:
    match token.lastgroup:
        case "number":
            return [re.sub(r",(?=[0-9]{3})", "", token[0]).replace(",", ".")]
        case "word":
            words = normalize_text(token[0]).split()
            return [WORDS_BY_ABBREVIATION.get(word, word) for word in words]
        case "clause_break":
            return [CLAUSE_BREAK]
        case _:
            return WORDS_BY_SYMBOL.get(token[0], "").split()


def split_word_sequence(text: str) -> WordSequence:
    sequence = WordSequence(words=[], typed_words=[])
    composed_text = MARK_PATTERN.sub("", unicodedata.normalize("NFKC", text.replace("´", "’")))
    expanded_text = ABBREVIATION_PATTERN.sub("without", composed_text)
    for token in TOKEN_PATTERN.finditer(expanded_text):
        for word in normalize_token(token):
            sequence.words.append(word)
            sequence.typed_words.append(token[0])
    return sequence


def find_phrase(sequence: WordSequence, phrase: str) -> range | None:
    """Returns the index range of the first occurrence of `phrase`, ignoring punctuation."""
    phrase_words = [word for word in split_word_sequence(phrase).words if word != CLAUSE_BREAK]
    indexes = [index for index, word in enumerate(sequence.words) if word != CLAUSE_BREAK]
    for start in range(len(indexes) if phrase_words else 0):
        span = indexes[start : start + len(phrase_words)]
        if [sequence.words[index] for index in span] == phrase_words:
            return range(span[0], span[-1] + 1)
    return None
