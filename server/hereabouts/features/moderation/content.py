"""Hides and restores content on an operator's behalf."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.features.moderation.reports import resolve_reports
from hereabouts.features.moderation.suspensions import SUSPENSION_REASON
from hereabouts.features.places.writes import set_place_status, update_place_content
from hereabouts.features.rankings.counters import recalculate_photo_checkin_counts
from hereabouts.models.chats import Chat, Message
from hereabouts.models.moderation import Report
from hereabouts.models.notes import Note
from hereabouts.models.photos import Photo, PhotoPurpose
from hereabouts.models.places import Place, PlaceStatus
from hereabouts.models.songs import Song
from hereabouts.models.users import User
from hereabouts.queries.changes import publish_chat_changes, publish_user_changes
from hereabouts.queries.locks import lock_row


class ContentType(StrEnum):
    PLACE = "place"
    PHOTO = "photo"
    NOTE = "note"
    SONG = "song"
    MESSAGE = "message"


TEXT_MODELS: dict[ContentType, type[Note | Song | Message]] = {
    ContentType.NOTE: Note,
    ContentType.SONG: Song,
    ContentType.MESSAGE: Message,
}


async def set_hidden_reason(
    session: AsyncSession,
    *,
    content_type: ContentType,
    content_id: UUID,
    reason: str | None,
    now: datetime,
) -> None:
    """A `reason` hides the content and resolves its reports. None restores the content."""
    if content_type == ContentType.PLACE:
        is_found = await update_place(session, place_id=content_id, reason=reason, now=now)
    elif content_type == ContentType.PHOTO:
        is_found = await update_photo(session, key=content_id, reason=reason, now=now)
    else:
        is_found = await update_text(session, TEXT_MODELS[content_type], content_id, reason)
    if not is_found:
        raise NotFoundError(f"No {content_type} has the id {content_id}.")
    if reason:
        await resolve_reports(session, Report.target_id == content_id, now=now)


async def update_text(
    session: AsyncSession, model: type[Note | Song | Message], content_id: UUID, reason: str | None
) -> bool:
    content = await session.get(model, content_id)
    if isinstance(content, Message):
        await lock_row(session, Chat, Chat.id == content.chat_id)
        content.hidden_reason = reason
        await publish_chat_changes(session, Chat.id == content.chat_id, has_changed_messages=True)
    elif isinstance(content, Note | Song):
        await lock_row(session, Place, Place.id == content.place_id)
        content.hidden_reason = reason
        await update_place_content(session, content.place_id)
    return content is not None


async def update_place(
    session: AsyncSession, *, place_id: UUID, reason: str | None, now: datetime
) -> bool:
    """Returns False for a missing or deleted place."""
    owner_id = await session.scalar(select(Place.owner_id).where(Place.id == place_id))
    if owner_id is None:
        return False
    owner = await lock_row(session, User, User.id == owner_id)
    if owner.suspended_at:
        reason = reason or SUSPENSION_REASON
    places = await set_place_status(
        session,
        Place.id == place_id,
        owner_id=owner_id,
        status=PlaceStatus.HIDDEN if reason else PlaceStatus.ACTIVE,
        hidden_reason=reason,
        now=now,
    )
    return len(places) > 0


async def update_photo(
    session: AsyncSession, *, key: UUID, reason: str | None, now: datetime
) -> bool:
    """Returns False for a missing or unattached photo."""
    # A place is never shown without its photo, so the two are hidden together.
    if place_id := await session.scalar(select(Place.id).where(Place.photo_key == key)):
        return await update_place(session, place_id=place_id, reason=reason, now=now)
    uploader_id = await session.scalar(select(Photo.uploader_id).where(Photo.key == key))
    if uploader_id is None:
        return False
    # The uploader's lock keeps an avatar from being replaced meanwhile.
    uploader = await lock_row(session, User, User.id == uploader_id)
    photo = await session.get(Photo, key)
    if photo is None or photo.attached_at is None:
        return False
    photo.hidden_reason = reason
    if photo.purpose == PhotoPurpose.AVATAR:
        # Apps cache a photo by its key, so the key itself must leave the responses.
        uploader.photo_key = None if reason else key
        await publish_user_changes(session, uploader_id)
    else:
        await recalculate_photo_checkin_counts(session, user_ids=[uploader_id], now=now)
    return True
