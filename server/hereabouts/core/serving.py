from typing import Any

import uvicorn
from fastapi import FastAPI

from hereabouts.core.limits import MAX_SOCKET_FRAME_BYTES

LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"default": {"class": "logging.StreamHandler", "formatter": "default"}},
    # uvicorn's INFO lines hold client addresses.
    "root": {"handlers": ["default"], "level": "WARNING"},
    # APScheduler warns at each interval of a job that is working off a backlog.
    "loggers": {"hereabouts": {"level": "INFO"}, "apscheduler": {"level": "ERROR"}},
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
        ws_max_size=MAX_SOCKET_FRAME_BYTES,
        ws_per_message_deflate=False,
        # Longer than a proxy keeps an idle connection, so that it never reuses a closing one.
        timeout_keep_alive=75,
        timeout_graceful_shutdown=10,
        timeout_worker_healthcheck=60,
    )
