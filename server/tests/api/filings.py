"""Shortcuts for the tests of what is sent to the tax office."""

from contextlib import contextmanager
from unittest.mock import patch

from lxml import etree

from erstatto.core.gateways import FilingRejection
from tests.api.filer import load_household

REJECTION_TEXT = "Die Angabe ist nicht plausibel."


def read_texts(payload, element_name):
    return [element.text for element in etree.fromstring(payload.encode()).iter(f"{{*}}{element_name}")]


def list_sent_types(filing_gateway):
    return [read_texts(payload, "DatenArt")[0] for payload in filing_gateway.received_payloads]


def create_family(assessment_type):
    answers = load_household("family")
    answers["household"]["assessmentType"] = assessment_type
    answers["taxpayerShares"] = dict.fromkeys(["childCostPercent", "householdServicePercent", "donationPercent"], 50)
    return answers


def create_freelancer():
    """A freelancer who charges VAT, and so has three filings."""
    answers = load_household("freelancer")
    answers["taxpayer"]["vat"] = {
        "status": "regular",
        "isFirstYear": True,
        "method": "cash",
        "advancePaymentCents": 0,
        "advanceRefundCents": 0,
        "openingInputVatCents": 0,
        "closingInputVatCents": 0,
    }
    vat_totals = dict.fromkeys(["inputVatCents", "vatPaymentCents", "vatRefundCents"], 0)
    sales = dict.fromkeys(["reducedCents", "exemptCents", "euBusinessCents", "nonEuBusinessCents"], 0)
    answers["taxpayer"]["businesses"]["item1"] |= vat_totals | {"sales": sales | {"standardCents": 12_400_00}}
    return answers


def pay_for_return(filer, tax_return):
    """Choose the self-service plan, and pay if that is due first."""
    assert tax_return["status"] == "ready", tax_return["missingFields"] + tax_return["filingProblems"]
    tax_return = filer.select_plan(tax_return, filer.list_rows(tax_return, "plans")[0]["id"]).json
    if tax_return["nextAction"] == "pay":
        filer.pay_fee(tax_return, amount_cents=tax_return["balanceCents"])
    return filer.get_return(tax_return)


def prepare_return(filer, answers):
    return pay_for_return(filer, filer.save_answers(filer.create_return().json, answers).json)


def file_answers(filer, answers):
    return filer.get_return(filer.submit_return(prepare_return(filer, answers), has_spouse_consent=True).json)


def review_answers(filer, tax_return, answers):
    filer.save_answers(filer.get_return(tax_return), answers)
    return filer.send_request("POST", f"/returns/{tax_return['id']}/review").json


def resubmit_answers(filer, tax_return, answers):
    return filer.submit_return(review_answers(filer, tax_return, answers), has_spouse_consent=True)


def list_outcomes(filer, tax_return):
    return [(filing["form"], filing["state"]) for filing in filer.get_return(tax_return)["filings"]]


@contextmanager
def reject_payloads(filing_gateway, text, field_paths=()):
    """Make the gateway reject each payload that contains text."""
    send_filing = filing_gateway.send_filing

    def send_or_reject(submission_id, payload):
        outcome = send_filing(submission_id, payload)
        return FilingRejection(REJECTION_TEXT, "610001002", field_paths) if text in payload else outcome

    with patch.object(filing_gateway, "send_filing", send_or_reject):
        yield
