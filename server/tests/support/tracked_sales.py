"""A model of a sale that computes what it is worth from its facts, without the server's code."""

from collections import Counter
from dataclasses import dataclass, field

PRICE = 47_500
# By barber index: the service's rate, and an override.
COMMISSION_PERCENTS = (35, 45)
POINTS_PER_AMOUNT = 10_000


def divide_half_up(dividend, divisor):
    return (2 * dividend + divisor) // (2 * divisor)


@dataclass
class TrackedRefund:
    record: dict
    qty: int
    drawer_amount: int


@dataclass
class TrackedSale:
    record: dict
    qty: int
    total: int
    tip: int
    method: str
    split_cash_amount: int
    barber_index: int
    tip_barber_index: int
    customer_index: int | None
    refunds: list[TrackedRefund] = field(default_factory=list)
    is_void: bool = False

    @property
    def refunded_qty(self):
        return sum(refund.qty for refund in self.refunds)

    @property
    def drawer_amount(self):
        return self.total + self.tip if self.method == "cash" else self.split_cash_amount

    @property
    def net_total(self):
        return self.subtract_refunds(self.total)

    @property
    def net_points(self):
        return self.subtract_refunds(self.total // POINTS_PER_AMOUNT)

    @property
    def earnings(self):
        """By barber index."""
        commission = divide_half_up(self.total * COMMISSION_PERCENTS[self.barber_index], 100)
        earnings = Counter({self.barber_index: self.subtract_refunds(commission)})
        earnings[self.tip_barber_index] += self.tip
        return earnings

    def subtract_refunds(self, amount):
        return amount - divide_half_up(amount * self.refunded_qty, self.qty)

    def calculate_hand_back_cash(self, *, is_all_cash):
        amount_due = self.net_total + self.tip
        cash_left = self.drawer_amount - sum(refund.drawer_amount for refund in self.refunds)
        return amount_due if is_all_cash else max(0, min(cash_left, amount_due))
