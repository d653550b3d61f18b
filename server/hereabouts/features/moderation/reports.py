from datetime import datetime
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import ColumnElement, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.auth.addresses import hash_mailbox
from hereabouts.features.moderation.schemas import ReportCreation
from hereabouts.features.moderation.targets import get_visible_target
from hereabouts.features.social.errors import SelfTargetError
from hereabouts.models.moderation import IS_OPEN, Report


async def create_report(
    session: AsyncSession,
    *,
    reporter_id: UUID,
    creation: ReportCreation,
    secret: SecretStr,
    now: datetime,
) -> None:
    target = await get_visible_target(
        session,
        viewer_id=reporter_id,
        target_type=creation.target_type,
        target_id=creation.target_id,
        now=now,
    )
    if target.author_id == reporter_id:
        raise SelfTargetError
    address_hash = await hash_mailbox(session, user_id=target.author_id, secret=secret)
    complaint = {"reason": creation.reason, "comment": creation.comment or None}
    await session.execute(
        insert(Report)
        .values(
            reporter_id=reporter_id,
            target_type=creation.target_type,
            target_id=creation.target_id,
            author_address_hash=address_hash,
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


async def resolve_reports(
    session: AsyncSession, condition: ColumnElement[bool], *, now: datetime
) -> int:
    """Returns the number of open reports that matched `condition`."""
    report_ids = await session.scalars(
        update(Report).where(IS_OPEN, condition).values(resolved_at=now).returning(Report.id)
    )
    return len(report_ids.all())
