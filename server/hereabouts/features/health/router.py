import asyncio

from fastapi import APIRouter

from hereabouts.core.error_handlers import log_exception
from hereabouts.core.errors import ServiceUnavailableError
from hereabouts.core.revision import require_current_revision
from hereabouts.features.dependencies import ContextDep
from hereabouts.features.photos.store import require_usable_store

READINESS_TIMEOUT_S = 5

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, include_in_schema=False)
async def get_health() -> None:
    """Answers while the process is up. It does not query the database."""


@router.get("/health/ready", status_code=204)
@router.head("/health/ready", status_code=204, include_in_schema=False)
async def get_readiness(context: ContextDep) -> None:
    """Answers 503 while the database, its revision or the photo store is not usable."""
    try:
        async with asyncio.timeout(READINESS_TIMEOUT_S), context.session_factory() as session:
            await require_current_revision(session)
            await require_usable_store(session, context.gateways.photo_storage)
    except ServiceUnavailableError:
        raise
    except Exception as exception:
        # A refused login or a dropped database would otherwise answer 500.
        log_exception(exception)
        raise ServiceUnavailableError from exception
