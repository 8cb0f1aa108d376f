"""An agent allows the accepted forms of a partly rejected return to be replaced."""

import pytest

from tests.api.filer import create_answers, get_error
from tests.api.filings import (
    create_family,
    create_freelancer,
    file_answers,
    list_outcomes,
    list_sent_types,
    pay_for_return,
    reject_payloads,
    resubmit_answers,
    review_answers,
)

FIRST_ATTEMPT = ["ESt", "EUER", "USt"]
ALL_ACCEPTED = [("incomeTax", "accepted"), ("statement", "accepted"), ("taxpayerVatReturn", "accepted")]


def allow_correction(agent, tax_return):
    return agent.send_action("POST", tax_return, "correction-permission")


def create_correction(added_cents=100_00):
    """The sales stand in all three forms."""
    answers = create_freelancer()
    answers["taxpayer"]["businesses"]["item1"]["sales"]["standardCents"] += added_cents
    return answers


@pytest.fixture
def tax_return(filer, agent, switches):
    switches.filing_outcome = "incomeTaxRejected"
    tax_return = file_answers(filer, create_freelancer())
    switches.filing_outcome = "accepted"
    allow_correction(agent, tax_return)
    return tax_return


def test_changed_forms_are_sent_again(filer, tax_return, filing_gateway):
    resubmit_answers(filer, tax_return, create_correction())
    assert (list_sent_types(filing_gateway), list_outcomes(filer, tax_return)) == (FIRST_ATTEMPT * 2, ALL_ACCEPTED)


def test_unchanged_forms_are_not_sent_again(filer, tax_return, filing_gateway):
    resubmit_answers(filer, tax_return, create_freelancer())
    assert list_sent_types(filing_gateway) == [*FIRST_ATTEMPT, "ESt"]


def test_filer_consents_to_changed_forms_as_unsent_ones(filer, tax_return):
    previews = filer.list_rows(review_answers(filer, tax_return, create_correction()), "filings")["filings"]
    assert [(preview["isAccepted"], preview["isChanged"]) for preview in previews] == [(False, False)] * 3


def test_accepted_correction_is_not_sent_again(filer, tax_return, switches, filing_gateway):
    switches.filing_outcome = "incomeTaxRejected"
    resubmit_answers(filer, tax_return, create_correction())
    resubmit_answers(filer, tax_return, create_correction())
    assert list_sent_types(filing_gateway) == [*FIRST_ATTEMPT * 2, "ESt"]


def test_accepted_correction_needs_permission_of_its_own(filer, tax_return, switches):
    switches.filing_outcome = "incomeTaxRejected"
    resubmit_answers(filer, tax_return, create_correction())
    assert get_error(resubmit_answers(filer, tax_return, create_correction(200_00))) == (409, "acceptedFormChanged")


def test_undoing_rejected_correction_leaves_first_versions(filer, tax_return, switches):
    switches.filing_outcome = "rejected"
    resubmit_answers(filer, tax_return, create_correction())
    switches.filing_outcome = "accepted"
    resubmit_answers(filer, tax_return, create_freelancer())
    assert list_outcomes(filer, tax_return) == ALL_ACCEPTED


def test_pdf_is_rendered_after_correction_removes_accepted_business(filer, tax_return):
    filer.submit_return(pay_for_return(filer, review_answers(filer, tax_return, create_answers(600_00))))
    assert filer.send_request("GET", f"/returns/{tax_return['id']}/pdf").status_code == 200


def test_couple_can_change_to_joint_assessment(filer, agent, filing_gateway):
    answers = create_family("individual")
    with reject_payloads(filing_gateway, f"<ID>{answers['spouse']['taxId']}"):
        tax_return = file_answers(filer, answers)
    allow_correction(agent, tax_return)

    resubmit_answers(filer, tax_return, create_family("joint"))

    assert list_outcomes(filer, tax_return) == [("taxpayerIncomeTax", "accepted"), ("incomeTax", "accepted")]


def test_filed_return_gets_no_permission(filer, agent):
    tax_return = filer.submit_return(filer.create_planned_return(600_00)).json
    assert get_error(allow_correction(agent, tax_return)) == (409, "returnLocked")
