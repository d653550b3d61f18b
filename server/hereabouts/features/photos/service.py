from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, exists, or_, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.core.request_scope import get_request_scope
from hereabouts.core.schemas import Position
from hereabouts.features.photos.errors import (
    PhotoAlreadyPublishedError,
    PhotoLocationMissingError,
    PhotoUnavailableError,
)
from hereabouts.models.checkins import Checkin
from hereabouts.models.photos import Photo, PhotoPurpose
from hereabouts.models.places import Place
from hereabouts.models.users import User
from hereabouts.queries.disclosure import is_visitor_photo_shown
from hereabouts.queries.visibility import is_not_blocked, is_place_visible

ATTACH_WINDOW = timedelta(minutes=30)


async def attach_photo(
    session: AsyncSession,
    *,
    key: UUID,
    uploader_id: UUID,
    purposes: Collection[PhotoPurpose],
    now: datetime,
) -> Photo:
    """Claims a photo for one place, check-in or avatar."""
    photo = await session.scalar(
        update(Photo)
        .where(
            Photo.key == key,
            Photo.uploader_id == uploader_id,
            Photo.purpose.in_(purposes),
            Photo.attached_at.is_(None),
            Photo.created_at >= now - ATTACH_WINDOW,
        )
        .values(attached_at=now)
        .returning(Photo)
    )
    if photo is None:
        raise PhotoUnavailableError
    return photo


async def mark_photo_published(session: AsyncSession, photo: Photo) -> None:
    try:
        await session.execute(update(Photo).where(Photo.key == photo.key).values(is_published=True))
    except IntegrityError as error:
        raise PhotoAlreadyPublishedError from error


def get_photo_position(photo: Photo) -> Position:
    if photo.lat is None or photo.lng is None:
        raise PhotoLocationMissingError
    return Position(lat=photo.lat, lng=photo.lng)


async def require_photo_access(session: AsyncSession, *, viewer_id: UUID, key: UUID) -> None:
    """A photo is readable by its uploader, and by whoever may see what it is attached to."""
    is_on_visible_record = or_(
        exists().where(Place.photo_key == key, is_place_visible(viewer_id)),
        exists().where(
            Checkin.photo_key == key,
            Place.id == Checkin.place_id,
            is_place_visible(viewer_id),
            is_visitor_photo_shown(viewer_id, get_request_scope(session).now),
        ),
        exists().where(User.id == Photo.uploader_id, User.photo_key == key),
    )
    is_shared = and_(
        Photo.purpose != PhotoPurpose.PRIVATE,
        Photo.hidden_reason.is_(None),
        is_not_blocked(viewer_id, Photo.uploader_id),
        is_on_visible_record,
    )
    statement = select(Photo.key).where(
        Photo.key == key, or_(Photo.uploader_id == viewer_id, is_shared)
    )
    if await session.scalar(statement) is None:
        raise NotFoundError
