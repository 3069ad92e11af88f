import json

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dev.write_openapi import OPENAPI_PATH, build_openapi_document
from klimis.metadata import metadata


def test_migrations_match_the_models(app):
    with app.state.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), metadata)

    assert differences == []


def test_openapi_file_matches_the_routes(app):
    expected = build_openapi_document(app)

    assert json.loads(OPENAPI_PATH.read_bytes()) == expected, "run `npm run generate:api`"
