from uuid import uuid4

import pytest

from klimis.staff.models import Staff
from tests.support.reviews import build_review, upload_review
from tests.support.sales import build_cash_movement, build_shift_opening


@pytest.fixture
def post_entry(shop, cashier):
    return lambda entry_type, payload: cashier.post(
        "/reviews", json=build_review(cashier, shop.branch, entry_type, payload)
    )


@pytest.fixture
def upload_entry(shop, cashier):
    """Return a function that uploads one of the cashier's rejected entries."""
    return lambda entry_type, payload: upload_review(cashier, shop.branch, entry_type, payload)


@pytest.fixture
def upload_sale(upload_entry, build_haircut_sale):
    return lambda **fields: upload_entry("sale", build_haircut_sale(**fields))


@pytest.fixture(params=["open_shift", "create_customer", "sale", "cash_movement"])
def valid_entry(request, shop, cashier, shift, build_haircut_sale):
    """`(entry type, path, body)` of each entry type whose body has its id."""
    other_branch = shop.add_branch()
    shop.update_record(Staff, cashier.id, branch_ids=[shop.branch.id, other_branch.id])
    requests = {
        "open_shift": ("/shifts/open", build_shift_opening(other_branch)),
        "create_customer": ("/customers", {"id": uuid4(), "name": "Yoga"}),
        "sale": ("/transactions", build_haircut_sale()),
        "cash_movement": (
            f"/shifts/{shift['id']}/cash-movements",
            build_cash_movement(shiftId=shift["id"]),
        ),
    }
    return request.param, *requests[request.param]
