"""Twenty requests, or two deliveries of a job, at once. Each runs in its own thread and connection."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier

import pytest

from erstatto.services import detached_refunds, payments, refunds, transmission
from tests.api.faults.invoices import list_invoiced_cents
from tests.api.filer import create_answers, get_error
from tests.api.filings import create_freelancer, list_sent_types, prepare_return
from tests.api.staff import file_premium_return

REQUEST_COUNT = 20
BARRIER_TIMEOUT_SECONDS = 30


def run_together(actions):
    barrier = Barrier(len(actions), timeout=BARRIER_TIMEOUT_SECONDS)

    def run_action(action):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))


def send_together(*requests):
    """Send REQUEST_COUNT requests, an equal number of each, and return their status codes."""
    return {response.status_code for response in run_together(requests * (REQUEST_COUNT // len(requests)))}


def deliver_jobs_twice(app, list_row_ids, run_job):
    def run_in_context(row_id):
        with app.app_context():
            run_job(row_id)

    with app.app_context():
        row_ids = list_row_ids()
    run_together([partial(run_in_context, row_id) for row_id in row_ids] * 2)


def deliver_filing_jobs_twice(app):
    deliver_jobs_twice(app, transmission.list_open_submission_ids, transmission.process_submission)


@pytest.fixture
def synchronize_calls(monkeypatch):
    """Return the function that makes a call wait for a second one, so that both have read the same state."""

    def add_barrier(owner, name):
        function, barrier = getattr(owner, name), Barrier(2, timeout=BARRIER_TIMEOUT_SECONDS)

        def call_after_barrier(*arguments):
            barrier.wait()
            return function(*arguments)

        monkeypatch.setattr(owner, name, call_after_barrier)

    return add_barrier


def list_payments(filer, tax_return):
    return [(payment["amountCents"], payment["state"]) for payment in filer.get_return(tax_return)["payments"]]


def test_payments_charge_and_invoice_once(app, filer, payment_gateway):
    tax_return = filer.create_planned_return(400_00)
    assert send_together(lambda: filer.pay_fee(tax_return)) == {200}
    assert (len(payment_gateway.charges_by_ref), list_invoiced_cents(app)) == (1, [39_99])


def test_submissions_send_each_form_once(app, filer, filing_gateway, defer_jobs):
    tax_return = prepare_return(filer, create_freelancer())
    defer_jobs()

    assert send_together(lambda: filer.submit_return(tax_return)) == {200}
    deliver_filing_jobs_twice(app)

    assert sorted(list_sent_types(filing_gateway)) == ["ESt", "EUER", "USt"]
    assert filer.get_return(tax_return)["status"] == "submitted"


def test_advisor_filings_send_once(app, filer, advisor, filing_gateway, defer_jobs):
    tax_return = filer.create_planned_return(600_00, "premium")
    advisor.approve_return(tax_return)
    filer.submit_return(tax_return)
    defer_jobs()

    assert send_together(lambda: advisor.file_return(tax_return)) == {200}
    deliver_filing_jobs_twice(app)

    assert len(filing_gateway.received_payloads) == 1


def test_differing_assessments_leave_one_bill_for_last_result(filer, advisor):
    tax_return = file_premium_return(filer, advisor, 1_000_00)
    fees_by_refund_cents = {1_000_00: 190_00, 2_000_00: 380_00}

    status_codes = send_together(*(partial(filer.save_assessment, tax_return, cents) for cents in fees_by_refund_cents))

    expected_fee_cents = fees_by_refund_cents[filer.get_return(tax_return)["assessedRefundCents"]]
    assert (status_codes, list_payments(filer, tax_return)) == ({200}, [(expected_fee_cents, "pending")])


def test_payments_and_plan_changes_credit_whatever_was_charged(filer, advisor, payment_gateway):
    tax_return = filer.create_planned_return(400_00)

    status_codes = send_together(lambda: filer.pay_fee(tax_return), lambda: filer.select_plan(tax_return, "premium"))

    final = filer.get_return(tax_return)
    outcome = (final["planId"], final["balanceCents"], len(payment_gateway.charges_by_ref))
    assert status_codes <= {200, 409}
    assert outcome in [("standard", 0, 1), ("premium", 59_01, 1), ("premium", 99_00, 0)]


def test_plan_change_during_tokenization_stops_payment(filer, advisor, payment_gateway, monkeypatch):
    tax_return, create_token = filer.create_planned_return(400_00), payment_gateway.create_token

    def change_plan_and_create_token(details):
        run_together([lambda: filer.select_plan(tax_return, "premium")])
        return create_token(details)

    monkeypatch.setattr(payment_gateway, "create_token", change_plan_and_create_token)

    assert (get_error(filer.pay_fee(tax_return)), payment_gateway.charges_by_ref) == ((409, "approvalRequired"), {})


def test_either_submission_or_edit_takes_effect(filer, defer_jobs):
    tax_return = filer.create_planned_return(600_00)
    defer_jobs()

    status_codes = send_together(
        lambda: filer.submit_return(tax_return), lambda: filer.save_answers(tax_return, create_answers(700_00))
    )

    final = filer.get_return(tax_return)
    assert status_codes == {200, 409}
    assert (final["status"], final["estimate"]["resultCents"]) in [("submitting", 600_00), ("ready", 700_00)]


def test_payments_and_corrections_leave_rest_of_fee_billed(filer, advisor):
    tax_return = file_premium_return(filer, advisor, 1_000_00)
    filer.save_assessment(tax_return, 1_000_00)

    status_codes = send_together(
        lambda: filer.pay_fee(tax_return, amount_cents=190_00), lambda: filer.save_assessment(tax_return, 3_000_00)
    )

    outcome = (filer.get_return(tax_return)["assessedRefundCents"], list_payments(filer, tax_return))
    assert status_codes <= {200, 409}
    assert outcome in [
        (1_000_00, [(190_00, "paid")]),
        (3_000_00, [(190_00, "paid"), (380_00, "pending")]),
        (3_000_00, [(570_00, "pending")]),
    ]


def test_payment_job_delivered_twice_invoices_once(app, filer, payment_gateway, defer_jobs, synchronize_calls):
    tax_return = filer.create_planned_return(400_00)
    defer_jobs()
    filer.pay_fee(tax_return)
    synchronize_calls(payment_gateway, "create_charge")

    deliver_jobs_twice(app, payments.list_started_payment_ids, payments.settle_payment)

    assert (len(payment_gateway.charges_by_ref), list_invoiced_cents(app)) == (1, [39_99])


def test_refund_job_delivered_twice_credits_once(
    app, agent, paid_return, payment_gateway, defer_jobs, synchronize_calls
):
    defer_jobs()
    agent.refund_payment(paid_return, paid_return["payments"][0], 10_00)
    synchronize_calls(payment_gateway, "create_refund")

    deliver_jobs_twice(app, refunds.list_pending_refund_ids, refunds.settle_refund)

    assert (len(payment_gateway.refunded_cents_by_key), list_invoiced_cents(app)) == (1, [39_99, -10_00])


def test_refund_job_of_deleted_return_delivered_twice_credits_once(
    app, filer, paid_return, payment_gateway, defer_jobs, synchronize_calls
):
    defer_jobs()
    filer.delete_return(paid_return)
    synchronize_calls(payment_gateway, "create_refund")

    deliver_jobs_twice(app, detached_refunds.list_refund_ids, detached_refunds.settle_refund)

    assert (len(payment_gateway.refunded_cents_by_key), list_invoiced_cents(app)) == (1, [39_99, -39_99])


def test_filing_job_delivered_twice_sends_once(app, filer, filing_gateway, defer_jobs, synchronize_calls):
    tax_return = filer.create_planned_return(600_00)
    defer_jobs()
    filer.submit_return(tax_return)
    synchronize_calls(transmission, "send_submission")

    deliver_filing_jobs_twice(app)

    assert (filer.get_return(tax_return)["status"], len(filing_gateway.received_payloads)) == ("submitted", 1)
