"""What the production entry points share."""

from typing import Any

from apiflask import APIFlask

from erstatto.app import create_app
from erstatto.core.log_redaction import redact_logs
from erstatto.core.socket_server import SocketMode
from erstatto.settings import GatewaySettings, Settings

CONNECT_TIMEOUT_SECONDS = 5
SESSION_TIMEOUTS = {
    # Below the app's request timeout of 15 seconds, so that its retries do not each occupy a thread.
    "lock_timeout": "10s",
    "statement_timeout": "60s",
    # Frees the locks of a process that has frozen or lost its network.
    "idle_in_transaction_session_timeout": "10min",
}


def create_engine_options(settings: Settings) -> dict[str, Any]:
    options = " ".join(f"-c {name}={value}" for name, value in SESSION_TIMEOUTS.items())
    return {
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": options},
    }


def create_production_app(socket_mode: SocketMode = None) -> APIFlask:
    """It fails if a setting is missing."""
    redact_logs()
    gateway_settings = GatewaySettings()
    settings = Settings()
    return create_app(
        settings,
        gateway_settings.payment_gateway(),
        gateway_settings.filing_gateway(),
        engine_options=create_engine_options(settings),
        socket_mode=socket_mode,
    )
