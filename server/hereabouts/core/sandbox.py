"""Parses an upload in a child process, so that a crash fails only that upload."""

import asyncio
import logging
import shutil
import socket
import subprocess
import sys
import threading
from typing import BinaryIO, Generic, TypeVar
from uuid import UUID
from weakref import WeakValueDictionary

import anyio
from pydantic import TypeAdapter, ValidationError

MAX_PROCESS_COUNT = 2

ResultT = TypeVar("ResultT")

logger = logging.getLogger(__name__)


class Sandbox(Generic[ResultT]):
    """`module` calls `core.fork_server.serve_forks` when it is run, and answers in JSON."""

    def __init__(self, module: str, adapter: TypeAdapter[ResultT], *, timeout_s: float) -> None:
        self.module, self.adapter, self.timeout_s = module, adapter, timeout_s
        self.limiter = anyio.CapacityLimiter(MAX_PROCESS_COUNT)
        self.locks_by_uploader: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()
        self.control_lock = threading.Lock()
        self.control_socket: socket.socket | None = None
        self.fork_server: subprocess.Popen[bytes] | None = None

    async def process_files(self, *files: BinaryIO, uploader_id: UUID) -> ResultT | None:
        """Runs at most one process per user at a time, so that no user occupies all of them."""
        async with self.locks_by_uploader.setdefault(uploader_id, asyncio.Lock()):
            return await anyio.to_thread.run_sync(self.run_process, *files, limiter=self.limiter)

    def run_process(self, *files: BinaryIO) -> ResultT | None:
        """Sends `files` concatenated. Returns None if the process crashes or exceeds a cap."""
        with self.fork_process() as channel:
            try:
                with channel.makefile("wb") as stream:
                    for file in files:
                        shutil.copyfileobj(file, stream)
                channel.shutdown(socket.SHUT_WR)
                with channel.makefile("rb") as stream:
                    return self.adapter.validate_json(stream.read())
            except (ConnectionError, ValidationError):
                logger.warning("A process of %s crashed or timed out.", self.module)
                return None

    def fork_process(self) -> socket.socket:
        """Returns a socket that is connected to a new process."""
        channel, child_channel = socket.socketpair()
        with child_channel, self.control_lock:
            socket.send_fds(self.connect_fork_server(), [b"\0"], [child_channel.fileno()])
        return channel

    def connect_fork_server(self) -> socket.socket:
        """Starts the fork server on first use, and again if it has exited."""
        if self.control_socket and self.fork_server and self.fork_server.poll() is None:
            return self.control_socket
        self.control_socket, child_socket = socket.socketpair()
        with child_socket:
            self.fork_server = subprocess.Popen(
                # A library's warnings can quote the upload.
                [sys.executable, "-P", "-Wignore", "-m", self.module, str(self.timeout_s)],
                stdin=child_socket.fileno(),
                # Keeps a terminal's SIGINT from failing the uploads of a worker that is draining.
                start_new_session=True,
            )
        return self.control_socket
