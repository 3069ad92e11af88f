"""Access tokens. A token names one `AuthSession` row, so deleting that row revokes it."""

from datetime import datetime
from uuid import UUID

import jwt

from klimis.errors import UnauthenticatedError
from klimis.settings import Settings

TOKEN_ALGORITHM = "HS256"


def encode_access_token(auth_session_id: UUID, expires_at: datetime, settings: Settings) -> str:
    claims = {"sid": str(auth_session_id), "exp": expires_at}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), TOKEN_ALGORITHM)


def decode_access_token(access_token: str, settings: Settings) -> UUID:
    """Verify `access_token` and return the id of its `AuthSession`."""
    try:
        claims = jwt.decode(
            access_token,
            settings.jwt_secret.get_secret_value(),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    return UUID(claims["sid"])
