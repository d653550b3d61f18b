from fastapi import APIRouter

from hereabouts.core.errors import describe_errors
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.dependencies import ContextDep, NowDep, SessionDep
from hereabouts.features.moderation import reports
from hereabouts.features.moderation.schemas import ReportCreation
from hereabouts.features.social.errors import SelfTargetError

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=204, responses=describe_errors(SelfTargetError))
async def create_report(
    body: ReportCreation, viewer: ViewerDep, session: SessionDep, context: ContextDep, now: NowDep
) -> None:
    """A repeated report replaces the reason and comment of the viewer's open one."""
    await reports.create_report(
        session, reporter_id=viewer.id, creation=body, secret=context.settings.jwt_secret, now=now
    )
