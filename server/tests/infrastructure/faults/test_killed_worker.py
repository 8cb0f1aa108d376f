"""The worker gets SIGKILL inside a gateway call, and a new worker takes over."""

from contextlib import contextmanager

import pytest

from erstatto.services.transmission import SENDING_TIMEOUT
from erstatto_dev.processes import wait_until
from tests.api.filings import create_freelancer, prepare_return
from tests.infrastructure.faults.clients import HttpAgent, execute_sql

pytestmark = pytest.mark.infrastructure


@contextmanager
def kill_worker_at(cluster, ledger, breakpoint_name):
    ledger.set_breakpoint(breakpoint_name)
    yield
    wait_until(lambda: ledger.list_entries("blocked"))
    cluster.worker.kill()
    ledger.remove_breakpoint(breakpoint_name)
    # The submissions of the killed worker reach their timeout without a wait.
    execute_sql(cluster, "UPDATE submissions SET sent_at = sent_at - %s WHERE state = 'sending'", SENDING_TIMEOUT)
    cluster.worker = cluster.start_worker()


@pytest.fixture
def business_return(filer):
    """It has three forms, so one of them waits while the worker's two processes are blocked."""
    tax_return = prepare_return(filer, create_freelancer())
    wait_until(lambda: filer.get_return(tax_return)["nextAction"] == "submit")
    return tax_return


def list_filings(filer, tax_return, field_name):
    return [filing[field_name] for filing in filer.get_return(tax_return)["filings"]]


def assert_each_form_is_filed_once(filer, tax_return, ledger):
    wait_until(lambda: filer.get_return(tax_return)["status"] == "submitted")
    issued_receipts = [receipt_number for _, receipt_number in ledger.list_entries("transmission")]
    assert len(issued_receipts) == 3
    assert sorted(list_filings(filer, tax_return, "receiptNumber")) == sorted(issued_receipts)


@pytest.mark.parametrize("breakpoint_name", ["before", "after"])
def test_payment_is_charged_and_invoiced_once(cluster, ledger, filer, breakpoint_name):
    tax_return = filer.create_planned_return(400_00)

    with kill_worker_at(cluster, ledger, breakpoint_name):
        filer.pay_fee(tax_return)

    wait_until(lambda: filer.get_return(tax_return)["nextAction"] == "submit")
    assert [amount for _, amount in set(map(tuple, ledger.list_entries("charge")))] == ["3999"]
    assert [invoice["grossCents"] for invoice in filer.list_rows(tax_return, "invoices")] == [39_99]


def test_form_that_gateway_received_is_not_sent_again(cluster, ledger, filer, business_return):
    with kill_worker_at(cluster, ledger, "after"):
        filer.submit_return(business_return)
        wait_until(lambda: len(ledger.list_entries("blocked")) == 2)

    assert_each_form_is_filed_once(filer, business_return, ledger)


def test_form_that_gateway_never_received_is_sent_once_agent_confirms(cluster, api_url, ledger, filer, business_return):
    agent = HttpAgent(cluster, api_url)
    with kill_worker_at(cluster, ledger, "before"):
        filer.submit_return(business_return)
        wait_until(lambda: len(ledger.list_entries("blocked")) == 2)
    wait_until(lambda: sorted(list_filings(filer, business_return, "state")) == ["accepted", "unknown", "unknown"])

    for [submission_id] in ledger.list_entries("blocked"):
        agent.send_action(
            "POST", business_return, "filing-outcome", submissionId=submission_id, outcome={"state": "queued"}
        )

    assert_each_form_is_filed_once(filer, business_return, ledger)
