"""Route parameters that identify the caller and their school with one SQL statement."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import and_, func

from milstolpe.core.database import DbSession
from milstolpe.core.models import inline_enum
from milstolpe.modules.auth.dependencies import CurrentClaims, RoleNotAllowedError
from milstolpe.modules.auth.service import AUTHENTICATED_USER_STATEMENT
from milstolpe.modules.auth.tokens import InvalidTokenError
from milstolpe.modules.schools.models import LinkStatus, SchoolLink, StaffMember
from milstolpe.modules.users.models import Role, User

SCHOOL_ID = func.coalesce(StaffMember.school_id, SchoolLink.school_id)
IS_ACTIVE_LINK = SchoolLink.status == inline_enum(LinkStatus.ACTIVE)

CALLER_STATEMENT = (
    AUTHENTICATED_USER_STATEMENT.outerjoin(StaffMember, StaffMember.user_id == User.id)
    .outerjoin(SchoolLink, and_(SchoolLink.user_id == User.id, IS_ACTIVE_LINK))
    .add_columns(SCHOOL_ID)
)

# `Caller.school_id` as a subquery. Also NULL if the auth session is revoked.
CALLER_SCHOOL_ID = CALLER_STATEMENT.with_only_columns(SCHOOL_ID).scalar_subquery()


@dataclass(frozen=True)
class Caller:
    """A user of any role. `school_id` is None for a student without an active link."""

    user: User
    school_id: UUID | None


@dataclass(frozen=True)
class StaffCaller(Caller):
    """An instructor or a school admin."""

    school_id: UUID

    @property
    def is_admin(self) -> bool:
        return self.user.role is Role.SCHOOL_ADMIN


def require_staff(caller: Caller) -> StaffCaller:
    if not caller.user.is_staff or caller.school_id is None:
        raise RoleNotAllowedError(caller.user.role)
    return StaffCaller(caller.user, caller.school_id)


async def get_current_caller(claims: CurrentClaims, db_session: DbSession) -> Caller:
    result = await db_session.execute(CALLER_STATEMENT, {"auth_session_id": claims.auth_session_id})
    row = result.one_or_none()
    if row is None:
        raise InvalidTokenError
    user, school_id = row
    return Caller(user, school_id)


CurrentCaller = Annotated[Caller, Depends(get_current_caller)]


async def get_current_staff(caller: CurrentCaller) -> StaffCaller:
    return require_staff(caller)


CurrentStaff = Annotated[StaffCaller, Depends(get_current_staff)]


async def get_current_admin(staff: CurrentStaff) -> StaffCaller:
    if not staff.is_admin:
        raise RoleNotAllowedError(staff.user.role)
    return staff


CurrentAdmin = Annotated[StaffCaller, Depends(get_current_admin)]
