"""Formats reports for the operator. `!r` escapes terminal control characters."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy import ColumnElement, func, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.moderation.suspensions import SUSPENSION_REASON
from hereabouts.features.moderation.targets import MESSAGE_TEXT, SONG_TEXT, find_place_id
from hereabouts.models.chats import Chat, Message
from hereabouts.models.meetups import Meetup
from hereabouts.models.moderation import IS_OPEN, ContentType, Report, ReportTargetType
from hereabouts.models.notes import Note
from hereabouts.models.photos import Photo
from hereabouts.models.places import Place, PlaceStatus
from hereabouts.models.songs import Song
from hereabouts.models.users import User

SURROUNDING_MESSAGE_COUNT = 5
MAX_EARLIER_REPORT_COUNT = 10
TIME_FORMAT = "%Y-%m-%d %H:%M UTC"

PhotoLocator = Callable[[UUID], str]


async def describe_user(session: AsyncSession, user_id: UUID | None) -> str:
    user = await session.get(User, user_id) if user_id else None
    if user is None:
        return "a deleted account"
    return f"@{user.username} (suspended)" if user.suspended_at else f"@{user.username}"


async def describe_subject(
    session: AsyncSession, report: Report, locate_photo: PhotoLocator
) -> list[str]:
    """The target's place and photo, as they are now."""
    place_id = await find_place_id(session, report.target_type, report.target_id)
    place = await session.get(Place, place_id) if place_id else None
    lines = []
    if place and place.status != PlaceStatus.DELETED:
        lines.append(
            f"place: {place.title!r} in {place.city_name} at {place.lat:.5f},{place.lng:.5f},"
            f" {place.status}, id {place.id}"
        )
    photo_key = None
    if report.target_type == ReportTargetType.PHOTO:
        photo_key = await session.scalar(select(Photo.key).filter_by(key=report.target_id))
    elif report.target_type == ReportTargetType.USER:
        photo_key = await session.scalar(select(User.photo_key).filter_by(id=report.target_id))
    elif report.target_type == ReportTargetType.PLACE and place:
        photo_key = place.photo_key
    if photo_key:
        lines.append(f"photo: {locate_photo(photo_key)}")
    return lines


async def describe_messages(session: AsyncSession, report: Report) -> list[str]:
    """Lists the messages around a reported message, or a reported user's latest direct ones."""
    conditions: list[ColumnElement[bool]]
    if report.target_type == ReportTargetType.USER and report.author_id:
        first_id, second_id = sorted([report.author_id, report.reporter_id])
        chat_id = select(Chat.id).filter_by(first_user_id=first_id, second_user_id=second_id)
        conditions = [Message.chat_id.in_(chat_id), Message.sent_at <= report.created_at]
    elif report.target_type == ReportTargetType.MESSAGE and (
        reported := await session.get(Message, report.target_id)
    ):
        offset = SURROUNDING_MESSAGE_COUNT
        is_near = Message.sequence.between(reported.sequence - offset, reported.sequence + offset)
        conditions = [Message.chat_id == reported.chat_id, is_near]
    else:
        return []
    rows = await session.execute(
        select(Message, User.username)
        .join(User, User.id == Message.sender_id)
        .where(*conditions)
        .order_by(Message.sequence.desc())
        .limit(2 * SURROUNDING_MESSAGE_COUNT + 1)
    )
    lines = [
        f"{'>' if message.id == report.target_id else ' '} {message.sent_at:{TIME_FORMAT}}"
        f" @{username}: {repr(message.text) if message.text else f'[{message.kind}]'}"
        for message, username in reversed(rows.all())
    ]
    return ["messages:", *lines] if lines else []


async def describe_earlier_reports(session: AsyncSession, report: Report) -> list[str]:
    """Covers reports against any account of the same mailbox, including deleted accounts."""
    is_same_author = [
        column == value
        for column, value in (
            (Report.author_id, report.author_id),
            (Report.author_address_hash, report.author_address_hash),
        )
        if value
    ]
    result = await session.execute(
        select(Report, func.count().over())
        .where(or_(*is_same_author), Report.id != report.id, Report.created_at <= report.created_at)
        .order_by(Report.created_at.desc(), Report.id)
        .limit(MAX_EARLIER_REPORT_COUNT)
    )
    rows = result.all()
    lines = [f"earlier reports: {rows[0][1] if rows else 0}"]
    for item, _ in rows:
        lines.append(
            f"  {item.created_at:{TIME_FORMAT}} {item.reason}, {item.target_type} by"
            f" {await describe_user(session, item.author_id)},"
            f" {'resolved' if item.resolved_at else 'open'}: {item.excerpt!r}"
        )
    return lines


async def describe_open_reports(
    session: AsyncSession, *, limit: int, locate_photo: PhotoLocator
) -> list[str]:
    """One paragraph per report, oldest first."""
    reports = await session.scalars(
        select(Report).where(IS_OPEN).order_by(Report.created_at, Report.id).limit(limit)
    )
    paragraphs = []
    for report in reports.all():
        lines = [
            f"{report.target_type} {report.target_id} by"
            f" {await describe_user(session, report.author_id)}: {report.excerpt!r}",
            f"{report.reason}, reported by {await describe_user(session, report.reporter_id)} at"
            f" {report.created_at:{TIME_FORMAT}}: {report.comment or ''!r}",
            *await describe_subject(session, report, locate_photo),
            *await describe_messages(session, report),
            *await describe_earlier_reports(session, report),
        ]
        paragraphs.append("\n  ".join(lines))
    return paragraphs


async def describe_hidden_content(session: AsyncSession) -> list[str]:
    """One line per item. Content hidden by a suspension is listed only as the suspended account."""
    sources = (
        (ContentType.PLACE, Place.id, Place.owner_id, Place.title, Place.hidden_reason),
        (ContentType.PHOTO, Photo.key, Photo.uploader_id, literal(""), Photo.hidden_reason),
        (ContentType.NOTE, Note.id, Note.user_id, Note.text, Note.hidden_reason),
        (ContentType.SONG, Song.id, Song.added_by_id, SONG_TEXT, Song.hidden_reason),
        (ContentType.MESSAGE, Message.id, Message.sender_id, MESSAGE_TEXT, Message.hidden_reason),
        (ContentType.MEETUP, Meetup.id, Meetup.host_id, Meetup.title, Meetup.hidden_reason),
    )
    lines = []
    for content_type, content_id, author_id, text, reason in sources:
        rows = await session.execute(
            select(content_id, User.username, text, reason)
            .join(User, User.id == author_id)
            .where(reason != SUSPENSION_REASON)
            .order_by(User.username, content_id)
        )
        lines += [
            f"{content_type} {row[0]} by @{row[1]}: {row[2]!r}, for {row[3]!r}" for row in rows
        ]
    users = await session.scalars(
        select(User).where(User.suspended_at.is_not(None)).order_by(User.username)
    )
    return lines + [
        f"user {user.id} @{user.username}: suspended at {user.suspended_at:{TIME_FORMAT}}"
        for user in users
    ]
