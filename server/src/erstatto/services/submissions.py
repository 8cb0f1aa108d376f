"""Filing. Sending twice files twice, so `sending` is committed before the call and only `queued` is ever sent."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time, get_dependencies
from erstatto.core.errors import ApiError
from erstatto.core.gateways import (
    FilingAcceptance,
    FilingOutcome,
    GatewayCallError,
    GatewayUnavailableError,
    redact_gateway_errors,
)
from erstatto.models import Submission, TaxReturn, User
from erstatto.models.submissions import SubmissionState
from erstatto.services.filing_data import create_filing_payload, is_same_summary, summarize_answers
from erstatto.services.return_access import commit_tax_return, lock_tax_return, lock_tax_return_for_task
from erstatto.services.return_status import (
    EDITABLE_STATUSES,
    is_prepayment_outstanding,
    refresh_status,
    require_available_plan,
    require_reviewed,
    set_status,
)

logger = logging.getLogger(__name__)

# A submission that stays `sending` for longer has lost its worker.
SENDING_TIMEOUT = timedelta(minutes=10)
OPEN_STATES: tuple[SubmissionState, ...] = ("queued", "sending", "unknown")


def submit_tax_return(tax_return_id: UUID, user: User, filing_hash: str) -> TaxReturn:
    """Queue the filing. A repeated request changes nothing, even if the first one was rejected meanwhile."""
    tax_return = lock_tax_return(tax_return_id, user)
    if tax_return.status == "rejected" or tax_return.status not in EDITABLE_STATUSES:
        db.session.commit()
        return tax_return
    require_reviewed(tax_return)
    summary = summarize_answers(tax_return.answers, tax_return.year)
    if not is_same_summary(summary, tax_return.summary):
        # A new release derives something else from the same answers. Store it, so that the app can show it.
        tax_return.summary = summary
        refresh_status(tax_return)
        commit_tax_return(tax_return)
        raise ApiError(409, "filingDataChanged", "the summary of the answers was out of date")
    require_available_plan(tax_return)
    if is_prepayment_outstanding(tax_return):
        raise ApiError(409, "paymentRequired", "balanceCents must be paid before filing")
    if filing_hash != tax_return.summary.filing_hash:
        raise ApiError(409, "filingDataChanged", "filingHash does not match the current filing data")

    tax_return.submissions.append(
        Submission(
            sequence_number=len(tax_return.submissions) + 1,
            state="queued",
            payload=create_filing_payload(tax_return.answers, tax_return.year),
            consent_hash=filing_hash,
        )
    )
    tax_return.rejection_text = None
    set_status(tax_return, "submitting")
    commit_tax_return(tax_return)
    return tax_return


def lock_submission(submission: Submission) -> TaxReturn:
    tax_return = lock_tax_return_for_task(submission.tax_return_id)
    db.session.refresh(submission)
    return tax_return


def transition_state(submission: Submission, expected_state: SubmissionState, new_state: SubmissionState) -> bool:
    """Return False if another worker changed the state first."""
    tax_return = lock_submission(submission)
    is_expected = submission.state == expected_state
    if is_expected:
        submission.state = new_state
        if new_state == "sending":
            submission.sent_at = get_current_time()
    commit_tax_return(tax_return)
    return is_expected


def record_outcome(submission: Submission, outcome: FilingOutcome) -> None:
    tax_return = lock_submission(submission)
    if submission.state in OPEN_STATES:
        if isinstance(outcome, FilingAcceptance):
            submission.state = "accepted"
            tax_return.filing_receipt = outcome.receipt_number
            set_status(tax_return, "submitted")
        else:
            submission.state = "rejected"
            tax_return.rejection_text = outcome.error_text
            set_status(tax_return, "rejected")
    commit_tax_return(tax_return)


def send_submission(submission: Submission) -> None:
    payload = submission.payload
    if not transition_state(submission, "queued", "sending"):
        return
    try:
        with redact_gateway_errors():
            outcome = get_dependencies().filing_gateway.send_filing(str(submission.id), payload)
    except GatewayUnavailableError:
        transition_state(submission, "sending", "queued")
    except GatewayCallError as error:
        logger.error("send_filing failed for submission_id=%s: %s", submission.id, error)
        transition_state(submission, "sending", "unknown")
    else:
        record_outcome(submission, outcome)


def process_submission(submission_id: UUID) -> None:
    """Move an open submission forward. Safe to run repeatedly and concurrently."""
    submission = db.session.get_one(Submission, submission_id)
    if submission.state == "queued":
        send_submission(submission)
        return
    if (
        submission.state == "sending"
        and submission.sent_at
        and get_current_time() > submission.sent_at + SENDING_TIMEOUT
    ):
        transition_state(submission, "sending", "unknown")
    if submission.state == "unknown":
        db.session.commit()  # Release the connection during the gateway call.
        with redact_gateway_errors():
            outcome = get_dependencies().filing_gateway.find_outcome(str(submission.id))
        if outcome:
            record_outcome(submission, outcome)


def list_open_submission_ids() -> list[UUID]:
    return list(db.session.scalars(select(Submission.id).where(Submission.state.in_(OPEN_STATES))))
