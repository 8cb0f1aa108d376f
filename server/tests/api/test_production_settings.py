import subprocess
import sys

from sqlalchemy import create_engine, text

from erstatto.production import create_engine_options
from erstatto_dev.settings import create_dev_settings


def test_api_refuses_to_start_without_gateways():
    result = subprocess.run([sys.executable, "-c", "import erstatto.wsgi"], env={}, capture_output=True, text=True)
    assert "payment_gateway" in result.stderr


def test_production_connection_has_timeouts(app):
    database_url = app.config["SQLALCHEMY_DATABASE_URI"]
    engine = create_engine(database_url, **create_engine_options(create_dev_settings(database_url)))

    with engine.connect() as connection:
        names = ("lock_timeout", "statement_timeout", "idle_in_transaction_session_timeout")
        values = [connection.scalar(text(f"SHOW {name}")) for name in names]
    engine.dispose()

    assert values == ["10s", "1min", "10min"]
