import asyncio
import socket
from uuid import UUID

import asyncpg
import pytest
from sqlalchemy import make_url

from hereabouts.core import database, pool
from tests.operations.proxy import run_database_proxy
from tests.support import read_error
from tests.system.database import execute_sql


@pytest.fixture
async def proxy(settings, use_database, alice, monkeypatch):
    """The app's pool holds an idle connection through the proxy."""
    monkeypatch.setattr(database, "COMMAND_TIMEOUT_S", 3)
    async with run_database_proxy(settings.database_url) as proxy:
        use_database(proxy.database_url)
        assert (await alice.get("/me")).status_code == 200
        yield proxy


@pytest.mark.parametrize("are_writes_reset", [True, False], ids=["reset", "silent"])
async def test_idle_connection_is_replaced_unnoticed(proxy, client, monkeypatch, are_writes_reset):
    monkeypatch.setattr(pool, "MAX_UNCHECKED_IDLE_S", 0)

    proxy.silence_connections(are_writes_reset=are_writes_reset)

    assert (await client.post("/auth/code", json={"email": "ada@example.com"})).status_code == 204


@pytest.mark.parametrize(
    "path", ["/health/ready", f"/thumbnails?key={UUID(int=0)}"], ids=["session", "direct read"]
)
async def test_busy_connection_times_out_and_is_replaced(proxy, alice, monkeypatch, path):
    monkeypatch.setattr(pool, "MAX_UNCHECKED_IDLE_S", float("inf"))

    proxy.silence_connections(are_writes_reset=False)

    assert read_error(await alice.get(path)) == (503, "service_unavailable")
    assert (await alice.get(path)).is_success


async def test_sign_in_succeeds_after_the_pooled_connections_are_cut(settings, client, mail):
    await client.post("/auth/code", json={"email": "ada@example.com"})
    connection = await asyncpg.connect(settings.database_url)
    await connection.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND pid <> pg_backend_pid()"
    )
    await connection.close()

    body = {"email": "ada@example.com", "code": mail.codes_by_email["ada@example.com"]}
    assert (await client.post("/auth/verify", json=body)).status_code == 200


async def test_read_only_connections_are_discarded(settings, use_database, alice):
    context = use_database(settings.database_url)
    statement = "SELECT set_config('default_transaction_read_only', 'on', false), pg_sleep(0.1)"
    await asyncio.gather(*(execute_sql(context, statement) for _ in range(3)))

    responses = [await alice.patch("/me", json={"displayName": "Ada"}) for _ in range(3)]

    assert [response.status_code for response in responses] == [503, 200, 200]


async def test_silent_first_host_is_skipped(settings, use_database, alice):
    url = make_url(settings.database_url).update_query_dict({"connect_timeout": "2"})

    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        silent_host = f"127.0.0.1:{silent_server.getsockname()[1]}"
        address = url.set(host="HOSTS").render_as_string(hide_password=False)
        use_database(address.replace("HOSTS", f"{silent_host},{url.host}"))

        assert (await alice.get("/me")).status_code == 200
