"""The result of the tax notice, which the filer enters and an advisor may have to confirm."""

from uuid import UUID

from erstatto.core.database import db
from erstatto.core.errors import ApiError
from erstatto.models import TaxReturn, TimelineEvent, User
from erstatto.models.tax_returns import FILED_STATUSES
from erstatto.services.access_log import add_access
from erstatto.services.balance import calculate_contract_fee, has_payment_in_progress
from erstatto.services.billing import reconcile_balance
from erstatto.services.return_access import commit_tax_return, lock_tax_return
from erstatto.services.return_status import set_status


def save_assessment(tax_return_id: UUID, user: User, assessed_refund_cents: int) -> TaxReturn:
    tax_return = lock_tax_return(tax_return_id, user)
    if tax_return.status not in FILED_STATUSES:
        raise ApiError(409, "returnNotFiled", f"status={tax_return.status} has no tax notice")
    if assessed_refund_cents != tax_return.assessed_refund_cents:
        if tax_return.assessed_refund_cents is not None and has_payment_in_progress(tax_return):
            raise ApiError(409, "paymentInProgress", "the result cannot be corrected while a payment is in progress")
        tax_return.assessed_refund_cents = assessed_refund_cents
        tax_return.is_notice_confirmed = False
        tax_return.next_reminder_at = None
        if tax_return.status == "submitted":
            set_status(tax_return, "assessed")
        reconcile_balance(tax_return)
    commit_tax_return(tax_return)
    return tax_return


def confirm_notice(tax_return_id: UUID, advisor: User, assessed_refund_cents: int) -> TaxReturn:
    """assessed_refund_cents is the figure that the advisor has compared with the notice."""
    tax_return = lock_tax_return(tax_return_id, advisor)
    if assessed_refund_cents != tax_return.assessed_refund_cents:
        raise ApiError(409, "amountChanged", "assessedRefundCents is not the result that the filer has entered")
    add_access(tax_return.id, advisor, "confirmNotice")
    if not tax_return.is_notice_confirmed:
        tax_return.is_notice_confirmed = True
        # A prepaid fee that has been refunded must not rise again with a later correction.
        tax_return.frozen_fee = calculate_contract_fee(tax_return)
        db.session.add(TimelineEvent(tax_return_id=tax_return.id, kind="noticeConfirmed", advisor_id=advisor.id))
        reconcile_balance(tax_return)
    commit_tax_return(tax_return)
    return tax_return
