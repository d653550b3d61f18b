"""Discards pooled connections that are broken, or that point at a standby after a failover."""

import time
from typing import Any

import asyncpg
from sqlalchemy import event
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.pool import AsyncAdaptedQueuePool, ConnectionPoolEntry, PoolProxiedConnection

from hereabouts.core import metrics

# `pool_pre_ping` would add three round trips to every request, and wait for `command_timeout`.
MAX_UNCHECKED_IDLE_S = 0.5
PING_TIMEOUT_S = 2
READ_ONLY_SQLSTATE = "25006"


class TimedPool(AsyncAdaptedQueuePool):
    def connect(self) -> PoolProxiedConnection:
        with metrics.POOL_WAIT.time():
            return super().connect()


async def ping_connection(connection: "asyncpg.Connection[asyncpg.Record]") -> None:
    try:
        await connection.execute("SELECT 1", timeout=PING_TIMEOUT_S)
    except (
        OSError,
        asyncpg.PostgresError,
        asyncpg.InterfaceError,
        asyncpg.InternalClientError,
    ) as error:
        # A graceful close would wait for the same unresponsive server.
        connection.terminate()
        raise DisconnectionError from error


def record_checkin_time(_: object, entry: ConnectionPoolEntry) -> None:
    entry.info["checkin_time"] = time.monotonic()


def check_connection(dbapi_connection: Any, entry: ConnectionPoolEntry, _: object) -> None:
    """On a `DisconnectionError` the pool opens a new connection for the same checkout."""
    now = time.monotonic()
    idle_s = now - entry.info.get("checkin_time", now)
    if idle_s > MAX_UNCHECKED_IDLE_S or dbapi_connection.driver_connection.is_closed():
        dbapi_connection.run_async(ping_connection)


def discard_standby_connections(context: ExceptionContext) -> None:
    """The host has become a standby, so only new connections can reach the primary."""
    if getattr(context.original_exception, "sqlstate", None) == READ_ONLY_SQLSTATE:
        context.is_disconnect = True


def add_connection_checks(engine: AsyncEngine) -> None:
    event.listen(engine.sync_engine, "checkin", record_checkin_time)
    event.listen(engine.sync_engine, "checkout", check_connection)
    event.listen(engine.sync_engine, "handle_error", discard_standby_connections)
