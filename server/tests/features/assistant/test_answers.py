import pytest

from hereabouts.core.schemas import Position
from tests.assistant_support import ask_assistant, create_places, list_titles
from tests.support import FLORENCE, offset_position, read_error, read_json

ROME = Position(lat=41.8933, lng=12.4829)


async def test_categories_and_exclusions_filter_places(alice):
    await create_places(alice, "cafe", "food", "nature")

    assert list_titles(await ask_assistant(alice, "coffee")) == ["Spot A"]
    assert list_titles(await ask_assistant(alice, "anything but coffee")) == ["Spot B", "Spot C"]


async def test_named_city_replaces_the_map_center(alice):
    await alice.create_place(title="Here", category="cafe")
    await alice.create_place(title="There", category="cafe", position=ROME)

    assert list_titles(await ask_assistant(alice, "cafes in rome")) == ["There"]


async def test_scopes_select_owners(alice, bob, carol):
    await alice.create_place(title="Own")
    await bob.create_place(title="Mutual")
    await carol.create_place(title="Followee", position=offset_position(north_m=100))
    for follower, followee in ((alice, bob), (bob, alice), (alice, carol)):
        await follower.put(f"/users/{followee.id}/follow")

    assert list_titles(await ask_assistant(alice, "from my friends")) == ["Mutual"]
    assert list_titles(await ask_assistant(alice, "people i follow")) == ["Mutual", "Followee"]


async def test_top_count_returns_the_most_loved(alice, bob):
    _, loved_place = await create_places(alice, "cafe", "cafe")
    await bob.put(f"/places/{loved_place['id']}/love")

    assert list_titles(await ask_assistant(alice, "top 1 cafes")) == ["Spot B"]


@pytest.mark.parametrize("text", ["Cafe 2 Days", "where is cafe 2 days?", "lunch at Cafe 2 Days"])
async def test_whole_title_wins(alice, text):
    await alice.create_place(title="Cafe 2 Days", category="other")

    answer = await ask_assistant(alice, text)

    assert (answer["plan"], list_titles(answer)) == (None, ["Cafe 2 Days"])


async def test_invisible_title_does_not_change_the_interpretation(alice, bob):
    await bob.create_place(title="Cafe 2 Days", visibility="private")

    assert (await ask_assistant(alice, "Cafe 2 Days"))["interpretation"]["kind"] == "plan"


async def test_generic_title_does_not_capture_a_longer_request(alice):
    await alice.create_place(title="2 days")

    assert (await ask_assistant(alice, "2 days in a city"))["interpretation"]["kind"] == "plan"


async def test_title_after_near_becomes_the_center(alice):
    tower_position = offset_position(north_m=5000)
    await alice.create_place(title="Clock tower", position=tower_position)
    await alice.create_place(title="By the map", category="cafe")
    await alice.create_place(title="By the tower", category="cafe", position=tower_position)

    answer = await ask_assistant(alice, "coffee near clock tower")

    assert list_titles(answer) == ["By the tower", "By the map"]


@pytest.mark.parametrize(
    ("text", "expected_filters"),
    [
        ("cafes within 100 m", ["radius"]),
        ("new cafes", ["recency"]),
        ("velvet cafes", ["keywords"]),
        ("garden gate", []),
    ],
)
async def test_relaxed_filters_are_reported(alice, clock, text, expected_filters):
    position = offset_position(north_m=900)
    await alice.create_place(title="Old garden gate", category="cafe", position=position)
    clock.advance(hours=25)

    answer = await ask_assistant(alice, text)

    assert (answer["relaxedFilters"], len(answer["places"])) == (expected_filters, 1)


@pytest.mark.parametrize(
    ("text", "expected_notice"),
    [("2 days in Narnia", "unknown_city"), ("cafes in rome", "no_match"), ("qzxv", "no_match")],
)
async def test_empty_answer_says_why(alice, text, expected_notice):
    await create_places(alice, "cafe")

    answer = await ask_assistant(alice, text)

    assert (answer["notices"], answer["places"], answer["plan"]) == ([expected_notice], [], None)


async def test_removed_filters_widen_the_answer(alice):
    await create_places(alice, "cafe", "food")

    answer = await ask_assistant(
        alice,
        "2 days of coffee in rome",
        removedFilters=["duration", "city"],
        removedCategories=["cafe"],
    )

    assert (answer["plan"], list_titles(answer)) == (None, ["Spot A", "Spot B"])


@pytest.mark.parametrize(
    "text",
    [
        "",
        "🦄🦄",
        "'; DROP TABLE places; --",
        "a & !b | (c:*) <-> \\ ' %_",
        "9" * 495 + " days",
        "no " * 166,
        "ﷺ" * 500,
        "東" * 500,
        "½ day ²³ ٣ days in ١٢",
        "no cafes" + ", a b" * 98,
    ],
    ids=lambda text: text[:12],
)
async def test_any_text_gets_an_answer(alice, text):
    await create_places(alice, "cafe")

    answer = await ask_assistant(alice, text)
    matches = await alice.get("/search", params={"text": text, **FLORENCE.model_dump()})

    assert answer["places"] or answer["notices"]
    assert matches.status_code == 200


@pytest.mark.parametrize("text", ["a" * 501, "a\x00"], ids=["length", "nul"])
async def test_invalid_text_is_refused(alice, text):
    response = await alice.post("/assistant/search", json={"text": text, **FLORENCE.model_dump()})

    assert read_error(response) == (422, "invalid_input")


async def list_suggestion_texts(user):
    response = await user.get("/assistant/suggestions", params=FLORENCE.model_dump())
    return [suggestion["text"] for suggestion in read_json(response)]


async def test_empty_map_has_no_suggestions(alice):
    assert await list_suggestion_texts(alice) == []


async def test_suggestions_follow_the_local_time(alice, clock):
    await create_places(alice, "food", "viewpoint")
    midday_texts = await list_suggestion_texts(alice)
    clock.advance(hours=4)

    assert midday_texts[:2] == ["2 days in Florence", "Somewhere good for lunch"]
    assert "Where to watch the sunset" in await list_suggestion_texts(alice)


@pytest.mark.parametrize("hours", [0, 5, 11, 17, 20])
async def test_every_suggestion_has_an_unrelaxed_answer(alice, clock, hours):
    await create_places(alice, "cafe", "study", "viewpoint")
    clock.advance(hours=hours)

    answers = [await ask_assistant(alice, text) for text in await list_suggestion_texts(alice)]

    assert len(answers) >= 3
    assert all(
        answer["places"] and not answer["relaxedFilters"] + answer["notices"] for answer in answers
    )
