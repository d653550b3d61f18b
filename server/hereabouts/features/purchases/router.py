from fastapi import APIRouter

from hereabouts.core.errors import ServiceUnavailableError, describe_errors
from hereabouts.core.limits import RECEIPTS_PER_USER
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.auth.schemas import Account
from hereabouts.features.dependencies import ContextDep, NowDep, SessionDep
from hereabouts.features.purchases.errors import (
    ReceiptAlreadyUsedError,
    ReceiptInvalidError,
    StoreUnconfiguredError,
)
from hereabouts.features.purchases.schemas import Receipt
from hereabouts.features.purchases.service import redeem_receipt
from hereabouts.queries.rate_limits import consume_rate_limit

router = APIRouter(tags=["purchases"])


@router.post(
    "/purchases/verify",
    responses=describe_errors(
        ReceiptAlreadyUsedError,
        ReceiptInvalidError,
        ServiceUnavailableError,
        StoreUnconfiguredError,
    ),
)
async def verify_purchase(
    body: Receipt, viewer: ViewerDep, session: SessionDep, context: ContextDep, now: NowDep
) -> Account:
    await consume_rate_limit(session, RECEIPTS_PER_USER, subject=viewer.id, now=now)
    # A rejected receipt rolls back, and must still count toward the limit.
    await session.commit()
    return await redeem_receipt(
        session, viewer_id=viewer.id, receipt=body, settings=context.settings, now=now
    )
