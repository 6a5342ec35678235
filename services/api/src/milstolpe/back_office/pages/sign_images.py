import re
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin import route

from milstolpe.back_office.context import get_db_session
from milstolpe.back_office.inputs.validation import InvalidInputError, assign_values
from milstolpe.back_office.pages.base import Page, list_uploaded_files, redirect_with_message
from milstolpe.back_office.pages.uploads import prepare_uploads, store_files
from milstolpe.modules.content.editing import record_edit
from milstolpe.modules.content.models import RoadSign
from milstolpe.modules.media.course_uploads import SUFFIXES_BY_KIND
from milstolpe.modules.media.models import MediaKind

CODE_END_PATTERN = re.compile(r"[-_ .]")


async def find_signs(db_session: AsyncSession, file_names: Sequence[str]) -> list[RoadSign]:
    """Return the sign of each name, which starts with its code: `B1.svg` or `a1-1.png`."""
    sign_by_code = {sign.code.upper(): sign for sign in await db_session.scalars(select(RoadSign))}
    file_name_by_code: dict[str, str] = {}
    message_by_name = {}
    for name in file_names:
        code = CODE_END_PATTERN.split(name)[0].upper()
        if not name.lower().endswith(SUFFIXES_BY_KIND[MediaKind.IMAGE]):
            message_by_name[name] = "Use SVG, PNG, WebP or JPEG."
        elif code not in sign_by_code:
            message_by_name[name] = f"No sign has the code {code}."
        elif code in file_name_by_code:
            message_by_name[name] = f"{file_name_by_code[code]} is also for {code}. Choose one."
        else:
            file_name_by_code[code] = name
    if message_by_name:
        raise InvalidInputError(message_by_name)
    return [sign_by_code[code] for code in file_name_by_code]


class SignImagePage(Page):
    menu_label = "Replace sign pictures"
    path = "/sign-images"
    route_name = "sign-images"

    @route("")
    async def index(self, request: Request) -> Response:
        return self.render_template(request, "pages/sign_images.html")

    @route("", methods=["POST"])
    async def replace_images(self, request: Request) -> Response:
        uploads = await list_uploaded_files(request)
        try:
            file_names = [str(upload.filename) for upload in uploads]
            signs = await find_signs(get_db_session(request), file_names)
            files = await prepare_uploads(uploads)
        except InvalidInputError as error:
            return self.render_template(
                request, "pages/sign_images.html", status_code=422, errors=error.message_by_field
            )
        path_by_name = await store_files(request, files)
        for sign, file in zip(signs, files, strict=True):
            if assign_values(sign, {"image_path": path_by_name[file.name]}):
                record_edit(sign)
        return redirect_with_message(request, "/signs/list", f"Pictures replaced: {len(signs)}.")
