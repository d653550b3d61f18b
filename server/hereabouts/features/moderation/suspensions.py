from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.core.events import SessionsRevoked, publish_event
from hereabouts.features.moderation.place_status import SUSPENSION_REASON, set_places_hidden_reason
from hereabouts.features.moderation.reports import resolve_reports
from hereabouts.models.auth import UserSession
from hereabouts.models.moderation import Report
from hereabouts.models.places import Place
from hereabouts.models.users import User
from hereabouts.queries.locks import lock_viewer


async def lock_user_by_username(session: AsyncSession, username: str) -> User:
    user_id = await session.scalar(select(User.id).where(User.username == username))
    if user_id is None:
        raise NotFoundError(f"No account has the username {username!r}.")
    return await lock_viewer(session, user_id)


async def suspend_user(session: AsyncSession, *, username: str, now: datetime) -> None:
    """The visibility predicates hide the account's content; hiding its places ends their scores."""
    user = await lock_user_by_username(session, username)
    user.suspended_at = user.suspended_at or now
    user.push_token = None
    await session.execute(delete(UserSession).where(UserSession.user_id == user.id))
    await publish_event(session, SessionsRevoked(user_id=user.id))
    await set_places_hidden_reason(
        session, Place.is_listed.is_(True), owner_id=user.id, reason=SUSPENSION_REASON, now=now
    )
    # Reports of the account's content stay open: a reinstatement would show that content again.
    await resolve_reports(session, Report.target_id == user.id, now=now)


async def reinstate_user(session: AsyncSession, *, username: str, now: datetime) -> None:
    user = await lock_user_by_username(session, username)
    user.suspended_at = None
    was_hidden_by_suspension = Place.hidden_reason == SUSPENSION_REASON
    await set_places_hidden_reason(
        session, was_hidden_by_suspension, owner_id=user.id, reason=None, now=now
    )
