from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from milstolpe.core.codes import EnteredCode
from milstolpe.core.enums import Category
from milstolpe.core.idempotency import ClientId
from milstolpe.core.pagination import Page, PageQuery
from milstolpe.core.schemas import ApiModel, CalendarDate, Instant, SearchTerms, Text


class AccessCodeStatus(StrEnum):
    UNUSED = auto()
    REDEEMED = auto()
    EXPIRED = auto()
    REVOKED = auto()


class GrantRead(ApiModel):
    """A grant as its holder sees it. `validUntil` is the last day of access, Stockholm time."""

    id: UUID
    category: Category
    issued_by_school_id: UUID
    valid_until: date
    redeemed_at: datetime | None


class AccessCodeRead(GrantRead):
    """A grant as the issuing school sees it."""

    code: str
    status: AccessCodeStatus
    buyer_note: str
    user_id: UUID | None
    redeemed_by_name: str | None
    created_at: datetime


class AccessCodePage(Page[AccessCodeRead]):
    pass


class AccessCodeQuery(PageQuery):
    status: AccessCodeStatus | None = None
    q: SearchTerms = Field(default="", description="Matches code, buyer note or redeemer.")
    created_at: Instant | None = Field(default=None, description="Selects one batch.")


class AccessCodeBatchCreate(ApiModel):
    category: Category
    valid_until: CalendarDate
    code_count: int = Field(default=1, ge=1, le=200)
    buyer_note: Annotated[Text, Field(max_length=200)] = ""
    client_id: ClientId = None


class RedeemRequest(ApiModel):
    code: EnteredCode
