from hereabouts.core.errors import ApiError


class CodeInvalidError(ApiError):
    status = 401
    code = "code_invalid"
    title = "The sign-in code is wrong."


class CodeExpiredError(ApiError):
    status = 401
    code = "code_expired"
    title = "No usable sign-in code exists: it expired, was used, or has no attempts left."


class AccountSuspendedError(ApiError):
    status = 403
    code = "account_suspended"
    title = "An operator suspended the account."
