import pytest
from pydantic import ValidationError

from klimis.main import create_app


@pytest.mark.parametrize("jwt_secret", ["", "changethis", "x" * 64])
def test_production_entry_rejects_a_weak_jwt_secret(monkeypatch, database_url, jwt_secret):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("JWT_SECRET", jwt_secret)

    with pytest.raises(ValidationError, match="jwt_secret"):
        create_app()
