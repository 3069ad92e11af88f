import pytest
from sqlalchemy import select

from klimis.transactions.payments import Payment


@pytest.fixture
def list_payments(admin):
    def list_visible_payments(member=admin):
        with member.open_sql_session() as session:
            query = select(Payment.purpose, Payment.method, Payment.amount)
            return sorted(map(tuple, session.execute(query)))

    return list_visible_payments


def test_cash_payment_excludes_the_change(create_sale, list_payments):
    create_sale(amountPaid=100_000)

    assert list_payments() == [("sale", "cash", 50_000)]


def test_split_sale_has_a_payment_per_method(create_sale, list_payments):
    create_sale(method="qris", splitCashAmount=20_000)

    assert list_payments() == [("sale", "cash", 20_000), ("sale", "qris", 30_000)]


def test_tip_is_a_payment_by_the_sales_method(barber, create_sale, list_payments):
    create_sale(method="transfer", tipAmount=5_000, tipBarberId=barber.id)

    assert list_payments() == [("sale", "transfer", 50_000), ("tip", "transfer", 5_000)]


def test_free_sale_has_no_payment(create_sale, list_payments):
    create_sale(manualDiscount=50_000, total=0)

    assert list_payments() == []


def test_barber_reads_no_payment(barber, create_sale, list_payments):
    create_sale()

    assert list_payments(barber) == []
