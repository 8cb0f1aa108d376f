"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
import secrets
import sys
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import URL, make_url

DEFAULT_DATABASE_URL = "postgresql:///erstatto_dev"


def get_database_url() -> URL:
    return make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))


def connect_to_server(url: URL) -> psycopg.Connection:
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            maintenance_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        sys.exit(
            f"Cannot connect to PostgreSQL ({str(error).splitlines()[0]}). "
            "Start it, or set DATABASE_URL=postgresql://user:password@localhost/erstatto_dev."
        )


def ensure_database(url: URL) -> str:
    """Create the database if it is missing, and return its URL with the password."""
    with connect_to_server(url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [url.database]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(str(url.database))))
    return url.render_as_string(hide_password=False)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    url = get_database_url().set(database=f"erstatto_test_{secrets.token_hex(6)}")
    try:
        yield ensure_database(url)
    finally:
        with connect_to_server(url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(str(url.database))))
