from datetime import timedelta

from dev.seed.context import SeedContext
from dev.seed.places import CITY_CENTER
from hereabouts.features.notifications import trending, weekend
from hereabouts.features.notifications.devices import update_device
from hereabouts.features.notifications.inbox import mark_entries_read
from hereabouts.features.notifications.schemas import DeviceReport

UNREAD_PERIOD = timedelta(hours=12)


async def seed_notifications(context: SeedContext) -> None:
    """Runs the jobs over the past week. The other types come from the earlier seed steps."""
    session = context.session
    for user in context.users.values():
        await update_device(
            session,
            gateway=context.gateways.push,
            viewer_id=user.id,
            report=DeviceReport(position=CITY_CENTER),
            now=context.now,
        )
    for day_count in range(7, 0, -1):
        time = context.now - timedelta(days=day_count)
        await weekend.enqueue_due_batches(session, now=time)
        while await weekend.process_next_batch(session, now=time):
            pass
    # A day back, so that the daily limit leaves room for a place that starts trending now.
    while await trending.create_trending_notifications(
        session, now=context.now - trending.ACTIVITY_WINDOW
    ):
        pass
    for user in context.users.values():
        await mark_entries_read(session, viewer_id=user.id, until=context.now - UNREAD_PERIOD)
