import asyncio
import json

import asyncpg

from hereabouts.core.events import EVENT_CHANNEL
from tests.support import read_error, read_json


async def test_suspension_revokes_every_session(bob, settings, run_command):
    payloads = asyncio.Queue()
    listener = await asyncpg.connect(settings.database_url)
    await listener.add_listener(EVENT_CHANNEL, lambda *event: payloads.put_nowait(event[-1]))

    await run_command("suspend", "@Bob")

    event = json.loads(await asyncio.wait_for(payloads.get(), timeout=5))
    await listener.close()
    assert event == {"type": "sessions_revoked", "user_id": bob.id, "session_id": None}
    assert read_error(await bob.get("/me")) == (401, "unauthorized")


async def test_suspension_takes_all_content_out_of_view_until_reinstated(
    alice, targets, run_command
):
    async def list_visible_types():
        return [
            target_type
            for target_type, target in targets.items()
            if target.id in (await alice.get(target.list_path)).text
        ]

    await run_command("suspend", "bob")
    assert await list_visible_types() == []

    await run_command("reinstate", "bob")
    assert await list_visible_types() == list(targets)


async def test_suspended_account_loses_its_areas(alice, bob, run_command):
    await bob.create_place()
    place = await alice.create_place()

    await run_command("suspend", "bob")

    assert read_json(await alice.get(f"/areas/{place['areaId']}"))["owner"]["id"] == alice.id


async def test_reinstating_leaves_separately_hidden_places_hidden(alice, bob, run_command):
    place = await bob.create_place()
    await run_command("hide", "place", place["id"], "--reason", "Spam")

    await run_command("suspend", "bob")
    await run_command("reinstate", "bob")

    assert (await alice.get(f"/places/{place['id']}")).status_code == 404


async def test_restored_place_of_a_suspended_account_scores_nothing(alice, bob, run_command):
    place = await bob.create_place()
    await run_command("suspend", "bob")

    await run_command("restore", "place", place["id"])

    assert read_json(await alice.get(f"/areas/{place['areaId']}"))["placeCount"] == 0


async def test_unknown_username_fails_with_a_message(run_command):
    result = await run_command("suspend", "nobody")

    assert result.exit_code == 1
    assert "No account has the username 'nobody'." in result.output
