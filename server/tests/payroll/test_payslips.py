from functools import partial
from uuid import uuid4

import pytest

from klimis.limits import MAX_PAYSLIP_ADJUSTMENT_COUNT
from klimis.staff.models import Staff
from tests.support.concurrency import run_concurrently
from tests.support.payroll import (
    FEBRUARY,
    build_draft,
    create_draft,
    get_pay_summary,
    get_payslip,
    pay_period,
    post_adjustment,
    post_payment,
    set_pay_rates,
)
from tests.support.responses import get_error, get_field_errors
from tests.support.sales import void_sale


@pytest.fixture
def draft(admin, barber, create_sale):
    """A draft whose net pay is one commission of 20,000."""
    create_sale()
    return create_draft(admin, barber)


def get_net_pay(admin, payslip):
    return get_payslip(admin, payslip)["breakdown"]["netPay"]


def test_repeated_creation_returns_the_same_draft(admin, barber):
    body = build_draft(barber)

    responses = [admin.post("/payslips", json=body) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert responses[0].json() == responses[1].json()


def test_second_draft_of_a_person_is_rejected(admin, barber, draft):
    response = admin.post("/payslips", json=build_draft(barber, FEBRUARY))

    assert get_error(response) == (409, "payslip_draft_exists")
    assert response.json()["details"]["payslipId"] == draft["id"]


@pytest.mark.parametrize("period_to", ["2024-12-31", "2026-01-02"], ids=["reversed", "367 days"])
def test_invalid_period_is_rejected(admin, barber, period_to):
    response = admin.post("/payslips", json=build_draft(barber, ("2025-01-01", period_to)))

    assert get_error(response) == (422, "pay_period_invalid")


def test_draft_follows_new_sales(admin, draft, create_sale):
    create_sale()

    assert get_net_pay(admin, draft) == 40_000


def test_deleted_draft_leaves_its_earnings_unsettled(admin, barber, draft):
    post_adjustment(admin, draft)

    admin.delete(f"/payslips/{draft['id']}").raise_for_status()

    assert pay_period(admin, barber)["netPay"] == 20_000


def test_adjustments_add_and_deduct(admin, draft):
    post_adjustment(admin, draft, amount=100_000)
    post_adjustment(admin, draft, amount=-30_000)

    assert get_net_pay(admin, draft) == 90_000


def test_repeated_adjustment_counts_once(admin, draft):
    adjustment_id = uuid4()

    for _ in range(2):
        post_adjustment(admin, draft, id=adjustment_id, amount=100_000).raise_for_status()

    assert get_net_pay(admin, draft) == 120_000


def test_removing_an_adjustment_is_safe_to_repeat(admin, draft):
    adjustment = post_adjustment(admin, draft).json()

    for _ in range(2):
        admin.delete(f"/payslips/{draft['id']}/adjustments/{adjustment['id']}").raise_for_status()

    assert get_net_pay(admin, draft) == 20_000


@pytest.mark.parametrize("fields", [{"amount": 0}, {"amount": -1_000_000_001}, {"label": " "}])
def test_invalid_adjustment_is_rejected_at_its_field(admin, draft, fields):
    response = post_adjustment(admin, draft, **fields)

    assert get_field_errors(response).keys() == fields.keys()


def test_adjustment_count_is_limited(admin, draft):
    for _ in range(MAX_PAYSLIP_ADJUSTMENT_COUNT):
        post_adjustment(admin, draft).raise_for_status()

    assert get_error(post_adjustment(admin, draft)) == (422, "too_many_adjustments")


def test_payment_is_rejected_when_net_pay_has_changed(admin, draft, create_sale):
    create_sale()

    response = post_payment(admin, draft)

    assert get_error(response) == (409, "net_pay_changed")
    assert "from Rp20.000 to Rp40.000" in response.json()["message"]
    assert get_payslip(admin, draft)["status"] == "draft"


def test_repeated_payment_settles_nothing_more(admin, barber, draft, create_sale):
    first_response = post_payment(admin, draft)
    create_sale()

    second_response = post_payment(admin, draft)

    assert second_response.json() == first_response.json()
    assert get_pay_summary(admin, barber)["netBalance"] == 20_000


def test_simultaneous_payments_pay_once(admin, draft):
    responses = run_concurrently([partial(post_payment, admin, draft)] * 8)

    assert len({response.json()["paidAt"] for response in responses}) == 1


def test_sales_during_a_payment_are_either_paid_or_outstanding(admin, barber, draft, create_sale):
    run_concurrently([partial(post_payment, admin, draft), *[create_sale] * 7])

    paid_amount = get_payslip(admin, draft)["netPay"] or 0
    assert paid_amount + get_pay_summary(admin, barber)["netBalance"] == 8 * 20_000


def test_paid_payslip_ignores_later_changes(shop, admin, barber, create_sale):
    sale = create_sale()
    payslip = pay_period(admin, barber)

    void_sale(admin, sale)
    set_pay_rates(admin, barber, monthly_base_pay=1_000_000)
    shop.update_record(Staff, barber.id, name="Dimas Pratama")

    assert get_payslip(admin, payslip) == payslip


def test_paid_payslip_rejects_edits(admin, barber):
    payslip = pay_period(admin, barber)

    responses = [
        post_adjustment(admin, payslip),
        admin.delete(f"/payslips/{payslip['id']}/adjustments/{uuid4()}"),
        admin.delete(f"/payslips/{payslip['id']}"),
    ]

    assert {get_error(response) for response in responses} == {(409, "payslip_paid")}


def test_deactivated_person_can_get_a_final_payslip(shop, admin, barber, create_sale):
    create_sale()
    shop.update_record(Staff, barber.id, active=False)

    assert pay_period(admin, barber)["netPay"] == 20_000


def test_list_starts_with_the_latest_period(admin, cashier, draft):
    older_payslip = pay_period(admin, cashier, FEBRUARY)

    payslips = admin.get("/payslips").json()["items"]

    assert [payslip["id"] for payslip in payslips] == [draft["id"], older_payslip["id"]]


def test_list_filters_by_person_and_status(admin, barber, cashier):
    payslip = pay_period(admin, barber, FEBRUARY)
    create_draft(admin, barber)
    pay_period(admin, cashier)

    response = admin.get("/payslips", params={"staff": barber.id, "status": "paid"})

    assert [item["id"] for item in response.json()["items"]] == [payslip["id"]]


def test_draft_and_its_payment_use_the_new_name(admin, barber):
    draft = create_draft(admin, barber)

    admin.patch(f"/staff/{barber.id}", json={"name": "Dimas Pratama"}).raise_for_status()

    assert admin.get("/payslips").json()["items"][0]["staffName"] == "Dimas Pratama"
    assert post_payment(admin, draft).json()["staffName"] == "Dimas Pratama"


def test_paid_payslip_keeps_the_name_at_payment(admin, barber):
    payslip = pay_period(admin, barber)

    admin.patch(f"/staff/{barber.id}", json={"name": "Dimas Pratama"}).raise_for_status()

    assert get_payslip(admin, payslip)["staffName"] == "Dimas"
