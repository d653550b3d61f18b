from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Row, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from hereabouts.features.moderation.schemas import ReportCreation
from hereabouts.features.moderation.targets import get_visible_target
from hereabouts.features.social.errors import SelfTargetError
from hereabouts.models.moderation import IS_OPEN, Report
from hereabouts.models.users import User


async def create_report(
    session: AsyncSession, *, reporter_id: UUID, creation: ReportCreation, now: datetime
) -> None:
    target = await get_visible_target(
        session,
        viewer_id=reporter_id,
        target_type=creation.target_type,
        target_id=creation.target_id,
    )
    if target.author_id == reporter_id:
        raise SelfTargetError
    complaint = {"reason": creation.reason, "comment": creation.comment or None}
    await session.execute(
        insert(Report)
        .values(
            reporter_id=reporter_id,
            target_type=creation.target_type,
            target_id=creation.target_id,
            created_at=now,
            **target._asdict(),
            **complaint,
        )
        .on_conflict_do_update(
            index_elements=[Report.target_id, Report.target_type, Report.reporter_id],
            index_where=IS_OPEN,
            set_=complaint,
        )
    )


async def list_open_reports(
    session: AsyncSession, *, limit: int
) -> Sequence[Row[Report, str, str]]:
    """Oldest first, each with its author's and its reporter's username."""
    author, reporter = aliased(User), aliased(User)
    rows = await session.execute(
        select(Report, author.username, reporter.username)
        .join(author, author.id == Report.author_id)
        .join(reporter, reporter.id == Report.reporter_id)
        .where(IS_OPEN)
        .order_by(Report.created_at, Report.id)
        .limit(limit)
    )
    return rows.all()


async def resolve_reports(
    session: AsyncSession, condition: ColumnElement[bool], *, now: datetime
) -> int:
    """Returns the number of open reports that matched `condition`."""
    report_ids = await session.scalars(
        update(Report).where(IS_OPEN, condition).values(resolved_at=now).returning(Report.id)
    )
    return len(report_ids.all())
