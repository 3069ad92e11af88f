from uuid import UUID

from fastapi import APIRouter

from klimis.accounts import staff_changes
from klimis.administration import branches, catalog, customer_merge
from klimis.branches.schemas import BranchRead, BranchUpdate
from klimis.catalog.schemas import ServiceRead
from klimis.catalog.serialization import serialize_service
from klimis.customers.schemas import CustomerMerge, CustomerRead
from klimis.http.dependencies import Database
from klimis.roles import ADMIN_ONLY
from klimis.staff.schemas import StaffRead, StaffUpdate, serialize_staff

router = APIRouter()


@router.patch("/branches/{branch_id}", tags=["branches"])
def update_branch(branch_id: UUID, body: BranchUpdate, database: Database) -> BranchRead:
    with database.begin_write(ADMIN_ONLY) as context:
        branch = branches.update_branch(context, branch_id=branch_id, values=body)
        return BranchRead.model_validate(branch)


@router.post("/customers/{customer_id}/merge", tags=["customers"])
def merge_customers(customer_id: UUID, body: CustomerMerge, database: Database) -> CustomerRead:
    """Move the duplicate's points and visits to this customer, and return the survivor."""
    with database.begin_write(ADMIN_ONLY) as context:
        survivor = customer_merge.merge_customers(
            context, customer_id=customer_id, duplicate_id=body.duplicate_id
        )
        return CustomerRead.model_validate(survivor)


@router.delete("/services/{service_id}", tags=["services"])
def delete_service(service_id: UUID, database: Database) -> ServiceRead:
    """`archived` is true if the service appears in a sale and was archived instead."""
    with database.begin_write(ADMIN_ONLY) as context:
        return serialize_service(context, catalog.delete_service(context, service_id=service_id))


@router.patch("/staff/{staff_id}", tags=["staff"])
def update_staff(staff_id: UUID, body: StaffUpdate, database: Database) -> StaffRead:
    with database.begin_write(ADMIN_ONLY) as context:
        staff = staff_changes.update_staff(context, staff_id=staff_id, values=body)
        return serialize_staff(staff, context.caller.role)
