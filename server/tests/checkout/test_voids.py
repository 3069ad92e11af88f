from datetime import timedelta

import pytest
from sqlalchemy import select

from klimis.clock import get_current_time
from klimis.transactions.models import TransactionLine
from tests.support.responses import get_error, get_field_errors
from tests.support.sales import (
    backdate_shift,
    get_customer,
    get_shift,
    get_voucher_use_count,
    void_sale,
)


@pytest.fixture
def shift(shop, shift):
    return backdate_shift(shop, shift)


def test_acceptance_check_9_void_reverses_earned_points(shop, admin, create_sale):
    customer = shop.add_customer(points_balance=3)
    sale = create_sale(customerId=customer.id)

    void_sale(admin, sale)

    assert (sale["pointsEarned"], get_customer(admin, customer)["pointsBalance"]) == (5, 3)


def test_void_stores_the_reason_and_the_admin(admin, create_sale):
    sale = void_sale(admin, create_sale(), reason="Wrong barber")

    assert (sale["status"], sale["voidReason"], sale["voidedByName"]) == (
        "void",
        "Wrong barber",
        "Raka",
    )


def test_void_returns_redeemed_points(shop, admin, create_sale):
    customer = shop.add_customer(points_balance=24)

    void_sale(admin, create_sale(customerId=customer.id, pointsRedeemed=20, total=48_000))

    assert get_customer(admin, customer)["pointsBalance"] == 24


def test_void_of_spent_points_leaves_a_negative_balance(admin, customer, create_sale):
    earning_sale = create_sale(customerId=customer.id)
    create_sale(customerId=customer.id, manualDiscount=49_500, pointsRedeemed=5, total=0)

    void_sale(admin, earning_sale)

    assert get_customer(admin, customer)["pointsBalance"] == -5


def test_customer_with_a_negative_balance_still_earns(shop, create_sale):
    customer = shop.add_customer(points_balance=-7)

    assert create_sale(customerId=customer.id)["pointsBalanceAfter"] == -2


def test_void_returns_the_voucher_use(shop, admin, create_sale):
    voucher = shop.add_voucher(max_uses=1)

    void_sale(admin, create_sale(voucherId=voucher.id, total=45_000))

    assert get_voucher_use_count(admin, voucher) == 0


def test_void_restores_the_previous_visit(admin, customer, create_sale):
    earlier = create_sale(customerId=customer.id, createdAt=get_current_time() - timedelta(days=9))

    void_sale(admin, create_sale(customerId=customer.id))

    stored = get_customer(admin, customer)
    assert (stored["visitCount"], stored["lastVisitAt"]) == (1, earlier["createdAt"])


def test_void_of_the_only_visit_clears_the_last_visit(admin, customer, create_sale):
    void_sale(admin, create_sale(customerId=customer.id))

    assert get_customer(admin, customer)["lastVisitAt"] is None


def test_void_removes_the_commission_from_the_open_shift(admin, shift, create_sale):
    void_sale(admin, create_sale())

    assert get_shift(admin, shift)["summary"]["commissions"] == []


def test_void_flags_the_lines_that_reports_read(admin, create_sale):
    void_sale(admin, create_sale())

    with admin.open_sql_session() as session:
        assert session.scalars(select(TransactionLine.voided)).all() == [True]


def test_repeated_void_keeps_the_first_reason_and_time(admin, create_sale):
    sale = create_sale()
    first_result = void_sale(admin, sale, reason="Wrong barber")

    assert void_sale(admin, sale, reason="Sent again") == first_result


def test_void_needs_a_reason(admin, create_sale):
    response = admin.post(f"/transactions/{create_sale()['id']}/void", json={"reason": " "})

    assert get_field_errors(response) == {"reason": "This cannot be empty."}


def test_cashier_cannot_void(cashier, create_sale):
    response = cashier.post(f"/transactions/{create_sale()['id']}/void", json={"reason": "Typo"})

    assert get_error(response) == (403, "forbidden")
