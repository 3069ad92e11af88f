"""The server is killed and PostgreSQL crashes, in turn, while eight devices sell."""

from functools import partial
from operator import itemgetter

import pytest

from klimis.roles import Role
from tests.faults.load import CONNECTION_LOST, run_sales_load
from tests.support.responses import list_all_items
from tests.support.sales import build_line, build_sale, get_customer, get_shift, open_shift
from tests.support.server_process import run_server_process
from tests.support.shop import Shop

ROUND_COUNT = 2
SALES_BETWEEN_FAULTS = 10
SALE_TOTAL = 50_000
POINTS_PER_SALE = 5


@pytest.fixture(scope="module")
def server(database_url):
    with run_server_process(database_url) as server_process:
        yield server_process


@pytest.fixture(scope="module")
def shop(client):
    return Shop(client)


@pytest.fixture(scope="module")
def shift(shop):
    return open_shift(shop.admin, shop.branch)


@pytest.fixture(scope="module")
def customer(shop):
    return shop.add_customer()


@pytest.fixture(scope="module")
def load(cluster, server, shop, shift, customer):
    barber = shop.add_member(Role.BARBER, name="Dimas")
    lines = [build_line(shop.add_service(price=SALE_TOTAL), barber)]
    build_body = partial(build_sale, shift, lines, customerId=customer.id)

    with run_sales_load(server.address, shop.admin, build_body) as sales_load:
        for _ in range(ROUND_COUNT):
            sales_load.wait_for_sales(SALES_BETWEEN_FAULTS)
            server.kill()
            server.start()

            sales_load.wait_for_sales(SALES_BETWEEN_FAULTS)
            cluster.crash()
            cluster.start()
        # The server process that lost its database records these.
        sales_load.wait_for_sales(SALES_BETWEEN_FAULTS)
    return sales_load


def test_both_faults_interrupt_requests(load):
    assert set(load.outcomes) >= {CONNECTION_LOST, 503}


def test_every_failure_is_one_that_a_device_retries(load):
    assert set(load.outcomes) <= {200, 201, 503, CONNECTION_LOST}


def test_each_acknowledged_sale_is_stored_once(load, admin):
    stored_sales = list_all_items(admin, "/transactions")

    get_id = itemgetter("clientId")
    assert sorted(stored_sales, key=get_id) == sorted(load.acknowledged_sales, key=get_id)


def test_receipt_numbers_have_no_gap_or_repeat(load):
    sequences = [int(sale["receiptNo"].split("-")[-1]) for sale in load.acknowledged_sales]

    assert sorted(sequences) == list(range(1, len(sequences) + 1))


def test_shift_counts_each_sale_once(load, admin, shift):
    summary = get_shift(admin, shift)["summary"]

    assert summary["salesTotal"] == len(load.acknowledged_sales) * SALE_TOTAL


def test_each_sale_earns_its_points_once(load, admin, customer):
    points_balance = get_customer(admin, customer)["pointsBalance"]

    assert points_balance == len(load.acknowledged_sales) * POINTS_PER_SALE
