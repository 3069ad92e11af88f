"""What one sale adds to each summary table. This is the only arithmetic of the summaries."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from typing import Self

from klimis.sales_summaries.models import (
    DailyBarberSales,
    DailyServiceSales,
    HourlySales,
    SummaryModel,
)
from klimis.transactions.models import Transaction, TransactionLine, TransactionStatus
from klimis.transactions.payments import PaymentMethod


@dataclass(frozen=True)
class Contribution:
    """Amounts to add to the row of `model` whose primary key is `key`. Both are by column name."""

    model: type[SummaryModel]
    key: dict[str, object]
    amounts: dict[str, int]

    def negate_amounts(self) -> Self:
        return replace(self, amounts={name: -amount for name, amount in self.amounts.items()})


def list_contributions(sale: Transaction) -> list[Contribution]:
    hour_key = build_key(sale, business_hour=sale.business_hour, cashier_id=sale.cashier_id)
    if sale.status is TransactionStatus.VOID:
        return [Contribution(HourlySales, hour_key, {"void_count": 1, "void_total": sale.total})]

    contributions = [Contribution(HourlySales, hour_key, calculate_hourly_amounts(sale))]
    for line in sale.lines:
        contributions += generate_line_contributions(sale, line)
    if sale.tip_amount:
        barber_key = build_key(sale, barber_id=sale.tip_barber_id)
        contributions.append(
            Contribution(DailyBarberSales, barber_key, {"tip_total": sale.tip_amount})
        )
    return contributions


def build_key(sale: Transaction, **columns: object) -> dict[str, object]:
    return {
        "business_id": sale.business_id,
        "business_date": sale.business_date,
        "branch_id": sale.branch_id,
        **columns,
    }


def calculate_hourly_amounts(sale: Transaction) -> dict[str, int]:
    return {
        "transaction_count": 1,
        "sales_total": sale.total,
        "cash_total": sale.sum_sales(PaymentMethod.CASH),
        "transfer_total": sale.sum_sales(PaymentMethod.TRANSFER),
        "qris_total": sale.sum_sales(PaymentMethod.QRIS),
        "discount_total": sale.subtotal - sale.total,
        "manual_discount_count": 1 if sale.manual_discount else 0,
        "manual_discount_total": sale.manual_discount,
        "tip_total": sale.tip_amount,
    }


def generate_line_contributions(sale: Transaction, line: TransactionLine) -> Iterator[Contribution]:
    amounts = {"qty": line.qty, "sales_total": line.net_amount}
    yield Contribution(DailyServiceSales, build_key(sale, service_id=line.service_id), amounts)
    if line.barber_id:
        yield Contribution(
            DailyBarberSales,
            build_key(sale, barber_id=line.barber_id),
            amounts | {"commission_total": line.commission_amount},
        )
