import pytest

from tests.assistant_support import ask_assistant, create_town, list_titles
from tests.support import read_json

TOWN = (
    ("Ottavo", "cafe"),
    ("Slow Monday", "cafe"),
    ("Regina", "cafe"),
    ("Brace", "food", "Dry aged steaks."),
    ("Pizza window", "food"),
    ("Radice", "food", "Entirely plant based."),
    ("Abu Samir", "food", "Falafel."),
    ("Puppet museum", "other"),
    ("Rose garden", "nature"),
    ("Pebble beach", "nature"),
    ("Whale mural", "photo"),
    ("West terrace", "viewpoint"),
    ("Luppolo", "other", "Craft beer."),
    ("Night pharmacy", "other"),
    ("Solco", "other", "Used vinyl."),
)


@pytest.fixture(autouse=True)
async def town(bob):
    await create_town(bob, *TOWN)


def list_occasions(answer):
    return [stop["occasion"] for day in answer["plan"]["days"] for stop in day["stops"]]


def list_category_titles(answer, category):
    return sorted(place["title"] for place in answer["places"] if place["category"] == category)


async def test_day_runs_from_coffee_to_the_evening(alice):
    answer = await ask_assistant(alice, "plan a day with a beer")

    assert list_occasions(answer) == ["coffee", None, "lunch", None, "sunset", "dinner", "evening"]


async def test_diet_chooses_the_meals_and_leaves_the_rest(alice):
    answer = await ask_assistant(alice, "2 days, I'm vegetarian")

    assert list_category_titles(answer, "food") == ["Abu Samir", "Radice"]
    assert len(answer["places"]) >= 8


async def test_preference_adds_one_stop(alice):
    answer = await ask_assistant(alice, "plan a day, I love coffee")

    assert (len(list_category_titles(answer, "cafe")), len(answer["places"])) == (2, 7)


@pytest.mark.parametrize(
    ("words", "expected_titles"),
    [
        ("a record shop", {"Solco"}),
        ("Solco", {"Solco"}),
        ("Slow Monday and Abu Samir", {"Slow Monday", "Abu Samir"}),
        ("steak, the beach and the whale", {"Brace", "Pebble beach", "Whale mural"}),
        ("a pharmacy", {"Night pharmacy"}),
    ],
)
async def test_included_places_are_stops(alice, words, expected_titles):
    answer = await ask_assistant(alice, f"1 day including {words}")

    assert (answer["notices"], expected_titles - set(list_titles(answer))) == ([], set())


@pytest.mark.parametrize(
    ("words", "skipped_title", "kept_title"),
    [
        ("pizza", "Pizza window", "Radice"),
        ("the beach", "Pebble beach", "Rose garden"),
        ("Slow Monday", "Slow Monday", "Ottavo"),
    ],
)
async def test_skipped_term_does_not_exclude_its_category(alice, words, skipped_title, kept_title):
    titles = list_titles(await ask_assistant(alice, f"3 days, skip {words}"))

    assert (skipped_title in titles, kept_title in titles) == (False, True)


async def test_alternatives_keep_to_the_exclusions(alice):
    plan = (await ask_assistant(alice, "1 day, no pizza or steak"))["plan"]
    lunch = next(stop for stop in plan["days"][0]["stops"] if stop["occasion"] == "lunch")

    places = read_json(await alice.get(f"/plans/{plan['id']}/stops/{lunch['id']}/alternatives"))

    assert places
    assert {"Pizza window", "Brace"}.isdisjoint(place["title"] for place in places)


async def test_unmatched_term_is_reported(alice):
    answer = await ask_assistant(alice, "1 day including karaoke")

    assert (answer["notices"], answer["unmatchedWords"]) == (["words_unmatched"], ["karaoke"])
    assert answer["plan"]


async def test_only_limits_the_plan(alice):
    answer = await ask_assistant(alice, "1 day, nature only")

    assert sorted(list_titles(answer)) == ["Pebble beach", "Rose garden"]


async def test_service_is_no_stop(alice):
    assert "Night pharmacy" not in list_titles(await ask_assistant(alice, "5 days"))


async def test_list_names_the_first_stops_and_shows_an_edit(alice):
    answer = await ask_assistant(alice, "1 day")
    plan = answer["plan"]
    [before] = read_json(await alice.get("/plans"))["items"]

    await alice.delete(f"/plans/{plan['id']}/stops/{plan['days'][0]['stops'][0]['id']}")

    [after] = read_json(await alice.get("/plans"))["items"]
    assert (before["stopTitles"], before["isEdited"]) == (list_titles(answer)[:3], False)
    assert (after["stopTitles"], after["isEdited"]) == (list_titles(answer)[1:4], True)
