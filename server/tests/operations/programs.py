"""Runs PostgreSQL, PgBouncer and nginx as private processes, in temporary directories."""

import asyncio
import os
import shutil
import signal
import tempfile
from contextlib import asynccontextmanager, contextmanager, suppress
from pathlib import Path

import pytest

from tests.support import wait_until

# PostgreSQL and PgBouncer refuse to run as root.
PROCESS_OPTIONS = {"user": "nobody", "cwd": "/"} if os.geteuid() == 0 else {}


def find_program(name):
    """Skips the test if the program is not installed. Debian keeps these off a user's PATH."""
    postgres_directories = sorted(Path("/usr/lib/postgresql").glob("*/bin"), reverse=True)
    directories = [*os.get_exec_path(), "/usr/sbin", *map(str, postgres_directories)]
    return shutil.which(name, path=os.pathsep.join(directories)) or pytest.skip(f"needs {name}")


@contextmanager
def create_program_directory():
    """pytest's own temporary directory is closed to other users."""
    with tempfile.TemporaryDirectory() as directory:
        if "user" in PROCESS_OPTIONS:
            shutil.chown(directory, PROCESS_OPTIONS["user"])
        yield Path(directory)


@asynccontextmanager
async def run_daemon(*arguments, port):
    process = await asyncio.create_subprocess_exec(
        *arguments, start_new_session=True, **PROCESS_OPTIONS
    )

    async def is_listening():
        assert process.returncode is None, f"{arguments[0]} exited at startup"
        with suppress(OSError):
            _, writer = await asyncio.open_connection("127.0.0.1", port)
            writer.close()
            return True

    try:
        await wait_until(is_listening)
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        await process.wait()
