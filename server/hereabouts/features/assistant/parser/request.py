from collections.abc import Sequence

from hereabouts.features.assistant.parser import filters, spelling, terms
from hereabouts.features.assistant.parser.cities import CityMention, read_unknown_city
from hereabouts.features.assistant.parser.duration import is_outing, read_day_count
from hereabouts.features.assistant.parser.interpretation import ParsedRequest
from hereabouts.features.assistant.parser.word_sequence import WordSequence
from hereabouts.features.assistant.vocabulary import patterns


def correct_spelling(sequence: WordSequence) -> bool:
    """Returns whether a word changed."""
    typed_words = list(sequence.words)
    for index, word in enumerate(typed_words):
        # "George Street" is not a gorge.
        if spelling.is_unknown_word(word) and not patterns.NAMED_FEATURE.search(
            sequence.join_words(index + 1)
        ):
            sequence.words[index] = spelling.find_correction(word) or word
    return sequence.words != typed_words


def parse_request(
    request: WordSequence,
    mention: CityMention | None = None,
    title_mentions: Sequence[terms.TermMention] = (),
) -> ParsedRequest:
    """The order matters: "New York" is read before "new", and "last 2 days" before "2 days".

    The words of `title_mentions` are already consumed in `request`.
    """
    sequence = WordSequence(list(request.words), request.typed_words)
    if mention:
        sequence.mask_words(mention.word_range, patterns.CITY_MARK)
    has_corrections = correct_spelling(sequence)
    unknown_city_name = None if mention else read_unknown_city(sequence)
    all_words = list(sequence.words)
    concept_mentions = terms.find_concept_mentions(sequence)
    sequence.consume_matches(patterns.IDIOM)
    is_unvisited = bool(sequence.consume_matches(patterns.UNVISITED))
    scope = filters.read_scope(sequence)
    is_near_user = bool(sequence.consume_matches(patterns.NEAR_USER))
    radius_m = filters.read_radius_m(sequence)
    max_age_hours = filters.read_max_age_hours(sequence)
    result_count = filters.read_result_count(sequence)
    day_count = read_day_count(sequence, is_outing=is_outing(all_words, concept_mentions))
    mentions = terms.consume_concepts(
        sequence, concept_mentions, all_words, is_plan=bool(day_count)
    )
    mentions = terms.read_term_mentions(sequence, [*mentions, *title_mentions], all_words)
    requested_terms = terms.list_requested_terms(mentions, all_words)
    excluded_terms, excluded_categories = terms.list_exclusions(
        mentions, requested_terms, is_plan=bool(day_count)
    )
    bare_city_indexes = mention.word_range if mention and not mention.has_preposition else ()
    return ParsedRequest(
        day_count=day_count,
        terms=tuple(requested_terms),
        excluded_terms=tuple(excluded_terms),
        excluded_categories=tuple(excluded_categories),
        is_exclusive=terms.is_exclusive_request(mentions, all_words),
        has_corrections=has_corrections,
        city=mention.city if mention else None,
        bare_city_words=tuple(request.words[index] for index in bare_city_indexes),
        unknown_city_name=unknown_city_name,
        scope=scope,
        is_unvisited=is_unvisited,
        is_near_user=is_near_user,
        radius_m=radius_m,
        max_age_hours=max_age_hours,
        result_count=result_count,
    )
