"""A payment is committed as pending before the gateway is asked to charge it, and no lock is held during a call."""

import logging
import secrets
from uuid import UUID

from sqlalchemy import select

from erstatto.core.database import db
from erstatto.core.dependencies import get_dependencies
from erstatto.core.errors import ApiError
from erstatto.core.gateways import (
    CardDetails,
    GatewayCallError,
    GatewayUnavailableError,
    PaymentMethodRefusedError,
    PaymentToken,
    SepaMandate,
    redact_gateway_errors,
)
from erstatto.models import Payment, TaxReturn, TimelineEvent, User
from erstatto.models.payments import PaymentMethod
from erstatto.schemas.payments import CardInput, SepaInput
from erstatto.services.return_access import (
    commit_tax_return,
    get_tax_return,
    lock_tax_return,
    lock_tax_return_for_task,
)
from erstatto.services.return_status import (
    calculate_balance,
    get_valid_plan_id,
    has_pending_payment,
    is_prepayment_outstanding,
    require_available_plan,
    require_editable,
    require_reviewed,
)

logger = logging.getLogger(__name__)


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
    if has_pending_payment(tax_return) or (get_valid_plan_id(tax_return) and not is_prepayment_outstanding(tax_return)):
        return False
    require_editable(tax_return)
    require_reviewed(tax_return)
    require_available_plan(tax_return)
    balance_cents = calculate_balance(tax_return)
    if expected_amount_cents != balance_cents:
        raise ApiError(409, "amountChanged", f"expectedAmountCents={expected_amount_cents} is not {balance_cents}")
    return True


def create_payment(
    tax_return_id: UUID, user: User, expected_amount_cents: int, method: CardInput | SepaInput
) -> TaxReturn:
    tax_return = get_tax_return(tax_return_id, user)
    if not check_charge_needed(tax_return, expected_amount_cents):
        return tax_return
    db.session.commit()  # Release the connection during the gateway call.
    gateway_token, stored_method = tokenize_method(method)

    tax_return = lock_tax_return(tax_return_id, user)
    if check_charge_needed(tax_return, expected_amount_cents):
        tax_return.payments.append(
            Payment(
                sequence_number=len(tax_return.payments) + 1,
                amount_cents=expected_amount_cents,
                timing="before",
                state="pending",
                method=stored_method,
                gateway_token=gateway_token,
            )
        )
    commit_tax_return(tax_return)
    return tax_return


def settle_payment(payment_id: UUID) -> None:
    """Charge a pending payment, or fetch the state of its charge. Safe to run repeatedly and concurrently."""
    payment = db.session.get_one(Payment, payment_id)
    db.session.commit()  # Release the connection during the gateway call.
    if payment.state != "pending":
        return
    gateway = get_dependencies().payment_gateway
    with redact_gateway_errors():
        if payment.provider_ref:
            charge = gateway.get_charge(payment.provider_ref)
        else:
            charge = gateway.create_charge(str(payment.id), payment.gateway_token, payment.amount_cents)

    tax_return = lock_tax_return_for_task(payment.tax_return_id)
    db.session.refresh(payment)
    if payment.state == "pending":
        payment.state = charge.state
        payment.provider_ref = charge.provider_ref
        if charge.state == "paid":
            db.session.add(TimelineEvent(tax_return_id=tax_return.id, kind="paid", amount_cents=payment.amount_cents))
    commit_tax_return(tax_return)


def list_pending_payment_ids() -> list[UUID]:
    return list(db.session.scalars(select(Payment.id).where(Payment.state == "pending")))
