"""The dependencies passed to create_app, for the code that runs in its application context."""

from dataclasses import dataclass
from datetime import date, datetime

from flask import current_app
from flask_socketio import SocketIO

from erstatto.core.clock import Clock, convert_to_tax_date
from erstatto.core.encryption import Cipher
from erstatto.core.gateways import FilingGateway, PaymentGateway
from erstatto.core.smtp import MailTransport
from erstatto.core.storage import ObjectStorage
from erstatto.elster.envelope import Sender

EXTENSION_NAME = "erstatto"


@dataclass(frozen=True)
class Operator:
    """The company that runs the service."""

    name: str
    address: str
    vat_id: str
    support_email: str
    representatives: str
    register_entry: str
    phone: str
    professional_details: str
    privacy_officer: str
    processors: str


@dataclass(frozen=True)
class Dependencies:
    cipher: Cipher
    clock: Clock
    payment_gateway: PaymentGateway
    filing_gateway: FilingGateway
    storage: ObjectStorage
    mail_transport: MailTransport
    socket_server: SocketIO
    operator: Operator
    filing_sender: Sender


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions[EXTENSION_NAME]
    return dependencies


def get_current_time() -> datetime:
    return get_dependencies().clock()


def get_current_date() -> date:
    return convert_to_tax_date(get_current_time())
