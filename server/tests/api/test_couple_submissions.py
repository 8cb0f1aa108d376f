import pytest

from tests.api.filer import get_error, load_household
from tests.api.filings import create_family, list_outcomes, read_texts, reject_payloads, resubmit_answers

OTHER_TAX_ID = "36574261809"
TAXPAYER_TAX_ID, SPOUSE_TAX_ID = (load_household("family")[role]["taxId"] for role in ("taxpayer", "spouse"))


def create_planned_family(filer, assessment_type):
    return filer.select_plan(filer.save_answers(filer.create_return().json, create_family(assessment_type)).json).json


def list_sent_tax_ids(filing_gateway):
    return [read_texts(payload, "ID")[0] for payload in filing_gateway.received_payloads]


@pytest.fixture
def half_rejected_return(filer, filing_gateway):
    """The gateway accepts the taxpayer's return and rejects the spouse's."""
    tax_return = create_planned_family(filer, "individual")
    with reject_payloads(filing_gateway, f"<ID>{SPOUSE_TAX_ID}"):
        filer.submit_return(tax_return, has_spouse_consent=True)
    return filer.get_return(tax_return)


def test_joint_return_needs_consent_of_spouse(filer):
    assert get_error(filer.submit_return(create_planned_family(filer, "joint"))) == (409, "spouseConsentRequired")


def test_joint_return_is_one_form(filer, filing_gateway):
    filer.submit_return(create_planned_family(filer, "joint"), has_spouse_consent=True)
    assert list_sent_tax_ids(filing_gateway) == [TAXPAYER_TAX_ID]


def test_individual_assessment_gets_one_receipt_per_spouse(filer):
    tax_return = create_planned_family(filer, "individual")
    filer.submit_return(tax_return, has_spouse_consent=True)
    filed_return = filer.get_return(tax_return)
    receipts = {filed_return["filingReceipt"], filed_return["spouseFilingReceipt"]} - {None}
    assert (filed_return["status"], len(receipts)) == ("submitted", 2)


def test_individual_return_omits_wage_of_other_spouse(filer, filing_gateway):
    filer.submit_return(create_planned_family(filer, "individual"), has_spouse_consent=True)
    assert [len(read_texts(payload, "E0200201")) for payload in filing_gateway.received_payloads] == [1, 1]


def test_one_rejected_form_rejects_return(half_rejected_return):
    assert half_rejected_return["status"] == "rejected"


def test_accepted_form_is_not_sent_again(filer, filing_gateway, half_rejected_return):
    answers = create_family("individual")
    answers["spouse"]["taxId"] = OTHER_TAX_ID
    resubmit_answers(filer, half_rejected_return, answers)
    assert list_sent_tax_ids(filing_gateway) == [TAXPAYER_TAX_ID, SPOUSE_TAX_ID, OTHER_TAX_ID]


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


def test_spouse_is_filed_under_their_own_tax_number(filer, filing_gateway, half_rejected_return):
    answers = create_family("individual")
    answers["taxOffice"] |= {"hasSpouseTaxNumber": True, "spouseTaxNumber": "9181081508155"}
    resubmit_answers(filer, half_rejected_return, answers)
    assert read_texts(filing_gateway.received_payloads[-1], "StNr") == ["9181081508155"]


def test_rejected_joint_return_can_be_filed_individually(filer, switches):
    tax_return = create_planned_family(filer, "joint")
    switches.filing_outcome = "rejected"
    filer.submit_return(tax_return, has_spouse_consent=True)
    switches.filing_outcome = "accepted"

    resubmit_answers(filer, tax_return, create_family("individual"))

    assert list_outcomes(filer, tax_return) == [("taxpayerIncomeTax", "accepted"), ("spouseIncomeTax", "accepted")]


def test_return_with_accepted_form_cannot_be_deleted(filer, half_rejected_return):
    assert get_error(filer.delete_return(half_rejected_return)) == (409, "returnFiled")
