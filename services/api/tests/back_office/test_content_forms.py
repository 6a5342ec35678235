import pytest

from milstolpe.modules.content import models
from tests.fixtures.back_office import list_field_errors, list_row_titles, parse_form

pytestmark = pytest.mark.usefixtures("chapter")

EXERCISE_KEYS = ["tap-order", "find-hazard", "order-steps", "match-pairs"]
ITEMS = [
    ("chapters", models.Chapter, "junctions"),
    ("films", models.Film, "joining"),
    ("checklist-steps", models.ChecklistStep, "permit"),
    ("driving-steps", models.DrivingStep, "slopes"),
    *(("exercises", models.Exercise, key) for key in EXERCISE_KEYS),
]


@pytest.mark.parametrize(
    ("view_key", "model", "key"), [*ITEMS, ("game-rounds", models.PriorityRound, "two-cars")]
)
async def test_unchanged_form_changes_nothing(editor_client, find_row, view_key, model, key):
    response = await editor_client.submit_form(view_key, await find_row(model, key=key))

    assert response.status_code == 303
    assert (await find_row(model, key=key)).edited_at is None


@pytest.mark.parametrize(("view_key", "model", "key"), ITEMS)
async def test_course_import_keeps_a_new_item_published(
    editor_client, find_row, import_sample_course, view_key, model, key
):
    async def count_published_items():
        page = await editor_client.get(f"/{view_key}/list", filter="is_retired__is=False")
        return len(list_row_titles(page))

    original_count = await count_published_items()
    original = await find_row(model, key=key)
    values = parse_form(await editor_client.get(f"/{view_key}/edit", pk=str(original.id)))
    await editor_client.submit_form(view_key, **values)

    await import_sample_course()

    assert await count_published_items() == original_count + 1


@pytest.mark.parametrize(
    ("key", "changes", "expected_field"),
    [
        ("tap-order", {"answer_ids": "A, C"}, "answer_ids"),
        ("tap-order", {"answer_ids": "A, A"}, "answer_ids"),
        ("find-hazard", {"answer_ids": "A, B"}, "answer_ids"),
        ("find-hazard", {"tap_areas.2.x": "1.5"}, "tap_areas.2.x"),
        ("order-steps", {"steps.2.en": ""}, "steps.2.en"),
        ("match-pairs", {"pairs.1.left_sv": "Text och bild"}, "pairs.1.left_sv"),
    ],
)
async def test_invalid_exercise_marks_the_field(
    editor_client, find_row, key, changes, expected_field
):
    exercise = await find_row(models.Exercise, key=key)

    response = await editor_client.submit_form("exercises", exercise, **changes)

    assert list(list_field_errors(response)) == [expected_field]


async def test_edited_exercise_step_reaches_the_bundle(editor_client, find_row, fetch_bundle):
    exercise = await find_row(models.Exercise, key="order-steps")

    await editor_client.submit_form("exercises", exercise, **{"steps.2.en": "Signal"})

    steps = [exercise.get("steps") for exercise in (await fetch_bundle())["exercises"]]
    assert ["1 (en)", "Signal", "3 (en)"] in steps


@pytest.fixture
async def sign_values(editor_client, find_row):
    sign = await find_row(models.RoadSign)
    return parse_form(await editor_client.get("/signs/edit", pk=str(sign.id)))


async def test_new_sign_reaches_the_bundle(editor_client, sign_values, fetch_bundle):
    await editor_client.submit_form("signs", **sign_values | {"code": "B2"})

    assert [sign["code"] for sign in (await fetch_bundle())["signs"]] == ["B1", "B2"]


async def test_new_sign_needs_an_unused_code(editor_client, sign_values):
    response = await editor_client.submit_form("signs", **sign_values)

    assert list_field_errors(response) == {"code": "Another sign has this code."}


@pytest.mark.parametrize("path", ["/media/course/0.svg", "\0"])
async def test_unknown_file_is_refused(editor_client, chapter, path):
    response = await editor_client.submit_form("chapters", chapter, icon_path=path)

    assert list_field_errors(response) == {"icon_path": "Choose or upload a picture."}


@pytest.mark.parametrize("field_name", ["audio_path_sv", "pairs.1.image_path"])
async def test_media_field_refuses_a_file_of_another_kind(editor_client, find_row, field_name):
    exercise = await find_row(models.Exercise, key="match-pairs")
    film = await find_row(models.Film, key="joining")

    response = await editor_client.submit_form(
        "exercises", exercise, **{field_name: film.video_path}
    )

    assert list(list_field_errors(response)) == [field_name]


async def test_media_field_refuses_a_users_photo(
    editor_client, chapter, student_client, create_upload
):
    photo_path = await create_upload(student_client)

    response = await editor_client.submit_form("chapters", chapter, icon_path=photo_path)

    assert list_field_errors(response) == {"icon_path": "Choose or upload a picture."}
