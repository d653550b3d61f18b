from tests.support import read_json
from tests.upgrade.release import IDS

PLACE_PATH = f"/places/{IDS['alice_place']}"


async def test_stored_times_become_dates_for_others(bob):
    assert read_json(await bob.get(PLACE_PATH))["capturedAt"] == "2027-01-15T00:00:00+01:00"


async def test_stored_visit_outlasts_its_place(alice, bob):
    visits = read_json(await bob.get("/me/visits"))["items"]
    badges = read_json(await bob.get(f"/users/{IDS['bob']}/badges"))
    assert IDS["alice_place"] in [visit["place"]["id"] for visit in visits]

    assert (await alice.delete(PLACE_PATH)).is_success

    kept_visits = read_json(await bob.get("/me/visits"))["items"]
    assert [item | {"place": None} for item in kept_visits] == [
        item | {"place": None} for item in visits
    ]
    kept_badges = read_json(await bob.get(f"/users/{IDS['bob']}/badges"))
    assert kept_badges["photoCheckinCount"] == badges["photoCheckinCount"]
