from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.core.events import SessionsRevoked, publish_event
from hereabouts.features.moderation.reports import resolve_reports
from hereabouts.features.places.writes import set_place_status
from hereabouts.models.auth import UserSession
from hereabouts.models.moderation import Report
from hereabouts.models.places import Place, PlaceStatus
from hereabouts.models.users import User
from hereabouts.queries.changes import publish_user_changes
from hereabouts.queries.locks import lock_rows

# Marks the places that a suspension hid, so that reinstating restores no other.
SUSPENSION_REASON = "The account is suspended."


async def lock_user_by_username(session: AsyncSession, username: str) -> User:
    users = await lock_rows(session, User, User.username == username)
    if not users:
        raise NotFoundError(f"No account has the username {username!r}.")
    return users[0]


async def suspend_user(session: AsyncSession, *, username: str, now: datetime) -> None:
    """The visibility predicates hide the account's content; hiding its places ends their scores."""
    user = await lock_user_by_username(session, username)
    user.suspended_at = user.suspended_at or now
    user.push_token = None
    await session.execute(delete(UserSession).where(UserSession.user_id == user.id))
    await publish_event(session, SessionsRevoked(user_id=user.id))
    await set_place_status(
        session,
        Place.is_listed.is_(True),
        owner_id=user.id,
        status=PlaceStatus.HIDDEN,
        hidden_reason=SUSPENSION_REASON,
        now=now,
    )
    await publish_user_changes(session, user.id)
    # Reports of the account's content stay open: a reinstatement would show that content again.
    await resolve_reports(session, Report.target_id == user.id, now=now)


async def reinstate_user(session: AsyncSession, *, username: str, now: datetime) -> None:
    user = await lock_user_by_username(session, username)
    user.suspended_at = None
    was_hidden_by_suspension = Place.hidden_reason == SUSPENSION_REASON
    await set_place_status(
        session, was_hidden_by_suspension, owner_id=user.id, status=PlaceStatus.ACTIVE, now=now
    )
    await publish_user_changes(session, user.id)
