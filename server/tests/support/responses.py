"""Reads the API's responses and the records in them."""


def get_success_body(response):
    assert response.is_success, response.text
    return response.json()


def get_error(response):
    """Return `(status code, error code)`."""
    return response.status_code, response.json().get("code")


def get_field_errors(response):
    """Map each rejected field to its message."""
    return response.json()["details"]["fields"]


def list_error_fields(response):
    return list(get_field_errors(response))


def list_all_items(member, path):
    """Return the records on every page of `path`."""
    page = get_success_body(member.get(path))
    items = page["items"]
    while page["nextCursor"]:
        page = get_success_body(member.get(path, params={"cursor": page["nextCursor"]}))
        items += page["items"]
    return items


def list_values(records, field_name):
    return [record[field_name] for record in records]


def pick_fields(records, *field_names):
    return [tuple(record[field_name] for field_name in field_names) for record in records]
