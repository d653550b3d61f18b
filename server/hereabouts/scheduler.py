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
from hereabouts.features.map.cells import refresh_dirty_cells
from hereabouts.features.notifications import trending, weekend
from hereabouts.features.notifications.cleanup import delete_expired_notification_rows
from hereabouts.features.notifications.delivery import dispatch_due_push
from hereabouts.features.photos.cleanup import delete_queued_files, delete_unattached_photos
from hereabouts.gateways.registry import Gateways
from hereabouts.queries.rate_limits import delete_expired_rate_limits


@dataclass(frozen=True)
class Job:
    """`run` is one transaction. It returns True to run again at once, in a new transaction."""

    run: Callable[[AsyncSession, Gateways], Awaitable[bool | None]]
    interval: timedelta


async def delete_expired_rows(session: AsyncSession, gateways: Gateways) -> None:
    now = gateways.clock.get_time()
    await delete_unattached_photos(session, now=now)
    await delete_expired_codes(session, now=now)
    await delete_expired_sessions(session, now=now)
    await delete_expired_rate_limits(session, now=now)
    await delete_expired_notification_rows(session, now=now)


async def delete_photo_files(session: AsyncSession, gateways: Gateways) -> None:
    await delete_queued_files(
        session, storage=gateways.photo_storage, now=gateways.clock.get_time()
    )


async def report_trending_places(session: AsyncSession, gateways: Gateways) -> bool:
    return await trending.create_trending_notifications(session, now=gateways.clock.get_time())


async def enqueue_weekend_batches(session: AsyncSession, gateways: Gateways) -> None:
    await weekend.enqueue_due_batches(session, now=gateways.clock.get_time())


async def process_weekend_batch(session: AsyncSession, gateways: Gateways) -> bool:
    return await weekend.process_next_batch(session, now=gateways.clock.get_time())


async def dispatch_push(session: AsyncSession, gateways: Gateways) -> bool:
    return await dispatch_due_push(session, gateway=gateways.push, now=gateways.clock.get_time())


async def refresh_map_cells(session: AsyncSession, gateways: Gateways) -> bool:
    return await refresh_dirty_cells(session)


JOBS = (
    Job(refresh_map_cells, timedelta(seconds=1)),
    Job(delete_expired_rows, timedelta(minutes=1)),
    Job(delete_photo_files, timedelta(seconds=2)),
    Job(report_trending_places, timedelta(minutes=1)),
    Job(enqueue_weekend_batches, timedelta(minutes=1)),
    Job(process_weekend_batch, timedelta(seconds=10)),
    Job(dispatch_push, timedelta(seconds=2)),
)


async def run_job(job: Job, context: AppContext) -> None:
    has_more_work: bool | None = True
    while has_more_work:
        async with context.session_factory.begin() as session:
            has_more_work = await job.run(session, context.gateways)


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
