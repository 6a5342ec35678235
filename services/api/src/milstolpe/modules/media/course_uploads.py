"""Validates and converts the pictures, films and recordings that editors upload."""

import math
import re
import unicodedata
from io import BytesIO
from pathlib import PurePosixPath
from xml.etree.ElementTree import Element, ParseError

from defusedxml import DefusedXmlException, ElementTree
from tinytag import TinyTag, TinyTagException

from milstolpe.modules.media import photos
from milstolpe.modules.media.models import MediaKind
from milstolpe.modules.media.service import CourseFile

MEGABYTE = 1024 * 1024

SUFFIXES_BY_KIND = {
    MediaKind.IMAGE: (".svg", ".png", ".webp", ".jpg", ".jpeg", ".heic"),
    MediaKind.AUDIO: (".mp3", ".m4a", ".wav"),
    MediaKind.VIDEO: (".mp4",),
}
MAX_MEGABYTES_BY_KIND = {MediaKind.IMAGE: 10, MediaKind.AUDIO: 20, MediaKind.VIDEO: 100}

SVG_ROOT_TAG = "{http://www.w3.org/2000/svg}svg"
ACTIVE_SVG_ELEMENTS = {"script", "handler", "foreignobject", "iframe", "embed", "object"}
LOCAL_REFERENCE_PATTERN = re.compile(r"#|data:image/(png|jpe?g|webp);")


class InvalidUploadError(Exception):
    """The message is shown to the editor."""


def get_upload_kind(file_name: str) -> MediaKind:
    suffix = PurePosixPath(file_name).suffix.lower()
    for kind, suffixes in SUFFIXES_BY_KIND.items():
        if suffix in suffixes:
            return kind
    raise InvalidUploadError(
        "Use SVG, PNG, WebP, JPEG or HEIC for a picture, MP3, M4A or WAV for a recording, "
        "and MP4 for a film."
    )


def prepare_upload(file_name: str, content: bytes) -> CourseFile:
    """Raise InvalidUploadError for a file that phones cannot show. Call it in a thread."""
    kind = get_upload_kind(file_name)
    if len(content) > MAX_MEGABYTES_BY_KIND[kind] * MEGABYTE:
        raise InvalidUploadError(f"The file is larger than {MAX_MEGABYTES_BY_KIND[kind]} MB.")
    # macOS sends decomposed names, which a search for "väg" would not find.
    path = PurePosixPath(unicodedata.normalize("NFC", file_name).replace("\0", ""))
    name = path.stem + path.suffix.lower()
    if kind is not MediaKind.IMAGE:
        return CourseFile(name, content, measure_duration_sec(name, content))
    if name.endswith(".svg"):
        check_svg(content)
        return CourseFile(name, content)
    return convert_bitmap(PurePosixPath(name), content)


def measure_duration_sec(name: str, content: bytes) -> int:
    try:
        duration_sec = TinyTag.get(name, file_obj=BytesIO(content), tags=False).duration
    except TinyTagException:
        duration_sec = None
    if not duration_sec:
        raise InvalidUploadError("The file is damaged, or is not in the format that its name says.")
    return math.ceil(duration_sec)


def convert_bitmap(path: PurePosixPath, content: bytes) -> CourseFile:
    """Scale the picture down and drop its metadata. PNG and WebP keep their transparency."""
    try:
        image = photos.decode_photo(content)
    except photos.TooManyPixelsError as error:
        megapixel_count = photos.MAX_PIXEL_COUNT // 1_000_000
        raise InvalidUploadError(f"The picture exceeds {megapixel_count} megapixels.") from error
    except photos.UnsupportedPhotoError as error:
        raise InvalidUploadError("The file is damaged, or is not a picture.") from error
    if path.suffix not in (".png", ".webp"):
        return CourseFile(f"{path.stem}.jpg", photos.encode_jpeg(image))
    output = BytesIO()
    image.save(output, path.suffix.removeprefix("."), quality=photos.JPEG_QUALITY)
    return CourseFile(path.name, output.getvalue())


def check_svg(content: bytes) -> None:
    try:
        root = ElementTree.fromstring(content)
    except DefusedXmlException as error:
        raise InvalidUploadError("The SVG declares entities. Export it as plain SVG.") from error
    # The parser raises the last two for an unsupported encoding declaration.
    except (ParseError, LookupError, ValueError) as error:
        raise InvalidUploadError(f"The file is not valid SVG: {error}.") from error
    if root.tag != SVG_ROOT_TAG:
        raise InvalidUploadError("The file is not an SVG picture.")
    if any(map(is_active_element, root.iter())):
        raise InvalidUploadError(
            "The SVG contains a script, embedded HTML or a link to another file. "
            "Export it as plain SVG."
        )


def get_local_name(qualified_name: str) -> str:
    return qualified_name.rpartition("}")[2].lower()


def is_active_element(element: Element) -> bool:
    return get_local_name(element.tag) in ACTIVE_SVG_ELEMENTS or any(
        is_active_attribute(get_local_name(name), value) for name, value in element.items()
    )


def is_active_attribute(name: str, value: str) -> bool:
    if name in ("href", "src"):
        return not LOCAL_REFERENCE_PATTERN.match(value)
    if name == "attributename":
        # An animation can set the attribute that `value` names.
        return value.endswith("href") or value.startswith("on")
    return name.startswith("on")
