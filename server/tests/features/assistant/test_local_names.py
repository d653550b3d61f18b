import pytest

from hereabouts.core.schemas import Position
from tests.assistant_support import ask_assistant, create_places, list_titles

BOSTON = Position(lat=42.36, lng=-71.06)
CAMBRIDGE = Position(lat=42.3745, lng=-71.1172)
CHICAGO = Position(lat=41.88, lng=-87.63)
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


async def test_plan_is_named_after_the_requested_town(alice, bob):
    await create_places(bob, "food", "cafe", position=CAMBRIDGE)

    answer = await ask_assistant(alice, "a day in Cambridge", BOSTON)

    assert answer["plan"]["cityName"] == "Cambridge"
