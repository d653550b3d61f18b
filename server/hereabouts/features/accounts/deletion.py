from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.events import SessionsRevoked, publish_event
from hereabouts.features.chats.membership import remove_from_meetup_chats
from hereabouts.features.lists.members import transfer_owned_lists
from hereabouts.features.meetups.service import cancel_user_meetups
from hereabouts.features.photos.cleanup import delete_photos
from hereabouts.features.places.aggregates import remove_user_contributions
from hereabouts.models.auth import SignInCode
from hereabouts.models.checkins import Checkin
from hereabouts.models.photos import Photo
from hereabouts.models.places import Place
from hereabouts.models.users import User
from hereabouts.queries.locks import lock_viewer


async def delete_account(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    """Every table that is not named here follows the user's row by its foreign key."""
    user = await lock_viewer(session, user_id)
    await remove_user_contributions(session, user_id=user_id, now=now)
    await cancel_user_meetups(session, user_id=user_id, now=now)
    await remove_from_meetup_chats(session, user_id=user_id)
    await transfer_owned_lists(session, owner_id=user_id)

    visitor_photo_keys = select(Checkin.photo_key).join(Place).where(Place.owner_id == user_id)
    await delete_photos(session, Photo.key.in_(visitor_photo_keys))
    await session.execute(delete(Place).where(Place.owner_id == user_id))
    await delete_photos(session, Photo.uploader_id == user_id)

    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await session.execute(delete(User).where(User.id == user_id))
    await publish_event(session, SessionsRevoked(user_id=user_id))
