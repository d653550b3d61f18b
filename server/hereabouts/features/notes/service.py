from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, delete, func, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import ForbiddenError, IdConflictError
from hereabouts.core.limits import MAX_NOTES_PER_USER_AND_PLACE
from hereabouts.core.pagination import Page, PagedSelect, PageRequest
from hereabouts.features.notes.errors import NoteLimitReachedError
from hereabouts.features.notes.schemas import (
    NoteCreation,
    NoteSummary,
    ReactionCount,
    ReactionEmoji,
)
from hereabouts.features.notifications.service import create_notification
from hereabouts.features.places.writes import update_place_content
from hereabouts.models.notes import Note, Reaction
from hereabouts.models.notifications import NotificationType
from hereabouts.models.places import Place
from hereabouts.queries.arrays import IDS, is_any_of, is_in_subquery
from hereabouts.queries.disclosure import disclose_time, load_time_zones
from hereabouts.queries.locks import lock_viewer_and_place
from hereabouts.queries.place_content import is_place_content_visible, lock_place_content
from hereabouts.queries.summaries import load_user_summaries
from hereabouts.queries.visibility import PLACE_ID, VIEWER_ID, require_visible_place

NOTE_SORT_KEYS = (Note.is_initial, Note.created_at, Note.id)
PLACE_NOTES = PagedSelect(
    select(Note).where(Note.place_id == PLACE_ID, is_place_content_visible(VIEWER_ID, Note)),
    sort_keys=NOTE_SORT_KEYS,
)
SELECT_REACTION_COUNTS = (
    select(
        Reaction.note_id, Reaction.emoji, func.count(), func.bool_or(Reaction.user_id == VIEWER_ID)
    )
    .where(Reaction.note_id == any_(IDS))
    .group_by(Reaction.note_id, Reaction.emoji)
)


async def load_first_notes(
    session: AsyncSession, *, viewer_id: UUID, place_ids: Collection[UUID], count_per_place: int
) -> dict[UUID, list[NoteSummary]]:
    """By place id. The viewer may see each of `place_ids`."""
    first_ids = (
        select(Note.id)
        .where(Note.place_id == Place.id, is_place_content_visible(viewer_id, Note))
        .order_by(*(key.desc() for key in NOTE_SORT_KEYS))
        .limit(count_per_place)
        .correlate(Place)
        .lateral()
    )
    note_ids = select(first_ids.c.id).join_from(Place, first_ids, true())
    result = await session.scalars(
        select(Note)
        .where(is_in_subquery(Note.id, note_ids.where(is_any_of(Place.id, place_ids))))
        .order_by(*(key.desc() for key in NOTE_SORT_KEYS))
    )
    notes = {note.id: note for note in result}
    summaries: dict[UUID, list[NoteSummary]] = {place_id: [] for place_id in place_ids}
    for item in await load_note_summaries(session, viewer_id=viewer_id, notes=[*notes.values()]):
        summaries[notes[item.id].place_id].append(item)
    return summaries


async def list_notes(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, page: PageRequest
) -> Page[NoteSummary]:
    await require_visible_place(session, viewer_id=viewer_id, place_id=place_id)
    rows, next_cursor = await PLACE_NOTES.fetch_page(
        session, page, viewer_id=viewer_id, place_id=place_id
    )
    notes = await load_note_summaries(session, viewer_id=viewer_id, notes=[row[0] for row in rows])
    return Page(items=notes, next_cursor=next_cursor)


async def load_note_summaries(
    session: AsyncSession, *, viewer_id: UUID, notes: Sequence[Note]
) -> list[NoteSummary]:
    if not notes:
        return []
    authors = await load_user_summaries(
        session, viewer_id=viewer_id, user_ids={note.user_id for note in notes}
    )
    parameters = {VIEWER_ID.key: viewer_id, IDS.key: [note.id for note in notes]}
    result = await session.execute(SELECT_REACTION_COUNTS, parameters)
    rows = result.all()
    time_zones = await load_time_zones(session, {note.place_id for note in notes})
    counts = {(note_id, emoji): count for note_id, emoji, count, _ in rows}
    own_reactions = {note_id: ReactionEmoji(emoji) for note_id, emoji, _, is_own in rows if is_own}
    return [
        NoteSummary(
            id=note.id,
            text=note.text,
            author=authors[note.user_id],
            is_initial=note.is_initial,
            hidden_reason=note.hidden_reason,
            created_at=disclose_time(
                note.created_at, time_zones[note.place_id], is_own=note.user_id == viewer_id
            ),
            reactions=[
                ReactionCount(emoji=emoji, count=counts[note.id, emoji])
                for emoji in ReactionEmoji
                if (note.id, emoji) in counts
            ],
            own_reaction=own_reactions.get(note.id),
        )
        for note in notes
        if note.user_id in authors
    ]


async def create_note(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, creation: NoteCreation, now: datetime
) -> NoteSummary:
    """A repeated `id` stores the repeated text, since the form may have been edited meanwhile."""
    await lock_viewer_and_place(session, viewer_id=viewer_id, place_id=place_id, is_shared=True)
    own_notes = select(Note.id).filter_by(user_id=viewer_id, place_id=place_id)
    own_ids = (await session.scalars(own_notes)).all()
    if len(own_ids) >= MAX_NOTES_PER_USER_AND_PLACE and creation.id not in own_ids:
        raise NoteLimitReachedError
    note = await session.scalar(
        insert(Note)
        .values(
            id=creation.id, place_id=place_id, user_id=viewer_id, text=creation.text, created_at=now
        )
        .on_conflict_do_update(
            index_elements=[Note.id],
            set_={"text": creation.text},
            where=(Note.user_id == viewer_id) & (Note.place_id == place_id) & ~Note.is_initial,
        )
        .returning(Note)
    )
    if note is None:
        raise IdConflictError
    [summary] = await load_note_summaries(session, viewer_id=viewer_id, notes=[note])
    return summary


async def delete_note(session: AsyncSession, *, viewer_id: UUID, note_id: UUID) -> None:
    note = await lock_place_content(session, Note, note_id, viewer_id=viewer_id, is_shared=False)
    place = await session.get_one(Place, note.place_id)
    if viewer_id not in (note.user_id, place.owner_id):
        raise ForbiddenError
    await session.delete(note)
    if note.is_initial:
        await update_place_content(session, note.place_id)


async def set_reaction(
    session: AsyncSession, *, viewer_id: UUID, note_id: UUID, emoji: ReactionEmoji, now: datetime
) -> None:
    note = await lock_place_content(session, Note, note_id, viewer_id=viewer_id)
    await session.execute(
        insert(Reaction)
        .values(note_id=note_id, user_id=viewer_id, emoji=emoji)
        .on_conflict_do_update(
            index_elements=[Reaction.note_id, Reaction.user_id], set_={"emoji": emoji}
        )
    )
    await create_notification(
        session,
        user_id=note.user_id,
        notification_type=NotificationType.NOTE_REACTION,
        # The row is deleted with its actor, so the key does not outlive the account.
        deduplication_key=f"{note_id}:{viewer_id}",
        actor_id=viewer_id,
        place_id=note.place_id,
        now=now,
    )


async def remove_reaction(session: AsyncSession, *, viewer_id: UUID, note_id: UUID) -> None:
    await lock_place_content(session, Note, note_id, viewer_id=viewer_id)
    await session.execute(
        delete(Reaction).where(Reaction.note_id == note_id, Reaction.user_id == viewer_id)
    )
