"""One application on a temporary PostgreSQL database. Jobs run inside the request that enqueues them."""

from dataclasses import dataclass
from datetime import datetime
from functools import partial

import pytest
from flask_migrate import upgrade
from werkzeug.security import generate_password_hash

from erstatto.app import create_app
from erstatto.core.database import db
from erstatto.models import InvoiceCounter
from erstatto.routes.rate_limits import limiter
from erstatto.services import accounts
from erstatto_dev.databases import create_temporary_database
from erstatto_dev.fake_gateways import FakeFilingGateway, FakePaymentGateway
from erstatto_dev.mail_outbox import MailOutbox
from erstatto_dev.settings import create_dev_settings
from erstatto_dev.switches import Switches
from tests.api.documents import DocumentClient
from tests.api.filer import SEPA, Filer
from tests.api.staff import Advisor, Agent
from tests.factories import NOW


@dataclass
class FakeClock:
    time: datetime = NOW

    def __call__(self):
        return self.time


@pytest.fixture(scope="session")
def clock():
    return FakeClock()


@pytest.fixture(scope="session")
def switches():
    return Switches()


@pytest.fixture(scope="session")
def payment_gateway(switches):
    return FakePaymentGateway(switches)


@pytest.fixture(scope="session")
def filing_gateway(switches):
    return FakeFilingGateway(switches)


@pytest.fixture(scope="session")
def mail_outbox():
    return MailOutbox()


@pytest.fixture(scope="session")
def storage_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("storage")


@pytest.fixture(scope="session")
def app(clock, payment_gateway, filing_gateway, storage_directory, mail_outbox):
    with create_temporary_database() as database_url:
        settings = create_dev_settings(database_url, str(storage_directory))
        app = create_app(
            settings, payment_gateway, filing_gateway, clock, mail_transport=mail_outbox, socket_mode="threading"
        )
        app.extensions["celery"].conf.task_always_eager = True
        with app.app_context():
            upgrade()
        yield app


@pytest.fixture(autouse=True)
def reset_state(app, clock, switches, payment_gateway, filing_gateway, mail_outbox):
    clock.time = NOW
    switches.update_from(Switches())
    payment_gateway.charges_by_ref.clear()
    payment_gateway.refunded_cents_by_key.clear()
    filing_gateway.received_payloads.clear()
    mail_outbox.messages.clear()
    limiter.reset()
    with app.app_context():
        # TRUNCATE would take many times longer, since it creates a new file for each table and index.
        for table in reversed(db.metadata.sorted_tables):
            if table is not InvoiceCounter.__table__:
                db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture(autouse=True)
def reduce_scrypt_cost(monkeypatch):
    """At the default cost, each sign-up and sign-in takes a tenth of a second. A hash names its own parameters."""
    monkeypatch.setattr(accounts, "generate_password_hash", partial(generate_password_hash, method="scrypt:256:8:1"))


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def filer(app):
    return Filer(app, "filer@example.org")


@pytest.fixture
def advisor(app):
    return Advisor(app, "advisor@example.org")


@pytest.fixture
def agent(app):
    return Agent(app, "agent@example.org")


@pytest.fixture
def debited_return(filer):
    tax_return = filer.create_planned_return(400_00)
    filer.pay_fee(tax_return, SEPA)
    return filer.get_return(tax_return)


@pytest.fixture
def paid_return(filer):
    tax_return = filer.create_planned_return(400_00)
    filer.pay_fee(tax_return)
    return filer.get_return(tax_return)


@pytest.fixture
def list_objects(storage_directory):
    """Empty the storage, and return the function that lists its files."""

    def list_paths():
        return [path for path in storage_directory.rglob("*") if path.is_file()]

    for path in list_paths():
        path.unlink()
    return list_paths


@pytest.fixture
def documents(filer, list_objects):
    return DocumentClient(filer, filer.create_return().json)
