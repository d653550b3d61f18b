"""Parses a request's included and excluded terms."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from hereabouts.features.assistant.parser import spelling
from hereabouts.features.assistant.parser.word_sequence import (
    CLAUSE_BREAK,
    CONSUMED,
    WordSequence,
    get_word_range,
)
from hereabouts.features.assistant.vocabulary import patterns, words
from hereabouts.features.search.matching import Mention, find_pattern_mentions, find_phrase_mentions
from hereabouts.features.search.terms import Term
from hereabouts.features.search.vocabulary import CONCEPTS, NEGATORS, REQUEST_LEXICON, Role, Usage
from hereabouts.models.places import Category

MIN_FUZZY_WORD_LENGTH = 5
# Words that start a new phrase and end the scope of a preceding negation.
PREPOSITIONS = frozenset({"with", "near", "to", "for"})
SETTING_PREPOSITIONS = frozenset({"with", "near", "by", "in", "at", "on", "overlooking"})
LIST_WORDS = frozenset({"or", "nor", "and", "then", "plus", CLAUSE_BREAK})
# The everyday names of the categories. Excluding one excludes the category.
CATEGORY_CONCEPT_IDS = frozenset({*Category, "meal"})


@dataclass
class TermMention:
    span: range
    term: Term
    is_negated: bool = False


def find_concept_mentions(sequence: WordSequence) -> list[Mention]:
    """Consumes phrases that another step would misread, as it would "meet new people".

    A phrase that could be part of a duration, such as "24 hours", is left to that step first.
    """
    mentions = find_phrase_mentions(sequence.words, REQUEST_LEXICON)
    pattern_mentions = find_pattern_mentions(sequence.words, REQUEST_LEXICON)
    for mention in mentions:
        phrase = sequence.words[mention.start : mention.end]
        is_word_list = len(phrase) > 1 and all(map(str.isalpha, phrase))
        if mention.senses and is_word_list and phrase[-1] not in ("day", "days"):
            sequence.mask_words(range(mention.start, mention.end))
    return mentions + pattern_mentions


def list_mention_terms(mention: Mention, text: str) -> list[Term]:
    concepts = [concept for concept, usage in mention.senses if usage != Usage.EXAMPLE]
    if concepts or not mention.senses:
        return [Term(text, concept) for concept in concepts]
    kinds = [concept for concept, _ in mention.senses if concept.is_kind]
    return [Term(text, kinds[0], is_literal=True) if kinds else Term(text, mention.senses[0][0])]


def consume_concepts(
    sequence: WordSequence, mentions: Sequence[Mention], all_words: Sequence[str], *, is_plan: bool
) -> list[TermMention]:
    """Skips what other steps have read: "walk" in "5 min walk", and a plan's "24 hours"."""
    term_mentions = []
    for mention in mentions:
        phrase = all_words[mention.start : mention.end]
        is_consumed = set(sequence.words[mention.start : mention.end]) == {CONSUMED}
        is_duration = is_plan and phrase[0].isdigit() and phrase[-1].startswith("h")
        if not (is_consumed and (len(phrase) == 1 or is_duration)):
            span = range(mention.start, mention.end)
            terms = list_mention_terms(mention, " ".join(phrase))
            term_mentions += [TermMention(span, term) for term in terms]
    for mention in mentions:
        sequence.mask_words(range(mention.start, mention.end))
    return term_mentions


def list_keyword_mentions(sequence: WordSequence) -> Iterator[TermMention]:
    for index, word in enumerate(sequence.words):
        is_word = (word.isalpha() and len(word) > 1) or not word.isascii()
        if is_word and word not in words.FILLER_WORDS and word not in words.NUMBERS_BY_PHRASE:
            is_fuzzy = len(word) >= MIN_FUZZY_WORD_LENGTH and spelling.is_unknown_word(word)
            yield TermMention(range(index, index + 1), Term(word, None, True, is_fuzzy))


def mark_negations(
    mentions: Sequence[TermMention],
    unread: WordSequence,
    negations: set[int],
    affirmations: set[int],
) -> None:
    """Scans left to right. A negation lasts until its clause ends or an affirmation cancels it."""
    is_negated = has_negated_term = False
    for index, word in enumerate(unread.words):
        if current := [mention for mention in mentions if mention.span.start == index]:
            next_text = unread.join_words(current[0].span.stop)
            next_word = next_text.partition(" ")[0]
            if has_negated_term and next_word in ("only", "instead"):
                is_negated = False
            for mention in current:
                mention.is_negated = is_negated or bool(
                    patterns.NEGATION_AFTER_TERM.search(next_text)
                )
            has_negated_term = is_negated
            # "Not too expensive restaurants" still asks for restaurants.
            is_attribute = current[0].term.concept and not current[0].term.is_kind
            if is_attribute and next_word not in ("or", "nor"):
                is_negated = False
            # "No meat" is one phrase, whose negation continues in "no meat or fish".
            if next_word in ("or", "nor") and word in NEGATORS:
                is_negated = has_negated_term = True
        elif any(index in mention.span for mention in mentions):
            continue
        elif index in negations:
            is_negated, has_negated_term = True, False
        elif word == CLAUSE_BREAK:
            is_list = bool(patterns.LIST_CONTINUATION.search(unread.join_words(index)))
            is_negated = has_negated_term and is_negated and is_list
        elif (
            index in affirmations
            or (word in PREPOSITIONS and has_negated_term)
            or (word == "and" and not has_negated_term)
        ):
            is_negated = False


def read_term_mentions(
    sequence: WordSequence, mentions: list[TermMention], all_words: Sequence[str]
) -> list[TermMention]:
    """Adds the words that no step has read to `mentions`, and marks the negated ones."""
    negations = {
        get_word_range(match).start for match in sequence.consume_matches(patterns.NEGATION)
    }
    affirmations = {
        get_word_range(match).start for match in sequence.consume_matches(patterns.AFFIRMATION)
    }
    all_mentions = [*mentions, *list_keyword_mentions(sequence)]
    all_mentions.sort(key=lambda mention: mention.span.start)
    mark_negations(all_mentions, WordSequence(list(all_words), []), negations, affirmations)
    # "No Asian food" excludes the cuisine, and not food.
    modifier_ends = {
        m.span.stop for m in all_mentions if m.is_negated and m.term.role == Role.SPECIFIC
    }
    return [
        mention
        for mention in all_mentions
        if not (
            mention.span.start in modifier_ends
            and mention.term.role == Role.GENERIC
            and mention.is_negated
        )
    ]


def list_requested_terms(mentions: Sequence[TermMention], all_words: Sequence[str]) -> list[Term]:
    """Kinds in a list are alternatives: "coffee and parks". Any other terms must all hold."""
    terms: dict[str, Term] = {}
    previous: dict[bool, TermMention] = {}
    for mention in mentions:
        term = mention.term
        if mention.is_negated:
            opposite = term.concept and not term.is_literal and term.concept.opposite
            if not opposite or term.id in CATEGORY_CONCEPT_IDS:
                continue
            term = Term(f"not {term.text}", CONCEPTS[opposite])
        group, is_setting = len(terms), False
        if other := previous.get(term.is_kind):
            gap = all_words[other.span.stop : mention.span.start]
            if "or" in gap or (term.is_kind and not LIST_WORDS.isdisjoint(gap)):
                group = other.term.group
            elif term.role == Role.GENERIC:
                is_setting = not SETTING_PREPOSITIONS.isdisjoint(gap)
        term = terms.setdefault(term.id, replace(term, group=group, is_setting=is_setting))
        previous[term.is_kind] = TermMention(mention.span, term)
    return list(terms.values())


def list_exclusions(
    mentions: Sequence[TermMention], requested_terms: Sequence[Term], *, is_plan: bool
) -> tuple[list[Term], list[Category]]:
    """A category for "no cafes"; a term for "no parks", and for "sushi, no restaurants".

    As the rejected alternative of a search, "coffee" means cafes: "food rather than coffee".
    """
    requested_ids = {term.id for term in requested_terms}
    requested_categories = {term.category for term in requested_terms if term.is_kind}
    terms: dict[str, Term] = {}
    categories: dict[Category, None] = {}
    for term in (mention.term for mention in mentions if mention.is_negated):
        is_alternative = term.id == "coffee" and requested_categories and not is_plan
        category = term.category if term.id in CATEGORY_CONCEPT_IDS or is_alternative else None
        if category and category not in requested_categories:
            categories[category] = None
        elif term.id not in requested_ids and term.role != Role.CONTEXT:
            terms[term.id] = term
    return list(terms.values()), list(categories)


def is_exclusive_request(mentions: Sequence[TermMention], all_words: Sequence[str]) -> bool:
    return any(
        "only" in all_words[mention.span.stop : mention.span.stop + 1]
        or patterns.ONLY_BEFORE_TERM.search(" ".join(all_words[: mention.span.start]))
        for mention in mentions
        if mention.term.is_kind and not mention.is_negated
    )
