"""A payment is committed as pending before the gateway is asked to charge it, and no lock is held during a call."""

import logging
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_date, get_current_time, get_dependencies
from erstatto.core.errors import ApiError
from erstatto.core.gateways import (
    CardDetails,
    Charge,
    GatewayCallError,
    GatewayUnavailableError,
    PaymentMethodRefusedError,
    PaymentToken,
    SepaMandate,
    redact_gateway_errors,
)
from erstatto.models import Payment, Refund, TaxReturn, TimelineEvent, User
from erstatto.models.payments import PaymentMethod
from erstatto.schemas.payments import CardInput, SepaInput
from erstatto.services.account_mails import add_notice_mail
from erstatto.services.balance import (
    calculate_balance,
    find_unstarted_payment,
    has_payment_in_progress,
    is_prepayment_outstanding,
)
from erstatto.services.billing import add_payment, reconcile_balance
from erstatto.services.current_returns import lock_current_return
from erstatto.services.deletion_schedule import require_no_deletion_request
from erstatto.services.filing_previews import require_accepted_filings_unchanged
from erstatto.services.invoices import RETURNED_DEBIT_REASON, issue_credit_note, issue_invoice
from erstatto.services.plan_availability import get_valid_plan_id
from erstatto.services.refunds import settle_refund
from erstatto.services.return_access import (
    commit_tax_return,
    lock_tax_return,
    lock_tax_return_for_task,
)
from erstatto.services.return_status import require_confirmed_plan

logger = logging.getLogger(__name__)

# The payer can have a SEPA debit returned for eight weeks (§ 675x BGB), and the provider reports it days later.
DEBIT_RETURN_PERIOD = timedelta(weeks=10)


def request_token(details: CardDetails | SepaMandate) -> PaymentToken:
    try:
        with redact_gateway_errors():
            return get_dependencies().payment_gateway.create_token(details)
    except PaymentMethodRefusedError as error:
        raise ApiError(422, "paymentMethodRefused", "the payment gateway refused the method") from error
    except (GatewayUnavailableError, GatewayCallError) as error:
        logger.warning("create_token failed: %r", error)
        raise ApiError(503, "gatewayUnavailable", "the payment gateway did not answer") from error


def tokenize_method(method: CardInput | SepaInput) -> tuple[str, PaymentMethod]:
    """Exchange the card or account for a gateway token, and return it with the part that may be stored."""
    if isinstance(method, CardInput):
        token = request_token(
            CardDetails(
                method.holder_name, method.number, method.expiry_month, method.expiry_year, method.security_code
            )
        )
        return token.value, PaymentMethod(type="card", brand=token.brand, last_four_digits=method.number[-4:])
    reference = f"ERSTATTO-{secrets.token_hex(8).upper()}"
    token = request_token(SepaMandate(method.holder_name, method.iban, reference))
    return token.value, PaymentMethod(
        type="sepa", brand=token.brand, last_four_digits=method.iban[-4:], mandate_reference=reference
    )


def check_charge_needed(tax_return: TaxReturn, expected_amount_cents: int) -> bool:
    """Return False for a repeated request, and raise if the return cannot be paid for."""
    if has_payment_in_progress(tax_return):
        return False
    if tax_return.is_editable:
        if get_valid_plan_id(tax_return) and not is_prepayment_outstanding(tax_return):
            return False
        require_no_deletion_request(tax_return.user)
        require_confirmed_plan(tax_return)
        require_accepted_filings_unchanged(tax_return)
    elif not find_unstarted_payment(tax_return):
        return False
    balance_cents = calculate_balance(tax_return)
    if expected_amount_cents != balance_cents:
        raise ApiError(409, "amountChanged", f"expectedAmountCents={expected_amount_cents} is not {balance_cents}")
    return True


def create_payment(
    tax_return_id: UUID, user: User, expected_amount_cents: int, method: CardInput | SepaInput
) -> TaxReturn:
    tax_return = lock_current_return(tax_return_id, user)
    is_charge_needed = check_charge_needed(tax_return, expected_amount_cents)
    db.session.commit()  # Release the lock and the connection before the gateway call or the caller's task.
    if not is_charge_needed:
        return tax_return
    gateway_token, stored_method = tokenize_method(method)

    tax_return = lock_tax_return(tax_return_id, user)
    if check_charge_needed(tax_return, expected_amount_cents):
        payment = find_unstarted_payment(tax_return) or add_payment(tax_return, expected_amount_cents, "before")
        payment.method = stored_method
        payment.gateway_token = gateway_token
        payment.started_at = get_current_time()
    commit_tax_return(tax_return)
    return tax_return


def record_debit_outcome(tax_return: TaxReturn, payment: Payment) -> None:
    """A debit takes days, so the filer gets a mail if its outcome needs their action."""
    if payment.state == "paid":
        payment.returnable_until = get_current_date() + DEBIT_RETURN_PERIOD
        if tax_return.is_editable:
            add_notice_mail(tax_return.user, "debit_received")
    elif payment.state == "failed":
        add_notice_mail(tax_return.user, "debit_failed")


def record_charge(tax_return: TaxReturn, payment: Payment, charge: Charge) -> None:
    payment.state = charge.state
    payment.provider_ref = charge.provider_ref
    if payment.method and payment.method.type == "sepa":
        record_debit_outcome(tax_return, payment)
    if charge.state == "paid":
        db.session.add(TimelineEvent(tax_return_id=tax_return.id, kind="paid", amount_cents=payment.amount_cents))
        issue_invoice(tax_return, payment)


def record_returned_debit(tax_return: TaxReturn, payment: Payment) -> None:
    """The bank has paid back the whole debit, so a refund of it that the provider refused is dropped."""
    payment.refunds = [refund for refund in payment.refunds if refund.state == "done"]
    issue_credit_note(tax_return, payment, payment.amount_cents, RETURNED_DEBIT_REASON)
    db.session.add(TimelineEvent(tax_return_id=tax_return.id, kind="debitReturned", amount_cents=payment.amount_cents))
    payment.state = "failed"
    payment.returnable_until = None
    record_debit_outcome(tax_return, payment)


def list_pending_refunds(payment: Payment) -> list[Refund]:
    return [refund for refund in payment.refunds if refund.state == "pending"]


def fetch_charge(payment: Payment) -> Charge:
    gateway = get_dependencies().payment_gateway
    with redact_gateway_errors():
        if payment.provider_ref:
            return gateway.get_charge(payment.provider_ref)
        return gateway.create_charge(str(payment.id), str(payment.gateway_token), payment.amount_cents)


def settle_payment(payment_id: UUID) -> None:
    """Charge a started payment, or fetch the state of its charge. Safe to run repeatedly and concurrently."""
    payment = db.session.get_one(Payment, payment_id)
    db.session.commit()  # Release the connection during the gateway call.
    if not payment.is_in_progress and not payment.returnable_until:
        return
    charge = fetch_charge(payment)
    last_charge_state = "paid" if payment.is_collected else payment.state
    if (charge.state, charge.provider_ref) == (last_charge_state, payment.provider_ref):
        return
    # The provider can have made a refund whose response was lost. If the debit is returned, that refund is owed back.
    for refund in list_pending_refunds(payment):
        settle_refund(refund.id)

    tax_return = lock_tax_return_for_task(payment.tax_return_id)
    db.session.refresh(payment)
    if payment.state == "pending":
        record_charge(tax_return, payment, charge)
    elif payment.is_collected and charge.state == "failed" and not list_pending_refunds(payment):
        record_returned_debit(tax_return, payment)
    reconcile_balance(tax_return)
    commit_tax_return(tax_return)


def check_refused_refund(refund_id: UUID) -> None:
    """A provider refuses to refund a debit that the bank has returned, and an agent must not transfer that refund."""
    refund = db.session.get(Refund, refund_id)
    if refund and refund.state == "refused":
        settle_payment(refund.payment_id)


def list_started_payment_ids() -> list[UUID]:
    return list(
        db.session.scalars(select(Payment.id).where(Payment.state == "pending", Payment.started_at.is_not(None)))
    )


def list_returnable_payment_ids() -> list[UUID]:
    """The bank can also return a debit that has been refunded."""
    return list(db.session.scalars(select(Payment.id).where(Payment.returnable_until >= get_current_date())))
