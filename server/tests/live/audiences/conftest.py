"""Passes the notifications from PostgreSQL to a registry in which a whole team subscribes."""

from contextlib import ExitStack, contextmanager

import psycopg
import pytest

from klimis.database.changes import CHANGE_CHANNEL, parse_change
from klimis.database.context import enter_staff_context
from klimis.live.subscriptions import SubscriptionRegistry
from klimis.roles import Role
from tests.support.loopback import TIMEOUT_SECONDS


@pytest.fixture
def remote_branch(shop):
    return shop.add_branch()


@pytest.fixture
def team(shop, admin, cashier, barber, remote_branch):
    remote_ids, both_ids = [remote_branch.id], [shop.branch.id, remote_branch.id]
    return {
        "admin": admin,
        "cashier": cashier,
        "barber": barber,
        "idle barber": shop.add_member(Role.BARBER, name="Rizky"),
        "two-branch cashier": shop.add_member(Role.CASHIER, name="Nia", branch_ids=both_ids),
        "remote cashier": shop.add_member(Role.CASHIER, name="Ayu", branch_ids=remote_ids),
        "remote barber": shop.add_member(Role.BARBER, name="Wayan", branch_ids=remote_ids),
    }


@pytest.fixture
def record_notified(app, database_url, shop, team):
    """Yield a set, which holds the notified members of `team` after the block."""

    def get_caller(member):
        with app.state.session_factory() as session:
            return enter_staff_context(session, business_id=shop.id, staff_id=member.id).caller

    @contextmanager
    def record():
        registry, names = SubscriptionRegistry(), set()
        with psycopg.connect(database_url, autocommit=True) as connection, ExitStack() as stack:
            subscriptions = {
                name: stack.enter_context(registry.subscribe_caller(get_caller(member)))
                for name, member in team.items()
            }
            connection.execute(f"LISTEN {CHANGE_CHANNEL}")
            yield names
            # Notifications arrive in commit order, so the empty one is the last.
            connection.execute(f"NOTIFY {CHANGE_CHANNEL}")
            for notification in connection.notifies(timeout=TIMEOUT_SECONDS):
                if not notification.payload:
                    break
                registry.publish_change(parse_change(notification.payload))
        names.update(name for name, item in subscriptions.items() if item.has_change.is_set())

    return record
