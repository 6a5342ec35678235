import pytest

from milstolpe.core.clock import get_now
from milstolpe.modules.content.course.row_writer import ImportResult
from milstolpe.modules.content.enums import ReviewStatus
from milstolpe.modules.content.models import Chapter, Question
from milstolpe.modules.media.storage import locate_file

CHAPTER = "chapters/junctions/chapter.yaml"
QUESTIONS = "chapters/junctions/questions.yaml"

pytestmark = pytest.mark.usefixtures("bundle")


@pytest.fixture
def reimport_course(import_sample_course, fetch_bundle):
    """Import the changed `course_files` and return the new bundle."""

    async def reimport_course():
        await import_sample_course()
        return await fetch_bundle()

    return reimport_course


async def test_unchanged_course_changes_no_item(import_sample_course):
    assert await import_sample_course() == ImportResult()


async def test_unchanged_course_keeps_the_version(bundle, reimport_course):
    assert (await reimport_course())["version"] == bundle["version"]


async def test_correct_index_follows_the_shuffled_option(bundle):
    answers = {question["options"][question["correctIndex"]] for question in bundle["questions"]}

    assert answers == {"Correct (en)"}


async def test_correct_option_takes_every_position(bundle):
    assert {question["correctIndex"] for question in bundle["questions"]} == {0, 1, 2}


async def test_changed_text_keeps_the_question_id(bundle, course_files, reimport_course):
    course_files[QUESTIONS][0]["en"]["text"] = "Reworded"

    question = (await reimport_course())["questions"][0]

    assert question == bundle["questions"][0] | {"text": "Reworded"}


async def test_changed_answer_replaces_the_question(bundle, course_files, reimport_course):
    course_files[QUESTIONS][0]["en"]["correct"] = "Another answer"

    first_question, *other_questions = (await reimport_course())["questions"]

    assert first_question["id"] != bundle["questions"][0]["id"]
    assert other_questions == bundle["questions"][1:]


async def test_removed_question_is_retired(course_files, import_sample_course, get_row):
    del course_files[QUESTIONS][0]

    await import_sample_course()

    assert (await get_row(Question, key="junctions-0")).is_retired


async def test_restored_question_keeps_its_id(bundle, course_files, reimport_course):
    entry = course_files[QUESTIONS].pop()
    await reimport_course()
    course_files[QUESTIONS].append(entry)

    assert (await reimport_course())["questions"] == bundle["questions"]


async def test_reordered_blocks_are_imported(bundle, course_files, reimport_course):
    course_files[CHAPTER]["blocks"].reverse()

    chapter = (await reimport_course())["chapters"][0]

    assert chapter["blocks"] == bundle["chapters"][0]["blocks"][::-1]


async def test_edited_question_is_not_overwritten(update_item, reimport_course):
    await update_item(Question, "junctions-0", text_en="Edited", edited_at=get_now())

    assert (await reimport_course())["questions"][0]["text"] == "Edited"


async def test_edited_question_is_not_retired(update_item, course_files, import_sample_course):
    await update_item(Question, "junctions-0", edited_at=get_now())
    del course_files[QUESTIONS][0]

    assert (await import_sample_course()).retired_ids == set()


async def test_question_that_an_editor_retired_stays_retired(bundle, update_item, reimport_course):
    await update_item(Question, "junctions-0", is_retired=True, edited_at=get_now())

    assert (await reimport_course())["questions"] == bundle["questions"][1:]


async def test_edited_chapter_keeps_its_blocks(bundle, update_item, course_files, reimport_course):
    await update_item(Chapter, "junctions", edited_at=get_now())
    course_files[CHAPTER]["blocks"].pop()

    assert (await reimport_course())["chapters"] == bundle["chapters"]


async def test_only_a_changed_item_loses_its_review(
    update_item, course_files, import_sample_course, get_row
):
    await update_item(Question, "junctions-0", review_status=ReviewStatus.APPROVED)
    await update_item(Question, "junctions-1", review_status=ReviewStatus.APPROVED)
    course_files[QUESTIONS][0]["sv"]["text"] = "Omskriven"

    await import_sample_course()

    assert (await get_row(Question, review_status=ReviewStatus.APPROVED)).key == "junctions-1"


async def test_changed_picture_gets_a_new_path(bundle, course_files, reimport_course):
    course_files["build/signs/B1.svg"] = b'<svg id="redrawn"/>'

    [sign] = (await reimport_course())["signs"]

    assert sign["imageRef"] != bundle["signs"][0]["imageRef"]


async def test_missing_media_file_is_restored(bundle, settings, course_files, import_sample_course):
    file = locate_file(settings.media_directory, bundle["signs"][0]["imageRef"])
    file.unlink()

    await import_sample_course()

    assert file.read_bytes() == course_files["build/signs/B1.svg"]
