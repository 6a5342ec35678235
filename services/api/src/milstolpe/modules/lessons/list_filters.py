"""The conditions of slot lists: those that the caller asks for, and those that limit access."""

from datetime import timedelta
from functools import cache

from sqlalchemy import and_, bindparam, func
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import combine_local_time, get_now
from milstolpe.core.database import ColumnSelect
from milstolpe.core.models import inline_enum
from milstolpe.modules.auth.service import AUTHENTICATED_USER_ID, AUTHENTICATED_USER_STATEMENT
from milstolpe.modules.auth.tokens import TokenClaims
from milstolpe.modules.lessons import access
from milstolpe.modules.lessons.models import LessonSlot, SlotStatus
from milstolpe.modules.lessons.schemas import SlotQuery
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.schools.dependencies import CALLER_SCHOOL_ID, StaffCaller
from milstolpe.modules.users.models import Role, User

CALLER_CATEGORY = AUTHENTICATED_USER_STATEMENT.with_only_columns(
    User.active_category
).scalar_subquery()

# A condition that takes a value is keyed by the name of its bind parameter.
CONDITION_BY_FILTER_NAME = {
    "school_id": LessonSlot.school_id == bindparam("school_id"),
    "student_id": LessonSlot.student_id == bindparam("student_id"),
    "instructor_id": LessonSlot.instructor_id == bindparam("instructor_id"),
    "category": LessonSlot.category == bindparam("category"),
    "status": LessonSlot.status == bindparam("status"),
    "starts_from": LessonSlot.starts_at >= bindparam("starts_from"),
    "starts_before": LessonSlot.starts_at < bindparam("starts_before"),
    "open_after": and_(
        LessonSlot.status == inline_enum(SlotStatus.OPEN),
        LessonSlot.starts_at > bindparam("open_after"),
    ),
    "booked_until": and_(
        LessonSlot.status == inline_enum(SlotStatus.BOOKED),
        LessonSlot.starts_at <= bindparam("booked_until"),
    ),
    # These take `auth_session_id`, and match nothing once that auth session is revoked.
    "is_caller_lesson": LessonSlot.student_id == AUTHENTICATED_USER_ID,
    "is_at_caller_school": LessonSlot.school_id == CALLER_SCHOOL_ID,
    # Matches every category for a caller who has chosen none.
    "is_in_caller_category": (
        LessonSlot.category == func.coalesce(CALLER_CATEGORY, LessonSlot.category)
    ),
}

# The conditions that apply, keyed as in CONDITION_BY_FILTER_NAME, with their values or True.
SlotFilters = dict[str, object]


@cache
def apply_filters(statement: ColumnSelect, *filter_names: str) -> ColumnSelect:
    """Slot lists are the most frequent requests, so each combination is constructed only once."""
    return statement.where(*(CONDITION_BY_FILTER_NAME[name] for name in filter_names))


def build_query_filters(query: SlotQuery) -> SlotFilters:
    """These filters only narrow the slots that the caller may see."""
    filters: SlotFilters = {}
    if query.instructor_id:
        filters["instructor_id"] = query.instructor_id
    if query.category:
        filters["category"] = query.category
    if query.status:
        filters["status"] = query.status
    if query.needs_feedback:
        filters["booked_until"] = get_now()
    if query.from_date:
        filters["starts_from"] = combine_local_time(query.from_date)
    if query.to_date:
        filters["starts_before"] = combine_local_time(query.to_date + timedelta(days=1))
    return filters


def build_open_slot_filters(claims: TokenClaims, query: SlotQuery) -> SlotFilters:
    """Match nothing for a student without an active link."""
    filters = build_query_filters(query) | {"is_at_caller_school": True, "open_after": get_now()}
    if query.category is None and claims.role is Role.STUDENT:
        filters["is_in_caller_category"] = True
    return filters


def build_own_lesson_filters(query: SlotQuery) -> SlotFilters:
    return build_query_filters(query) | {"is_caller_lesson": True}


async def build_staff_filters(
    db_session: AsyncSession, *, staff: StaffCaller, query: SlotQuery
) -> SlotFilters:
    filters = build_query_filters(query) | {"school_id": staff.school_id}
    if query.student_id:
        student = await school_service.get_linked_student(
            db_session, school_id=staff.school_id, student_id=query.student_id
        )
        return filters | {"student_id": student.id}
    if query.all_instructors or query.instructor_id:
        access.check_schedule_access(staff, query.instructor_id)
        return filters
    return filters | {"instructor_id": staff.user.id}
