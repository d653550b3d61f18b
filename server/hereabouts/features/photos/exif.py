import math
from datetime import UTC, datetime
from typing import Any

from PIL import Image
from PIL.ExifTags import GPS, IFD, Base

from hereabouts.core.schemas import Position
from hereabouts.features.photos.results import PhotoMetadata


def read_metadata(image: Image.Image) -> PhotoMetadata:
    exif = image.getexif()
    tags = exif.get_ifd(IFD.Exif)
    local_time = clean_tag(tags.get(Base.DateTimeOriginal))
    zoned_time = parse_time(local_time + clean_tag(tags.get(Base.OffsetTimeOriginal)))
    return PhotoMetadata(
        position=read_position(exif.get_ifd(IFD.GPSInfo)),
        captured_at=zoned_time or parse_time(f"{local_time}Z"),
        has_utc_offset=zoned_time is not None,
    )


def clean_tag(value: object) -> str:
    return value.strip("\x00 ") if isinstance(value, str) else ""


def parse_time(text: str) -> datetime | None:
    try:
        return datetime.strptime(text, "%Y:%m:%d %H:%M:%S%z").astimezone(UTC)
    except (ValueError, OverflowError):
        return None


def read_position(gps: dict[int, Any]) -> Position | None:
    """Phones redact a position by writing 0/0, which reads as NaN, or (0, 0)."""
    lat = read_degrees(gps.get(GPS.GPSLatitude), gps.get(GPS.GPSLatitudeRef), {"N": 1, "S": -1})
    lng = read_degrees(gps.get(GPS.GPSLongitude), gps.get(GPS.GPSLongitudeRef), {"E": 1, "W": -1})
    is_valid = abs(lat) <= 90 and abs(lng) <= 180 and (lat, lng) != (0, 0)
    return Position(lat=lat, lng=lng) if is_valid else None


def read_degrees(value: Any, reference: object, signs: dict[str, int]) -> float:
    """NaN when a tag is missing or malformed."""
    try:
        degrees, minutes, seconds = map(float, value)
        return signs[clean_tag(reference).upper()] * (degrees + minutes / 60 + seconds / 3600)
    except (KeyError, TypeError, ValueError, ZeroDivisionError):
        return math.nan
