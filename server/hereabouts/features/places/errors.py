from hereabouts.core.errors import ApiError
from hereabouts.core.limits import MAX_PRIVATE_PLACE_COUNT


class OwnPlaceLoveError(ApiError):
    code = "own_place_love"
    title = "An owner cannot love their own place."


class PrivatePlaceLimitReachedError(ApiError):
    code = "private_place_limit_reached"
    title = f"The account would exceed {MAX_PRIVATE_PLACE_COUNT:,} private places."


class PlaceNotMovableError(ApiError):
    code = "place_not_movable"
    title = "Only a private place accepts lat and lng."


class PlaceNotPublishableError(ApiError):
    code = "place_not_publishable"
    title = "A private place cannot become public."
