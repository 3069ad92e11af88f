from sqlalchemy import text

from klimis.roles import Role
from tests.support.payroll import APRIL, get_pay_summary, get_payslip, pay_period
from tests.support.sales import void_sale


def test_barber_reads_the_sale_behind_a_deduction(admin, barber, create_tipped_sale):
    sale = create_tipped_sale()
    pay_period(admin, barber)
    void_sale(admin, sale, reason="Charged twice")

    [voided] = get_payslip(barber, pay_period(admin, barber, APRIL))["voidedSales"]

    assert (voided["receiptNo"], voided["voidReason"]) == (sale["receiptNo"], "Charged twice")
    assert voided["lines"] == [{"name": "Haircut", "qty": 1, "commissionAmount": 20_000}]
    assert voided["tipAmount"] == 10_000


def test_summary_lists_the_sale_until_a_payslip_deducts_it(admin, barber, create_sale):
    sale = create_sale()
    pay_period(admin, barber)
    void_sale(admin, sale)
    assert len(get_pay_summary(barber, barber)["voidedSales"]) == 1

    pay_period(admin, barber, APRIL)

    assert get_pay_summary(barber, barber)["voidedSales"] == []


def test_sale_that_a_wage_payout_paid_is_listed(admin, barber, create_sale, record_wage_payout):
    sale = create_sale()
    record_wage_payout(amount=20_000)
    void_sale(admin, sale)

    assert [row["id"] for row in get_pay_summary(barber, barber)["voidedSales"]] == [sale["id"]]


def test_database_function_hides_the_sale_from_a_colleague(shop, admin, create_sale):
    sale = void_sale(admin, create_sale())
    query = text("SELECT count(*) FROM describe_voided_sales(ARRAY[CAST(:id AS uuid)])")

    with shop.add_member(Role.BARBER, name="Rizky").open_sql_session() as session:
        assert session.scalar(query, {"id": sale["id"]}) == 0
