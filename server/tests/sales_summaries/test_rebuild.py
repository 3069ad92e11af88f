from datetime import timedelta

import pytest
from sqlalchemy import delete, update

from klimis.commands import run_command
from klimis.sales_summaries.models import SUMMARY_MODELS, HourlySales
from klimis.sales_summaries.rebuild import rebuild_summaries
from tests.support.release import load_release_file, serve_upgraded_database
from tests.support.sales import build_line, void_sale
from tests.support.summaries import read_summaries


@pytest.fixture
def maintained_summaries(app, shop, admin, barber, haircut, create_sale):
    lines = [build_line(haircut, barber, qty=2), build_line(shop.add_product(price=85_000))]
    tip = {"tipAmount": 5_000, "tipBarberId": barber.id}
    create_sale(lines=lines, manualDiscount=1_001, total=183_999)
    create_sale(method="qris", splitCashAmount=20_000, **tip)
    void_sale(admin, create_sale(lines=lines, method="transfer", **tip))
    summaries = read_summaries(app, shop.id)
    assert all(summaries.values())
    return summaries


def test_rebuilt_summaries_equal_maintained_ones(app, shop, maintained_summaries):
    with shop.begin_write() as session:
        for model in SUMMARY_MODELS:
            session.execute(update(model).filter_by(business_id=shop.id).values(sales_total=1))

    rebuild_summaries(app.state.session_factory, business_id=shop.id)

    assert read_summaries(app, shop.id) == maintained_summaries


def test_rebuild_deletes_the_rows_of_a_date_without_sales(app, shop, maintained_summaries):
    row = maintained_summaries["hourly_sales"][0] | {"business_date": shop.today - timedelta(9)}
    with shop.begin_write() as session:
        session.add(HourlySales(**row))

    rebuild_summaries(app.state.session_factory, business_id=shop.id)

    assert read_summaries(app, shop.id) == maintained_summaries


def test_rebuild_leaves_another_business_unchanged(app, shop, other_shop, maintained_summaries):
    rebuild_summaries(app.state.session_factory, business_id=other_shop.id)

    assert read_summaries(app, shop.id) == maintained_summaries


def test_command_rebuilds_the_summaries_that_release_1_0_maintained(monkeypatch):
    business_id = load_release_file("responses.json")["/business"]["id"]
    with serve_upgraded_database() as client:
        expected = read_summaries(client.app, business_id)
        with client.app.state.session_factory.begin() as session:
            for model in SUMMARY_MODELS:
                session.execute(delete(model))
        monkeypatch.setenv("DATABASE_URL", client.app.state.settings.database_url)

        run_command(["rebuild-summaries"])

        assert all(expected.values())
        assert read_summaries(client.app, business_id) == expected
