import asyncpg
import pytest

from dev.database import add_database_suffix, create_database
from tests.support import find_free_port
from tests.system.processes import EXECUTABLE, build_environment, run_command
from tests.upgrade.release import create_released_database


@pytest.fixture
def database_url(settings):
    return add_database_suffix(settings.database_url, "startup")


async def run_failing_server(settings, database_url):
    environment = build_environment(settings, smtp_port=0) | {"DATABASE_URL": database_url}
    arguments = ("serve", "--port", str(find_free_port()))
    output = await run_command(EXECUTABLE, *arguments, env=environment, expected_status=1)
    [line] = output.splitlines()
    return line


async def test_serve_exits_if_the_database_is_unreachable(settings):
    line = await run_failing_server(settings, f"postgresql://ada@127.0.0.1:{find_free_port()}/name")

    assert line.startswith("Error: cannot use the database at DATABASE_URL: ")


async def test_serve_exits_if_the_database_is_empty(settings, database_url):
    await create_database(database_url, is_recreated=True)

    line = await run_failing_server(settings, database_url)

    assert "at revision none" in line
    assert line.endswith("run `hereabouts migrate`.")


async def test_migration_does_not_wait_for_a_locked_table(database_url):
    await create_released_database(database_url)
    connection = await asyncpg.connect(database_url)
    await connection.execute("BEGIN; SELECT FROM sign_in_codes")

    output = await run_command(
        EXECUTABLE, "migrate", env={"DATABASE_URL": database_url}, expected_status=1
    )

    assert output.endswith("lock timeout\n")
    assert await connection.fetchval("SELECT version_num FROM alembic_version") == "0001"
    await connection.close()
