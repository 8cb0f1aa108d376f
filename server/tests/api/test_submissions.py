from datetime import timedelta

import pytest
from sqlalchemy import select, update

from erstatto.core.database import db
from erstatto.models import Submission, TaxReturn
from erstatto.tasks.submissions import enqueue_open_submissions
from erstatto_dev.fake_gateways import REJECTION_TEXT
from tests.api.filer import create_answers, get_error
from tests.api.filings import read_texts


@pytest.fixture
def tax_return(filer):
    return filer.create_planned_return(600_00)


@pytest.fixture
def rejected_return(filer, tax_return, switches):
    switches.filing_outcome = "rejected"
    filer.submit_return(tax_return)
    switches.filing_outcome = "accepted"
    return filer.get_return(tax_return)


def test_accepted_filing_stores_receipt(filer, tax_return):
    filer.submit_return(tax_return)
    filed_return = filer.get_return(tax_return)
    assert (filed_return["status"], len(filed_return["filingReceipt"])) == ("submitted", 32)


def test_gateway_receives_the_wage_as_elster_xml(filer, tax_return, filing_gateway):
    filer.submit_return(tax_return)
    assert read_texts(filing_gateway.received_payloads[0], "E0200201") == ["52000"]


def test_filed_return_is_locked(filer, tax_return):
    filer.submit_return(tax_return)
    assert get_error(filer.save_answers(tax_return, {})) == (409, "returnLocked")


def test_return_without_plan_cannot_be_submitted(filer):
    tax_return = filer.save_answers(filer.create_return().json, create_answers(600_00)).json
    assert get_error(filer.submit_return(tax_return)) == (409, "planRequired")


def test_unpaid_prepayment_blocks_filing(filer):
    assert get_error(filer.submit_return(filer.create_planned_return(400_00))) == (409, "paymentRequired")


def test_consent_to_earlier_answers_is_refused(filer, tax_return):
    filer.save_answers(tax_return, create_answers(700_00))
    assert get_error(filer.submit_return(tax_return)) == (409, "filingDataChanged")


def test_gateway_rejection_sets_status_and_error_text(rejected_return):
    assert (rejected_return["status"], rejected_return["rejectionText"]) == ("rejected", REJECTION_TEXT)


def test_editing_rejected_return_makes_it_draft_and_keeps_plan(filer, rejected_return):
    edited_return = filer.save_answers(rejected_return, create_answers(700_00)).json
    assert (edited_return["status"], edited_return["planId"]) == ("draft", "standard")


def test_retried_request_does_not_resend_rejected_return(filer, rejected_return, filing_gateway):
    filer.submit_return(rejected_return)
    assert len(filing_gateway.received_payloads) == 1


def test_rejected_return_can_be_filed_after_review(filer, rejected_return):
    filer.send_request("POST", f"/returns/{rejected_return['id']}/review")
    filer.submit_return(rejected_return)
    assert filer.get_return(rejected_return)["status"] == "submitted"


def test_unsent_filing_is_sent_when_gateway_is_back(filer, tax_return, switches):
    switches.filing_outcome = "unreachable"
    filer.submit_return(tax_return)
    assert filer.get_return(tax_return)["submissionState"] == "queued"
    switches.filing_outcome = "accepted"

    enqueue_open_submissions()

    assert filer.get_return(tax_return)["status"] == "submitted"


def test_lost_response_is_resolved_without_sending_again(filer, tax_return, switches, filing_gateway):
    switches.filing_outcome = "timeout"
    filer.submit_return(tax_return)
    assert filer.get_return(tax_return)["submissionState"] == "unknown"
    switches.filing_outcome = "accepted"

    filer.send_request("POST", f"/returns/{tax_return['id']}/filing-checks")

    assert (filer.get_return(tax_return)["status"], len(filing_gateway.received_payloads)) == ("submitted", 1)


def test_submission_of_crashed_worker_becomes_unknown(app, filer, tax_return, switches, filing_gateway, clock):
    switches.filing_outcome = "unreachable"
    filer.submit_return(tax_return)
    with app.app_context():
        db.session.execute(update(Submission).values(state="sending"))
        db.session.commit()
    switches.filing_outcome = "accepted"
    clock.time += timedelta(minutes=11)

    enqueue_open_submissions()

    assert (filer.get_return(tax_return)["submissionState"], filing_gateway.received_payloads) == ("unknown", [])


def test_edited_rejected_return_needs_review_before_filing(filer, rejected_return):
    edited_return = filer.save_answers(rejected_return, create_answers(700_00)).json
    assert get_error(filer.submit_return(edited_return)) == (409, "returnIncomplete")


def test_summary_of_earlier_release_is_replaced_so_that_filing_can_proceed(app, filer, tax_return):
    with app.app_context():
        row = db.session.scalars(select(TaxReturn)).one()
        row.summary = row.summary.model_copy(update={"filing_hash": "earlier"})
        db.session.commit()
    assert get_error(filer.submit_return(filer.get_return(tax_return))) == (409, "filingDataChanged")

    assert filer.submit_return(filer.get_return(tax_return)).status_code == 200
