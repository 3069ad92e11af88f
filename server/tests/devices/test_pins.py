import pytest
from sqlalchemy import select

from klimis.devices.models import StaffPin
from klimis.devices.pins import hash_pin
from tests.support.cases import load_cases, parametrize_cases
from tests.support.counter import PIN, put_pin
from tests.support.responses import get_error, get_field_errors, list_all_items, pick_fields
from tests.support.sync import pull_page


def list_operators(counter, previous_page=None):
    return pull_page(counter, previous_page)["counter"]["operators"]


@parametrize_cases(load_cases("pin-cases.json"))
def test_hash_matches_the_shared_case(case):
    pin, stored_hash = case["input"]["pin"], case["input"]["pinHash"]
    _, iteration_count, salt, _ = stored_hash.split("$")

    pin_hash = hash_pin(pin, salt=bytes.fromhex(salt), iteration_count=int(iteration_count))

    assert (pin_hash == stored_hash) is case["expected"]["isMatch"]


def test_counter_receives_the_hash_of_the_pin(admin, cashier, counter):
    put_pin(admin, cashier)

    pin_hash = list_operators(counter)[0]["pinHash"]

    assert pin_hash == hash_pin(PIN, salt=bytes.fromhex(pin_hash.split("$")[2]))


def test_equal_pins_have_different_hashes(admin, cashier, barber, counter):
    put_pin(admin, cashier)
    put_pin(admin, barber)

    assert len({operator["pinHash"] for operator in list_operators(counter)}) == 2


def test_admin_is_listed_as_a_cashier_without_an_address(admin, counter):
    put_pin(admin, admin)

    assert pick_fields(list_operators(counter), "role", "email") == [("cashier", None)]


@pytest.mark.parametrize("pin", ["123", "12345", "12a4", "1234\n", "\u0661\u0662\u0663\u0664"])
def test_pin_must_be_four_digits(admin, cashier, pin):
    response = put_pin(admin, cashier, pin)

    assert list(get_field_errors(response)) == ["pin"]


def test_counter_of_another_branch_receives_no_hash(shop, admin, cashier):
    put_pin(admin, cashier)

    assert list_operators(shop.add_counter(shop.add_branch())) == []


def test_personal_phone_receives_no_hash(admin, cashier):
    put_pin(admin, cashier)

    assert "pbkdf2" not in admin.get("/sync").text + admin.get("/pins").text


def test_policy_hides_their_own_hash_from_a_cashier(admin, cashier):
    put_pin(admin, cashier)

    with cashier.open_sql_session() as session:
        assert session.scalars(select(StaffPin)).all() == []


def test_hash_follows_a_person_to_their_new_branch(shop, admin, cashier, counter):
    other_branch = shop.add_branch()
    other_counter = shop.add_counter(other_branch)
    put_pin(admin, cashier)
    page, other_page = pull_page(counter), pull_page(other_counter)

    admin.patch(f"/staff/{cashier.id}", json={"branchIds": [other_branch.id]})

    assert list_operators(counter, page) == []
    assert pick_fields(list_operators(other_counter, other_page), "name") == [(cashier.name,)]


def test_reactivation_does_not_restore_the_pin(admin, cashier, counter):
    put_pin(admin, cashier)

    admin.patch(f"/staff/{cashier.id}", json={"active": False})
    admin.patch(f"/staff/{cashier.id}", json={"active": True})

    assert list_operators(counter) == []


def test_deactivated_person_gets_no_pin(admin, cashier):
    admin.patch(f"/staff/{cashier.id}", json={"active": False})

    assert get_error(put_pin(admin, cashier)) == (409, "pin_staff_inactive")


def test_deleting_a_pin_keeps_the_others(admin, cashier, barber):
    put_pin(admin, cashier)
    put_pin(admin, barber)

    admin.delete(f"/staff/{cashier.id}/pin")

    assert list_all_items(admin, "/pins") == [{"staffId": str(barber.id)}]
