"""Decodes an upload into upright sRGB JPEGs without metadata. Blocks; call it in a thread."""

import io
from contextlib import suppress
from dataclasses import dataclass
from typing import BinaryIO

import pillow_heif
from PIL import Image, ImageCms, ImageOps

from hereabouts.core.limits import MAX_PHOTO_PIXELS
from hereabouts.features.photos.errors import PhotoTooLargeError, PhotoUnreadableError
from hereabouts.features.photos.exif import PhotoMetadata, read_metadata
from hereabouts.gateways.photo_storage import PhotoSize

pillow_heif.register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_PHOTO_PIXELS

# "JPEG" also opens multi-picture files.
ACCEPTED_FORMATS = ("JPEG", "HEIF", "PNG", "WEBP")
# Largest first: each size is scaled from the one before.
LONG_SIDE_PX = {PhotoSize.LARGE: 1600, PhotoSize.MEDIUM: 640, PhotoSize.SMALL: 160}
JPEG_QUALITY = 80
SRGB_PROFILE = ImageCms.createProfile("sRGB")


@dataclass(frozen=True)
class ProcessedPhoto:
    metadata: PhotoMetadata
    jpegs: dict[PhotoSize, bytes]


def process_photo(file: BinaryIO) -> ProcessedPhoto:
    try:
        image, metadata = decode_photo(file)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise PhotoUnreadableError from error
    jpegs = {}
    for size, long_side_px in LONG_SIDE_PX.items():
        image.thumbnail((long_side_px, long_side_px))
        output = io.BytesIO()
        image.save(output, "JPEG", quality=JPEG_QUALITY)
        jpegs[size] = output.getvalue()
    return ProcessedPhoto(metadata, jpegs)


def decode_photo(file: BinaryIO) -> tuple[Image.Image, PhotoMetadata]:
    image: Image.Image = Image.open(file, formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_PHOTO_PIXELS:
        raise PhotoTooLargeError
    metadata = read_metadata(image)
    long_side_px = LONG_SIDE_PX[PhotoSize.LARGE]
    scale = long_side_px / max(image.size)
    # Lets the JPEG decoder skip detail that the largest size would discard.
    image.draft(None, (max(1, int(image.width * scale)), max(1, int(image.height * scale))))
    image.load()
    if image.has_transparency_data:
        image = flatten_transparency(image)
    elif image.mode == "P":
        image = image.convert("RGB")
    image.thumbnail((long_side_px, long_side_px))
    ImageOps.exif_transpose(image, in_place=True)
    image = convert_to_srgb(image)
    # Pillow would otherwise write the JPEG comment back.
    image.info.clear()
    return image, metadata


def flatten_transparency(image: Image.Image) -> Image.Image:
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    background.info = image.info
    return background


def convert_to_srgb(image: Image.Image) -> Image.Image:
    if profile := image.info.get("icc_profile"):
        # A corrupt profile, or one for another color mode, is ignored, as photo viewers do.
        with suppress(ImageCms.PyCMSError):
            converted_image = ImageCms.profileToProfile(
                image, io.BytesIO(profile), SRGB_PROFILE, outputMode="RGB"
            )
            image = converted_image or image
    return image.convert("RGB")
