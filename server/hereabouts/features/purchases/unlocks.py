"""The only writers of `User.is_premium`. `user` is a locked row."""

import hashlib
from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.events import ResourceType
from hereabouts.models.purchases import Purchase, RevokedPurchase, Store
from hereabouts.models.users import User
from hereabouts.queries.changes import publish_change


def hash_purchase(store: Store, purchase_key: str) -> str:
    return hashlib.sha256(f"{store}:{purchase_key}".encode()).hexdigest()


async def grant_unlock(session: AsyncSession, *, user: User) -> None:
    user.is_premium = True
    await publish_change(session, ResourceType.ACCOUNT, user_ids=[user.id])


async def revoke_unlock(session: AsyncSession, *, user: User, now: datetime) -> int:
    """Returns the number of purchases that can no longer be redeemed, by any account."""
    result = await session.execute(
        delete(Purchase)
        .where(Purchase.user_id == user.id)
        .returning(Purchase.store, Purchase.purchase_key)
    )
    revocations = [
        RevokedPurchase(purchase_hash=hash_purchase(store, purchase_key), revoked_at=now)
        for store, purchase_key in result
    ]
    session.add_all(revocations)
    user.is_premium = False
    await publish_change(session, ResourceType.ACCOUNT, user_ids=[user.id])
    return len(revocations)
