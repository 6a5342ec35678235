from jinja2.filters import do_filesizeformat
from sqlalchemy import Select, select
from starlette.requests import Request
from starlette_admin import StringField

from milstolpe.back_office.labels import format_instant
from milstolpe.back_office.views import fields
from milstolpe.back_office.views.base import TableView, create_section
from milstolpe.modules.media.models import MediaAsset, MediaKind


def get_size_text(_request: Request, asset: MediaAsset) -> str:
    return do_filesizeformat(asset.byte_size)


def get_creation_text(_request: Request, asset: MediaAsset) -> str:
    return format_instant(asset.created_at)


COLUMNS = (
    fields.MediaField("path", "Preview"),
    fields.TitleColumn("name", "Name"),
    fields.create_choice_field("kind", "Kind", MediaKind),
    fields.TextColumn("byte_size", "Size", getter=get_size_text),
    fields.TextColumn("duration_sec", "Seconds"),
    fields.TextColumn("created_at", "Added", getter=get_creation_text),
)

SECTIONS = (
    create_section(
        "File",
        (fields.MediaField("path", "Preview"),),
        (
            StringField("byte_size", "Size", getter=get_size_text),
            StringField("created_at", "Added", getter=get_creation_text),
        ),
    ),
)


class MediaView(TableView[MediaAsset]):
    """Course media only. Users' photos are private."""

    row_model = MediaAsset
    key = "media"
    menu_label = "Media"
    icon = "fa-solid fa-photo-film"
    description = "Pictures, films and recordings. Attach them in an item’s form or a spreadsheet."
    empty_hint = "Upload pictures, films and recordings here or in an item’s form."
    header_links = (("Upload files", "fa-solid fa-upload", "/uploads"),)
    columns = COLUMNS
    sections = SECTIONS
    title_column = "name"
    search_columns = ("name", "path")
    fields_default_sort = (("created_at", True),)

    def can_create(self, request: Request) -> bool:
        return False

    def can_edit(self, request: Request) -> bool:
        return False

    def get_list_query(self, request: Request) -> Select[MediaAsset]:
        return select(MediaAsset).where(MediaAsset.owner_id.is_(None))

    async def find_by_pk(self, request: Request, pk: object) -> MediaAsset | None:
        asset = await super().find_by_pk(request, pk)
        return asset if asset and asset.owner_id is None else None
