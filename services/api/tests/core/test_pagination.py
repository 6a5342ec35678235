import json
from base64 import urlsafe_b64encode

import pytest

from tests.helpers import list_values

ANY_UUID = "00000000-0000-4000-8000-000000000000"


def encode_values(values):
    return urlsafe_b64encode(json.dumps(values).encode()).decode()


async def test_pages_of_rows_with_equal_names_do_not_overlap(anonymous_client, create_school):
    expected_ids = sorted([str((await create_school(name="Åsens Ж")).id) for _ in range(4)])

    first_page = await anonymous_client.get("/schools?limit=2")
    cursor = first_page.json()["nextCursor"]
    second_page = await anonymous_client.get("/schools", params={"limit": 2, "cursor": cursor})

    assert list_values(first_page, "id") + list_values(second_page, "id") == expected_ids


@pytest.mark.usefixtures("school")
async def test_full_last_page_has_no_cursor(anonymous_client):
    assert (await anonymous_client.get("/schools?limit=1")).json()["nextCursor"] is None


@pytest.mark.parametrize(
    "cursor",
    [
        "å",
        "abc",
        encode_values({}),
        encode_values([ANY_UUID]),
        encode_values([None, ANY_UUID]),
        encode_values(["0001-01-01T00:00:00+14:00", ANY_UUID]),
    ],
)
async def test_malformed_cursor_names_the_parameter(cursor, student_client):
    response = await student_client.get("/notifications", params={"cursor": cursor})

    assert response.json()["fields"] == [{"field": "cursor", "reason": "invalid"}]
