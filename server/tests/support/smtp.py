import ssl
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from tests.support.loopback import TIMEOUT_SECONDS, bind_loopback_socket

HOST = "127.0.0.1"
USERNAME = "klimis"
PASSWORD = "smtp-password"


class Inbox:
    """An aiosmtpd handler."""

    def __init__(self, port):
        self.port = port
        self.recipient_reply = "250 OK"
        self.envelopes = []
        self.authenticated_usernames = []

    def authenticate_client(self, _server, _session, _envelope, _mechanism, credentials):
        is_valid = credentials == (USERNAME.encode(), PASSWORD.encode())
        if is_valid:
            self.authenticated_usernames.append(credentials.login.decode())
        return AuthResult(success=is_valid, handled=False)

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@contextmanager
def run_smtp_server(security, certificate):
    """Yield the inbox of a server on loopback. `security` is a value of SMTP_SECURITY."""
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(context)
    options_by_security = {
        "starttls": {"tls_context": context, "require_starttls": True, "auth_required": True},
        # aiosmtpd recognizes only STARTTLS as encryption.
        "tls": {"ssl_context": context, "auth_require_tls": False},
        "none": {},
    }
    with bind_loopback_socket() as free_socket:
        inbox = Inbox(port=free_socket.getsockname()[1])
    controller = Controller(
        inbox,
        hostname=HOST,
        port=inbox.port,
        server_hostname="localhost",
        ready_timeout=TIMEOUT_SECONDS,
        authenticator=inbox.authenticate_client,
        **options_by_security[security],
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
