from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.pagination import Page, PageQuery
from klimis.payroll import payment, service, team_drafts
from klimis.payroll.details import build_payslip_detail
from klimis.payroll.models import Payslip, PayslipStatus
from klimis.payroll.payslip_schemas import (
    PayPeriod,
    PayslipAdjustmentCreate,
    PayslipAdjustmentRead,
    PayslipCreate,
    PayslipDetailRead,
    PayslipPayment,
    PayslipRead,
    PayslipUpdate,
    TeamDraftsRead,
)
from klimis.roles import ADMIN_ONLY, ANY_ROLE

router = APIRouter(prefix="/payslips")


@router.get("")
def list_payslips(
    page: PageQuery,
    database: Database,
    staff: UUID | None = None,
    status: PayslipStatus | None = None,
) -> Page[PayslipRead]:
    with database.begin_read(ANY_ROLE) as context:
        return service.list_payslips(context, staff_id=staff, status=status, page=page)


@router.post(
    "", status_code=HTTPStatus.CREATED, responses=build_duplicate_response_spec(PayslipDetailRead)
)
def create_payslip(
    body: PayslipCreate, response: Response, database: Database
) -> PayslipDetailRead:
    with database.begin_write(ADMIN_ONLY) as context:
        payslip, is_created = service.create_draft(context, values=body)
        response.status_code = get_creation_status(is_created)
        return build_payslip_detail(context, payslip)


@router.post("/batch")
def create_team_payslips(body: PayPeriod, database: Database) -> TeamDraftsRead:
    """Draft a payslip for each person who has earnings and no draft."""
    with database.begin_read(ADMIN_ONLY) as context:
        earner_ids = team_drafts.find_earner_ids(context, values=body)
    with database.begin_write(ADMIN_ONLY) as context:
        return team_drafts.create_team_drafts(context, values=body, earner_ids=earner_ids)


@router.get("/{payslip_id}")
def get_payslip(payslip_id: UUID, database: Database) -> PayslipDetailRead:
    with database.begin_read(ANY_ROLE) as context:
        return build_payslip_detail(context, context.get_record(Payslip, payslip_id))


@router.patch("/{payslip_id}")
def update_payslip(payslip_id: UUID, body: PayslipUpdate, database: Database) -> PayslipDetailRead:
    with database.begin_write(ADMIN_ONLY) as context:
        draft = service.update_draft(context, payslip_id=payslip_id, values=body)
        return build_payslip_detail(context, draft)


@router.delete("/{payslip_id}")
def delete_payslip(payslip_id: UUID, database: Database) -> PayslipRead:
    with database.begin_write(ADMIN_ONLY) as context:
        return PayslipRead.model_validate(service.delete_draft(context, payslip_id=payslip_id))


@router.post("/{payslip_id}/pay")
def pay_payslip(payslip_id: UUID, body: PayslipPayment, database: Database) -> PayslipDetailRead:
    with database.begin_write(ADMIN_ONLY) as context:
        payslip = payment.pay_payslip(context, payslip_id=payslip_id, values=body)
        return build_payslip_detail(context, payslip)


@router.post(
    "/{payslip_id}/adjustments",
    status_code=HTTPStatus.CREATED,
    responses=build_duplicate_response_spec(PayslipAdjustmentRead),
)
def add_payslip_adjustment(
    payslip_id: UUID, body: PayslipAdjustmentCreate, response: Response, database: Database
) -> PayslipAdjustmentRead:
    with database.begin_write(ADMIN_ONLY) as context:
        adjustment, is_created = service.add_adjustment(context, payslip_id=payslip_id, values=body)
        response.status_code = get_creation_status(is_created)
        return PayslipAdjustmentRead.model_validate(adjustment)


@router.delete("/{payslip_id}/adjustments/{adjustment_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_payslip_adjustment(payslip_id: UUID, adjustment_id: UUID, database: Database) -> None:
    with database.begin_write(ADMIN_ONLY) as context:
        service.remove_adjustment(context, payslip_id=payslip_id, adjustment_id=adjustment_id)
