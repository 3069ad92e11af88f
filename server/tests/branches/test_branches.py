from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error, list_error_fields
from tests.support.sales import build_line, close_shift, open_shift, record_sale


def post_branch(admin, **fields):
    return admin.post("/branches", json={"name": "Denpasar"} | fields)


def update_first_branch(shop, **changes):
    return shop.admin.patch(f"/branches/{shop.branch.id}", json=changes)


@pytest.fixture
def first_sale(shop, cashier, barber, haircut):
    return record_sale(cashier, open_shift(cashier, shop.branch), [build_line(haircut, barber)])


def test_new_branch_gets_the_next_code_and_the_defaults(admin):
    branch = post_branch(admin).json()

    assert branch["code"] == "B2"
    assert (branch["timeZone"], branch["attendanceRadiusM"]) == ("Asia/Jakarta", 150)


def test_generated_code_skips_one_in_use(admin):
    post_branch(admin, code="B3")

    assert post_branch(admin).json()["code"] == "B4"


def test_concurrent_branches_get_distinct_codes(admin):
    responses = run_concurrently([partial(post_branch, admin)] * 3)

    assert sorted(response.json()["code"] for response in responses) == ["B2", "B3", "B4"]


def test_repeated_id_returns_the_stored_branch(admin):
    branch_id = uuid4()
    expected = post_branch(admin, id=branch_id).json()

    response = post_branch(admin, id=branch_id)

    assert (response.status_code, response.json()) == (200, expected)


def test_code_in_use_is_rejected_in_any_case(admin):
    assert get_error(post_branch(admin, code=" b1 ")) == (409, "branch_code_taken")


def test_code_cannot_change_to_one_in_use(shop):
    shop.add_branch(code="DPS")

    assert get_error(update_first_branch(shop, code="DPS")) == (409, "branch_code_taken")


def test_code_can_change_before_the_first_sale(shop):
    assert update_first_branch(shop, code="kmg").json()["code"] == "KMG"


@pytest.mark.usefixtures("first_sale")
def test_code_is_fixed_after_the_first_sale(shop):
    assert get_error(update_first_branch(shop, code="KMG")) == (409, "branch_code_fixed")


@pytest.mark.usefixtures("first_sale")
def test_unchanged_code_does_not_block_an_update_after_a_sale(shop):
    assert update_first_branch(shop, code="B1", name="Kemang Raya").json()["name"] == "Kemang Raya"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("code", "B-2"),
        ("code", "DENPASAR"),
        ("timeZone", "Asia/Bali"),
        ("timeZone", "CET"),
        ("lat", 90.1),
        ("lng", -180.1),
        ("attendanceRadiusM", 9),
    ],
)
def test_invalid_input_is_rejected_at_its_field(admin, field, value):
    assert list_error_fields(post_branch(admin, **{field: value})) == [field]


def test_coordinates_of_zero_are_kept(admin):
    branch = post_branch(admin, lat=0, lng=109.3222).json()

    assert (branch["lat"], branch["lng"]) == (0, 109.3222)


def test_latitude_without_longitude_is_rejected(admin):
    assert get_error(post_branch(admin, lat=-8.65)) == (422, "unpaired_coordinates")


def test_clearing_only_one_coordinate_is_rejected(shop):
    update_first_branch(shop, lat=-6.26, lng=106.81)

    assert get_error(update_first_branch(shop, lat=None)) == (422, "unpaired_coordinates")


def test_last_branch_cannot_be_archived(shop):
    shop.add_branch(archived=True)

    assert get_error(update_first_branch(shop, archived=True)) == (409, "last_branch")


def test_branch_with_an_open_shift_cannot_be_archived(shop, cashier):
    shop.add_branch()
    open_shift(cashier, shop.branch)

    assert get_error(update_first_branch(shop, archived=True)) == (409, "branch_has_open_shift")


def test_branch_with_only_closed_shifts_is_archived(shop, cashier):
    shop.add_branch()
    close_shift(cashier, open_shift(cashier, shop.branch))

    assert update_first_branch(shop, archived=True).json()["archived"] is True


def test_archived_branch_is_restored(shop, admin):
    branch = shop.add_branch(archived=True)

    admin.patch(f"/branches/{branch.id}", json={"archived": False})

    assert admin.get(f"/branches/{branch.id}").json()["archived"] is False


def test_list_holds_only_the_callers_business(shop, other_shop, admin):
    other_shop.add_branch()

    branches = admin.get("/branches").json()["items"]

    assert [branch["id"] for branch in branches] == [str(shop.branch.id)]
