"""Emailed sign-in codes."""

import secrets
from datetime import datetime, timedelta

import anyio
from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core import limits
from hereabouts.core.errors import ServiceUnavailableError
from hereabouts.features.auth.errors import CodeExpiredError, CodeInvalidError
from hereabouts.gateways.mail import MailGateway
from hereabouts.models.auth import SignInCode
from hereabouts.queries.rate_limits import consume_rate_limit, refund_rate_limit

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
EMAIL_RATE_LIMITS = (limits.CODE_RESENDS_PER_EMAIL, limits.CODE_REQUESTS_PER_EMAIL)

# The library's default of 64 MiB per hash would exhaust a worker's memory under load.
hasher = PasswordHasher(time_cost=2, memory_cost=19_456, parallelism=1)
hash_limiter = anyio.CapacityLimiter(4)


async def send_code(
    session: AsyncSession, *, mail: MailGateway, email: str, client_network: str, now: datetime
) -> None:
    """Commits before sending, so that no transaction stays open while SMTP is slow."""
    await consume_rate_limit(
        session, limits.CODE_REQUESTS_PER_ADDRESS, subject=client_network, now=now
    )
    for limit in EMAIL_RATE_LIMITS:
        await consume_rate_limit(session, limit, subject=email, now=now)

    code = f"{secrets.randbelow(1_000_000):06d}"
    code_hash = await anyio.to_thread.run_sync(hasher.hash, code, limiter=hash_limiter)
    values = {"code_hash": code_hash, "attempt_count": 0, "expires_at": now + CODE_LIFETIME}
    await session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    await session.commit()

    try:
        await mail.send_mail(
            recipient=email,
            subject="Your Hereabouts sign-in code",
            body=f"Your Hereabouts code is {code}\n\n"
            "It works for 10 minutes. If you didn't ask for it, you can ignore this email.\n",
        )
    except ServiceUnavailableError:
        for limit in EMAIL_RATE_LIMITS:
            await refund_rate_limit(session, limit, subject=email)
        await session.commit()
        raise


async def consume_code(session: AsyncSession, *, email: str, code: str, now: datetime) -> None:
    """Commits the attempt as a failure first, so that concurrent guesses all count."""
    code_hash = await session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > now,
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash)
    )
    if code_hash is None:
        raise CodeExpiredError
    await consume_rate_limit(session, limits.CODE_FAILURES_PER_EMAIL, subject=email, now=now)
    await session.commit()

    try:
        await anyio.to_thread.run_sync(hasher.verify, code_hash, code, limiter=hash_limiter)
    except VerifyMismatchError as error:
        raise CodeInvalidError from error

    consumed_email = await session.scalar(
        delete(SignInCode)
        .where(SignInCode.email == email, SignInCode.code_hash == code_hash)
        .returning(SignInCode.email)
    )
    if consumed_email is None:
        raise CodeExpiredError
    await refund_rate_limit(session, limits.CODE_FAILURES_PER_EMAIL, subject=email)


async def delete_expired_codes(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
