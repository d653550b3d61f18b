"""The capture validation rules for `public` and `checkin` photos."""

from datetime import datetime, timedelta

from hereabouts.core.errors import InvalidInputError
from hereabouts.core.geo import Point, calculate_distance_m, is_within_distance
from hereabouts.core.schemas import Position
from hereabouts.features.photos import errors
from hereabouts.features.photos.results import PhotoMetadata
from hereabouts.features.photos.schemas import PhotoUpload
from hereabouts.models.photos import PhotoPurpose

MAX_PHOTO_DISTANCE_M = 50
MAX_ACCURACY_M = 50
MAX_SUBMIT_DELAY = timedelta(minutes=5)
MAX_SEND_DELAY = timedelta(minutes=30)
MAX_CHECKIN_SEND_DELAY = timedelta(hours=24)
# The purposes that require capture validation.
MAX_SEND_DELAYS = {
    PhotoPurpose.PUBLIC: MAX_SEND_DELAY,
    PhotoPurpose.CHECKIN: MAX_CHECKIN_SEND_DELAY,
}
MAX_DEVICE_CLOCK_ERROR = timedelta(hours=24)
# Applies where the server's clock replaces a time that the phone did not send.
RECEIPT_TIME_TOLERANCE = timedelta(seconds=5)
MAX_EXIF_TIME_ERROR = timedelta(minutes=5)
# Covers every UTC offset.
MAX_UNZONED_EXIF_TIME_ERROR = timedelta(hours=15)


def verify_capture(claim: PhotoUpload, metadata: PhotoMetadata, *, now: datetime) -> datetime:
    """Returns the capture time on the server's clock."""
    if claim.lat is None or claim.lng is None or claim.accuracy_m is None or not claim.captured_at:
        raise InvalidInputError("A public photo requires lat, lng, accuracyM and capturedAt.")
    verify_fix(
        is_mocked=claim.is_mocked, accuracy_m=claim.accuracy_m, max_accuracy_m=MAX_ACCURACY_M
    )
    if metadata.position is None:
        raise errors.PhotoLocationMissingError
    fix = Position(lat=claim.lat, lng=claim.lng)
    verify_photo_distance(metadata.position, fix, MAX_PHOTO_DISTANCE_M)

    # Only differences between the phone's own times are checked, so a wrong clock cancels out.
    sent_at = claim.sent_at or now
    submitted_at = claim.submitted_at or now
    captured_at = convert_device_time(claim.captured_at, sent_at=sent_at, now=now)
    verify_delay("submittedAt - capturedAt", submitted_at - claim.captured_at, MAX_SUBMIT_DELAY)
    verify_delay("sentAt - submittedAt", sent_at - submitted_at, MAX_SEND_DELAYS[claim.purpose])
    verify_exif_time(metadata, claim.captured_at)
    return captured_at


def verify_fix(*, is_mocked: bool, accuracy_m: float, max_accuracy_m: float) -> None:
    if is_mocked:
        raise errors.LocationInaccurateError("isMocked is true.")
    if accuracy_m > max_accuracy_m:
        raise errors.LocationInaccurateError(
            f"accuracyM is {accuracy_m:g}; the limit is {max_accuracy_m:g}."
        )


def verify_photo_distance(photo_position: Point, position: Point, max_distance_m: float) -> None:
    if not is_within_distance(photo_position, position, max_distance_m):
        distance_m = calculate_distance_m(photo_position, position)
        raise errors.PhotoDistanceExceededError(
            f"The EXIF GPS position is {distance_m:.1f} m away; the limit is {max_distance_m:g} m."
        )


def convert_device_time(device_time: datetime, *, sent_at: datetime, now: datetime) -> datetime:
    """Converts to the server's clock. `sent_at` is the phone's time of a request received `now`."""
    if abs(sent_at - now) > MAX_DEVICE_CLOCK_ERROR:
        raise errors.DeviceClockInvalidError
    return now - (sent_at - device_time)


def verify_delay(name: str, delay: timedelta, max_delay: timedelta) -> None:
    if not -RECEIPT_TIME_TOLERANCE <= delay <= max_delay:
        raise errors.PhotoCaptureExpiredError(
            f"{name} is {delay.total_seconds():.0f} s;"
            f" it must be from 0 to {max_delay.total_seconds():.0f} s."
        )


def verify_exif_time(metadata: PhotoMetadata, captured_at: datetime) -> None:
    max_error = MAX_EXIF_TIME_ERROR if metadata.has_utc_offset else MAX_UNZONED_EXIF_TIME_ERROR
    if metadata.captured_at and abs(metadata.captured_at - captured_at) > max_error:
        raise errors.PhotoCaptureExpiredError(
            f"The EXIF time {metadata.captured_at.isoformat()} differs from capturedAt"
            f" by more than {max_error.total_seconds():.0f} s."
        )
