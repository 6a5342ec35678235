from datetime import timedelta

from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import get_now
from milstolpe.core.throttle import RateLimit, count_attempt_in_transaction
from milstolpe.core.timeouts import extend_timeouts
from milstolpe.modules.account import service as account_service
from milstolpe.modules.account.export_sections import EXPORT_SECTIONS
from milstolpe.modules.account.schemas import AccountExport
from milstolpe.modules.battles.query_service import export_battles
from milstolpe.modules.users.models import User


async def export_account(db_session: AsyncSession, *, user: User) -> AccountExport:
    limit = RateLimit(f"export:{user.id}", max_count=30, window=timedelta(hours=1))
    await count_attempt_in_transaction(db_session, [limit])
    await extend_timeouts(db_session)

    records = {}
    for section in EXPORT_SECTIONS:
        result = await db_session.execute(section.select_rows(user.id))
        field_names = list(map(to_camel, result.keys()))
        records[section.name] = [dict(zip(field_names, row, strict=True)) for row in result]
    return AccountExport(
        exported_at=get_now(),
        account=await account_service.get_account(db_session, user=user),
        battles=await export_battles(db_session, user_id=user.id),
        records=records,
    )
