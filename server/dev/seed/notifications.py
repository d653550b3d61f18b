from datetime import timedelta

from sqlalchemy import select

from dev.seed.context import SeedContext
from dev.seed.places import CITY_CENTER
from hereabouts.features.notes.schemas import ReactionEmoji
from hereabouts.features.notes.service import set_reaction
from hereabouts.features.notifications import trending, weekend
from hereabouts.features.notifications.devices import update_device
from hereabouts.features.notifications.inbox import mark_entries_read
from hereabouts.features.notifications.schemas import DeviceReport
from hereabouts.features.profiles.views import log_profile_view
from hereabouts.models.notes import Note
from hereabouts.models.places import Place

UNREAD_PERIOD = timedelta(hours=12)


async def seed_views_and_reaction(context: SeedContext) -> None:
    session, sam = context.session, context.users["sam"]
    for username in ("noor", "leo", "amara"):
        await log_profile_view(
            session,
            viewer_id=context.users[username].id,
            user_id=sam.id,
            now=context.now - timedelta(hours=3),
        )
    note_ids = await session.scalars(
        select(Note.id)
        .join(Place)
        .where(Note.user_id == sam.id, Place.is_listed)
        .order_by(Note.created_at.desc())
    )
    if note_id := note_ids.first():
        await set_reaction(
            session,
            viewer_id=context.users["giulia"].id,
            note_id=note_id,
            emoji=ReactionEmoji.HEART,
            now=context.now - timedelta(minutes=20),
        )


async def seed_notifications(context: SeedContext) -> None:
    """Runs the jobs over the past week. Saves and taken areas come from the earlier seed steps."""
    await seed_views_and_reaction(context)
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
        await weekend.enqueue_weekend_batches(session, now=time)
        await weekend.process_weekend_batches(session, now=time)
    # A day back, so that the daily limit leaves room for a place that starts trending now.
    await trending.report_trending_places(session, now=context.now - trending.ACTIVITY_WINDOW)
    for user in context.users.values():
        await mark_entries_read(session, viewer_id=user.id, until=context.now - UNREAD_PERIOD)
