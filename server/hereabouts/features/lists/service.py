from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import IdConflictError
from hereabouts.features.lists.access import lock_own_list
from hereabouts.features.lists.entries import add_list_place
from hereabouts.features.lists.schemas import ListCreation
from hereabouts.models.lists import ListMember, SharedList
from hereabouts.queries.locks import lock_viewer


async def create_list(
    session: AsyncSession, *, owner_id: UUID, creation: ListCreation, now: datetime
) -> None:
    """Idempotent: a retry with the same id changes nothing."""
    await lock_viewer(session, owner_id)
    if existing_list := await session.get(SharedList, creation.id):
        if existing_list.owner_id != owner_id:
            raise IdConflictError
        return
    session.add(
        SharedList(
            id=creation.id, owner_id=owner_id, name=creation.name, created_at=now, updated_at=now
        )
    )
    await session.flush()
    session.add(ListMember(list_id=creation.id, user_id=owner_id, joined_at=now))
    if creation.place_id:
        await add_list_place(
            session, viewer_id=owner_id, list_id=creation.id, place_id=creation.place_id, now=now
        )


async def rename_list(
    session: AsyncSession, *, viewer_id: UUID, list_id: UUID, name: str, now: datetime
) -> None:
    shared_list = await lock_own_list(session, viewer_id=viewer_id, list_id=list_id)
    shared_list.name, shared_list.updated_at = name, now


async def delete_list(session: AsyncSession, *, viewer_id: UUID, list_id: UUID) -> None:
    await session.delete(await lock_own_list(session, viewer_id=viewer_id, list_id=list_id))
