"""The result of the tax notice, which the filer enters and an advisor may have to confirm."""

from uuid import UUID

from erstatto.core.database import db
from erstatto.core.errors import ApiError
from erstatto.models import TaxReturn, TimelineEvent, User
from erstatto.notice.models import CheckedNotice
from erstatto.schemas.notices import AssessmentRequest
from erstatto.services import notices
from erstatto.services.access_log import add_access
from erstatto.services.balance import calculate_contract_fee, has_payment_in_progress
from erstatto.services.billing import reconcile_balance
from erstatto.services.messages import add_advisor_thread_message
from erstatto.services.return_access import commit_tax_return, lock_tax_return
from erstatto.services.return_status import require_filed, set_status


def set_assessed_refund(tax_return: TaxReturn, assessed_refund_cents: int) -> None:
    if assessed_refund_cents == tax_return.assessed_refund_cents:
        return
    if tax_return.assessed_refund_cents is not None and has_payment_in_progress(tax_return):
        raise ApiError(409, "paymentInProgress", "the result cannot be corrected while a payment is in progress")
    tax_return.assessed_refund_cents = assessed_refund_cents
    tax_return.is_notice_confirmed = False
    tax_return.next_reminder_at = None
    if tax_return.status == "submitted":
        set_status(tax_return, "assessed")
    reconcile_balance(tax_return)


def should_notify_advisor(notice: CheckedNotice, earlier: CheckedNotice | None) -> bool:
    """The advisor is also notified of the correction that removes a difference."""
    return notice != earlier and any(each.comparison.verdict != "matches" for each in (notice, earlier) if each)


def save_notice(tax_return: TaxReturn, request: AssessmentRequest) -> None:
    notices.require_notice_role(tax_return, request.role)
    earlier = notices.find_notice(tax_return, request.role)
    notice = notices.check_notice(tax_return, notices.create_notice(request, earlier))
    notices.store_notice(tax_return, notice)
    if (refund_cents := notices.sum_notice_refunds(tax_return)) is not None:
        set_assessed_refund(tax_return, refund_cents)
    if tax_return.has_advisor_plan and should_notify_advisor(notice, earlier):
        add_advisor_thread_message(tax_return, tax_return.user, "notice", "", notice=notice)


def is_sum_of_two_notices(tax_return: TaxReturn, request: AssessmentRequest) -> bool:
    has_only_result = request.model_fields_set == {"assessed_refund_cents"}
    return has_only_result and not tax_return.notices and None not in notices.list_notice_roles(tax_return)


def save_assessment(tax_return_id: UUID, user: User, request: AssessmentRequest) -> TaxReturn:
    tax_return = lock_tax_return(tax_return_id, user)
    require_filed(tax_return)
    if is_sum_of_two_notices(tax_return, request):
        set_assessed_refund(tax_return, request.assessed_refund_cents)
    else:
        save_notice(tax_return, request)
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
