from hereabouts.core.errors import ApiError


class CodeInvalidError(ApiError):
    status = 401
    code = "code_invalid"
    title = "The sign-in code is wrong; see the X-Attempts-Remaining header."

    def __init__(self, remaining_attempt_count: int) -> None:
        super().__init__()
        self.headers["X-Attempts-Remaining"] = str(remaining_attempt_count)


class CodeExpiredError(ApiError):
    status = 401
    code = "code_expired"
    title = "No usable sign-in code exists: it expired, was used, or has no attempts left."


class AccountSuspendedError(ApiError):
    status = 403
    code = "account_suspended"
    title = "An operator suspended the account, or one with an alias of its address."
