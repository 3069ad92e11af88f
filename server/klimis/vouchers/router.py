from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.pagination import Page, PageQuery
from klimis.roles import ADMIN_ONLY, ADMIN_OR_CASHIER
from klimis.vouchers import service
from klimis.vouchers.schemas import VoucherCreate, VoucherRead, VoucherUpdate

router = APIRouter(prefix="/vouchers", tags=["vouchers"])


@router.get("")
def list_vouchers(page: PageQuery, database: Database) -> Page[VoucherRead]:
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        return service.list_vouchers(context, page=page)


@router.post(
    "", status_code=HTTPStatus.CREATED, responses=build_duplicate_response_spec(VoucherRead)
)
def create_voucher(body: VoucherCreate, response: Response, database: Database) -> VoucherRead:
    with database.begin_write(ADMIN_ONLY) as context:
        voucher, is_created = service.create_voucher(context, values=body)
        response.status_code = get_creation_status(is_created)
        return VoucherRead.model_validate(voucher)


@router.get("/{voucher_id}")
def get_voucher(voucher_id: UUID, database: Database) -> VoucherRead:
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        return VoucherRead.model_validate(service.get_voucher(context, voucher_id=voucher_id))


@router.patch("/{voucher_id}")
def update_voucher(voucher_id: UUID, body: VoucherUpdate, database: Database) -> VoucherRead:
    with database.begin_write(ADMIN_ONLY) as context:
        voucher = service.update_voucher(context, voucher_id=voucher_id, values=body)
        return VoucherRead.model_validate(voucher)


@router.delete("/{voucher_id}")
def delete_voucher(voucher_id: UUID, database: Database) -> VoucherRead:
    with database.begin_write(ADMIN_ONLY) as context:
        return VoucherRead.model_validate(service.delete_voucher(context, voucher_id=voucher_id))
