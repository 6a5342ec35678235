from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.modules.account.schemas import AccountRead, AccountUpdate, UserRead
from milstolpe.modules.grants import service as grant_service
from milstolpe.modules.grants.schemas import GrantRead
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.users import service as user_service
from milstolpe.modules.users.models import User


async def get_account(db_session: AsyncSession, *, user: User) -> AccountRead:
    if user.is_staff:
        link = None
        school = await school_service.find_staff_school(db_session, user_id=user.id)
    else:
        link = await school_service.find_current_link(db_session, student_id=user.id)
        school = link.school if link else None
    grants = await grant_service.list_user_grants(db_session, user_id=user.id)
    return AccountRead(
        **dict(UserRead.model_validate(user)),
        school_id=school.id if school else None,
        school_name=school.name if school else None,
        school_link=school_service.build_link_read(link) if link else None,
        grants=[GrantRead.model_validate(grant) for grant in grants],
    )


async def update_account(db_session: AsyncSession, *, user: User, changes: AccountUpdate) -> None:
    """The caller must have confirmed `changes.password` if the e-mail address changes."""
    if changes.email or changes.username:
        await user_service.save_identifiers(
            db_session,
            user=user,
            email=changes.email or user.email,
            username=changes.username or user.username,
        )
    user.display_name = changes.display_name or user.display_name
    user.active_category = changes.active_category or user.active_category
    user.locale = changes.locale or user.locale
    if changes.open_slot_alerts_enabled is not None:
        user.open_slot_alerts_enabled = changes.open_slot_alerts_enabled
