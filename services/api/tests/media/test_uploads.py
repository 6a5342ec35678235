from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageChops, ImageOps

from milstolpe.core.throttle import count_attempt
from milstolpe.modules.media.photos import MAX_PHOTO_BYTES
from milstolpe.modules.media.router import build_upload_limits
from tests.helpers import get_error

PHOTO_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]


def encode_image(image_format="JPEG", *, mode="RGB", size=(64, 48), color=0, **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def build_exif(**tags):
    exif = Image.Exif()
    exif.update({ExifTags.Base[name]: value for name, value in tags.items()})
    return exif.tobytes()


def upload_file(client, content):
    return client.post("/media", files={"file": ("photo.txt", content, "text/plain")})


@pytest.fixture
def store_photo(student_client):
    """Upload `content` and return the image that the server stored."""

    async def store_photo(content):
        response = await upload_file(student_client, content)
        download = await student_client.get(response.raise_for_status().json()["path"])
        return Image.open(BytesIO(download.content))

    return store_photo


@pytest.mark.parametrize("image_format", PHOTO_FORMATS)
async def test_mislabelled_photo_is_stored_as_jpeg(store_photo, image_format):
    image = await store_photo(encode_image(image_format))

    assert (image.format, image.size) == ("JPEG", (64, 48))


@pytest.mark.parametrize("image_format", PHOTO_FORMATS)
async def test_photo_is_stored_upright(store_photo, image_format):
    image = await store_photo(encode_image(image_format, exif=build_exif(Orientation=6)))

    assert image.size == (48, 64)


@pytest.mark.parametrize("orientation", range(1, 9))
async def test_every_orientation_is_applied(store_photo, orientation):
    original = Image.new("L", (32, 16))
    original.paste(255, (0, 0, 8, 8))
    file = BytesIO()
    original.save(file, "PNG", exif=build_exif(Orientation=orientation))

    image = await store_photo(file.getvalue())

    expected_image = ImageOps.exif_transpose(Image.open(file))
    assert ImageChops.difference(image.convert("L"), expected_image).getbbox() is None


async def test_photo_with_a_malformed_exif_tag_is_accepted(store_photo):
    artist_tag, resolution_tag = b"\x01\x3b", b"\x01\x1a"
    exif = build_exif(Orientation=6, Artist="Alva").replace(artist_tag, resolution_tag)

    assert (await store_photo(encode_image(exif=exif))).size == (48, 64)


async def test_metadata_is_removed(store_photo):
    content = encode_image(exif=build_exif(Artist="Alva"), comment="Alva", xmp=b"<a>Alva</a>")

    image = await store_photo(content)

    assert [name for name in image.info if not name.startswith("jfif")] == []


async def test_large_photo_is_scaled_down(store_photo):
    assert (await store_photo(encode_image(size=(4096, 1024)))).size == (2048, 512)


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected_pixel"),
    [
        ("PNG", "RGBA", (0, 0, 0, 0), (255, 255, 255)),
        ("PNG", "I;16", 0x8000, (128, 128, 128)),
        ("PNG", "P", (64, 64, 64), (64, 64, 64)),
        ("JPEG", "CMYK", (0, 0, 0, 0), (255, 255, 255)),
    ],
)
async def test_color_mode_is_converted(store_photo, image_format, mode, color, expected_pixel):
    image = await store_photo(encode_image(image_format, mode=mode, color=color))

    assert image.getpixel((0, 0)) == expected_pixel


async def test_photo_of_exactly_10_mb_is_accepted(student_client):
    response = await upload_file(student_client, encode_image().ljust(MAX_PHOTO_BYTES))

    assert response.status_code == 201


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
async def test_larger_photo_is_a_413(student_client, excess_bytes):
    content = encode_image().ljust(MAX_PHOTO_BYTES + excess_bytes)

    assert get_error(await upload_file(student_client, content)) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "content", [b"", b"<svg/>", encode_image("GIF")], ids=["empty", "svg", "gif"]
)
async def test_other_content_is_refused(student_client, content):
    assert get_error(await upload_file(student_client, content)) == (422, "unsupported_photo")


@pytest.mark.parametrize("image_format", PHOTO_FORMATS)
async def test_truncated_photo_is_refused(student_client, image_format):
    response = await upload_file(student_client, encode_image(image_format)[:-40])

    assert get_error(response) == (422, "unsupported_photo")


@pytest.mark.parametrize("side_length", [8500, 14_000])
async def test_too_many_pixels_are_refused(student_client, side_length):
    content = encode_image("PNG", mode="1", size=(side_length, side_length))

    assert get_error(await upload_file(student_client, content)) == (422, "too_many_pixels")


@pytest.mark.parametrize(
    "request_options",
    [
        {"json": {"file": "photo"}},
        {"data": {"file": "photo"}},
        {"content": b"photo", "headers": {"Content-Type": "multipart/form-data; boundary=x"}},
    ],
)
async def test_body_without_a_file_is_a_422(student_client, request_options):
    response = await student_client.post("/media", **request_options)

    assert get_error(response) == (422, "validation_failed")


async def test_upload_requires_a_token(anonymous_client):
    assert get_error(await upload_file(anonymous_client, encode_image())) == (
        401,
        "unauthenticated",
    )


async def test_uploads_are_rate_limited(student_client, student, database):
    hourly_limit, _ = build_upload_limits(student.id)
    for _ in range(hourly_limit.max_count):
        await count_attempt(database, [hourly_limit])

    assert get_error(await upload_file(student_client, encode_image())) == (429, "throttled")


async def test_only_the_owner_reads_an_unattached_upload(
    student_client, instructor_client, anonymous_client
):
    path = (await upload_file(student_client, encode_image())).json()["path"]

    clients = (student_client, instructor_client, anonymous_client)
    assert [(await client.get(path)).status_code for client in clients] == [200, 403, 403]
