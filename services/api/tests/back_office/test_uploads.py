from io import BytesIO

import pytest
from PIL import Image

from dev.api.settings import CONTENT_DIRECTORY
from milstolpe.modules.content.models import RoadSign
from milstolpe.modules.media.course_uploads import InvalidUploadError, prepare_upload
from tests.fixtures.back_office import list_row_titles


def build_svg(body="", attributes=""):
    return f'<svg xmlns="http://www.w3.org/2000/svg" {attributes}>{body}</svg>'.encode()


@pytest.mark.parametrize(
    "content",
    [
        build_svg("<script>alert(1)</script>"),
        build_svg(attributes='onload="alert(1)"'),
        build_svg('<a href="javascript:alert(1)"/>'),
        build_svg('<a><set attributeName="href" to="javascript:alert(1)"/></a>'),
        build_svg("<foreignObject/>"),
        b'<!DOCTYPE svg [<!ENTITY a "b">]>' + build_svg("&a;"),
    ],
)
def test_svg_with_active_content_is_refused(content):
    with pytest.raises(InvalidUploadError, match="Export it as plain SVG"):
        prepare_upload("B1.svg", content)


@pytest.mark.parametrize("suffix", ["svg", "png", "jpg", "mp3", "m4a", "wav", "mp4", "pdf"])
@pytest.mark.parametrize("content", [b"", b"Plain text. " * 100], ids=["empty", "text"])
def test_file_in_another_format_is_refused(suffix, content):
    with pytest.raises(InvalidUploadError):
        prepare_upload(f"file.{suffix}", content)


def test_oversized_picture_names_the_limit():
    with pytest.raises(InvalidUploadError, match="larger than 10 MB"):
        prepare_upload("B1.png", bytes(10 * 1024 * 1024 + 1))


def test_png_keeps_its_transparency():
    output = BytesIO()
    Image.new("RGBA", (8, 8), (255, 0, 0, 0)).save(output, "PNG")

    file = prepare_upload("B1.PNG", output.getvalue())

    assert Image.open(BytesIO(file.content)).getpixel((0, 0))[3] == 0


def test_duration_of_a_film_is_measured():
    film = next((CONTENT_DIRECTORY / "films").glob("*.mp4"))

    assert 8 <= prepare_upload(film.name, film.read_bytes()).duration_sec <= 26


async def test_editor_may_exceed_the_default_body_limit(editor_client, recording):
    await editor_client.upload_files("/uploads", {"long.wav": recording + bytes(1_000_000)})

    assert list_row_titles(await editor_client.get("/media/list")) == ["long.wav"]


async def test_attached_recording_reaches_students(
    editor_client, question, recording, fetch_bundle, student_client
):
    upload = await editor_client.upload_files("/uploads/attachment", {"question.wav": recording})

    await editor_client.submit_form("questions", question, audio_path_en=upload.json()["id"])

    [path] = filter(None, (item["audioRef"] for item in (await fetch_bundle())["questions"]))
    assert (await student_client.get(path)).content == recording


async def test_uploaded_svg_is_served_in_a_sandbox(editor_client):
    upload = await editor_client.upload_files("/uploads/attachment", {"B1.svg": build_svg()})

    response = await editor_client.get(f"/files{upload.json()['id']}")

    assert "sandbox" in response.headers["Content-Security-Policy"]


async def test_editor_cannot_read_a_private_photo(editor_client, student_client, create_upload):
    path = await create_upload(student_client)

    assert (await editor_client.get(f"/files{path}")).status_code == 404


@pytest.mark.usefixtures("chapter")
@pytest.mark.parametrize("file_name", ["B1.svg", "b1-1.SVG", "B1 Väjningsplikt.svg"])
async def test_sign_image_is_replaced_by_code(
    editor_client, import_sample_course, fetch_bundle, anonymous_client, file_name
):
    await editor_client.upload_files("/sign-images", {file_name: build_svg("<g/>")})

    await import_sample_course()
    [sign] = (await fetch_bundle())["signs"]
    assert (await anonymous_client.get(sign["imageRef"])).content == build_svg("<g/>")


@pytest.mark.usefixtures("chapter")
@pytest.mark.parametrize(
    ("file_name", "expected_message"),
    [("B11.svg", "No sign has the code B11."), ("B1-2.svg", "B1.svg is also for B1.")],
)
async def test_one_unmatched_file_replaces_no_sign(
    editor_client, find_row, file_name, expected_message
):
    files = {"B1.svg": build_svg(), file_name: build_svg()}

    response = await editor_client.upload_files("/sign-images", files)

    assert f"{file_name}: {expected_message}" in response.text
    assert (await find_row(RoadSign)).edited_at is None
