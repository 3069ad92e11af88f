"""A sale gets the names, rates and rules of the time when it was made."""

import pytest
from sqlalchemy import delete, func, select
from sqlalchemy.exc import ProgrammingError

from klimis.clock import get_current_time
from klimis.database.history import ReplacedVersion
from tests.support.imports import import_file
from tests.support.reviews import record_sale_review, upload_review
from tests.support.sales import backdate_shift, build_line


@pytest.fixture
def shift(shop, shift):
    return backdate_shift(shop, shift)


@pytest.fixture
def shave(shop):
    return shop.add_service(name="Shave", price=30_000, commission_pct=12.5)


@pytest.fixture
def sold_at(shift, shave, barber):
    return get_current_time()


@pytest.fixture
def sync_shave(create_sale, shave, barber, sold_at):
    """Return a function that sends a shave that was sold before the test's changes."""
    defaults = {"lines": [build_line(shave, barber)], "createdAt": sold_at}
    return lambda **fields: create_sale(**defaults | fields)


def change_record(admin, path, **fields):
    admin.patch(path, json=fields).raise_for_status()


def get_line_terms(sale):
    return sale["lines"][0]["name"], sale["lines"][0]["commissionAmount"]


def test_late_sale_keeps_the_name_and_rate_of_its_item(admin, shave, sync_shave):
    change_record(admin, f"/services/{shave.id}", name="Royal Shave", commissionPct=50)

    assert get_line_terms(sync_shave()) == ("Shave", 3_750)


def test_sale_after_a_change_gets_the_new_terms(admin, shave, sync_shave):
    change_record(admin, f"/services/{shave.id}", name="Royal Shave", commissionPct=50)

    assert get_line_terms(sync_shave(createdAt=get_current_time())) == ("Royal Shave", 15_000)


def test_sale_between_two_changes_gets_the_terms_of_the_first(admin, shave, sync_shave):
    change_record(admin, f"/services/{shave.id}", commissionPct=20)
    between_changes = get_current_time()
    change_record(admin, f"/services/{shave.id}", commissionPct=50)
    change_record(admin, f"/services/{shave.id}", name="Royal Shave")

    assert get_line_terms(sync_shave(createdAt=between_changes)) == ("Shave", 6_000)


def test_sale_older_than_its_item_gets_the_earliest_terms(shop, admin, barber, sync_shave):
    perm = shop.add_service(name="Perm", price=100_000, commission_pct=10)
    change_record(admin, f"/services/{perm.id}", name="Keriting", commissionPct=50)

    assert get_line_terms(sync_shave(lines=[build_line(perm, barber)])) == ("Perm", 10_000)


def test_late_sale_keeps_a_rate_that_an_import_replaced(admin, shave, sync_shave):
    import_file(admin, "name,price,commission\nShave,30000,50\n", "services").raise_for_status()

    assert admin.get(f"/services/{shave.id}").json()["commissionPct"] == 50
    assert get_line_terms(sync_shave()) == ("Shave", 3_750)


def test_late_sale_ignores_a_newer_override(admin, barber, sync_shave):
    change_record(admin, f"/staff/{barber.id}", commissionPct=60)

    assert get_line_terms(sync_shave()) == ("Shave", 3_750)


def test_late_sale_keeps_an_override_that_was_removed(admin, barber, sync_shave):
    change_record(admin, f"/staff/{barber.id}", commissionPct=33.33)
    while_overridden = get_current_time()
    change_record(admin, f"/staff/{barber.id}", commissionPct=None)

    assert get_line_terms(sync_shave(createdAt=while_overridden)) == ("Shave", 9_999)


def test_late_sale_keeps_the_name_of_its_barber(admin, barber, sync_shave):
    change_record(admin, f"/staff/{barber.id}", name="Dimas Saputra")

    sale = sync_shave(tipAmount=5_000, tipBarberId=barber.id)

    assert (sale["lines"][0]["barberName"], sale["tipBarberName"]) == ("Dimas", "Dimas")


def test_late_sale_earns_points_by_the_earlier_rule(admin, customer, sync_shave):
    change_record(admin, "/business", pointsPerAmount=1_000)

    assert sync_shave(customerId=customer.id)["pointsEarned"] == 3


def test_late_sale_redeems_points_at_their_earlier_value(shop, admin, sync_shave):
    customer = shop.add_customer(points_balance=50)
    change_record(admin, "/business", pointValue=0)

    sale = sync_shave(customerId=customer.id, pointsRedeemed=50, total=25_000)

    assert sale["pointsDiscount"] == 5_000


def test_reviewed_sale_keeps_its_terms(
    shop, admin, cashier, barber, shave, sold_at, build_haircut_sale
):
    payload = build_haircut_sale([build_line(shave, barber)], createdAt=sold_at)
    review = upload_review(cashier, shop.branch, "sale", payload)
    change_record(admin, f"/services/{shave.id}", name="Royal Shave", commissionPct=50)

    assert get_line_terms(record_sale_review(admin, review)) == ("Shave", 3_750)


def test_change_of_an_untracked_column_adds_no_history(admin, shave):
    change_record(admin, f"/services/{shave.id}", name="Shave", durationMin=15)

    with admin.open_sql_session() as session:
        assert session.scalar(select(func.count()).select_from(ReplacedVersion)) == 0


def test_admin_cannot_rewrite_the_history(admin):
    with admin.open_sql_session() as session, pytest.raises(ProgrammingError, match="denied"):
        session.execute(delete(ReplacedVersion))
