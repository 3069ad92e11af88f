import pytest

from tests.support.payroll import create_draft, get_pay_summary, pay_period
from tests.support.responses import get_error, get_success_body
from tests.support.sales import backdate_shift, build_line, record_cash_movement, void_sale

MARCH_PARAMS = {"from": "2025-03-01", "to": "2025-03-31"}


@pytest.fixture
def shift(shop, shift):
    return backdate_shift(shop, shift)


def get_own_resource(member, resource, **params):
    return get_success_body(member.get(f"/staff/{member.id}/{resource}", params=params))


def test_commission_is_summed_per_business_date(barber, haircut, create_sale):
    create_sale(createdAt="2025-02-28T23:59:00+07:00")
    create_sale(createdAt="2025-03-01T00:01:00+07:00")
    create_sale(lines=[build_line(haircut, barber, qty=2)])

    assert get_own_resource(barber, "commission", **MARCH_PARAMS) == {
        "amount": 60_000,
        "itemCount": 3,
        "days": [
            {"businessDate": "2025-03-01", "amount": 20_000, "itemCount": 1},
            {"businessDate": "2025-03-03", "amount": 40_000, "itemCount": 2},
        ],
    }


def test_commission_excludes_a_voided_sale(admin, barber, create_sale):
    void_sale(admin, create_sale())

    assert get_own_resource(barber, "commission", **MARCH_PARAMS)["amount"] == 0
    assert get_own_resource(barber, "commission-lines", **MARCH_PARAMS)["items"] == []


def test_commission_of_a_cashier_excludes_the_lines_they_only_sold(cashier, create_sale):
    create_sale()

    assert get_own_resource(cashier, "commission", **MARCH_PARAMS)["amount"] == 0


def test_line_shows_its_net_amount_and_rate(barber, create_sale):
    create_sale(manualDiscount=10_625, total=39_375)

    [line] = get_own_resource(barber, "commission-lines", **MARCH_PARAMS)["items"]

    assert line["netAmount"] == 39_375
    assert line["commissionPct"] == 40
    assert line["commissionAmount"] == 15_750


def test_lines_are_paged_newest_first(barber, haircut, create_sale):
    for qty in (1, 2, 3):
        create_sale(lines=[build_line(haircut, barber, qty=qty)])

    first_page = get_own_resource(barber, "commission-lines", limit=2, **MARCH_PARAMS)
    second_page = get_own_resource(
        barber, "commission-lines", cursor=first_page["nextCursor"], **MARCH_PARAMS
    )

    assert [line["qty"] for line in first_page["items"]] == [3, 2]
    assert [line["qty"] for line in second_page["items"]] == [1]


@pytest.mark.parametrize("to_date", ["2025-02-28", "2028-03-01"], ids=["reversed", "1097 days"])
def test_commission_rejects_an_invalid_period(barber, to_date):
    response = barber.get(f"/staff/{barber.id}/commission", params=MARCH_PARAMS | {"to": to_date})

    assert get_error(response) == (422, "pay_period_invalid")


def test_tips_exclude_a_voided_sale(admin, barber, create_tipped_sale):
    create_tipped_sale(tipAmount=5_000)
    void_sale(admin, create_tipped_sale())

    assert [tip["amount"] for tip in get_own_resource(barber, "tips")["items"]] == [5_000]


def test_payouts_exclude_an_expense_that_names_the_person(cashier, shift, barber, record_advance):
    advance = record_advance()
    record_cash_movement(cashier, shift, category="expense", staffId=barber.id)

    assert [row["id"] for row in get_own_resource(barber, "payouts")["items"]] == [advance["id"]]


def test_every_settled_row_stores_its_payslip(
    admin, barber, create_tipped_sale, record_advance, record_tip_payout
):
    create_tipped_sale()
    record_advance(amount=5_000)
    record_tip_payout(amount=4_000)

    payslip = pay_period(admin, barber)

    rows = [
        *get_own_resource(barber, "commission-lines", **MARCH_PARAMS)["items"],
        *get_own_resource(barber, "tips")["items"],
        *get_own_resource(barber, "payouts")["items"],
    ]
    assert [row["payslipId"] for row in rows] == [payslip["id"]] * 4


def test_pay_summary_shows_unsettled_balances(
    barber, create_tipped_sale, record_advance, record_tip_payout
):
    create_tipped_sale()
    record_tip_payout(amount=4_000)
    record_advance(amount=50_000)

    assert get_pay_summary(barber, barber) == {
        "commissionBalance": 20_000,
        "tipBalance": 6_000,
        "advanceBalance": 50_000,
        "netBalance": -24_000,
        "topUpBalance": 0,
        "wagePayoutBalance": 0,
        "rates": {"monthlyBasePay": 0, "dailyAllowance": 0, "dailyMinimum": 0},
        "rateHistory": [],
        "settings": {
            "isPaidDaily": False,
            "employedFrom": None,
            "employedTo": None,
            "advanceInstalment": None,
        },
        "voidedSales": [],
        "unpaidPeriods": [],
        "paidThrough": None,
        "draftId": None,
    }


def test_paid_through_ignores_a_draft(admin, barber):
    pay_period(admin, barber, ("2025-02-01", "2025-02-14"))
    create_draft(admin, barber)

    assert get_pay_summary(admin, barber)["paidThrough"] == "2025-02-14"
