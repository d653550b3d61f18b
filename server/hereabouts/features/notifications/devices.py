"""What the app reports about the phone: its time zone, coarse position and push token."""

from datetime import datetime
from functools import cache
from uuid import UUID
from zoneinfo import available_timezones

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.cities.service import find_city
from hereabouts.features.notifications.outbox import is_pending_for, set_push_due_time
from hereabouts.features.notifications.schemas import DeviceReport
from hereabouts.gateways.push import PushGateway
from hereabouts.models.users import User
from hereabouts.queries.locks import lock_user

# 0.01 degrees of latitude is 1.1 km.
COARSE_POSITION_DIGITS = 2


@cache
def list_time_zones() -> frozenset[str]:
    """IANA names with their aliases, such as Asia/Saigon, less two that name no region."""
    return frozenset(available_timezones() - {"localtime", "Factory"})


async def apply_time_zone(
    session: AsyncSession, *, user: User, time_zone: str | None, now: datetime
) -> None:
    """An unknown `time_zone` keeps the previous one."""
    if time_zone != user.time_zone and time_zone in list_time_zones():
        user.time_zone = time_zone
        await set_push_due_time(session, is_pending_for(user.id), due_at=now)


async def register_push_token(
    session: AsyncSession, *, gateway: PushGateway, user: User, token: str
) -> None:
    """A token belongs to the account that last reported it."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(token, 0))))
    await session.execute(update(User).where(User.push_token == token).values(push_token=None))
    user.push_token = token
    await gateway.register(token)


async def update_device(
    session: AsyncSession,
    *,
    gateway: PushGateway,
    viewer_id: UUID,
    report: DeviceReport,
    now: datetime,
) -> None:
    user = await lock_user(session, viewer_id)
    await apply_time_zone(session, user=user, time_zone=report.time_zone, now=now)
    if report.position:
        user.coarse_lat = round(report.position.lat, COARSE_POSITION_DIGITS)
        user.coarse_lng = round(report.position.lng, COARSE_POSITION_DIGITS)
        user.time_zone = user.time_zone or (await find_city(session, report.position)).time_zone
    if report.push_token and report.push_token != user.push_token:
        await register_push_token(session, gateway=gateway, user=user, token=report.push_token)
    # A device report means that the app is open, so the resend backoff is reset.
    await set_push_due_time(session, is_pending_for(viewer_id), due_at=now)
