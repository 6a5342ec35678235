from anyio import to_thread
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin import route

from milstolpe.back_office.context import get_db_session
from milstolpe.back_office.pages.base import Page, list_uploaded_files
from milstolpe.back_office.spreadsheets.limits import MAX_FILE_MEGABYTES, MAX_ROW_COUNT
from milstolpe.back_office.spreadsheets.service import TABLE_BY_NAME, import_file
from milstolpe.back_office.spreadsheets.tables import Cells, InvalidFileError, Problem, Table
from milstolpe.back_office.spreadsheets.writer import WRITER_BY_SUFFIX
from milstolpe.core.clock import get_today
from milstolpe.core.timeouts import extend_timeouts

CONTENT_TYPE_BY_SUFFIX = {
    ".csv": "text/csv",
    ".xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


def get_table(request: Request) -> Table:
    table = TABLE_BY_NAME.get(request.path_params["table_name"])
    if table is None:
        raise HTTPException(404)
    return table


async def build_download(request: Request, rows: list[Cells], *, name_ending: str) -> Response:
    table = get_table(request)
    suffix = f".{request.path_params['file_format']}"
    if suffix not in WRITER_BY_SUFFIX:
        raise HTTPException(404)
    return Response(
        await to_thread.run_sync(WRITER_BY_SUFFIX[suffix], table.columns, rows),
        media_type=CONTENT_TYPE_BY_SUFFIX[suffix],
        headers={"Content-Disposition": f"attachment; filename={table.name}-{name_ending}{suffix}"},
    )


class SpreadsheetPage(Page):
    menu_label = "Import and export"
    path = "/spreadsheets/{table_name}"
    route_name = "spreadsheets"

    @route("")
    async def index(self, request: Request) -> Response:
        return self.render_template(
            request,
            "pages/spreadsheets.html",
            table=get_table(request),
            max_file_megabytes=MAX_FILE_MEGABYTES,
            max_row_count=MAX_ROW_COUNT,
        )

    @route("/template.{file_format}")
    async def download_template(self, request: Request) -> Response:
        return await build_download(request, [], name_ending="template")

    @route("/export.{file_format}")
    async def download_export(self, request: Request) -> Response:
        db_session = get_db_session(request)
        await extend_timeouts(db_session)
        rows = await get_table(request).export_rows(db_session)
        return await build_download(request, rows, name_ending=get_today().isoformat())

    @route("/preview", methods=["POST"])
    async def preview_import(self, request: Request) -> Response:
        return await self.run_import(request, is_dry_run=True)

    @route("/import", methods=["POST"])
    async def apply_import(self, request: Request) -> Response:
        return await self.run_import(request, is_dry_run=False)

    async def run_import(self, request: Request, *, is_dry_run: bool) -> Response:
        """Return an HTML fragment. The page keeps the file, and sends it again after a preview."""
        uploads = await list_uploaded_files(request)
        try:
            if len(uploads) != 1:
                raise InvalidFileError(Problem("Choose one file."))
            report = await import_file(
                get_db_session(request),
                table=get_table(request),
                file_name=str(uploads[0].filename),
                stream=uploads[0].file,
                is_dry_run=is_dry_run,
            )
        except InvalidFileError as error:
            return self.render_template(
                request, "pages/import_problems.html", status_code=422, problems=error.problems
            )
        return self.render_template(
            request, "pages/import_report.html", report=report, is_dry_run=is_dry_run
        )
