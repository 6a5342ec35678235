from fastapi import APIRouter

from milstolpe.modules.membership import link_router, staff_router

router = APIRouter(tags=["membership"])
router.include_router(link_router.router)
router.include_router(staff_router.router)
