"""The quality checks find the defects that the sample course has or is given."""

import pytest

from milstolpe.modules.content.course.loader import load_course
from tests.course import chapter_checks, question_checks


@pytest.fixture
def question_entries(course_files):
    entries = course_files["chapters/motorways/questions.yaml"]
    del entries[3:]
    return entries


@pytest.fixture
def load_directory(write_course):
    return lambda: load_course(write_course()).chapter_directories[1]


def test_question_with_other_numbers_is_a_near_duplicate(question_entries, load_directory):
    question_entries[0]["en"]["text"] = "How far do you travel in one second at 50 km/h?"
    question_entries[1]["en"]["text"] = "Who gives way where two lanes merge?"
    question_entries[2]["en"]["text"] = "At 90 km/h, about how far do you travel in one second?"

    pairs = question_checks.find_near_duplicates(load_directory().questions, "en")

    assert pairs == [("motorways-0", "motorways-2")]


def test_catch_all_option_is_found(question_entries, load_directory):
    question_entries[1]["en"]["wrong"][0] = "None of the above"

    assert question_checks.find_catch_all_options(load_directory().questions) == ["motorways-1"]


def test_length_bias_is_measured(load_directory):
    scores = question_checks.score_strategies(load_directory().questions, "sv")

    assert (scores["shortest"], scores["longest"]) == (1, 0)


def test_unknown_source_is_found(question_entries, load_directory):
    question_entries[0]["source"] = "1998:1276 3 kap. 18 §; common sense"

    [defect] = chapter_checks.check_sources(load_directory())

    assert "'common sense'" in defect


def test_long_caption_is_found(course_files, load_directory):
    course_files["chapters/motorways/films.yaml"][0]["captions"][0]["en"] = "x" * 69

    assert chapter_checks.check_caption_timing(load_directory()) == [
        "joining: the caption at 0 s has 69 characters and time for 68"
    ]


def test_film_without_a_block_is_found(course_files, load_directory):
    course_files["chapters/motorways/chapter.yaml"]["blocks"].pop()

    assert chapter_checks.check_placement(load_directory()) == ["no block refers to joining"]


def test_missing_summary_is_found(load_directory):
    defects = chapter_checks.check_completeness(load_directory())

    assert "car lacks a summary as its last block" in defects
