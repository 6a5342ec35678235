"""Fields with the back office's templates. Their rules are in `back_office.inputs`."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import cast
from uuid import UUID

from sqlalchemy import ColumnElement, false
from starlette.requests import Request
from starlette_admin import (
    BaseField,
    CollectionField,
    EnumField,
    IntegerField,
    ListField,
    StringField,
    TextAreaField,
)
from starlette_admin.contrib.sqla import ModelView
from starlette_admin.fields import NumberField
from starlette_admin.filters import BaseFilter, FilterApplyContext, FilterDataType

from milstolpe.back_office.context import get_chapter_choices
from milstolpe.back_office.labels import list_choices
from milstolpe.core.enums import Category, Locale
from milstolpe.core.models import Base
from milstolpe.modules.content.statements import contains_category
from milstolpe.modules.media.models import MediaKind

LANGUAGE_BY_LOCALE = {Locale.SV: "Swedish", Locale.EN: "English"}

FieldRow = tuple[BaseField, ...]


class ChoiceFilter(BaseFilter):
    name = "is"
    label = "is"
    data_type = FilterDataType.ENUM

    def apply(self, ctx: FilterApplyContext) -> ColumnElement[bool]:
        view, request = cast(ModelView, ctx.view), cast(Request, ctx.request)
        field = next(
            field
            for field in view.fields
            if isinstance(field, ChoiceField) and field.name == ctx.field_name
        )
        for value, _label in field.list_choices(request):
            if str(value) == ctx.value:
                return field.match_value(view.model, value)
        return false()


@dataclass
class ChoiceField(EnumField):
    """As a list column, it gets a filter above the table."""

    list_template: str = "fields/text.html"

    def __post_init__(self) -> None:
        self.filters = [ChoiceFilter]
        super().__post_init__()

    def list_choices(self, request: Request) -> Sequence[tuple[object, str]]:
        return cast(Sequence[tuple[object, str]], self.choices)

    def match_value(self, model: type[Base], value: object) -> ColumnElement[bool]:
        return model.__table__.c[self.name] == value


@dataclass
class BadgeField(ChoiceField):
    list_template: str = "fields/badge.html"
    detail_template: str = "fields/badge.html"


@dataclass
class ChapterField(ChoiceField):
    name: str = "chapter_id"
    label: str | None = "Chapter"

    def __post_init__(self) -> None:
        self.choices_loader = get_chapter_choices
        self.default = lambda request: request.query_params.get("chapter_id")
        super().__post_init__()

    def list_choices(self, request: Request) -> Sequence[tuple[object, str]]:
        return get_chapter_choices(request)

    def match_value(self, model: type[Base], value: object) -> ColumnElement[bool]:
        return super().match_value(model, UUID(str(value)))

    async def serialize_value(self, request: Request, value: object) -> object:
        return await super().serialize_value(request, str(value))


@dataclass
class CategoriesField(ChoiceField):
    name: str = "categories"
    multiple: bool = True
    select2: bool | None = False
    list_template: str = "fields/category_tags.html"
    detail_template: str = "fields/categories.html"
    form_template: str = "fields/checkboxes.html"

    def __post_init__(self) -> None:
        self.choices = list_choices(Category)
        super().__post_init__()

    def match_value(self, model: type[Base], value: object) -> ColumnElement[bool]:
        return contains_category(getattr(model, self.name), Category(str(value)))


@dataclass
class TextColumn(StringField):
    list_template: str = "fields/text.html"


@dataclass
class TitleColumn(StringField):
    """Links to the row's detail page."""

    list_template: str = "fields/title.html"


@dataclass
class HiddenField(StringField):
    input_type: str = "hidden"


@dataclass
class DecimalNumberField(NumberField):
    step: str | int | None = "any"


@dataclass
class LookupField(BaseField):
    """An id or a media path, chosen by searching `source` through `routes.lookups`."""

    source: str = ""
    form_template: str = "fields/lookup.html"


@dataclass
class MediaField(LookupField):
    """The path of a course file of the kind `source`, with a preview and an upload button."""

    source: str = MediaKind.IMAGE
    list_template: str = "fields/thumbnail.html"
    detail_template: str = "fields/media.html"


def create_choice_field(name: str, label: str, enum_class: type[StrEnum]) -> ChoiceField:
    return ChoiceField(name, label, choices=list_choices(enum_class), required=True)


def create_access_column() -> BadgeField:
    return BadgeField("is_free", "Access", choices=[(True, "Free"), (False, "Paid")])


def create_text_row(name: str, label: str, *, line_count: int = 1) -> FieldRow:
    """Return the Swedish and the English field for the columns `<name>_sv` and `<name>_en`."""
    return tuple(
        StringField(f"{name}_{locale}", f"{label} ({language})")
        if line_count == 1
        else TextAreaField(f"{name}_{locale}", f"{label} ({language})", rows=line_count)
        for locale, language in LANGUAGE_BY_LOCALE.items()
    )


def create_recording_row() -> FieldRow:
    return tuple(
        MediaField(f"audio_path_{locale}", f"Recording ({language})", source=MediaKind.AUDIO)
        for locale, language in LANGUAGE_BY_LOCALE.items()
    )


def create_order_field() -> IntegerField:
    return IntegerField("order", "Order", help_text="Lower numbers come first.")


def create_source_row() -> FieldRow:
    help_text = "The statute, such as 1998:1276 3 kap. 18 §, or another basis."
    return (StringField("source", "Source", help_text=help_text),)


def create_list_field(name: str, label: str, *fields: BaseField) -> ListField:
    """Return a list to which the editor adds items that consist of `fields`."""
    item_field = CollectionField(name, fields)
    item_field.form_template = "fields/list_item.html"
    list_field = ListField(item_field)
    list_field.label = label
    list_field.detail_template = "fields/list_table.html"
    return list_field
