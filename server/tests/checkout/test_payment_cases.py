from tests.support.cases import load_cases, parametrize_cases
from tests.support.sales import get_shift, get_voucher_use_count

CASES = load_cases("payment-cases.json")


@parametrize_cases(CASES["splits"])
def test_cash_part_is_checked_as_in_the_app(barber, post_sale, case):
    fields = {name: case[name] for name in ("method", "total", "tipAmount", "splitCashAmount")}

    response = post_sale(**fields, tipBarberId=barber.id)

    assert response.json().get("code") == case["expectedError"]


@parametrize_cases(CASES["vouchers"])
def test_voucher_is_used_only_if_it_takes_something_off(shop, admin, create_sale, case):
    voucher = shop.add_voucher(max_uses=1, **case["voucher"])

    create_sale(voucherId=voucher.id, manualDiscount=case["manualDiscount"], total=case["total"])

    assert get_voucher_use_count(admin, voucher) == case["expectedUseCount"]


def test_tip_by_transfer_on_a_cash_bill_stays_out_of_the_drawer(
    cashier, barber, shift, create_sale
):
    create_sale(method="transfer", splitCashAmount=50_000, tipAmount=10_000, tipBarberId=barber.id)

    assert get_shift(cashier, shift)["summary"]["expectedCash"] == 150_000
