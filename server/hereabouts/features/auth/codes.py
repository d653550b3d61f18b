"""Emailed sign-in codes.

An address has one code per requesting network, and any network may enter any of them. Attempts and
limits count per network first, so that one stranger can exhaust only their own share.
"""

import hashlib
import secrets
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta

import anyio
from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core import limits
from hereabouts.core.errors import ApiError
from hereabouts.core.limits import RateLimit
from hereabouts.features.auth.errors import CodeExpiredError, CodeInvalidError
from hereabouts.gateways.mail import MailGateway
from hereabouts.models.auth import SignInCode
from hereabouts.queries.batches import delete_batch
from hereabouts.queries.rate_limits import consume_rate_limit, refund_rate_limit

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
MAX_COMPARED_CODE_COUNT = 3

# The library's default of 64 MiB per hash would exhaust a worker's memory under load.
hasher = PasswordHasher(time_cost=2, memory_cost=19_456, parallelism=1)
# Concurrent requests wait on these semaphores before they take a connection or CPU time.
request_limiter = anyio.CapacityLimiter(2)
verification_limiter = anyio.CapacityLimiter(2)
# A worker has one core, which its event loop must share with at most one hash.
hash_limiter = anyio.CapacityLimiter(1)


@dataclass(frozen=True)
class CodeMail:
    subject: str
    # The words before the code.
    introduction: str


SIGN_IN_MAIL = CodeMail("Your Hereabouts sign-in code", "Your Hereabouts code is")


def hash_network(email: str, client_network: str) -> str:
    return hashlib.sha256(f"{email} {client_network}".encode()).hexdigest()


def list_request_limits(email: str, network_hash: str) -> list[tuple[RateLimit, str]]:
    return [
        (limits.CODE_RESENDS_PER_EMAIL_AND_NETWORK, network_hash),
        (limits.CODE_REQUESTS_PER_EMAIL_AND_NETWORK, network_hash),
        (limits.CODE_REQUESTS_PER_EMAIL, email),
    ]


def list_failure_limits(email: str, network_hash: str) -> list[tuple[RateLimit, str]]:
    return [
        (limits.CODE_FAILURES_PER_EMAIL_AND_NETWORK, network_hash),
        (limits.CODE_FAILURES_PER_EMAIL, email),
    ]


async def send_code(
    session: AsyncSession,
    *,
    mail: MailGateway,
    email: str,
    client_network: str,
    now: datetime,
    text: CodeMail = SIGN_IN_MAIL,
) -> None:
    """Commits the rate limits first, so that it holds no connection while it hashes or sends."""
    network_hash = hash_network(email, client_network)
    request_limits = list_request_limits(email, network_hash)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    async with request_limiter:
        for limit, subject in [(limits.CODE_REQUESTS_PER_ADDRESS, client_network), *request_limits]:
            await consume_rate_limit(session, limit, subject=subject, now=now)
        await session.commit()
        code_hash = await anyio.to_thread.run_sync(hasher.hash, code, limiter=hash_limiter)

    try:
        await mail.send_mail(
            recipient=email,
            subject=text.subject,
            body=f"{text.introduction} {code}\n\n"
            "It works for 10 minutes. If you didn't ask for it, you can ignore this email.\n",
        )
    except ApiError:
        for limit, subject in request_limits:
            await refund_rate_limit(session, limit, subject=subject)
        await session.commit()
        raise

    # Stored only now, so that a failed resend leaves the previous code in place.
    values = {"code_hash": code_hash, "attempt_counts": {}, "expires_at": now + CODE_LIFETIME}
    await session.execute(
        insert(SignInCode)
        .values(email=email, network_hash=network_hash, **values)
        .on_conflict_do_update(index_elements=["email", "network_hash"], set_=values)
    )


async def lock_usable_codes(
    session: AsyncSession, *, email: str, network_hash: str, now: datetime
) -> list[SignInCode]:
    """The code that the network requested itself comes first, then the newest."""
    codes = await session.scalars(
        select(SignInCode)
        .where(SignInCode.email == email, SignInCode.expires_at > now)
        .order_by(SignInCode.network_hash)
        .with_for_update()
    )
    usable_codes = [
        code for code in codes if code.attempt_counts.get(network_hash, 0) < MAX_ATTEMPT_COUNT
    ]
    usable_codes.sort(key=lambda code: (code.network_hash != network_hash, now - code.expires_at))
    return usable_codes[:MAX_COMPARED_CODE_COUNT]


def find_matching_hash(code_hashes: Sequence[str], code: str) -> str | None:
    for code_hash in code_hashes:
        with suppress(VerifyMismatchError):
            hasher.verify(code_hash, code)
            return code_hash
    return None


async def consume_code(
    session: AsyncSession, *, email: str, code: str, client_network: str, now: datetime
) -> None:
    """Commits the attempt as a failure first, so that concurrent guesses all count."""
    network_hash = hash_network(email, client_network)
    failure_limits = list_failure_limits(email, network_hash)
    async with verification_limiter:
        codes = await lock_usable_codes(session, email=email, network_hash=network_hash, now=now)
        if not codes:
            raise CodeExpiredError
        # Each compared code is one guess, so each counts as a failure.
        for limit, subject in failure_limits:
            await consume_rate_limit(session, limit, subject=subject, now=now, amount=len(codes))
        for row in codes:
            attempt_count = row.attempt_counts.get(network_hash, 0) + 1
            row.attempt_counts = row.attempt_counts | {network_hash: attempt_count}
        await session.commit()
        code_hashes = [row.code_hash for row in codes]
        code_hash = await anyio.to_thread.run_sync(
            find_matching_hash, code_hashes, code, limiter=hash_limiter
        )
    if code_hash is None:
        raise CodeInvalidError(MAX_ATTEMPT_COUNT - codes[0].attempt_counts[network_hash])

    consumed_email = await session.scalar(
        delete(SignInCode)
        .where(SignInCode.email == email, SignInCode.code_hash == code_hash)
        .returning(SignInCode.email)
    )
    if consumed_email is None:
        raise CodeExpiredError
    for limit, subject in failure_limits:
        await refund_rate_limit(session, limit, subject=subject, amount=len(codes))


async def delete_expired_codes(session: AsyncSession, *, now: datetime) -> bool:
    return await delete_batch(session, SignInCode, SignInCode.expires_at <= now)
