from datetime import datetime
from uuid import UUID

from milstolpe.core.enums import Category
from milstolpe.core.pagination import Page, PageQuery
from milstolpe.core.schemas import ApiModel, SearchTerms
from milstolpe.modules.schools.models import LinkStatus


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
