"""A request's terms, in the form used for index searches and scoring."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from hereabouts.core.text import normalize_text, split_words
from hereabouts.features.search import lexemes
from hereabouts.features.search.lexemes import LexemeGroups
from hereabouts.features.search.vocabulary import CATEGORIES_BY_CONCEPT, CONCEPTS, Concept, Role
from hereabouts.models.places import Category

MAX_PARENT_DEPTH = 3
PARENT_DECAY = 0.6


def get_parent_closeness(concept: Concept, depth: int = MAX_PARENT_DEPTH) -> dict[Concept, float]:
    """The broader concepts: 1 for a direct parent, less for a generic or a remoter one."""
    closeness: dict[Concept, float] = {}
    for parent in map(CONCEPTS.__getitem__, concept.implies if depth else ()):
        # A generic parent such as "indoor" must not match as a substitute for "cinema".
        if parent.is_kind or not concept.is_kind:
            for ancestor, value in get_parent_closeness(parent, depth - 1).items():
                closeness[ancestor] = max(closeness.get(ancestor, 0), value * PARENT_DECAY)
            closeness[parent] = PARENT_DECAY if parent.role == Role.GENERIC else 1
    return closeness


@dataclass(frozen=True, eq=False)
class Term:
    """A concept ("sushi"), an example of one ("nigiri"), or a word that the vocabulary lacks."""

    # The request's normalized words.
    text: str
    concept: Concept | None = None
    # Whether a place's text must have the words themselves.
    is_literal: bool = False
    # For a word that may be a misspelled or unfinished name.
    is_fuzzy: bool = False
    # For the whole title of an existing place.
    title: str | None = None
    # Terms that share a group are alternatives: "coffee or parks".
    group: int = 0
    # For a broad kind that only qualifies another: the view of "breakfast with a view".
    is_setting: bool = False

    @property
    def id(self) -> str:
        return self.concept.id if self.concept and not self.is_literal else self.text

    @property
    def label(self) -> str:
        if self.concept and not self.is_literal:
            return self.concept.label
        return self.title or self.text.capitalize()

    @cached_property
    def role(self) -> Role | None:
        if self.concept is None:
            return None
        return Role.SPECIFIC if self.is_literal else self.concept.role

    @cached_property
    def is_kind(self) -> bool:
        return self.concept is not None and self.concept.is_kind

    @property
    def is_keyword(self) -> bool:
        return self.concept is None and self.title is None

    @cached_property
    def category(self) -> Category | None:
        return CATEGORIES_BY_CONCEPT[self.concept] if self.concept else None

    @cached_property
    def parents(self) -> dict[Concept, float]:
        if self.concept is None:
            return {}
        closeness = get_parent_closeness(self.concept)
        if not self.is_literal:
            return closeness
        return {key: value * PARENT_DECAY for key, value in closeness.items()} | {self.concept: 1}

    def list_lexeme_groups(self, *, is_strong: bool = False) -> LexemeGroups:
        if self.concept and not self.is_literal:
            return [[lexemes.get_concept_lexeme(self.concept.id, is_strong=is_strong)]]
        if self.title:
            return [[lexemes.get_title_lexeme(normalize_text(self.title))]]
        words = split_words(self.text)
        stemmed_words = [word for word in words if lexemes.list_stem_lexemes(word)]
        if not stemmed_words:
            return [[word] for word in words]
        return [
            lexemes.list_stem_lexemes(word)
            | (lexemes.list_misspelling_lexemes(word) if self.is_fuzzy else set())
            for word in stemmed_words
        ]


def format_exclusion_query(terms: Sequence[Term]) -> str | None:
    """As `tsquery` text: the places that clearly have any of `terms`."""
    queries = (lexemes.format_query(term.list_lexeme_groups(is_strong=True)) for term in terms)
    return " | ".join(f"({query})" for query in queries) or None
