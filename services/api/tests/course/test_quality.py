import re

import pytest

from milstolpe.core.enums import Category
from milstolpe.modules.content.course.media_references import (
    get_picture_file,
    list_media_references,
)
from tests.course.chapter_checks import CHAPTER_CHECKS
from tests.course.question_checks import (
    LOCALES,
    MAX_STRATEGY_SCORE,
    find_catch_all_options,
    find_near_duplicates,
    score_strategies,
)


@pytest.mark.parametrize("check", CHAPTER_CHECKS)
def test_every_chapter_passes(course, check):
    defects = [
        f"{directory.key}: {defect}"
        for directory in course.chapter_directories
        for defect in check(directory)
    ]

    assert defects == []


@pytest.mark.parametrize("locale", LOCALES)
def test_no_questions_are_near_duplicates(questions, locale):
    assert find_near_duplicates(questions, locale) == []


def test_no_option_refers_to_the_other_options(questions):
    assert find_catch_all_options(questions) == []


@pytest.mark.parametrize("locale", LOCALES)
@pytest.mark.parametrize("category", Category)
def test_no_strategy_that_ignores_the_question_exceeds_35_percent(questions, category, locale):
    category_questions = [question for question in questions if category in question.categories]

    scores = score_strategies(category_questions, locale)

    assert max(scores.values()) <= MAX_STRATEGY_SCORE, scores


def test_no_media_file_is_unused(course):
    directory = course.content_directory
    paths = [*directory.glob("build/**/*.svg"), *directory.glob("films/*.mp4")]
    used_files = {reference.media_file for reference in list_media_references(course)}
    # A scene embeds the signposts that it names.
    for scenes_path in directory.glob("**/scenes.yaml"):
        signposts = re.findall(r"signposts/[\w-]+", scenes_path.read_text(encoding="utf-8"))
        used_files.update(map(get_picture_file, signposts))

    assert {path.relative_to(directory).as_posix() for path in paths} - used_files == set()
