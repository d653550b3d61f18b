import io
import re
import zipfile
from collections import defaultdict
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from hereabouts.scheduler import run_all_jobs
from tests.chat_support import block_user
from tests.features.checkins.support import create_photo_checkin
from tests.support import FLORENCE
from tests.system.database import dump_tables, roll_back_changes
from tests.system.operations import OPERATIONS, PUBLIC_OPERATION_IDS
from tests.system.scenario import (
    EMPTY_AREA_POSITION,
    SECRET,
    create_import_records,
    create_place_records,
)

# A UUID, or the token of a share link.
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-?[0-9a-f]{4}){3}-?[0-9a-f]{12}")
# A blocked user can still leave the meetup of whoever blocked them, dismiss their closed chat, and
# block them in return.
BLOCK_EXEMPT_IDS = ("leave_meetup", "dismiss_chat", "block_user")
OWN_RECORD_REFERENCES = ("place_id", "note_id", "song_id", "list_id")
AUTHENTICATED_OPERATIONS = [op for op in OPERATIONS.values() if op.id not in PUBLIC_OPERATION_IDS]


def read_content(response):
    if response.headers.get("content-type") != "application/zip":
        return response.content.decode("latin-1")
    with zipfile.ZipFile(io.BytesIO(response.content)) as archive:
        return "".join(name + archive.read(name).decode("latin-1") for name in archive.namelist())


async def send_isolated_request(app, client, operation, values):
    async with roll_back_changes(app):
        response = await operation.send_request(client, values)
    return response.status_code, read_content(response)


async def send_all_requests(app, scenario):
    """The viewer's (status, content) pairs by operation id, each from the same database state."""
    return {
        operation.id: [
            await send_isolated_request(app, scenario.bob, operation, values)
            for values in operation.list_value_combinations(scenario.visible_ids)
        ]
        for operation in AUTHENTICATED_OPERATIONS
    }


def list_hidden_ids(scenario):
    """(route parameter, id) pairs of the private place and of the blocked user."""
    aliases = {"avatar_key": "key", "direct_chat_id": "chat_id", "list_chat_id": "chat_id"}
    records = [*scenario.private_records.items(), *scenario.records["mallory"].items()]
    # The viewer attends the blocked user's meetup, whose chat stays open to its members.
    return [(aliases.get(name, name), value) for name, value in records if name != "chat_id"]


def test_every_route_is_in_the_openapi_document(app):
    routes = {
        (method, route.path)
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ()
        # tests/features/links/ covers the web pages.
        if not route.endpoint.__module__.startswith("hereabouts.features.pages.")
    }

    assert routes - {(op.method, op.path) for op in OPERATIONS.values()} == {
        ("HEAD", "/health"),
        ("HEAD", "/health/ready"),
    }


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
async def test_every_operation_requires_a_token(client, headers):
    client.headers.update(headers)
    values = defaultdict(lambda: str(uuid4()))

    for operation in AUTHENTICATED_OPERATIONS:
        names = operation.list_parameter_names()
        response = await operation.send_request(client, {name: values[name] for name in names})

        assert (operation.id, response.status_code) == (operation.id, 401)


@pytest.mark.parametrize("is_viewer_blocker", [False, True])
async def test_no_operation_discloses_a_secret(app, scenario, is_viewer_blocker):
    users = (scenario.bob, scenario.mallory)
    await block_user(*(users if is_viewer_blocker else reversed(users)))
    emails = [f"{name}@example.com" for name in ("alice", "carol", "erin")]
    secrets = [SECRET, *emails, *(value for _, value in list_hidden_ids(scenario))]
    blocked_records = scenario.records["mallory"]
    # The viewer's own records hold these ids, and leaving a meetup's chat takes the meetup's id.
    allowed_values = {
        "export_account": [blocked_records[name] for name in OWN_RECORD_REFERENCES],
        "list_chats": [blocked_records["meetup_id"]],
        "list_offline_chats": [blocked_records["meetup_id"]],
    }
    if is_viewer_blocker:
        allowed_values["list_blocked_users"] = [SECRET, scenario.mallory.id]
        allowed_values["export_account"].append(SECRET)
        # The blocked user attends the viewer's meetup, and the viewer can remove them.
        attendee = [SECRET, scenario.mallory.id, blocked_records["avatar_key"]]
        allowed_values |= dict.fromkeys(("list_meetup_attendees", "list_offline_meetups"), attendee)
    else:
        # The message that the viewer had received, and the ids to report and block its sender.
        chat_id = blocked_records["direct_chat_id"]
        allowed_values["list_closed_chats"] = [SECRET, scenario.mallory.id, chat_id]

    responses = await send_all_requests(app, scenario)

    uncovered_responses = {
        operation_id: pairs
        for operation_id, pairs in responses.items()
        if all(status >= 300 for status, _ in pairs)
    }
    assert uncovered_responses == {}, "Add a valid request to operations.py"
    leaks = {
        (operation_id, secret, content[max(0, content.find(secret) - 80) :][:160])
        for operation_id, pairs in responses.items()
        for _, content in pairs
        for secret in secrets
        if secret in content and secret not in allowed_values.get(operation_id, ())
    }
    assert leaks == set()


async def test_hidden_id_answers_as_a_missing_one(app, scenario):
    await block_user(scenario.mallory, scenario.bob)
    differences = []

    for name, hidden_id in list_hidden_ids(scenario):
        for operation in AUTHENTICATED_OPERATIONS:
            if name not in operation.list_parameter_names() or operation.id in BLOCK_EXEMPT_IDS:
                continue
            for values in operation.list_value_combinations(scenario.visible_ids | {name: [None]}):
                hidden, missing = [
                    await send_isolated_request(
                        app, scenario.bob, operation, values | {name: value}
                    )
                    for value in (hidden_id, str(uuid4()))
                ]
                if hidden != missing:
                    differences.append((operation.id, name, hidden, missing))

    assert differences == []


async def send_read_requests(scenario):
    return {
        operation.id: [
            read_content(await operation.send_request(scenario.bob, values))
            for values in operation.list_value_combinations(scenario.visible_ids)
        ]
        for operation in AUTHENTICATED_OPERATIONS
        if operation.method == "GET"
    }


async def create_id_mask(context):
    existing_ids = set(UUID_PATTERN.findall(str(await dump_tables(context))))

    def mask_generated_ids(responses):
        def mask_id(match):
            return match[0] if match[0] in existing_ids else "generated"

        return {key: UUID_PATTERN.sub(mask_id, str(pairs)) for key, pairs in responses.items()}

    return mask_generated_ids


async def assert_no_response_changes(app, context, scenario, write_records):
    await run_all_jobs(context)
    mask_generated_ids = await create_id_mask(context)
    responses_before = await send_all_requests(app, scenario)
    await write_records()
    await create_import_records(scenario.alice, f"{SECRET} again")
    await run_all_jobs(context)
    responses_after = await send_all_requests(app, scenario)

    assert mask_generated_ids(responses_after) == mask_generated_ids(responses_before)


async def test_creating_a_private_place_changes_no_response(app, context, scenario):
    async def create_places():
        for position in (FLORENCE, EMPTY_AREA_POSITION):
            await create_place_records(
                scenario.alice, SECRET, position=position, visibility="private"
            )

    await assert_no_response_changes(app, context, scenario, create_places)


async def test_creating_a_delayed_place_changes_no_response(app, context, scenario):
    async def create_places():
        for position in (FLORENCE, EMPTY_AREA_POSITION):
            await create_place_records(
                scenario.alice, SECRET, position=position, publishDelayMin=120
            )

    await assert_no_response_changes(app, context, scenario, create_places)


async def test_unshared_checkin_changes_no_response(app, context, scenario):
    async def create_checkins():
        for name in ("alice", "bob"):
            await create_photo_checkin(
                scenario.erin, {"id": scenario.records[name]["place_id"], **FLORENCE.model_dump()}
            )

    await assert_no_response_changes(app, context, scenario, create_checkins)


async def test_place_made_private_answers_as_a_deleted_one(app, context, clock, scenario):
    # A new inbox entry would otherwise tie with the earlier ones, and sort by its random id.
    clock.advance(seconds=1)
    path = f"/places/{scenario.records['alice']['place_id']}"
    responses = []
    mask_ids = await create_id_mask(context)
    for method in ("DELETE", "PATCH"):
        async with roll_back_changes(app):
            response = await scenario.alice.request(method, path, json={"visibility": "private"})
            assert response.is_success
            responses.append(mask_ids(await send_read_requests(scenario)))

    assert responses[0] == responses[1]
