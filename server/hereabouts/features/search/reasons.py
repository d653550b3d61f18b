"""Explains why a place answers a request."""

from dataclasses import replace
from functools import lru_cache

from hereabouts.core.schemas import ApiModel
from hereabouts.features.search import lexemes
from hereabouts.features.search.analysis import (
    DISTINCTIVE_WORD_WEIGHT,
    SUGGESTED_FACTOR,
    get_implied_weights,
    read_clause,
    split_clauses,
)
from hereabouts.features.search.ranking import ScoredPlace
from hereabouts.features.search.terms import Term
from hereabouts.features.search.vocabulary import PLACE_LEXICON, Concept, Lexicon
from hereabouts.models.places import Category

# A shorter clause is quoted together with the next.
MIN_EXCERPT_LENGTH = 20


class MatchReason(ApiModel):
    # The requested concepts that the place has, or else a parent concept that it has.
    labels: list[str]
    # The excerpt of the place's note that matches.
    note_excerpt: str | None
    # False for a place that is only similar, or has only part of what was requested.
    is_exact: bool
    # Whether `GET /search` lists the place for the same text.
    is_title_match: bool


def find_closest_parent(scored: ScoredPlace, terms: tuple[Term, ...]) -> Concept | None:
    closeness = {
        parent: value
        for term in terms
        for parent, value in term.parents.items()
        if scored.place.concept_weights.get(parent.id, 0) >= parent.min_weight
    }
    return max(closeness, key=closeness.__getitem__, default=None)


@lru_cache(maxsize=256)
def narrow_lexicon(term_ids: frozenset[str]) -> Lexicon:
    """Omits the patterns that say nothing about `term_ids`: they are half the cost of a clause."""
    patterns = tuple(
        (pattern, concept)
        for pattern, concept in PLACE_LEXICON.patterns
        if not term_ids.isdisjoint(get_implied_weights(concept))
    )
    return replace(PLACE_LEXICON, patterns=patterns)


def measure_clause(clause: str, category: Category, terms: list[Term]) -> float:
    lexicon = narrow_lexicon(frozenset(term.id for term in terms))
    evidence = [
        item
        for item in read_clause(clause, category, is_title=False, lexicon=lexicon)
        # A weaker item is a lone distinctive word, which is no reason to show.
        if item.weight > DISTINCTIVE_WORD_WEIGHT
    ]
    total = 0.0
    for term in terms:
        if term.is_literal:
            total += lexemes.list_stem_lexemes(term.text) <= lexemes.list_stem_lexemes(clause)
            continue
        total += max(
            (item.weight * get_implied_weights(item.concept).get(term.id, 0) for item in evidence),
            default=0,
        )
    return total


def find_excerpt(note: str, category: Category, terms: list[Term]) -> str | None:
    """Returns the clause with the strongest match of `terms`."""
    clauses = split_clauses(note)
    measures = [measure_clause(clause, category, terms) for clause in clauses]
    if max(measures, default=0) < SUGGESTED_FACTOR**2:
        return None
    index = measures.index(max(measures))
    start = 0
    for clause in clauses[:index]:
        start = note.index(clause, start) + len(clause)
    start = note.index(clauses[index], start)
    end = start + len(clauses[index])
    if end - start < MIN_EXCERPT_LENGTH and index + 1 < len(clauses):
        end = note.index(clauses[index + 1], end) + len(clauses[index + 1])
    return note[start:end]


def build_reason(
    scored: ScoredPlace, terms: tuple[Term, ...], note: str | None, *, is_title_match: bool
) -> MatchReason:
    shown_terms = scored.matched_terms
    if not shown_terms and (parent := find_closest_parent(scored, terms)):
        shown_terms = [Term(parent.id, parent)]
    excerpt = note and shown_terms and find_excerpt(note, scored.place.category, shown_terms)
    return MatchReason(
        labels=[term.label for term in shown_terms],
        note_excerpt=excerpt or None,
        is_exact=scored.is_exact,
        is_title_match=is_title_match,
    )
