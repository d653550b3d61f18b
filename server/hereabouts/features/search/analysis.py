"""Derives a place's concept weights from its title, category and note."""

import math
import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

from hereabouts.core.text import WORD_PATTERN, normalize_text
from hereabouts.features.search.matching import (
    CLAUSE_BREAK,
    WORDS_BY_SYMBOL,
    Mention,
    find_pattern_mentions,
    find_phrase_mentions,
)
from hereabouts.features.search.vocabulary import (
    CATEGORIES_BY_CONCEPT,
    CONCEPTS,
    CONCEPTS_BY_DISTINCTIVE_WORD,
    PLACE_LEXICON,
    Concept,
    Lexicon,
    Usage,
)
from hereabouts.models.places import Category

NOTE_WEIGHT = 0.9
WEIGHTS_BY_USAGE = {Usage.NAME: 1, Usage.EXAMPLE: 0.95, Usage.HINT: 0.5}
# Lowers "paloma" in "Churrería La Paloma": many dishes and drinks are also names.
TITLE_EXAMPLE_WEIGHT = 0.8
# Lowers "korean" in "Korean War memorial", where it does not name a restaurant.
WRONG_CATEGORY_FACTOR = 0.35
# Lowers "museum" in "Bakery behind the museum", where it names a landmark nearby.
LANDMARK_FACTOR = 0.35
# Lowers "sunset" in "Sunset Espresso", where it is part of a name.
MODIFIER_FACTOR = 0.55
# The weight of "quiet" in "never noisy".
OPPOSITE_FACTOR = 0.8
IMPLIED_FACTOR = 0.85
SUGGESTED_FACTOR = 0.5
MAX_PROPAGATION_DEPTH = 3
# The minimum weight of the concepts that a category implies.
CATEGORY_WEIGHT = 0.8
DEFAULT_CONCEPT_IDS = {Category.FOOD: "meal", Category.CAFE: "coffee"}
# A concept below this weight is removed if a stated concept excludes it.
STATED_WEIGHT = 0.7
# Each further mention adds this share of its weight, up to the bonus.
REPETITION_FACTOR = 0.08
MAX_REPETITION_BONUS = 0.15
MIN_HINT_WEIGHT = 0.4
MAX_MERGED_HINT_WEIGHT = 0.65
MIN_STORED_WEIGHT = 0.25
# Too low for a match. It orders the places that are offered when nothing matches.
DISTINCTIVE_WORD_WEIGHT = 0.28

CLAUSE_SEPARATOR_PATTERN = re.compile(r"[.,;:!?]+(?=\s|$)|[()\n。、，！？]|\s[-–—]+\s|—")
SYMBOL_TABLE = str.maketrans({symbol: f" {word} " for symbol, word in WORDS_BY_SYMBOL.items()})
FRACTION_PATTERN = re.compile(r"(?<=\d)[.,:]\d\d(?!\d)")
# A negator's scope is three words, and extends across "or".
NEGATION_PATTERN = re.compile(
    r"\b(?:no|not|never|without|dont|doesnt|isnt|arent|cant|cannot|wont|nor|nothing|zero"
    r"|didnt|wasnt|couldnt|wouldnt|nowhere|hardly any|barely any|forget about"
    r"|too [a-z]+ (?:for|to)"
    r"|(?:bad|terrible|useless|hopeless|unsafe|dangerous|awful) (?:for|to|with))"
    r"(?: an?| at all| much| here)?"
    r"(?: (?!but\b|just\b|only\b|and\b)[a-z]+){0,2}(?: (?:[a-z]+ )?or)?$"
)
DENIAL_PATTERN = re.compile(r"\b(?:no|without|(?:dont|doesnt) (?:do|have|serve|sell)) [a-z]+")
PROHIBITION_PATTERN = re.compile(
    r"(?:(?:is|are|was|were) )?(?:(?:not|isnt|arent) (?:allowed|permitted|welcome)|banned|forbidden"
    r"|strictly [a-z]+|prohibited|unsafe|dangerous|useless|terrible|awful|patchy|spotty|flaky"
    r"|nonexistent|broken"
    r"|(?:never|doesnt|dont|barely|rarely) (?:works?|reach)"
    r"|must stay (?:out|outside|home)|discouraged"
    r"|frowned (?:on|upon))\b"
)
LANDMARK_PATTERN = re.compile(
    r"\b(?:behind|opposite|near|beside|next to|next door to|outside|by|past|from|facing|under"
    r"|above|below|overlooking|overlooks|views? (?:of|over)|in front of|former|converted|was"
    r"|used to be|once|after|before|like|than) (?:(?:the|an?)(?: [a-z]+)?|old)$"
    r"|\b(?:former|converted)(?: [a-z]+)?$"
)


@dataclass(frozen=True, slots=True)
class Evidence:
    concept: Concept
    # Negative where the text denies the concept.
    weight: float


def split_clauses(text: str) -> list[str]:
    return [clause.strip() for clause in CLAUSE_SEPARATOR_PATTERN.split(text) if clause.strip()]


def split_clause_words(clause: str) -> list[str]:
    expanded_clause = FRACTION_PATTERN.sub("", clause).translate(SYMBOL_TABLE)
    return WORD_PATTERN.findall(normalize_text(expanded_clause))


def remove_denials(text: str) -> str:
    """Returns the normalized words outside any negator's scope, as in "don't do motorbikes"."""
    return " ".join(DENIAL_PATTERN.sub("", normalize_text(item)) for item in split_clauses(text))


def is_modifier(concept: Concept, mention: Mention, mentions: list[Mention]) -> bool:
    """Whether a kind of another category follows directly, as in "Garden Cafe"."""
    return any(
        other.start == mention.end
        and usage == Usage.NAME
        and CATEGORIES_BY_CONCEPT[head] in (Category.FOOD, Category.CAFE)
        and CATEGORIES_BY_CONCEPT[concept] not in (Category.FOOD, Category.CAFE, None)
        for other in mentions
        for head, usage in other.senses
    )


def read_clause(
    clause: str, category: Category, *, is_title: bool, lexicon: Lexicon = PLACE_LEXICON
) -> Iterator[Evidence]:
    words = split_clause_words(clause)
    mentions = find_phrase_mentions(words, lexicon)
    # A phrase such as "no charge" consumes its negator, and a concept ends a negator's scope.
    unread_words = list(words)
    is_negated = False
    for mention in mentions:
        previous_text = " ".join(unread_words[max(0, mention.start - 5) : mention.start])
        is_negated = bool(
            NEGATION_PATTERN.search(previous_text)
            or PROHIBITION_PATTERN.match(" ".join(words[mention.end :]))
            or (is_negated and previous_text.endswith(f"{CLAUSE_BREAK} or"))
        )
        unread_words[mention.start : mention.end] = [CLAUSE_BREAK] * (mention.end - mention.start)
        for concept, usage in mention.senses:
            weight = WEIGHTS_BY_USAGE[usage] * (1 if is_title else NOTE_WEIGHT)
            if is_title and usage == Usage.EXAMPLE:
                weight = TITLE_EXAMPLE_WEIGHT
            # Negators in a title are ignored, as in "No Name Bar".
            if is_negated and not (is_title and concept.is_kind):
                if usage == Usage.NAME:
                    yield Evidence(concept, -1)
                if concept.opposite and usage != Usage.EXAMPLE:
                    yield Evidence(CONCEPTS[concept.opposite], weight * OPPOSITE_FACTOR)
                continue
            if concept.is_kind and CATEGORIES_BY_CONCEPT[concept] != category:
                if LANDMARK_PATTERN.search(previous_text):
                    weight *= LANDMARK_FACTOR
                elif is_title and is_modifier(concept, mention, mentions):
                    weight *= MODIFIER_FACTOR
            yield Evidence(concept, weight)
    for word in unread_words:
        if word in CONCEPTS_BY_DISTINCTIVE_WORD:
            yield Evidence(CONCEPTS_BY_DISTINCTIVE_WORD[word], DISTINCTIVE_WORD_WEIGHT)
    for mention in find_pattern_mentions(words, lexicon):
        yield Evidence(mention.senses[0][0], 1 if is_title else NOTE_WEIGHT)


@cache
def get_implied_weights(concept: Concept, depth: int = MAX_PROPAGATION_DEPTH) -> dict[str, float]:
    """Returns `concept` with weight 1, and the concepts that it implies."""
    weights = {concept.id: 1.0}
    links = ((concept.implies, IMPLIED_FACTOR), (concept.suggests, SUGGESTED_FACTOR))
    for concept_ids, factor in links if depth else ():
        for concept_id in concept_ids:
            for key, weight in get_implied_weights(CONCEPTS[concept_id], depth - 1).items():
                weights[key] = max(weights.get(key, 0), weight * factor)
    return weights


def list_stated_weights(evidence: list[Evidence], category: Category) -> dict[Concept, list[float]]:
    """A stated dish implies the food category, so that a cuisine next to it gets full weight."""
    categories = {category} | {
        CATEGORIES_BY_CONCEPT[item.concept]
        for item in evidence
        if item.weight >= STATED_WEIGHT
        and item.concept.is_kind
        and category in item.concept.categories
        and category in (Category.HIDDEN, Category.OTHER)
    }
    weights = defaultdict(list)
    for item in evidence:
        if item.weight > 0:
            is_plausible = not item.concept.categories.isdisjoint(categories)
            weights[item.concept].append(
                item.weight * (1 if is_plausible else WRONG_CATEGORY_FACTOR)
            )
    return {concept: merge_hints(values) for concept, values in weights.items()}


def merge_hints(weights: list[float]) -> list[float]:
    """Combines weak evidence, such as "rods" and "bait", into a higher weight."""
    hints = [weight for weight in weights if MIN_HINT_WEIGHT <= weight < STATED_WEIGHT]
    others = [weight for weight in weights if weight not in hints]
    merged = 1 - math.prod(1 - weight for weight in hints)
    return [*others, min(merged, MAX_MERGED_HINT_WEIGHT)] if len(hints) > 1 else weights


def combine_weights(weights: list[float]) -> float:
    strongest = max(weights)
    return strongest + min(MAX_REPETITION_BONUS, REPETITION_FACTOR * (sum(weights) - strongest))


@cache
def list_category_weights(category: Category) -> dict[str, float]:
    if category == Category.OTHER:
        return {}
    weights = {
        key: weight * CATEGORY_WEIGHT
        for key, weight in get_implied_weights(CONCEPTS[category]).items()
    }
    if default_id := DEFAULT_CONCEPT_IDS.get(category):
        weights[default_id] = CATEGORY_WEIGHT * IMPLIED_FACTOR
    return weights | {category: 1}


def calculate_concept_weights(title: str, category: Category, note: str | None) -> dict[str, int]:
    """In percent. Repeated evidence takes a weight slightly over 100."""
    evidence = [
        item
        for text, is_title in ((title, True), (note or "", False))
        for clause in split_clauses(text)
        for item in read_clause(clause, category, is_title=is_title)
    ]
    stated = list_stated_weights(evidence, category)
    # A closed factory is still a sight, but a closed restaurant matches nothing.
    if CONCEPTS["closed"] in stated and category in DEFAULT_CONCEPT_IDS:
        return {"closed": 100}
    sources = defaultdict(list, {key: [w] for key, w in list_category_weights(category).items()})
    for concept, stated_weights in stated.items():
        for key, factor in get_implied_weights(concept).items():
            sources[key].extend(weight * factor for weight in stated_weights)
    weights = {key: combine_weights(values) for key, values in sources.items()}

    strong_ids = {key for key, values in sources.items() if max(values) >= STATED_WEIGHT}
    for concept in map(CONCEPTS.__getitem__, strong_ids):
        for key in set(concept.excludes) - strong_ids:
            weights[key] = min(0, weights.get(key, 0))
        if concept.opposite and concept.opposite not in strong_ids:
            weights[concept.opposite] = -SUGGESTED_FACTOR
    for item in evidence:
        is_also_stated = max(stated.get(item.concept, [0])) >= STATED_WEIGHT
        is_own_kind = item.concept.id in (category, DEFAULT_CONCEPT_IDS.get(category))
        if item.weight < 0 and not (is_also_stated or is_own_kind):
            weights[item.concept.id] = item.weight
    return {
        str(key): round(100 * weight)
        for key, weight in weights.items()
        if abs(weight) >= MIN_STORED_WEIGHT
    }
