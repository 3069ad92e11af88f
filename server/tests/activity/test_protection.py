import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import ProgrammingError

from klimis.activity.models import ActivityEvent, ActivityFlag
from klimis.devices.models import Device
from klimis.metadata import metadata
from tests.support.activity import dismiss_flag, list_activity, list_flags

# A new table needs a `log_changes` trigger, or a reason to be listed here.
UNLOGGED_TABLES = {
    "the log": "activity_events activity_flags",
    "authentication": "auth_sessions business_deletions cancellation_links email_codes invitations "
    "queued_mails rate_limit_events users",
    "bookkeeping of the server": "branch_slugs receipt_counters replaced_versions restores "
    "staff_syncs sync_counters",
    "customers' details": "bookings customers queue_tickets",
    "derived from other records": "daily_barber_sales daily_service_sales hourly_sales paid_days "
    "pay_corrections payments points_ledger refund_lines stock_levels tips transaction_lines",
    "immutable, and logged where a setting refers to one": "pictures",
    "has its own history screen": "advances changed_days paid_top_ups payslip_adjustments payslips "
    "shifts",
}


@pytest.fixture
def flag(shop, create_sale):
    create_sale(manualDiscount=50_000, total=0)
    return list_flags(shop)[0]


def test_every_table_is_logged_or_exempt(app):
    query = text("SELECT tgrelid::regclass::text FROM pg_trigger WHERE tgname LIKE 'log\\_%'")

    with app.state.engine.connect() as connection:
        unlogged_tables = metadata.tables.keys() - set(connection.scalars(query))

    assert unlogged_tables == set(" ".join(UNLOGGED_TABLES.values()).split())


def test_column_of_a_later_migration_is_logged(app, shop):
    with app.state.session_factory() as session:
        session.execute(text("ALTER TABLE devices ADD COLUMN volume integer"))
        device = Device(
            business_id=shop.id, branch_id=shop.branch.id, name="Tablet", created_version=1
        )
        session.add(device)
        session.flush()

        session.execute(text("UPDATE devices SET volume = 3 WHERE id = :id"), {"id": device.id})

        changes = session.scalar(select(ActivityEvent.changes).filter_by(record_id=device.id))
    assert changes == [{"field": "volume", "old_value": None, "new_value": 3}]


@pytest.mark.parametrize("model", [ActivityEvent, ActivityFlag])
def test_cashier_cannot_read_their_own_event(cashier, flag, model):
    with cashier.open_sql_session() as session:
        assert session.scalar(select(func.count(model.id))) == 0


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE activity_events SET amount = 0",
        "DELETE FROM activity_events",
        "DELETE FROM activity_flags",
        "INSERT INTO activity_events SELECT * FROM activity_events",
        "SELECT append_activity('{}')",
    ],
)
def test_admin_cannot_write_the_log(admin, statement):
    with admin.open_sql_session() as session, pytest.raises(ProgrammingError, match="denied"):
        session.execute(text(statement))


@pytest.mark.parametrize(
    "statement", ["UPDATE activity_events SET amount = 0", "DELETE FROM activity_events"]
)
def test_table_owner_cannot_change_an_event(shop, flag, statement):
    with pytest.raises(ProgrammingError, match="append-only"), shop.begin_write() as session:
        session.execute(text(f"{statement} WHERE id = :id"), {"id": flag["id"]})


def test_dismissal_changes_only_the_flag(shop, admin, flag):
    dismiss_flag(admin, flag)

    assert list_flags(shop) == []
    assert list_activity(shop) == [
        flag | {"flag": {"status": "dismissed", "dismissedByName": "Raka"}}
    ]


def test_dismissal_can_be_undone(shop, admin, flag):
    dismiss_flag(admin, flag)

    dismiss_flag(admin, flag, isDismissed=False)

    assert list_flags(shop) == [flag]
