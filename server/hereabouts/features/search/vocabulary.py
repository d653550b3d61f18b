"""Loads `concepts/*.toml`. `docs/rules/search.md` describes their keys."""

import hashlib
import re
import tomllib
from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from importlib.resources import files
from typing import Any

from hereabouts.models.places import Category

# Keeps "parking" and "pudding" from giving "parkers" and "pudders".
MAX_UNINFLECTED_LENGTH = 7


class Role(StrEnum):
    # A kind of place, dish or activity: "sushi".
    SPECIFIC = "specific"
    # A broad kind: "food".
    GENERIC = "generic"
    # A property of any kind of place: "cheap".
    ATTRIBUTE = "attribute"
    # A circumstance that affects the order and is never required: "tonight".
    CONTEXT = "context"


class Usage(StrEnum):
    """How a phrase relates to its concept. The values are the keys in the files."""

    NAME = "names"
    REQUEST = "requests"
    EXAMPLE = "examples"
    HINT = "hints"


@dataclass(frozen=True, eq=False)
class Concept:
    id: str
    label: str
    role: Role
    # The categories of the places in whose text a phrase means this concept.
    categories: frozenset[Category]
    implies: tuple[str, ...]
    suggests: tuple[str, ...]
    excludes: tuple[str, ...]
    opposite: str | None

    @property
    def is_kind(self) -> bool:
        return self.role in (Role.SPECIFIC, Role.GENERIC)

    @property
    def min_weight(self) -> int:
        """The weight, in percent, from which a place counts as having this concept."""
        return 50 if self.role == Role.SPECIFIC else 38


Sense = tuple[Concept, Usage]


@dataclass(frozen=True)
class Lexicon:
    """The phrases that one kind of text uses. An idiom is a phrase without a sense."""

    senses_by_phrase: dict[str, tuple[Sense, ...]]
    # Every run of words with which a longer phrase starts.
    phrase_starts: frozenset[str]
    patterns: tuple[tuple[re.Pattern[str], Concept], ...]


def split_list(text: str) -> tuple[str, ...]:
    return tuple(" ".join(item.split()) for item in text.split(",") if item.strip())


def pluralize_phrase(phrase: str) -> str:
    if phrase.endswith(("ss", "ch", "sh", "x")):
        return f"{phrase}es"
    if phrase.endswith(("s", "ed")) or len(phrase) <= 2:
        return phrase
    return re.sub(r"(?<=[^aeiou])y$", "ie", phrase) + "s"


def list_variants(phrase: str) -> set[str]:
    """The plural, a pair of words written as one ("icecream"), and "snorkelers"."""
    spellings = {phrase}
    if " " not in phrase and len(phrase) > MAX_UNINFLECTED_LENGTH and phrase.endswith("ing"):
        spellings.add(f"{phrase.removesuffix('ing')}ers")
    if len(words := phrase.split()) == 2 and min(map(len, words)) >= 3:
        spellings.add("".join(words))
    return spellings | {pluralize_phrase(spelling) for spelling in spellings}


SOURCES = [
    path.read_text("utf-8")
    for path in sorted(files(__package__).joinpath("concepts").iterdir(), key=lambda p: p.name)
]
VOCABULARY_HASH = hashlib.sha256("".join(SOURCES).encode()).hexdigest()[:8]
DOCUMENTS = [tomllib.loads(source) for source in SOURCES]
# A file's `role` and `categories` are the defaults of its concepts.
DEFINITIONS: dict[str, dict[str, Any]] = {
    concept_id: document | definition
    for document in DOCUMENTS
    for concept_id, definition in document.get("concepts", {}).items()
}


def build_concept(concept_id: str, definition: dict[str, Any]) -> Concept:
    categories = split_list(definition.get("categories", "")) or Category
    return Concept(
        id=concept_id,
        label=definition.get("label", concept_id.replace("_", " ").capitalize()),
        role=Role(definition["role"]),
        categories=frozenset(map(Category, categories)),
        implies=split_list(definition.get("implies", "")),
        suggests=split_list(definition.get("suggests", "")),
        excludes=split_list(definition.get("excludes", "")),
        opposite=definition.get("opposite"),
    )


CONCEPTS = {key: build_concept(key, definition) for key, definition in DEFINITIONS.items()}


def find_category(concept: Concept) -> Category | None:
    """The category that a request for `concept` reports: its own, or its first parent's."""
    if name := DEFINITIONS[concept.id].get("category"):
        return Category(name)
    if concept.id in Category.__members__.values():
        return Category(concept.id)
    parents = [CONCEPTS[key] for key in concept.implies if CONCEPTS[key].is_kind]
    return find_category(parents[0]) if parents else None


CATEGORIES_BY_CONCEPT = {concept: find_category(concept) for concept in CONCEPTS.values()}


def list_phrases(usages: tuple[Usage, ...]) -> Iterator[tuple[str, Sense]]:
    for concept_id, definition in DEFINITIONS.items():
        for usage in usages:
            for phrase in split_list(definition.get(usage, "")):
                yield phrase, (CONCEPTS[concept_id], usage)


def build_lexicon(usages: tuple[Usage, ...], *, text_kind: str) -> Lexicon:
    idioms: dict[str, tuple[Sense, ...]] = {
        phrase: ()
        for document in DOCUMENTS
        for key in ("idioms", f"{text_kind}_idioms")
        for phrase in split_list(document.get(key, ""))
    }
    written: dict[str, tuple[Sense, ...]] = {}
    for phrase, sense in list_phrases(usages):
        written[phrase] = (*written.get(phrase, ()), sense)
    written |= idioms
    variants = {
        variant: senses for phrase, senses in written.items() for variant in list_variants(phrase)
    }
    return Lexicon(
        # A listed phrase takes precedence over a variant: "blues" is not the plural of "blue".
        senses_by_phrase=variants | written,
        phrase_starts=frozenset(
            phrase[: space.start()] for phrase in written for space in re.finditer(" ", phrase)
        ),
        patterns=tuple(
            (re.compile(rf"(?<!\S)(?:{definition[key]})(?!\S)"), CONCEPTS[concept_id])
            for concept_id, definition in DEFINITIONS.items()
            for key in ("pattern", f"{text_kind}_pattern")
            if key in definition
        ),
    )


PLACE_LEXICON = build_lexicon((Usage.NAME, Usage.EXAMPLE, Usage.HINT), text_kind="place")
REQUEST_LEXICON = build_lexicon((Usage.NAME, Usage.REQUEST, Usage.EXAMPLE), text_kind="request")
