import pytest
from pydantic import ValidationError

from milstolpe.modules.content.editing import SupersededQuestionError
from milstolpe.modules.content.models import Question
from milstolpe.modules.media.service import CourseFile, store_course_files


@pytest.fixture
async def question(import_sample_course, get_row):
    await import_sample_course()
    return await get_row(Question, key="junctions-0")


@pytest.fixture
async def recording_path(run_in_transaction, settings):
    files = [CourseFile("question.mp3", b"recording")]
    path_by_name = await run_in_transaction(
        store_course_files, files=files, media_directory=settings.media_directory
    )
    return path_by_name["question.mp3"]


@pytest.mark.parametrize(
    "changes",
    [
        {"options_sv": ["Ett", "Två", "Tre"]},
        {"options_en": ["One", "Two", "Three"]},
        {"is_free": False},
        {"categories": ["truck"]},
    ],
)
async def test_change_that_affects_attempts_creates_a_version(question, edit_question, changes):
    assert (await edit_question(question.id, **changes)).version == 2


async def test_changed_answer_retires_the_row_unchanged(question, edit_question, get_row):
    await edit_question(question.id, correct_index=(question.correct_index + 1) % 3)

    old_version = await get_row(Question, id=question.id)

    assert (old_version.is_retired, old_version.correct_index) == (True, question.correct_index)


async def test_changed_explanation_updates_the_row(question, edit_question):
    result = await edit_question(question.id, explanation_en="Clearer")

    assert (result.id, result.explanation_en) == (question.id, "Clearer")


async def test_superseded_version_cannot_be_changed(question, edit_question):
    await edit_question(question.id, is_free=False)

    with pytest.raises(SupersededQuestionError):
        await edit_question(question.id, text_en="From a stale form")


@pytest.mark.parametrize("changes", [{"correct_index": 3}, {"options_en": ["One", "Two"]}])
async def test_inconsistent_options_are_refused(question, edit_question, changes):
    with pytest.raises(ValidationError):
        await edit_question(question.id, **changes)


async def test_changed_options_detach_the_recording_in_that_language(
    question, edit_question, recording_path
):
    await edit_question(question.id, audio_path_sv=recording_path, audio_path_en=recording_path)

    result = await edit_question(question.id, options_en=["One", "Two", "Three"])

    assert (result.audio_path_sv, result.audio_path_en) == (recording_path, None)


async def test_recording_is_in_the_bundle_of_its_language(
    question, edit_question, recording_path, fetch_bundle
):
    await edit_question(question.id, audio_path_sv=recording_path)

    bundles = [await fetch_bundle(locale=locale) for locale in ("sv", "en")]

    assert [bundle["questions"][0]["audioRef"] for bundle in bundles] == [recording_path, None]
    assert [bundle["mediaSizes"]["audioBytes"] for bundle in bundles] == [len(b"recording"), 0]
