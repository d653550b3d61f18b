from collections.abc import Sequence

from hereabouts.features.assistant.parser import filters, spelling, terms
from hereabouts.features.assistant.parser.cities import CityMention, read_unknown_city
from hereabouts.features.assistant.parser.duration import read_day_count
from hereabouts.features.assistant.parser.interpretation import ParsedRequest
from hereabouts.features.assistant.parser.sentence import Sentence
from hereabouts.features.assistant.vocabulary import patterns


def correct_spelling(sentence: Sentence) -> bool:
    """Returns whether a word changed."""
    typed_words = list(sentence.words)
    for index, word in enumerate(typed_words):
        # "George Street" is not a gorge.
        if spelling.is_unknown_word(word) and not patterns.NAMED_FEATURE.search(
            sentence.join(index + 1)
        ):
            sentence.words[index] = spelling.find_correction(word) or word
    return sentence.words != typed_words


def parse_request(
    request: Sentence,
    mention: CityMention | None = None,
    title_mentions: Sequence[terms.TermMention] = (),
) -> ParsedRequest:
    """The order matters: "New York" is read before "new", and "last 2 days" before "2 days".

    The words of `title_mentions` are already consumed in `request`.
    """
    sentence = Sentence(list(request.words), request.typed_words)
    if mention:
        sentence.mask(mention.word_range, patterns.CITY_MARK)
    has_corrections = correct_spelling(sentence)
    unknown_city_name = None if mention else read_unknown_city(sentence)
    all_words = list(sentence.words)
    concept_mentions = terms.find_concept_mentions(sentence)
    sentence.consume(patterns.IDIOM)
    is_unvisited = bool(sentence.consume(patterns.UNVISITED))
    scope = filters.read_scope(sentence)
    is_near_user = bool(sentence.consume(patterns.NEAR_USER))
    radius_m = filters.read_radius_m(sentence)
    max_age_hours = filters.read_max_age_hours(sentence)
    result_count = filters.read_result_count(sentence)
    day_count = read_day_count(sentence)
    mentions = terms.consume_concepts(
        sentence, concept_mentions, all_words, is_plan=bool(day_count)
    )
    mentions = terms.read_term_mentions(sentence, [*mentions, *title_mentions], all_words)
    requested_terms = terms.list_requested_terms(mentions, all_words)
    excluded_terms, excluded_categories = terms.list_exclusions(mentions, requested_terms)
    uncued_indexes = mention.word_range if mention and not mention.has_cue else ()
    return ParsedRequest(
        day_count=day_count,
        terms=tuple(requested_terms),
        excluded_terms=tuple(excluded_terms),
        excluded_categories=tuple(excluded_categories),
        is_exclusive=terms.is_exclusive_request(mentions, all_words),
        has_corrections=has_corrections,
        city=mention.city if mention else None,
        uncued_city_words=tuple(request.words[index] for index in uncued_indexes),
        unknown_city_name=unknown_city_name,
        scope=scope,
        is_unvisited=is_unvisited,
        is_near_user=is_near_user,
        radius_m=radius_m,
        max_age_hours=max_age_hours,
        result_count=result_count,
    )
