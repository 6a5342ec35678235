from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import get_now
from milstolpe.core.codes import generate_code, hash_code
from milstolpe.core.database import Database
from milstolpe.core.enums import Locale
from milstolpe.core.errors import (
    ConflictError,
    ErrorReason,
    FieldReason,
    InvalidFieldError,
    NotFoundError,
    UnprocessableError,
)
from milstolpe.core.mail import enqueue_mail
from milstolpe.core.pagination import PageQuery, fetch_page
from milstolpe.core.settings import Settings
from milstolpe.modules.auth import password_service
from milstolpe.modules.auth import service as auth_service
from milstolpe.modules.auth.passwords import PasswordHasher
from milstolpe.modules.membership import staff_service
from milstolpe.modules.membership.mail_templates import INVITATION_MAIL
from milstolpe.modules.membership.models import StaffInvitation
from milstolpe.modules.membership.schemas import (
    InvitationAcceptance,
    InvitationPage,
    InvitationPreview,
)
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.users import service as user_service
from milstolpe.modules.users.models import Role, User
from milstolpe.modules.users.schemas import UserCreate

INVITATION_LIFETIME = timedelta(days=14)


class InvalidInvitationError(UnprocessableError):
    def __init__(self) -> None:
        super().__init__(ErrorReason.INVALID_INVITATION, "code is unknown, expired or used")


async def send_invitation(
    db_session: AsyncSession, *, school_id: UUID, email: str, role: Role, locale: Locale
) -> StaffInvitation:
    """E-mail a code that replaces the school's earlier invitation to `email`, if there is one."""
    school = await school_service.get_school(db_session, school_id=school_id)
    staff_users = await school_service.list_staff(db_session, school_id=school_id)
    if any(user.email == email for user in staff_users):
        raise ConflictError(ErrorReason.ALREADY_STAFF, "email belongs to the school's staff")

    code = generate_code()
    expires_at = get_now() + INVITATION_LIFETIME
    values = {"role": role, "code_hash": hash_code(code), "expires_at": expires_at}
    invitations = await db_session.scalars(
        insert(StaffInvitation)
        .values(school_id=school_id, email=email, **values)
        .on_conflict_do_update(index_elements=["school_id", "email"], set_=values)
        .returning(StaffInvitation),
        execution_options={"populate_existing": True},
    )
    enqueue_mail(
        db_session,
        recipient=email,
        template=INVITATION_MAIL[locale],
        school_name=school.name,
        code=code,
        lifetime_days=INVITATION_LIFETIME.days,
    )
    return invitations.one()


async def list_invitations(
    db_session: AsyncSession, *, school_id: UUID, query: PageQuery
) -> InvitationPage:
    page = await fetch_page(
        db_session,
        select(StaffInvitation.__table__).where(StaffInvitation.school_id == school_id),
        query=query,
        order_by=[StaffInvitation.created_at, StaffInvitation.id],
        descending=True,
    )
    return InvitationPage.model_validate(page)


async def lock_invitation(
    db_session: AsyncSession, *, school_id: UUID, invitation_id: UUID
) -> StaffInvitation:
    invitation = await db_session.get(StaffInvitation, invitation_id, with_for_update=True)
    if invitation is None or invitation.school_id != school_id:
        raise NotFoundError("Invitation", invitation_id)
    return invitation


async def get_invitation_by_code(db_session: AsyncSession, *, code: str) -> StaffInvitation:
    invitation = await db_session.scalar(
        select(StaffInvitation).where(
            StaffInvitation.code_hash == hash_code(code), StaffInvitation.expires_at > get_now()
        )
    )
    if invitation is None:
        raise InvalidInvitationError
    return invitation


async def preview_invitation(db_session: AsyncSession, *, code: str) -> InvitationPreview:
    invitation = await get_invitation_by_code(db_session, code=code)
    school = await school_service.get_school(db_session, school_id=invitation.school_id)
    user = await user_service.find_user_by_email(db_session, email=invitation.email)
    return InvitationPreview(
        email=invitation.email,
        role=invitation.role,
        school_name=school.name,
        has_account=user is not None,
    )


def build_invitee_profile(email: str, acceptance: InvitationAcceptance) -> UserCreate:
    if acceptance.display_name is None or acceptance.username is None:
        field = "displayName" if acceptance.display_name is None else "username"
        raise InvalidFieldError(field, FieldReason.REQUIRED, f"A new account requires {field}")
    return UserCreate(
        email=email,
        display_name=acceptance.display_name,
        username=acceptance.username,
        locale=acceptance.locale,
    )


async def consume_invitation(
    db_session: AsyncSession, *, invitation: StaffInvitation, user: User, settings: Settings
) -> str:
    """Return the new staff member's token. Fail if the code is no longer the current one."""
    await staff_service.add_staff_member(
        db_session, user=user, school_id=invitation.school_id, role=invitation.role
    )
    deleted_id = await db_session.scalar(
        delete(StaffInvitation)
        .where(StaffInvitation.code_hash == invitation.code_hash)
        .returning(StaffInvitation.id)
    )
    if deleted_id is None:
        raise InvalidInvitationError
    return await auth_service.issue_token(db_session, user=user, settings=settings)


async def accept_invitation(
    database: Database,
    *,
    acceptance: InvitationAcceptance,
    hasher: PasswordHasher,
    settings: Settings,
) -> str:
    """Add the invited address's account, or a new one, to the staff. Return its token."""
    async with database.begin_transaction() as db_session:
        invitation = await get_invitation_by_code(db_session, code=acceptance.code)
        existing_user = await user_service.find_user_by_email(db_session, email=invitation.email)

    if existing_user is not None:
        await password_service.confirm_password(
            database, user=existing_user, password=acceptance.password, hasher=hasher
        )
        async with database.begin_transaction() as db_session:
            await user_service.lock_users(db_session, user_ids=[existing_user.id])
            user = await db_session.get(User, existing_user.id)
            if user is None:
                raise InvalidInvitationError
            # The password can have been reset while it was verified.
            if user.password_hash != existing_user.password_hash:
                raise password_service.WrongPasswordError
            return await consume_invitation(
                db_session, invitation=invitation, user=user, settings=settings
            )

    profile = build_invitee_profile(invitation.email, acceptance)
    password_hash = await hasher.hash_password(acceptance.password)
    async with database.begin_transaction() as db_session:
        user = await user_service.create_student(
            db_session, profile=profile, password_hash=password_hash
        )
        return await consume_invitation(
            db_session, invitation=invitation, user=user, settings=settings
        )
