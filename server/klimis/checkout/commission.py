"""A line's commission, without I/O. The app runs the same cases: `commission-cases.json`."""

import math
from dataclasses import dataclass
from decimal import Decimal

from klimis.money import calculate_percentage
from klimis.transactions.models import TransactionLine


@dataclass(frozen=True)
class CommissionRate:
    """Rupiah per unit if `amount_per_unit` is set, and otherwise `percent` of the net amount."""

    percent: Decimal = Decimal(0)
    amount_per_unit: int | None = None

    def calculate_amount(self, *, qty: int, net_amount: int) -> int:
        if self.amount_per_unit is not None:
            return self.amount_per_unit * qty
        return calculate_percentage(net_amount, self.percent)


def set_commission(line: TransactionLine, rate: CommissionRate) -> None:
    line.commission_pct = rate.percent
    line.commission_per_unit = rate.amount_per_unit
    line.commission_amount = rate.calculate_amount(qty=line.qty, net_amount=line.net_amount)


def set_commission_amount(line: TransactionLine, amount: int) -> None:
    line.commission_pct = Decimal(0)
    # Rounded up, since the constraint `commission_is_in_range` bounds `amount` by this rate.
    line.commission_per_unit = math.ceil(amount / line.qty)
    line.commission_amount = amount
