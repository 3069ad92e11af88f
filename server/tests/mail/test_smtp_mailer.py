"""Sends mail to a real SMTP server on loopback."""

from email import message_from_bytes, policy

import pytest
import trustme
from pydantic import SecretStr

from dev.main import build_dev_settings
from klimis import mail
from klimis.mail import DeliveryResult, Mail, SmtpMailer, try_send_mail
from tests.support.loopback import bind_loopback_socket
from tests.support.smtp import HOST, PASSWORD, USERNAME, run_smtp_server

MAIL = Mail(recipient="andre@example.com", subject="Undangan", body="Halo André,\n\nBCDFGHJK\n")
AUTHORITY = trustme.CA()
CERTIFICATE = AUTHORITY.issue_cert(HOST)

for_each_encryption = pytest.mark.parametrize("security", ["starttls", "tls"])


@pytest.fixture(autouse=True)
def _trust_authority(monkeypatch):
    with AUTHORITY.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield


@pytest.fixture
def inbox():
    with run_smtp_server("starttls", CERTIFICATE) as starttls_inbox:
        yield starttls_inbox


def send_mail(port, **overrides):
    values = {
        "smtp_host": HOST,
        "smtp_port": port,
        "smtp_username": USERNAME,
        "smtp_password": SecretStr(PASSWORD),
    }
    settings = build_dev_settings("postgresql:///unused").model_copy(update=values | overrides)
    return try_send_mail(SmtpMailer(settings), MAIL)


@for_each_encryption
def test_mail_is_delivered_after_authentication(security):
    with run_smtp_server(security, CERTIFICATE) as inbox:
        result = send_mail(inbox.port, smtp_security=security)

    assert result is DeliveryResult.SENT
    assert inbox.authenticated_usernames == [USERNAME]
    assert [envelope.rcpt_tos for envelope in inbox.envelopes] == [[MAIL.recipient]]


@for_each_encryption
@pytest.mark.parametrize(
    "certificate",
    [trustme.CA().issue_cert(HOST), AUTHORITY.issue_cert("other.example.com")],
    ids=["unknown authority", "other host name"],
)
def test_server_with_an_invalid_certificate_receives_nothing(security, certificate):
    with run_smtp_server(security, certificate) as inbox:
        result = send_mail(inbox.port, smtp_security=security)

    assert result is DeliveryResult.TEMPORARY_FAILURE
    assert (inbox.authenticated_usernames, inbox.envelopes) == ([], [])


def test_server_without_starttls_receives_nothing_by_default():
    with run_smtp_server("none", CERTIFICATE) as inbox:
        send_mail(inbox.port, smtp_username=None)

    assert inbox.envelopes == []


def test_relay_needs_neither_encryption_nor_authentication():
    with run_smtp_server("none", CERTIFICATE) as inbox:
        send_mail(inbox.port, smtp_security="none", smtp_username=None)

    assert len(inbox.envelopes) == 1


def test_message_has_the_configured_sender_and_the_recipient(inbox):
    send_mail(inbox.port, smtp_from="Klimis <halo@example.org>")

    message = message_from_bytes(inbox.envelopes[0].content)
    assert (message["From"], message["To"]) == ("Klimis <halo@example.org>", MAIL.recipient)


def test_accented_text_survives_a_7_bit_server(inbox):
    send_mail(inbox.port)

    content = inbox.envelopes[0].content
    body = message_from_bytes(content, policy=policy.default).get_content()
    assert content.isascii()
    assert body.splitlines() == MAIL.body.splitlines()


def test_wrong_password_is_a_temporary_failure(inbox):
    result = send_mail(inbox.port, smtp_password=SecretStr("wrong"))

    assert result is DeliveryResult.TEMPORARY_FAILURE


@pytest.mark.parametrize(
    ("reply", "expected"),
    [
        ("451 Try again later", DeliveryResult.TEMPORARY_FAILURE),
        ("550 No such user", DeliveryResult.PERMANENT_FAILURE),
    ],
)
def test_refused_recipient_is_classified_by_the_reply_code(inbox, reply, expected):
    inbox.recipient_reply = reply

    assert send_mail(inbox.port) is expected


def test_unresponsive_server_times_out(monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.01)

    with bind_loopback_socket() as unresponsive_socket:
        result = send_mail(unresponsive_socket.getsockname()[1])

    assert result is DeliveryResult.TEMPORARY_FAILURE
