"""Loads `concepts/*.toml`. `docs/rules/search.md` describes their keys."""

import hashlib
import re
import tomllib
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from functools import cached_property
from importlib.resources import files
from typing import Any

from hereabouts.models.places import Category

# Keeps "parking" and "pudding" from giving "parkers" and "pudders".
MAX_UNINFLECTED_LENGTH = 7
MIN_DISTINCTIVE_LENGTH = 5
WORD_START = r"(?<!\S)"
# The first words of phrases that hold their own negation: "no meat".
NEGATORS = frozenset({"no", "not", "without", "dont", "doesnt", "cant", "nothing", "zero"})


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

    @cached_property
    def is_kind(self) -> bool:
        return self.role in (Role.SPECIFIC, Role.GENERIC)

    @cached_property
    def min_weight(self) -> int:
        """The weight, in percent, from which a place counts as having this concept."""
        return 52 if self.role == Role.SPECIFIC else 38


Sense = tuple[Concept, Usage]


@dataclass(frozen=True)
class Lexicon:
    """The phrases that one kind of text uses. An idiom is a phrase without a sense."""

    # The keys are from `get_phrase_key`.
    senses_by_phrase: dict[str, tuple[Sense, ...]]
    # Every run of words with which a longer phrase starts.
    phrase_starts: frozenset[str]
    patterns: tuple[tuple[re.Pattern[str], Concept], ...]

    @cached_property
    def any_pattern(self) -> re.Pattern[str]:
        """Matches where one of `patterns` does, in a single pass."""
        sources = (pattern.pattern.removeprefix(WORD_START) for pattern, _ in self.patterns)
        return re.compile(f"{WORD_START}(?:{'|'.join(sources)})")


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
# Inside a phrase, "watched my team" is read as "watch the team".
BASE_FORMS = {
    form: forms.split()[0]
    for document in DOCUMENTS
    for forms in split_list(document.get("word_forms", ""))
    for form in forms.split()
}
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


def get_first_base_form(word: str) -> str:
    """A leading determiner is significant: "the game" is not "a game"."""
    base_form = BASE_FORMS.get(word, word)
    return word if base_form == "the" else base_form


def get_phrase_key(phrase: str) -> str:
    """The form under which a `Lexicon` lists `phrase`."""
    first_word, *other_words = phrase.split(" ")
    if not other_words:
        return phrase
    return " ".join([get_first_base_form(first_word), *(BASE_FORMS.get(w, w) for w in other_words)])


def list_head_senses(key: str, senses_by_phrase: dict[str, tuple[Sense, ...]]) -> tuple[Sense, ...]:
    """The broad kind that an attribute's phrase ends in: "light lunch" is healthy, and a meal."""
    modifier, _, head = key.partition(" ")
    if " " in head or modifier in NEGATORS:
        return ()
    if any(
        concept.role != Role.ATTRIBUTE or usage == Usage.HINT
        for concept, usage in senses_by_phrase[key]
    ):
        return ()
    return tuple(
        (concept, usage)
        for concept, usage in senses_by_phrase.get(head, ())
        if concept.role == Role.GENERIC and usage in (Usage.NAME, Usage.REQUEST)
    )


def build_lexicon(usages: tuple[Usage, ...], *, text_kind: str) -> Lexicon:
    idioms = [
        phrase
        for document in DOCUMENTS
        for key in ("idioms", f"{text_kind}_idioms")
        for phrase in split_list(document.get(key, ""))
    ]
    phrases = list(list_phrases(usages))
    written: dict[str, tuple[Sense, ...]] = {}
    for phrase, sense in phrases:
        senses = written.get(key := get_phrase_key(phrase), ())
        written[key] = senses if sense[0] in dict(senses) else (*senses, sense)
    written |= {key: senses + list_head_senses(key, written) for key, senses in written.items()}
    written |= {get_phrase_key(phrase): () for phrase in idioms}
    variants = {
        get_phrase_key(variant): written[get_phrase_key(phrase)]
        for phrase in (*dict(phrases), *idioms)
        for variant in list_variants(phrase)
    }
    return Lexicon(
        # A listed phrase takes precedence over a variant: "blues" is not the plural of "blue".
        senses_by_phrase=variants | written,
        phrase_starts=frozenset(
            key[: space.start()] for key in written for space in re.finditer(" ", key)
        ),
        patterns=tuple(
            (re.compile(rf"{WORD_START}(?:{definition[key]})(?!\S)"), CONCEPTS[concept_id])
            for concept_id, definition in DEFINITIONS.items()
            for key in ("pattern", f"{text_kind}_pattern")
            if key in definition
        ),
    )


def find_distinctive_words() -> dict[str, Concept]:
    """The words that recur in one specific concept's phrases, and occur in no other's: "chewy"."""
    concepts_by_word: defaultdict[str, list[Concept]] = defaultdict(list)
    for phrase, (concept, _) in list_phrases(tuple(Usage)):
        for word in phrase.split():
            concepts_by_word[word].append(concept)
    return {
        word: concept
        for word, (concept, *others) in concepts_by_word.items()
        if set(others) == {concept}
        and concept.role == Role.SPECIFIC
        and len(word) >= MIN_DISTINCTIVE_LENGTH
        and word not in PLACE_LEXICON.senses_by_phrase
        and word not in BASE_FORMS
    }


PLACE_LEXICON = build_lexicon((Usage.NAME, Usage.EXAMPLE, Usage.HINT), text_kind="place")
REQUEST_LEXICON = build_lexicon((Usage.NAME, Usage.REQUEST, Usage.EXAMPLE), text_kind="request")
CONCEPTS_BY_DISTINCTIVE_WORD = find_distinctive_words()
