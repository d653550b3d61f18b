"""Scores places against a request's terms."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from hereabouts.features.search.analysis import DEFAULT_CONCEPT_IDS, IMPLIED_FACTOR
from hereabouts.features.search.lexemes import STRONG_WEIGHT, LexemeGroups
from hereabouts.features.search.retrieval import IndexedPlace
from hereabouts.features.search.terms import Term
from hereabouts.features.search.vocabulary import Role

WEIGHTS_BY_ROLE = {
    Role.SPECIFIC: 1.2,
    Role.ATTRIBUTE: 1,
    Role.GENERIC: 0.7,
    Role.CONTEXT: 0.3,
    # A word that the vocabulary lacks.
    None: 0.3,
}
PARENT_BONUS = 0.2
TITLE_BONUS = 0.3
# For a meal or a coffee in its own category: a restaurant, not a class that cooks the dish.
CATEGORY_BONUS = 0.1
# For a request that names no kind: on a rainy day, a museum before an office.
ACTIVITY_BONUS = 0.15
MIN_COVERAGE_FACTOR = 0.4
# The score factors of a place that is only related to the requested kind, and of any other.
RELATED_KIND_FACTOR = 0.3
OTHER_KIND_FACTOR = 0.05
IDF_SCALE = 0.15
MAX_IDF = 1.5
# From this weight, a place is left out by a request that excludes the concept.
EXCLUDED_WEIGHT = 0.6


@dataclass(frozen=True)
class Criteria:
    terms: tuple[Term, ...] = ()
    excluded_terms: tuple[Term, ...] = ()

    @cached_property
    def literal_terms(self) -> list[Term]:
        return [term for term in (*self.terms, *self.excluded_terms) if term.is_literal]

    @property
    def checks(self) -> list[LexemeGroups]:
        """The checks that each place must be retrieved with, in this order, before scoring."""
        return [term.list_lexeme_groups() for term in self.literal_terms]

    @cached_property
    def required_terms(self) -> list[Term]:
        """Circumstances and unknown words are required only if there are no other terms."""
        for roles in ((Role.SPECIFIC, Role.GENERIC, Role.ATTRIBUTE), (None,), (Role.CONTEXT,)):
            if terms := [term for term in self.terms if term.role in roles]:
                return terms
        return []

    def get_weight(self, place: IndexedPlace, term: Term) -> float:
        weight = place.concept_weights.get(term.concept.id, 0) / 100 if term.concept else 1
        if not term.is_literal:
            return weight
        has_words = place.check_results[self.literal_terms.index(term)]
        return min(1, max(0, weight) / IMPLIED_FACTOR) if has_words else 0

    def has_term(self, place: IndexedPlace, term: Term) -> bool:
        min_weight = term.concept.min_weight if term.concept else 100
        return round(100 * self.get_weight(place, term)) >= min_weight

    def is_excluded(self, place: IndexedPlace) -> bool:
        return any(self.get_weight(place, term) >= EXCLUDED_WEIGHT for term in self.excluded_terms)

    def is_strong_match(self, place: IndexedPlace) -> bool:
        terms = self.required_terms
        groups = {t.group for t in terms if 100 * self.get_weight(place, t) >= STRONG_WEIGHT}
        return groups == {term.group for term in terms}

    def is_exact_match(self, place: IndexedPlace) -> bool:
        terms = self.required_terms
        groups = {term.group for term in terms if self.has_term(place, term)}
        return groups == {term.group for term in terms} and not self.is_excluded(place)


@dataclass(frozen=True, slots=True)
class ScoredPlace:
    place: IndexedPlace
    score: float
    matched_terms: list[Term]
    # Whether it has a term of every required group.
    is_exact: bool


def get_parent_weight(place: IndexedPlace, term: Term) -> float:
    """Negative if the place denies a parent concept, as a steakhouse does for "vegan"."""
    weights = [
        closeness * weight
        for parent, closeness in term.parents.items()
        if (weight := place.concept_weights.get(parent.id))
    ]
    return (min(weights) if weights and min(weights) < 0 else max(weights, default=0)) / 100


def has_parent(place: IndexedPlace, term: Term) -> bool:
    weights = place.concept_weights
    return any(weights.get(parent.id, 0) >= parent.min_weight for parent in term.parents)


def calculate_importances(
    criteria: Criteria, matches: Sequence[Sequence[Term]]
) -> dict[Term, float]:
    """By role and inverse document frequency, which is taken from the retrieved places."""
    required_terms = criteria.required_terms
    importances = {}
    for term in criteria.terms:
        place_count = sum(term in matched_terms for matched_terms in matches)
        idf = min(MAX_IDF, 1 + IDF_SCALE * math.log((1 + len(matches)) / (1 + place_count)))
        is_promoted = term in required_terms and term.role in (None, Role.CONTEXT)
        importances[term] = idf * (1 if is_promoted else WEIGHTS_BY_ROLE[term.role])
    return importances


def score_places(
    places: Sequence[IndexedPlace], criteria: Criteria, *, normalized_text: str = ""
) -> list[ScoredPlace]:
    """Leaves out the excluded places. A score of 0 or less means that a place does not fit."""
    places = [place for place in places if not criteria.is_excluded(place)]
    matches = [[t for t in criteria.terms if criteria.has_term(place, t)] for place in places]
    importances = calculate_importances(criteria, matches)
    required_terms = criteria.required_terms
    groups = {term.group for term in required_terms}
    kinds = [term for term in criteria.terms if term.is_kind and not term.is_setting]
    is_open_ended = bool(criteria.terms) and not any(
        t.is_kind or t.category for t in criteria.terms
    )

    def score_place(place: IndexedPlace, matched_terms: list[Term]) -> ScoredPlace:
        parent_weights = {term: get_parent_weight(place, term) for term in criteria.terms}
        score = sum(criteria.get_weight(place, term) * value for term, value in importances.items())
        score += PARENT_BONUS * sum(parent_weights.values())
        if place.normalized_title and f" {place.normalized_title} " in f" {normalized_text} ":
            score += TITLE_BONUS
        if any(term.id == DEFAULT_CONCEPT_IDS.get(place.category) for term in matched_terms):
            score += CATEGORY_BONUS
        if is_open_ended and matched_terms:
            score += ACTIVITY_BONUS * place.concept_weights.get("activity", 0) / 100
        matched_groups = {term.group for term in matched_terms if term in required_terms}
        coverage = len(matched_groups) / len(groups) if groups else 1
        score *= MIN_COVERAGE_FACTOR + (1 - MIN_COVERAGE_FACTOR) * coverage
        has_trace = any(criteria.get_weight(place, term) > 0 for term in kinds)
        if kinds and not any(term in matched_terms for term in kinds):
            is_related = has_trace or any(parent_weights[term] > 0 for term in kinds)
            score *= RELATED_KIND_FACTOR if is_related else OTHER_KIND_FACTOR
        if not (matched_terms or has_trace or any(has_parent(place, t) for t in criteria.terms)):
            score = 0 if criteria.terms else 1
        for term in criteria.excluded_terms:
            score *= 1 - max(0, criteria.get_weight(place, term))
        return ScoredPlace(place, score, matched_terms, coverage == 1)

    return list(map(score_place, places, matches))
