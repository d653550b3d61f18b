import itertools
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest

from dev.database import add_database_suffix, create_database
from tests.smtp import run_smtp_server
from tests.support import offset_position
from tests.system.processes import (
    EXECUTABLE,
    build_environment,
    create_client,
    run_command,
    run_server,
    sign_in,
)

# The tests share one database, so each works in an area of its own.
area_indexes = itertools.count(1)


@pytest.fixture(scope="package")
async def create_user(settings, tmp_path_factory):
    directory = tmp_path_factory.mktemp("server")
    database_url = add_database_suffix(settings.database_url, "interface")
    await create_database(database_url, is_recreated=True)
    async with AsyncExitStack() as stack:
        smtp_server = stack.enter_context(run_smtp_server())
        environment = build_environment(settings, smtp_port=smtp_server.port)
        environment["DATABASE_URL"] = database_url
        await run_command(EXECUTABLE, "migrate", env=environment, cwd=directory)
        _, base_url = await stack.enter_async_context(run_server(environment, directory=directory))

        async def create_signed_in_client(name):
            client = await stack.enter_async_context(create_client(base_url))
            client.id = await sign_in(client, smtp_server, f"{name}.{uuid4().hex}@example.com")
            return client

        yield create_signed_in_client


@pytest.fixture
def position():
    return offset_position(north_m=5_000 * next(area_indexes))
