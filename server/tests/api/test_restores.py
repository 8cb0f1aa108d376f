"""What happens after the database has gone back to an earlier state while the gateways have not."""

from datetime import timedelta

import pytest
from sqlalchemy import delete, select, update

from erstatto.core.database import db
from erstatto.models import InvoiceCounter, Submission, TaxReturn
from erstatto.tasks.accounts import enqueue_account_mails
from erstatto.tasks.deletions import enqueue_due_erasures
from erstatto.tasks.submissions import enqueue_open_submissions
from tests.api.credentials.clients import log_in
from tests.api.filer import PASSWORD


def reconcile_database(app, last_invoice_number=0):
    arguments = ["restore", "reconcile", f"--last-invoice-number={last_invoice_number}"]
    app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)


def get_last_invoice_number(app):
    with app.app_context():
        return db.session.scalar(select(InvoiceCounter.last_id))


@pytest.fixture
def lost_filing(app, filer):
    """A return as it was filed, whose rows are those from before it was submitted."""
    tax_return = filer.create_planned_return(900_00)
    filer.submit_return(tax_return)
    filed_return = filer.get_return(tax_return)
    with app.app_context():
        db.session.execute(delete(Submission))
        db.session.execute(
            update(TaxReturn).values(status="ready", filed_at=None, filing_receipt=None, frozen_fee=None)
        )
        db.session.commit()
    return filed_return


def test_lost_filing_gets_its_first_receipt_and_is_not_sent_again(filer, lost_filing, filing_gateway):
    filer.submit_return(lost_filing)

    assert filer.get_return(lost_filing)["filingReceipt"] == lost_filing["filingReceipt"]
    assert len(filing_gateway.received_payloads) == 1


def test_lost_filing_with_changed_answers_is_sent(filer, lost_filing, filing_gateway):
    filer.submit_return(filer.change_refund(lost_filing, 950_00))

    assert len(filing_gateway.received_payloads) == 2


def test_queued_filing_without_record_at_gateway_waits_for_agent(app, filer, agent, switches, filing_gateway):
    switches.filing_outcome = "unreachable"
    tax_return = filer.submit_return(filer.create_planned_return(900_00)).json
    switches.filing_outcome = "accepted"

    reconcile_database(app)
    enqueue_open_submissions()

    agent.token = log_in(app, "agent@example.org").json["token"]
    cases = agent.send_request("GET", "/support/open-cases").json
    assert [(case["id"], case["problem"]) for case in cases] == [(tax_return["id"], "unknownOutcome")]
    assert filing_gateway.received_payloads == []


def test_sessions_end(app, filer):
    reconcile_database(app)
    assert filer.send_request("GET", "/me").status_code == 401


def test_revision_exceeds_that_of_any_device(app, filer):
    tax_return = filer.create_return().json

    reconcile_database(app)

    filer.token = log_in(app).json["token"]
    assert filer.get_return(tax_return)["revision"] == 1_000_000


@pytest.mark.parametrize(("difference", "expected_difference"), [(40, 40), (-40, 0)])
def test_invoice_counter_only_advances(app, difference, expected_difference):
    reconcile_database(app, get_last_invoice_number(app) + 100)
    earlier_number = get_last_invoice_number(app)

    reconcile_database(app, earlier_number + difference)

    assert get_last_invoice_number(app) == earlier_number + expected_difference


def test_overdue_deletion_request_can_be_cancelled_again(app, filer, clock):
    filer.send_request("POST", "/me/deletion", {"password": PASSWORD})
    clock.time += timedelta(days=15)

    reconcile_database(app)
    enqueue_due_erasures()

    filer.token = log_in(app).json["token"]
    assert filer.send_request("DELETE", "/me/deletion").status_code == 204


def test_filer_is_mailed_new_erasure_date(app, filer, clock, mail_outbox):
    filer.send_request("POST", "/me/deletion", {"password": PASSWORD})
    mail_outbox.messages.clear()
    clock.time += timedelta(days=5)

    reconcile_database(app)
    enqueue_account_mails()

    [mail] = mail_outbox.messages
    assert f"{clock.time + timedelta(days=14):%d.%m.%Y}" in mail.body
