"""The aliases of an email address, which all reach one mailbox."""

import hmac
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import ColumnElement, SQLColumnExpression, case, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.models.users import User

GMAIL_DOMAINS = ("gmail.com", "googlemail.com")


def build_mailbox(email: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Removes a `+tag`, and Gmail's dots and second domain. `email` is in lower case."""
    name = func.split_part(func.split_part(email, "@", 1), "+", 1)
    domain = func.split_part(email, "@", 2)
    return case(
        (domain.in_(GMAIL_DOMAINS), func.concat(func.replace(name, ".", ""), "@gmail.com")),
        else_=func.concat(name, "@", domain),
    )


def is_alias_of(email: str) -> ColumnElement[bool]:
    return build_mailbox(User.email) == build_mailbox(literal(email))


async def check_mailbox_suspended(session: AsyncSession, email: str) -> bool:
    statement = select(User.id).where(User.suspended_at.is_not(None), is_alias_of(email))
    return await session.scalar(statement.limit(1)) is not None


async def hash_mailbox(session: AsyncSession, *, user_id: UUID, secret: SecretStr) -> str:
    """Keyed, so that a copy of the database does not confirm a guessed address."""
    mailbox = await session.scalar(select(build_mailbox(User.email)).where(User.id == user_id))
    key = secret.get_secret_value().encode()
    return hmac.new(key, f"mailbox:{mailbox}".encode(), "sha256").hexdigest()
