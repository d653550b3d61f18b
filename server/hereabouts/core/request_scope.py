"""The request-scoped values that shared queries read from the request's session."""

import hashlib
import os
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import lru_cache

from cryptography.hazmat.primitives.ciphers.aead import AESSIV
from sqlalchemy.ext.asyncio import AsyncSession


@dataclass(frozen=True)
class RequestScope:
    now: datetime
    cursor_cipher: AESSIV


# The default for jobs and commands. At this `now`, no place is new and no check-in is disclosed.
DEFAULT_SCOPE = RequestScope(datetime.fromtimestamp(0, UTC), AESSIV(os.urandom(64)))


@lru_cache(maxsize=1)
def create_cursor_cipher(secret: str) -> AESSIV:
    return AESSIV(hashlib.sha512(f"cursor:{secret}".encode()).digest())


def set_request_scope(session: AsyncSession, *, now: datetime, secret: str) -> None:
    session.info[RequestScope] = RequestScope(now, create_cursor_cipher(secret))


def get_request_scope(session: AsyncSession) -> RequestScope:
    scope: RequestScope = session.info.get(RequestScope, DEFAULT_SCOPE)
    return scope
