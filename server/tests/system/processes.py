"""Runs the `hereabouts` command as an operator does: only the documented variables are set."""

import asyncio
import os
import signal
import sys
from contextlib import asynccontextmanager, suppress
from pathlib import Path

import httpx

from tests.support import find_free_port, read_json, wait_until

EXECUTABLE = Path(sys.executable).with_name("hereabouts")


def build_environment(settings, *, smtp_port):
    return {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PHOTO_DIRECTORY": str(settings.photo_directory),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SENDER": "hello@example.com",
        "SMTP_SECURITY": "none",
    }


async def run_command(*arguments, expected_status=0, **options):
    """Returns stdout and stderr together."""
    process = await asyncio.create_subprocess_exec(
        *arguments, stdout=asyncio.subprocess.PIPE, stderr=asyncio.subprocess.STDOUT, **options
    )
    output = (await process.communicate())[0].decode()
    assert process.returncode == expected_status, output
    return output


def create_client(base_url):
    return httpx.AsyncClient(base_url=base_url, timeout=60, trust_env=False)


@asynccontextmanager
async def run_server(
    environment, *, directory, executable=EXECUTABLE, worker_count=1, port=None, arguments=()
):
    """Yields the process and its base URL once it answers."""
    port = port or find_free_port()
    base_url = f"http://127.0.0.1:{port}"
    process = await asyncio.create_subprocess_exec(
        *(executable, "serve", "--port", str(port), "--workers", str(worker_count), *arguments),
        env=environment,
        cwd=directory,
        start_new_session=True,
    )

    async def is_healthy():
        assert process.returncode is None, "the server exited at startup"
        with suppress(httpx.TransportError):
            return (await client.get("/health")).status_code == 204

    try:
        async with create_client(base_url) as client:
            await wait_until(is_healthy)
        yield process, base_url
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        await process.wait()


async def sign_in(client, smtp_server, email):
    """Adds the token to `client`, and returns the user's id."""
    assert (await client.post("/auth/code", json={"email": email})).is_success
    body = {"email": email, "code": smtp_server.handler.get_code(email)}
    result = read_json(await client.post("/auth/verify", json=body))
    client.headers["Authorization"] = f"Bearer {result['token']}"
    return result["user"]["id"]
