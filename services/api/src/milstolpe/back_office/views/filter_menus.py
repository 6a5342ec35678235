"""The drop-down filters above a list. Each option links to the list with that filter."""

from collections.abc import Sequence
from dataclasses import dataclass

from starlette.requests import Request
from starlette_admin import BaseField
from starlette_admin.filters import FilterGroup, FilterRule
from starlette_admin.helpers import list_url

from milstolpe.back_office.views.fields import ChoiceField, ChoiceFilter


@dataclass(frozen=True)
class FilterOption:
    label: str
    url: str
    is_selected: bool


@dataclass(frozen=True)
class FilterMenu:
    label: str | None
    options: list[FilterOption]


def build_filter_menus(
    request: Request, columns: Sequence[BaseField], filters: FilterGroup
) -> list[FilterMenu]:
    active_values = {
        rule.field: rule.value for rule in filters.rules if isinstance(rule, FilterRule)
    }

    def build_option(field: ChoiceField, value: str, label: str) -> FilterOption:
        values = active_values | {field.name: value}
        rules = [f"{name}__{ChoiceFilter.name}={text}" for name, text in values.items() if text]
        url = list_url(request, filter=" AND ".join(rules) or None, page=None)
        return FilterOption(label, url, is_selected=active_values.get(field.name, "") == value)

    def build_menu(field: ChoiceField) -> FilterMenu:
        choices = [("", f"{field.label}: all"), *field.list_choices(request)]
        options = [build_option(field, str(value), label) for value, label in choices]
        return FilterMenu(field.label, options)

    return [build_menu(field) for field in columns if isinstance(field, ChoiceField)]
