"""What the released server stored, used in the ways that `test_responses.py` cannot record."""

import io
import json
import re
import zipfile

import pytest

from hereabouts.scheduler import run_all_jobs
from tests.chat_support import post_message
from tests.support import FLORENCE, read_error, read_json
from tests.system.processes import EXECUTABLE, run_command
from tests.upgrade.release import IDS, MANIFEST, RELEASE_DIRECTORY, read_released_photo

REVISION_PATH = (
    RELEASE_DIRECTORY.parents[2] / "hereabouts/migrations/versions/0001_create_tables.py"
)


def test_released_data_fills_every_table():
    created_tables = re.findall(r'create_table\(\s*"(\w+)"', REVISION_PATH.read_text("utf-8"))
    data = (RELEASE_DIRECTORY / "data.sql").read_text("utf-8")

    assert set(re.findall(r"INSERT INTO (\w+)", data)) == set(created_tables)


@pytest.mark.parametrize("size", ["small", "medium", "large"])
async def test_place_photo_is_served_in_each_size(bob, size):
    response = await bob.get(f"/photos/{IDS['alice_place_photo']}", params={"size": size})

    assert response.content == read_released_photo("alice_place_photo", size)


@pytest.mark.parametrize("name", ["alice_avatar", "visitor_photo", "gallery_photo"])
async def test_other_photos_are_served(bob, name):
    response = await bob.get(f"/photos/{IDS[name]}", params={"size": "large"})

    assert response.content == read_released_photo(name, "large")


@pytest.mark.parametrize("name", ["private_place_photo", "gallery_photo"])
async def test_private_photo_stays_private(carol, name):
    assert (await carol.get(f"/photos/{IDS[name]}")).status_code == 404


@pytest.mark.parametrize("kind", ["private", "hidden", "suspended", "deleted"])
async def test_invisible_place_stays_invisible(get_user, kind):
    response = await get_user("dave").get(f"/places/{IDS[f'{kind}_place']}")

    assert read_error(response) == (404, "not_found")


async def test_block_still_applies(get_user):
    response = await get_user("mallory").get(f"/places/{IDS['bob_place']}")

    assert read_error(response) == (404, "not_found")


async def test_suspended_user_stays_signed_out(get_user):
    assert read_error(await get_user("sam").get("/me")) == (401, "unauthorized")


async def test_removed_attendee_cannot_join_again(get_user):
    response = await get_user("dave").put(f"/meetups/{IDS['alice_meetup']}/attendance")

    assert response.is_client_error


async def test_pending_sign_in_code_is_accepted(client):
    body = {"email": "dave@example.com", "code": MANIFEST["signInCode"]}

    assert read_json(await client.post("/auth/verify", json=body))["user"]["id"] == IDS["dave"]


async def test_unattached_photo_can_be_attached(bob):
    body = {"photoKey": IDS["unattached_photo"], "source": "live", "accuracyM": 8}

    response = await bob.post(
        f"/places/{IDS['museum_place']}/checkins", json=body | FLORENCE.model_dump()
    )

    assert read_json(response)["photoKey"] == IDS["unattached_photo"]


async def test_queued_file_deletion_is_carried_out(context):
    await run_all_jobs(context)

    assert list(context.settings.photo_directory.rglob(f"{IDS['deleted_place_photo']}*")) == []


async def test_title_search_finds_a_place(bob):
    response = await bob.get("/search", params={"text": "museo", **FLORENCE.model_dump()})

    assert IDS["museum_place"] in response.text


async def test_chat_continues_its_sequence(bob):
    assert read_json(await post_message(bob, IDS["direct_chat"], text="Here"))["sequence"] == 4


async def test_new_place_can_be_created(bob, carol):
    place = await bob.create_place(title="New bench")

    assert read_json(await carol.get(f"/places/{place['id']}"))["title"] == "New bench"


async def test_open_report_is_listed(database_url):
    output = await run_command(EXECUTABLE, "reports", env={"DATABASE_URL": database_url})

    assert "harassment, reported by @alice" in output


async def test_export_keeps_the_released_files(bob):
    archive = zipfile.ZipFile(io.BytesIO((await bob.get("/me/export")).content))

    [feature] = json.loads(archive.read("places.geojson"))["features"]
    assert feature["properties"]["title"] == "Bob cafe"
    photo = archive.read(f"photos/{IDS['bob_place_photo']}.jpg")
    assert photo == read_released_photo("bob_place_photo", "large")


async def test_account_can_be_deleted(context, alice, bob):
    assert (await bob.delete("/me")).status_code == 204
    await run_all_jobs(context)

    assert read_json(await alice.get(f"/places/{IDS['alice_place']}"))["loveCount"] == 2
    assert list(context.settings.photo_directory.rglob(f"{IDS['bob_place_photo']}*")) == []
