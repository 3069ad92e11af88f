import pytest

from klimis.roles import Role
from klimis.staff.models import Staff
from tests.support import attendance, queue, reviews, sales
from tests.support.responses import get_error, list_all_items


def deactivate_staff(admin, staff):
    admin.patch(f"/staff/{staff.id}", json={"active": False}).raise_for_status()


def test_person_without_an_account_sells_under_their_name(shop, counter, haircut, barber):
    staff = shop.insert_record(
        Staff, name="Wulan", role=Role.CASHIER, branch_ids=[shop.branch.id], performs_services=False
    )
    operator = counter.select_operator(staff)
    shift = sales.open_shift(operator, shop.branch)

    sale = sales.record_sale(operator, shift, [sales.build_line(haircut, barber)])

    assert (sale["cashierId"], sale["cashierName"]) == (str(staff.id), "Wulan")


def test_deactivated_operator_is_rejected_without_a_401(admin, cashier, operator):
    deactivate_staff(admin, cashier)

    assert get_error(operator.get("/customers")) == (403, "operator_rejected")


def test_cashier_of_another_branch_is_rejected(shop, counter):
    stranger = shop.add_member(Role.CASHIER, name="Ayu", branch_ids=[shop.add_branch().id])

    response = counter.select_operator(stranger).get("/customers")

    assert get_error(response) == (403, "operator_rejected")


def test_admin_of_another_business_is_rejected(counter, other_shop):
    response = counter.select_operator(other_shop.admin).get("/customers")

    assert get_error(response) == (403, "operator_rejected")


def test_personal_token_cannot_name_an_operator(admin, cashier):
    response = cashier.get("/devices", headers={"X-Operator-Id": str(admin.id)})

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("header_name", ["x-operator-id", "x-device-id"])
def test_malformed_id_header_is_invalid_input(admin, header_name):
    response = admin.get("/customers", headers={header_name: "not-a-uuid"})

    assert response.status_code == 422
    assert list(response.json()["details"]["fields"]) == [header_name]


def test_admin_cannot_open_a_shift_in_another_branch(shop, admin, counter):
    body = sales.build_shift_opening(shop.add_branch())

    response = counter.select_operator(admin).post("/shifts/open", json=body)

    assert get_error(response) == (403, "branch_forbidden")


def test_operator_cannot_read_their_own_records_of_another_branch(shop, admin, counter):
    shift = sales.open_shift(admin, shop.add_branch())
    sale = sales.record_sale(admin, shift, [sales.build_line(shop.add_product())])
    operator = counter.select_operator(admin)

    assert list_all_items(operator, "/shifts") == []
    assert operator.get(f"/transactions/{sale['id']}").status_code == 404


def test_operator_cannot_list_their_attendance_at_another_branch(shop, admin, counter):
    other_branch = shop.add_branch(**attendance.BRANCH_COORDINATES)
    attendance.post_clock(admin, "in", other_branch).raise_for_status()

    assert attendance.list_records(counter.select_operator(admin)) == []


def test_deactivated_operators_sale_is_recorded_from_review(
    shop, admin, cashier, operator, build_haircut_sale
):
    sale = build_haircut_sale()
    deactivate_staff(admin, cashier)

    review = reviews.upload_review(operator, shop.branch, "sale", sale)

    assert review["errorCode"] == "author_inactive"
    assert reviews.record_sale_review(admin, review)["cashierId"] == str(cashier.id)


def test_deactivated_operators_ticket_is_stored(shop, admin, cashier, operator):
    deactivate_staff(admin, cashier)

    assert queue.post_ticket(operator, shop.branch).status_code == 201


def test_counter_adds_no_ticket_to_another_branch(shop, admin, counter):
    response = queue.post_ticket(counter.select_operator(admin), shop.add_branch())

    assert get_error(response) == (403, "branch_forbidden")


def test_review_of_a_stored_sale_is_resolved_at_once(
    shop, admin, cashier, operator, build_haircut_sale
):
    sale = build_haircut_sale()
    operator.post("/transactions", json=sale).raise_for_status()
    deactivate_staff(admin, cashier)

    assert reviews.upload_review(operator, shop.branch, "sale", sale)["status"] == "recorded"


def test_counter_uploads_no_review_for_another_branch(shop, admin, counter, build_haircut_sale):
    body = reviews.build_review(admin, shop.add_branch(), "sale", build_haircut_sale())

    assert get_error(counter.post("/reviews", json=body)) == (403, "branch_forbidden")
