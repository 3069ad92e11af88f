from psycopg import AsyncConnection
from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.orm import Session, sessionmaker

from klimis.settings import DatabaseSettings

# Both are below the app's 15 s request timeout, so that the app receives the 503.
CONNECT_TIMEOUT_SECONDS = 4
POOL_TIMEOUT_SECONDS = 14

# Only TCP keepalives tell an idle connection that the database host is unreachable.
KEEPALIVE_SECONDS = 10
KEEPALIVE_COUNT = 3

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
        # The connection that was used last has the most prepared statements and cached plans.
        pool_use_lifo=True,
        # The API has more distinct statements than the default of 500.
        query_cache_size=2_000,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": " ".join(f"-c {name}={value}" for name, value in SESSION_SETTINGS.items()),
        },
    )


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    return sessionmaker(engine, expire_on_commit=False)


async def connect_outside_pool(database_url: str, application_name: str) -> AsyncConnection:
    libpq_url = make_url(database_url).set(drivername="postgresql")
    return await AsyncConnection.connect(
        libpq_url.render_as_string(hide_password=False),
        autocommit=True,
        application_name=application_name,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        keepalives_idle=KEEPALIVE_SECONDS,
        keepalives_interval=KEEPALIVE_SECONDS,
        keepalives_count=KEEPALIVE_COUNT,
    )
