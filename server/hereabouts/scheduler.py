"""Which job runs when. Every worker runs every job, so each must be safe to run concurrently."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.error_handlers import log_exception
from hereabouts.features.auth.codes import delete_expired_codes
from hereabouts.features.auth.sessions import delete_expired_sessions
from hereabouts.features.dependencies import AppContext
from hereabouts.features.photos.cleanup import delete_queued_files, delete_unattached_photos
from hereabouts.gateways.registry import Gateways
from hereabouts.queries.rate_limits import delete_expired_rate_limits


@dataclass(frozen=True)
class Job:
    run: Callable[[AsyncSession, Gateways], Awaitable[None]]
    interval: timedelta


async def delete_expired_rows(session: AsyncSession, gateways: Gateways) -> None:
    now = gateways.clock.get_time()
    await delete_unattached_photos(session, now=now)
    await delete_expired_codes(session, now=now)
    await delete_expired_sessions(session, now=now)
    await delete_expired_rate_limits(session, now=now)


async def delete_photo_files(session: AsyncSession, gateways: Gateways) -> None:
    await delete_queued_files(session, storage=gateways.photo_storage)


JOBS = (
    Job(delete_expired_rows, timedelta(minutes=1)),
    Job(delete_photo_files, timedelta(seconds=2)),
)


async def run_job(job: Job, context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        await job.run(session, context.gateways)


async def run_all_jobs(context: AppContext) -> None:
    for job in JOBS:
        await run_job(job, context)


async def run_scheduled_job(job: Job, context: AppContext) -> None:
    try:
        await run_job(job, context)
    except Exception as exception:
        # APScheduler's own log would include the exception's message.
        log_exception(exception)


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job in JOBS:
        scheduler.add_job(
            run_scheduled_job,
            "interval",
            args=[job, context],
            name=job.run.__name__,
            seconds=job.interval.total_seconds(),
        )
    return scheduler
