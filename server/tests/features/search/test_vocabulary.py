import pytest

from hereabouts.features.assistant.parser.word_sequence import split_word_sequence
from hereabouts.features.search.analysis import calculate_concept_weights
from hereabouts.features.search.vocabulary import (
    CONCEPTS,
    DEFINITIONS,
    DOCUMENTS,
    Usage,
    get_phrase_key,
    list_phrases,
    split_list,
)
from hereabouts.models.places import Category


def test_links_name_concepts():
    links = {
        link
        for concept in CONCEPTS.values()
        for link in (*concept.implies, *concept.suggests, *concept.excludes, concept.opposite)
    }

    assert links - {None, *CONCEPTS} == set()


def test_concept_is_defined_once():
    assert sum(len(document.get("concepts", {})) for document in DOCUMENTS) == len(CONCEPTS)


def test_definitions_have_known_keys():
    keys = {key for definition in DEFINITIONS.values() for key in definition}

    assert keys <= {
        *Usage,
        *("concepts", "label", "role", "category", "categories", "pattern"),
        *("place_pattern", "request_pattern"),
        *("implies", "suggests", "excludes", "opposite"),
    }


def test_phrase_is_not_shadowed_by_another_form_of_an_idiom():
    idioms = {idiom for document in DOCUMENTS for idiom in split_list(document.get("idioms", ""))}
    keys = {get_phrase_key(phrase) for phrase, _ in list_phrases(tuple(Usage))}

    assert keys.isdisjoint(map(get_phrase_key, idioms))


def test_phrases_are_in_normalized_form():
    phrases = {phrase for phrase, _ in list_phrases(tuple(Usage))}

    assert {
        phrase for phrase in phrases if split_word_sequence(phrase).join_words() != phrase
    } == set()


def get_weight(concept_id, title, category="other", note=None):
    return calculate_concept_weights(title, Category(category), note).get(concept_id, 0)


@pytest.mark.parametrize(
    ("concept_id", "title", "category", "note"),
    [
        ("pizza", "Da Nino", "food", "Wood-fired pizzas."),
        ("japanese", "Kaito", "food", "The nigiri!"),
        ("indoor", "Puppet museum", "other", None),
        ("ice_cream", "Icecream van", "food", None),
        ("bookshop", "Book shops row", "other", None),
        ("korean", "Korean canteen", "hidden", None),
        ("late", "Corner grill", "food", "Open until 3."),
        ("cheap", "Corner grill", "food", "A plate is €4.50"),
        ("history", "Stone arch", "photo", "Built in 1620."),
        ("secluded", "Stone arch", "photo", "Never crowded."),
        ("free", "Town museum", "other", "No entry fee."),
        ("bar", "No Name Bar", "other", None),
        ("sports_bar", "Harp", "other", "Watched a match here."),
        ("cake", "Adele", "cafe", "Don't miss the cake."),
    ],
)
def test_place_has_concept(concept_id, title, category, note):
    assert get_weight(concept_id, title, category, note) >= 65


@pytest.mark.parametrize(
    ("concept_id", "title", "category", "note"),
    [
        ("korean", "Korean War memorial", "other", None),
        ("park", "Car park", "other", None),
        ("free", "Senza", "other", "All gluten-free."),
        ("museum", "Kiosk behind the museum", "other", None),
        ("church", "Climbing gym", "other", "In a converted church."),
        ("meal", "Gelato cart", "food", None),
        ("free", "Walled garden", "nature", "Entry is 12 euros."),
        ("swimming", "North beach", "nature", "The rip is too strong for swimming."),
        ("wifi", "Marea", "cafe", "Wifi never works."),
        ("live_music", "Blue door", "photo", None),
    ],
)
def test_place_lacks_concept(concept_id, title, category, note):
    assert get_weight(concept_id, title, category, note) < CONCEPTS[concept_id].min_weight


@pytest.mark.parametrize(
    "note", ["No dogs.", "Dogs not allowed.", "No bikes or dogs.", "Don't bring your dog."]
)
def test_denied_concept_is_negative(note):
    assert get_weight("dogs", "City park", "nature", note) == -100


def test_restaurant_that_has_closed_has_no_other_concept():
    assert calculate_concept_weights("Taco van", Category.FOOD, "Closed for good.") == {
        "closed": 100
    }
