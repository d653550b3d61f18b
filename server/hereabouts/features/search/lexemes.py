"""The search index's terms. Input is in `normalize_text` form.

A title is indexed under every prefix of its words, and under each word with one letter deleted.
Two words that are one typo apart share such a variant, so no query needs a scan or a dictionary.
"""

import re
import zlib

from hereabouts.core.text import CJK_CHARACTERS

MAX_WORD_LENGTH = 16
MIN_MISSPELLED_WORD_LENGTH = 4
CJK_RUN_PATTERN = re.compile(f"[{CJK_CHARACTERS}]+")
WORD_PATTERN = re.compile(rf"[{CJK_CHARACTERS}]+|[^\s{CJK_CHARACTERS}]+")


def split_words(normalized_text: str) -> list[str]:
    """CJK text has no spaces, so its overlapping character pairs serve as words."""
    words: list[str] = []
    for word in WORD_PATTERN.findall(normalized_text):
        if CJK_RUN_PATTERN.match(word):
            words.extend(word[index : index + 2] for index in range(max(1, len(word) - 1)))
        else:
            words.append(word[:MAX_WORD_LENGTH])
    return words


def list_typo_variants(word: str) -> set[str]:
    if len(word) < MIN_MISSPELLED_WORD_LENGTH:
        return {word}
    return {word} | {word[:index] + word[index + 1 :] for index in range(len(word))}


def list_typo_lexemes(word: str) -> set[str]:
    """The "~" keeps a variant from matching as a prefix."""
    return {f"~{variant}" for variant in list_typo_variants(word) - {word}}


def get_title_lexeme(normalized_title: str) -> str:
    return f"={zlib.crc32(normalized_title.encode()):x}"


def get_cell_lexeme(level: int, cell: int) -> str:
    return f"@{level}.{cell:x}"


def list_title_lexemes(normalized_title: str) -> set[str]:
    lexemes = {get_title_lexeme(normalized_title)}
    lexemes.update("".join(CJK_RUN_PATTERN.findall(normalized_title)))
    for word in split_words(normalized_title):
        lexemes.update(word[:length] for length in range(1, len(word) + 1))
        lexemes.update(list_typo_lexemes(word))
    return lexemes


def list_misspelling_lexemes(word: str) -> set[str]:
    """The lexemes of which a title has at least one if it holds `word` with up to one typo."""
    if len(word) < MIN_MISSPELLED_WORD_LENGTH:
        return {word}
    return list_typo_variants(word) | list_typo_lexemes(word) | {f"~{word}"}
