from uuid import uuid4

import pytest

from klimis.staff.models import Staff
from klimis.stock.models import StockLevel
from tests.support.queue import add_ticket
from tests.support.responses import list_values
from tests.support.reviews import record_review, upload_review
from tests.support.sales import build_line, close_shift, record_cash_movement, void_sale
from tests.support.sync import pull_page


def test_cashier_receives_their_open_shift_with_its_records(cashier, shift, create_sale):
    sale = create_sale()
    movement = record_cash_movement(cashier, shift)

    page = pull_page(cashier)

    assert list_values(page["shifts"], "id") == [shift["id"]]
    assert (page["transactions"], page["cashMovements"]) == ([sale], [movement])


def test_admin_does_not_receive_a_cashiers_shift(admin, create_sale):
    create_sale()

    page = pull_page(admin)

    assert (page["shifts"], page["transactions"]) == ([], [])


def test_shift_that_closed_arrives_with_its_summary_and_last_sales(
    admin, cashier, shift, create_sale
):
    first_page = pull_page(cashier)
    sale = create_sale()
    summary = close_shift(admin, shift, reason="Sari went home")["summary"]

    page = pull_page(cashier, first_page)

    assert (list_values(page["shifts"], "summary"), page["transactions"]) == ([summary], [sale])


def test_full_pull_leaves_out_closed_shifts(cashier, shift, create_sale):
    create_sale()
    close_shift(cashier, shift)

    page = pull_page(cashier)

    assert (page["shifts"], page["transactions"]) == ([], [])


def test_void_reaches_the_cashier(admin, cashier, create_sale):
    sale = create_sale()
    first_page = pull_page(cashier)

    voided_sale = void_sale(admin, sale)

    assert pull_page(cashier, first_page)["transactions"] == [voided_sale]


def test_void_reaches_the_cashier_after_the_shift_closed(admin, cashier, shift, create_sale):
    sale = create_sale()
    close_shift(cashier, shift)
    first_page = pull_page(cashier)

    voided_sale = void_sale(admin, sale)

    assert pull_page(cashier, first_page)["transactions"] == [voided_sale]


def test_sale_sends_its_customer_and_voucher_to_other_devices(shop, admin, customer, create_sale):
    voucher = shop.add_voucher()
    first_page = pull_page(admin)

    create_sale(customerId=customer.id, voucherId=voucher.id, total=45_000)

    page = pull_page(admin, first_page)
    assert list_values(page["customers"], "pointsBalance") == [4]
    assert list_values(page["vouchers"], "usedCount") == [1]


def test_sale_sends_its_stock_level_to_other_devices(shop, admin, create_sale):
    pomade = shop.add_product(track_stock=True)
    shop.insert_record(StockLevel, service_id=pomade.id, branch_id=shop.branch.id, quantity=10)
    first_page = pull_page(admin)

    create_sale(lines=[build_line(pomade)])

    assert list_values(pull_page(admin, first_page)["stockLevels"], "quantity") == [9]


def test_cashier_learns_the_result_of_a_review(shop, admin, cashier, build_haircut_sale):
    review = upload_review(cashier, shop.branch, "sale", build_haircut_sale())
    first_page = pull_page(cashier)

    recorded_review = record_review(admin, review)

    assert pull_page(cashier, first_page)["reviews"] == [recorded_review]


def test_only_admins_receive_the_reviews_of_others(shop, admin, cashier, barber):
    review = upload_review(cashier, shop.branch, "create_customer", {"id": uuid4(), "name": "Yoga"})

    assert (pull_page(admin)["reviews"], pull_page(barber)["reviews"]) == ([review], [])


def test_barber_receives_no_customers_vouchers_or_sales(shop, barber, customer, create_sale):
    create_sale(customerId=customer.id, voucherId=shop.add_voucher().id, total=45_000)

    page = pull_page(barber)

    assert [page[name] for name in ("customers", "vouchers", "shifts", "transactions")] == [[]] * 4


@pytest.mark.parametrize("member_fixture", ["cashier", "barber"])
def test_non_admin_receives_no_emails(request, member_fixture):
    staff = pull_page(request.getfixturevalue(member_fixture))["staff"]

    assert {member["email"] for member in staff} == {None}


def test_admin_receives_emails(admin, cashier):
    assert set(list_values(pull_page(admin)["staff"], "email")) == {admin.email, cashier.email}


def test_queue_is_limited_to_the_callers_branches(shop, admin, barber):
    ticket = add_ticket(admin, shop.branch)
    add_ticket(admin, shop.add_branch())

    assert pull_page(barber)["queue"] == [ticket]


def test_cashier_without_a_branch_can_pull(shop, cashier):
    shop.update_record(Staff, cashier.id, branch_ids=[])

    assert pull_page(cashier)["currentStaff"]["branchIds"] == []


def test_stock_is_limited_to_the_callers_branches(shop, cashier):
    pomade = shop.add_product(track_stock=True)
    shop.insert_record(StockLevel, service_id=pomade.id, branch_id=shop.add_branch().id, quantity=4)

    assert pull_page(cashier)["stockLevels"] == []


def test_pull_has_no_records_of_another_business(other_shop, customer, create_sale):
    create_sale(customerId=customer.id)

    page = pull_page(other_shop.admin)

    assert (page["services"], page["customers"], len(page["staff"])) == ([], [], 1)
