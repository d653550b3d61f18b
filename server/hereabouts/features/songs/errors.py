from hereabouts.core.errors import ApiError


class SongLimitReachedError(ApiError):
    status = 409
    code = "song_limit_reached"
    title = "A user may add at most 3 songs to a place."
