"""Access tokens. A token names one `AuthSession` row, so deleting that row revokes it."""

from datetime import datetime
from typing import Any
from uuid import UUID

import jwt

from klimis.errors import UnauthenticatedError
from klimis.settings import Settings

TOKEN_ALGORITHM = "HS256"


def encode_access_token(
    settings: Settings, *, auth_session_id: UUID, business_id: UUID, expires_at: datetime
) -> str:
    claims = {"sid": str(auth_session_id), "bid": str(business_id), "exp": expires_at}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), TOKEN_ALGORITHM)


def decode_claims(access_token: str, settings: Settings) -> dict[str, Any]:
    try:
        return jwt.decode(
            access_token,
            settings.jwt_secret.get_secret_value(),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error


def decode_access_token(access_token: str, settings: Settings) -> UUID:
    """Verify `access_token` and return the id of its `AuthSession`."""
    return UUID(decode_claims(access_token, settings)["sid"])


def decode_tenant_key(access_token: str, settings: Settings) -> UUID:
    """Return the key under which the token's requests are limited. It grants no access.

    That is its business, or its session if release 1.0 issued the token.
    """
    claims = decode_claims(access_token, settings)
    return UUID(claims.get("bid", claims["sid"]))
