"""Checks row-level security in SQL, where no route's own filtering can hide a missing policy."""

from uuid import uuid4

import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import IntegrityError, ProgrammingError

from klimis.customers.models import PointsLedgerEntry, PointsReason
from klimis.database.context import REQUEST_ROLE
from klimis.metadata import metadata

AUTHENTICATION_TABLES = [
    "business_deletions",
    "cancellation_links",
    "email_codes",
    "queued_mails",
    "rate_limit_events",
    "users",
]
TENANT_TABLES = sorted(metadata.tables.keys() - AUTHENTICATION_TABLES)


def count_business_rows(session, table_name, business_id):
    table = metadata.tables[table_name]
    business_column = table.c.id if table_name == "businesses" else table.c.business_id
    return session.scalar(select(func.count()).where(business_column == business_id))


def build_ledger_entry(*, business_id, customer_id):
    return PointsLedgerEntry(
        id=uuid4(),
        business_id=business_id,
        customer_id=customer_id,
        delta=1,
        reason=PointsReason.EARN,
    )


def test_every_tenant_table_has_an_enabled_business_policy(app):
    query = text("""
        SELECT tablename FROM pg_policies JOIN pg_tables USING (schemaname, tablename)
        WHERE rowsecurity AND policyname = 'same_business' AND permissive = 'RESTRICTIVE'
    """)

    with app.state.engine.connect() as connection:
        assert sorted(connection.scalars(query)) == TENANT_TABLES


@pytest.mark.parametrize("table_name", TENANT_TABLES)
def test_admin_reads_rows_of_their_business(shared_scenario, table_name):
    with shared_scenario.admin.open_sql_session() as session:
        assert count_business_rows(session, table_name, shared_scenario.shop.id) > 0


@pytest.mark.parametrize("table_name", TENANT_TABLES)
def test_admin_reads_no_row_of_another_business(shared_scenario, table_name):
    with shared_scenario.other_business_admin.open_sql_session() as session:
        assert count_business_rows(session, table_name, shared_scenario.shop.id) == 0


@pytest.mark.parametrize("table_name", TENANT_TABLES)
def test_request_role_reads_no_row_without_a_caller(app, shared_scenario, table_name):
    with app.state.session_factory() as session:
        session.execute(text(f"SET LOCAL ROLE {REQUEST_ROLE}"))

        assert count_business_rows(session, table_name, shared_scenario.shop.id) == 0


@pytest.mark.parametrize("table_name", AUTHENTICATION_TABLES)
def test_request_role_cannot_read_an_authentication_table(admin, table_name):
    with admin.open_sql_session() as session, pytest.raises(ProgrammingError, match="denied"):
        session.execute(select(metadata.tables[table_name]))


def test_admin_cannot_insert_into_another_business(shop, other_shop, customer):
    with other_shop.admin.open_sql_session() as session:
        session.add(build_ledger_entry(business_id=shop.id, customer_id=customer.id))

        with pytest.raises(ProgrammingError, match="row-level security"):
            session.flush()


def test_row_cannot_reference_another_business(other_shop, customer):
    with other_shop.admin.open_sql_session() as session:
        session.add(build_ledger_entry(business_id=other_shop.id, customer_id=customer.id))

        with pytest.raises(IntegrityError, match="foreign key"):
            session.flush()
