import json
from pathlib import Path

import pytest

from hereabouts.core.schemas import Position
from tests.assistant_support import list_titles
from tests.support import FLORENCE, offset_position, read_json

TOKYO = Position(lat=35.6586, lng=139.7454)
# Model-labelled.
CASES = json.loads((Path(__file__).parents[2] / "data/title-search.json").read_text("utf-8"))


async def search_text(user, text):
    return read_json(await user.get("/search", params={"text": text, **FLORENCE.model_dump()}))


@pytest.mark.parametrize(
    ("text", "title"),
    [("bens", "Ben’s"), ("ben's", "Bens"), ("lodz", "Łódź"), ("ŁÓDŹ", "Lodz murals")],
)
async def test_search_ignores_accents_and_apostrophes(alice, text, title):
    await alice.create_place(title=title)

    assert list_titles(await search_text(alice, text)) == [title]


@pytest.mark.parametrize(
    "text", ["m", "marb", "fount marb", "marbel", "mrble fountain", "marrble", "narble"]
)
async def test_prefixes_and_typos_match(alice, text):
    await alice.create_place(title="Marble fountain")
    await alice.create_place(title="River bridge")

    assert list_titles(await search_text(alice, text)) == ["Marble fountain"]


@pytest.mark.parametrize(
    ("text", "title"),
    [
        ("展望台", "東京タワー展望台"),
        ("台", "東京タワー展望台"),
        ("ﾀﾜｰ", "東京タワー展望台"),
        ("咖啡", "老街咖啡馆"),
        ("타워", "남산서울타워"),
        ("cafe 東京", "Cafe東京"),
    ],
)
async def test_cjk_titles_match_in_any_part(alice, text, title):
    await alice.create_place(title=title, position=TOKYO)

    assert list_titles(await search_text(alice, text)) == [title]


@pytest.mark.parametrize(
    ("title", "text"),
    [
        *((case["title"], case["text"]) for case in CASES),
        ("Hawaiʻi Deli", "hawai′i"),
        ("L’Osteria", "osteria"),
        ("Rock ’n’ Roll Diner", "rock & roll"),
        ("Saint Paul's", "st. pauls"),
        ("Mt. Eden", "mount eden"),
        ("Pier39", "pier 39"),
        ("Ice Cream Van", "icecream v"),
        ("BBQ Yard", "b.b.q."),
        ("J. R. R. Tolkien Bench", "jrr"),
        ("ຮ້ານກາເຟ", "ກາເຟ"),
        ("ហាងកាហ្វេ", "កាហ្វេ"),
        ("مقهى النيل", "مَقْهَى"),
        ("בֵּית קָפֶה", "קפה"),
        ("चाय की दुकान", "चाय"),
        ("Tea ☕️ hut", "☕"),
        ("Climb 🧗🏽‍♀️", "🧗"),
    ],
)
async def test_title_matches_as_people_type_it(alice, title, text):
    await alice.create_place(title=title)
    await alice.create_place(title="River bridge")

    assert list_titles(await search_text(alice, text)) == [title]


async def test_own_private_place_is_found(alice):
    await alice.create_place(title="Tower", visibility="private")

    assert list_titles(await search_text(alice, "tower")) == ["Tower"]


async def test_exact_spelling_hides_typo_matches(alice):
    await alice.create_place(title="Wood stove")
    await alice.create_place(title="Food hall")

    assert list_titles(await search_text(alice, "wood")) == ["Wood stove"]


async def test_nearer_matches_come_first(alice):
    await alice.create_place(title="Tower in Tokyo", position=TOKYO)
    await alice.create_place(title="Tower uptown", position=offset_position(north_m=3000))
    await alice.create_place(title="Tower here")

    titles = list_titles(await search_text(alice, "tower"))

    assert titles == ["Tower here", "Tower uptown", "Tower in Tokyo"]


async def test_index_follows_an_edit(alice):
    place = await alice.create_place(title="Marble fountain")

    await alice.patch(f"/places/{place['id']}", json={"title": "Bronze boar"})

    assert list_titles(await search_text(alice, "marble")) == []
    assert list_titles(await search_text(alice, "bronze")) == ["Bronze boar"]


async def test_private_deleted_and_blocked_places_are_not_found(alice, bob, carol):
    private_place = await bob.create_place(title="Tower", visibility="private")
    await bob.patch(f"/places/{private_place['id']}", json={"title": "Tower private"})
    deleted_place = await bob.create_place(title="Tower deleted")
    await bob.delete(f"/places/{deleted_place['id']}")
    await carol.create_place(title="Tower blocked")
    await carol.put(f"/users/{alice.id}/block")

    assert list_titles(await search_text(alice, "tower")) == []


@pytest.mark.parametrize(("text", "expected"), [("lisb", "Lisbon"), ("barcelna", "Barcelona")])
async def test_cities_match_by_prefix_and_typo(alice, text, expected):
    assert (await search_text(alice, text))["cities"][0]["name"] == expected
