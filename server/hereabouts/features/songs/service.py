from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, any_, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import ForbiddenError, IdConflictError
from hereabouts.core.limits import MAX_SONGS_PER_USER_AND_PLACE
from hereabouts.core.pagination import Page, PagedSelect, PageRequest
from hereabouts.features.songs.errors import SongLimitReachedError
from hereabouts.features.songs.schemas import SongCreation, SongSummary
from hereabouts.models.songs import Song, SongHeart
from hereabouts.queries.arrays import IDS
from hereabouts.queries.disclosure import disclose_time, load_time_zones
from hereabouts.queries.locks import lock_viewer_and_place
from hereabouts.queries.place_content import is_place_content_visible, lock_place_content
from hereabouts.queries.summaries import load_user_summaries
from hereabouts.queries.visibility import PLACE_ID, VIEWER_ID, require_visible_place

HEART_COUNT = select(func.count()).where(SongHeart.song_id == Song.id).scalar_subquery()
PLACE_SONGS = PagedSelect(
    select(Song).where(Song.place_id == PLACE_ID, is_place_content_visible(VIEWER_ID, Song)),
    sort_keys=[Song.added_by_id == VIEWER_ID, HEART_COUNT, Song.created_at, Song.id],
)
SELECT_HEART_COUNTS = (
    select(SongHeart.song_id, func.count(), func.bool_or(SongHeart.user_id == VIEWER_ID))
    .where(SongHeart.song_id == any_(IDS))
    .group_by(SongHeart.song_id)
)


def select_own_song_count(viewer_id: UUID, place_id: UUID) -> Select[int]:
    return select(func.count()).where(Song.added_by_id == viewer_id, Song.place_id == place_id)


async def list_songs(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, page: PageRequest
) -> Page[SongSummary]:
    await require_visible_place(session, viewer_id=viewer_id, place_id=place_id)
    rows, next_cursor = await PLACE_SONGS.fetch_page(
        session, page, viewer_id=viewer_id, place_id=place_id
    )
    songs = await load_song_summaries(session, viewer_id=viewer_id, songs=[row[0] for row in rows])
    return Page(items=songs, next_cursor=next_cursor)


async def load_song_summaries(
    session: AsyncSession, *, viewer_id: UUID, songs: Sequence[Song]
) -> list[SongSummary]:
    if not songs:
        return []
    authors = await load_user_summaries(
        session, viewer_id=viewer_id, user_ids={song.added_by_id for song in songs}
    )
    parameters = {VIEWER_ID.key: viewer_id, IDS.key: [song.id for song in songs]}
    result = await session.execute(SELECT_HEART_COUNTS, parameters)
    rows = result.all()
    time_zones = await load_time_zones(session, {song.place_id for song in songs})
    heart_counts = {song_id: count for song_id, count, _ in rows}
    hearted_ids = {song_id for song_id, _, is_hearted in rows if is_hearted}
    return [
        SongSummary(
            id=song.id,
            title=song.title,
            artist=song.artist,
            preview_url=song.preview_url,
            added_by=authors[song.added_by_id],
            heart_count=heart_counts.get(song.id, 0),
            is_hearted=song.id in hearted_ids,
            hidden_reason=song.hidden_reason,
            created_at=disclose_time(
                song.created_at, time_zones[song.place_id], is_own=song.added_by_id == viewer_id
            ),
        )
        for song in songs
        if song.added_by_id in authors
    ]


async def create_song(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, creation: SongCreation, now: datetime
) -> SongSummary:
    """A repeated `id` stores the repeated values, since the form may have been edited meanwhile."""
    await lock_viewer_and_place(session, viewer_id=viewer_id, place_id=place_id, is_shared=True)
    content = {
        "title": creation.title,
        "artist": creation.artist,
        "preview_url": str(creation.preview_url) if creation.preview_url else None,
    }
    song = await session.scalar(
        insert(Song)
        .values(id=creation.id, place_id=place_id, added_by_id=viewer_id, created_at=now, **content)
        .on_conflict_do_update(
            index_elements=[Song.id],
            set_=content,
            where=(Song.added_by_id == viewer_id) & (Song.place_id == place_id),
        )
        .returning(Song)
    )
    if song is None:
        raise IdConflictError
    # Counted after the insert, so that a retry of the last allowed song passes.
    own_song_count = await session.scalar(select_own_song_count(viewer_id, place_id)) or 0
    if own_song_count > MAX_SONGS_PER_USER_AND_PLACE:
        raise SongLimitReachedError
    [summary] = await load_song_summaries(session, viewer_id=viewer_id, songs=[song])
    return summary


async def delete_song(session: AsyncSession, *, viewer_id: UUID, song_id: UUID) -> None:
    song = await lock_place_content(session, Song, song_id, viewer_id=viewer_id, is_shared=False)
    if song.added_by_id != viewer_id:
        raise ForbiddenError
    await session.delete(song)


async def add_song_heart(session: AsyncSession, *, viewer_id: UUID, song_id: UUID) -> None:
    await lock_place_content(session, Song, song_id, viewer_id=viewer_id)
    await session.execute(
        insert(SongHeart).values(song_id=song_id, user_id=viewer_id).on_conflict_do_nothing()
    )


async def remove_song_heart(session: AsyncSession, *, viewer_id: UUID, song_id: UUID) -> None:
    await lock_place_content(session, Song, song_id, viewer_id=viewer_id)
    await session.execute(
        delete(SongHeart).where(SongHeart.song_id == song_id, SongHeart.user_id == viewer_id)
    )
