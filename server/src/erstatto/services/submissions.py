"""Consent and the start of a filing. The payloads are stored in the transaction that sets `submitting`."""

from uuid import UUID

from erstatto.core.database import db
from erstatto.core.errors import ApiError
from erstatto.models import Submission, TaxReturn, TimelineEvent, User
from erstatto.models.submissions import FilingForm, SubmissionState
from erstatto.services.access_log import add_access
from erstatto.services.advisor_status import has_consent
from erstatto.services.balance import calculate_contract_fee, is_prepayment_outstanding
from erstatto.services.deletion_schedule import require_no_deletion_request
from erstatto.services.filing_data import create_filing_payloads, is_same_summary, list_filing_forms, summarize_answers
from erstatto.services.return_access import commit_tax_return, lock_tax_return
from erstatto.services.return_status import (
    refresh_status,
    require_confirmed_plan,
    require_filing_hash,
    require_reviewed,
    set_status,
)
from erstatto.tax.answers.household import Household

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
    was_sent = not tax_return.is_editable or tax_return.rejection_text is not None
    if not was_sent or "spouseIncomeTax" not in list_filing_forms(tax_return.answers):
        return None
    return next((s.receipt_number for s in list_current_submissions(tax_return) if s.form == "spouseIncomeTax"), None)


def get_accepted_payloads(tax_return: TaxReturn) -> dict[FilingForm, str]:
    return {row.form: row.payload for row in tax_return.submissions if row.state == "accepted"}


def require_accepted_forms_unchanged(tax_return: TaxReturn) -> None:
    """An accepted form is never sent again, so its data must not have changed since."""
    for form, payload in get_accepted_payloads(tax_return).items():
        if create_filing_payloads(tax_return.answers, tax_return.year).get(form) != payload:
            raise ApiError(409, "acceptedFormChanged", f"the data of the accepted form={form} has changed")


def queue_submissions(tax_return: TaxReturn) -> None:
    accepted_payloads = get_accepted_payloads(tax_return)
    for form, payload in create_filing_payloads(tax_return.answers, tax_return.year).items():
        if form in accepted_payloads:
            continue
        tax_return.submissions.append(
            Submission(
                sequence_number=len(tax_return.submissions) + 1,
                form=form,
                state="queued",
                payload=payload,
                consent_hash=tax_return.summary.filing_hash,
                has_spouse_consent=is_married(tax_return),
            )
        )


def is_married(tax_return: TaxReturn) -> bool:
    return (tax_return.answers.household or Household()).marital_status == "married"


def require_current_summary(tax_return: TaxReturn) -> None:
    """A new release can derive something else from the same answers. That is stored, so that the app can show it."""
    summary = summarize_answers(tax_return.answers, tax_return.year)
    if not is_same_summary(summary, tax_return.summary):
        tax_return.summary = summary
        refresh_status(tax_return)
        commit_tax_return(tax_return)
        raise ApiError(409, "filingDataChanged", "the summary of the answers was out of date")


def require_ready_to_file(tax_return: TaxReturn, filing_hash: str) -> None:
    require_no_deletion_request(tax_return.user)
    require_reviewed(tax_return)
    require_current_summary(tax_return)
    require_confirmed_plan(tax_return)
    if is_prepayment_outstanding(tax_return):
        raise ApiError(409, "paymentRequired", "balanceCents must be paid before filing")
    require_filing_hash(tax_return, filing_hash)
    require_accepted_forms_unchanged(tax_return)


def start_filing(tax_return: TaxReturn) -> None:
    queue_submissions(tax_return)
    tax_return.rejection_text = None
    tax_return.consent_hash = None
    tax_return.frozen_fee = calculate_contract_fee(tax_return)
    set_status(tax_return, "submitting")


def is_sent(tax_return: TaxReturn) -> bool:
    """A repeated request to file changes nothing, even if the first one was rejected meanwhile."""
    return tax_return.status == "rejected" or not tax_return.is_editable


def submit_tax_return(tax_return_id: UUID, user: User, filing_hash: str, has_spouse_consent: bool = False) -> TaxReturn:
    """Take the filer's consent. A self-service return is queued at once; on an advisor plan, the advisor files."""
    tax_return = lock_tax_return(tax_return_id, user)
    if is_sent(tax_return):
        db.session.commit()
        return tax_return
    require_ready_to_file(tax_return, filing_hash)
    if is_married(tax_return) and not has_spouse_consent:
        raise ApiError(409, "spouseConsentRequired", "hasSpouseConsent must be true for a married couple")

    if not tax_return.has_advisor_plan:
        start_filing(tax_return)
    elif not has_consent(tax_return):
        tax_return.consent_hash = filing_hash
        db.session.add(TimelineEvent(tax_return_id=tax_return.id, kind="consented"))
    commit_tax_return(tax_return)
    return tax_return


def file_as_advisor(tax_return_id: UUID, advisor: User, filing_hash: str) -> TaxReturn:
    tax_return = lock_tax_return(tax_return_id, advisor)
    if is_sent(tax_return):
        add_access(tax_return.id, advisor, "viewReturn")
    else:
        require_ready_to_file(tax_return, filing_hash)
        if not has_consent(tax_return):
            raise ApiError(409, "consentRequired", "the filer has not consented to the current filing data")
        start_filing(tax_return)
        add_access(tax_return.id, advisor, "file")
    commit_tax_return(tax_return)
    return tax_return
