from fastapi import APIRouter

from milstolpe.core.errors import describe_errors
from milstolpe.modules.lessons import booking_router, schedule_router

router = APIRouter(tags=["lessons"], responses=describe_errors(403, 404))
router.include_router(booking_router.router)
router.include_router(schedule_router.router)
