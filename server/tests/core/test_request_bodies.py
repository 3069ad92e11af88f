import pytest

from klimis.limits import MAX_JSON_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}
CUSTOMER_JSON = b'{"name": "Budi"}'


def test_body_at_the_limit_is_accepted(admin):
    body = CUSTOMER_JSON.ljust(MAX_JSON_BODY_BYTES)

    assert admin.post("/customers", content=body, headers=JSON_HEADERS).status_code == 201


def test_body_over_the_limit_is_rejected_with_the_limit(admin):
    body = CUSTOMER_JSON.ljust(MAX_JSON_BODY_BYTES + 1)

    response = admin.post("/customers", content=body, headers=JSON_HEADERS)

    assert response.status_code == 413
    assert "1 MB" in response.json()["message"]


def test_chunked_body_over_the_limit_is_rejected(admin):
    chunks = iter([CUSTOMER_JSON, b" " * MAX_JSON_BODY_BYTES])

    assert admin.post("/customers", content=chunks, headers=JSON_HEADERS).status_code == 413


@pytest.mark.parametrize(
    "body",
    [b"{", b"[]", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5_000],
    ids=["truncated", "array", "binary", "deeply nested", "huge integer"],
)
def test_malformed_body_is_rejected_in_the_error_format(admin, body):
    response = admin.post("/customers", content=body, headers=JSON_HEADERS)

    assert response.is_client_error
    assert response.json().keys() == {"code", "message", "details"}
