import pytest

from tests.support.sales import build_line
from tests.support.statements import record_statements


@pytest.fixture
def count_statements(app, shop, haircut, barber, create_sale):
    """Return a function that sells pairs of a haircut and a distinct product with stock."""

    def count_sale_statements(line_pair_count):
        products = [shop.add_product(track_stock=True) for _ in range(line_pair_count)]
        line_pairs = [(build_line(haircut, barber), build_line(product)) for product in products]
        customer = shop.add_customer()
        with record_statements(app) as statements:
            create_sale(
                lines=[line for pair in line_pairs for line in pair], customerId=customer.id
            )
        return len(statements)

    return count_sale_statements


def test_statement_count_is_independent_of_the_line_count(count_statements):
    assert count_statements(line_pair_count=50) == count_statements(line_pair_count=1) > 0
