"""Resolves what a report points at, among the records that the reporter may see or has received."""

from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    CompoundSelect,
    Select,
    SQLColumnExpression,
    and_,
    func,
    literal,
    or_,
    select,
    union,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from hereabouts.core.errors import NotFoundError
from hereabouts.features.photos.access import is_photo_readable
from hereabouts.models.chats import ChatMember, Message
from hereabouts.models.checkins import Checkin
from hereabouts.models.meetups import Meetup
from hereabouts.models.moderation import ContentType, ReportTargetType
from hereabouts.models.notes import Note
from hereabouts.models.photos import Photo
from hereabouts.models.places import Place
from hereabouts.models.songs import Song
from hereabouts.models.users import User
from hereabouts.queries.meetups import select_visible_meetups
from hereabouts.queries.visibility import is_content_visible, is_place_visible

SONG_TEXT = func.concat_ws(" | ", Song.title, Song.artist, Song.preview_url)
MESSAGE_TEXT = func.coalesce(Message.text, "")


class ReportTarget(NamedTuple):
    author_id: UUID
    excerpt: str


def select_place_content(
    viewer_id: UUID,
    model: type[Note | Song],
    author_id: InstrumentedAttribute[UUID],
    text: SQLColumnExpression[str],
) -> Select[*tuple[Any, ...]]:
    """Content on the viewer's own place can be reported regardless of blocks."""
    is_visible = is_content_visible(
        viewer_id, author_id=author_id, hidden_reason=model.hidden_reason
    )
    is_on_own_place = and_(Place.owner_id == viewer_id, model.hidden_reason.is_(None))
    return (
        select(author_id, text)
        .join(Place, Place.id == model.place_id)
        .where(is_place_visible(viewer_id), or_(is_visible, is_on_own_place))
    )


def select_target(
    viewer_id: UUID, target_type: ReportTargetType, target_id: UUID, now: datetime
) -> Select[*tuple[Any, ...]]:
    match target_type:
        case ReportTargetType.USER:
            # A user can be reported regardless of a block in either direction.
            return select(User.id, User.display_name).where(User.id == target_id)
        case ReportTargetType.PLACE:
            return select(Place.owner_id, Place.title).where(
                Place.id == target_id, is_place_visible(viewer_id)
            )
        case ReportTargetType.PHOTO:
            return select(Photo.uploader_id, literal("")).where(
                Photo.key == target_id, is_photo_readable(viewer_id, now)
            )
        case ReportTargetType.NOTE:
            notes = select_place_content(viewer_id, Note, Note.user_id, Note.text)
            return notes.where(Note.id == target_id)
        case ReportTargetType.SONG:
            songs = select_place_content(viewer_id, Song, Song.added_by_id, SONG_TEXT)
            return songs.where(Song.id == target_id)
        case ReportTargetType.MESSAGE:
            return (
                select(Message.sender_id, MESSAGE_TEXT)
                .join(ChatMember, ChatMember.chat_id == Message.chat_id)
                .where(
                    Message.id == target_id,
                    Message.sender_id.is_not(None),
                    Message.hidden_reason.is_(None),
                    Message.sequence > ChatMember.history_start_sequence,
                    ChatMember.user_id == viewer_id,
                )
            )
        case ReportTargetType.MEETUP:
            return (
                select_visible_meetups(viewer_id)
                .with_only_columns(Meetup.host_id, Meetup.title)
                .where(Meetup.id == target_id, Meetup.host_id.is_not(None))
            )


async def get_visible_target(
    session: AsyncSession,
    *,
    viewer_id: UUID,
    target_type: ReportTargetType,
    target_id: UUID,
    now: datetime,
) -> ReportTarget:
    rows = await session.execute(select_target(viewer_id, target_type, target_id, now))
    if (row := rows.one_or_none()) is None:
        raise NotFoundError
    return ReportTarget(*row)


async def find_place_id(
    session: AsyncSession, target_type: ReportTargetType | ContentType, target_id: UUID
) -> UUID | None:
    """Returns the place that the target is, belongs to, or references."""
    statements: dict[str, Select[Any] | CompoundSelect[Any]] = {
        ContentType.PLACE: select(Place.id).filter_by(id=target_id),
        ContentType.PHOTO: union(
            select(Place.id).filter_by(photo_key=target_id),
            select(Checkin.place_id).filter_by(photo_key=target_id),
        ),
        ContentType.NOTE: select(Note.place_id).filter_by(id=target_id),
        ContentType.SONG: select(Song.place_id).filter_by(id=target_id),
        ContentType.MESSAGE: select(Message.place_id).filter_by(id=target_id),
        ContentType.MEETUP: select(Meetup.place_id).filter_by(id=target_id),
    }
    return await session.scalar(statements[target_type]) if target_type in statements else None
