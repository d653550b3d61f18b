from hereabouts.core.errors import ApiError


class PhotoUnreadableError(ApiError):
    code = "photo_unreadable"
    title = "The file is not a complete JPEG, HEIC, AVIF, PNG or WebP image."


class PhotoTooLargeError(ApiError):
    code = "photo_too_large"
    title = "The image exceeds the pixel limit of its format."


class PhotoLocationMissingError(ApiError):
    code = "photo_location_missing"
    title = "The photo has no usable EXIF GPS position."


class PhotoDistanceExceededError(ApiError):
    code = "photo_distance_exceeded"
    title = "The photo's EXIF GPS position is too far from the given position."


class PhotoCaptureExpiredError(ApiError):
    code = "photo_capture_expired"
    title = "The photo was not submitted within 5 minutes of capture and sent within 30 more."


class LocationInaccurateError(ApiError):
    code = "location_inaccurate"
    title = "The location fix is mocked or not accurate enough."


class DeviceClockInvalidError(ApiError):
    code = "device_clock_invalid"
    title = "sentAt is more than 24 hours from the server's clock; check the phone's date."


class PhotoUnavailableError(ApiError):
    code = "photo_unavailable"
    title = (
        "photoKey must name an unattached photo of the required purpose"
        " that the viewer uploaded in the last 30 minutes."
    )


class PhotoAlreadyPublishedError(ApiError):
    status = 409
    code = "photo_already_published"
    title = "A public place or a check-in already has a photo with the same pixels."
