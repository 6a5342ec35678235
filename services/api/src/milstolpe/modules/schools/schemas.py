from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from milstolpe.core.pagination import Page, PageQuery
from milstolpe.core.schemas import ApiModel, EmailAddress, SearchTerms, Text, TextLine
from milstolpe.modules.schools.models import LinkStatus
from milstolpe.modules.users.models import Role

PhoneNumber = Annotated[Text, Field(max_length=30, pattern=r"^\+?([ ()-]*[0-9]){5,}$")]
OpeningHours = Annotated[Text, Field(max_length=500)]


class SchoolQuery(PageQuery):
    q: SearchTerms = ""


class SchoolSummary(ApiModel):
    id: UUID
    name: str
    town: str
    address: str


class SchoolPage(Page[SchoolSummary]):
    pass


class InstructorSummary(ApiModel):
    id: UUID
    display_name: str
    role: Role


class SchoolRead(SchoolSummary):
    phone: str
    email: str
    opening_hours: str
    is_member: bool


class SchoolDetail(SchoolRead):
    instructors: list[InstructorSummary]


class SchoolUpdate(ApiModel):
    """An omitted or null field keeps its value."""

    name: TextLine | None = None
    town: TextLine | None = None
    address: TextLine | None = None
    phone: PhoneNumber | None = None
    email: EmailAddress | None = None
    opening_hours: OpeningHours | None = None


class SchoolLinkRead(ApiModel):
    id: UUID
    user_id: UUID
    school_id: UUID
    status: LinkStatus
    created_at: datetime
    school_name: str
    school_phone: str
