import json

import pytest

from erstatto.core.gateways import FilingRejection
from erstatto_dev.seed import DEV_DIRECTORY
from tests.api.filer import get_error

OTHER_TAX_ID = "36574261809"


def create_family(assessment_type):
    answers = json.loads((DEV_DIRECTORY / "households" / "family.json").read_text(encoding="utf-8"))
    answers["household"]["assessmentType"] = assessment_type
    answers["taxpayerShares"] = dict.fromkeys(["childCostPercent", "householdServicePercent", "donationPercent"], 50)
    return answers


def create_planned_family(filer, assessment_type):
    return filer.select_plan(filer.save_answers(filer.create_return().json, create_family(assessment_type)).json).json


def resubmit_answers(filer, tax_return, answers):
    filer.save_answers(tax_return, answers)
    reviewed_return = filer.send_request("POST", f"/returns/{tax_return['id']}/review").json
    return filer.submit_return(reviewed_return, has_spouse_consent=True)


def list_sent_forms(filing_gateway):
    return [json.loads(payload)["form"] for payload in filing_gateway.received_payloads]


@pytest.fixture
def half_rejected_return(filer, filing_gateway, monkeypatch):
    """The gateway accepts the taxpayer's return and rejects the spouse's."""
    send_filing = filing_gateway.send_filing

    def reject_spouse(submission_id, payload):
        outcome = send_filing(submission_id, payload)
        return (
            FilingRejection("Identifikationsnummer unbekannt", "610001002") if "spouseIncomeTax" in payload else outcome
        )

    tax_return = create_planned_family(filer, "individual")
    with monkeypatch.context() as patch:
        patch.setattr(filing_gateway, "send_filing", reject_spouse)
        filer.submit_return(tax_return, has_spouse_consent=True)
    return filer.get_return(tax_return)


def test_joint_return_needs_consent_of_spouse(filer):
    assert get_error(filer.submit_return(create_planned_family(filer, "joint"))) == (409, "spouseConsentRequired")


def test_joint_return_is_one_form(filer, filing_gateway):
    filer.submit_return(create_planned_family(filer, "joint"), has_spouse_consent=True)
    assert list_sent_forms(filing_gateway) == ["incomeTax"]


def test_individual_assessment_gets_one_receipt_per_spouse(filer):
    tax_return = create_planned_family(filer, "individual")
    filer.submit_return(tax_return, has_spouse_consent=True)
    filed_return = filer.get_return(tax_return)
    receipts = {filed_return["filingReceipt"], filed_return["spouseFilingReceipt"]} - {None}
    assert (filed_return["status"], len(receipts)) == ("submitted", 2)


def test_individual_return_omits_wage_of_other_spouse(filer, filing_gateway):
    filer.submit_return(create_planned_family(filer, "individual"), has_spouse_consent=True)
    assert ["Nordlicht" in payload for payload in filing_gateway.received_payloads] == [True, False]


def test_one_rejected_form_rejects_return(half_rejected_return):
    assert half_rejected_return["status"] == "rejected"


def test_accepted_form_is_not_sent_again(filer, filing_gateway, half_rejected_return):
    answers = create_family("individual")
    answers["spouse"]["taxId"] = OTHER_TAX_ID
    resubmit_answers(filer, half_rejected_return, answers)
    assert list_sent_forms(filing_gateway) == ["taxpayerIncomeTax", "spouseIncomeTax", "spouseIncomeTax"]


def test_change_to_accepted_form_is_refused(filer, half_rejected_return):
    answers = create_family("individual")
    answers["taxpayer"]["homeOfficeDayCount"] = 21
    assert get_error(resubmit_answers(filer, half_rejected_return, answers)) == (409, "acceptedFormChanged")


def test_consent_on_advisor_plan_is_refused_after_change_to_accepted_form(filer, advisor, half_rejected_return):
    answers = create_family("individual")
    answers["taxpayer"]["homeOfficeDayCount"] = 21
    filer.save_answers(half_rejected_return, answers)
    filer.send_request("POST", f"/returns/{half_rejected_return['id']}/review")
    tax_return = filer.select_plan(half_rejected_return, "premium").json
    advisor.approve_return(tax_return)
    assert get_error(filer.submit_return(tax_return, has_spouse_consent=True)) == (409, "acceptedFormChanged")


def test_joint_return_after_accepted_individual_form_is_refused(filer, half_rejected_return):
    response = resubmit_answers(filer, half_rejected_return, create_family("joint"))
    assert get_error(response) == (409, "acceptedFormChanged")
