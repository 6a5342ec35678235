import re
from datetime import date
from functools import partial

import pytest

from dev.api.sample_spreadsheets import build_question_cells
from milstolpe.back_office.spreadsheets.tables import BATCH_SIZE, InvalidFileError
from tests.back_office.spreadsheet_files import build_csv, build_workbook, save_workbook

ROW = build_question_cells(0, chapter_key="junctions") | {"option_1_sv": "0,2"}


@pytest.fixture
def import_questions(chapter, import_table):
    return partial(import_table, "questions")


@pytest.mark.parametrize("answer", ["2", "B", "b", "2,0"])
async def test_answer_is_a_position_or_a_letter(import_questions, find_question, answer):
    await import_questions(build_csv(ROW | {"answer": answer}))

    assert (await find_question(key="sample-0")).correct_index == 1


async def test_swedish_words_give_the_same_question(import_questions):
    await import_questions(build_csv(ROW | {"categories": "car, truck", "free": "no"}))
    row = ROW | {"chapter": "Junctions (sv)", "categories": "Lastbil; Bil", "free": "NEJ"}

    report = await import_questions(build_csv(row, delimiter=";"))

    assert report.unchanged_count == 1


async def test_numeric_cells_give_the_same_question(import_questions):
    await import_questions(build_csv(ROW | {"option_1_en": "0.2", "option_2_sv": "70"}))
    row = ROW | {
        "option_1_sv": 0.2,
        "option_1_en": 0.2,
        "option_2_sv": 70,
        "answer": 2,
        "free": True,
    }

    report = await import_questions(save_workbook(build_workbook(row)), file_name="a.xlsx")

    assert report.unchanged_count == 1


async def test_option_that_became_a_date_is_refused(import_questions):
    content = save_workbook(build_workbook(ROW | {"option_2_sv": date(2026, 2, 1)}))

    with pytest.raises(InvalidFileError, match="Row 2, column option_2_sv: Excel made this a date"):
        await import_questions(content, file_name="a.xlsx")


@pytest.mark.parametrize(
    ("column_name", "text", "expected_cause"),
    [
        ("chapter", "Rondeller", "No chapter is called “Rondeller”."),
        ("categories", "buss", "Write one or more of car, truck, motorcycle and moped"),
        ("answer", "0", "Write the correct option’s position as 1 to 4 or A to D, not “0”."),
        ("free", "kanske", "Write yes or no, not “kanske”."),
        ("text_en", "", "A value is required."),
        ("text_sv", "a" * 2001, "Use at most 2000 characters."),
        ("audio_sv", "a.mp3", "Media has no recording called “a.mp3”."),
        ("key", "sample-0", "Row 2 has the same question."),
    ],
    ids=lambda value: value[:12],
)
async def test_error_names_row_column_and_cause(
    import_questions, column_name, text, expected_cause
):
    content = build_csv(ROW, ROW | {"key": "sample-1", column_name: text})
    expected_message = f"Row 3, column {column_name}: {expected_cause}"

    with pytest.raises(InvalidFileError, match=re.escape(expected_message)):
        await import_questions(content)


async def test_category_outside_the_chapter_is_refused(import_questions):
    with pytest.raises(InvalidFileError, match="is not shown for moped"):
        await import_questions(build_csv(ROW | {"chapter": "motorways", "categories": "moped"}))


async def test_error_in_a_later_batch_imports_nothing(import_questions, find_question):
    rows = [build_question_cells(index, chapter_key="junctions") for index in range(BATCH_SIZE + 1)]
    rows[-1]["answer"] = "E"

    with pytest.raises(InvalidFileError):
        await import_questions(build_csv(*rows))

    assert await find_question(key="sample-0") is None


async def test_repeated_import_without_keys_creates_no_duplicates(import_questions):
    content = build_csv(ROW | {"key": ""})
    await import_questions(content)

    assert str(await import_questions(content)) == "0 created, 0 updated, 1 unchanged"


async def test_omitted_column_keeps_its_value(import_questions, find_question):
    row = ROW | {"key": "motorways-0"}
    del row["image"]

    await import_questions(build_csv(row))

    assert (await find_question(key="motorways-0", version=2)).image_path is not None


async def test_dry_run_lists_old_and_new_values(import_questions):
    await import_questions(build_csv(ROW))

    report = await import_questions(build_csv(ROW | {"answer": "C"}), is_dry_run=True)

    assert [change.differences for change in report.changes] == [{"answer": ("2", "3")}]


async def test_course_import_keeps_imported_questions(
    import_questions, import_sample_course, fetch_bundle
):
    await import_questions(build_csv(ROW))

    await import_sample_course()

    assert ROW["text_en"] in [question["text"] for question in (await fetch_bundle())["questions"]]


@pytest.mark.parametrize("file_name", ["export.csv", "export.xlsx"])
async def test_importing_an_export_changes_nothing(
    import_questions, editor_client, question, file_name
):
    await editor_client.submit_form(
        "questions", question, option_1_sv="=1+1", option_2_sv="-5; 0,2"
    )
    export = await editor_client.get(f"/spreadsheets/questions/{file_name}")

    report = await import_questions(export.content, file_name=file_name)

    assert str(report) == "0 created, 0 updated, 72 unchanged"


async def test_filled_in_template_is_imported_in_the_browser(editor_client, chapter, find_question):
    template = await editor_client.get("/spreadsheets/questions/template.csv")
    content = template.content + ";".join(ROW.values()).encode()

    await editor_client.upload_files("/spreadsheets/questions/import", {"frågor.csv": content})

    assert (await find_question(key="sample-0")).options_sv[0] == "0,2"
