from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from milstolpe.core.database import AppDatabase, DbSession
from milstolpe.core.errors import ErrorReason, ForbiddenError, describe_errors
from milstolpe.modules.auth.dependencies import get_current_user
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.schools.dependencies import CurrentAdmin
from milstolpe.modules.schools.schemas import SchoolDetail, SchoolPage, SchoolQuery, SchoolUpdate

router = APIRouter(tags=["schools"])


@router.get("/schools")
async def list_schools(query: Annotated[SchoolQuery, Query()], database: AppDatabase) -> SchoolPage:
    """Search member schools by name and town, in Swedish alphabetical order."""
    return await school_service.list_member_schools(database.reader, query=query)


@router.get(
    "/schools/{school_id}", dependencies=[Depends(get_current_user)], responses=describe_errors(404)
)
async def get_school(school_id: UUID, db_session: DbSession) -> SchoolDetail:
    return await school_service.get_school_detail(db_session, school_id=school_id)


@router.patch("/schools/{school_id}", responses=describe_errors(403))
async def update_school(
    school_id: UUID, body: SchoolUpdate, admin: CurrentAdmin, db_session: DbSession
) -> SchoolDetail:
    if school_id != admin.school_id:
        raise ForbiddenError(ErrorReason.FORBIDDEN, f"The caller is no admin of school {school_id}")
    await school_service.update_school(db_session, school_id=school_id, changes=body)
    return await school_service.get_school_detail(db_session, school_id=school_id)
