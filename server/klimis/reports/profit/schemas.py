from datetime import date
from uuid import UUID

from pydantic import Field

from klimis.expenses.models import ExpenseCategory
from klimis.expenses.schemas import ExpenseRead
from klimis.schemas import ApiModel


class ProfitLines(ApiModel):
    sales_total: int = Field(description="Net of discounts and refunds.")
    team_pay_total: int
    product_cost_total: int
    expense_total: int
    fee_total: int
    profit: int


class BranchProfitRead(ProfitLines):
    branch_id: UUID
    name: str


class SalesAndFeesRead(ApiModel):
    sales_total: int = 0
    discount_total: int = 0
    refund_total: int = 0
    qris_total: int = 0
    sales_tax: int = 0
    qris_fee: int = 0


class StaffPayRead(ApiModel):
    staff_id: UUID
    name: str
    commission: int = 0
    base_pay: int = 0
    allowance: int = 0
    top_up: int = 0
    adjustments: int = 0
    total: int


class ProductCostRead(ApiModel):
    service_id: UUID
    name: str
    qty: int = 0
    sales_total: int = 0
    cost_total: int = 0
    has_cost: bool = Field(description="Whether the product's next sale would store a cost.")


class CategoryExpensesRead(ApiModel):
    category: ExpenseCategory
    amount: int


class ProfitRead(ProfitLines):
    """`branches` and `shared` add up to each line, and so does the line's own list."""

    from_date: date
    to_date: date
    branches: list[BranchProfitRead]
    shared: ProfitLines = Field(description="What belongs to no branch. All 0 for one branch.")
    sales_and_fees: SalesAndFeesRead
    team_pay: list[StaffPayRead]
    product_costs: list[ProductCostRead]
    expenses: list[CategoryExpensesRead]
    suspected_wages: list[ExpenseRead] = Field(
        description="Drawer expenses that look like wages. They count until they are recategorized."
    )
