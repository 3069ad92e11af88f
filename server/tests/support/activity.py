from tests.support.queue import add_ticket
from tests.support.responses import get_success_body


def list_activity(shop, **params):
    return get_success_body(shop.admin.get("/activity", params=params))["items"]


def list_flags(shop, **params):
    return list_activity(shop, flaggedOnly=True, **params)


def list_flag_types(shop):
    return [event["type"] for event in list_flags(shop)]


def get_changes(event):
    """Return `(old value, new value)` by field name."""
    return {row["field"]: (row["oldValue"], row["newValue"]) for row in event["changes"]}


def dismiss_flag(admin, event, **fields):
    admin.post("/activity/dismissals", json={"ids": [event["id"]]} | fields).raise_for_status()


def serve_ticket(member, branch, *, final_status="done", **fields):
    """Take a new ticket through its service, with the requests of release 1.0."""
    path = f"/queue/{add_ticket(member, branch)['id']}"
    for status in ("called", "in_service"):
        member.patch(path, json={"status": status}).raise_for_status()
    return get_success_body(member.patch(path, json={"status": final_status} | fields))
