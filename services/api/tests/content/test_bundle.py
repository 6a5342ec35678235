from datetime import timedelta

import pytest

from milstolpe.core.clock import get_today
from milstolpe.modules.content.models import Chapter, Film
from tests.fixtures.sample_course import FREE_QUESTION_COUNT, LOCKED_QUESTION_COUNT

pytestmark = pytest.mark.usefixtures("bundle")


@pytest.fixture
async def trial_bundle(trial_client):
    return (await trial_client.get("/content/bundle")).json()


async def test_grant_unlocks_every_question(bundle):
    assert bundle["hasFullAccess"]
    assert len(bundle["questions"]) == FREE_QUESTION_COUNT + LOCKED_QUESTION_COUNT


@pytest.mark.parametrize("list_name", ["questions", "exercises", "films"])
async def test_trial_bundle_has_exactly_the_free_items(bundle, trial_bundle, list_name):
    assert trial_bundle[list_name] == [item for item in bundle[list_name] if item["isFree"]]


@pytest.mark.parametrize("list_name", ["signs", "priorityRounds", "checklistSteps", "drivingSteps"])
async def test_trial_bundle_has_all_items_that_cannot_be_locked(bundle, trial_bundle, list_name):
    assert trial_bundle[list_name] == bundle[list_name] != []


async def test_locked_chapter_has_its_summary_and_no_blocks(bundle, trial_bundle):
    assert trial_bundle["chapters"][1] == bundle["chapters"][1] | {"isLocked": True, "blocks": []}


async def test_free_question_of_a_locked_chapter_is_in_the_trial(
    course_files, import_sample_course, trial_client
):
    course_files["chapters/motorways/questions.yaml"][5]["free"] = True
    await import_sample_course()

    response = await trial_client.get("/content/bundle")

    assert response.json()["questions"][-1]["text"] == "motorways-5 (en)"


async def test_grant_does_not_unlock_another_category(fetch_bundle):
    assert len((await fetch_bundle(category="truck"))["questions"]) == FREE_QUESTION_COUNT


async def test_expired_grant_unlocks_nothing(trial_student, trial_client, create_grant):
    await create_grant(user=trial_student, valid_until=get_today() - timedelta(days=1))

    response = await trial_client.get("/content/bundle")

    assert len(response.json()["questions"]) == FREE_QUESTION_COUNT


async def test_anonymous_caller_gets_the_swedish_car_trial(anonymous_client):
    body = (await anonymous_client.get("/content/bundle")).json()

    assert (body["category"], body["locale"], body["hasFullAccess"]) == ("car", "sv", False)


@pytest.mark.parametrize(("locale", "other_locale"), [("sv", "en"), ("en", "sv")])
async def test_bundle_has_one_language(fetch_bundle, locale, other_locale):
    assert f"({other_locale})" not in str(await fetch_bundle(locale=locale))


async def test_bundle_omits_chapters_of_other_categories(fetch_bundle):
    chapters = (await fetch_bundle(category="moped"))["chapters"]

    assert [chapter["title"] for chapter in chapters] == ["Junctions (en)"]


async def test_block_of_another_category_is_omitted_with_its_film(
    course_files, import_sample_course, fetch_bundle
):
    course_files["chapters/motorways/chapter.yaml"]["blocks"][1]["categories"] = ["truck"]
    await import_sample_course()

    car_bundle = await fetch_bundle()

    assert [block["type"] for block in car_bundle["chapters"][1]["blocks"]] == ["text"]
    assert car_bundle["films"] == []


async def test_block_of_a_retired_film_is_omitted(update_item, fetch_bundle):
    await update_item(Film, "joining", is_retired=True)

    blocks = (await fetch_bundle())["chapters"][1]["blocks"]

    assert [block["type"] for block in blocks] == ["text"]


async def test_questions_of_a_retired_chapter_are_omitted(update_item, fetch_bundle):
    await update_item(Chapter, "motorways", is_retired=True)

    assert len((await fetch_bundle())["questions"]) == FREE_QUESTION_COUNT


async def test_text_block_is_split_into_paragraphs(bundle):
    assert bundle["chapters"][0]["blocks"][0]["paragraphs"] == [
        {"text": "A paragraph.", "isBullet": False},
        {"text": "A bullet", "isBullet": True},
    ]


@pytest.mark.parametrize(
    ("kind", "field_name", "expected_value"),
    [
        ("tapOrder", "order", ["B", "A"]),
        ("findHazard", "target", "B"),
        ("orderSteps", "steps", ["1 (en)", "2 (en)", "3 (en)"]),
    ],
)
async def test_exercise_has_its_solution(bundle, kind, field_name, expected_value):
    [exercise] = [exercise for exercise in bundle["exercises"] if exercise["kind"] == kind]

    assert exercise[field_name] == expected_value


async def test_scene_exercise_has_tap_areas(bundle):
    tap_area = bundle["exercises"][0]["tapAreas"][0]

    assert tap_area == {"id": "A", "kind": "car", "label": "A", "x": 0.5, "y": 0.25, "radius": 0.1}


async def test_film_has_timed_captions(bundle):
    assert bundle["films"][0]["captions"][1] == {"atSec": 4.5, "text": "Merge (en)"}


async def test_sizes_count_each_file_once(bundle, course_files):
    pictures = [content for name, content in course_files.items() if name.endswith(".svg")]

    assert bundle["mediaSizes"] == {"imageBytes": sum(map(len, pictures)), "audioBytes": 0}
    assert bundle["films"][0]["byteSize"] == len(course_files["films/joining.mp4"])
