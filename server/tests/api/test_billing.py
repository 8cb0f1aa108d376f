"""The fee after the tax notice."""

import pytest

from erstatto.tasks import payments as payment_tasks
from tests.api.debits import return_debit
from tests.api.filer import SEPA, get_error, get_progress, run_concurrently
from tests.api.staff import file_premium_return


@pytest.fixture
def unpaid_return(filer, advisor):
    return file_premium_return(filer, advisor, 1_000_00)


@pytest.fixture
def prepaid_return(filer, advisor):
    """Crypto income requires prepayment, here of 19% of 1,000 euros."""
    tax_return = filer.create_planned_return(1_000_00, "premium")
    answers = tax_return["answers"] | {"incomeTypes": ["employment", "crypto"]}
    answers["taxpayer"]["crypto"] = {"gainCents": 0, "lossCents": 0}
    tax_return = filer.save_answers(tax_return, answers).json
    advisor.approve_return(tax_return)
    filer.pay_fee(tax_return, amount_cents=190_00)
    filer.submit_return(tax_return)
    return advisor.file_return(tax_return).json["taxReturn"]


def list_charges(tax_return):
    return [(payment["amountCents"], payment["timing"], payment["state"]) for payment in tax_return["payments"]]


def list_refunded_cents(payment_gateway):
    return list(payment_gateway.refunded_cents_by_key.values())


def test_assessed_refund_of_300_creates_charge_of_99(filer, unpaid_return):
    assert list_charges(filer.save_assessment(unpaid_return, 300_00).json) == [(99_00, "after", "pending")]


def test_assessed_refund_of_2000_creates_charge_of_380(filer, unpaid_return):
    assert list_charges(filer.save_assessment(unpaid_return, 2_000_00).json) == [(380_00, "after", "pending")]


def test_assessed_payment_due_costs_minimum(filer, unpaid_return):
    assert filer.save_assessment(unpaid_return, -250_00).json["balanceCents"] == 99_00


def test_nothing_is_billed_before_assessment(filer, unpaid_return):
    assert filer.pay_fee(unpaid_return, amount_cents=190_00).json["payments"] == []


def test_unfiled_return_takes_no_assessment(filer):
    assert get_error(filer.save_assessment(filer.create_planned_return(600_00), 600_00)) == (409, "returnNotFiled")


def test_bill_is_not_charged_until_filer_pays(filer, unpaid_return, payment_gateway):
    filer.save_assessment(unpaid_return, 2_000_00)
    payment_tasks.enqueue_pending_payments()
    assert payment_gateway.charges_by_ref == {}


def test_correction_changes_open_bill(filer, unpaid_return):
    filer.save_assessment(unpaid_return, 20_000_00)
    assert list_charges(filer.save_assessment(unpaid_return, 2_000_00).json) == [(380_00, "after", "pending")]


def test_paid_bill_closes_return(filer, unpaid_return):
    filer.save_assessment(unpaid_return, 2_000_00)
    filer.pay_fee(unpaid_return, amount_cents=380_00)
    assert get_progress(filer.get_return(unpaid_return)) == ("closed", "none")


def test_standard_plan_bills_fixed_fee_after_notice(filer):
    tax_return = filer.submit_return(filer.create_planned_return(600_00)).json
    assert list_charges(filer.save_assessment(tax_return, 5_000_00).json) == [(39_99, "after", "pending")]


def test_failed_payment_is_billed_again(filer, unpaid_return, switches):
    filer.save_assessment(unpaid_return, 2_000_00)
    switches.payment_outcome = "failed"
    filer.pay_fee(unpaid_return, amount_cents=380_00)
    assert list_charges(filer.get_return(unpaid_return)) == [(380_00, "after", "failed"), (380_00, "after", "pending")]


def test_debit_in_progress_blocks_correction(filer, unpaid_return, switches):
    filer.save_assessment(unpaid_return, 2_000_00)
    switches.payment_outcome = "pending"
    filer.pay_fee(unpaid_return, SEPA, 380_00)
    assert get_error(filer.save_assessment(unpaid_return, 300_00)) == (409, "paymentInProgress")


def test_periodic_task_closes_return_once_debit_arrives(filer, unpaid_return, switches):
    filer.save_assessment(unpaid_return, 2_000_00)
    switches.payment_outcome = "pending"
    filer.pay_fee(unpaid_return, SEPA, 380_00)
    switches.payment_outcome = "paid"

    payment_tasks.enqueue_pending_payments()

    assert filer.get_return(unpaid_return)["status"] == "closed"


def test_higher_correction_reopens_return_with_difference(filer, unpaid_return):
    filer.save_assessment(unpaid_return, 1_000_00)
    filer.pay_fee(unpaid_return, amount_cents=190_00)
    corrected = filer.save_assessment(unpaid_return, 2_000_00).json
    assert (corrected["status"], list_charges(corrected)[-1]) == ("assessed", (190_00, "after", "pending"))


def test_returned_debit_reopens_return(filer, unpaid_return, payment_gateway):
    filer.save_assessment(unpaid_return, 2_000_00)
    filer.pay_fee(unpaid_return, SEPA, 380_00)
    return_debit(payment_gateway)
    reopened = filer.get_return(unpaid_return)
    assert (*get_progress(reopened), reopened["balanceCents"]) == ("assessed", "pay", 380_00)


def test_debit_returned_after_full_refund_is_billed(filer, agent, unpaid_return, payment_gateway):
    filer.save_assessment(unpaid_return, 2_000_00)
    filer.pay_fee(unpaid_return, SEPA, 380_00)
    agent.refund_payment(unpaid_return, filer.get_return(unpaid_return)["payments"][0], 380_00)
    return_debit(payment_gateway)
    assert filer.get_return(unpaid_return)["balanceCents"] == 380_00


def test_invoices_add_up_to_fee_after_refunded_debit_is_returned(filer, agent, unpaid_return, payment_gateway):
    filer.save_assessment(unpaid_return, 2_000_00)
    filer.pay_fee(unpaid_return, SEPA, 380_00)
    agent.refund_payment(unpaid_return, filer.get_return(unpaid_return)["payments"][0], 80_00)
    return_debit(payment_gateway)
    filer.pay_fee(unpaid_return, amount_cents=380_00)
    assert sum(invoice["grossCents"] for invoice in filer.list_rows(unpaid_return, "invoices")) == 300_00


def test_returned_prepayment_blocks_filing(filer, payment_gateway):
    tax_return = filer.create_planned_return(400_00)
    filer.pay_fee(tax_return, SEPA)
    return_debit(payment_gateway)
    assert get_error(filer.submit_return(tax_return)) == (409, "paymentRequired")


def test_prepaid_return_is_not_charged_for_higher_refund(filer, prepaid_return):
    assessed = filer.save_assessment(prepaid_return, 2_000_00).json
    assert (assessed["status"], list_charges(assessed)) == ("closed", [(190_00, "before", "paid")])


def test_overpaid_premium_waits_for_advisor(filer, prepaid_return, payment_gateway):
    assessed = filer.save_assessment(prepaid_return, 600_00).json
    assert (assessed["nextAction"], list_refunded_cents(payment_gateway)) == ("awaitNoticeCheck", [])


def test_overpaid_premium_is_turn_of_advisor(filer, advisor, prepaid_return):
    filer.save_assessment(prepaid_return, 600_00)
    assert advisor.load_queue()["countsByState"]["advisorTurn"] == 1


def test_confirmed_notice_refunds_difference_and_closes_return(filer, advisor, prepaid_return, payment_gateway):
    filer.save_assessment(prepaid_return, 600_00)
    advisor.confirm_notice(prepaid_return, 600_00)
    assert (list_refunded_cents(payment_gateway), filer.get_return(prepaid_return)["status"]) == ([76_00], "closed")


def test_concurrent_confirmations_refund_once(filer, advisor, prepaid_return, payment_gateway):
    filer.save_assessment(prepaid_return, 600_00)
    run_concurrently(lambda: advisor.confirm_notice(prepaid_return, 600_00))
    assert list_refunded_cents(payment_gateway) == [76_00]


def test_confirmation_of_corrected_figure_is_refused(filer, advisor, prepaid_return):
    filer.save_assessment(prepaid_return, 100_00)
    assert get_error(advisor.confirm_notice(prepaid_return, 600_00)) == (409, "amountChanged")


def test_refunded_prepayment_is_not_charged_again(filer, advisor, prepaid_return):
    filer.save_assessment(prepaid_return, 600_00)
    advisor.confirm_notice(prepaid_return, 600_00)
    assert filer.save_assessment(prepaid_return, 1_000_00).json["balanceCents"] == 0


def test_prepayment_refunded_by_agent_is_not_charged_again(filer, agent, prepaid_return):
    agent.refund_payment(prepaid_return, filer.save_assessment(prepaid_return, 600_00).json["payments"][0], 76_00)
    assert filer.save_assessment(prepaid_return, 1_000_00).json["balanceCents"] == 0


def test_return_stays_open_until_refund_is_paid(filer, advisor, prepaid_return, switches):
    filer.save_assessment(prepaid_return, 600_00)
    switches.payment_outcome = "pending"
    advisor.confirm_notice(prepaid_return, 600_00)
    assert get_progress(filer.get_return(prepaid_return)) == ("assessed", "awaitRefund")


def test_overpayment_after_plan_change_is_refunded_at_filing(filer, advisor, payment_gateway):
    tax_return = filer.create_planned_return(400_00, "premium")
    advisor.approve_return(tax_return)
    filer.pay_fee(tax_return, amount_cents=99_00)
    filer.submit_return(filer.select_plan(tax_return, "standard").json)

    payment_tasks.enqueue_pending_refunds()

    assert list_refunded_cents(payment_gateway) == [59_01]


def test_earlier_payment_is_credited_to_more_expensive_plan(filer, advisor):
    tax_return = filer.create_planned_return(400_00)
    filer.pay_fee(tax_return)
    assert filer.select_plan(tax_return, "premium").json["balanceCents"] == 59_01
