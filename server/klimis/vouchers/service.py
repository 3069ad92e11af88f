from uuid import UUID

from sqlalchemy import exists, select

from klimis.database.context import RequestContext
from klimis.errors import NotFoundError
from klimis.limits import MAX_PERCENT
from klimis.pagination import Page, PageRequest, fetch_page
from klimis.vouchers.errors import (
    VoucherAmountFractionalError,
    VoucherCodeTakenError,
    VoucherDatesReversedError,
    VoucherPercentTooHighError,
)
from klimis.vouchers.models import Voucher, VoucherKind
from klimis.vouchers.schemas import VoucherCreate, VoucherRead, VoucherUpdate


def require_unused_code(context: RequestContext, *, code: str) -> None:
    if context.session.scalar(select(exists().where(Voucher.code == code, ~Voucher.deleted))):
        raise VoucherCodeTakenError(voucher_code=code)


def validate_terms(voucher: Voucher) -> None:
    """Check the rules that span two fields, of which an update may carry only one."""
    if voucher.kind is VoucherKind.PERCENT and voucher.value > MAX_PERCENT:
        raise VoucherPercentTooHighError
    if voucher.kind is VoucherKind.AMOUNT and voucher.value != int(voucher.value):
        raise VoucherAmountFractionalError
    if voucher.valid_to < voucher.valid_from:
        raise VoucherDatesReversedError


def get_voucher(context: RequestContext, *, voucher_id: UUID) -> Voucher:
    voucher = context.get_record(Voucher, voucher_id)
    if voucher.deleted:
        raise NotFoundError
    return voucher


def list_vouchers(context: RequestContext, *, page: PageRequest) -> Page[VoucherRead]:
    return fetch_page(
        context.session,
        select(Voucher).where(~Voucher.deleted),
        page=page,
        schema=VoucherRead,
        sort_columns=[Voucher.code],
    )


def create_voucher(context: RequestContext, *, values: VoucherCreate) -> tuple[Voucher, bool]:
    """Return the voucher with `values.id`, and whether this call created it."""
    if stored_voucher := context.find_record(Voucher, values.id):
        return stored_voucher, False

    voucher = Voucher(business_id=context.business_id, **values.model_dump())
    validate_terms(voucher)
    require_unused_code(context, code=voucher.code)
    context.session.add(voucher)
    context.session.flush()
    return voucher, True


def update_voucher(context: RequestContext, *, voucher_id: UUID, values: VoucherUpdate) -> Voucher:
    voucher = get_voucher(context, voucher_id=voucher_id)
    if "code" in values.model_fields_set and values.code != voucher.code:
        require_unused_code(context, code=values.code)
    voucher.apply_changes(values.model_dump(exclude_unset=True))
    validate_terms(voucher)
    context.session.flush()
    return voucher


def delete_voucher(context: RequestContext, *, voucher_id: UUID) -> Voucher:
    """Turn the voucher into a tombstone, which frees its code. Past sales keep their own copy."""
    voucher = get_voucher(context, voucher_id=voucher_id)
    voucher.deleted = True
    context.session.flush()
    return voucher
