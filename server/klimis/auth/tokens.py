"""Access tokens. A token names one `AuthSession` row, so deleting that row revokes it."""

from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy.orm import Session

from klimis.auth.models import AuthSession
from klimis.clock import get_current_time
from klimis.errors import UnauthenticatedError
from klimis.settings import Settings
from klimis.staff.models import Staff

TOKEN_ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=30)


def issue_access_token(session: Session, *, staff: Staff, settings: Settings) -> str:
    auth_session = AuthSession(
        id=uuid4(),
        business_id=staff.business_id,
        staff_id=staff.id,
        expires_at=get_current_time() + TOKEN_LIFETIME,
    )
    session.add(auth_session)
    return encode_access_token(auth_session, settings)


def encode_access_token(auth_session: AuthSession, settings: Settings) -> str:
    claims = {"sid": str(auth_session.id), "exp": auth_session.expires_at}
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
