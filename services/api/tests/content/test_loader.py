import pytest

from milstolpe.modules.content.course.loader import load_course
from milstolpe.modules.content.course.problems import InvalidCourseError

CHAPTER = "chapters/motorways/chapter.yaml"
QUESTIONS = "chapters/motorways/questions.yaml"
FILMS = "chapters/motorways/films.yaml"
EXERCISES = "chapters/junctions/exercises.yaml"
SIGNS = "signs/priority.yaml"
SIGN_YAML = "- code: B1\n  name: { sv: Väj, en: No }\n  meaning: { sv: 4:30, en: 050 }\n"


@pytest.fixture
def list_problems(write_course):
    def list_problems():
        with pytest.raises(InvalidCourseError) as error:
            load_course(write_course())
        return str(error.value).splitlines()

    return list_problems


def test_problem_names_file_key_and_cause(course_files, list_problems):
    del course_files[QUESTIONS][3]["en"]["explanation"]

    assert list_problems() == [f"{QUESTIONS}: motorways-3.en.explanation: Field required"]


def test_all_problems_are_reported_at_once(course_files, list_problems):
    del course_files[QUESTIONS][0]["source"]
    del course_files[QUESTIONS][1]["sv"]
    del course_files[SIGNS][0]["meaning"]
    course_files[EXERCISES][1]["target"] = "elk"

    files = [problem.split(":")[0] for problem in list_problems()]

    assert files == [QUESTIONS, QUESTIONS, SIGNS, EXERCISES]


@pytest.mark.parametrize(
    ("file", "fields", "expected_cause"),
    [
        (QUESTIONS, {"fre": True}, "motorways-0.fre: unknown field"),
        (QUESTIONS, {"key": "junctions-0"}, "duplicate question key, first used in chapters/junc"),
        (QUESTIONS, {"learningPoint": "other"}, "learningPoint 'other' is not in chapter.yaml"),
        (QUESTIONS, {"categories": ["moped"]}, "the chapter lacks the category moped"),
        (QUESTIONS, {"image": "scenes/unbuilt"}, "build/scenes/unbuilt.svg is missing"),
        (QUESTIONS, {"image": "scenes/../signs/B1"}, "String should match pattern"),
        (EXERCISES, {"order": ["A", "C"]}, "scene 'crossroads' lacks the ids ['C']"),
        (EXERCISES, {"order": ["A", "A"]}, "repeats an id"),
        (FILMS, {"captions": [{"at": 12, "sv": "Sent", "en": "Late"}]}, "before durationSec"),
    ],
)
def test_invalid_entry_is_refused(course_files, list_problems, file, fields, expected_cause):
    course_files[file][0].update(fields)

    [problem] = list_problems()

    assert expected_cause in problem


@pytest.mark.parametrize(
    ("wrong_options", "expected_cause"),
    [
        (["Only one"], "sv.wrong has 2 options and en.wrong has 1"),
        (["Same", "Same"], "two options have the same text"),
    ],
)
def test_invalid_options_are_refused(course_files, list_problems, wrong_options, expected_cause):
    course_files[QUESTIONS][0]["en"]["wrong"] = wrong_options

    [problem] = list_problems()

    assert problem.endswith(expected_cause)


def test_block_with_unknown_film_is_refused(course_files, list_problems):
    course_files[CHAPTER]["blocks"][1]["film"] = "leaving"

    assert list_problems() == [f"{CHAPTER}: blocks.1: film 'leaving' is not in films.yaml"]


def test_duplicate_field_is_refused(course_files, list_problems):
    course_files[SIGNS] = f"{SIGN_YAML}  code: B2\n".encode()

    assert list_problems() == [f"{SIGNS}: line 4: duplicate field 'code'"]


def test_syntax_error_names_its_line(course_files, list_problems):
    course_files[SIGNS] = b"- code: B1\n  name: Note: this\n"

    assert list_problems() == [f"{SIGNS}: line 2: mapping values are not allowed in this context"]


def test_other_encoding_than_utf8_is_refused(course_files, list_problems):
    course_files[SIGNS] = SIGN_YAML.encode("cp1252")

    assert list_problems() == [f"{SIGNS}: byte 26: save the file as UTF-8"]


def test_misnamed_file_is_refused(course_files, list_problems):
    course_files["chapters/motorways/questions.yml"] = course_files.pop(QUESTIONS)

    [problem] = list_problems()

    assert problem.startswith("chapters/motorways/questions.yml: the file name must be one of")


def test_directory_without_chapters_is_refused(tmp_path):
    with pytest.raises(InvalidCourseError, match="contains no chapter directory"):
        load_course(tmp_path)


def test_byte_order_mark_and_crlf_are_accepted(course_files, write_course):
    course_files[SIGNS] = SIGN_YAML.replace("\n", "\r\n").encode("utf-8-sig")

    [sign] = load_course(write_course()).signs["priority"]

    assert sign.name.sv == "Väj"


def test_unquoted_scalars_stay_text(course_files, write_course):
    course_files[SIGNS] = SIGN_YAML.encode()

    [sign] = load_course(write_course()).signs["priority"]

    assert (sign.name.en, sign.meaning.sv, sign.meaning.en) == ("No", "4:30", "050")
