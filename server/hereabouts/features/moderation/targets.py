"""Resolves what a report points at, among the records that the reporter may see."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, func, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.features.photos.service import require_photo_access
from hereabouts.models.chats import ChatMember, Message
from hereabouts.models.moderation import ReportTargetType
from hereabouts.models.notes import Note
from hereabouts.models.photos import Photo
from hereabouts.models.places import Place
from hereabouts.models.social import Block
from hereabouts.models.songs import Song
from hereabouts.models.users import User
from hereabouts.queries.visibility import is_content_visible, is_place_visible, is_user_visible


class ReportTarget(NamedTuple):
    author_id: UUID
    excerpt: str


def select_target(
    viewer_id: UUID, target_type: ReportTargetType, target_id: UUID
) -> Select[*tuple[Any, ...]]:
    match target_type:
        case ReportTargetType.USER:
            # Blocking someone first must not take away the means to report them.
            blocked_by_viewer = select(Block.blocked_id).where(Block.blocker_id == viewer_id)
            return select(User.id, User.display_name).where(
                User.id == target_id,
                or_(is_user_visible(viewer_id), User.id.in_(blocked_by_viewer)),
            )
        case ReportTargetType.PLACE:
            return select(Place.owner_id, Place.title).where(
                Place.id == target_id, is_place_visible(viewer_id)
            )
        case ReportTargetType.PHOTO:
            return select(Photo.uploader_id, literal("")).where(Photo.key == target_id)
        case ReportTargetType.NOTE:
            return (
                select(Note.user_id, Note.text)
                .join(Place, Place.id == Note.place_id)
                .where(
                    Note.id == target_id,
                    is_place_visible(viewer_id),
                    is_content_visible(
                        viewer_id, author_id=Note.user_id, hidden_reason=Note.hidden_reason
                    ),
                )
            )
        case ReportTargetType.SONG:
            song_text = func.concat_ws(" | ", Song.title, Song.artist, Song.preview_url)
            return (
                select(Song.added_by_id, song_text)
                .join(Place, Place.id == Song.place_id)
                .where(
                    Song.id == target_id,
                    is_place_visible(viewer_id),
                    is_content_visible(
                        viewer_id, author_id=Song.added_by_id, hidden_reason=Song.hidden_reason
                    ),
                )
            )
        case ReportTargetType.MESSAGE:
            return (
                select(Message.sender_id, func.coalesce(Message.text, ""))
                .join(ChatMember, ChatMember.chat_id == Message.chat_id)
                .where(
                    Message.id == target_id,
                    Message.sender_id.is_not(None),
                    ChatMember.user_id == viewer_id,
                    is_content_visible(
                        viewer_id, author_id=Message.sender_id, hidden_reason=Message.hidden_reason
                    ),
                )
            )


async def get_visible_target(
    session: AsyncSession, *, viewer_id: UUID, target_type: ReportTargetType, target_id: UUID
) -> ReportTarget:
    if target_type == ReportTargetType.PHOTO:
        await require_photo_access(session, viewer_id=viewer_id, key=target_id)
    rows = await session.execute(select_target(viewer_id, target_type, target_id))
    if (row := rows.one_or_none()) is None:
        raise NotFoundError
    return ReportTarget(*row)
