"""Accounts and their sessions. A token names a session row, so deleting the row revokes it."""

import hashlib
import secrets
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import UnauthorizedError
from hereabouts.features.auth.addresses import check_mailbox_suspended
from hereabouts.features.auth.errors import AccountSuspendedError
from hereabouts.features.auth.schemas import Viewer
from hereabouts.features.dependencies import AppContext
from hereabouts.models.auth import UserSession
from hereabouts.models.users import USER_COLORS, User
from hereabouts.queries.batches import delete_batch

SESSION_LIFETIME = timedelta(days=365)
TOKEN_AUDIENCE = "hereabouts"
TOKEN_ALGORITHM = "HS256"

SELECT_SESSION_USER_ID = select(UserSession.user_id).where(
    UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now")
)


def load_key(jwt_secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(jwt_secret.get_secret_value(), TOKEN_ALGORITHM)


async def get_or_create_user(session: AsyncSession, *, email: str, now: datetime) -> User:
    username = f"explorer_{secrets.token_hex(5)}"
    await session.execute(
        insert(User)
        .values(
            email=email,
            email_hash=hashlib.sha256(email.encode()).hexdigest(),
            username=username,
            display_name=username,
            color=secrets.choice(USER_COLORS),
            created_at=now,
        )
        .on_conflict_do_nothing(index_elements=[User.email])
    )
    return (await session.scalars(select(User).where(User.email == email))).one()


async def create_session_token(
    session: AsyncSession, *, user: User, jwt_secret: SecretStr, now: datetime
) -> str:
    if await check_mailbox_suspended(session, user.email):
        raise AccountSuspendedError
    user_session = UserSession(user_id=user.id, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    await session.flush()
    return encode_token(user_session, jwt_secret)


def encode_token(user_session: UserSession, jwt_secret: SecretStr) -> str:
    claims = {"sub": str(user_session.id), "aud": TOKEN_AUDIENCE, "exp": user_session.expires_at}
    return jwt.encode(claims, load_key(jwt_secret), TOKEN_ALGORITHM)


@lru_cache(maxsize=4_096)
def decode_session_id(token: str, jwt_secret: SecretStr) -> UUID:
    """Only valid signatures are cached. The session's row is read on every request."""
    try:
        claims = jwt.decode(
            token,
            load_key(jwt_secret),
            algorithms=[TOKEN_ALGORITHM],
            audience=TOKEN_AUDIENCE,
            # Expiry is checked on the session row, against the injected clock.
            options={"require": ["exp", "sub", "aud"], "verify_exp": False},
        )
        return UUID(claims["sub"])
    except (jwt.InvalidTokenError, ValueError) as error:
        raise UnauthorizedError from error


async def authenticate_token(context: AppContext, token: str) -> Viewer:
    session_id = decode_session_id(token, context.settings.jwt_secret)
    parameters = {"session_id": session_id, "now": context.gateways.clock.get_time()}
    records = await context.reader.fetch_records(SELECT_SESSION_USER_ID, parameters)
    if not records:
        raise UnauthorizedError
    return Viewer(id=records[0]["user_id"], session_id=session_id)


async def delete_expired_sessions(session: AsyncSession, *, now: datetime) -> bool:
    return await delete_batch(session, UserSession, UserSession.expires_at <= now)
