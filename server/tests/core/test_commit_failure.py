import pytest
from sqlalchemy import text

from tests.support.sales import list_sales


@pytest.fixture
def failing_commit(app):
    """Make PostgreSQL accept each statement of a sale, and reject its COMMIT."""
    with app.state.engine.begin() as connection:
        connection.execute(
            text("""
                CREATE FUNCTION reject_commit() RETURNS trigger LANGUAGE plpgsql
                AS $$ BEGIN RAISE 'rejected the sale of %', NEW.customer_name; END $$;
                CREATE CONSTRAINT TRIGGER reject_commit AFTER INSERT ON transactions
                INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION reject_commit();
            """)
        )
    yield
    with app.state.engine.begin() as connection:
        connection.execute(text("DROP FUNCTION reject_commit CASCADE"))


pytestmark = pytest.mark.usefixtures("failing_commit")


def test_failed_commit_returns_500(post_sale):
    assert post_sale().status_code == 500


def test_failed_commit_stores_no_sale(admin, post_sale):
    post_sale()

    assert list_sales(admin) == []


def test_database_error_is_logged_without_the_values_that_it_quotes(post_sale, customer, caplog):
    post_sale(customerId=customer.id)

    assert "unhandled exception" in caplog.text
    assert customer.name not in caplog.text
