from klimis.errors import ConflictError, InvalidInputError


class LastAdminError(ConflictError):
    code = "last_admin"


class StaffBranchRequiredError(InvalidInputError):
    code = "staff_branch_required"
    input_field = "branchIds"
