import pytest

from milstolpe.core.enums import Category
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
