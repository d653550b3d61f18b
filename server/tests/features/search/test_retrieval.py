from hereabouts.core.schemas import Position
from hereabouts.features.search.index import MERGE_PENDING_LIST
from hereabouts.features.search.titles import SAMPLE_COUNT, TITLE_MATCH_COUNT
from hereabouts.scheduler import run_all_jobs
from tests.assistant_support import ask_assistant, list_exact_titles
from tests.import_support import import_file
from tests.support import FLORENCE, offset_position, read_json

# The edge between two regions.
GREENWICH = Position(lat=51.48, lng=0)


async def search_titles(user, words):
    params = {"text": words, **FLORENCE.model_dump()}
    return [
        place["title"] for place in read_json(await user.get("/search", params=params))["places"]
    ]


async def import_pins(user, titles):
    """Each is 100 m nearer to Florence than the previous one."""
    positions = [offset_position(north_m=100 * count) for count in range(len(titles), 0, -1)]
    rows = [f"{title},{p.lat},{p.lng}\n" for title, p in zip(titles, positions, strict=True)]
    await import_file(user, "name,lat,lng\n" + "".join(rows))


async def test_concept_is_found_in_each_region_of_the_area(alice, bob):
    for title, east_m in (("Sushi West", -300), ("Sushi East", 600)):
        position = offset_position(GREENWICH, east_m=east_m)
        await bob.create_place(title=title, category="food", position=position)

    answer = await ask_assistant(alice, "I want sushi", GREENWICH)

    assert list_exact_titles(answer) == ["Sushi West", "Sushi East"]


async def test_concept_is_found_in_an_area_too_large_for_regions(alice, bob):
    await bob.create_place(title="Kaito", category="food", note="Sushi.", position=GREENWICH)

    answer = await ask_assistant(alice, "I want sushi", removedFilters=["nearby"])

    assert list_exact_titles(answer) == ["Kaito"]


async def test_nearest_of_many_private_matches_are_found(alice):
    titles = [f"Kiosk {index}" for index in range(2 * SAMPLE_COUNT)]
    await import_pins(alice, titles)

    assert await search_titles(alice, "kiosk") == titles[::-1][:TITLE_MATCH_COUNT]


async def test_many_private_matches_do_not_hide_a_public_one(alice, bob):
    await import_pins(alice, [f"Kiosk {index}" for index in range(2 * SAMPLE_COUNT)])
    await bob.create_place(title="Kiosk Verde", position=FLORENCE)

    assert (await search_titles(alice, "kiosk"))[0] == "Kiosk Verde"


async def test_whole_title_is_found_beyond_the_sample(alice):
    await import_pins(alice, ["Kiosk", *(f"Kiosk {index}" for index in range(SAMPLE_COUNT))])

    assert (await search_titles(alice, "kiosk"))[0] == "Kiosk"


async def test_nearby_match_is_found_when_a_sparse_probe_has_many(alice, bob):
    for index in range(SAMPLE_COUNT):
        position = offset_position(GREENWICH, north_m=200 * index)
        await bob.create_place(title=f"Green Kiosk {index}", position=position)
    await alice.create_place(title="Green Kiosk Arno", position=FLORENCE)

    assert (await search_titles(bob, "green kiosk"))[0] == "Green Kiosk Arno"


async def test_jobs_merge_the_private_entries(context, alice):
    await import_pins(alice, ["Kiosk"])

    await run_all_jobs(context)

    async with context.session_factory() as session:
        assert await session.scalar(MERGE_PENDING_LIST) == 0


async def test_merged_private_entry_is_found(context, alice):
    await import_pins(alice, ["Kiosk"])

    await run_all_jobs(context)

    assert await search_titles(alice, "kiosk") == ["Kiosk"]
