"""Retains open reports after the reported account is deleted."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.auth.addresses import hash_mailbox
from hereabouts.models.moderation import IS_OPEN, Report
from hereabouts.queries.batches import delete_batch

REPORT_RETENTION = timedelta(days=90)


async def detach_open_reports(
    session: AsyncSession, *, author_id: UUID, secret: SecretStr, now: datetime
) -> None:
    """Each report takes its own id as `target_id`, since the target's id is the account's data."""
    await session.execute(
        update(Report)
        .where(IS_OPEN, Report.author_id == author_id)
        .values(
            author_id=None,
            author_address_hash=await hash_mailbox(session, user_id=author_id, secret=secret),
            target_id=Report.id,
            expires_at=now + REPORT_RETENTION,
        )
    )


async def delete_expired_reports(session: AsyncSession, *, now: datetime) -> bool:
    return await delete_batch(session, Report, Report.expires_at <= now)
