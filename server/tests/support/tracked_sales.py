"""A model of a sale that computes what it is worth from its facts, without the server's code."""

from collections import Counter
from dataclasses import dataclass, field

# The second barber's override, which leaves products out.
OVERRIDE_PERCENT = 45
POINTS_PER_AMOUNT = 10_000


def divide_half_up(dividend, divisor):
    return (2 * dividend + divisor) // (2 * divisor)


@dataclass(frozen=True)
class TrackedItem:
    """`fields` and the second barber's `own_terms` set it up. The pairs are by barber index."""

    fields: dict
    prices: tuple[int, int]
    percents: tuple[int, int] = (0, 0)
    amounts_per_unit: tuple[int, int] = (0, 0)
    own_terms: dict = field(default_factory=dict)


ITEMS = {
    "Haircut": TrackedItem(
        {"price": 47_500, "commissionPct": 35},
        own_terms={"price": 62_500},
        prices=(47_500, 62_500),
        percents=(35, OVERRIDE_PERCENT),
    ),
    # A discount can leave less than these commissions.
    "Shave": TrackedItem(
        {"price": 41_000, "commissionAmount": 30_000},
        own_terms={"commissionAmount": 40_001},
        prices=(41_000, 41_000),
        amounts_per_unit=(30_000, 40_001),
    ),
    "Colour": TrackedItem(
        {"price": 120_000, "isOpenPrice": True, "commissionAmount": 33_333},
        prices=(120_000, 177_777),
        amounts_per_unit=(33_333, 0),
        percents=(0, OVERRIDE_PERCENT),
    ),
    "Pomade": TrackedItem(
        {"type": "product", "price": 84_999, "commissionPct": 10, "cost": 51_000},
        prices=(84_999, 84_999),
        percents=(10, 10),
    ),
}


@dataclass
class TrackedRefund:
    record: dict
    qty: int
    drawer_amount: int


@dataclass
class TrackedSale:
    record: dict
    item: TrackedItem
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
    def net_cost(self):
        return self.subtract_refunds(self.item.fields.get("cost", 0) * self.qty)

    @property
    def net_commission(self):
        percentage = divide_half_up(self.total * self.item.percents[self.barber_index], 100)
        fixed_amount = self.qty * self.item.amounts_per_unit[self.barber_index]
        return self.subtract_refunds(percentage + fixed_amount)

    @property
    def earnings(self):
        """By barber index."""
        earnings = Counter({self.barber_index: self.net_commission})
        earnings[self.tip_barber_index] += self.tip
        return earnings

    def subtract_refunds(self, amount):
        return amount - divide_half_up(amount * self.refunded_qty, self.qty)

    def calculate_hand_back_cash(self, *, is_all_cash):
        amount_due = self.net_total + self.tip
        cash_left = self.drawer_amount - sum(refund.drawer_amount for refund in self.refunds)
        return amount_due if is_all_cash else max(0, min(cash_left, amount_due))
