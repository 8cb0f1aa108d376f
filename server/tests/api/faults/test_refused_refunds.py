"""The provider refuses a refund permanently, and an agent records a bank transfer instead."""

from datetime import timedelta

import pytest
from sqlalchemy import select

from erstatto.core.database import db
from erstatto.models import Invoice
from erstatto.tasks.deletions import enqueue_detached_refunds, enqueue_due_erasures
from erstatto.tasks.payments import enqueue_pending_refunds
from tests.api.debits import fail_charge, return_debit
from tests.api.faults.invoices import list_invoiced_cents
from tests.api.filer import PASSWORD, get_error, get_progress, run_concurrently

REFERENCE = "Erstatto 4711"


def list_open_cases(agent):
    return agent.send_request("GET", "/support/open-cases").json


def record_transfer(agent, refund_id):
    return agent.send_request("POST", f"/support/refused-refunds/{refund_id}/transfer", {"reference": REFERENCE})


def get_credit_note_text(app):
    with app.app_context():
        return db.session.scalars(select(Invoice.content).filter_by(kind="creditNote")).one().payment_note


@pytest.fixture(params=["kept", "deleted before refusal", "deleted after refusal"])
def open_case(request, filer, agent, paid_return, switches):
    """The parameter says whether and when the return is deleted."""
    switches.is_refund_refused = True
    if request.param != "deleted before refusal":
        agent.refund_payment(paid_return, paid_return["payments"][0], 39_99)
    if request.param != "kept":
        filer.delete_return(paid_return)
    [open_case] = list_open_cases(agent)
    return open_case


@pytest.fixture
def assessed_return(filer, agent, paid_return, switches):
    switches.is_refund_refused = True
    filer.submit_return(paid_return)
    agent.refund_payment(paid_return, paid_return["payments"][0], 10_00)
    return filer.save_assessment(paid_return, 400_00).json


def test_open_case_names_filer_amount_and_charge(open_case, paid_return):
    expected = ["refundRefused", "filer@example.org", 39_99, paid_return["payments"][0]["providerRef"]]
    assert [open_case[name] for name in ("problem", "filerEmail", "amountCents", "chargeRef")] == expected


def test_refund_is_not_repeated(open_case, switches, payment_gateway):
    switches.is_refund_refused = False
    enqueue_pending_refunds()
    enqueue_detached_refunds()
    assert payment_gateway.refunded_cents_by_key == {}


def test_concurrent_transfers_end_case_with_one_credit_note(app, agent, open_case):
    responses = run_concurrently(lambda: record_transfer(agent, open_case["id"]), request_count=4)
    assert sorted(response.status_code for response in responses) == [204, 409, 409, 409]
    assert (list_open_cases(agent), list_invoiced_cents(app)) == ([], [39_99, -39_99])


def test_credit_note_names_transfer(app, agent, open_case):
    record_transfer(agent, open_case["id"])
    payment_note = get_credit_note_text(app)
    assert payment_note.endswith(f"2027. Der Betrag wurde per Überweisung erstattet, Verwendungszweck: {REFERENCE}")


def test_return_stays_open_without_second_refund(assessed_return):
    states = [refund["state"] for refund in assessed_return["payments"][0]["refunds"]]
    assert (get_progress(assessed_return), states) == (("assessed", "awaitRefund"), ["refused"])


def test_transfer_closes_return(filer, agent, assessed_return):
    record_transfer(agent, list_open_cases(agent)[0]["id"])
    assert filer.get_return(assessed_return)["status"] == "closed"


def test_case_is_kept_after_erasure_of_account(filer, agent, paid_return, switches, clock):
    switches.is_refund_refused = True
    filer.send_request("POST", "/me/deletion", {"password": PASSWORD})
    clock.time += timedelta(days=15)
    enqueue_due_erasures()
    enqueue_detached_refunds()

    [open_case] = list_open_cases(agent)

    assert (open_case["filerEmail"], record_transfer(agent, open_case["id"]).status_code) == (None, 204)


def test_refund_of_returned_debit_opens_no_case(filer, agent, debited_return, switches, payment_gateway):
    switches.is_refund_refused = True
    fail_charge(payment_gateway)

    agent.refund_payment(debited_return, debited_return["payments"][0], 39_99)

    assert (list_open_cases(agent), filer.get_return(debited_return)["balanceCents"]) == ([], 39_99)


def test_returned_debit_ends_case_of_deleted_return(app, filer, agent, debited_return, switches, payment_gateway):
    switches.is_refund_refused = True
    filer.delete_return(debited_return)

    return_debit(payment_gateway)

    assert (list_open_cases(agent), list_invoiced_cents(app)) == ([], [39_99, -39_99])


def test_credit_note_of_deleted_return_names_returned_debit(app, filer, debited_return, payment_gateway):
    fail_charge(payment_gateway)
    filer.delete_return(debited_return)
    assert get_credit_note_text(app).endswith("2027. Die Lastschrift wurde von der Bank zurückgegeben.")


def test_refund_that_provider_made_takes_no_transfer(agent, paid_return, payment_gateway):
    agent.refund_payment(paid_return, paid_return["payments"][0], 10_00)
    [refund_id] = payment_gateway.refunded_cents_by_key
    assert get_error(record_transfer(agent, refund_id)) == (409, "refundNotOpen")
