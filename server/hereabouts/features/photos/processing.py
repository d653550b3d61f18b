"""Decodes an upload into upright sRGB images without metadata. Runs in the decoder process."""

import io
from collections.abc import Callable
from contextlib import suppress

import pillow_heif
from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from PIL.ExifTags import Base

from hereabouts.core.limits import (
    MAX_PHOTO_PIXELS_BY_FORMAT,
    MAX_PHOTO_SIDE_PX,
    MAX_PROGRESSIVE_JPEG_PIXELS,
)
from hereabouts.features.photos.exif import read_metadata
from hereabouts.features.photos.results import DecodeRefusal, ProcessedPhoto
from hereabouts.gateways.photo_storage import PhotoSize

pillow_heif.register_heif_opener()

# Largest first: each size is scaled from the one before.
LONG_SIDE_PX = {PhotoSize.LARGE: 1600, PhotoSize.MEDIUM: 640, PhotoSize.SMALL: 160}
JPEG_QUALITY = 80
WEBP_QUALITY = 75
STRIP_PIXEL_COUNT = 1_000_000
SRGB_PROFILE = ImageCms.createProfile("sRGB")

# Takes a strip's first row and its exclusive last row.
StripReader = Callable[[int, int], Image.Image]


def process_photo(content: bytes) -> ProcessedPhoto | DecodeRefusal:
    try:
        source = open_image(content)
        if is_too_large(source):
            return DecodeRefusal.TOO_LARGE
        metadata = read_metadata(source)
        image = decode_largest_size(source, content)
    except (Image.DecompressionBombError, MemoryError):
        return DecodeRefusal.TOO_LARGE
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError):
        return DecodeRefusal.UNREADABLE
    files = {}
    for size, long_side_px in LONG_SIDE_PX.items():
        image = shrink_image(image, long_side_px)
        files[size] = encode_image(image, "JPEG", JPEG_QUALITY)
    files[PhotoSize.THUMBNAIL] = encode_image(image, "WEBP", WEBP_QUALITY)
    return ProcessedPhoto(metadata=metadata, files=files)


def encode_image(image: Image.Image, image_format: str, quality: int) -> bytes:
    output = io.BytesIO()
    image.save(output, image_format, quality=quality)
    return output.getvalue()


def open_image(content: bytes) -> Image.Image:
    """Pillow enforces each format's limit, because its WebP plugin allocates while it opens."""
    for image_format, max_pixel_count in MAX_PHOTO_PIXELS_BY_FORMAT.items():
        # `DecompressionBombError` is raised past twice this value.
        Image.MAX_IMAGE_PIXELS = max_pixel_count // 2
        with suppress(UnidentifiedImageError):
            return Image.open(io.BytesIO(content), formats=[image_format])
    raise UnidentifiedImageError


def is_too_large(source: Image.Image) -> bool:
    return max(source.size) > MAX_PHOTO_SIDE_PX or (
        "progressive" in source.info and source.width * source.height > MAX_PROGRESSIVE_JPEG_PIXELS
    )


def decode_largest_size(source: Image.Image, content: bytes) -> Image.Image:
    long_side_px = LONG_SIDE_PX[PhotoSize.LARGE]
    size, read_strip = load_heif(content) if source.format == "HEIF" else load_image(source)
    image = reduce_by_strips(size, read_strip, factor=max(1, max(size) // long_side_px))
    image = shrink_image(image, long_side_px)
    image.getexif()[Base.Orientation] = source.getexif().get(Base.Orientation, 1)
    ImageOps.exif_transpose(image, in_place=True)
    return convert_to_srgb(image, source.info.get("icc_profile"))


def fit_size(size: tuple[int, int], long_side_px: int) -> tuple[int, int]:
    scale = min(1, long_side_px / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def shrink_image(image: Image.Image, long_side_px: int) -> Image.Image:
    """`Image.thumbnail` rounds the short side of a very narrow image down to 0."""
    return image.resize(fit_size(image.size, long_side_px), reducing_gap=2)


def load_image(source: Image.Image) -> tuple[tuple[int, int], StripReader]:
    # Lets the JPEG decoder skip detail that the largest size would discard.
    source.draft(None, fit_size(source.size, LONG_SIDE_PX[PhotoSize.LARGE]))
    source.load()
    return source.size, lambda top, bottom: source.crop((0, top, source.width, bottom))


def load_heif(content: bytes) -> tuple[tuple[int, int], StripReader]:
    """Reads libheif's buffer in place: the Pillow plugin's copy would add 4 bytes per pixel."""
    heif = pillow_heif.open_heif(content, convert_hdr_to_8bit=True, remove_stride=False)
    # Decoding can change `heif.size`, so `heif.data` is read first.
    pixels, stride, size = heif.data, heif.stride, heif.size

    def read_strip(top: int, bottom: int) -> Image.Image:
        rows = pixels[top * stride : bottom * stride]
        return Image.frombytes(heif.mode, (size[0], bottom - top), rows, "raw", heif.mode, stride)

    return size, read_strip


def reduce_by_strips(size: tuple[int, int], read_strip: StripReader, *, factor: int) -> Image.Image:
    """Converts one strip at a time, because each mode conversion copies its input."""
    width, height = size
    strip_height = factor * max(1, STRIP_PIXEL_COUNT // (width * factor))
    strips = [
        convert_to_opaque(read_strip(top, min(top + strip_height, height))).reduce(factor)
        for top in range(0, height, strip_height)
    ]
    image = Image.new(strips[0].mode, (strips[0].width, sum(strip.height for strip in strips)))
    for index, strip in enumerate(strips):
        image.paste(strip, (0, index * strip_height // factor))
    return image


def convert_to_opaque(image: Image.Image) -> Image.Image:
    """Returns mode L, RGB or CMYK, with transparent pixels composited over white."""
    if image.mode == "I;16":
        # `convert` clips 16-bit values at 255 instead of scaling them.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image if image.mode in ("L", "RGB", "CMYK") else image.convert("RGB")


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if icc_profile:
        # A corrupt profile, or one for another color mode, is ignored, as photo viewers do.
        with suppress(ImageCms.PyCMSError):
            converted_image = ImageCms.profileToProfile(
                image, io.BytesIO(icc_profile), SRGB_PROFILE, outputMode="RGB"
            )
            image = converted_image or image
    return image.convert("RGB")
