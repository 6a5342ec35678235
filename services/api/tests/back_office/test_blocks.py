import pytest

from milstolpe.modules.content.models import Chapter, ChapterBlock, Film
from tests.fixtures.back_office import list_field_errors


@pytest.fixture
def find_block(find_row, chapter):
    return lambda order: find_row(ChapterBlock, chapter_id=chapter.id, order=order)


@pytest.fixture
def list_blocks_after_import(import_sample_course, fetch_bundle):
    """Import the course again, which must keep the edit, and list the first chapter's blocks."""

    async def list_blocks_after_import():
        await import_sample_course()
        return (await fetch_bundle())["chapters"][0]["blocks"]

    return list_blocks_after_import


@pytest.mark.parametrize("order", [1, 2, 3, 4])
async def test_unchanged_form_changes_nothing(editor_client, chapter, find_block, find_row, order):
    response = await editor_client.submit_form("blocks", await find_block(order))

    assert response.status_code == 303
    assert (await find_row(Chapter, id=chapter.id)).edited_at is None


async def test_edited_text_becomes_paragraphs(editor_client, find_block, list_blocks_after_import):
    await editor_client.submit_form("blocks", await find_block(1), body_en="Look.\r\n- Left")

    assert (await list_blocks_after_import())[0]["paragraphs"] == [
        {"text": "Look.", "isBullet": False},
        {"text": "Left", "isBullet": True},
    ]


async def test_new_block_comes_last(editor_client, chapter, list_blocks_after_import):
    await editor_client.submit_form(
        "blocks", chapter_id=str(chapter.id), type="gameRef", game="signs"
    )

    assert (await list_blocks_after_import())[4] == {"type": "gameRef", "game": "signs"}


@pytest.mark.parametrize(("order", "action"), [(2, "move-up"), (1, "move-down")])
async def test_block_moves_one_position(
    editor_client, find_block, list_blocks_after_import, order, action
):
    await editor_client.post(f"/blocks/{(await find_block(order)).id}/{action}")

    block_types = [block["type"] for block in await list_blocks_after_import()]
    assert block_types == ["imageSeries", "text", "exerciseRef", "gameRef"]


async def test_deleted_block_leaves_the_chapter(
    editor_client, find_block, list_blocks_after_import
):
    await editor_client.post(f"/blocks/{(await find_block(2)).id}/delete")

    block_types = [block["type"] for block in await list_blocks_after_import()]
    assert block_types == ["text", "exerciseRef", "gameRef"]


async def test_film_of_another_chapter_is_refused(editor_client, chapter, find_row):
    film = await find_row(Film)

    response = await editor_client.submit_form(
        "blocks", chapter_id=str(chapter.id), type="videoRef", film_id=str(film.id)
    )

    assert list_field_errors(response) == {"film_id": "Choose one that belongs to this chapter."}
