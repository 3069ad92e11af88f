"""The entries that a device sends again after pg_restore."""

from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text, update

from klimis.business.models import SyncCounter
from klimis.clock import get_current_time
from tests.support import reviews, sales
from tests.support.responses import get_success_body
from tests.support.sync import pull_page


def get_sequence(sale):
    return int(sale["receiptNo"].rpartition("-")[2])


def get_resent_fields(sale):
    return {name: sale[name] for name in ("clientId", "createdAt", "receiptNo")}


def age_backup(client, shop, age):
    """Move the restored database's last write back, as if `age` had passed before the restore."""
    statement = update(SyncCounter).filter_by(business_id=shop.id)
    with client.app.state.session_factory.begin() as session:
        session.execute(text("ALTER TABLE sync_counters DISABLE TRIGGER track_write"))
        session.execute(statement.values(written_at=SyncCounter.written_at - age))
        session.execute(text("ALTER TABLE sync_counters ENABLE TRIGGER track_write"))


@pytest.fixture
def lost_sale(create_sale, create_backup, restore_backup):
    """Sale 2 of the branch. The restored backup holds only sale 1."""
    create_sale()
    create_backup()
    sale = create_sale()
    restore_backup()
    return sale


def test_resent_sale_keeps_its_number_after_a_newer_sale(create_sale, lost_sale):
    newer_sale = create_sale()

    resent_sale = create_sale(**get_resent_fields(lost_sale))

    assert resent_sale["receiptNo"] == lost_sale["receiptNo"]
    assert get_sequence(newer_sale) > 1_001


def test_client_cannot_choose_a_number(create_sale, lost_sale):
    def request_number(sequence, created_at=lost_sale["createdAt"]):
        sale = create_sale(receiptNo=f"B1-20270109-{sequence:04d}", createdAt=created_at)
        return get_sequence(sale) == sequence

    assert {
        "in the backup": request_number(1),
        "skipped": request_number(2),
        "already reclaimed": request_number(2),
        "beyond the gap": request_number(500_000),
        "sold after the restore": request_number(3, get_current_time()),
    } == {
        "in the backup": False,
        "skipped": True,
        "already reclaimed": False,
        "beyond the gap": False,
        "sold after the restore": False,
    }


def test_entry_waits_until_its_device_knows_of_the_restore(cashier, build_haircut_sale, lost_sale):
    def post_sale(restore_id):
        headers = {"X-Restore-Id": restore_id}
        return cashier.post("/transactions", json=build_haircut_sale(), headers=headers)

    early_response = post_sale("none")
    later_response = post_sale(pull_page(cashier)["restores"][-1]["id"])

    assert (early_response.json()["code"], later_response.status_code) == ("database_restored", 201)


def test_resent_sale_keeps_its_number_through_review(shop, cashier, build_haircut_sale, lost_sale):
    payload = build_haircut_sale(**get_resent_fields(lost_sale))
    review = reviews.upload_review(shop.admin, shop.branch, "sale", payload, staffId=cashier.id)

    assert reviews.record_sale_review(shop.admin, review)["receiptNo"] == lost_sale["receiptNo"]


def test_second_restore_of_a_backup_skips_the_numbers_issued_in_between(
    client, shop, create_sale, lost_sale, restore_backup
):
    sale_between_restores = create_sale()
    restore_backup()
    age_backup(client, shop, timedelta(minutes=10))

    newer_sale = create_sale()
    resent_sale = create_sale(**get_resent_fields(sale_between_restores))

    assert (
        get_sequence(sale_between_restores) == get_sequence(resent_sale) < get_sequence(newer_sale)
    )


def test_resent_sale_uses_its_voucher_and_points_once(
    shop, admin, create_sale, create_backup, restore_backup
):
    customer, voucher = shop.add_customer(points_balance=50), shop.add_voucher(max_uses=1)
    fields = {"customerId": customer.id, "voucherId": voucher.id, "pointsRedeemed": 50}
    create_backup()
    sale = create_sale(total=40_000, **fields)
    restore_backup()

    for _ in range(2):
        create_sale(total=40_000, **fields, **get_resent_fields(sale))

    assert sales.get_voucher_use_count(admin, voucher) == 1
    assert sales.get_customer(admin, customer)["pointsBalance"] == 4


def test_resent_shift_has_its_original_summary(
    shop, cashier, barber, haircut, create_backup, restore_backup
):
    now = get_current_time()
    opening = sales.build_shift_opening(shop.branch, openedAt=now)
    customer = {"id": uuid4(), "name": "Budi"}
    lines = [sales.build_line(haircut, barber)]
    requests = {
        "/shifts/open": opening,
        "/customers": customer,
        "/transactions": sales.build_sale(opening, lines, customerId=customer["id"], createdAt=now),
        f"/shifts/{opening['id']}/cash-movements": sales.build_cash_movement(createdAt=now),
    }

    def send_shift():
        for path, body in requests.items():
            get_success_body(cashier.post(path, json=body))
        return sales.close_shift(cashier, opening, counted_cash=130_000, closedAt=now)["summary"]

    create_backup()
    original_summary = send_shift()
    restore_backup()

    assert send_shift() == original_summary
