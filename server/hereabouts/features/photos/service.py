from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.schemas import Position
from hereabouts.features.photos.errors import (
    PhotoAlreadyPublishedError,
    PhotoLocationMissingError,
    PhotoUnavailableError,
)
from hereabouts.models.photos import Photo, PhotoPurpose

ATTACH_WINDOW = timedelta(minutes=30)


async def attach_photo(
    session: AsyncSession,
    *,
    key: UUID,
    uploader_id: UUID,
    purposes: Collection[PhotoPurpose],
    now: datetime,
) -> Photo:
    """Marks a photo as attached to one place, check-in or avatar."""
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
