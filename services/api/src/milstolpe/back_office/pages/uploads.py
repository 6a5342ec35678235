from collections.abc import Sequence

from anyio import to_thread
from starlette.datastructures import UploadFile
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette_admin import route

from milstolpe.back_office.context import get_db_session, get_media_directory
from milstolpe.back_office.inputs.validation import InvalidInputError
from milstolpe.back_office.pages.base import Page, list_uploaded_files, redirect_with_message
from milstolpe.modules.media.course_uploads import InvalidUploadError, prepare_upload
from milstolpe.modules.media.service import CourseFile, store_course_files


async def prepare_uploads(uploads: Sequence[UploadFile]) -> list[CourseFile]:
    """Raise InvalidInputError with a message for each refused file, by its name."""
    if not uploads:
        raise InvalidInputError({"Files": "Choose at least one file."})
    files = []
    message_by_name = {}
    for upload in uploads:
        name = str(upload.filename)
        try:
            files.append(await to_thread.run_sync(prepare_upload, name, await upload.read()))
        except InvalidUploadError as error:
            message_by_name[name] = str(error)
    if message_by_name:
        raise InvalidInputError(message_by_name)
    return files


async def store_files(request: Request, files: Sequence[CourseFile]) -> dict[str, str]:
    return await store_course_files(
        get_db_session(request), files=files, media_directory=get_media_directory(request)
    )


class UploadPage(Page):
    menu_label = "Upload files"
    path = "/uploads"
    route_name = "uploads"

    @route("")
    async def index(self, request: Request) -> Response:
        return self.render_template(request, "pages/uploads.html")

    @route("", methods=["POST"])
    async def upload_files(self, request: Request) -> Response:
        try:
            files = await prepare_uploads(await list_uploaded_files(request))
        except InvalidInputError as error:
            return self.render_template(
                request, "pages/uploads.html", status_code=422, errors=error.message_by_field
            )
        await store_files(request, files)
        return redirect_with_message(request, "/media/list", f"Files uploaded: {len(files)}.")

    @route("/attachment", methods=["POST"])
    async def upload_attachment(self, request: Request) -> Response:
        """Store the file of a form's media field, and return it as that field's option."""
        try:
            file, *_ = await prepare_uploads(await list_uploaded_files(request))
        except InvalidInputError as error:
            return JSONResponse({"message": str(error)}, 422)
        path_by_name = await store_files(request, [file])
        return JSONResponse({"id": path_by_name[file.name], "text": file.name})
