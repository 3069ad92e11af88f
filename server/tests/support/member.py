from contextlib import contextmanager
from functools import partialmethod
from json import dumps

from pydantic_core import to_jsonable_python

from klimis.accounts.sessions import issue_access_token
from klimis.database.context import enter_staff_context


class TokenHolder:
    """Has an HTTP client's methods."""

    def __init__(self, client, access_token):
        self.access_token = access_token
        self._client = client
        self._state = client.app.state

    def _build_headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}

    def send_request(self, method, path, *, json=None, headers=None, **options):
        """Send an authenticated request. `json` may hold UUIDs, dates and enums."""
        headers = self._build_headers() | (headers or {})
        if json is not None:
            # Unlike the client's encoder, this one lets a test send NaN and lone surrogates.
            options["content"] = dumps(json, default=to_jsonable_python)
            headers["Content-Type"] = "application/json"
        return self._client.request(method, path, headers=headers, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")


class Member(TokenHolder):
    """A staff member signed in on one device."""

    def __init__(self, client, staff, access_token):
        super().__init__(client, access_token)
        self.id = staff.id
        self.name = staff.name
        self.email = staff.email
        self._business_id = staff.business_id

    @contextmanager
    def open_sql_session(self):
        """Yield a session under this member's row-level security, and roll it back afterwards."""
        with self._state.session_factory() as session:
            enter_staff_context(session, business_id=self._business_id, staff_id=self.id)
            yield session


def sign_in_staff(client, staff):
    with client.app.state.session_factory.begin() as session:
        return create_member(client, session, staff)


def create_member(client, session, staff):
    """Sign `staff` in as part of the transaction of `session`."""
    access_token = issue_access_token(session, staff=staff, settings=client.app.state.settings)
    return Member(client, staff, access_token)
