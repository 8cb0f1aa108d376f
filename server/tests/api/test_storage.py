import pytest
from cryptography.fernet import Fernet
from flask_migrate import downgrade, upgrade
from sqlalchemy import text

from erstatto.core.database import Base, db
from erstatto.core.encryption import Cipher
from erstatto.tasks import payments as payment_tasks
from tests.api.filer import CARD, PASSWORD, SEPA


def dump_database(app):
    with app.app_context():
        rows = [row for name in Base.metadata.tables for row in db.session.execute(text(f"SELECT * FROM {name}"))]
    return repr([tuple(row) for row in rows])


@pytest.mark.parametrize(
    "plaintext",
    [
        "filer@example.org",
        PASSWORD,
        "Mustermann",
        "86095742719",
        "DE89370400440532013000",
        "resultCents",
        CARD["number"],
    ],
)
def test_database_holds_no_plaintext(app, filer, plaintext):
    tax_return = filer.create_planned_return(400_00)
    filer.pay_fee(tax_return)
    filer.submit_return(tax_return)
    assert plaintext not in dump_database(app)


def test_database_holds_no_session_token(app, filer):
    assert filer.token not in dump_database(app)


def test_previous_key_still_decrypts():
    previous_key, new_key = Fernet.generate_key().decode(), Fernet.generate_key().decode()
    ciphertext = Cipher([previous_key], "lookup").encrypt(b"answers")
    assert Cipher([new_key, previous_key], "lookup").decrypt(ciphertext) == b"answers"


def test_debit_from_before_billing_migration_is_settled(app, filer, switches):
    tax_return = filer.create_planned_return(400_00)
    switches.payment_outcome = "pending"
    filer.pay_fee(tax_return, SEPA)
    with app.app_context():
        downgrade(revision="0003")
        upgrade()
        db.engine.dispose()  # The pooled connections have prepared statements for the former tables.
    switches.payment_outcome = "paid"

    payment_tasks.enqueue_pending_payments()

    assert filer.get_return(tax_return)["nextAction"] == "submit"
