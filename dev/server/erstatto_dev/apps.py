"""The real application with fake gateways, on PostgreSQL or in memory."""

import os
import sqlite3
from pathlib import Path
from typing import Any

from apiflask import APIFlask
from flask_cors import CORS
from flask_migrate import upgrade
from sqlalchemy import QueuePool, event

from erstatto.app import create_app
from erstatto.core.clock import Clock
from erstatto.core.database import db
from erstatto.models import InvoiceCounter
from erstatto_dev.fake_gateways import FakeFilingGateway, FakePaymentGateway
from erstatto_dev.mail_outbox import MailOutbox
from erstatto_dev.settings import IN_MEMORY_STORAGE_URL, create_dev_settings
from erstatto_dev.switches import Switches, register_switches

# Flask-SQLAlchemy turns a relative name, even :memory: in a URI, into a file. The absolute name is never opened.
IN_MEMORY_DATABASE_URL = "sqlite:///file:/erstatto?mode=memory&uri=true"
# The database lives in one connection. Requests are serialised on it, which also replaces the row locks.
IN_MEMORY_ENGINE_OPTIONS = {
    "poolclass": QueuePool,
    "pool_size": 1,
    "max_overflow": 0,
    "connect_args": {"check_same_thread": False},
}
MAIL_DIRECTORY = Path(os.environ.get("MAIL_DIRECTORY", Path(__file__).parents[2] / "mail-outbox"))
# The browser preview runs on another loopback port.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+$"


def create_app_with_fakes(
    database_url: str, storage_url: str, clock: Clock, engine_options: dict[str, Any] | None = None
) -> APIFlask:
    switches = Switches()
    app = create_app(
        create_dev_settings(database_url, storage_url),
        FakePaymentGateway(switches),
        FakeFilingGateway(switches),
        clock,
        engine_options,
        MailOutbox(MAIL_DIRECTORY),
        socket_mode="threading",
    )
    register_switches(app, switches)
    CORS(app, origins=PREVIEW_ORIGIN_PATTERN)
    return app


def create_postgres_app(database_url: str, storage_url: str, clock: Clock) -> APIFlask:
    app = create_app_with_fakes(database_url, storage_url, clock)
    with app.app_context():
        upgrade()
    return app


def enable_foreign_keys(connection: sqlite3.Connection, _record: object) -> None:
    connection.execute("PRAGMA foreign_keys = ON")


def create_in_memory_app(clock: Clock) -> APIFlask:
    app = create_app_with_fakes(IN_MEMORY_DATABASE_URL, IN_MEMORY_STORAGE_URL, clock, IN_MEMORY_ENGINE_OPTIONS)
    with app.app_context():
        event.listen(db.engine, "connect", enable_foreign_keys)
        db.create_all()
        db.session.add(InvoiceCounter(last_id=0))
        db.session.commit()
    return app
