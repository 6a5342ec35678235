"""Every page renders, on PostgreSQL and on the in-memory stand-in with its single connection."""

import re

import pytest

from dev.api.in_memory import create_in_memory_app
from milstolpe.modules.content import models
from tests.fixtures.back_office import list_row_titles

MODEL_BY_VIEW_KEY = {
    "chapters": models.Chapter,
    "questions": models.Question,
    "exercises": models.Exercise,
    "films": models.Film,
    "signs": models.RoadSign,
    "game-rounds": models.PriorityRound,
    "checklist-steps": models.ChecklistStep,
    "driving-steps": models.DrivingStep,
}

PATHS = [
    "/",
    "/access-codes",
    "/blocks/create",
    "/fonts/condensed-bold.ttf",
    "/lookups/image",
    "/media/list",
    "/moderation",
    "/question-reports",
    "/schools/create",
    "/schools/list",
    "/sign-images",
    "/spreadsheets/questions",
    "/spreadsheets/questions/export.xlsx",
    "/uploads",
    *(f"/{key}/list" for key in MODEL_BY_VIEW_KEY),
    *(f"/{key}/create" for key in MODEL_BY_VIEW_KEY if key != "game-rounds"),
]


@pytest.fixture(params=["postgresql", "in_memory"])
async def app(request, app):
    if request.param == "postgresql":
        yield app
    else:
        async with create_in_memory_app() as in_memory_app:
            yield in_memory_app


async def list_failing_paths(client, paths):
    return [path for path in paths if (await client.get(path)).status_code != 200]


async def test_pages_render_on_an_empty_database(editor_client):
    assert await list_failing_paths(editor_client, PATHS) == []


@pytest.mark.usefixtures("chapter")
async def test_pages_render_with_a_course(editor_client, find_row):
    item_paths = [
        f"/{key}/{page}?pk={(await find_row(model)).id}"
        for key, model in MODEL_BY_VIEW_KEY.items()
        for page in ("detail", "edit")
    ]

    assert await list_failing_paths(editor_client, PATHS + item_paths) == []


async def test_pages_refer_to_no_other_host(editor_client):
    pages = [await editor_client.get(path) for path in ("/", "/signs/list", "/signs/create")]

    assert set(re.findall(r"https?://([\w.-]+)", "".join(page.text for page in pages))) == {
        "testserver"
    }


async def test_form_saves_a_new_question_version(editor_client, question, find_question):
    await editor_client.submit_form("questions", question, option_1_sv="Stanna")

    assert (await find_question(key=question.key)).version == 2


async def test_import_preview_saves_nothing(editor_client):
    content = b"name,town,address,phone,email\nNorr,Kiruna,Gatan 1,0980-123 45,norr@example.com"

    response = await editor_client.upload_files("/spreadsheets/schools/preview", {"a.csv": content})

    assert "1 created, 0 updated, 0 unchanged" in response.text
    assert list_row_titles(await editor_client.get("/schools/list")) == []


async def test_filters_combine(editor_client, chapter):
    rules = f"chapter_id__is={chapter.id} AND categories__is=moped AND is_free__is=True"

    response = await editor_client.get("/questions/list", filter=rules)

    assert len(list_row_titles(response)) == 12
