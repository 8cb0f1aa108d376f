"""An agent's reading of a return's state, and the interventions. All of it is logged."""

from uuid import UUID

from erstatto.core.database import db
from erstatto.core.errors import ApiError
from erstatto.core.gateways import FilingAcceptance, FilingRejection
from erstatto.models import Refund, TaxReturn, User
from erstatto.pricing.fees import reduce_fee
from erstatto.schemas.support_console import ReassignRequest, RefundRequest, ResolveFilingRequest
from erstatto.services.access_log import add_access, log_read_access
from erstatto.services.assignments import assign_advisor
from erstatto.services.balance import calculate_balance, needs_notice_confirmation
from erstatto.services.billing import reconcile_balance
from erstatto.services.return_access import commit_tax_return, get_return_for_agent, lock_return_for_agent
from erstatto.services.return_status import refresh_reviewed_status, require_editable
from erstatto.services.submission_states import list_accepted_submissions
from erstatto.services.transmission import apply_outcome


def get_case(tax_return_id: UUID, agent: User) -> TaxReturn:
    tax_return = get_return_for_agent(tax_return_id)
    log_read_access(tax_return.id, agent, "viewStatus")
    return tax_return


def refund_payment(tax_return_id: UUID, agent: User, request: RefundRequest) -> TaxReturn:
    """Before filing, the fee is then due again. After filing, whatever was no overpayment is waived."""
    tax_return = lock_return_for_agent(tax_return_id)
    payment = next((payment for payment in tax_return.payments if payment.id == request.payment_id), None)
    if payment is None:
        raise ApiError(404, "notFound", "no such payment")
    if request.expected_retained_cents != payment.retained_cents:
        raise ApiError(409, "amountChanged", f"expectedRetainedCents is not {payment.retained_cents}")
    if request.amount_cents > payment.retained_cents:
        raise ApiError(409, "refundTooHigh", f"amountCents exceeds retainedCents={payment.retained_cents}")
    overpaid_cents = max(0, -calculate_balance(tax_return))
    waived_cents = 0 if tax_return.is_editable else max(0, request.amount_cents - overpaid_cents)
    if tax_return.frozen_fee and needs_notice_confirmation(tax_return):
        # A prepaid fee that has been refunded must not rise again with a later correction.
        tax_return.frozen_fee = reduce_fee(tax_return.frozen_fee, "prepaidLimit", request.amount_cents - waived_cents)
    payment.refunds.append(Refund(amount_cents=request.amount_cents, waived_cents=waived_cents, state="pending"))
    add_access(tax_return.id, agent, "refund", request.reason)
    reconcile_balance(tax_return)
    commit_tax_return(tax_return)
    return tax_return


def reassign_return(tax_return_id: UUID, agent: User, request: ReassignRequest) -> TaxReturn:
    tax_return = lock_return_for_agent(tax_return_id)
    if not tax_return.has_advisor_plan:
        raise ApiError(409, "planRequired", "the return has no advisor plan")
    advisor = db.session.get(User, request.advisor_id)
    if advisor is None or advisor.role != "advisor" or advisor.is_disabled:
        raise ApiError(409, "advisorUnavailable", f"advisorId={request.advisor_id} is not an active advisor")
    if advisor.id != tax_return.advisor_id:
        assign_advisor(tax_return, advisor)
        refresh_reviewed_status(tax_return)
    add_access(tax_return.id, agent, "reassign", request.reason)
    commit_tax_return(tax_return)
    return tax_return


def resolve_filing(tax_return_id: UUID, agent: User, request: ResolveFilingRequest) -> TaxReturn:
    tax_return = lock_return_for_agent(tax_return_id)
    submission = next((other for other in tax_return.submissions if other.id == request.submission_id), None)
    if submission is None:
        raise ApiError(404, "notFound", "no such submission")
    if submission.state != "unknown":
        raise ApiError(409, "outcomeKnown", f"state={submission.state} needs no resolution")
    outcome = request.outcome
    if outcome.state == "accepted":
        apply_outcome(tax_return, submission, FilingAcceptance(outcome.receipt_number))
    elif outcome.state == "rejected":
        apply_outcome(tax_return, submission, FilingRejection(outcome.error_text, outcome.error_code))
    else:
        submission.state = "queued"
    add_access(tax_return.id, agent, "resolveFiling", request.reason)
    commit_tax_return(tax_return)
    return tax_return


def allow_correction(tax_return_id: UUID, agent: User, reason: str) -> TaxReturn:
    tax_return = lock_return_for_agent(tax_return_id)
    require_editable(tax_return)
    for submission in list_accepted_submissions(tax_return):
        submission.is_replaceable = True
    add_access(tax_return.id, agent, "allowCorrection", reason)
    commit_tax_return(tax_return)
    return tax_return
