import pytest


@pytest.fixture(autouse=True)
async def report(student_client, question):
    await student_client.post(f"/questions/{question.id}/reports", json={"reason": "<b>Fel</b>"})


async def test_report_is_queued_as_text(editor_client):
    assert "&lt;b&gt;Fel&lt;/b&gt;" in (await editor_client.get("/question-reports")).text


async def test_report_follows_the_question_to_its_new_version(
    editor_client, question, find_question
):
    await editor_client.submit_form("questions", question, option_1_sv="Stanna")

    new_version = await find_question(key=question.key, version=2)
    assert f"edit?pk={new_version.id}" in (await editor_client.get("/question-reports")).text


async def test_handled_report_leaves_the_queue(editor_client, question):
    await editor_client.post(f"/question-reports/{question.id}/resolve")

    assert "No reports are waiting" in (await editor_client.get("/question-reports")).text
