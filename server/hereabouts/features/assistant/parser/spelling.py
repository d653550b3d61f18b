from rapidfuzz import process
from rapidfuzz.distance import OSA

from hereabouts.features.assistant.vocabulary import words
from hereabouts.features.assistant.vocabulary.phrases import load_english_words
from hereabouts.features.search.vocabulary import (
    CONCEPTS,
    REQUEST_LEXICON,
    Usage,
    get_phrase_key,
    list_phrases,
)

MIN_CORRECTED_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 8

LISTED_PHRASES = {phrase for phrase, _ in list_phrases((Usage.NAME, Usage.REQUEST))}
# Examples, short foreign words and joined spellings are too rare to be correction candidates.
CORRECTED_PHRASES = [
    phrase
    for phrase, senses in REQUEST_LEXICON.senses_by_phrase.items()
    if " " not in phrase
    and any(usage != Usage.EXAMPLE for _, usage in senses)
    and (
        (len(phrase) >= MIN_LENGTH_FOR_TWO_EDITS and phrase in LISTED_PHRASES)
        or phrase in CONCEPTS
        or phrase in load_english_words()
    )
]
# In order of preference: at equal distance, a word that changes the interpretation wins.
VOCABULARY_WORDS = list(
    dict.fromkeys(
        word
        for phrases in (
            words.DAYS_BY_UNIT,
            words.KEY_WORDS,
            words.NUMBERS_BY_PHRASE,
            CORRECTED_PHRASES,
            words.METERS_BY_UNIT,
            words.WEEKDAYS_BY_WORD,
            words.FILLER_WORDS,
        )
        for phrase in sorted(phrases)
        for word in phrase.split()
    )
)
VOCABULARY_WORD_SET = frozenset(VOCABULARY_WORDS).union(
    *(phrase.split() for phrase in REQUEST_LEXICON.senses_by_phrase)
)


def is_concept_phrase(text: str) -> bool:
    return bool(REQUEST_LEXICON.senses_by_phrase.get(get_phrase_key(text)))


def is_common_word(word: str) -> bool:
    return word in VOCABULARY_WORD_SET or word in load_english_words()


def is_unknown_word(word: str) -> bool:
    return word.isalpha() and len(word) > 1 and not is_common_word(word)


def get_max_edit_count(text: str) -> int:
    if len(text) < MIN_CORRECTED_LENGTH:
        return 0
    return 1 if len(text) < MIN_LENGTH_FOR_TWO_EDITS else 2


def has_same_start(first: str, second: str) -> bool:
    """Typos rarely change the first letter, except by swapping it with the second."""
    return first[0] == second[0] or first[:2] == second[1::-1]


def find_correction(word: str) -> str | None:
    """The vocabulary word that `word` misspells."""
    matches = process.extract(word, VOCABULARY_WORDS, scorer=OSA.distance, score_cutoff=2, limit=20)
    corrections = [
        candidate
        for candidate, edit_count, _ in matches
        if has_same_start(candidate, word)
        and edit_count <= get_max_edit_count(max(word, candidate, key=len))
        and len(word) > 2
    ]
    return corrections[0] if corrections else None
