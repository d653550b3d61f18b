"""After a fault the client gets a 503 or a working retry, and keeps its token and its writes."""

import asyncio
import errno
import os
import shutil
import socket
import tempfile
from contextlib import asynccontextmanager
from dataclasses import replace
from datetime import UTC, datetime
from types import SimpleNamespace
from uuid import uuid4

import asyncpg
import httpx
import pytest

from dev.jpeg import create_jpeg
from hereabouts.gateways.mail import SmtpMailGateway
from hereabouts.gateways.photo_storage import PhotoSize
from hereabouts.scheduler import run_all_jobs
from tests.aggregates import get_area, list_ranks
from tests.features.photos.support import list_photo_files
from tests.support import ApiUser, offset_position, read_error, read_json, wait_until
from tests.system.database import assert_files_match_rows, execute_sql
from tests.system.processes import build_environment, run_server, sign_in

UNAVAILABLE = (503, "service_unavailable")
TERMINATE_OTHER_BACKENDS = """
    SELECT count(pg_terminate_backend(pid, $1)) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
"""


@pytest.fixture
async def connection(context):
    """A connection outside the app's pool."""
    connection = await asyncpg.connect(context.settings.database_url)
    yield connection
    await connection.close()
    await context.close_connections()


@asynccontextmanager
async def add_commit_trigger(connection, event, statement):
    """Runs `statement` inside the COMMIT of each transaction that caused `event`."""
    await connection.execute(f"""
        CREATE FUNCTION inject_fault() RETURNS trigger LANGUAGE plpgsql
            AS $$ BEGIN {statement}; RETURN NULL; END $$;
        CREATE CONSTRAINT TRIGGER fault AFTER {event} INITIALLY DEFERRED
            FOR EACH ROW EXECUTE FUNCTION inject_fault()
    """)
    try:
        yield
    finally:
        await connection.execute("DROP FUNCTION inject_fault CASCADE")


async def retry_request(send):
    for _ in range(20):
        if (response := await send()).status_code != 503:
            break
    return read_json(response)


async def assert_no_orphan_remains(context):
    context.gateways.clock.advance(hours=1)
    await run_all_jobs(context)
    await assert_files_match_rows(context)


async def test_terminated_idle_connections_are_replaced(alice, connection):
    await asyncio.gather(*(alice.get("/me") for _ in range(5)))

    assert await connection.fetchval(TERMINATE_OTHER_BACKENDS, 10_000) > 0

    responses = await asyncio.gather(*(alice.get("/me") for _ in range(5)))
    assert {response.status_code for response in responses} == {200}


async def test_connections_terminated_during_writes_lose_nothing(context, create_user, connection):
    users = [await create_user(f"user{index}") for index in range(4)]

    async def create_place(user, position):
        upload_id = uuid4()
        photo = await retry_request(lambda: user.post_photo(id=upload_id, position=position))
        # Interrupts whatever the other users' requests are doing.
        async with connection_lock:
            await connection.fetchval(TERMINATE_OTHER_BACKENDS, 0)
        body = bodies[user.id] | {"id": str(uuid4()), **photo, **position.model_dump()}
        await retry_request(lambda: user.post("/places", json=body))

    async def create_places(user):
        for index in range(4):
            await create_place(user, offset_position(north_m=30 * index))

    connection_lock = asyncio.Lock()
    bodies = {user.id: await user.build_place_body() for user in users}

    await asyncio.gather(*map(create_places, users))

    await context.close_connections()
    area = await get_area(users[0])
    assert [row[2] for row in await list_ranks(users[0], f"/areas/{area['id']}/ranking")] == [
        40
    ] * 4
    await assert_no_orphan_remains(context)
    assert len(list_photo_files(context)) == 16 * len(PhotoSize)


COMMIT_FAULTS = [
    "RAISE disk_full",
    "RAISE read_only_sql_transaction",
    "PERFORM pg_terminate_backend(pg_backend_pid()), pg_sleep(5)",
]


@pytest.mark.parametrize("fault", COMMIT_FAULTS)
async def test_failed_commit_of_a_place_is_no_success(alice, connection, fault):
    body = await alice.build_place_body()

    async with add_commit_trigger(connection, "INSERT ON places", fault):
        assert read_error(await alice.post("/places", json=body)) == UNAVAILABLE

    assert (await get_area(alice))["owner"] is None
    place = read_json(await alice.post("/places", json=body))
    assert await list_ranks(alice, f"/areas/{place['areaId']}/ranking") == [(1, "alice", 10)]


async def test_failed_commit_of_an_upload_leaves_no_orphan(context, alice, connection):
    upload_id = uuid4()

    async with add_commit_trigger(connection, "INSERT ON photos", "RAISE disk_full"):
        assert read_error(await alice.post_photo(id=upload_id)) == UNAVAILABLE

    photo_key = await alice.upload_photo(id=upload_id)
    await alice.create_place(photoKey=photo_key)
    await assert_no_orphan_remains(context)


async def test_failed_commit_of_a_deletion_keeps_the_account(context, alice, connection):
    place = await alice.create_place()

    async with add_commit_trigger(connection, "DELETE ON users", "RAISE disk_full"):
        assert read_error(await alice.delete("/me")) == UNAVAILABLE

    await run_all_jobs(context)
    assert (await alice.get(f"/photos/{place['photoKey']}")).status_code == 200


def raise_disk_full(*_):
    raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))


@pytest.mark.parametrize(
    ("owner", "name", "replacement"),
    [
        (shutil, "disk_usage", lambda _: SimpleNamespace(free=0)),
        (os, "fsync", raise_disk_full),
        (tempfile.SpooledTemporaryFile, "rollover", raise_disk_full),
    ],
    ids=["before the write", "during the write", "temporary directory"],
)
async def test_full_disk_refuses_an_upload(context, alice, monkeypatch, owner, name, replacement):
    # Large enough to be spooled to a temporary file.
    upload = {"file": create_jpeg().ljust(2 * 1024**2), "id": uuid4(), "purpose": "private"}

    with monkeypatch.context() as patch:
        patch.setattr(owner, name, replacement)
        assert read_error(await alice.post_photo(**upload)) == UNAVAILABLE

    assert await execute_sql(context, "SELECT key FROM photos") == []
    assert list_photo_files(context) == []
    assert (await alice.get(f"/photos/{await alice.upload_photo(**upload)}")).status_code == 200


async def test_unmounted_photo_directory_is_unavailable(context, alice):
    photo_key = await alice.upload_photo()

    shutil.rmtree(context.settings.photo_directory)

    assert read_error(await alice.get(f"/photos/{photo_key}")) == UNAVAILABLE
    assert read_error(await alice.post_photo()) == UNAVAILABLE


async def test_sign_in_works_as_soon_as_smtp_is_back(app, context, client, smtp_server):
    def use_smtp_port(port):
        settings = context.settings.model_copy(update={"smtp_port": port, "smtp_security": "none"})
        gateways = replace(context.gateways, mail=SmtpMailGateway(settings))
        app.state.context = replace(context, gateways=gateways)

    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))
        use_smtp_port(non_listening_socket.getsockname()[1])
        # More attempts than the hourly limit per email.
        for _ in range(6):
            response = await client.post("/auth/code", json={"email": "ada@example.com"})
            assert read_error(response) == UNAVAILABLE

    use_smtp_port(smtp_server.port)
    await sign_in(client, smtp_server, "ada@example.com")
    assert (await client.get("/me")).status_code == 200


async def test_worker_killed_during_uploads(context, clock, create_user, connection, tmp_path):
    clock.time = datetime.now(UTC)
    alice = await create_user("alice")
    upload_ids = [uuid4() for _ in range(3)]
    server = run_server(build_environment(context.settings, smtp_port=0), directory=tmp_path)

    async def are_all_files_written():
        return len(list_photo_files(context)) == (1 + len(upload_ids)) * len(PhotoSize)

    async with (
        server as (process, base_url),
        ApiUser(base_url=base_url, headers=alice.headers, timeout=60, trust_env=False) as remote,
    ):
        remote.clock = clock
        place = await remote.create_place()
        # Holds each upload between writing its files and committing.
        await connection.execute("""
            SELECT pg_advisory_lock(1);
            CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql SET lock_timeout = 0
                AS $$ BEGIN PERFORM pg_advisory_xact_lock(1); RETURN OLD; END $$;
            CREATE TRIGGER delay BEFORE DELETE ON file_deletions
                FOR EACH ROW EXECUTE FUNCTION wait_for_lock()
        """)
        try:
            uploads = [asyncio.create_task(remote.post_photo(id=item)) for item in upload_ids]
            await wait_until(are_all_files_written)
            process.kill()
            results = await asyncio.gather(*uploads, return_exceptions=True)
        finally:
            await connection.execute("SELECT pg_advisory_unlock(1)")
            await connection.execute("DROP FUNCTION wait_for_lock CASCADE")

    assert all(isinstance(result, httpx.TransportError) for result in results)
    retried_key = await alice.upload_photo(id=upload_ids[0])
    await alice.create_place(photoKey=retried_key)
    await assert_no_orphan_remains(context)
    for key in (place["photoKey"], retried_key):
        assert (await alice.get(f"/photos/{key}")).status_code == 200
