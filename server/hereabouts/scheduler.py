"""The job schedule. Every worker runs every job, so each must be safe to run concurrently."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import wraps
from typing import Protocol

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core import metrics
from hereabouts.core.error_handlers import log_exception
from hereabouts.core.settings import Settings
from hereabouts.features.accounts.report_retention import delete_expired_reports
from hereabouts.features.auth.codes import delete_expired_codes
from hereabouts.features.auth.sessions import delete_expired_sessions
from hereabouts.features.checkins.visitors import publish_due_photos
from hereabouts.features.dependencies import AppContext
from hereabouts.features.map.cells import refresh_dirty_cells
from hereabouts.features.moderation.announcements import announce_open_reports
from hereabouts.features.notifications import cleanup, trending, weekend
from hereabouts.features.notifications.dispatch import dispatch_due_pushes
from hereabouts.features.photos.cleanup import delete_queued_files, delete_unattached_photos
from hereabouts.features.places.publication import publish_due_places
from hereabouts.features.search.index import merge_private_entries
from hereabouts.gateways.registry import Gateways
from hereabouts.queries.rate_limits import delete_expired_rate_limits


@dataclass(frozen=True)
class Job:
    """`run` is committed when it returns, and returns True to run again at once.

    It handles one batch, or commits per item with `queries/batches.py`.
    """

    run: Callable[[AsyncSession, Gateways], Awaitable[bool | None]]
    interval: timedelta


class ClockTask(Protocol):
    def __call__(self, session: AsyncSession, *, now: datetime) -> Awaitable[bool | None]: ...


def create_clock_job(task: ClockTask, interval: timedelta) -> Job:
    """For a task that needs no gateway but the clock."""

    @wraps(task)
    async def run_task(session: AsyncSession, gateways: Gateways) -> bool | None:
        return await task(session, now=gateways.clock.get_time())

    return Job(run_task, interval)


async def delete_photo_files(session: AsyncSession, gateways: Gateways) -> None:
    await delete_queued_files(
        session, storage=gateways.photo_storage, now=gateways.clock.get_time()
    )


async def dispatch_pushes(session: AsyncSession, gateways: Gateways) -> bool:
    return await dispatch_due_pushes(session, gateway=gateways.push, now=gateways.clock.get_time())


async def refresh_map_cells(session: AsyncSession, gateways: Gateways) -> bool:
    return await refresh_dirty_cells(session)


async def merge_search_index(session: AsyncSession, gateways: Gateways) -> None:
    await merge_private_entries(session)


EXPIRY_TASKS: tuple[ClockTask, ...] = (
    delete_unattached_photos,
    delete_expired_codes,
    delete_expired_sessions,
    delete_expired_rate_limits,
    delete_expired_reports,
    cleanup.delete_expired_suggestions,
    cleanup.delete_expired_push_deliveries,
    cleanup.delete_expired_trending_places,
    cleanup.delete_expired_weekend_batches,
)

JOBS = (
    create_clock_job(publish_due_places, timedelta(seconds=5)),
    create_clock_job(publish_due_photos, timedelta(seconds=10)),
    Job(refresh_map_cells, timedelta(seconds=1)),
    Job(merge_search_index, timedelta(seconds=1)),
    *(create_clock_job(task, timedelta(minutes=1)) for task in EXPIRY_TASKS),
    Job(delete_photo_files, timedelta(seconds=2)),
    create_clock_job(trending.report_trending_places, timedelta(minutes=1)),
    create_clock_job(weekend.enqueue_weekend_batches, timedelta(minutes=1)),
    create_clock_job(weekend.process_weekend_batches, timedelta(seconds=10)),
    Job(dispatch_pushes, timedelta(seconds=2)),
)


def list_jobs(settings: Settings) -> tuple[Job, ...]:
    if not (recipient := settings.moderation_email):
        return JOBS

    async def announce_reports(session: AsyncSession, gateways: Gateways) -> None:
        now = gateways.clock.get_time()
        await announce_open_reports(session, mail=gateways.mail, recipient=recipient, now=now)

    return (*JOBS, Job(announce_reports, timedelta(minutes=1)))


async def run_job(job: Job, context: AppContext) -> None:
    has_more_work: bool | None = True
    while has_more_work:
        async with context.session_factory() as session:
            has_more_work = await job.run(session, context.gateways)
            await session.commit()


async def run_all_jobs(context: AppContext) -> None:
    for job in list_jobs(context.settings):
        await run_job(job, context)


async def run_scheduled_job(job: Job, context: AppContext) -> None:
    try:
        await run_job(job, context)
    except Exception as exception:
        # APScheduler's own log would include the exception's message.
        log_exception(exception)
        metrics.JOB_FAILURES.labels(job.run.__name__).inc()
    else:
        metrics.JOB_COMPLETION_TIME.labels(job.run.__name__).set_to_current_time()


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job in list_jobs(context.settings):
        # A job that never completes then shows the time since the start as its lag.
        metrics.JOB_COMPLETION_TIME.labels(job.run.__name__).set_to_current_time()
        metrics.JOB_FAILURES.labels(job.run.__name__)
        scheduler.add_job(
            run_scheduled_job,
            "interval",
            args=[job, context],
            name=job.run.__name__,
            seconds=job.interval.total_seconds(),
            # Jobs of one interval would otherwise take most of the pool at the same moment.
            jitter=job.interval.total_seconds() / 5,
        )
    return scheduler
