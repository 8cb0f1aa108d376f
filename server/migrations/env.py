"""Alembic environment. Flask-Migrate runs it inside the application context."""

from typing import Literal

from alembic import context
from sqlalchemy import TypeDecorator

from erstatto.core.database import Base, db


def render_item(item_type: str, item: object, _context: object) -> str | Literal[False]:
    """Write a custom column type as the type that it is stored as, so that migrations import no application code."""
    if item_type == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl_instance!r}"
    return False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.execute("SET LOCAL statement_timeout = 0")  # A migration may rewrite a large table.
        context.run_migrations()
