"""Installs the package with its declared dependencies only, which needs a package index."""

import shutil
import socket
import sys
from pathlib import Path

import pytest

from dev.database import add_database_suffix, create_database
from tests.support import FLORENCE, read_json
from tests.system.processes import (
    EXECUTABLE,
    build_environment,
    create_client,
    run_command,
    run_server,
    sign_in,
)

SERVER_DIRECTORY = Path(__file__).parents[2]
PIP = (sys.executable, "-m", "pip", "--disable-pip-version-check")


async def build_wheel(directory):
    await run_command(*PIP, "wheel", "--no-deps", "--wheel-dir", directory, SERVER_DIRECTORY)
    [wheel_path] = directory.glob("hereabouts-*.whl")
    return wheel_path


async def create_git_url(directory):
    """Commits the working tree to a new repository, so that uncommitted changes are tested."""
    shutil.copytree(SERVER_DIRECTORY, directory / "server", ignore=shutil.ignore_patterns(".*"))
    shutil.copy(SERVER_DIRECTORY.parent / ".gitignore", directory)
    identity = ("-c", "user.name=Test", "-c", "user.email=test@example.com")
    for arguments in (["init"], ["add", "."], ["commit", "--no-gpg-sign", "-m", "Test"]):
        await run_command("git", *identity, *arguments, cwd=directory)
    return f"git+{directory.as_uri()}#subdirectory=server"


@pytest.mark.parametrize("create_requirement", [build_wheel, create_git_url])
async def test_installed_package_migrates_and_serves(
    settings, smtp_server, tmp_path, create_requirement
):
    requirement = await create_requirement(tmp_path / "source")
    venv_directory = tmp_path / "venv"
    await run_command(sys.executable, "-m", "venv", "--without-pip", venv_directory)
    await run_command(*PIP, "--python", venv_directory, "install", "--no-compile", requirement)
    shutil.rmtree(tmp_path / "source")
    executable = venv_directory / "bin" / "hereabouts"
    environment = build_environment(settings, smtp_port=smtp_server.port) | {
        "DATABASE_URL": add_database_suffix(settings.database_url, "installed"),
        "PHOTO_DIRECTORY": str(tmp_path / "photos"),
    }
    await create_database(environment["DATABASE_URL"], is_recreated=True)

    await run_command(executable, "migrate", env=environment, cwd=tmp_path)
    server = run_server(environment, directory=tmp_path, executable=executable, worker_count=2)
    async with server as (_, base_url), create_client(base_url) as client:
        await sign_in(client, smtp_server, "ada@example.com")
        # The assistant reads the package's word list and the gazetteer.
        body = {"text": "2 days in Lisbon", **FLORENCE.model_dump()}
        answer = read_json(await client.post("/assistant/search", json=body))

    assert answer["interpretation"]["city"]["name"] == "Lisbon"


async def run_failing_migration(database_url):
    environment = {"DATABASE_URL": database_url}
    output = await run_command(EXECUTABLE, "migrate", env=environment, expected_status=1)
    [line] = output.splitlines()
    assert line.startswith("Error: cannot use the database at DATABASE_URL: ")
    return line


async def test_migrate_reports_an_unreachable_database_in_one_line():
    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))
        port = non_listening_socket.getsockname()[1]

        line = await run_failing_migration(f"postgresql://user:hunter2@127.0.0.1:{port}/name")

    assert "hunter2" not in line


async def test_migrate_reports_a_missing_database_in_one_line(settings):
    line = await run_failing_migration(add_database_suffix(settings.database_url, "missing"))

    assert line.endswith('_missing" does not exist')
