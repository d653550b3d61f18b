from hereabouts.core.errors import ApiError


class OwnPlaceLoveError(ApiError):
    code = "own_place_love"
    title = "An owner cannot love their own place."
