from uuid import uuid4

from klimis.clock import get_current_time
from tests.support.responses import get_success_body


def post_ticket(member, branch, **fields):
    body = {"id": uuid4(), "branchId": branch.id, "name": "Yoga"}
    return member.post("/queue", json=body | fields)


def add_ticket(member, branch, **fields):
    return get_success_body(post_ticket(member, branch, **fields))


def build_change(ticket, **fields):
    """Return the outbox entry of a device that shows `ticket`."""
    return {
        "id": uuid4(),
        "expectedStatus": ticket["status"],
        "expectedBarberId": ticket["barberId"],
        "status": ticket["status"],
        "barberId": ticket["barberId"],
        "changedAt": get_current_time().isoformat(),
    } | fields


def post_change(member, ticket, **fields):
    return member.post(f"/queue/{ticket['id']}/changes", json=build_change(ticket, **fields))


def change_ticket(member, ticket, **fields):
    return get_success_body(post_change(member, ticket, **fields))
