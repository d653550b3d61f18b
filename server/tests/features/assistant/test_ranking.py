from uuid import uuid4

import pytest

from tests.assistant_support import ask_assistant, create_town, list_exact_titles, list_titles
from tests.support import FLORENCE, offset_position, read_json


async def test_note_is_read_and_quoted(alice):
    note = "Cash only. Wood-fired pizza with a blistered crust, nothing fancy."
    await create_town(alice, ("Noodle bar", "food"), ("Da Nino", "food", note))

    answer = await ask_assistant(alice, "pizza")

    assert list_exact_titles(answer) == ["Da Nino"]
    assert answer["places"][0]["reason"] == {
        "labels": ["Pizza"],
        "noteExcerpt": "Wood-fired pizza with a blistered crust",
        "isExact": True,
        "isTitleMatch": False,
    }


async def test_unmatched_term_is_reported_before_the_closest_places(alice):
    await create_town(alice, ("Sorbet cart", "food"), ("Taco van", "food"), ("Udon house", "food"))

    answer = await ask_assistant(alice, "I want sushi")

    assert (answer["notices"], answer["unmatchedWords"]) == (["words_unmatched"], ["sushi"])
    assert list_titles(answer) == ["Udon house", "Taco van", "Sorbet cart"]
    assert answer["places"][0]["reason"]["labels"] == ["Japanese"]


async def test_example_needs_its_own_word(alice):
    await create_town(alice, ("Molo", "food", "Mussels."), ("Porto", "food", "Grilled octopus."))

    assert list_exact_titles(await ask_assistant(alice, "octopus")) == ["Porto"]
    assert (await ask_assistant(alice, "lobster"))["unmatchedWords"] == ["lobster"]


async def test_word_outside_the_vocabulary_is_found_in_notes(alice):
    await create_town(alice, ("Green", "nature"), ("Common", "nature", "People juggle here."))

    assert list_titles(await ask_assistant(alice, "juggling")) == ["Common"]


async def test_unmatched_word_is_reported(alice):
    await create_town(alice, ("Slow Monday", "cafe"))

    answer = await ask_assistant(alice, "cafe with a harpsichord")

    assert (answer["unmatchedWords"], answer["relaxedFilters"]) == (["harpsichord"], ["keywords"])


async def test_terms_that_no_place_combines_are_reported(alice):
    await create_town(alice, ("Vegan buffet", "food"), ("Ramen shop", "food"))

    assert (await ask_assistant(alice, "vegan ramen"))["notices"] == ["partial_match"]


async def test_kind_outweighs_an_attribute(alice):
    await create_town(alice, ("Cheap kebabs", "food"), ("Sushi counter", "food", "Pricey."))

    assert list_titles(await ask_assistant(alice, "cheap sushi"))[0] == "Sushi counter"


async def test_alternatives_are_interleaved(alice):
    await create_town(alice, ("A", "cafe"), ("B", "cafe"), ("C", "nature"), ("D", "nature"))

    titles = list_titles(await ask_assistant(alice, "cafes or nature"))

    assert titles == ["A", "C", "B", "D"]


async def test_excluded_term_does_not_exclude_its_category(alice):
    await create_town(alice, ("Pizza window", "food"), ("Noodle bar", "food"))

    assert list_titles(await ask_assistant(alice, "anything but pizza")) == ["Noodle bar"]


async def test_removed_term_widens_the_answer(alice):
    await create_town(alice, ("Vegan cafe", "cafe"), ("Slow Monday", "cafe"))

    answer = await ask_assistant(alice, "vegan cafes", removedTerms=["vegan"])

    assert answer["interpretation"]["terms"] == [{"id": "cafe", "label": "Cafes"}]
    assert len(list_exact_titles(answer)) == 2


@pytest.mark.parametrize(
    "text", ["wine bar", "wine", "enot", "bellini wine ba", "belini", "bar wine", "🍷"]
)
async def test_answer_keeps_the_title_matches(alice, text):
    await create_town(
        alice,
        ("Wine bar", "food"),
        ("Enoteca Bellini wine bar", "other"),
        ("Wine barrel mural 🍷", "photo"),
    )
    await alice.create_place(title="Wine bar abroad", position=offset_position(north_m=900_000))
    typed = read_json(await alice.get("/search", params={"text": text, **FLORENCE.model_dump()}))

    answer = await ask_assistant(alice, text)

    assert typed["places"]
    assert set(list_titles(typed)) <= set(list_titles(answer))


@pytest.mark.parametrize("text", ["coffee near me", "coffee within 500 m"])
async def test_near_me_means_the_phone(alice, text):
    phone = offset_position(north_m=80_000)
    await alice.create_place(title="On the map", category="cafe")
    await alice.create_place(title="By the phone", category="cafe", position=phone)

    answer = await ask_assistant(alice, text, userPosition=phone.model_dump())

    assert (list_titles(answer), answer["interpretation"]["isNearUser"]) == (["By the phone"], True)


async def test_request_without_near_me_follows_the_map(alice):
    await alice.create_place(title="On the map", category="cafe")
    phone = offset_position(north_m=80_000).model_dump()

    assert list_titles(await ask_assistant(alice, "coffee", userPosition=phone)) == ["On the map"]


async def test_near_me_without_a_position_says_so(alice):
    await alice.create_place(title="On the map", category="cafe")

    answer = await ask_assistant(alice, "coffee near me", userPosition=None)

    assert (list_titles(answer), answer["notices"]) == (["On the map"], ["position_unknown"])


@pytest.mark.parametrize(
    ("text", "expected_titles"),
    [
        ("places I've been", ["Visited wine bar"]),
        ("wine bars I haven't been to", ["Saved wine bar", "Other wine bar"]),
        ("my saved wine bars", ["Saved wine bar"]),
    ],
)
async def test_own_history_selects_places(alice, bob, text, expected_titles):
    visited, saved, saved_cafe, _ = await create_town(
        bob,
        ("Visited wine bar", "other"),
        ("Saved wine bar", "other"),
        ("Saved cafe", "cafe"),
        ("Other wine bar", "other"),
    )
    checkin = {"id": str(uuid4()), "source": "live", "accuracyM": 5, **FLORENCE.model_dump()}
    read_json(await alice.post(f"/places/{visited['id']}/checkins", json=checkin))
    for place in (saved, saved_cafe):
        await alice.put(f"/places/{place['id']}/save")

    assert list_titles(await ask_assistant(alice, text)) == expected_titles


async def create_list(user, name, places):
    shared_list = read_json(await user.post("/lists", json={"id": str(uuid4()), "name": name}))
    for place in places:
        await user.put(f"/lists/{shared_list['id']}/places/{place['id']}")


@pytest.mark.parametrize(
    ("name", "text", "expected_titles"),
    [
        ("Anna’s birthday", "annas birthday", ["Listed cafe", "Listed park"]),
        ("Anna’s birthday", "cafes from Anna's birthday", ["Listed cafe"]),
        ("Coffee", "my coffee list", ["Listed cafe", "Listed park"]),
        ("Coffee", "coffee", ["Listed cafe", "Other cafe"]),
    ],
)
async def test_list_name_selects_its_places(alice, name, text, expected_titles):
    places = await create_town(
        alice, ("Listed cafe", "cafe"), ("Listed park", "nature"), ("Other cafe", "cafe")
    )
    await create_list(alice, name, places[:2])

    assert list_titles(await ask_assistant(alice, text)) == expected_titles


async def test_list_of_another_user_is_not_read(alice, bob):
    await create_list(bob, "Surprise party", await create_town(bob, ("Listed cafe", "cafe")))

    answer = await ask_assistant(alice, "my surprise party list")

    assert (answer["interpretation"]["listName"], answer["places"]) == (None, [])


@pytest.mark.parametrize("text", ["sushi", "Kaito", "my private places"])
async def test_private_place_is_found_by_its_owner_alone(alice, bob, text):
    await alice.create_place(title="Kaito", category="food", note="Sushi.", visibility="private")

    assert list_titles(await ask_assistant(alice, text)) == ["Kaito"]
    assert list_titles(await ask_assistant(bob, text)) == []


@pytest.mark.parametrize(
    ("note", "expected_notices"), [("In Santa Croce.", []), ("By the river.", ["unknown_city"])]
)
async def test_unknown_city_is_tried_as_a_local_name(alice, note, expected_notices):
    await create_town(alice, ("Osteria", "food", note))

    answer = await ask_assistant(alice, "dinner in Santa Croce")

    assert (list_titles(answer), answer["notices"]) == (["Osteria"], expected_notices)


async def test_denied_word_is_no_match(alice):
    await create_town(alice, ("Music shop", "other", "They don't sell harpsichords."))

    assert list_titles(await ask_assistant(alice, "harpsichord")) == []


@pytest.mark.parametrize("text", ["I can't handle chilli", "nothing spicy", "something mild"])
async def test_negated_attribute_asks_for_its_opposite(alice, text):
    await create_town(alice, ("Zaap", "food", "Fiery."), ("Jae Hong", "food", "Not spicy at all."))

    assert list_titles(await ask_assistant(alice, text)) == ["Jae Hong"]


async def test_excluded_kind_leaves_the_rest_of_its_category(alice):
    await create_town(alice, ("City park", "nature"), ("Pebble beach", "nature"))

    assert list_titles(await ask_assistant(alice, "no parks")) == ["Pebble beach"]


async def test_trace_of_the_absent_kind_comes_first(alice):
    await create_town(alice, ("Regina", "cafe"), ("Lab", "cafe", "Pick your own chewy toppings."))

    answer = await ask_assistant(alice, "boba")

    assert (list_titles(answer), answer["notices"]) == (["Lab", "Regina"], ["words_unmatched"])


async def test_place_that_its_note_advises_against_comes_last(alice):
    await create_town(alice, ("Balcony", "viewpoint", "Overrated."), ("Terrace", "viewpoint"))

    assert list_titles(await ask_assistant(alice, "viewpoints")) == ["Terrace", "Balcony"]


async def test_things_to_do_prefers_an_attraction(alice):
    await create_town(alice, ("City library", "study"), ("Puppet museum", "other"))

    answer = await ask_assistant(alice, "what can we do indoors")

    assert list_titles(answer) == ["Puppet museum", "City library"]


async def test_setting_does_not_replace_the_requested_kind(alice):
    await create_town(alice, ("West terrace", "viewpoint"), ("Regina", "cafe", "Good omelettes."))

    assert list_titles(await ask_assistant(alice, "breakfast with a view"))[0] == "Regina"
