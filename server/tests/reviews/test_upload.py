import pytest

from klimis.roles import Role
from klimis.staff.models import Staff
from tests.support.responses import get_error
from tests.support.reviews import (
    build_review,
    list_reviews,
    post_discard,
    post_record,
)
from tests.support.sales import (
    close_shift,
    get_shift,
)


def test_admin_sees_an_uploaded_sale_with_its_reason(admin, cashier, shift, upload_sale):
    close_shift(cashier, shift)
    upload_sale()

    [review] = list_reviews(admin, status="pending")

    assert review == review | {
        "staffName": "Sari",
        "shiftId": shift["id"],
        "amount": 50_000,
        "errorMessage": "This shift is already closed.",
    }


def test_review_is_unique_by_client_id(shop, cashier, build_haircut_sale):
    body = build_review(cashier, shop.branch, "sale", build_haircut_sale())

    first, second = (cashier.post("/reviews", json=body) for _ in range(2))

    assert (first.status_code, second.status_code) == (201, 200)
    assert list_reviews(cashier) == [first.json()]


def test_cashier_does_not_see_a_colleagues_review(shop, upload_sale):
    upload_sale()

    assert list_reviews(shop.add_member(Role.CASHIER, name="Wulan")) == []


def test_cashier_cannot_upload_under_another_name(shop, admin, cashier, build_haircut_sale):
    body = build_review(admin, shop.branch, "sale", build_haircut_sale())

    assert get_error(cashier.post("/reviews", json=body)) == (403, "forbidden")


@pytest.mark.parametrize("post_decision", [post_record, post_discard])
def test_cashier_cannot_decide_a_review(cashier, upload_sale, post_decision):
    assert get_error(post_decision(cashier, upload_sale())) == (403, "forbidden")


def test_shift_shows_the_total_of_its_pending_sales(admin, cashier, shift, upload_sale):
    upload_sale()
    upload_sale(manualDiscount=5_000, total=45_000)
    post_discard(admin, upload_sale())

    assert get_shift(cashier, shift)["pendingReviewAmount"] == 95_000


def test_stored_sale_is_not_also_counted_as_pending(
    shop, admin, cashier, shift, create_sale, upload_sale
):
    sale = create_sale()
    shop.update_record(Staff, cashier.id, role=Role.BARBER, performs_services=True)

    upload_sale(clientId=sale["clientId"])

    assert get_shift(admin, shift)["pendingReviewAmount"] == 0
