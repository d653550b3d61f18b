from hereabouts.core.errors import ApiError


class UsernameTakenError(ApiError):
    status = 409
    code = "username_taken"
    title = "Another account has this username."
