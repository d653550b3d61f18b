import hashlib
from datetime import datetime

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import RateLimitedError
from hereabouts.core.limits import RateLimit
from hereabouts.models.auth import RateLimitCounter


def get_counter_key(limit: RateLimit, subject: object) -> str:
    return hashlib.sha256(f"{limit.name}:{subject}".encode()).hexdigest()


async def consume_rate_limit(
    session: AsyncSession, limit: RateLimit, *, subject: object, now: datetime, amount: int = 1
) -> None:
    """Counts a hit, or raises `RateLimitedError`. The window opens at its first hit.

    The hit is part of the caller's transaction. Commit to keep it when the request then fails.
    """
    is_expired = RateLimitCounter.expires_at <= now
    statement = insert(RateLimitCounter).values(
        key=get_counter_key(limit, subject), hit_count=amount, expires_at=now + limit.window
    )
    result = await session.execute(
        statement.on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "hit_count": case((is_expired, amount), else_=RateLimitCounter.hit_count + amount),
                "expires_at": case(
                    (is_expired, statement.excluded.expires_at), else_=RateLimitCounter.expires_at
                ),
            },
        ).returning(RateLimitCounter.hit_count, RateLimitCounter.expires_at)
    )
    hit_count, expires_at = result.one()
    if hit_count > limit.max_count:
        raise RateLimitedError(retry_after=expires_at - now)


async def refund_rate_limit(session: AsyncSession, limit: RateLimit, *, subject: object) -> None:
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == get_counter_key(limit, subject))
        .values(hit_count=RateLimitCounter.hit_count - 1)
    )


async def delete_expired_rate_limits(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))
