import pytest
from hypothesis import given
from hypothesis import strategies as st

from hereabouts.core.schemas import Position
from hereabouts.features.assistant.parser.cities import find_city_mention
from hereabouts.features.assistant.parser.request import parse_request
from hereabouts.features.assistant.parser.spelling import VOCABULARY_WORDS
from hereabouts.features.assistant.parser.word_sequence import split_word_sequence
from tests.support import FLORENCE


def parse_text(text):
    return parse_request(split_word_sequence(text))


async def parse_with_city(context, text, center=FLORENCE):
    sequence = split_word_sequence(text)
    async with context.session_factory() as session:
        return parse_request(sequence, await find_city_mention(session, sequence, center))


@pytest.mark.parametrize(
    ("text", "expected_radius_m"),
    [
        ("food within 500m", 500),
        ("food within 1,5 km", 1500),
        ("food within 1,200 meters", 1200),
        ("food within half a mile", 804),
        ("food 10 minutes walk away", 800),
        ("food in walking distance", 1500),
        ("food within 0 km", 50),
        ("food within 99999999999 km", 500_000),
    ],
)
def test_radius(text, expected_radius_m):
    assert parse_text(text).radius_m == expected_radius_m


@pytest.mark.parametrize(
    ("text", "expected_hours"),
    [
        ("new cafes", 24),
        ("what my friends found today", 24),
        ("cafes from the last 2 days", 48),
        ("cafes in new york", None),
    ],
)
async def test_recency(context, text, expected_hours):
    assert (await parse_with_city(context, text)).max_age_hours == expected_hours


@pytest.mark.parametrize("text", ["romantic spot for a date", "somewhere calm to take my parents"])
def test_mood_and_company_are_not_title_keywords(text):
    assert parse_text(text).keywords == []


@pytest.mark.parametrize(
    ("text", "center", "expected_country"),
    [
        ("a day in Paris", FLORENCE, "FR"),
        ("a day in Paris, Texas", FLORENCE, "US"),
        ("a day in paris tx", FLORENCE, "US"),
        ("a day in Paris", Position(lat=33.66, lng=-95.55), "US"),
        ("a day in Valencia", FLORENCE, "ES"),
    ],
)
async def test_namesake_city_is_chosen_by_region_then_map(context, text, center, expected_country):
    assert (await parse_with_city(context, text, center)).city.country_code == expected_country


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("2 days in Narnia", "Narnia"),
        ("cafes in Gotham City", "Gotham City"),
        ("2 days in japan", "japan"),
        ("Dinner In Style", None),
        ("cafes in the morning", None),
    ],
)
async def test_unknown_city(context, text, expected_name):
    parsed = await parse_with_city(context, text)

    assert (parsed.city, parsed.unknown_city_name) == (None, expected_name)


@given(st.lists(st.sampled_from([*VOCABULARY_WORDS, ",", "0", "2.5", "rome"]) | st.text()))
def test_any_words_give_a_consistent_interpretation(words):
    parsed = parse_text(" ".join(words)[:500])

    assert parsed.day_count is None or parsed.day_count >= 1
    assert not set(parsed.categories) & set(parsed.excluded_categories)


@pytest.mark.parametrize(
    ("text", "expected_ids", "expected_excluded_ids"),
    [
        ("no parks", [], ["park"]),
        ("no libraries", [], ["library"]),
        ("2 days with museums, skip coffee", ["museum"], ["coffee"]),
        ("sick of asian food, something western", ["western"], ["asian"]),
        ("no meat or fish", ["vegetarian"], ["seafood"]),
        ("don't want to spend much", ["cheap"], ["upscale"]),
        ("don't want to get wet", ["indoor"], ["outdoor"]),
        ("isn't there a pool somewhere", ["swimming_pool"], []),
    ],
)
def test_negation_excludes_only_what_it_names(text, expected_ids, expected_excluded_ids):
    parsed = parse_text(text)

    assert [term.id for term in parsed.terms] == expected_ids
    assert [term.id for term in parsed.excluded_terms] == expected_excluded_ids
    assert parsed.excluded_categories == ()


@pytest.mark.parametrize(
    ("text", "expected_day_count"),
    [
        ("a day at the beach", None),
        ("spend the day by the lake", None),
        ("I have a day off", None),
        ("plan a day at the beach", 1),
        ("2 days at the beach", 2),
        ("a day in the city", 1),
    ],
)
def test_day_at_one_kind_of_place_is_not_a_plan(text, expected_day_count):
    assert parse_text(text).day_count == expected_day_count


def test_attribute_phrase_keeps_its_kind():
    assert [term.id for term in parse_text("light lunch").terms] == ["healthy", "meal"]


def test_fact_about_a_friend_is_not_a_scope():
    assert parse_text("my friend is vegan").scope == "all"
