"""Entries that name an item, a person or a branch that a restore has lost."""

from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

import pytest

from klimis.business.models import Restore
from klimis.clock import get_current_time
from klimis.roles import Role
from tests.support.responses import get_error, get_success_body
from tests.support.reviews import (
    build_review,
    post_record,
    record_review,
    record_sale_review,
    upload_review,
)
from tests.support.sales import build_cash_movement, build_line, build_sale

LOST_SERVICE = SimpleNamespace(id=uuid4(), price=80_000)
LOST_PERSON = SimpleNamespace(id=uuid4())
LOST_BRANCH = SimpleNamespace(id=uuid4())
NAMES = {str(LOST_SERVICE.id): "Hair spa", str(LOST_PERSON.id): "Yoga", str(LOST_BRANCH.id): "Ubud"}


@pytest.fixture
def _restore(shop, shift):
    now = get_current_time()
    shop.insert_record(Restore, backup_at=now, restored_at=now + timedelta(seconds=1))


@pytest.fixture
def upload_line(shop, cashier, shift):
    def upload(service, barber, **fields):
        sale = build_sale(shift, [build_line(service, barber)])
        return upload_review(cashier, shop.branch, "sale", sale, **{"names": NAMES} | fields)

    return upload


def list_items(admin, path, name):
    return [row for row in get_success_body(admin.get(path))["items"] if row["name"] == name]


@pytest.mark.usefixtures("_restore")
class TestAfterRestore:
    def test_sale_of_a_lost_service_keeps_its_name_and_total(self, admin, barber, upload_line):
        sale = record_sale_review(admin, upload_line(LOST_SERVICE, barber))

        assert (sale["lines"][0]["name"], sale["total"]) == ("Hair spa", 80_000)

    def test_line_keeps_the_commission_of_the_device(self, admin, barber, upload_line):
        review = upload_line(LOST_SERVICE, barber, commissionAmounts=[36_000])

        assert record_sale_review(admin, review)["lines"][0]["commissionAmount"] == 36_000

    def test_line_keeps_a_commission_that_its_quantity_does_not_divide(
        self, shop, admin, cashier, barber, shift
    ):
        sale = build_sale(shift, [build_line(LOST_SERVICE, barber, qty=3)])
        review = upload_review(
            cashier, shop.branch, "sale", sale, names=NAMES, commissionAmounts=[100_000]
        )

        assert record_sale_review(admin, review)["lines"][0]["commissionAmount"] == 100_000

    def test_line_of_known_records_ignores_the_commission_of_the_device(
        self, admin, haircut, barber, upload_line
    ):
        review = upload_line(haircut, barber, commissionAmounts=[50_000])

        assert record_sale_review(admin, review)["lines"][0]["commissionAmount"] == 20_000

    def test_review_names_only_the_lost_records(self, barber, upload_line):
        names = {str(LOST_SERVICE.id): "Hair spa", str(barber.id): "Dimas"}

        review = upload_line(LOST_SERVICE, barber, names=names)

        assert review["lostNames"] == {str(LOST_SERVICE.id): "Hair spa"}

    def test_service_that_was_added_again_gets_the_sale(self, shop, admin, barber, upload_line):
        review = upload_line(LOST_SERVICE, barber)
        service = shop.add_service(name="Hair Spa", price=80_000)

        assert record_sale_review(admin, review)["lines"][0]["serviceId"] == str(service.id)

    def test_two_sales_share_one_archived_substitute(self, admin, barber, upload_line):
        for _ in range(2):
            record_review(admin, upload_line(LOST_SERVICE, barber))

        assert [row["archived"] for row in list_items(admin, "/services", "Hair spa")] == [True]

    def test_barber_who_was_added_again_gets_the_sale(self, shop, admin, haircut, upload_line):
        review = upload_line(haircut, LOST_PERSON)
        barber = shop.add_member(Role.BARBER, name="Yoga")

        assert record_sale_review(admin, review)["lines"][0]["barberId"] == str(barber.id)

    def test_same_name_in_the_backup_does_not_get_the_sale(
        self, admin, cashier, haircut, upload_line
    ):
        review = upload_line(haircut, LOST_PERSON, names={str(LOST_PERSON.id): "Sari"})

        assert record_sale_review(admin, review)["lines"][0]["barberId"] != str(cashier.id)

    def test_tip_goes_to_the_substitute(self, shop, admin, cashier, build_haircut_sale):
        sale = build_haircut_sale(tipAmount=5_000, tipBarberId=LOST_PERSON.id, amountPaid=55_000)
        review = upload_review(cashier, shop.branch, "sale", sale, names=NAMES)

        assert record_sale_review(admin, review)["tipBarberName"] == "Yoga"

    def test_payout_goes_to_the_barber_of_the_sales(
        self, admin, haircut, shift, upload_line, upload_entry
    ):
        sale = record_sale_review(admin, upload_line(haircut, LOST_PERSON))
        payout = build_cash_movement(
            shiftId=shift["id"], category="tip_payout", staffId=LOST_PERSON.id
        )

        record_review(admin, upload_entry("cash_movement", payout))

        [movement] = admin.get(f"/shifts/{shift['id']}").json()["cashMovements"]
        assert movement["staffId"] == sale["lines"][0]["barberId"]

    def test_sale_from_release_1_0_is_recorded_without_names(self, admin, barber, upload_line):
        review = upload_line(LOST_SERVICE, barber, names={})

        assert record_sale_review(admin, review)["total"] == 80_000

    def test_admin_records_the_sale_of_a_lost_cashier_in_a_lost_branch(
        self, admin, haircut, barber
    ):
        body = build_sale({"id": uuid4()}, [build_line(haircut, barber)])
        review = upload_review(
            admin, LOST_BRANCH, "sale", body, staffId=LOST_PERSON.id, names=NAMES
        )

        sale = record_sale_review(admin, review)

        [branch] = list_items(admin, "/branches", "Ubud")
        assert (sale["cashierName"], sale["branchId"]) == ("Yoga", branch["id"])

    def test_cashier_cannot_create_a_branch(self, cashier, build_haircut_sale):
        body = build_review(cashier, LOST_BRANCH, "sale", build_haircut_sale(), names=NAMES)

        assert get_error(cashier.post("/reviews", json=body)) == (404, "not_found")


def test_unknown_service_has_no_substitute_without_a_restore(admin, barber, upload_line):
    response = post_record(admin, upload_line(LOST_SERVICE, barber))

    assert response.json()["code"] == "sale_service_not_found"
