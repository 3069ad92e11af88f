import pytest
from sqlalchemy import select, update
from sqlalchemy.exc import ProgrammingError

from klimis.sales_summaries.models import (
    SUMMARY_MODELS,
)
from klimis.transactions.models import Transaction
from tests.support.reports import EXPORT_PATH, build_range, get_report
from tests.support.responses import get_error

for_each_route = pytest.mark.parametrize("path", ["/reports", EXPORT_PATH])


@for_each_route
@pytest.mark.parametrize("role", ["barber", "cashier"])
def test_acceptance_check_12_only_an_admin_reads_reports(request, shop, create_sale, path, role):
    create_sale()

    response = request.getfixturevalue(role).get(path, params=build_range(shop.today))

    assert get_error(response) == (403, "forbidden")
    assert "50000" not in response.text


@pytest.mark.parametrize("model", [Transaction, *SUMMARY_MODELS])
def test_acceptance_check_12_direct_query_by_a_barber_returns_no_rows(
    admin, barber, create_sale, model
):
    create_sale()

    with admin.open_sql_session() as admin_session, barber.open_sql_session() as barber_session:
        assert len(admin_session.scalars(select(model)).all()) == 1
        assert barber_session.scalars(select(model)).all() == []


@pytest.mark.parametrize("model", SUMMARY_MODELS)
def test_cashier_reads_no_summary_rows(cashier, create_sale, model):
    create_sale()

    with cashier.open_sql_session() as session:
        assert session.scalars(select(model)).all() == []


@pytest.mark.parametrize("model", SUMMARY_MODELS)
def test_admin_cannot_write_summary_rows(admin, model):
    with admin.open_sql_session() as session, pytest.raises(ProgrammingError, match="denied"):
        session.execute(update(model).values(sales_total=0))


def test_report_excludes_another_business(other_shop, create_sale):
    create_sale()

    assert get_report(other_shop)["salesTotal"] == 0


@for_each_route
def test_branch_of_another_business_is_not_found(shop, other_shop, path):
    params = build_range(shop.today) | {"branch": other_shop.branch.id}

    assert get_error(shop.admin.get(path, params=params)) == (404, "not_found")


@for_each_route
def test_reversed_range_is_rejected(admin, path):
    response = admin.get(path, params=build_range("2025-03-02", "2025-03-01"))

    assert get_error(response) == (422, "report_range_reversed")


@for_each_route
def test_range_of_1096_days_is_accepted(admin, path):
    assert admin.get(path, params=build_range("2023-01-01", "2025-12-31")).status_code == 200


@for_each_route
def test_range_of_1097_days_is_rejected_with_the_limit(admin, path):
    response = admin.get(path, params=build_range("2023-01-01", "2026-01-01"))

    assert get_error(response) == (422, "report_range_too_long")
    assert response.json()["details"]["maxDayCount"] == 1_096
