from tests.support.cases import load_cases, parametrize_cases
from tests.support.sales import build_cash_movement, close_shift, get_shift


@parametrize_cases(load_cases("review-cash-cases.json"))
def test_review_cash_case(cashier, shift, build_haircut_sale, upload_entry, case):
    entry_type, fields = case["input"]["entryType"], case["input"]["payload"]
    payloads = {
        "sale": build_haircut_sale(),
        "cash_movement": build_cash_movement(shiftId=shift["id"]),
        "close_shift": {"shiftId": shift["id"]},
    }

    upload_entry(entry_type, payloads[entry_type] | fields)

    assert get_shift(cashier, shift)["pendingReviewCash"] == case["expected"]


def test_recorded_review_is_not_pending(cashier, shift, build_haircut_sale, record_entry):
    record_entry("sale", build_haircut_sale())

    assert get_shift(cashier, shift)["pendingReviewCash"] == 0


def test_cash_after_the_count_is_not_pending(cashier, shift, build_haircut_sale, upload_entry):
    close_shift(cashier, shift)

    upload_entry("sale", build_haircut_sale())

    assert get_shift(cashier, shift)["pendingReviewCash"] == 0
