"""Hides and restores content on an operator's behalf."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.features.meetups.access import publish_meetup_change
from hereabouts.features.meetups.notices import notify_guests
from hereabouts.features.meetups.schedule import is_active
from hereabouts.features.meetups.service import cancel_active_meetups
from hereabouts.features.moderation.reports import resolve_reports
from hereabouts.features.moderation.suspensions import SUSPENSION_REASON
from hereabouts.features.moderation.targets import ReportTarget, find_place_id
from hereabouts.features.notifications.schemas import HiddenContent
from hereabouts.features.notifications.service import create_inbox_entries, delete_inbox_entry
from hereabouts.features.places.writes import set_place_status, update_place_content
from hereabouts.features.rankings.counters import recalculate_photo_checkin_counts
from hereabouts.models.chats import Chat, Message
from hereabouts.models.meetups import Meetup
from hereabouts.models.moderation import ContentType, Report
from hereabouts.models.notes import Note
from hereabouts.models.notifications import NotificationType
from hereabouts.models.photos import Photo, PhotoPurpose
from hereabouts.models.places import Place, PlaceStatus
from hereabouts.models.songs import Song
from hereabouts.models.users import User
from hereabouts.queries.changes import publish_chat_changes, publish_user_changes
from hereabouts.queries.locks import lock_row, lock_rows

MAX_EXCERPT_LENGTH = 120


async def set_hidden_reason(
    session: AsyncSession,
    *,
    content_type: ContentType,
    content_id: UUID,
    reason: str | None,
    now: datetime,
) -> None:
    """A `reason` hides the content, resolves its reports and tells its author. None restores it."""
    missing_error = NotFoundError(f"No {content_type} has the id {content_id}.")
    target_ids = [content_id]
    # A place is never shown without its photo, so the two are hidden together.
    if content_type in (ContentType.PLACE, ContentType.PHOTO):
        column = Place.id if content_type == ContentType.PLACE else Place.photo_key
        if place := await session.scalar(select(Place).where(column == content_id)):
            content_type, content_id = ContentType.PLACE, place.id
            target_ids = [item for item in (place.id, place.photo_key) if item]
    target = await UPDATERS[content_type](session, content_id, reason, now)
    if target is None:
        raise missing_error
    entry_type = NotificationType.CONTENT_HIDDEN
    if reason is None:
        await delete_inbox_entry(
            session, entry_type, user_id=target.author_id, subject_id=content_id
        )
        return
    await resolve_reports(session, Report.target_id.in_(target_ids), now=now)
    await create_inbox_entries(
        session,
        entry_type,
        user_ids=[target.author_id],
        subject_id=content_id,
        place_id=await find_place_id(session, content_type, content_id),
        meetup_id=content_id if content_type == ContentType.MEETUP else None,
        hidden_content=HiddenContent(
            content_type=content_type, excerpt=target.excerpt[:MAX_EXCERPT_LENGTH], reason=reason
        ),
        now=now,
    )


async def update_note(
    session: AsyncSession, note_id: UUID, reason: str | None, now: datetime
) -> ReportTarget | None:
    note = await session.get(Note, note_id)
    if note is None:
        return None
    await update_place_item(session, note, reason)
    return ReportTarget(note.user_id, note.text)


async def update_song(
    session: AsyncSession, song_id: UUID, reason: str | None, now: datetime
) -> ReportTarget | None:
    song = await session.get(Song, song_id)
    if song is None:
        return None
    await update_place_item(session, song, reason)
    return ReportTarget(song.added_by_id, song.title)


async def update_place_item(session: AsyncSession, item: Note | Song, reason: str | None) -> None:
    await lock_row(session, Place, Place.id == item.place_id)
    item.hidden_reason = reason
    await update_place_content(session, item.place_id)


async def update_message(
    session: AsyncSession, message_id: UUID, reason: str | None, now: datetime
) -> ReportTarget | None:
    message = await session.get(Message, message_id)
    if message is None or message.sender_id is None:
        return None
    await lock_row(session, Chat, Chat.id == message.chat_id)
    message.hidden_reason = reason
    await publish_chat_changes(session, Chat.id == message.chat_id, has_changed_messages=True)
    return ReportTarget(message.sender_id, message.text or "")


async def update_meetup(
    session: AsyncSession, meetup_id: UUID, reason: str | None, now: datetime
) -> ReportTarget | None:
    """While it is hidden, its guests' inboxes show it as cancelled."""
    meetups = await lock_rows(session, Meetup, Meetup.id == meetup_id)
    if not meetups or meetups[0].host_id is None:
        return None
    meetup, host_id = meetups[0], meetups[0].host_id
    if reason and not meetup.hidden_reason and is_active(meetup, now):
        await notify_guests(
            session,
            meetup,
            NotificationType.MEETUP_CANCELLED,
            actor_id=None,
            excluded_id=host_id,
            now=now,
        )
    meetup.hidden_reason = reason
    await publish_meetup_change(session, meetup)
    return ReportTarget(host_id, meetup.title)


async def update_place(
    session: AsyncSession, place_id: UUID, reason: str | None, now: datetime
) -> ReportTarget | None:
    """Returns None for a missing or deleted place."""
    owner_id = await session.scalar(select(Place.owner_id).where(Place.id == place_id))
    if owner_id is None:
        return None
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
    if reason:
        await cancel_active_meetups(session, Meetup.place_id == place_id, now=now)
    return ReportTarget(owner_id, places[0].title) if places else None


async def update_photo(
    session: AsyncSession, key: UUID, reason: str | None, now: datetime
) -> ReportTarget | None:
    """For an avatar or a check-in photo. Returns None for a missing or unattached photo."""
    uploader_id = await session.scalar(select(Photo.uploader_id).where(Photo.key == key))
    if uploader_id is None:
        return None
    # The uploader's lock keeps an avatar from being replaced meanwhile.
    uploader = await lock_row(session, User, User.id == uploader_id)
    photo = await session.get(Photo, key)
    if photo is None or photo.attached_at is None:
        return None
    photo.hidden_reason = reason
    if photo.purpose == PhotoPurpose.AVATAR:
        # Apps cache a photo by its key, so responses must stop including the key.
        uploader.photo_key = None if reason else key
        await publish_user_changes(session, uploader_id)
    else:
        await recalculate_photo_checkin_counts(session, user_ids=[uploader_id], now=now)
    return ReportTarget(uploader_id, "")


UPDATERS = {
    ContentType.PLACE: update_place,
    ContentType.PHOTO: update_photo,
    ContentType.NOTE: update_note,
    ContentType.SONG: update_song,
    ContentType.MESSAGE: update_message,
    ContentType.MEETUP: update_meetup,
}
