from hereabouts.core.errors import ApiError


class NoteLimitReachedError(ApiError):
    status = 409
    code = "note_limit_reached"
    title = "A user may have 5 notes per place."
