import gc

import pytest
from hypothesis import HealthCheck, Phase
from hypothesis import settings as hypothesis_settings

from dev.databases import create_temporary_database
from dev.main import build_dev_settings
from klimis.database import engine
from klimis.http import admission
from klimis.imports.child_process import PRELOADED_MODULES, PROCESS_CONTEXT
from klimis.main import create_app
from klimis.roles import Role
from tests.support.client import open_client
from tests.support.loopback import TIMEOUT_SECONDS
from tests.support.mailer import RecordingMailer, clear_mail_queue, deliver_due_mails
from tests.support.prepared_statements import keep_prepared_statements
from tests.support.responses import get_success_body
from tests.support.sales import build_line, build_sale
from tests.support.shop import Shop

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    # Shrinking a failure through the API takes many minutes.
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


def pytest_configure():
    # At the default of 700 allocations, garbage collection takes a tenth of the suite's time.
    gc.set_threshold(20_000)
    PROCESS_CONTEXT.set_forkserver_preload([*PRELOADED_MODULES, "tests.support.frozen_heap"])


def pytest_collection_finish():
    """Modules and test items live until the end, so the garbage collector need not scan them."""
    gc.freeze()


@pytest.fixture(scope="session", autouse=True)
def _extend_database_timeouts():
    """On a busy machine, simultaneous requests can wait longer than production allows."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(engine, "POOL_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
        monkeypatch.setattr(admission, "SLOT_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
        monkeypatch.setitem(engine.SESSION_SETTINGS, "lock_timeout", f"{TIMEOUT_SECONDS}s")
        yield


@pytest.fixture(scope="session", autouse=True)
def _omit_request_logs():
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("LOG_LEVEL", "WARNING")
        yield


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("klimis_test") as url:
        yield url


@pytest.fixture(scope="session")
def app(database_url):
    app = create_app(build_dev_settings(database_url), RecordingMailer())
    keep_prepared_statements(app.state.engine)
    return app


@pytest.fixture(scope="session")
def client(app):
    """A client without an access token."""
    with open_client(app) as app_client:
        yield app_client


@pytest.fixture
def mailer(app, client, monkeypatch):
    """Receives the queued mail after each of `client`'s responses."""
    clear_mail_queue(app)
    recording_mailer = RecordingMailer()
    hooks = [lambda _response: deliver_due_mails(app, recording_mailer)]
    monkeypatch.setitem(client.event_hooks, "response", hooks)
    return recording_mailer


@pytest.fixture
def shop(client):
    """A new business. Earlier tests' businesses stay in the database, as other tenants."""
    return Shop(client)


@pytest.fixture
def other_shop(client):
    return Shop(client, name="Cukur Pagi")


@pytest.fixture
def admin(shop):
    return shop.admin


@pytest.fixture
def cashier(shop):
    return shop.add_member(Role.CASHIER, name="Sari")


@pytest.fixture
def barber(shop):
    return shop.add_member(Role.BARBER, name="Dimas")


@pytest.fixture
def haircut(shop):
    return shop.add_service(name="Haircut", price=50_000, commission_pct=40)


@pytest.fixture
def customer(shop):
    return shop.add_customer(name="Budi Santoso")


@pytest.fixture
def shift(shop, cashier):
    """The cashier's open shift, with 100,000 opening cash."""
    return shop.add_open_shift(cashier)


@pytest.fixture
def build_haircut_sale(shift, haircut, barber):
    """Return a builder of a sale in `shift`: by default, one 50,000 haircut paid in cash."""

    def build_body(lines=None, **fields):
        return build_sale(
            shift, [build_line(haircut, barber)] if lines is None else lines, **fields
        )

    return build_body


@pytest.fixture
def post_sale(cashier, build_haircut_sale):
    return lambda **fields: cashier.post("/transactions", json=build_haircut_sale(**fields))


@pytest.fixture
def create_sale(post_sale):
    return lambda **fields: get_success_body(post_sale(**fields))
