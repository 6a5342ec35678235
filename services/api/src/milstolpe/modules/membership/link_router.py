from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from milstolpe.core.database import DbSession
from milstolpe.core.errors import describe_errors
from milstolpe.modules.auth.dependencies import CurrentStudent
from milstolpe.modules.membership import link_service
from milstolpe.modules.membership.schemas import (
    SchoolLinkCreate,
    StudentLinkPage,
    StudentLinkQuery,
)
from milstolpe.modules.schools.dependencies import CurrentAdmin, CurrentCaller
from milstolpe.modules.schools.schemas import SchoolLinkRead
from milstolpe.modules.schools.service import build_link_read

router = APIRouter()


@router.post("/school-links", status_code=201, responses=describe_errors(403, 404, 429))
async def create_school_link(
    body: SchoolLinkCreate, student: CurrentStudent, db_session: DbSession
) -> SchoolLinkRead:
    """Ask to join a school. This ends the caller's link to any other school."""
    link = await link_service.request_link(db_session, student=student, school_id=body.school_id)
    return build_link_read(link)


@router.get("/school-links", responses=describe_errors(403))
async def list_school_links(
    query: Annotated[StudentLinkQuery, Query()], admin: CurrentAdmin, db_session: DbSession
) -> StudentLinkPage:
    """List the school's pending and active links, newest first."""
    return await link_service.list_links(db_session, school_id=admin.school_id, query=query)


@router.post("/school-links/{link_id}/approve", responses=describe_errors(403, 404, 409))
async def approve_school_link(
    link_id: UUID, admin: CurrentAdmin, db_session: DbSession
) -> SchoolLinkRead:
    link = await link_service.approve_link(db_session, link_id=link_id, admin=admin)
    return build_link_read(link)


@router.post("/school-links/{link_id}/reject", responses=describe_errors(403, 404, 409))
async def reject_school_link(
    link_id: UUID, admin: CurrentAdmin, db_session: DbSession
) -> SchoolLinkRead:
    link = await link_service.reject_link(db_session, link_id=link_id, admin=admin)
    return build_link_read(link)


@router.post("/school-links/{link_id}/end", responses=describe_errors(403, 404))
async def end_school_link(
    link_id: UUID, caller: CurrentCaller, db_session: DbSession
) -> SchoolLinkRead:
    """End a link as its student or as an admin of its school, and free its future lessons."""
    link = await link_service.end_link(db_session, link_id=link_id, caller=caller)
    return build_link_read(link)
