from uuid import uuid4

from tests.support.responses import get_success_body
from tests.support.sales import get_shift


def build_correction(**fields):
    return {"id": uuid4(), "reason": "Wrong tap"} | fields


def post_correction(admin, sale, **fields):
    return admin.post(f"/transactions/{sale['id']}/corrections", json=build_correction(**fields))


def correct_sale(admin, sale, **fields):
    return get_success_body(post_correction(admin, sale, **fields))


def change_barber(admin, sale, barber, **fields):
    """Give the sale's first line to `barber`."""
    lines = [{"id": sale["lines"][0]["id"], "barberId": barber.id}]
    return correct_sale(admin, sale, lines=lines, **fields)


def build_refund(sale, *, qty=1, **fields):
    """Return the body of a cash refund of the first line, paid by the sale's own shift."""
    return {
        "id": uuid4(),
        "reason": "Returned",
        "shiftId": sale["shiftId"],
        "method": "cash",
        "lines": [{"id": sale["lines"][0]["id"], "qty": qty}],
    } | fields


def post_refund(admin, sale, **fields):
    return admin.post(f"/transactions/{sale['id']}/refunds", json=build_refund(sale, **fields))


def refund_items(admin, sale, **fields):
    return get_success_body(post_refund(admin, sale, **fields))


def post_refund_void(admin, refund):
    return admin.post(f"/refunds/{refund['id']}/void", json={"reason": "Wrong sale"})


def void_refund(admin, refund):
    return get_success_body(post_refund_void(admin, refund))


def void_cash_movement(admin, movement):
    path = f"/cash-movements/{movement['id']}/void"
    return get_success_body(admin.post(path, json={"reason": "Entered twice"}))


def get_adjusted_summary(member, shift):
    return get_shift(member, shift)["adjustedSummary"]


def list_expected_cash(member, *shifts):
    return [get_adjusted_summary(member, shift)["expectedCash"] for shift in shifts]
