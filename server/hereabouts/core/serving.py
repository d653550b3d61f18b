import asyncio
import math
from typing import Any

import uvicorn
from fastapi import FastAPI
from uvicorn.protocols.http.httptools_impl import HttpToolsProtocol
from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol

from hereabouts.core.limits import MAX_SOCKET_FRAME_BYTES

SOCKET_WRITE_TIMEOUT_S = 20

LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"default": {"class": "logging.StreamHandler", "formatter": "default"}},
    # uvicorn's INFO lines hold client addresses.
    "root": {"handlers": ["default"], "level": "WARNING"},
    # APScheduler logs a warning at each interval during which a job is still running.
    "loggers": {"hereabouts": {"level": "INFO"}, "apscheduler": {"level": "ERROR"}},
}


class WriteTimeoutMixin(asyncio.Protocol):
    """Aborts the connection of a client that does not read. uvicorn's `close` has no timeout."""

    transport: asyncio.Transport
    abort_timer: asyncio.TimerHandle | None = None

    def pause_writing(self) -> None:
        super().pause_writing()
        self.abort_if_stalled(previous_buffer_size=math.inf)

    def resume_writing(self) -> None:
        super().resume_writing()
        if self.abort_timer:
            self.abort_timer.cancel()

    def connection_made(self, transport: asyncio.BaseTransport) -> None:
        super().connection_made(transport)
        # Writing then pauses as soon as the kernel's send buffer is full.
        self.transport.set_write_buffer_limits(high=0)

    def abort_if_stalled(self, previous_buffer_size: float) -> None:
        buffer_size = self.transport.get_write_buffer_size()
        if buffer_size >= previous_buffer_size:
            self.transport.abort()
        else:
            self.abort_timer = asyncio.get_running_loop().call_later(
                SOCKET_WRITE_TIMEOUT_S, self.abort_if_stalled, buffer_size
            )


class HttpProtocol(WriteTimeoutMixin, HttpToolsProtocol):
    pass


class SocketProtocol(WriteTimeoutMixin, WebSocketsSansIOProtocol):
    pass


SOCKET_OPTIONS: dict[str, Any] = {
    "http": HttpProtocol,
    "ws": SocketProtocol,
    "ws_max_size": MAX_SOCKET_FRAME_BYTES,
    "ws_per_message_deflate": False,
}


def run_server(app: FastAPI | str, *, host: str, port: int, worker_count: int = 1) -> None:
    """`app` is an app, or the import path of a factory that each worker calls."""
    uvicorn.run(
        app,
        factory=isinstance(app, str),
        host=host,
        port=port,
        workers=worker_count,
        log_config=LOG_CONFIG,
        access_log=False,
        server_header=False,
        # Longer than a proxy keeps an idle connection, so that it never reuses a closing one.
        timeout_keep_alive=75,
        timeout_graceful_shutdown=10,
        timeout_worker_healthcheck=60,
        **SOCKET_OPTIONS,
    )
