from uuid import uuid4

from tests.support.responses import get_success_body


def build_review(member, branch, entry_type, payload, **fields):
    return {
        "clientId": payload.get("clientId") or payload.get("id") or uuid4(),
        "entryType": entry_type,
        "staffId": member.id,
        "branchId": branch.id,
        "payload": payload,
        "errorCode": "shift_closed",
        "errorMessage": "This shift is already closed.",
    } | fields


def upload_review(member, branch, entry_type, payload, **fields):
    body = build_review(member, branch, entry_type, payload, **fields)
    return get_success_body(member.post("/reviews", json=body))


def post_record(admin, review):
    return admin.post(f"/reviews/{review['id']}/record")


def record_review(admin, review):
    return get_success_body(post_record(admin, review))


def record_sale_review(admin, review):
    """Record `review` and return the resulting sale."""
    transaction_id = record_review(admin, review)["transactionId"]
    return get_success_body(admin.get(f"/transactions/{transaction_id}"))


def post_discard(admin, review, *, reason="Entered twice"):
    return admin.post(f"/reviews/{review['id']}/discard", json={"reason": reason})


def list_reviews(member, **params):
    return get_success_body(member.get("/reviews", params=params))["items"]
