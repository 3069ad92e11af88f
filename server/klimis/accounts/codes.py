"""The one-time codes that prove control of a mailbox.

A mail holds two codes for the same purpose. The short one is easy to type, so it must stop working
after a few wrong attempts, which anyone can make. The long one cannot be guessed and never locks.
"""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta
from textwrap import wrap
from typing import TypeVar

from sqlalchemy import Select, delete
from sqlalchemy.orm import Session

from klimis.accounts.context import AuthContext
from klimis.accounts.models import EmailCode, Invitation, OneTimeCodeMixin
from klimis.clock import get_current_time
from klimis.settings import Settings

# RFC 8628's alphabet: it needs one phone keyboard layout, has no look-alikes and spells no words.
CODE_ALPHABET = "BCDFGHJKLMNPQRSTVWXZ"
CODE_LENGTH = 8
LONG_CODE_LENGTH = 20
LONG_CODE_GROUP_LENGTH = 4
MAX_CODE_ATTEMPT_COUNT = 10

CodeRecordT = TypeVar("CodeRecordT", Invitation, EmailCode)


@dataclass(frozen=True)
class CodePair:
    code: str
    long_code: str


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def hash_code(code: str, settings: Settings) -> str:
    """Hash `code`, ignoring case and separators.

    The hash is keyed, because a code is short enough to be recovered from an unkeyed one.
    """
    normalized_code = "".join(filter(str.isalnum, code)).upper()
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, normalized_code.encode(), "sha256").hexdigest()


def assign_codes(record: OneTimeCodeMixin, lifetime: timedelta, settings: Settings) -> CodePair:
    """Generate the codes of a new `record`, which stores only their hashes."""
    long_code = "-".join(wrap(generate_code(LONG_CODE_LENGTH), LONG_CODE_GROUP_LENGTH))
    codes = CodePair(code=generate_code(CODE_LENGTH), long_code=long_code)
    record.code_hash = hash_code(codes.code, settings)
    record.long_code_hash = hash_code(codes.long_code, settings)
    record.expires_at = get_current_time() + lifetime
    return codes


def accepts_code(record: OneTimeCodeMixin, code_hash: str) -> bool:
    if record.long_code_hash and hmac.compare_digest(record.long_code_hash, code_hash):
        return True
    is_locked = record.failed_attempt_count >= MAX_CODE_ATTEMPT_COUNT
    return not is_locked and hmac.compare_digest(record.code_hash, code_hash)


def verify_code(auth: AuthContext, query: Select[CodeRecordT], *, code: str) -> CodeRecordT | None:
    """Return the row of `query` that accepts `code`, or count a failed attempt on each row."""
    code_hash = hash_code(code, auth.settings)
    with auth.session_factory.begin() as session:
        unexpired_records = [
            record
            for record in session.scalars(query.with_for_update())
            if record.expires_at > get_current_time()
        ]
        for record in unexpired_records:
            if accepts_code(record, code_hash):
                return record
        for record in unexpired_records:
            record.failed_attempt_count += 1
        return None


def consume_code(session: Session, record: Invitation | EmailCode) -> bool:
    """Delete `record`. Return False if another request has used or replaced its code."""
    model = type(record)
    statement = delete(model).where(model.code_hash == record.code_hash).returning(model.code_hash)
    return session.scalar(statement) is not None
