"""Mails the operator while reports are waiting. The mail holds counts, and no user's text."""

from datetime import datetime, timedelta

from sqlalchemy import func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import ApiError, RateLimitedError
from hereabouts.core.limits import REPORT_MAILS
from hereabouts.gateways.mail import MailGateway
from hereabouts.models.moderation import IS_OPEN, Report
from hereabouts.queries.rate_limits import consume_rate_limit, refund_rate_limit

REMINDER_INTERVAL = timedelta(days=1)


async def announce_open_reports(
    session: AsyncSession, *, mail: MailGateway, recipient: str, now: datetime
) -> None:
    """The rate limit's row elects one worker, which commits it before it sends."""
    is_due = or_(Report.announced_at.is_(None), Report.announced_at <= now - REMINDER_INTERVAL)
    if await session.scalar(select(Report.id).where(IS_OPEN, is_due).limit(1)) is None:
        return
    try:
        await consume_rate_limit(session, REPORT_MAILS, subject=recipient, now=now)
    except RateLimitedError:
        await session.rollback()
        return
    result = await session.execute(
        select(Report.reason, func.count())
        .where(IS_OPEN)
        .group_by(Report.reason)
        .order_by(Report.reason)
    )
    counts = result.all()
    await session.commit()
    try:
        await mail.send_mail(
            recipient=recipient,
            subject=f"Hereabouts: {sum(count for _, count in counts)} open report(s)",
            body="".join(f"{reason}: {count}\n" for reason, count in counts)
            + "\nRun `hereabouts reports` on the server to review them.\n",
        )
    except ApiError:
        await refund_rate_limit(session, REPORT_MAILS, subject=recipient)
        await session.commit()
        raise
    await session.execute(
        update(Report).where(IS_OPEN, Report.created_at <= now).values(announced_at=now)
    )
