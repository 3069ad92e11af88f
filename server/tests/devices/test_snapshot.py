from sqlalchemy import select

from klimis.shifts.models import Shift
from tests.support import corrections, sales
from tests.support.responses import list_values, pick_fields
from tests.support.sync import pull_page


def test_snapshot_has_the_open_shift_of_every_operator(shop, admin, shift, counter):
    admin_shift = sales.open_shift(admin, shop.branch)
    sales.open_shift(admin, shop.add_branch())

    assert list_values(pull_page(counter)["shifts"], "id") == [shift["id"], admin_shift["id"]]


def test_snapshot_has_the_records_that_the_cashiers_phone_has(
    admin, cashier, shift, create_sale, counter
):
    sales.record_cash_movement(cashier, shift)
    corrections.refund_items(admin, create_sale())
    names = ("shifts", "transactions", "cashMovements", "refunds")

    assert pick_fields([pull_page(counter)], *names) == pick_fields([pull_page(cashier)], *names)


def test_snapshot_is_the_same_for_a_barber(create_sale, counter, barber):
    create_sale()

    page = pull_page(counter.select_operator(barber))

    assert page == pull_page(counter) | {"serverTime": page["serverTime"]}


def test_counter_learns_of_a_close_on_another_device(cashier, shift, counter):
    page = pull_page(counter)

    sales.close_shift(cashier, shift)

    assert list_values(pull_page(counter, page)["shifts"], "status") == ["closed"]


def test_policy_hides_a_shift_that_was_closed_before_the_setup(shop, cashier, shift):
    sales.close_shift(cashier, shift)

    with shop.add_counter().open_sql_session() as session:
        assert session.scalars(select(Shift)).all() == []
