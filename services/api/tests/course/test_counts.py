from collections import Counter

import pytest

from milstolpe.core.enums import Category
from milstolpe.modules.content.enums import Game, SubjectArea

OTHER_CATEGORIES = [Category.TRUCK, Category.MOTORCYCLE, Category.MOPED]
OFFICIAL_CAR_SPLIT = {
    "rules": 32,
    "safety": 16,
    "vehicle": 7,
    "environment": 5,
    "personal": 5,
}


def list_directories(course, category):
    return [
        directory
        for directory in course.chapter_directories
        if category in directory.chapter.categories
    ]


def list_exclusive_directories(course, category):
    return [
        directory
        for directory in course.chapter_directories
        if directory.chapter.categories == [category]
    ]


def count_questions_by_area(course, category, *, only_free=False):
    return Counter(
        directory.chapter.subject_area
        for directory in course.chapter_directories
        for question in directory.questions
        if category in question.categories
        and (directory.is_question_free(question) or not only_free)
    )


def test_course_has_2100_questions(questions):
    assert len(questions) >= 2100


def test_car_has_1400_questions(course):
    assert count_questions_by_area(course, Category.CAR).total() >= 1400


@pytest.mark.parametrize("category", OTHER_CATEGORIES)
def test_other_category_has_900_questions(course, category):
    assert count_questions_by_area(course, category).total() >= 900


@pytest.mark.parametrize("category", OTHER_CATEGORIES)
def test_other_category_has_240_exclusive_questions(questions, category):
    assert sum(question.categories == [category] for question in questions) >= 240


@pytest.mark.parametrize("subject_area", SubjectArea)
def test_car_questions_follow_the_official_split(course, subject_area):
    counts = count_questions_by_area(course, Category.CAR)

    expected_share = OFFICIAL_CAR_SPLIT[subject_area] / sum(OFFICIAL_CAR_SPLIT.values())
    assert counts[subject_area] / counts.total() == pytest.approx(expected_share, abs=0.05)


@pytest.mark.parametrize("category", Category)
def test_30_percent_of_questions_have_a_picture(questions, category):
    images = [question.image for question in questions if category in question.categories]

    assert sum(image is not None for image in images) / len(images) >= 0.3


@pytest.mark.parametrize("category", Category)
def test_150_questions_are_free(course, category):
    assert count_questions_by_area(course, category, only_free=True).total() >= 150


@pytest.mark.parametrize("category", Category)
def test_free_questions_cover_every_subject_area(course, category):
    assert set(count_questions_by_area(course, category, only_free=True)) == set(SubjectArea)


def test_car_has_26_chapters(course):
    assert len(list_directories(course, Category.CAR)) >= 26


@pytest.mark.parametrize("category", OTHER_CATEGORIES)
def test_other_category_has_7_exclusive_chapters(course, category):
    assert len(list_exclusive_directories(course, category)) >= 7


@pytest.mark.parametrize("category", Category)
def test_three_chapters_are_free(course, category):
    assert sum(directory.chapter.free for directory in list_directories(course, category)) == 3


@pytest.mark.parametrize(
    ("attribute", "min_count"),
    [("films", 100), ("image_series", 40), ("exercises", 200)],
)
def test_course_has_enough_visual_material(course, attribute, min_count):
    directories = course.chapter_directories

    assert sum(len(getattr(directory, attribute)) for directory in directories) >= min_count


@pytest.mark.parametrize("attribute", ["films", "image_series", "exercises"])
@pytest.mark.parametrize("category", Category)
def test_category_has_exclusive_visual_material(course, category, attribute):
    directories = list_exclusive_directories(course, category)

    assert any(getattr(directory, attribute) for directory in directories)


def test_course_has_every_exercise_kind(course):
    kinds = {
        exercise.kind
        for directory in course.chapter_directories
        for exercise in directory.exercises
    }

    assert kinds == {"tapOrder", "findHazard", "orderSteps", "matchPairs"}


def test_every_game_is_placed_in_a_chapter(course):
    games = {
        block.game
        for directory in course.chapter_directories
        for block in directory.chapter.blocks
        if block.type == "gameRef"
    }

    assert games == set(Game)


def test_course_has_all_346_signs(course):
    assert sum(map(len, course.signs.values())) == 346


@pytest.mark.parametrize("attribute", ["checklist", "driving_steps"])
@pytest.mark.parametrize("category", Category)
def test_category_has_10_training_steps(course, category, attribute):
    assert len(getattr(course.training[category], attribute)) >= 10
