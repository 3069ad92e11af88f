from uuid import UUID

from klimis.branches.errors import BranchArchivedError
from klimis.branches.models import Branch
from klimis.database.context import RequestContext


def get_active_branch(context: RequestContext, *, branch_id: UUID) -> Branch:
    """Return the branch, if the caller has it and it is not archived."""
    branch = context.get_record(Branch, branch_id)
    context.caller.require_branch(branch.id)
    if branch.archived:
        raise BranchArchivedError
    return branch
