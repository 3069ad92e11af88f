from dataclasses import dataclass

from klimis.errors import ConflictError, InvalidInputError, NotFoundError


class SaleVoidedError(ConflictError):
    code = "sale_voided"


class SaleLineNotFoundError(NotFoundError):
    code = "sale_line_not_found"


class CorrectionIdTakenError(ConflictError):
    code = "correction_id_taken"


class CorrectionUnchangedError(InvalidInputError):
    code = "correction_unchanged"


class SaleHasNoTipError(InvalidInputError):
    code = "sale_has_no_tip"
    input_field = "tipBarberId"


@dataclass
class RefundExceedsQuantityError(InvalidInputError):
    code = "refund_exceeds_quantity"

    service_name: str
    refundable_qty: int


class PayingShiftBranchError(InvalidInputError):
    code = "paying_shift_in_other_branch"
    input_field = "shiftId"


class VoidedWithRestockError(ConflictError):
    code = "voided_with_restock"


class VoidedWithoutRestockError(ConflictError):
    code = "voided_without_restock"
