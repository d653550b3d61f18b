"""The search index's terms. The first character of a lexeme tells its kind.

A title is indexed under every prefix of its words, and under each word with one letter deleted.
Two words that are one typo apart share such a variant, so no query needs a scan or a dictionary.
"""

import re
import zlib
from collections.abc import Collection, Iterable
from functools import lru_cache
from itertools import chain, groupby, pairwise
from uuid import UUID

from hereabouts.core.text import (
    APOSTROPHE_PATTERN,
    MAX_WORD_LENGTH,
    list_prefixes,
    normalize_text,
    split_words,
)
from hereabouts.features.search.vocabulary import CONCEPTS, Role

# A condition on an entry: it has at least one lexeme of every group.
LexemeGroups = list[Collection[str]]

PUBLIC_LEXEME = "@"
MIN_MISSPELLED_WORD_LENGTH = 4
MIN_STEMMED_WORD_LENGTH = 3
STRONG_WEIGHT = 75
# Further words of a query are ignored.
MAX_QUERY_WORD_COUNT = 12
# A query may spell "&" in any of these ways, so it ignores them.
CONNECTOR_WORDS = frozenset({"and", "n"})
SYNONYM_GROUPS = (
    ("st", "saint", "sankt"),
    ("st", "street"),
    ("ste", "sainte"),
    ("sta", "santa"),
    ("mt", "mount"),
    ("mtn", "mountain"),
    ("ft", "fort"),
    ("pt", "point"),
    ("rd", "road"),
    ("ave", "avenue"),
    ("blvd", "boulevard"),
    ("sq", "square"),
    ("dr", "doctor"),
    ("mr", "mister"),
    ("bros", "brothers"),
    ("co", "company"),
    ("center", "centre"),
    ("theater", "theatre"),
    ("harbor", "harbour"),
)
SYNONYMS_BY_WORD = {
    word: {synonym for group in SYNONYM_GROUPS if word in group for synonym in group}
    for word in chain(*SYNONYM_GROUPS)
}
SUFFIX_PATTERN = re.compile(r"(?<=\w{3})(?:ies|ied|ie|y|ings?|ed|es|e|(?<!s)s)$")
DOUBLE_LETTER_PATTERN = re.compile(r"(?<=\w{2})([a-z])\1$")


def get_title_lexeme(normalized_title: str) -> str:
    return f"={zlib.crc32(normalized_title.encode()):x}"


def get_cell_lexeme(level: int, cell: int) -> str:
    return f"@{level}.{cell:x}"


def get_owner_lexeme(owner_id: UUID) -> str:
    return f"@{owner_id.hex}"


def get_concept_lexeme(concept_id: str, *, is_strong: bool = False) -> str:
    return f"##{concept_id}" if is_strong else f"#{concept_id}"


def get_faint_concept_lexeme(concept_id: str) -> str:
    """For evidence of a specific concept that is too weak for a match."""
    return f"#~{concept_id}"


def is_concept_lexeme(lexeme: str) -> bool:
    return lexeme.startswith("#")


def get_regional_lexeme(concept_lexeme: str, region: int) -> str:
    return f"{concept_lexeme}@{region:x}"


@lru_cache(maxsize=20_000)
def get_stem_lexeme(word: str) -> str:
    """Returns the same stem for "juggle", "juggles" and "juggling"."""
    return "." + DOUBLE_LETTER_PATTERN.sub(r"\1", SUFFIX_PATTERN.sub("", word))


def list_typo_variants(word: str) -> set[str]:
    if len(word) < MIN_MISSPELLED_WORD_LENGTH:
        return {word}
    return {word} | {word[:index] + word[index + 1 :] for index in range(len(word))}


def list_typo_lexemes(word: str) -> set[str]:
    """The "~" keeps a variant from matching as a prefix."""
    return {f"~{variant}" for variant in list_typo_variants(word) - {word}}


def list_misspelling_lexemes(word: str) -> set[str]:
    """The lexemes of which a title has at least one if it holds `word` with up to one typo."""
    if len(word) < MIN_MISSPELLED_WORD_LENGTH:
        return {word}
    return list_typo_variants(word) | list_typo_lexemes(word) | {f"~{word}"}


def join_initials(words: Iterable[str]) -> list[str]:
    """Reads "B.B.Q." as "bbq"."""
    joined_words: list[str] = []
    for is_initial, run in groupby(words, key=lambda w: len(w) == 1 and "a" <= w <= "z"):
        run_words = list(run)
        joined_words += [join_words(*run_words)] if is_initial else run_words
    return joined_words


def join_words(*words: str) -> str:
    """Empty unless all are Latin words."""
    joined_word = "".join(words)
    return joined_word[:MAX_WORD_LENGTH] if joined_word.isascii() and joined_word.isalpha() else ""


def list_title_lexemes(title: str) -> set[str]:
    words = split_words(title)
    joined_words = join_initials(words)
    other_spellings = [
        *joined_words,
        # "L’Osteria" is also indexed as "osteria".
        *(word for word in split_words(APOSTROPHE_PATTERN.sub(" ", title)) if len(word) > 1),
        *(synonym for word in words for synonym in SYNONYMS_BY_WORD.get(word, ())),
        *(join_words(*joined_words[index : index + 3]) for index in range(len(joined_words))),
        *(["and"] if "&" in title else []),
    ]
    lexemes = list_prefixes({*words, *other_spellings})
    return lexemes.union([get_title_lexeme(normalize_text(title))], *map(list_typo_lexemes, words))


def list_stem_lexemes(text: str) -> set[str]:
    return {
        get_stem_lexeme(word)
        for word in split_words(text)
        if len(word) >= MIN_STEMMED_WORD_LENGTH or not word.isascii()
    }


def list_concept_lexemes(weights: dict[str, int]) -> set[str]:
    lexemes = set()
    for key, weight in weights.items():
        if weight >= STRONG_WEIGHT:
            lexemes.add(get_concept_lexeme(key, is_strong=True))
        if weight >= CONCEPTS[key].min_weight:
            lexemes.add(get_concept_lexeme(key))
        elif weight > 0 and CONCEPTS[key].role == Role.SPECIFIC:
            lexemes.add(get_faint_concept_lexeme(key))
    return lexemes


def list_query_words(text: str) -> list[str]:
    words = split_words(text)
    content_words = [word for word in join_initials(words) if word not in CONNECTOR_WORDS]
    return (content_words or words)[:MAX_QUERY_WORD_COUNT]


def list_query_groups(words: list[str]) -> LexemeGroups:
    """Each word starts a word of the title, alone or joined to its neighbor: "skate park"."""
    groups = [{word} for word in words]
    for index, pair in enumerate(pairwise(words)):
        if joined_word := join_words(*pair):
            groups[index].add(joined_word)
            groups[index + 1].add(joined_word)
    return list(groups)


def format_query(groups: LexemeGroups) -> str:
    """As `tsquery` text. Lexemes hold no quote or backslash."""
    return " & ".join(
        "(" + " | ".join(f"'{lexeme}'" for lexeme in sorted(group)) + ")" for group in groups
    )


def format_regional_query(groups: LexemeGroups, regions: Collection[int]) -> str | None:
    """The same condition on the shorter posting lists of `regions`, if it has a concept."""
    if not (regions and any(map(is_concept_lexeme, chain(*groups)))):
        return None
    return format_query(
        [
            {
                get_regional_lexeme(lexeme, region) if is_concept_lexeme(lexeme) else lexeme
                for lexeme in group
                for region in regions
            }
            for group in groups
        ]
    )
