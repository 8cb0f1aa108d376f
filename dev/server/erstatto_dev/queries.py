"""Records the SQL statements of an application, for tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any, NamedTuple

from flask import Flask
from sqlalchemy import event

from erstatto.core.database import db


class Query(NamedTuple):
    statement: str
    parameters: Any


@contextmanager
def record_queries(app: Flask) -> Iterator[list[Query]]:
    queries: list[Query] = []

    def record_query(statement: str, parameters: Any, **_: object) -> None:
        queries.append(Query(statement, parameters))

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_query, named=True)
    try:
        yield queries
    finally:
        event.remove(engine, "before_cursor_execute", record_query)
