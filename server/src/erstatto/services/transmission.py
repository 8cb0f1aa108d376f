"""Filing. Sending twice files twice, so `sending` is committed before the call and only `queued` is ever sent."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time, get_dependencies
from erstatto.core.gateways import (
    FilingAcceptance,
    FilingOutcome,
    FilingRejection,
    GatewayCallError,
    GatewayUnavailableError,
    redact_gateway_errors,
)
from erstatto.elster.contents import find_answer_path
from erstatto.models import Submission, TaxReturn
from erstatto.models.submissions import Rejection, SubmissionState
from erstatto.services.account_mails import add_notice_mail
from erstatto.services.billing import reconcile_balance
from erstatto.services.json_payloads import OUTDATED_PAYLOAD_REJECTION
from erstatto.services.reminders import schedule_reminder
from erstatto.services.return_access import commit_tax_return, lock_tax_return_for_task
from erstatto.services.return_status import set_status
from erstatto.services.submission_states import OPEN_STATES, list_current_submissions

logger = logging.getLogger(__name__)

# A submission that stays `sending` for longer becomes `unknown`: its worker has ended.
SENDING_TIMEOUT = timedelta(minutes=10)


def lock_submission(submission: Submission) -> TaxReturn:
    tax_return = lock_tax_return_for_task(submission.tax_return_id)
    # Another worker may have changed this submission, or another one of the return, before the lock.
    for current in {submission, *tax_return.submissions}:
        db.session.refresh(current)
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


def finish_filing(tax_return: TaxReturn, is_accepted: bool) -> None:
    set_status(tax_return, "submitted" if is_accepted else "rejected")
    if is_accepted:
        tax_return.filed_at = get_current_time()
        schedule_reminder(tax_return)
        reconcile_balance(tax_return)
    else:
        tax_return.frozen_fee = None
        add_notice_mail(tax_return.user, "filing_rejected")


def create_rejection(submission: Submission, outcome: FilingRejection) -> Rejection:
    contents = submission.contents
    answer_paths = [find_answer_path(contents, path) for path in outcome.field_paths] if contents else []
    return Rejection(text=outcome.error_text, answer_paths=list(dict.fromkeys(filter(None, answer_paths))))


def apply_outcome(tax_return: TaxReturn, submission: Submission, outcome: FilingOutcome) -> None:
    if isinstance(outcome, FilingAcceptance):
        submission.state = "accepted"
        submission.receipt_number = outcome.receipt_number
        if submission.form in ("incomeTax", "taxpayerIncomeTax"):
            tax_return.filing_receipt = outcome.receipt_number
    else:
        submission.state = "rejected"
        submission.rejection_code = outcome.error_code
        submission.rejection = create_rejection(submission, outcome)
        tax_return.rejection_text = "\n\n".join(
            dict.fromkeys(filter(None, [tax_return.rejection_text, outcome.error_text]))
        )
    states = {current.state for current in list_current_submissions(tax_return)}
    if states.isdisjoint(OPEN_STATES):
        finish_filing(tax_return, is_accepted="rejected" not in states)


def record_outcome(submission: Submission, outcome: FilingOutcome) -> None:
    tax_return = lock_submission(submission)
    if submission.state in OPEN_STATES:
        apply_outcome(tax_return, submission, outcome)
    commit_tax_return(tax_return)


def find_outcome(submission: Submission) -> FilingOutcome | None:
    db.session.commit()  # Release the connection during the gateway call.
    with redact_gateway_errors():
        return get_dependencies().filing_gateway.find_outcome(str(submission.id))


def send_submission(submission: Submission) -> None:
    if submission.contents is None:
        record_outcome(submission, OUTDATED_PAYLOAD_REJECTION)
        return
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
    if (
        submission.state == "sending"
        and submission.sent_at
        and get_current_time() > submission.sent_at + SENDING_TIMEOUT
    ):
        transition_state(submission, "sending", "unknown")
    if submission.state not in ("queued", "unknown"):
        return
    # After a restore of the database, the gateway can know a submission that is queued.
    if outcome := find_outcome(submission):
        record_outcome(submission, outcome)
    elif submission.state == "queued":
        send_submission(submission)


def list_open_submission_ids() -> list[UUID]:
    return list(db.session.scalars(select(Submission.id).where(Submission.state.in_(OPEN_STATES))))
