"""Decodes uploads outside the worker, so that a decoder's crash refuses one upload only."""

import asyncio
import logging
import shutil
import socket
import subprocess
import sys
import threading
from typing import BinaryIO
from uuid import UUID
from weakref import WeakValueDictionary

import anyio
from pydantic import ValidationError

from hereabouts.features.photos.errors import PhotoTooLargeError, PhotoUnreadableError
from hereabouts.features.photos.results import RESULT_ADAPTER, DecodeRefusal, ProcessedPhoto

FORK_SERVER_MODULE = "hereabouts.features.photos.fork_server"
MAX_PROCESS_COUNT = 2
DECODE_TIMEOUT_S = 30.0

logger = logging.getLogger(__name__)


class PhotoDecoder:
    def __init__(self, *, timeout_s: float = DECODE_TIMEOUT_S) -> None:
        self.timeout_s = timeout_s
        self.limiter = anyio.CapacityLimiter(MAX_PROCESS_COUNT)
        self.locks_by_uploader: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()
        self.control_lock = threading.Lock()
        self.control_socket: socket.socket | None = None
        self.fork_server: subprocess.Popen[bytes] | None = None

    async def decode_photo(self, file: BinaryIO, *, uploader_id: UUID) -> ProcessedPhoto:
        """An uploader holds one process at a time, which leaves the others to other users."""
        async with self.locks_by_uploader.setdefault(uploader_id, asyncio.Lock()):
            result = await anyio.to_thread.run_sync(self.run_process, file, limiter=self.limiter)
        if isinstance(result, ProcessedPhoto):
            return result
        raise PhotoTooLargeError if result == DecodeRefusal.TOO_LARGE else PhotoUnreadableError

    def run_process(self, file: BinaryIO) -> ProcessedPhoto | DecodeRefusal:
        with self.fork_process() as channel:
            try:
                with channel.makefile("wb") as stream:
                    shutil.copyfileobj(file, stream)
                channel.shutdown(socket.SHUT_WR)
                with channel.makefile("rb") as stream:
                    return RESULT_ADAPTER.validate_json(stream.read())
            except (ConnectionError, ValidationError):
                logger.warning("A decoder process crashed or timed out; the upload was refused.")
                return DecodeRefusal.UNREADABLE

    def fork_process(self) -> socket.socket:
        """Returns a socket that is connected to a new decoder process."""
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
                # Pillow's warnings can quote a photo's metadata.
                [sys.executable, "-P", "-Wignore", "-m", FORK_SERVER_MODULE, str(self.timeout_s)],
                stdin=child_socket.fileno(),
                # Keeps a terminal's SIGINT from failing the uploads of a worker that is draining.
                start_new_session=True,
            )
        return self.control_socket


photo_decoder = PhotoDecoder()
