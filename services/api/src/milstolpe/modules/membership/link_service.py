"""Changes to school links. Each one locks the student's user row first."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from milstolpe.core.errors import ConflictError, ErrorReason, NotFoundError
from milstolpe.core.models import inline_enum
from milstolpe.core.pagination import fetch_page
from milstolpe.core.search import match_search_terms
from milstolpe.core.throttle import RateLimit, count_attempt_in_transaction
from milstolpe.modules.lessons import cancellation_service
from milstolpe.modules.membership.schemas import StudentLinkPage, StudentLinkQuery
from milstolpe.modules.notifications import service as notification_service
from milstolpe.modules.notifications.models import NotificationKind
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.schools.dependencies import Caller, StaffCaller
from milstolpe.modules.schools.models import LinkStatus, SchoolLink
from milstolpe.modules.users import service as user_service
from milstolpe.modules.users.models import Role, User


class LinkNotPendingError(ConflictError):
    def __init__(self, link: SchoolLink) -> None:
        super().__init__(ErrorReason.LINK_NOT_PENDING, f"School link {link.id} is {link.status}")


def build_request_limit(student_id: UUID) -> RateLimit:
    return RateLimit(f"link-request:{student_id}", max_count=20, window=timedelta(hours=1))


async def list_links(
    db_session: AsyncSession, *, school_id: UUID, query: StudentLinkQuery
) -> StudentLinkPage:
    """Ended links are never listed: the school no longer sees those students."""
    statement = (
        select(*SchoolLink.__table__.columns, User.display_name, User.email, User.active_category)
        .join_from(SchoolLink, User)
        .where(
            SchoolLink.school_id == school_id,
            SchoolLink.status != inline_enum(LinkStatus.ENDED),
            match_search_terms(SchoolLink.search_text, query.q),
        )
    )
    if query.status is not None:
        statement = statement.where(SchoolLink.status == query.status)
    page = await fetch_page(
        db_session,
        statement,
        query=query,
        order_by=[SchoolLink.created_at, SchoolLink.id],
        descending=True,
    )
    return StudentLinkPage.model_validate(page)


async def lock_link(db_session: AsyncSession, *, link_id: UUID, caller: Caller) -> SchoolLink:
    """Raise NotFoundError unless `caller` is the link's student or an admin of its school."""
    is_accessible = (
        SchoolLink.school_id == caller.school_id
        if caller.user.role is Role.SCHOOL_ADMIN
        else SchoolLink.user_id == caller.user.id
    )
    student_ids = await db_session.scalars(
        select(SchoolLink.user_id).where(SchoolLink.id == link_id, is_accessible)
    )
    await user_service.lock_users(db_session, user_ids=student_ids.all())
    link = await db_session.scalar(
        select(SchoolLink)
        .options(joinedload(SchoolLink.school))
        .where(SchoolLink.id == link_id, is_accessible)
    )
    if link is None:
        raise NotFoundError("School link", link_id)
    return link


async def notify_student(
    db_session: AsyncSession, *, link: SchoolLink, kind: NotificationKind, actor: User
) -> None:
    await notification_service.notify_users(
        db_session,
        user_ids=[link.user_id],
        kind=kind,
        subject_id=link.id,
        actor_id=actor.id,
        school_name=link.school.name,
    )


async def end_locked_link(db_session: AsyncSession, *, link: SchoolLink, actor: User) -> None:
    """End the link and free the student's future lessons. Do nothing if it has already ended."""
    if link.status is LinkStatus.ENDED:
        return
    # Leaving the school is no way around the cancellation deadline.
    await cancellation_service.free_future_lessons(
        db_session, student_id=link.user_id, actor=actor, enforce_deadline=actor.id == link.user_id
    )
    was_pending = link.status is LinkStatus.PENDING
    link.status = LinkStatus.ENDED
    kind = NotificationKind.LINK_REJECTED if was_pending else NotificationKind.LINK_ENDED
    await notify_student(db_session, link=link, kind=kind, actor=actor)


async def request_link(db_session: AsyncSession, *, student: User, school_id: UUID) -> SchoolLink:
    """Create a pending link and end the previous one. A repeat returns the existing link."""
    await user_service.lock_users(db_session, user_ids=[student.id])
    current_link = await school_service.find_current_link(db_session, student_id=student.id)
    if current_link is not None and current_link.school_id == school_id:
        return current_link

    school = await school_service.get_member_school(db_session, school_id=school_id)
    await count_attempt_in_transaction(db_session, [build_request_limit(student.id)])
    if current_link is not None:
        await end_locked_link(db_session, link=current_link, actor=student)
    link = SchoolLink(user_id=student.id, school=school, status=LinkStatus.PENDING)
    db_session.add(link)
    await db_session.flush()

    staff_users = await school_service.list_staff(db_session, school_id=school_id)
    await notification_service.notify_users(
        db_session,
        user_ids=[user.id for user in staff_users if user.role is Role.SCHOOL_ADMIN],
        kind=NotificationKind.LINK_REQUESTED,
        subject_id=link.id,
        actor_id=student.id,
        school_name=school.name,
    )
    return link


async def approve_link(
    db_session: AsyncSession, *, link_id: UUID, admin: StaffCaller
) -> SchoolLink:
    link = await lock_link(db_session, link_id=link_id, caller=admin)
    if link.status is LinkStatus.ENDED:
        raise LinkNotPendingError(link)
    if link.status is LinkStatus.PENDING:
        link.status = LinkStatus.ACTIVE
        await notify_student(
            db_session, link=link, kind=NotificationKind.LINK_APPROVED, actor=admin.user
        )
    return link


async def reject_link(db_session: AsyncSession, *, link_id: UUID, admin: StaffCaller) -> SchoolLink:
    link = await lock_link(db_session, link_id=link_id, caller=admin)
    if link.status is LinkStatus.ACTIVE:
        raise LinkNotPendingError(link)
    await end_locked_link(db_session, link=link, actor=admin.user)
    return link


async def end_link(db_session: AsyncSession, *, link_id: UUID, caller: Caller) -> SchoolLink:
    link = await lock_link(db_session, link_id=link_id, caller=caller)
    await end_locked_link(db_session, link=link, actor=caller.user)
    return link
