from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.core.pagination import Page, PageRequest
from hereabouts.features.auth.schemas import Account
from hereabouts.features.photos.cleanup import delete_photos
from hereabouts.features.photos.service import attach_photo
from hereabouts.features.profiles.schemas import OwnProfileDetails, Profile, ProfileUpdate
from hereabouts.features.profiles.views import count_recent_viewers
from hereabouts.features.social.list_items import select_user_list_items
from hereabouts.models.photos import Photo, PhotoPurpose
from hereabouts.models.places import Place, Visibility
from hereabouts.models.social import Follow
from hereabouts.models.users import User
from hereabouts.queries.changes import publish_user_changes
from hereabouts.queries.locks import lock_user
from hereabouts.queries.summaries import PlaceCollection, PlaceSummary, fetch_place_page
from hereabouts.queries.visibility import get_visible_user, is_not_blocked, is_place_visible

IS_ATTACHED_AVATAR = (Photo.purpose == PhotoPurpose.AVATAR) & Photo.attached_at.is_not(None)


async def get_profile(
    session: AsyncSession, *, viewer_id: UUID, user_id: UUID, now: datetime
) -> Profile:
    follower_count = select(func.count()).where(
        Follow.followee_id == user_id, is_not_blocked(viewer_id, Follow.follower_id)
    )
    followee_count = select(func.count()).where(
        Follow.follower_id == user_id, is_not_blocked(viewer_id, Follow.followee_id)
    )
    rows = await session.execute(
        select_user_list_items(viewer_id)
        .add_columns(
            follower_count.scalar_subquery().label("follower_count"),
            followee_count.scalar_subquery().label("followee_count"),
        )
        .where(User.id == user_id)
    )
    if (row := rows.one_or_none()) is None:
        raise NotFoundError
    own_details = None
    if viewer_id == user_id:
        own_details = OwnProfileDetails(
            recent_viewer_count=await count_recent_viewers(session, user_id=user_id, now=now),
            photo_hidden_reason=await session.scalar(
                select(Photo.hidden_reason).where(Photo.uploader_id == user_id, IS_ATTACHED_AVATAR)
            ),
        )
    return Profile.model_validate(row._asdict() | {"own_details": own_details})


def select_user_places(*, viewer_id: UUID, user_id: UUID) -> PlaceCollection:
    statement = select(Place.id).where(
        Place.owner_id == user_id,
        Place.visibility == Visibility.PUBLIC,
        is_place_visible(viewer_id),
    )
    return PlaceCollection(statement, [Place.created_at, Place.id])


async def list_user_places(
    session: AsyncSession, *, viewer_id: UUID, user_id: UUID, page: PageRequest
) -> Page[PlaceSummary]:
    await get_visible_user(session, viewer_id=viewer_id, user_id=user_id)
    statement, sort_keys = select_user_places(viewer_id=viewer_id, user_id=user_id)
    return await fetch_place_page(
        session, statement, viewer_id=viewer_id, sort_keys=sort_keys, page=page
    )


async def update_profile(
    session: AsyncSession, *, user_id: UUID, update: ProfileUpdate, now: datetime
) -> Account:
    user = await lock_user(session, user_id)
    user.display_name = update.display_name or user.display_name
    user.color = update.color or user.color
    if update.is_findable_by_contacts is not None:
        user.is_findable_by_contacts = update.is_findable_by_contacts
    if update.has_followed_only_messages is not None:
        user.has_followed_only_messages = update.has_followed_only_messages
    # An unchanged key is a retry: its photo is already attached.
    if "photo_key" in update.model_fields_set and update.photo_key != user.photo_key:
        await replace_avatar(session, user=user, photo_key=update.photo_key, now=now)
    await publish_user_changes(session, user_id)
    return Account.model_validate(user)


async def replace_avatar(
    session: AsyncSession, *, user: User, photo_key: UUID | None, now: datetime
) -> None:
    await delete_photos(session, Photo.uploader_id == user.id, IS_ATTACHED_AVATAR)
    if photo_key:
        await attach_photo(
            session, key=photo_key, uploader_id=user.id, purposes=[PhotoPurpose.AVATAR], now=now
        )
    user.photo_key = photo_key
