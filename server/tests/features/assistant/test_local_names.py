import pytest

from hereabouts.core.schemas import Position
from tests.assistant_support import ask_assistant, create_places, list_titles

BOSTON = Position(lat=42.36, lng=-71.06)
BUENOS_AIRES = Position(lat=-34.6, lng=-58.42)
CAMBRIDGE = Position(lat=42.3745, lng=-71.1172)
CHICAGO = Position(lat=41.88, lng=-87.63)
MEXICO_CITY = Position(lat=19.42, lng=-99.15)
NASHVILLE = Position(lat=36.166, lng=-86.784)
PILSEN = Position(lat=49.747, lng=13.378)


@pytest.fixture
async def taqueria(bob):
    note = "Best carnitas in Pilsen."
    await bob.create_place(title="Don Pedro", category="food", note=note, position=CHICAGO)


async def test_name_that_nearby_places_mention_is_local(alice, taqueria):
    answer = await ask_assistant(alice, "tacos in Pilsen", CHICAGO)

    assert (answer["interpretation"]["city"], answer["notices"]) == (None, [])
    assert list_titles(answer) == ["Don Pedro"]


@pytest.mark.parametrize("text", ["3 days in Pilsen", "tacos in Pilsen, Czechia"])
async def test_trip_or_country_means_the_town(alice, taqueria, text):
    answer = await ask_assistant(alice, text, CHICAGO)

    assert answer["interpretation"]["city"]["countryCode"] == "CZ"


async def test_town_with_more_places_than_mentions_is_kept(alice, taqueria):
    await create_places(alice, "food", "cafe", position=PILSEN)

    answer = await ask_assistant(alice, "food in Pilsen", CHICAGO)

    assert list_titles(answer) == ["Spot A"]


@pytest.mark.parametrize(("name", "center"), [("Palermo", BUENOS_AIRES), ("Roma", MEXICO_CITY)])
async def test_local_name_beats_a_major_overseas_city(alice, bob, name, center):
    note = f"Best terrace in {name}."
    await bob.create_place(title="La Esquina", category="cafe", note=note, position=center)

    answer = await ask_assistant(alice, f"cafes in {name}", center)

    assert (answer["interpretation"]["city"], list_titles(answer)) == (None, ["La Esquina"])


async def test_world_famous_city_is_never_a_local_name(alice, bob):
    await bob.create_place(title="Paris Bakery", category="cafe", position=CHICAGO)

    answer = await ask_assistant(alice, "cafes in Paris", CHICAGO)

    assert answer["interpretation"]["city"]["countryCode"] == "FR"


async def test_major_city_with_more_places_than_mentions_is_kept(alice, bob):
    await create_places(alice, "food", "cafe", "nature", "cafe", position=NASHVILLE)
    for title in ("Nashville Chicken", "Nashville Wings", "Nashville Grill"):
        await bob.create_place(title=title, category="food", position=BUENOS_AIRES)

    answer = await ask_assistant(alice, "food in Nashville", BUENOS_AIRES)

    assert list_titles(answer) == ["Spot A"]


async def test_plan_is_named_after_the_requested_town(alice, bob):
    await create_places(bob, "food", "cafe", position=CAMBRIDGE)

    answer = await ask_assistant(alice, "a day in Cambridge", BOSTON)

    assert answer["plan"]["cityName"] == "Cambridge"
