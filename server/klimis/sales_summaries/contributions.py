"""What a sale and its refunds add to each summary table: the only arithmetic of the summaries."""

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
from klimis.transactions.refunds import Refund, RefundLine


@dataclass(frozen=True)
class Contribution:
    """Amounts to add to the row of `model` whose primary key is `key`. Both are by column name."""

    model: type[SummaryModel]
    key: dict[str, object]
    amounts: dict[str, int]

    def negate_amounts(self) -> Self:
        return replace(self, amounts={name: -amount for name, amount in self.amounts.items()})


def list_contributions(sale: Transaction) -> list[Contribution]:
    hour_key = build_hour_key(sale)
    if sale.status is TransactionStatus.VOID:
        return [
            Contribution(HourlySales, hour_key, {"void_count": 1, "void_total": sale.total}),
            *generate_unreturned_costs(sale),
        ]

    contributions = [Contribution(HourlySales, hour_key, calculate_hourly_amounts(sale))]
    for line in sale.lines:
        contributions += generate_line_contributions(sale, line)
        contributions += generate_cost_contributions(sale, line)
    if sale.tip_amount:
        barber_key = build_key(sale, barber_id=sale.tip_barber_id)
        contributions.append(
            Contribution(DailyBarberSales, barber_key, {"tip_total": sale.tip_amount})
        )
    for refund in sale.paid_refunds:
        contributions += generate_refund_contributions(refund)
    return contributions


def build_key(record: Transaction | Refund, **columns: object) -> dict[str, object]:
    return {
        "business_id": record.business_id,
        "business_date": record.business_date,
        "branch_id": record.branch_id,
        **columns,
    }


def build_hour_key(record: Transaction | Refund) -> dict[str, object]:
    return build_key(record, business_hour=record.business_hour, cashier_id=record.cashier_id)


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


def generate_line_contributions(
    record: Transaction | Refund, line: TransactionLine | RefundLine
) -> Iterator[Contribution]:
    amounts = {"qty": line.qty, "sales_total": line.net_amount}
    yield Contribution(DailyServiceSales, build_key(record, service_id=line.service_id), amounts)
    if line.barber_id:
        yield Contribution(
            DailyBarberSales,
            build_key(record, barber_id=line.barber_id),
            amounts | {"commission_total": line.commission_amount},
        )


def generate_cost_contributions(sale: Transaction, line: TransactionLine) -> Iterator[Contribution]:
    """A refund takes back the cost of its units only if they return to the shelf."""
    if line.unit_cost is None:
        return
    key = build_key(sale, service_id=line.service_id)
    yield Contribution(DailyServiceSales, key, {"cost_total": line.unit_cost * line.qty})
    for refund in sale.paid_refunds:
        qty = sum(each.qty for each in refund.lines if each.line_id == line.id)
        if qty and refund.restock:
            key = build_key(refund, service_id=line.service_id)
            yield Contribution(DailyServiceSales, key, {"cost_total": -line.unit_cost * qty})


def generate_unreturned_costs(voided_sale: Transaction) -> Iterator[Contribution]:
    for line in voided_sale.lines:
        if line.unit_cost and line.unreturned_qty:
            key = build_key(voided_sale, service_id=line.service_id)
            cost_total = line.unit_cost * line.unreturned_qty
            yield Contribution(DailyServiceSales, key, {"cost_total": cost_total})


def generate_refund_contributions(refund: Refund) -> Iterator[Contribution]:
    """A refund is subtracted from the hour and the day in which it was paid."""
    amounts = {
        "sales_total": -refund.amount,
        f"{refund.method}_total": -refund.amount,
        "refund_count": 1,
        "refund_total": refund.amount,
    }
    yield Contribution(HourlySales, build_hour_key(refund), amounts)
    for line in refund.lines:
        for contribution in generate_line_contributions(refund, line):
            yield contribution.negate_amounts()
