import smtplib
import ssl
from email import message_from_bytes, policy
from unittest.mock import create_autospec

import pytest
from pydantic import SecretStr

from dev.main import build_dev_settings
from klimis.mail import Mail, SmtpMailer, try_send_mail

MAIL = Mail(recipient="andre@example.com", subject="Undangan", body="Halo André,\n\nBCDFGHJK\n")


@pytest.fixture(autouse=True)
def connection(monkeypatch):
    """The mock that smtplib's two constructors return, so that no test opens a socket."""
    mock_connection = create_autospec(smtplib.SMTP, instance=True)
    mock_connection.__enter__.return_value = mock_connection
    mock_connection.__exit__.return_value = False
    for class_name in ("SMTP_SSL", "SMTP"):
        mock_class = create_autospec(getattr(smtplib, class_name), return_value=mock_connection)
        monkeypatch.setattr(smtplib, class_name, mock_class)
    return mock_connection


def build_mailer(**settings):
    return SmtpMailer(build_dev_settings("postgresql:///unused").model_copy(update=settings))


def list_commands(connection):
    return [name for name, _, _ in connection.method_calls if not name.startswith("_")]


def get_sent_bytes(connection):
    return connection.send_message.call_args.args[0].as_bytes()


def test_message_has_the_configured_sender_and_the_recipient(connection):
    build_mailer(smtp_from="Klimis <halo@example.org>").send_mail(MAIL)

    message = message_from_bytes(get_sent_bytes(connection))
    assert (message["From"], message["To"]) == ("Klimis <halo@example.org>", MAIL.recipient)


def test_accented_text_survives_a_7_bit_server(connection):
    build_mailer().send_mail(MAIL)

    sent_bytes = get_sent_bytes(connection)
    assert sent_bytes.isascii()
    assert message_from_bytes(sent_bytes, policy=policy.default).get_content() == MAIL.body


def test_starttls_precedes_the_login_by_default(connection):
    build_mailer(smtp_username="klimis", smtp_password=SecretStr("secret")).send_mail(MAIL)

    assert list_commands(connection) == ["starttls", "login", "send_message"]
    connection.login.assert_called_once_with("klimis", "secret")


def test_starttls_verifies_the_certificate(connection):
    build_mailer(smtp_security="starttls").send_mail(MAIL)

    assert connection.starttls.call_args.kwargs["context"].verify_mode == ssl.CERT_REQUIRED


def test_implicit_tls_verifies_the_certificate():
    build_mailer(smtp_security="tls").send_mail(MAIL)

    assert smtplib.SMTP_SSL.call_args.kwargs["context"].verify_mode == ssl.CERT_REQUIRED


def test_relay_without_security_or_username_gets_only_the_message(connection):
    build_mailer(smtp_security="none").send_mail(MAIL)

    assert list_commands(connection) == ["send_message"]


@pytest.mark.parametrize(
    "error", [TimeoutError(), ssl.SSLError(), smtplib.SMTPRecipientsRefused({})], ids=repr
)
def test_delivery_failure_is_reported_instead_of_raised(connection, error):
    connection.send_message.side_effect = error

    assert try_send_mail(build_mailer(), MAIL) is False
