from contextlib import contextmanager
from uuid import UUID, uuid4

from klimis.database.counter_context import enter_device_context, enter_operator_context
from tests.support.member import TokenHolder

PIN = "2580"


class Counter(TokenHolder):
    """A counter device. With an operator, it has their `id` and names them in every request."""

    def __init__(self, client, device, operator_id=None):
        super().__init__(client, device["accessToken"])
        self.device = device
        self.id = operator_id

    def select_operator(self, staff):
        return Counter(self._client, self.device, staff.id)

    def _build_headers(self):
        operator_header = {"X-Operator-Id": str(self.id)} if self.id else {}
        return super()._build_headers() | operator_header

    @contextmanager
    def open_sql_session(self):
        with self._state.session_factory() as session:
            context = enter_device_context(
                session,
                business_id=UUID(self.device["businessId"]),
                device_id=UUID(self.device["id"]),
            )
            if self.id:
                enter_operator_context(context, operator_id=self.id)
            yield session


def build_device(branch, **fields):
    return {"id": uuid4(), "branchId": branch.id, "name": "Front tablet"} | fields


def put_pin(admin, staff, pin=PIN):
    return admin.put(f"/staff/{staff.id}/pin", json={"pin": pin})
