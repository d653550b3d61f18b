from hereabouts.core.errors import ApiError
from hereabouts.core.limits import MAX_NOTES_PER_USER_AND_PLACE


class NoteLimitReachedError(ApiError):
    status = 409
    code = "note_limit_reached"
    title = f"A user may have {MAX_NOTES_PER_USER_AND_PLACE} notes per place."
