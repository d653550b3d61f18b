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


class CheckinExpiredError(ApiError):
    code = "checkin_expired"
    title = "capturedAt is more than 24 hours before sentAt, or after it."


class CheckinPhotoExistsError(ApiError):
    status = 409
    code = "checkin_photo_exists"
    title = "The check-in already has another photo."


class CheckinPhotoDateError(ApiError):
    code = "checkin_photo_date_mismatch"
    title = "The photo was not taken on the date of the check-in."


class PhotoDateInFutureError(ApiError):
    code = "photo_date_in_future"
    title = "The photo's EXIF DateTimeOriginal is in the future."
