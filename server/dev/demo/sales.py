"""Builds random sales with a believable mix of services, customers, discounts and payments."""

from collections.abc import Sequence
from math import ceil
from random import Random
from typing import TypeVar
from uuid import uuid4

from dev.demo.shop import BranchTeam, DemoShop
from klimis.checkout.pricing import calculate_voucher_discount
from klimis.checkout.schemas import TransactionCreate, TransactionLineCreate
from klimis.shifts.models import Shift
from klimis.transactions.payments import PaymentMethod

METHOD_WEIGHTS = {PaymentMethod.CASH: 5, PaymentMethod.QRIS: 4, PaymentMethod.TRANSFER: 1}
BANKNOTE_VALUE = 50_000

ItemT = TypeVar("ItemT")


def choose_by_rank(random: Random, items: Sequence[ItemT]) -> ItemT:
    """Choose an item with a probability that is inversely proportional to its position."""
    return random.choices(items, [1 / rank for rank in range(1, len(items) + 1)])[0]


def build_lines(shop: DemoShop, team: BranchTeam) -> list[TransactionLineCreate]:
    random = shop.random
    services = [choose_by_rank(random, shop.services)]
    if random.random() < 0.35:
        other_services = [
            service for service in shop.services if service.category != services[0].category
        ]
        services.append(choose_by_rank(random, other_services))
    if random.random() < 0.1:
        services.append(random.choice(shop.products))

    barber = random.choice(team.barbers)
    return [
        TransactionLineCreate(
            service_id=service.id,
            unit_price=service.prices_by_barber.get(barber.id, service.price),
            qty=1,
            barber_id=barber.id,
        )
        for service in services
    ]


def add_discount(shop: DemoShop, sale: TransactionCreate) -> None:
    voucher = shop.vouchers[0]
    if sale.subtotal >= voucher.min_spend and shop.random.random() < 0.08:
        sale.voucher_id = voucher.id
        sale.total -= calculate_voucher_discount(voucher, sale.total)
    elif shop.random.random() < 0.05:
        sale.manual_discount = shop.random.choice([5_000, 10_000])
        sale.total -= sale.manual_discount


def add_payment(shop: DemoShop, sale: TransactionCreate) -> None:
    if shop.random.random() < 0.12:
        sale.tip_amount = shop.random.choice([5_000, 10_000, 20_000])
        sale.tip_barber_id = sale.lines[0].barber_id
    if sale.method is PaymentMethod.CASH:
        sale.amount_paid = ceil(sale.amount_due / BANKNOTE_VALUE) * BANKNOTE_VALUE
    else:
        sale.amount_paid = sale.amount_due


def build_sale(shop: DemoShop, team: BranchTeam, shift: Shift) -> TransactionCreate:
    random = shop.random
    _regular_customer, *other_customers = shop.customers
    lines = build_lines(shop, team)
    sale = TransactionCreate(
        client_id=uuid4(),
        shift_id=shift.id,
        customer_id=random.choice(other_customers).id if random.random() < 0.3 else None,
        lines=lines,
        total=sum(line.amount for line in lines),
        method=random.choices(list(METHOD_WEIGHTS), list(METHOD_WEIGHTS.values()))[0],
        amount_paid=0,
    )
    add_discount(shop, sale)
    add_payment(shop, sale)
    return sale
