from klimis.roles import Role
from klimis.staff.models import Staff
from tests.support.reviews import record_sale_review, upload_review
from tests.support.sales import (
    build_sale,
    build_shift_opening,
    close_shift,
    open_shift,
    record_sale,
)
from tests.support.sync import pull_page


def get_read_status(member, shift):
    return member.get(f"/shifts/{shift['id']}").status_code


def move_to_other_branch(shop, member):
    shop.update_record(Staff, member.id, branch_ids=[shop.add_branch().id])


def test_cashier_who_joins_pulls_the_open_shifts_sales(shop, cashier, shared_shift, lines):
    sale = record_sale(cashier, shared_shift, lines)

    newcomer = shop.add_member(Role.CASHIER, name="Nina")

    assert pull_page(newcomer)["transactions"] == [sale]


def test_cashier_who_joins_cannot_read_earlier_shifts(shop, cashier, colleague, shared_shift):
    close_shift(cashier, shared_shift)

    newcomer = shop.add_member(Role.CASHIER, name="Nina")

    assert get_read_status(newcomer, shared_shift) == 404
    assert get_read_status(colleague, shared_shift) == 200


def test_opener_who_leaves_the_branch_loses_the_shift(shop, cashier, colleague, shared_shift):
    move_to_other_branch(shop, cashier)

    assert get_read_status(cashier, shared_shift) == 404
    assert get_read_status(colleague, shared_shift) == 200


def test_pending_sale_of_a_cashier_who_left_is_recorded_from_review(
    shop, colleague, shared_shift, lines
):
    move_to_other_branch(shop, colleague)
    review = upload_review(colleague, shop.branch, "sale", build_sale(shared_shift, lines))

    sale = record_sale_review(shop.admin, review)

    assert (sale["shiftId"], sale["cashierName"]) == (shared_shift["id"], "Wulan")


def test_barber_cannot_read_the_shared_shift(barber, shared_shift):
    assert get_read_status(barber, shared_shift) == 403


def test_colleague_pulls_the_close(cashier, colleague, shared_shift):
    first_page = pull_page(colleague)

    close_shift(cashier, shared_shift)

    assert [row["status"] for row in pull_page(colleague, first_page)["shifts"]] == ["closed"]


def test_release_1_0_pulls_the_shared_shift_as_its_users_own(colleague, shared_shift):
    [shift] = pull_page(colleague)["shifts"]

    assert (shift["id"], shift["cashierId"]) == (shared_shift["id"], str(colleague.id))


def test_release_1_0_joins_only_after_closing_its_personal_shift(shared_branch, cashier, colleague):
    def list_own_shift_ids(page):
        open_shifts = [row for row in page["shifts"] if row["status"] == "open"]
        return [row["id"] for row in open_shifts if row["cashierId"] == str(colleague.id)]

    personal_shift = open_shift(colleague, shared_branch, isShared=False)
    shared_shift = open_shift(cashier, shared_branch)
    first_page = pull_page(colleague)

    close_shift(colleague, personal_shift)
    colleague.post("/shifts/open", json=build_shift_opening(shared_branch))

    assert list_own_shift_ids(first_page) == [personal_shift["id"]]
    assert list_own_shift_ids(pull_page(colleague, first_page)) == [shared_shift["id"]]


def test_admin_closes_the_shared_shift_on_a_counter(shop, admin, cashier, shared_shift, lines):
    counter = shop.add_counter()
    record_sale(counter.select_operator(cashier), shared_shift, lines)

    shift = close_shift(counter.select_operator(admin), shared_shift, counted_cash=150_000)

    assert shift["summary"]["cashDifference"] == 0
    assert get_read_status(cashier, shared_shift) == 200
