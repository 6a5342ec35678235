import asyncio

import pytest

from milstolpe.modules.content.models import Chapter

pytestmark = pytest.mark.usefixtures("bundle")


async def build_conditional_headers(client):
    return {"If-None-Match": (await client.get("/content/bundle")).headers["ETag"]}


async def test_unchanged_bundle_is_a_304(student_client):
    headers = await build_conditional_headers(student_client)

    response = await student_client.get("/content/bundle", headers=headers)

    assert (response.status_code, response.content) == (304, b"")


async def test_edit_reaches_the_next_conditional_request(student_client, update_item):
    headers = await build_conditional_headers(student_client)
    await update_item(Chapter, "junctions", title_en="Crossroads")

    response = await student_client.get("/content/bundle", headers=headers)

    assert response.json()["chapters"][0]["title"] == "Crossroads"


async def test_new_grant_changes_the_etag(trial_client, trial_student, create_grant):
    headers = await build_conditional_headers(trial_client)
    await create_grant(user=trial_student)

    response = await trial_client.get("/content/bundle", headers=headers)

    assert response.json()["hasFullAccess"]


@pytest.mark.parametrize("params", [{"locale": "sv"}, {"category": "truck"}])
async def test_other_scope_has_another_etag(trial_client, params):
    headers = await build_conditional_headers(trial_client)

    response = await trial_client.get("/content/bundle", params=params, headers=headers)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("accepted_encoding", "expected_encoding"), [("br, gzip;q=0.8", "gzip"), ("identity", None)]
)
async def test_encoding_is_negotiated(student_client, bundle, accepted_encoding, expected_encoding):
    headers = {"Accept-Encoding": accepted_encoding}

    response = await student_client.get("/content/bundle", headers=headers)

    assert (response.headers.get("Content-Encoding"), response.json()) == (
        expected_encoding,
        bundle,
    )


async def test_shared_caches_may_not_store_the_bundle(student_client):
    response = await student_client.get("/content/bundle")

    assert response.headers["Cache-Control"] == "private, no-cache"


async def test_concurrent_requests_build_the_bundle_once(anonymous_client, record_statements):
    with record_statements() as statements:
        await asyncio.gather(*(anonymous_client.get("/content/bundle") for _ in range(8)))

    assert sum("FROM road_signs" in statement for statement in statements) == 1
