"""Access tokens. A token names one `AuthSession` or `Device` row, through which it is revoked."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any, cast
from uuid import UUID

import jwt
from fastapi.requests import HTTPConnection
from fastapi.security.utils import get_authorization_scheme_param

from klimis.errors import UnauthenticatedError
from klimis.settings import Settings

TOKEN_ALGORITHM = "HS256"
# The required claims of a personal token, and those of a device token.
CLAIM_SETS = ({"sid", "exp"}, {"did", "bid"})

Claims = dict[str, Any]


@dataclass(frozen=True)
class PersonalToken:
    auth_session_id: UUID


@dataclass(frozen=True)
class DeviceToken:
    business_id: UUID
    device_id: UUID


def encode_access_token(
    settings: Settings, *, auth_session_id: UUID, business_id: UUID, expires_at: datetime
) -> str:
    claims = {"sid": str(auth_session_id), "bid": str(business_id), "exp": expires_at}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), TOKEN_ALGORITHM)


def encode_device_token(settings: Settings, *, business_id: UUID, device_id: UUID) -> str:
    """The token has no expiry, because nobody at a counter has a password to sign in again."""
    claims = {"did": str(device_id), "bid": str(business_id)}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), TOKEN_ALGORITHM)


def decode_claims(access_token: str, settings: Settings) -> Claims:
    try:
        claims = jwt.decode(
            access_token, settings.jwt_secret.get_secret_value(), algorithms=[TOKEN_ALGORITHM]
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    if not any(claims.keys() >= required_claims for required_claims in CLAIM_SETS):
        raise UnauthenticatedError
    return claims


def get_request_claims(connection: HTTPConnection) -> Claims:
    """Return the claims of the Authorization header's token, which is decoded once per request."""
    if not hasattr(connection.state, "claims"):
        _, access_token = get_authorization_scheme_param(connection.headers.get("authorization"))
        connection.state.claims = decode_claims(access_token, connection.app.state.settings)
    return cast(Claims, connection.state.claims)


def parse_token(claims: Claims) -> PersonalToken | DeviceToken:
    if "did" in claims:
        return DeviceToken(business_id=UUID(claims["bid"]), device_id=UUID(claims["did"]))
    return PersonalToken(auth_session_id=UUID(claims["sid"]))


def parse_tenant_key(claims: Claims) -> UUID:
    """Return the key under which the token's requests are limited. It grants no access.

    That is its business, or its session if release 1.0 issued the token.
    """
    return UUID(claims.get("bid") or claims["sid"])
