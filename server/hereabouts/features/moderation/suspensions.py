from collections.abc import Sequence
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import delete, exists, select, union, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.clock import SystemClock
from hereabouts.core.errors import NotFoundError
from hereabouts.core.events import SessionsRevoked, publish_event
from hereabouts.features.auth.addresses import is_alias_of
from hereabouts.features.meetups.service import cancel_active_meetups
from hereabouts.features.moderation.reports import resolve_reports
from hereabouts.features.places.writes import change_love_count, set_place_status
from hereabouts.models.auth import UserSession
from hereabouts.models.meetups import Meetup
from hereabouts.models.moderation import Report, WithheldLove
from hereabouts.models.places import Love, Place, PlaceStatus, Visibility
from hereabouts.models.users import User
from hereabouts.queries.arrays import is_any_of, is_in_subquery
from hereabouts.queries.changes import publish_user_changes
from hereabouts.queries.locks import lock_areas_and_places, lock_rows, run_with_lock_backoff

# Marks the places that a suspension hid, so that reinstating restores no other.
SUSPENSION_REASON = "The account is suspended."


async def lock_user_by_username(session: AsyncSession, username: str) -> User:
    users = await lock_rows(session, User, User.username == username)
    if not users:
        raise NotFoundError(f"No account has the username {username!r}.")
    return users[0]


async def list_alias_ids(session: AsyncSession, username: str) -> Sequence[UUID]:
    """Returns the account and all other accounts of the same mailbox."""
    email = await session.scalar(select(User.email).where(User.username == username))
    if email is None:
        raise NotFoundError(f"No account has the username {username!r}.")
    return (await session.scalars(select(User.id).where(is_alias_of(email)))).all()


async def lock_users_and_places(session: AsyncSession, user_ids: Sequence[UUID]) -> None:
    await lock_rows(session, User, User.id.in_(user_ids))
    place_ids = union(
        select(Place.id).where(Place.owner_id.in_(user_ids)).correlate(None),
        select(Love.place_id).where(Love.user_id.in_(user_ids)),
        select(WithheldLove.place_id).where(WithheldLove.user_id.in_(user_ids)),
    )
    await lock_areas_and_places(session, is_in_subquery(Place.id, place_ids))


async def set_suspension(
    session: AsyncSession, *, username: str, is_suspended: bool, now: datetime
) -> list[str]:
    """Applies to every account of the same mailbox, and returns their usernames."""
    user_ids = await list_alias_ids(session, username)
    usernames: list[str] = []

    async def update_users() -> None:
        users = await lock_rows(session, User, User.id.in_(user_ids))
        usernames[:] = sorted(user.username for user in users)
        for user in users:
            await (suspend_user if is_suspended else reinstate_user)(session, user, now)

    await run_with_lock_backoff(
        session,
        take_ordered_locks=partial(lock_users_and_places, session, user_ids),
        write_rows=update_users,
    )
    return usernames


async def suspend_user(session: AsyncSession, user: User, now: datetime) -> None:
    """The visibility predicates hide the account's content.

    Hiding its places removes their scores.
    """
    user.suspended_at = user.suspended_at or now
    user.push_token = None
    await session.execute(delete(UserSession).where(UserSession.user_id == user.id))
    await publish_event(session, SessionsRevoked(user_id=user.id))
    await withhold_loves(session, user.id, now)
    places = await set_place_status(
        session,
        Place.is_listed.is_(True),
        owner_id=user.id,
        status=PlaceStatus.HIDDEN,
        hidden_reason=SUSPENSION_REASON,
        now=now,
    )
    is_at_hidden_place = is_any_of(Meetup.place_id, [place.id for place in places])
    await cancel_active_meetups(session, is_at_hidden_place | (Meetup.host_id == user.id), now=now)
    await publish_user_changes(session, user.id)
    # Reports of the account's content stay open: a reinstatement would show that content again.
    await resolve_reports(session, Report.target_id == user.id, now=now)


async def reinstate_user(session: AsyncSession, user: User, now: datetime) -> None:
    user.suspended_at = None
    was_hidden_by_suspension = Place.hidden_reason == SUSPENSION_REASON
    await set_place_status(
        session, was_hidden_by_suspension, owner_id=user.id, status=PlaceStatus.ACTIVE, now=now
    )
    await restore_loves(session, user.id, now)
    await publish_user_changes(session, user.id)


async def withhold_loves(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    loves = select(Love.user_id, Love.place_id, Love.created_at).filter_by(user_id=user_id)
    await session.execute(
        insert(WithheldLove)
        .from_select(["user_id", "place_id", "created_at"], loves)
        .on_conflict_do_nothing()
    )
    is_loved = is_in_subquery(Place.id, loves.with_only_columns(Love.place_id))
    await change_love_count(session, is_loved, user_id=user_id, delta=-1, now=now)


async def restore_loves(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Each love keeps its original time, so that none makes a place trend."""
    is_withheld = WithheldLove.user_id == user_id
    await change_love_count(
        session,
        is_in_subquery(Place.id, select(WithheldLove.place_id).where(is_withheld)),
        Place.status != PlaceStatus.DELETED,
        Place.visibility == Visibility.PUBLIC,
        user_id=user_id,
        delta=1,
        now=now,
    )
    await session.execute(
        update(Love)
        .where(is_withheld, Love.user_id == user_id, Love.place_id == WithheldLove.place_id)
        .values(created_at=WithheldLove.created_at)
    )
    await session.execute(delete(WithheldLove).where(is_withheld))


async def withhold_suspended_loves(session: AsyncSession) -> None:
    """The data step for accounts that version 0.1.0 suspended."""
    has_love = exists().where(Love.user_id == User.id)
    statement = select(User.id).where(User.suspended_at.is_not(None), has_love)
    user_ids = (await session.scalars(statement)).all()
    await lock_users_and_places(session, user_ids)
    for user_id in user_ids:
        await withhold_loves(session, user_id, SystemClock().get_time())
