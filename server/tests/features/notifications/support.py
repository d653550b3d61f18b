import asyncio
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from itertools import count
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from hereabouts.features.notifications.service import create_notification
from hereabouts.models.notifications import NotificationType
from hereabouts.models.social import Block
from hereabouts.scheduler import run_all_jobs
from tests.support import FLORENCE, read_json
from tests.system.database import execute_sql


def parse_local_time(text, time_zone="Europe/Rome"):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo(time_zone)).astimezone(UTC)


async def report_device(user, *, time_zone="Europe/Rome", position=FLORENCE, has_token=True):
    body = {
        "timeZone": time_zone,
        "position": position and position.model_dump(),
        "pushToken": f"token-{user.username}" if has_token else None,
    }
    response = await user.patch("/me/device", json=body)
    assert response.status_code == 204, response.text


AREA_IDS = (f"14848_{column}" for column in count())


async def notify_user(context, user, type_name, *, actor=None, place=None, area_id=None, key=None):
    async with context.session_factory.begin() as session:
        await create_notification(
            session,
            user_id=UUID(user.id),
            notification_type=NotificationType(type_name),
            deduplication_key=key or str(uuid4()),
            now=context.gateways.clock.get_time(),
            actor_id=actor and UUID(actor.id),
            place_id=place and UUID(place["id"]),
            area_id=area_id,
        )


async def notify_areas_taken(context, user, area_count):
    """Each names a different area, so that none of them merge."""
    for _ in range(area_count):
        await notify_user(context, user, "area_taken", area_id=next(AREA_IDS))


async def insert_block(context, blocker, blocked):
    now = context.gateways.clock.get_time()
    async with context.session_factory.begin() as session:
        session.add(Block(blocker_id=UUID(blocker.id), blocked_id=UUID(blocked.id), created_at=now))


async def set_preference(user, type_name, *, is_enabled):
    path = f"/me/notification-preferences/{type_name}"
    assert (await user.put(path, json={"isEnabled": is_enabled})).status_code == 204


async def run_two_workers(context):
    await asyncio.gather(run_all_jobs(context), run_all_jobs(context))


def list_sent_types(gateway):
    return [payload.type for _, payload in gateway.sent_pushes]


@asynccontextmanager
async def refuse_notifications(context, condition):
    statement = f"ALTER TABLE notifications ADD CONSTRAINT fault CHECK (NOT ({condition}))"
    await execute_sql(context, statement)
    try:
        yield
    finally:
        await execute_sql(context, "ALTER TABLE notifications DROP CONSTRAINT fault")


async def claim_push(user, notification_id, time_zone="Europe/Rome"):
    path = f"/notifications/{notification_id}/claim"
    return read_json(await user.post(path, json={"timeZone": time_zone}))["push"]


async def confirm_push(user, notification_id):
    return await user.put(f"/notifications/{notification_id}/delivery")
