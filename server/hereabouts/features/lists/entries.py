"""The places in a list, and their votes."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Integer, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.core.limits import MAX_LIST_PLACE_COUNT
from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.features.lists.access import begin_list_edit, get_visible_list
from hereabouts.features.lists.errors import ListPlaceLimitError
from hereabouts.features.lists.schemas import ListEntry
from hereabouts.models.lists import ListPlace, ListVote, SharedList
from hereabouts.models.places import Place
from hereabouts.queries.arrays import is_any_of
from hereabouts.queries.locks import lock_listed_place, lock_places, lock_rows, lock_user
from hereabouts.queries.summaries import load_place_summaries, load_user_summaries
from hereabouts.queries.visibility import is_not_blocked, is_place_listed_for


async def list_entries(
    session: AsyncSession, *, viewer_id: UUID, list_id: UUID, page: PageRequest
) -> Page[ListEntry]:
    await get_visible_list(session, viewer_id=viewer_id, list_id=list_id)
    is_entry_vote = (ListVote.list_id == list_id) & (ListVote.place_id == ListPlace.place_id)
    vote_count = (
        select(func.count().cast(Integer))
        .where(is_entry_vote, is_not_blocked(viewer_id, ListVote.user_id))
        .scalar_subquery()
    )
    has_voted = exists().where(is_entry_vote, ListVote.user_id == viewer_id)
    rows, next_cursor = await fetch_page(
        session,
        select(
            ListPlace.place_id,
            ListPlace.added_by_id,
            vote_count.label("vote_count"),
            has_voted.label("has_voted"),
        )
        .join(Place)
        .where(ListPlace.list_id == list_id, is_place_listed_for(viewer_id)),
        sort_keys=[-vote_count, ListPlace.created_at, ListPlace.place_id],
        page=page,
        is_descending=False,
    )
    places = await load_place_summaries(
        session, viewer_id=viewer_id, place_ids=[row.place_id for row in rows]
    )
    users = await load_user_summaries(
        session, viewer_id=viewer_id, user_ids={row.added_by_id for row in rows} - {None}
    )
    entries = [
        ListEntry(
            list_id=list_id,
            place=places[row.place_id],
            added_by=users.get(row.added_by_id),
            vote_count=row.vote_count,
            has_voted=row.has_voted,
        )
        for row in rows
        if row.place_id in places
    ]
    return Page(items=entries, next_cursor=next_cursor)


async def add_list_places(
    session: AsyncSession,
    *,
    viewer_id: UUID,
    list_id: UUID,
    place_ids: Sequence[UUID],
    now: datetime,
) -> None:
    """Adds all of `place_ids` or none. Those that the list already has keep their entry."""
    await lock_user(session, viewer_id)
    places = await lock_places(session, place_ids, is_place_listed_for(viewer_id))
    if len(places) < len(set(place_ids)):
        raise NotFoundError
    shared_list = await begin_list_edit(session, viewer_id=viewer_id, list_id=list_id)
    entry_ids = set(await session.scalars(select(ListPlace.place_id).filter_by(list_id=list_id)))
    new_ids = [place.id for place in places if place.id not in entry_ids]
    if not new_ids:
        return
    if len(entry_ids) + len(new_ids) > MAX_LIST_PLACE_COUNT:
        raise ListPlaceLimitError
    session.add_all(
        ListPlace(
            list_id=list_id,
            place_id=place_id,
            added_by_id=viewer_id,
            # `created_at` breaks ties in votes, so it keeps the order of `place_ids`.
            created_at=now + timedelta(microseconds=index),
        )
        for index, place_id in enumerate(new_ids)
    )
    shared_list.updated_at = now


async def remove_list_place(
    session: AsyncSession, *, viewer_id: UUID, list_id: UUID, place_id: UUID
) -> None:
    await begin_list_edit(session, viewer_id=viewer_id, list_id=list_id)
    await session.execute(
        delete(ListPlace).where(ListPlace.list_id == list_id, ListPlace.place_id == place_id)
    )


async def remove_places_from_lists(session: AsyncSession, place_ids: Collection[UUID]) -> None:
    is_entry = is_any_of(ListPlace.place_id, place_ids)
    await lock_rows(
        session, SharedList, SharedList.id.in_(select(ListPlace.list_id).where(is_entry))
    )
    await session.execute(delete(ListPlace).where(is_entry))


async def add_list_vote(
    session: AsyncSession, *, viewer_id: UUID, list_id: UUID, place_id: UUID
) -> None:
    await lock_user(session, viewer_id)
    await lock_listed_place(session, viewer_id=viewer_id, place_id=place_id)
    await begin_list_edit(session, viewer_id=viewer_id, list_id=list_id)
    if await session.get(ListPlace, (list_id, place_id)) is None:
        raise NotFoundError
    await session.execute(
        insert(ListVote)
        .values(list_id=list_id, place_id=place_id, user_id=viewer_id)
        .on_conflict_do_nothing()
    )


async def remove_list_vote(
    session: AsyncSession, *, viewer_id: UUID, list_id: UUID, place_id: UUID
) -> None:
    await begin_list_edit(session, viewer_id=viewer_id, list_id=list_id)
    await session.execute(
        delete(ListVote).filter_by(list_id=list_id, place_id=place_id, user_id=viewer_id)
    )
