import pytest

from erstatto.tasks.submissions import enqueue_open_submissions
from tests.api.filer import get_error, get_progress
from tests.api.staff import Advisor


@pytest.fixture
def tax_return(filer, advisor):
    return filer.create_planned_return(600_00, "premium")


@pytest.fixture
def approved_return(advisor, tax_return):
    return advisor.approve_return(tax_return).json["taxReturn"]


@pytest.fixture
def consented_return(filer, approved_return):
    return filer.submit_return(approved_return).json


def test_approval_asks_filer_for_consent(approved_return):
    assert get_progress(approved_return) == ("inAdvisorReview", "submit")


def test_approval_asks_for_prepayment_where_required(filer, advisor):
    tax_return = filer.create_planned_return(400_00, "premium")
    assert get_progress(advisor.approve_return(tax_return).json["taxReturn"]) == ("awaitingPayment", "pay")


def test_prepayment_is_refused_before_approval(filer, advisor):
    tax_return = filer.create_planned_return(400_00, "premium")
    assert get_error(filer.pay_fee(tax_return, amount_cents=99_00)) == (409, "approvalRequired")


def test_approval_of_outdated_answers_is_refused(filer, advisor, tax_return):
    filer.change_refund(tax_return, 700_00)
    assert get_error(advisor.approve_return(tax_return)) == (409, "filingDataChanged")


def test_open_task_blocks_approval(advisor, tax_return):
    advisor.post_note(tax_return, "documentRequest")
    assert get_error(advisor.approve_return(tax_return)) == (409, "tasksOpen")


def test_change_voids_approval(filer, approved_return):
    assert filer.change_refund(approved_return, 700_00)["nextAction"] == "awaitApproval"


def test_advisor_receives_approved_answers_after_change(filer, advisor, approved_return):
    filer.change_refund(approved_return, 700_00)
    assert advisor.get_case(approved_return).json["approvedAnswers"] == approved_return["answers"]


def test_document_request_withdraws_approval(filer, advisor, approved_return):
    advisor.post_note(approved_return, "documentRequest")
    assert not filer.get_return(approved_return)["advisorReview"]["isApproved"]


def test_comment_keeps_approval(filer, advisor, approved_return):
    advisor.post_note(approved_return, "comment")
    assert filer.get_return(approved_return)["advisorReview"]["isApproved"]


def test_consent_is_refused_before_approval(filer, tax_return):
    assert get_error(filer.submit_return(tax_return)) == (409, "approvalRequired")


def test_consent_sends_nothing(consented_return, filing_gateway):
    assert (consented_return["nextAction"], filing_gateway.received_payloads) == ("awaitAdvisorFiling", [])


def test_advisor_cannot_file_without_consent(advisor, approved_return):
    assert get_error(advisor.file_return(approved_return)) == (409, "consentRequired")


def test_change_voids_consent(filer, advisor, consented_return):
    changed_return = filer.change_refund(consented_return, 700_00)
    advisor.approve_return(changed_return)
    assert get_error(advisor.file_return(changed_return)) == (409, "consentRequired")


def test_advisor_files_consented_return(filer, advisor, consented_return):
    advisor.file_return(consented_return)
    assert get_progress(filer.get_return(consented_return)) == ("submitted", "awaitNotice")


def test_rejection_keeps_advisor_and_needs_new_consent(filer, advisor, consented_return, switches):
    switches.filing_outcome = "rejected"
    advisor.file_return(consented_return)
    reviewed_return = filer.send_request("POST", f"/returns/{consented_return['id']}/review").json
    assert (reviewed_return["advisorId"], reviewed_return["nextAction"]) == (advisor.id, "submit")


def test_advisor_assigned_while_sending_must_approve_rejected_return(
    app, filer, advisor, agent, consented_return, switches
):
    switches.filing_outcome = "unreachable"
    advisor.file_return(consented_return)
    agent.send_action("PUT", consented_return, "advisor", advisorId=Advisor(app, "successor@example.org").id)
    switches.filing_outcome = "rejected"
    enqueue_open_submissions()
    assert filer.send_request("POST", f"/returns/{consented_return['id']}/review").json["nextAction"] == "awaitApproval"


def test_edit_after_rejection_clears_plan_that_no_longer_fits(filer, advisor, consented_return, switches):
    switches.filing_outcome = "rejected"
    advisor.file_return(consented_return)
    filer.save_answers(consented_return, consented_return["answers"] | {"incomeTypes": ["employment", "trade"]})
    assert advisor.get_case(consented_return).status_code == 404


def test_timeline_names_advisor_of_each_step(filer, approved_return):
    events = filer.list_rows(approved_return, "timeline")
    assert [event["kind"] for event in events if event["advisorName"]] == ["advisorAssigned", "approved"]
