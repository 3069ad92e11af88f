from datetime import timedelta
from functools import partial
from queue import SimpleQueue
from smtplib import SMTPRecipientsRefused
from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr
from sqlalchemy import select

from dev.main import build_dev_settings
from klimis.accounts.mail_queue import LEASE_DURATION
from klimis.accounts.models import QueuedMail
from klimis.clock import get_current_time
from klimis.main import create_app
from tests.support.auth import accept_invitation, generate_email, invite_staff, read_last_code
from tests.support.concurrency import run_concurrently
from tests.support.loopback import TIMEOUT_SECONDS
from tests.support.mailer import RecordingMailer, clear_mail_queue, deliver_due_mails


@pytest.fixture
def mailer(app):
    """Unlike the shared fixture, this one receives mail only from `deliver_mails`."""
    clear_mail_queue(app)
    return RecordingMailer()


@pytest.fixture
def deliver_mails(app, mailer, time_machine):
    def deliver_after(delay=timedelta(0)):
        time_machine.move_to(get_current_time() + delay)
        deliver_due_mails(app, mailer)

    return deliver_after


@pytest.fixture(autouse=True)
def invitee(shop, mailer):
    return invite_staff(shop, generate_email()).json()


@pytest.fixture
def get_status(admin, invitee):
    return lambda: admin.get(f"/staff/{invitee['id']}").json()["invitationStatus"]


def list_stored_contents(app):
    with app.state.session_factory() as session:
        return session.scalars(select(QueuedMail.encrypted_content)).all()


def test_invitation_is_sending_while_its_mail_is_queued(get_status):
    assert get_status() == "sending"


def test_queue_holds_no_readable_code(app, mailer, deliver_mails):
    [content] = list_stored_contents(app)

    deliver_mails()

    assert read_last_code(mailer).encode() not in content


def test_delivered_mail_is_deleted(app, deliver_mails):
    deliver_mails()

    assert list_stored_contents(app) == []


@pytest.mark.parametrize(("second_count", "expected"), [(0, "failed"), (11, "sent")])
def test_failed_delivery_is_retried_after_a_delay(
    mailer, deliver_mails, get_status, second_count, expected
):
    mailer.is_reachable = False
    deliver_mails()
    mailer.is_reachable = True

    deliver_mails(timedelta(seconds=second_count))

    assert get_status() == expected


def test_mail_to_an_unknown_recipient_is_not_retried(app, mailer, deliver_mails, get_status):
    mailer.send_mail = Mock(side_effect=SMTPRecipientsRefused({"wulan": (550, b"No such user")}))

    deliver_mails()

    assert (get_status(), list_stored_contents(app)) == ("failed", [])


def test_mail_with_an_expired_code_is_dropped(app, mailer, deliver_mails):
    deliver_mails(timedelta(days=8))

    assert (mailer.sent_mails, list_stored_contents(app)) == ([], [])


def test_mail_queued_under_another_secret_is_dropped(app, deliver_mails, get_status, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(app.state.settings, "jwt_secret", SecretStr("another-secret"))
        deliver_mails()

    assert (get_status(), list_stored_contents(app)) == ("failed", [])


def test_resend_replaces_the_undelivered_mail(shop, invitee, mailer, deliver_mails):
    invite_staff(shop, invitee["email"])

    deliver_mails()

    assert len(mailer.sent_mails) == 1


def test_concurrent_workers_send_each_mail_once(app, shop, mailer):
    for _ in range(4):
        invite_staff(shop, generate_email())

    run_concurrently([partial(deliver_due_mails, app, mailer)] * 4)

    assert len(mailer.sent_mails) == len(set(mailer.sent_mails)) == 5


@pytest.mark.parametrize(("delay", "expected_count"), [(timedelta(0), 0), (LEASE_DURATION, 1)])
def test_mail_of_a_killed_worker_is_sent_after_its_lease(
    app, mailer, deliver_mails, delay, expected_count
):
    with pytest.raises(SystemExit):
        deliver_due_mails(app, Mock(send_mail=Mock(side_effect=SystemExit)))

    deliver_mails(delay)

    assert len(mailer.sent_mails) == expected_count


def test_no_connection_is_held_during_smtp(app, mailer, deliver_mails):
    connection_counts = []
    mailer.send_mail = lambda _: connection_counts.append(app.state.engine.pool.checkedout())

    deliver_mails()

    assert connection_counts == [0]


def test_late_result_does_not_replace_an_acceptance(client, mailer, deliver_mails, get_status):
    def accept_during_delivery(mail):
        mailer.sent_mails.append(mail)
        accept_invitation(client, mail.recipient, read_last_code(mailer))

    mailer.send_mail = accept_during_delivery

    deliver_mails()

    assert get_status() == "accepted"


def test_restarted_server_sends_the_queued_mail(database_url, invitee):
    sent_mails = SimpleQueue()
    settings = build_dev_settings(database_url, background_jobs_enabled=True)

    with TestClient(create_app(settings, Mock(send_mail=sent_mails.put))):
        assert sent_mails.get(timeout=TIMEOUT_SECONDS).recipient == invitee["email"]
