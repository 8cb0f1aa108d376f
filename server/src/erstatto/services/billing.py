"""What follows from the balance of a filed return: the bill, the refund of an overpayment, and `closed`."""

from erstatto.core.database import db
from erstatto.models import Payment, Refund, TaxReturn
from erstatto.models.payments import PaymentTiming
from erstatto.models.tax_returns import FILED_STATUSES
from erstatto.services.balance import (
    calculate_balance,
    find_unstarted_payment,
    has_payment_in_progress,
    list_refunds,
    needs_notice_confirmation,
)
from erstatto.services.return_status import set_status


def add_payment(tax_return: TaxReturn, amount_cents: int, timing: PaymentTiming) -> Payment:
    db.session.flush()  # An earlier payment must leave `pending` before the unique constraint admits this one.
    sequence_number = len(tax_return.payments) + 1
    payment = Payment(sequence_number=sequence_number, amount_cents=amount_cents, timing=timing, state="pending")
    tax_return.payments.append(payment)
    return payment


def bill_amount(tax_return: TaxReturn, due_cents: int) -> None:
    """Keep exactly one unstarted payment of due_cents, or none if nothing is due."""
    payment = find_unstarted_payment(tax_return)
    if payment and due_cents > 0:
        payment.amount_cents = due_cents
    elif payment:
        tax_return.payments.remove(payment)
    elif due_cents > 0:
        add_payment(tax_return, due_cents, "after")


def refund_overpayment(tax_return: TaxReturn, overpaid_cents: int) -> None:
    """The latest payment is refunded first."""
    for payment in reversed(tax_return.payments):
        amount_cents = min(overpaid_cents, payment.retained_cents)
        if amount_cents > 0:
            payment.refunds.append(Refund(amount_cents=amount_cents, waived_cents=0, state="pending"))
            overpaid_cents -= amount_cents


def is_settled(tax_return: TaxReturn) -> bool:
    has_open_refund = any(refund.state != "done" for refund in list_refunds(tax_return))
    return calculate_balance(tax_return) == 0 and not has_open_refund and not has_payment_in_progress(tax_return)


def reconcile_balance(tax_return: TaxReturn) -> None:
    """Call this under the lock after anything that can change the balance. Before filing it does nothing."""
    if tax_return.status not in FILED_STATUSES:
        return
    is_assessed = tax_return.assessed_refund_cents is not None
    balance_cents = calculate_balance(tax_return)
    if not has_payment_in_progress(tax_return):
        # A prepaid return has a balance only after a returned debit.
        bill_amount(tax_return, balance_cents if is_assessed or tax_return.summary.prepay_reasons else 0)
    if not needs_notice_confirmation(tax_return):
        refund_overpayment(tax_return, -balance_cents)
    if is_assessed:
        set_status(tax_return, "closed" if is_settled(tax_return) else "assessed")
