from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from milstolpe.core.enums import Category, Locale
from milstolpe.core.schemas import ApiModel, EmailAddress
from milstolpe.modules.auth.schemas import Password
from milstolpe.modules.battles.schemas import BattleRead
from milstolpe.modules.grants.schemas import GrantRead
from milstolpe.modules.schools.schemas import SchoolLinkRead
from milstolpe.modules.users.models import Role
from milstolpe.modules.users.schemas import DisplayName, Username


class UserRead(ApiModel):
    id: UUID
    email: str
    display_name: str
    username: str
    role: Role
    active_category: Category | None
    locale: Locale
    open_slot_alerts_enabled: bool
    created_at: datetime


class AccountRead(UserRead):
    school_id: UUID | None = Field(description="The employer, or the school of `schoolLink`.")
    school_name: str | None
    school_link: SchoolLinkRead | None = Field(description="A student's pending or active link.")
    grants: list[GrantRead] = Field(description="Valid and expired, the latest `validUntil` first.")


class AccountUpdate(ApiModel):
    """An omitted or null field keeps its value."""

    display_name: DisplayName | None = None
    username: Username | None = None
    active_category: Category | None = None
    locale: Locale | None = None
    open_slot_alerts_enabled: bool | None = None
    email: EmailAddress | None = None
    password: Password | None = Field(
        default=None, description="The current password. Required when `email` changes."
    )


class AccountDeletion(ApiModel):
    password: Password


class AccountExport(ApiModel):
    exported_at: datetime
    account: AccountRead
    battles: list[BattleRead]
    records: dict[str, list[dict[str, Any]]] = Field(description="All other records, by kind.")
