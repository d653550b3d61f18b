"""The app on a PostgreSQL cluster of its own, directly and through PgBouncer."""

import asyncio
from uuid import uuid4

import pytest

from hereabouts.core.database import migrate_database
from tests.chat_support import open_accepted_chat, send_texts
from tests.operations.cluster import run_cluster
from tests.operations.programs import create_program_directory, find_program, run_daemon
from tests.support import find_free_port, wait_until
from tests.system.database import execute_sql

MESSAGE_COUNT = 20


@pytest.fixture(scope="module")
async def cluster():
    async with run_cluster() as cluster:
        await asyncio.to_thread(migrate_database, cluster.database_url)
        yield cluster


@pytest.fixture
def direct_context(cluster, use_database):
    return use_database(cluster.database_url)


@pytest.fixture
async def pooled_context(cluster, use_database):
    program, port = find_program("pgbouncer"), find_free_port()
    with create_program_directory() as directory:
        (directory / "pgbouncer.ini").write_text(
            f"[databases]\npostgres = host=127.0.0.1 port={cluster.port} user=postgres\n"
            f"[pgbouncer]\nlisten_addr = 127.0.0.1\nlisten_port = {port}\nunix_socket_dir =\n"
            "auth_type = any\npool_mode = session\n"
        )
        async with run_daemon(program, directory / "pgbouncer.ini", port=port):
            yield use_database(f"postgresql://postgres@127.0.0.1:{port}/postgres")


@pytest.fixture
def create_pair(create_user):
    """The tests share the cluster's database, so each needs other usernames."""

    async def create_users():
        return [await create_user(f"user_{uuid4().hex[:8]}") for _ in range(2)]

    return create_users


@pytest.mark.parametrize("mode", ["fast", "immediate"])
async def test_stop_under_load_loses_no_acknowledged_message(
    direct_context, cluster, create_pair, mode
):
    users = await create_pair()
    path = f"/chats/{await open_accepted_chat(*users)}/messages"
    acknowledged_ids, statuses = [], set()

    async def send_message(user):
        body = {"clientMessageId": str(uuid4()), "text": "Hello"}

        async def is_acknowledged():
            response = await user.post(path, json=body)
            statuses.add(response.status_code)
            if response.is_success:
                acknowledged_ids.append(response.json()["id"])
            return response.is_success

        await wait_until(is_acknowledged)

    async def send_messages(user):
        while not restart.done():
            await send_message(user)
            direct_context.gateways.clock.advance(seconds=1)
        await send_message(user)

    async def has_traffic():
        return len(acknowledged_ids) >= MESSAGE_COUNT

    async def has_failure():
        return 503 in statuses

    async def restart_cluster():
        await wait_until(has_traffic)
        await cluster.stop(mode)
        await wait_until(has_failure)
        await cluster.start()

    restart = asyncio.create_task(restart_cluster())
    await asyncio.gather(restart, *map(send_messages, users))

    stored_ids = await execute_sql(
        direct_context, f"SELECT id::text FROM messages WHERE chat_id = '{path.split('/')[2]}'"
    )
    assert sorted(stored_ids) == sorted(acknowledged_ids)
    assert {status for status in statuses if status >= 400} == {503}


async def test_readiness_follows_the_cluster(direct_context, cluster, client):
    await cluster.stop("immediate")
    stopped_statuses = [
        (await client.get(path)).status_code for path in ("/health", "/health/ready")
    ]
    await cluster.start()

    assert stopped_statuses == [204, 503]
    assert (await client.get("/health/ready")).status_code == 204


async def test_pgbouncer_carries_requests_and_socket_events(
    pooled_context, create_pair, open_socket
):
    sender, recipient = await create_pair()
    chat_id = await open_accepted_chat(sender, recipient)
    api_socket = await open_socket(recipient)
    await api_socket.join_chat(chat_id)

    await send_texts(sender, chat_id, "Hello")

    assert await api_socket.receive_texts(1) == ["Hello"]


async def test_pgbouncer_connections_get_the_timeouts(pooled_context):
    # The second connection reuses the first one's server connection, after PgBouncer's reset.
    for _ in range(2):
        assert await execute_sql(pooled_context, "SHOW statement_timeout") == ["10s"]
        await pooled_context.close_connections()
