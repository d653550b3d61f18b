import re
import unicodedata
from collections.abc import Collection
from itertools import accumulate

from anyascii import anyascii

# Thai, Lao, Tibetan, Myanmar, Khmer, Hangul, kana and CJK ideographs. They do not separate words
# reliably, so they are matched as written, in any part.
UNSPACED_CHARACTERS = (
    "\u0e01-\u0eff\u0f40-\u0fbc\u1000-\u1049\u1050-\u109f\u1780-\u17d3"
    "\u1100-\u11ff\u3040-\u30fa\u30fc-\u30ff\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff"
)
# Devanagari to Sinhala, whose vowel signs `\w` does not match.
INDIC_CHARACTERS = "\u0900-\u0963\u0966-\u0dff"
APOSTROPHES = "'’‘‛`´ʼʻʹʽʾʿ′＇｀ꞌ׳"

APOSTROPHE_PATTERN = re.compile(f"[{APOSTROPHES}]")
# Accents, Hebrew points, Arabic vowel marks and tatweel, and invisible formatting characters.
MARK_PATTERN = re.compile(
    "[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u0640"
    "\u064b-\u065f\u0670\u06d6-\u06ed\u00ad\u200c-\u200f\ufe00-\ufe0f]"
)
TRANSLITERATED_PATTERN = re.compile(rf"(?:[^\W{UNSPACED_CHARACTERS}]|[{INDIC_CHARACTERS}])+")
SEPARATOR_PATTERN = re.compile(rf"[^a-z0-9{UNSPACED_CHARACTERS}]+")
WORD_PATTERN = re.compile(f"[{UNSPACED_CHARACTERS}]+|[a-z]+|[0-9]+")
MAX_WORD_LENGTH = 16


def normalize_text(text: str) -> str:
    """The form in which text is matched: "Ben’s Łódź!" becomes "bens lodz"."""
    if not text.isascii():
        # NFKC would turn the apostrophe "´" into a space and an accent.
        composed_text = unicodedata.normalize("NFKC", APOSTROPHE_PATTERN.sub("", text))
        text = TRANSLITERATED_PATTERN.sub(
            lambda word: anyascii(word[0]), MARK_PATTERN.sub("", composed_text)
        )
    return SEPARATOR_PATTERN.sub(" ", APOSTROPHE_PATTERN.sub("", text).lower()).strip()


def split_words(text: str) -> list[str]:
    """Normalized words and numbers, then emoji. Unspaced text gives overlapping character pairs."""
    words: list[str] = []
    for word in WORD_PATTERN.findall(normalize_text(text)):
        if word.isascii():
            words.append(word[:MAX_WORD_LENGTH])
        else:
            words.extend(word[index : index + 2] for index in range(max(1, len(word) - 1)))
    symbols = "" if text.isascii() else unicodedata.normalize("NFKC", text)
    return words + [symbol for symbol in symbols if unicodedata.category(symbol) == "So"]


def list_prefixes(words: Collection[str]) -> set[str]:
    """Returns every prefix of each word of `split_words`, and every character of unspaced text."""
    return {word[-1] for word in words if not word.isascii()}.union(*map(accumulate, words))
