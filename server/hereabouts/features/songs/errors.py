from hereabouts.core.errors import ApiError
from hereabouts.core.limits import MAX_SONGS_PER_USER_AND_PLACE


class SongLimitReachedError(ApiError):
    status = 409
    code = "song_limit_reached"
    title = f"A user may add at most {MAX_SONGS_PER_USER_AND_PLACE} songs to a place."
