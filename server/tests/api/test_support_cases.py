import json
from datetime import timedelta

import pytest

from tests.api.filer import get_error, run_concurrently
from tests.api.staff import Advisor


@pytest.fixture
def unknown_return(filer, switches):
    switches.filing_outcome = "timeout"
    return filer.submit_return(filer.create_planned_return(600_00)).json


@pytest.fixture
def queued_return(filer, switches):
    switches.filing_outcome = "unreachable"
    return filer.submit_return(filer.create_planned_return(600_00)).json


def list_problems(agent):
    return [case["problem"] for case in agent.send_request("GET", "/support/open-cases").json]


def resolve_filing(agent, tax_return, **outcome):
    submission_id = agent.get_case(tax_return)["submissions"][-1]["id"]
    return agent.send_action("POST", tax_return, "filing-outcome", submissionId=submission_id, outcome=outcome)


@pytest.mark.parametrize("secret", ["Mustermann", "86095742719", "DE89370400440532013000", "40000", "Geburtsdatum"])
def test_case_holds_no_answer_result_or_rejection_text(filer, agent, paid_return, switches, secret):
    switches.filing_outcome = "rejected"
    filer.submit_return(paid_return)
    assert secret not in json.dumps(agent.get_case(paid_return))


def test_case_holds_rejection_code(filer, agent, paid_return, switches):
    switches.filing_outcome = "rejected"
    filer.submit_return(paid_return)
    assert agent.get_case(paid_return)["submissions"][0]["rejectionCode"] == "610001002"


def test_open_cases_list_unknown_outcome_and_missing_advisor(filer, agent, unknown_return):
    filer.create_planned_return(600_00, "premium", year=2025)
    cases = agent.send_request("GET", "/support/open-cases").json
    assert [(case["year"], case["problem"]) for case in cases] == [(2026, "unknownOutcome"), (2025, "noAdvisor")]


@pytest.mark.parametrize(("minute_count", "expected_problems"), [(59, []), (61, ["filingDelayed"])])
def test_queued_filing_becomes_open_case_after_one_hour(agent, queued_return, clock, minute_count, expected_problems):
    clock.time += timedelta(minutes=minute_count)
    assert list_problems(agent) == expected_problems


@pytest.mark.parametrize(("minute_count", "expected_problems"), [(59, []), (61, ["filingDelayed"])])
def test_delay_of_requeued_filing_counts_from_resolution(
    agent, unknown_return, switches, clock, minute_count, expected_problems
):
    clock.time += timedelta(hours=2)
    switches.filing_outcome = "unreachable"
    resolve_filing(agent, unknown_return, state="queued")
    clock.time += timedelta(minutes=minute_count)
    assert list_problems(agent) == expected_problems


def test_case_names_its_problem(agent, queued_return, clock):
    clock.time += timedelta(minutes=61)
    assert agent.get_case(queued_return)["problem"] == "filingDelayed"


def test_case_has_no_problem_of_another_return(filer, agent, unknown_return):
    assert agent.get_case(filer.create_planned_return(600_00, year=2025))["problem"] is None


def test_paid_case_waits_for_submission(agent, paid_return):
    assert agent.get_case(paid_return)["nextAction"] == "submit"


def test_full_refund_marks_payment_refunded(filer, agent, paid_return):
    agent.refund_payment(paid_return, paid_return["payments"][0], 39_99)
    assert filer.get_return(paid_return)["payments"][0]["state"] == "refunded"


def test_refund_before_filing_makes_fee_due_again(filer, agent, paid_return):
    agent.refund_payment(paid_return, paid_return["payments"][0], 39_99)
    assert filer.get_return(paid_return)["nextAction"] == "pay"


def test_refund_after_filing_is_not_billed_again(filer, agent, paid_return):
    filer.submit_return(paid_return)
    agent.refund_payment(paid_return, paid_return["payments"][0], 20_00)
    assert filer.save_assessment(paid_return, 400_00).json["status"] == "closed"


def test_waiver_counts_once_after_second_filing(filer, agent, paid_return, switches):
    switches.filing_outcome = "timeout"
    filer.submit_return(paid_return)
    agent.refund_payment(paid_return, paid_return["payments"][0], 10_00)
    resolve_filing(agent, paid_return, state="rejected", errorCode="610101210", errorText="Steuernummer ungültig")
    filer.send_request("POST", f"/returns/{paid_return['id']}/review")
    assert filer.submit_return(paid_return).json["fee"]["totalCents"] == 29_99


def test_refund_above_payment_is_refused(agent, paid_return):
    assert get_error(agent.refund_payment(paid_return, paid_return["payments"][0], 40_00)) == (409, "refundTooHigh")


def test_concurrent_requests_refund_once(agent, paid_return, payment_gateway):
    run_concurrently(lambda: agent.refund_payment(paid_return, paid_return["payments"][0], 5_00))
    assert list(payment_gateway.refunded_cents_by_key.values()) == [5_00]


def test_action_without_reason_is_refused(filer, advisor, agent):
    tax_return = filer.create_planned_return(600_00, "premium")
    response = agent.send_action("PUT", tax_return, "advisor", advisorId=advisor.id, reason="  ")
    assert get_error(response) == (422, "invalidInput")


def test_reassignment_moves_access_to_new_advisor(app, filer, advisor, agent):
    tax_return = filer.create_planned_return(600_00, "premium")
    successor = Advisor(app, "successor@example.org")
    agent.send_action("PUT", tax_return, "advisor", advisorId=successor.id)
    assert (advisor.get_case(tax_return).status_code, successor.get_case(tax_return).status_code) == (404, 200)


def test_reassignment_voids_approval(app, filer, advisor, agent):
    tax_return = filer.create_planned_return(600_00, "premium")
    advisor.approve_return(tax_return)
    agent.send_action("PUT", tax_return, "advisor", advisorId=Advisor(app, "successor@example.org").id)
    assert filer.get_return(tax_return)["nextAction"] == "awaitApproval"


def test_agent_cannot_assign_return_to_own_account(filer, agent):
    tax_return = filer.create_planned_return(600_00, "premium")
    assert get_error(agent.send_action("PUT", tax_return, "advisor", advisorId=agent.id)) == (409, "advisorUnavailable")


def test_self_service_return_gets_no_advisor(advisor, agent, paid_return):
    assert get_error(agent.send_action("PUT", paid_return, "advisor", advisorId=advisor.id)) == (409, "planRequired")


def test_outcome_resolved_as_accepted_gives_receipt(filer, agent, unknown_return):
    resolve_filing(agent, unknown_return, state="accepted", receiptNumber="et008abc")
    resolved = filer.get_return(unknown_return)
    assert (resolved["status"], resolved["filingReceipt"]) == ("submitted", "et008abc")


def test_outcome_resolved_as_rejected_gives_text(filer, agent, unknown_return):
    resolve_filing(agent, unknown_return, state="rejected", errorCode="610101210", errorText="Steuernummer ungültig")
    resolved = filer.get_return(unknown_return)
    assert (resolved["status"], resolved["rejectionText"]) == ("rejected", "Steuernummer ungültig")


def test_outcome_resolved_as_unsent_is_sent_again(agent, unknown_return, filing_gateway):
    resolve_filing(agent, unknown_return, state="queued")
    assert len(filing_gateway.received_payloads) == 2


def test_accepted_filing_cannot_be_sent_again(filer, agent):
    tax_return = filer.submit_return(filer.create_planned_return(600_00)).json
    assert get_error(resolve_filing(agent, tax_return, state="queued")) == (409, "outcomeKnown")
