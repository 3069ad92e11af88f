from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.orm import Session, sessionmaker

from klimis.settings import DatabaseSettings

# Both are below the app's 15 s request timeout, so that the app receives the 503.
CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 14

SESSION_SETTINGS = {
    "timezone": "UTC",
    # JIT compilation of the row-level policies takes longer than the queries do.
    "jit": "off",
    # Writes that wait for one business's lock would otherwise hold the whole pool indefinitely.
    "lock_timeout": "14s",
    # Frees the write lock of a server host that is unreachable. An export idles for at most 30 s.
    "idle_in_transaction_session_timeout": "60s",
}


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": " ".join(f"-c {name}={value}" for name, value in SESSION_SETTINGS.items()),
        },
    )


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    return sessionmaker(engine, expire_on_commit=False)
