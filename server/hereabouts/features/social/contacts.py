from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.limits import CONTACT_HASHES_PER_USER
from hereabouts.features.social.list_items import select_user_list_items
from hereabouts.features.social.schemas import ContactMatch, UserListItem
from hereabouts.models.users import User
from hereabouts.queries.arrays import is_any_of, is_in_subquery
from hereabouts.queries.rate_limits import consume_rate_limit
from hereabouts.queries.visibility import is_user_listed_for


async def match_contacts(
    session: AsyncSession, *, viewer_id: UUID, email_hashes: Collection[str], now: datetime
) -> list[ContactMatch]:
    """Stores only the number of hashes, for the rate limit."""
    unique_hashes = set(email_hashes)
    await consume_rate_limit(
        session, CONTACT_HASHES_PER_USER, subject=viewer_id, now=now, amount=len(unique_hashes)
    )
    # On its own, the match reads only the index.
    matched_ids = select(User.id).where(
        is_any_of(User.email_hash, unique_hashes), User.is_findable_by_contacts
    )
    rows = await session.execute(
        select_user_list_items(viewer_id)
        .add_columns(User.email_hash)
        .where(
            is_in_subquery(User.id, matched_ids.correlate(None)),
            User.id != viewer_id,
            is_user_listed_for(viewer_id),
        )
        .order_by(User.username)
    )
    return [
        ContactMatch(email_hash=row.email_hash, user=UserListItem.model_validate(row._asdict()))
        for row in rows
    ]
