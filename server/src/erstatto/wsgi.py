"""Production entry point of the API: gunicorn erstatto.wsgi:app. It fails if a setting is missing."""

from erstatto.app import create_app
from erstatto.core.log_redaction import redact_logs
from erstatto.settings import GatewaySettings, Settings

redact_logs()
gateway_settings = GatewaySettings()
app = create_app(Settings(), gateway_settings.payment_gateway(), gateway_settings.filing_gateway())
