"""What all content items share: review, retirement and protection from the course import."""

from collections.abc import Sequence
from typing import TypeVar

from starlette.requests import Request
from starlette_admin import ActionSelection, action, flash, row_action
from starlette_admin.exceptions import ActionFailed

from milstolpe.back_office.context import get_current_editor, get_db_session
from milstolpe.back_office.inputs.validation import assign_values
from milstolpe.back_office.labels import get_label, list_choices
from milstolpe.back_office.views.base import TableView, Values
from milstolpe.back_office.views.fields import BadgeField
from milstolpe.modules.content import editing
from milstolpe.modules.content.enums import ReviewStatus
from milstolpe.modules.content.models import ContentItem

ItemT = TypeVar("ItemT", bound=ContentItem)

RETIREMENT_NOTICE = (
    "Retired content leaves the app, and a chapter takes its questions with it. "
    "Past results are kept, and you can publish it again."
)


def confirm_action(request: Request, outcome: str, items: Sequence[ContentItem]) -> None:
    if not items:
        raise ActionFailed("A newer version has replaced this item. Reload the page.")
    flash(
        request, f"{outcome}." if len(items) == 1 else f"{outcome}: {len(items)} items.", "success"
    )


def review_items(request: Request, items: Sequence[ContentItem], status: ReviewStatus) -> None:
    for item in items:
        editing.record_review(item, status=status, reviewer_name=get_current_editor(request).name)
    confirm_action(request, get_label(status), items)


def set_items_retired(request: Request, items: Sequence[ContentItem], *, is_retired: bool) -> None:
    for item in items:
        editing.set_retired(item, is_retired=is_retired)
    confirm_action(request, "Retired" if is_retired else "Published", items)


class ContentView(TableView[ItemT]):
    detail_template = "views/content_detail.html"
    actions = ("approve", "request_changes", "retire", "publish")
    row_actions = ("edit", *actions)

    def __init__(self) -> None:
        self.columns = [
            *self.columns,
            BadgeField("review_status", "Review", choices=list_choices(ReviewStatus)),
            BadgeField("is_retired", "Status", choices=[(False, "Published"), (True, "Retired")]),
        ]
        super().__init__()

    async def save_row(self, request: Request, row: ItemT | None, values: Values) -> ItemT:
        item = row or self.row_model()
        if assign_values(item, values):
            editing.record_edit(item)
        get_db_session(request).add(item)
        return item

    async def is_row_action_allowed_for_obj(self, request: Request, name: str, obj: ItemT) -> bool:
        is_allowed_by_action = {
            "approve": obj.review_status is not ReviewStatus.APPROVED,
            "request_changes": obj.review_status is not ReviewStatus.CHANGES_REQUESTED,
            "retire": not obj.is_retired,
            "publish": obj.is_retired,
        }
        return is_allowed_by_action.get(name, True)

    @action(
        "approve", "Approve", "Approve the selected items in your name?", submit_btn_text="Approve"
    )
    async def approve_selection(self, request: Request, selection: ActionSelection) -> None:
        review_items(request, await selection.rows(), ReviewStatus.APPROVED)

    @action("request_changes", "Request changes")
    async def request_selection_changes(self, request: Request, selection: ActionSelection) -> None:
        review_items(request, await selection.rows(), ReviewStatus.CHANGES_REQUESTED)

    @action("retire", "Retire", RETIREMENT_NOTICE, submit_btn_text="Retire")
    async def retire_selection(self, request: Request, selection: ActionSelection) -> None:
        set_items_retired(request, await selection.rows(), is_retired=True)

    @action("publish", "Publish", "Show the selected items in the app?", submit_btn_text="Publish")
    async def publish_selection(self, request: Request, selection: ActionSelection) -> None:
        set_items_retired(request, await selection.rows(), is_retired=False)

    @row_action("approve", "Approve", icon_class="fa-solid fa-check", exclude_from_list=True)
    async def approve_item(self, request: Request, pk: str) -> None:
        review_items(request, await self.find_by_pks(request, [pk]), ReviewStatus.APPROVED)

    @row_action("request_changes", "Request changes", exclude_from_list=True)
    async def request_item_changes(self, request: Request, pk: str) -> None:
        review_items(request, await self.find_by_pks(request, [pk]), ReviewStatus.CHANGES_REQUESTED)

    @row_action(
        "retire", "Retire", RETIREMENT_NOTICE, submit_btn_text="Retire", exclude_from_list=True
    )
    async def retire_item(self, request: Request, pk: str) -> None:
        set_items_retired(request, await self.find_by_pks(request, [pk]), is_retired=True)

    @row_action("publish", "Publish", exclude_from_list=True)
    async def publish_item(self, request: Request, pk: str) -> None:
        set_items_retired(request, await self.find_by_pks(request, [pk]), is_retired=False)
