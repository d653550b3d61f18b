from typing import Annotated

from pydantic import Field

from hereabouts.core.limits import MAX_RECEIPT_LENGTH
from hereabouts.core.schemas import ApiModel
from hereabouts.models.purchases import Store

# Not `Text`: trimming would change the signed bytes.
ReceiptText = Annotated[str, Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)]


class Receipt(ApiModel):
    """`signedData` is Apple's JWS, or Google's `originalJson`. Only Google has a `signature`."""

    store: Store
    signed_data: ReceiptText
    signature: ReceiptText | None = None
