import re
from dataclasses import dataclass

from hereabouts.features.assistant.parser.sentence import CLAUSE_BREAK, Sentence, get_word_range
from hereabouts.features.assistant.vocabulary import patterns
from hereabouts.features.assistant.vocabulary.categories import (
    CATEGORIES_BY_PHRASE,
    WEAK_CATEGORIES_BY_PHRASE,
)
from hereabouts.models.places import Category

# Words that attach a new phrase, which a negation before them does not reach.
PREPOSITIONS = frozenset({"with", "near", "to"})


@dataclass(frozen=True)
class CategoryMention:
    phrase: str
    is_negated: bool

    @property
    def category(self) -> Category:
        return CATEGORIES_BY_PHRASE[self.phrase]

    @property
    def is_weak(self) -> bool:
        return self.phrase in WEAK_CATEGORIES_BY_PHRASE


def get_start_indexes(matches: list[re.Match[str]]) -> dict[int, re.Match[str]]:
    return {get_word_range(match).start: match for match in matches}


def list_category_mentions(sentence: Sentence) -> list[CategoryMention]:
    """Scans left to right. A negation lasts until its clause ends or an affirmation cancels it."""
    unread = Sentence(list(sentence.words), sentence.typed_words)
    categories = get_start_indexes(sentence.consume(patterns.CATEGORY))
    negations = get_start_indexes(sentence.consume(patterns.NEGATION))
    affirmations = get_start_indexes(sentence.consume(patterns.AFFIRMATION))
    mentions = []
    is_negated = has_negated_category = False
    for index, word in enumerate(sentence.words):
        if match := categories.get(index):
            next_text = unread.join(get_word_range(match).stop)
            is_negated_later = bool(patterns.NEGATION_AFTER_CATEGORY.search(next_text))
            if has_negated_category and next_text.split()[:1] in (["only"], ["instead"]):
                is_negated = False
            mentions.append(CategoryMention(match[0], is_negated or is_negated_later))
            has_negated_category = is_negated
        elif index in negations:
            is_negated, has_negated_category = True, False
        elif word == CLAUSE_BREAK:
            is_list = bool(patterns.LIST_CONTINUATION.search(unread.join(index)))
            is_negated = has_negated_category and is_negated and is_list
        elif (
            index in affirmations
            or (word in PREPOSITIONS and has_negated_category)
            or (word == "and" and not has_negated_category)
        ):
            is_negated = False
    return mentions


def read_categories(sentence: Sentence) -> tuple[list[CategoryMention], tuple[Category, ...]]:
    """The mentions of requested categories, and the excluded categories."""
    mentions = list_category_mentions(sentence)
    requested = [mention for mention in mentions if not mention.is_negated]
    requested = [mention for mention in requested if not mention.is_weak] or requested
    # "Food but no pizza" still asks for food.
    requested_categories = {mention.category for mention in requested}
    excluded = (
        mention.category
        for mention in mentions
        if mention.is_negated
        and mention.category not in requested_categories
        and not (mention.is_weak and requested)
    )
    return requested, tuple(dict.fromkeys(excluded))
