from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.orm import Session, sessionmaker

from klimis.settings import DatabaseSettings

# Both are below the app's 15 s request timeout, so that the app receives the 503.
CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 14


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
            # JIT compilation of the row-level policies takes longer than the queries do.
            "options": "-c timezone=UTC -c jit=off",
        },
    )


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    return sessionmaker(engine, expire_on_commit=False)
