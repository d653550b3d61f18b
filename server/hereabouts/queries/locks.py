"""Row locks. Take them in this order: users, areas sorted by id, places."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import UnauthorizedError
from hereabouts.models.users import User
from hereabouts.queries.visibility import VIEWER_ID

LOCK_VIEWER = (
    select(User)
    .where(User.id == VIEWER_ID)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_viewer(session: AsyncSession, viewer_id: UUID) -> User:
    """Serializes the viewer's writes. FOR NO KEY UPDATE does not block foreign key checks."""
    user = await session.scalar(LOCK_VIEWER, {VIEWER_ID.key: viewer_id})
    if user is None:
        raise UnauthorizedError
    return user
