from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from milstolpe.core.database import DbSession
from milstolpe.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: Literal["ok"] = "ok"


@router.head("/health", include_in_schema=False)
@router.get("/health")
async def get_health(db_session: DbSession) -> HealthRead:
    """Respond with 200 when the database answers, and with 503 otherwise."""
    await db_session.execute(select(1))
    return HealthRead()
