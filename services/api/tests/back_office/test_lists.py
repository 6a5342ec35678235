import pytest

from tests.fixtures.back_office import list_row_titles

pytestmark = pytest.mark.usefixtures("chapter")


async def test_search_needs_every_word_in_either_language(editor_client):
    response = await editor_client.get("/questions/list", q="(EN) motorways-59")

    assert list_row_titles(response) == ["motorways-59 (sv)"]


async def test_search_treats_percent_as_text(editor_client):
    assert list_row_titles(await editor_client.get("/questions/list", q="%")) == []


async def test_list_shows_only_the_latest_version(editor_client, question):
    await editor_client.submit_form("questions", question, text_sv="Ny", option_1_sv="Stanna")

    assert list_row_titles(await editor_client.get("/questions/list", q=question.key)) == ["Ny"]


@pytest.mark.parametrize(
    ("path", "expected_status_code"),
    [
        ("/questions/detail?pk=nonsense", 404),
        ("/questions/list?filter=chapter_id__is=nonsense", 200),
        ("/questions/list?filter=review_status__is=nonsense", 200),
        ("/chapters/list?filter=order__contains=a", 400),
        ("/questions/list?page=99999999999999999999", 200),
        ("/questions/list?q=%00", 400),
        ("/_api/blocks/relation-lookup", 403),
        ("/spreadsheets/users", 404),
    ],
)
async def test_malformed_address_is_no_server_error(editor_client, path, expected_status_code):
    assert (await editor_client.get(path)).status_code == expected_status_code
