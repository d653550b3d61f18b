import asyncio
import hashlib

import pytest

from hereabouts.models import load_metadata
from hereabouts.scheduler import run_all_jobs
from tests.aggregates import create_places, get_area, list_ranks
from tests.chat_support import block_user, list_texts, post_message
from tests.features.checkins.support import disclose_checkins
from tests.features.links.support import accept_link, create_link
from tests.support import read_error, read_json, send_request
from tests.system.database import assert_files_match_rows, dump_tables, execute_sql
from tests.system.operations import BOUNDS, OPERATIONS
from tests.system.scenario import build_receipt, create_photo_checkin, create_plan

ALICE_EMAIL = "alice@example.com"


async def delete_account(user):
    assert (await user.delete("/me")).status_code == 204


async def create_meetup(host, place, *attendees, **fields):
    body = {"placeId": place["id"], "title": "Walk", "startsAt": "2027-02-01T12:00:00Z"}
    meetup = await send_request(host, "POST", "/meetups", **body, **fields)
    for attendee in attendees:
        await send_request(attendee, "PUT", f"/meetups/{meetup['id']}/attendance")
    return meetup


@pytest.fixture
async def full_scenario(scenario, client):
    """Gives alice the kinds of record that the shared scenario lacks."""
    alice, bob = scenario.alice, scenario.bob
    await create_plan(alice)
    await create_places(alice, 2)
    await alice.upload_photo()
    deleted_place = await alice.create_place()
    await send_request(alice, "DELETE", f"/places/{deleted_place['id']}")
    await send_request(alice, "POST", "/purchases/verify", **build_receipt(alice))
    for reporter, owner_name in ((alice, "bob"), (bob, "alice")):
        target_id = scenario.records[owner_name]["key"]
        report = {"targetType": "photo", "targetId": target_id, "reason": "spam"}
        await send_request(reporter, "POST", "/reports", **report)
    await create_meetup(bob, {"id": scenario.records["bob"]["place_id"]}, inviteeIds=[alice.id])
    meetup_path = f"/meetups/{scenario.records['bob']['meetup_id']}"
    await send_request(bob, "DELETE", f"{meetup_path}/attendees/{alice.id}")
    await send_request(
        bob, "DELETE", f"/lists/{scenario.records['bob']['list_id']}/members/{alice.id}"
    )
    await accept_link(alice, await create_link(bob, "user", bob.id))
    await create_link(bob, "user", alice.id)
    await block_user(alice, scenario.erin)
    await send_request(client, "POST", "/auth/code", email=ALICE_EMAIL)
    return scenario


async def test_no_column_or_file_outlives_the_account(context, full_scenario):
    alice = full_scenario.alice
    tables = await dump_tables(context)
    user_table_names = {
        table.name
        for table in load_metadata().sorted_tables
        if any(key.column.table.name == "users" for key in table.foreign_keys)
    }
    # Only a suspended account has withheld loves.
    assert {name for name in user_table_names if alice.id not in tables[name]} == {"withheld_loves"}
    assert ALICE_EMAIL in tables["sign_in_codes"]
    owned_ids = await execute_sql(
        context,
        f"SELECT key::text FROM photos WHERE uploader_id = '{alice.id}'"
        f" UNION SELECT id::text FROM places WHERE owner_id = '{alice.id}'",
    )
    identifiers = [alice.id, "alice", hashlib.sha256(ALICE_EMAIL.encode()).hexdigest(), *owned_ids]

    await delete_account(alice)
    await run_all_jobs(context)

    tables = await dump_tables(context)
    assert [(name, item) for name in tables for item in identifiers if item in tables[name]] == []
    await assert_files_match_rows(context)


async def test_other_users_can_still_read_everything(full_scenario):
    await delete_account(full_scenario.alice)

    for operation in OPERATIONS.values():
        if operation.method == "GET":
            for values in operation.list_value_combinations(full_scenario.visible_ids):
                response = await operation.send_request(full_scenario.bob, values)

                assert response.status_code in (200, 204, 404), operation.id


async def test_areas_counts_and_rankings_are_recomputed(context, alice, bob, carol):
    [alice_place, _] = await create_places(alice, 2)
    place = await bob.create_place()
    for visitor in (alice, carol):
        await send_request(visitor, "PUT", f"/places/{place['id']}/love")
        await create_photo_checkin(visitor, place["id"])
    await create_photo_checkin(carol, alice_place["id"])
    await send_request(alice, "PUT", f"/users/{bob.id}/follow")
    await disclose_checkins(context)
    assert (await get_area(bob))["owner"]["id"] == alice.id

    await delete_account(alice)

    area = await get_area(bob)
    assert area["owner"]["id"] == bob.id
    place = read_json(await bob.get(f"/places/{place['id']}"))
    assert (place["loveCount"], place["checkinCount"]) == (1, 1)
    assert read_json(await bob.get(f"/users/{bob.id}"))["followerCount"] == 0
    markers = read_json(await bob.get("/places", params=BOUNDS | {"zoom": 5}))["markers"]
    assert [(item["placeId"], item["placeCount"]) for item in markers] == [(place["id"], 1)]
    city = read_json(await bob.get("/cities/nearest", params={k: place[k] for k in ("lat", "lng")}))
    assert await list_ranks(bob, f"/areas/{area['id']}/ranking") == [(1, "bob", 11)]
    assert await list_ranks(bob, f"/rankings/cities/{city['id']}") == [(1, "bob", 11)]
    assert await list_ranks(bob, "/rankings/week") == [(1, "bob", 1)]
    assert await list_ranks(bob, "/rankings/areas") == [(1, "bob", 1)]
    assert await list_ranks(bob, "/rankings/places") == [(1, "carol", 2), (None, "bob", 0)]


async def test_token_and_socket_are_revoked(alice, open_socket):
    api_socket = await open_socket(alice)

    await delete_account(alice)

    assert await api_socket.wait_for_close_code() == 4401
    assert read_error(await alice.get("/me")) == (401, "unauthorized")
    new_socket = await open_socket()
    await new_socket.send_event("auth", token=alice.token)
    assert await new_socket.wait_for_close_code() == 4401


async def test_list_passes_to_its_oldest_member(scenario):
    await delete_account(scenario.alice)

    path = f"/lists/{scenario.records['alice']['list_id']}"
    assert (await scenario.carol.patch(path, json={"name": "Ours"})).status_code == 403
    assert (await scenario.bob.patch(path, json={"name": "Ours"})).status_code == 200


@pytest.mark.parametrize("is_own_place", [False, True])
async def test_hosted_meetup_is_cancelled_and_its_chat_remains(alice, bob, is_own_place):
    place = await (alice if is_own_place else bob).create_place()
    meetup = await create_meetup(alice, place, bob)
    await post_message(alice, meetup["chatId"], text="From alice")

    await delete_account(alice)

    assert read_json(await bob.get("/meetups/markers", params=BOUNDS)) == []
    read_json(await post_message(bob, meetup["chatId"], text="From bob"))
    assert await list_texts(bob, meetup["chatId"]) == ["From bob", None]


@pytest.mark.parametrize("is_leaving", [False, True])
async def test_meetup_chat_is_deleted_with_its_last_member(context, alice, bob, carol, is_leaving):
    meetup = await create_meetup(alice, await carol.create_place(), bob)
    await delete_account(alice)

    await send_request(
        bob, "DELETE", f"/meetups/{meetup['id']}/attendance" if is_leaving else "/me"
    )

    assert await execute_sql(context, "SELECT id FROM chats UNION SELECT id FROM meetups") == []


async def test_meetup_at_the_users_place_is_cancelled_and_can_be_left(alice, bob, carol):
    meetup = await create_meetup(bob, await alice.create_place(), carol)

    await delete_account(alice)

    detail = read_json(await carol.get(f"/meetups/{meetup['id']}"))
    assert (detail["status"], detail["place"]) == ("cancelled", None)
    assert (await carol.delete(f"/meetups/{meetup['id']}/attendance")).status_code == 204


async def test_concurrent_deletions_leave_no_row(context, scenario):
    users = [scenario.alice, scenario.bob, scenario.carol, scenario.erin, scenario.mallory]

    responses = await asyncio.gather(*(user.delete("/me") for user in users))
    assert {response.status_code for response in responses} == {204}
    await run_all_jobs(context)

    tables = await dump_tables(context)
    anonymous_table_names = {"alembic_version", "areas", "rate_limit_counters"}
    assert {name for name, rows in tables.items() if rows} == anonymous_table_names
    await assert_files_match_rows(context)
