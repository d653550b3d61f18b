from hereabouts.core.errors import ApiError


class ReceiptInvalidError(ApiError):
    code = "receipt_invalid"
    title = "The receipt is not a paid purchase of this product, signed by the store."


class ReceiptAlreadyUsedError(ApiError):
    status = 409
    code = "receipt_already_used"
    title = "The purchase belongs to another account."


class StoreUnconfiguredError(ApiError):
    status = 503
    code = "store_unconfigured"
    title = "The server has no verification key for this store."
