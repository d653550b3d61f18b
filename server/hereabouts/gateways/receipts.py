"""Offline verification proves that a store signed a purchase. It cannot see a later refund."""

from dataclasses import dataclass
from typing import Annotated, Protocol

from pydantic import Field

from hereabouts.core.schemas import RequiredText

# A B-tree index entry holds about 2,700 bytes.
PurchaseKey = Annotated[RequiredText, Field(max_length=512)]


class ReceiptRejectedError(Exception):
    """The receipt is malformed, wrongly signed, unpaid, or for another app or product."""


@dataclass(frozen=True)
class VerifiedPurchase:
    # The same for every receipt of one purchase, restored ones included.
    purchase_key: str
    # The account id that the app passed to the store at purchase.
    account_token: str | None
    is_sandbox: bool


class ReceiptVerifier(Protocol):
    def verify_receipt(self, signed_data: str, signature: str | None) -> VerifiedPurchase:
        """Raises `ReceiptRejectedError`."""
