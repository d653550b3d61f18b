from hereabouts.features.assistant.parser import filters, spelling
from hereabouts.features.assistant.parser.categories import read_categories
from hereabouts.features.assistant.parser.cities import CityMention, read_unknown_city
from hereabouts.features.assistant.parser.duration import read_day_count
from hereabouts.features.assistant.parser.interpretation import ParsedRequest
from hereabouts.features.assistant.parser.sentence import Sentence
from hereabouts.features.assistant.vocabulary import patterns, words


def correct_spelling(sentence: Sentence) -> None:
    for index, word in enumerate(sentence.words):
        if spelling.is_unknown_word(word):
            sentence.words[index] = spelling.find_correction(word) or word


def list_keywords(sentence: Sentence) -> tuple[str, ...]:
    keywords = (
        word
        for word in sentence.words
        if word.isalpha() and word not in words.FILLER_WORDS and word not in words.NUMBERS_BY_PHRASE
    )
    return tuple(dict.fromkeys(keywords))


def parse_request(request: Sentence, mention: CityMention | None = None) -> ParsedRequest:
    """The order matters: "New York" is read before "new", and "last 2 days" before "2 days"."""
    sentence = Sentence(list(request.words), request.typed_words)
    if mention:
        sentence.mask(mention.word_range, patterns.CITY_MARK)
    correct_spelling(sentence)
    unknown_city_name = None if mention else read_unknown_city(sentence)
    sentence.consume(patterns.IDIOM)
    scope = filters.read_scope(sentence)
    radius_m = filters.read_radius_m(sentence)
    max_age_hours = filters.read_max_age_hours(sentence)
    result_count = filters.read_result_count(sentence)
    day_count = read_day_count(sentence)
    category_mentions, excluded_categories = read_categories(sentence)
    uncued_indexes = mention.word_range if mention and not mention.has_cue else ()
    return ParsedRequest(
        day_count=day_count,
        categories=tuple(dict.fromkeys(item.category for item in category_mentions)),
        excluded_categories=excluded_categories,
        city=mention.city if mention else None,
        uncued_city_words=tuple(request.words[index] for index in uncued_indexes),
        unknown_city_name=unknown_city_name,
        scope=scope,
        radius_m=radius_m,
        max_age_hours=max_age_hours,
        result_count=result_count,
        keywords=list_keywords(sentence),
        category_words=tuple(word for item in category_mentions for word in item.phrase.split()),
    )
