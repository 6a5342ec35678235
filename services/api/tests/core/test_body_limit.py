"""A body that the server will refuse is not read."""

import pytest

from milstolpe.core.body_limit import DEFAULT_MAX_BODY_BYTES
from milstolpe.modules.media.photos import MAX_PHOTO_BYTES
from tests.helpers import get_error

JSON = "application/json"
MULTIPART = "multipart/form-data; boundary=boundary"


class ObservedBody:
    was_read = False

    async def __aiter__(self):
        self.was_read = True
        yield b" "


def post_body(client, path, body, *, content_type, content_length):
    headers = {"Content-Type": content_type, "Content-Length": str(content_length)}
    return client.post(path, content=body, headers=headers)


@pytest.mark.parametrize(
    ("path", "content_type", "content_length"),
    [
        ("/auth/signin", JSON, DEFAULT_MAX_BODY_BYTES + 1),
        ("/attempts", JSON, DEFAULT_MAX_BODY_BYTES + 1),
        ("/media", MULTIPART, 2 * MAX_PHOTO_BYTES),
    ],
)
async def test_oversized_body_is_refused_unread(path, content_type, content_length, student_client):
    body = ObservedBody()

    response = await post_body(
        student_client, path, body, content_type=content_type, content_length=content_length
    )

    assert get_error(response) == (413, "payload_too_large")
    assert not body.was_read


async def test_anonymous_upload_is_refused_unread(anonymous_client):
    body = ObservedBody()

    response = await post_body(
        anonymous_client, "/media", body, content_type=MULTIPART, content_length=MAX_PHOTO_BYTES
    )

    assert response.status_code == 401
    assert not body.was_read
