from hereabouts.core.errors import ApiError


class OwnPlaceLoveError(ApiError):
    code = "own_place_love"
    title = "An owner cannot love their own place."


class PrivatePlaceLimitReachedError(ApiError):
    code = "private_place_limit_reached"
    title = "The account would exceed 10,000 private places."


class PlaceNotMovableError(ApiError):
    code = "place_not_movable"
    title = "Only a private place accepts lat and lng."


class PlaceNotPublishableError(ApiError):
    code = "place_not_publishable"
    title = "A private place cannot become public."
