import pytest

from milstolpe.modules.content.enums import ReviewStatus
from milstolpe.modules.content.models import Question
from tests.fixtures.back_office import list_field_errors, parse_form


async def list_question_texts(fetch_bundle):
    return [question["text"] for question in (await fetch_bundle())["questions"]]


async def test_edit_reaches_the_next_bundle_check(editor_client, question, student_client):
    etag = (await student_client.get("/content/bundle")).headers["ETag"]

    await editor_client.submit_form("questions", question, text_en="Who gives way?")

    response = await student_client.get("/content/bundle", headers={"If-None-Match": etag})
    assert "Who gives way?" in response.text


async def test_corrected_answer_changes_no_past_result(
    editor_client, student_client, free_questions, build_attempt, find_row
):
    attempt = build_attempt("quick", free_questions[:10], correct_count=10)
    await student_client.post("/attempts", json=attempt)
    expected_result = (await student_client.get(f"/attempts/{attempt['id']}")).json()
    question = await find_row(Question, id=free_questions[0]["id"])

    response = await editor_client.submit_form(
        "questions", question, answer="1" if question.correct_index else "2"
    )

    assert response.status_code == 303
    assert (await student_client.get(f"/attempts/{attempt['id']}")).json() == expected_result


async def test_course_import_keeps_an_edit(
    editor_client, question, import_sample_course, fetch_bundle
):
    await editor_client.submit_form("questions", question, text_en="Who gives way?")

    await import_sample_course()

    assert "Who gives way?" in await list_question_texts(fetch_bundle)


async def test_course_import_keeps_a_question_retired(
    editor_client, question, import_sample_course, fetch_bundle
):
    await editor_client.run_action("questions", question, "retire")

    await import_sample_course()

    assert question.text_en not in await list_question_texts(fetch_bundle)


async def test_retired_question_can_be_published_again(editor_client, question, fetch_bundle):
    await editor_client.run_action("questions", question, "retire")

    await editor_client.run_action("questions", question, "publish")

    assert question.text_en in await list_question_texts(fetch_bundle)


async def test_new_question_reaches_the_bundle(editor_client, question, fetch_bundle):
    values = parse_form(await editor_client.get("/questions/edit", pk=str(question.id)))

    await editor_client.submit_form("questions", **values | {"text_en": "Who gives way?"})

    assert {question.text_en, "Who gives way?"} <= set(await list_question_texts(fetch_bundle))


@pytest.mark.parametrize(
    ("changes", "expected_errors"),
    [
        ({"text_sv": " "}, {"text_sv": "A value is required."}),
        ({"answer": "4"}, {"answer": "Option 4 is empty."}),
        ({"categories": []}, {"categories": "Add at least 1."}),
        ({"option_4_sv": "Fyra"}, {"option_4_en": "Fill in options 1 to 4 in both languages."}),
        (
            {"option_1_en": "A", "option_2_en": "A"},
            {"option_2_en": "Another option has the same text."},
        ),
    ],
)
async def test_invalid_form_marks_the_field(editor_client, question, changes, expected_errors):
    response = await editor_client.submit_form("questions", question, **changes)

    assert list_field_errors(response) == expected_errors


async def test_invalid_form_keeps_what_was_typed(editor_client, question):
    response = await editor_client.submit_form("questions", question, text_sv="Vem?", answer="4")

    assert parse_form(response)["text_sv"] == "Vem?"


async def test_superseded_version_cannot_be_saved(editor_client, question):
    await editor_client.submit_form("questions", question, option_1_sv="Stanna")

    response = await editor_client.submit_form("questions", question, option_1_sv="Kör")

    assert "Someone saved a newer version" in response.text


async def test_approval_records_the_reviewer_and_the_date(editor_client, question, find_question):
    await editor_client.run_action("questions", question, "approve")

    approved = await find_question(key=question.key)
    assert (approved.review_status, approved.reviewer_name) == ("approved", "Maria Sandell")
    assert approved.reviewed_at is not None


async def test_edit_discards_the_review(editor_client, question, find_question):
    await editor_client.run_action("questions", question, "approve")

    await editor_client.submit_form("questions", question, text_sv="Vem väjer?")

    assert (await find_question(key=question.key)).review_status is ReviewStatus.UNREVIEWED


async def test_unchanged_form_keeps_the_review(editor_client, question, find_question):
    await editor_client.run_action("questions", question, "approve")

    await editor_client.submit_form("questions", question)

    assert (await find_question(key=question.key)).review_status is ReviewStatus.APPROVED


async def test_approving_all_matches_is_limited_by_the_filter(
    editor_client, chapter, find_question
):
    list_query = f"filter%3Dchapter_id__is%3D{chapter.id}"

    await editor_client.post(f"/_api/questions/action?name=approve&all=1&_list_query={list_query}")

    assert (await find_question(key="junctions-11")).review_status is ReviewStatus.APPROVED
    assert (await find_question(key="motorways-0")).review_status is ReviewStatus.UNREVIEWED


async def test_start_page_counts_what_awaits_review(editor_client, question):
    await editor_client.run_action("questions", question, "approve")

    assert '83</span><span class="eyebrow">Awaiting review' in (await editor_client.get("/")).text
