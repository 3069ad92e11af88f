from uuid import uuid4


def post_ticket(member, branch, **fields):
    body = {"id": uuid4(), "branchId": branch.id, "name": "Yoga"}
    return member.post("/queue", json=body | fields)


def add_ticket(member, branch, **fields):
    return post_ticket(member, branch, **fields).raise_for_status().json()
