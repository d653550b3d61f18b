from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import ForbiddenError, NotFoundError
from hereabouts.models.lists import SharedList
from hereabouts.queries.changes import (
    publish_list_changes,
    publish_membership_changes,
    select_list_members,
)
from hereabouts.queries.lists import select_visible_lists
from hereabouts.queries.locks import lock_row, lock_user


async def get_visible_list(session: AsyncSession, *, viewer_id: UUID, list_id: UUID) -> SharedList:
    shared_list = await session.scalar(
        select_visible_lists(viewer_id)
        .where(SharedList.id == list_id)
        .execution_options(populate_existing=True)
    )
    if shared_list is None:
        raise NotFoundError
    return shared_list


async def begin_list_edit(session: AsyncSession, *, viewer_id: UUID, list_id: UUID) -> SharedList:
    """Locks a list that the viewer may see, and announces the change to its present members."""
    await lock_user(session, viewer_id)
    await lock_row(session, SharedList, SharedList.id == list_id)
    shared_list = await get_visible_list(session, viewer_id=viewer_id, list_id=list_id)
    await publish_list_changes(session, SharedList.id == list_id)
    return shared_list


async def begin_own_list_edit(
    session: AsyncSession, *, viewer_id: UUID, list_id: UUID
) -> SharedList:
    shared_list = await begin_list_edit(session, viewer_id=viewer_id, list_id=list_id)
    if shared_list.owner_id != viewer_id:
        raise ForbiddenError
    return shared_list


async def publish_membership_change(session: AsyncSession, list_id: UUID) -> None:
    """Call it while the members concerned have access: before a removal, after an addition."""
    await publish_membership_changes(session, select_list_members(SharedList.id == list_id))
