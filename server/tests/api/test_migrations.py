"""The app fixture runs the migrations on an empty database.

PostgreSQL's own definitions are compared, since Alembic's comparison omits the conditions of indexes and checks.
"""

import pytest
from flask_migrate import downgrade, upgrade
from sqlalchemy import create_engine, inspect, text

from erstatto.core.database import Base, db
from erstatto_dev.databases import create_temporary_database

DEFINITION_QUERIES = {
    "columns": """
        SELECT table_name, column_name, udt_name, character_maximum_length, numeric_precision, numeric_scale,
            is_nullable, column_default, is_identity, generation_expression
        FROM information_schema.columns WHERE table_schema = 'public'
    """,
    "indexes": "SELECT tablename, indexdef FROM pg_indexes WHERE schemaname = 'public'",
    "constraints": """
        SELECT conrelid::regclass::text, conname, pg_get_constraintdef(oid)
        FROM pg_constraint WHERE connamespace = 'public'::regnamespace AND contype <> 'n'
    """,
}


def load_definitions(engine):
    with engine.connect() as connection:
        return {
            kind: {tuple(row) for row in connection.execute(text(query)) if row[0] != "alembic_version"}
            for kind, query in DEFINITION_QUERIES.items()
        }


@pytest.fixture(scope="module")
def model_definitions():
    with create_temporary_database() as database_url:
        engine = create_engine(database_url)
        Base.metadata.create_all(engine)
        return load_definitions(engine)


@pytest.mark.parametrize("kind", DEFINITION_QUERIES)
def test_migrations_match_models(app, model_definitions, kind):
    with app.app_context():
        assert load_definitions(db.engine)[kind] == model_definitions[kind]


def test_downgrades_remove_every_table(app):
    with app.app_context():
        downgrade(revision="base")
        table_names = inspect(db.engine).get_table_names()
        upgrade()
        db.engine.dispose()  # The pooled connections have prepared statements for the former tables.
    assert table_names == ["alembic_version"]
