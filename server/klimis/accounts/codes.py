"""The one-time codes of invitations and password resets."""

import hmac
import secrets
from typing import TypeVar

from sqlalchemy import Select, delete
from sqlalchemy.orm import Session

from klimis.accounts.context import AuthContext
from klimis.accounts.models import Invitation, PasswordReset
from klimis.clock import get_current_time
from klimis.settings import Settings

# RFC 8628's alphabet: it needs one phone keyboard layout, has no look-alikes and spells no words.
CODE_ALPHABET = "BCDFGHJKLMNPQRSTVWXZ"
CODE_LENGTH = 8
MAX_CODE_ATTEMPT_COUNT = 5

CodeRecordT = TypeVar("CodeRecordT", Invitation, PasswordReset)


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def hash_code(code: str, settings: Settings) -> str:
    """Hash `code`, ignoring case and separators.

    The hash is keyed, because a code is short enough to be recovered from an unkeyed one.
    """
    normalized_code = "".join(filter(str.isalnum, code)).upper()
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, normalized_code.encode(), "sha256").hexdigest()


def verify_code(auth: AuthContext, query: Select[CodeRecordT], *, code: str) -> CodeRecordT | None:
    """Return the usable row of `query` that has `code`, or count a failed attempt on each row."""
    code_hash = hash_code(code, auth.settings)
    with auth.session_factory.begin() as session:
        usable_records = [
            record
            for record in session.scalars(query.with_for_update())
            if record.expires_at > get_current_time()
            and record.failed_attempt_count < MAX_CODE_ATTEMPT_COUNT
        ]
        for record in usable_records:
            if hmac.compare_digest(record.code_hash, code_hash):
                return record
        for record in usable_records:
            record.failed_attempt_count += 1
        return None


def consume_code(session: Session, record: Invitation | PasswordReset) -> bool:
    """Delete `record`. Return False if another request has used or replaced its code."""
    model = type(record)
    statement = delete(model).where(model.code_hash == record.code_hash).returning(model.code_hash)
    return session.scalar(statement) is not None
