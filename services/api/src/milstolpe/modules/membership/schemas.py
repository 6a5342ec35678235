from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from milstolpe.core.codes import EnteredCode
from milstolpe.core.enums import Category, Locale
from milstolpe.core.pagination import Page, PageQuery
from milstolpe.core.schemas import ApiModel, EmailAddress, SearchTerms
from milstolpe.modules.auth.schemas import NewPassword
from milstolpe.modules.schools.models import LinkStatus
from milstolpe.modules.schools.schemas import InstructorSummary
from milstolpe.modules.users.models import Role
from milstolpe.modules.users.schemas import DisplayName, Username


class SchoolLinkCreate(ApiModel):
    school_id: UUID


class StudentLinkQuery(PageQuery):
    status: LinkStatus | None = None
    q: SearchTerms = ""


class StudentLinkRead(ApiModel):
    """A link as the school's admin sees it."""

    id: UUID
    user_id: UUID
    school_id: UUID
    status: LinkStatus
    created_at: datetime
    display_name: str
    email: str
    active_category: Category | None


class StudentLinkPage(Page[StudentLinkRead]):
    pass


class StaffMemberRead(InstructorSummary):
    email: str


class StaffMemberPage(Page[StaffMemberRead]):
    pass


class InvitationCreate(ApiModel):
    email: EmailAddress
    role: Literal[Role.INSTRUCTOR, Role.SCHOOL_ADMIN] = Role.INSTRUCTOR


class InvitationRead(ApiModel):
    id: UUID
    email: str
    role: Role
    expires_at: datetime
    created_at: datetime


class InvitationPage(Page[InvitationRead]):
    pass


class InvitationCode(ApiModel):
    code: EnteredCode


class InvitationPreview(ApiModel):
    email: str
    role: Role
    school_name: str
    has_account: bool = Field(description="If true, accepting takes that account's password.")


class InvitationAcceptance(InvitationCode):
    """`displayName` and `username` are required for a new account, and ignored otherwise."""

    password: NewPassword
    display_name: DisplayName | None = None
    username: Username | None = None
    locale: Locale = Locale.SV
