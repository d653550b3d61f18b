from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import IdConflictError
from hereabouts.core.events import ResourceType
from hereabouts.features.lists.access import begin_own_list_edit
from hereabouts.features.lists.entries import add_list_place
from hereabouts.features.lists.schemas import ListCreation
from hereabouts.models.lists import ListMember, SharedList
from hereabouts.queries.changes import publish_change
from hereabouts.queries.locks import lock_listed_place, lock_viewer


async def create_list(
    session: AsyncSession, *, owner_id: UUID, creation: ListCreation, now: datetime
) -> None:
    """A repeated `id` stores the repeated name, since the form may have been edited meanwhile."""
    await lock_viewer(session, owner_id)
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
        await add_list_place(
            session, viewer_id=owner_id, list_id=creation.id, place_id=creation.place_id, now=now
        )


async def insert_list(
    session: AsyncSession, *, owner_id: UUID, creation: ListCreation, now: datetime
) -> None:
    session.add(
        SharedList(
            id=creation.id, owner_id=owner_id, name=creation.name, created_at=now, updated_at=now
        )
    )
    await session.flush()
    session.add(ListMember(list_id=creation.id, user_id=owner_id, joined_at=now))
    await publish_change(session, ResourceType.LIST, creation.id, user_ids=[owner_id])


async def rename_list(
    session: AsyncSession, *, viewer_id: UUID, list_id: UUID, name: str, now: datetime
) -> None:
    shared_list = await begin_own_list_edit(session, viewer_id=viewer_id, list_id=list_id)
    shared_list.name, shared_list.updated_at = name, now


async def delete_list(session: AsyncSession, *, viewer_id: UUID, list_id: UUID) -> None:
    await session.delete(await begin_own_list_edit(session, viewer_id=viewer_id, list_id=list_id))
