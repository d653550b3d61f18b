import asyncio
import json

import asyncpg
import pytest

from hereabouts.core.events import EVENT_CHANNEL
from tests.aggregates import list_ranks
from tests.support import list_inbox_entries, read_error, read_json
from tests.system.database import execute_sql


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


@pytest.fixture
def sign_in(client, mail, clock):
    async def verify_code(email):
        clock.advance(minutes=1)
        await client.post("/auth/code", json={"email": email})
        code = mail.codes_by_email[email.lower()]
        return await client.post("/auth/verify", json={"email": email, "code": code})

    return verify_code


@pytest.mark.parametrize(
    ("suspended_email", "email", "expected_status"),
    [
        ("name@example.com", "name+1@example.com", 403),
        ("name+a@example.com", "Name@example.com", 403),
        ("first.last@gmail.com", "f.irstlast+x@googlemail.com", 403),
        ("first.last@example.com", "firstlast@example.com", 200),
        ("name@example.com", "name@example.org", 200),
    ],
)
async def test_suspension_covers_aliases(
    sign_in, run_command, suspended_email, email, expected_status
):
    await run_command("suspend", read_json(await sign_in(suspended_email))["user"]["username"])

    assert (await sign_in(email)).status_code == expected_status


async def test_existing_alias_account_is_suspended_and_reinstated(
    bob, client, sign_in, run_command
):
    token = read_json(await sign_in("bob+1@example.com"))["token"]

    await run_command("suspend", "bob")
    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})
    await run_command("reinstate", "bob")

    assert response.status_code == 401
    assert (await sign_in("bob+1@example.com")).status_code == 200


async def test_loves_score_nothing_until_reinstated(context, alice, bob, run_command):
    place = await alice.create_place()
    await bob.put(f"/places/{place['id']}/love")
    love_times = await execute_sql(context, "SELECT created_at FROM loves")

    await run_command("suspend", "bob")
    assert await list_ranks(alice, f"/areas/{place['areaId']}/ranking") == [(1, "alice", 10)]

    await run_command("reinstate", "bob")
    assert await list_ranks(alice, f"/areas/{place['areaId']}/ranking") == [(1, "alice", 11)]
    assert await execute_sql(context, "SELECT created_at FROM loves") == love_times


async def test_suspended_hosts_meetup_is_cancelled_with_notice(alice, targets, run_command):
    await alice.put(f"{targets['meetup'].list_path}/attendance")

    await run_command("suspend", "bob")

    assert len(await list_inbox_entries(alice, "meetup_cancelled")) == 1
