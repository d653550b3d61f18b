from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.settings import Settings
from hereabouts.features.auth.schemas import Account
from hereabouts.features.purchases.errors import (
    ReceiptAlreadyUsedError,
    ReceiptInvalidError,
    StoreUnconfiguredError,
)
from hereabouts.features.purchases.schemas import Receipt
from hereabouts.features.purchases.unlocks import grant_unlock, hash_purchase
from hereabouts.gateways.receipts import ReceiptRejectedError, ReceiptVerifier
from hereabouts.gateways.receipts_apple import AppleReceiptVerifier
from hereabouts.gateways.receipts_google import GoogleReceiptVerifier
from hereabouts.models.purchases import Purchase, RevokedPurchase, Store
from hereabouts.models.users import User
from hereabouts.queries.locks import lock_user


def create_verifier(settings: Settings, store: Store) -> ReceiptVerifier:
    if store == Store.APPLE and settings.apple_root_certificate and settings.apple_bundle_id:
        return AppleReceiptVerifier(
            settings.apple_root_certificate, settings.apple_bundle_id, settings.store_product_id
        )
    if store == Store.GOOGLE and settings.google_license_key and settings.google_package_name:
        return GoogleReceiptVerifier(
            settings.google_license_key, settings.google_package_name, settings.store_product_id
        )
    raise StoreUnconfiguredError


async def is_other_account(session: AsyncSession, *, viewer_id: UUID, token: str | None) -> bool:
    """False for an absent token or a deleted account, so that restoring works after deletion."""
    try:
        account_id = UUID(token or "")
    except ValueError:
        return False
    return account_id != viewer_id and await session.get(User, account_id) is not None


async def redeem_receipt(
    session: AsyncSession, *, viewer_id: UUID, receipt: Receipt, settings: Settings, now: datetime
) -> Account:
    """Idempotent for the account that holds the purchase."""
    verifier = create_verifier(settings, receipt.store)
    try:
        purchase = verifier.verify_receipt(receipt.signed_data, receipt.signature)
    except ReceiptRejectedError as error:
        raise ReceiptInvalidError(str(error)) from error

    user = await lock_user(session, viewer_id)
    if purchase.is_sandbox and user.email not in settings.store_review_emails:
        raise ReceiptInvalidError("A Sandbox receipt is accepted only for a review account.")
    if await is_other_account(session, viewer_id=viewer_id, token=purchase.account_token):
        raise ReceiptAlreadyUsedError
    primary_key = {"store": receipt.store, "purchase_key": purchase.purchase_key}
    await session.execute(
        insert(Purchase)
        .values(**primary_key, user_id=viewer_id, is_sandbox=purchase.is_sandbox, created_at=now)
        .on_conflict_do_nothing()
    )
    # Checked after the insert, which waits for a concurrent revocation to commit.
    if await session.get(RevokedPurchase, hash_purchase(receipt.store, purchase.purchase_key)):
        raise ReceiptInvalidError("The purchase was revoked.")
    if await session.scalar(select(Purchase.user_id).filter_by(**primary_key)) != viewer_id:
        raise ReceiptAlreadyUsedError
    await grant_unlock(session, user=user)
    return Account.model_validate(user)
