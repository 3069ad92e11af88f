from uuid import uuid4

from tests.support.responses import get_success_body


def post_ticket(member, branch, **fields):
    body = {"id": uuid4(), "branchId": branch.id, "name": "Yoga"}
    return member.post("/queue", json=body | fields)


def add_ticket(member, branch, **fields):
    return get_success_body(post_ticket(member, branch, **fields))
