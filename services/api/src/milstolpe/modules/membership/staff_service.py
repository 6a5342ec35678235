"""Adding and removing staff. Both change the user's role, so both revoke the user's tokens."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.errors import ConflictError, ErrorReason
from milstolpe.modules.auth import service as auth_service
from milstolpe.modules.lessons import cancellation_service
from milstolpe.modules.membership import link_service
from milstolpe.modules.notifications import service as notification_service
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.schools.dependencies import StaffCaller
from milstolpe.modules.schools.models import StaffMember
from milstolpe.modules.users import service as user_service
from milstolpe.modules.users.models import Role, User


async def add_staff_member(
    db_session: AsyncSession, *, user: User, school_id: UUID, role: Role
) -> None:
    """Convert a student account. Raise ConflictError if the user already works at a school."""
    await user_service.lock_users(db_session, user_ids=[user.id])
    if await school_service.find_staff_school(db_session, user_id=user.id) is not None:
        raise ConflictError(ErrorReason.ALREADY_STAFF, f"User {user.id} already works at a school")
    link = await school_service.find_current_link(db_session, student_id=user.id)
    if link is not None:
        await link_service.end_locked_link(db_session, link=link, actor=user)
    user.role = role
    db_session.add(StaffMember(user_id=user.id, school_id=school_id))
    await auth_service.revoke_all_auth_sessions(db_session, user_id=user.id)


async def end_employment(db_session: AsyncSession, *, user: User, actor: User) -> None:
    """Cancel the future lessons and leave a student account. The caller holds the user's lock."""
    await cancellation_service.clear_future_schedule(db_session, instructor_id=user.id, actor=actor)
    await db_session.execute(delete(StaffMember).where(StaffMember.user_id == user.id))
    await notification_service.delete_school_notifications(db_session, user_id=user.id)
    user.role = Role.STUDENT
    await auth_service.revoke_all_auth_sessions(db_session, user_id=user.id)


async def remove_staff_member(
    db_session: AsyncSession, *, user_id: UUID, admin: StaffCaller
) -> None:
    """The acting admin always remains, so that the school keeps at least one."""
    if user_id == admin.user.id:
        raise ConflictError(ErrorReason.CANNOT_REMOVE_SELF, "An admin cannot remove themselves")
    await user_service.lock_users(db_session, user_ids=[user_id, admin.user.id])
    # Read again under the lock: two admins can try to remove each other simultaneously.
    actor = await school_service.get_staff_user(
        db_session, school_id=admin.school_id, user_id=admin.user.id
    )
    user = await school_service.get_staff_user(
        db_session, school_id=admin.school_id, user_id=user_id
    )
    await end_employment(db_session, user=user, actor=actor)
