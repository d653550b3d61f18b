from hereabouts.core.errors import ApiError
from hereabouts.core.limits import MAX_FREE_SAVE_COUNT


class SaveLimitReachedError(ApiError):
    status = 402
    code = "save_limit_reached"
    title = f"An account without premium holds at most {MAX_FREE_SAVE_COUNT} saved places."
