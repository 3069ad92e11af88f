import pytest


@pytest.mark.parametrize("path", ["/sync", "/customers", "/payslips", "/missing"])
def test_response_is_not_stored(admin, path):
    assert admin.get(path).headers["Cache-Control"] == "no-store"
