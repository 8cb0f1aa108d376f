from pathlib import Path
from typing import Any

from apiflask import APIFlask
from flask_mail import Mail
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from erstatto.commands import key_commands, restore_commands, retention_commands, staff_commands
from erstatto.core.clock import Clock, get_system_time
from erstatto.core.database import db
from erstatto.core.dependencies import EXTENSION_NAME, Dependencies, Operator
from erstatto.core.encryption import Cipher
from erstatto.core.gateways import FilingGateway, PaymentGateway
from erstatto.core.smtp import MailTransport, deliver_by_smtp
from erstatto.core.socket_server import SocketMode, create_socket_server
from erstatto.core.storage import ObjectStorage
from erstatto.elster.envelope import Sender
from erstatto.routes import (
    accounts,
    advisor_console,
    credentials,
    data_exports,
    deadlines,
    deletions,
    documents,
    health,
    income_items,
    letters,
    links,
    messages,
    operator,
    payments,
    plans,
    statements,
    submissions,
    support_console,
    tax_offices,
    tax_returns,
    threads,
    transaction_imports,
    transactions,
)
from erstatto.routes.authentication import login_manager, require_login
from erstatto.routes.errors import register_error_handlers
from erstatto.routes.json_bodies import MAX_CONTENT_LENGTH, ApiRequest, JsonProvider
from erstatto.routes.rate_limits import limiter
from erstatto.routes.security_headers import add_security_headers
from erstatto.routes.sockets import register_socket_handlers
from erstatto.settings import Settings
from erstatto.tasks.queue import create_celery

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"


def create_app(
    settings: Settings,
    payment_gateway: PaymentGateway,
    filing_gateway: FilingGateway,
    clock: Clock = get_system_time,
    engine_options: dict[str, Any] | None = None,
    mail_transport: MailTransport = deliver_by_smtp,
    socket_mode: SocketMode = None,
) -> APIFlask:
    app = APIFlask("erstatto", title="Erstatto API", version="0.1.0", docs_path=None, spec_path=None)
    app.json = JsonProvider(app)
    app.request_class = ApiRequest
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    app.config.update(
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={"pool_pre_ping": True, "hide_parameters": True, **(engine_options or {})},
        RATELIMIT_STORAGE_URI=settings.rate_limit_storage_url,
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=("Erstatto", settings.mail_sender),
        PUBLIC_URL=str(settings.public_url),
        MAX_CONTENT_LENGTH=MAX_CONTENT_LENGTH,
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    encryption_keys = [key.get_secret_value() for key in settings.encryption_keys]
    cipher = Cipher(encryption_keys, settings.lookup_key.get_secret_value())
    storage = ObjectStorage(settings.storage_url, cipher)
    socket_server = create_socket_server(app, settings.socket_queue_url, socket_mode)
    company = Operator(
        settings.operator_name,
        settings.operator_address,
        settings.operator_vat_id,
        settings.support_email,
        settings.operator_representatives,
        settings.operator_register_entry,
        settings.operator_phone,
        settings.operator_professional_details,
        settings.operator_privacy_officer,
        settings.operator_processors,
    )
    sender = Sender(settings.elster_manufacturer_id, settings.operator_name, settings.elster_is_test)
    app.extensions[EXTENSION_NAME] = Dependencies(
        cipher, clock, payment_gateway, filing_gateway, storage, mail_transport, socket_server, company, sender
    )
    app.extensions["celery"] = create_celery(app, settings)

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Mail(app)
    app.cli.add_command(staff_commands)
    app.cli.add_command(key_commands)
    app.cli.add_command(restore_commands)
    app.cli.add_command(retention_commands)
    login_manager.init_app(app)
    limiter.init_app(app)
    app.before_request(require_login)
    app.after_request(add_security_headers)
    register_error_handlers(app)
    register_socket_handlers(socket_server)
    for module in (
        health,
        income_items,
        accounts,
        credentials,
        deadlines,
        tax_returns,
        plans,
        payments,
        submissions,
        letters,
        tax_offices,
        documents,
        statements,
        transactions,
        transaction_imports,
        threads,
        messages,
        operator,
        links,
        advisor_console,
        support_console,
        data_exports,
        deletions,
    ):
        app.register_blueprint(module.blueprint)
    return app
