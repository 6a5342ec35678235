from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from textwrap import shorten
from typing import ClassVar, Generic, TypeVar, cast
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, Select, Text, and_, func, or_, true
from sqlalchemy.exc import IntegrityError
from starlette.requests import Request
from starlette_admin import BaseField, FieldsetWidget, RequestAction, RowActionsPosition
from starlette_admin.contrib.sqla import ModelView
from starlette_admin.exceptions import FormValidationError
from starlette_admin.filters import FilterGroup, FilterRegistry
from starlette_admin.widgets import normalize_widget

from milstolpe.back_office.context import get_db_session
from milstolpe.back_office.inputs.media_paths import check_media_paths
from milstolpe.back_office.inputs.validation import (
    InvalidInputError,
    assign_values,
    normalize_input,
    parse_input,
)
from milstolpe.back_office.views.fields import ChoiceField, FieldRow, MediaField
from milstolpe.back_office.views.filter_menus import FilterMenu, build_filter_menus
from milstolpe.core.models import Base

RowT = TypeVar("RowT", bound=Base)
Values = dict[str, object]
FormErrors = dict[str | int, object]

MAX_OFFSET = 10_000_000
# A title is part of a confirmation message, which must fit in a cookie.
MAX_TITLE_LENGTH = 160


@dataclass
class Section(FieldsetWidget):
    """A card of the form and of the detail page.

    With `variants`, it is shown only while the view's `variant_field` has one of those values.
    """

    template: ClassVar[str] = "fields/section.html"
    rows: Sequence[FieldRow] = ()
    variants: Sequence[str] = ()
    hint: str = ""


def create_section(
    title: str, *rows: FieldRow, variants: Sequence[str] = (), hint: str = ""
) -> Section:
    children = [normalize_widget(tuple(field.name for field in row)) for row in rows]
    return Section(legend=title, children=children, rows=rows, variants=variants, hint=hint)


def parse_id(text: object) -> UUID | None:
    try:
        return UUID(str(text))
    except ValueError:
        return None


def nest_errors(message_by_path: Mapping[str, str]) -> FormErrors:
    """Turn `{"steps.0.sv": message}` into `{"steps": {0: {"sv": message}}}`."""
    errors: FormErrors = {}
    for path, message in message_by_path.items():
        *parent_keys, key = [int(part) if part.isdigit() else part for part in path.split(".")]
        parent = errors
        for parent_key in parent_keys:
            parent = cast(FormErrors, parent.setdefault(parent_key, {}))
        parent[key] = message
    return errors


class TableView(ModelView, Generic[RowT]):
    """Lists `columns`, edits `sections` and validates with `input_model`. Deletes nothing."""

    row_model: type[RowT]
    input_model: type[BaseModel]
    columns: Sequence[BaseField] = ()
    sections: Sequence[Section] = ()
    variant_field: str | None = None
    title_column = "title_sv"
    search_columns: Sequence[str] = ("title_sv", "title_en")
    description = ""
    empty_hint = "Create one, or load the shipped course with “milstolpe import-content”."
    # The label, the icon and the path of each link in the list's header.
    header_links: Sequence[tuple[str, str, str]] = ()

    list_template = "views/list.html"
    detail_template = "views/detail.html"
    create_template = edit_template = "views/form.html"
    exporters = ()
    importers = ()
    actions: Sequence[str] = ()
    row_actions: Sequence[str] = ("edit",)
    row_actions_position = RowActionsPosition.AFTER_COLUMNS
    page_size = 25
    page_size_options = (25, 50, 100)

    def __init__(self) -> None:
        form_fields = [field for section in self.sections for row in section.rows for field in row]
        for field in form_fields:
            field.exclude_from_list = True
        for field in self.columns:
            field.exclude_from_detail = field.exclude_from_create = field.exclude_from_edit = True
        self.fields = [*form_fields, *self.columns]
        self.form_layout = self.sections
        self.sortable_fields = [
            field.name for field in self.columns if not isinstance(field, ChoiceField | MediaField)
        ]
        super().__init__(self.row_model)

    def can_delete(self, request: Request) -> bool:
        return False

    async def repr(self, obj: RowT, request: Request) -> str:
        return shorten(getattr(obj, self.title_column), MAX_TITLE_LENGTH, placeholder="…")

    def get_filter_registry(self) -> FilterRegistry:
        """Allow only the filters that fields declare themselves."""
        return FilterRegistry()

    def build_filter_menus(self, request: Request, filters: FilterGroup) -> list[FilterMenu]:
        return build_filter_menus(request, self.columns, filters)

    def get_count_query(self, request: Request) -> Select[int]:
        list_query = self.get_list_query(request)
        return list_query.with_only_columns(func.count(), maintain_column_froms=True)

    def get_search_query(self, request: Request, term: str) -> ColumnElement[bool]:
        """Match rows that have every word of `term` in one of `search_columns`."""
        columns = [getattr(self.model, name).cast(Text) for name in self.search_columns]
        word_matches = [
            or_(*(column.icontains(word, autoescape=True) for column in columns))
            for word in term.split()
        ]
        return and_(true(), *word_matches)

    async def find_all(
        self,
        request: Request,
        skip: int = 0,
        limit: int = 100,
        q: str | None = None,
        sorts: Sequence[tuple[str, str]] | None = None,
        filters: FilterGroup | None = None,
    ) -> Sequence[RowT]:
        """Sort last by id, so that no row repeats or is skipped between pages."""
        stable_sorts = [*(sorts or ()), ("id", "asc")]
        return await super().find_all(
            request, min(skip, MAX_OFFSET), limit, q, stable_sorts, filters
        )

    async def find_by_pk(self, request: Request, pk: object) -> RowT | None:
        row_id = parse_id(pk)
        return await get_db_session(request).get(self.row_model, row_id) if row_id else None

    async def find_by_pks(self, request: Request, pks: list[str]) -> Sequence[RowT]:
        return await super().find_by_pks(request, list(filter(parse_id, pks)))

    async def serialize(
        self,
        obj: RowT,
        request: Request,
        include_relationships: bool = True,
        include_select2: bool = False,
    ) -> Values:
        values = await super().serialize(obj, request, include_relationships, include_select2)
        if request.state.action is RequestAction.DETAIL:
            values["related"] = await self.load_related_rows(request, obj)
        return values

    async def load_related_rows(self, request: Request, row: RowT) -> Values:
        """Return what `detail_template` reads from `obj.related`."""
        return {}

    async def create(self, request: Request, data: Values) -> RowT:
        return await self.submit_form(request, None, data)

    async def edit(self, request: Request, pk: object, data: Values) -> RowT:
        return await self.submit_form(request, await self.find_by_pk(request, pk), data)

    async def submit_form(self, request: Request, row: RowT | None, data: Values) -> RowT:
        try:
            values = parse_input(self.get_input_model(data), normalize_input(data)).model_dump()
            await check_media_paths(get_db_session(request), values)
            async with get_db_session(request).begin_nested():
                return await self.save_row(request, row, values)
        except InvalidInputError as error:
            raise FormValidationError(nest_errors(error.message_by_field)) from error
        except IntegrityError as error:
            message = "It refers to a chapter that does not exist."
            raise FormValidationError({"form": message}) from error

    def get_input_model(self, data: Values) -> type[BaseModel]:
        return self.input_model

    async def save_row(self, request: Request, row: RowT | None, values: Values) -> RowT:
        """Store `values` in `row`, or in a new row. May raise InvalidInputError."""
        row = row or self.row_model()
        assign_values(row, values)
        get_db_session(request).add(row)
        return row
