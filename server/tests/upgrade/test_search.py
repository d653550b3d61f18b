from tests.assistant_support import ask_assistant
from tests.support import read_json
from tests.upgrade.release import IDS


async def test_stored_place_is_found_by_title_and_category(alice):
    [place, *_] = read_json(await alice.get(f"/users/{IDS['alice']}/places"))["items"]
    position = {"lat": place["lat"], "lng": place["lng"]}

    matches = read_json(await alice.get("/search", params={"text": place["title"], **position}))
    answer = await ask_assistant(alice, place["category"], **position)

    assert place["id"] in [match["id"] for match in matches["places"]]
    assert place["id"] in [match["id"] for match in answer["places"]]


async def test_stored_display_name_is_found(alice, bob):
    name = read_json(await alice.get("/me"))["displayName"]

    page = read_json(await bob.get("/users", params={"username": name.split()[-1]}))

    assert IDS["alice"] in [user["id"] for user in page["items"]]
