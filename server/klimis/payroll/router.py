from fastapi import APIRouter

from klimis.payroll import advance_router, payslip_router, staff_pay_router

router = APIRouter(tags=["payroll"])
router.include_router(staff_pay_router.router)
router.include_router(advance_router.router)
router.include_router(payslip_router.router)
