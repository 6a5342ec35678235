from sqlalchemy import ColumnElement, func, select
from starlette.requests import Request
from starlette_admin import StringField, TextAreaField, flash, row_action
from starlette_admin.exceptions import ActionFailed

from milstolpe.back_office.context import get_db_session
from milstolpe.back_office.inputs.schools import SchoolInput
from milstolpe.back_office.views import fields
from milstolpe.back_office.views.base import TableView, Values, create_section
from milstolpe.core.clock import get_now
from milstolpe.core.search import match_search_terms
from milstolpe.modules.membership.models import StaffInvitation
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.schools.models import LinkStatus, School, SchoolLink

COLUMNS = (
    fields.TitleColumn("name", "Name"),
    fields.TextColumn("town", "Town"),
    fields.TextColumn("phone", "Phone"),
    fields.TextColumn("email", "E-mail"),
    fields.BadgeField("is_member", "Membership", choices=[(True, "Member"), (False, "Ended")]),
)

SECTIONS = (
    create_section(
        "Contact details",
        (StringField("name", "Name"),),
        (StringField("address", "Address"), StringField("town", "Town")),
        (StringField("phone", "Phone", input_type="tel"), StringField("email", "E-mail")),
        (TextAreaField("opening_hours", "Opening hours", rows=3),),
    ),
)


class SchoolView(TableView[School]):
    row_model = School
    input_model = SchoolInput
    key = "schools"
    menu_label = "Schools"
    display_name = "school"
    icon = "fa-solid fa-school"
    description = "Students can find and join the schools that are members."
    empty_hint = "Create one, or import the member register from a spreadsheet."
    header_links = (("Import and export", "fa-solid fa-table", "/spreadsheets/schools"),)
    columns = COLUMNS
    sections = SECTIONS
    title_column = "name"
    fields_default_sort = ("name",)
    sortable_field_mapping = {"name": School.sort_key}  # noqa: RUF012
    detail_template = "views/school_detail.html"
    row_actions = ("edit", "end_membership", "resume_membership")

    def get_search_query(self, request: Request, term: str) -> ColumnElement[bool]:
        return match_search_terms(School.search_text, term)

    async def load_related_rows(self, request: Request, row: School) -> Values:
        db_session = get_db_session(request)
        invitations = await db_session.execute(
            select(StaffInvitation, StaffInvitation.expires_at <= get_now())
            .where(StaffInvitation.school_id == row.id)
            .order_by(StaffInvitation.created_at)
        )
        student_count = await db_session.scalar(
            select(func.count(SchoolLink.id)).filter_by(school_id=row.id, status=LinkStatus.ACTIVE)
        )
        return {
            "staff": await school_service.list_staff(db_session, school_id=row.id),
            "invitations": invitations.all(),
            "student_count": student_count,
        }

    async def is_row_action_allowed_for_obj(self, request: Request, name: str, obj: School) -> bool:
        return name != ("resume_membership" if obj.is_member else "end_membership")

    async def set_membership(self, request: Request, pk: str, *, is_member: bool) -> None:
        school = await self.find_by_pk(request, pk)
        if school is None:
            raise ActionFailed("The school was not found.")
        school.is_member = is_member
        outcome = "is a member again" if is_member else "is no longer a member"
        flash(request, f"{school.name} {outcome}.", "success")

    @row_action(
        "end_membership",
        "End membership",
        "The school leaves the app’s search and can issue no codes. "
        "Access that it has sold lasts until it expires.",
        submit_btn_text="End membership",
        submit_btn_class="btn btn-danger",
        exclude_from_list=True,
    )
    async def end_membership(self, request: Request, pk: str) -> None:
        await self.set_membership(request, pk, is_member=False)

    @row_action("resume_membership", "Resume membership", exclude_from_list=True)
    async def resume_membership(self, request: Request, pk: str) -> None:
        await self.set_membership(request, pk, is_member=True)
