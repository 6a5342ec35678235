"""Selects and authorises the student whose training records a request concerns."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from milstolpe.core.database import DbSession
from milstolpe.core.enums import Category, Locale
from milstolpe.core.errors import ErrorReason, UnprocessableError
from milstolpe.modules.auth.dependencies import RoleNotAllowedError
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.schools.dependencies import CurrentCaller, require_staff
from milstolpe.modules.users.models import User

StudentIdParameter = Annotated[
    UUID | None,
    Query(alias="studentId", description="Required of staff: a student with an active link."),
]


async def get_target_student(
    caller: CurrentCaller, db_session: DbSession, student_id: StudentIdParameter = None
) -> User:
    if student_id is not None and student_id != caller.user.id:
        return await school_service.get_linked_student(
            db_session, school_id=require_staff(caller).school_id, student_id=student_id
        )
    if caller.user.is_staff:
        raise RoleNotAllowedError(caller.user.role)
    return caller.user


# The calling student, or the student whom staff name with `?studentId=`.
TargetStudent = Annotated[User, Depends(get_target_student)]


@dataclass(frozen=True)
class TrainingScope:
    student_id: UUID
    category: Category
    locale: Locale


async def get_training_scope(
    caller: CurrentCaller,
    student: TargetStudent,
    category: Annotated[Category | None, Query(description="Default: the active one.")] = None,
    locale: Annotated[Locale | None, Query(description="Default: the caller's.")] = None,
) -> TrainingScope:
    return TrainingScope(
        student_id=student.id,
        category=category or require_active_category(student),
        locale=locale or caller.user.locale,
    )


RequestedScope = Annotated[TrainingScope, Depends(get_training_scope)]


def require_active_category(student: User) -> Category:
    if student.active_category is None:
        raise UnprocessableError(
            ErrorReason.CATEGORY_REQUIRED, f"Student {student.id} has no activeCategory"
        )
    return student.active_category
