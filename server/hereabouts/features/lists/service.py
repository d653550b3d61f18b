from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import IdConflictError
from hereabouts.features.chats.membership import create_list_chat
from hereabouts.features.lists.access import begin_own_list_edit, publish_membership_change
from hereabouts.features.lists.entries import add_list_places
from hereabouts.features.lists.members import insert_list_member
from hereabouts.features.lists.schemas import ListCreation
from hereabouts.models.lists import SharedList
from hereabouts.queries.locks import lock_listed_place, lock_user, run_with_lock_backoff


async def create_list(
    session: AsyncSession, *, owner_id: UUID, creation: ListCreation, now: datetime
) -> None:
    """A repeated `id` stores the repeated name, since the form may have been edited meanwhile."""
    await lock_user(session, owner_id)
    if creation.place_id:
        await lock_listed_place(session, viewer_id=owner_id, place_id=creation.place_id)
    existing_list = await session.get(SharedList, creation.id)
    if existing_list is None:
        await insert_list(session, owner_id=owner_id, creation=creation, now=now)
    elif existing_list.owner_id == owner_id:
        await rename_list(
            session, viewer_id=owner_id, list_id=creation.id, name=creation.name, now=now
        )
    else:
        raise IdConflictError
    if creation.place_id:
        await add_list_places(
            session, viewer_id=owner_id, list_id=creation.id, place_ids=[creation.place_id], now=now
        )


async def insert_list(
    session: AsyncSession, *, owner_id: UUID, creation: ListCreation, now: datetime
) -> None:
    shared_list = SharedList(
        id=creation.id, owner_id=owner_id, name=creation.name, created_at=now, updated_at=now
    )
    session.add(shared_list)
    await session.flush()
    await create_list_chat(session, list_id=creation.id, now=now)
    await insert_list_member(session, shared_list, user_id=owner_id, now=now)


async def rename_list(
    session: AsyncSession, *, viewer_id: UUID, list_id: UUID, name: str, now: datetime
) -> None:
    shared_list = await begin_own_list_edit(session, viewer_id=viewer_id, list_id=list_id)
    shared_list.name, shared_list.updated_at = name, now
    await publish_membership_change(session, list_id)


async def delete_list(session: AsyncSession, *, viewer_id: UUID, list_id: UUID) -> None:
    """The list's chat and plan are deleted by foreign key cascade."""

    async def delete_rows() -> None:
        await publish_membership_change(session, list_id)
        await session.execute(delete(SharedList).where(SharedList.id == list_id))

    await run_with_lock_backoff(
        session,
        take_ordered_locks=partial(
            begin_own_list_edit, session, viewer_id=viewer_id, list_id=list_id
        ),
        write_rows=delete_rows,
    )
