"""Rows that were stored before the XML: JSON payloads without contents, and summaries without filing problems."""

import json

import pytest
from sqlalchemy import select

from erstatto.core.database import db
from erstatto.models import Submission, TaxReturn
from erstatto.services.filing_data import normalize_return_answers
from erstatto.services.json_payloads import select_own_answers
from erstatto.tasks.submissions import enqueue_open_submissions
from erstatto.tax.answers import Answers, dump_answers
from tests.api.filer import create_answers, get_error, get_progress, load_household
from tests.api.filings import create_family, file_answers, read_texts, reject_payloads, resubmit_answers

SPOUSE_TAX_ID = load_household("family")["spouse"]["taxId"]


def convert_submissions(app):
    with app.app_context():
        answers = normalize_return_answers(db.session.scalars(select(TaxReturn)).one())
        for row in db.session.scalars(select(Submission)).all():
            role = {"taxpayerIncomeTax": "taxpayer", "spouseIncomeTax": "spouse"}.get(row.form)
            own_answers = dump_answers(select_own_answers(answers, role) if role else answers)
            row.payload = json.dumps({"year": 2026, "form": row.form, "answers": own_answers})
            row.contents = row.rejection = None
        db.session.commit()


def replace_answers_only(app, answers):
    """Leave the summary as it is, as a release that adds a question or a check does."""
    with app.app_context():
        db.session.scalars(select(TaxReturn)).one().answers = Answers.model_validate(answers)
        db.session.commit()


@pytest.fixture
def filed_return(app, filer):
    tax_return = file_answers(filer, create_answers(600_00))
    convert_submissions(app)
    return tax_return


@pytest.fixture
def half_accepted_return(app, filer, filing_gateway):
    with reject_payloads(filing_gateway, f"<ID>{SPOUSE_TAX_ID}"):
        tax_return = file_answers(filer, create_family("individual"))
    convert_submissions(app)
    filing_gateway.received_payloads.clear()
    return tax_return


def test_filed_return_keeps_its_receipt(filer, filed_return):
    assert filer.get_return(filed_return)["filings"][0]["receiptNumber"] == filed_return["filingReceipt"]


def test_filed_return_has_no_contents(filer, filed_return):
    assert [filing["contents"] for filing in filer.list_rows(filed_return, "filings")["filings"]] == [None]


def test_filed_return_has_a_pdf(filer, filed_return):
    assert filer.send_request("GET", f"/returns/{filed_return['id']}/pdf").data.startswith(b"%PDF")


def test_accepted_half_is_not_sent_again(filer, filing_gateway, half_accepted_return):
    resubmit_answers(filer, half_accepted_return, create_family("individual"))
    assert [read_texts(payload, "ID") for payload in filing_gateway.received_payloads] == [[SPOUSE_TAX_ID]]
    assert filer.get_return(half_accepted_return)["status"] == "submitted"


def test_change_to_the_accepted_half_is_refused(filer, half_accepted_return):
    answers = create_family("individual")
    answers["taxpayer"]["homeOfficeDayCount"] = 21
    assert get_error(resubmit_answers(filer, half_accepted_return, answers)) == (409, "acceptedFormChanged")


def test_queued_payload_goes_back_to_the_filer_unsent(app, filer, switches, filing_gateway):
    switches.filing_outcome = "unreachable"
    tax_return = file_answers(filer, create_answers(600_00))
    convert_submissions(app)
    switches.filing_outcome = "accepted"

    enqueue_open_submissions()

    assert (filer.get_return(tax_return)["status"], filing_gateway.received_payloads) == ("rejected", [])


def test_unconfirmed_payload_gets_its_outcome(app, filer, switches):
    switches.filing_outcome = "timeout"
    tax_return = file_answers(filer, create_answers(600_00))
    convert_submissions(app)
    switches.filing_outcome = "accepted"

    enqueue_open_submissions()

    assert filer.get_return(tax_return)["status"] == "submitted"


def test_payment_leads_to_a_question_that_was_added_since(app, filer):
    tax_return, answers = filer.create_planned_return(400_00), create_answers(400_00)
    del answers["taxpayer"]["nationality"]
    replace_answers_only(app, answers)

    assert get_error(filer.pay_fee(tax_return)) == (409, "returnIncomplete")
    assert filer.get_return(tax_return)["missingFields"] == ["taxpayer.nationality"]


def test_payment_leads_to_a_problem_that_was_not_checked_before(app, filer):
    tax_return = filer.create_planned_return(400_00)
    replace_answers_only(app, create_answers(400_00) | {"taxOffice": {"taxNumber": "4181508155"}})

    assert get_error(filer.pay_fee(tax_return)) == (409, "returnIncomplete")
    assert get_progress(filer.get_return(tax_return)) == ("draft", "review")
