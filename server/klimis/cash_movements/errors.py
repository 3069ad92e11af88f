from klimis.errors import InvalidInputError


class CashDirectionMismatchError(InvalidInputError):
    code = "cash_direction_mismatch"
    input_field = "category"


class CashRecipientRequiredError(InvalidInputError):
    code = "cash_recipient_required"
    input_field = "staffId"
