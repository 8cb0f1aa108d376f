"""Production entry point of the sockets: gunicorn --worker-class gevent erstatto.socket_wsgi:app."""

from erstatto.app import create_app
from erstatto.core.log_redaction import redact_logs
from erstatto.settings import GatewaySettings, Settings

redact_logs()
gateway_settings = GatewaySettings()
app = create_app(
    Settings(), gateway_settings.payment_gateway(), gateway_settings.filing_gateway(), socket_mode="gevent"
)
