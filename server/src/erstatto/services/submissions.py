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
from erstatto.services.filing_data import create_filing_payloads, is_same_summary, list_filing_forms, summarize_answers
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


def list_current_submissions(tax_return: TaxReturn) -> list[Submission]:
    """Return the latest submission of each form that the answers call for."""
    latest_by_form = {submission.form: submission for submission in tax_return.submissions}
    return [latest_by_form[form] for form in list_filing_forms(tax_return.answers) if form in latest_by_form]


def list_open_submissions(tax_return: TaxReturn) -> list[Submission]:
    submissions = tax_return.submissions if tax_return.status == "submitting" else []
    return [submission for submission in submissions if submission.state in OPEN_STATES]


def find_spouse_receipt(tax_return: TaxReturn) -> str | None:
    """Only a return that was sent can have one, so the others cost no query."""
    was_sent = tax_return.status not in EDITABLE_STATUSES or tax_return.rejection_text is not None
    if not was_sent or "spouseIncomeTax" not in list_filing_forms(tax_return.answers):
        return None
    return next((s.receipt_number for s in list_current_submissions(tax_return) if s.form == "spouseIncomeTax"), None)


def queue_submissions(tax_return: TaxReturn, has_spouse_consent: bool) -> None:
    """An accepted form is never sent again, so its data must not have changed since."""
    payloads = create_filing_payloads(tax_return.answers, tax_return.year)
    for accepted in (submission for submission in tax_return.submissions if submission.state == "accepted"):
        if payloads.pop(accepted.form, None) != accepted.payload:
            raise ApiError(409, "acceptedFormChanged", f"the data of the accepted form={accepted.form} has changed")
    for form, payload in payloads.items():
        tax_return.submissions.append(
            Submission(
                sequence_number=len(tax_return.submissions) + 1,
                form=form,
                state="queued",
                payload=payload,
                consent_hash=tax_return.summary.filing_hash,
                has_spouse_consent=has_spouse_consent,
            )
        )


def submit_tax_return(tax_return_id: UUID, user: User, filing_hash: str, has_spouse_consent: bool = False) -> TaxReturn:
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
    household = tax_return.answers.household
    if household and household.marital_status == "married" and not has_spouse_consent:
        raise ApiError(409, "spouseConsentRequired", "hasSpouseConsent must be true for a married couple")

    queue_submissions(tax_return, has_spouse_consent)
    tax_return.rejection_text = None
    set_status(tax_return, "submitting")
    commit_tax_return(tax_return)
    return tax_return


def lock_submission(submission: Submission) -> TaxReturn:
    tax_return = lock_tax_return_for_task(submission.tax_return_id)
    # Another worker may have changed this submission, or that of the other spouse, before the lock.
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


def record_outcome(submission: Submission, outcome: FilingOutcome) -> None:
    tax_return = lock_submission(submission)
    if submission.state in OPEN_STATES:
        if isinstance(outcome, FilingAcceptance):
            submission.state = "accepted"
            submission.receipt_number = outcome.receipt_number
            if submission.form != "spouseIncomeTax":
                tax_return.filing_receipt = outcome.receipt_number
        else:
            submission.state = "rejected"
            tax_return.rejection_text = "\n\n".join(
                dict.fromkeys(filter(None, [tax_return.rejection_text, outcome.error_text]))
            )
        states = {current.state for current in list_current_submissions(tax_return)}
        if states.isdisjoint(OPEN_STATES):
            set_status(tax_return, "rejected" if "rejected" in states else "submitted")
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
