from sqlalchemy import select
from sqlalchemy.orm import selectinload
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response

from milstolpe.back_office.context import get_db_session
from milstolpe.back_office.pages.base import redirect_with_message
from milstolpe.modules.content.editing import lock_content, record_edit
from milstolpe.modules.content.models import Chapter


async def locate_block(request: Request) -> tuple[Chapter, int]:
    """Return the block's chapter, with its blocks loaded, and the block's index among them."""
    db_session = get_db_session(request)
    block_id = request.path_params["block_id"]
    await lock_content(db_session)
    chapter = await db_session.scalar(
        select(Chapter).where(Chapter.blocks.any(id=block_id)).options(selectinload(Chapter.blocks))
    )
    if chapter is None:
        raise HTTPException(404)
    return chapter, [block.id for block in chapter.blocks].index(block_id)


async def move_block(request: Request, *, offset: int) -> Response:
    chapter, index = await locate_block(request)
    blocks = list(chapter.blocks)
    moved_block = blocks.pop(index)
    blocks.insert(max(0, index + offset), moved_block)
    for order, block in enumerate(blocks, 1):
        block.order = order
    record_edit(chapter)
    path = f"/chapters/detail?pk={chapter.id}#block-{moved_block.id}"
    return redirect_with_message(request, path, "The block was moved.")


async def move_block_up(request: Request) -> Response:
    return await move_block(request, offset=-1)


async def move_block_down(request: Request) -> Response:
    return await move_block(request, offset=1)


async def delete_block(request: Request) -> Response:
    chapter, index = await locate_block(request)
    del chapter.blocks[index]
    record_edit(chapter)
    path = f"/chapters/detail?pk={chapter.id}"
    return redirect_with_message(request, path, "The block was deleted.")
