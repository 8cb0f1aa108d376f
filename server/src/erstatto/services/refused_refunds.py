"""Refunds that the provider has refused permanently. An agent pays them by bank transfer and records that."""

import logging
from uuid import UUID

from sqlalchemy import select

from erstatto.core.database import db
from erstatto.core.errors import ApiError
from erstatto.models import DetachedRefund, Payment, Refund, TaxReturn, User
from erstatto.schemas.support_console import OPEN_CASE_LIMIT, RefusedRefund
from erstatto.services import detached_refunds, refunds
from erstatto.services.access_log import add_access
from erstatto.services.invoices import describe_transfer
from erstatto.services.return_access import commit_tax_return, lock_return_for_agent

logger = logging.getLogger(__name__)


def list_refused_refunds() -> list[RefusedRefund]:
    """The oldest OPEN_CASE_LIMIT, those of deleted returns included."""
    attached = (
        select(Refund.id, Refund.amount_cents, Refund.refused_at, Payment.provider_ref, User.id, User.email)
        .join_from(Refund, Payment)
        .join(TaxReturn, TaxReturn.id == Payment.tax_return_id)
        .join(TaxReturn.user)
        .where(Refund.state == "refused")
        .order_by(Refund.refused_at)
    )
    detached = (
        select(DetachedRefund.id, DetachedRefund.amount_cents, DetachedRefund.refused_at)
        .add_columns(DetachedRefund.charge_ref, User.id, User.email)
        .outerjoin_from(DetachedRefund, User)
        .where(DetachedRefund.refused_at.is_not(None))
        .order_by(DetachedRefund.refused_at)
    )
    cases = [
        RefusedRefund(
            id=refund_id,
            problem="refundRefused",
            filer_id=filer_id,
            filer_email=email,
            amount_cents=amount_cents,
            charge_ref=charge_ref,
            since=since,
        )
        for statement in (attached, detached)
        for refund_id, amount_cents, since, charge_ref, filer_id, email in db.session.execute(
            statement.limit(OPEN_CASE_LIMIT)
        )
    ]
    return sorted(cases, key=lambda case: case.since)[:OPEN_CASE_LIMIT]


def create_closed_error(refund_id: UUID) -> ApiError:
    return ApiError(409, "refundNotOpen", f"refund_id={refund_id} is not a refused refund")


def record_attached_transfer(refund: Refund, agent: User, reference: str) -> None:
    payment = db.session.get_one(Payment, refund.payment_id)
    tax_return = lock_return_for_agent(payment.tax_return_id)
    if refund not in payment.refunds or refund.state != "refused":
        raise create_closed_error(refund.id)
    refunds.record_refund(tax_return, payment, refund, describe_transfer(reference))
    add_access(tax_return.id, agent, "refund", reference)
    commit_tax_return(tax_return)


def record_detached_transfer(refund_id: UUID, agent: User, reference: str) -> None:
    refund = db.session.get(DetachedRefund, refund_id)
    if not (refund and refund.refused_at and detached_refunds.record_refund(refund, describe_transfer(reference))):
        raise create_closed_error(refund_id)
    db.session.commit()
    # A deleted return has no access log.
    logger.warning("agent_id=%s recorded the transfer of refund_id=%s", agent.id, refund_id)


def record_transfer(refund_id: UUID, agent: User, reference: str) -> None:
    if refund := db.session.get(Refund, refund_id):
        record_attached_transfer(refund, agent, reference)
    else:
        record_detached_transfer(refund_id, agent, reference)
