import hashlib
from datetime import datetime
from functools import cache

from sqlalchemy import bindparam, case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.dml import ReturningInsert

from hereabouts.core.errors import RateLimitedError
from hereabouts.core.limits import RateLimit
from hereabouts.models.auth import RateLimitCounter
from hereabouts.queries.batches import delete_batch


def get_counter_key(limit: RateLimit, subject: object) -> str:
    return hashlib.sha256(f"{limit.name}:{subject}".encode()).hexdigest()


@cache
def build_counter_upsert() -> ReturningInsert[int, datetime]:
    """Built once, because every write runs it."""
    statement = insert(RateLimitCounter)
    counter, hit = RateLimitCounter, statement.excluded
    is_expired = counter.expires_at <= bindparam("now")
    return statement.on_conflict_do_update(
        index_elements=[counter.key],
        set_={
            "hit_count": case((is_expired, hit.hit_count), else_=counter.hit_count + hit.hit_count),
            "expires_at": case((is_expired, hit.expires_at), else_=counter.expires_at),
        },
    ).returning(counter.hit_count, counter.expires_at)


async def consume_rate_limit(
    session: AsyncSession,
    limit: RateLimit,
    *,
    subject: object,
    now: datetime,
    amount: int = 1,
    error_type: type[RateLimitedError] = RateLimitedError,
) -> None:
    """Counts a hit, or raises `error_type`. The window opens at its first hit.

    The hit is part of the caller's transaction. Commit to keep it when the request then fails.
    """
    connection = await session.connection()
    values = {"hit_count": amount, "expires_at": now + limit.window}
    result = await connection.execute(
        build_counter_upsert(), {"key": get_counter_key(limit, subject), "now": now, **values}
    )
    hit_count, expires_at = result.one()
    if hit_count > limit.max_count:
        raise error_type(
            retry_after=expires_at - now,
            detail=f"The rate limit is {limit.max_count} per {limit.window.total_seconds():.0f} s.",
        )


async def refund_rate_limit(
    session: AsyncSession, limit: RateLimit, *, subject: object, amount: int = 1
) -> None:
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == get_counter_key(limit, subject))
        .values(hit_count=RateLimitCounter.hit_count - amount)
    )


async def delete_expired_rate_limits(session: AsyncSession, *, now: datetime) -> bool:
    return await delete_batch(session, RateLimitCounter, RateLimitCounter.expires_at <= now)
