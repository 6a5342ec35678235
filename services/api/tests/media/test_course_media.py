from datetime import timedelta

import pytest

from milstolpe.core.clock import get_today
from milstolpe.modules.content.bundle_builder import list_media_paths
from tests.helpers import get_error


@pytest.fixture
def film_path(bundle):
    return bundle["films"][0]["videoRef"]


@pytest.fixture
def sign_path(bundle):
    return bundle["signs"][0]["imageRef"]


@pytest.fixture
async def expired_client(trial_client, trial_student, create_grant):
    await create_grant(user=trial_student, valid_until=get_today() - timedelta(days=1))
    return trial_client


async def list_readable_paths(client, bundle):
    return {path for path in list_media_paths(bundle) if (await client.get(path)).is_success}


async def test_grant_opens_all_media_of_its_bundle(student_client, bundle):
    assert await list_readable_paths(student_client, bundle) == set(list_media_paths(bundle))


async def test_exactly_the_media_of_the_trial_bundle_needs_no_token(anonymous_client, bundle):
    trial_bundle = (await anonymous_client.get("/content/bundle")).json()

    readable_paths = await list_readable_paths(anonymous_client, bundle)

    assert readable_paths == set(list_media_paths(trial_bundle))


async def test_locked_film_is_a_403(expired_client, film_path):
    assert get_error(await expired_client.get(film_path)) == (403, "content_locked")


async def test_head_of_a_locked_film_is_a_403(trial_client, film_path):
    assert (await trial_client.head(film_path)).status_code == 403


async def test_grant_of_another_category_opens_nothing(
    trial_client, trial_student, create_grant, film_path
):
    await create_grant(user=trial_student, category="moped")

    assert (await trial_client.get(film_path)).status_code == 403


async def test_film_answers_a_range_request(student_client, film_path):
    response = await student_client.get(film_path, headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, bytes([2, 3, 4]))


async def test_head_has_the_size_and_no_body(student_client, film_path):
    response = await student_client.head(film_path)

    assert (response.headers["Content-Length"], response.content) == ("10240", b"")


async def test_protected_media_is_cached_privately(student_client, film_path):
    response = await student_client.get(film_path)

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


async def test_free_media_is_cached_publicly(anonymous_client, sign_path):
    response = await anonymous_client.get(sign_path)

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


async def test_svg_is_sandboxed(anonymous_client, sign_path):
    headers = (await anonymous_client.get(sign_path)).headers

    assert headers["Content-Type"] == "image/svg+xml"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert {"default-src 'none'", "sandbox"} <= set(headers["Content-Security-Policy"].split("; "))


async def test_picture_of_a_retired_free_question_stays_readable(
    trial_client, locked_questions, course_files, import_sample_course
):
    entries = course_files["chapters/motorways/questions.yaml"]
    entries[0]["free"] = True
    await import_sample_course()
    del entries[0]
    await import_sample_course()

    assert (await trial_client.get(locked_questions[0]["imageRef"])).status_code == 200


async def test_replaced_film_stays_readable_only_with_a_grant(
    student_client, trial_client, film_path, course_files, import_sample_course
):
    course_files["films/joining.mp4"] = b"encoded again"
    await import_sample_course()

    responses = [await client.get(film_path) for client in (student_client, trial_client)]

    assert [response.status_code for response in responses] == [200, 403]


@pytest.mark.parametrize(("question_index", "expected_status"), [(0, 200), (1, 403)])
async def test_expired_grant_opens_only_pictures_of_attempted_questions(
    expired_client, build_attempt, locked_questions, question_index, expected_status
):
    attempt = build_attempt("retry", [locked_questions[question_index]])
    await expired_client.post("/attempts", json=attempt)

    response = await expired_client.get(locked_questions[0]["imageRef"])

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "path",
    ["course/0123456789abcdef.svg", "course/%00.svg", "%2e%2e/0.svg", f"course/{'a' * 300}.svg"],
)
async def test_unknown_or_malformed_path_is_a_404(student_client, path):
    assert get_error(await student_client.get(f"/media/{path}")) == (404, "not_found")
