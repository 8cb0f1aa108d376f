"""A gateway carries out a call, and its response is lost."""

from contextlib import contextmanager
from unittest.mock import patch

from erstatto.tasks.deletions import enqueue_detached_refunds
from erstatto.tasks.payments import enqueue_pending_payments, enqueue_pending_refunds
from erstatto.tasks.submissions import enqueue_open_submissions
from tests.api.debits import return_debit
from tests.api.faults.invoices import list_invoiced_cents
from tests.api.filer import SEPA
from tests.api.filings import create_freelancer, list_sent_types, prepare_return


@contextmanager
def lose_responses(gateway, method_name):
    method = getattr(gateway, method_name)

    def call_and_time_out(*arguments):
        method(*arguments)
        raise TimeoutError

    with patch.object(gateway, method_name, call_and_time_out):
        yield


def test_charge_is_made_and_invoiced_once(app, filer, payment_gateway):
    tax_return = filer.create_planned_return(400_00)
    with lose_responses(payment_gateway, "create_charge"):
        filer.pay_fee(tax_return)

    enqueue_pending_payments()

    assert (len(payment_gateway.charges_by_ref), list_invoiced_cents(app)) == (1, [39_99])


def test_paying_again_by_other_method_makes_no_second_charge(app, filer, payment_gateway):
    tax_return = filer.create_planned_return(400_00)
    with lose_responses(payment_gateway, "create_charge"):
        filer.pay_fee(tax_return)

    filer.pay_fee(tax_return, SEPA)

    assert (len(payment_gateway.charges_by_ref), list_invoiced_cents(app)) == (1, [39_99])


def test_refund_is_made_and_credited_once(app, agent, paid_return, payment_gateway):
    with lose_responses(payment_gateway, "create_refund"):
        agent.refund_payment(paid_return, paid_return["payments"][0], 10_00)

    enqueue_pending_refunds()

    assert (len(payment_gateway.refunded_cents_by_key), list_invoiced_cents(app)) == (1, [39_99, -10_00])


def test_refund_is_made_and_credited_once_although_return_is_deleted(app, filer, agent, paid_return, payment_gateway):
    with lose_responses(payment_gateway, "create_refund"):
        agent.refund_payment(paid_return, paid_return["payments"][0], 39_99)
        filer.delete_return(paid_return)

    enqueue_detached_refunds()

    assert (len(payment_gateway.refunded_cents_by_key), list_invoiced_cents(app)) == (1, [39_99, -39_99])


def test_refund_is_owed_back_if_debit_is_returned_before_retry(filer, agent, debited_return, payment_gateway):
    with lose_responses(payment_gateway, "create_refund"):
        agent.refund_payment(debited_return, debited_return["payments"][0], 10_00)

    return_debit(payment_gateway)

    assert filer.get_return(debited_return)["balanceCents"] == 39_99 + 10_00


def test_each_form_is_sent_once(filer, filing_gateway):
    tax_return = prepare_return(filer, create_freelancer())
    with lose_responses(filing_gateway, "send_filing"):
        filer.submit_return(tax_return)

    enqueue_open_submissions()

    assert (filer.get_return(tax_return)["status"], list_sent_types(filing_gateway)) == (
        "submitted",
        ["ESt", "EUER", "USt"],
    )
