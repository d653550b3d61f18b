from hereabouts.core.errors import ApiError


class CheckinDistanceExceededError(ApiError):
    code = "checkin_distance_exceeded"
    title = "The position in lat and lng is more than 200 m from the place."


class CheckinLimitReachedError(ApiError):
    status = 409
    code = "checkin_limit_reached"
    title = "A user may have one live check-in per place and day, and one gallery check-in."


class PhotoDateMissingError(ApiError):
    code = "photo_date_missing"
    title = "The photo has no EXIF DateTimeOriginal."


class PhotoAgeExceededError(ApiError):
    code = "photo_age_exceeded"
    title = "The photo was taken more than 365 days before the place's createdAt."
