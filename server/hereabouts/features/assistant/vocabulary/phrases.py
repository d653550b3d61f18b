"""Helpers for vocabulary data. Every phrase is in `normalize_text` form."""

import re
from collections.abc import Iterable
from functools import cache
from importlib.resources import files


def split_phrases(text: str) -> frozenset[str]:
    return frozenset(" ".join(phrase.split()) for phrase in text.split(",") if phrase.strip())


def build_alternation(phrases: Iterable[str]) -> str:
    """A regular expression group that prefers the longest phrase."""
    return f"(?:{'|'.join(sorted(phrases, key=lambda phrase: (-len(phrase), phrase)))})"


def compile_patterns(*patterns: str) -> re.Pattern[str]:
    """Matches any of `patterns` on word boundaries."""
    return re.compile(rf"(?<!\S)(?:{'|'.join(patterns)})(?!\S)")


@cache
def load_english_words() -> frozenset[str]:
    """Common English words without proper nouns; see `english_words.LICENSE`."""
    return frozenset(files(__package__).joinpath("english_words.txt").read_text("utf-8").split())
