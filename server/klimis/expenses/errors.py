from klimis.errors import InvalidInputError


class ExpenseDateFixedError(InvalidInputError):
    code = "expense_date_fixed"
    input_field = "date"
