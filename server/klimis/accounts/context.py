from dataclasses import dataclass

from sqlalchemy.orm import Session, sessionmaker

from klimis.http.client import Client
from klimis.localization import Language
from klimis.settings import Settings


@dataclass(frozen=True)
class AuthContext:
    """The first argument of the account functions, which run outside row-level security.

    Unlike other services they open their own short transactions: a failed attempt must be
    committed although the request is rejected, and no connection may be held during bcrypt.
    """

    session_factory: sessionmaker[Session]
    settings: Settings
    language: Language
    client: Client
    # PUBLIC_URL, or else the address that the request names. It has no trailing slash.
    public_url: str
