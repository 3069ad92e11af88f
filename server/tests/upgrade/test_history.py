"""The upgrade derives from the rows of release 1.0 what that release did not store."""

from uuid import uuid4

from sqlalchemy import text

from klimis.imports.customers.parsing import build_import_key
from tests.support.release import (
    ADMIN_HEADERS,
    CASHIER_HEADERS,
)
from tests.support.responses import get_success_body


def run_sql(client, statement):
    with client.app.state.engine.begin() as connection:
        return connection.execute(text(statement))


def test_stored_review_has_its_cause_in_indonesian(shared_client):
    snapshot = get_success_body(shared_client.get("/sync", headers=ADMIN_HEADERS))

    [review] = [each for each in snapshot["reviews"] if each["errorCode"] == "forbidden"]

    assert review["cause"]["id"] == "Karyawan yang membuat data ini bukan lagi kasir atau Admin."


def test_stored_sale_knows_its_ticket(shared_client):
    query = "SELECT id, transaction_id FROM queue_tickets WHERE transaction_id IS NOT NULL"
    ticket = run_sql(shared_client, query).first()

    sale = shared_client.get(f"/transactions/{ticket.transaction_id}", headers=ADMIN_HEADERS)

    assert str(ticket.id) in sale.json()["queueTicketIds"]


def test_stored_level_has_the_time_of_its_latest_count(shared_client):
    level_query = "SELECT max(counted_at) FROM stock_levels"
    count_query = "SELECT max(created_at) FROM stock_movements WHERE reason = 'count'"

    counted_at = run_sql(shared_client, level_query).scalar_one()

    assert counted_at is not None
    assert counted_at == run_sql(shared_client, count_query).scalar_one()


def test_cashier_demoted_without_a_history_can_upload_a_review(upgraded_client):
    cashier = upgraded_client.get("/sync", headers=CASHIER_HEADERS).json()["currentStaff"]
    run_sql(
        upgraded_client,
        f"""
        ALTER TABLE staff DISABLE TRIGGER keep_history;
        UPDATE staff SET role = 'barber', performs_services = true WHERE id = '{cashier["id"]}';
        ALTER TABLE staff ENABLE TRIGGER keep_history;
        """,
    )
    customer = {"id": str(uuid4()), "name": "Yoga"}
    body = {
        "clientId": customer["id"],
        "entryType": "create_customer",
        "staffId": cashier["id"],
        "branchId": cashier["branchIds"][0],
        "payload": customer,
    }

    assert upgraded_client.post("/reviews", json=body, headers=CASHIER_HEADERS).status_code == 201


def test_stored_customer_has_the_key_by_which_an_import_finds_them(shared_client):
    customers = run_sql(shared_client, "SELECT * FROM customers").mappings().all()

    assert customers
    assert [row["import_key"] for row in customers] == list(map(build_import_key, customers))
