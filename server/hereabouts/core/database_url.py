"""Connects to a libpq address. asyncpg parses most of it, and this module handles the rest."""

import re
from collections.abc import Mapping
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import unquote

import asyncpg

DEFAULT_CONNECT_TIMEOUT_S = 5
URL_PATTERN = re.compile(
    r"(?P<prefix>postgres(?:ql)?://(?:[^@/?]*@)?)(?P<hosts>[^/?]*)(?P<path>[^?]*)\??(?P<query>.*)"
)
# asyncpg sends each option that it does not know to PostgreSQL as a setting. These are libpq's
# own, and omitting them is safe: the pool's timeouts detect a dead connection.
IGNORED_OPTIONS = frozenset(
    {
        "fallback_application_name",
        "keepalives",
        "keepalives_count",
        "keepalives_idle",
        "keepalives_interval",
        "load_balance_hosts",
        "sslcompression",
        "sslsni",
    }
)
# Security options that asyncpg does not support. They are omitted only if not mandatory.
UNSUPPORTED_PROTECTIONS = frozenset({"channel_binding", "gssencmode"})
FILE_OPTIONS = frozenset({"sslcert", "sslcrl", "sslkey", "sslrootcert"})


@dataclass(frozen=True)
class DatabaseAddress:
    # One per host, because `connect_timeout` applies to each and asyncpg's timeout to all.
    host_urls: list[str]
    connect_timeout_s: int


def parse_database_url(database_url: str) -> DatabaseAddress:
    """Raises a `ValueError` that names the unusable option and never quotes the password."""
    match = URL_PATTERN.fullmatch(database_url)
    if match is None:
        raise ValueError("the address must start with postgresql://")
    timeout_s = 0
    driver_options = []
    for option in filter(None, match["query"].split("&")):
        name, separator, value = map(unquote, option.partition("="))
        if not separator:
            raise ValueError("each option after ? must have the form name=value")
        if name in FILE_OPTIONS and value and not Path(value).is_file():
            raise ValueError(f"the option {name} must name an existing file, but is {value}")
        if name in UNSUPPORTED_PROTECTIONS:
            if value not in ("disable", "prefer"):
                raise ValueError(
                    f"the option {name}={value} is not supported:"
                    " remove it, and authenticate the server with sslmode=verify-full"
                )
        elif name == "connect_timeout":
            if not re.fullmatch(r"-?[0-9]+", value):
                raise ValueError("the option connect_timeout must be a whole number of seconds")
            timeout_s = int(value)
        elif name not in IGNORED_OPTIONS:
            driver_options.append(option)
    suffix = f"{match['path']}?{'&'.join(driver_options)}"
    return DatabaseAddress(
        host_urls=[f"{match['prefix']}{host}{suffix}" for host in match["hosts"].split(",")],
        connect_timeout_s=timeout_s if timeout_s > 0 else DEFAULT_CONNECT_TIMEOUT_S,
    )


def validate_database_url(database_url: str) -> str:
    parse_database_url(database_url)
    return database_url


async def connect_first_host(
    address: DatabaseAddress, command_timeout_s: float | None
) -> "asyncpg.Connection[asyncpg.Record]":
    async def connect_host(host_url: str) -> "asyncpg.Connection[asyncpg.Record]":
        return await asyncpg.connect(
            host_url, timeout=address.connect_timeout_s, command_timeout=command_timeout_s
        )

    *earlier_urls, last_url = address.host_urls
    for host_url in earlier_urls:
        with suppress(
            OSError, asyncpg.CannotConnectNowError, asyncpg.TargetServerAttributeNotMatched
        ):
            return await connect_host(host_url)
    return await connect_host(last_url)


async def connect_database(
    database_url: str, *, settings: Mapping[str, str], command_timeout_s: float | None
) -> "asyncpg.Connection[asyncpg.Record]":
    """Applies `settings` by statement, since PgBouncer refuses them as startup parameters."""
    connection = await connect_first_host(parse_database_url(database_url), command_timeout_s)
    try:
        await connection.execute(
            "SELECT set_config(name, value, false) FROM unnest($1::text[], $2::text[])"
            " AS settings (name, value)",
            list(settings),
            list(settings.values()),
        )
    except BaseException:
        connection.terminate()
        raise
    return connection
