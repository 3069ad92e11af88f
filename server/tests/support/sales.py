from uuid import uuid4

from klimis.clock import MIN_DEVICE_TIME
from klimis.shifts.models import Shift
from tests.support.responses import get_success_body


def build_shift_opening(branch, *, opening_cash=100_000, **fields):
    return {"id": uuid4(), "branchId": branch.id, "openingCash": opening_cash} | fields


def open_shift(member, branch, **options):
    body = build_shift_opening(branch, **options)
    return get_success_body(member.post("/shifts/open", json=body))


def backdate_shift(shop, shift):
    """Move the opening of `shift` far back, since no entry is dated before it."""
    shop.update_record(Shift, shift["id"], opened_at=MIN_DEVICE_TIME)
    return shift


def close_shift(member, shift, *, counted_cash=100_000, **fields):
    body = {"shiftId": shift["id"], "countedCash": counted_cash} | fields
    return get_success_body(member.post("/shifts/close", json=body))


def get_shift(member, shift):
    return get_success_body(member.get(f"/shifts/{shift['id']}"))


def build_line(service, barber=None, **fields):
    line = {"serviceId": service.id, "unitPrice": service.price, "qty": 1}
    return line | {"barberId": barber.id if barber else None} | fields


def build_sale(shift, lines, **fields):
    """Return the body of an exact cash sale. With a discount, `fields` must include `total`."""
    total = fields.get("total", sum(line["unitPrice"] * line["qty"] for line in lines))
    return {
        "clientId": uuid4(),
        "shiftId": shift["id"],
        "lines": lines,
        "total": total,
        "method": "cash",
        "amountPaid": total + fields.get("tipAmount", 0),
    } | fields


def record_sale(member, shift, lines, **fields):
    return get_success_body(member.post("/transactions", json=build_sale(shift, lines, **fields)))


def void_sale(admin, sale, *, reason="Wrong customer", **fields):
    body = {"reason": reason} | fields
    return get_success_body(admin.post(f"/transactions/{sale['id']}/void", json=body))


def list_sales(member, **params):
    return get_success_body(member.get("/transactions", params=params))["items"]


def build_cash_movement(**fields):
    return {"id": uuid4(), "direction": "out", "category": "expense", "amount": 20_000} | fields


def post_cash_movement(member, shift, **fields):
    return member.post(f"/shifts/{shift['id']}/cash-movements", json=build_cash_movement(**fields))


def record_cash_movement(member, shift, **fields):
    return get_success_body(post_cash_movement(member, shift, **fields))


def get_customer(member, customer):
    return get_success_body(member.get(f"/customers/{customer.id}"))


def list_ledger_entries(member, customer):
    response = member.get(f"/customers/{customer.id}/points-ledger", params={"limit": 200})
    return get_success_body(response)["items"]


def get_voucher_use_count(admin, voucher):
    return get_success_body(admin.get(f"/vouchers/{voucher.id}"))["usedCount"]
