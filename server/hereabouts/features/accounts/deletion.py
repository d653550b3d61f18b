from datetime import datetime
from functools import partial
from typing import Any
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import CompoundSelect, delete, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.events import SessionsRevoked, publish_event
from hereabouts.features.accounts.report_retention import detach_open_reports
from hereabouts.features.chats.membership import remove_from_meetup_chats
from hereabouts.features.checkins.visits import delete_user_checkins
from hereabouts.features.lists.members import transfer_owned_lists
from hereabouts.features.meetups.service import cancel_active_meetups
from hereabouts.features.photos.cleanup import delete_photos
from hereabouts.features.places.deletion import delete_places
from hereabouts.features.places.writes import change_love_count, purge_private_places
from hereabouts.models.auth import SignInCode
from hereabouts.models.checkins import Checkin
from hereabouts.models.meetups import Meetup
from hereabouts.models.notifications import Notification, NotificationType
from hereabouts.models.photos import Photo
from hereabouts.models.places import Love, Place
from hereabouts.models.users import User
from hereabouts.queries.arrays import execute_bulk_write, is_in_subquery
from hereabouts.queries.changes import publish_user_changes
from hereabouts.queries.locks import lock_areas_and_places, lock_user, run_with_lock_backoff


async def delete_account(
    session: AsyncSession, *, user_id: UUID, secret: SecretStr, now: datetime
) -> None:
    """`secret` keys the address hash that open reports keep."""
    await run_with_lock_backoff(
        session,
        take_ordered_locks=partial(lock_user_and_counted_places, session, user_id),
        write_rows=partial(delete_user_rows, session, user_id, secret, now),
    )


async def lock_user_and_counted_places(session: AsyncSession, user_id: UUID) -> None:
    """Locks the user's own places, and the places whose counters include the user."""
    await lock_user(session, user_id)
    place_ids: CompoundSelect[Any] = union(
        select(Place.id).where(Place.owner_id == user_id).correlate(None),
        select(Love.place_id).where(Love.user_id == user_id),
        select(Checkin.place_id).where(Checkin.user_id == user_id),
    )
    await lock_areas_and_places(session, is_in_subquery(Place.id, place_ids))


async def delete_user_rows(
    session: AsyncSession, user_id: UUID, secret: SecretStr, now: datetime
) -> None:
    """Rows of the tables that are not named here are deleted by foreign key cascade."""
    user = await session.get_one(User, user_id)
    await publish_user_changes(session, user_id)
    is_loved = is_in_subquery(Place.id, select(Love.place_id).where(Love.user_id == user_id))
    await change_love_count(session, is_loved, user_id=user_id, delta=-1, now=now)
    # In one statement: `delete_places` updates each row, and an account holds up to 10,000.
    await purge_private_places(session, owner_id=user_id)
    # Runs after the user's loves are deleted, so that they do not count in the area recalculation.
    await delete_places(session, owner_id=user_id, now=now)
    await delete_user_checkins(session, user_id)
    await cancel_active_meetups(session, Meetup.host_id == user_id, now=now)
    await remove_from_meetup_chats(session, user_id=user_id)
    await transfer_owned_lists(session, owner_id=user_id)
    await detach_open_reports(session, author_id=user_id, secret=secret, now=now)

    # These entries are their recipients' records, which the foreign keys would delete.
    kept_types = [NotificationType.AREA_TAKEN, NotificationType.MEETUP_CANCELLED]
    await session.execute(
        update(Notification)
        .where(Notification.actor_id == user_id, Notification.type.in_(kept_types))
        .values(actor_id=None, place_id=None)
    )
    await execute_bulk_write(session, delete(Place).where(Place.owner_id == user_id))
    await delete_photos(session, Photo.uploader_id == user_id)
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await session.execute(delete(User).where(User.id == user_id))
    await publish_event(session, SessionsRevoked(user_id=user_id))
