from alembic import context

from klimis.database.engine import create_database_engine
from klimis.metadata import metadata
from klimis.settings import DatabaseSettings

# A caller of Alembic's Python API passes the settings; the command line reads DATABASE_URL.
settings = context.config.attributes.get("settings") or DatabaseSettings()
engine = create_database_engine(settings)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
