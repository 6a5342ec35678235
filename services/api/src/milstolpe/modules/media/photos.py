"""Converts an uploaded photo to an upright, scaled-down JPEG without metadata."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from PIL import ExifTags, Image
from pillow_heif import register_heif_opener

from milstolpe.core.errors import ErrorReason, UnprocessableError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 70_000_000
MAX_STORED_SIZE = (2048, 2048)
JPEG_QUALITY = 85

# `ImageOps.exif_transpose` also rewrites the EXIF data, which fails on any malformed tag.
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

register_heif_opener()

# A decoded photo takes 4 bytes a pixel, so the thread count bounds memory use.
conversion_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="photo")


class UnsupportedPhotoError(UnprocessableError):
    def __init__(self) -> None:
        super().__init__(
            ErrorReason.UNSUPPORTED_PHOTO, "file is not a complete JPEG, PNG, WebP or HEIC image"
        )


class TooManyPixelsError(UnprocessableError):
    def __init__(self) -> None:
        super().__init__(ErrorReason.TOO_MANY_PIXELS, f"file exceeds {MAX_PIXEL_COUNT} pixels")


async def convert_photo(content: bytes) -> bytes:
    """Detect the format from `content`. Raise UnsupportedPhotoError or TooManyPixelsError."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(
        conversion_executor, lambda: encode_jpeg(decode_photo(content))
    )


def decode_photo(content: bytes) -> Image.Image:
    """Return an upright RGBA image within MAX_STORED_SIZE."""
    try:
        image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        if image.mode == "I;16":
            # `convert` clips 16-bit greyscale to white instead of scaling it.
            image = image.point(lambda value: value / 256).convert("L")
        elif image.mode in ("1", "P"):
            # Pillow resizes these modes without interpolation.
            image = image.convert("RGBA")
        image.thumbnail(MAX_STORED_SIZE)
        orientation = image.getexif().get(ExifTags.Base.Orientation)
        if orientation in TRANSPOSE_BY_ORIENTATION:
            image = image.transpose(TRANSPOSE_BY_ORIENTATION[orientation])
        return image.convert("RGBA")
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    # The decoders have no common exception type for corrupt data.
    except Exception as error:
        raise UnsupportedPhotoError from error


def encode_jpeg(image: Image.Image) -> bytes:
    """Copy the pixels to a new white image, which drops transparency and all metadata."""
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
