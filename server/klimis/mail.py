import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from enum import Enum, auto
from typing import Protocol

from klimis.logs import log_exception
from klimis.settings import Settings

SMTP_TIMEOUT_SECONDS = 10
MIN_PERMANENT_REPLY_CODE = 500


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Deliver `mail`, or raise OSError."""


class DeliveryResult(Enum):
    SENT = auto()
    TEMPORARY_FAILURE = auto()
    PERMANENT_FAILURE = auto()


def classify_failure(error: OSError) -> DeliveryResult:
    """Only a rejected recipient is permanent. The operator can correct any other cause."""
    if isinstance(error, smtplib.SMTPRecipientsRefused) and all(
        reply_code >= MIN_PERMANENT_REPLY_CODE for reply_code, _ in error.recipients.values()
    ):
        return DeliveryResult.PERMANENT_FAILURE
    return DeliveryResult.TEMPORARY_FAILURE


def try_send_mail(mailer: Mailer, mail: Mail) -> DeliveryResult:
    """Send `mail`, and log a failure instead of raising it."""
    try:
        mailer.send_mail(mail)
    except OSError as error:
        log_exception("mail delivery failed", error)
        return classify_failure(error)
    return DeliveryResult.SENT


@dataclass(frozen=True)
class SmtpMailer:
    settings: Settings

    def send_mail(self, mail: Mail) -> None:
        settings = self.settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(self._build_message(mail))

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.settings.smtp_from
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        # Not every SMTP server accepts the default, 8-bit text.
        message.set_content(mail.body, cte="quoted-printable")
        return message
